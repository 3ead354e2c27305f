import { boxAround } from '@/core/geometry/box';
import { curveLength, distanceTo, pointAlong } from '@/core/geometry/curve';
import { toVertices } from '@/core/geometry/polygon';
import { bendFace, radiusOf, riseOf, setRadius, setRise } from '@/core/plan/edits/walls/curving';
import { angleOf, moveCorner, moveWalls, setAngle } from '@/core/plan/edits/walls/moveWalls';
import { deleteRoom, deleteWalls, joinWalls, splitWall } from '@/core/plan/edits/walls/splitJoin';
import { setOuterThickness, setThickness } from '@/core/plan/edits/walls/thickness';
import { grossAreas } from '@/core/plan/rooms/grossAreas';
import { roomMaker } from '@/core/plan/rooms/identity';
import { mitresNear } from '@/core/plan/walls/bodies';
import { faceLength } from '@/core/plan/walls/faces';
import { typedRoomSize } from '@/core/tools/walls/selection';

import { areas, door, faceAt, referenceFloors, roomAt, strayEnds, twoRooms, wallAt } from './floors';
import { floorWithWalls, gated } from '../support/drawn';
import { gridFloor, roomWalls, segment } from '../support/planDocuments';
import { hasShared } from '../support/shared';

const dragged = (floor, x, y, by) => gated(floor, moveWalls(floor, [wallAt(floor, x, y)], by));
const centres = (floor) =>
  floor.openings.map((o) =>
    pointAlong(
      floor.walls.find(({ id }) => id === o.wallId),
      o.offsetAlongWall,
    ),
  );

function withZone(floor, x1, y1, x2, y2) {
  const polygon = toVertices([
    { x: x1, y: y1 },
    { x: x2, y: y1 },
    { x: x2, y: y2 },
    { x: x1, y: y2 },
  ]);
  return gated(floor, {
    ...floor,
    rooms: [...floor.rooms, roomMaker(floor.id, floor.rooms)({ polygon, holes: [] }, 'zone')],
  });
}

describe('dragging', () => {
  test('a partition trades space, and an outer wall stretches what ends on it', () => {
    const floor = floorWithWalls(twoRooms());
    expect(areas(dragged(floor, 4050, 1500, { x: 500, y: 0 }))).toEqual([13.5, 6]);
    for (const y of [-1000, 1000]) {
      const after = dragged(floor, 2000, -50, { x: 0, y });
      expect([areas(after), strayEnds(after)]).toEqual([y < 0 ? [16, 10] : [8, 5], []]);
    }
  });

  test('a wall that ends on a face stays on that face', () => {
    const floor = floorWithWalls([...roomWalls(6600, 3000), segment(4050, 0, 4050, 3000)]);
    expect(dragged(floor, 2000, -50, { x: 0, y: -700 }).walls[4].start).toEqual({ x: 4050, y: -700 });
  });

  test('one wall of a grid moves alone, inwards or outwards', () => {
    const floor = floorWithWalls(gridFloor(3).walls);
    const changed = (after) => [areas(after).filter((area) => area !== 8.41), strayEnds(after)];
    expect(changed(dragged(floor, 3000, 4500, { x: 1000, y: 0 }))).toEqual([[11.31, 5.51], []]);
    expect(changed(dragged(floor, 0, 4500, { x: -1000, y: 0 }))).toEqual([[11.31], []]);
    expect(changed(dragged(floor, 0, 4500, { x: 1000, y: 0 }))).toEqual([[5.51], []]);
  });

  test('half of a split wall makes a step, and pushing it back removes the step', () => {
    const room = floorWithWalls(roomWalls(4000, 3000));
    const split = gated(room, splitWall(room, room.walls[0], { x: 2050, y: 0 }));
    const stepped = dragged(split, 1000, -50, { x: 0, y: -500 });
    expect([areas(stepped), stepped.walls.length]).toEqual([[13], 6]);
    const flush = dragged(stepped, 1000, -550, { x: 0, y: 500 });
    expect([areas(flush), flush.walls.length]).toEqual([[12], 5]);
    expect(gated(flush, joinWalls(flush, flush.walls[0])).walls).toEqual(room.walls);
  });

  test('a corner takes its walls, and a partition stays attached to a turned or curved wall', () => {
    const floor = floorWithWalls(twoRooms());
    for (const proposed of [
      moveCorner(floor, floor.walls[0], 'end', { x: 7000, y: -900 }),
      bendFace(floor, floor.walls[0], -1, 900),
      bendFace(floor, floor.walls[0], -1, -900),
    ]) {
      const after = gated(floor, proposed);
      expect(areas(after)).toHaveLength(2);
      expect(after.walls[4].start.x).toBe(4050);
      expect(distanceTo(after.walls[0], after.walls[4].start)).toBeLessThan(1);
    }
  });

  test('a zone’s corners follow the face that they lie on, and doors stay put', () => {
    const floor = withZone(
      floorWithWalls(roomWalls(6000, 5000), { openings: [door('wall-0', 3000)] }),
      0,
      0,
      2000,
      2000,
    );
    expect(areas(floor)).toEqual([26, 4]);
    const after = dragged(floor, -50, 2500, { x: -500, y: 0 });
    expect([areas(after), centres(after)]).toEqual([[27.5, 5], centres(floor)]);
    expect(areas(gated(floor, typedRoomSize(floor, floor.rooms[1], 'width', 3000)))).toEqual([24, 6]);
  });
});

