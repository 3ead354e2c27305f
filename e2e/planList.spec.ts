/** The Plan List, the Restore list and the Store, when plans are many, alike or locked. */
import { expect, test } from '@playwright/test';

import { expectAreas, tapAt } from './support/canvas';
import { LOUNGE, openFurnished } from './support/furniture';
import { openFloor, storePlans } from './support/plans';
import { button, goToTab, showMore, tap, tapButton } from './support/touch';

const card = (page, name) => page.getByTestId('plan-card').getByText(name, { exact: true });

test.use({ viewport: { width: 390, height: 844 }, isMobile: true });

test('copies get distinct names and are shown, an endless name is cut, and “Today” ends at midnight', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/');
  const names = ['W'.repeat(4000), ...'ABCDEFGHI'];
  await storePlans(
    page,
    names.map((name) => ({ name, walls: LOUNGE })),
  );
  await page.reload();
  await expect(page.getByTestId('plan-card').first()).toBeVisible();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 3000);
  await expect(card(page, 'I')).toBeInViewport();
  for (const copy of ['I copy', 'I copy (2)']) {
    await page.mouse.wheel(0, 3000);
    await tapButton(page, 'Options for I');
    await tapButton(page, 'Duplicate');
    await expect(card(page, copy)).toBeInViewport();
  }
  await expect(card(page, `${'W'.repeat(200)}…`)).toBeAttached();
  await expect(page.getByText(/^Today/).first()).toBeVisible();
  await page.clock.fastForward('24:00:00');
  await expect(page.getByText(/^Today/)).toHaveCount(0);
});

test('a deleted plan’s backup is told of, told apart and removed, and Show leads to the right button', async ({
  page,
}) => {
  await openFurnished(page, LOUNGE);
  await tapButton(page, 'Lock');
  await goToTab(page, 'Settings');
  await tapButton(page, 'Back up now');
  await expect(page.getByTestId('backup-record')).toContainText('Done');
  await tapButton(page, 'Restore a plan');
  await tapButton(page, 'Restore');
  await expect(card(page, 'Flat (2)')).toBeVisible();
  await expect(page.getByTestId('plan-card').first()).toContainText('Locked');
  await tapButton(page, 'Options for Flat');
  await tapButton(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText(/is locked.*backup remains/);
  await tapButton(page, 'Delete');

  await goToTab(page, 'Settings');
  await tapButton(page, 'Restore a plan');
  await expect(page.getByRole('group', { name: 'Flat' })).toContainText(/12\.00 m²[^]*Deleted from this device/);
  await tapButton(page, 'Remove copy');
  await tapButton(page, 'Remove');
  await expect(page.getByText('No copies yet')).toBeVisible();
  await tapButton(page, 'Close');

  for (const name of ['Next upload: success', 'Token refused', 'Back up now']) await tapButton(page, name);
  await page.getByRole('heading', { name: 'Settings' }).scrollIntoViewIfNeeded();
  await goToTab(page, 'Plans');
  await tapButton(page, 'Show');
  await expect(button(page, 'Reconnect backup')).toBeInViewport({ ratio: 1 });
});

test('a locked pack’s Buy is in view, and says why it fails', async ({ page, context }) => {
  await page.setViewportSize({ width: 390, height: 640 });
  await openFurnished(page, LOUNGE);
  await tapButton(page, 'Furniture');
  await page.getByRole('textbox', { name: 'Search furniture' }).fill('evidence marker');
  await tap(page, page.getByTestId('catalog-card').first());
  await expect(button(page, 'Buy Crime scene')).toBeInViewport({ ratio: 1 });
  await context.setOffline(true);
  await tapButton(page, 'Buy Crime scene');
  await expect(page.getByTestId('toast')).toContainText("You're offline");
  await context.setOffline(false);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await tapButton(page, 'Buy Crime scene');
  await expect(page.getByTestId('toast')).toContainText('storage is full');
});

test('an emptied name becomes a numbered one, an emptied note goes, and Lock refuses Delete floor at once', async ({
  page,
}) => {
  await page.goto('/');
  const notes = [{ kind: 'text', points: [{ x: 3000, y: 600 }], text: 'Damp' }];
  await openFloor(page, { name: 'Flat', walls: LOUNGE, notes });
  await tapAt(page, [1000, 2400]);
  for (const name of ['Den', '']) await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('');
  await tapButton(page, 'Close');
  await tapAt(page, [3000, 600]);
  await page.getByRole('textbox', { name: 'Text' }).fill(' ');
  await tapButton(page, 'Close');
  const note = page.getByTestId('plan-picture').getByText('Damp');
  await expect(note).toHaveCount(0);
  await tapButton(page, 'Undo');
  await expect(note).toBeVisible();
  await expectAreas(page, ['Room 1'], '12.00 m²');

  for (const name of ['Add floor', 'Lock']) await tapButton(page, name);
  await showMore(page);
  for (const name of ['Floor 1', 'Delete']) await tapButton(page, name);
  await expect(page.getByTestId('toast')).toHaveText('Layout locked');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
