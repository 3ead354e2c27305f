/** Export and Print, judged by the files that come out. */
import { expect, test } from '@playwright/test';

import { fixture } from '../__tests__/support/plans';
import { expectAreas, swipe } from './support/canvas';
import { readJpg, readPdf, share } from './support/exports';
import { LOUNGE } from './support/furniture';
import { chooseNativeFile, openFloor, wallLoop } from './support/plans';
import { button, tap, tapButton, typeOnKeypad } from './support/touch';

/** 20 m long, with a free-standing wall of 1000 × 200 mm. */
const HALL = {
  name: 'Hall',
  walls: [
    ...wallLoop([
      [0, 0],
      [20_000, 0],
      [20_000, 10_000],
      [0, 10_000],
    ]),
    { start: { x: 2000, y: 2000 }, end: { x: 3000, y: 2000 }, thickness: 200 },
  ],
};

const summary = (page) => page.getByTestId('export-summary');
const toggle = (page, name) => tap(page, page.getByRole('switch', { name }));
const sizeOf = ({ width, height }) => [width, height].map((side) => Number(side.toFixed(2)));

/** The wall is known by its shape alone, so that a wrong scale can't hide it. */
function expectMetreWall(pages, paperMm) {
  const found = pages.flatMap(({ outlines }) => outlines).filter((box) => Math.abs(box.width / box.height - 5) < 0.001);
  expect(found.length).toBeGreaterThan(0);
  for (const { width } of found) expect(width).toBeCloseTo(paperMm, 2);
}

test.beforeEach(({ page }) => page.goto('/'));

test('6. Lock @phone', async ({ page }) => {
  await openFloor(page, { name: 'Flat', walls: LOUNGE });
  await tapButton(page, 'Lock');
  await swipe(page, [
    [4050, 800],
    [3050, 800],
  ]);
  await expect(page.getByText('Layout locked').first()).toBeVisible();
  await expectAreas(page, ['12.00 m²'], '12.00 m²');

  const [{ texts }] = await readPdf(await share(page, 'Export'));
  expect(texts).toEqual(expect.arrayContaining(['Flat', 'Ground', '4.00 m', '3.00 m', 'Net area 12.00 m²']));
});

test('7. Multi-page to scale @phone', async ({ page }) => {
  await openFloor(page, HALL);
  for (const name of ['Export', 'PDF', 'A4', '1:50']) await tapButton(page, name);
  await expect(summary(page)).toContainText('Too large for the page at this scale');
  await expect(button(page, 'Share')).toBeDisabled();
  await toggle(page, 'Tile across pages');
  await expect(summary(page)).toHaveText('4 pages at 1:50');

  const pages = await readPdf(await share(page));
  expect(pages.map(sizeOf)).toEqual(Array(4).fill([210, 297]));
  expect(pages.pop().texts).toEqual(expect.arrayContaining(['Areas', 'Living area, net', 'Page 4 of 4']));
  expectMetreWall(pages, 20);
  pages.forEach(({ texts, images }, i) => {
    const place = `Row 1, column ${i + 1} · Page ${i + 1} of 4`;
    expect(texts).toEqual(expect.arrayContaining(['Hall', 'Ground', 'Scale 1:50', '2 m is 40 mm at 100% size', place]));
    expect(pages[i].outlines.map(sizeOf)).toContainEqual([40, 1.6]);
    expect(images).toEqual([]);
  });
});

