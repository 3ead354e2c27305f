/** Placing and sizing a piece, and seeing whether it fits. */
import { expect, test } from '@playwright/test';

import { onScreen } from './support/canvas';
import {
  field,
  LOUNGE,
  middleOf,
  openFurnished,
  placeFromCatalog,
  selectedOutline,
  tag,
  typeInto,
} from './support/furniture';
import { wallLoop } from './support/plans';
import { actionCounter, button, drag, sendTouch, tap, tapButton, typeOnKeypad } from './support/touch';

const SOFA = { catalogKey: 'sofa', x: 2000, y: 450, width: 2100, depth: 900 };
const drawnWidth = async (page) => {
  const [a, b] = await selectedOutline(page);
  return Math.round(Math.hypot(b.x - a.x, b.y - a.y));
};

test('5. Resize furniture @phone', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'New');
  await placeFromCatalog(page, 'Sofa');
  await expect(field(page, 'width')).toHaveValue('2.20 m');

  await typeInto(page, 'width', '2100mm');
  await expect(field(page, 'width')).toHaveValue('2.10 m');
  expect(await drawnWidth(page)).toBe(2100);

  await tapButton(page, 'Undo');
  await expect(field(page, 'width')).toHaveValue('2.20 m');
  expect(await drawnWidth(page)).toBe(2200);
});

test('a two-room flat with a door, a window and a sofa takes at most 16 actions @phone', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'New');
  const actions = actionCounter(page);
  await drag(page, [await onScreen(page, [-3500, -1500]), await onScreen(page, [400, 1400])]);
  await typeOnKeypad(page, '4');
  await typeOnKeypad(page, '3');
  await drag(page, [await onScreen(page, [600, -1500]), await onScreen(page, [3400, 1500])]);
  await typeOnKeypad(page, '3');
  await typeOnKeypad(page, '3');

  await tapButton(page, 'Opening');
  await tap(page, await onScreen(page, [550, 700]));
  await tapButton(page, 'Window');
  await tap(page, await onScreen(page, [-1500, 1550]));

  await placeFromCatalog(page, 'Sofa');
  await typeInto(page, 'width', '2.1');
  await expect(field(page, 'gap-back')).toHaveValue('0.00 m');
  await expect(tag(page, '2.10 m').first()).toBeInViewport();
  expect(actions()).toBeLessThanOrEqual(16);
});

test('gaps follow a typed depth, stop at the partition and can be typed @phone', async ({ page }) => {
  const partition = { start: { x: 4050, y: -50 }, end: { x: 4050, y: 3050 }, bulge: 0, thickness: 100 };
  await openFurnished(
    page,
    [
      ...wallLoop([
        [-50, -50],
        [7150, -50],
        [7150, 3050],
        [-50, 3050],
      ]),
      partition,
    ],
    [{ ...SOFA, x: 1650 }],
  );
  await tap(page, await onScreen(page, [900, 650]));
  await expect(tag(page, '2.10 m')).toBeVisible();
  await expect(tag(page, '1.30 m')).toBeVisible();

  await typeInto(page, 'depth', '110');
  await expect(tag(page, '1.90 m')).toBeVisible();
  await expect(field(page, 'gap-back')).toHaveValue('0.00 m');

  await onScreen(page, [0, 0]);
  await tap(page, await middleOf(tag(page, '1.30 m')));
  await typeOnKeypad(page, '50cm');
  await expect(field(page, 'gap-right')).toHaveValue('0.50 m');
  await expect(field(page, 'gap-left')).toHaveValue('1.40 m');
});

test('a size past the limit is refused with a message', async ({ page }) => {
  await openFurnished(page, LOUNGE, [SOFA]);
  await tap(page, await onScreen(page, [2000, 450]));
  await typeInto(page, 'width', '20.1m');
  await expect(page.getByRole('alert').filter({ hasText: '20.00 m' })).toBeVisible();
  expect(await drawnWidth(page)).toBe(2100);
});

