/** The wall faces that pass through a point, by which a corner or a measurement's end is known. */
import { WALL_THICKNESS } from '@/config/limits.config';
import { boxAround, boxesTouch, growBox } from '@/core/geometry/box';
import { curveLength, locate, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { meetCurves } from '@/core/geometry/meet';
import { clamp, cross, distance, dot, leftOf, sub } from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';
import type { Wall } from '@/types/plan';

import { faceOf, halfAt, MITRE_REACH, wallBox, wallsNear, type Side } from './bodies';
import { ENDS, isAlongside, tangentAt, TOUCH_MM } from './junctions';

interface WallFace {
  wall: Wall;
  side: Side;
}

/** Whole-millimetre corners stand this far off the faces that make them. */
const ON_FACE_MM = 2.5;
/** Faces that turn by less than this cross too far away to fix a point. */
const CROSSING_SINE = 0.15;

/** A face runs on past its wall's end as far as a mitre's tip. The face that needs least of that comes first. */
export function facesThrough(walls: readonly Wall[], point: Point): WallFace[] {
  const near = wallsNear(walls, boxAround(point, WALL_THICKNESS.max));
  const thickest = near.reduce((most, { thickness, isSolid }) => Math.max(most, isSolid ? 0 : thickness), 0);
  const found: (WallFace & { rank: number })[] = [];
  for (const wall of near) {
    const length = curveLength(wall);
    const { along, left } = locate(wall, point);
    const past = Math.max(0, -along, along - length);
    if (past > MITRE_REACH * thickest + ON_FACE_MM) continue;
    // Past its end, an arc's face may curve on or run straight on to a mitre.
    const edge = clamp(along, 0, length);
    const straightOn =
      wall.bulge && past ? dot(sub(point, pointAlong(wall, edge)), leftOf(tangentAlong(wall, edge))) : left;
    const miss = Math.min(...[left, straightOn].map((each) => Math.abs(Math.abs(each) - halfAt(wall, along))));
    if (miss <= ON_FACE_MM) found.push({ wall, side: left > 0 ? 1 : -1, rank: past + miss });
  }
  return found.sort((a, b) => a.rank - b.rank);
}

export const crossesAt = (wall: Wall, direction: Point, point: Point): boolean =>
  Math.abs(cross(tangentAt(wall, point), direction)) >= CROSSING_SINE;

/** The two faces that make a corner, or the one on which a point lies. */
export function cornerFaces(walls: readonly Wall[], point: Point): WallFace[] {
  const [first, ...others] = facesThrough(walls, point);
  if (!first) return [];
  const touchesFirst = (wall: Wall): boolean =>
    isAlongside(wall, point, ON_FACE_MM) || boxesTouch(growBox(wallBox(wall), TOUCH_MM), wallBox(first.wall));
  const second = others.find(({ wall }) => crossesAt(wall, tangentAt(first.wall, point), point) && touchesFirst(wall));
  if (second) return [first, second];
  // The square end of a wall makes a corner too.
  const ending = [first, ...others].find(
    ({ wall }) => !isAlongside(wall, point, -ON_FACE_MM) && isAlongside(wall, point, ON_FACE_MM),
  );
  if (ending?.wall.isSolid) return [ending];
  return isAlongside(first.wall, point, first.wall.thickness) ? [first] : [];
}

/** The exact corner that a rounded point stands for. On a single face, the nearest place on it. */
export function exactCorner(walls: readonly Wall[], point: Point): Point {
  const [first, second] = cornerFaces(walls, point).map(({ wall, side }) => faceOf(wall, side));
  const met = second && meetCurves(first, 0, second, 0, point);
  if (met && distance(met, point) <= 2 * ON_FACE_MM) return met;
  return first && !first.bulge && !second ? pointAlong(first, locate(first, point).along) : point;
}

/** Whether a tape that runs along `direction` would stop at a point: a face crosses there, or a wall ends. */
export const stopsTape = (walls: readonly Wall[], point: Point, direction: Point): boolean =>
  facesThrough(walls, point).some(
    ({ wall }) =>
      crossesAt(wall, direction, point) ||
      ENDS.some(
        (end) =>
          Math.abs(locate(wall, point).along - locate(wall, wall[end]).along) <=
          ON_FACE_MM + (wall.bulge ? wall.thickness : wall.thickness / 10),
      ),
  );
