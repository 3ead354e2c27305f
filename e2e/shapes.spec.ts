/** Bays, recesses, projections and pillars, by a finger that misses and wobbles. */
import { expect, test } from '@playwright/test';

import { expectAreas, swipe, tapAt } from './support/canvas';
import { readPdf, share } from './support/exports';
import { field, middleOf, openFurnished, tag } from './support/furniture';
import { button, imperfectFinger, tap, tapButton, typeOnKeypad } from './support/touch';
import { roomWalls } from '../__tests__/support/planDocuments';

const COLUMN = { catalogKey: 'square-column', x: 3600, y: 1400, width: 400, depth: 400 };

test('a bay is added, typed, retyped, slid and removed, and a recess takes a door @phone', async ({ page }) => {
  const expectTotal = (area) => expect(page.getByText(`${area} m² net`)).toBeVisible();
  await openFurnished(page, roomWalls(5000, 4000), [COLUMN]);
  imperfectFinger(page, 8);
  await tapAt(page, [1200, -50]);
  await tapButton(page, 'Bay');
  await tapButton(page, 'Undo');
  await expect(button(page, 'Undo')).toBeDisabled();
  await tapButton(page, 'Fit');
  await tapAt(page, [1200, -50]);
  await tapButton(page, 'Bay');
  for (const figure of ['0.82', '2.46', '1.40', '0.65']) await typeOnKeypad(page, figure);
  await expectTotal('21.25');
  await tap(page, await middleOf(tag(page, '2.46 m')));
  await typeOnKeypad(page, '2.60');
  await expectTotal('21.30');
  await swipe(page, [
    [2100, -700],
    [3100, -700],
  ]);
  await expect(field(page, 'offset')).toHaveValue(/^(1\.[5-9]|2\.[01])\d m$/);
  await expectTotal('21.30');
  await tapButton(page, 'Delete');
  await expectTotal('20.00');

  await tapButton(page, 'Fit');
  await tapAt(page, [3600, 1400]);
  await tapButton(page, 'Make solid');
  await expectTotal('19.84');
  await tapButton(page, 'Close');
  await tapAt(page, [1200, 4050]);
  await tapButton(page, 'Recess');
  for (const figure of ['0.40', '1.50', '0.60']) await typeOnKeypad(page, figure);
  await tapButton(page, 'Add a door across it');
  await expect(field(page, 'width')).toHaveValue('1.50 m');

  await tapButton(page, 'Lock');
  await tapAt(page, [-50, 2000]);
  await expect(page.getByText('Layout locked')).toBeVisible();
  await expect(button(page, 'Projection')).toBeHidden();
  await expectAreas(page, ['19.84', '0.87'], '20.71 m²');
  const pdf = await readPdf(await share(page, 'Export'));
  expect(JSON.stringify(pdf)).toContain('20.71 m²');
});
