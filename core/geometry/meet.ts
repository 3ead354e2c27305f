/** Where lines and arcs meet, in any pairing. */
import type { Curve, Point } from '@/types/geometry';

import { locate, pointAlong, tangentAlong } from './curve';
import { distance, intersectLines, sub, turnBetween } from './vector';

const MOST_STEPS = 20;
const SETTLED_MM = 1e-4;

/** The meeting next to `near` of two endless curves, each moved to its left. Null where they touch or miss. */
export function meetCurves(a: Curve, leftOfA: number, b: Curve, leftOfB: number, near: Point): Point | null {
  let point = near;
  for (let step = 0; step < MOST_STEPS; step++) {
    const [onA, onB] = [locate(a, point).along, locate(b, point).along];
    const next = intersectLines(
      pointAlong(a, onA, leftOfA),
      tangentAlong(a, onA),
      pointAlong(b, onB, leftOfB),
      tangentAlong(b, onB),
    );
    if (!next || distance(next, point) < SETTLED_MM) return next;
    point = next;
  }
  return null;
}

/** The bulge of the arc that passes through a point anywhere between its ends. */
export const bulgeThrough = (start: Point, point: Point, end: Point): number =>
  (distance(start, end) / 2) * Math.tan(turnBetween(sub(point, start), sub(end, point)) / 2);
