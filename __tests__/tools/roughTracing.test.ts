import fc from 'fast-check';

import { readPlanJson, writePlanJson } from '@/core/formats/planJson';
import { withNewIds } from '@/core/formats/withNewIds';
import { ORIGIN } from '@/core/geometry/vector';
import { blankPlan } from '@/core/plan/blank';
import { keepTracing } from '@/core/plan/edits/scaleTracing';
import { calibratedUnderlay, newUnderlay, underlayAtScale, withUnderlay } from '@/core/plan/edits/underlay';
import { setThickness } from '@/core/plan/edits/walls/thickness';
import { isOverruled } from '@/core/plan/measured/figures';
import { netArea } from '@/core/plan/rooms/areas';
import { isToScale, isTraced } from '@/core/plan/tracing';
import { pixelOnPlan, underlaySpanMm } from '@/core/plan/underlayShape';
import { matchTracing } from '@/core/tools/underlay/matchTracing';
import { typedRoomSize } from '@/core/tools/walls/selection';

import { areasOf, contextOf, floorWithWalls, gated, hands } from '../support/drawn';
import { furnished, piece } from '../support/furnished';
import { roomWalls } from '../support/planDocuments';
import { planOf } from '../support/surveyPlans';
import { FLAT } from '../support/surveys';

/** Until it is calibrated, a pixel of it is 10 mm. */
const PICTURE = { filePath: 'underlays/scan.png', sourceType: 'image', pageIndex: 0, widthPx: 1200, heightPx: 800 };

const pictured = (floor = floorWithWalls([])) => gated(floor, withUnderlay(floor, newUnderlay(floor, PICTURE, ORIGIN)));
const calibrating = (floor, mmPerPx) =>
  withUnderlay(floor, calibratedUnderlay(floor.underlay, { x: 100, y: 50 }, { x: 1100, y: 50 }, 1000 * mmPerPx));
const calibrated = (floor, mmPerPx) => gated(floor, calibrating(floor, mmPerPx));
const scaled = (floor) => gated(floor, matchTracing(contextOf(floor)).floor);
const tracedRooms = (floor) => floor.rooms.map(({ id }) => isTraced(floor, id));

function withRoom(floor, from, to) {
  const { context, drag } = hands('room', { floor });
  drag(from, to);
  return context.floor;
}

const TRACED = withRoom(withRoom(pictured(), [-4000, -2000], [0, 1000]), [100, -2000], [2100, 1000]);

test('calibrating moves only the picture, and the tracing stays flagged until it is scaled to match', () => {
  const property = fc.property(fc.double({ min: 4, max: 40, noNaN: true }), (mmPerPx) => {
    fc.pre(Math.abs(mmPerPx - 10) > 0.01);
    const waiting = calibrated(furnished(TRACED, piece('sofa', { x: -2000, y: 0 })), mmPerPx);
    expect([waiting.walls, waiting.rooms]).toEqual([TRACED.walls, TRACED.rooms]);
    expect([isToScale(waiting), ...tracedRooms(waiting)]).toEqual([false, true, true]);

    const matched = scaled(waiting);
    expect([isToScale(matched), ...tracedRooms(matched)]).toEqual([true, false, false]);
    expect(matched.rooms.map(({ id }) => id)).toEqual(TRACED.rooms.map(({ id }) => id));
    areasOf(matched).forEach((area, i) => expect(area / [12, 6][i] / (mmPerPx / 10) ** 2).toBeCloseTo(1, 2));
    const { x, y } = pixelOnPlan(matched.underlay, { x: 400, y: 400 });
    expect(matched.furniture).toMatchObject([
      { x: expect.closeTo(x, -0.5), y: expect.closeTo(y, -0.5), width: waiting.furniture[0].width },
    ]);
  });
  fc.assert(property, { seed: 14, numRuns: 25 });
});

