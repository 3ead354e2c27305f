import fc from 'fast-check';

import { distance, fromHeading, headingOf, sub } from '@/core/geometry/vector';
import { lengthOn } from '@/core/plan/measured/figures';
import { sidesOf } from '@/core/plan/rooms/shape';
import { faceLength, facesOf } from '@/core/plan/walls/faces';
import { lastWallOf, typeAngle, typeLength } from '@/core/tools/walls/typedWall';

import { areasOf, floorWithWalls, hands } from '../support/drawn';
import { segment } from '../support/planDocuments';

/** Swipes on from the last wall's end in each heading, and types each length. */
function walk(pen, legs) {
  let outcome;
  for (const [heading, length] of legs) {
    const from = pen.context.floor.walls.at(-1)?.end ?? { x: 0, y: 0 };
    const { x, y } = fromHeading(heading);
    pen.drag([from.x, from.y], [from.x + 700 * x, from.y + 700 * y]);
    outcome = pen.apply(typeLength(pen.context.draft, length, pen.context));
  }
  return outcome;
}

describe('Wall tool', () => {
  const ways = { clockwise: [0, 90, 180, 270], anticlockwise: [0, 270, 180, 90] };

  test.each([100, 115, 240].flatMap((thickness) => Object.keys(ways).map((way) => [way, thickness])))(
    '4, 3, 4, 3 %s at %i mm is 12 m²',
    (way, defaultWallMm) => {
      const pen = hands('wall', { settings: { defaultWallMm } });
      const { notice } = walk(
        pen,
        ways[way].map((heading, i) => [heading, i % 2 ? 3000 : 4000]),
      );
      expect([areasOf(pen.context.floor), pen.context.floor.walls.length, notice]).toEqual([[12], 4, undefined]);
    },
  );

  test('an L-shaped room has its typed sides, from any corner and either way round', () => {
    const sides = [
      [0, 5000],
      [90, 2000],
      [180, 2000],
      [90, 2000],
      [180, 3000],
      [270, 4000],
    ];
    for (const legs of [sides, sides.map(([heading, length]) => [-heading, length])]) {
      legs.forEach((_, first) => {
        const pen = hands('wall', { settings: { defaultWallMm: 240 } });
        walk(pen, [...legs.slice(first), ...legs.slice(0, first)]);
        expect(areasOf(pen.context.floor)).toEqual([16]);
      });
    }
  });

  test('a closing length that differs from its opposite wins, and both can be kept', () => {
    const pen = hands('wall');
    const { notice, offer } = walk(pen, [
      [0, 4000],
      [90, 3000],
      [180, 4000],
      [270, 3100],
    ]);
    expect(notice).toBe('The opposite side was measured as 3.00 m, and is now 3.10 m too.');
    expect(areasOf(pen.context.floor)).toEqual([12.4]);
    pen.apply({ floor: offer.edit(pen.context.floor) });
    const sides = sidesOf(pen.context.floor.rooms[0]).map((side) => lengthOn(pen.context.floor, side, null));
    expect(sides.sort()).toEqual([3000, 3100, 4000, 4000]);
  });

  test('four sloppy swipes make a square room of round clear sizes, which the last length can still change', () => {
    const pen = hands('wall', { settings: { defaultWallMm: 240 } });
    pen.drag([10, -20], [4030, 90]);
    pen.drag([4000, 40], [4100, 3110]);
    pen.drag([4100, 3130], [40, 3200]);
    pen.drag([0, 3200], [30, 20]);
    expect(areasOf(pen.context.floor)).toEqual([12]);
    pen.apply(typeLength(pen.context.draft, 3500, pen.context));
    expect(areasOf(pen.context.floor)).toEqual([14]);
  });

  test('taps chain and close', () => {
    const pen = hands('wall');
    [
      [0, 0],
      [4000, 0],
      [4000, 3050],
      [0, 3050],
      [0, 0],
    ].forEach((at) => pen.tap(...at));
    expect(areasOf(pen.context.floor)).toEqual([12]);
  });

  test.each([
    [true, 45],
    [false, 43],
  ])('with 45° snapping %s, 43° lands at %i°', (snap45, landed) => {
    const pen = hands('wall', { settings: { snap45 } });
    pen.drag([33, 41], [33 + 3000 * fromHeading(43).x, 41 + 3000 * fromHeading(43).y]);
    const [{ start, end }] = pen.context.floor.walls;
    expect(headingOf(sub(end, start))).toBeCloseTo(landed, 1);
  });

  test('a typed length reads back at any angle', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 300, max: 20_000 }), (degrees, length) => {
        const pen = hands('wall');
        pen.drag([0, 0], [2000, 0]);
        pen.apply(typeAngle(pen.context.draft, degrees, pen.context));
        pen.apply(typeLength(pen.context.draft, length, pen.context));
        const { floor, draft } = pen.context;
        expect([lastWallOf(draft).length, Math.round(distance(floor.walls[0].start, floor.walls[0].end))]).toEqual([
          length,
          length,
        ]);
        expect(facesOf(floor, floor.walls[0]).map(faceLength)).toEqual([length, length]);
      }),
      { seed: 5, numRuns: 80 },
    );
  });

  test('a wall from another wall is measured from its face', () => {
    const pen = hands('wall', { floor: floorWithWalls([segment(-3000, 0, 3000, 0, 300)]) });
    pen.drag([0, 60], [20, 1500]);
    pen.apply(typeLength(pen.context.draft, 2000, pen.context));
    expect(pen.context.floor.walls[1]).toMatchObject({ start: { x: 0, y: 0 }, end: { x: 0, y: 2150 } });
  });

  test('an arc follows the swipe', () => {
    const pen = hands('wall', { options: { arc: true } });
    pen.drag([0, 0], [2000, 900], [4000, 0]);
    expect(pen.context.floor.walls[0].bulge).toBeCloseTo(-900, -2);
  });

  test('a wall of more than 100 m is refused', () => {
    expect(() => hands('wall', { mmPerPx: 500 }).drag([0, 0], [150_000, 0])).toThrow(
      'Wall length must be between 1.0 cm and 100.00 m',
    );
  });
});

