/** Walks the main flows with a finger that taps everything twice. */
import { expect, test } from '@playwright/test';

import { onScreen, swipe } from './support/canvas';
import { field } from './support/furniture';
import { button, doubleTap, tapButton, typeOnKeypad } from './support/touch';

const GAPS_MS = [80, 170, 250];

/** Each of its taps must reach the app as one press. */
async function doubleTapper(page) {
  await page.goto('/');
  const clicks = await page.evaluateHandle(() => {
    const heard = [];
    document.addEventListener('click', ({ target }) => heard.push(target.closest('[role], input')), true);
    return heard;
  });
  let count = 0;
  const twice = async (...targets) => {
    for (const target of targets) {
      await clicks.evaluate((heard) => heard.splice(0));
      await doubleTap(page, typeof target === 'string' ? button(page, target) : target, GAPS_MS[count++ % 3]);
      const presses = () => clicks.evaluate((heard) => heard.filter(Boolean).length);
      await expect.poll(presses, { message: String(target) }).toBe(1);
    }
  };
  const isPhone = page.viewportSize().width < 700;
  const tab = (name: string) => page.getByRole('tab', { name, exact: true });
  return { twice, tab, more: isPhone ? ['More'] : [], leaveEditor: isPhone ? 'Plans' : tab('Plans') };
}

async function drawRoom(page) {
  await swipe(page, [
    [-2000, -1500],
    [2000, 1500],
  ]);
  await typeOnKeypad(page, '4');
  await typeOnKeypad(page, '3', { enter: false });
}

test('in the Editor a second tap resizes, adds and deletes nothing @phone', async ({ page }) => {
  test.slow();
  const { twice, more } = await doubleTapper(page);
  await twice('New');
  await drawRoom(page);
  await doubleTap(page, button(page, 'Enter'), 250);
  await expect(page.getByTestId('keypad')).toBeHidden();
  await expect(button(page, 'Measure')).toHaveAttribute('aria-pressed', 'false');
  await twice('Close', 'Wall', 'Arc', 'Opening', 'Measure', 'Note', 'Room', 'Select', 'Fit', 'Area', 'Close');

  await twice('Furniture', 'Sofa');
  // One step back takes the sofa away, so the second tap made no edit of its own.
  await tapButton(page, 'Undo');
  await expect(field(page, 'width')).toBeHidden();
  await twice('Furniture', 'Sofa');
  const width = await field(page, 'width').inputValue();
  await doubleTap(page, field(page, 'width'), 170);
  await expect(page.getByTestId('keypad')).toBeVisible();
  await expect(field(page, 'width')).toHaveValue(width);
  await doubleTap(page, button(page, 'Hide keypad'), 250);
  await twice('Mirror', 'Duplicate', 'Delete', 'Furniture', 'Piece list');
  await expect(page.getByTestId('editor-panel')).toContainText('1 piece');

  await twice('Select');
  await doubleTap(page, await onScreen(page, [-1200, 1530]), 170);
  await expect(field(page, 'length')).toHaveValue('4.00 m');
  await twice('Close', 'Export', 'JPG', 'Close', page.getByTestId('plan-title'), 'Cancel');
  await twice(...more, 'Meter', 'Close', 'Lock', 'Lock', 'Ground', 'Duplicate', 'Ground copy', 'Delete', 'Cancel');
  await expect(page.getByTestId('floor-tab')).toHaveText([/Ground/, /Ground copy/]);
  await expect(page.getByText('12.00 m² net')).toBeVisible();
});

test('outside the Editor a second tap deletes, buys, disconnects and opens nothing @phone', async ({ page }) => {
  test.slow();
  const { twice, tab, leaveEditor } = await doubleTapper(page);
  const cards = page.getByTestId('plan-card');
  await twice('New', leaveEditor, 'Options for Plan 1');
  await expect(page.getByRole('dialog')).toContainText('Duplicate');
  await twice('Duplicate', 'Options for Plan 1 copy', 'Delete', 'Delete');
  await expect(cards).toHaveCount(1);

  await twice(tab('Store'), 'Buy 3D viewer');
  await expect(page.getByText('Purchased', { exact: true })).toHaveCount(1);

  const autoBackup = page.getByRole('switch', { name: 'Auto-backup' });
  await twice(tab('Settings'), autoBackup);
  await expect(page.getByTestId('backup-record')).toContainText('Done');
  await twice('Next upload: success', 'Token refused', 'Back up now', 'Reconnect backup');
  await expect(page.getByTestId('backup-record')).toContainText('Done');
  await expect(button(page, 'Disconnect')).toBeVisible();
  await expect(autoBackup).toBeChecked();

  await twice('Restore a plan', 'Restore');
  await expect(cards).toHaveCount(2);
  await expect(cards.first()).toBeVisible();
});
