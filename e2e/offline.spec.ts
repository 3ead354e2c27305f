/** After one visit the app needs no network. Each test has a server of its own, to stop or to update. */
import { appendFileSync, cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { test as base, expect, type Page } from '@playwright/test';

import { serveDist } from '../scripts/serve';
import { expectAreas } from './support/canvas';
import { share } from './support/exports';
import { openFloor, roomWalls } from './support/plans';
import { button, closeSheet, goToTab, tapButton } from './support/touch';

const FLAT = { name: 'Flat', walls: roomWalls(4000, 3000) };

const test = base.extend<{ site: { url: string; close: () => void; folder: string } }>({
  serviceWorkers: 'allow',
  site: async ({ browserName }, provide, testInfo) => {
    const folder = testInfo.outputPath(browserName, 'dist');
    cpSync('dist', folder, { recursive: true, filter: (file) => !/sw\.js\.|\.gz$/.test(file) });
    const server = await serveDist({ folder });
    await provide({ ...server, folder });
    server.close();
    rmSync(folder, { recursive: true });
  },
});

async function visit(page: Page, url: string) {
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 40_000 });
}

test('after one visit, the first export, a restart and the 3D View need no server', async ({ page, site }) => {
  await visit(page, site.url);
  const session = await page.context().newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  // A test's browser is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  site.close();
  await session.send('Network.clearBrowserCache');

  await openFloor(page, FLAT);
  await tapButton(page, 'Export');
  for (const format of ['PDF', 'JPG']) await share(page, format);
  await closeSheet(page);

  await page.goto(`${site.url}?from=home`);
  await page.getByText('1 floor').tap();
  await expectAreas(page, ['12.00 m²'], '12.00 m²');
  await tapButton(page, '3D View');
  await tapButton(page, 'Buy 3D viewer');
  await goToTab(page, 'Editor');
  await tapButton(page, '3D View');
  await expect(page.getByTestId('viewer-canvas')).toBeVisible();
});

test('an update waits behind the Editor and other tabs, until it is asked for', async ({ page, context, site }) => {
  await visit(page, site.url);
  await openFloor(page, FLAT);
  const index = path.join(site.folder, 'index.html');
  const worker = path.join(site.folder, 'sw.js');
  appendFileSync(index, '<meta name="next-version">');
  writeFileSync(worker, readFileSync(worker, 'utf8').replace(/(url:"index\.html",revision:")/, '$1next'));
  const other = await context.newPage();
  await other.goto(site.url);
  await expect(other.getByText('A new version is ready')).toBeVisible({ timeout: 30_000 });

  await page.bringToFront();
  await expectAreas(page, ['12.00 m²'], '12.00 m²');
  await expect(button(page, 'Update')).toBeHidden();
  await goToTab(page, 'Plans');
  await tapButton(page, 'Update');
  await expect(page.getByText("Close the app's other tabs first")).toBeVisible();
  await expect(page.locator('[name=next-version]')).toHaveCount(0);

  await other.close();
  await expect(async () => {
    await button(page, 'Update')
      .tap({ timeout: 500 })
      .catch(() => undefined);
    await expect(page.locator('[name=next-version]')).toHaveCount(1, { timeout: 2000 });
  }).toPass();
  await expect(page.getByText('1 floor')).toBeVisible();
  await expect(button(page, 'Update')).toBeHidden();
});

base('the first screen takes under 1.5 MB, and other alphabets get the same typeface', async ({ page }) => {
  const fetched = () =>
    page.evaluate(() =>
      [...performance.getEntriesByType('navigation'), ...performance.getEntriesByType('resource')].map(
        ({ name, transferSize }: PerformanceResourceTiming) => ({ name, transferSize }),
      ),
    );
  const wholeFaces = async () => (await fetched()).filter(({ name }) => /Inter_.*\.ttf/.test(name));
  await page.goto('/');
  await expect(page.getByText('No plans yet')).toBeVisible();
  const bytes = (await fetched()).reduce((sum, { transferSize }) => sum + transferSize, 0);
  expect(bytes).toBeGreaterThan(500_000);
  expect(bytes).toBeLessThan(1_500_000);
  expect(await wholeFaces()).toEqual([]);
  await openFloor(page, { ...FLAT, name: 'Квартира' });
  await expect.poll(wholeFaces).not.toEqual([]);
});

base('the browser is asked to keep the plans, and plans that it drops are named', async ({ page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => !!(document.title = 'asked')));
  await page.goto('/');
  await openFloor(page, FLAT);
  await expect(page).toHaveTitle('asked');
  await page.waitForFunction(() => localStorage.getItem('persist:plans')?.includes('"revision":1'));
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin: new URL(page.url()).origin, storageTypes: 'indexeddb' });
  for (let restart = 0; restart < 2; restart++) {
    await page.reload();
    await expect(page.getByTestId('save-banner')).toContainText(/A plan is gone from storage.*“Flat”/);
    await expect(page.getByText('No plans yet')).toBeHidden();
  }
  await tapButton(page, 'OK');
  await expect(page.getByText('No plans yet')).toBeVisible();
});
