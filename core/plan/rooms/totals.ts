/** A plan's totals: living area by each of three measures, and a subtotal for every other kind of area. In mm². */
import type { AreaBasis, Floor, RoomUse } from '@/types/plan';

import { netArea } from './areas';
import { grossAreas } from './grossAreas';
import { ROOM_USES } from './uses';

export const AREA_BASES = ['net', 'inside', 'outside'] as const satisfies AreaBasis[];

/** `short` follows a figure, as in "68.04 m² net". */
export const BASIS_WORDS: Record<AreaBasis, { name: string; short: string; meaning: string }> = {
  net: { name: 'Net total', short: 'net', meaning: 'The clear floor of the rooms' },
  inside: { name: 'Inside the outer walls', short: 'inside', meaning: 'Rooms and their partitions' },
  outside: { name: 'To the outside faces', short: 'outside', meaning: 'Rooms, partitions and the outer walls' },
};

/** One kind of area over these floors, unrounded. With the plan's `headline` and no `use`, it is the headline figure. */
export const totalArea = (floors: readonly Floor[], basis: AreaBasis, use: RoomUse = 'living'): number =>
  floors.reduce((sum, floor) => sum + (basis === 'net' ? netArea(floor, use) : grossAreas(floor, use)[basis]), 0);

/** Each kind other than living that these floors have, in the order of `ROOM_USES`. */
export const subtotals = (floors: readonly Floor[], basis: AreaBasis): { use: RoomUse; area: number }[] =>
  ROOM_USES.filter((use) => use !== 'living' && totalArea(floors, 'net', use) > 0).map((use) => ({
    use,
    area: totalArea(floors, basis, use),
  }));
