import fc from 'fast-check';

import { PIECE_SIZE } from '@/config/limits.config';
import { judgeLength, judgeNumber } from '@/core/units/entry';
import { lengthFieldText } from '@/core/units/format';
import { parseLength } from '@/core/units/parse';

import { hasShared, readSharedJson } from '../support/shared';

const judge = (text, unit, oldMm = null) =>
  judgeLength(text, { units: unit === 'm' ? 'metric' : 'imperial', role: 'length', oldMm });

(hasShared ? test : test.skip)('reads and refuses every reference length', () => {
  const { read, refused } = readSharedJson('lengths.json');
  expect(read.map(({ text, unit }) => [text, judge(text, unit).value])).toEqual(read.map(({ text, mm }) => [text, mm]));
  expect(refused.filter(({ text, unit }) => judge(text, unit).kind === 'accepted')).toEqual([]);
});

test.each([
  ['m', '5,25', 5250],
  ['m', '3m40', 3400],
  ['m', '２．５', 2500],
  ['m', '2\u00a0400 MM', 2400],
  ['m', '３。４５', 3450],
  ['m', '\u200e210\u200b cm', 2100],
  ['m', '\u202d3.45\u202c', 3450],
  ['ft', '12 feet and 6 inches', 3810],
  ['m', '1.0005', 1001],
  ['ft', '9’ 3¾”', 2838],
  ['ft', '10 6', 3200],
  ['ft', '7 ft. 2 in.', 2184],
  ['ft', '90 cm', 900],
])('in a field of %s, %s is %i mm', (unit, text, mm) => {
  expect(judge(text, unit)).toEqual({ kind: 'accepted', value: mm });
});

test('what could mean two things is asked about, with each meaning one tap away', () => {
  const offered = (verdict) => [verdict.kind, ...verdict.offers.map(({ value }) => value)];
  expect(offered(judge('2100', 'm'))).toEqual(['question', 2100, 21_000]);
  expect(offered(judge('1,200 cm', 'm'))).toEqual(['refused', 12, 12_000]);
  expect(offered(judge('90', 'm', 914))).toEqual(['question', 900, 90_000]);
  expect(offered(judge('36', 'ft', 914))).toEqual(['question', 914, 10_973]);
});

test.each([
  ['235', 'metric', 'question', 'Did you mean 235 cm? The most is 20.00 m.'],
  ['92', 'imperial', 'question', `Did you mean 92 in? The most is 65' 7 3/8".`],
  ['235 m', 'metric', 'refused', 'Must be between 1.0 cm and 20.00 m.'],
  ['99999', 'metric', 'refused', 'Must be between 1.0 cm and 20.00 m.'],
])('a size of %s in %s is past the limit: %s', (text, units, kind, message) => {
  expect(judgeLength(text, { units, role: 'length', range: PIECE_SIZE, oldMm: 2134 })).toMatchObject({ kind, message });
});

test('a pasted page of text is refused unread', () => {
  expect(judge('1 '.repeat(1e6), 'm').message).toBe('That is too long to be a length.');
});

test('a number field takes a decimal comma and names its limit', () => {
  expect(judgeNumber('22,5°', { suffix: '°' })).toEqual({ kind: 'accepted', value: 22.5 });
  expect(judgeNumber('7', { max: 6 }).message).toBe('Must be at most 6.');
});

test('what a field shows reads back: exactly in metric, and to half an eighth in imperial', () => {
  const readsBack = fc.property(fc.integer({ min: 10, max: 100_000 }), (mm) => {
    expect(parseLength(lengthFieldText(mm, 'metric'), 'm').mm).toBe(mm);
    expect(Math.abs(parseLength(lengthFieldText(mm, 'imperial'), 'ft').mm - mm)).toBeLessThanOrEqual(2);
  });
  fc.assert(readsBack, { seed: 5, numRuns: 500 });
});

test('any text gives whole millimetres within range, or a message', () => {
  const token = fc.oneof(
    fc.constantFrom(...`.,'"/ -+e½’”`, 'mm', 'cm', 'm', 'ft', 'in', '0', '1e400', 'Infinity', '9'.repeat(30)),
    fc.nat(2000).map(String),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const isAnswered = fc.property(fc.array(token, { maxLength: 7 }), fc.constantFrom('m', 'ft'), (tokens, unit) => {
    const { kind, value, message } = judge(tokens.join(''), unit);
    if (kind === 'accepted') expect(Number.isInteger(value) && value >= 0 && value <= 100_000).toBe(true);
    else expect(message).toMatch(/^(?!.*(NaN|undefined)).+[.?]$/);
  });
  fc.assert(isAnswered, { seed: 6, numRuns: 5000 });
});
