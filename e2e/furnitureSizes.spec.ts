/** From a shop's words and figures to a piece of that size on the plan. */
import { expect, test } from '@playwright/test';

import { onScreen } from './support/canvas';
import { field, LOUNGE, openFurnished, placeFromCatalog, typeInto } from './support/furniture';
import { openFloor, roomWalls } from './support/plans';
import { actionCounter, button, tap, tapButton, typeOnKeypad } from './support/touch';

const search = (page) => page.getByLabel('Search furniture');
const firstCard = (page) => page.getByTestId('catalog-card').first();

async function expectSize(page, texts) {
  for (const [i, name] of ['width', 'depth', 'height'].entries()) await expect(field(page, name)).toHaveValue(texts[i]);
}

test('a pasted product title gives a sofa with its verdict and way in, and stays in the search @phone', async ({
  page,
}) => {
  const door = { wallId: 'walls-2', kind: 'door', offsetAlongWall: 700, width: 860, swing: 'left' };
  await page.goto('/');
  await openFloor(page, { name: 'Flat', walls: roomWalls(4000, 3600), openings: [door] });
  await tapButton(page, 'Furniture');
  const actions = actionCounter(page);
  await tap(page, search(page));
  await page.keyboard.insertText('Oslo 3-seater sofa, grey, 228 x 95 x 83 cm');
  const typedSearches = 1;
  await tapButton(page, 'Sofa, 83 cm high');
  await expectSize(page, ['2.28 m', '0.95 m', '0.83 m']);
  await expect(field(page, 'gap-back')).toHaveValue('0.00 m');
  await expect(page.getByTestId('fit-summary')).toContainText('fits here');
  await expect(page.getByTestId('way-in')).toContainText('on its side');
  await expect(page.getByTestId('way-in')).toBeInViewport({ ratio: 0.5 });
  expect(actions() + typedSearches).toBeLessThanOrEqual(6);

  await tapButton(page, 'Furniture');
  await expect(search(page)).toHaveValue(/^Oslo/);
  await tapButton(page, 'Clear search');
  await expect(firstCard(page)).toContainText('220 × 90 cm');
});

test('Enter leads from width to depth to height, and one field takes all three @phone', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  await placeFromCatalog(page, 'Sofa');
  await tap(page, field(page, 'width'));
  await typeOnKeypad(page, '235', { enter: false });
  await expect(page.getByTestId('keypad-reading')).toHaveText('Width: 235 cm = 2.35 m');
  for (const text of ['', '98', '83']) await typeOnKeypad(page, text);
  await expectSize(page, ['2.35 m', '0.98 m', '0.83 m']);
  await expect(page.getByTestId('keypad')).toBeHidden();

  await typeInto(page, 'width', '180×85×75');
  await expectSize(page, ['1.80 m', '0.85 m', '0.75 m']);
  await tapButton(page, 'Undo');
  await expectSize(page, ['2.35 m', '0.98 m', '0.83 m']);
});

test('Keep proportions stays with its piece', async ({ page }) => {
  const box = { catalogKey: 'plain-rectangle', y: 1500, width: 1000, depth: 500 };
  await openFurnished(page, LOUNGE, [
    { ...box, x: 800 },
    { ...box, x: 3000 },
  ]);
  const keep = page.getByRole('switch', { name: 'Keep proportions' });
  await tap(page, await onScreen(page, [800, 1500]));
  await tap(page, keep);
  await typeInto(page, 'width', '120');
  await expect(field(page, 'depth')).toHaveValue('0.60 m');
  await tap(page, await onScreen(page, [3000, 1500]));
  await expect(keep).not.toBeChecked();
});

test('a form is not saved over an open question, and Reset size returns to what was saved', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  await tapButton(page, 'Furniture');
  await tapButton(page, 'Categories');
  await expect(button(page, 'Crime scene')).toBeInViewport({ ratio: 1 });
  await tapButton(page, 'My furniture');
  await tapButton(page, 'New piece');
  await page.getByLabel('Name', { exact: true }).fill('Chest');
  await tap(page, field(page, 'width'));
  await typeOnKeypad(page, '300', { enter: false });
  await tapButton(page, 'Save');
  await tapButton(page, 'Save');
  await tapButton(page, '300 cm');
  await tapButton(page, 'Save');

  await tapButton(page, 'Chest');
  await typeInto(page, 'width', '2');
  await tapButton(page, 'Hide keypad');
  await page.getByLabel('Label').fill('Toys');
  await tapButton(page, 'Reset size');
  await expect(field(page, 'width')).toHaveValue('3.00 m');
});

test('Fits in outlasts a placement, and can be cleared', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  await tapButton(page, 'Furniture');
  await tapButton(page, 'Fits in');
  await typeOnKeypad(page, '160');
  await typeOnKeypad(page, '');
  await tapButton(page, 'Sofa, Two-seat');
  await tapButton(page, 'Furniture');
  await expect(page.getByLabel('Max width')).toHaveValue('1.60 m');
  await tapButton(page, 'Clear Fits in');
  await expect(button(page, 'Sofa')).toBeVisible();
});

test('the value that a field shows is committed when it is typed again, and not when it is left alone', async ({
  page,
}) => {
  await openFurnished(page, LOUNGE, [{ catalogKey: 'sofa', x: 2000, y: 450, width: 2200, depth: 900 }]);
  await tap(page, await onScreen(page, [2000, 450]));
  const letFollow = button(page, 'Let seats follow the size');
  await typeInto(page, 'seats', '');
  await expect(letFollow).toBeHidden();
  await tap(page, field(page, 'seats'));
  await page.keyboard.type('3');
  await page.keyboard.press('Enter');
  await expect(letFollow).toBeVisible();
});
