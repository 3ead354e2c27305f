import { expect, test } from '@playwright/test';

import { expectAreas, swipe, tapAt } from './support/canvas';
import { field, LOUNGE, openFurnished, typeInto } from './support/furniture';
import { actionCounter, button, tapButton } from './support/touch';

test.beforeEach(({ page }) => openFurnished(page, LOUNGE));

test('a door and a window take four taps, and leave the room closed @phone', async ({ page }) => {
  const actions = actionCounter(page);
  await tapButton(page, 'Opening');
  await tapAt(page, [1000, -50]);
  await expect(page.getByLabel('Width of this door')).toHaveValue('0.90 m');
  await tapButton(page, 'Window');
  await expect(field(page, 'width')).toHaveCount(0);
  await tapAt(page, [3000, -50]);
  expect(actions()).toBe(4);
  await expect(field(page, 'width')).toHaveValue('1.20 m');
  await tapButton(page, 'Select');
  await tapAt(page, [1000, -50]);
  await expect(field(page, 'width')).toHaveValue('0.90 m');
  await expect(button(page, 'Flip hinge')).toBeVisible();
  await expectAreas(page, ['Room 1'], '12.00 m²');
});

test('a door drags along, takes typed sizes, and stays put when its wall grows', async ({ page }) => {
  await tapButton(page, 'Opening');
  await tapAt(page, [1000, -50]);
  await tapButton(page, 'Fit');
  await swipe(page, [
    [1000, -50],
    [3900, 0],
  ]);
  await expect(field(page, 'from-right')).toHaveValue('0.00 m');
  await typeInto(page, 'from-left', '0.35');
  await typeInto(page, 'width', '0.813');
  await expect(field(page, 'from-left')).toHaveValue('0.35 m');
  await expect(field(page, 'from-right')).toHaveValue('2.837 m');

  await tapButton(page, 'Select');
  await tapAt(page, [3000, -50]);
  await typeInto(page, 'length', '5');
  await tapAt(page, [750, -50]);
  await expect(field(page, 'from-left')).toHaveValue('0.35 m');
});

test('a width that doesn’t fit is refused with the reason', async ({ page }) => {
  await tapButton(page, 'Opening');
  await tapAt(page, [2000, -50]);
  await typeInto(page, 'width', '4.2');
  await expect(page.getByRole('alert').filter({ hasText: 'The door doesn’t fit' })).toBeVisible();
  await expect(field(page, 'width')).toHaveValue('0.90 m');
});
