import fc from 'fast-check';

import { evenlySpaced } from '@/core/geometry/stroke';
import { add, advance, distance, fromHeading, rotate, roundPoint } from '@/core/geometry/vector';
import { rectangleSides, roomBox } from '@/core/plan/rooms/shape';
import { faceLength } from '@/core/plan/walls/faces';
import { marksWith } from '@/core/tools/registry';
import { sideOfWalk } from '@/core/tools/rooms/taping';
import { lengthLabel } from '@/core/units/format';

import { areasOf, floorWithWalls, hands } from '../support/drawn';
import { roomWalls, segment } from '../support/planDocuments';
import { expectSolidWalls } from '../support/solidWalls';

const ZOOMS = [8, 15, 25, 45];

const newest = ({ floor, selection }) => floor.rooms.find(({ id }) => id === selection.ids[0]);
const figuresOf = (marks) => marks.filter(({ kind }) => kind === 'tag').map(({ text }) => text);
/** The new room's sides, in the order in which the keypad asks for them. */
const walked = (context) =>
  newest(context).polygon.map((_, i) => sideOfWalk(newest(context), context.selection.taping, i));
const sidesDrawn = (context) => walked(context).map((side) => lengthLabel(faceLength(side), 'metric'));
const slips = (count, px) => fc.array(fc.integer({ min: -px, max: px }), { minLength: count, maxLength: count });

/** Once round, from the first corner and nearly back, with a slight wobble. */
function strokeRound(corners, mmPerPx) {
  const ring = [...corners, corners[0]].map(([x, y]) => ({ x, y }));
  return evenlySpaced(ring, 120)
    .points.slice(0, -2)
    .map(({ x, y }, i) => [x + 2 * mmPerPx * Math.sin(i), y + 2 * mmPerPx * Math.cos(0.7 * i)]);
}

/** Below a 4 × 3 room, with its inner corner 40 cm off that room's right wall. */
const L_BELOW = [
  [0, 3100],
  [4400, 3100],
  [4400, 5000],
  [6500, 5000],
  [6500, 7500],
  [0, 7500],
];

describe('tapped corners', () => {
  test.each(ZOOMS)('an L of 4.40 and 2.10 beside another room is built so, at %i mm a pixel', (mmPerPx) => {
    const { context, tap } = hands('room', { floor: floorWithWalls(roomWalls(4000, 3000)), mmPerPx });
    L_BELOW.forEach((at) => tap(...at));
    const figures = ['4.40 m', '1.90 m', '2.10 m', '2.50 m', '6.50 m'];
    expect(figuresOf(marksWith('room', context))).toEqual(figures);
    expect(tap(...L_BELOW[0]).focus).toBe('sides');
    expect(sidesDrawn(context)).toEqual([...figures, '4.40 m']);
  });

  test('whatever the misses, the start and the direction, the room is the one previewed', () => {
    const property = fc.property(
      fc.constantFrom(...ZOOMS),
      slips(12, 5),
      fc.nat(5),
      fc.boolean(),
      (mmPerPx, misses, first, isReversed) => {
        const { context, tap } = hands('room', { floor: floorWithWalls(roomWalls(4000, 3000)), mmPerPx });
        const missed = L_BELOW.map(([x, y], i) => [x + misses[2 * i] * mmPerPx, y + misses[2 * i + 1] * mmPerPx]);
        const taps = [...missed.slice(first), ...missed.slice(0, first)];
        if (isReversed) taps.reverse();
        taps.forEach((at) => tap(...at));
        const previewed = figuresOf(marksWith('room', context));
        tap(...taps[0]);
        expect(sidesDrawn(context).slice(0, -1)).toEqual(previewed);
        expect([areasOf(context.floor)[1], roomBox(newest(context)).minY]).toEqual([12, 3100]);
      },
    );
    fc.assert(property, { seed: 3, numRuns: 120 });
  });
});

test.each([15, 25, 35])('an L tapped up to 10 px off is square, at %i mm a pixel', (mmPerPx) => {
  const property = fc.property(slips(6, 180), (angles) => {
    const { context, tap } = hands('room', { mmPerPx });
    const taps = L_BELOW.map(([x, y], i) => advance({ x, y: 1.3 * y }, fromHeading(angles[i]), 10 * mmPerPx));
    [...taps, taps[0]].forEach(({ x, y }) => tap(x, y));
    expect(context.floor.walls.map(({ start, end }) => start.x === end.x || start.y === end.y)).toEqual(
      Array(6).fill(true),
    );
  });
  fc.assert(property, { seed: 8, numRuns: 100 });
});

