/** Puts rooms down without a finger to say where: after a turn, a mirror or a copy. */
import { WALL_THICKNESS } from '@/config/limits.config';
import { boxCorners, growBox, joinAll, shiftBox } from '@/core/geometry/box';
import { dot, magnitude, ORIGIN, roundPoint, scale } from '@/core/geometry/vector';
import { fitOpenings } from '@/core/plan/edits/openings/fitOpenings';
import { enclosedAmong } from '@/core/plan/guard/compared';
import type { WallEdit } from '@/core/plan/proposal';
import { isRefusal, WALLS_IN_THE_WAY, type Refusal } from '@/core/plan/refusal';
import { roomBox, roomsNear } from '@/core/plan/rooms/shape';
import { wallBox } from '@/core/plan/walls/bodies';
import type { Box, Point } from '@/types/geometry';
import type { Floor } from '@/types/plan';

import { berthNear, LEAST_PULL_MM } from './dock';
import { shifted, type Lift } from './lift';
import { putDown } from './putDown';

/** Rooms set aside stand this far from the others, so that their doors and windows lead into none of them. */
const BESIDE_MM = 800;
/** Right, down, left and up. */
const WAYS: readonly Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];

/** The shift one way that takes a box past all the rooms in its path. */
function clearOfRooms(floor: Floor, box: Box, way: Point): Point {
  const ahead = (each: Box): number[] => boxCorners(each).map((corner) => dot(corner, way));
  for (let shift = ORIGIN; ;) {
    const struck = enclosedAmong(roomsNear(floor.rooms, growBox(shiftBox(box, shift), BESIDE_MM - 1)));
    if (!struck.length) return shift;
    shift = scale(way, Math.max(...ahead(joinAll(struck.map(roomBox)))) + BESIDE_MM - Math.min(...ahead(box)));
  }
}

/** Where they are held if they fit there, and otherwise at the nearest free place. */
export function putDownNear(before: Floor, lift: Lift): { edit: WallEdit | Refusal; isAside: boolean } {
  const box = joinAll(lift.held.rooms.map(roomBox));
  const beside = WAYS.map((way) => clearOfRooms(lift.rest, box, way)).sort((a, b) => magnitude(a) - magnitude(b));
  const isWalled = lift.held.walls.length > 0;
  const pastAll = { x: joinAll(lift.rest.walls.map(wallBox)).maxX + WALL_THICKNESS.max - box.minX, y: 0 };
  let edit: WallEdit | Refusal = WALLS_IN_THE_WAY;
  const inPlace = berthNear(lift, ORIGIN, LEAST_PULL_MM).shift;
  for (const shift of isWalled ? [inPlace, ...beside, pastAll] : [inPlace]) {
    edit = putDown(before, shifted(lift, roundPoint(shift)));
    if (!isRefusal(edit) && !isRefusal(fitOpenings(before, edit.floor))) return { edit, isAside: shift !== inPlace };
  }
  return { edit, isAside: false };
}
