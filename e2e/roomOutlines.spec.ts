import { expect, test, type Page } from '@playwright/test';

import { expectAreas, newPlan, onScreen, swipe, tapAt, type Mm } from './support/canvas';
import { LOUNGE, openFurnished } from './support/furniture';
import { calibrate, chooseImport, pixelOnScreen, storedPicture } from './support/importing';
import { drag, imperfectFinger, pinch, sendTouch, tapButton } from './support/touch';

/** Under the lounge, along its whole bottom wall. */
const L_SHAPE: Mm[] = [
  [0, 3100],
  [4000, 3100],
  [4000, 5000],
  [2000, 5000],
  [2000, 7000],
  [0, 7000],
];

const previewedMetres = async (page: Page) =>
  (
    await page
      .locator('svg[data-testid="plan-overlay"]')
      .getByText(/^\d+\.\d+ m$/)
      .allTextContents()
  ).map(parseFloat);

/** Checks the L against the figures of its first four sides, and that the lounge is whole. */
async function expectL(page: Page, [top, right, step, stem]: number[]) {
  const area = top * right + (top - step) * stem;
  await expectAreas(page, ['12.00', area.toFixed(2)], `${(12 + area).toFixed(2)} m²`);
}

async function besideLounge(page: Page) {
  await openFurnished(page, LOUNGE);
  await tapButton(page, 'Room');
  const top = await onScreen(page, [2000, 0]);
  await pinch(page, await onScreen(page, [2000, 1500]), 200, 80, { x: top.x, y: 220 });
}

test('one stroke round an L builds what it previewed, on its neighbour’s wall @phone', async ({ page }) => {
  await besideLounge(page);
  imperfectFinger(page, 3);
  await swipe(page, [...L_SHAPE, [0, 3300]], { hold: true });
  await onScreen(page, [0, 0]);
  // The tags come last, over the previewed room's own labels.
  const figures = (await previewedMetres(page)).slice(-6);
  await sendTouch(page, 'touchEnd');
  expect(figures[0]).toBe(4);
  await expectL(page, figures);
});

test('a tapped L closes as previewed @phone', async ({ page }) => {
  await besideLounge(page);
  imperfectFinger(page, 4);
  for (const corner of L_SHAPE) await tapAt(page, corner);
  await expect.poll(() => previewedMetres(page)).toHaveLength(5);
  const figures = await previewedMetres(page);
  await tapAt(page, L_SHAPE[0]);
  await expectL(page, figures);
});

test('a room begun 18 px inside its neighbour shares its wall @phone', async ({ page }) => {
  await besideLounge(page);
  const start = await onScreen(page, [0, 3000]);
  await drag(page, [{ ...start, y: start.y - 18 }, await onScreen(page, [4000, 5600])]);
  await expectAreas(page, ['12.00', '10.00'], '22.00 m²');
});

test('two rooms traced with a printed 24 cm wall between them are each within 1%', async ({ page }) => {
  await newPlan(page);
  await chooseImport(page, 'plain.jpg');
  await storedPicture(page);
  // The picture is then 40 mm a pixel.
  await calibrate(page, await pixelOnScreen(page, 20, 80), await pixelOnScreen(page, 220, 80), '8');
  await tapButton(page, 'Room');
  await drag(page, [await pixelOnScreen(page, 20, 40), await pixelOnScreen(page, 120, 115)]);
  await tapButton(page, 'Fit');
  await drag(page, [await pixelOnScreen(page, 126, 40), await pixelOnScreen(page, 201, 115)]);
  await tapButton(page, 'Area');
  await expect(page.getByTestId('area-row')).toHaveCount(2);
  const rows = await page.getByTestId('area-row').allInnerTexts();
  [12, 9].forEach((area, i) =>
    expect(Math.abs(parseFloat(rows[i].match(/[\d.]+ m²/)![0]) / area - 1)).toBeLessThan(0.01),
  );
});
