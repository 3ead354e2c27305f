/** Imports files as a user would, and reads back the picture that was stored. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { tap, tapButton, typeOnKeypad, type Point } from './touch';

export const fixture = (name: string) => readFileSync(path.join(__dirname, '../../__tests__/fixtures/imports', name));

export const underlayImage = (page: Page) => page.getByTestId('underlay').locator('img');

export async function chooseImport(page: Page, name: string, buffer: Buffer = fixture(name), buttonName = 'Import') {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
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

export async function typeDistance(page: Page, text: string) {
  await tap(page, page.getByTestId('field-length'));
  await typeOnKeypad(page, text);
}

export async function calibrate(page: Page, from: Point, to: Point, text: string) {
  await tap(page, from);
  await tap(page, to);
  await typeDistance(page, text);
  await expect(page.getByText(/^Calibrated/)).toBeVisible();
}
