/** Points as vectors. With y down, a positive cross product or angle turns clockwise on screen. */
import type { Point } from '@/types/geometry';

export const ORIGIN: Point = { x: 0, y: 0 };

export const add = (a: Point, b: Point): Point => ({ x: a.x + b.x, y: a.y + b.y });
export const sub = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
export const scale = (v: Point, by: number): Point => ({ x: v.x * by, y: v.y * by });
export const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;
export const cross = (a: Point, b: Point): number => a.x * b.y - a.y * b.x;
export const magnitude = (v: Point): number => Math.sqrt(v.x * v.x + v.y * v.y);
export const samePoint = (a: Point, b: Point): boolean => a.x === b.x && a.y === b.y;
export const midpoint = (a: Point, b: Point): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

export function distance(a: Point, b: Point): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  return Math.sqrt(x * x + y * y);
}

export const advance = (from: Point, direction: Point, by: number): Point => ({
  x: from.x + direction.x * by,
  y: from.y + direction.y * by,
});

/** The unit vector from `a` to `b`; along x where they coincide. */
export function directionOf(a: Point, b: Point): Point {
  const span = sub(b, a);
  const length = magnitude(span);
  return length === 0 ? { x: 1, y: 0 } : { x: span.x / length, y: span.y / length };
}

/** Left of travel on screen: where a positive bulge goes, and the outside of a clockwise ring. */
export const leftOf = (v: Point): Point => ({ x: v.y, y: -v.x });

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;
export const wrapDegrees = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** Degrees clockwise from the x axis, 0 to 360. */
export const headingOf = (v: Point): number => wrapDegrees(toDegrees(Math.atan2(v.y, v.x)));

export const fromHeading = (degrees: number): Point => ({
  x: Math.cos(toRadians(degrees)),
  y: Math.sin(toRadians(degrees)),
});

/** Radians from `a` round to `b`, −π to π. */
export const turnBetween = (a: Point, b: Point): number => Math.atan2(cross(a, b), dot(a, b));

export function rotate(point: Point, degrees: number, about: Point = ORIGIN): Point {
  const { x: cos, y: sin } = fromHeading(degrees);
  const { x, y } = sub(point, about);
  return { x: about.x + x * cos - y * sin, y: about.y + x * sin + y * cos };
}

/** Halves always round up, float noise or not, so two faces on half millimetres keep their distance. */
export const roundMm = (value: number): number => Math.floor(value + 0.5 + 1e-6);
export const roundPoint = (point: Point): Point => ({ x: roundMm(point.x), y: roundMm(point.y) });

/** Where two endless lines meet; null where they are parallel. */
export function intersectLines(a: Point, alongA: Point, b: Point, alongB: Point): Point | null {
  const sine = cross(alongA, alongB);
  return Math.abs(sine) < 1e-9 ? null : advance(a, alongA, cross(sub(b, a), alongB) / sine);
}
