/** The licences of what the app is built from. */
import { expect, test } from '@playwright/test';

import { goToTab, tapButton } from './support/touch';

test('Settings lists the licences, with the terms of the HEIC decoder @phone', async ({ page }) => {
  await page.goto('/');
  await goToTab(page, 'Settings');
  await tapButton(page, 'Licences');
  await tapButton(page, 'Inter typeface');
  await expect(page.getByRole('dialog')).toContainText('SIL Open Font License');
  await tapButton(page, 'HEIC decoder');
  await expect(page.getByRole('dialog')).toContainText(/source code is at.*GNU LESSER GENERAL PUBLIC LICENSE/s);
});
