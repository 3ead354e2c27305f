import fc from 'fast-check';

import { pointAlong } from '@/core/geometry/curve';
import { advance, fromHeading } from '@/core/geometry/vector';
import { deleteWalls } from '@/core/plan/edits/walls/splitJoin';
import { faceLength } from '@/core/plan/walls/faces';
import { lastWallOf } from '@/core/tools/walls/typedWall';

import { door, faceAt, roomAt, strayEnds, twoRooms } from '../edits/floors';
import { roomWalls, segment } from '../support/planDocuments';
import { coinFlips, measuredSides, sideLengths, size, sorted, surveyor, thicknesses } from '../support/surveyor';

const feet = (whole, inches = 0) => Math.round((whole * 12 + inches) * 25.4);

/** The headings and lengths round a rectangle, an L or a U, from any corner and either way round. */
const outlines = fc
  .tuple(fc.nat(2), size, size, size, size, fc.nat(7), fc.constantFrom(1, -1))
  .map(([shape, a, b, c, d, first, way]) => {
    const [headings, lengths] = [
      [
        [0, 90, 180, 270],
        [a, b, a, b],
      ],
      [
        [0, 90, 180, 90, 180, 270],
        [a + c, b, c, d, a, b + d],
      ],
      [
        [0, 90, 180, 270, 180, 90, 180, 270],
        [2 * a + c, b + d, a, d, c, d, a, b + d],
      ],
    ][shape];
    return headings.map((_, i) => (i + first) % headings.length).map((i) => [way * headings[i], lengths[i]]);
  });

