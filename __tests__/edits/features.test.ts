/** Bays, recesses, projections, cut corners and pillars, typed as they are measured from inside. */
import { line, reversed } from '@/core/geometry/curve';
import { advance, midpoint } from '@/core/geometry/vector';
import { bayShapeOf, setBayShape, setFeatureSize, slideFeature } from '@/core/plan/edits/features/editing';
import { cornersOf, featureOf, runsClockwise } from '@/core/plan/edits/features/feature';
import { shownSize } from '@/core/plan/edits/features/featureFigures';
import { placeOf } from '@/core/plan/edits/openings/hanging';
import { setOuterThickness } from '@/core/plan/edits/walls/thickness';
import { setSpan } from '@/core/plan/edits/walls/typedLength';
import { isOverruled } from '@/core/plan/measured/figures';
import { roomArea } from '@/core/plan/rooms/areas';
import { wallsById } from '@/core/plan/walls/bodies';
import { faceLength } from '@/core/plan/walls/faces';
import { addedFeature, featureOutcome, madeSolid, selectedFeature } from '@/core/tools/features/featureTools';
import { tapWith } from '@/core/tools/registry';
import { SELECTABLES } from '@/core/tools/select/kinds';
import { wallChoice } from '@/core/tools/walls/selection';

import { stubsOf, twinsOf } from '../rules/breaches';
import { roomMeasurer } from '../support/roomMeasurer';

const [WIDTH, DEPTH] = [5000, 4000];
/** A tap on each of the room's faces. */
const FACES = { top: [2500, 1], right: [WIDTH - 1, 2000], bottom: [2500, DEPTH - 1], left: [1, 2000] };

function inRoom(thickness = 100) {
  const pen = roomMeasurer({ settings: { defaultWallMm: thickness } });
  pen.room('Room', [0, 0], [WIDTH, DEPTH], WIDTH, DEPTH);
  const { context } = pen;
  const feature = () => selectedFeature(context.floor, context.selection);
  const type = (sizes) =>
    Object.entries(sizes)
      .map(([size, mm]) => pen.make(featureOutcome(setFeatureSize(context.floor, feature(), size, mm, 'metric'))))
      .join('');
  return {
    ...pen,
    feature,
    type,
    add: (kind, at, sizes = {}) => pen.make(addedFeature(context.floor, pen.select(...at), kind)) + type(sizes),
    remove: () => pen.make(SELECTABLES.wall.remove(context.selection, context.floor)),
    area: () => roomArea(context.floor, pen.named('Room')) / 1e6,
    overruled: () => context.floor.measured.filter((figure) => isOverruled(context.floor, figure)),
  };
}

const CASES = [
  ['bay', { offset: 820, width: 2460, front: 1400, depth: 650 }, 1.2545],
  ['recess', { offset: 400, width: 1500, depth: 600 }, 0.9],
  ['recess', { offset: 0, width: 1500, depth: 1500 }, 2.25],
  ['projection', { offset: 1400, width: 1400, depth: 350 }, -0.49],
  ['projection', { offset: 0, width: 300, depth: 250 }, -0.075],
  ['projection', { offset: 3000, width: 500, depth: 120 }, -0.06],
];

describe.each([100, 115, 300])('in %i mm walls', (thickness) => {
  test.each(CASES)('a %s of %j reads as typed on every wall, and can be taken out again', (kind, sizes, area) => {
    for (const at of Object.values(FACES)) {
      const pen = inRoom(thickness);
      const { rooms } = pen.context.floor;
      expect(pen.add(kind, at, sizes)).toBe('');
      const shown = Object.keys(sizes).map((size) => [size, shownSize(pen.context.floor, pen.feature(), size).mm]);
      expect([Object.fromEntries(shown), pen.area()]).toEqual([
        expect.objectContaining(sizes),
        expect.closeTo(20 + area, 2.5),
      ]);
      expect([pen.overruled(), stubsOf(pen.context.floor), twinsOf(pen.context.floor)]).toEqual([[], [], []]);
      pen.remove();
      expect([pen.context.floor.rooms, pen.context.floor.measured.map(({ mm }) => mm)]).toEqual([
        rooms,
        [WIDTH, DEPTH],
      ]);
    }
  });
});

