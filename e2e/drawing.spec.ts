import { readdirSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { hasShared, readSharedJson, sharedPath } from '../__tests__/support/shared';
import { expectAreas, newPlan, onScreen, swipe, tapAt, type Mm } from './support/canvas';
import { openFloor, wallLoop } from './support/plans';
import { LOUNGE, openFurnished } from './support/furniture';
import { actionCounter, button, drag, goToTab, pinch, sendTouch, tap, tapButton, typeOnKeypad } from './support/touch';

const openRoom = (page) => openFurnished(page, LOUNGE);

test('2. Room area, metric @phone', async ({ page }) => {
  await newPlan(page);
  await swipe(page, [
    [-2000, -2000],
    [1000, 0],
  ]);
  await typeOnKeypad(page, '4000mm');
  await typeOnKeypad(page, '3000mm');
  await expectAreas(page, ['12.00 m²'], '12.00 m²');
  await page.getByText('ft²', { exact: true }).tap();
  await expectAreas(page, ['129.2 ft²'], '129.2 ft²');
});

test('3. Snapping @phone', async ({ page }) => {
  const swipeAt43 = async () => {
    await swipe(page, [
      [-2000, -3000],
      [-2000 + 3000 * Math.cos(0.7505), -3000 + 3000 * Math.sin(0.7505)],
    ]);
  };
  await newPlan(page);
  await tapButton(page, 'Wall');
  await swipeAt43();
  await expect(page.getByTestId('field-angle')).toHaveValue('45°');
  await tapButton(page, 'Undo');
  await goToTab(page, 'Settings');
  await page.getByRole('switch', { name: /45°/ }).tap();
  await goToTab(page, 'Editor');
  await swipeAt43();
  await expect(page.getByTestId('field-angle')).toHaveValue('43°');
});

test('two rooms that share a wall take at most 9 actions, and survive a reload @phone', async ({ page }) => {
  await newPlan(page);
  const actions = actionCounter(page);
  await swipe(page, [
    [-3500, -3500],
    [-500, -1500],
  ]);
  await typeOnKeypad(page, '4');
  await typeOnKeypad(page, '3');
  await swipe(page, [
    [550, -3500],
    [2500, -1300],
  ]);
  await typeOnKeypad(page, '2.5');
  await typeOnKeypad(page, '3');
  await expectAreas(page, ['12.00 m²', '7.50 m²'], '19.50 m²');
  expect(actions()).toBeLessThanOrEqual(9);
  await expect(page.getByTestId('area-inside')).toHaveText('19.80 m²');

  await page.waitForTimeout(1000);
  await page.reload();
  await page.getByText('1 floor').tap();
  await expectAreas(page, ['12.00 m²', '7.50 m²'], '19.50 m²');
});

for (const [way, turn] of [
  ['clockwise', 1],
  ['anticlockwise', -1],
] as const) {
  for (const thickness of [100, 240]) {
    test(`typing 4, 3, 4, 3 ${way} with ${thickness} mm walls gives 12.00 m²`, async ({ page }) => {
      await newPlan(page);
      await goToTab(page, 'Settings');
      await page.getByRole('textbox', { name: /wall/i }).tap();
      await typeOnKeypad(page, `${thickness}mm`);
      await goToTab(page, 'Editor');
      await tapButton(page, 'Wall');
      const corners: Mm[] = [
        [-2000, 0],
        [2000, 0],
        [2100, 3100 * turn],
        [-2000, 3100 * turn],
      ];
      const steps: Mm[] = [
        [1500, 0],
        [0, 1500 * turn],
        [-1500, 0],
        [0, -1500 * turn],
      ];
      for (const [i, [x, y]] of corners.entries()) {
        await swipe(page, [
          [x, y],
          [x + steps[i][0], y + steps[i][1]],
        ]);
        await typeOnKeypad(page, i % 2 ? '3' : '4');
      }
      await expectAreas(page, ['12.00 m²'], '12.00 m²');
    });
  }
}

test('a room that crosses itself is flagged and stays out of the total', async ({ page }) => {
  await newPlan(page);
  for (const at of [
    [-2000, -2000],
    [2000, 1000],
    [2000, -2000],
    [-2000, 2000],
    [-2000, -2000],
  ] as Mm[])
    await tapAt(page, at);
  await expectAreas(page, ['Invalid shape'], '0.00 m²');
});

test('a second finger drops the draft, and a pinch zooms about its middle @phone', async ({ page }) => {
  await newPlan(page);
  const [centre, side] = [await onScreen(page, [0, 0]), await onScreen(page, [1000, 0])];
  await drag(page, [{ x: centre.x - 90, y: centre.y - 90 }, centre], { hold: true });
  await sendTouch(page, 'touchStart', [centre, { x: centre.x + 60, y: centre.y }]);
  await sendTouch(page, 'touchEnd');
  await pinch(page, centre, 80, 160);
  await expect(button(page, 'Undo')).toBeDisabled();
  expect((await onScreen(page, [0, 0])).x).toBeCloseTo(centre.x, 0);
  expect((await onScreen(page, [1000, 0])).x - centre.x).toBeCloseTo(2 * (side.x - centre.x), 0);
});

test('a plan opens centred; one finger pans, the wheel zooms and Fit returns @phone', async ({ page }) => {
  await openRoom(page);
  const canvas = await page.getByTestId('plan-canvas').boundingBox();
  const middle = await onScreen(page, [2000, 1500]);
  expect([middle.x - canvas.x, middle.y - canvas.y].map(Math.round)).toEqual(
    [canvas.width / 2, canvas.height / 2].map(Math.round),
  );
  await drag(page, [middle, { x: middle.x + 150, y: middle.y }]);
  expect((await onScreen(page, [2000, 1500])).x).toBeCloseTo(middle.x + 150, 0);
  const scale = await page.getByTestId('scale-bar').innerText();
  await page.mouse.move(middle.x, middle.y);
  for (let turns = 0; turns < 3; turns++) await page.mouse.wheel(0, 300);
  await expect(page.getByTestId('scale-bar')).not.toHaveText(scale);
  await tapButton(page, 'Fit');
  expect((await onScreen(page, [2000, 1500])).x).toBeCloseTo(middle.x, 0);
});

test('a mouse and a keyboard draw, nudge, delete, undo and redo', async ({ page }) => {
  await newPlan(page);
  const [from, to] = [await onScreen(page, [0, 0]), await onScreen(page, [2000, 2000])];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByTestId('field-width')).toBeFocused();
  await page.keyboard.type('4\n');
  await expect(page.getByTestId('field-depth')).toBeFocused();
  await page.keyboard.type('3\n');
  await page.keyboard.press('Escape');
  await page.keyboard.press('Escape');
  await tapAt(page, [4050, 800]);
  await page.keyboard.press('Shift+ArrowRight');
  await expect(page.getByText('12.30 m² net')).toBeVisible();
  await page.keyboard.press('Delete');
  await expectAreas(page, ['Not closed'], '0.00 m²');
  await page.keyboard.press('Control+z');
  await page.keyboard.press('Control+z');
  await expectAreas(page, ['12.00 m²'], '12.00 m²');
  await page.keyboard.press('Control+Shift+z');
  await expectAreas(page, ['12.30 m²'], '12.30 m²');
});

