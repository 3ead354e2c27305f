/** Curves and turns a wall. Its rise and radius are those of a face, as a tape finds them. */
import { arcOf, curveMiddle, locate, pointAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { distance, headingOf, rotate, roundMm, sub } from '@/core/geometry/vector';
import { facesOf } from '@/core/plan/faces';
import { refuse, type Refusal } from '@/core/plan/refusal';
import { wallsById } from '@/core/plan/wallBodies';
import type { Curve } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { otherEnd, type End } from './contacts';
import { moveCorner } from './moveWalls';
import { reshapeWalls } from './reshape';

const RISE_STEPS = 8;

export const bendWall = (floor: Floor, wall: Wall, bulge: number): Floor =>
  reshapeWalls(floor, new Map([[wall, { ...wall, bulge: roundMm(bulge) }]]));

/** 1 for a face on the wall's left, −1 on its right. */
export const sideOfFace = (wall: Wall, face: Curve): number => (locate(wall, curveMiddle(face)).left > 0 ? 1 : -1);

/** A straight wall bows away from the chosen face, which makes that room larger. */
const bowOf = (wall: Wall, face: Curve): number => Math.sign(wall.bulge) || -sideOfFace(wall, face);

/** A wall that other walls divide has no one face to measure, so its rise is taken on the centre line. */
export function riseOf(floor: Floor, wall: Wall, side: number): number {
  const faces = facesOf(floor, wall).filter((face) => sideOfFace(wall, face) === side);
  return roundMm(Math.abs(wall.bulge && faces.length === 1 ? faces[0].bulge : wall.bulge));
}

export function setRise(floor: Floor, wall: Wall, face: Curve, riseMm: number): Floor {
  const [side, bow, wanted] = [sideOfFace(wall, face), bowOf(wall, face), roundMm(riseMm)];
  const tries: { floor: Floor; miss: number }[] = [];
  for (let bulge = wanted; tries.length < RISE_STEPS && tries.at(-1)?.miss !== 0;) {
    const bent = bendWall(floor, wall, bow * bulge);
    const miss = wanted - riseOf(bent, wallsById(bent.walls).get(wall.id) ?? wall, side);
    tries.push({ floor: bent, miss });
    bulge = Math.max(1, bulge + miss);
  }
  return lowest(tries, ({ miss }) => Math.abs(miss))?.floor ?? floor;
}

/** Null for a straight wall. */
export function radiusOf(wall: Wall, face: Curve): number | null {
  if (!wall.bulge) return null;
  return roundMm(distance(arcOf(wall).centre, pointAlong(wall, 0, (sideOfFace(wall, face) * wall.thickness) / 2)));
}

export function setRadius(floor: Floor, wall: Wall, face: Curve, radiusMm: number): Floor | Refusal {
  const bow = bowOf(wall, face);
  const radius = radiusMm - (bow * sideOfFace(wall, face) * wall.thickness) / 2;
  const half = distance(wall.start, wall.end) / 2;
  if (radius < half - 1) return refuse('That radius is too small to reach both ends of the wall');
  const toCentre = Math.sqrt(Math.max(0, radius ** 2 - half ** 2));
  return bendWall(floor, wall, bow * (Math.abs(wall.bulge) > half + 1 ? radius + toCentre : radius - toCentre));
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
