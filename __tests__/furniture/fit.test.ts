import fc from 'fast-check';

import { collides, collisionOf } from '@/core/furniture/fit/collisions';
import { fitOf } from '@/core/furniture/fit/verdict';
import { withGap } from '@/core/furniture/fit/gaps';
import { SIDES } from '@/core/furniture/sides';
import { rotate, roundPoint } from '@/core/geometry/vector';

import { changed, EMPTY, furnished, gapsIn, piece, room, SEEDED, walled } from '../support/furnished';
import { gated } from '../support/drawn';

const sofa = (fields) => piece('sofa', { width: 2100, depth: 900, ...fields });
const box = (fields) => piece('plain-rectangle', fields);
const withDoor = (floor, fields = {}) =>
  gated(floor, {
    ...floor,
    openings: [
      {
        id: 'door',
        wallId: 'wall-0',
        kind: 'door',
        offsetAlongWall: 1050,
        width: 900,
        swing: 'left',
        side: 'right',
        leaf: 'single',
        ...fields,
      },
    ],
  });

describe('gaps', () => {
  test('run to the wall faces, and stop at a partition', () => {
    const flat = room(7100, 3000);
    const partition = { start: { x: 4050, y: -50 }, end: { x: 4050, y: 3050 }, bulge: 0, thickness: 100 };
    const floor = furnished(walled([...flat.walls, partition]), sofa({ x: 2000, y: 450 }));
    expect(gapsIn(floor)).toEqual({ front: 2100, back: 0, left: 950, right: 950 });
  });

  test('stop at a piece that is only partly in the way, and pass over a rug', () => {
    const floor = furnished(
      room(4000, 3000),
      sofa({ x: 2000, y: 450 }),
      piece('rug', { x: 2000, y: 1800 }),
      box({ x: 3500, y: 2000 }),
    );
    expect(gapsIn(floor).front).toBe(800);
  });

  test('are the table’s own, not its chairs’', () => {
    expect(
      gapsIn(furnished(room(4000, 3000), piece('dining-table', { x: 2000, y: 1500, width: 2000, depth: 1000 }))),
    ).toEqual({
      front: 1000,
      back: 1000,
      left: 1000,
      right: 1000,
    });
  });

  test('reach into the notch of an L', () => {
    const corner = piece('plain-l', { x: 1000, y: 1000, width: 2000, depth: 2000 });
    expect(gapsIn(furnished(EMPTY, corner, box({ x: 1500, y: 1300 })))).toEqual({
      front: 400,
      right: 400,
      back: null,
      left: null,
    });
  });

  test('say by how much a piece runs into a wall, and still see past it', () => {
    expect(gapsIn(furnished(room(4000, 3000), sofa({ x: 2000, y: 400 })))).toEqual({
      front: 2150,
      back: -50,
      left: 950,
      right: 950,
    });
  });

  test('add up to the room with the piece, whatever is odd', () => {
    const size = fc.integer({ min: 300, max: 1500 });
    fc.assert(
      fc.property(
        size,
        size,
        fc.integer({ min: 90, max: 95 }),
        fc.constantFrom(0, 90, 180, 270),
        (width, depth, thickness, rotation) => {
          const { front, back, left, right } = gapsIn(
            furnished(room(3001, 3001, { thickness }), box({ x: 1400, y: 1700, width, depth, rotation })),
          );
          expect([left + width + right, back + depth + front]).toEqual([3001, 3001]);
        },
      ),
      SEEDED,
    );
  });

  test('read back exactly as typed, at any angle', () => {
    const size = fc.integer({ min: 300, max: 1500 });
    const gap = fc.oneof(fc.constant(0), fc.integer({ min: 2, max: 2000 }));
    const turn = fc.oneof(fc.constantFrom(0, 90), fc.integer({ min: 1, max: 359 }));
    const key = fc.constantFrom('plain-rectangle', 'plain-round', 'plain-l');
    fc.assert(
      fc.property(
        key,
        size,
        gap,
        fc.constantFrom(...SIDES),
        turn,
        fc.integer({ min: 90, max: 95 }),
        (catalogKey, width, mm, side, degrees, thickness) => {
          const at = roundPoint(rotate({ x: 2500, y: 2500 }, degrees));
          const floor = furnished(
            room(5000, 5000, { degrees, thickness }),
            piece(catalogKey, { ...at, width, depth: width, rotation: degrees }),
          );
          const after = changed(floor, withGap(floor, floor.furniture[0], side, mm));
          expect(gapsIn(after)[side]).toBe(mm);
          expect(collisionOf(after, after.furniture[0])).toBeNull();
        },
      ),
      SEEDED,
    );
  });

  test('can’t be typed towards nothing', () => {
    const floor = furnished(EMPTY, sofa());
    expect(withGap(floor, floor.furniture[0], 'front', 500)).toEqual({
      refusal: 'Nothing stands on that side to measure from',
    });
  });
});

