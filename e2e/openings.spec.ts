import { expect, test } from '@playwright/test';

import { expectAreas, swipe, tapAt, type Mm } from './support/canvas';
import { field, LOUNGE, openFurnished, typeInto } from './support/furniture';
import { actionCounter, button, imperfectFinger, tapButton } from './support/touch';
import { segment } from '../__tests__/support/planDocuments';

test('a door and a window take four taps, and leave the room closed @phone', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  const actions = actionCounter(page);
  await tapButton(page, 'Opening');
  await tapAt(page, [1000, -50]);
  await expect(page.getByLabel('Width of this door')).toHaveValue('0.90 m');
  await tapButton(page, 'Window');
  await expect(field(page, 'width')).toHaveCount(0);
  await tapAt(page, [3000, -50]);
  expect(actions()).toBe(4);
  await expect(field(page, 'width')).toHaveValue('1.20 m');
  await tapButton(page, 'Select');
  await tapAt(page, [1000, -50]);
  await expect(field(page, 'width')).toHaveValue('0.90 m');
  await expect(button(page, 'Flip hinge')).toBeVisible();
  await expectAreas(page, ['Room 1'], '12.00 m²');
});

test('a door drags along, takes typed sizes, and stays put when its wall grows', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  await tapButton(page, 'Opening');
  await tapAt(page, [1000, -50]);
  await tapButton(page, 'Fit');
  await swipe(page, [
    [1000, -50],
    [3900, 0],
  ]);
  await expect(field(page, 'from-right')).toHaveValue('0.00 m');
  await typeInto(page, 'from-left', '0.35');
  await typeInto(page, 'width', '0.813');
  await expect(field(page, 'from-left')).toHaveValue('0.35 m');
  await expect(field(page, 'from-right')).toHaveValue('2.837 m');

  await tapButton(page, 'Select');
  await tapAt(page, [3000, -50]);
  await typeInto(page, 'length', '5');
  await tapAt(page, [750, -50]);
  await expect(field(page, 'from-left')).toHaveValue('0.35 m');
});

test('a width that doesn’t fit is refused with the reason', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  await tapButton(page, 'Opening');
  await tapAt(page, [2000, -50]);
  await typeInto(page, 'width', '4.2');
  await expect(page.getByRole('alert').filter({ hasText: 'The door doesn’t fit' })).toBeVisible();
  await expect(field(page, 'width')).toHaveValue('0.90 m');
});

test('a width is typed first, and a typed distance is marked and released @phone', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  await tapButton(page, 'Opening');
  await tapButton(page, 'Window');
  await typeInto(page, 'next-width', '3.4');
  await tapAt(page, [-50, 1500]);
  await expect(page.getByText('3.40 m doesn’t fit there, so the window is 3.00 m wide')).toBeVisible();
  await tapAt(page, [2000, -50]);
  await expect(field(page, 'width')).toHaveValue('3.40 m');
  for (const name of ['from-left', 'from-right']) await expect(field(page, name)).toBeInViewport({ ratio: 1 });

  await typeInto(page, 'from-left', '0.55');
  await typeInto(page, 'width', '1.2');
  await expect(field(page, 'from-left')).toHaveValue('0.55 m');
  await expect(page.getByTestId('opening-measured')).toHaveText(/^Measured (0.55 m|55.0 cm) from the corner$/);
  await tapButton(page, 'Release');
  await expect(page.getByTestId('opening-measured')).toHaveCount(0);
  await typeInto(page, 'from-right', '3.5');
  await expect(page.getByRole('alert').filter({ hasText: 'at most 2.80 m from that corner' })).toBeVisible();
});

/** The hall in the middle, two rooms to either side of it, and the living room with its bay across the top. */
const FLAT = [
  [-2550, -4350, -1680, -4350, -1170, -5000, 270, -5000, 780, -4350, 1650, -4350, 1650, -2930, 4400, -2930, 4400, 5680],
  [4400, 5680, -3770, 5680, -3770, 2200, -50, 2200],
  [-2550, 2200, -2550, -4350],
  [-2550, -50, 4400, -50],
  [-50, -50, -50, 5680],
  [1250, -50, 1250, 5680],
  [1250, 2530, 4400, 2530],
].flatMap((path) =>
  path.flatMap((_, i) =>
    i % 2 || i + 2 === path.length ? [] : [segment(path[i], path[i + 1], path[i + 2], path[i + 3])],
  ),
);

test('a flat’s seven doors and five windows take at most 30 actions @phone', async ({ page }) => {
  await openFurnished(page, FLAT);
  imperfectFinger(page, 11);
  const actions = actionCounter(page);
  const place = async (width: string, [first, ...others]: Mm[], isTyped = true) => {
    await tapAt(page, first);
    if (isTyped) await typeInto(page, 'width', width);
    await expect(field(page, 'width')).toHaveValue(`${width} m`);
    for (const at of others) {
      await tapAt(page, at);
      await expect(field(page, 'width')).toHaveValue(`${width} m`);
    }
  };
  await tapButton(page, 'Opening');
  await place('0.90', [[600, 5680]], false);
  await place('0.76', [
    [-50, 1200],
    [1250, 1200],
    [-50, 3900],
    [1250, 3900],
    [600, -50],
  ]);
  await place('0.80', [[3000, -2930]]);
  await tapButton(page, 'Window');
  await place(
    '1.20',
    [
      [-3770, 3900],
      [4400, 1200],
      [4400, 4100],
      [-450, -5000],
    ],
    false,
  );
  await place('0.60', [[-2550, 1100]]);
  expect(actions()).toBeLessThanOrEqual(30);

  const undo = button(page, 'Undo');
  // Twelve openings and three widths.
  for (let step = 0; step < 15; step++) await undo.tap();
  await expect(undo).toBeDisabled();
});
