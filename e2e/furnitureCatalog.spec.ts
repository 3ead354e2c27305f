/** Finding pieces, My furniture, and many pieces at once. */
import { expect, test } from '@playwright/test';

import { onScreen } from './support/canvas';
import { field, LOUNGE, middleOf, openFurnished, placeFromCatalog, typeInto } from './support/furniture';
import { actionCounter, button, drag, goToTab, sendTouch, tap, tapButton, typeOnKeypad } from './support/touch';

const cards = (page) => page.getByTestId('catalog-card');
const search = (page) => page.getByLabel('Search furniture');

test('twenty banquet tables take at most 12 actions and seat 200 @phone', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'New');
  const actions = actionCounter(page);
  await tapButton(page, 'Furniture');
  await tap(page, search(page));
  await page.keyboard.type('banquet');
  const typedSearches = 1;
  await tapButton(page, 'Round banquet table');
  await tapButton(page, '10 seats');
  await expect(field(page, 'width')).toHaveValue('1.83 m');
  await tapButton(page, 'Repeat');
  await typeOnKeypad(page, '5');
  await typeOnKeypad(page, '4');
  await expect(field(page, 'row-gap')).toHaveValue('1.524 m');
  await tapButton(page, 'Add copies');
  await tapButton(page, 'Piece list');

  await expect(page.getByTestId('piece-total')).toHaveText('20 pieces · 200 seats');
  await expect(page.getByTestId('piece-row')).toContainText('Ø 183 cm');
  expect(actions() + typedSearches).toBeLessThanOrEqual(12);
});

test('on a phone on its side, a sheet shows its fields beside the whole keypad', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  await placeFromCatalog(page, 'Sofa');
  await tapButton(page, 'Repeat');
  await page.setViewportSize({ width: 844, height: 390 });
  for (const part of [
    field(page, 'columns'),
    field(page, 'row-gap'),
    button(page, 'Enter'),
    button(page, 'Add copies'),
  ])
    await expect(part).toBeInViewport({ ratio: 1 });
});

test('pieces are found by word, size, favourite and use', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  await tapButton(page, 'Furniture');
  expect(parseInt(await page.getByTestId('catalog-count').innerText(), 10)).toBeGreaterThanOrEqual(350);
  for (const [typed, name] of [
    ['loo', 'Toilet'],
    ['wardorbe', 'Wardrobe'],
    ['couch', 'Sofa'],
  ]) {
    await search(page).fill(typed);
    await expect(button(page, name)).toBeInViewport();
  }

  await tapButton(page, 'Fits in');
  await typeOnKeypad(page, '1.6');
  await typeOnKeypad(page, '90');
  await expect(page.getByLabel('Max depth')).toHaveValue('0.90 m');
  await expect(button(page, 'Sofa, Two-seat')).toContainText('150 ×');
  await tapButton(page, 'Favourite Sofa, Two-seat');
  await tapButton(page, 'Sofa, Two-seat');
  await expect(field(page, 'width')).toHaveValue('1.50 m');

  await tapButton(page, 'Furniture');
  for (const shelf of ['Favourites', 'Recent']) {
    await tapButton(page, shelf);
    await expect(cards(page)).toHaveText([/^SofaTwo-seat/]);
  }
});

test('a swipe scrolls the catalog and places nothing @phone', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  await tapButton(page, 'Furniture');
  const card = await middleOf(button(page, 'Sofa'));
  await drag(page, [card, { x: card.x, y: card.y - 300 }]);
  await expect(button(page, 'Sofa')).not.toBeInViewport();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('My furniture is in every plan, and changing it leaves plans alone', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  await placeFromCatalog(page, 'Sofa');
  await typeInto(page, 'width', '1.99');
  await tapButton(page, 'Save to My furniture');
  await page.getByLabel('Name', { exact: true }).fill('Gran’s sofa');
  await tapButton(page, 'Save');

  await goToTab(page, 'Plans');
  await tapButton(page, 'New');
  await placeFromCatalog(page, 'Gran’s sofa');
  await tapButton(page, 'Furniture');
  await tapButton(page, 'Edit Gran’s sofa');
  await typeInto(page, 'width', '2.5');
  await tapButton(page, 'Save');
  await expect(button(page, 'Gran’s sofa')).toContainText('250 ×');
  await tapButton(page, 'Edit Gran’s sofa');
  await tapButton(page, 'Remove');
  await tap(page, button(page, 'Remove').last());
  await expect(button(page, 'Gran’s sofa')).toHaveCount(0);

  await tapButton(page, 'My furniture');
  await tapButton(page, 'New piece');
  await tapButton(page, 'L shape');
  await tapButton(page, 'Save');
  await expect(page.getByText('Give the piece a name')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('Counter');
  await tap(page, field(page, 'width'));
  await typeOnKeypad(page, '2.2', { enter: false });
  await tapButton(page, 'Save');
  await tapButton(page, 'Counter');
  await tapButton(page, 'Piece list');
  await expect(page.getByTestId('piece-row')).toHaveText([/Counter220 × 120 cm/, /Gran’s sofa199 × 90 cm/]);
});

test('a box selects several pieces, which align, space out, duplicate and delete together', async ({ page }) => {
  const stools = [
    [600, 900],
    [1300, 1200],
    [3400, 700],
  ].map(([x, y]) => ({ catalogKey: 'plain-rectangle', x, y, width: 400, depth: 400 }));
  await openFurnished(page, LOUNGE, stools);
  await tapButton(page, 'Select several');
  await drag(page, [await onScreen(page, [250, 1800]), await onScreen(page, [3800, 300])], { hold: true });
  // The browser takes a tap straight after a flick as the way to stop it.
  await page.waitForTimeout(200);
  await sendTouch(page, 'touchEnd');
  await tapButton(page, 'Align top');
  await tapButton(page, 'Space across');
  await tapButton(page, 'Duplicate');
  await expect(page.getByRole('heading', { name: '3 pieces' })).toBeVisible();
  await tapButton(page, 'Delete');

  await tap(page, await onScreen(page, [2000, 700]));
  await expect(field(page, 'gap-back')).toHaveValue('0.50 m');
  await expect(field(page, 'gap-front')).toHaveValue('2.10 m');
  await expect(field(page, 'gap-left')).toHaveValue('1.00 m');
  await expect(field(page, 'gap-right')).toHaveValue('1.00 m');
});
