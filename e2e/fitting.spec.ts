/** Whether a piece fits and gets in, and arranging many, by touch. */
import { expect, test } from '@playwright/test';

import { onScreen, tapAt } from './support/canvas';
import { field, LOUNGE, openFurnished, typeInto } from './support/furniture';
import { openFloor, roomWalls } from './support/plans';
import { actionCounter, button, tap, tapButton, typeOnKeypad } from './support/touch';

const door = (width: number) => ({ wallId: 'walls-2', kind: 'door', offsetAlongWall: 700, width, swing: 'left' });

test('a product page’s sofa has its verdict and its way in within 6 actions of the catalog @phone', async ({
  page,
}) => {
  await page.goto('/');
  await openFloor(page, { name: 'Flat', walls: roomWalls(4000, 3600), openings: [door(860)] });
  await tapButton(page, 'Furniture');
  const actions = actionCounter(page);
  await tap(page, button(page, 'Sofa'));
  await typeInto(page, 'width', '228');
  await typeOnKeypad(page, '95');
  await typeOnKeypad(page, '83');
  await expect(page.getByTestId('fit-summary')).toContainText('Sofa fits here');
  await expect(page.getByTestId('way-in')).toContainText('on its side with 3.0 cm to spare');
  await expect(page.getByTestId('way-in')).toBeInViewport({ ratio: 0.5 });
  await expect(field(page, 'gap-back')).toHaveValue('0.00 m');
  expect(actions()).toBeLessThanOrEqual(6);
});

test('a typed ceiling, packed size and height above the floor change the answers', async ({ page }) => {
  await page.goto('/');
  const furniture = [
    { catalogKey: 'wardrobe', x: 1000, y: 300, width: 1000, depth: 600, height: 2360 },
    { catalogKey: 'wall-unit', x: 3000, y: 160, width: 600, depth: 320, height: 400 },
    { catalogKey: 'fridge', x: 3000, y: 325, width: 600, depth: 650, height: 1850 },
  ];
  await openFloor(page, { name: 'Flat', walls: LOUNGE, openings: [door(800)], furniture });
  await tapAt(page, [1000, 300]);
  await expect(page.getByTestId('way-in')).toContainText('can’t be stood up');
  await page.getByRole('switch', { name: 'Comes packed' }).tap();
  await expect(page.getByTestId('way-in')).toContainText('Gets in: packed');
  await typeInto(page, 'ceiling', '2.3');
  await expect(page.getByTestId('fit-summary')).toContainText('6.0 cm too tall');

  await tapButton(page, 'Next clash, of 3');
  await expect(page.getByTestId('fit-summary')).toContainText('Wall unit runs into Fridge');
  await typeInto(page, 'elevation', '1.85');
  await expect(page.getByTestId('fit-summary')).toContainText('Wall unit fits here');
  await expect(button(page, 'Next clash, of 1')).toBeVisible();
});

test('twelve desks with separate chairs are tapped, aligned, spaced, duplicated and turned', async ({ page }) => {
  const rough = (i: number) => Math.round(180 * Math.sin(i * 7));
  const desks = Array.from({ length: 12 }, (_, i) => ({
    x: 1400 + (i % 4) * 1850 + rough(i),
    y: 1200 + Math.floor(i / 4) * 2000 + rough(i + 12),
  }));
  await openFurnished(
    page,
    roomWalls(18_000, 9500),
    desks.flatMap(({ x, y }) => [
      { catalogKey: 'desk', x, y, width: 1400, depth: 600 },
      { catalogKey: 'office-chair', x, y: y + 500, width: 680, depth: 680, rotation: 180 },
    ]),
  );
  await tapButton(page, 'Select several');
  for (const { x, y } of desks) await tapAt(page, [x, y - 80]);
  await tap(page, await onScreen(page, [12_000, 7000]));
  await expect(page.getByText('12 pieces')).toBeVisible();
  for (const name of ['Align left', 'Align top', 'Space across', 'Space down', 'Duplicate', 'Turn 90°'])
    await tapButton(page, name);
  await expect(page.getByTestId('fit-summary')).toContainText('None runs into anything');
  await expect(page.getByRole('button', { name: /Next clash/ })).toBeHidden();

  await tapButton(page, 'Group');
  await expect(page.getByText('24 pieces')).toBeVisible();
  await expect(button(page, 'Ungroup')).toBeVisible();
  await tapButton(page, 'Piece list');
  await expect(page.getByTestId('piece-total')).toHaveText('48 pieces · 24 seats');
  await expect(page.getByTestId('piece-row').first()).toContainText('74.0 cm high');
});

test('Repeat says how many fit a room before it fills it @phone', async ({ page }) => {
  const table = { catalogKey: 'banquet-round', x: 4000, y: 4000, width: 1524, depth: 1524 };
  await openFurnished(page, roomWalls(14_000, 11_000), [table]);
  await tapAt(page, [4000, 4000]);
  await tapButton(page, 'Repeat');
  await tapButton(page, 'Fill the room');
  await expect(page.getByTestId('repeat-summary')).toHaveText('12 fit in the room: 12 pieces · 96 seats');
  await expect(button(page, 'Enter')).toBeHidden();
  await tapButton(page, 'Add copies');
  await expect(page.getByTestId('fit-summary')).toHaveText(/None runs into anything$/);
  await expect(page.getByText('96 seats')).toBeVisible();
});
