/** The Select tool: finds what a finger means, and hands the gesture to that kind of object. */
import { boxCorners, boxOf } from '@/core/geometry/box';
import { lowest } from '@/core/geometry/spatial';
import { pickById } from '@/core/plan/changes';
import { LOCKED } from '@/core/plan/gate';
import { claimSpace } from '@/core/plan/rooms/findRooms';
import { isPresent, outlineArea, roomHolds } from '@/core/plan/rooms/shape';
import { isOnAnother, nextBeneath, selectedIn } from '@/core/tools/furniture/picking';
import { markFrame } from '@/core/tools/marks';
import { TOUCH_PX } from '@/core/tools/snap';
import type { Drag, Grip, Hit, Outcome, Tool, ToolContext } from '@/core/tools/types';
import { areaLabel } from '@/core/units/format';
import type { ObjectKind, Selection } from '@/types/editor';
import type { Point } from '@/types/geometry';

import { keptInSight } from './inSight';
import { LAYOUT_KINDS, SELECTABLES } from './kinds';
import { writtenAt } from './written';

/** A drag takes an object that is not selected only from this near; further off it pans. */
const GRAB_PX = 10;

const isFrozen = ({ kind }: Selection, { locked }: ToolContext): boolean => locked && LAYOUT_KINDS.includes(kind);

export function gripsOf(context: ToolContext): Grip[] {
  const { selection } = context;
  return selection && !isFrozen(selection, context)
    ? keptInSight(SELECTABLES[selection.kind].grips(selection, context), context)
    : [];
}

/** The nearest grip that answers to this kind of gesture. A piece's grips leave a touch on another piece to that piece. */
export function gripAt(at: Point, gesture: 'tap' | 'drag', context: ToolContext): Grip | null {
  if (isOnAnother(context.floor, selectedIn(context.floor, context.selection), at)) return null;
  const reachPx = ({ mark }: Grip): number => {
    const { centre, half } = markFrame(mark, context.mmPerPx);
    const outside = Math.hypot(
      Math.max(0, Math.abs(at.x - centre.x) - half.x),
      Math.max(0, Math.abs(at.y - centre.y) - half.y),
    );
    return outside / context.mmPerPx + (mark.kind === 'tag' ? TOUCH_PX / 2 : 0);
  };
  return lowest(
    gripsOf(context).filter((grip) => grip[gesture]),
    reachPx,
    TOUCH_PX,
  );
}

/** A room is what a finger means only when nothing else is near. */
function hitAt(at: Point, context: ToolContext): Hit | null {
  const hits = Object.values(SELECTABLES)
    .map((kind) => kind.hit(at, context))
    .filter((hit) => hit !== null);
  return lowest(
    hits,
    ({ selection, distance }) => distance + (selection.kind === 'room' ? GRAB_PX * 1.5 * context.mmPerPx : 0),
  );
}

function offerVoid(at: Point, { floor, settings, locked }: ToolContext): Outcome | null {
  const claimed = locked ? null : claimSpace(floor, at);
  const room = claimed?.rooms.at(-1);
  if (!claimed || !room) return null;
  const message = `This space of ${areaLabel(outlineArea(room), settings.units)} is not counted, like a shaft or a gap between walls.`;
  return {
    floor: claimed,
    selection: { kind: 'room', ids: [room.id] },
    question: { title: 'Make it a room?', message, confirmLabel: 'Make a room' },
  };
}

function toggled(current: Selection | null, tapped: Selection): Selection | null {
  if (current?.kind !== tapped.kind || !SELECTABLES[tapped.kind].within) return tapped;
  const ids = current.ids.includes(tapped.ids[0])
    ? current.ids.filter((id) => !tapped.ids.includes(id))
    : [...new Set([...current.ids, ...tapped.ids])];
  return ids.length ? { kind: tapped.kind, ids } : null;
}

