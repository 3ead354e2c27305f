/** Closed rings, with straight edges (`Point[]`) or bulged ones (`Vertex[]`). Clockwise on screen is positive. */
import type { Box, Curve, Point, Vertex } from '@/types/geometry';

import { boxOf } from './box';
import { arcOf, distanceTo, flatten, line, reversed } from './curve';
import { memoByIdentity } from './memo';
import { add, advance, cross, directionOf, distance, dot, leftOf, sub } from './vector';

export const toVertices = (points: readonly Point[]): Vertex[] => points.map(({ x, y }) => ({ x, y, bulge: 0 }));

export const edgesOf = (ring: readonly Vertex[]): Curve[] =>
  ring.map(({ x, y, bulge }, i) => {
    const next = ring[(i + 1) % ring.length];
    return { start: { x, y }, end: { x: next.x, y: next.y }, bulge };
  });

export function shoelace(points: readonly Point[]): number {
  let twice = 0;
  for (let i = 0, j = points.length - 1; i < points.length; j = i++) twice += cross(points[j], points[i]);
  return twice / 2;
}

/** The shoelace area plus each arc's segment, (r²/2)(θ − sin θ), signed by its bulge. */
export function ringArea(ring: readonly Vertex[]): number {
  let area = shoelace(ring);
  ring.forEach((start, i) => {
    if (!start.bulge) return;
    const { radius, sweep } = arcOf({ start, end: ring[(i + 1) % ring.length], bulge: start.bulge });
    area += ((radius * radius) / 2) * (sweep - Math.sin(sweep));
  });
  return area;
}

export const reversedRing = (ring: readonly Vertex[]): Vertex[] =>
  edgesOf(ring)
    .map(reversed)
    .reverse()
    .map(({ start, bulge }) => ({ ...start, bulge }));

export const clockwise = (ring: Vertex[]): Vertex[] => (ringArea(ring) >= 0 ? ring : reversedRing(ring));

export const flattenRing = memoByIdentity((ring: readonly Vertex[]): readonly Point[] =>
  ring.some(({ bulge }) => bulge) ? edgesOf(ring).flatMap((edge) => flatten(edge).slice(0, -1)) : ring,
);

export const ringBox = memoByIdentity((ring: readonly Vertex[]): Box => boxOf(flattenRing(ring)));

export const shiftRing = (ring: readonly Vertex[], by: Point): Vertex[] =>
  ring.map((vertex) => ({ ...add(vertex, by), bulge: vertex.bulge }));

export function encloses(points: readonly Point[], { x, y }: Point): boolean {
  let inside = false;
  for (let i = 0, j = points.length - 1; i < points.length; j = i++) {
    const a = points[j];
    const b = points[i];
    if (a.y > y !== b.y > y && x < a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y)) inside = !inside;
  }
  return inside;
}

const sideOf = (a: Point, b: Point, point: Point): number => Math.sign(cross(sub(b, a), sub(point, a)));

/** Whether two edges that are not neighbours cross or touch. */
export function crossesItself(points: readonly Point[]): boolean {
  const count = points.length;
  for (let i = 0; i < count; i++) {
    const [a, b] = [points[i], points[(i + 1) % count]];
    for (let j = i + 2; j < (i === 0 ? count - 1 : count); j++) {
      const [c, d] = [points[j], points[(j + 1) % count]];
      if (sideOf(a, b, c) !== sideOf(a, b, d) && sideOf(c, d, a) !== sideOf(c, d, b)) return true;
    }
  }
  return false;
}

/** Moves every edge `by` to its left. A corner whose tip would go further than `limit` times that is cut square. */
export function growRing(points: readonly Point[], by: number, limit: number): Point[] {
  const grown: Point[] = [];
  let before = directionOf(points[points.length - 1], points[0]);
  points.forEach((point, i) => {
    const after = directionOf(point, points[(i + 1) % points.length]);
    const opening = 1 + dot(before, after);
    if (opening * limit * limit > 2) grown.push(advance(point, leftOf(add(before, after)), by / opening));
    else grown.push(advance(point, add(leftOf(before), before), by), advance(point, sub(leftOf(after), after), by));
    before = after;
  });
  return grown;
}

/** Drops each corner that `mayDrop` allows and that lies within `tolerance` of the line between its neighbours. */
export function dropStraightCorners<Corner extends Point>(
  ring: readonly Corner[],
  tolerance: number,
  mayDrop: (before: Corner, corner: Corner) => boolean = () => true,
): Corner[] {
  const isStraight = (before: Corner, corner: Corner, after: Corner): boolean =>
    Math.abs((corner.x - before.x) * (after.y - before.y) - (corner.y - before.y) * (after.x - before.x)) <=
      tolerance * distance(before, after) &&
    distanceTo(line(before, after), corner) <= tolerance &&
    mayDrop(before, corner);
  const kept: Corner[] = [];
  for (const corner of ring) {
    while (kept.length > 1 && isStraight(kept[kept.length - 2], kept[kept.length - 1], corner)) kept.pop();
    kept.push(corner);
  }
  while (kept.length > 2) {
    const last = kept.length - 1;
    if (isStraight(kept[last - 1], kept[last], kept[0])) kept.pop();
    else if (isStraight(kept[last], kept[0], kept[1])) kept.shift();
    else break;
  }
  return kept;
}

/** The same ring, starting at its top-left corner. */
export function fromTopLeft<Corner extends Point>(ring: readonly Corner[]): Corner[] {
  let first = 0;
  ring.forEach(({ x, y }, i) => {
    if (y < ring[first].y || (y === ring[first].y && x < ring[first].x)) first = i;
  });
  return ring.slice(first).concat(ring.slice(0, first));
}
