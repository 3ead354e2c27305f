/** The solid that walls take up: a band along each centre line, and a mitre outside each shared corner. */
import { WALL_THICKNESS } from '@/config/limits.config';
import { boxAround, boxHasPoint, boxOf, growBox } from '@/core/geometry/box';
import { band, curveLength, curveMiddle, line, locate, partOf, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { bulgeThrough } from '@/core/geometry/meet';
import { memoByIdentity } from '@/core/geometry/memo';
import { dropStraightCorners, growRing } from '@/core/geometry/polygon';
import { spatialSearch } from '@/core/geometry/spatial';
import {
  add,
  advance,
  cross,
  directionOf,
  distance,
  dot,
  intersectLines,
  leftOf,
  midpoint,
  ORIGIN,
  roundMm,
  roundPoint,
  samePoint,
  scale,
  sub,
} from '@/core/geometry/vector';
import type { Box, Curve, Point } from '@/types/geometry';
import type { Wall } from '@/types/plan';

/** A mitre tip further from its corner than this many thicknesses of the thicker wall is bevelled. */
export const MITRE_REACH = 2;

/** 1 for a wall's left as it runs on screen, −1 for its right. */
export type Side = 1 | -1;
export const SIDES: readonly Side[] = [1, -1];

/** From the centre line to either face. */
export const halfAt = (wall: Wall, along: number): number =>
  (wall.thickness + (wall.taper ? wall.taper * (along / curveLength(wall) - 0.5) : 0)) / 2;

export const pointOnFace = (wall: Wall, along: number, side: number, beyond = 0): Point =>
  pointAlong(wall, along, side * (halfAt(wall, along) + beyond));

/** One whole face, running the wall's way. */
export function faceOf(wall: Wall, side: number): Curve {
  const length = curveLength(wall);
  return wall.bulge
    ? partOf(wall, 0, length, (side * wall.thickness) / 2)
    : line(pointOnFace(wall, 0, side), pointOnFace(wall, length, side));
}

/** A stretch of a wall's body as a clockwise ring, reaching `beyond` past both faces. */
export function wallBand(wall: Wall, from: number, to: number, beyond = 0): Point[] {
  if (!wall.taper) return band(wall, from, to, wall.thickness / 2 + beyond);
  const corner = (along: number, side: Side): Point => pointOnFace(wall, along, side, beyond);
  return [corner(from, 1), corner(to, 1), corner(to, -1), corner(from, -1)];
}

export const wallBody = memoByIdentity((wall: Wall): Point[] => wallBand(wall, 0, curveLength(wall)));

export const wallBox = memoByIdentity((wall: Wall): Box => boxOf(wallBody(wall)));

export const wallsNear = spatialSearch(wallBox);

export const wallsById = memoByIdentity((walls: readonly Wall[]) => new Map(walls.map((wall) => [wall.id, wall])));

/** A wall as seen from a point on it. */
interface Arm {
  wall: Wall;
  /** Leaving that point. */
  direction: Point;
  /** The wall's half thickness there, and its growth for each millimetre that it leads away. */
  half: number;
  flare: number;
}

export function armAt(wall: Wall, end: 'start' | 'end'): Arm {
  const [along, way] = end === 'start' ? [0, 1] : [curveLength(wall), -1];
  const flare = wall.taper ? (way * wall.taper) / 2 / curveLength(wall) : 0;
  return { wall, direction: scale(tangentAlong(wall, along), way), half: halfAt(wall, along), flare };
}

export const wallsEndingAt = (walls: readonly Wall[], corner: Point): Wall[] =>
  wallsNear(walls, boxAround(corner, 1)).filter(({ start, end }) => samePoint(start, corner) || samePoint(end, corner));

export interface Mitre {
  corner: Point;
  walls: [Wall, Wall];
  /** Convex and clockwise. */
  points: Point[];
}

/** Fills the gap of more than 180° that runs clockwise from one arm to the next. */
function mitreBetween(corner: Point, from: Arm, to: Arm): Mitre {
  const first = advance(corner, leftOf(from.direction), -from.half);
  const last = advance(corner, leftOf(to.direction), to.half);
  const tip = intersectLines(
    first,
    advance(from.direction, leftOf(from.direction), -from.flare),
    last,
    advance(to.direction, leftOf(to.direction), to.flare),
  );
  const walls: [Wall, Wall] = [from.wall, to.wall];
  if (!tip || distance(tip, corner) > MITRE_REACH * Math.max(from.wall.thickness, to.wall.thickness)) {
    return { corner, walls, points: [corner, first, last] };
  }
  // At unequal thickness the tip can lie back along the thicker wall, on the far side of that wall's square end.
  if (dot(sub(tip, first), from.direction) > 0) return { corner, walls, points: [corner, tip, first, last] };
  if (dot(sub(tip, last), to.direction) > 0) return { corner, walls, points: [corner, first, last, tip] };
  return { corner, walls, points: [corner, first, tip, last] };
}

function mitreAt(corner: Point, walls: Wall[]): Mitre | undefined {
  const arms = walls
    .map((wall) => armAt(wall, samePoint(wall.start, corner) ? 'start' : 'end'))
    .sort((a, b) => Math.atan2(a.direction.y, a.direction.x) - Math.atan2(b.direction.y, b.direction.x));
  const wide = arms.findIndex((arm, i) => cross(arm.direction, arms[(i + 1) % arms.length].direction) < -1e-9);
  return wide < 0 ? undefined : mitreBetween(corner, arms[wide], arms[(wide + 1) % arms.length]);
}

/** One number for each integer point within the plan's limits. */
export const cornerKey = ({ x, y }: Point): number => x * 2 ** 24 + y;

/** The mitres that can reach into a box. */
export function mitresNear(walls: readonly Wall[], box: Box): Mitre[] {
  const reach = growBox(box, MITRE_REACH * WALL_THICKNESS.max);
  const corners = new Map<number, { corner: Point; walls: Wall[] }>();
  for (const wall of wallsNear(walls, growBox(reach, 1))) {
    for (const corner of [wall.start, wall.end]) {
      if (!boxHasPoint(reach, corner)) continue;
      const known = corners.get(cornerKey(corner));
      if (known) known.walls.push(wall);
      else corners.set(cornerKey(corner), { corner, walls: [wall] });
    }
  }
  const mitres: Mitre[] = [];
  for (const joint of corners.values()) {
    const mitre = joint.walls.length > 1 && mitreAt(joint.corner, joint.walls);
    if (mitre) mitres.push(mitre);
  }
  return mitres;
}

/** All the wall solid that reaches into a box, as overlapping clockwise rings, each grown by `weld`. */
export function solidNear(walls: readonly Wall[], box: Box, weld = 0): Point[][] {
  const near = wallsNear(walls, growBox(box, 2 * weld));
  const mitres = mitresNear(walls, box).map(({ points }) => points);
  if (!weld) return near.map(wallBody).concat(mitres);
  return near
    .map((wall) => wallBand(wall, -weld, curveLength(wall) + weld, weld))
    .concat(mitres.map((points) => growRing(dropStraightCorners(points, 1e-3), weld, 2)));
}

/** The same wall with other thicknesses at its start and end. */
export function withThickness({ taper: _, ...wall }: Wall, atStart: number, atEnd: number): Wall {
  const taper = atEnd - atStart;
  return { ...wall, thickness: (atStart + atEnd) / 2, ...(Math.abs(taper) >= 0.5 && { taper }) };
}

/** The stretch of a wall between two distances along it, which may lie past its ends. */
export function wallPart(wall: Wall, from: number, to: number): Wall {
  const part = { ...wall, ...partOf(wall, from, to) };
  return wall.taper ? withThickness(part, 2 * halfAt(wall, from), 2 * halfAt(wall, to)) : part;
}

/** The same, from level with one point to level with another. */
export const wallLevelWith = (wall: Wall, start: Point, end: Point): Wall =>
  wallPart(wall, locate(wall, start).along, locate(wall, end).along);

const levelAxis = ({ start, end }: Curve): 'x' | 'y' | undefined =>
  (['x', 'y'] as const).find((axis) => Math.abs(start[axis] - end[axis]) < 1e-4);

/**
 * The straight wall between two faces that run its way, level with the ends of `like`. Its thickness is negative where
 * the faces have changed places. Level and upright faces keep the millimetre that they read.
 */
export function wallBetween(like: Wall, left: Curve, right: Curve): Wall {
  const along = directionOf(ORIGIN, add(tangentAlong(left, 0), tangentAlong(right, 0)));
  const across = leftOf(along);
  const axis = levelAxis(left) === levelAxis(right) ? levelAxis(left) : undefined;
  const [start, end] = [like.start, like.end].map((point) => {
    const [a, b] = [left, right].map(
      (face) => intersectLines(point, across, face.start, tangentAlong(face, 0)) ?? point,
    );
    if (!axis) return { point: midpoint(a, b), thickness: dot(sub(a, b), across) };
    const [first, second] = [roundMm(left.start[axis]), roundMm(right.start[axis])];
    return {
      point: { ...point, [axis]: Math.floor((first + second) / 2) },
      thickness: (first - second) * Math.sign(across[axis]),
    };
  });
  return withThickness({ ...like, start: start.point, end: end.point, bulge: 0 }, start.thickness, end.thickness);
}

/** A wall in whole millimetres. A tapered one keeps the face that is more nearly level or upright. */
export function roundWall(wall: Wall): Wall {
  const [start, end] = [roundPoint(wall.start), roundPoint(wall.end)];
  const whole = { ...wall, start, end, bulge: wall.bulge && roundMm(bulgeThrough(start, curveMiddle(wall), end)) };
  if (!wall.taper) return { ...whole, thickness: roundMm(wall.thickness) };
  if (
    Number.isInteger(wall.thickness) &&
    Number.isInteger(wall.taper) &&
    samePoint(whole.start, wall.start) &&
    samePoint(whole.end, wall.end)
  )
    return wall;
  const lean = (face: Curve): number => Math.abs(tangentAlong(face, 0).x * tangentAlong(face, 0).y);
  const [kept] = SIDES.map((side) => faceOf(wall, side)).sort((a, b) => lean(a) - lean(b));
  const [atStart, atEnd] = [whole.start, whole.end].map((point) => 2 * roundMm(Math.abs(locate(kept, point).left)));
  return withThickness(whole, atStart, atEnd);
}
