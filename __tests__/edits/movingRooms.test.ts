/** A room is a thing that you can pick up. */
import { roomCentre } from '@/core/drawing/annotations';
import { boxAround, boxCentre, boxCorners, joinAll } from '@/core/geometry/box';
import { pointAlong } from '@/core/geometry/curve';
import { add, distance, roundPoint, sub } from '@/core/geometry/vector';
import { reorientAbout, transformPoint } from '@/core/plan/edits/carry/transform';
import { featureOf } from '@/core/plan/edits/features/feature';
import { addRoom } from '@/core/plan/edits/rooms/addRoom';
import { QUAD_FIGURES, quadFigure, surveyQuad } from '@/core/plan/edits/rooms/outOfSquare';
import { reorientFloor } from '@/core/plan/edits/turnFloor';
import { setRise } from '@/core/plan/edits/walls/curving';
import { LOCKED, OBJECT_LISTS } from '@/core/plan/gate';
import { isMeasured, isOverruled, presentFigure } from '@/core/plan/measured/figures';
import { enclosedRoomAt, outlineArea, roomBox, sidesOf } from '@/core/plan/rooms/shape';
import { pixelUnder } from '@/core/plan/underlayShape';
import { wallsById } from '@/core/plan/walls/bodies';
import { roomBeside } from '@/core/plan/walls/junctions';
import { jambsOf } from '@/core/plan/walls/openingShape';
import { addedFeature } from '@/core/tools/features/featureTools';
import { gate } from '@/core/tools/gate';
import { dragWith, tapWith } from '@/core/tools/registry';
import { copyOfRooms, pasteRooms } from '@/core/tools/rooms/copying';
import { reorientRooms } from '@/core/tools/rooms/moving';
import { SELECTABLES } from '@/core/tools/select/kinds';
import { wallUnder } from '@/core/tools/walls/selection';

import { stubsOf, twinsOf } from '../rules/breaches';
import { generatedFlat } from '../rules/flats';
import { dice } from '../support/dice';
import { contextOf, floorWithWalls, gated, toldOf } from '../support/drawn';
import { gridFloor } from '../support/planDocuments';
import { roomMeasurer } from '../support/roomMeasurer';

const topLeft = (room) => ({ x: roomBox(room).minX, y: roomBox(room).minY });
const selecting = (pen, names) => ({ kind: 'room', ids: names.map((name) => pen.named(name).id) });

/** The outcome of dragging rooms until the first one's top left corner is at a point. */
function dragged(pen, names, [x, y], more = {}, isMoving = false) {
  const room = pen.named(names[0]);
  const from = roomCentre(room);
  const context = contextOf(pen.context.floor, { mmPerPx: 20, selection: selecting(pen, names), ...more });
  return dragWith('select', from, context)(add(from, sub({ x, y }, topLeft(room))), [from], isMoving);
}

const STUDY = { top: 3050, right: 3160, bottom: 3190, left: 3050, diagonal: 4490 };

test.each([
  [STUDY, 9.68, [150, 120]],
  [STUDY, 9.68, [-260, -200]],
  [STUDY, 9.68, [300, -150]],
  [{ ...STUDY, diagonal: 4400 }, 9.684, [200, 100]],
])('a study out of square, drawn apart, drops into the corner between hall and kitchen', (survey, area, miss) => {
  const pen = roomMeasurer();
  pen.room('Hall', [0, 0], [1200, 5600], 1200, 5630);
  pen.room('Kitchen', [1300, 0], [4300, 2500], 3050, 2480);
  pen.room('Study', [9000, 3000], [12_000, 6000]);
  pen.make({
    floor: surveyQuad(pen.context.floor, pen.named('Study'), survey, 'metric'),
    own: [pen.named('Study').id],
  });

  expect(pen.make(dragged(pen, ['Study'], [1300 + miss[0], 2580 + miss[1]]))).toBe('');
  const { floor } = pen.context;
  expect(pen.sizes()).toEqual({ Hall: [1200, 5630], Kitchen: [3050, 2480], Study: expect.closeTo(area, 1.7) });
  expect(topLeft(pen.named('Study'))).toEqual({ x: 1300, y: 2580 });
  expect(floor.walls.some(({ taper }) => taper)).toBe(true);
  expect([twinsOf(floor), stubsOf(floor)]).toEqual([[], []]);
  for (const figure of QUAD_FIGURES)
    expect(quadFigure(floor, pen.named('Study'), figure)).toEqual({ mm: survey[figure], isMeasured: true });

  const sizes = pen.sizes();
  expect(pen.make(dragged(pen, ['Study'], [9000, 9000]))).toBe('');
  expect(pen.sizes()).toEqual({ ...sizes, Study: expect.closeTo(sizes.Study, 2) });
  expect(pen.context.floor.walls.filter(({ taper }) => taper)).toEqual([]);
});

