import fc from 'fast-check';

import { thumbnailSvg } from '@/core/drawing/thumbnail';
import { CATALOG } from '@/core/furniture/catalog/entries';
import { collisionOf } from '@/core/furniture/fit/collisions';
import { toPlan } from '@/core/furniture/footprint';
import { filterListings } from '@/core/furniture/catalog/filter';
import { allListings } from '@/core/furniture/catalog/listing';
import { pathData } from '@/core/furniture/symbols/path';
import { withSize } from '@/core/furniture/edits/sizing';
import { symbolOf } from '@/core/furniture/symbols';
import { rotate } from '@/core/geometry/vector';
import { carryPiece, duplicatePieces, placePiece, repeatPieces } from '@/core/tools/furniture/addPieces';

import { depthOutside, subpaths } from '../catalog/measure';
import { dragged, furnished, gapsIn, piece, room, SEEDED, template } from '../support/furnished';
import { ALL_PACKS, contextOf, gated } from '../support/drawn';

const VIEW = { minX: 0, minY: 0, maxX: 4000, maxY: 3000 };
const GRID = { columns: 3, rows: 1, columnGap: 100, rowGap: 100 };
const LOUNGE = room(4000, 3000);

const placed = (floor, key) => gated(floor, placePiece(contextOf(floor), template(key), VIEW).floor);

describe.each([
  ['wiring', 'duplex-outlet', 'House wiring'],
  ['crimeScene', 'knife', 'Crime scene'],
])('the %s pack', (pack, key, name) => {
  const floor = furnished(LOUNGE, piece('pouf', { x: 500, y: 2000 }), piece(key, { x: 500, y: 1000 }));
  const ids = floor.furniture.map(({ id }) => id);
  const [saved] = allListings([{ ...template(key), id: 'mine', name: 'Mine' }], 'metric');

  test('has at least 25 symbols', () => {
    expect(CATALOG.filter(({ packId }) => packId === pack).length).toBeGreaterThanOrEqual(25);
  });

  test.each([
    ['a tap', (context) => placePiece(context, template(key), VIEW)],
    ['a drag', (context) => carryPiece(context, template(key))({ x: 2000, y: 1500 }, [])],
    ['My furniture', (context) => placePiece(context, saved.template, VIEW)],
    ['Duplicate', (context) => duplicatePieces(context, ids)],
    ['Repeat', (context) => repeatPieces(context, ids, GRID)],
  ])('is needed for %s', (_route, add) => {
    const without = add(contextOf(floor, { packs: ALL_PACKS.filter((other) => other !== pack) }));
    expect(without.floor).toEqual({ refusal: `Buy ${name} in the Store to add its symbols` });
    expect(gated(floor, add(contextOf(floor, { packs: ['base', pack] })).floor).furniture.length).toBeGreaterThan(2);
  });

  test('is not needed to draw or move a symbol that a plan has', () => {
    const moved = dragged(furnished(LOUNGE, floor.furniture[1]), { x: 2000, y: 1500 });
    const [symbol] = moved.furniture;
    expect(symbol).toMatchObject({ x: 2000, y: 1500 });
    expect(thumbnailSvg(moved, 480)).toContain(pathData(symbolOf(symbol).body, symbol));
  });
});

test('a search offers what is still locked after everything that can be placed', () => {
  const filter = { shelf: 'all', mostWidth: null, mostDepth: null };
  const keys = (query, packs) =>
    filterListings(
      allListings([], 'metric'),
      { ...filter, query },
      { favourites: [], recents: [], packs, units: 'metric' },
    ).map(({ key }) => key);
  expect(keys('bottle', ALL_PACKS)[0]).toBe('bottle');
  expect(keys('fire', ['base']).slice(-4).sort()).toEqual(['fire-origin', 'pistol', 'revolver', 'rifle']);
});

test('every wall symbol sits on the face of a wall at any angle, and its drawing reaches that face', () => {
  const keys = CATALOG.filter(({ mount }) => mount === 'wallMark').map(({ key }) => key);
  for (const key of keys) {
    const { body, raised, outline } = symbolOf(template(key));
    expect(
      Math.min(
        ...subpaths([...body, ...raised])
          .flat()
          .map(({ y }) => y),
      ),
    ).toBeCloseTo(outline[0].y);
    expect(gapsIn(placed(LOUNGE, key)).back).toBe(0);
  }
  fc.assert(
    fc.property(fc.constantFrom(...keys), fc.integer({ min: 0, max: 359 }), (key, degrees) => {
      const floor = furnished(room(4000, 3000, { degrees }), piece(key));
      expect(gapsIn(dragged(floor, rotate({ x: 2000, y: 40 }, degrees))).back).toBe(0);
    }),
    SEEDED,
  );
});

test('a mark stays exactly where it is put, collides with nothing, and measures to the walls', () => {
  const [knife, sofa] = [
    piece('knife', { x: 3000, y: 2000, rotation: 30 }),
    piece('sofa', { x: 2000, y: 445, depth: 890 }),
  ];
  const body = piece('body-face-up', { x: 1500, y: 500 });
  const floor = dragged(furnished(LOUNGE, knife, sofa, body, piece('item-number', { x: 1500, y: 1150 })), {
    x: 1490,
    y: 90,
  });
  expect(floor.furniture[0]).toMatchObject({ x: 1490, y: 90, rotation: 30 });
  expect(floor.furniture.map((each) => collisionOf(floor, each))).toEqual([null, null, null, null]);
  expect(gapsIn(floor, 1).front).toBe(2110);
  expect(gapsIn(floor, 3)).toEqual({ back: 1000, front: 1700, left: 1350, right: 2350 });
});

test('evidence markers are placed apart and number themselves', () => {
  const floor = placed(placed(LOUNGE, 'evidence-marker'), 'item-number');
  const more = repeatPieces(contextOf(floor), [floor.furniture[0].id], GRID);
  expect(new Set(floor.furniture.map(({ x, y }) => `${x} ${y}`)).size).toBe(2);
  expect(gated(floor, more.floor).furniture.map(({ label }) => label)).toEqual(['1', '2', '3', '4']);
});

test('a short label is lettered upright and inside its marker, however that is turned or mirrored', () => {
  const strokes = (marker) => subpaths(symbolOf(marker).lines).flat();
  const label = fc.stringMatching(/^[a-zA-Z0-9]{1,3}$/);
  fc.assert(
    fc.property(fc.record({ label, rotation: fc.integer({ min: 0, max: 359 }), mirrored: fc.boolean() }), (fields) => {
      const marker = piece('item-number', fields);
      const upright = strokes(piece('item-number', { label: fields.label }));
      const drawn = toPlan(marker, strokes(marker));
      expect(Math.max(...drawn.map(({ x, y }, i) => Math.hypot(x - upright[i].x, y - upright[i].y)))).toBeCloseTo(0);
      expect(strokes(marker).filter((point) => depthOutside(point, [symbolOf(marker).outline]))).toEqual([]);
    }),
    SEEDED,
  );
  for (const other of ['Knife', 'é', '湿']) {
    expect(symbolOf(piece('item-number', { label: other }))).toMatchObject({ showsLabel: false, lines: [] });
  }
});

test('a sign keeps its proportions, and a trail grows longer', () => {
  expect(withSize(template('duplex-outlet'), 'width', 560, false)).toMatchObject({ width: 560, depth: 630 });
  const longer = withSize(template('footsteps'), 'width', 3600, false);
  expect(subpaths(symbolOf(longer).inked)).toHaveLength(8);
});
