import fc from 'fast-check';

import { distance, ORIGIN } from '@/core/geometry/vector';
import { newUnderlay, turnedUnderlay } from '@/core/plan/edits/underlay';
import { pixelOnPlan } from '@/core/plan/underlayShape';
import { typeDistance } from '@/core/tools/underlay/underlayTool';

import { floorWithWalls, hands } from '../support/drawn';
import { roomWalls } from '../support/planDocuments';

/** Until it is calibrated, a pixel of it is 10 mm, as is one of the screen. */
const PICTURE = { filePath: 'underlays/scan.png', sourceType: 'image', pageIndex: 0, widthPx: 1200, heightPx: 800 };

function calibrating(rotation = 0) {
  const room = floorWithWalls(roomWalls(4000, 3000));
  const floor = { ...room, underlay: turnedUnderlay(newUnderlay(room, PICTURE, ORIGIN), rotation) };
  return { ...hands('underlay', { floor }), floor };
}

test('at any rotation the tapped pixels end up the typed distance apart, and nothing else moves', () => {
  const pixel = fc.record({ x: fc.nat(1200), y: fc.nat(800) });
  const property = fc.property(pixel, pixel, fc.nat(359), fc.integer({ min: 100, max: 20_000 }), (a, b, turn, mm) => {
    fc.pre(distance(a, b) >= 20);
    const { context, tap, apply, floor } = calibrating(turn);
    const ends = () => [a, b].map((end) => pixelOnPlan(context.floor.underlay, end));
    const before = ends();
    before.forEach(({ x, y }) => tap(x, y));
    apply(typeDistance(mm, context));
    expect(distance(...ends())).toBeCloseTo(mm, 3);
    expect(distance(ends()[0], before[0])).toBeLessThan(1);
    expect({ ...context.floor, underlay: floor.underlay }).toEqual(floor);
  });
  fc.assert(property, { seed: 5 });
});

test('the points must be 20 px apart, and can be dragged into place', () => {
  const { context, tap, drag, apply } = calibrating();
  tap(0, 0);
  expect(tap(190, 0).notice).toMatch(/at least 20 px apart/);
  expect(() => apply(typeDistance(5000, context))).toThrow('Tap both ends');
  tap(200, 0);
  drag([300, 100], [2100, 100]);
  apply(typeDistance(5000, context));
  expect(context.floor.underlay.pxPerMm).toBeCloseTo(200 / 5000, 9);
});

test('a scale at which the plan could not be opened again is refused', () => {
  const { context, tap, apply } = calibrating();
  tap(0, 0);
  tap(200, 0);
  expect(() => apply(typeDistance(1_000_000, context))).toThrow('further than 2 km');
});
