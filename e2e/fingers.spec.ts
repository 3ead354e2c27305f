/** Fingers as they are: they tap twice, slip, and bring a palm along. */
import { expect, test } from '@playwright/test';

import { newPlan, onScreen, swipe, tapAt } from './support/canvas';
import { field, LOUNGE, middleOf, openFurnished, typeInto } from './support/furniture';
import {
  button,
  doubleTap,
  drag,
  goToTab,
  imperfectFinger,
  pan,
  sendTouch,
  tap,
  tapButton,
  typeOnKeypad,
} from './support/touch';

const expectNet = (page, area: string) => expect(page.getByText(`${area} m² net`)).toBeVisible();

test('a double tap anywhere on a menu’s Delete row only asks @phone', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  await goToTab(page, 'Plans');
  for (const [share, gapMs] of [
    [0.75, 80],
    [0.9, 250],
    [0.2, 150],
  ]) {
    await tapButton(page, 'Options for Flat');
    const { x, y, width, height } = await button(page, 'Delete').boundingBox();
    await doubleTap(page, { x: x + share * width, y: y + height / 2 }, gapMs);
    await expect(page.getByText('Delete “Flat”?')).toBeVisible();
    await tapButton(page, 'Cancel');
  }
  await expect(page.getByTestId('plan-card')).toHaveCount(1);
});

test('fast typing and repeated Undo lose no tap, and Delete drops half-typed text @phone', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  await tapAt(page, [1000, 2000]);
  await tap(page, field(page, 'width'));
  await doubleTap(page, button(page, '5'), 80);
  await doubleTap(page, button(page, '0'), 80);
  await typeOnKeypad(page, 'mm');
  await expectNet(page, '16.50');
  await typeInto(page, 'width', '6');
  await expectNet(page, '18.00');
  await doubleTap(page, button(page, 'Undo'), 80);
  await expectNet(page, '12.00');

  await tap(page, field(page, 'width'));
  await typeOnKeypad(page, '2', { enter: false });
  await tapButton(page, 'Delete');
  await tapButton(page, 'Undo');
  await expectNet(page, '12.00');
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a tap that slips selects, Escape cancels a drag, and an imperfect finger changes nothing', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  const wall = await onScreen(page, [4050, 600]);
  await drag(page, [wall, { x: wall.x - 11, y: wall.y }]);
  await expect(field(page, 'length')).toBeVisible();
  await swipe(
    page,
    [
      [4050, 600],
      [3000, 600],
    ],
    { hold: true },
  );
  await page.keyboard.press('Escape');
  await sendTouch(page, 'touchEnd');
  await expect(field(page, 'length')).toBeVisible();

  imperfectFinger(page, 1);
  for (const x of [500, 1000, 3000, 3500]) await tapAt(page, [x, 3050]);
  await pan(page, wall, { x: wall.x - 80, y: wall.y });
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a double tap on the canvas places one door', async ({ page }) => {
  await openFurnished(page, LOUNGE);
  await tapButton(page, 'Opening');
  await doubleTap(page, await onScreen(page, [2000, 3050]), 150);
  await tapButton(page, 'Undo');
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a palm on the canvas, before or during a swipe, leaves the swipe to draw', async ({ page }) => {
  await newPlan(page);
  const { x, y } = await middleOf(page.getByTestId('plan-canvas'));
  const finger = (step: number) => ({ id: 0, x: x - 200 + 50 * step, y: y - 200 + 40 * step });
  const cases = [
    { radius: 1, landsAt: 0, restMs: 400 },
    { radius: 1, landsAt: 2, restMs: 400 },
    { radius: 40, landsAt: 0, restMs: 0 },
    { radius: 60, landsAt: 1, restMs: 0 },
  ];
  for (const { radius, landsAt, restMs } of cases) {
    const palm = (step: number) => ({ id: 1, x: x + 200 + 3 * step, y: y + 200, radius });
    if (!landsAt) await sendTouch(page, 'touchStart', [palm(0)]);
    for (let step = 0; step <= 5; step++) {
      if (step === landsAt) await page.waitForTimeout(restMs);
      if (step && step === landsAt) await sendTouch(page, 'touchStart', [finger(step - 1), palm(step)]);
      await sendTouch(page, step ? 'touchMove' : 'touchStart', [
        finger(step),
        ...(step >= landsAt ? [palm(step)] : []),
      ]);
    }
    await sendTouch(page, 'touchEnd');
    await tapButton(page, 'Undo');
    await tapButton(page, 'Room');
  }
  await expect(button(page, 'Redo')).toBeEnabled();
});

test('while a stylus draws, the hand neither pans the canvas nor presses a button', async ({ page }) => {
  await newPlan(page);
  const session = await page.context().newCDPSession(page);
  const pen = async (type, at) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      ...at,
      pointerType: 'pen',
      button: 'left',
      buttons: 1,
      clickCount: 1,
    });
  const [from, half, to] = [
    await onScreen(page, [-2000, -1500]),
    await onScreen(page, [0, 0]),
    await onScreen(page, [2000, 1500]),
  ];
  const measure = await middleOf(button(page, 'Measure'));
  await pen('mousePressed', from);
  await pen('mouseMoved', half);
  await tap(page, measure);
  await drag(page, [to, { x: to.x + 100, y: to.y + 100 }], { hold: true });
  await pen('mouseMoved', to);
  await pen('mouseReleased', to);
  await sendTouch(page, 'touchEnd');
  await expectNet(page, '12.00');
  await expect(button(page, 'Measure')).toHaveAttribute('aria-pressed', 'false');
});
