import fc from 'fast-check';

import { curveMiddle } from '@/core/geometry/curve';
import { add, distance } from '@/core/geometry/vector';
import { setLength } from '@/core/plan/edits/rooms/surveying';
import { bendFace, radiusOf, riseOf, setRadius, setRise, wholeFace } from '@/core/plan/edits/walls/curving';
import { splitWall } from '@/core/plan/edits/walls/splitJoin';
import { setThickness } from '@/core/plan/edits/walls/thickness';
import { setSpan } from '@/core/plan/edits/walls/typedLength';
import { lengthOn } from '@/core/plan/measured/figures';
import { sidesOf } from '@/core/plan/rooms/shape';
import { faceLength, roomFaces, sideOfFace } from '@/core/plan/walls/faces';
import { bendDrag } from '@/core/tools/walls/drags';
import { lastWallOf } from '@/core/tools/walls/typedWall';

import { areas, faceAt, roomAt, twoRooms, wallAt } from './floors';
import { contextOf, floorWithWalls, gated, toldOf, tryGate } from '../support/drawn';
import { gridFloor, roomWalls, segment, wallLoop } from '../support/planDocuments';
import { coinFlips, sideLengths, size, sorted, surveyor, thicknesses } from '../support/surveyor';

const cornersOf = ({ polygon }) => polygon.map(({ x, y }) => [x, y]).sort();

/** How far the furthest of a room's old corners is from any that it has now. */
const strayed = (before, after) =>
  Math.max(...before.polygon.map((was) => Math.min(...after.polygon.map((now) => distance(was, now)))));

/** An odd thickness puts an arc on half millimetres, so it may read one off. */
const within = (thickness) => (mm) => (thickness % 2 ? expect.closeTo(mm, -0.5) : mm);

const bent = (floor, id, side, bulge) =>
  gated(
    floor,
    bendFace(
      floor,
      floor.walls.find((wall) => wall.id === id),
      side,
      bulge,
    ),
  );

describe.each([100, 115, 240])('a 4 × 3 m room of %i mm walls keeps its corners', (thickness) => {
  const floor = floorWithWalls(roomWalls(4000, 3000, thickness));
  const [top] = floor.walls;
  const corners = cornersOf(floor.rooms[0]);
  const about = within(thickness);

  test.each([300, 914, 1800])('at a rise of %i, and is as it was once straightened', (rise) => {
    const risen = gated(floor, setRise(floor, top, -1, rise));
    expect([cornersOf(risen.rooms[0]), riseOf(risen, risen.walls[0], -1)]).toEqual([corners, about(rise)]);
    expect(bent(risen, top.id, -1, 0).walls).toEqual(floor.walls);
  });

  test('under a half circle typed as a radius', () => {
    const round = gated(floor, setRadius(floor, top, -1, 2000));
    expect([cornersOf(round.rooms[0]), riseOf(round, round.walls[0], -1)]).toEqual([corners, about(2000)]);
  });

  test('where the rise or radius is typed for the outside face', () => {
    const outside = 1;
    const risen = gated(floor, setRise(floor, top, outside, 600));
    expect([cornersOf(risen.rooms[0]), riseOf(risen, risen.walls[0], 1)]).toEqual([corners, about(600)]);
    const round = gated(floor, setRadius(floor, top, outside, 3000));
    expect(cornersOf(round.rooms[0])).toEqual(corners);
    expect(radiusOf(round.walls[0], 1)).toBeCloseTo(3000, -0.7);
  });

  test.each([-800, 600])('when the handle is dragged by %i', (y) => {
    const selection = { kind: 'wall', ids: [top.id], near: { x: 2000, y: 0 } };
    const from = curveMiddle(top);
    const after = gated(floor, bendDrag(selection, from, contextOf(floor))(add(from, { x: 0, y }), []));
    expect([cornersOf(after.rooms[0]), riseOf(after, after.walls[0], -1)]).toEqual([corners, about(Math.abs(y))]);
  });
});

test('between two rooms, the chosen face keeps its corners', () => {
  for (const [floor, x, y] of [
    [floorWithWalls(twoRooms()), 4050, 1500],
    [floorWithWalls(gridFloor(3).walls), 3000, 4500],
    [floorWithWalls(gridFloor(3).walls), 3000, 1500],
  ]) {
    for (const aside of [-1, 1]) {
      const after = gated(
        floor,
        setRise(floor, wallAt(floor, x, y), sideOfFace(wallAt(floor, x, y), faceAt(floor, x + 60 * aside, y)), 700),
      );
      const room = (of) => cornersOf(roomAt(of, x + 1000 * aside, y));
      expect([room(after), areas(after).length]).toEqual([room(floor), areas(floor).length]);
    }
  }
});

