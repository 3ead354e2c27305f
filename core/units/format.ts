/** Lengths and areas as text. */
import type { Units } from '@/types/settings';

import { MM_PER, type LengthRole } from './scale';

const SQUARE_FEET_PER_M2 = 10.7639;
const EIGHTHS_PER_FOOT = 96;
const EIGHTHS = ['', '1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'];

const toEighths = (mm: number): number => Math.round((mm * 8) / MM_PER.in);

function inchesText(eighths: number): string {
  const whole = Math.floor(eighths / 8);
  const fraction = EIGHTHS[eighths % 8];
  return fraction ? `${whole} ${fraction}"` : `${whole}"`;
}

const inchesAlone = (eighths: number): string => inchesText(eighths).replace(/^0 /, '');

function feetAndInches(mm: number): string {
  const eighths = toEighths(mm);
  const feet = Math.floor(eighths / EIGHTHS_PER_FOOT);
  return feet > 0 ? `${feet}' ${inchesText(eighths % EIGHTHS_PER_FOOT)}` : inchesAlone(eighths);
}

/** To the hundredth, as fine as an eighth of an inch, with no zero after the tenths: 40.2' or 12.25'. */
const decimalFeet = (mm: number): string => `${(mm / MM_PER.ft).toFixed(2).replace(/0$/, '')}'`;

const FEET = { imperial: feetAndInches, decimalFeet };

const centimetres = (mm: number): string => `${(Math.round(mm) / 10).toFixed(1)} cm`;

// Rounded as an integer first: (1.005).toFixed(2) is "1.00".
const metres = (mm: number): string => `${(Math.round(mm / 10) / 100).toFixed(2)} m`;

const signed = (mm: number, show: (size: number) => string): string =>
  (Math.round(mm) < 0 ? '-' : '') + show(Math.abs(mm));

/** A length in a sentence or a list: "3.46 m", "91.4 cm", 11' 4 1/8" or 11.34'. */
export function lengthLabel(mm: number, units: Units): string {
  if (units !== 'metric') return signed(mm, FEET[units]);
  return signed(mm, Math.abs(Math.round(mm)) < MM_PER.m ? centimetres : metres);
}

/** A length written on the plan or in a tag over it, where all are in one unit: "0.91 m" beside "3.46 m". */
export const planLength = (mm: number, units: Units): string =>
  units === 'metric' ? signed(mm, metres) : lengthLabel(mm, units);

/** A round length, as on a scale bar: "2 m" or 10'. */
export const roundLengthLabel = (mm: number, units: Units): string =>
  lengthLabel(mm, units)
    .replace(/\.0+(?=[ '])/, '')
    .replace(/ 0"$/, '');

/** A length in a field. Metric text keeps every millimetre, and its unit never depends on the value. */
export function lengthFieldText(mm: number, units: Units, role: LengthRole = 'length'): string {
  return signed(mm, (size) => {
    if (units !== 'metric') return role === 'thickness' ? inchesAlone(toEighths(size)) : FEET[units](size);
    if (role === 'thickness') return centimetres(size);
    const whole = Math.round(size);
    return `${(whole / MM_PER.m).toFixed(whole % 10 === 0 ? 2 : 3)} m`;
  });
}

/** "12.00 m²" or "129.2 ft²". */
export function areaLabel(mm2: number, units: Units): string {
  if (units !== 'metric') return `${(Math.round((mm2 * SQUARE_FEET_PER_M2) / 1e5) / 10).toFixed(1)} ft²`;
  return `${(Math.round(mm2 / 1e4) / 100).toFixed(2)} m²`;
}

/** A footprint the way shops list it: "210 × 95 cm" or 82 5/8" × 37 3/8". */
export function sizeLabel(width: number, depth: number, units: Units): string {
  if (units !== 'metric') return `${inchesAlone(toEighths(width))} × ${inchesAlone(toEighths(depth))}`;
  return `${Math.round(width) / 10} × ${Math.round(depth) / 10} cm`;
}