test.each([-50, -30, 0, 30, 50])('a room %d mm wider than a gap fits it, by the partitions', (more) => {
  const pen = roomMeasurer();
  pen.room('Left', [0, 0], [3000, 3000], 3000, 3000);
  pen.room('Right', [5200, 0], [8200, 3000], 3000, 3000);
  pen.room('Bath', [0, 6000], [2000, 9000], 2000 + more, 3000);
  const sizes = pen.sizes();
  pen.make(dragged(pen, ['Bath'], [3170, 130]));
  expect(pen.sizes()).toEqual(sizes);
  expect(topLeft(pen.named('Bath')).y).toBe(0);
  const upright = pen.context.floor.walls.filter(({ start, end }) => start.x === end.x);
  expect(upright.map(({ thickness }) => thickness).sort()).toEqual([100, 100, 100, 100 - more].sort());
});

test('a drop onto another room is refused, and the preview says so', () => {
  const pen = roomMeasurer();
  pen.room('Hall', [0, 0], [4000, 4000]);
  pen.room('Bath', [6000, 0], [8000, 2000]);
  const text = 'That would put Bath on Hall';
  expect(dragged(pen, ['Bath'], [1000, 1000]).floor).toEqual({ refusal: text });
  expect(dragged(pen, ['Bath'], [1000, 1000], {}, true).marks).toContainEqual(expect.objectContaining({ text }));
});

/** Two rooms side by side, with a door that opens into Bath, and something of every kind in Bath. */
function furnishedPair() {
  const pen = roomMeasurer();
  pen.room('Hall', [0, 0], [2000, 5000], 2000, 5000);
  pen.room('Bath', [2100, 0], [5100, 2000], 3000, 2000);
  pen.apply(tapWith('opening', { x: 2110, y: 700 }, pen.context));
  pen.apply(tapWith('opening', { x: 1990, y: 4000 }, pen.context));
  const { floor } = pen.context;
  const [at, ids] = [
    { x: 4000, y: 1000 },
    { floorId: floor.id, hue: 220 },
  ];
  const zone = addRoom(floor, boxCorners(boxAround(at, 400)), null, 'zone').floor;
  const desk = { catalogKey: 'desk', width: 600, depth: 400, height: 700, mirrored: false, seats: null, legs: null };
  pen.make({
    ...zone,
    furniture: [{ ...ids, ...desk, x: 4700, y: 200, id: 'desk', rotation: 0, label: '' }],
    notes: [{ ...ids, id: 'note', kind: 'text', points: [at], text: 'Damp' }],
    measurements: [
      { floorId: floor.id, id: 'tape', a: { x: 2100, y: 1500 }, b: { x: 5100, y: 1500 }, source: 'manual' },
    ],
  });
  return pen;
}

/** Where each door's hinge is, and the room that it opens into. */
const doorsOf = (floor) =>
  floor.openings.map((door) => {
    const wall = wallsById(floor.walls).get(door.wallId);
    const hinge = roundPoint(pointAlong(wall, jambsOf(door)[door.swing === 'left' ? 0 : 1]));
    return {
      id: door.id,
      hinge,
      into: roomBeside(floor, wall, door.offsetAlongWall, door.side === 'left' ? 1 : -1)?.name,
    };
  });

test('a room that is pulled away takes all that is in it, and the door that opens into it', () => {
  const pen = furnishedPair();
  const [before, sizes, by] = [pen.context.floor, pen.sizes(), { x: 5000, y: 3000 }];
  expect(pen.make(dragged(pen, ['Bath'], [7100, 3000]))).toBe('');
  const { floor } = pen.context;
  expect(pen.sizes()).toEqual(sizes);
  expect([floor.walls.length, stubsOf(floor)]).toEqual([8, []]);
  const [bathDoor, hallDoor] = doorsOf(before);
  expect(doorsOf(floor)).toEqual([hallDoor, { ...bathDoor, into: 'Bath', hinge: add(bathDoor.hinge, by) }]);
  expect(floor.furniture[0]).toMatchObject(add(before.furniture[0], by));
  expect(floor.notes[0].points).toEqual([add(before.notes[0].points[0], by)]);
  expect(floor.measurements[0].a).toEqual(add(before.measurements[0].a, by));
  expect(topLeft(pen.named('Zone 1'))).toEqual({ x: 8600, y: 3600 });
  expect(sidesOf(pen.named('Bath')).every((side) => isMeasured(floor, side, pen.named('Bath')))).toBe(true);
});

