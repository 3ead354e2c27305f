import { mitresInView } from '@/core/drawing/mitresInView';
import { boxAround, growBox } from '@/core/geometry/box';
import { ORIGIN, rotate, roundPoint } from '@/core/geometry/vector';
import { netArea } from '@/core/plan/rooms/areas';
import { grossAreas } from '@/core/plan/rooms/grossAreas';
import { refreshRooms } from '@/core/plan/rooms/findRooms';
import { outlineArea, roomBox } from '@/core/plan/rooms/shape';
import { cornerKey, mitresNear } from '@/core/plan/walls/bodies';

import { floorWithWalls } from '../support/drawn';
import { estateWalls } from '../support/estates';
import { gridFloor } from '../support/planDocuments';

/** Half of the last digit that an area shows. */
const UNSEEN_MM2 = 5000;

const turned = (walls, degrees) =>
  walls.map((wall) => ({
    ...wall,
    start: roundPoint(rotate(wall.start, degrees)),
    end: roundPoint(rotate(wall.end, degrees)),
  }));

test('a turned grid, wide enough to be clipped in strips, has the areas of the upright one', () => {
  // A 3-4-5 turn keeps every corner and face on a whole millimetre.
  const floor = floorWithWalls(turned(gridFloor(16).walls, (Math.atan2(3, 4) * 180) / Math.PI));
  expect(floor.rooms.map(outlineArea)).toEqual(Array(256).fill(2900 ** 2));
  expect(grossAreas(floor).inside / 1e6).toBeCloseTo(47.9 ** 2, 2);
  expect(grossAreas(floor).outside / 1e6).toBeCloseTo(48.1 ** 2, 2);
});

test.each([1, 2, 3, 6])('each room of wide floor %i is the same when traced by itself', (seed) => {
  const floor = floorWithWalls(estateWalls(seed, 16, 6));
  expect(floor.rooms.length).toBeGreaterThan(50);
  for (const room of floor.rooms) {
    const again = refreshRooms(floor, growBox(roomBox(room), -200)).rooms;
    const same = again.find(({ id }) => id === room.id);
    expect([again.length, same.polygon.length, same.holes.length]).toEqual([
      floor.rooms.length,
      room.polygon.length,
      room.holes.length,
    ]);
    expect(Math.abs(outlineArea(same) - outlineArea(room))).toBeLessThan(UNSEEN_MM2);
  }
});

test.each([
  [33, 16, 9],
  [243, 7, 4],
  [603, 7, 4],
])('floor %i, whose outline has hairline jogs, has the same gross areas every way up', (seed, columns, rows) => {
  const [first, ...others] = [0, 90, 180].map((degrees) =>
    floorWithWalls(turned(estateWalls(seed, columns, rows), degrees)),
  );
  expect(grossAreas(first).inside).toBeGreaterThan(netArea(first));
  for (const floor of others)
    for (const key of ['inside', 'outside'])
      expect(Math.abs(grossAreas(floor)[key] / grossAreas(first)[key] - 1)).toBeLessThan(5e-5);
});

test('the mitres in a still view follow walls that are added, removed and thickened', () => {
  const window = boxAround(ORIGIN, 100_000);
  const inOrder = (mitres) => mitres.toSorted((a, b) => cornerKey(a.corner) - cornerKey(b.corner));
  const all = estateWalls(5, 4, 4);
  for (const [i, wall] of all.entries())
    for (const walls of [all.toSpliced(i, 1), all.with(i, { ...wall, thickness: 400 })])
      expect(inOrder(mitresInView(walls, window))).toEqual(inOrder(mitresNear(walls, window)));
});
