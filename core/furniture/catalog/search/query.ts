/** Takes a shop's phrase apart into the words that name a piece, the things it counts, and its size. */
import { plainText } from '@/core/units/parse';
import { findSize, type Figure } from '@/core/units/sizeText';

import { clausesOf, plainWords } from './words';

export const MAX_QUERY = 200;

type Counted = 'seats' | 'doors' | 'drawers' | 'rings' | 'cubes';

export type Counts = Partial<Record<Counted, number>>;

export interface Query {
  clauses: string[][];
  counts: Counts;
  figures: Figure[];
}

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const COUNT = `(\\d{1,3}(?:\\.5)?|${NUMBER_WORDS.join('|')})`;
/** "4-6" and "6 to 8" count as the larger. */
const UP_TO = `\\b(?:\\d{1,2} ?(?:-|to|/) ?)?${COUNT}`;
/** Not a count where a unit or another figure follows. */
const ALONE = `(?![\\d.,/]*\\d| ?(?:["'x×*]|(?:[mc]?m|in|inch|inches|ft|feet|foot)\\b))\\b`;

/** What each pattern counts, and the words that it leaves behind. */
const COUNTING: [Counted, RegExp, string][] = [
  ['seats', new RegExp(`${UP_TO}[ -]?(?:seaters?|seate|seats?|str|persons?|people|guests|diners|man)\\b`), ''],
  ['seats', new RegExp(`\\b(?:and|with) ${COUNT} (?:[a-z]+ )?(?:chairs|stools)\\b`), 'and chairs'],
  ['seats', new RegExp(`\\b(?:for|seats?|seating|sits)(?: up to)? ${UP_TO}${ALONE}`), ''],
  ['doors', new RegExp(`${UP_TO}[ -]?(?:doors?|dr)\\b`), ''],
  ['drawers', new RegExp(`${UP_TO}[ -]?(?:drawers?|drw)\\b`), 'drawer'],
  ['rings', new RegExp(`${UP_TO}[ -]?(?:ring|burner|zone)s?\\b`), ''],
  ['cubes', new RegExp(`${UP_TO}[ -]?cubes?\\b`), 'cube'],
];
const PIECES = new RegExp(`\\b${COUNT}[ -]?(?:pieces?|pcs?)\\b(?! suite)`);
const DOORS_BY_NAME = ['single', 'double', 'triple'];

/** Numbers that are no size of the piece: weights, volumes, power, packs, and the television that a stand is for. */
const NO_SIZE = [
  /\b\d +and +\d\b(?![.,]\d| ?[x×"'])/g,
  /\b\d[\d.,/]* ?-?(?:kg|lbs?|litres?|liters?|ltr|gal|gallons?|qt|quarts?|cu\.? ?ft|cubic (?:feet|foot)|btu|k?w(?:atts?)?(?= [a-z]{2})|k|v|hz|rpm|spin|tog)\b/g,
  /\b\d+[ -]?(?:tiers?|shel(?:f|ves)|lights?|arms?|slices?|bottles?|keys?|place(?: settings?)?|pack|bowls?|panels?|steps?|treads?)\b/g,
  /\b(?:set|pack|pair) of \d+\b|\b\d[ -]in[ -]1\b|\b[1-9]0\/[1-9]0\b|[£$€]\d[\d.,]*/g,
  /\b[a-z]*[a-ce-gi-km-vyz]\d[a-z\d]*/g,
];
const FOR_A_SCREEN = /\bfor (?:an? |up to )?(?:\d\S* ?(?:inch(?:es)?|in)? ?tvs?|tvs? up to \d\S*(?: inch(?:es)?)?)/;
const BED_SIZE_ALONE = /^(?:(?:uk|us|super|cal|california) )?(?:king|queen|twin|twin xl|full)$/;
/** Alone, "50l" is litres. Among other figures it is a length. */
const LITRES = /^(\D*)\d+l\b(\D*)$/;
/** A table of "160-200 cm" must fit when it is open. */
const RANGE = /\b\d{2,4} ?[-/] ?(?=\d{2,4})/g;
const LEAST_BARE_SIZE = 13;

const countIn = (text: string): number => NUMBER_WORDS.indexOf(text) + 1 || Math.floor(Number(text));

/** The counts that a text gives, as in "Three-seat" or "table for 8", and the rest of it. */
export function takeCounts(plain: string): { counts: Counts; rest: string } {
  const counts: Counts = {};
  let rest = plain
    .replace(/\b(?:1|one|single)[ -]?seat(?:er)?(?: sofa| couch)?/, 'armchair')
    .replace(
      /\b(single|double|triple)(?: door)?(?=(?: [a-z]+)? (?:ward)?robe)/,
      (_, name: string) => `${DOORS_BY_NAME.indexOf(name) + 1} door`,
    );
  for (const [counted, pattern, left] of COUNTING) {
    rest = rest.replace(pattern, (_, count: string) => {
      counts[counted] ??= countIn(count);
      return ` ${left} `;
    });
  }
  // A five-piece dining set is a table and four chairs.
  rest = rest.replace(PIECES, (_, count: string) => {
    if (/dining|table|bistro/.test(plain) && countIn(count) > 2) counts.seats ??= countIn(count) - 1;
    return ' ';
  });
  return { counts, rest };
}

export function readQuery(text: string): Query {
  const plain = plainWords(plainText(text.slice(0, MAX_QUERY))).replace(FOR_A_SCREEN, ' for tv ');
  const { counts, rest: uncounted } = takeCounts(plain);
  const sizes = NO_SIZE.reduce((left, pattern) => left.replace(pattern, ' '), uncounted);
  const { figures, rest } = findSize(sizes.replace(LITRES, '$1 $2').replace(RANGE, ''));
  const [first] = figures;
  const isCount = figures.length === 1 && !first.unit && !/[.,]/.test(first.text) && +first.text < LEAST_BARE_SIZE;
  // "banquet 10" seats ten, while "2 bar stools" are just two.
  if (isCount && +first.text > 1 && /[a-z] +\d+$/.test(sizes.trim()) && !/ of \d+$/.test(plain))
    counts.seats ??= +first.text;
  return {
    clauses: clausesOf(BED_SIZE_ALONE.test(rest) ? `${rest} bed` : rest),
    counts,
    figures: isCount ? [] : figures,
  };
}
