/** Floors made from plain wall data, and a pair of hands that works the tools without a screen. */
import { DEFAULT_SETTINGS } from '@/config/plan.config';
import { blankFloor } from '@/core/plan/blank';
import { roomArea } from '@/core/plan/rooms/areas';
import { findRooms } from '@/core/plan/rooms/findRooms';
import { gate } from '@/core/tools/gate';
import { dragWith, tapWith } from '@/core/tools/registry';
import { reportOf } from '@/core/tools/report';
import { editorSlice } from '@/store/slices/editorSlice';

export function floorWithWalls(walls, more = {}) {
  const floor = blankFloor('plan', 'Ground', 0);
  return findRooms({
    ...floor,
    walls: walls.map((wall, i) => ({ id: `wall-${i}`, floorId: floor.id, hue: 220, ...wall })),
    ...more,
  });
}

/** In m², largest first. */
export const areasOf = (floor) =>
  floor.rooms
    .map((room) => roomArea(floor, room))
    .filter((area) => area !== null)
    .map((area) => area / 1e6)
    .sort((a, b) => b - a);

/** Takes a floor or a tool's outcome. */
export const tryGate = (before, proposed) =>
  gate(before, proposed.motions ? proposed : (proposed.floor ?? proposed), false, 'metric');

export function gated(before, proposed) {
  const after = tryGate(before, proposed);
  if (after.refusal) throw new Error(after.refusal);
  return after;
}

export const ALL_PACKS = ['base', 'wiring', 'crimeScene'];

export const contextOf = (floor, { settings = {}, options = {}, ...more } = {}) => ({
  floor,
  settings: { ...DEFAULT_SETTINGS, ...settings },
  options: { ...editorSlice.getInitialState().options, ...options },
  selection: null,
  draft: null,
  locked: false,
  packs: ALL_PACKS,
  mmPerPx: 5,
  ...more,
});

export function hands(tool, { floor = floorWithWalls([]), ...more } = {}) {
  const context = contextOf(floor, { mmPerPx: 10, ...more });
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

/** What the user is told of an edit, besides what was asked. */
export function toldOf(before, proposed) {
  const outcome = proposed.motions || !proposed.floor ? { floor: proposed } : proposed;
  return reportOf(before, outcome, gated(before, proposed), 'metric').sentences.join(' ');
}
