import fc from 'fast-check';

import { aligned, spacedEvenly, turned } from '@/core/furniture/arranging';
import { CATALOG } from '@/core/furniture/catalog';
import { collisionOf } from '@/core/furniture/collisions';
import { inventoryOf, seatCount } from '@/core/furniture/inventory';
import { allListings, filterListings } from '@/core/furniture/listing';
import { usualGaps } from '@/core/furniture/repeat';
import { duplicatePieces, repeatPieces } from '@/core/tools/addPieces';
import { furnitureSelectable } from '@/core/tools/selectables/furniture';

import { EMPTY, furnished, gapsIn, piece, room, SEEDED, selected, template } from '../support/furnished';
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

  test('aligns by its edges', () => expect(aligned(row, 'y', 0).map(({ y }) => y)).toEqual([-50, -250, -50]));

  test('is spaced by equal gaps, with its ends in place', () =>
    expect(spacedEvenly(row, 'x').map(({ x }) => x)).toEqual([0, 1950, 4000]));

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

describe('the catalog’s cards', () => {
  const mine = { ...template('sofa', { width: 1990 }), id: 'mine-1', name: 'Gran’s' };
  const library = { saved: [mine], favourites: ['desk', 'gone'], recents: ['rug', 'mine-1'] };
  const shown = (filter) =>
    filterListings(
      allListings(library.saved),
      { query: '', shelf: 'all', mostWidth: null, mostDepth: null, ...filter },
      library,
      ['base'],
    );
  const keys = (filter) => shown(filter).map(({ key }) => key);

  test('fill the user’s shelves in order', () => {
    expect(['mine', 'favourites', 'recent'].map((shelf) => keys({ shelf }))).toEqual([
      ['mine-1'],
      ['desk'],
      ['rug', 'mine-1'],
    ]);
  });

  test('are searched across shelves, saved pieces by their kind too', () => {
    expect(keys({ shelf: 'kitchen', query: 'couch' })).toEqual(expect.arrayContaining(['sofa', 'mine-1']));
  });

  test('all fit a given size, in a smaller standard size where there is one', () => {
    const fitting = shown({ mostWidth: 1600, mostDepth: 900 });
    expect(fitting.every(({ template: { width, depth } }) => width <= 1600 && depth <= 900)).toBe(true);
    expect(fitting.find(({ key }) => key === 'sofa').template.width).toBe(1524);
  });
});
