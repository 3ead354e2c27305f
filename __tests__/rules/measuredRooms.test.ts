/** What was measured stays measured: each case is a kind of edit that could change a room unseen. */
import { shiftRing } from '@/core/geometry/polygon';
import { add } from '@/core/geometry/vector';
import { pickById } from '@/core/plan/changes';
import { moveWalls } from '@/core/plan/edits/walls/moveWalls';
import { reachesOf, withReach } from '@/core/plan/edits/walls/partitions';
import { setOuterThickness, setThickness } from '@/core/plan/edits/walls/thickness';
import { LOCKED } from '@/core/plan/gate';
import { isMeasured, measuredOfRoom, withoutFigures } from '@/core/plan/measured/figures';
import { rectangleSides } from '@/core/plan/rooms/shape';
import { faceLength, roomFaces } from '@/core/plan/walls/faces';
import { dragWith, tapWith } from '@/core/tools/registry';
import { overruledMarks } from '@/core/tools/report';
import { SELECTABLES } from '@/core/tools/select/kinds';
import { typedLength, typedRoomSize, typedSide, typedThickness } from '@/core/tools/walls/selection';

import { stubsOf } from './breaches';
import { furnished } from './flats';
import { ORDERS, permutations, tapedFlat } from './tapedFlat';
import { areas, roomAt, twoRooms, wallAt } from '../edits/floors';
import { dice } from '../support/dice';
import { floorWithWalls, gated, toldOf } from '../support/drawn';
import { roomWalls, segment, wallLoop } from '../support/planDocuments';
import { roomMeasurer } from '../support/roomMeasurer';

function twoTyped(depth = 3000) {
  const pen = roomMeasurer();
  pen.room('A', [0, 0], [4000, 3000], 4000, 3000);
  pen.room('B', [4100, 0], [7000, 3000], 2500, depth);
  return pen;
}

describe('rough gives way to measured', () => {
  test.each([50, 115, 240])('two typed rooms keep their sizes when their partition is %i mm', (mm) => {
    const pen = twoTyped();
    const told = pen.make(typedThickness(pen.context.floor, pen.select(4050, 1500), mm));
    expect([told, pen.sizes(), wallAt(pen.context.floor, 4050, 1500).thickness]).toEqual([
      '',
      { A: [4000, 3000], B: [2500, 3000] },
      mm,
    ]);
  });

  test.each([2000, 2980, 3000, 4500])('in a typed room that is split, a width of %i moves the partition', (mm) => {
    const pen = roomMeasurer();
    pen.room('Left', [0, 0], [6000, 4000], 6000, 4000);
    pen.apply(dragWith('wall', { x: 3000, y: -50 }, pen.context)({ x: 3000, y: 4050 }, []));
    const [left, right] = [1000, 5000].map((x) => roomAt(pen.context.floor, x, 1000).name);
    expect(pen.size(left, 'width', mm)).toContain(`${right} is now`);
    expect(pen.sizes()).toEqual({ [left]: [mm, 4000], [right]: [5900 - mm, 4000] });
    expect(
      [left, right].map((name) =>
        isMeasured(pen.context.floor, rectangleSides(pen.named(name)).depth, pen.named(name)),
      ),
    ).toEqual([true, true]);
  });

  test('each typed side of an L holds, in any order', () => {
    const typed = [4100, 1420, 2780, 2780];
    for (const order of permutations([0, 1, 2, 3])) {
      const pen = roomMeasurer();
      [
        [0, 0],
        [3000, 0],
        [3000, 2000],
        [6000, 2000],
        [6000, 4000],
        [0, 4000],
        [0, 0],
      ].forEach((at) => pen.tap(...at));
      pen.name('L');
      const sides = () => roomFaces(pen.named('L'));
      for (const i of order) expect(pen.make(typedSide(pen.context.floor, sides()[i], typed[i], 'metric'))).toBe('');
      expect(sides().map(faceLength)).toEqual([...typed, 6880, 4200]);
    }
  });

  test('a room beside three stacked ones takes a new depth without a notch, under thick outer walls', () => {
    const pen = roomMeasurer();
    pen.room('Living', [0, 0], [5200, 4100], 5200, 4100);
    pen.room('Bedroom', [5300, 0], [8300, 2000], 3000, 2000);
    pen.room('Hall', [5300, 2100], [8300, 3100], 3000, 1000);
    pen.room('Bathroom', [5300, 3200], [8300, 5000], 3000, 1800);
    pen.make(setOuterThickness(pen.context.floor, 300));
    for (const depth of [4700, 5600, 2500, 4100]) {
      expect(pen.size('Living', 'depth', depth)).toBe('');
      expect(pen.sizes()).toEqual({
        Living: [5200, depth],
        Bedroom: [3000, 2000],
        Hall: [3000, 1000],
        Bathroom: [3000, 1800],
      });
    }
  });

  test('a bay goes with its wall', () => {
    const bay = [
      [0, 0],
      [5000, 0],
      [5000, 4000],
      [3500, 4000],
      [3000, 4600],
      [2000, 4600],
      [1500, 4000],
      [0, 4000],
    ];
    const pen = roomMeasurer({ floor: floorWithWalls(wallLoop(bay)) });
    const lengths = () => roomFaces(pen.context.floor.rooms[0]).map(faceLength);
    const before = lengths();
    pen.length(45, 2000, 4300);
    expect(lengths()).toEqual(before.map((mm, i) => (i === 1 || i === 7 ? 4300 : mm)));
  });

  test.each([2940, 3000, 3030, 3060])('a joint at %i beside a T leaves two rectangles', (x) => {
    const walls = [
      segment(0, 0, x, 0),
      segment(x, 0, 6000, 0),
      segment(6000, 0, 6000, 4000),
      segment(6000, 4000, 0, 4000),
      segment(0, 4000, 0, 0),
      segment(3000, 0, 3000, 4000),
    ];
    for (const [mm, flipped] of [
      [2500, false],
      [2500, true],
      [3400, true],
    ]) {
      const pen = roomMeasurer({ floor: floorWithWalls(walls) });
      pen.make(typedLength(pen.context.floor, { ...pen.select(4500, 45), flipped }, mm, 'metric'));
      expect(Object.values(pen.sizes())).toEqual([
        [2900, 3900],
        [mm, 3900],
      ]);
    }
  });

  test('a typed length on a hundred crossing walls reads back', () => {
    const walls = Array.from({ length: 50 }, (_, i) => [
      segment(i * 2000, -300, i * 2000, 98_300),
      segment(-300, i * 2000, 98_300, i * 2000),
    ]).flat();
    const floor = floorWithWalls(walls);
    const { id } = roomAt(floor, 41_000, 41_000);
    const after = gated(floor, typedRoomSize(floor, roomAt(floor, 41_000, 41_000), 'width', 2200));
    expect(areas(after).filter((area) => area !== 3.61)).toEqual([4.18]);
    expect(faceLength(rectangleSides(pickById(after.rooms, [id])[0]).width)).toBe(2200);
  });
});

