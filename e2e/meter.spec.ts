import { expect, test, type Page } from '@playwright/test';

import { fakeDisto, fakeWebBluetooth } from '../__tests__/meter/fakeDisto';
import { expectAreas, onScreen, tapAt } from './support/canvas';
import { field, LOUNGE, openFurnished } from './support/furniture';
import { openFloor } from './support/plans';
import { button, goToTab, showMore, tap, tapButton } from './support/touch';

const closePairing = (page: Page) => page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();

async function focusWallLength(page: Page) {
  await tapAt(page, [1000, -20]);
  await tap(page, field(page, 'length'));
}

test('12. Meter reading @phone', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  await showMore(page);
  await expect(button(page, 'Meter')).toHaveAttribute('aria-pressed', 'false');
  await tapButton(page, 'Meter');
  await tapButton(page, 'Demo meter');
  await expect(page.getByText('This is a demo')).toBeVisible();
  await closePairing(page);
  await expect(button(page, 'Meter')).toHaveAttribute('aria-pressed', 'true');

  await focusWallLength(page);
  await tapButton(page, 'Demo reading');
  await expect(field(page, 'length')).toHaveValue('3.456 m');
  await expect(field(page, 'length')).toBeFocused();

  await tapButton(page, 'Enter');
  await goToTab(page, 'Settings');
  await page.getByText('Imperial', { exact: true }).tap();
  await goToTab(page, 'Editor');
  await expect(field(page, 'length')).toHaveValue(`11' 4 1/8"`);
});

test('a DISTO on Web Bluetooth fills only a focused field, and its troubles are told', async ({ page }) => {
  await page.addInitScript(`
    window.meter = (${fakeDisto})();
    Object.defineProperty(navigator, 'bluetooth', { value: (${fakeWebBluetooth})(meter) });
    meter.bluetooth = 'off';
  `);
  await openFurnished(page, LOUNGE);
  await tapButton(page, 'Meter');
  await tapButton(page, 'Scan');
  await expect(page.getByText('Settings and turn Bluetooth on')).toBeVisible();
  await page.evaluate(`meter.bluetooth = 'on'`);
  await tapButton(page, 'Scan again');
  await tapButton(page, 'DISTO 1234567');
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  await closePairing(page);

  await focusWallLength(page);
  await expect(button(page, 'Demo reading')).toBeHidden();
  await page.evaluate(`meter.unit = '04 00'; meter.shoot()`);
  await expect(page.getByTestId('toast')).toContainText('in metres');
  await expect(field(page, 'length')).toHaveValue('4.00 m');
  await page.evaluate(`meter.unit = '00 00'; meter.shoot()`);
  await expect(field(page, 'length')).toHaveValue('3.456 m');

  await tapButton(page, 'Meter');
  await page.evaluate(`meter.shoot('D7 A3 80 3F')`);
  await expect(page.getByTestId('meter-reading')).toHaveText('1.005 m');
  await closePairing(page);

  await page.evaluate('meter.unlink()');
  await expect(page.getByRole('heading', { name: 'The meter disconnected' })).toBeVisible();
  await tapButton(page, 'Cancel');
  await expect(button(page, 'Meter')).toHaveAttribute('aria-pressed', 'false');
  await expectAreas(page, ['10.37 m²'], '10.37 m²');
});

test.describe('with a mouse', () => {
  test.use({ hasTouch: false });

  test("a measurement has the source 'meter' until its length is typed", async ({ page }) => {
    await page.goto('/');
    const measurements = [{ a: { x: 0, y: 2400 }, b: { x: 3000, y: 2400 }, source: 'manual' }];
    await openFloor(page, { name: 'Flat', walls: LOUNGE, measurements });
    for (const name of ['Meter', 'Demo meter', 'Close']) await button(page, name).click();
    const { x, y } = await onScreen(page, [800, 2400]);
    await page.mouse.click(x, y);
    await field(page, 'length').click();
    await button(page, 'Demo reading').click();
    await expect(field(page, 'length')).toHaveValue('3.456 m');
    await expect(page.getByTestId('measurement-source')).toContainText('laser meter');
    await page.keyboard.type('2\n');
    await expect(field(page, 'length')).toHaveValue('2.00 m');
    await expect(page.getByTestId('measurement-source')).not.toContainText('laser meter');
  });
});
