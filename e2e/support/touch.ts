/** Real touches through the DevTools protocol. A tap, a drag or one typed value counts as one action. */
import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const STEPS_PER_LEG = 6;

const sessions = new WeakMap<Page, Promise<CDPSession>>();
const actions = new WeakMap<Page, number>();

const countAction = (page: Page) => actions.set(page, (actions.get(page) ?? 0) + 1);

/** Starts counting, and returns a function that tells how many actions there have been since. */
export function actionCounter(page: Page) {
  const before = actions.get(page) ?? 0;
  return () => (actions.get(page) ?? 0) - before;
}

/** One raw touch event; the fingers' ids are their places in the list. */
export async function sendTouch(page: Page, type: 'touchStart' | 'touchMove' | 'touchEnd', fingers: Point[] = []) {
  if (!sessions.has(page)) sessions.set(page, page.context().newCDPSession(page));
  const session = await sessions.get(page)!;
  await session.send('Input.dispatchTouchEvent', { type, touchPoints: fingers.map(({ x, y }, id) => ({ x, y, id })) });
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

const between = (a: Point, b: Point, share: number) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share });

async function slide(page: Page, from: Point[], to: Point[]) {
  for (let step = 1; step <= STEPS_PER_LEG; step++) {
    await sendTouch(
      page,
      'touchMove',
      from.map((start, finger) => between(start, to[finger], step / STEPS_PER_LEG)),
    );
  }
}

/** Taps a point of the window, or the middle of an element. */
export async function tap(page: Page, target: Point | Locator) {
  countAction(page);
  if ('tap' in target) return target.tap();
  await sendTouch(page, 'touchStart', [target]);
  await sendTouch(page, 'touchEnd');
}

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const tapButton = (page: Page, name: string) => tap(page, button(page, name));

export const goToTab = (page: Page, name: string) => tap(page, page.getByRole('tab', { name, exact: true }));

export const closeSheet = (page: Page) => tap(page, page.getByRole('dialog').getByRole('button', { name: 'Close' }));

/** Drags one finger along the points. With `hold`, it stays down until `sendTouch(page, 'touchEnd')`. */
export async function drag(page: Page, points: Point[], { hold = false } = {}) {
  countAction(page);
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
  await sendTouch(page, 'touchStart', start.slice(0, 1));
  await sendTouch(page, 'touchStart', start);
  await slide(page, start, fingers(endCentre, toGap));
  await sendTouch(page, 'touchEnd');
}

/** Types into the focused field on the app's keypad, such as `4.5`, `210cm` or `12'6 1/2"`, then Enter. */
export async function typeOnKeypad(page: Page, text: string, { enter = true } = {}) {
  countAction(page);
  const keypad = page.getByTestId('keypad');
  await expect(keypad).toBeVisible();
  const keys = (text.match(/mm|cm|./g) ?? []).map((key) => (key === ' ' ? 'Space' : key));
  for (const name of enter ? [...keys, 'Enter'] : keys) await keypad.getByRole('button', { name, exact: true }).tap();
}