describe('curves and angles', () => {
  const floor = floorWithWalls(roomWalls(4000, 3000));
  const [top, face] = [floor.walls[0], -1];

  test('a typed rise and radius are those of the face', () => {
    const risen = gated(floor, setRise(floor, top, face, 500));
    expect([risen.rooms[0].polygon.find(({ bulge }) => bulge).bulge, riseOf(risen, risen.walls[0], -1)]).toEqual([
      500, 500,
    ]);
    expect(gated(risen, setRise(risen, risen.walls[0], face, 0)).walls).toEqual(floor.walls);
    const round = gated(floor, setRadius(floor, top, face, 2500));
    expect(Math.abs(radiusOf(round.walls[0], face) - 2500)).toBeLessThanOrEqual(1);
    expect(setRadius(floor, top, face, 1500).refusal).toMatch(/too small/);
  });

  test('a typed angle swings one end and keeps the length', () => {
    const [turned] = gated(floor, setAngle(floor, top, 'end', 170)).walls;
    expect([angleOf(turned), Math.round(curveLength(turned)), turned.start]).toEqual([170, 4100, top.start]);
  });

  test('an arc splits and joins without changing its room or its window', () => {
    const bay = gated(floor, { ...bendFace(floor, top, face, 800).floor, openings: [door('wall-0', 3500)] });
    const split = gated(bay, splitWall(bay, bay.walls[0], { x: 1500, y: -700 }));
    const whole = gated(split, joinWalls(split, split.walls[1]));
    expect([split.walls.length, whole.walls.length]).toEqual([5, 4]);
    for (const after of [split, whole]) {
      expect(areas(after)).toEqual(areas(bay));
      expect(centres(after)[0].x).toBeCloseTo(centres(bay)[0].x, -0.5);
    }
  });
});

