import fc from 'fast-check';

import { turned } from '@/core/furniture/edits/arranging';
import { aligned, spacedEvenly } from '@/core/furniture/edits/lanes';
import { CATALOG } from '@/core/furniture/catalog/entries';
import { collisionOf } from '@/core/furniture/fit/collisions';
import { fitOf } from '@/core/furniture/fit/verdict';
import { inventoryOf, seatCount } from '@/core/furniture/catalog/inventory';
import { usualGaps } from '@/core/furniture/edits/repeat';
import { rotate } from '@/core/geometry/vector';
import { duplicatePieces, repeatPieces } from '@/core/tools/furniture/addPieces';
import { furnitureSelectable } from '@/core/tools/furniture/selectable';
import { ROW_GAPS } from '@/data/catalog/rows';

import { EMPTY, furnished, gapsIn, piece, room, SEEDED, selected } from '../support/furnished';
import { contextOf, gated } from '../support/drawn';

const box = (fields) => piece('plain-rectangle', fields);
const repeat = (floor, columns, rows) =>
  gated(
    floor,
    repeatPieces(contextOf(floor), selected(...floor.furniture).ids, { columns, rows, ...usualGaps(floor.furniture) })
      .floor,
  );
const collisions = (floor) => floor.furniture.filter((each) => collisionOf(floor, each)).length;

describe('repeating', () => {
  test('twenty banquet tables stand 1524 apart and seat 200', () => {
    const floor = repeat(furnished(EMPTY, piece('banquet-round', { width: 1829, depth: 1829 })), 5, 4);
    expect(gapsIn(floor, 6)).toEqual({ front: 1524, back: 1524, left: 1524, right: 1524 });
    expect(inventoryOf(floor.furniture).map(({ name, ids, seats }) => [name, ids.length, seats])).toEqual([
      ['Round banquet table', 20, 200],
    ]);
  });

  test('no piece collides with its copies at the usual gap, at any angle', () => {
    fc.assert(
      fc.property(fc.constantFrom(...CATALOG), fc.integer({ min: 0, max: 359 }), ({ key }, rotation) => {
        expect(collisions(repeat(furnished(EMPTY, piece(key, { rotation })), 3, 2))).toBe(0);
      }),
      SEEDED,
    );
  });

  test('the grid grows into the room', () => {
    const floor = repeat(furnished(room(4000, 3000), box({ x: 3500, y: 2700 })), 4, 5);
    expect(floor.furniture.every(({ x, y }) => x > 0 && x < 4000 && y > 0 && y < 3000)).toBe(true);
  });

  test('everything with a seat leaves a way between its rows, and so do beds, mats and bikes', () => {
    const inRows = CATALOG.filter(({ key }) => seatCount([piece(key)]) || ROW_GAPS.has(key));
    expect(inRows.filter(({ key }) => usualGaps([piece(key)]).rowGap < 457).map(({ key }) => key)).toEqual([]);
    expect(inRows.map(({ key }) => key)).toEqual(expect.arrayContaining([...ROW_GAPS.keys()]));
    expect(usualGaps([piece('banquet-chair')])).toEqual({ columnGap: 60, rowGap: 457 });
  });

  test.each([0, 30])('a block shifts into a hall at %i° from wherever its first table stands', (degrees) => {
    const hall = room(20_000, 15_000, { degrees });
    const spot = fc.record({ x: fc.integer({ min: 1500, max: 18_500 }), y: fc.integer({ min: 1500, max: 13_500 }) });
    const staysInside = fc.property(spot, (at) => {
      const table = piece('banquet-round', { ...rotate(at, degrees), width: 1829, depth: 1829, rotation: degrees });
      const floor = repeat(furnished(hall, table), 5, 4);
      expect([seatCount(floor.furniture), fitOf(floor, floor.furniture, 'metric').tone]).toEqual([200, 'good']);
    });
    fc.assert(staysInside, { ...SEEDED, numRuns: 12, examples: [[{ x: 10_000, y: 7500 }]] });
  });

  test('desks slide along their wall only when the row needs it', () => {
    const office = furnished(room(6000, 5000), piece('desk', { x: 3000, y: 300 }));
    const places = (columns) => repeat(office, columns, 1).furniture.map(({ x, y }) => `${x} ${y}`);
    expect(places(2)).toEqual(['3000 300', '4400 300']);
    expect(places(4)).toEqual(['2300 300', '900 300', '3700 300', '5100 300']);
  });

  test('too few and too many are refused', () => {
    expect(() => repeat(furnished(EMPTY, box()), 1, 1)).toThrow('more than one');
    expect(() => repeat(furnished(EMPTY, box()), 100, 100)).toThrow('at most 2500');
  });

  test('a duplicate takes the free side and the selection', () => {
    const floor = furnished(room(4000, 3000), box({ x: 3500, y: 300, label: 'Chest' }));
    const outcome = duplicatePieces(contextOf(floor), [floor.furniture[0].id]);
    expect(outcome.floor.furniture[1]).toMatchObject({ x: 2500, y: 300, label: 'Chest' });
    expect(outcome.selection).toEqual(selected(outcome.floor.furniture[1]));
  });
});

describe('a group', () => {
  const row = [
    box({ x: 0, y: 0, width: 400 }),
    box({ x: 900, y: 300, width: 1000, depth: 200 }),
    box({ x: 4000, y: -50, width: 600 }),
  ];

  test('aligns by its edges', () =>
    expect(
      aligned(furnished(EMPTY, ...row), row, 'y', 0)
        .sort((a, b) => a.x - b.x)
        .map(({ y }) => y),
    ).toEqual([-50, -250, -50]));

  test('is spaced by equal gaps, with its ends in place', () =>
    expect(spacedEvenly(furnished(EMPTY, ...row), row, 'x').map(({ x }) => x)).toEqual([0, 1950, 4000]));

  test('is back where it was after four quarter turns', () => {
    expect([1, 2, 3, 4].reduce((pieces) => turned(pieces, 90), row)).toEqual(row);
  });

  test('is what a box holds the middles of, and moves as one up to a wall', () => {
    const floor = furnished(
      room(6000, 3000),
      box({ x: 1000, y: 1000 }),
      box({ x: 2500, y: 1500 }),
      box({ x: 5000, y: 1500 }),
    );
    const ids = furnitureSelectable.within({ minX: 900, minY: 900, maxX: 4700, maxY: 2000 }, floor);
    const { furniture } = furnitureSelectable.drag(
      { kind: 'furniture', ids },
      { x: 0, y: 0 },
      contextOf(floor),
    )({ x: 200, y: -670 }, []).floor;
    expect(furniture.map(({ x, y }) => [x, y])).toEqual([
      [1200, 300],
      [2700, 800],
      [5000, 1500],
    ]);
  });

  test('counts an overridden seat number', () =>
    expect(seatCount([piece('dining-table', { seats: 7 }), box()])).toBe(7));
});
