/** Lines and arcs as one kind of thing. "Along" runs from the start; "left" is left of travel on screen. */
import type { Box, Curve, Point } from '@/types/geometry';

import { boxOf } from './box';
import {
  advance,
  clamp,
  directionOf,
  distance,
  dot,
  intersectLines,
  leftOf,
  midpoint,
  scale,
  sub,
  turnBetween,
} from './vector';

/** How far a chord of a flattened arc may stray from it. */
const FLATTEN_MM = 0.2;
const MAX_CHORDS = 1500;

interface Arc {
  centre: Point;
  radius: number;
  /** Radians, positive clockwise. */
  sweep: number;
  startAngle: number;
}

export const line = (start: Point, end: Point): Curve => ({ start, end, bulge: 0 });

export const reversed = ({ start, end, bulge }: Curve): Curve => ({ start: end, end: start, bulge: 0 - bulge });

function circleThrough({ start, end, bulge }: Curve): Arc {
  const half = distance(start, end) / 2;
  const signedRadius = (half * half + bulge * bulge) / (2 * bulge);
  const centre = advance(midpoint(start, end), leftOf(directionOf(start, end)), bulge - signedRadius);
  return {
    centre,
    radius: Math.abs(signedRadius),
    sweep: 4 * Math.atan2(bulge, half),
    startAngle: Math.atan2(start.y - centre.y, start.x - centre.x),
  };
}

let lastAsked: { curve: Curve; arc: Arc } | undefined;

/** For curves with a bulge only. Questions about one curve come in runs, so the last answer is kept. */
export function arcOf(curve: Curve): Arc {
  if (lastAsked?.curve !== curve) lastAsked = { curve, arc: circleThrough(curve) };
  return lastAsked.arc;
}

export function curveLength(curve: Curve): number {
  if (!curve.bulge) return distance(curve.start, curve.end);
  const { radius, sweep } = arcOf(curve);
  return radius * Math.abs(sweep);
}

/** The chord's middle, moved by the bulge. */
export const curveMiddle = ({ start, end, bulge }: Curve): Point =>
  advance(midpoint(start, end), leftOf(directionOf(start, end)), bulge);

/** The bulge that brings an arc's middle level with `point`. */
export const bulgeTowards = (start: Point, end: Point, point: Point): number =>
  dot(sub(point, start), leftOf(directionOf(start, end)));

const angleAlong = (arc: Arc, along: number): number => arc.startAngle + (Math.sign(arc.sweep) * along) / arc.radius;

const radiusAt = (arc: Arc, left: number): number => Math.max(0, arc.radius + Math.sign(arc.sweep) * left);

const onCircle = ({ centre }: Arc, angle: number, radius: number): Point => ({
  x: centre.x + radius * Math.cos(angle),
  y: centre.y + radius * Math.sin(angle),
});

/** Continues the line or circle past either end. */
export function pointAlong(curve: Curve, along: number, left = 0): Point {
  if (!curve.bulge) {
    const { x, y } = directionOf(curve.start, curve.end);
    return { x: curve.start.x + x * along + y * left, y: curve.start.y + y * along - x * left };
  }
  const arc = arcOf(curve);
  return onCircle(arc, angleAlong(arc, along), radiusAt(arc, left));
}

export function tangentAlong(curve: Curve, along: number): Point {
  if (!curve.bulge) return directionOf(curve.start, curve.end);
  const arc = arcOf(curve);
  const angle = angleAlong(arc, along);
  return scale({ x: -Math.sin(angle), y: Math.cos(angle) }, Math.sign(arc.sweep));
}

/** A point in the curve's own coordinates: the inverse of `pointAlong`. */
export function locate(curve: Curve, point: Point): { along: number; left: number } {
  if (!curve.bulge) {
    const direction = directionOf(curve.start, curve.end);
    const fromStart = sub(point, curve.start);
    return { along: dot(fromStart, direction), left: dot(fromStart, leftOf(direction)) };
  }
  const { centre, radius, sweep } = arcOf(curve);
  const fromMiddle = turnBetween(sub(curveMiddle(curve), centre), sub(point, centre));
  return {
    along: radius * (Math.abs(sweep) / 2 + Math.sign(sweep) * fromMiddle),
    left: Math.sign(sweep) * (distance(point, centre) - radius),
  };
}

export const nearestOn = (curve: Curve, point: Point): Point =>
  pointAlong(curve, clamp(locate(curve, point).along, 0, curveLength(curve)));

export const distanceTo = (curve: Curve, point: Point): number => distance(point, nearestOn(curve, point));

/** The stretch between two distances along, moved `left` sideways. */
export function partOf(curve: Curve, from: number, to: number, left = 0): Curve {
  const start = pointAlong(curve, from, left);
  const end = pointAlong(curve, to, left);
  return { start, end, bulge: curve.bulge && bulgeTowards(start, end, pointAlong(curve, (from + to) / 2, left)) };
}

/** Points on the same stretch, both ends included. */
export function flatten(curve: Curve, from = 0, to = curveLength(curve), left = 0): Point[] {
  if (!curve.bulge) return [pointAlong(curve, from, left), pointAlong(curve, to, left)];
  const arc = arcOf(curve);
  const radius = radiusAt(arc, left);
  const [first, last] = [angleAlong(arc, from), angleAlong(arc, to)];
  const chords = clamp(Math.ceil(Math.abs(last - first) * Math.sqrt(radius / (8 * FLATTEN_MM))), 2, MAX_CHORDS);
  const points: Point[] = [];
  for (let i = 0; i <= chords; i++) points.push(onCircle(arc, first + ((last - first) * i) / chords, radius));
  return points;
}

/** A clockwise band that reaches `half` to each side of the stretch, with square ends. */
export const band = (curve: Curve, from: number, to: number, half: number): Point[] =>
  flatten(curve, from, to, half).concat(flatten(curve, to, from, -half));

export const curveBox = (curve: Curve): Box => boxOf(curve.bulge ? flatten(curve) : [curve.start, curve.end]);

/** Where an endless line meets the curve's endless line or whole circle, moved `left` sideways. */
export function meetLine(curve: Curve, through: Point, direction: Point, left = 0): Point[] {
  if (!curve.bulge) {
    const point = intersectLines(through, direction, pointAlong(curve, 0, left), tangentAlong(curve, 0));
    return point ? [point] : [];
  }
  const arc = arcOf(curve);
  const foot = advance(through, direction, dot(sub(arc.centre, through), direction));
  const squared = radiusAt(arc, left) ** 2 - distance(foot, arc.centre) ** 2;
  return squared < 0 ? [] : [-1, 1].map((sign) => advance(foot, direction, sign * Math.sqrt(squared)));
}
