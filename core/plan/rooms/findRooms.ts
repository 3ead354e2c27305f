/** Keeps a floor's enclosed rooms in step with its walls. */
import { WALL_THICKNESS } from '@/config/limits.config';
import {
  boxAround,
  boxesTouch,
  boxHeight,
  boxHolds,
  boxWidth,
  growBox,
  isEmptyBox,
  joinAll,
} from '@/core/geometry/box';
import { curveLength } from '@/core/geometry/curve';
import { edgesOf } from '@/core/geometry/polygon';
import { midpoint } from '@/core/geometry/vector';
import { MITRE_REACH, pointOnFace, wallBox, wallsNear } from '@/core/plan/walls/bodies';
import type { Box, Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { hasDoorway } from './doorways';
import { matchRooms, MIN_ROOM_MM2, roomMaker } from './identity';
import { enclosedRoomAt, outlineArea, roomBox, roomHolds, roomsNear, type Outlined } from './shape';
import { traceSpaces, type Space } from './spaces';

const WINDOW_MARGIN_MM = 50;
const RAY_HALF_WIDTH_MM = 3;

/** Whether a straight line leads from the space's cut edge to infinity without meeting a wall. */
function isOutdoors({ polygon }: Space, window: Box, walls: readonly Wall[]): boolean {
  return edgesOf(polygon).some(({ start, end }) => {
    const middle = midpoint(start, end);
    const ray = boxAround(middle, RAY_HALF_WIDTH_MM);
    if (middle.x < window.minX) ray.minX = -Infinity;
    else if (middle.x > window.maxX) ray.maxX = Infinity;
    else if (middle.y < window.minY) ray.minY = -Infinity;
    else if (middle.y > window.maxY) ray.maxY = Infinity;
    else return false;
    return wallsNear(walls, ray).length === 0;
  });
}

/** The enclosed spaces whose boxes touch `dirty`. The window widens until none of them is cut off. */
function enclosedSpaces(walls: readonly Wall[], dirty: Box, known: Box): Space[] {
  const { minX, minY, maxX, maxY } = growBox(known, WINDOW_MARGIN_MM);
  let window = { minX: Math.floor(minX), minY: Math.floor(minY), maxX: Math.ceil(maxX), maxY: Math.ceil(maxY) };
  for (;;) {
    const spaces = traceSpaces(walls, window).filter((space) => boxesTouch(roomBox(space), dirty));
    const isSettled = spaces.every((space) => !space.cut || isOutdoors(space, window, walls));
    if (
      isSettled ||
      walls.every((wall) => boxHolds(window, growBox(wallBox(wall), MITRE_REACH * WALL_THICKNESS.max)))
    ) {
      return spaces.filter(({ cut }) => !cut);
    }
    window = growBox(window, Math.ceil(Math.max(boxWidth(window), boxHeight(window)) / 2));
  }
}

/** A smaller hole is a void, unless it has a doorway or a stored room claims it. So is the dead space behind a cut corner. */
const isRoom = (floor: Floor, space: Outlined): boolean =>
  (outlineArea(space) >= MIN_ROOM_MM2 &&
    !wallsNear(floor.walls, roomBox(space)).some(
      (wall) =>
        wall.feature === 'cut' &&
        space.polygon.length <= 4 &&
        roomHolds(space, pointOnFace(wall, curveLength(wall) / 2, 1, 5)),
    )) ||
  hasDoorway(floor, space);

/** What the last refresh of a set of walls looked at and found, so that the guard needn't trace it again. */
const refreshed = new WeakMap<readonly Wall[], { dirty: Box; spaces: Space[] }>();

/** Whether more spaces of a kind lie where `after` has just had its rooms refreshed than lay there `before`. */
export function gainedSpaces(before: Floor, after: Floor, counts: (floor: Floor, space: Space) => boolean): boolean {
  const found = before.walls === after.walls ? undefined : refreshed.get(after.walls);
  const now = found?.spaces.filter((space) => counts(after, space)).length ?? 0;
  if (!found || !now) return false;
  return now > enclosedSpaces(before.walls, found.dirty, found.dirty).filter((space) => counts(before, space)).length;
}

/** Finds the rooms again wherever they touch a box, and leaves the others as they are. */
export function refreshRooms(floor: Floor, dirty: Box): Floor {
  if (isEmptyBox(dirty)) return floor;
  const touched = roomsNear(floor.rooms, dirty).filter(({ kind }) => kind !== 'zone');
  const spaces = enclosedSpaces(floor.walls, dirty, joinAll([dirty, ...touched.map(roomBox)]));
  refreshed.set(floor.walls, { dirty, spaces });
  // A waiting room may lie far from the wall that closes it, but it can only wake inside a changed space.
  const awake = new Set(touched);
  const reach = joinAll(spaces.map(roomBox));
  for (const room of floor.rooms) {
    if ((room.kind === 'open' || room.kind === 'merged') && boxesTouch(roomBox(room), reach)) awake.add(room);
  }
  const rooms = matchRooms(floor.id, floor.rooms, [...awake], spaces, (space) => isRoom(floor, space));
  return rooms === floor.rooms ? floor : { ...floor, rooms };
}

/** The part of the floor in which these walls, or their mitres with any wall of `all`, can change a room. */
export function reachOf(changed: readonly Wall[], all: readonly Wall[]): Box {
  const box = joinAll(changed.map(wallBox));
  const thickest = changed
    .concat(wallsNear(all, growBox(box, 1)))
    .reduce((most, wall) => Math.max(most, wall.thickness), 0);
  return growBox(box, MITRE_REACH * thickest + 5);
}

/** Finds all of a floor's rooms afresh. Stored rooms keep their names. */
export const findRooms = (floor: Floor): Floor =>
  refreshRooms(floor, joinAll([reachOf(floor.walls, []), ...floor.rooms.map(roomBox)]));

/** Makes a room of the enclosed space at a point, however small. Null if it is outdoors, in a wall, or a room already. */
export function claimSpace(floor: Floor, point: Point): Floor | null {
  const at = boxAround(point, 0);
  if (enclosedRoomAt(floor, point)) return null;
  const space = enclosedSpaces(floor.walls, at, boxAround(point, 1000)).find((found) => roomHolds(found, point));
  return space ? { ...floor, rooms: [...floor.rooms, roomMaker(floor.id, floor.rooms)(space, 'enclosed')] } : null;
}
