/** What a Leica DISTO says over Bluetooth LE. */
import { MM_PER } from '@/core/units/scale';
import type { ShotProblem } from '@/types/meter';

export const DISTO = {
  namePrefix: 'DISTO',
  service: '3ab10100-f831-4395-b29d-570977d5bf94',
  /** Indicates a little-endian float32 for each shot. */
  distance: '3ab10101-f831-4395-b29d-570977d5bf94',
  /** A little-endian uint16: the format on the meter's display. */
  unit: '3ab10102-f831-4395-b29d-570977d5bf94',
} as const;

/** Up to this code the distance is in metres. What the others do to it is unknown, so they give no reading. */
const LAST_METRE_CODE = 3;

/** Whole millimetres, or why there are none. */
export function decodeShot(distance: DataView, unit: DataView): number | ShotProblem {
  if (distance.byteLength < 4 || unit.byteLength < 2) return 'garbled';
  if (unit.getUint16(0, true) > LAST_METRE_CODE) return 'notMetres';
  const mm = Math.round(distance.getFloat32(0, true) * MM_PER.m);
  return Number.isSafeInteger(mm) && mm > 0 ? mm : 'garbled';
}