/** A tap that builds on the selection. Several keeps what it has gathered through a miss; otherwise a tap goes deeper. */
function furtherTap(at: Point, context: ToolContext): Outcome | null {
  const { selection, options, mmPerPx } = context;
  const kind = selection && !context.locked && SELECTABLES[selection.kind];
  if (!kind || !kind.within) return null;
  const hit = hitAt(at, context);
  const isOnOtherKind = hit?.distance === 0 && ![selection.kind, 'room'].includes(hit.selection.kind);
  if (isOnOtherKind) return null;
  if (!options.selectMany) {
    const beneath = nextBeneath(at, context);
    return beneath && { selection: beneath };
  }
  const own = kind.hit(at, context);
  return { selection: own && own.distance <= 1.5 * GRAB_PX * mmPerPx ? toggled(selection, own.selection) : selection };
}

/** A box takes furniture if it holds any, and otherwise walls. */
function dragBox(from: Point, { floor, selection }: ToolContext): Drag {
  const kinds: ObjectKind[] = [...(selection ? [selection.kind] : []), 'furniture', 'wall'];
  return (to) => {
    const box = boxOf([from, to]);
    const found = kinds
      .map((kind) => ({ kind, ids: SELECTABLES[kind].within?.(box, floor) ?? [] }))
      .find(({ ids }) => ids.length);
    const kept = found && found.kind === selection?.kind ? selection.ids : [];
    return {
      selection: found ? { kind: found.kind, ids: [...new Set([...kept, ...found.ids])] } : selection,
      marks: [
        { kind: 'area', rings: [boxCorners(box)], tone: 'accent' },
        { kind: 'line', points: boxCorners(box), closed: true, dashed: true, tone: 'accent' },
      ],
    };
  };
}

/** A drag inside a selected room takes the room, unless it begins right on something else. */
function heldRoomAt(at: Point, hit: Hit | null, { floor, selection, mmPerPx }: ToolContext): Hit | null {
  const isOnObject = hit && hit.selection.kind !== 'room' && hit.distance <= (GRAB_PX / 2) * mmPerPx;
  if (selection?.kind !== 'room' || isOnObject) return null;
  return pickById(floor.rooms, selection.ids).some((room) => isPresent(room) && roomHolds(room, at))
    ? { selection, distance: 0 }
    : null;
}

const refuseDrag: Drag = () => ({ floor: LOCKED });

export const selectTool: Tool = {
  tap(at, context) {
    const further = furtherTap(at, context);
    if (further) return further;
    const { selectMany } = context.options;
    const hit = hitAt(at, context);
    const isOnObject = hit?.distance === 0 && hit.selection.kind !== 'room';
    const written = selectMany ? null : writtenAt(at, context, gripsOf(context));
    const length = isOnObject ? null : written?.length;
    const selection = written?.title ?? length ?? hit?.selection;
    if (selection && isFrozen(selection, context)) return { floor: LOCKED };
    if (length) return { selection: length, focus: 'length' };
    const offer = written?.title || hit?.distance === 0 ? null : offerVoid(at, context);
    if (offer || !selection) return offer ?? { selection: null };
    return { selection: selectMany ? toggled(context.selection, selection) : selection };
  },

  drag(from, context) {
    const { selection: current, options, mmPerPx } = context;
    const nearest = hitAt(from, context);
    const hit = heldRoomAt(from, nearest, context) ?? nearest;
    const isSelected = hit && current?.kind === hit.selection.kind && current.ids.includes(hit.selection.ids[0]);
    const isGrabbed = hit && hit.selection.kind !== 'room' && hit.distance <= GRAB_PX * mmPerPx;
    if (options.selectMany && !isSelected) return context.locked ? refuseDrag : dragBox(from, context);
    const selection = isSelected ? current : isGrabbed ? hit.selection : null;
    if (!selection) return null;
    if (isFrozen(selection, context)) return refuseDrag;
    if (!isSelected && SELECTABLES[selection.kind].isHeld?.(selection, context.floor)) return null;
    const drag = SELECTABLES[selection.kind].drag(selection, from, { ...context, selection });
    return drag && ((...gesture) => ({ selection, ...drag(...gesture) }));
  },
};
