/** The units that lengths are read and shown in. */
import type { Units, UnitSystem } from '@/types/settings';

export const systemOf = (units: Units): UnitSystem => (units === 'metric' ? 'metric' : 'imperial');

export const MM_PER = { mm: 1, cm: 10, m: 1000, in: 25.4, ft: 304.8 } as const;

export type LengthUnit = keyof typeof MM_PER;

/** A thickness is typed and shown in the small unit: centimetres or inches. */
export type LengthRole = 'length' | 'thickness';
