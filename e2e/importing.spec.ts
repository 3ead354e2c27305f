import { expect, test } from '@playwright/test';

import { calibrate, chooseImport, pixelOnScreen } from './support/importing';
import { button, tap, tapButton } from './support/touch';

const written = (page, text) => page.getByTestId('plan-picture').getByText(text, { exact: true });

test.beforeEach(({ page }) => page.goto('/'));

test('1. Fresh install @phone', async ({ page }) => {
  await expect(page.getByText('No plans yet')).toBeVisible();
  await expect(button(page, 'New')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Import')).toBeInViewport({ ratio: 1 });
});

test('4. Calibration @phone', async ({ page }) => {
  await chooseImport(page, 'plain.jpg');
  const from = await pixelOnScreen(page, 30, 100);
  const to = { x: from.x + 200, y: from.y };
  await calibrate(page, from, to, '5');
  await tapButton(page, 'Measure');
  await tap(page, from);
  await tap(page, to);
  await expect(written(page, '5.00 m')).toBeVisible();
});
