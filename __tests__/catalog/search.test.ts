/** Finding pieces by what shops call them. */
import { join } from 'node:path';

import fc from 'fast-check';

import { defaultShape, entryOf } from '@/core/furniture/catalog/entries';
import { filterListings } from '@/core/furniture/catalog/filter';
import { allListings, listingByKey } from '@/core/furniture/catalog/listing';
import { searchListings } from '@/core/furniture/catalog/search';

import { tryPhrases } from './phrases';

const LISTINGS = allListings([], 'metric');
const keysFor = (query, listings = LISTINGS) => searchListings(query, listings, 'metric').map(({ key }) => key);

test('every shop phrase puts a right piece first, in the size that it gives', () => {
  const { phrases, wrong } = tryPhrases(join(__dirname, '../fixtures/shop-phrases.txt'));
  expect(phrases).toBeGreaterThanOrEqual(200);
  expect(wrong).toEqual([]);
});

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
  ['banquet 10', 'banquet-round/10 seats'],
  ['2 bar stools', 'bar-stool'],
  ['4x4', 'suv'],
  ['3 seater', 'sofa/Three-seat'],
  ['140x200', 'double-bed/EU 140 frame'],
])('"%s" finds %s first', (query, key) => {
  expect(keysFor(query)[0]).toBe(key);
});

test('every piece comes first for its own name, and is found by each synonym', () => {
  const finds = (query, key) => keysFor(query).some((found) => found.split(/[/@]/)[0] === key);
  const lost = LISTINGS.filter(
    ({ key, name, synonyms }) => keysFor(name)[0] !== key || synonyms.some((synonym) => !finds(synonym, key)),
  );
  expect(lost.map(({ key }) => key)).toEqual([]);
});

test('no key of a phrase being typed empties the list once its first word is in', () => {
  for (const phrase of ['sofa 235 x 98 x 83 cm', 'table for 8', 'bedside cabinet with 2 drawers', 'tv 65in']) {
    for (let end = phrase.indexOf(' '); end <= phrase.length; end++) {
      expect([phrase.slice(0, end), keysFor(phrase.slice(0, end)).length > 0]).toEqual([phrase.slice(0, end), true]);
    }
  }
});

test('a correct word brings no near misses, and nonsense finds nothing', () => {
  expect(keysFor('bidet')).toEqual(['bidet']);
  expect(keysFor('qqzzx')).toEqual([]);
  expect(keysFor('x'.repeat(100_000))).toEqual([]);
});

test('saved pieces are found by their own names, in any script, and keep their size', () => {
  const names = ['Söderhamn', 'Диван', '沙发 2', 'Billy 80'];
  const saved = names.map((name) => ({ ...defaultShape(entryOf('sofa')), id: name, name }));
  const listings = allListings(saved, 'metric');
  expect(['soder', 'диван', '沙发', 'billy 80'].map((query) => keysFor(query, listings)[0])).toEqual(names);
});

test('any query offers sizes in whole millimetres within the limits', () => {
  const word = fc.oneof(
    fc.constantFrom('sofa', 'bed', 'tv', 'round', 'table', 'for', 'seater', 'x', 'cm', 'mm', 'ft', '"', 'w', 'h', 'ø'),
    fc.constantFrom('0', '0.01', '1/0', '20000', 'constructor', 'north arrow'),
    fc.nat(300).map(String),
  );
  const isPlaceable = fc.property(fc.array(word, { maxLength: 6 }), (words) => {
    const sizes = searchListings(words.join(' '), LISTINGS, 'metric').flatMap(({ template }) => [
      template.width,
      template.depth,
      template.height,
    ]);
    expect(sizes.filter((mm) => !(Number.isInteger(mm) && mm >= 10 && mm <= 20_000))).toEqual([]);
  });
  fc.assert(isPlaceable, { seed: 8, numRuns: 400 });
});

describe('the catalog’s cards', () => {
  const mine = { ...defaultShape(entryOf('sofa')), width: 1990, id: 'mine-1', name: 'Gran’s' };
  const library = { saved: [mine], favourites: ['desk', 'gone'], recents: ['rug/Large', 'mine-1'] };
  const shown = (filter) =>
    filterListings(
      allListings(library.saved, 'metric'),
      { query: '', shelf: 'all', mostWidth: null, mostDepth: null, ...filter },
      { ...library, packs: ['base'], units: 'metric' },
    );
  const keys = (filter) => shown(filter).map(({ key }) => key);

  test('fill the user’s shelves in order', () => {
    expect(['mine', 'favourites', 'recent'].map((shelf) => keys({ shelf }))).toEqual([
      ['mine-1'],
      ['desk'],
      ['rug/Large', 'mine-1'],
    ]);
  });

  test('keep a typed size among the recent ones', () => {
    const [typed] = shown({ query: 'sofa 235x98x83' });
    expect(listingByKey(LISTINGS, typed.key, 'metric')).toEqual(typed);
  });

  test('are searched across shelves, saved pieces by their kind too', () => {
    expect(keys({ shelf: 'kitchen', query: 'couch' })).toEqual(expect.arrayContaining(['sofa', 'mine-1']));
  });

  test.each([
    ['queen', 1604],
    ['us king bed', 2010],
    ['UK kingsize', 1580],
    ['california king-size bed', 1909],
    ['full siz', 1452],
    ['twin bed', 1035],
    ['king mattress US', 1930],
    ['65 inch tv', 1450],
    ['double bed', 1680],
  ])('"%s" comes first at %i wide', (query, width) => expect(shown({ query })[0].template.width).toBe(width));

  test('come in standard sizes only where the search names them', () => {
    expect(
      keys({ query: 'king bed' })
        .slice(0, 20)
        .filter((key) => !/king/.test(key)),
    ).toEqual([]);
    expect(shown({ query: 'bed' }).filter(({ presetName }) => presetName)).toEqual([]);
  });

  test('offer every standard size by its name and its piece’s', () => {
    const sizes = LISTINGS.flatMap((listing) => listing.sizes);
    const isOffered = ({ name, presetName, template: wanted }) =>
      shown({ query: `${name} ${presetName}` }).some(
        (card) =>
          Math.abs(card.template.width / wanted.width - 1) < 0.03 && card.template.catalogKey === wanted.catalogKey,
      );
    expect(sizes.filter((size) => !isOffered(size)).map(({ key }) => key)).toEqual([]);
  });

  test('all fit a given size, in a smaller standard size where there is one', () => {
    const fitting = shown({ mostWidth: 1600, mostDepth: 900 });
    expect(fitting.every(({ template: { width, depth } }) => width <= 1600 && depth <= 900)).toBe(true);
    expect(fitting.find(({ key }) => key === 'sofa/Two-seat').template.width).toBe(1500);
  });
});
