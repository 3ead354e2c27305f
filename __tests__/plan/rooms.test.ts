import { readdirSync } from 'node:fs';

import fc from 'fast-check';

import { curveLength, partOf, reversed } from '@/core/geometry/curve';
import { encloses, growRing, shoelace } from '@/core/geometry/polygon';
import { rotate, roundPoint } from '@/core/geometry/vector';
import { netArea, roomArea } from '@/core/plan/rooms/areas';
import { grossAreas } from '@/core/plan/rooms/grossAreas';
import { claimSpace, findRooms } from '@/core/plan/rooms/findRooms';
import { roomHolds } from '@/core/plan/rooms/shape';
import { addRoom } from '@/core/plan/edits/rooms/addRoom';
import { mitresNear } from '@/core/plan/walls/bodies';

import { areasOf, floorWithWalls, gated } from '../support/drawn';
import { segment, wallLoop } from '../support/planDocuments';
import { hasShared, readSharedJson, sharedPath } from '../support/shared';

const box = (width, depth, thickness = 100, x = 0, y = 0) => {
  const [left, top, right, bottom] = [
    x - thickness / 2,
    y - thickness / 2,
    x + width + thickness / 2,
    y + depth + thickness / 2,
  ];
  return wallLoop(
    [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ],
    thickness,
  );
};
const corners = (x, y, width, depth) => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + depth },
  { x, y: y + depth },
];
const withWalls = (floor, walls) => gated(floor, { ...floor, walls });
const named = (floor, names) =>
  gated(floor, { ...floor, rooms: floor.rooms.map((room, i) => ({ ...room, name: names[i] })) });
const listed = (floor) =>
  floor.rooms
    .filter(({ kind }) => kind !== 'merged')
    .map((room) => [room.name, roomArea(floor, room)])
    .sort();

(hasShared ? describe : describe.skip)('reference floors', () => {
  test.each(hasShared ? readdirSync(sharedPath('floors')) : ['none'])('%s', (file) => {
    const { walls, rooms } = readSharedJson('floors', file);
    const floor = floorWithWalls(walls);
    expect(floor.rooms).toHaveLength(rooms.length);
    for (const { at, netAreaM2 } of rooms) {
      const area =
        roomArea(
          floor,
          floor.rooms.find((room) => roomHolds(room, at)),
        ) / 1e6;
      expect(Math.abs(area - netAreaM2)).toBeLessThanOrEqual(Math.max(0.01, netAreaM2 * 0.0005));
    }
  });
});

describe('what encloses a room', () => {
  test('walls that cross and overshoot', () => {
    const walls = [
      segment(-500, 0, 4500, 0),
      segment(-500, 3000, 4500, 3000),
      segment(0, -500, 0, 3500),
      segment(4000, -500, 4000, 3500),
    ];
    expect(areasOf(floorWithWalls(walls))).toEqual([11.31]);
    expect(grossAreas(floorWithWalls(walls)).outside / 1e6).toBeCloseTo(12.71, 3);
  });

  test('walls drawn twice', () =>
    expect(areasOf(floorWithWalls([...box(4000, 3000), ...box(4000, 3000)]))).toEqual([12]));

  test.each([
    [0, 2],
    [2, 2],
    [3, 1],
  ])('a partition %i mm short of a face makes %i rooms', (gap, count) => {
    expect(floorWithWalls([...box(4000, 3000), segment(2000, -50, 2000, 3000 - gap)]).rooms).toHaveLength(count);
  });

  test('a room inside a room is a hole in it', () => {
    expect(areasOf(floorWithWalls([...box(6000, 5000), ...box(1000, 1000, 100, 2000, 2000)]))).toEqual([30 - 1.44, 1]);
  });

  test('a round room is stored as arcs', () => {
    const floor = floorWithWalls([segment(0, 0, 4000, 0, 200, 2000), segment(4000, 0, 0, 0, 200, 2000)]);
    expect(floor.rooms[0].polygon.map(({ bulge }) => Math.round(bulge / 10))).toEqual([190, 190]);
    expect(areasOf(floor)[0]).toBeCloseTo(Math.PI * 1.9 ** 2, 4);
  });

  test('an arc of more than half a circle', () => {
    const floor = floorWithWalls([segment(-1500, 0, 1500, 0, 100, 4500), segment(-1600, 0, 1600, 0)]);
    const [radius, cut] = [2450, 1950];
    const lost = radius ** 2 * Math.acos(cut / radius) - cut * Math.sqrt(radius ** 2 - cut ** 2);
    expect(areasOf(floor)[0]).toBeCloseTo((Math.PI * radius ** 2 - lost) / 1e6, 2);
  });

  test('a hole under half a square metre is a void until it is claimed', () => {
    const floor = floorWithWalls(box(600, 600));
    expect(floor.rooms).toEqual([]);
    expect(claimSpace(floor, { x: 3000, y: 0 })).toBeNull();
    expect(areasOf(findRooms(gated(floor, claimSpace(floor, { x: 300, y: 300 }))))).toEqual([0.36]);
  });

  test('closing a large courtyard with one short wall finds it', () => {
    const open = floorWithWalls([...box(40_000, 30_000).slice(1), segment(-50, -50, 39_000, -50)]);
    expect(
      areasOf(withWalls(open, [...open.walls, { ...open.walls[0], id: 'last', ...segment(39_000, -50, 40_050, -50) }])),
    ).toEqual([1200]);
  });
});