describe('a dragged rectangle', () => {
  test.each(ZOOMS)(
    'begun or ended up to 18 px inside or outside a neighbour shares its wall, at %i mm a pixel',
    (mmPerPx) => {
      for (const degrees of [0, 90, 180, 270]) {
        for (const x of [4000 - 18 * mmPerPx, 4000 - 9 * mmPerPx, 4050, 4100 + 18 * mmPerPx]) {
          const turned = (point) => roundPoint(rotate(point, degrees));
          const walls = roomWalls(4000, 3000).map((wall) => ({
            ...wall,
            start: turned(wall.start),
            end: turned(wall.end),
          }));
          const ends = [
            { x, y: 4 * mmPerPx },
            { x: 7100, y: 3000 - 4 * mmPerPx },
          ]
            .map(turned)
            .map((at) => [at.x, at.y]);
          for (const path of [ends, [...ends].reverse()]) {
            const floor = floorWithWalls(walls);
            const { context, drag } = hands('room', { floor, mmPerPx });
            expect(drag(...path).focus).toBe('width');
            expect(areasOf(context.floor)).toEqual([12, 9]);
            expect(
              Math.min(...newest(context).polygon.map((corner) => distance(corner, { x: path[0][0], y: path[0][1] }))),
            ).toBeLessThan(20 * mmPerPx + 100);
            expect(context.floor.walls.slice(0, 4)).toEqual(floor.walls);
          }
        }
      }
    },
  );

  test('begun nearer the far wall of a narrow hall, it leaves the hall whole', () => {
    const { context, drag } = hands('room', { floor: floorWithWalls(roomWalls(1200, 5000)), mmPerPx: 45 });
    drag([1200 - 18 * 45, 0], [4300, 2500]);
    expect(areasOf(context.floor)).toEqual([7.5, 6]);
  });

  test.each(ZOOMS)('a 0.6 m closet is drawn from or to any corner, at %i mm a pixel', (mmPerPx) => {
    for (const [x, y] of [
      [0, 0],
      [4000, 0],
      [4000, 3000],
      [0, 3000],
    ]) {
      const ends = [
        [x, y],
        [x ? x - 600 : 600, y ? y - 600 : 600],
      ];
      for (const path of [ends, [...ends].reverse()]) {
        const { context, drag } = hands('room', { floor: floorWithWalls(roomWalls(4000, 3000)), mmPerPx });
        drag(...path);
        expect(areasOf(context.floor)).toEqual([11.51, 0.36]);
      }
    }
  });

  test('across walls that stand up to 50 mm out of line, its side is straight, on the furthest face', () => {
    const property = fc.property(fc.integer({ min: -50, max: 50 }), slips(1, 10), (step, [slip]) => {
      const walls = [
        segment(-50, -50, 4950, -50),
        segment(-50, -50, -50, 3050),
        segment(-50, 3050, 1250, 3050),
        segment(1250, -50, 1250, 3050 + Math.max(0, step)),
        segment(1250, 3050 + step, 4950, 3050 + step),
        segment(4950, -50, 4950, 3050 + step),
      ];
      const floor = floorWithWalls(walls);
      const { context, drag } = hands('room', { floor, mmPerPx: 25 });
      drag([0, 3100 + 25 * slip], [4900, 6000]);
      expect(newest(context).polygon[0]).toMatchObject({ x: 0, y: 3100 + Math.max(0, step) });
      expect(context.floor.rooms.slice(0, 2)).toEqual(floor.rooms);
      expect([context.floor.rooms.length, newest(context).polygon.length]).toEqual([3, 4]);
      expectSolidWalls(context.floor);
    });
    fc.assert(property, { seed: 4, numRuns: 60 });
  });

  test.each([-300, -140, 30, 140, 300])(
    'beside a wall that leans by %i mm, it is square and the wall tapers',
    (lean) => {
      const floor = floorWithWalls([
        segment(-50, -50, 4050, -50),
        segment(4050, -50, 4050 + lean, 3050),
        segment(4050 + lean, 3050, -50, 3050),
        segment(-50, 3050, -50, -50),
      ]);
      const { context, drag } = hands('room', { floor, mmPerPx: 25 });
      drag([4100, 0], [7000, 3000]);
      expect(context.floor.rooms.map(({ polygon }) => polygon.length)).toEqual([4, 4]);
      expect(rectangleSides(newest(context))).not.toBeNull();
      expect(areasOf(context.floor)[0]).toBeCloseTo(areasOf(floor)[0], 2);
      expectSolidWalls(context.floor);
    },
  );

  test('a curved or corrected diagonal is still a rectangle', () => {
    const paths = [
      [
        [0, 0],
        [2500, 300],
        [3700, 1500],
        [4000, 3000],
      ],
      [
        [0, 0],
        [4000, 0],
        [4000, 3000],
      ],
      [
        [0, 0],
        [7000, 5500],
        [6000, 5200],
        [4000, 3000],
      ],
    ];
    for (const path of paths) {
      const { context, drag } = hands('room');
      expect([drag(...path).focus, areasOf(context.floor)]).toEqual(['width', [12]]);
    }
  });
});

