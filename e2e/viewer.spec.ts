import { expect, test, type Page } from '@playwright/test';

import { LOUNGE, middleOf } from './support/furniture';
import { openFloor } from './support/plans';
import { button, drag, goToTab, pinch, tapButton } from './support/touch';

const BOW_ROOM = {
  name: 'Flat',
  walls: LOUNGE.map((wall, i) => (i === 0 ? { ...wall, bulge: 1000 } : wall)),
  openings: [
    { wallId: 'walls-0', kind: 'window', offsetAlongWall: 2300, width: 2000, swing: 'none' },
    { wallId: 'walls-2', kind: 'door', offsetAlongWall: 1000, width: 900, swing: 'left' },
  ],
  furniture: [{ catalogKey: 'sofa', x: 1500, y: 400, width: 2000, depth: 900, rotation: 0, hue: 0 }],
};

async function buyAndOpenViewer(page: Page) {
  await tapButton(page, '3D View');
  await tapButton(page, 'Buy 3D viewer');
  await expect(button(page, 'Buy 3D viewer')).toBeHidden();
  await goToTab(page, 'Editor');
  const chunk = page.waitForRequest(/OrbitView/);
  await tapButton(page, '3D View');
  await chunk;
}

/** How many pixels show the model, and how many the red sofa, in the part of the viewport that no control covers. */
async function pixelsShown(page: Page) {
  const { x, y, width, height } = (await page.getByTestId('viewer-canvas').boundingBox())!;
  const png = await page.screenshot({ clip: { x: x + 4, y: y + 60, width: width - 8, height: height - 120 } });
  return page.evaluate(async (base64) => {
    const image = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    const counts = { model: 0, sofa: 0 };
    for (let i = 0; i < data.length; i += 4) {
      if (data[i] > 60) counts.model++;
      if (data[i] > data[i + 1] + 60) counts.sofa++;
    }
    return counts;
  }, png.toString('base64'));
}

test('the 3D View is bought, draws the floor, turns and zooms, and rests when left alone @phone', async ({ page }) => {
  await page.addInitScript(`
    const draw = WebGL2RenderingContext.prototype.drawElements;
    window.draws = 0;
    WebGL2RenderingContext.prototype.drawElements = function (...values) {
      window.draws++;
      window.gl = this;
      draw.apply(this, values);
    };
  `);
  await page.goto('/');
  await openFloor(page, BOW_ROOM);
  await buyAndOpenViewer(page);
  await expect.poll(async () => (await pixelsShown(page)).sofa).toBeGreaterThan(1000);
  const start = await pixelsShown(page);
  expect(start.model).toBeGreaterThan(5 * start.sofa);
  expect(await page.evaluate('draws')).toBe(3);

  const middle = await middleOf(page.getByTestId('viewer-canvas'));
  await pinch(page, middle, 280, 80);
  await expect.poll(async () => (await pixelsShown(page)).model).toBeLessThan(start.model / 2);
  await tapButton(page, 'Reset view');
  await expect.poll(() => pixelsShown(page)).toEqual(start);
  // From low down on the left, the wall hides the sofa.
  const end = { x: middle.x + 150, y: middle.y - 150 };
  // The finger rests before it lifts, since Chromium swallows a tap that comes during a fling.
  await drag(page, [{ x: middle.x - 130, y: middle.y }, end, end]);
  await expect.poll(async () => (await pixelsShown(page)).sofa).toBe(0);
  expect((await pixelsShown(page)).model).toBeGreaterThan(start.model / 3);

  await tapButton(page, 'Close');
  await expect.poll(() => page.evaluate('gl.isContextLost()')).toBe(true);
});

test('without WebGL the 3D View says so, and the Editor carries on', async ({ page }) => {
  await page.goto('/');
  await openFloor(page, BOW_ROOM);
  await page.evaluate('void (HTMLCanvasElement.prototype.getContext = () => null)');
  await buyAndOpenViewer(page);
  await expect(page.getByText("The 3D View couldn't start")).toBeVisible();
  await tapButton(page, 'Close');
  await expect(page.getByTestId('plan-canvas')).toBeVisible();
});
