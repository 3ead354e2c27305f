/** Builds .floorplan files with only the required fields, and opens them as a user would. */
import { expect, type Page } from '@playwright/test';
import JSZip from 'jszip';

import { minimalDocument, type FloorSource } from '../../__tests__/support/planDocuments';

export { gridFloor, roomWalls, wallLoop } from '../../__tests__/support/planDocuments';

function zipFiles(files: Record<string, string | Uint8Array>): Promise<Buffer> {
  const zip = new JSZip();
  Object.entries(files).forEach(([path, content]) => zip.file(path, content));
  return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}

/** `overrides` replaces top-level fields of plan.json, such as `locked` or `schemaVersion`. */
export function packFloor(floor: FloorSource, overrides: object = {}): Promise<Buffer> {
  return zipFiles({ 'plan.json': JSON.stringify({ ...minimalDocument(floor), ...overrides }) });
}

/** From the Plan List, gives a file to Open native file. */
export async function chooseNativeFile(page: Page, buffer: Buffer, name = 'test.floorplan'): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Open native file', exact: true }).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** From the Plan List, opens a floor as a new plan and waits for the Editor. */
export async function openFloor(page: Page, floor: FloorSource, overrides: object = {}): Promise<void> {
  await chooseNativeFile(page, await packFloor(floor, overrides));
  await expect(page.getByTestId('plan-canvas')).toBeVisible();
}

/** Writes files where the app keeps them, behind its back. */
function storeFiles(page: Page, texts: Record<string, string>) {
  return page.evaluate(async (entries) => {
    const opening = indexedDB.open('floor-plan-drawing');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const writing = opening.result.transaction('files', 'readwrite');
    for (const [path, text] of entries) writing.objectStore('files').put(text, path);
    await new Promise((resolve) => (writing.oncomplete = resolve));
  }, Object.entries(texts));
}

/** From the empty Plan List, stores plans that the next start will find. Their ids are `plan-0`, `plan-1` and so on. */
export async function storePlans(page: Page, floors: FloorSource[]) {
  await expect(page.getByText('No plans yet')).toBeVisible();
  const files = floors.map((floor, i) => [`plans/plan-${i}/drawing-1.json`, JSON.stringify(minimalDocument(floor))]);
  await storeFiles(page, Object.fromEntries(files));
}
