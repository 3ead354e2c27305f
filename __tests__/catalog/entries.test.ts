/** The catalog's data. */
import { PIECE_SIZE } from '@/config/limits.config';
import { CATALOG, CATEGORIES, defaultShape, entryOf } from '@/core/furniture/catalog/entries';
import { allListings } from '@/core/furniture/catalog/listing';
import { firstShape, presetsOf, usualShape } from '@/core/furniture/catalog/usualSizes';
import { symbolOf } from '@/core/furniture/symbols';

describe('entries', () => {
  test('at least 350 free pieces fill every category, with unique keys and names', () => {
    expect(CATALOG.filter(({ packId }) => packId === 'base').length).toBeGreaterThanOrEqual(350);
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

  test.each(['metric', 'imperial'])('in %s, a preset that is named for its seats has that many', (units) => {
    const promised = CATALOG.flatMap((entry) =>
      presetsOf(entry, units)
        .filter(({ name }) => / seats$/.test(name))
        .map((preset) => ({ entry, ...preset })),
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

describe('usual sizes', () => {
  const free = CATALOG.filter(({ packId, mount }) => packId === 'base' && mount !== 'mark');
  const keysWhere = (units, isOdd) =>
    free
      .filter((entry) => ['width', 'depth'].some((side) => isOdd(usualShape(entry, units)[side])))
      .map(({ key }) => key);

  test('are whole centimetres in metric, but for a size that a sport fixes', () => {
    expect(keysWhere('metric', (mm) => mm % 10 !== 0)).toEqual(['table-tennis']);
    expect(usualShape(entryOf('sofa'), 'metric')).toMatchObject({ width: 2200, depth: 900 });
  });

  test('are whole inches in imperial, and what American shops sell', () => {
    expect(keysWhere('imperial', (mm) => Math.abs(mm / 25.4 - Math.round(mm / 25.4)) > 0.02)).toEqual([]);
    const inches = (key) =>
      ['width', 'depth'].map((side) => Math.round(usualShape(entryOf(key), 'imperial')[side] / 25.4));
    expect(['sofa', 'bath', 'mattress', 'base-unit'].map(inches)).toEqual([
      [87, 36],
      [60, 30],
      [60, 80],
      [24, 24],
    ]);
  });

  test('name a preset that exists, and still go under the usual ceiling in imperial', () => {
    expect(free.filter(({ usSize, presets }) => usSize && !presets.some(({ name }) => name === usSize))).toEqual([]);
    expect(free.filter((entry) => entry.defaultHeight <= 2400 && usualShape(entry, 'imperial').height > 2400)).toEqual(
      [],
    );
  });

  test('Reset size goes back to the saved piece, or else to the catalog’s', () => {
    const saved = [{ ...defaultShape(entryOf('sofa')), width: 1990, id: 'mine', name: 'Gran’s' }];
    const placed = { ...allListings(saved, 'metric')[0].template, id: 'copy', width: 2500 };
    expect(firstShape(placed, saved, 'metric').width).toBe(1990);
    expect(firstShape({ ...placed, label: 'Renamed' }, saved, 'metric').width).toBe(1990);
    const original = { ...placed, id: 'on-plan', label: '', savedId: undefined };
    expect(firstShape(original, [{ ...saved[0], fromId: 'on-plan' }], 'metric').width).toBe(1990);
    expect(firstShape(placed, [], 'metric').width).toBe(2200);
  });

  test('a north arrow is free', () => expect(entryOf('north-arrow').packId).toBe('base'));
});
