/** `npm run screenshots` takes the manual's pictures from the built app. */
import { chromium, type Page } from '@playwright/test';

import { dice } from '../../__tests__/support/dice';
import { addFeatures, addOpenings, drawRoom, NOTES, placesBy } from '../../__tests__/support/flatSurvey';
import { launchOptions } from '../../scripts/chromium';
import { serveDist } from '../../scripts/serve';
import { newPlan, tapAt } from '../support/canvas';
import { openFloor } from '../support/plans';
import { button, goToTab, tapButton, typeOnKeypad } from '../support/touch';
import { touchingHand } from '../support/touchingHand';
import { SAMPLE_FLAT } from './sampleFlat';

const TABLET = { width: 1180, height: 820 };
const PHONE = { width: 390, height: 844 };
const FADES_MS = 700;
const MODEL_MS = 4000;

const onSample = (pose: (page: Page) => Promise<unknown>) => async (page: Page) => {
  await page.goto('/');
  await openFloor(page, SAMPLE_FLAT);
  await pose(page);
  await tapButton(page, 'Fit');
};

async function threeD(page: Page) {
  await page.goto('/');
  await openFloor(page, SAMPLE_FLAT);
  for (const name of ['3D View', 'Buy 3D viewer']) await tapButton(page, name);
  await button(page, 'Buy 3D viewer').waitFor({ state: 'hidden' });
  await goToTab(page, 'Editor');
  await tapButton(page, '3D View');
  await page.getByTestId('viewer-canvas').waitFor();
  await page.waitForTimeout(MODEL_MS);
}

const PICTURES = {
  areas: onSample((page) => tapButton(page, 'Area')),
  wall: onSample((page) => tapAt(page, [3000, 4160])),
  catalog: onSample((page) => tapButton(page, 'Furniture')),
  gaps: onSample((page) => tapAt(page, [1500, 2000])),
  '3d-view': threeD,
};

async function take(page: Page, name: string) {
  await page.waitForTimeout(FADES_MS);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

/** The guide's pictures, each taken as a figure is about to be entered. */
async function surveyPictures(page: Page) {
  const moments = { '2.15': 'rectangle', '4.49': 'diagonal', '1.42': 'outline', '0.65': 'bay' };
  const plain = touchingHand(page);
  const type = async (figure: string, field?: string) => {
    if (!moments[figure]) return plain.type(figure, field);
    await page.getByTestId('toast').waitFor({ state: 'hidden' });
    await typeOnKeypad(page, figure, { enter: false });
    await take(page, `survey-${moments[figure]}`);
    await plain.type('');
  };
  const [hand, guess] = [{ ...plain, type }, dice(1).share];
  await newPlan(page);
  for (const name of Object.keys(NOTES)) await drawRoom(hand, name, guess);
  await hand.press('Select');
  for (const name of Object.keys(NOTES)) await addFeatures(hand, name);
  await addOpenings(hand);
  for (const name of ['Close', 'Fit']) await tapButton(page, name);
  await take(page, 'survey-openings');
  for (const name of ['Select', 'Area', 'Fit']) await tapButton(page, name);
  await take(page, 'survey-areas');

  await page.setViewportSize(TABLET);
  const onPlan = await placesBy(hand, 'Living room');
  for (const name of ['Close', 'Fit']) await tapButton(page, name);
  await hand.tap(onPlan([500, -4660]));
  await tapButton(page, 'Fit');
  await take(page, 'bay');
}

async function main() {
  const server = await serveDist();
  const browser = await chromium.launch(launchOptions());
  const open = async (viewport) => {
    const page = await browser.newPage({ viewport, hasTouch: true, baseURL: server.url });
    // tsx wraps the functions that are sent to the page in this helper.
    await page.addInitScript('globalThis.__name = (named) => named');
    return page;
  };
  const samples = async () => {
    for (const [name, pose] of Object.entries(PICTURES)) {
      const page = await open(TABLET);
      await pose(page);
      await take(page, name);
      await page.close();
    }
  };
  await Promise.all([samples(), open(PHONE).then(surveyPictures)]);
  await browser.close();
  server.close();
}

void main();
