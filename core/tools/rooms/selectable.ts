/** How rooms and zones answer to selecting. Both can be picked up; only a zone is reshaped directly. */
import { boxAround, boxHolds, joinAll } from '@/core/geometry/box';
import { curveLength, curveMiddle } from '@/core/geometry/curve';
import { edgesOf } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { add, distance, roundPoint, sub } from '@/core/geometry/vector';
import { pickById } from '@/core/plan/changes';
import { liftRooms, shifted } from '@/core/plan/edits/rooms/moving/lift';
import { putDown } from '@/core/plan/edits/rooms/moving/putDown';
import { reshapeZone } from '@/core/plan/edits/rooms/zones';
import { deleteRoom } from '@/core/plan/edits/walls/splitJoin';
import { refuse } from '@/core/plan/refusal';
import { isPresent, regionOf, roomBox, roomHolds, roomsNear } from '@/core/plan/rooms/shape';
import { faceTargets, TOUCH_PX, withCorners } from '@/core/tools/snap';
import type { Grip, Mark, Selectable, ToolContext } from '@/core/tools/types';
import { draggedBulge, snapCorner } from '@/core/tools/walls/drags';
import type { Selection } from '@/types/editor';
import type { Floor, Room } from '@/types/plan';

import { diagonalMarks } from './diagonalMarks';
import { roomsDrag } from './moving';
import { cornerGrips, tapingMarks } from './taping';

/** Each outline is a path of its own, so more rooms are only tinted. */
const MOST_OUTLINED = 40;

const roomIn = (floor: Floor, { ids }: Selection): Room | undefined => pickById(floor.rooms, ids)[0];

function zoneGrips(zone: Room, context: ToolContext): Grip[] {
  const { floor, mmPerPx } = context;
  const sides = edgesOf(zone.polygon);
  const corners = sides.map(({ start, end }, index): Grip => ({
    mark: { kind: 'handle', shape: 'corner', at: start },
    drag: (from) => (to) => {
      const targets = withCorners(faceTargets(floor, zone.id), [
        end,
        sides[(index + sides.length - 1) % sides.length].start,
      ]);
      const { point, marks } = snapCorner(start, add(start, sub(to, from)), targets, context);
      return { floor: reshapeZone(floor, zone, (_, i) => (i === index ? point : null)), marks };
    },
  }));
  const bends = sides.map((side, index): Grip => ({
    mark: { kind: 'handle', shape: 'bend', at: curveMiddle(side) },
    drag: (from) => (to) => ({
      floor: reshapeZone(floor, zone, (_, i) =>
        i === index ? { bulge: draggedBulge(side, from, to, context) } : null,
      ),
    }),
  }));
  return [...corners, ...bends.filter((_, i) => curveLength(sides[i]) >= 4 * TOUCH_PX * mmPerPx)];
}

export const roomSelectable: Selectable = {
  hit(at, { floor }) {
    const under = roomsNear(floor.rooms, boxAround(at, 0)).filter((room) => isPresent(room) && roomHolds(room, at));
    const room = under.filter(({ kind }) => kind === 'zone').at(-1) ?? under[0];
    return room ? { selection: { kind: 'room', ids: [room.id], near: at }, distance: 0 } : null;
  },

  within: (box, floor) =>
    roomsNear(floor.rooms, box)
      .filter((room) => isPresent(room) && boxHolds(box, roomBox(room)))
      .map(({ id }) => id),

  marks(selection, context) {
    if (selection.ids.length > 1) {
      const rings = pickById(context.floor.rooms, selection.ids).flatMap(regionOf);
      const outlined = rings.length > MOST_OUTLINED ? [] : rings;
      return [
        { kind: 'area', rings, tone: 'accent' },
        ...outlined.map((points): Mark => ({ kind: 'line', points, tone: 'accent', closed: true, bold: true })),
      ];
    }
    const room = roomIn(context.floor, selection);
    if (!room) return [];
    const [rings, tone] = [regionOf(room), isPresent(room) ? 'accent' : 'warning'] as const;
    const outlines = rings.map((points): Mark => ({
      kind: 'line',
      points,
      tone,
      closed: true,
      bold: !selection.taping,
      dashed: !isPresent(room),
    }));
    const tapes = selection.taping ? tapingMarks(selection, room, context) : diagonalMarks(room, context);
    return [{ kind: 'area', rings, tone }, ...outlines, ...tapes];
  },

  grips(selection, context) {
    const room = roomIn(context.floor, selection);
    if (room && selection.taping) return cornerGrips(selection, room);
    return room?.kind === 'zone' && selection.ids.length === 1 ? zoneGrips(room, context) : [];
  },

  drag(selection, from, context) {
    const { floor } = context;
    const room = roomIn(floor, selection);
    if (!room || !isPresent(room)) return null;
    if (room.kind !== 'zone' || selection.ids.length > 1) return roomsDrag(selection.ids, from, context);
    const corner = lowest(room.polygon, (vertex) => distance(vertex, from)) ?? from;
    const lift = liftRooms(floor, selection.ids);
    return (to) => {
      const { point, marks } = snapCorner(corner, add(corner, sub(to, from)), faceTargets(floor, room.id), context);
      return { floor: putDown(floor, shifted(lift, roundPoint(sub(point, corner)))), marks };
    };
  },

  nudge: ({ ids }, by, floor) =>
    pickById(floor.rooms, ids).every(isPresent)
      ? putDown(floor, shifted(liftRooms(floor, ids), by))
      : refuse('Close this room before you move it'),

  remove(selection, floor) {
    if (selection.ids.length > 1) {
      const { walls, rooms, openings } = liftRooms(floor, selection.ids).rest;
      return { ...floor, walls, rooms, openings };
    }
    const room = roomIn(floor, selection);
    return room ? deleteRoom(floor, room) : floor;
  },

  bounds: ({ ids }, floor) => joinAll(pickById(floor.rooms, ids).map(roomBox)),
};
