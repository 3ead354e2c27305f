import { expect, test } from '@playwright/test';

import { unzip } from '../__tests__/support/plans';
import { newPlan, onScreen, swipe, type Mm } from './support/canvas';
import { share } from './support/exports';
import { actionCounter, drag, imperfectFinger, tap, tapButton, typeOnKeypad } from './support/touch';

const WAYS = { right: [1, 0], down: [0, 1], left: [-1, 0], up: [0, -1] };
/** Long enough that misses at both ends stay within the 5° that snap. */
const SWIPE_PX = 240;

/** A place on the plan, in feet from the house's top left corner. */
const at = (x, y): Mm => [(x - 10) * 304.8, (y - 8) * 304.8];

/** Flicks each wall from the end of the last, nowhere near its true length, and types what the tape said. */
async function walk(page, [x, y], sides) {
  for (const [way, feet] of sides) {
    const [from, [across, down]] = [await onScreen(page, at(x, y)), WAYS[way]];
    await drag(page, [from, { x: from.x + SWIPE_PX * across, y: from.y + SWIPE_PX * down }]);
    await typeOnKeypad(page, feet.toFixed(1));
    [x, y] = [x + feet * across, y + feet * down];
  }
}

async function zone(page, from, to, width, depth, name) {
  await swipe(page, [from, to]);
  await typeOnKeypad(page, width);
  await typeOnKeypad(page, depth);
  await tapButton(page, name);
}

const squareFeet = async (page, testId) => parseFloat((await page.getByTestId(testId).innerText()).replace(',', ''));

test('a house that was measured from outside takes at most 45 actions', async ({ page }) => {
  test.slow();
  await newPlan(page);
  const actions = actionCounter(page);
  await tapButton(page, 'Area');
  await tapButton(page, 'ft²');
  await tapButton(page, 'Wall');
  await tap(page, page.getByRole('switch', { name: 'Measure outside' }));
  // The first touch decides where the house stands, so it has nothing to miss.
  await walk(page, [0, 0], [['right', 40.2]]);
  imperfectFinger(page, 5);
  await walk(
    page,
    [40.2, 0],
    [
      ['down', 28.4],
      ['left', 12],
      ['down', 4],
      ['left', 16.2],
      ['up', 4],
      ['left', 12],
      ['up', 28.4],
    ],
  );
  await walk(
    page,
    [40.2, 3],
    [
      ['right', 21.5],
      ['down', 22.3],
      ['left', 21.5],
    ],
  );
  await tapButton(page, 'Garage');

  await tapButton(page, 'Add floor');
  await tapButton(page, 'Fit');
  await swipe(page, [at(0.4, 0.2), at(39.8, 27.8)]);
  await tapButton(page, 'Room');
  await tap(page, page.getByRole('switch', { name: 'Build walls' }));
  await zone(page, at(14, 16), at(25, 23), '10.0', '7.0', 'Open to below');
  await tap(page, page.getByText('Ground', { exact: true }));
  await zone(page, at(11, 32.4), at(28, 36), '18.0', '6.0', 'Porch');

  await tapButton(page, 'Area');
  await tap(page, page.getByTestId('headline-outside'));
  await tap(page, page.getByRole('switch', { name: 'All floors' }));
  await expect.poll(() => squareFeet(page, 'area-total')).toBeCloseTo(2278.2, 0);
  expect(await squareFeet(page, 'area-garage')).toBeCloseTo(479.5, 0);
  expect(await squareFeet(page, 'area-outdoor')).toBeCloseTo(108, 0);
  expect(actions()).toBeLessThanOrEqual(45);

  const file = await unzip((await share(page, 'Export', 'Native')).bytes);
  const { floors, walls } = JSON.parse(new TextDecoder().decode(file['plan.json']));
  const [ground, upper] = floors.map(({ id }) =>
    walls.filter(({ floorId }) => floorId === id).map(({ start }) => start),
  );
  const offsets = upper.map(({ x, y }) => Math.min(...ground.map((below) => Math.hypot(below.x - x, below.y - y))));
  expect(offsets.map((mm) => mm <= 2)).toEqual([true, true, true, true]);
});

test('an outside length is retyped on the plan @phone', async ({ page }) => {
  imperfectFinger(page, 2);
  await newPlan(page);
  await tapButton(page, 'Wall');
  await tap(page, page.getByRole('switch', { name: 'Measure outside' }));
  const corners: Mm[] = [
    [-2000, -2000],
    [1900, -2000],
    [1900, 800],
    [-2000, 800],
  ];
  for (const [i, from] of corners.entries()) {
    await swipe(page, [from, corners[(i + 1) % 4]]);
    await expect(page.getByTestId('field-angle')).toHaveValue(i ? '90°' : '0°');
    await typeOnKeypad(page, i % 2 ? '3' : '4');
  }
  await tapButton(page, 'Select');
  await onScreen(page, [0, 0]);
  const label = await page.getByTestId('plan-picture').getByText('4.00 m', { exact: true }).first().boundingBox();
  await tap(page, { x: label.x + label.width / 2, y: label.y + label.height / 2 });
  await typeOnKeypad(page, '4.2');
  await expect(page.getByText('11.20 m² net')).toBeVisible();
});