test('a piece at 30° dragged from 2000 to 2400 wide keeps its opposite edge', async ({ page }) => {
  await openFurnished(
    page,
    wallLoop([
      [-3500, -3000],
      [3500, -3000],
      [3500, 3000],
      [-3500, 3000],
    ]),
    [{ ...SOFA, x: 0, y: 0, width: 2000, rotation: 30 }],
  );
  await tap(page, await onScreen(page, [0, 0]));
  await expect(field(page, 'width')).toHaveValue('2.00 m');
  const before = await selectedOutline(page);
  const along = (mm) => onScreen(page, [mm * Math.cos(Math.PI / 6), mm / 2]);

  await drag(page, [await along(1000), await along(1400)], { hold: true });
  await expect(tag(page, '240 × 90 cm')).toBeVisible();
  await sendTouch(page, 'touchEnd');
  await expect(field(page, 'width')).toHaveValue('2.40 m');
  const after = await selectedOutline(page);
  for (const corner of [0, 3])
    expect(Math.hypot(after[corner].x - before[corner].x, after[corner].y - before[corner].y)).toBeLessThanOrEqual(1);
});

test('a mirrored L-sofa swaps its chaise', async ({ page }) => {
  await openFurnished(page, LOUNGE, [{ catalogKey: 'chaise-sofa', x: 2000, y: 800, width: 2600, depth: 1600 }]);
  await tap(page, await onScreen(page, [2000, 400]));
  const chaise = async () =>
    (await selectedOutline(page))
      .filter(({ y }) => y === 1600)
      .map(({ x }) => x)
      .sort((a, b) => a - b);
  await expect.poll(chaise).toEqual([700, 1580]);
  await tapButton(page, 'Mirror');
  await expect.poll(chaise).toEqual([2420, 3300]);
});

test('a dragged sofa turns to a wall, shows its gaps on the way, and is marked in another piece', async ({ page }) => {
  await openFurnished(page, LOUNGE, [SOFA, { catalogKey: 'plain-rectangle', x: 600, y: 2400, width: 600, depth: 600 }]);
  await drag(page, [await onScreen(page, [2000, 450]), await onScreen(page, [3500, 1500])], { hold: true });
  await expect(tag(page, '2.20 m')).toBeVisible();
  await sendTouch(page, 'touchEnd');
  await expect(field(page, 'angle')).toHaveValue('90°');
  await expect(page.getByTestId('fit-summary')).toContainText('Sofa fits here');

  await drag(page, [await onScreen(page, [3550, 1500]), await onScreen(page, [1500, 2600])]);
  await expect(page.getByTestId('fit-summary')).toContainText('Sofa runs into Rectangle by');
});

test('a card pulled sideways follows the finger, and is dropped only on the plan', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  await tapButton(page, 'Furniture');
  const card = await middleOf(button(page, 'Sofa'));
  const aside = { x: card.x - 60, y: card.y };
  await drag(page, [card, aside, await onScreen(page, [2000, 1500]), card]);
  await expect(button(page, 'Undo')).toBeDisabled();

  await drag(page, [card, aside, await onScreen(page, [400, 1500])]);
  await expect(field(page, 'angle')).toHaveValue('270°');
});

test('a card is dragged from the catalog to a wall, in one undo step @phone', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  await tapButton(page, 'Furniture');
  const card = await middleOf(button(page, 'Sofa'));
  const wall = await onScreen(page, [2000, 2600]);
  await sendTouch(page, 'touchStart', [card]);
  await page.waitForTimeout(400);
  for (const share of [0.1, 0.4, 0.8, 1]) {
    await sendTouch(page, 'touchMove', [
      { x: card.x + (wall.x - card.x) * share, y: card.y + (wall.y - card.y) * share },
    ]);
  }
  await sendTouch(page, 'touchEnd');
  await expect(field(page, 'angle')).toHaveValue('180°');
  await expect(field(page, 'gap-back')).toHaveValue('0.00 m');
  await tapButton(page, 'Undo');
  await expect(button(page, 'Undo')).toBeDisabled();
});
