/** The Opening tool: a tap on a wall places the chosen kind, and an opening that is there can be dragged along. */
import { newOpening } from '@/core/plan/edits/openings/placeOpening';
import { isRefusal, refuse } from '@/core/plan/refusal';
import { TOUCH_PX } from '@/core/tools/snap';
import type { Hit, Tool, ToolContext } from '@/core/tools/types';
import { wallUnder } from '@/core/tools/walls/selection';
import type { Point } from '@/types/geometry';

import { openingSelectable, placedNear } from './selectable';

/** A door's swing must not hide the wall beside it. */
function openingUnder(at: Point, context: ToolContext): Hit | null {
  const reach = TOUCH_PX * context.mmPerPx;
  const hit = openingSelectable.hit(at, context);
  return hit && (hit.distance < reach || !wallUnder(context.floor, at, reach)) ? hit : null;
}

export const openingTool: Tool = {
  tap(at, context) {
    const { floor, options, settings, mmPerPx } = context;
    const existing = openingUnder(at, context);
    if (existing) return { selection: existing.selection };
    const wall = wallUnder(floor, at, TOUCH_PX * mmPerPx);
    if (!wall) return context.selection ? { selection: null } : { floor: refuse('Tap a wall to place it') };
    const fresh = newOpening(floor, wall, at, options.opening, settings.units);
    if (isRefusal(fresh)) return { floor: fresh };
    const opening = placedNear(floor, { wall, opening: fresh }, context, 0) ?? fresh;
    return {
      floor: { ...floor, openings: [...floor.openings, opening] },
      selection: { kind: 'opening', ids: [opening.id] },
    };
  },

  drag(from, context) {
    const selection = openingUnder(from, context)?.selection;
    const drag = selection && openingSelectable.drag(selection, from, context);
    return drag ? (to, trail) => ({ ...drag(to, trail), selection }) : null;
  },
};
