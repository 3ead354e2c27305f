/** The hand of a survey, by touch. It pans and zooms only when it must, and that counts too. */
import type { Page } from '@playwright/test';

import { onScreen, swipe, tapAt, type Mm } from './canvas';
import { typeInto } from './furniture';
import { storedPlan } from './stored';
import { button, countAction, pinch, tap, typeOnKeypad } from './touch';
import type { Hand } from '../../__tests__/support/flatSurvey';

/** A finger may miss by this much, and must still land on the canvas. */
const EDGE_PX = 14;
/** The view that a pinch leaves has this much space round what was wanted. */
const SURROUND_PX = 36;
/** The canvas's own buttons cover its bottom right corner. */
const BUTTONS = { width: 124, height: 72 };
const FINGER_GAP_PX = 140;

const rangeOf = (values: number[]) => ({ from: Math.min(...values), to: Math.max(...values) });

async function see(page: Page, places: Mm[], rooms: () => Promise<Mm[]>) {
  const inWindow = (all: Mm[]) => Promise.all(all.map((at) => onScreen(page, at)));
  const wanted = await inWindow(places);
  const canvas = (await page.getByTestId('plan-canvas').boundingBox())!;
  const [right, bottom] = [canvas.x + canvas.width, canvas.y + canvas.height];
  const isInSight = ({ x, y }) =>
    Math.min(x - canvas.x, right - x, y - canvas.y, bottom - y) >= EDGE_PX &&
    (x < right - BUTTONS.width - EDGE_PX || y < bottom - BUTTONS.height - EDGE_PX);
  if (wanted.every(isInSight)) return;

  // Someone who has to move the view takes in the whole flat.
  const all = [...wanted, ...(await inWindow(await rooms()))];
  const [across, down] = [rangeOf(all.map(({ x }) => x)), rangeOf(all.map(({ y }) => y))];
  const zoom = Math.min(
    1,
    (canvas.width - 2 * SURROUND_PX) / (across.to - across.from),
    (canvas.height - 2 * SURROUND_PX) / (down.to - down.from),
  );
  const middle = { x: canvas.x + canvas.width / 2, y: canvas.y + canvas.height / 2 };
  const target = { x: (across.from + across.to) / 2, y: (down.from + down.to) / 2 };
  // The fingers start and end either side of the canvas's middle, so that both stay on it.
  const [from, to] = [1 / (1 + zoom), -1 / (1 + zoom)].map((share) => ({
    x: middle.x + (target.x - middle.x) * zoom * share,
    y: middle.y + (target.y - middle.y) * zoom * share,
  }));
  await pinch(page, from, FINGER_GAP_PX, FINGER_GAP_PX * zoom, to);
}

/** Playwright would scroll a sheet to a button unasked. A person must drag it there, which is an action. */
async function press(page: Page, label: string) {
  const target = button(page, label).or(page.getByRole('switch', { name: label }));
  const isUnderFold = await target.evaluate(
    (element) =>
      new Promise((resolve) =>
        new IntersectionObserver(([{ intersectionRatio }]) => resolve(intersectionRatio < 0.5)).observe(element),
      ),
  );
  if (isUnderFold) countAction(page);
  await tap(page, target);
}

export function touchingHand(page: Page): Hand {
  let drawn = null;
  const rooms = async () => (drawn ??= (await storedPlan(page)).rooms);
  const changing =
    (action) =>
    async (...how) => {
      await action(...how);
      drawn = null;
    };
  return {
    rooms,
    see: (places) =>
      see(page, places, async () => (await rooms()).flatMap(({ polygon }) => polygon.map(({ x, y }) => [x, y]))),
    swipe: changing((path) => swipe(page, path)),
    tap: (at) => tapAt(page, at),
    press: changing((label) => press(page, label)),
    type: changing((figure, field) => (field ? typeInto(page, field, figure) : typeOnKeypad(page, figure))),
  };
}
