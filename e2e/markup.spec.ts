import { expect, test } from '@playwright/test';

import { expectAreas, swipe, tapAt } from './support/canvas';
import { LOUNGE, openFurnished } from './support/furniture';
import { button, showMore, tap, tapButton, typeOnKeypad } from './support/touch';

const written = (page, text) => page.getByTestId('plan-picture').getByText(text, { exact: true });

test.beforeEach(({ page }) => openFurnished(page, LOUNGE));

test('11. Duplicate floor @phone', async ({ page }) => {
  const drawing = () => page.getByTestId('plan-picture').evaluate((svg) => svg.lastElementChild.innerHTML);
  const original = await drawing();
  await showMore(page);
  await tapButton(page, 'Ground');
  await tapButton(page, 'Duplicate');
  await expect(button(page, 'Ground copy')).toHaveAttribute('aria-pressed', 'true');
  expect(await drawing()).toBe(original);

  await tapAt(page, [1000, 2000]);
  await tap(page, page.getByTestId('field-width'));
  await typeOnKeypad(page, '5');
  await expectAreas(page, ['15.00 m²'], '15.00 m²');
  await showMore(page);
  await tapButton(page, 'Ground');
  await expectAreas(page, ['12.00 m²'], '12.00 m²');
  await page.getByRole('switch', { name: 'All floors' }).tap();
  await expectAreas(page, ['12.00 m²', '15.00 m²'], '27.00 m²');
});

test('a floor is added, renamed and deleted after asking, and the last one stays', async ({ page }) => {
  await tapButton(page, 'Add floor');
  await tapButton(page, 'Floor 1');
  await tapButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Attic');
  await tapButton(page, 'Save');
  await expect(page.getByTestId('floor-tab')).toContainText(['Ground', 'Attic']);
  await tapButton(page, 'Attic');
  await tapButton(page, 'Delete');
  await expect(page.getByText('Delete “Attic”?')).toBeVisible();
  await tapButton(page, 'Delete');
  await expect(page.getByTestId('floor-tab')).toHaveCount(1);
  await tapButton(page, 'Ground');
  await expect(button(page, 'Rename')).toBeVisible();
  await expect(button(page, 'Delete')).toBeHidden();
});

test('under Lock a measurement is taken, changed, deleted and undone @phone', async ({ page }) => {
  await tapButton(page, 'Lock');
  await tapButton(page, 'Measure');
  await tapAt(page, [20, 20]);
  await tapAt(page, [3980, 2980]);
  await expect(written(page, '5.00 m')).toBeVisible();

  await tapButton(page, 'Select');
  await tapAt(page, [1000, 750]);
  await swipe(page, [
    [4000, 3000],
    [2250, 2980],
  ]);
  await expect(page.getByTestId('field-length')).toHaveValue(/^3\.7[45]/);
  await tapButton(page, 'Delete');
  await expect(written(page, '3.75 m')).toBeHidden();
  await tapButton(page, 'Undo');
  await tapButton(page, 'Undo');
  await expect(written(page, '5.00 m')).toBeVisible();
});

test('text and freehand notes are written, moved, deleted and undone @phone', async ({ page }) => {
  const text = '<b>Damp</b> & cold';
  await tapButton(page, 'Note');
  await tapAt(page, [1200, 700]);
  await page.getByRole('textbox', { name: 'Text' }).fill(text);
  await tapButton(page, 'Add');
  await swipe(page, [
    [2800, 600],
    [3400, 600],
    [3400, 1100],
  ]);

  await tapButton(page, 'Select');
  await swipe(page, [
    [1200, 700],
    [1200, 2300],
  ]);
  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue(text);
  expect((await written(page, text).boundingBox()).y).toBeGreaterThan(
    (await written(page, '12.00 m²').boundingBox()).y,
  );

  const paths = page.getByTestId('plan-picture').locator('path');
  await tapAt(page, [3100, 600]);
  const count = await paths.count();
  await tapButton(page, 'Delete');
  await expect(paths).toHaveCount(count - 1);
  await expect(written(page, text)).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(paths).toHaveCount(count);
});
