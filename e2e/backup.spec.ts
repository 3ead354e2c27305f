/** Backup, in Settings. */
import { expect, test } from '@playwright/test';

import { expectAreas } from './support/canvas';
import { LOUNGE, openFurnished, placeFromCatalog } from './support/furniture';
import { nextOutcome } from './support/standIns';
import { goToTab, tap, tapButton } from './support/touch';

const record = (page) => page.getByTestId('backup-record');

test.beforeEach(async ({ page }) => {
  await openFurnished(page, LOUNGE);
});

test('10. Backup offline @phone', async ({ page, context }) => {
  await context.setOffline(true);
  await goToTab(page, 'Settings');
  await expect(page.getByText('On this device only')).toBeVisible();
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  await tapButton(page, 'Back up now');
  await expect(record(page)).toContainText('Pending');
  // Online, the upload would be over by now.
  await page.waitForTimeout(1000);
  await expect(record(page)).toContainText('Pending');

  await context.setOffline(false);
  await expect(record(page)).toContainText('Done');
  expect(requests).toEqual([]);
});

test('a failure and a refused token are shown, and a deleted plan comes back from its copy', async ({ page }) => {
  await goToTab(page, 'Settings');
  await tapButton(page, 'Connect');
  await nextOutcome(page, 'Token refused');
  await tapButton(page, 'Back up now');
  await expect(record(page)).toContainText('Pending');
  await tapButton(page, 'Reconnect backup');
  await expect(record(page)).toContainText('Done');
  await nextOutcome(page, 'Error');
  await tapButton(page, 'Back up now');
  await expect(record(page)).toContainText(/set to fail.*Last copy.*Failed/);

  await goToTab(page, 'Plans');
  await tapButton(page, 'Options for Flat');
  await tapButton(page, 'Delete');
  await tap(page, page.getByRole('dialog', { name: 'Delete “Flat”?' }).getByRole('button', { name: 'Delete' }));
  await expect(page.getByText('No plans yet')).toBeVisible();
  await goToTab(page, 'Settings');
  await tapButton(page, 'Restore a plan');
  await tapButton(page, 'Restore');
  await tap(page, page.getByRole('button', { name: /^Flat/ }));
  await expectAreas(page, ['12.00 m²'], '12.00 m²');
});

test('Auto-backup waits until the Editor is left', async ({ page }) => {
  await goToTab(page, 'Settings');
  await tap(page, page.getByRole('switch', { name: 'Auto-backup' }));
  await expect(record(page)).toContainText('Done');
  await nextOutcome(page, 'Token refused');

  await goToTab(page, 'Editor');
  await placeFromCatalog(page, 'Sofa');
  await page.waitForTimeout(1000);
  await expect(record(page)).toContainText('Done');
  await goToTab(page, 'Plans');
  await expect(page.getByRole('alert').filter({ hasText: 'Backup has stopped' })).toBeVisible();
});