test.each(CASES)(
  'a %s of %j goes with its wall, through a new thickness and a new whole length',
  (kind, sizes, area) => {
    for (const at of Object.values(FACES)) {
      const pen = inRoom();
      pen.add(kind, at, sizes);
      const feature = () => pen.context.floor.walls.map((wall) => featureOf(pen.context.floor, wall)).find(Boolean);
      expect(pen.make(setOuterThickness(pen.context.floor, 300))).toBe('');
      expect(pen.area()).toBeCloseTo(20 + area, 2.5);
      const { origin, along, out, reach, room } = feature();
      const wall = line(origin, advance(origin, along, reach));
      const face = { ...(runsClockwise(feature()) ? wall : reversed(wall)), room };
      expect(pen.make(setSpan(pen.context.floor, face, reach + 500))).toBe('');
      expect([feature().sizes, feature().reach, feature().out]).toEqual([
        expect.objectContaining(sizes),
        reach + 500,
        out,
      ]);
      expect(pen.area()).toBeCloseTo(20 + area + (reach === WIDTH ? 2 : 2.5), 2.5);
    }
  },
);

test('a projection leaves the wall’s other side as it was, and a recess says what it takes from the next room', () => {
  for (const [kind, told, area] of [
    ['projection', /^$/, 12],
    ['recess', /^Next is now 11.\d\d m², from 3.00 m × 4.00 m\.$/, 12 - 1.2 * 0.4],
  ]) {
    const pen = inRoom();
    pen.room('Next', [5100, 0], [8100, 4000], 3000, 4000);
    pen.add(kind, FACES.right, { offset: 1000, width: 1000 });
    expect(pen.type({ depth: 400 })).toMatch(kind === 'recess' ? /^Next is now 11.52 m²/ : told);
    expect(roomArea(pen.context.floor, pen.named('Next')) / 1e6).toBeCloseTo(area, 3);
  }
});

test('a bay keeps its window as it is slid and reshaped', () => {
  const pen = inRoom();
  pen.add('bay', FACES.top, CASES[0][1]);
  const { selection } = pen.context;
  pen.make(
    tapWith('opening', selection.near, {
      ...pen.context,
      selection: null,
      options: { ...pen.context.options, opening: { kind: 'window', leaf: 'single' } },
    }),
  );
  pen.context.selection = selection;
  const centre = () =>
    placeOf(wallsById(pen.context.floor.walls).get(pen.context.floor.openings[0].wallId), pen.context.floor.openings[0])
      .centre.x;
  expect(centre()).toBeCloseTo(2050, -1);
  expect(pen.make(featureOutcome(slideFeature(pen.context.floor, pen.feature(), 1320)))).toContain(
    'the measured 0.82 m is now 1.32 m',
  );
  for (const [shape, area] of [
    ['square', 1.599],
    ['curved', 1.123],
    ['angled', 1.239],
  ]) {
    pen.make(featureOutcome(setBayShape(pen.context.floor, pen.feature(), shape)));
    expect([bayShapeOf(pen.feature()), pen.area(), centre()]).toEqual([
      shape,
      expect.closeTo(20 + area, 2),
      expect.closeTo(2550, -1),
    ]);
  }
});

test('a size that doesn’t fit is refused with the cause', () => {
  const pen = inRoom();
  pen.add('recess', FACES.top, { width: 2000 });
  expect(() => pen.type({ offset: 3500 })).toThrow('That runs past the corner: the wall is 5.00 m long');
});

describe('a cut corner', () => {
  test.each([false, true])(
    'takes its setbacks or its face, and leaves no dead room (neighbours: %s)',
    (hasNeighbours) => {
      const pen = inRoom();
      if (hasNeighbours) {
        pen.room('Right', [5100, 0], [8100, 4000], 3000, 4000);
        pen.room('Above', [0, -100], [8100, -2100], 8100, 2000);
      }
      const { rooms } = pen.context.floor;
      expect(pen.add('cut', [4500, 1], { width: 1800, depth: 1500 })).toBe('');
      expect([pen.area(), pen.context.floor.rooms.length, pen.overruled()]).toEqual([
        expect.closeTo(18.65, 2.5),
        rooms.length,
        [],
      ]);
      pen.type({ front: 1000 });
      expect(pen.feature().sizes.front).toBeCloseTo(1000, -0.6);
      pen.remove();
      expect([pen.context.floor.rooms, pen.context.floor.measured.slice(0, 2).map(({ mm }) => mm)]).toEqual([
        rooms,
        [WIDTH, DEPTH],
      ]);
    },
  );
});

