import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { expectAreas, tapAt } from './support/canvas';
import { LOUNGE, openFurnished } from './support/furniture';
import { chooseNativeFile, packFloor } from './support/plans';
import { goToTab, tap, tapButton, typeOnKeypad } from './support/touch';

const SAVED_WITHIN_MS = 1000;

const card = (page, name) => page.getByTestId('plan-card').getByText(name, { exact: true });

async function typeWidth(page, metres) {
  await tapAt(page, [1000, 2000]);
  await tap(page, page.getByTestId('field-width'));
  await typeOnKeypad(page, metres);
}

async function expectAfterRestart(page, name, area) {
  await page.goto('/');
  await card(page, name).tap();
  await expectAreas(page, [area], area);
}

test.beforeEach(({ page }) => openFurnished(page, LOUNGE));

test('a plan’s card has its picture, and is renamed, duplicated and deleted @phone', async ({ page }) => {
  await goToTab(page, 'Plans');
  await expect(page.getByTestId('plan-card')).toContainText(/1 floor.*Today/);
  await expect(page.getByTestId('plan-card').locator('img')).toBeVisible();
  await tapButton(page, 'Options for Flat');
  await tapButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Elm Street');
  await tapButton(page, 'Save');
  await tapButton(page, 'Options for Elm Street');
  await tapButton(page, 'Duplicate');
  await expect(card(page, 'Elm Street copy')).toBeVisible();
  await tapButton(page, 'Options for Elm Street');
  await tapButton(page, 'Delete');
  await expect(page.getByText('Delete “Elm Street”?')).toBeVisible();
  await tapButton(page, 'Delete');
  await expect(card(page, 'Elm Street')).toBeHidden();
  await expectAfterRestart(page, 'Elm Street copy', '12.00 m²');
});

test('a file that is no plan, or is from a newer version, says so and adds nothing', async ({ page }) => {
  await goToTab(page, 'Plans');
  await chooseNativeFile(page, Buffer.from('milk, eggs'));
  await expect(page.getByText("Can't open this file")).toBeVisible();
  await tapButton(page, 'OK');
  await chooseNativeFile(page, await packFloor({ name: 'Later' }, { schemaVersion: 3 }));
  await expect(page.getByText('Made with a newer version')).toBeVisible();
  await tapButton(page, 'OK');
  await expect(page.getByTestId('plan-card')).toHaveCount(1);
});

test('with storage full the plan says that it is not saved, exports, and is saved later by itself', async ({
  page,
}) => {
  const freeSpace = await page.evaluateHandle(() => {
    const { add } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.add = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.add = add);
  });
  await typeWidth(page, '5');
  const banner = page.getByTestId('save-banner');
  await expect(banner).toContainText('“Flat” is not saved');
  const download = page.waitForEvent('download');
  await banner.getByRole('button', { name: 'Export' }).tap();
  const rescued = readFileSync(await (await download).path());

  await freeSpace.evaluate((free) => free());
  await expect(banner).toBeHidden();
  await expectAfterRestart(page, 'Flat', '15.00 m²');
  await page.goto('/');
  await chooseNativeFile(page, rescued);
  await expectAreas(page, ['15.00 m²'], '15.00 m²');
});

test('going to the background saves without waiting for a timer', async ({ page, context }) => {
  await tapAt(page, [1000, 2000]);
  await page.getByTestId('field-width').fill('5');
  await page.evaluate(() => void (window.setTimeout = () => 0));
  await page.keyboard.press('Enter');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expectAfterRestart(await context.newPage(), 'Flat', '15.00 m²');
});

test('one plan changed in two tabs keeps both versions, and says so', async ({ page, context }) => {
  const other = await context.newPage();
  await other.goto('/');
  await card(other, 'Flat').tap();
  await typeWidth(other, '5');
  await other.waitForTimeout(SAVED_WITHIN_MS);
  await page.bringToFront();
  await typeWidth(page, '6');
  await expect(page.getByTestId('save-banner')).toContainText('Both versions are kept');
  await page.waitForTimeout(SAVED_WITHIN_MS);
  await expectAfterRestart(page, 'Flat', '15.00 m²');
  await expectAfterRestart(page, 'Flat copy', '18.00 m²');
});

test('a damaged plan offers the copy before it', async ({ page }) => {
  await typeWidth(page, '5');
  await page.waitForTimeout(SAVED_WITHIN_MS);
  await page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const files = (await result(indexedDB.open('floor-plan-drawing')))
      .transaction('files', 'readwrite')
      .objectStore('files');
    const newest = (await result(files.getAllKeys())).find((path) => path.endsWith('drawing-2.json'));
    await result(files.put('{"schemaVersion":1,"wal', newest));
  });
  await page.reload();
  await card(page, 'Flat').tap();
  await tapButton(page, 'Open previous copy');
  await expectAreas(page, ['12.00 m²'], '12.00 m²');
});

test('a render error shows a way back, with the plan intact', async ({ page }) => {
  await typeWidth(page, '5');
  const mend = await page.evaluateHandle(() => {
    document.createElementNS = () => {
      throw new Error('No more pictures');
    };
    return () => delete document.createElementNS;
  });
  await tapButton(page, 'Furniture');
  await expect(page.getByText('No more pictures')).toBeVisible();
  await mend.evaluate((restore) => restore());
  await tapButton(page, 'Back to plans');
  await card(page, 'Flat').tap();
  await expectAreas(page, ['15.00 m²'], '15.00 m²');
});
