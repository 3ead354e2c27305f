/** Curves and turns a wall. Its rise and radius are those of a face, as a tape finds them. */
import { arcOf, bulgeTowards, curveMiddle, locate, pointAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { distance, headingOf, rotate, roundMm, sub } from '@/core/geometry/vector';
import { refuse, type Refusal } from '@/core/plan/refusal';
import { wallsById } from '@/core/plan/walls/bodies';
import { facesOf } from '@/core/plan/walls/faces';
import { faceOnHand, wallsThrough } from '@/core/plan/walls/insideFaces';
import { ENDS, isAlongside, otherEnd, TOUCH_MM, type End } from '@/core/plan/walls/junctions';
import type { Curve } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { moveCorner } from './moveWalls';
import { reshapeWalls } from './reshape';
import { insideOf } from './thickness';
import { wallBehindFace } from './wallBehindFace';

const RISE_STEPS = 12;
/** Whole corrections can step to and fro over the right millimetre. */
const RISE_DAMPING = 0.6;

/** Bows the centre line between the same ends, which shifts the corners of its faces a little. */
export const bendWall = (floor: Floor, wall: Wall, bulge: number): Floor =>
  reshapeWalls(floor, new Map([[wall, { ...wall, bulge: roundMm(bulge) }]]));

/** 1 for a face on the wall's left, −1 on its right. */
export const sideOfFace = (wall: Wall, face: Curve): number => (locate(wall, curveMiddle(face)).left > 0 ? 1 : -1);

/** One side of a wall from its first corner to its last, across any partitions, in the wall's direction. */
function wholeFace(floor: Floor, wall: Wall, side: number): Curve {
  const left = (side * wall.thickness) / 2;
  const corners = facesOf(floor, wall).flatMap((face) =>
    sideOfFace(wall, face) === side ? [face.start, face.end] : [],
  );
  const mitred = faceOnHand(wall, side > 0 ? -1 : 1, (corner) => wallsThrough(floor.walls, corner));
  const [start, end] = ENDS.map((which) => {
    const corner = lowest(corners, (each) => (which === 'start' ? 1 : -1) * locate(wall, each).along);
    // A face that reaches the wall's end goes as far as the mitre, and not on along the next wall.
    return corner && isAlongside(wall, corner, -TOUCH_MM) ? corner : mitred[which];
  });
  const middle = pointAlong(wall, (locate(wall, start).along + locate(wall, end).along) / 2, left);
  return { start, end, bulge: wall.bulge && roundMm(bulgeTowards(start, end, middle)) };
}

const keptSide = (floor: Floor, wall: Wall, side: number): number => insideOf(floor, wall) || side;

/** The face whose corners stay as a wall curves: the room's, or else the one on the chosen side. */
export const keptFace = (floor: Floor, wall: Wall, side: number): Curve =>
  wholeFace(floor, wall, keptSide(floor, wall, side));

/** Gives the kept face a bulge between the same corners, so that the walls on either side keep their lengths. */
export function bendFace(floor: Floor, wall: Wall, side: number, bulge: number): Floor {
  const face = keptFace(floor, wall, side);
  if (bulge === face.bulge && (bulge || !wall.bulge)) return floor;
  return reshapeWalls(floor, wallBehindFace(floor, wall, keptSide(floor, wall, side), { ...face, bulge }));
}

/** A straight wall bows away from the chosen face, which makes that room larger. */
const bowOf = (wall: Wall, side: number): number => Math.sign(wall.bulge) || -side;

export const riseOf = (floor: Floor, wall: Wall, side: number): number => Math.abs(wholeFace(floor, wall, side).bulge);

/** The rise is the chosen face's, which need not be the kept one. */
export function setRise(floor: Floor, wall: Wall, face: Curve, riseMm: number): Floor {
  const [side, wanted] = [sideOfFace(wall, face), roundMm(riseMm)];
  const tries: { floor: Floor; miss: number }[] = [];
  for (let bulge = wanted; tries.length < RISE_STEPS && tries.at(-1)?.miss !== 0;) {
    const bent = bendFace(floor, wall, side, bowOf(wall, side) * bulge || 0);
    const miss = wanted - riseOf(bent, wallsById(bent.walls).get(wall.id) ?? wall, side);
    tries.push({ floor: bent, miss });
    bulge = Math.max(1, bulge + RISE_DAMPING * miss);
  }
  return lowest(tries, ({ miss }) => Math.abs(miss))?.floor ?? floor;
}

/** Null for a straight wall. */
export function radiusOf(wall: Wall, face: Curve): number | null {
  if (!wall.bulge) return null;
  return roundMm(distance(arcOf(wall).centre, pointAlong(wall, 0, (sideOfFace(wall, face) * wall.thickness) / 2)));
}

export function setRadius(floor: Floor, wall: Wall, face: Curve, radiusMm: number): Floor | Refusal {
  const side = sideOfFace(wall, face);
  const [bow, kept] = [bowOf(wall, side), keptFace(floor, wall, side)];
  const radius = radiusMm + (bow * (keptSide(floor, wall, side) - side) * wall.thickness) / 2;
  const half = distance(kept.start, kept.end) / 2;
  if (radius < half - 1) return refuse('That radius is too small to reach both ends of the wall');
  const toCentre = Math.sqrt(Math.max(0, radius ** 2 - half ** 2));
  return bendFace(floor, wall, side, bow * (Math.abs(kept.bulge) > half + 1 ? radius + toCentre : radius - toCentre));
}

/** Degrees clockwise from level, 0 to 180: a wall has no front or back. */
export const angleOf = ({ start, end }: Wall): number => (Math.round(headingOf(sub(end, start)) * 10) % 1800) / 10;

/** Swings one end about the other, the short way round. */
export function setAngle(floor: Floor, wall: Wall, moving: End, degrees: number): Floor {
  const turn = degrees - headingOf(sub(wall.end, wall.start));
  return moveCorner(
    floor,
    wall,
    moving,
    rotate(wall[moving], turn - 180 * Math.round(turn / 180), wall[otherEnd(moving)]),
  );
}
