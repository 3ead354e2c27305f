/** How walls touch. Real walls share a corner, end on a face, stop short or overshoot, so this works from bodies. */
import { boxAround, growBox } from '@/core/geometry/box';
import { bulgeTowards, curveLength, locate, meetLine, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { cross, distance, dot, samePoint } from '@/core/geometry/vector';
import { enclosedRoomAt } from '@/core/plan/rooms/shape';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

import { armAt, halfAt, pointOnFace, wallBox, wallsNear } from './bodies';

export type End = 'start' | 'end';

export const ENDS: readonly End[] = ['start', 'end'];

/** The widest gap that still closes a room, with room for rounding. */
export const TOUCH_MM = 2.5;
/** Walls within 15° of each other continue one another; they don't make a corner. */
const IN_LINE_SINE = 0.26;

export const otherEnd = (end: End): End => (end === 'start' ? 'end' : 'start');

export const nearerEnd = (curve: Curve, point: Point): End =>
  distance(curve.start, point) <= distance(curve.end, point) ? 'start' : 'end';

export const tangentAt = (curve: Curve, point: Point): Point =>
  tangentAlong(curve, curve.bulge ? locate(curve, point).along : 0);

export const inLineAt = (a: Curve, b: Curve, point: Point): boolean =>
  Math.abs(cross(tangentAt(a, point), tangentAt(b, point))) < IN_LINE_SINE;

export const endsAt = ({ start, end }: Curve, point: Point): boolean =>
  samePoint(start, point) || samePoint(end, point);

/** Whether a point lies level with a curve, or at most `slack` past an end. */
export function isAlongside(curve: Curve, point: Point, slack: number): boolean {
  const { along } = locate(curve, point);
  return along >= -slack && along <= curveLength(curve) + slack;
}

export function isWithin(wall: Wall, point: Point): boolean {
  const { along, left } = locate(wall, point);
  return Math.abs(left) <= halfAt(wall, along) + TOUCH_MM && isAlongside(wall, point, TOUCH_MM);
}

/** Whether one end of a wall touches the host's body. */
export function restsOn(wall: Wall, end: End, host: Wall): boolean {
  const point = wall[end];
  const [own, hosts] = [tangentAt(wall, point), tangentAt(host, point)];
  const { half } = armAt(wall, end);
  const { along, left } = locate(host, point);
  const across = halfAt(host, along) + half * Math.abs(dot(own, hosts)) + TOUCH_MM;
  return Math.abs(left) <= across && isAlongside(host, point, half * Math.abs(cross(own, hosts)) + TOUCH_MM);
}

export const wallsAround = (walls: readonly Wall[], wall: Wall): Wall[] =>
  wallsNear(walls, growBox(wallBox(wall), TOUCH_MM)).filter(({ id }) => id !== wall.id);

/** The other walls that one end of a wall touches. */
export const hostsOf = (walls: readonly Wall[], wall: Wall, end: End): Wall[] =>
  wallsNear(walls, boxAround(wall[end], armAt(wall, end).half + TOUCH_MM)).filter(
    (host) => host.id !== wall.id && restsOn(wall, end, host),
  );

/** Where the endless lines or circles of two curves meet, nearest to a point. One of them must be straight. */
function meetingNear(curve: Curve, host: Curve, near: Point, leftOfHost = 0): Point | null {
  if (curve.bulge && host.bulge) return null;
  const points = curve.bulge
    ? meetLine(curve, pointAlong(host, 0, leftOfHost), tangentAlong(host, 0))
    : meetLine(host, curve.start, tangentAlong(curve, 0), leftOfHost);
  return lowest(points, (point) => distance(point, near));
}

/** The points where the centre lines of two touching walls meet. */
export function crossingsOf(a: Wall, b: Wall): Point[] {
  const shared = [a.start, a.end].filter((point) => endsAt(b, point));
  // Straight walls that make a corner meet nowhere else.
  if (shared.length && !a.bulge && !b.bulge && !inLineAt(a, b, shared[0])) return shared;
  const resting = [
    ...ENDS.filter((end) => restsOn(a, end, b)).map((end) => a[end]),
    ...ENDS.filter((end) => restsOn(b, end, a)).map((end) => b[end]),
  ];
  const reach = a.thickness + b.thickness;
  const met = resting.map(
    (point) => lowest([meetingNear(a, b, point) ?? point], (at) => distance(at, point), 2 * reach) ?? point,
  );
  const [straight, other] = a.bulge ? [b, a] : [a, b];
  const crossed = straight.bulge ? [] : meetLine(other, straight.start, tangentAlong(straight, 0));
  const all = [...shared, ...met, ...crossed.filter((point) => isAlongside(a, point, 0) && isAlongside(b, point, 0))];
  return all.filter((point, i) => all.findIndex((earlier) => distance(earlier, point) < reach / 2) === i);
}

/** A wall between new ends. An arc stays on its circle where both ends do, and otherwise keeps its sweep. */
export function withEnds(wall: Wall, start: Point, end: Point): Wall {
  if (samePoint(start, wall.start) && samePoint(end, wall.end)) return wall;
  if (!wall.bulge) return { ...wall, start, end };
  const [from, to] = [locate(wall, start), locate(wall, end)];
  const isOnCircle = Math.abs(from.left) < 1 && Math.abs(to.left) < 1 && from.along < to.along;
  const bulge = isOnCircle
    ? bulgeTowards(start, end, pointAlong(wall, (from.along + to.along) / 2))
    : (wall.bulge * distance(start, end)) / distance(wall.start, wall.end);
  return { ...wall, start, end, bulge };
}

export const withEnd = (wall: Wall, end: End, point: Point): Wall =>
  end === 'start' ? withEnds(wall, point, wall.end) : withEnds(wall, wall.start, point);

/** The room just off a wall's face: `side` is 1 for its left and −1 for its right. */
export const roomBeside = (floor: Floor, wall: Wall, along: number, side: number): Room | null =>
  enclosedRoomAt(floor, pointOnFace(wall, along, side, 2 * TOUCH_MM));

/** Whether two straight walls touch along their lengths, and not just at a joint. */
export function standsBeside(wall: Wall, other: Wall): boolean {
  if ([wall, other].some(({ bulge, isSolid }) => bulge || isSolid)) return false;
  const [a, b] = [locate(wall, other.start), locate(wall, other.end)];
  const shared = Math.min(curveLength(wall), Math.max(a.along, b.along)) - Math.max(0, Math.min(a.along, b.along));
  const reach = (wall.thickness + other.thickness) / 2 + TOUCH_MM;
  return (
    shared > Math.min(wall.thickness, other.thickness) &&
    Math.abs(a.left - b.left) < 0.02 * curveLength(other) &&
    Math.abs(a.left + b.left) / 2 <= reach
  );
}

/** The room that a chimney breast or pillar stands in. */
export const roomOfSolid = (floor: Floor, wall: Wall): Room | null =>
  enclosedRoomAt(floor, pointAlong(wall, curveLength(wall) + 2 * TOUCH_MM)) ??
  roomBeside(floor, wall, curveLength(wall) - TOUCH_MM, 1) ??
  roomBeside(floor, wall, curveLength(wall) - TOUCH_MM, -1);
