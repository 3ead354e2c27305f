/** A real flat from its tape notes, on a phone, with a finger that misses and wobbles. */
import { expect, test, type Page } from '@playwright/test';

import { newPlan } from './support/canvas';
import { storedPlan } from './support/stored';
import { actionCounter, imperfectFinger, tapButton } from './support/touch';
import { touchingHand } from './support/touchingHand';
import { dice } from '../__tests__/support/dice';
import { addFeatures, addOpenings, drawApart, drawRoom, NOTES, placesBy } from '../__tests__/support/flatSurvey';

const HALL_FIRST = ['Hall', 'Bathroom', 'Bedroom', 'Kitchen', 'Study', 'Living room'];
const LIVING_FIRST = ['Living room', 'Bathroom', 'Hall', 'Kitchen', 'Bedroom', 'Study'];

test.beforeEach(({ isMobile }) => {
  test.skip(!isMobile, 'The action counts are for a phone');
  test.slow();
});

async function begin(page: Page, seed: number) {
  const actions = actionCounter(page);
  await newPlan(page);
  imperfectFinger(page, seed);
  return { hand: touchingHand(page), guess: dice(seed).share, actions };
}

async function survey({ hand, guess }, order: string[], apart?: string) {
  for (const name of [...order, 'Balcony']) await (name === apart ? drawApart : drawRoom)(hand, name, guess);
  await hand.press('Select');
  for (const name of order) await addFeatures(hand, name);
}

async function expectRooms(page: Page, areas: Record<string, number>, total: string) {
  await tapButton(page, 'Area');
  await expect(page.getByTestId('area-total')).toHaveText(total);
  const rows = page.getByTestId('area-row');
  await expect(rows).toHaveCount(Object.keys(areas).length);
  for (const [name, area] of Object.entries(areas)) {
    const [, shown] = /([\d.]+) m²/.exec(await rows.filter({ hasText: name }).innerText());
    expect(Math.abs(Number(shown) - area), name).toBeLessThanOrEqual(0.02);
  }
}

async function expectFlat(page: Page) {
  await expectRooms(
    page,
    Object.fromEntries(Object.entries(NOTES).map(([name, { area }]) => [name, area])),
    '68.04 m²',
  );
  await expect(page.getByTestId('editor-panel')).toContainText(/Outdoor\s*3\.54 m²/);
}

async function restart(page: Page) {
  await storedPlan(page);
  await page.reload();
  await page.getByText('Plan 1').tap();
}

test('the flat takes at most 65 actions, and 95 with doors and windows, and survives a restart @phone', async ({
  page,
}) => {
  const user = await begin(page, 1);
  await survey(user, HALL_FIRST);
  const forRooms = user.actions();
  await addOpenings(user.hand);
  expect(forRooms).toBeLessThanOrEqual(65);
  expect(user.actions()).toBeLessThanOrEqual(95);

  await restart(page);
  await expectFlat(page);
  const { openings } = await storedPlan(page);
  const widths = (kind) => openings.filter((each) => each.kind === kind).map(({ width }) => width);
  expect(widths('door')).toEqual([900, 760, 760, 760, 760, 760, 800]);
  expect(widths('window')).toEqual([1200, 1200, 1200, 1200, 600]);
});

test('it comes out the same with the living room drawn first @phone', async ({ page }) => {
  const user = await begin(page, 2);
  await survey(user, LIVING_FIRST);
  expect(user.actions()).toBeLessThanOrEqual(65);
  await expectFlat(page);
});

test('it comes out the same with the study drawn apart and dragged into place @phone', async ({ page }) => {
  const user = await begin(page, 3);
  await survey(user, HALL_FIRST, 'Study');
  await expectFlat(page);
  const [inPlace, study] = await Promise.all(
    ['Hall', 'Study'].map(async (name) => (await placesBy(user.hand, name))([0, 0])),
  );
  expect(Math.hypot(study[0] - inPlace[0], study[1] - inPlace[1])).toBeLessThan(50);
});

test('four plain rooms keep their typed sizes under 30 cm outer walls, and after a restart @phone', async ({
  page,
}) => {
  const { hand, guess } = await begin(page, 4);
  for (const name of HALL_FIRST.slice(0, 4)) await drawRoom(hand, name, guess);
  await hand.press('Select');
  await hand.tap((await placesBy(hand, 'Kitchen'))([2800, -50]));
  await hand.type('30cm', 'thickness');
  await hand.press('Use for all outer walls');
  await restart(page);

  await expectRooms(page, { Hall: 6.756, Bathroom: 5.16, Bedroom: 12.344, Kitchen: 7.564 }, '31.82 m²');
  const { rooms, walls } = await storedPlan(page);
  for (const { name, polygon } of rooms) {
    const sizes = ['x', 'y'].map((axis) => (Math.abs(polygon[2][axis] - polygon[0][axis]) / 1000).toFixed(3));
    expect([polygon.length, ...sizes]).toEqual([4, ...NOTES[name].tape.map((figure) => `${figure}0`)]);
  }
  expect(walls.filter(({ thickness }) => thickness === 300).length).toBeGreaterThanOrEqual(8);
});