describe('one stroke', () => {
  test.each([true, false])(
    'is an outline on its neighbour’s wall, as previewed and in the order drawn (walls %s)',
    (roomWallsOn) => {
      const shape = [
        [0, 3100],
        [6500, 3100],
        [6500, 5500],
        [3000, 5500],
        [3000, 8000],
        [0, 8000],
      ];
      const property = fc.property(
        fc.constantFrom(15, 25, 35),
        slips(12, 7),
        fc.nat(5),
        fc.boolean(),
        (mmPerPx, misses, first, isReversed) => {
          const floor = floorWithWalls(roomWalls(6500, 3000));
          const { context, drag } = hands('room', { floor, mmPerPx, options: { roomWalls: roomWallsOn } });
          const missed = shape.map(([x, y], i) => [x + misses[2 * i] * mmPerPx, y + misses[2 * i + 1] * mmPerPx]);
          const corners = [...missed.slice(first), ...missed.slice(0, first)];
          if (isReversed) corners.reverse();
          const { focus, marks, selection } = drag(...strokeRound(corners, mmPerPx));
          const room = newest(context);
          expect([focus, room.kind, figuresOf(marks)]).toEqual([
            'sides',
            roomWallsOn ? 'enclosed' : 'zone',
            sidesDrawn(context),
          ]);
          walked(context)
            .map((side) => (selection.taping.way > 0 ? side.start : side.end))
            .forEach((corner, i) =>
              expect(distance(corner, { x: corners[i][0], y: corners[i][1] })).toBeLessThan(25 * mmPerPx),
            );
          expect([roomBox(room).minY, context.floor.rooms.length]).toEqual([3100, 2]);
          expect(areasOf(context.floor)).toContain(19.5);
        },
      );
      fc.assert(property, { seed: 5, numRuns: 60 });
    },
  );

  test('that stops far from its start builds nothing, and says how to finish', () => {
    const outcome = hands('room').drag([0, 0], [4000, 0], [4000, 3000], [300, 3000]);
    expect([outcome.floor, outcome.notice]).toEqual([undefined, 'Go all the way round, back to where you began']);
  });
});

describe('the floor below', () => {
  const below = floorWithWalls(
    roomWalls(4230, 3170).map((wall) => ({
      ...wall,
      start: add(wall.start, { x: 37, y: 21 }),
      end: add(wall.end, { x: 37, y: 21 }),
    })),
  );
  const corners = below.rooms[0].polygon;
  const missed = (ring, misses) => ring.map(({ x, y }, i) => [x + 20 * misses[2 * i], y + 20 * misses[2 * i + 1]]);

  test.each(['drag', 'stroke', 'taps'])('holds a room drawn over one of its own by %s', (way) => {
    const property = fc.property(slips(8, 6), (misses) => {
      const { context, drag, tap } = hands('room', { below, mmPerPx: 20 });
      const ring = missed(corners, misses);
      if (way === 'taps') [...ring, ring[0]].forEach((at) => tap(...at));
      else drag(...(way === 'drag' ? [ring[0], ring[2]] : strokeRound(ring, 20)));
      expect(newest(context).polygon).toEqual(corners);
    });
    fc.assert(property, { seed: 6, numRuns: 30 });
  });

  test('holds the Wall tool’s corners', () => {
    const property = fc.property(slips(8, 4), (misses) => {
      const { context, drag } = hands('wall', { below, mmPerPx: 20 });
      const ring = missed(
        below.walls.map(({ start }) => start),
        misses,
      );
      ring.forEach((from, i) => drag(from, ring[(i + 1) % 4]));
      expect(context.floor.rooms.map(({ polygon }) => polygon)).toEqual([corners]);
    });
    fc.assert(property, { seed: 7, numRuns: 30 });
  });
});
