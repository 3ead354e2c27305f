/** Real touches through the DevTools protocol. A tap, a drag, a pinch or one typed value counts as one action. */
import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A finger's id is its place in the list, unless it has one. `radius` is half its breadth. */
interface Finger extends Point {
  id?: number;
  radius?: number;
}

const STEPS_PER_LEG = 6;
const MISS_PX = 10;
const WOBBLE_PX = 2;
/** The app takes a touch this near a tap, and this soon after it, for the second half of a double tap. */
const SAME_SPOT = { px: 24, ms: 450 };

const sessions = new WeakMap<Page, Promise<CDPSession>>();
const actions = new WeakMap<Page, number>();

const lastTaps = new WeakMap<Page, { at: Point; time: number }>();
const randoms = new WeakMap<Page, () => number>();

/**
 * From here on, every tap and drag at a point of this page misses by up to 10 px, a tap slips, and a drag wobbles.
 * The same seed gives the same misses. Pass null for an exact finger again.
 */
export function imperfectFinger(page: Page, seed: number | null) {
  if (seed === null) return void randoms.delete(page);
  let state = seed;
  randoms.set(page, () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (Math.imul(state ^ (state >>> 15), 2246822519) >>> 0) / 2 ** 32;
  });
}

function missed(page: Page, at: Point, mostPx: number): Point {
  const random = randoms.get(page);
  if (!random) return at;
  const [angle, reach] = [2 * Math.PI * random(), mostPx * Math.sqrt(random())];
  return { x: at.x + reach * Math.cos(angle), y: at.y + reach * Math.sin(angle) };
}

/** A person looks before touching what has just appeared under their finger. Playwright's own taps wait likewise. */
const waitUntilSeen = (page: Page, at: Point) =>
  page.evaluate(async ({ x, y }) => {
    while (document.elementFromPoint(x, y)?.matches('[data-testid="touch-shield"]'))
      await new Promise(requestAnimationFrame);
  }, at);

export const countAction = (page: Page) => actions.set(page, (actions.get(page) ?? 0) + 1);

/** Starts counting, and returns a function that tells how many actions there have been since. */
export function actionCounter(page: Page) {
  const before = actions.get(page) ?? 0;
  return () => (actions.get(page) ?? 0) - before;
}

function sessionOf(page: Page) {
  if (!sessions.has(page)) sessions.set(page, page.context().newCDPSession(page));
  return sessions.get(page)!;
}

/** One raw touch event. It never misses and never waits. */
export async function sendTouch(page: Page, type: 'touchStart' | 'touchMove' | 'touchEnd', fingers: Finger[] = []) {
  const session = await sessionOf(page);
  const touchPoints = fingers.map(({ x, y, id, radius = 1 }, place) => ({
    x,
    y,
    id: id ?? place,
    radiusX: radius,
    radiusY: radius,
  }));
  await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

const between = (a: Point, b: Point, share: number) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share });

async function slide(page: Page, from: Point[], to: Point[]) {
  for (let step = 1; step <= STEPS_PER_LEG; step++) {
    await sendTouch(
      page,
      'touchMove',
      from.map((start, finger) => missed(page, between(start, to[finger], step / STEPS_PER_LEG), WOBBLE_PX)),
    );
  }
}

/** Taps a point of the window, or the middle of an element. */
export async function tap(page: Page, target: Point | Locator) {
  countAction(page);
  const last = lastTaps.get(page);
  lastTaps.delete(page);
  if ('tap' in target) return target.tap();
  const at = missed(page, target, MISS_PX);
  if (last && Math.hypot(at.x - last.at.x, at.y - last.at.y) <= SAME_SPOT.px)
    await page.waitForTimeout(Math.max(0, last.time + SAME_SPOT.ms - Date.now()));
  await waitUntilSeen(page, at);
  await sendTouch(page, 'touchStart', [at]);
  if (randoms.has(page)) await sendTouch(page, 'touchMove', [missed(page, at, 3 * WOBBLE_PX)]);
  await sendTouch(page, 'touchEnd');
  lastTaps.set(page, { at, time: Date.now() });
}