test('a room taken from the middle leaves a gap that is not counted, and goes back into it', () => {
  const start = floorWithWalls(gridFloor(3).walls);
  const pen = roomMeasurer({ floor: start });
  const { name } = enclosedRoomAt(start, boxCentre(joinAll(start.rooms.map(roomBox))));
  const [sizes, { x, y }] = [pen.sizes(), topLeft(pen.named(name))];
  expect(pen.make(dragged(pen, [name], [30_000, 0]))).toContain('The walls now enclose Gap');
  expect(pen.named('Gap').excluded).toBe(true);
  pen.make(dragged(pen, [name], [x + 140, y - 90]));
  expect(pen.sizes()).toEqual(sizes);
  expect(twinsOf(pen.context.floor)).toEqual([]);
});

test('a doorway that was drawn in both rooms becomes one', () => {
  const pen = roomMeasurer();
  pen.room('Hall', [0, 0], [2000, 3000]);
  pen.room('Bath', [5000, 0], [7000, 3000]);
  for (const x of [1990, 5010]) pen.apply(tapWith('opening', { x, y: 1500 }, pen.context));
  expect(pen.apply(dragged(pen, ['Bath'], [2150, 40])).notice).toContain('now share one');
  expect(doorsOf(pen.context.floor)).toMatchObject([{ into: 'Hall' }]);
});

test('Several gathers rooms by tap and box, and they move and are deleted together', () => {
  const pen = furnishedPair();
  const many = (selection) => contextOf(pen.context.floor, { selection, options: { selectMany: true } });
  const hall = selecting(pen, ['Hall']);
  expect(tapWith('select', { x: 3300, y: 400 }, many(hall)).selection).toEqual(selecting(pen, ['Hall', 'Bath']));
  const boxed = dragWith('select', { x: 6000, y: -900 }, many(hall))({ x: 1800, y: 2500 }, []).selection;
  expect(boxed.ids.sort()).toEqual(selecting(pen, ['Hall', 'Bath', 'Zone 1']).ids.sort());

  const wallCount = pen.context.floor.walls.length;
  pen.make(dragged(pen, ['Hall', 'Bath'], [-3000, 1000]));
  expect([topLeft(pen.named('Bath')), pen.context.floor.walls.length]).toEqual([{ x: -900, y: 1000 }, wallCount]);
  pen.make(SELECTABLES.room.remove(boxed, pen.context.floor));
  expect(pen.context.floor).toMatchObject({ walls: [], rooms: [], openings: [] });
});

describe.each(['turn', 'mirror'] as const)('a %s', (how) => {
  const areas = (floor) => Object.fromEntries(floor.rooms.map((room) => [room.id, outlineArea(room)]));

  test('of a floor changes no area, and keeps each door hung as it was, on walls of odd thickness too', () => {
    for (let seed = 1; seed <= 12; seed++) {
      const [before, middle] = [generatedFlat(dice(seed)), { x: 333.5, y: 777 }];
      const edit = reorientFloor(before, how, middle);
      const after = gated(before, edit);
      expect([areas(after), toldOf(before, edit)]).toEqual([areas(before), '']);
      expect(after.measured.map((each) => presentFigure(after, each))).toEqual(before.measured.map(({ mm }) => mm));
      doorsOf(before).forEach(({ hinge, into }, i) => {
        expect(doorsOf(after)[i].into).toBe(into);
        expect(distance(doorsOf(after)[i].hinge, transformPoint(reorientAbout(how, middle), hinge))).toBeLessThan(2);
      });
    }
  });

  test('of a room keeps its bay, chimney breast, cut corner and measured curve', () => {
    const pen = roomMeasurer();
    pen.room('Living', [0, 0], [6000, 5000], 6000, 5000);
    pen.make(addedFeature(pen.context.floor, pen.select(2000, 1), 'bay'));
    pen.make(addedFeature(pen.context.floor, pen.select(1, 2000), 'projection'));
    pen.make(addedFeature(pen.context.floor, pen.select(500, 4999), 'cut'));
    const east = wallUnder(pen.context.floor, { x: 6000, y: 2500 }, 50);
    pen.make(setRise(pen.context.floor, east, -1, 400));
    const summary = (floor) => ({
      area: Math.round(outlineArea(floor.rooms[0]) / 1e4),
      features: floor.walls
        .flatMap((wall) => featureOf(floor, wall) ?? [])
        .map(({ kind, sizes }) => `${kind} ${sizes.front}`)
        .sort(),
      figures: floor.measured.map((each) => [each.kind, isOverruled(floor, each)]),
    });
    const before = summary(pen.context.floor);
    expect(before.features).toHaveLength(5);
    expect(pen.make(reorientRooms(pen.context.floor, [pen.named('Living').id], how))).toBe('');
    expect(summary(pen.context.floor)).toEqual(before);
  });

  test('keeps a zone’s typed width and depth', () => {
    const pen = roomMeasurer({ options: { roomWalls: false } });
    pen.room('Balcony', [0, 0], [3000, 1500], 2680, 1320);
    pen.make(reorientRooms(pen.context.floor, [pen.named('Balcony').id], how));
    const { floor } = pen.context;
    expect(pen.sizes().Balcony).toEqual(how === 'turn' ? [1320, 2680] : [2680, 1320]);
    expect(floor.measured.map((each) => presentFigure(floor, each))).toEqual([2680, 1320]);
  });
});

