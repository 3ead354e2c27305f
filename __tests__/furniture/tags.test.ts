import fc from 'fast-check';

import { Viewport } from '@/components/canvas/viewport';
import { floorBounds } from '@/core/drawing/drawFloor';
import { PAPER } from '@/core/drawing/palette';
import { boxCentre, boxesTouch, boxHolds } from '@/core/geometry/box';
import { isOnAnother, selectedIn } from '@/core/tools/furniture/picking';
import { drawMarks, markBox } from '@/core/tools/marks';
import { tapWith } from '@/core/tools/registry';
import { gripsOf } from '@/core/tools/select/selectTool';

import { contextOf, hands } from '../support/drawn';
import { furnished, piece, room, SEEDED, selected } from '../support/furnished';

function fittedOnPhone(floor, selection) {
  const viewport = new Viewport();
  viewport.size = { width: 390, height: 360 };
  viewport.frame(floorBounds(floor));
  return contextOf(floor, { selection, sight: viewport.sight(), mmPerPx: viewport.camera.get().mmPerPx });
}

function expectUsable(context) {
  const grips = gripsOf(context).filter(({ mark }) => mark.kind === 'tag' || ['turn', 'arrow'].includes(mark.shape));
  const boxes = grips.map(({ mark }) => markBox(mark, context.mmPerPx));
  expect(boxes.length).toBeGreaterThan(0);
  for (const [i, box] of boxes.entries()) {
    expect(boxHolds(context.sight.view, box)).toBe(true);
    expect([context.sight.covered, ...boxes.slice(0, i)].filter((other) => boxesTouch(box, other))).toEqual([]);
    if (isOnAnother(context.floor, selectedIn(context.floor, context.selection), boxCentre(box))) continue;
    expect(tapWith('select', boxCentre(box), context)).toEqual(grips[i].tap?.() ?? expect.anything());
  }
}

test('after Fit on a phone, every tag and turning handle is in sight, apart, and answers where it is drawn', () => {
  const spot = fc.record({ x: fc.integer({ min: 1067, max: 2933 }), y: fc.integer({ min: 445, max: 3155 }) });
  const isUsable = fc.property(spot, fc.constantFrom(0, 180), (at, rotation) => {
    const pieces = [piece('sofa', { ...at, rotation }), piece('pouf', { x: 3700, y: 3300 })];
    const floor = furnished(room(4000, 3600), ...pieces);
    expectUsable(fittedOnPhone(floor, selected(pieces[0])));
    expectUsable(fittedOnPhone(floor, selected(...pieces)));
  });
  fc.assert(isUsable, { ...SEEDED, numRuns: 40 });
  expectUsable(fittedOnPhone(room(4000, 3600), { kind: 'wall', ids: ['wall-1'], near: { x: 4110, y: 1800 } }));
});

test.each([-50, 3050])('a door’s tags stand on either side of it in a narrow hall, on the wall at %i', (y) => {
  const { context, tap } = hands('opening', { floor: room(1300, 3000), mmPerPx: 30 });
  tap(650, y);
  const [left, right] = gripsOf(context)
    .map(({ mark }) => markBox(mark, 30))
    .sort((a, b) => a.minX - b.minX);
  expect([left.maxX < 650, right.minX > 650, left.minY]).toEqual([true, true, right.minY]);
});

test('a later tag takes the place of one that it would print over', () => {
  const tags = [0, 3000, 100].map((x) => ({ kind: 'tag', at: { x, y: 0 }, text: `${x}`, tone: 'accent' }));
  expect(drawMarks(tags, PAPER, 10).labels.map(({ text }) => text)).toEqual(['3000', '100']);
});
