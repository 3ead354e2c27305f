/** What the Editor and the page say before and after a picture has its scale. */
import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';

import { readPdf, share } from './support/exports';
import { calibrate, chooseImport, pictureAfter, pixelOnScreen } from './support/importing';
import { button, drag, goToTab, tap, tapButton } from './support/touch';

const AN_AREA = /\d m²/;

test.beforeEach(({ page }) => page.goto('/'));

test('a rough tracing states no area or scale until it has been scaled to match @phone', async ({ page }) => {
  await chooseImport(page, 'plain.jpg');
  await tapButton(page, 'Later');
  await tapButton(page, 'Room');
  await drag(page, [await pixelOnScreen(page, 130, 90), await pixelOnScreen(page, 230, 150)]);
  await tapButton(page, 'Select');
  const expectNoArea = async () => {
    await expect(page.getByTestId('plan-picture').getByText('Not to scale')).toBeVisible();
    await expect(page.getByText(AN_AREA).filter({ visible: true })).toHaveCount(0);
    await expect(page.getByTestId('scale-bar')).toBeHidden();
  };
  await expectNoArea();
  const [{ texts }] = await readPdf(await share(page, 'Export'));
  expect(texts).toContain('Not to scale');
  expect(texts.filter((text) => /\d (m|cm)|1:\d/.test(text))).toEqual([]);
  await tap(page, page.getByRole('dialog').getByRole('button', { name: 'Close' }).last());

  await tapButton(page, 'Calibrate');
  await calibrate(page, await pixelOnScreen(page, 20, 130), await pixelOnScreen(page, 220, 130), '8');
  await expectNoArea();
  await tapButton(page, 'Scale to match');
  // 100 × 60 pixels of 40 mm.
  const area = page.getByTestId('plan-picture').getByText(AN_AREA);
  expect(parseFloat(await area.textContent())).toBeCloseTo(9.6, 0);
  await tapButton(page, 'Undo');
  await expectNoArea();
  await tapButton(page, 'Keep sizes');
  expect(parseFloat(await area.textContent())).toBeCloseTo(15, 0);
});

test('a printed scale calibrates a PDF, is offered for its next page, and a turned picture gives its width', async ({
  page,
}) => {
  const pdf = await PDFDocument.create();
  // 254 × 127 mm, then twice that.
  for (const width of [720, 1440]) pdf.addPage([width, width / 2]).drawRectangle({ width: 100, height: 100 });
  const bytes = Buffer.from(await pdf.save());
  const importPage = async (number) => {
    await chooseImport(page, 'Drawings.pdf', bytes);
    await pictureAfter(page, () => tapButton(page, `Page ${number}`));
  };

  await importPage(1);
  await expect(button(page, 'Use 1:50 again')).toBeHidden();
  await tapButton(page, 'Turn 90°');
  await page.getByTestId('field-scale').fill('fifty');
  await tapButton(page, 'Set scale');
  await expect(page.getByText('Type a scale such as')).toBeVisible();
  await page.getByTestId('field-scale').fill('M 1:50');
  await tapButton(page, 'Set scale');
  await expect(page.getByText(/^Calibrated/)).toContainText('6.35 m wide');

  await goToTab(page, 'Plans');
  await importPage(2);
  await tapButton(page, 'Use 1:50 again');
  await expect(page.getByText(/^Calibrated/)).toContainText('25.40 m wide');
});
