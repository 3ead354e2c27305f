/** Convex polygons: their extents, and whether two overlap. */

import type { Box, Point } from '@/types/geometry';

import { boxesTouch, boxOf } from './box';
import { memoByIdentity } from './memo';

export type Convex = readonly Point[];

/** Centres are whole millimetres, so flush pieces can lie this far into each other: less where they stand upright. */
export const FLUSH_MM = 1.5;

export const isUpright = ({ x, y }: Point): boolean => Math.abs(x * y) < 1e-9;

export const convexBox = memoByIdentity((points: Convex): Box => boxOf(points));

/** The least and the greatest distance of the points along a unit vector. */
export function spanAlong(points: readonly Point[], axis: Point): [number, number] {
  let [low, high] = [Infinity, -Infinity];
  for (const { x, y } of points) {
    const along = x * axis.x + y * axis.y;
    if (along < low) low = along;
    if (along > high) high = along;
  }
  return [low, high];
}

const normalsOf = memoByIdentity((points: Convex): Point[] =>
  points.flatMap((from, i) => {
    const to = points[(i + 1) % points.length];
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    return length < 1e-6 ? [] : [{ x: (to.y - from.y) / length, y: (from.x - to.x) / length }];
  }),
);

/** Touching flush is not overlapping. */
function overlaps(a: Convex, b: Convex): boolean {
  if (!boxesTouch(convexBox(a), convexBox(b))) return false;
  const separates = (axis: Point): boolean => {
    const [[lowA, highA], [lowB, highB]] = [spanAlong(a, axis), spanAlong(b, axis)];
    return Math.min(highA - lowB, highB - lowA) <= (isUpright(axis) ? FLUSH_MM / 2 : FLUSH_MM);
  };
  return !normalsOf(a).some(separates) && !normalsOf(b).some(separates);
}

export const anyOverlap = (some: readonly Convex[], others: readonly Convex[]): boolean =>
  some.some((a) => others.some((b) => overlaps(a, b)));

/** The part that lies ahead of a point, going along a direction. Empty where none does. */
export function partAhead(points: Convex, from: Point, direction: Point): Point[] {
  const lead = ({ x, y }: Point): number => (x - from.x) * direction.x + (y - from.y) * direction.y;
  const kept = points.flatMap((a, i) => {
    const b = points[(i + 1) % points.length];
    const share = lead(a) / (lead(a) - lead(b));
    const crossing = lead(a) * lead(b) < 0 ? [{ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share }] : [];
    return lead(a) >= 0 ? [a, ...crossing] : crossing;
  });
  return kept.length > 2 ? kept : [];
}
