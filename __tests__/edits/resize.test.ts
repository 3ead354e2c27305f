import fc from 'fast-check';

import { curveLength, pointAlong } from '@/core/geometry/curve';
import { toVertices } from '@/core/geometry/polygon';
import { rotate, roundPoint } from '@/core/geometry/vector';
import { setLength } from '@/core/plan/edits/rooms/surveying';
import { defaultMovingEnd } from '@/core/plan/edits/walls/faceEnds';
import { lengthOn } from '@/core/plan/measured/figures';
import { roomMaker } from '@/core/plan/rooms/identity';
import { rectangleSides, sidesOf } from '@/core/plan/rooms/shape';
import { faceLength, roomFaces } from '@/core/plan/walls/faces';
import { typedRoomSize } from '@/core/tools/walls/selection';

import { areas, door, faceAt, roomAt, strayEnds, twoRooms } from './floors';
import { floorWithWalls, gated, toldOf, tryGate } from '../support/drawn';
import { gridFloor, roomWalls, segment } from '../support/planDocuments';

const typed = (floor, x, y, length, end?) => gated(floor, setLength(floor, faceAt(floor, x, y), length, end));
const sized = (floor, room, dimension, length) =>
  gated(
    floor,
    typedRoomSize(
      floor,
      floor.rooms.find(({ id }) => id === room.id),
      dimension,
      length,
    ),
  );
const sizeOf = (room) =>
  roomFaces(room)
    .map(faceLength)
    .slice(0, rectangleSides(room) ? 2 : undefined);
const piece = (id, x, y) => ({
  id,
  x,
  y,
  catalogKey: 'desk',
  width: 1000,
  depth: 600,
  height: 700,
  rotation: 0,
  legs: null,
});

