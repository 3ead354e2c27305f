/** Curves a wall between the corners that it has. Its span, rise, radius and length are those of a face, as a tape finds them. */
import { arcOf, curveLength, curveMiddle, distanceTo } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { distance, ORIGIN, roundMm } from '@/core/geometry/vector';
import { figureBetween, figureOn, isOnItsOwnSide, isOverruled, withoutFigures } from '@/core/plan/measured/figures';
import { networkNear } from '@/core/plan/measured/hold';
import { amended, type Proposal } from '@/core/plan/proposal';
import { refuse, WALLS_IN_THE_WAY } from '@/core/plan/refusal';
import { pointOnFace, wallBox, wallsById, type Side } from '@/core/plan/walls/bodies';
import { facingOut, sideOfFace, wallsBehind, type Face } from '@/core/plan/walls/faces';
import type { End } from '@/core/plan/walls/junctions';
import { insideOf, stretchesAlong } from '@/core/plan/walls/network';
import type { Curve } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { faceBetweenCorners, withBends } from './bends';
import { reshape } from './reshape';
import { holdFigure, stretchFace } from './typedLength';

const HALVINGS = 40;

/** One face of a wall from its first corner to its last, running the wall's way. */
export const wholeFace = (floor: Floor, wall: Wall, side: Side): Curve =>
  faceBetweenCorners(floor, stretchesAlong(floor, wall), side);

/** The side whose corners stay as a wall curves: the room's, or else the chosen one. */
export const keptSide = (floor: Floor, wall: Wall, side: Side): Side => insideOf(stretchesAlong(floor, wall)) ?? side;

/** Gives the kept face a bulge between the same corners, so that the walls on either side keep their lengths. */
export function bendFace(before: Floor, wall: Wall, chosen: Side, bulge: number): Proposal {
  const { floor, network } = networkNear(before, wallBox(wall));
  const stretches = network.stretchesOf.get(wallsById(floor.walls).get(wall.id) ?? wall);
  if (!stretches) return WALLS_IN_THE_WAY;
  const side = insideOf(stretches) ?? chosen;
  const was = faceBetweenCorners(floor, stretches, side);
  if (Math.abs(bulge - was.bulge) < 0.25 && !bulge === !wall.bulge) return { floor: before, motions: [], own: [] };
  const bend = { stretches, like: stretches[0].wall, side, was, now: { ...was, bulge } };
  return reshape(
    floor,
    withBends(network, new Map(), [bend]),
    stretches.flatMap(({ rooms }) => rooms[side] ?? []),
  );
}

/** The floor without the typed rise and length of a face, for an edit that replaces its curve. */
const withoutCurveFigures = (floor: Floor, face: Curve): Floor =>
  withoutFigures(floor, [figureOn(floor, face, null, 'rise'), figureOn(floor, face, null, 'arc')]);

/** A straight wall bows away from the chosen face, which makes that room larger. */
const bowOf = (wall: Wall, side: Side): number => Math.sign(wall.bulge) || -side;

export function riseOf(floor: Floor, wall: Wall, side: Side): number {
  const face = facingOut(wholeFace(floor, wall, side), side);
  const typed = figureOn(floor, face, null, 'rise');
  return typed && !isOverruled(floor, typed) ? typed.mm : roundMm(Math.abs(face.bulge));
}

export function setRise(floor: Floor, wall: Wall, side: Side, riseMm: number): Proposal {
  const face = facingOut(wholeFace(floor, wall, side), side);
  if (riseMm < 0.5) return amended(bendFace(floor, wall, side, 0), (bent) => withoutCurveFigures(bent, face));
  const figure = figureBetween(face.start, face.end, riseMm, 'rise');
  return holdFigure(floor, figure, (marked, aim) => bendFace(marked, wall, side, bowOf(wall, side) * aim));
}

/** Null for a straight wall. */
export const radiusOf = (wall: Wall, side: Side): number | null =>
  wall.bulge ? roundMm(distance(arcOf(wall).centre, pointOnFace(wall, 0, side))) : null;

export function setRadius(floor: Floor, wall: Wall, side: Side, radiusMm: number): Proposal {
  const [bow, kept] = [bowOf(wall, side), keptSide(floor, wall, side)];
  const face = facingOut(wholeFace(floor, wall, kept), kept);
  const radius = radiusMm + (bow * (kept - side) * wall.thickness) / 2;
  const half = distance(face.start, face.end) / 2;
  if (radius < half - 1) return refuse('That radius is too small to reach both ends of the wall');
  const toCentre = Math.sqrt(Math.max(0, radius ** 2 - half ** 2));
  const rise = Math.abs(face.bulge) > half + 1 ? radius + toCentre : radius - toCentre;
  return bendFace(withoutCurveFigures(floor, face), wall, side, bow * rise);
}

/** The value between 0 and `most` at which a growing function reaches `wanted`. */
function inverse(grows: (value: number) => number, wanted: number, most: number): number {
  let [low, high] = [0, most];
  for (let step = 0; step < HALVINGS; step++) {
    const middle = (low + high) / 2;
    if (grows(middle) < wanted) low = middle;
    else high = middle;
  }
  return low;
}

const arcLength = (span: number, bulge: number): number =>
  curveLength({ start: ORIGIN, end: { x: span, y: 0 }, bulge });

/** Gives a curved face a length along it. The span gives way if it is rough, and otherwise the rise. */
export function setArcLength(floor: Floor, face: Face, lengthMm: number, movingEnd: End): Proposal {
  const wall = lowest(wallsBehind(floor.walls, face), (each) => distanceTo(each, curveMiddle(face)));
  if (!wall) return WALLS_IN_THE_WAY;
  const [side, span, rise] = [sideOfFace(wall, face), distance(face.start, face.end), Math.abs(face.bulge)];
  const whole = wholeFace(floor, wall, side);
  const figure = figureBetween(face.start, face.end, lengthMm, 'arc');
  const bends = figureOn(floor, face, null) && lengthMm > span && isOnItsOwnSide(figure, facingOut(whole, side));
  const keepsRise = figureOn(floor, face, null, 'rise') && lengthMm > Math.PI * rise;
  return holdFigure(floor, figure, (marked, aim) => {
    if (bends)
      return bendFace(marked, wall, side, bowOf(wall, side) * inverse((each) => arcLength(span, each), aim, aim));
    const wanted = keepsRise
      ? 2 * rise + inverse((more) => arcLength(2 * rise + more, rise), aim, aim)
      : (span * aim) / curveLength(face);
    return stretchFace(marked, face, wanted, movingEnd);
  });
}
