/** What a numeric field does with typed text: takes it, refuses it, or asks what was meant. */
import { PIECE_SIZE, WALL_LENGTH, WALL_THICKNESS } from '@/config/limits.config';
import type { Units, UnitSystem } from '@/types/settings';

import { lengthFieldText, lengthLabel } from './format';
import { parseLength, plainText } from './parse';
import { systemOf, MM_PER, type LengthRole, type LengthUnit } from './scale';

export type WholeSize = Partial<Record<'width' | 'depth' | 'height', number>>;

/** What a text was taken to mean. */
export interface Reading {
  value: number;
  /** The unit that a bare number was taken in, where that is not the field's own. */
  assumed?: LengthUnit;
  /** Where the text gave a piece's sizes in one go. */
  size?: WholeSize;
}

export interface Offer extends Reading {
  label: string;
}

export interface Objection {
  kind: 'refused' | 'question';
  message: string;
  offers: Offer[];
}

export type Verdict = ({ kind: 'accepted' } & Reading) | Objection;

export interface LengthRules {
  units: Units;
  role: LengthRole;
  range?: { min: number; max: number };
  /** The value being replaced. */
  oldMm: number | null;
  /** The old value is only a guess, so only a number that is huge in itself is questioned. */
  rough?: boolean;
  /** Shops give these in small units, so a bare number that can only be in one of those is taken so. */
  measures?: 'piece' | 'gap';
  /** The small unit of the size typed just before, which settles a bare number that could be either. */
  following?: LengthUnit;
}

export interface NumberRules {
  min?: number;
  max?: number;
  integer?: boolean;
  suffix?: string;
}

const SUSPICIOUS_GROWTH = 5;
const PLAUSIBLE_FROM_MM = 100;
/** Few rooms or walls are longer than this, so a bare number beyond it was probably meant in a smaller unit. */
const HUGE_MM = 25_000;
/** A piece of the same kind is seldom more than this many times larger or smaller. */
const SAME_KIND = 4;
/** What a piece or a gap is held against when its old value says nothing. */
const USUAL_MM = { piece: 1000, gap: 600 };
/** Gaps that people ask for in a small unit. Below these, "45" is centimetres and never millimetres. */
const LIKELY_GAP_MM = { min: 200, max: 5000 };
const DEFAULT_RANGE = { length: { min: 0, max: WALL_LENGTH.max }, thickness: WALL_THICKNESS };
const TYPICAL_MM = { length: 2000, thickness: 150 };

const UNIT_NAMES = { m: 'metres', cm: 'centimetres', mm: 'millimetres', ft: 'feet', in: 'inches' } as const;

/** The unit of a bare number, then the units that someone may have had in mind instead. */
const FIELD_UNITS: Record<UnitSystem, Record<LengthRole, LengthUnit[]>> = {
  metric: { length: ['m', 'cm', 'mm'], thickness: ['cm', 'mm', 'm'] },
  imperial: { length: ['ft', 'in', 'mm'], thickness: ['in', 'mm', 'ft'] },
};

export const refused = (message: string, offers: Offer[] = []): Objection => ({ kind: 'refused', message, offers });

const offerIn = (bare: number, unit: LengthUnit): Offer => ({
  label: `${Number(bare.toFixed(4))} ${unit}`,
  value: Math.round(bare * MM_PER[unit]),
  assumed: unit,
});

const taking = ({ value, assumed }: Offer): Verdict => ({ kind: 'accepted', value, assumed });

export const couldReplace = (mm: number, oldMm: number): boolean => mm <= oldMm * SAME_KIND && mm >= oldMm / SAME_KIND;

/** Checks a length that needs no reading, such as a laser meter's. */
export function judgeMillimetres(mm: number, { units, role, range = DEFAULT_RANGE[role] }: LengthRules): Verdict {
  if (mm >= range.min && mm <= range.max) return { kind: 'accepted', value: Math.round(mm) };
  return refused(`Must be between ${lengthLabel(range.min, units)} and ${lengthLabel(range.max, units)}.`);
}

/** The value that a bare number is held against, and the most that it is taken as without a question. */
function expectation({ oldMm, rough, measures }: LengthRules): { usual: number; most: number } {
  const old = oldMm ?? 0;
  if (!measures && (rough || !old)) return { usual: old, most: Math.max(HUGE_MM, 2 * old) };
  const least = measures === 'gap' || (measures && (rough || !old)) ? USUAL_MM[measures] : 0;
  const usual = Math.max(old, least);
  return { usual, most: usual * SUSPICIOUS_GROWTH };
}

/** The one small unit in which a bare number makes sense for a piece or a gap, if there is just one. */
function onlySense(bare: number, offers: readonly Offer[], rules: LengthRules): Offer | undefined {
  const { units, measures, following } = rules;
  const candidates = offers.filter(({ assumed }) => units === 'metric' || assumed === 'in');
  const likely = candidates.filter(({ value }) =>
    measures === 'gap'
      ? value >= LIKELY_GAP_MM.min && value <= LIKELY_GAP_MM.max
      : couldReplace(value, expectation(rules).usual),
  );
  const sensible = likely.length ? likely : candidates;
  if (sensible.length > 1) return sensible.find(({ assumed }) => assumed === following);
  return sensible.find(({ assumed }) => assumed !== 'mm' || bare >= PLAUSIBLE_FROM_MM || following === 'mm');
}

