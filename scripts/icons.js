/** Draws the app's icon and splash into assets/: a flat with two rooms and a door. */
const path = require('node:path');
const { chromium } = require('@playwright/test');

const { launchOptions } = require('./chromium');
const { ROOT } = require('./run');

const SIZE = 1024;

const flat = (scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none" stroke="#fff">
    <path d="M22 22h34v20h22v36H22z" fill="#fff" fill-opacity=".16" stroke="none"/>
    <path d="M31 78h-9V22h34v20h22v36H47M56 42v14M56 68v10" stroke-width="5.5"/>
    <path d="M31.8 78V62.5A15.5 15.5 0 0 1 47 76" stroke-width="1.6"/>
    <path d="M63 27h17.7M63 23.5v7M80 23.5v7" stroke="#BFDBFE" stroke-width="1.6"/>
  </g>`;

const PICTURES = {
  'icon.png': `<rect width="100" height="100" fill="#2563EB"/>${flat(1)}`,
  'icon-foreground.png': flat(0.66),
  'splash.png': `<rect width="100" height="100" rx="22" fill="#2563EB"/>${flat(1)}`,
};

async function drawAll() {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, shapes] of Object.entries(PICTURES)) {
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${shapes}</svg>`);
    await page.screenshot({ path: path.join(ROOT, 'assets', name), omitBackground: name !== 'icon.png' });
  }
  await browser.close();
}

drawAll();
