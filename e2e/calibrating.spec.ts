/** What the Editor and the page say before and after a picture has its scale. */
import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';

import { readPdf, share } from './support/exports';
import { calibrate, chooseImport, pictureAfter, pixelOnScreen } from './support/importing';
import { button, drag, goToTab, tap, tapButton } from './support/touch';

const AN_AREA = /\d m²/;

test.beforeEach(({ page }) => page.goto('/'));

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