test('what was drawn before the picture, or apart from the tracing after calibrating, is never flagged or scaled', () => {
  const measured = pictured(floorWithWalls(roomWalls(4000, 3000)));
  expect([isToScale(measured), calibrated(measured, 20).tracing]).toEqual([true, null]);

  const mixed = withRoom(calibrated(withRoom(measured, [-5000, -3000], [-3000, -2000]), 5), [8000, 0], [11_000, 3000]);
  expect(tracedRooms(mixed)).toEqual([false, true, false]);
  expect(areasOf(scaled(mixed))).toEqual([12, 9, 0.5]);
  expect(calibrating(mixed, 6).refusal).toMatch(/^First scale your earlier tracing/);
});

test('a room built onto a waiting tracing goes with it', () => {
  const grown = withRoom(calibrated(TRACED, 20), [2200, -2000], [3200, 1000]);
  expect(tracedRooms(grown)).toEqual([true, true, true]);
  expect(areasOf(scaled(grown))).toEqual([48, 24, 12]);
});

test('a room whose sizes are typed has its area, and keeps them and its typed wall when the rest is scaled', () => {
  const typed = (floor, index, dimension, mm) =>
    gated(floor, typedRoomSize(floor, floor.rooms[index], dimension, mm).floor);
  const wide = typed(gated(TRACED, setThickness(TRACED, [TRACED.walls[0].id], 240)), 0, 'width', 5000);
  const sized = typed(wide, 0, 'depth', 3000);
  expect([wide, sized].map(tracedRooms)).toEqual([
    [true, true],
    [false, true],
  ]);
  expect([sized, typed(typed(sized, 1, 'width', 2000), 1, 'depth', 3000)].map(isToScale)).toEqual([false, true]);

  const matched = scaled(calibrated(sized, 12));
  expect(areasOf(matched)[0]).toBe(15);
  expect(matched.measured.map((figure) => [figure.mm, isOverruled(matched, figure)])).toEqual([
    [5000, false],
    [3000, false],
  ]);
  expect(matched.walls.find(({ id }) => id === TRACED.walls[0].id).thickness).toBe(240);
  const xs = matched.rooms[1].polygon.map(({ x }) => x);
  expect(Math.max(...xs) - Math.min(...xs)).toBe(2400);
});

test('the surveyed flat keeps its rooms, names and openings through a scaling', () => {
  const [flat] = planOf(FLAT).floors;
  for (const mmPerPx of [6.3, 12.29, 21.7]) {
    const matched = scaled(calibrated({ ...flat, underlay: TRACED.underlay }, mmPerPx));
    expect(matched.rooms.map(({ name, kind }) => [name, kind])).toEqual(
      flat.rooms.map(({ name, kind }) => [name, kind]),
    );
    expect(matched.openings).toHaveLength(flat.openings.length);
    expect(netArea(matched) / (mmPerPx / 10) ** 2 / 1e6).toBeCloseTo(68.04, 1);
  }
});

test('a corrected calibration counts from the scale that was traced at', () => {
  expect(areasOf(scaled(calibrated(calibrated(TRACED, 200), 20)))).toEqual([48, 24]);
  expect(areasOf(scaled(calibrated(scaled(calibrated(TRACED, 20)), 10)))).toEqual([12, 6]);
});

test('removing or replacing the picture, saving and copying leave the flag, and only an answer clears it', () => {
  const bare = gated(TRACED, withUnderlay(TRACED, null));
  const reopened = (floor) => readPlanJson(writePlanJson({ ...blankPlan('Flat'), floors: [floor] })).plan.floors[0];
  for (const floor of [TRACED, bare, pictured(bare), pictured(TRACED), calibrated(TRACED, 20)]) {
    for (const copy of [floor, reopened(floor), withNewIds(floor)]) expect(tracedRooms(copy)).toEqual([true, true]);
    const kept = withNewIds(gated(floor, keepTracing(floor)));
    expect([isToScale(kept), ...areasOf(kept)]).toEqual([true, 12, 6]);
  }
  expect(areasOf(scaled(calibrated(pictured(bare), 20)))).toEqual([48, 24]);
});

test('an A3 page at 1:100 is 42 m long', () =>
  expect(underlaySpanMm(underlayAtScale(TRACED.underlay, 420, 100))).toBeCloseTo(42_000));
