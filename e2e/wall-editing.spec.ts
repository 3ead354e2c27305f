import { expect, test } from '@playwright/test';

import { expectAreas, onScreen, swipe, tapAt } from './support/canvas';
import { field, openFurnished, typeInto } from './support/furniture';
import { openFloor } from './support/plans';
import { button, drag, goToTab, sendTouch, tap, tapButton, typeOnKeypad } from './support/touch';
import { roomWalls, wallLoop } from '../__tests__/support/planDocuments';

const partition = (x, depth) => ({ start: { x, y: -50 }, end: { x, y: depth + 50 }, bulge: 0, thickness: 100 });
const FLAT = [...roomWalls(6600, 3000), partition(4050, 3000)];

const written = (page, text) => page.getByTestId('plan-canvas').getByText(text, { exact: true });

/** A point some pixels off a point of the plan, where a handle stands. */
async function beside(page, at, dx, dy) {
  const { x, y } = await onScreen(page, at);
  return { x: x + dx, y: y + dy };
}

test('a tapped length takes a typed one, and one Undo takes it back @phone', async ({ page }) => {
  await openFurnished(page, roomWalls(4000, 3000));
  await tapAt(page, [2000, 900]);
  await tapButton(page, 'Kitchen');
  await tapButton(page, 'Close');
  await tap(page, await beside(page, [2000, 0], 0, 14));
  await expect(field(page, 'length')).toBeFocused();
  await typeOnKeypad(page, '4.5');
  await expect(field(page, 'length')).toHaveValue('4.50 m');
  await expectAreas(page, ['Kitchen'], '13.50 m²');
  await tapButton(page, 'Undo');
  await expectAreas(page, ['Kitchen'], '12.00 m²');
});

test('a room’s width or depth leaves the other room alone @phone', async ({ page }) => {
  await openFurnished(page, FLAT);
  await tapAt(page, [2000, 1500]);
  await typeInto(page, 'width', '4.5');
  await expectAreas(page, ['13.50 m²', '7.50 m²'], '21.00 m²');
  await tapButton(page, 'Undo');
  await tapButton(page, 'Fit');
  await tapAt(page, [5300, 1500]);
  await typeInto(page, 'depth', '3.5');
  await expectAreas(page, ['12.00 m²', '8.75 m²'], '20.75 m²');
});

test('the arrow swaps the end that moves @phone', async ({ page }) => {
  await openFurnished(page, roomWalls(4000, 3000));
  await tapAt(page, [1000, -50]);
  await tap(page, await beside(page, [4000, 0], -44, 26));
  await tap(page, await beside(page, [2000, 0], 0, 17));
  await typeOnKeypad(page, '3');
  await tapAt(page, [1100, 1500]);
  await tapAt(page, [3200, 900]);
  await expect(page.getByTestId('room-area')).toHaveText('9.00 m²');
});

test('a dragged partition trades space, with live areas @phone', async ({ page }) => {
  await openFurnished(page, FLAT);
  await swipe(
    page,
    [
      [4050, 800],
      [3050, 900],
    ],
    { hold: true },
  );
  await expect(written(page, '9.00 m²')).toBeVisible();
  await sendTouch(page, 'touchEnd');
  await expectAreas(page, ['9.00 m²', '10.50 m²'], '19.50 m²');
});

test('a partition is placed by the space beside it @phone', async ({ page }) => {
  await openFurnished(page, FLAT);
  await tapAt(page, [4050, 600]);
  await expect(field(page, 'space-right')).toHaveValue('2.50 m');
  await typeInto(page, 'space-left', '3');
  await expect(field(page, 'space-right')).toHaveValue('3.50 m');
  await expectAreas(page, ['9.00 m²', '10.50 m²'], '19.50 m²');
});

test('a corner drags its walls, and the handle curves a wall', async ({ page }) => {
  await openFurnished(page, roomWalls(4000, 3000));
  await tapAt(page, [1000, -50]);
  await swipe(page, [
    [4050, -50],
    [3050, -50],
  ]);
  await expectAreas(page, ['Room 1'], '10.49 m²');
  await tapButton(page, 'Undo');
  await tapAt(page, [1000, -50]);
  const handle = await beside(page, [2000, -100], 0, -34);
  await drag(page, [handle, { x: handle.x, y: handle.y + 90 }]);
  await expect(field(page, 'radius')).not.toHaveValue('');
  await tapButton(page, 'Flip curve');
  await typeInto(page, 'rise', '0.5');
  await expect(field(page, 'rise')).toHaveValue('0.50 m');
  await tapButton(page, 'Straighten');
  await expectAreas(page, ['Room 1'], '12.00 m²');
});