describe('joints', () => {
  const tips = (walls) =>
    mitresNear(floorWithWalls(walls).walls, { minX: -9e3, minY: -9e3, maxX: 9e3, maxY: 9e3 }).flatMap(
      ({ points }) => points,
    );

  test('a 300 mm wall meets a 100 mm wall at their outer faces', () => {
    expect(tips([segment(0, 0, 4000, 0, 300), segment(4000, 0, 4000, 3000)]).map(roundPoint)).toContainEqual({
      x: 4050,
      y: -150,
    });
  });

  test('a sharp corner is bevelled', () => {
    const points = tips([segment(0, 0, 4000, 0), segment(4000, 0, 0, 700)]);
    expect(points).toHaveLength(3);
    expect(encloses(points, { x: 4200, y: -20 })).toBe(false);
  });
});

describe('names follow the floor', () => {
  const partition = { id: 'partition', floorId: 'f', hue: 220, ...segment(5000, -50, 5000, 5050) };

  test('a partition splits a room, and deleting it merges them', () => {
    const whole = floorWithWalls(box(10_000, 5000));
    const split = withWalls(whole, [...whole.walls, partition]);
    expect(netArea(split)).toBe(49.5e6);
    expect(areasOf(withWalls(split, whole.walls))).toEqual([50]);
  });

  test('the larger room names a merge, and both names return with the wall', () => {
    const two = named(floorWithWalls([...box(8000, 5000), partition]), ['Living', 'Study']);
    const one = withWalls(two, two.walls.slice(0, 4));
    expect(listed(one)).toEqual([['Living', 40e6]]);
    expect(listed(withWalls(one, two.walls))).toEqual(listed(two));
  });

  test('an opened room is kept uncounted, and closes again under its name', () => {
    const closed = named(floorWithWalls(box(4000, 3000)), ['Kitchen']);
    const open = withWalls(closed, closed.walls.slice(1));
    expect([listed(open), netArea(open)]).toEqual([[['Kitchen', null]], 0]);
    expect(listed(withWalls(open, closed.walls))).toEqual([['Kitchen', 12e6]]);
  });

  test('a partition moved far swaps no names', () => {
    const two = named(floorWithWalls([...box(12_000, 5000), partition]), ['Small', 'Large']);
    const moved = withWalls(two, [...two.walls.slice(0, 4), { ...partition, ...segment(11_000, -50, 11_000, 5050) }]);
    expect(moved.rooms.find((room) => roomHolds(room, { x: 100, y: 100 })).name).toBe('Small');
  });
});

describe('zones', () => {
  const withZone = (floor, points) => gated(floor, addRoom(floor, points, null, `zone-${floor.rooms.length}`).floor);

  test('a zone comes out of the room under it', () => {
    const floor = withZone(floorWithWalls(box(6000, 5000)), corners(1000, 1000, 2000, 2000));
    expect([areasOf(floor), netArea(floor)]).toEqual([[26, 4], 30e6]);
  });

  test('a zone excludes walls and newer zones', () => {
    const floor = withZone(
      withZone(floorWithWalls(box(6000, 5000)), corners(5000, 0, 2000, 1000)),
      corners(6500, 0, 1000, 1000),
    );
    expect(areasOf(floor)).toEqual([29, 1.4, 1]);
  });

  test('an outline that crosses itself builds no walls and counts for nothing', () => {
    const room = floorWithWalls(box(6000, 5000));
    const floor = gated(
      room,
      addRoom(
        room,
        [
          { x: 0, y: 0 },
          { x: 3000, y: 2000 },
          { x: 3000, y: 0 },
          { x: 0, y: 3000 },
        ],
        100,
        'bow',
      ).floor,
    );
    expect([floor.walls.length, roomArea(floor, floor.rooms[1]), netArea(floor)]).toEqual([4, null, 30e6]);
  });
});