describe('collisions', () => {
  const lounge = furnished(room(4000, 3000), sofa({ x: 2000, y: 2550, rotation: 180 }));

  test.each([
    ['flush in a corner', box({ x: 500, y: 300 }), null],
    ['1 mm into a wall', box({ x: 499, y: 300 }), 'wall'],
    ['flush with a piece', box({ x: 2000, y: 1800 }), null],
    ['into a piece', box({ x: 2000, y: 1810 }), 'piece'],
    ['a rug under a piece', piece('rug', { x: 2000, y: 2000, width: 2000, depth: 1400 }), null],
    ['a lamp on a sofa', piece('table-lamp', { x: 2000, y: 2500 }), 'piece'],
    ['a wall unit over a piece', piece('wall-unit', { x: 2000, y: 2700 }), null],
    ['a table whose chairs are in the wall', piece('dining-table', { x: 2000, y: 600 }), 'wall'],
  ])('%s', (_, added, expected) => expect(collisionOf(lounge, added)).toBe(expected));

  test('a door sweeps a quarter circle on its own side', () => {
    const stool = (x, y) => box({ x, y, width: 200, depth: 200 });
    expect(collisionOf(withDoor(lounge), stool(700, 720))).toBe('door');
    expect(collisionOf(withDoor(lounge), stool(1350, 800))).toBeNull();
    expect(collisionOf(withDoor(lounge, { side: 'left' }), stool(700, 720))).toBeNull();
  });

  test('remembered answers follow pieces, walls and doors as they change, and Undo', () => {
    const place = fc.record({ x: fc.integer({ min: 0, max: 4000 }), y: fc.integer({ min: 0, max: 3000 }) });
    const step = fc.tuple(fc.constantFrom('piece', 'wall', 'door', 'remove', 'undo'), fc.nat(3), place);
    const start = furnished(
      withDoor(room(4000, 3000)),
      ...[600, 1700, 2800, 3400].map((x) => box({ x, y: x / 2 + 100 })),
    );
    fc.assert(
      fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
        const history = [start];
        for (const [what, index, at] of steps) {
          const floor = history.at(-1);
          const { furniture, walls, openings } = floor;
          const change = {
            piece: { furniture: furniture.map((each, i) => (i === index ? { ...each, ...at } : each)) },
            remove: { furniture: furniture.filter((_, i) => i !== index) },
            wall: { walls: walls.map((wall, i) => (i === index ? { ...wall, end: at } : wall)) },
            door: { openings: [{ ...openings[0], offsetAlongWall: at.x }] },
          }[what];
          const next = change ? { ...floor, ...change } : history[index % history.length];
          history.push(next);
          for (const each of next.furniture) expect(collides(next, each)).toBe(collisionOf(next, each) !== null);
        }
      }),
      { ...SEEDED, numRuns: 60 },
    );
  });
});

describe('free space', () => {
  const verdict = (floor) => fitOf(floor, [floor.furniture[0]], 'metric');
  const desk = piece('desk', { x: 1500, y: 300 });

  test('is tight just under the recommendation', () => {
    expect(verdict(furnished(room(3000, 1514), desk))).toEqual({ tone: 'good', text: 'Desk fits here' });
    expect(verdict(furnished(room(3000, 1513), desk))).toEqual({
      tone: 'warning',
      text: 'Desk fits, but is tight in front (91.3 cm): 91.4 cm is recommended',
    });
  });

  test('has room for a desk’s chair and a bed’s table', () => {
    expect(verdict(furnished(room(3000, 3000), desk, piece('office-chair', { x: 1500, y: 1000 }))).tone).toBe('good');
    const bed = piece('double-bed', { x: 2000, y: 1000, width: 1500, depth: 2000 });
    const table = (y) => box({ x: 1000, y, width: 450, depth: 400 });
    expect(verdict(furnished(room(4000, 4000), bed, table(200))).tone).toBe('good');
    expect(verdict(furnished(room(4000, 4000), bed, table(1400))).text).toMatch(/tight at left/);
  });
});

test('a piece outside the rooms is told so, unless the floor has none', () => {
  const verdict = (floor, ...pieces) => Object.values(fitOf(furnished(floor, ...pieces), pieces, 'metric')).join(': ');
  const [flat, away] = [room(3000, 3000), { x: 9000, y: 0 }];
  expect(verdict(flat, sofa(away))).toBe('warning: Sofa is outside every room');
  expect(verdict(flat, piece('shrub', away))).toBe('good: Shrub is outside every room');
  expect(verdict(EMPTY, sofa(away))).toBe('good: Sofa fits here');
  expect(verdict(flat, sofa(away), box())).toBe('danger: 1 of them runs into something, and 1 is outside every room');
});
