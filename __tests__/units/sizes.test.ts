import fc from 'fast-check';

import { PIECE_SIZE, WALL_LENGTH } from '@/config/limits.config';
import { describeLength, judgeLength, textAfterKey } from '@/core/units/entry';
import { judgeWholeSize } from '@/core/units/wholeSize';

const SOFA = { width: 2100, depth: 900, height: 850, round: false };
const BED = { width: 1600, depth: 2100, height: 1000, round: false };
const ROUND_TABLE = { width: 1200, depth: 1200, height: 750, round: true };

const outcome = ({ kind, value, offers }) => (kind === 'accepted' ? value : [kind, ...offers.map((o) => o.value)]);
const piece = (oldMm, units = 'metric') => ({ units, role: 'length', range: PIECE_SIZE, measures: 'piece', oldMm });
const gap = (oldMm, units = 'metric') => ({ units, role: 'length', measures: 'gap', oldMm });
const dragged = (oldMm, units = 'metric') => ({ units, role: 'length', range: WALL_LENGTH, rough: true, oldMm });

test.each([
  ['235', piece(2100), 2350],
  ['98', piece(900), 980],
  ['2350', piece(2100), 2350],
  ['900', piece(850), 900],
  ['2.35', piece(2100), 2350],
  ['148', { ...piece(1000), rough: true }, 1480],
  ['84', piece(2134, 'imperial'), 2134],
  ['36', { ...piece(914, 'imperial'), following: 'in' }, 914],
  ['3', { ...piece(914, 'imperial'), following: 'in' }, 914],
  ['45', gap(600), 450],
  ['45', gap(0), 450],
  ['120', gap(null), 1200],
  ['900', gap(600), 900],
  ['0.45', gap(600), 450],
  ['0', gap(600), 0],
  ['25', gap(30_000), 25_000],
  ['72', gap(600, 'imperial'), 1829],
  ['0.3', dragged(4000), 300],
  ['12', dragged(1500), 12_000],
  ['40.2', dragged(2000, 'imperial'), 12_253],
  ['95 m', dragged(4000), 95_000],
])('%s makes sense in one unit only, and is taken so (%#)', (text, rules, mm) => {
  expect(outcome(judgeLength(text, rules))).toBe(mm);
});

test.each([
  ['140', piece(450), [1400, 140]],
  ['15', piece(400), [150, 15_000]],
  ['36', piece(914, 'imperial'), [914, 10_973]],
  ['450', gap(600), [450, 4500]],
  ['5', gap(0), [50, 5000]],
  ['18', gap(600, 'imperial'), [457, 5486]],
  ['95', dragged(4000), [950, 95_000]],
  ['95', dragged(null), [950, 95_000]],
  ['236', dragged(4000, 'imperial'), [5994, 71_933]],
])('%s could be either, and asks (%#)', (text, rules, offers) => {
  expect(outcome(judgeLength(text, rules))).toEqual(['question', ...offers]);
});

test('the keypad says how a bare number is being read', () => {
  expect(describeLength('235', piece(2100))).toBe('235 cm = 2.35 m');
  expect(describeLength('450', gap(600))).toBe('450 mm or 450 cm?');
});

test.each([
  '235 x 98 x 83 cm',
  '235x98x83',
  '235 × 98 × 83',
  '2350*980*830',
  '2,35 X 0,98 X 0,83 M',
  '235cmx98cmx83cm',
  '235 by 98 by 83 centimetres',
  'W235 x D98 x H83cm',
  'W235xD98xH83',
  'H83 x W235 x D98 cm',
  '83H x 235W x 98D cm',
  'Dimensions (H x W x D): 83 x 235 x 98 cm',
  'Size (WxDxH) 2350 x 980 x 830 mm',
  '235 x 98 x 83 cm (W x D x H)',
  'Height: 83 cm\nSeat height: 45 cm\nWidth: 235 cm\nDepth: 98 cm',
  'Width: 235 cm (92 1/2") Depth: 98 cm (38 5/8") Height: 83 cm (32 5/8")',
  'L 235 cm, W 98 cm, H 83 cm',
  'B/T/H: 235 x 98 x 83 cm',
  '235 cm wide, 98 cm deep and 83 cm high',
])('%j is the same sofa', (text) => {
  expect(judgeWholeSize(text, SOFA, 'metric').size).toEqual({ width: 2350, depth: 980, height: 830 });
});

test.each([
  ['84 x 36 x 34', SOFA, { width: 2134, depth: 914, height: 864 }],
  ['84”W x 36”D x 34”H', SOFA, { width: 2134, depth: 914, height: 864 }],
  [`34'' H x 84 1/2'' W x 36'' D`, SOFA, { width: 2146, depth: 914, height: 864 }],
  [`7' x 3' 2"`, SOFA, { width: 2134, depth: 965 }],
  ['7 x 3', SOFA, { width: 2134, depth: 914 }],
  ['L 209 x W 156 cm', BED, { width: 1560, depth: 2090 }],
  ['Ø110 x H74 cm', ROUND_TABLE, { width: 1100, depth: 1100, height: 740 }],
  ['48 x 30', ROUND_TABLE, { width: 1219, height: 762 }],
])('in imperial, %s is read', (text, old, size) => {
  expect(judgeWholeSize(text, old, 'imperial').size).toEqual(size);
});

test('a whole size that is unclear asks, and one that is wrong says why', () => {
  expect(judgeWholeSize('700 x 300', SOFA, 'metric').offers.map(({ label }) => label)).toEqual([
    '700 × 300 cm',
    '70 × 30 cm',
  ]);
  expect(judgeWholeSize('235 x 98 x 83 m', SOFA, 'metric').message).toMatch(/^Must be between/);
  expect(judgeWholeSize('235 x -98', SOFA, 'metric').message).toMatch(/negative/);
  expect(judgeWholeSize('1 x 2 x 3 x 4', SOFA, 'metric').message).toMatch(/at most/);
  expect(judgeWholeSize('2 m 10 cm', SOFA, 'metric')).toBeNull();
});

test('the × key goes in and comes out as one piece', () => {
  expect(['2', '×', '×', '1', 'cm'].reduce(textAfterKey, '')).toBe('2 × 1 cm');
  expect(textAfterKey('2 × ', 'Backspace')).toBe('2');
});

test('any text gives sizes within the limits, or a message', () => {
  const token = fc.oneof(fc.constantFrom(...`x×*.,'"/ -():WDHØ½`, 'cm', 'mm', 'ft', ' x '), fc.nat(3000).map(String));
  const isAnswered = fc.property(fc.array(token, { maxLength: 10 }), (tokens) => {
    const verdict = judgeWholeSize(tokens.join(''), SOFA, 'metric');
    if (verdict?.kind !== 'accepted') return expect(verdict?.message ?? '').not.toMatch(/NaN|undefined/);
    for (const mm of Object.values(verdict.size)) expect(Number.isInteger(mm) && mm >= 10 && mm <= 20_000).toBe(true);
  });
  fc.assert(isAnswered, { seed: 7, numRuns: 3000 });
});
