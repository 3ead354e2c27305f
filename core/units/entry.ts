/** What a numeric field does with typed text: takes it, refuses it, or asks what was meant. */
import { WALL_LENGTH, WALL_THICKNESS } from '@/config/limits.config';
import type { Units } from '@/types/settings';

import { lengthFieldText, lengthLabel } from './format';
import { parseLength, plainText } from './parse';
import { MM_PER, type LengthRole, type LengthUnit } from './scale';

export interface Offer {
  label: string;
  value: number;
}

export interface Objection {
  kind: 'refused' | 'question';
  message: string;
  offers: Offer[];
}

export type Verdict = { kind: 'accepted'; value: number } | Objection;

export interface LengthRules {
  units: Units;
  role: LengthRole;
  range?: { min: number; max: number };
  /** The value being replaced. Null skips the question about a far larger number. */
  oldMm: number | null;
}

export interface NumberRules {
  min?: number;
  max?: number;
  integer?: boolean;
  suffix?: string;
}

const SUSPICIOUS_GROWTH = 5;
const PLAUSIBLE_FROM_MM = 100;
const DEFAULT_RANGE = { length: { min: 0, max: WALL_LENGTH.max }, thickness: WALL_THICKNESS };
const TYPICAL_MM = { length: 2000, thickness: 150 };

/** The unit of a bare number, then the units that someone may have had in mind instead. */
const FIELD_UNITS: Record<Units, Record<LengthRole, LengthUnit[]>> = {
  metric: { length: ['m', 'cm', 'mm'], thickness: ['cm', 'mm', 'm'] },
  imperial: { length: ['ft', 'in', 'mm'], thickness: ['in', 'mm', 'ft'] },
};

export const refused = (message: string, offers: Offer[] = []): Objection => ({ kind: 'refused', message, offers });

const offerIn = (bare: number, unit: LengthUnit): Offer => ({
  label: `${Number(bare.toFixed(4))} ${unit}`,
  value: Math.round(bare * MM_PER[unit]),
});

/** Checks a length that needs no reading, such as a laser meter's. */
export function judgeMillimetres(mm: number, { units, role, range = DEFAULT_RANGE[role] }: LengthRules): Verdict {
  if (mm >= range.min && mm <= range.max) return { kind: 'accepted', value: Math.round(mm) };
  return refused(`Must be between ${lengthLabel(range.min, units)} and ${lengthLabel(range.max, units)}.`);
}

export function judgeLength(text: string, rules: LengthRules): Verdict {
  const { units, role, oldMm, range = DEFAULT_RANGE[role] } = rules;
  const [ownUnit, ...otherUnits] = FIELD_UNITS[units][role];
  const fits = (offer: Offer): boolean => judgeMillimetres(offer.value, rules).kind === 'accepted';

  const parsed = parseLength(text, ownUnit);
  if (!parsed.ok) {
    const readings = (parsed.candidates ?? []).map((value) => ({ value, label: lengthFieldText(value, units, role) }));
    return refused(parsed.message, readings.filter(fits));
  }

  const { mm, bare } = parsed;
  const verdict = judgeMillimetres(mm, rules);
  if (bare === null) return verdict;

  const offers = otherUnits.map((unit) => offerIn(bare, unit)).filter(fits);
  if (verdict.kind !== 'accepted') {
    const oddness = (offer: Offer): number => Math.abs(Math.log(offer.value / TYPICAL_MM[role]));
    const [likeliest] = offers.sort((a, b) => oddness(a) - oddness(b));
    if (!likeliest) return verdict;
    const limit =
      mm > range.max ? `most is ${lengthLabel(range.max, units)}` : `least is ${lengthLabel(range.min, units)}`;
    return { kind: 'question', message: `Did you mean ${likeliest.label}? The ${limit}.`, offers };
  }

  if (!oldMm || mm <= oldMm * SUSPICIOUS_GROWTH) return verdict;
  const smaller = offerIn(bare, otherUnits[0]);
  if (!fits(smaller) || smaller.value < Math.min(PLAUSIBLE_FROM_MM, oldMm / SUSPICIOUS_GROWTH)) return verdict;
  const asTyped = { label: `Keep ${offerIn(bare, ownUnit).label}`, value: mm };
  return { kind: 'question', message: `Did you mean ${smaller.label}?`, offers: [smaller, asTyped] };
}

/** How the text is being read, for the line above the keypad. */
export function describeLength(text: string | null, { units, role }: LengthRules): string {
  const [ownUnit] = FIELD_UNITS[units][role];
  if (!text)
    return `type in ${{ m: 'metres', cm: 'centimetres', mm: 'millimetres', ft: 'feet', in: 'inches' }[ownUnit]}`;
  const parsed = parseLength(text, ownUnit);
  return parsed.ok ? lengthFieldText(parsed.mm, units, role) : `${text.trim()} …`;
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
  if (key === 'Backspace') return text.replace(/( ?[a-z]+|['"] |.)$/i, '');
  if (key === 'Space') return text && `${text.trimEnd()} `;
  if (key === '-') return text.startsWith('-') ? text.slice(1) : `-${text}`;
  if (/^[a-z]+$/.test(key)) return `${text.replace(/ ?[a-z]* ?$/, '')} ${key}`;
  return /[a-z']$/.test(text) && /[\d.½]/.test(key) ? `${text} ${key}` : text + key;
}
