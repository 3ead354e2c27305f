/** The scale that is printed on a drawing, read and written. */
import { PRINT_SCALES } from '@/config/export.config';
import type { Units } from '@/types/settings';

import { parseLength, plainText } from './parse';
import { MM_PER } from './scale';

const RATIO = { min: 1, max: 10_000 } as const;
const WORD_BEFORE = /^[^\d.,]*[^\d.,\s]\.?\s*(?=\d)/;
const THOUSANDS = /(?<=\d)[ .,'](?=\d{3}$)/;
const PLAIN_RATIO = /^(?:1 ?[:/] ?)?(\d+(?:\.\d+)?)$/;
/** A whole number, a fraction or both, and a unit. `parseLength` would round 1/4" to 6 mm. */
const ON_PAPER = /^(?:(\d*\.?\d+)(?![\d/])[ -]?)?(?:(\d+)\/(\d+))? ?(mm|cm|"|in|inch)?$/;

export const scaleName = (ratio: number): string =>
  PRINT_SCALES.find((scale) => scale.ratio === Number(ratio.toFixed(1)))?.label ?? `1:${Number(ratio.toFixed(1))}`;

export const paperLength = (mm: number, units: Units): string =>
  units === 'metric' ? `${Number(mm.toFixed(1))} mm` : `${Number((mm / MM_PER.in).toFixed(2))} in`;

function equationRatio(onPaper: string, real: string): number {
  const [, whole = 0, above = 0, below = 1, unit] = ON_PAPER.exec(onPaper.trim()) ?? [];
  const isMetric = unit === 'mm' || unit === 'cm';
  const length = parseLength(real, isMetric ? 'm' : 'ft');
  const paperMm = (Number(whole) + Number(above) / Number(below)) * MM_PER[isMetric ? unit : 'in'];
  if (!length.ok || (!unit && /m$/.test(real))) return NaN;
  // One foot comes back as 305 mm.
  return (/m$/.test(real) || isMetric ? length.mm : Math.round(length.mm / MM_PER.in) * MM_PER.in) / paperMm;
}

/** Real length over printed length, from "1:100", "M 1:100", "1 cm = 1 m" or 1/4" = 1'-0". Null for anything else. */
export function parsePrintedScale(typed: string): number | null {
  const text = plainText(typed.replace(/[：∶]/, ':')).replace(WORD_BEFORE, '');
  const sides = text.replace(/,/g, '.').split('=');
  const plain = PLAIN_RATIO.exec(text.replace(THOUSANDS, '').replace(',', '.'));
  const ratio = sides.length === 2 ? equationRatio(sides[0], sides[1]) : Number(plain?.[1]);
  return ratio >= RATIO.min && ratio <= RATIO.max ? Number(ratio.toFixed(6)) : null;
}