describe('typing a length', () => {
  test('a room stays a closed rectangle and keeps its name', () => {
    const floor = floorWithWalls(roomWalls(4000, 3000));
    const after = typed(floor, 2000, 0, 4500);
    expect(areas(after)).toEqual([13.5]);
    expect(after.rooms[0]).toMatchObject({
      id: floor.rooms[0].id,
      name: 'Room 1',
      polygon: [{ x: 0 }, { x: 4500 }, { x: 4500 }, { x: 0 }],
    });
    expect(after.walls[3]).toBe(floor.walls[3]);
  });

  test('either end can move', () => {
    expect(typed(floorWithWalls(roomWalls(4000, 3000)), 2000, 0, 4500, 'start').rooms[0].polygon[0]).toMatchObject({
      x: -500,
      y: 0,
    });
  });

  test('the other room of a flat keeps its size', () => {
    const floor = floorWithWalls(twoRooms());
    expect(areas(typed(floor, 2000, 0, 4500))).toEqual([13.5, 7.5]);
    expect(areas(typed(floor, 2000, 0, 4500, 'end'))).toEqual([13.5, 7.5]);
    expect(areas(typed(floor, 2000, 0, 500, 'end'))).toEqual([1.5, 7.5]);
    expect(areas(sized(floor, floor.rooms[1], 'depth', 3500))).toEqual([12, 8.75]);
  });

  test('the right or bottom end moves, unless only the other one is free', () => {
    const floor = floorWithWalls(twoRooms());
    const moving = (x, y) => faceAt(floor, x, y)[defaultMovingEnd(floor, faceAt(floor, x, y))];
    expect([moving(2000, 0).x, moving(5000, 0).x, moving(0, 1500).y]).toEqual([0, 6600, 3000]);
  });

  test('rooms beyond shift with all that is in them', () => {
    const base = floorWithWalls(twoRooms());
    const zone = roomMaker(base.id, [])(
      {
        polygon: toVertices([
          { x: 5000, y: 0 },
          { x: 6600, y: 0 },
          { x: 6600, y: 900 },
          { x: 5000, y: 900 },
        ]),
        holes: [],
      },
      'zone',
    );
    const floor = {
      ...base,
      rooms: [...base.rooms, zone],
      furniture: [piece('free', 1500, 1500), piece('against', 3500, 1500), piece('beyond', 5500, 1500)],
      openings: [door('wall-0', 1000), door('wall-0', 5500), door('wall-4', 1500)],
      notes: [{ id: 'n', points: [{ x: 5000, y: 2000 }] }],
      measurements: [{ id: 'm', a: { x: 0, y: 100 }, b: { x: 4000, y: 100 } }],
    };
    const after = typed(floor, 2000, 0, 7000, 'end');
    expect(after.furniture.map(({ x }) => x)).toEqual([1500, 6500, 8500]);
    expect(after.openings.map(({ offsetAlongWall }) => offsetAlongWall)).toEqual([1000, 8500, 1500]);
    expect([after.notes[0].points[0].x, after.measurements[0].a.x, after.measurements[0].b.x]).toEqual([8000, 0, 7000]);
    expect(after.rooms.map(({ id, polygon }) => [id, polygon[0].x])).toEqual([
      [base.rooms[0].id, 0],
      [base.rooms[1].id, 7100],
      [zone.id, 8000],
    ]);
  });

  test('a boxed-in room reports the neighbour that had to change', () => {
    const floor = floorWithWalls([
      ...roomWalls(9000, 6000),
      segment(2000, -50, 2000, 6050),
      segment(7000, -50, 7000, 6050),
      segment(2000, 3000, 7000, 3000),
    ]);
    const outcome = typedRoomSize(floor, roomAt(floor, 4000, 1000), 'width', 5500);
    expect(toldOf(floor, outcome)).toBe(
      `${roomAt(floor, 4000, 5000).name} is now 5.50 m × 2.95 m, from 4.90 m × 2.95 m.`,
    );
  });

  test('in a grid only one row shifts', () => {
    const floor = floorWithWalls(gridFloor(4).walls);
    const after = sized(floor, roomAt(floor, 4500, 4500), 'width', 3400);
    expect(areas(after).filter((area) => area !== 8.41)).toEqual([9.86]);
    expect(after.rooms.filter((room) => !floor.rooms.includes(room))).toHaveLength(3);
    expect([after.walls.length, strayEnds(after)]).toEqual([floor.walls.length, []]);
  });

  test('a free-standing wall reads end to end, and an open chain moves along', () => {
    expect(typed(floorWithWalls([segment(0, 0, 3000, 0)]), 1000, 0, 5182).walls[0]).toMatchObject({
      start: { x: 0 },
      end: { x: 5182 },
    });
    const chain = floorWithWalls([
      segment(0, 0, 3000, 0),
      segment(3000, 0, 3000, 2000),
      segment(3000, 2000, 2000, 2000),
    ]);
    expect(typed(chain, 1000, 60, 4000).walls.map(({ start }) => start.x)).toEqual([-1050, 3000, 3000]);
    expect(typed(chain, 1000, 60, 4000, 'end').walls.map(({ end }) => end.x)).toEqual([4050, 4050, 3050]);
  });

  test('an outside face and a curved face take a length', () => {
    expect(areas(typed(floorWithWalls(roomWalls(4000, 3000)), 2000, -150, 5200))).toEqual([15]);
    const bay = floorWithWalls(roomWalls(4000, 3000).map((side, i) => (i ? side : { ...side, bulge: 600 })));
    const [longer] = typed(bay, 2000, -550, 5000).rooms;
    expect(
      sidesOf(longer)
        .filter(({ bulge }) => bulge)
        .map(faceLength),
    ).toEqual([5000]);
    expect(faceLength(faceAt(typed(bay, 2000, 3000, 4500), 2000, 3000))).toBe(4500);
  });

  test('a window slides as its room shrinks, and is refused only when it has no place', () => {
    const floor = floorWithWalls(twoRooms(), { openings: [door('wall-0', 3400)] });
    const [{ offsetAlongWall }] = typed(floor, 2000, 0, 2000, 'end').openings;
    expect(pointAlong(floor.walls[0], offsetAlongWall).x).toBe(1550);
    expect(tryGate(floor, setLength(floor, faceAt(floor, 2000, 0), 800, 'end')).refusal).toMatch(
      /no room for the door/,
    );
  });

  test('it reads back exactly at any thickness and angle', () => {
    const cases = fc.tuple(
      fc.integer({ min: 20, max: 401 }),
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: 600, max: 9000 }),
      fc.nat(3),
    );
    fc.assert(
      fc.property(cases, ([thickness, degrees, length, side]) => {
        const turn = (point) => roundPoint(rotate(point, degrees));
        const floor = floorWithWalls(
          roomWalls(4000, 3000, thickness).map((each) => ({ ...each, start: turn(each.start), end: turn(each.end) })),
        );
        const faces = roomFaces(floor.rooms[0]);
        const after = gated(floor, setLength(floor, faces[side], length));
        const lengths = roomFaces(after.rooms[0]).map((face) => lengthOn(after, face, face.room));
        expect(lengths).toHaveLength(4);
        expect(lengths).toContain(length);
        expect(lengths.some((each) => Math.abs(each - curveLength(faces[(side + 1) % 4])) <= 3)).toBe(true);
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});

describe('a room beside another', () => {
  const depths = [1500, 2950, 2995, 3000, 3005, 3040, 3100, 3160, 4200];
  test.each(depths)('sketched %i deep takes any depth without stubs or slivers', (sketched) => {
    const y = sketched + 50;
    const longer = y >= 3060 ? [segment(4050, 3050, 4050, y)] : [];
    const floor = floorWithWalls([
      ...roomWalls(4000, 3000),
      segment(4050, -50, 6650, -50),
      segment(6650, -50, 6650, y),
      segment(6650, y, 4050, y),
      ...longer,
    ]);
    for (const depth of depths) {
      const after = sized(floor, floor.rooms[1], 'depth', depth);
      expect([depth, after.rooms.map(sizeOf), strayEnds(after)]).toEqual([
        depth,
        [
          [4000, 3000],
          [2500, depth],
        ],
        [],
      ]);
      expect(after.walls.length).toBeLessThanOrEqual(8);
    }
  });
});
