/** Standard mattress sizes, and the beds that hold them. */
import type { SizePreset } from '@/types/catalog';

import { nominal } from './define';

type Mattresses = Record<string, [width: number, length: number]>;

export const SINGLES: Mattresses = {
  'EU 90': [900, 2000],
  'UK single': [900, 1900],
  'US twin': [965, 1905],
  'US twin XL': [965, 2032],
};

export const DOUBLES: Mattresses = {
  'EU 140': [1400, 2000],
  'EU 160': [1600, 2000],
  'UK small double': [1200, 1900],
  'UK double': [1350, 1900],
  'UK king': [1500, 2000],
  'UK super king, EU 180': [1800, 2000],
  'US full': [1372, 1905],
  'US queen': [1524, 2032],
  'US king': [1930, 2032],
  'California king': [1829, 2134],
};

/** The outside sizes of a frame that adds this much to each mattress. */
export function framed(mattresses: Mattresses, extraWidth: number, extraLength: number): SizePreset[] {
  return Object.entries(mattresses).map(([name, [width, length]]) =>
    nominal(`${name} frame`, [width + extraWidth, length + extraLength], [width, length]),
  );
}
