/** The lengths that are no room's: of walls that bound none yet, of outside faces, and of the whole building. */
import { DIMENSION_INSET_PX, type Annotation } from '@/core/drawing/annotations';
import { OVERALL_MARGIN_PX, type LabelStyle } from '@/core/drawing/view';
import { boxesTouch, isEmptyBox, joinAll } from '@/core/geometry/box';
import { curveBox, curveLength, curveMiddle, line, locate } from '@/core/geometry/curve';
import { figureOn } from '@/core/plan/measured/figures';
import { stepsOff } from '@/core/plan/rooms/doorways';
import { outdoorSides } from '@/core/plan/rooms/perimeter';
import { enclosedRoomAt, isPresent, roomBox } from '@/core/plan/rooms/shape';
import { isToScale, isTraced } from '@/core/plan/tracing';
import { wallBox } from '@/core/plan/walls/bodies';
import { facesOf, wallsBehind, type Face } from '@/core/plan/walls/faces';
import { insideSideOf } from '@/core/plan/walls/looseRuns';
import type { Box, Curve } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { figureOf } from './figures';
import { lengthOf } from './lengths';
import { openGround } from './surroundings';

const SHORTEST_WALL_PX = 64;

/** `taken` are the words that stand near. */
export const wallLength = (floor: Floor, side: Curve, style: LabelStyle, taken: Box[]): Annotation | null =>
  lengthOf(side, figureOf(floor, side, null, style.units), { ...openGround(style), taken });

const boundsRoom = (floor: Floor, wall: Wall): boolean =>
  [0.5, 0.2, 0.8].some((share) => stepsOff(wall, curveLength(wall) * share).some((at) => enclosedRoomAt(floor, at)));

/** The faces of a wall that bounds no room, on the side where a length was typed or would go. */
export function looseFaces(floor: Floor, wall: Wall, { mmPerPx, outside }: LabelStyle): Face[] {
  if (wall.isSolid || curveLength(wall) < SHORTEST_WALL_PX * mmPerPx) return [];
  if (isTraced(floor, wall.id) || boundsRoom(floor, wall)) return [];
  const faces = facesOf(floor, wall).filter((face) => !face.room);
  const typed = faces.filter((face) => figureOn(floor, face, null));
  const side = outside ? -insideSideOf(floor, wall) : insideSideOf(floor, wall);
  return typed.length ? typed : faces.filter((face) => side * locate(wall, curveMiddle(face)).left > 0);
}

/** The outside faces of the rooms' walls that reach into a box, each from corner to corner. */
export const outsideFaces = (floor: Floor, box: Box): Face[] =>
  outdoorSides(floor)
    .filter((side) => boxesTouch(curveBox(side), box))
    .filter((side) =>
      wallsBehind(floor.walls, side).some((wall) => !isTraced(floor, wall.id) && boundsRoom(floor, wall)),
    )
    .map((side) => ({ ...side, room: null }));

/** The width and depth over the outside faces, as sides above and left of all the rooms and walls. */
export function overallSides(floor: Floor, mmPerPx: number): Curve[] {
  const built = joinAll(floor.walls.map(wallBox));
  if (isEmptyBox(built) || !isToScale(floor)) return [];
  const all = joinAll([built, ...floor.rooms.filter(isPresent).map(roomBox)]);
  const off = (OVERALL_MARGIN_PX - 2 * DIMENSION_INSET_PX) * mmPerPx;
  const [x, y] = [all.minX - off, all.minY - off];
  return [line({ x: built.maxX, y }, { x: built.minX, y }), line({ x, y: built.minY }, { x, y: built.maxY })];
}
