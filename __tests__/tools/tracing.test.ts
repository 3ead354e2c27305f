import fc from 'fast-check';

import { shoelace } from '@/core/geometry/polygon';
import { distance, ORIGIN } from '@/core/geometry/vector';
import { newUnderlay } from '@/core/plan/edits/underlay';
import { roomBox } from '@/core/plan/rooms/shape';
import { snappedTaps } from '@/core/tools/rooms/snapOutline';
import { TOUCH_PX } from '@/core/tools/snap';

import { areasOf, floorWithWalls, hands } from '../support/drawn';
import { expectSolidWalls } from '../support/solidWalls';

/** A whole house on a tablet's screen. */
const MM_PER_PX = 25;
/** Clear floors as x, y, x, y and so on: three rectangles by their diagonals, an L, a room with a bay, and two more. */
const ROOMS = [
  [11200, 7600, 16400, 11500],
  [2650, 9450, 5650, 11500],
  [0, 6250, 2950, 7050],
  [0, 7180, 2950, 7180, 2950, 9320, 2520, 9320, 2520, 11500, 0, 11500],
  [0, 6120, 0, 2250, 1350, 2250, 1350, 1250, 2150, 0, 4450, 0, 5250, 1250, 5250, 3000, 5650, 3000, 5650, 6120],
  [5780, 3000, 11300, 3000, 11300, 2250, 16400, 2250, 16400, 7470, 5780, 7470],
  [3080, 6250, 5650, 6250, 5650, 7600, 11070, 7600, 11070, 11500, 5780, 11500, 5780, 9320, 3080, 9320],
].map((numbers) => numbers.flatMap((x, i) => (i % 2 ? [] : [{ x, y: numbers[i + 1] }])));

const areaOf = ([a, b, ...rest]) => Math.abs(rest.length ? shoelace([a, b, ...rest]) : (b.x - a.x) * (b.y - a.y)) / 1e6;

const sum = (numbers) => numbers.reduce((total, each) => total + each);
const slantedWalls = ({ walls }) => walls.filter(({ start, end }) => start.x !== end.x && start.y !== end.y);

function tracing() {
  const bare = floorWithWalls([]);
  const floor = { ...bare, underlay: newUnderlay(bare, { widthPx: 800, heightPx: 600 }, ORIGIN) };
  const { context, tap, drag } = hands('room', { floor, mmPerPx: MM_PER_PX });
  const trace = (...corners) =>
    corners.length === 2 ? drag(...corners) : [...corners, corners[0]].forEach((at) => tap(...at));
  return { context, trace };
}

test('a house traced up to 3 px off, either way round, has square walls, its bay, and no slivers', () => {
  const misses = fc.sample(fc.integer({ min: -3 * MM_PER_PX, max: 3 * MM_PER_PX }), {
    seed: 5,
    numRuns: 2000,
    unbiased: true,
  });
  for (let attempt = 0; attempt < 20; attempt++) {
    const { context, trace } = tracing();
    for (const room of ROOMS) {
      const corners = room.map(({ x, y }) => [x + misses.pop(), y + misses.pop()]);
      trace(...(attempt % 2 ? corners : corners.reverse()));
    }
    expect(slantedWalls(context.floor)).toHaveLength(2);
    expect(areasOf(context.floor)).toHaveLength(ROOMS.length);
    expectSolidWalls(context.floor);
    expect(Math.abs(sum(areasOf(context.floor)) / sum(ROOMS.map(areaOf)) - 1)).toBeLessThan(0.025);
  }
});

test.each([60, 100, 115, 240, 365, 500])('a printed wall of %i mm fills the gap between traced rooms', (printed) => {
  const rooms = [
    [0, 0, 4000, 3000],
    [4000 + printed, 0, 7000 + printed, 3000],
    [0, 3000 + printed, 2500, 6000],
    [2500 + printed, 3000 + printed, 7000 + printed, 6000],
  ];
  const property = fc.property(fc.shuffledSubarray(rooms, { minLength: 2 }), fc.boolean(), (order, isTapped) => {
    const { context, trace } = tracing();
    for (const [left, top, right, bottom] of order) {
      const corners = [
        [left, top],
        [right, top],
        [right, bottom],
        [left, bottom],
      ];
      trace(...(isTapped ? corners : [corners[2], corners[0]]));
    }
    expect(context.floor.rooms.map((room) => Object.values(roomBox(room)))).toEqual(order);
    expect(context.floor.rooms.map(({ polygon }) => polygon.length)).toEqual(order.map(() => 4));
    expectSolidWalls(context.floor);
  });
  fc.assert(property, { seed: 9, numRuns: 40 });
});

test('a shallow cupboard traced between two rooms keeps its floor', () => {
  const { context, trace } = tracing();
  trace([0, 0], [4000, 3000]);
  trace([4100, 0], [4500, 3000]);
  trace([4600, 0], [7600, 3000]);
  expect(areasOf(context.floor)).toEqual([12, 9, 1.2]);
});

test('two traced rooms share a slanted wall', () => {
  const { context, trace } = tracing();
  trace([0, 0], [4000, 0], [5000, 3000], [0, 3000]);
  trace([4140, 20], [8000, -30], [8020, 3030], [5130, 2980]);
  expect(slantedWalls(context.floor)).toHaveLength(1);
  expect(areasOf(context.floor)).toEqual([expect.closeTo(13.5, 1), expect.closeTo(10.2, 1)]);
});

test('squaring moves no corner further than a finger can miss two walls', () => {
  const corner = fc.tuple(fc.nat(60), fc.nat(40)).map(([x, y]) => ({ x: x * 100, y: y * 100 }));
  const { context, trace } = tracing();
  trace([0, 0], [4000, 0], [5000, 3000], [0, 3000]);
  const property = fc.property(fc.uniqueArray(corner, { minLength: 3, selector: JSON.stringify }), (corners) =>
    snappedTaps(corners, context).every(
      (moved, i) => distance(moved, corners[i]) <= Math.SQRT2 * (TOUCH_PX * MM_PER_PX + 100),
    ),
  );
  fc.assert(property, { seed: 5, numRuns: 1000 });
});
