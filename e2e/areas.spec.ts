import { expect, test } from '@playwright/test';

import { segment } from '../__tests__/support/planDocuments';
import { onScreen, tapAt } from './support/canvas';
import { openFloor, roomWalls } from './support/plans';
import { goToTab, imperfectFinger, tap, tapButton } from './support/touch';

/** A 4 × 3 m room, and one of 2.5 × 3 m beside it. */
const PAIR = { name: 'House', walls: [...roomWalls(6600, 3000), segment(4050, -50, 4050, 3050)] };

const written = (page, text) => page.getByTestId('plan-picture').getByText(text, { exact: true });

async function openWithGarage(page) {
  imperfectFinger(page, 11);
  await page.goto('/');
  await openFloor(page, PAIR);
  await tapAt(page, [5350, 1500]);
  await tapButton(page, 'Garage');
}

test('a garage stands beside the headline, which the plan remembers @phone', async ({ page }) => {
  await openWithGarage(page);
  await tapButton(page, 'Area');
  await expect(page.getByTestId('area-total')).toHaveText('12.00 m²');
  await expect(page.getByTestId('area-garage')).toHaveText('7.50 m²');
  await tap(page, page.getByTestId('headline-outside'));
  await expect(page.getByTestId('area-total')).toHaveText('13.44 m²');
  await expect(page.getByTestId('area-garage')).toHaveText('8.32 m²');

  await goToTab(page, 'Plans');
  await page.reload();
  await tap(page, page.getByText('House', { exact: true }));
  await expect(page.getByText('13.44 m² outside')).toBeVisible();
  await tapAt(page, [5350, 1500]);
  await tapButton(page, 'Kind of area');
  await tap(page, page.getByTestId('kind-living'));
  await expect(page.getByText('21.76 m² outside')).toBeVisible();
});

test('a new floor opens at the same view, and starts from the house’s outer walls', async ({ page }) => {
  await openWithGarage(page);
  const corner = await onScreen(page, [0, 0]);
  await tapButton(page, 'Add floor');
  await expect(page.getByTestId('start-from-below')).toBeVisible();
  expect(await onScreen(page, [0, 0])).toEqual(corner);
  await tap(page, page.getByTestId('start-from-below'));
  await expect(written(page, '12.00 m²')).toBeVisible();
  await tapButton(page, 'Area');
  await tap(page, page.getByRole('switch', { name: 'All floors' }));
  await expect(page.getByTestId('area-total')).toHaveText('24.00 m²');
  await expect(page.getByTestId('area-floor').first()).toContainText('Garage 7.50 m²');
});

test('decimal feet are kept through a look at square metres', async ({ page }) => {
  await openWithGarage(page);
  await goToTab(page, 'Settings');
  await tapButton(page, 'Imperial');
  await expect(page.getByTestId('field-default-thickness')).toHaveValue('4 1/2"');
  await tapButton(page, 'Decimal feet');
  await goToTab(page, 'Editor');
  await tapButton(page, 'Area');
  await tapButton(page, 'm²');
  await expect(written(page, '4.00 m')).toBeVisible();
  await tapButton(page, 'ft²');
  await expect(written(page, "13.12'")).toBeVisible();
});
