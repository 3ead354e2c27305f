/** Where each place on a floor goes when its walls are reshaped. */
import { boxHasPoint, growBox, joinAll } from '@/core/geometry/box';
import { curveLength, curveMiddle, locate, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { bulgeThrough, meetCurves } from '@/core/geometry/meet';
import { edgesOf, shiftRing } from '@/core/geometry/polygon';
import { add, directionOf, distance, dot, ORIGIN, roundPoint, sub } from '@/core/geometry/vector';
import { bodyOf, isCurved, type Reshaping } from '@/core/plan/edits/walls/relay';
import { enclosedRoomAt, roomBox } from '@/core/plan/rooms/shape';
import { faceOf, MITRE_REACH, pointOnFace, SIDES, wallBox, type Side } from '@/core/plan/walls/bodies';
import { crossesAt } from '@/core/plan/walls/corners';
import { ENDS, nearerEnd, TOUCH_MM } from '@/core/plan/walls/junctions';
import {
  carriesOn,
  facesByRoom,
  isLoose,
  opposite,
  stretchFacesAt,
  type Stretch,
  type StretchFace,
} from '@/core/plan/walls/network';
import type { Box, Point, Vertex } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

export interface Motion {
  reshaping: Reshaping;
  /** The floor as it was. */
  floor: Floor;
  /** The rooms that moved, corner for corner. */
  outlines: Map<Room, Room>;
  /** Those of them that kept their shape, and how far they went. */
  shifts: Map<Room, Point>;
  /** Holds all that moved, where it stood before. */
  reach: Box;
}

const SAME_SHIFT_MM = 1.5;

/** A stretch before and after, as two walls that can be compared. */
export function versionsOf(reshaping: Reshaping, stretch: Stretch): [was: Wall, now: Wall] {
  const now = bodyOf(reshaping, stretch);
  return [now !== stretch.body && isCurved(reshaping, stretch) ? stretch.wall : stretch.body, now];
}

/** Where a place along a wall is after the wall has changed, so that it stays put in the room. */
function alongAfter(was: Wall, now: Wall, along: number): number {
  const level = locate(now, pointAlong(was, along)).along;
  if (!was.bulge && !now.bulge && carriesOn(tangentAlong(was, 0), tangentAlong(now, 0))) return level;
  return (along * curveLength(now)) / curveLength(was);
}

function onFaces(reshaping: Reshaping, point: Point, slideOf: (stretch: Stretch) => Point | null): Point | null {
  const pinned = reshaping.corners?.find(([was]) => distance(was, point) <= TOUCH_MM);
  if (pinned) return pinned[1];
  const faces = stretchFacesAt(reshaping.network, point);
  if (!faces.length) return null;
  const [first, second] = faces.map(({ stretch, side }) => {
    const [was, now] = versionsOf(reshaping, stretch);
    return { stretch, side, was, now };
  });
  const { was, now, side, stretch } = first;
  const { along } = locate(was, point);
  const end = nearerEnd(was, point);
  const slide = Math.min(along, curveLength(was) - along) <= was.thickness / 4 ? null : slideOf(stretch);
  const place = !slide
    ? locate(now, add(point, sub(now[end], was[end]))).along
    : alongAfter(was, now, along) + (was.bulge || now.bulge ? 0 : dot(slide, tangentAlong(now, 0)));
  const alone = was === now ? point : pointOnFace(now, place, side);
  if (!second || (was === now && second.was === second.now)) return alone;
  return meetCurves(faceOf(now, side), 0, faceOf(second.now, second.side), 0, alone) ?? alone;
}

function movedRing(reshaping: Reshaping, ring: Vertex[]): Vertex[] {
  const corners = ring.map((corner) => roundPoint(onFaces(reshaping, corner, () => null) ?? corner));
  return edgesOf(ring).map((side, i) => {
    const middle = onFaces(reshaping, curveMiddle(side), () => ORIGIN);
    const [face] = stretchFacesAt(reshaping.network, curveMiddle(side));
    const isAlong = face && !crossesAt(face.stretch.body, directionOf(side.start, side.end), curveMiddle(side));
    const isArc = middle && isAlong && bodyOf(reshaping, face.stretch).bulge;
    return { ...corners[i], bulge: isArc ? bulgeThrough(corners[i], middle, corners[(i + 1) % ring.length]) : 0 };
  });
}

/** How far some stretches have gone, if all have only been carried along together. */
function commonShift(reshaping: Reshaping, faces: readonly StretchFace[]): Point | null {
  const moves = faces.flatMap(({ stretch }) => {
    const [was, now] = versionsOf(reshaping, stretch);
    const isAlike = Math.abs(was.bulge - now.bulge) < 0.01 && Math.abs(was.thickness - now.thickness) < 0.01;
    return ENDS.map((end) => (isAlike ? sub(now[end], was[end]) : null));
  });
  const [first] = moves;
  return first && moves.every((move) => move && distance(move, first) < 0.01) ? roundPoint(first) : null;
}

export function motionOf(floor: Floor, reshaping: Reshaping): Motion {
  const [moved, faces] = [[...reshaping.bodies.keys()], facesByRoom(reshaping.network.stretches)];
  const [outlines, shifts] = [new Map<Room, Room>(), new Map<Room, Point>()];
  for (const room of new Set(moved.flatMap(({ rooms }) => SIDES.flatMap((side) => rooms[side] ?? [])))) {
    const own = faces.get(room) ?? [];
    // Round a wall that stands free in a room, the network may not reach the room's own walls.
    const whole = own.every(({ stretch }) => isLoose(stretch)) ? null : commonShift(reshaping, own);
    const [polygon, ...holes] = [room.polygon, ...room.holes].map((ring) =>
      whole ? shiftRing(ring, whole) : movedRing(reshaping, ring),
    );
    const shift = sub(polygon[0], room.polygon[0]);
    const isRigid = polygon.every(
      (corner, i) =>
        distance(sub(corner, room.polygon[i]), shift) <= SAME_SHIFT_MM &&
        Math.abs(corner.bulge - room.polygon[i].bulge) <= 2 * SAME_SHIFT_MM,
    );
    if (isRigid) shifts.set(room, shift);
    outlines.set(room, { ...room, polygon, holes });
  }
  const boxes = [
    ...moved.map(({ body }) => growBox(wallBox(body), MITRE_REACH * body.thickness)),
    ...[...outlines.keys()].map(roomBox),
  ];
  return {
    reshaping,
    floor,
    outlines,
    shifts,
    reach: joinAll(boxes),
  };
}

/** How what is fixed to the middle of a stretch travels along it: with a room that kept its shape, or else not at all. */
export function slideAlong({ reshaping, shifts, outlines }: Motion, stretch: Stretch, firstSide: Side = 1): Point {
  for (const room of [stretch.rooms[firstSide], stretch.rooms[opposite(firstSide)]]) {
    const shift = room && (outlines.has(room) ? shifts.get(room) : ORIGIN);
    if (shift) return shift;
  }
  const [was, now] = versionsOf(reshaping, stretch);
  const [start, end] = ENDS.map((which) => sub(now[which], was[which]));
  return isLoose(stretch) && distance(start, end) <= SAME_SHIFT_MM ? start : ORIGIN;
}

/** Where a point on a face or a corner goes. Null for any other point. */
export const followFaces = (motion: Motion, point: Point): Point | null =>
  onFaces(motion.reshaping, point, (stretch) => slideAlong(motion, stretch));

/** Where any point goes: with the face that it is on, or else with its room. */
export function follow(motion: Motion, point: Point): Point {
  if (!boxHasPoint(motion.reach, point)) return point;
  const room = enclosedRoomAt(motion.floor, point);
  const shift = room && motion.shifts.get(room);
  return followFaces(motion, point) ?? (shift ? add(point, shift) : point);
}