describe('carrying on from a free end', () => {
  test('every wall shows and keeps its typed length, wherever the chain is broken off and whichever end goes on', () => {
    fc.assert(
      fc.property(outlines, thicknesses, coinFlips, coinFlips, (sides, thickness, breaks, turnsBack) => {
        const pen = surveyor(thickness);
        const left = [...sides];
        const typed = [];
        const tips = { forwards: [0, 'end'], backwards: [0, 'start'] };
        sides.forEach((_, i) => {
          const way = i && turnsBack[i] ? 'backwards' : 'forwards';
          const [heading, length] = way === 'forwards' ? left.shift() : left.pop();
          const [index, end] = tips[way];
          if (breaks[i]) pen.finish();
          expect(
            pen.wall(heading + (way === 'forwards' ? 0 : 180), length, pen.context.floor.walls[index]?.[end]),
          ).toBeUndefined();
          tips[way] = [i, 'end'];
          typed.push(length);
          if (left.length) expect(pen.labels().map(({ dimension }) => faceLength(dimension.side))).toEqual(typed);
        });
        expect(pen.context.floor.rooms.map(sideLengths)).toEqual([sorted(typed)]);
        expect([measuredSides(pen.context.floor), pen.context.floor.measured.length]).toEqual([
          sorted(typed),
          typed.length,
        ]);
      }),
      { seed: 21, numRuns: 50 },
    );
  });

  test('walls drawn one by one, in any order and direction, make the typed room', () => {
    const orders = fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7], { minLength: 8 });
    fc.assert(
      fc.property(outlines, thicknesses, orders, coinFlips, (sides, thickness, order, flips) => {
        const pen = surveyor(thickness);
        const corners = [{ x: 0, y: 0 }];
        sides.forEach(([heading, length], i) => corners.push(advance(corners[i], fromHeading(heading), length)));
        const ends = new Map();
        const drawnAt = (corner) => ends.get(corner % sides.length)?.();
        order
          .filter((i) => i < sides.length)
          .forEach((i, count) => {
            const [from, to] = flips[i] ? [i + 1, i] : [i, i + 1];
            const [heading, length] = [sides[i][0] + (flips[i] ? 180 : 0), sides[i][1]];
            const [start, end] = [drawnAt(from), drawnAt(to)];
            if (end) pen.swipe(start ?? advance(end, fromHeading(heading), -length), end);
            if (start && end) pen.angle(90);
            expect(end ? pen.type(length) : pen.wall(heading, length, start ?? corners[from])).toBeUndefined();
            pen.finish();
            ends.set(from % sides.length, () => pen.context.floor.walls[count].start);
            ends.set(to % sides.length, () => pen.context.floor.walls[count].end);
          });
        expect(pen.context.floor.rooms.map(sideLengths)).toEqual([sorted(sides.map(([, length]) => length))]);
      }),
      { seed: 24, numRuns: 40 },
    );
  });

  test('a wall that is taken up keeps its thickness, hue, direction and door', () => {
    const pen = surveyor(100, [{ ...segment(4000, 0, 0, 0, 300), hue: 10 }], { openings: [door('wall-0', 1000)] });
    pen.wall(90, 3000, { x: 4000, y: 0 });
    pen.wall(180, 4000);
    pen.wall(270, 3000);
    const { walls, openings } = pen.context.floor;
    expect(walls[0]).toMatchObject({ ...segment(4050, 0, -50, 0, 300), id: 'wall-0', hue: 10 });
    expect([pen.areas(), pointAlong(walls[0], openings[0].offsetAlongWall)]).toEqual([[12], { x: 3000, y: 0 }]);
  });

  test('walls that carry a partition stay where they are, though the inside turns out to be their other side', () => {
    const pen = surveyor(100, [segment(0, 0, 4000, 0), segment(4000, 0, 4000, 3000), segment(4000, 1000, 3000, 1000)]);
    pen.wall(0, 2000, { x: 4000, y: 3000 });
    pen.wall(270, 1500);
    expect(pen.context.floor.walls[1]).toMatchObject({ start: { x: 4000, y: 0 }, end: { x: 4000 } });
    expect(faceLength(faceAt(pen.context.floor, 5000, 2800))).toBe(2000);
  });

  test.each([100, 240])('a deleted outer wall drawn again at %i mm gives the rooms their sizes back', (thickness) => {
    for (const [walls, indices] of [
      [roomWalls(4000, 3000), [0, 1, 2, 3]],
      [twoRooms(), [1, 3]],
    ]) {
      for (const index of indices) {
        for (const [from, to] of [
          ['start', 'end'],
          ['end', 'start'],
        ]) {
          const pen = surveyor(thickness, walls);
          const { floor } = pen.context;
          pen.apply({ floor: deleteWalls(floor, [`wall-${index}`]) });
          pen.swipe(walls[index][from], walls[index][to]);
          expect(pen.context.floor.rooms).toEqual(floor.rooms);
        }
      }
    }
  });
});

test('a start that a guide has moved leaves the swipe its angle', () => {
  const pen = surveyor(100, [segment(0, 0, 1500, 0)]);
  pen.wall(0, 1500, { x: -52, y: 4048 });
  expect(pen.context.floor.walls[1]).toMatchObject(segment(0, 4000, 1500, 4000));
});

test('an open outline with a bay is labelled as it was typed, and closes without a word', () => {
  const pen = surveyor();
  const texts = [`10' 0"`, `3' 6"`, `6' 0"`, `3' 6"`, `19' 6"`, `18' 4 1/2"`, `14' 0"`, `10' 0"`];
  const lengths = [feet(10), feet(3, 6), feet(6), feet(3, 6), feet(19, 6), feet(18, 4.5), feet(14), feet(10)];
  [0, -45, 0, 45, 0, 90, 180, 90].forEach((heading, i) => {
    pen.wall(heading, lengths[i]);
    expect(pen.labels().map(({ labels }) => labels[0].text)).toEqual(texts.slice(0, i + 1));
  });
  expect([pen.wall(180, feet(26, 5.375)), pen.wall(270, feet(28, 4.5))]).toEqual([undefined, undefined]);
  expect(measuredSides(pen.context.floor)).toEqual(sorted([...lengths, feet(26, 5.375), feet(28, 4.5)]));
});

