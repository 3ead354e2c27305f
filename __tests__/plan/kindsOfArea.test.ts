import { readdirSync } from 'node:fs';

import { boxAround } from '@/core/geometry/box';
import { traceSpaces } from '@/core/plan/rooms/spaces';
import { readPlanJson, writePlanJson } from '@/core/formats/planJson';
import { blankPlan } from '@/core/plan/blank';
import { outerWalls } from '@/core/plan/rooms/outerWalls';
import { voidsOf } from '@/core/plan/rooms/perimeter';
import { outlineArea } from '@/core/plan/rooms/shape';
import { subtotals, totalArea } from '@/core/plan/rooms/totals';
import { pickedName, pickedUse, typedName } from '@/core/plan/rooms/uses';

import { areasOf, floorWithWalls, gated } from '../support/drawn';
import { estateWalls } from '../support/estates';
import { gridFloor, roomWalls, segment, wallLoop } from '../support/planDocuments';
import { hasShared, readSharedJson, sharedPath } from '../support/shared';

const FOOT = 304.8;
const mm = (feet) => Math.round(feet * FOOT);
const squareFeet = (mm2) => mm2 / FOOT ** 2;

const changed = (floor, index, part) => ({
  ...floor,
  rooms: floor.rooms.with(index, { ...floor.rooms[index], ...part }),
});

function withZone(floor, name, left, top, width, depth) {
  const corners = [0, 1, 2, 3].map((i) => ({ x: left + (i % 3 ? width : 0), y: top + (i > 1 ? depth : 0), bulge: 0 }));
  const zone = {
    ...floor.rooms[0],
    id: name,
    kind: 'zone',
    polygon: corners,
    holes: [],
    excluded: false,
    ...pickedName(name),
  };
  return { ...floor, rooms: [...floor.rooms, zone] };
}

/** A house measured from outside, with a garage built onto its right wall `down` from the top. */
function house(thickness, down) {
  const half = thickness / 2;
  const [right, bottom, porchLeft, porchRight] = [mm(40.2) - half, mm(28.4) - half, mm(12) + half, mm(28.2) - half];
  const [far, top, foot] = [mm(61.7) - half, down + half, down + mm(22.3) - half];
  const loop = (...flat) =>
    wallLoop(
      flat.flatMap((x, i) => (i % 2 ? [] : [[x, flat[i + 1]]])),
      thickness,
    );
  const front = bottom + mm(4);
  const ground = floorWithWalls([
    ...loop(
      half,
      half,
      right,
      half,
      right,
      bottom,
      porchRight,
      bottom,
      porchRight,
      front,
      porchLeft,
      front,
      porchLeft,
      bottom,
      half,
      bottom,
    ),
    ...loop(right, top, far, top, far, foot, right, foot).slice(0, 3),
  ]);
  const upper = floorWithWalls(loop(half, half, right, half, right, bottom, half, bottom));
  return [
    withZone(changed(ground, 1, pickedName('Garage')), 'Porch', mm(11), mm(32.4), mm(18), mm(6)),
    withZone(upper, 'Open to below', thickness, thickness, mm(10), mm(7)),
  ];
}

test.each([
  [114, 0],
  [114, 900],
  [300, 0],
  [300, 900],
])('a house with %i mm walls and its garage %i mm down reads as it was taped from outside', (thickness, down) => {
  const floors = house(thickness, down);
  expect(squareFeet(totalArea(floors, 'outside'))).toBeCloseTo(2278.2, 0);
  expect(subtotals(floors, 'outside').map(({ use, area }) => [use, squareFeet(area)])).toEqual([
    ['outdoor', expect.closeTo(108, 0)],
    ['garage', expect.closeTo(479.5, 0)],
    ['openToBelow', expect.closeTo(70, 0)],
  ]);
});

describe('a room beside a 4 × 3 m living room', () => {
  const pair = floorWithWalls([...roomWalls(6600, 3000), segment(4050, -50, 4050, 3050)]);
  const figures = (floor, use) =>
    ['net', 'inside', 'outside'].map((basis) => +(totalArea([floor], basis, use) / 1e6).toFixed(3));

  test.each([{ use: 'garage' }, { use: 'outdoor' }, { use: 'unfinished' }, { excluded: true }])(
    'adds no wall to it as %j',
    (part) => {
      expect(figures(changed(pair, 1, part))).toEqual([12, 12, 13.44]);
    },
  );

  test('has its own walls in its subtotal, but not the shared one', () => {
    expect(figures(changed(pair, 1, { use: 'garage' }), 'garage')).toEqual([7.5, 7.5, 8.32]);
  });

  test('takes only its floor from the house when it is open to below', () => {
    const floor = changed(pair, 1, { use: 'openToBelow' });
    expect([figures(floor), figures(floor, 'openToBelow')]).toEqual([
      [12, 12.3, 14.26],
      [7.5, 7.5, 7.5],
    ]);
  });

  test('leaves the house a shaft in its corner, a chimney breast inside it, and no pillar in the garden', () => {
    const solid = (...place) => ({ ...segment(...place), isSolid: true });
    const shaft = [segment(-50, 600, 600, 600), segment(600, 600, 600, -50)];
    const floor = floorWithWalls(
      [...pair.walls, ...shaft, solid(1500, 2700, 2900, 2700, 600), solid(1000, -400, 1000, -1400, 1000)].map(
        (wall, i) => ({ ...wall, id: `${i}` }),
      ),
    );
    const garage = floor.rooms.findIndex((room) => outlineArea(room) === 7.5e6);
    const [net, inside, outside] = figures(changed(floor, garage, { use: 'garage' }));
    expect([inside - net, outside]).toEqual([expect.closeTo(0.84, 2), 13.44]);
  });

  test('gives a living zone inside it to the living area', () => {
    const floor = withZone(changed(pair, 1, { use: 'garage' }), 'Study', 5000, 0, 1000, 2000);
    expect([figures(floor), figures(floor, 'garage')]).toEqual([
      [14, 14, 15.44],
      [5.5, 5.5, 6.32],
    ]);
  });
});