test('every scale is true on every page size, and Fit names the scale that it took', async ({ page }) => {
  await openFloor(page, HALL);
  const fitted = await readPdf(await share(page, 'Export'));
  expectMetreWall(fitted, 1000 / Number(/Scale 1:(\d+)/.exec(fitted[0].texts.join('\n'))[1]));

  await toggle(page, 'Tile across pages');
  for (const [choices, paperMm, size] of [
    [['A3', 'Landscape', '1:100'], 10, [420, 297]],
    [['Letter', `1/4"=1'`], 20.833, [279.4, 215.9]],
    [['Legal', 'Portrait', `1/8"=1'`], 10.417, [215.9, 355.6]],
  ]) {
    const pages = await readPdf(await share(page, ...choices));
    expect(sizeOf(pages[0])).toEqual(size);
    expectMetreWall(pages, paperMm);
  }

  for (const name of ['1:50', 'Custom']) await tapButton(page, name);
  await tap(page, page.getByRole('textbox', { name: 'Page width' }));
  await typeOnKeypad(page, '500');
  await tapButton(page, 'Inches');
  await tap(page, page.getByRole('textbox', { name: 'Page height' }));
  // Share takes a size that is typed but not entered.
  await typeOnKeypad(page, '12.5', { enter: false });
  const custom = await readPdf(await share(page));
  expect(custom.map(sizeOf)).toEqual([[500, 317.5]]);
  expectMetreWall(custom, 20);
});

test('any writing comes out legible, in a file with a safe name', async ({ page }) => {
  const typed = ['Küche (alt) \\ 3½ m²', 'Кухня Κουζίνα'];
  const pictured = ['湿気に注意', 'Sofa 🛋️', 'Room 2 חדר שינה'];
  const notes = [...typed, ...pictured].map((text, i) => ({ kind: 'text', text, points: [{ x: 900, y: 500 * i }] }));
  await openFloor(page, { name: '../3/4 "Elm" 🏠', walls: LOUNGE, notes });

  const pdf = await share(page, 'Export');
  expect(pdf.name).toBe('3 4 Elm 🏠.pdf');
  const [{ texts, images }] = await readPdf(pdf);
  expect(texts).toEqual(expect.arrayContaining(typed));
  expect(images).toHaveLength([...pictured, 'the plan’s name'].length);

  const jpg = await share(page, 'JPG');
  expect(jpg.name).toBe('3 4 Elm 🏠 - Ground.jpg');
  const { longSide, corner, darkShare } = await readJpg(page, jpg);
  expect(longSide).toBeGreaterThanOrEqual(3000);
  expect(corner).toEqual([255, 255, 255, 255]);
  expect(darkShare).toBeGreaterThan(0.02);
  expect(darkShare).toBeLessThan(0.15);
});

test('a browser that can’t fetch the PDF code says so, and exports once it can', async ({ page, context }) => {
  await openFloor(page, { name: 'Flat', walls: LOUNGE });
  await context.setOffline(true);
  for (const name of ['Export', 'Share']) await tapButton(page, name);
  await expect(page.getByText('Check the connection')).toBeVisible();
  await context.setOffline(false);
  expect((await share(page, 'OK')).name).toBe('Flat.pdf');
});

test('the chosen floors go out, with or without the underlay, and Print gets the same PDF', async ({ page }) => {
  await chooseNativeFile(page, fixture('version-1.floorplan'));
  await tapButton(page, 'Export');
  await expect(summary(page)).toContainText('2 pages');
  await tap(page, page.getByRole('dialog', { name: 'Export' }).getByRole('button', { name: 'Ground' }));
  expect(await readPdf(await share(page))).toMatchObject([{ texts: expect.arrayContaining(['Attic']), images: [] }]);

  await toggle(page, 'Include underlay');
  const shared = await readPdf(await share(page, '1:50'));
  // 4000 × 3000 mm, turned by 1.5°.
  expect(shared[0].images.map(sizeOf)).toEqual([[81.54, 62.07]]);

  // A headless browser has no print dialog, so the frame's window is a stand-in.
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'pdfViewerEnabled', { value: true });
    window.printed = new Promise((resolve) => {
      Object.defineProperty(HTMLIFrameElement.prototype, 'src', {
        set(url) {
          Object.defineProperty(this, 'contentWindow', { value: { print: () => resolve(fetch(url)) } });
        },
      });
    });
  });
  await tapButton(page, 'Print');
  const bytes = await page.evaluate(async () => new Uint8Array(await (await window.printed).arrayBuffer()));
  expect(await readPdf({ bytes })).toEqual(shared);
});
