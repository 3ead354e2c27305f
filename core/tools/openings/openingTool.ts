/** The Opening tool: a tap on a wall places the chosen kind, and an opening that is there can be dragged along. */
import { distanceTo } from '@/core/geometry/curve';
import { recessOpeningAt } from '@/core/plan/edits/features/wardrobe';
import { OPENING_NAMES } from '@/core/plan/edits/openings/fitOpenings';
import { newOpening, widthFor } from '@/core/plan/edits/openings/placeOpening';
import { hungOn, runThrough } from '@/core/plan/edits/openings/wallRun';
import { isRefusal, refuse } from '@/core/plan/refusal';
import { doorAcross } from '@/core/tools/features/featureTools';
import { gripAt, gripsOf } from '@/core/tools/select/selectTool';
import { TOUCH_PX } from '@/core/tools/snap';
import type { Outcome, Tool, ToolContext } from '@/core/tools/types';
import { wallUnder } from '@/core/tools/walls/selection';
import { lengthLabel } from '@/core/units/format';
import type { Selection } from '@/types/editor';
import type { Point } from '@/types/geometry';
import type { Wall } from '@/types/plan';

import { openingIn, openingSelectable, placedNear } from './selectable';

/** An opening, unless the finger is nearer to another wall, or on a wall that only its swing covers. */
function openingUnder(at: Point, context: ToolContext): Selection | null {
  const reach = TOUCH_PX * context.mmPerPx;
  const hit = openingSelectable.hit(at, context);
  if (!hit) return null;
  const wall = wallUnder(context.floor, at, reach);
  const isMeant = !wall || (hit.distance < reach && wall === openingIn(context.floor, hit.selection)?.wall);
  return isMeant ? hit.selection : null;
}

function placeOn(tapped: Wall, at: Point, context: ToolContext): Outcome {
  const { options, settings } = context;
  const run = runThrough(context.floor, tapped);
  const width = widthFor(options.openingWidths, options.opening, settings.units);
  const fresh = newOpening(run.floor, run.wall, at, options.opening, width);
  if (isRefusal(fresh)) return { floor: fresh };
  const opening = placedNear(run, fresh, context, 0) ?? fresh;
  const [wanted, fitting] = [width, opening.width].map((mm) => lengthLabel(mm, settings.units));
  return {
    floor: hungOn(run, opening),
    selection: { kind: 'opening', ids: [opening.id] },
    notice:
      opening.width < width
        ? `${wanted} doesn’t fit there, so the ${OPENING_NAMES[opening.kind]} is ${fitting} wide`
        : undefined,
  };
}

export const openingTool: Tool = {
  tap(at, context) {
    const wall = wallUnder(context.floor, at, TOUCH_PX * context.mmPerPx);
    // The last opening's tags may lie over the next wall, so they take a tap only away from walls.
    const tag = wall ? null : gripAt(at, 'tap', context);
    if (tag?.tap) return tag.tap();
    const selection = openingUnder(at, context);
    if (selection) return { selection };
    const { floor, options, mmPerPx } = context;
    const reach = wall ? distanceTo(wall, at) - wall.thickness / 2 : TOUCH_PX * mmPerPx;
    const recess = options.opening.kind === 'door' ? recessOpeningAt(floor, at, reach) : null;
    if (recess) return doorAcross(floor, recess, options.opening.leaf);
    if (wall) return placeOn(wall, at, context);
    return context.selection ? { selection: null } : { floor: refuse('Tap a wall to place it') };
  },

  drag(from, context) {
    const selection = openingUnder(from, context);
    const drag = selection && openingSelectable.drag(selection, from, context);
    return drag ? (to, trail) => ({ ...drag(to, trail), selection }) : null;
  },

  marks: (context) => gripsOf(context).map(({ mark }) => mark),
};
