/** Works the canvas in plan millimetres. */
import { expect, type Page } from '@playwright/test';

import { button, drag, tap, tapButton, type Point } from './touch';

export type Mm = [number, number];

/** Where a plan point is in the window, once the view has stopped moving. */
export function onScreen(page: Page, [x, y]: Mm): Promise<Point> {
  return page.evaluate(
    async (point) => {
      let last = '';
      for (let still = 0; ;) {
        await new Promise(requestAnimationFrame);
        const matrix = document.querySelector<SVGGraphicsElement>('[data-testid="plan-picture"] g g')?.getScreenCTM();
        const at = matrix && new DOMPoint(point.x, point.y).matrixTransform(matrix);
        const now = at ? `${at.x} ${at.y}` : '';
        still = now && now === last ? still + 1 : 0;
        last = now;
        if (at && still > 2) return { x: at.x, y: at.y };
      }
    },
    { x, y },
  );
}

export const tapAt = async (page: Page, at: Mm) => tap(page, await onScreen(page, at));

export async function swipe(page: Page, path: Mm[], options?: { hold: boolean }) {
  const points = [];
  for (const at of path) points.push(await onScreen(page, at));
  await drag(page, points, options);
}

export async function newPlan(page: Page) {
  await page.goto('/');
  await tapButton(page, 'New');
  await expect(page.getByTestId('plan-picture')).toBeVisible();
}

/** Opens the Area panel if need be, and checks its rows in order and its total. */
export async function expectAreas(page: Page, rows: string[], total: string) {
  if (!(await page.getByTestId('area-total').isVisible())) await tap(page, button(page, 'Area'));
  await expect(page.getByTestId('area-total')).toHaveText(total);
  await expect(page.getByTestId('area-row')).toHaveCount(rows.length);
  await expect(page.getByTestId('area-row')).toContainText(rows);
}
