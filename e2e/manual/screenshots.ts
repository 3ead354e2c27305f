/** `npm run screenshots` takes the manual's pictures from the built app. */
import { chromium, type Page } from '@playwright/test';

import { launchOptions } from '../../scripts/chromium';
import { serveDist } from '../../scripts/serve';
import { newPlan, swipe, tapAt } from '../support/canvas';
import { openFloor } from '../support/plans';
import { tapButton, typeOnKeypad } from '../support/touch';
import { SAMPLE_FLAT } from './sampleFlat';

const TABLET = { width: 1180, height: 820 };
const PHONE = { width: 390, height: 844 };
const FADES_MS = 700;

const onSample = (pose: (page: Page) => Promise<unknown>) => async (page: Page) => {
  await page.goto('/');
  await openFloor(page, SAMPLE_FLAT);
  await pose(page);
  await tapButton(page, 'Fit');
};

async function firstRoom(page: Page) {
  await newPlan(page);
  await swipe(page, [
    [-2000, -1500],
    [2000, 1500],
  ]);
  await typeOnKeypad(page, '4.25');
  await typeOnKeypad(page, '3.1', { enter: false });
}

const PICTURES = [
  ['areas', TABLET, onSample((page) => tapButton(page, 'Area'))],
  ['wall', TABLET, onSample((page) => tapAt(page, [3000, 4160]))],
  ['catalog', TABLET, onSample((page) => tapButton(page, 'Furniture'))],
  ['gaps', TABLET, onSample((page) => tapAt(page, [1500, 2000]))],
  ['first-room', PHONE, firstRoom],
] as const;

async function main() {
  const server = await serveDist();
  const browser = await chromium.launch(launchOptions());
  for (const [name, viewport, pose] of PICTURES) {
    const page = await browser.newPage({ viewport, hasTouch: true, baseURL: server.url });
    await pose(page);
    await page.waitForTimeout(FADES_MS);
    await page.screenshot({ path: `docs/images/${name}.png` });
  }
  await browser.close();
  server.close();
}

void main();
