/** The catalog's data and its search. */
import { PIECE_SIZE } from '@/config/limits.config';
import { CATALOG, CATEGORIES, defaultShape, entryOf } from '@/core/furniture/catalog/entries';
import { searchCatalog } from '@/core/furniture/catalog/search';
import { symbolOf } from '@/core/furniture/symbols';

const keysFor = (query) => searchCatalog(query, CATALOG).map(({ key }) => key);

describe('entries', () => {
  test('at least 200 free pieces fill every category, with unique keys and names', () => {
    expect(CATALOG.filter(({ packId }) => packId === 'base').length).toBeGreaterThanOrEqual(200);
    expect(new Set(CATALOG.map(({ key }) => key)).size).toBe(CATALOG.length);
    expect(new Set(CATALOG.map(({ name }) => name)).size).toBe(CATALOG.length);
    expect([...new Set(CATALOG.map(({ category }) => category))]).toEqual(CATEGORIES.map(({ key }) => key));
  });

  test('sizes are whole millimetres within the limits, and round pieces have one diameter', () => {
    const allowed = (length) => Number.isInteger(length) && length >= PIECE_SIZE.min && length <= PIECE_SIZE.max;
    const wrong = CATALOG.filter((entry) =>
      [defaultShape(entry), ...entry.presets].some(
        ({ width, depth }) => ![width, depth, entry.defaultHeight].every(allowed) || (entry.round && width !== depth),
      ),
    );
    expect(wrong.map(({ key }) => key)).toEqual([]);
  });

  test('a preset that is named for its seats has that many', () => {
    const promised = CATALOG.flatMap((entry) =>
      entry.presets.filter(({ name }) => / seats$/.test(name)).map((preset) => ({ entry, ...preset })),
    );
    const found = promised.map(
      ({ entry, width, depth }) => `${entry.key} ${symbolOf({ ...defaultShape(entry), width, depth }).seats} seats`,
    );
    expect(found).toEqual(promised.map(({ entry, name }) => `${entry.key} ${name}`));
  });

  test('svgPath is the drawing at default size', () => {
    expect(entryOf('plain-rectangle').svgPath).toBe('M-500 -300L500 -300L500 300L-500 300Z');
    expect(entryOf('no-such-piece')).toBeUndefined();
  });
});

describe('search', () => {
  test.each([
    ['couch', 'sofa'],
    ['loo', 'toilet'],
    ['  SOFA ', 'sofa'],
    ['sfoa', 'sofa'],
    ['sopha', 'sofa'],
    ['wardrope', 'wardrobe'],
    ['refridgerator', 'fridge'],
    ['dinning table', 'dining-table'],
    ['sofabed', 'sofa-bed'],
    ['arm chair', 'armchair'],
    ['chairs', 'dining-chair'],
    ['banq', 'banquet-round'],
    ['banquet table round', 'banquet-round'],
    ['butcher’s', 'butcher-block'],
    ['cafe', 'bistro-table'],
  ])('"%s" finds %s first', (query, key) => {
    expect(keysFor(query)[0]).toBe(key);
  });

  test('every piece comes first for its own name, and is found by each synonym', () => {
    const lost = CATALOG.filter(
      ({ key, name, synonyms }) =>
        keysFor(name)[0] !== key || synonyms.some((synonym) => !keysFor(synonym).includes(key)),
    );
    expect(lost.map(({ key }) => key)).toEqual([]);
  });

  test('a correct word brings no near misses, nonsense finds nothing, and a blank finds all', () => {
    expect(keysFor('loo')).toEqual(['toilet', 'wall-hung-toilet', 'accessible-toilet']);
    expect(keysFor('qqzzx')).toEqual([]);
    expect(keysFor('x'.repeat(100_000))).toEqual([]);
    expect(keysFor(' ')).toHaveLength(CATALOG.length);
  });

  test('saved pieces are found by their own names, in any script', () => {
    const saved = ['Söderhamn', 'Диван', '沙发 2'].map((name) => ({ name, synonyms: [] }));
    expect(['soder', 'диван', '沙发'].map((query) => searchCatalog(query, saved))).toEqual(
      saved.map((piece) => [piece]),
    );
  });
});