test('thicker outer walls leave the room its area', async ({ page }) => {
  await openFurnished(page, roomWalls(4000, 3000));
  await expectAreas(page, ['Room 1'], '12.00 m²');
  await expect(page.getByText('13.44 m²')).toBeVisible();
  await tapAt(page, [1000, -50]);
  await typeInto(page, 'thickness', '30');
  await tapButton(page, 'Use for all outer walls');
  await expect(field(page, 'length')).toHaveValue('4.00 m');
  await expectAreas(page, ['Room 1'], '12.00 m²');
  await expect(page.getByText('16.56 m²')).toBeVisible();
});

test('deleting a partition merges its rooms, and a redrawn wall brings back a name', async ({ page }) => {
  await openFurnished(page, [...roomWalls(10000, 5000), partition(5000, 5000)]);
  await expectAreas(page, ['24.75 m²', '24.75 m²'], '49.50 m²');
  await tapAt(page, [5000, 1000]);
  await tapButton(page, 'Delete');
  await tapAt(page, [3000, 1500]);
  await tapButton(page, 'Kitchen');
  await expectAreas(page, ['Kitchen'], '50.00 m²');
  await tapButton(page, 'Fit');
  await tapAt(page, [10050, 1000]);
  await tapButton(page, 'Delete');
  await expectAreas(page, ['Not closed'], '0.00 m²');
  await tapButton(page, 'Wall');
  await swipe(page, [
    [10050, -50],
    [10050, 5050],
  ]);
  await expectAreas(page, ['Kitchen'], '50.00 m²');
});

test('half of a split wall drags out into a bay', async ({ page }) => {
  await openFurnished(page, roomWalls(4000, 3000));
  await tapAt(page, [1200, 3050]);
  await tapButton(page, 'Split');
  await typeInto(page, 'span', '2');
  await swipe(page, [
    [3500, 3050],
    [3500, 2550],
  ]);
  await expectAreas(page, ['Room 1'], '10.98 m²');
});

test('a 150 mm notch is selected, typed and dragged with its room fitted @phone', async ({ page }) => {
  await openFurnished(
    page,
    wallLoop([
      [-50, -50],
      [3900, -50],
      [3900, 100],
      [4050, 100],
      [4050, 3050],
      [-50, 3050],
    ]),
  );
  await tapAt(page, [3860, 60]);
  await expect(field(page, 'length')).toHaveValue('0.15 m');
  await typeInto(page, 'length', '0.4');
  await expect(field(page, 'length')).toHaveValue('0.40 m');
  await tapButton(page, 'Undo');
  await swipe(page, [
    [3890, 40],
    [3440, 40],
  ]);
  await expect(field(page, 'length')).toHaveValue('0.15 m');
  await expectAreas(page, ['Room 1'], '11.91 m²');
});

test('focusing and leaving a length in imperial keeps its millimetres @phone', async ({ page }) => {
  const useUnits = async (name) => {
    await goToTab(page, 'Settings');
    await tap(page, page.getByRole('button', { name }));
    await goToTab(page, 'Editor');
  };
  await openFurnished(page, roomWalls(3456, 3000));
  await tapAt(page, [800, -50]);
  await useUnits(/imperial/i);
  await expect(field(page, 'length')).toHaveValue(`11' 4 1/8"`);
  await tap(page, field(page, 'length'));
  await tap(page, field(page, 'thickness'));
  await tapButton(page, 'Hide keypad');
  await useUnits(/metric/i);
  await expect(field(page, 'length')).toHaveValue('3.456 m');
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a zone’s corner drags, and its area comes out of the room', async ({ page }) => {
  const polygon = [
    [1000, 1000],
    [3000, 1000],
    [3000, 3000],
    [1000, 3000],
  ].map(([x, y]) => ({ x, y, bulge: 0 }));
  await page.goto('/');
  await openFloor(page, {
    name: 'Loft',
    walls: roomWalls(6000, 5000),
    rooms: [{ name: 'Kitchen', kind: 'zone', labelVisible: true, polygon }],
  });
  await expectAreas(page, ['4.00 m²', '26.00 m²'], '30.00 m²');
  await tapAt(page, [2000, 1600]);
  await swipe(page, [
    [3000, 3000],
    [4000, 3000],
  ]);
  await expectAreas(page, ['5.00 m²', '25.00 m²'], '30.00 m²');
});

test('a hardware keyboard types straight into a tapped wall’s length', async ({ page }) => {
  await openFurnished(page, roomWalls(4000, 3000));
  await tapAt(page, [1000, -50]);
  await expect(field(page, 'length')).toHaveValue('4.00 m');
  await page.keyboard.type('4.5\n');
  await expectAreas(page, ['Room 1'], '13.50 m²');
});