test('a room is mirrored between its neighbours, and set aside when a turn leaves it no place', () => {
  const pen = furnishedPair();
  const [sizes, ids] = [pen.sizes(), [pen.named('Hall').id]];
  expect(pen.apply(reorientRooms(pen.context.floor, ids, 'mirror')).notice).toBeUndefined();
  expect([pen.sizes(), topLeft(pen.named('Hall'))]).toEqual([sizes, { x: 0, y: 0 }]);
  expect(pen.apply(reorientRooms(pen.context.floor, ids, 'turn')).notice).toContain('set aside');
  expect(pen.sizes()).toEqual({ ...sizes, Hall: [5000, 2000] });
});

test('an underlay turns with its floor', () => {
  const underlay = {
    pxPerMm: 0.1,
    offset: { x: -500, y: -300 },
    rotation: 3,
    widthPx: 800,
    heightPx: 600,
    drawnBefore: [],
  };
  const before = { ...furnishedPair().context.floor, underlay };
  const after = gated(before, reorientFloor(before, 'turn', { x: 1000, y: 2000 }));
  const [was, now] = [before, after].map((floor) => pixelUnder(floor.underlay, floor.furniture[0]));
  expect(distance(was, now)).toBeLessThan(0.1);
});

test('a copy has its own ids and name, and goes to the same place on a floor where that is free', () => {
  const pen = furnishedPair();
  const source = pen.context.floor;
  const copy = copyOfRooms(source, [pen.named('Bath').id]);
  pen.apply(pasteRooms(pen.context, copy));
  const { floor } = pen.context;
  expect(pen.sizes()).toMatchObject({ Bath: [3000, 2000], 'Bath 2': [3000, 2000], 'Zone 2': [800, 800] });
  const ids = OBJECT_LISTS.flatMap((list) => floor[list].map(({ id }) => id));
  expect(new Set(ids).size).toBe(ids.length);
  expect(doorsOf(floor).map(({ into }) => into)).toEqual(['Bath', 'Hall', 'Bath 2']);

  const empty = floorWithWalls([]);
  const upstairs = gated(empty, pasteRooms(contextOf(empty), copy));
  expect(upstairs.rooms[0]).toMatchObject({ name: 'Bath', floorId: empty.id, polygon: pen.named('Bath').polygon });
  expect([upstairs.furniture.length, upstairs.measured.length]).toEqual([1, 2]);
});

test('Lock blocks every way of moving a room', () => {
  const pen = furnishedPair();
  const { floor } = pen.context;
  const { ids } = selecting(pen, ['Bath']);
  const proposals = [
    dragged(pen, ['Bath'], [9000, 0], { locked: true }, true).floor,
    reorientRooms(floor, ids, 'turn').floor,
    pasteRooms(pen.context, copyOfRooms(floor, ids)).floor,
    reorientFloor(floor, 'mirror', { x: 0, y: 0 }),
  ];
  for (const proposal of proposals) expect(gate(floor, proposal, true, 'metric')).toBe(LOCKED);
});

test('a neighbour that has lost a wall keeps the others', () => {
  const pen = furnishedPair();
  pen.make(SELECTABLES.wall.remove(pen.select(5099, 1000), pen.context.floor));
  pen.make(dragged(pen, ['Hall'], [-6000, 0]));
  for (const [x, y] of [
    [2090, 1000],
    [3000, -10],
    [3000, 2010],
  ])
    expect(wallUnder(pen.context.floor, { x, y }, 5)).toBeTruthy();
});
