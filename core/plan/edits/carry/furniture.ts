/** Furniture goes with a room that shifts, and with a wall that it stands against or that would run through it. */
import { PIECE_SIZE } from '@/config/limits.config';
import { boxAround, boxesTouch, boxHasPoint, boxOf, growBox, joinAll } from '@/core/geometry/box';
import { curveLength, locate, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { edgesOf } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import {
  add,
  advance,
  clamp,
  distance,
  dot,
  leftOf,
  magnitude,
  ORIGIN,
  roundPoint,
  scale,
  sub,
} from '@/core/geometry/vector';
import { changesBetween, mapSome, pickById } from '@/core/plan/changes';
import { enclosedRoomAt, roomBox, roomHolds } from '@/core/plan/rooms/shape';
import { faceOf, type Side } from '@/core/plan/walls/bodies';
import { tangentAt, TOUCH_MM } from '@/core/plan/walls/junctions';
import { facesByRoom, type StretchFace } from '@/core/plan/walls/network';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem, Room, Wall } from '@/types/plan';

import { zoneShiftAt } from './contents';
import { versionsOf, type Motion } from './motion';

/** The corners of all that a piece takes up. The furniture code knows them, and the plan's code must not import it. */
export type Footprint = (piece: FurnitureItem) => Point[];

/** Furniture this close to a wall stands against it. */
const AGAINST_MM = 60;

/** How far a piece must move off a face that has moved. */
function pushBy(corners: Point[], centre: Point, [was, now]: [Wall, Wall], side: Side): Point {
  const gapTo = (wall: Wall): number | null => {
    const face = faceOf(wall, side);
    const places = corners.map((corner) => locate(face, corner));
    const alongs = places.map(({ along }) => along);
    const isLevel = Math.max(...alongs) > wall.thickness && Math.min(...alongs) < curveLength(face) - wall.thickness;
    return isLevel ? Math.min(...places.map(({ left }) => side * left)) : null;
  };
  const [before, after] = [gapTo(was), gapTo(now)];
  if (before === null || after === null || before < -AGAINST_MM) return ORIGIN;
  const wanted = before <= AGAINST_MM ? before : Math.max(0, after);
  return scale(leftOf(tangentAt(now, centre)), side * (wanted - after));
}

function shiftOf(
  motion: Motion,
  piece: FurnitureItem,
  footprint: Footprint,
  facesIn: Map<Room | null, StretchFace[]>,
): Point {
  const room = enclosedRoomAt(motion.floor, piece);
  const whole = room ? motion.shifts.get(room) : zoneShiftAt(motion, piece);
  if (whole) return whole;
  const faces = facesIn.get(room) ?? [];
  const corners = faces.length ? footprint(piece) : [];
  const pushes = faces.map(({ stretch, side }) => pushBy(corners, piece, versionsOf(motion.reshaping, stretch), side));
  // The stretches of one side push alike, so each push counts only for what the others have left undone.
  return pushes.reduce((shift, push) => {
    const run = magnitude(push);
    return run < 0.5 ? shift : advance(shift, push, Math.max(0, 1 - Math.max(0, dot(shift, push)) / run ** 2));
  }, ORIGIN);
}

export function carryFurniture(motion: Motion, furniture: FurnitureItem[], footprint: Footprint): FurnitureItem[] {
  const facesIn = facesByRoom(motion.reshaping.bodies.keys());
  const reach = growBox(motion.reach, PIECE_SIZE.max / 4);
  const near = furniture.filter((piece) => boxHasPoint(reach, piece));
  const shifts = new Map(near.map((piece) => [piece, shiftOf(motion, piece, footprint, facesIn)]));

  // What stands on a pushed piece, is tucked under it or is grouped with it goes too.
  const isPushed = (piece: FurnitureItem): boolean => {
    const room = enclosedRoomAt(motion.floor, piece);
    return magnitude(shifts.get(piece) ?? ORIGIN) >= 0.5 && !(room && motion.shifts.has(room));
  };
  for (const pushed of near.filter(isPushed)) {
    const box = growBox(boxOf(footprint(pushed)), -TOUCH_MM);
    const room = enclosedRoomAt(motion.floor, pushed);
    for (const piece of near) {
      const isGrouped = piece.groupId !== undefined && piece.groupId === pushed.groupId;
      const isSmaller = piece.width * piece.depth < pushed.width * pushed.depth;
      const belongs =
        isGrouped || (isSmaller && boxesTouch(box, boxAround(piece, Math.min(piece.width, piece.depth) / 2)));
      if (belongs && !isPushed(piece) && enclosedRoomAt(motion.floor, piece) === room) {
        const shift = shifts.get(pushed) ?? ORIGIN;
        const outline = room && (motion.outlines.get(room) ?? room);
        if (!outline || roomHolds(outline, add(piece, shift))) shifts.set(piece, shift);
      }
    }
  }
  return mapSome(furniture, (piece) => {
    const shift = shifts.get(piece);
    return shift && magnitude(shift) >= 0.5 ? { ...piece, ...add(piece, shift) } : piece;
  });
}

/** The pieces in rooms that an edit reshaped, whose middles it has left outside them. */
export function strandedPieces(before: Floor, after: Floor): { piece: FurnitureItem; room: Room }[] {
  const { added, removed } = changesBetween(before.rooms, after.rooms);
  const reach = joinAll(removed.map(roomBox));
  const ids = before.furniture.filter((piece) => boxHasPoint(reach, piece)).map(({ id }) => id);
  const were = new Map(pickById(before.furniture, ids).map((piece) => [piece.id, enclosedRoomAt(before, piece)?.id]));
  const rooms = new Map(added.map((room) => [room.id, room]));
  return pickById(after.furniture, ids).flatMap((piece) => {
    const room = rooms.get(were.get(piece.id) ?? '');
    return room && enclosedRoomAt(after, piece) !== room ? { piece, room } : [];
  });
}

/** A piece that a new wall was built over steps back into its room, against the nearest side with space for it. */
export function withFurnitureInRooms(before: Floor, after: Floor, footprint: Footprint): Floor {
  const places = new Map(
    strandedPieces(before, after).map(({ piece, room }) => {
      const options = edgesOf(room.polygon).map((side) => {
        const along = clamp(locate(side, piece).along, 0, curveLength(side));
        const inward = scale(leftOf(tangentAlong(side, along)), -1);
        const behind = Math.min(...footprint(piece).map((corner) => dot(sub(corner, piece), inward)));
        return roundPoint(advance(pointAlong(side, along), inward, -behind));
      });
      const inside = options.filter((point) => roomHolds(room, point));
      return [piece, lowest(inside, (point) => distance(point, piece))];
    }),
  );
  if (!places.size) return after;
  return {
    ...after,
    furniture: mapSome(after.furniture, (piece) => (places.get(piece) ? { ...piece, ...places.get(piece) } : piece)),
  };
}
