/** Rooms typed from a tape, by a finger that misses and wobbles. */
import { expect, test } from '@playwright/test';

import { expectAreas, newPlan, swipe, tapAt } from './support/canvas';
import { field, openFurnished, typeInto } from './support/furniture';
import { storedPlan } from './support/stored';
import { drag, imperfectFinger, tapButton, typeOnKeypad } from './support/touch';
import { roomWalls } from '../__tests__/support/planDocuments';

const toast = (page) => page.getByTestId('toast');

test('a drag of a measured wall names what it overrules, which stays marked until it is released @phone', async ({
  page,
}) => {
  await openFurnished(page, roomWalls(4000, 3000));
  imperfectFinger(page, 3);
  await tapAt(page, [2000, 1500]);
  await typeInto(page, 'width', '4');
  await tapButton(page, 'Close');
  await swipe(page, [
    [4050, 800],
    [3050, 800],
  ]);
  await expect(page.getByTestId('editor-panel')).toBeHidden();
  await tapButton(page, 'Fit');
  await tapAt(page, [4050, 800]);
  await swipe(page, [
    [4050, 800],
    [3050, 800],
  ]);
  await expect(toast(page)).toContainText(/Room 1: the measured 4.00 m is now [23].\d\d m/);
  await expect(page.getByTestId('plan-canvas').getByText('Measured 4.00 m')).toBeVisible();
  await tapAt(page, [1000, 2000]);
  await tapButton(page, 'Release');
  await expect(page.getByTestId('plan-canvas').getByText('Measured 4.00 m')).toBeHidden();
});

test('a side that differs from its measured opposite can keep both @phone', async ({ page }) => {
  await openFurnished(page, roomWalls(4000, 3000));
  imperfectFinger(page, 4);
  await tapAt(page, [2000, 1500]);
  await typeInto(page, 'width', '4');
  await tapButton(page, 'Close');
  await tapAt(page, [1000, 3050]);
  await typeInto(page, 'length', '4.2');
  await tapButton(page, 'Keep both');
  await expectAreas(page, ['Room 1'], /12.(29|30) m²/);
});

test('a room out of square takes four sides and a diagonal, and a second diagonal checks them @phone', async ({
  page,
}) => {
  await newPlan(page);
  imperfectFinger(page, 5);
  const { width, height } = page.viewportSize();
  await drag(page, [
    { x: width * 0.3, y: height * 0.25 },
    { x: width * 0.6, y: height * 0.45 },
  ]);
  await tapButton(page, 'Out of square');
  for (const figure of ['3.05', '3.16', '3.19', '3.05']) await typeOnKeypad(page, figure);
  await typeOnKeypad(page, '7.49');
  await expect(page.getByText(/The diagonal, 7.49 m, is most likely wrong/)).toBeVisible();
  await typeOnKeypad(page, '4.49');
  await expect(page.getByTestId('room-area')).toHaveText('9.68 m²');
  await typeInto(page, 'second-diagonal', '4.40');
  await expect(page.getByTestId('diagonal-check')).toContainText('The figures disagree by');
});

test('one stroke makes an L, the keypad walks four of its sides, and two tapped corners take a diagonal @phone', async ({
  page,
}) => {
  await newPlan(page);
  imperfectFinger(page, 6);
  const { width } = page.viewportSize();
  const [x, y] = [width / 2 - 130, 200];
  await drag(
    page,
    [
      [0, 0],
      [150, 0],
      [150, 90],
      [250, 90],
      [250, 220],
      [0, 220],
      [0, 6],
    ].map(([right, down]) => ({ x: x + right, y: y + down })),
  );
  await typeOnKeypad(page, '4.10');
  for (const figure of ['1.42', '2.78', '2.78']) await typeOnKeypad(page, figure);
  await expect(page.getByTestId('keypad')).toBeHidden();
  await expect(page.getByTestId('room-area')).toHaveText('24.95 m²');

  await tapButton(page, 'Diagonal');
  const [{ polygon }] = (await storedPlan(page)).rooms;
  for (const corner of [polygon[0], polygon[4]]) await tapAt(page, [corner.x, corner.y]);
  await expect(field(page, 'diagonal')).toHaveValue('8.061 m');
  await typeOnKeypad(page, '8.1');
  await expect(page.getByText('Measured 8.10 m diagonal')).toBeAttached();
});
