/** The pages that a client gets, read back from the files. */
import { expect, test } from '@playwright/test';

import { unzip } from '../__tests__/support/plans';
import { FLAT, HOUSE, MANOR } from '../__tests__/support/surveys';
import { readJpg, readPdf, share } from './support/exports';
import { chooseImport, pixelOnScreen } from './support/importing';
import { openFloor } from './support/plans';
import { drag, goToTab, tap, tapButton } from './support/touch';

const open = (page, document) => openFloor(page, { name: document.name }, document);
const sheet = (page) => page.getByRole('dialog', { name: 'Export' });
const switchOf = (page, name) => sheet(page).getByRole('switch', { name });
const previewTexts = (page) => page.getByTestId('export-preview').locator('text').allTextContents();
const letters = (text) => text.replace(/\s/g, '');

test.beforeEach(({ page }) => page.goto('/'));

for (const [document, isImperial, totals] of [
  [FLAT, false, ['Living area, net 68.04 m²', 'Outdoor 3.54 m²', 'Bedroom max 3.62 × 4.01 m 13.24 m²']],
  [
    HOUSE,
    true,
    [
      'faces 1,206.5 ft²',
      'Garage, to the outside faces 479.5 ft²',
      'Outdoor 108.0 ft²',
      'faces 1,071.7 ft²',
      'faces 2,278.2 ft²',
    ],
  ],
  [MANOR, false, ['Living area, net 209.92 m²', 'Guest bathroom 1.60 × 4.40 m 7.04 m²']],
]) {
  test(`${document.name} states every name and total, and its preview is its first page`, async ({ page }) => {
    if (isImperial) {
      await goToTab(page, 'Settings');
      await tap(page, page.getByRole('button', { name: /Imperial|Feet/ }));
      await goToTab(page, 'Plans');
    }
    await open(page, document);
    const pages = await readPdf(await share(page, 'Export'));
    const written = letters(pages.flatMap(({ texts }) => texts).join(''));
    // Once on the plan, and once in the table.
    expect(document.rooms.filter(({ name }) => written.split(letters(name)).length < 3)).toEqual([]);
    expect(totals.filter((total) => !written.includes(letters(total)))).toEqual([]);
    expect(written).toContain(String(new Date().getFullYear()));
    expect((await previewTexts(page)).map(letters)).toEqual(pages[0].texts.map(letters));
    expect(await readJpg(page, await share(page, 'JPG'))).toMatchObject({
      longSide: 3600,
      corner: [255, 255, 255, 255],
    });
  });
}

test('the preview follows the switches and the title, and both are remembered @phone', async ({ page }) => {
  await open(page, MANOR);
  await tapButton(page, 'Export');
  const preview = page.getByTestId('export-preview');
  await expect(preview).toContainText('radiator');
  await expect(preview).toContainText('20.30 m');
  const paths = await preview.locator('path').count();
  await tap(page, switchOf(page, 'Furniture'));
  await expect.poll(() => preview.locator('path').count()).toBeLessThan(paths);
  for (const name of ['Dimensions', 'Notes', 'Colour', 'Table of areas']) await tap(page, switchOf(page, name));
  await expect(preview).toBeInViewport({ ratio: 1 });
  await expect(preview).not.toContainText(/radiator|20\.30 m|×/);
  const fills = await preview.locator('path').evaluateAll((all) => all.map((path) => path.getAttribute('fill')));
  expect(fills.filter((fill) => !/^(none|#(..)\2\2)$/.test(fill))).toEqual([]);
  await sheet(page).getByRole('textbox', { name: 'Title', exact: true }).fill('For sale');
  await sheet(page).getByRole('textbox', { name: 'Line under the title' }).fill('1 Church Lane');

  // Longer than the pause before a save.
  await page.waitForTimeout(1000);
  await page.reload();
  await tap(page, page.getByTestId('plan-card'));
  const file = await share(page, 'Export');
  await expect(switchOf(page, 'Notes')).not.toBeChecked();
  const [{ texts }, ...others] = await readPdf(file);
  expect([file.name, others]).toEqual(['For sale.pdf', []]);
  expect(texts).toEqual(expect.arrayContaining(['For sale', '1 Church Lane']));
  expect(texts.join()).not.toMatch(/radiator|×/);
});

test('Native starts with every floor, whatever was left out before', async ({ page }) => {
  const floorsIn = async (file) => JSON.parse(new TextDecoder().decode((await unzip(file.bytes))['plan.json'])).floors;
  const untick = () => tap(page, sheet(page).getByRole('button', { name: 'Upper floor' }));
  await open(page, HOUSE);
  await tapButton(page, 'Export');
  await untick();
  expect(await floorsIn(await share(page, 'Native'))).toHaveLength(2);
  await untick();
  expect(await floorsIn(await share(page))).toHaveLength(1);
  await tap(page, sheet(page).getByRole('button', { name: 'Close' }));
  expect(await floorsIn(await share(page, 'Export', 'Native'))).toHaveLength(2);
});

test('an imported picture goes out until a room covers what is drawn on it', async ({ page }) => {
  const trace = async (tool, from, to) => {
    await tapButton(page, tool);
    await drag(page, [await pixelOnScreen(page, ...from), await pixelOnScreen(page, ...to)]);
    await tapButton(page, 'Select');
    return (await readPdf(await share(page, 'Export')))[0].images;
  };
  await chooseImport(page, 'plain.jpg');
  await tapButton(page, 'Later');
  expect(await trace('Wall', [140, 130], [220, 130])).toHaveLength(1);
  await expect(page.getByTestId('underlay-on-page')).toBeVisible();
  await tap(page, sheet(page).getByRole('button', { name: 'Close' }));
  // Its drawing is the top left quarter.
  expect(await trace('Room', [115, 78], [8, 20])).toHaveLength(0);
});
