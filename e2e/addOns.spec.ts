/** The Store and the symbol packs. */
import { expect, test } from '@playwright/test';

import { newPlan, onScreen, tapAt } from './support/canvas';
import { field, LOUNGE, middleOf, openFurnished } from './support/furniture';
import { nextOutcome } from './support/standIns';
import { button, drag, goToTab, tapButton } from './support/touch';

const card = (page, name) => page.getByRole('group', { name, exact: true });

test('9. Locked pack @phone', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  await tapButton(page, 'Furniture');
  const freeCount = await page.getByTestId('catalog-count').innerText();
  await tapButton(page, 'House wiring');
  await expect(page.getByRole('heading', { name: 'Store' })).toBeVisible();
  await expect(page.getByText('nothing is charged')).toBeVisible();
  await tapButton(page, 'Buy House wiring');
  await expect(card(page, 'House wiring')).toContainText('Purchased');

  await goToTab(page, 'Editor');
  await expect(page.getByTestId('catalog-count')).toHaveText(freeCount);
  await tapButton(page, 'Duplex outlet');
  await expect(page.getByPlaceholder('Duplex outlet')).toBeVisible();
  await expect(field(page, 'gap-back')).toHaveValue('0.00 m');
});

test('only a confirmed purchase unlocks anything', async ({ page }) => {
  await newPlan(page);
  await goToTab(page, 'Store');
  for (const [outcome, message] of [
    ['Cancelled', 'was cancelled'],
    ['Failed', 'Crime scene failed'],
    ['Unreachable', "Can't reach the store"],
    ['Pending', 'when the store confirms'],
  ]) {
    await nextOutcome(page, outcome);
    await tapButton(page, 'Buy Crime scene');
    await expect(page.getByText(message)).toBeVisible();
  }
  await expect(card(page, 'Crime scene')).toContainText('Pending');
  await goToTab(page, 'Editor');
  await tapButton(page, 'Furniture');
  await page.getByLabel('Search furniture').fill('pistol');
  await tapButton(page, 'Pistol');

  await tapButton(page, 'Restore');
  await expect(card(page, 'Crime scene')).toContainText('Purchased');
  await expect(button(page, 'Buy House wiring')).toBeVisible();
});

test("without the pack, a plan's symbol can be selected but not multiplied @phone", async ({ page }) => {
  await openFurnished(page, LOUNGE, [{ catalogKey: 'fan-outlet', x: 1000, y: 1000, width: 600, depth: 600 }]);
  await tapAt(page, [1000, 1000]);
  await expect(page.getByPlaceholder('Fan outlet')).toBeVisible();
  await tapButton(page, 'Duplicate');
  await expect(page.getByText('Buy House wiring in the Store')).toBeVisible();

  await tapButton(page, 'Furniture');
  await page.getByLabel('Search furniture').fill('pistol');
  const from = await middleOf(button(page, 'Pistol'));
  await drag(page, [from, { x: from.x - 60, y: from.y }, await onScreen(page, [2500, 2000])]);
  await expect(page.getByText('Buy Crime scene in the Store')).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
});