test('the outer wall of one room in a row leaves all their corners, there and back', () => {
  const floor = floorWithWalls(gridFloor(3).walls);
  const { id } = wallAt(floor, 4500, 0);
  [900, -600, 1300, 0].reduce((before, bulge) => {
    const after = bent(before, id, 1, bulge);
    expect(after.rooms.map(cornersOf)).toEqual(floor.rooms.map(cornersOf));
    return after;
  }, floor);
});

test.each([
  [100, 600],
  [240, 300],
  [240, 1000],
  [240, -500],
])('a bow in a %i mm wall, rising %i, keeps its width and the wall on either side', (thickness, rise) => {
  const split = [1000, 3000].reduce(
    (floor, x) => gated(floor, splitWall(floor, wallAt(floor, x, -50), { x, y: 0 })),
    floorWithWalls(roomWalls(4000, 3000, thickness)),
  );
  const { id } = wallAt(split, 2000, -50);
  const bay = bent(split, id, -1, rise);
  expect(riseOf(bay, wallAt(bay, 2000, -rise), -1)).toBe(Math.abs(rise));
  expect(
    cornersOf(bay.rooms[0])
      .filter(([, y]) => y === 0)
      .map(([x]) => x),
  ).toEqual([0, 1000, 3000, 4000]);
  expect(bent(bay, id, -1, 0).walls).toEqual(split.walls);
});

test('corners stay through any run of bends, in slanted rooms of unequal walls too', () => {
  const nudge = fc.integer({ min: -500, max: 500 });
  const thickness = fc.constantFrom(100, 115, 240, 365);
  const bend = fc.tuple(fc.nat(3), fc.oneof(fc.constant(0), fc.integer({ min: -400, max: 800 })));
  fc.assert(
    fc.property(
      fc.tuple(nudge, nudge, nudge),
      thickness,
      thickness,
      fc.array(bend, { minLength: 1, maxLength: 4 }),
      ([a, b, c], most, one, bends) => {
        const plain = floorWithWalls(
          wallLoop(
            [
              [0, 0],
              [6000, a],
              [6000 + b, 5000],
              [c, 5000],
            ],
            most,
          ),
        );
        bends.reduce(
          (before, [index, bulge]) => {
            const after = bent(before, `wall-${index}`, -1, bulge);
            expect(areas(after)).toHaveLength(1);
            expect(strayed(before.rooms[0], after.rooms[0])).toBeLessThan(most === one ? 2.5 : 5);
            return after;
          },
          gated(plain, setThickness(plain, ['wall-0'], one)),
        );
      },
    ),
    { seed: 11, numRuns: 150 },
  );
});

describe('with the Wall tool', () => {
  test('an arc has its typed span and rise at any place in a chain, and its neighbours their lengths', () => {
    fc.assert(
      fc.property(
        size,
        size,
        thicknesses,
        fc.nat(3),
        fc.integer({ min: 5, max: 45 }),
        coinFlips,
        (a, b, thickness, place, percent, flips) => {
          const pen = surveyor(thickness);
          const lengths = [a, b, a, b];
          const rise = Math.floor((lengths[place] * percent) / 100);
          lengths.forEach((length, i) => {
            if (flips[i]) pen.finish();
            pen.context.options.arc = i === place;
            expect(pen.wall(90 * i, length)).toBeUndefined();
            if (i !== place) return;
            pen.rise(rise);
            expect(lastWallOf(pen.context.draft)).toEqual({
              length,
              rise: expect.closeTo(rise, -0.5),
              angle: i ? 90 : 0,
            });
          });
          const sides = sidesOf(pen.context.floor.rooms[0]);
          expect(sorted(sides.map(({ start, end }) => Math.round(distance(start, end))))).toEqual(
            sorted(lengths).map(within(thickness)),
          );
          expect(sorted(sides.map(({ bulge }) => bulge))).toEqual([0, 0, 0, expect.closeTo(rise, -0.7)]);
        },
      ),
      { seed: 23, numRuns: 80 },
    );
  });

  test.each([100, 240])('a bow window between two %i mm walls leaves them their typed lengths', (thickness) => {
    const pen = surveyor(thickness);
    pen.wall(270, 3000);
    pen.wall(0, 1000);
    pen.context.options.arc = true;
    pen.wall(0, 2000);
    pen.rise(700);
    pen.context.options.arc = false;
    expect([pen.wall(0, 1100), pen.wall(90, 3000), pen.wall(180, 4100)]).toEqual([undefined, undefined, undefined]);
    const { floor } = pen.context;
    expect(sideLengths(floor.rooms[0])).toEqual(expect.arrayContaining([1000, 1100, 3000, 4100]));
    expect(riseOf(floor, floor.walls[2], -1)).toBe(700);
  });
});

