/** Hitting the thin things that are drawn over the plan. */
import { lowest } from '@/core/geometry/spatial';
import { TOUCH_PX } from '@/core/tools/snap';
import type { Hit } from '@/core/tools/types';
import type { ObjectKind } from '@/types/editor';

/** A line counts as this wide to either side, or it could never win against the furniture under it. */
const HALF_WIDTH_PX = 7;

/** Of two that are equally near, the later one lies on top. */
export function hitOnInk<Item extends { id: string }>(
  kind: ObjectKind,
  items: readonly Item[],
  distanceOf: (item: Item) => number,
  mmPerPx: number,
): Hit | null {
  const item = lowest([...items].reverse(), distanceOf, TOUCH_PX * mmPerPx);
  return (
    item && { selection: { kind, ids: [item.id] }, distance: Math.max(0, distanceOf(item) - HALF_WIDTH_PX * mmPerPx) }
  );
}
