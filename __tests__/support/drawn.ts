/** Floors made from plain wall data, and a pair of hands that works the tools without a screen. */
import { DEFAULT_SETTINGS } from '@/config/plan.config';
import { roomArea } from '@/core/plan/areas';
import { blankFloor } from '@/core/plan/blank';
import { passGate } from '@/core/plan/gate';
import { isRefusal } from '@/core/plan/refusal';
import { findRooms } from '@/core/plan/rooms';
import { dragWith, tapWith } from '@/core/tools/registry';
import { editorSlice } from '@/store/editorSlice';

export const segment = (x1, y1, x2, y2, thickness = 100, bulge = 0) => ({
  start: { x: x1, y: y1 },
  end: { x: x2, y: y2 },
  thickness,
  bulge,
});

export function floorWithWalls(walls) {
  const floor = blankFloor('plan', 'Ground', 0);
  return findRooms({
    ...floor,
    walls: walls.map((wall, i) => ({ id: `wall-${i}`, floorId: floor.id, hue: 220, ...wall })),
  });
}

/** In m², largest first. */
export const areasOf = (floor) =>
  floor.rooms
    .map((room) => roomArea(floor, room))
    .filter((area) => area !== null)
    .map((area) => area / 1e6)
    .sort((a, b) => b - a);

export function gated(before, proposed) {
  const after = passGate(before, proposed, { locked: false, units: 'metric' });
  if (isRefusal(after)) throw new Error(after.refusal);
  return after;
}

export function hands(tool, { floor = floorWithWalls([]), settings = {}, options = {}, mmPerPx = 10 } = {}) {
  const context = {
    floor,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    options: { ...editorSlice.getInitialState().options, ...options },
    selection: null,
    draft: null,
    locked: false,
    packs: ['base'],
    mmPerPx,
  };
  const apply = (outcome) => {
    if (outcome.floor) Object.assign(context, { floor: gated(context.floor, outcome.floor), draft: null });
    if (outcome.draft !== undefined) context.draft = outcome.draft;
    if (outcome.selection !== undefined) context.selection = outcome.selection;
    return outcome;
  };
  const point = ([x, y]) => ({ x, y });
  return {
    context,
    apply,
    tap: (...at) => apply(tapWith(tool, point(at), context)),
    drag: (...path) => apply(dragWith(tool, point(path[0]), context)(point(path.at(-1)), path.map(point))),
  };
}