describe('thickness', () => {
  test('outer walls grow outwards', () => {
    const floor = floorWithWalls(roomWalls(4000, 3000));
    const after = gated(floor, setOuterThickness(floor, 300));
    expect(areas(after)).toEqual([12]);
    expect([floor, after].map((each) => Math.round(grossAreas(each).outside / 1e4) / 100)).toEqual([13.44, 16.56]);
  });

  test.each([20, 75, 115, 240, 365])('any outer wall at %i mm leaves the rooms exactly as they were', (thickness) => {
    for (const floor of [floorWithWalls(twoRooms()), floorWithWalls(roomWalls(4000, 3000, 115))]) {
      expect(gated(floor, setOuterThickness(floor, thickness)).rooms).toEqual(floor.rooms);
      for (const id of ['wall-0', 'wall-1', 'wall-2', 'wall-3'])
        expect(gated(floor, setThickness(floor, [id], thickness)).rooms).toEqual(floor.rooms);
    }
  });

  test('a wall that is partly a partition thickens only where it is outer', () => {
    const flat = floorWithWalls(twoRooms());
    const floor = gated(flat, typedRoomSize(flat, flat.rooms[1], 'depth', 4500));
    const after = gated(floor, setOuterThickness(floor, 300));
    expect(after.rooms).toEqual(floor.rooms);
    expect([wallAt(after, 4050, 1500).thickness, wallAt(after, 3950, 4000).thickness]).toEqual([100, 300]);
  });

  test('a partition grows to both sides', () => {
    const floor = floorWithWalls(twoRooms());
    expect(areas(gated(floor, setThickness(floor, ['wall-4'], 300)))).toEqual([11.7, 7.2]);
  });

  test('unequal walls meet at their outer faces', () => {
    const { walls } = floorWithWalls([segment(0, 0, 4000, 0, 300), segment(4000, 0, 4000, 3000)]);
    expect(mitresNear(walls, boxAround({ x: 4000, y: 0 }, 1))[0].points).toContainEqual({ x: 4050, y: -150 });
  });

  (hasShared ? test : test.skip)('the rooms of the real reference floors keep their areas', () => {
    const misses = referenceFloors()
      .filter(([name]) => !name.startsWith('synthetic'))
      .flatMap(([name, floor]) => {
        const after = areas(gated(floor, setOuterThickness(floor, 450)));
        return areas(floor).flatMap((area, i) =>
          Math.abs(area - after[i]) <= 0.011 ? [] : `${name} ${area} ${after[i]}`,
        );
      });
    expect(misses).toEqual([]);
  });
});

describe('deleting', () => {
  test('a partition divides a room, and deleting it gives the room back', () => {
    const hall = floorWithWalls(roomWalls(10000, 5000));
    const divided = gated(hall, {
      ...hall,
      walls: [...hall.walls, { ...hall.walls[0], ...segment(5000, -50, 5000, 5050), id: 'p' }],
    });
    expect(areas(divided)).toEqual([24.75, 24.75]);
    expect(areas(gated(divided, deleteWalls(divided, ['p'])))).toEqual([50]);
  });

  test('a wall drawn again brings back the room’s name', () => {
    const plain = floorWithWalls(roomWalls(4000, 3000));
    const floor = { ...plain, rooms: [{ ...plain.rooms[0], name: 'Kitchen' }] };
    const open = gated(floor, deleteWalls(floor, ['wall-1']));
    expect(areas(open)).toEqual([]);
    expect(gated(open, { ...open, walls: [...open.walls, { ...floor.walls[1], id: 'again' }] }).rooms).toEqual(
      floor.rooms,
    );
  });

  test('a room takes only the stretches of wall that no other room needs', () => {
    const floor = floorWithWalls(twoRooms(), { openings: [door('wall-0', 1000), door('wall-0', 5500)] });
    const after = gated(floor, deleteRoom(floor, floor.rooms[0]));
    expect([after.rooms, after.walls.length, strayEnds(after), centres(after)]).toEqual([
      [floor.rooms[1]],
      4,
      [],
      [centres(floor)[1]],
    ]);
    expect(faceLength(faceAt(after, 5000, -150))).toBe(2700);
  });

  test('a room that others surround is refused', () => {
    const floor = floorWithWalls(gridFloor(3).walls);
    expect(deleteRoom(floor, roomAt(floor, 4500, 4500)).refusal).toMatch(/Leave it out of the totals/);
  });
});