test('gross areas count partitions, then outer walls, and leave out excluded rooms', () => {
  const floor = floorWithWalls([...box(6600, 3000), segment(4050, -50, 4050, 3050)]);
  expect(grossAreas(floor)).toEqual({ inside: 19.8e6, outside: 21.76e6 });
  const less = { ...floor, rooms: floor.rooms.map((room, i) => ({ ...room, excluded: i === 1 })) };
  expect([netArea(less), grossAreas(less)]).toEqual([12e6, { inside: 12e6, outside: 13.44e6 }]);
});

test('a long corridor has its true area to 0.05% at any angle', () => {
  const isTrue = fc.property(fc.integer({ min: 1, max: 179 }), (degrees) => {
    const corners = [
      [0, 0],
      [30_000, 0],
      [30_000, 1300],
      [0, 1300],
    ].map(([x, y]) => roundPoint(rotate({ x, y }, degrees)));
    const area = Math.abs(shoelace(growRing(corners, -50, 10))) / 1e6;
    const [found] = areasOf(floorWithWalls(wallLoop(corners.map(({ x, y }) => [x, y]))));
    expect(Math.abs(found / area - 1)).toBeLessThan(0.0005);
  });
  fc.assert(isTrue, { seed: 4, numRuns: 100 });
});

describe('areas stay the same under', () => {
  const between = (min, max) => fc.integer({ min, max });
  const thickness = fc.constantFrom(70, 100, 115, 240, 365);
  /** A turned shell with one bowed side, cut by slanted or curved partitions. */
  const flats = fc
    .record({
      width: between(7000, 12_000),
      depth: between(4000, 7000),
      turn: between(0, 359),
      bow: fc.constantFrom(0, 700, 1500),
      outer: thickness,
      cuts: fc.array(fc.record({ slant: between(-300, 300), bulge: fc.constantFrom(0, 0, 250), thickness }), {
        maxLength: 2,
      }),
    })
    .map(({ width, depth, turn, bow, outer, cuts }) => {
      const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
      const place = ({ x, y }) => roundPoint({ x: x * cos - y * sin, y: x * sin + y * cos });
      const shell = wallLoop(
        [
          [0, 0],
          [width, 0],
          [width, depth],
          [0, depth],
        ],
        outer,
      ).map((wall, i) => ({ ...wall, bulge: i === 1 ? bow : 0 }));
      const inner = cuts.map((cut, i) =>
        segment(2300 * (i + 1), 0, 2300 * (i + 1) + cut.slant, depth, cut.thickness, cut.bulge),
      );
      return [...shell, ...inner].map((wall) => ({ ...wall, start: place(wall.start), end: place(wall.end) }));
    });
  const mapPoints = (wall, map) => ({ ...wall, start: map(wall.start), end: map(wall.end) });
  const halves = (wall, share) =>
    [
      [0, share],
      [share, 1],
    ]
      .map(([from, to]) => partOf(wall, from * curveLength(wall), to * curveLength(wall)))
      .map((part) => ({ ...wall, ...mapPoints(part, roundPoint), bulge: Math.round(part.bulge) }));

  // Room corners are whole millimetres, and one that rounds the other way is worth a few thousandths of a square metre.
  test.each([
    [
      'moving',
      0.004,
      (walls, n) => walls.map((wall) => mapPoints(wall, ({ x, y }) => ({ x: x + 977 * n, y: y - 313 * n }))),
    ],
    [
      'reordering',
      0.004,
      (walls, n) => [...walls.slice(n % walls.length), ...walls.slice(0, n % walls.length)].reverse(),
    ],
    ['reversing', 0.004, (walls, n) => walls.map((wall, i) => ((n >> i) & 1 ? { ...wall, ...reversed(wall) } : wall))],
    [
      'mirroring',
      0.008,
      (walls) => walls.map((wall) => ({ ...mapPoints(wall, ({ x, y }) => ({ x: 0 - x, y })), bulge: 0 - wall.bulge })),
    ],
    ['splitting', 0.01, (walls, n) => walls.flatMap((wall) => halves(wall, 0.2 + n / 100))],
  ])('%s walls', (_, tolerance, change) => {
    fc.assert(
      fc.property(flats, between(1, 60), (walls, n) => {
        const [before, after] = [walls, change(walls, n)].map((each) => areasOf(floorWithWalls(each)));
        expect([before.length, after.length]).toEqual([walls.length - 3, walls.length - 3]);
        after.forEach((area, i) => expect(Math.abs(area - before[i])).toBeLessThanOrEqual(tolerance));
      }),
      { seed: 27, numRuns: 60 },
    );
  });
});
