/** Stretches of wall face, clear between their neighbours: what a tape measures. */
import { boxAround, boxHolds, growBox, joinBoxes } from '@/core/geometry/box';
import {
  curveBox,
  curveLength,
  curveMiddle,
  distanceTo,
  locate,
  nearestOn,
  pointAlong,
  reversed,
} from '@/core/geometry/curve';
import { memoByPair } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import { clamp, roundMm } from '@/core/geometry/vector';
import { reachOf } from '@/core/plan/rooms/findRooms';
import { roomsNear, sidesOf } from '@/core/plan/rooms/shape';
import { traceSpaces } from '@/core/plan/rooms/spaces';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

import { halfAt, wallsNear, type Side } from './bodies';

/** Room corners are rounded to whole millimetres, so a side can stand this far off its wall's true face. */
const ON_FACE_MM = 2;

/** The open floor lies to its right. */
export interface Face extends Curve {
  /** The enclosed room that it looks into. */
  room: Room | null;
}

/** The part of a side, in distances along it, that is this wall's face. */
function stretchOn(side: Curve, wall: Wall): [number, number] | null {
  const length = curveLength(side);
  const ends = [wall.start, wall.end].map((point) => clamp(locate(side, point).along, 0, length));
  const stretch: [number, number] = side.bulge ? [0, length] : [Math.min(...ends), Math.max(...ends)];
  const [from, to] = stretch;
  if (to - from < 1) return null;
  const [first, middle, last] = [from, (from + to) / 2, to].map((along) => locate(wall, pointAlong(side, along)));
  const isOnFace = [first, middle, last].every(
    ({ along, left }) => Math.abs(left - Math.sign(middle.left) * halfAt(wall, along)) <= ON_FACE_MM,
  );
  const runsAlong = Math.abs(last.along - first.along) > (to - from) / 20;
  return isOnFace && runsAlong && middle.along > 0 && middle.along < curveLength(wall) ? stretch : null;
}

/** The walls whose faces make up a side of a room or of any other free floor. */
export const wallsBehind = (walls: readonly Wall[], side: Curve): Wall[] =>
  wallsNear(walls, growBox(curveBox(side), ON_FACE_MM)).filter((wall) => stretchOn(side, wall));

export const roomFaces = (room: Room): Face[] => sidesOf(room).map((side) => ({ ...side, room }));

function roomSidesAt(floor: Floor, point: Point, reach: number): Face[] {
  return roomsNear(floor.rooms, boxAround(point, reach))
    .filter(({ kind }) => kind === 'enclosed')
    .flatMap(roomFaces);
}

/** The whole side of an enclosed room that is nearest to a point. */
export const sideNear = (floor: Floor, point: Point, reach: number): Face | null =>
  lowest(roomSidesAt(floor, point, reach), (side) => distanceTo(side, point), reach);

/** The sides of the free floor that lie along a wall, each to its full length. */
function sidesAlong(walls: readonly Wall[], wall: Wall): Curve[] {
  let window = growBox(reachOf([wall], walls), 50);
  for (;;) {
    const sides = traceSpaces(walls, window).flatMap((space) => sidesOf(space).filter((side) => stretchOn(side, wall)));
    if (sides.every((side) => boxHolds(growBox(window, -5), curveBox(side)))) return sides;
    window = growBox(
      joinBoxes(
        window,
        reachOf(
          sides.flatMap((side) => wallsBehind(walls, side)),
          walls,
        ),
      ),
      50,
    );
  }
}

/** Every clear stretch of both of a wall's faces. Each runs from corner to corner, along any walls that carry straight on. */
export const facesOf = memoByPair((floor: Floor, wall: Wall): Face[] =>
  sidesAlong(floor.walls, wall).map((side) => ({
    ...side,
    room: sideNear(floor, curveMiddle(side), ON_FACE_MM)?.room ?? null,
  })),
);

/** Which of a wall's two faces this is. */
export const sideOfFace = (wall: Wall, face: Curve): Side =>
  locate(wall, nearestOn(face, curveMiddle(wall))).left > 0 ? 1 : -1;

/** The length that a person reads and types. */
export const faceLength = (face: Curve): number => roundMm(curveLength(face));

/** The stretch of a wall's face that a tap means. On the wall itself, a room's face wins over the outside. */
export function faceNear(floor: Floor, wall: Wall, point: Point): Face | null {
  const isOnWall = Math.abs(locate(wall, point).left) <= wall.thickness / 2;
  const faces = facesOf(floor, wall);
  const longest = Math.max(...faces.map(curveLength));
  // With no room on either side, the shorter face is the inside of the corner.
  const penalty = (face: Face): number => (face.room ? 0 : wall.thickness * (curveLength(face) < longest ? 2 : 4));
  return lowest(faces, (face) => distanceTo(face, point) + (isOnWall ? penalty(face) : 0));
}

/** A face that runs its wall's way, turned so that the open floor lies to its right. */
export const facingOut = (face: Curve, side: Side): Curve => (side > 0 ? reversed(face) : face);