export function judgeLength(text: string, rules: LengthRules): Verdict {
  const { units, role, measures, following, range = DEFAULT_RANGE[role] } = rules;
  const [ownUnit, ...otherUnits] = FIELD_UNITS[systemOf(units)][role];
  const fits = (offer: Offer): boolean => judgeMillimetres(offer.value, rules).kind === 'accepted';

  const parsed = parseLength(text, ownUnit);
  if (!parsed.ok) {
    const readings = (parsed.candidates ?? []).map((value) => ({ value, label: lengthFieldText(value, units, role) }));
    return refused(parsed.message, readings.filter(fits));
  }

  const { mm, bare } = parsed;
  const verdict = judgeMillimetres(mm, rules);
  const { usual, most } = expectation(rules);
  if (bare === null || (verdict.kind === 'accepted' && mm <= most)) return verdict;

  const offers = otherUnits.map((unit) => offerIn(bare, unit)).filter(fits);
  const isTooLarge = mm > range.max || mm > Math.max(PIECE_SIZE.max, 2 * usual);
  const only = measures && (isTooLarge || following) ? onlySense(bare, offers, rules) : undefined;
  if (only && (isTooLarge || only.assumed === following)) return taking(only);

  const oddness = ({ value }: Offer): number => Math.abs(Math.log(value / (measures ? usual : TYPICAL_MM[role])));
  const [likeliest] = offers.sort((a, b) => oddness(a) - oddness(b));
  if (measures && isTooLarge && offers.length > 1) {
    return { kind: 'question', message: `Did you mean ${likeliest.label}?`, offers };
  }
  if (verdict.kind !== 'accepted') {
    if (!likeliest) return verdict;
    const limit =
      mm > range.max ? `most is ${lengthLabel(range.max, units)}` : `least is ${lengthLabel(range.min, units)}`;
    return { kind: 'question', message: `Did you mean ${likeliest.label}? The ${limit}.`, offers };
  }

  const smaller = offerIn(bare, otherUnits[0]);
  const least = measures === 'gap' ? 0 : Math.min(PLAUSIBLE_FROM_MM, usual / SUSPICIOUS_GROWTH);
  if (!fits(smaller) || smaller.value < least) return verdict;
  const asTyped = { label: `Keep ${offerIn(bare, ownUnit).label}`, value: mm };
  return { kind: 'question', message: `Did you mean ${smaller.label}?`, offers: [smaller, asTyped] };
}

/** How the text is being read, for the line above the keypad. */
export function describeLength(text: string | null, rules: LengthRules): string {
  const { units, role, measures } = rules;
  const [ownUnit, smallUnit] = FIELD_UNITS[systemOf(units)][role];
  if (!text) return `type in ${UNIT_NAMES[ownUnit]}${measures ? ` or ${UNIT_NAMES[smallUnit]}` : ''}`;
  const parsed = parseLength(text, ownUnit);
  if (!parsed.ok) return `${text.trim()} …`;
  const verdict = judgeLength(text, rules);
  if (measures && verdict.kind === 'question') {
    return `${verdict.offers.map(({ label }) => label.replace('Keep ', '')).join(' or ')}?`;
  }
  return verdict.kind === 'accepted' && verdict.assumed && parsed.bare !== null
    ? `${offerIn(parsed.bare, verdict.assumed).label} = ${lengthFieldText(verdict.value, units, role)}`
    : lengthFieldText(parsed.mm, units, role);
}

export const numberText = (value: number, suffix = ''): string => `${Number(value.toFixed(2))}${suffix}`;

export function judgeNumber(
  text: string,
  { min = -Infinity, max = Infinity, integer, suffix = '' }: NumberRules,
): Verdict {
  const digits = plainText(text.replace(suffix.trim(), '')).replace(',', '.');
  if (!/^[-+]?(\d+\.?\d*|\.\d+)$/.test(digits)) return refused(digits ? 'That is not a number.' : 'Type a number.');
  const value = Number(digits) + 0;
  if (integer && !Number.isInteger(value)) return refused('Must be a whole number.');
  if (value < min) return refused(`Must be at least ${numberText(min, suffix)}.`);
  if (value > max) return refused(`Must be at most ${numberText(max, suffix)}.`);
  return { kind: 'accepted', value };
}

/** The text after a keypad key. A unit goes in and comes out as one piece. */
export function textAfterKey(text: string, key: string): string {
  if (key === 'Backspace') return text.replace(/( ?[a-z]+| ?× ?|['"] |.)$/i, '');
  if (key === '×') return text && `${text.replace(/ ?×? ?$/, '')} × `;
  if (key === 'Space') return text && `${text.trimEnd()} `;
  if (key === '-') return text.startsWith('-') ? text.slice(1) : `-${text}`;
  if (/^[a-z]+$/.test(key)) return `${text.replace(/ ?[a-z]* ?$/, '')} ${key}`;
  return /[a-z']$/.test(text) && /[\d.½]/.test(key) ? `${text} ${key}` : text + key;
}