describe('typed curves', () => {
  const first = (floor) => floor.walls[0];
  const flipped = (floor) => bent(floor, 'wall-0', -1, -wholeFace(floor, first(floor), -1).bulge);

  test.each([300, 1000, 1500])('a rise of %i, flipped twice and straightened, leaves the room as it was', (rise) => {
    const floor = floorWithWalls(roomWalls(4000, 3000));
    const twice = flipped(flipped(gated(floor, setRise(floor, first(floor), -1, rise))));
    const straight = gated(twice, setRise(twice, first(twice), -1, 0));
    expect([straight.rooms[0].polygon, straight.measured]).toEqual([floor.rooms[0].polygon, []]);
  });

  test('a curve through another wall is refused', () => {
    for (const [walls, bulge] of [
      [roomWalls(8000, 1500), -2500],
      [[...roomWalls(4000, 3000), segment(-1000, -800, 5000, -800)], 1500],
    ]) {
      const floor = floorWithWalls(walls);
      expect(tryGate(floor, bendFace(floor, first(floor), -1, bulge)).refusal).toMatch(
        /through another wall|leaves no floor/,
      );
    }
  });

  test('the rooms beyond the ends of an arc keep their sizes as its rise changes', () => {
    const floor = floorWithWalls([
      ...roomWalls(6000, 8000),
      segment(-50, 2050, 6050, 2050),
      segment(-50, 6050, 6050, 6050),
      segment(3000, 2050, 3000, 6050),
    ]);
    [400, 1500, -900, 0].reduce((before, bulge) => {
      const after = bent(before, 'wall-6', 1, bulge);
      expect([1000, 7000].map((y) => roomAt(after, 100, y).polygon)).toEqual(
        [1000, 7000].map((y) => roomAt(floor, 100, y).polygon),
      );
      return after;
    }, floor);
  });

  const arcOfRoom = (floor) => roomFaces(floor.rooms[0]).find(({ bulge }) => bulge);
  const figures = (floor) => {
    const arc = arcOfRoom(floor);
    return [Math.round(distance(arc.start, arc.end)), Math.abs(arc.bulge), lengthOn(floor, arc, arc.room)];
  };

  test('a bow takes its span, its rise and its length', () => {
    const split = [1000, 2500].reduce(
      (floor, x) => gated(floor, splitWall(floor, wallAt(floor, x, -50), { x, y: 0 })),
      floorWithWalls(roomWalls(4000, 3000)),
    );
    const bowed = gated(split, setRise(split, wallAt(split, 2000, -50), -1, 500));
    const bay = gated(bowed, setSpan(bowed, arcOfRoom(bowed), 2000));
    expect(figures(bay)).toEqual([2000, 500, 2318]);
    expect(faceLength(faceAt(bay, curveMiddle(arcOfRoom(bay)).x, -490))).toBe(2318);
    expect(figures(gated(bay, setLength(bay, arcOfRoom(bay), 2318)))).toEqual([2000, 500, 2318]);
    const deeper = setLength(bay, arcOfRoom(bay), 2500);
    expect([figures(gated(bay, deeper)), toldOf(bay, deeper)]).toEqual([
      [2000, expect.closeTo(635, -1), 2500],
      expect.stringMatching(/the measured rise of 0.50 m is now 0.63/),
    ]);
  });

  test('so does a round room', () => {
    const round = floorWithWalls([segment(0, 0, 4000, 0, 200, 2000), segment(4000, 0, 0, 0, 200, 2000)]);
    const wider = gated(round, setSpan(round, arcOfRoom(round), 5000));
    expect([figures(wider)[0], areas(wider)]).toEqual([5000, [expect.closeTo(19.63, 1)]]);
    expect(figures(gated(round, setLength(round, arcOfRoom(round), 6283)))[2]).toBe(6283);
    const flatter = gated(round, setRise(round, first(round), -1, 1500));
    expect(riseOf(flatter, first(flatter), -1)).toBe(1500);
  });
});
