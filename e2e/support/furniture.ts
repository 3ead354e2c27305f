/** Reading and touching furniture on the canvas. */
import { expect, type Page } from '@playwright/test';

import { openFloor, roomWalls } from './plans';
import { button, tap, tapButton, typeOnKeypad, type Point } from './touch';

/** 4000 × 3000 clear, from the origin. */
export const LOUNGE = roomWalls(4000, 3000);

export async function openFurnished(page: Page, walls: object[], furniture: object[] = []) {
  await page.goto('/');
  await openFloor(page, { name: 'Flat', walls, furniture: furniture.map((piece) => ({ rotation: 0, ...piece })) });
}

/** The corners of the selected piece as drawn, in plan millimetres: its outline is the boldest line over the plan. */
export function selectedOutline(page: Page): Promise<Point[]> {
  return page.getByTestId('plan-overlay').evaluate((svg) => {
    const weight = (path: Element) => Number(path.getAttribute('stroke-width'));
    const [outline] = [...svg.querySelectorAll('path')].sort((a, b) => weight(b) - weight(a));
    return [...outline.getAttribute('d')!.matchAll(/[ML](\S+) ([^MLZ]+)/g)].map(([, x, y]) => ({
      x: Number(x),
      y: Number(y),
    }));
  });
}

export const tag = (page: Page, text: string) => page.getByTestId('plan-overlay').getByText(text, { exact: true });

export async function middleOf(locator: ReturnType<Page['locator']>): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export const field = (page: Page, name: string) => page.getByTestId(`field-${name}`);

export async function typeInto(page: Page, name: string, text: string) {
  await tap(page, field(page, name));
  await typeOnKeypad(page, text);
}

export async function placeFromCatalog(page: Page, name: string) {
  await tapButton(page, 'Furniture');
  await tap(page, button(page, name));
  await expect(field(page, 'width')).toBeVisible();
}
