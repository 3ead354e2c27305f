import fc from 'fast-check';

import { reachesOf, withReach } from '@/core/plan/edits/walls/partitions';
import { roomBox } from '@/core/plan/rooms/shape';
import { typedRoomSize } from '@/core/tools/walls/selection';

import { areasOf, floorWithWalls, gated, hands, tryGate } from '../support/drawn';
import { roomWalls, segment } from '../support/planDocuments';

/** A house on a phone's screen. */
const MM_PER_PX = 45;
const slips = (count) =>
  fc.array(fc.integer({ min: -4 * MM_PER_PX, max: 4 * MM_PER_PX }), { minLength: count, maxLength: count });

const slantedWalls = ({ walls }) => walls.filter(({ start, end }) => start.x !== end.x && start.y !== end.y);

function surveyor(more = {}) {
  const pen = hands('room', { mmPerPx: MM_PER_PX, ...more });
  const { context } = pen;
  const newest = () => context.floor.rooms.find(({ id }) => id === context.selection.ids[0]);
  return {
    context,
    rectangle(from, to, width, depth) {
      pen.drag(from, to);
      for (const [dimension, mm] of Object.entries({ width, depth }))
        pen.apply(typedRoomSize(context.floor, newest(), dimension, mm));
      return roomBox(newest());
    },
    outline(corners, misses, first, isReversed) {
      const taps = corners.map(([x, y], i) => [x + misses[2 * i], y + misses[2 * i + 1]]);
      if (isReversed) taps.reverse();
      [...taps.slice(first), ...taps.slice(0, first + 1)].forEach((at) => pen.tap(...at));
      return newest();
    },
  };
}

test.each([true, false])(
  'a tapped hall shares its neighbours’ walls and leaves their sizes (45° snapping %s)',
  (snap45) => {
    const hall = [
      [2740, 4020],
      [8220, 4020],
      [8220, 5320],
      [4040, 5320],
      [4040, 7170],
      [2740, 7170],
    ];
    const property = fc.property(slips(12), fc.nat(5), fc.boolean(), (...how) => {
      const { context, rectangle, outline } = surveyor({ settings: { snap45 } });
      rectangle([0, 0], [4500, 4000], 4850, 3920);
      rectangle([4900, 0], [8000, 3900], 3270, 3920);
      rectangle([0, 4000], [2500, 7000], 2640, 3150);
      const before = context.floor.rooms;
      expect(outline(hall, ...how).polygon).toHaveLength(6);
      expect(context.floor.rooms.slice(0, -1)).toEqual(before);
      if (snap45) expect(slantedWalls(context.floor)).toEqual([]);
    });
    fc.assert(property, { seed: 6, numRuns: 60 });
  },
);

test('a tapped L with short arms comes out square, in round sizes', () => {
  const corners = [
    [0, 0],
    [5000, 0],
    [5000, 1300],
    [1300, 1300],
    [1300, 4000],
    [0, 4000],
  ];
  const property = fc.property(slips(12), fc.nat(5), fc.boolean(), (...how) => {
    const { context, outline } = surveyor();
    const { polygon } = outline(corners, ...how);
    expect([polygon.length, slantedWalls(context.floor)]).toEqual([6, []]);
    expect(polygon.filter(({ x, y }) => x % 100 || y % 100)).toEqual([]);
  });
  fc.assert(property, { seed: 6, numRuns: 100 });
});

test('a tapped balcony lies on the outside face', () => {
  const property = fc.property(slips(8), fc.nat(3), fc.boolean(), (...how) => {
    const { outline } = surveyor({ floor: floorWithWalls(roomWalls(4000, 3000)), options: { roomWalls: false } });
    const { polygon } = outline(
      [
        [0, 3100],
        [4000, 3100],
        [4000, 4500],
        [0, 4500],
      ],
      ...how,
    );
    expect(polygon.filter(({ y }) => y === 3100)).toHaveLength(2);
    expect(new Set(polygon.map(({ x }) => x)).size).toBe(2);
  });
  fc.assert(property, { seed: 6, numRuns: 60 });
});

describe('a closet drawn inside a room takes its floor from that room', () => {
  const places = {
    'top left corner': [
      [0, 0],
      [1500, 1200],
    ],
    'bottom right corner': [
      [6000, 5000],
      [4500, 3800],
    ],
    'middle of a wall': [
      [2000, 5000],
      [3500, 3800],
    ],
    'middle of the floor': [
      [2000, 2000],
      [3500, 3200],
    ],
  };
  test.each(Object.keys(places))('in the %s', (place) => {
    for (const [width, depth] of [
      [2000, 1600],
      [1000, 800],
    ]) {
      const shell = floorWithWalls(roomWalls(6000, 5000));
      const { context, rectangle } = surveyor({ floor: shell });
      rectangle(...places[place], width, depth);
      expect(areasOf(context.floor).slice(1)).toEqual([(width * depth) / 1e6]);
      expect(context.floor.walls.slice(0, 4)).toEqual(shell.walls);
    }
  });
});

test.each([
  ['up and left', [-100, 3000], [-2000, 1500], { maxX: -100, maxY: 3000 }],
  ['down and left', [-100, 0], [-2000, 1500], { maxX: -100, minY: 0 }],
  ['up from the right', [4000, -100], [2000, -1500], { maxX: 4000, maxY: -100 }],
  ['down from the left', [0, 3100], [2000, 4500], { minX: 0, minY: 3100 }],
])('a room dragged %s keeps the corner that it lines up with', (_, from, to, corner) => {
  const { rectangle } = surveyor({ floor: floorWithWalls(roomWalls(4000, 3000)) });
  expect(rectangle(from, to, 2500, 2000)).toMatchObject(corner);
});

test.each([100, 115])('a %i mm partition is placed by the space on either side, inside its outline', (thickness) => {
  const floor = floorWithWalls([...roomWalls(6000, 5000), segment(2500, 5050, 2500, -50, thickness)]);
  const near = { x: 2500, y: 1000 };
  const reaches = (of) => reachesOf(of, of.walls[4], near);
  const typed = (side, mm) => withReach(floor, reaches(floor)[side], mm);
  const spaces = (side, mm) => reaches(gated(floor, typed(side, mm))).map((reach) => reach.mm);
  expect(spaces(0, 3000)).toEqual([3000, 3000 - thickness]);
  expect(spaces(1, 1234)).toEqual([4766 - thickness, 1234]);
  expect(tryGate(floor, typed(0, 5950)).refusal).toBe('That leaves no floor in Room 2');
  expect(tryGate(floor, typed(0, 7000)).refusal).toBe('That leaves no floor in Room 2');
});