test('a name sets the kind, and no typed name puts a room back into the living area', () => {
  const [room] = floorWithWalls(roomWalls(3000, 3000)).rooms;
  const terrace = { ...room, ...typedName(room, ' terrace 2') };
  expect([terrace.use, typedName(terrace, 'Hall'), typedName(room, 'constructor')]).toEqual([
    'outdoor',
    { name: 'Hall' },
    { name: 'constructor' },
  ]);
  expect([pickedName('Hall').use, pickedUse(terrace, 'living')]).toEqual(['living', { use: 'living', hue: room.hue }]);
});

test('kinds and the headline are stored, and a plan without them keeps its total', () => {
  const plan = { ...blankPlan('House'), headline: 'outside', floors: house(114, 0).slice(0, 1) };
  const { plan: read } = readPlanJson(writePlanJson(plan));
  expect([read.headline, read.floors[0].rooms.map(({ use }) => use)]).toEqual([
    'outside',
    ['living', 'garage', 'outdoor'],
  ]);
  const { plan: old } = readPlanJson(writePlanJson(plan).replace(/"(use|headline)":"\w+",/g, ''));
  expect([old.headline, subtotals(old.floors, 'net')]).toEqual(['net', []]);
});

describe('a closet of 0.8 × 0.6 m', () => {
  const closed = floorWithWalls([...roomWalls(4000, 3000), segment(-50, 650, 850, 650), segment(850, 650, 850, -50)]);
  const opened = (kind) => {
    const opening = {
      id: 'door',
      wallId: 'wall-4',
      kind,
      offsetAlongWall: 450,
      width: 600,
      swing: 'left',
      side: 'right',
      leaf: 'single',
    };
    return gated(closed, { ...closed, openings: [opening] });
  };

  test.each(['door', 'other'])('becomes a room with an opening of the kind %s', (kind) => {
    expect(areasOf(opened(kind))).toEqual([11.37, 0.48]);
    expect(areasOf(floorWithWalls(closed.walls, { openings: opened(kind).openings }))).toEqual([11.37, 0.48]);
  });

  test('is a void without one', () => {
    expect([voidsOf(closed).map(outlineArea), voidsOf(opened('door'))]).toEqual([[480_000], []]);
  });

  test('stays a void behind a window', () => expect(areasOf(opened('window'))).toEqual([11.37]));
});

test.each([
  [
    'a grid with a shaft in an inner room',
    [...gridFloor(5).walls, segment(6000, 6600, 6600, 6600), segment(6600, 6600, 6600, 6000)],
  ],
  ['an untidy estate', estateWalls(1, 9, 6)],
])('the voids of %s are those that a trace of every wall finds', (_, walls) => {
  const floor = floorWithWalls(walls);
  const traced = traceSpaces(floor.walls, boxAround({ x: 0, y: 0 }, 60_000))
    .map(outlineArea)
    .filter((area) => area >= 5000 && area < 500_000);
  expect(traced.length).toBeGreaterThan(0);
  expect(voidsOf(floor).map(outlineArea)).toEqual(traced);
});

describe('the outer walls of the floor below', () => {
  const above = (floor) => floorWithWalls(outerWalls(floor, 'above'));
  const outside = (floor) => totalArea([floor], 'outside') / 1e6;

  test('are the house’s, without its garage', () => {
    const [ground] = house(114, 900);
    expect([above(ground).walls.length, above(ground).rooms.length]).toEqual([8, 1]);
    expect(outside(above(ground))).toBeCloseTo(outside(ground), 2);
  });

  test.each([-50, 0])('are cut where they run on along a garage, and meet a wall that ended at y = %i', (y) => {
    const pair = floorWithWalls([
      ...roomWalls(6600, 3000),
      segment(4050, y, 4050, 3000 - y),
      segment(0, 1500, 4000, 1500),
    ]);
    const upper = above(changed(pair, 1, { use: 'garage' }));
    expect([upper.walls.length, areasOf(upper), outside(upper)]).toEqual([4, [12], expect.closeTo(13.44, 3)]);
  });

  for (const file of hasShared ? readdirSync(sharedPath('floors')) : []) {
    test(`close round the same ground on ${file}`, () => {
      const floor = floorWithWalls(readSharedJson('floors', file).walls);
      expect(Math.abs(outside(above(floor)) - outside(floor))).toBeLessThanOrEqual(outside(floor) / 100);
    });
  }
});