test('a tap makes a room of a void, after asking', async ({ page }) => {
  await page.goto('/');
  await openFloor(page, {
    name: 'Shaft',
    walls: wallLoop([
      [0, 0],
      [700, 0],
      [700, 700],
      [0, 700],
    ]),
  });
  await tapAt(page, [350, 350]);
  await tapButton(page, 'Make a room');
  await expectAreas(page, ['0.36 m²'], '0.36 m²');
});

test('Lock also stops drawing and Undo, and is saved', async ({ page }) => {
  await newPlan(page);
  await swipe(page, [
    [-2000, -1500],
    [2000, 1500],
  ]);
  await tapButton(page, 'Lock');
  await tapButton(page, 'Undo');
  await expect(page.getByText('Layout locked')).toBeVisible();
  await page.waitForTimeout(1000);
  await page.reload();
  await page.getByText('1 floor').tap();
  await tapButton(page, 'Wall');
  await swipe(page, [
    [0, -1500],
    [0, 1500],
  ]);
  await expect(page.getByText('Layout locked')).toBeVisible();
  await expectAreas(page, ['12.00 m²'], '12.00 m²');
});

test('a row of the Area panel shows its room', async ({ page }) => {
  await page.goto('/');
  await openFloor(page, {
    name: 'Apart',
    walls: [
      ...LOUNGE,
      ...wallLoop([
        [30_000, 0],
        [32_100, 0],
        [32_100, 2100],
        [30_000, 2100],
      ]),
    ],
  });
  await tapButton(page, 'Area');
  await tap(page, page.getByTestId('area-row').filter({ hasText: '4.00 m²' }));
  const canvas = await page.getByTestId('plan-canvas').boundingBox();
  expect((await onScreen(page, [31_050, 1050])).x).toBeCloseTo(canvas.x + canvas.width / 2, 0);
});

test('every reference floor opens with its rooms', async ({ page }) => {
  test.skip(!hasShared, 'The reference floors are not here');
  test.setTimeout(180_000);
  await page.goto('/');
  for (const file of readdirSync(sharedPath('floors'))) {
    const { name, walls, rooms } = readSharedJson('floors', file);
    await openFloor(page, { name, walls });
    await tapButton(page, 'Area');
    await expect(page.getByTestId('area-row'), file).toHaveCount(rooms.length);
    const shown = (await page.getByTestId('area-row').allInnerTexts())
      .map((text) => Number(/([\d.]+) m²/.exec(text)[1]))
      .sort((a, b) => a - b);
    rooms
      .map(({ netAreaM2 }) => netAreaM2)
      .sort((a, b) => a - b)
      .forEach((area, i) => {
        expect(Math.abs(shown[i] - area), file).toBeLessThanOrEqual(Math.max(0.01, area * 0.0005));
      });
    await goToTab(page, 'Plans');
  }
});