describe('Room tool', () => {
  test.each([100, 115, 240])(
    'a rectangle is the clear floor at %i mm, and its neighbour shares a wall',
    (defaultWallMm) => {
      const pen = hands('room', { settings: { defaultWallMm } });
      pen.drag([20, -30], [3980, 3010]);
      pen.drag([4040, 30], [6500 + defaultWallMm, 2960]);
      expect([areasOf(pen.context.floor), pen.context.floor.walls.length]).toEqual([[12, 7.5], 7]);
    },
  );

  test('a neighbour dragged towards the room, on any side, leaves it alone', () => {
    for (const [from, to] of [
      [
        [-2100, 500],
        [30, 2500],
      ],
      [
        [1000, 5100],
        [3000, 2980],
      ],
      [
        [5000, -2100],
        [3000, -20],
      ],
    ]) {
      const pen = hands('room');
      pen.drag([0, 0], [4000, 3000]);
      pen.drag(from, to);
      expect(areasOf(pen.context.floor)).toEqual([12, 4]);
    }
  });

  test('a cupboard in a corner is a room however small', () => {
    const pen = hands('room');
    pen.drag([0, 0], [4000, 3000]);
    pen.drag([10, 10], [600, 600]);
    expect([areasOf(pen.context.floor), pen.context.floor.walls.length]).toEqual([[12 - 0.49, 0.36], 6]);
  });

  test('tapped corners make a polygon either way round', () => {
    const shape = [
      [0, 0],
      [5000, 0],
      [5000, 2000],
      [3000, 2000],
      [3000, 4000],
      [0, 4000],
      [0, 0],
    ];
    for (const taps of [shape, [...shape].reverse()]) {
      const pen = hands('room');
      taps.forEach(([x, y]) => pen.tap(x + 20, y - 20));
      expect(areasOf(pen.context.floor)).toEqual([16]);
    }
  });

  test('with walls off it draws a zone', () => {
    const pen = hands('room', { options: { roomWalls: false } });
    pen.drag([0, 0], [2000, 1500]);
    expect([areasOf(pen.context.floor), pen.context.floor.walls]).toEqual([[3], []]);
  });
});
