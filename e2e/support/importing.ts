/** Imports files as a user would, and reads back the picture that was stored. */
import { expect, type Page } from '@playwright/test';

import { fixture } from '../../__tests__/support/plans';
import { showMore, tap, typeOnKeypad, type Point } from './touch';

export const sample = (name: string) => fixture(`imports/${name}`);

export const underlayImage = (page: Page) => page.getByTestId('underlay').locator('img');

/** `content` is the file's bytes, or its path. */
export async function chooseImport(page: Page, name: string, content: Buffer | string = sample(name)) {
  const replace = page.getByRole('button', { name: 'Replace', exact: true });
  if (!(await replace.isVisible())) await showMore(page);
  const chooser = page.waitForEvent('filechooser');
  await tap(page, page.getByRole('button', { name: /^(Import|Replace)$/ }));
  const file = typeof content === 'string' ? content : { name, mimeType: 'application/octet-stream', buffer: content };
  await (await chooser).setFiles(file);
}

/** The stored size, and the lightness (0 to 255) of each cell of a grid laid over the picture, row by row. */
export async function storedPicture(page: Page, cells = 2) {
  await expect(page.getByRole('dialog')).toHaveCount(0, { timeout: 45_000 });
  await expect(underlayImage(page)).toBeVisible({ timeout: 45_000 });
  return underlayImage(page).evaluate(async (image: HTMLImageElement, side) => {
    const bitmap = await createImageBitmap(await (await fetch(image.src)).blob());
    const { width, height } = bitmap;
    const pen = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
    pen.drawImage(bitmap, 0, 0);
    const tones = Array.from({ length: side * side }, (_, cell) => {
      const [column, row] = [cell % side, Math.floor(cell / side)];
      const { data } = pen.getImageData((column * width) / side, (row * height) / side, width / side, height / side);
      let sum = 0;
      for (let green = 1; green < data.length; green += 4) sum += data[green];
      return sum / (data.length / 4);
    });
    return { width, height, tones };
  }, cells);
}

/** Waits for a picture other than the one that shows now. */
export async function pictureAfter(page: Page, importing: () => Promise<unknown>, cells = 2) {
  const [old] = await underlayImage(page).evaluateAll((images: HTMLImageElement[]) => images.map(({ src }) => src));
  await importing();
  await expect(underlayImage(page).and(page.locator(`:not([src="${old}"])`))).toBeVisible({ timeout: 45_000 });
  return storedPicture(page, cells);
}

/** Where a pixel of the unturned picture is in the window, once the view has stopped moving. */
export function pixelOnScreen(page: Page, x: number, y: number): Promise<Point> {
  return underlayImage(page).evaluate(
    async (image: HTMLImageElement, pixel) => {
      await image.decode();
      for (let frame = 0; frame < 5; frame++) await new Promise(requestAnimationFrame);
      const { left, top, width } = image.getBoundingClientRect();
      const zoom = width / image.naturalWidth;
      return { x: left + pixel.x * zoom, y: top + pixel.y * zoom };
    },
    { x, y },
  );
}

async function typeDistance(page: Page, text: string) {
  await tap(page, page.getByTestId('field-length'));
  await typeOnKeypad(page, text);
}

export async function calibrate(page: Page, from: Point, to: Point, text: string) {
  await tap(page, from);
  await tap(page, to);
  await typeDistance(page, text);
  await expect(page.getByText(/^Calibrated/)).toBeVisible();
}