describe.each([100, 115, 240])('ending on another wall, at %i mm', (thickness) => {
  const inRoom = () => surveyor(thickness, roomWalls(4000, 3000));
  const closetOf = ({ context: { floor } }) => [sideLengths(roomAt(floor, 300, 300)), strayEnds(floor)];

  test.each([900, 1800])('a corner closet slides along its wall to be %i wide', (width) => {
    const pen = inRoom();
    pen.wall(90, 1200, { x: 1500, y: -50 });
    pen.drag([1500, 1200], [-50, 1200]);
    expect([pen.type(width), ...closetOf(pen)]).toEqual([undefined, sorted([1200, 1200, width, width]), []]);
  });

  test('a short swipe typed past the wall lands on it, and a mistyped length can be typed again', () => {
    const pen = inRoom();
    pen.wall(90, 1200, { x: 1500, y: -50 });
    expect(pen.wall(180, 18_000)).toMatch(/^The last wall meets another at 1\.\d+ m, 16\.\d+ m less than typed$/);
    expect([pen.type(1800), ...closetOf(pen)]).toEqual([undefined, [1200, 1200, 1800, 1800], []]);
    expect([pen.type(500), pen.areas().length, pen.context.floor.walls[4].start.x]).toEqual([undefined, 1, 1500]);
  });

  test('an untyped earlier wall gives way without a word, and a typed one is named', () => {
    for (const isTyped of [false, true]) {
      const pen = inRoom();
      pen.drag([1000, -50], [1000, 1000]);
      if (isTyped) pen.type(1000);
      pen.wall(0, 1500);
      const { end } = pen.context.floor.walls.at(-1);
      pen.swipe(end, { x: end.x, y: -50 });
      expect([pen.type(1400), pen.areas()[1], strayEnds(pen.context.floor)]).toEqual([
        isTyped ? 'The opposite side was measured as 1.00 m, and is now 1.40 m too.' : undefined,
        2.1,
        [],
      ]);
    }
  });

  test('a partition takes the difference, unless it is typed well short or turned', () => {
    const pen = inRoom();
    pen.drag([2000, -50], [2000, 3050]);
    expect(pen.type(3400)).toBe('The last wall meets another at 3.00 m, 40.0 cm less than typed');
    expect(pen.type(2980)).toBe('The last wall meets another at 3.00 m, 2.0 cm more than typed');
    expect([pen.areas().length, strayEnds(pen.context.floor)]).toEqual([2, []]);
    expect([pen.type(1800), strayEnds(pen.context.floor)]).toEqual([undefined, [{ x: 2000, y: 1800 }]]);
    pen.angle(60);
    expect(lastWallOf(pen.context.draft)).toMatchObject({ length: 1800, angle: 60 });
  });

  test('a wall drawn towards another grows from its free start', () => {
    const pen = inRoom();
    pen.drag([2000, 1000], [2000, -50]);
    expect([pen.type(1750), strayEnds(pen.context.floor)]).toEqual([undefined, [{ x: 2000, y: 1750 }]]);
  });

  test('a room added to any side of a house has its typed sizes, from a corner or a T', () => {
    const starts = [
      [0, 4050, 300],
      [90, 3000, 3050],
      [180, -50, 2700],
      [270, 500, -50],
      [0, 4050, -50],
      [270, -50, -50],
    ];
    for (const [heading, x, y] of starts) {
      for (const isBroken of [false, true]) {
        const pen = inRoom();
        [2500, 2000, 2500].forEach((length, i) => {
          expect(pen.wall(heading + 90 * i, length, i ? undefined : { x, y })).toBeUndefined();
          if (isBroken) pen.finish();
        });
        expect([pen.areas(), strayEnds(pen.context.floor)]).toEqual([[12, 5], []]);
      }
    }
  });
});
