/** Reads a length the way people write one. */
import { MM_PER, type LengthUnit } from './scale';

type ParsedLength =
  /** `bare` is the number as typed, when no unit was written. */
  | { ok: true; mm: number; bare: number | null }
  /** `candidates` are the millimetres that an ambiguous text could mean. */
  | { ok: false; message: string; candidates?: number[] };

interface Term {
  digits: string;
  unit: LengthUnit | undefined;
}

type Refusal = Extract<ParsedLength, { ok: false }>;

const MAX_LENGTH_TEXT = 40;

const UNIT_WORDS: [LengthUnit, RegExp][] = [
  ['mm', /^(mm|millimet(er|re)s?)$/],
  ['cm', /^(cms?|centimet(er|re)s?)$/],
  ['m', /^(m|met(er|re)s?)$/],
  ['ft', /^('|ft|feet|foot)$/],
  ['in', /^("|ins?|inch(es)?)$/],
];
const SMALLER_UNITS: Record<LengthUnit, LengthUnit[]> = { m: ['cm', 'mm'], cm: ['mm'], mm: [], ft: ['in'], in: [] };

/** Direction marks and zero-width spaces, which come along with text copied from a shop's page or a calculator. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
const FRACTION = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const TERM = /^([\d.,](?:[\d.,/ -]*[\d.,])?) ?(?:([a-z]+)(?:\.(?!\d))?|(['"])|$)(?: ?[-+] ?(?=\d)|, | and | )?/;
const FEET_THEN_INCHES = /^(\d+)[ -](\d{1,2}(?:[.,]\d+|[ -]\d+\/\d+)?) ?"?$/;

const refuse = (message: string): Refusal => ({ ok: false, message });
const NOT_A_LENGTH = refuse('That is not a length.');

/** Plain characters for the quotes, dashes, spaces, fractions and wide digits that keyboards produce. */
export function plainText(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(/。/g, '.')
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/[’‘′´`ʼ]/g, "'")
    .replace(/[”“″„]|''/g, '"')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?[/⁄] ?/g, '/')
    .trim();
}

export const unitNamed = (word: string): LengthUnit | undefined =>
  UNIT_WORDS.find(([, spelling]) => spelling.test(word))?.[0];

function splitTerms(text: string): Term[] | null {
  const terms: Term[] = [];
  for (let rest = text; rest;) {
    const match = TERM.exec(rest);
    if (!match) return null;
    const word = match[2] ?? match[3];
    const unit = word ? unitNamed(word) : undefined;
    if (word && !unit) return null;
    terms.push({ digits: match[1], unit });
    rest = rest.slice(match[0].length);
  }
  return terms;
}

function readNumber(digits: string, unit: LengthUnit): number | Refusal {
  const fraction = FRACTION.exec(digits);
  if (fraction) {
    const [whole, above, below] = fraction.slice(1).map((part) => Number(part ?? 0));
    // 61/2 is 6 1/2 without its space far more often than it is 30.5.
    return above < below ? whole + above / below : refuse(`${above}/${below} is not a fraction. Write it like 6 1/2.`);
  }

  const decimal = DECIMAL.test(digits) ? Number(digits.replace(',', '.')) : null;
  const groups = GROUPED.exec(digits);
  if (!groups) return decimal ?? NOT_A_LENGTH;
  const grouped = Number(`${groups[1].replace(/\D/g, '')}.${groups[3] ?? 0}`);

  // "1,200" reads either way. Nobody means a thousandth of a millimetre, or a room of a thousand metres or feet.
  if (decimal === null || unit === 'mm') return grouped;
  if (unit === 'm' || unit === 'ft' || (unit === 'in' && groups[2] === '.')) return decimal;
  const candidates = [decimal, grouped].map((value) => Math.round(value * MM_PER[unit]));
  return { ...refuse(`That could be ${decimal} ${unit} or ${grouped} ${unit}.`), candidates };
}

/** The unit of a last number written without one, as in 12'6 or 2m10. */
function impliedUnit(digits: string, previous: LengthUnit): LengthUnit | undefined {
  if (previous === 'ft') return 'in';
  if (previous === 'm' && /^\d\d([.,]\d)?$/.test(digits)) return 'cm';
  return previous === 'm' && /^\d{3}$/.test(digits) ? 'mm' : undefined;
}

/** Reads `text` as whole millimetres. A number without a unit is in `fieldUnit`. */
export function parseLength(text: string, fieldUnit: LengthUnit): ParsedLength {
  if (text.length > MAX_LENGTH_TEXT) return refuse('That is too long to be a length.');
  const plain = plainText(text);
  if (!plain) return refuse('Type a length.');
  if (plain.startsWith('-')) return refuse("A length can't be negative.");

  const spaced = fieldUnit === 'ft' ? FEET_THEN_INCHES.exec(plain) : null;
  const terms = splitTerms(spaced ? `${spaced[1]}'${spaced[2]}` : plain);
  if (!terms) return NOT_A_LENGTH;

  let mm = 0;
  let bare: number | null = null;
  let previous: LengthUnit | undefined;
  for (const term of terms) {
    const unit: LengthUnit | undefined = term.unit ?? (previous ? impliedUnit(term.digits, previous) : fieldUnit);
    if (!unit) return refuse(`Add a unit after ${term.digits}.`);
    if (previous && !SMALLER_UNITS[previous].includes(unit)) return NOT_A_LENGTH;
    const value = readNumber(term.digits, unit);
    if (typeof value !== 'number') return value;
    if (previous && value * MM_PER[unit] >= MM_PER[previous] - 1e-9) {
      return refuse(`${term.digits} ${unit} is too much to follow ${previous}.`);
    }
    if (!previous && !term.unit) bare = value;
    mm += value * MM_PER[unit];
    previous = unit;
  }
  // The nudge keeps an exact half, such as 1.0005 m, from rounding down through binary error.
  return { ok: true, mm: Math.round(mm + 1e-7), bare };
}