describe('the newest figure wins', () => {
  test('the loser is named and stays marked until it is typed again or released', () => {
    const pen = twoTyped();
    expect(pen.dragWall(4010, 1500, { x: 500, y: 0 })).toBe(
      'A: the measured 4.00 m is now 4.50 m. B: the measured 2.50 m is now 2.00 m.',
    );
    const marked = () => overruledMarks(pen.context).flatMap(({ text }) => text ?? []);
    expect(marked()).toEqual(['Measured 4.00 m', 'Measured 2.50 m']);
    pen.size('A', 'width', 4500);
    pen.make(withoutFigures(pen.context.floor, measuredOfRoom(pen.context.floor, pen.named('B'))));
    expect([marked(), pen.sizes()]).toEqual([[], { A: [4500, 3000], B: [2000, 3000] }]);
  });

  test('a retyped side corrects both, and the opposite can be kept instead', () => {
    const pen = twoTyped();
    const outcome = typedLength(pen.context.floor, pen.select(2000, 3005), 4100, 'metric');
    pen.make(outcome);
    expect([outcome.notice, pen.sizes().A]).toEqual([
      'The opposite side was measured as 4.00 m, and is now 4.10 m too.',
      [4100, 3000],
    ]);
    expect(pen.make({ floor: outcome.offer.edit(pen.context.floor), own: outcome.own })).toBe('');
    const [top, , bottom] = roomFaces(pen.named('A')).map(faceLength);
    expect([top, bottom, pen.sizes().B]).toEqual([4000, 4100, [2500, 3000]]);
  });
});

