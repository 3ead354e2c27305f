/** Walks through every screen, panel and sheet in each look, with axe. */
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { swipe, tapAt } from './support/canvas';
import { field, LOUNGE } from './support/furniture';
import { chooseImport, storedPicture } from './support/importing';
import { openFloor } from './support/plans';
import { closeSheet, goToTab, tap, tapButton } from './support/touch';

const press =
  (...names: string[]) =>
  async (page) => {
    for (const name of names) await tapButton(page, name);
  };
const inOrder =
  (...steps) =>
  async (page) => {
    for (const step of steps) await step(page);
  };
const tab = (name: string) => (page) => goToTab(page, name);
const touch = (x: number, y: number) => (page) => tapAt(page, [x, y]);

const EDITOR = {
  'Room Inspector with the keypad': inOrder(touch(1000, 2000), (page) => tap(page, field(page, 'width'))),
  'Wall Inspector': touch(1000, -50),
  'Area panel': press('Area'),
  'Room tool': press('Room'),
  'Wall tool': press('Wall'),
  'Opening Inspector': inOrder(press('Opening'), touch(-50, 1500)),
  'Measurement Inspector': inOrder(press('Measure'), (page) =>
    swipe(page, [
      [1500, 2200],
      [3500, 2200],
    ]),
  ),
  Catalog: press('Furniture'),
  'Furniture Inspector': press('Sofa'),
};

const OTHERS = {
  Repeat: press('Repeat'),
  'Piece list': inOrder(closeSheet, press('Piece list')),
  'Meter pairing': press('Meter'),
  Export: inOrder(closeSheet, press('Export')),
  Store: inOrder(closeSheet, tab('Store')),
  '3D View': inOrder(press('Buy 3D viewer'), tab('Editor'), press('3D View')),
  Settings: inOrder(closeSheet, tab('Settings')),
  'Restore list': press('Back up now', 'Restore a plan'),
  'Plan List': inOrder(closeSheet, tab('Plans')),
  Menu: press('Options for Flat'),
  Prompt: press('Rename'),
  Calibrate: inOrder(press('Cancel'), (page) => chooseImport(page, 'plain.jpg'), storedPicture),
};

for (const look of ['light', 'dark', 'blueprint']) {
  test(`axe finds no serious fault on any screen in ${look}`, async ({ page }) => {
    test.slow();
    const faults = [];
    async function check(screen: string) {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      for (const { id, impact, nodes } of violations) {
        if (['serious', 'critical'].includes(impact))
          faults.push(`${screen}: ${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
      }
    }

    await page.emulateMedia({ colorScheme: look === 'dark' ? 'dark' : 'light', reducedMotion: 'reduce' });
    await page.goto('/');
    await expect(page.getByText('No plans yet')).toBeVisible();
    await check('Empty Plan List');
    if (look === 'blueprint') {
      await goToTab(page, 'Settings');
      await tap(page, page.getByRole('switch', { name: 'Blueprint theme' }));
      await goToTab(page, 'Plans');
    }
    await openFloor(page, { name: 'Flat', walls: LOUNGE });
    // Blueprint changes only the canvas.
    for (const [screen, reach] of Object.entries(look === 'blueprint' ? EDITOR : { ...EDITOR, ...OTHERS })) {
      await reach(page);
      await check(screen);
    }
    expect(faults).toEqual([]);
  });
}