test.each([
  ['shaft', 600, 400, 0.24],
  ['round-column', 400, 400, 0.1257],
])('a %s that is made solid takes its area from the room', (catalogKey, width, depth, area) => {
  const pen = inRoom();
  const piece = { id: 'p', catalogKey, x: 2000, y: 2000, width, depth, height: 2400, rotation: 0, legs: null };
  pen.context.floor = { ...pen.context.floor, furniture: [piece] };
  pen.make(madeSolid(pen.context.floor, piece));
  expect([pen.area(), pen.context.floor.furniture]).toEqual([expect.closeTo(20 - area, 2.5), []]);
  pen.size('Room', 'width', 5500);
  expect(pen.area()).toBeCloseTo(22 - area, 2.5);
});

test.each(Object.entries(FACES))(
  'a door across a recess in the %s wall makes a wardrobe, and loses only its front',
  (_, at) => {
    for (const [width, depth] of [
      [1500, 600],
      [700, 400],
    ]) {
      const pen = inRoom();
      pen.add('recess', at, { offset: 400, width, depth });
      const [first, , , last] = cornersOf(pen.feature());
      const outcome = tapWith('opening', midpoint(first, last), { ...pen.context, selection: null });
      expect(pen.make(outcome)).toBe('');
      const { floor } = pen.context;
      expect(pen.sizes().Room).toEqual([WIDTH, DEPTH]);
      expect(roomArea(floor, pen.named('Wardrobe'))).toBe(width * (depth - 20));
      expect([floor.openings.map((door) => door.width), pen.overruled(), stubsOf(floor)]).toEqual([[width], [], []]);
    }
  },
);

test('a finger that lands just outside an outer wall selects its room’s face, and one further out can still add a bay', () => {
  const pen = inRoom();
  const tapped = (px) => tapWith('select', { x: 1500, y: -100 - px * pen.context.mmPerPx }, pen.context).selection;
  expect([8, 18].map((px) => faceLength(wallChoice(pen.context.floor, tapped(px)).face))).toEqual([WIDTH, WIDTH + 200]);
  pen.make(addedFeature(pen.context.floor, tapped(18), 'bay'));
  expect(pen.feature().kind).toBe('bay');
});

test.each(CASES)('a %s of %j can be measured from the far corner', (kind, { offset, ...sizes }, area) => {
  for (const at of Object.values(FACES)) {
    const pen = inRoom();
    const typed = { remainder: offset, ...sizes };
    expect(pen.add(kind, at, typed)).toBe('');
    const shown = Object.keys(typed).map((size) => [size, shownSize(pen.context.floor, pen.feature(), size).mm]);
    expect([Object.fromEntries(shown), pen.area(), pen.overruled()]).toEqual([typed, expect.closeTo(20 + area, 3), []]);
    expect([pen.type({ offset: 200 }), pen.feature().sizes.offset, pen.overruled()]).toEqual(['', 200, []]);
  }
});

test.each([
  ['recess', { offset: 400, width: 1500, depth: 600 }, 0.9],
  ['bay', { offset: 820, width: 2460, front: 1400, depth: 650 }, 1.2545],
])('a room drawn behind a %s goes round it, and both still take a width and a depth', (kind, sizes, area) => {
  const pen = inRoom();
  pen.add(kind, FACES.right, sizes);
  expect(pen.room('Next', [WIDTH + 100, 0], [WIDTH + 2800, DEPTH], 3000, DEPTH)).toBe('');
  expect([Object.keys(pen.sizes()), pen.area()]).toEqual([['Room', 'Next'], expect.closeTo(20 + area, 2)]);
  const next = pen.sizes().Next;
  expect(12 - next).toBeGreaterThan(area);
  expect(12 - next).toBeLessThan(1.25 * area);
  expect([pen.size('Room', 'width', 5500), pen.size('Room', 'depth', 4400)]).toEqual(['', '']);
  expect([pen.area(), pen.sizes().Next]).toEqual([expect.closeTo(24.2 + area, 2), expect.closeTo(next, 2)]);
  expect([pen.overruled(), stubsOf(pen.context.floor), twinsOf(pen.context.floor)]).toEqual([[], [], []]);
});
