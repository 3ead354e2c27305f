/** The lengths that are no room's: of walls that bound none yet, of outside faces, and of the whole building. */
import { DIMENSION_INSET_PX, type Annotation } from '@/core/drawing/annotations';
import { OVERALL_MARGIN_PX, type LabelStyle } from '@/core/drawing/view';
import { isEmptyBox, joinAll } from '@/core/geometry/box';
import { curveLength, curveMiddle, line, locate } from '@/core/geometry/curve';
import { stepsOff } from '@/core/plan/rooms/doorways';
import { enclosedRoomAt, isPresent, roomBox } from '@/core/plan/rooms/shape';
import { isToScale, isTraced } from '@/core/plan/tracing';
import { wallBox } from '@/core/plan/walls/bodies';
import { facesOf } from '@/core/plan/walls/faces';
import { insideHandOf } from '@/core/plan/walls/looseRuns';
import type { Curve } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { figureOf } from './figures';
import { lengthOf } from './lengths';
import { openGround } from './surroundings';

const SHORTEST_WALL_PX = 64;

const lengthsOf = (floor: Floor, sides: Curve[], style: LabelStyle): Annotation[] =>
  sides.flatMap((side) => lengthOf(side, figureOf(floor, side, null, style), openGround(style)) ?? []);

/** They stand on the side that typed lengths go to, which is the same for a whole run of walls. */
export function annotateLooseWall(floor: Floor, wall: Wall, style: LabelStyle): Annotation[] {
  const length = curveLength(wall);
  if (length < SHORTEST_WALL_PX * style.mmPerPx || isTraced(floor, wall.id)) return [];
  const bounds = (share: number): boolean => stepsOff(wall, length * share).some((at) => enclosedRoomAt(floor, at));
  if ([0.5, 0.2, 0.8].some(bounds)) return [];
  const hand = insideHandOf(floor, wall);
  return lengthsOf(
    floor,
    facesOf(floor, wall).filter((face) => !face.room && hand * locate(wall, curveMiddle(face)).left < 0),
    style,
  );
}

/** The width and depth over the outside faces, above and left of all the rooms and walls. */
export function overallLengths(floor: Floor, style: LabelStyle): Annotation[] {
  const built = joinAll(floor.walls.map(wallBox));
  if (isEmptyBox(built) || !isToScale(floor)) return [];
  const all = joinAll([built, ...floor.rooms.filter(isPresent).map(roomBox)]);
  const off = (OVERALL_MARGIN_PX - 2 * DIMENSION_INSET_PX) * style.mmPerPx;
  const [x, y] = [all.minX - off, all.minY - off];
  return lengthsOf(
    floor,
    [line({ x: built.maxX, y }, { x: built.minX, y }), line({ x, y: built.minY }, { x, y: built.maxY })],
    style,
  );
}