describe('nothing else changes unseen', () => {
  test.each([500, 1000, 1500, 3000])(
    'the room above stays closed when the wall below it is dragged %i to the left',
    (mm) => {
      const pen = roomMeasurer();
      pen.room('Lower', [0, 0], [4000, 3000]);
      pen.room('Upper', [0, -100], [3000, -2600]);
      pen.dragWall(4010, 1500, { x: -mm, y: 0 });
      expect([pen.sizes(), stubsOf(pen.context.floor)]).toEqual([
        { Lower: [4000 - mm, 3000], Upper: [3000, 2500] },
        [],
      ]);
    },
  );

  test.each([
    [4210, -260],
    [4130, -260],
    [4000, -130],
  ])('a balcony whose wall ends at %i, %i stays closed when the house’s walls are thinned', (x, y) => {
    const balcony = [segment(x, y, x, -2000), segment(x, -2000, 1000, -2000), segment(1000, -2000, 1000, -260)];
    for (const id of ['wall-0', 'wall-1']) {
      const floor = floorWithWalls([...roomWalls(4000, 3000, 260), ...balcony]);
      const after = gated(floor, setThickness(floor, [id], 230));
      expect(areas(after)).toEqual([expect.closeTo(areas(floor)[0], 0), 12]);
    }
  });

  test('a space typed beside a long partition names the rooms that change, and measured ones keep their sizes', () => {
    const walls = [...roomWalls(7000, 6100), segment(3050, -50, 3050, 6150), segment(3050, 3050, 7050, 3050)];
    for (const isTyped of [false, true]) {
      const pen = roomMeasurer({ floor: floorWithWalls(walls) });
      if (isTyped) pen.size('Room 3', 'width', 3900);
      const [left] = reachesOf(pen.context.floor, pen.context.floor.walls[4], { x: 3050, y: 1000 });
      const told = pen.make({ floor: withReach(pen.context.floor, left, 3400), own: [left.room.id] });
      expect(pen.sizes()['Room 3']).toEqual([isTyped ? 3900 : 3500, 3000]);
      expect(told).toMatch(
        isTyped
          ? /^Room 2 is now 3.50 m × 3.00 m, from 3.90 m × 3.00 m.$/
          : /^Room 2 is now 3.50 m × 3.00 m.*Room 3 is now 3.50 m × 3.00 m/,
      );
    }
  });

  test('a free-standing wall moves without the furniture of the room round it', () => {
    const chair = {
      id: 'chair',
      x: 600,
      y: 600,
      catalogKey: 'chair',
      width: 450,
      depth: 450,
      height: 800,
      rotation: 0,
    };
    const floor = floorWithWalls([...roomWalls(12_000, 12_000), segment(5500, 6000, 6500, 6000)], {
      furniture: [{ ...chair, legs: null, seats: null }],
    });
    const after = gated(floor, moveWalls(floor, [floor.walls[4]], { x: 0, y: 200 }));
    expect([after.walls[4].start.y, after.furniture]).toEqual([6200, floor.furniture]);
  });

  test('a desk goes with its wall, and a wall pushes what stands in its way', () => {
    const desk = (id, x) => ({
      id,
      x,
      y: 1500,
      catalogKey: 'desk',
      width: 600,
      depth: 1200,
      height: 700,
      rotation: 0,
      legs: null,
      seats: null,
    });
    const floor = floorWithWalls(twoRooms(), {
      furniture: [desk('against', 3700), desk('behind', 4500), desk('free', 1000)],
    });
    const [left] = reachesOf(floor, floor.walls[4], { x: 4050, y: 1000 });
    for (const edit of [withReach(floor, left, 4400), moveWalls(floor, [floor.walls[4]], { x: 400, y: 0 })])
      expect(gated(floor, edit).furniture.map(({ x }) => x)).toEqual([4100, 4800, 1000]);
  });

  test('a flat that is boxed and dragged moves whole', () => {
    const roll = dice(7);
    const bare = tapedFlat(ORDERS[0], roll).context.floor;
    const floor = furnished({ ...bare, rooms: bare.rooms.map((room, i) => ({ ...room, excluded: i === 2 })) }, roll);
    const by = { x: 3000, y: 700 };
    const edit = moveWalls(floor, floor.walls, by);
    const after = gated(floor, edit);
    expect(after.rooms).toEqual(floor.rooms.map((room) => ({ ...room, polygon: shiftRing(room.polygon, by) })));
    expect(after.furniture).toEqual(floor.furniture.map((piece) => ({ ...piece, ...add(piece, by) })));
    expect([after.openings, after.measured.length, toldOf(floor, edit)]).toEqual([floor.openings, 8, '']);
  });

  test('a wall of a measured room is dragged only once it is selected', () => {
    const { context } = twoTyped();
    const from = { x: 4050, y: 1500 };
    const idle = { ...context, selection: null };
    expect(dragWith('select', from, idle)).toBeNull();
    expect(dragWith('select', from, { ...idle, locked: true })(from, []).floor).toBe(LOCKED);
    expect(dragWith('select', from, { ...idle, selection: tapWith('select', from, idle).selection })).not.toBeNull();
  });
});

describe('one wall is one wall', () => {
  test('deleting the wall between rooms of unequal depth leaves its outer part', () => {
    const pen = roomMeasurer();
    pen.room('A', [0, 0], [4000, 4100], 4000, 4100);
    pen.room('B', [4100, 0], [7100, 3000], 3000, 3050);
    pen.make(SELECTABLES.wall.remove(pen.select(4050, 1500), pen.context.floor));
    expect(pen.sizes()).toEqual({ A: 25.855 });
  });

  test('twins in a plan are thickened, dragged and deleted as one', () => {
    const twinned = () => roomMeasurer({ floor: floorWithWalls([...twoRooms(), segment(4050, 3050, 4050, 500)]) });
    const [thinned, dragged, deleted] = [twinned(), twinned(), twinned()];
    thinned.make(typedThickness(thinned.context.floor, thinned.select(4010, 1500), 60));
    dragged.dragWall(4010, 1500, { x: 500, y: 0 });
    deleted.make(SELECTABLES.wall.remove(deleted.select(4010, 1500), deleted.context.floor));
    expect([thinned, dragged, deleted].map(({ context }) => areas(context.floor))).toEqual([
      [12.06, 7.56],
      [13.5, 6],
      [19.8],
    ]);
  });
});
