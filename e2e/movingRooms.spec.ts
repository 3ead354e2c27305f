/** Picking rooms up, by a finger that misses and wobbles. */
import { expect, test } from '@playwright/test';

import { expectAreas, swipe, tapAt } from './support/canvas';
import { openFurnished } from './support/furniture';
import { storedPlan } from './support/stored';
import { button, goToTab, imperfectFinger, showMore, tap, tapButton } from './support/touch';
import { roomWalls, wallLoop } from '../__tests__/support/planDocuments';

/** A room of 4 × 3 m, and one of 2 × 2 m that stands apart on its right. */
const APART = [
  ...roomWalls(4000, 3000),
  ...wallLoop([
    [5950, 950],
    [8050, 950],
    [8050, 3050],
    [5950, 3050],
  ]),
];

/** Each room's left, top, right and bottom, the largest first. */
async function boxes(page, floor = 0) {
  const { rooms, floors } = await storedPlan(page);
  return rooms
    .filter(({ floorId }) => floorId === floors[floor].id)
    .map(({ polygon }) =>
      [Math.min, Math.max].flatMap((most) => ['x', 'y'].map((axis) => most(...polygon.map((at) => at[axis])))),
    )
    .sort((a, b) => (b[2] - b[0]) * (b[3] - b[1]) - (a[2] - a[0]) * (a[3] - a[1]));
}

test('a dragged room snaps onto its neighbour in one Undo step, but not on top of it @phone', async ({ page }) => {
  await openFurnished(page, APART);
  imperfectFinger(page, 3);
  await tapAt(page, [7000, 2000]);
  await swipe(page, [
    [7000, 2000],
    [4000, 1800],
    [2000, 1500],
  ]);
  await expect(page.getByTestId('toast')).toContainText('That would put Room 2 on Room 1');

  await swipe(page, [
    [7000, 2000],
    [6000, 1500],
    [5170, 1060],
  ]);
  expect(await boxes(page)).toEqual([
    [0, 0, 4000, 3000],
    [4100, 0, 6100, 2000],
  ]);
  await expectAreas(page, ['12.00', '4.00'], '16.00 m²');
  await tapButton(page, 'Undo');
  expect((await boxes(page))[1]).toEqual([6000, 1000, 8000, 3000]);
});

test('rooms are gathered, turned, duplicated, and copied to another plan @phone', async ({ page }) => {
  await openFurnished(page, APART);
  await tapButton(page, 'Select several');
  await tapAt(page, [2000, 800]);
  await tapButton(page, 'Fit');
  await tapAt(page, [7000, 2000]);
  await expect(page.getByText('16.00 m² together')).toBeVisible();
  await tapButton(page, 'Mirror');
  expect(await boxes(page)).toEqual([
    [4000, 0, 8000, 3000],
    [0, 1000, 2000, 3000],
  ]);
  await tapButton(page, 'Turn 90°');
  await tapButton(page, 'Duplicate');
  expect(await boxes(page)).toHaveLength(4);

  await tapButton(page, 'Copy');
  await goToTab(page, 'Plans');
  await tapButton(page, 'New');
  await tapButton(page, 'Paste');
  await expect(button(page, 'Paste')).toBeHidden();
  await expectAreas(page, ['12.00', '4.00'], '16.00 m²');
});

test('the floor’s menu turns a floor, unless it is locked @phone', async ({ page }) => {
  const turn = async () => {
    await showMore(page);
    await tap(page, page.getByTestId('floor-tab'));
    await tap(page, page.getByRole('dialog').getByRole('button', { name: 'Turn 90°' }));
  };
  await openFurnished(page, roomWalls(4000, 3000));
  await turn();
  expect(await boxes(page)).toEqual([[500, -500, 3500, 3500]]);
  await tapButton(page, 'Undo');
  await tapButton(page, 'Lock');
  await turn();
  await expect(page.getByTestId('toast')).toContainText('Layout locked');
  expect(await boxes(page)).toEqual([[0, 0, 4000, 3000]]);
});