/** Two taps on the middle of an element, or on a point, without looking in between. */
export async function doubleTap(page: Page, target: Point | Locator, gapMs: number) {
  let at = target as Point;
  if ('tap' in target) {
    await target.tap({ trial: true });
    const { x, y, width, height } = (await target.boundingBox())!;
    at = { x: x + width / 2, y: y + height / 2 };
  }
  await waitUntilSeen(page, at);
  const session = await sessionOf(page);
  const sent = [];
  for (const [waitMs, slipPx] of [
    [0, 0],
    [gapMs, 4],
  ]) {
    await new Promise((resolve) => setTimeout(resolve, waitMs));
    // A finger doesn't wait for the app to answer.
    const touchPoints = [{ x: at.x + slipPx, y: at.y - slipPx }];
    sent.push(session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints }));
    sent.push(session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }));
  }
  await Promise.all(sent);
  await page.evaluate(() => new Promise(requestAnimationFrame));
  lastTaps.set(page, { at, time: Date.now() });
}

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** A phone's Editor keeps these, and the floor tabs, under More. */
const UNDER_MORE = ['Lock', 'Meter', 'Import', 'Underlay', '3D View', 'Add floor'];

/** Opens More if the Editor has it and it is closed. */
export async function showMore(page: Page) {
  if ((await button(page, 'More').isVisible()) && !(await page.getByTestId('more-menu').isVisible()))
    await tap(page, button(page, 'More'));
}

export async function tapButton(page: Page, name: string) {
  if (UNDER_MORE.includes(name) && !(await page.getByRole('dialog').count())) await showMore(page);
  await tap(page, button(page, name));
}

/** A phone's Editor has no tab bar, so the way leads through Plans. */
export async function goToTab(page: Page, name: string) {
  const tab = page.getByRole('tab', { name, exact: true });
  await tab.or(button(page, 'Plans')).first().waitFor();
  if (await button(page, 'Plans').isVisible()) {
    if (name === 'Editor') return;
    await tapButton(page, 'Plans');
    if (name === 'Plans') return;
  }
  await tap(page, tab);
}

export const closeSheet = (page: Page) => tap(page, page.getByRole('dialog').getByRole('button', { name: 'Close' }));

/** Drags one finger along the points. With `hold`, it stays down until `sendTouch(page, 'touchEnd')`. */
export async function drag(page: Page, path: Point[], { hold = false } = {}) {
  const points = path.map((point) => missed(page, point, MISS_PX));
  countAction(page);
  await waitUntilSeen(page, points[0]);
  await sendTouch(page, 'touchStart', [points[0]]);
  for (let leg = 1; leg < points.length; leg++) await slide(page, [points[leg - 1]], [points[leg]]);
  if (!hold) await sendTouch(page, 'touchEnd');
}

/** Spreads two fingers from one gap to another about a centre, which may travel to `endCentre`. */
export async function pinch(page: Page, centre: Point, fromGap: number, toGap: number, endCentre = centre) {
  const fingers = ({ x, y }: Point, gap: number) => [
    { x: x - gap / 2, y },
    { x: x + gap / 2, y },
  ];
  const start = fingers(centre, fromGap);
  countAction(page);
  for (const finger of start) await waitUntilSeen(page, finger);
  await sendTouch(page, 'touchStart', start.slice(0, 1));
  await sendTouch(page, 'touchStart', start);
  await slide(page, start, fingers(endCentre, toGap));
  await sendTouch(page, 'touchEnd');
}

/** Moves the view with two fingers, which works in every tool. */
export const pan = (page: Page, from: Point, to: Point) => pinch(page, from, 60, 60, to);

/** Types into the focused field on the app's keypad, such as `4.5`, `210cm` or `12'6 1/2"`, then Enter. */
export async function typeOnKeypad(page: Page, text: string, { enter = true } = {}) {
  countAction(page);
  const keypad = page.getByTestId('keypad');
  await expect(keypad).toBeVisible();
  const keys = (text.match(/mm|cm|./g) ?? []).map((key) => (key === ' ' ? 'Space' : key));
  for (const name of enter ? [...keys, 'Enter'] : keys) await keypad.getByRole('button', { name, exact: true }).tap();
}
