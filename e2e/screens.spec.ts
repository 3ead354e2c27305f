/** How much of the screen the plan gets, and how the camera keeps the user's place. */
import { expect, test } from '@playwright/test';

import { SAMPLE_FLAT } from './manual/sampleFlat';
import { newPlan, onScreen, swipe, tapAt, type Mm } from './support/canvas';
import { field, middleOf, openFurnished, placeFromCatalog, typeInto } from './support/furniture';
import { openFloor, roomWalls } from './support/plans';
import { button, drag, tap, tapButton, typeOnKeypad } from './support/touch';

const canvasBox = (page) => page.getByTestId('plan-canvas').boundingBox();
const canvasShare = async (page) => (await canvasBox(page)).height / page.viewportSize().height;
const pxPerMetre = async (page) => (await onScreen(page, [1000, 0])).x - (await onScreen(page, [0, 0])).x;

async function expectInSight(page, ...points: Mm[]) {
  for (const point of points) {
    const { x, y } = await onScreen(page, point);
    const box = await canvasBox(page);
    expect(Math.min(x - box.x, y - box.y, box.x + box.width - x, box.y + box.height - y)).toBeGreaterThanOrEqual(0);
  }
}

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 }, isMobile: true });

  test('the canvas has 80% of the height at rest and half with the keypad, also on its side', async ({ page }) => {
    await openFurnished(page, roomWalls(3400, 4200));
    expect(await canvasShare(page)).toBeGreaterThanOrEqual(0.8);
    await tapAt(page, [1000, 3000]);
    await tap(page, field(page, 'width'));
    await expect(page.getByTestId('keypad')).toBeVisible();
    await expectInSight(page, [0, 0], [3400, 4200]);
    expect(await canvasShare(page)).toBeGreaterThanOrEqual(0.5);
    await expect(field(page, 'width')).toBeInViewport({ ratio: 1 });

    await typeOnKeypad(page, '1mm');
    await tapButton(page, 'Enter');
    await expect(page.getByText(/^Must be between/)).toBeInViewport({ ratio: 1 });
    await expect(field(page, 'width')).toBeFocused();

    await tapButton(page, 'Close');
    await page.setViewportSize({ width: 667, height: 375 });
    await expect.poll(() => canvasShare(page)).toBeGreaterThanOrEqual(0.8);
    await expectInSight(page, [0, 0], [3400, 4200]);
    await tapButton(page, 'Plans');
    await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
  });

  test('a fitted 3.40 m room keeps its size under the catalog, and closing gives the view back', async ({ page }) => {
    await openFurnished(page, roomWalls(3400, 4200));
    const [corner, fitted] = [await onScreen(page, [0, 0]), await pxPerMetre(page)];
    await tapButton(page, 'Furniture');
    for (const stop of ['Show more', 'Show less']) await tapButton(page, stop);
    expect(await pxPerMetre(page)).toBeCloseTo(fitted);
    await tapButton(page, 'Sofa');
    await expect(field(page, 'width')).toBeVisible();
    expect(await pxPerMetre(page)).toBeGreaterThanOrEqual(0.75 * fitted);

    const low = await canvasShare(page);
    const handle = await middleOf(page.getByTestId('sheet-handle'));
    await drag(page, [handle, { x: handle.x, y: handle.y - 100 }]);
    await expect.poll(() => canvasShare(page)).toBeLessThan(low - 0.2);
    await tapButton(page, 'Show less');
    await tapButton(page, 'Close');
    await expect.poll(() => onScreen(page, [0, 0])).toEqual(corner);
  });
});

test('a room is framed again once a slip is put right, also after it was let go @phone', async ({ page }) => {
  await newPlan(page);
  await swipe(page, [
    [-2000, -1500],
    [2000, 1500],
  ]);
  await typeOnKeypad(page, '4');
  await typeOnKeypad(page, '3');
  const before = await pxPerMetre(page);
  await typeInto(page, 'width', '95m');
  await tapButton(page, 'Close');
  await expectInSight(page, [-2000, -1500], [93000, 1500]);
  await tapButton(page, 'Undo');
  expect(await pxPerMetre(page)).toBeGreaterThanOrEqual(0.9 * before);
  await expectInSight(page, [-2000, -1500], [2000, 1500]);
});

test('a side panel leaves no empty canvas beside a flat that it cuts off, and the title renames', async ({ page }) => {
  await page.goto('/');
  await openFloor(page, SAMPLE_FLAT);
  const [corner, fitted] = [await onScreen(page, [0, 0]), await pxPerMetre(page)];
  await tapAt(page, [2800, 3300]);
  await expect(field(page, 'width')).toBeVisible();
  expect(await pxPerMetre(page)).toBeCloseTo(fitted);
  expect((await onScreen(page, [-1700, 6000])).x - (await canvasBox(page)).x).toBeLessThan(10);
  await placeFromCatalog(page, 'Sofa');
  await tapButton(page, 'Close');
  await expect.poll(() => onScreen(page, [0, 0])).toEqual(corner);
  await tapButton(page, 'Add floor');
  await expect(page.getByTestId('editor-panel')).toBeVisible();
  await expectInSight(page, [0, 0], [11000, 8000]);

  await tap(page, page.getByTestId('plan-title'));
  await page.getByRole('textbox', { name: 'Name' }).fill('Elm Street');
  await tap(page, button(page, 'Save'));
  await expect(page.getByRole('heading', { name: 'Elm Street' })).toBeVisible();
});

test('a refusal goes once its reason has', async ({ page }) => {
  await openFurnished(page, roomWalls(3400, 4200));
  await tapAt(page, [1000, 3000]);
  await typeInto(page, 'width', '5');
  await typeInto(page, 'depth', '1mm');
  await expect(page.getByText(/^Must be between/)).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(page.getByText(/^Must be between/)).toBeHidden();
});
