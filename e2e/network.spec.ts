/** Nothing leaves the device. */
import { expect, test } from '@playwright/test';

import { expectAreas } from './support/canvas';
import { share } from './support/exports';
import { LOUNGE, openFurnished, placeFromCatalog } from './support/furniture';
import { chooseImport, storedPicture } from './support/importing';
import { button, closeSheet, goToTab, tapButton } from './support/touch';

test('no screen makes a request beyond the app’s own files', async ({ page, context, baseURL }) => {
  const requests = new Set<string>();
  context.on('request', (request) => requests.add(`${request.method()} ${new URL(request.url()).origin}`));
  page.on('websocket', (socket) => requests.add(socket.url()));

  await openFurnished(page, LOUNGE);
  await placeFromCatalog(page, 'Sofa');
  await expectAreas(page, ['12.00 m²'], '12.00 m²');
  await tapButton(page, 'Meter');
  await tapButton(page, 'Demo meter');
  await closeSheet(page);
  await tapButton(page, 'Export');
  for (const format of ['PDF', 'JPG', 'Native']) await share(page, format);
  await closeSheet(page);

  await tapButton(page, '3D View');
  await tapButton(page, 'Buy 3D viewer');
  await tapButton(page, 'Restore');
  await goToTab(page, 'Editor');
  await tapButton(page, '3D View');
  await expect(page.getByTestId('viewer-canvas')).toBeVisible();
  await closeSheet(page);

  await goToTab(page, 'Settings');
  for (const name of ['Back up now', 'Restore a plan', 'Restore']) await tapButton(page, name);
  await expect(button(page, 'Import')).toBeVisible();
  // Each of these loads a decoder of its own.
  for (const name of ['ccitt.pdf', 'jpeg2000.pdf', 'photo.heic']) {
    await chooseImport(page, name);
    await storedPicture(page);
    await goToTab(page, 'Plans');
  }

  expect([...requests]).toEqual([`GET ${new URL(baseURL).origin}`]);
});
