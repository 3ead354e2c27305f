import { truncateSync, writeFileSync } from 'node:fs';

import { PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';

import { drawingOf, unzip } from '../__tests__/support/plans';
import { hasShared, sharedPath } from '../__tests__/support/shared';
import { expectAreas, onScreen } from './support/canvas';
import { readJpg, share } from './support/exports';
import { field, LOUNGE, middleOf, typeInto } from './support/furniture';
import { calibrate, chooseImport, pictureAfter, pixelOnScreen, sample, underlayImage } from './support/importing';
import { chooseNativeFile, openFloor } from './support/plans';
import { button, drag, goToTab, tap, tapButton } from './support/touch';

const NEWER_TYPES = [
  'clear.webp',
  'sideways.avif',
  'sideways.webp',
  'grey-clear.tiff',
  'clear.gif',
  'plain.bmp',
  'sideways.tiff',
  'fax.tiff',
  'plain.svg',
];

const written = (page, text) => page.getByTestId('plan-picture').getByText(text, { exact: true });
const imported = (page, name, content?, cells?) => pictureAfter(page, () => chooseImport(page, name, content), cells);
const sizeOf = ({ width, height }) => `${width} × ${height}`;
const largestGap = (tones, others) => Math.max(...tones.map((tone, cell) => Math.abs(tone - others[cell])));

async function measure(page, from, to) {
  await tapButton(page, 'Measure');
  await tap(page, from);
  await tap(page, to);
}

/** Only the last page has ink: a black top left quarter. */
async function pdfOf(pageCount) {
  const pdf = await PDFDocument.create();
  const pages = Array.from({ length: pageCount }, () => pdf.addPage([400, 100]));
  pages.at(-1).drawRectangle({ x: 0, y: 50, width: 200, height: 50 });
  return Buffer.from(await pdf.save());
}

test.beforeEach(({ page }) => page.goto('/'));

test('1. Fresh install @phone', async ({ page }) => {
  await expect(page.getByText('No plans yet')).toBeVisible();
  await expect(button(page, 'New')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Import')).toBeInViewport({ ratio: 1 });
  const loaded = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  expect(loaded.filter((name) => /pdf|heic/i.test(name))).toEqual([]);
});

test('4. Calibration @phone', async ({ page }) => {
  await chooseImport(page, 'plain.jpg');
  const from = await pixelOnScreen(page, 30, 100);
  const to = { x: from.x + 200, y: from.y };
  await calibrate(page, from, to, '5');
  await measure(page, from, to);
  await expect(written(page, '5.00 m')).toBeVisible();
});

test('8. Native round trip @phone', async ({ page }) => {
  async function contentOf({ bytes }) {
    const { 'plan.json': json, ...images } = await unzip(bytes);
    const { walls, rooms, underlays } = JSON.parse(new TextDecoder().decode(json));
    return { drawing: drawingOf({ floors: [{ walls, rooms, underlays }] }), images: Object.values(images) };
  }

  await openFloor(page, { name: 'Flat', walls: LOUNGE });
  const picture = await imported(page, 'plain.jpg');
  await calibrate(page, await pixelOnScreen(page, 20, 80), await pixelOnScreen(page, 220, 80), '8');
  await tapButton(page, 'Turn 90°');
  const file = await share(page, 'Export', 'Native');

  await page.goto('/');
  for (const name of ['Options for Flat', 'Delete']) await tapButton(page, name);
  await expect(page.getByText('Delete “Flat”?')).toBeVisible();
  await tapButton(page, 'Delete');
  await expect(page.getByText('No plans yet')).toBeVisible();

  expect(await pictureAfter(page, () => chooseNativeFile(page, file.bytes, file.name))).toEqual(picture);
  await expectAreas(page, ['12.00 m²'], '12.00 m²');
  const reopened = await contentOf(await share(page, 'Export', 'Native'));
  expect(reopened).toEqual(await contentOf(file));
  expect(reopened.drawing[0].underlays).toMatchObject([{ rotation: 90, pxPerMm: expect.closeTo(0.025, 3) }]);
});

test('every kind of file comes in upright and on white, whatever it is named', async ({ page }) => {
  for (const [source, name = source] of [
    ['plain.jpg', 'PLAN.JPG'],
    ['transparent.png', 'really-a-png.jpg'],
    ['sideways.jpg'],
    ['progressive.jpg'],
    ['cmyk.jpg'],
    ['photo.heic'],
    ['ccitt.pdf', 'scan'],
    ['jpeg2000.pdf'],
    ...NEWER_TYPES.map((name) => [name, name.toUpperCase()]),
  ]) {
    const { width, height, tones } = await imported(page, name, sample(source));
    expect(width / height, source).toBeCloseTo(1.5, 2);
    expect(largestGap(tones, [0, 255, 255, 255]), source).toBeLessThan(8);
  }
  await expect(page.getByText('PLAN', { exact: true }).last()).toBeVisible();
});

test('a bad file is refused with its cause, and changes nothing', async ({ page }, testInfo) => {
  const cutShort = (name) => sample(name).subarray(0, sample(name).length * (name.endsWith('svg') ? 0.97 : 0.7));
  const heavy = testInfo.outputPath('heavy.jpg');
  writeFileSync(heavy, sample('plain.jpg'));
  truncateSync(heavy, 50 * 2 ** 20 + 1);
  const vast = sample('transparent.png');
  [16, 20].forEach((side) => vast.writeUInt32BE(30_000, side));

  await openFloor(page, { name: 'Flat', walls: LOUNGE });
  for (const [content, cause] of [
    ...['plain.jpg', 'transparent.png', 'photo.heic', 'ccitt.pdf', ...NEWER_TYPES].map((name) => [
      cutShort(name),
      'damaged',
    ]),
    [sample('photo.heic').subarray(0, -12), 'damaged'],
    [Buffer.from('Kitchen 4 x 3'), 'not a PDF, JPG, PNG, HEIC'],
    [heavy, 'over 50 MB'],
    [vast, 'over 100 megapixels'],
    [await pdfOf(201), 'over 200 pages'],
  ]) {
    await chooseImport(page, 'plan.jpg', content);
    await expect(page.getByRole('dialog')).toContainText(new RegExp(`Can't open this file.*${cause}`));
    await tapButton(page, 'OK');
  }
  await expect(button(page, 'Undo')).toBeDisabled();
  await expect(underlayImage(page)).toBeHidden();
});

test('an SVG is only a picture: it runs nothing and loads nothing', async ({ page, baseURL }) => {
  const probe = `${baseURL}/probe`;
  const requests = [];
  page.on('request', (request) => request.url().startsWith(probe) && requests.push(request.url()));
  const svg = `<?xml version="1.0" encoding="ISO-8859-1"?><svg xmlns="http://www.w3.org/2000/svg" width="24cm" height="160mm" onload="top.ran = true">
    <title>Küche</title><script>top.ran = true</script><style>@import url(${probe}.css);</style><image href="${probe}.png" width="1" height="1"/>
    <foreignObject width="1" height="1"><img xmlns="http://www.w3.org/1999/xhtml" src="${probe}.gif"/></foreignObject>
    <rect width="50%" height="50%"/></svg>`;
  const picture = await imported(page, 'plan.svg', Buffer.from(svg, 'latin1'));
  expect(sizeOf(picture)).toBe('4096 × 2731');
  expect(largestGap(picture.tones, [0, 255, 255, 255])).toBeLessThan(1);
  expect([requests, await page.evaluate(() => window.ran)]).toEqual([[], undefined]);
});

test('without the built-ins that iOS 16.4 lacks, a PDF keeps its text, Japanese included, and a JPG is made', async ({
  page,
}) => {
  await page.addInitScript(() => {
    delete Promise.withResolvers;
    delete ArrayBuffer.prototype.transferToFixedLength;
    delete ArrayBuffer.prototype.transfer;
  });
  await page.reload();
  const pdf = await PDFDocument.create();
  const sheet = pdf.addPage([400, 200]);
  sheet.drawText('Hall 12', { x: 10, y: 130, size: 50 });
  const named = { Type: 'Font', BaseFont: 'MS-Gothic' };
  const glyphs = {
    ...named,
    Subtype: 'CIDFontType2',
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Japan1'), Supplement: 2 },
    FontDescriptor: { Type: 'FontDescriptor', FontName: 'MS-Gothic', Flags: 4 },
  };
  const font = pdf.context.obj({ ...named, Subtype: 'Type0', Encoding: '90ms-RKSJ-H', DescendantFonts: [glyphs] });
  sheet.node.setFontDictionary(PDFName.of('Gothic'), pdf.context.register(font));
  // "365" at the bottom left, then 洋室, in Shift JIS.
  sheet.node.addContentStream(
    pdf.context.register(pdf.context.stream('BT /Gothic 60 Tf 10 30 Td <333635976d8eba> Tj ET')),
  );

  const { tones } = await imported(page, 'plan.pdf', Buffer.from(await pdf.save()));
  expect(tones.slice(0, 3).map((tone) => tone < 250)).toEqual([true, false, true]);
  expect((await readJpg(page, await share(page, 'Export', 'JPG'))).longSide).toBe(3600);
});

test('an import shows its progress and can be cancelled, and any of 200 pages can be chosen', async ({ page }) => {
  const pdf = await pdfOf(200);
  let releaseReader;
  const held = new Promise((resolve) => (releaseReader = resolve));
  await page.route(/drawPdf/, (route) => held.then(() => route.continue()));
  await chooseImport(page, 'ccitt.pdf');
  await expect(page.getByRole('dialog').getByRole('progressbar')).toBeVisible();
  await tapButton(page, 'Cancel');
  releaseReader();
  await chooseImport(page, 'Unwanted.pdf', pdf);
  await expect(button(page, 'Page 1')).toBeVisible();
  await tapButton(page, 'Cancel');

  await chooseImport(page, 'Brochure.pdf', pdf);
  await button(page, 'Page 1').hover();
  await page.mouse.wheel(0, 100_000);
  const { tones } = await pictureAfter(page, () => tapButton(page, 'Page 200'));
  expect(largestGap(tones, [0, 255, 255, 255])).toBeLessThan(1);
  await goToTab(page, 'Plans');
  await expect(page.getByTestId('plan-card')).toHaveText([/Brochure/]);
});

test('an underlay is faded, moved, turned, rescaled and removed under a still drawing, with Undo and Lock', async ({
  page,
}) => {
  const sheet = page.getByTestId('underlay');
  const expectBox = (box) =>
    expect.poll(async () => largestGap(Object.values(await sheet.boundingBox()), Object.values(box))).toBeLessThan(1);
  await openFloor(page, { name: 'Flat', walls: LOUNGE });
  await imported(page, 'plain.jpg');
  await tapButton(page, 'Later');
  await expect(page.getByText(/^Not calibrated/)).toBeVisible();
  await tapButton(page, 'Calibrate');
  const [middle, edge] = [await pixelOnScreen(page, 120, 80), await pixelOnScreen(page, 240, 80)];
  await calibrate(page, middle, edge, '8');
  const [whole, corner] = [await sheet.boundingBox(), await onScreen(page, [4000, 3000])];
  const around = ({ x, y }, width, height) => ({ x: x - width / 2, y: y - height / 2, width, height });

  await tapButton(page, 'Recalibrate');
  await calibrate(page, middle, edge, '4');
  await expectBox(around(middle, whole.width / 2, whole.height / 2));
  const moved = { x: middle.x + 60, y: middle.y - 40 };
  await drag(page, [middle, moved]);
  await typeInto(page, 'rotation', '90');
  await expectBox(around(moved, whole.height / 2, whole.width / 2));
  const slider = await middleOf(page.getByRole('slider', { name: 'Opacity' }));
  await drag(page, [slider, { x: slider.x - 74, y: slider.y }]);
  await expect(sheet).toHaveCSS('opacity', /^0\.2/);
  expect(await onScreen(page, [4000, 3000])).toEqual(corner);
  await expect(written(page, '12.00 m²')).toBeVisible();

  await tapButton(page, 'Remove');
  await expect(sheet).toBeHidden();
  for (let step = 0; step < 5; step++) await tapButton(page, 'Undo');
  await expect(sheet).toHaveCSS('opacity', '0.6');
  await expectBox(whole);
  await tapButton(page, 'Underlay');
  await tapButton(page, 'Undo');
  await expect(page.getByText('Calibrate to set the scale')).toBeVisible();
  await expectBox(whole);

  await tapButton(page, 'Lock');
  await tapButton(page, 'Underlay');
  await expect(page.getByText('Layout locked').last()).toBeVisible();
  await expect(field(page, 'rotation')).toBeHidden();
});

test.describe('the reference files', () => {
  test.skip(!hasShared, 'The reference data is absent');
  const reference = (page, name, cells = 4) => imported(page, name, sharedPath('imports', name), cells);

  test('pictures keep their size and look', async ({ page }) => {
    const tones = {};
    for (const [name, size] of Object.entries({
      'plan-clean-house.jpg': '842 × 569',
      'cmyk-derived.jpg': '842 × 569',
      'exif-orientation-1.jpg': '1800 × 1200',
      'exif-orientation-6.jpg': '1800 × 1200',
      'plan-hand-sketch-1862.jpg': '2200 × 1448',
      'progressive.jpg': '320 × 240',
      'png-16bit-alpha.png': '32 × 32',
      'png-1bit.png': '32 × 32',
      'png-palette.png': '32 × 32',
      'plan-cad-apartments-65mp-alpha.png': '4096 × 2895',
    })) {
      const picture = await reference(page, name);
      tones[name] = picture.tones;
      expect(sizeOf(picture), name).toBe(size);
      expect(Math.max(...picture.tones) - Math.min(...picture.tones), name).toBeGreaterThan(6);
    }
    expect(largestGap(tones['cmyk-derived.jpg'], tones['plan-clean-house.jpg'])).toBeLessThan(3);
    expect(largestGap(tones['exif-orientation-6.jpg'], tones['exif-orientation-1.jpg'])).toBeLessThan(3);
    expect(tones['plan-cad-apartments-65mp-alpha.png'][0]).toBe(255);

    const photo = await reference(page, 'phone-photo.heic', 24);
    expect(sizeOf(photo)).toBe('3024 × 4032');
    const [tip, belowShaft] = [2, 21].map((row) => photo.tones[row * 24 + 12]);
    expect(belowShaft - tip, 'The arrow points up').toBeGreaterThan(30);
  });

  test('PDF pages are turned as they say, and a password is named as the cause', async ({ page }) => {
    await chooseImport(page, '', sharedPath('imports', 'password-protected.pdf'));
    await expect(page.getByRole('dialog')).toContainText(/Can't open this file.*password-protected/);
    await tapButton(page, 'OK');

    let before = await reference(page, 'plan-vector-workshop.pdf', 2);
    expect(sizeOf(before)).toBe('4096 × 2926');
    for (const number of [2, 3, 4]) {
      await chooseImport(page, '', sharedPath('imports', 'plan-vector-rotated-derived.pdf'));
      const turned = await pictureAfter(page, () => tapButton(page, `Page ${number}`));
      const clockwise = [2, 0, 3, 1].map((quarter) => before.tones[quarter]);
      expect([turned.width, turned.height]).toEqual([before.height, before.width]);
      expect(largestGap(turned.tones, clockwise)).toBeLessThan(0.15);
      before = turned;
    }
  });

  test('a scan calibrated on its bottom dimension line measures its left one within 2%', async ({ page }) => {
    expect(sizeOf(await reference(page, 'plan-scan-dimensioned.jpg'))).toBe('2000 × 1354');
    await calibrate(page, await pixelOnScreen(page, 387, 1180), await pixelOnScreen(page, 1583, 1175), `106'10 1/2"`);
    await measure(page, await pixelOnScreen(page, 257, 536), await pixelOnScreen(page, 258, 1030));
    const metres = parseFloat(await written(page, /^[\d.]+ m$/).textContent());
    expect(Math.abs(metres / 13.538 - 1)).toBeLessThan(0.02);
  });
});
