/** Takes what Export hands to the browser, and reads a PDF with pdf.js, which shares no code with the writer. */
import { readFile } from 'node:fs/promises';

import type { Download, Page } from '@playwright/test';

import { tapButton } from './touch';

const MM_PER_POINT = 25.4 / 72;
/** How many numbers follow each step of a pdf.js path: move, line, curve, quadratic curve, close. */
const STEP_SIZES = [2, 2, 6, 4, 0];

// pdf.js needs these, and Node 20 lacks them.
if (!ArrayBuffer.prototype.transferToFixedLength) {
  Object.assign(ArrayBuffer.prototype, {
    transferToFixedLength(length: number) {
      return this.slice(0, length);
    },
  });
}
Promise.withResolvers ??= () => {
  let resolve, reject;
  const promise = new Promise((...settlers) => ([resolve, reject] = settlers));
  return { promise, resolve, reject };
};

const fileOf = async (download: Download) => ({
  name: download.suggestedFilename(),
  bytes: await readFile(await download.path()),
});

/** Taps the given buttons, then Share. */
export async function share(page: Page, ...buttons: string[]) {
  for (const name of buttons) await tapButton(page, name);
  const download = page.waitForEvent('download');
  await tapButton(page, 'Share');
  return fileOf(await download);
}

/** The box round some points, in millimetres from the page's top left. */
function boxOn([a, b, c, d, e, f]: number[], points: number[][]) {
  const xs = points.map(([x, y]) => a * x + c * y + e);
  const ys = points.map(([x, y]) => b * x + d * y + f);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

function outlinesOf(steps: number[]) {
  const outlines: number[][][] = [];
  for (let at = 0; at < steps.length; at += 1 + STEP_SIZES[steps[at]]) {
    const size = STEP_SIZES[steps[at]];
    if (steps[at] === 0) outlines.push([]);
    if (size) outlines.at(-1)!.push([steps[at + size - 1], steps[at + size]]);
  }
  return outlines;
}

/** Each page's size, its lines of text, and the box of every outline and image on it. */
export async function readPdf({ bytes }: { bytes: Uint8Array }) {
  const { getDocument, OPS, Util } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loading = getDocument({ data: new Uint8Array(bytes), stopAtErrors: true });
  const pdf = await loading.promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { width, height, transform } = page.getViewport({ scale: MM_PER_POINT });
    const { fnArray, argsArray } = await page.getOperatorList();
    const [outlines, images, texts, saved] = [[], [], [], []];
    let matrix = transform;
    fnArray.forEach((operator, i) => {
      const args = argsArray[i];
      if (operator === OPS.save) saved.push(matrix);
      if (operator === OPS.restore) matrix = saved.pop();
      if (operator === OPS.transform) matrix = Util.transform(matrix, args);
      if (operator === OPS.showText) texts.push(args[0].map(({ unicode }) => unicode).join(''));
      if (operator === OPS.constructPath) outlines.push(...outlinesOf(args[1][0]).map((ring) => boxOn(matrix, ring)));
      if (operator === OPS.paintImageXObject)
        images.push(
          boxOn(
            matrix,
            [0, 1, 2, 3].map((corner) => [corner % 2, corner >> 1]),
          ),
        );
    });
    pages.push({ width, height, outlines, images, texts });
  }
  await loading.destroy();
  return pages;
}

/** Decoded by the browser: its size, its first pixel, and the share of it that is dark. */
export function readJpg(page: Page, { bytes }: { bytes: Buffer }) {
  return page.evaluate(async (base64) => {
    const picture = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob());
    const pen = new OffscreenCanvas(200, 200).getContext('2d')!;
    pen.drawImage(picture, 0, 0, 200, 200);
    const { data } = pen.getImageData(0, 0, 200, 200);
    const greens = data.filter((_, i) => i % 4 === 1);
    return {
      longSide: Math.max(picture.width, picture.height),
      corner: [...data.slice(0, 4)],
      darkShare: greens.filter((green) => green < 100).length / greens.length,
    };
  }, bytes.toString('base64'));
}
