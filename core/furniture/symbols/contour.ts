/** Single subpaths made of lines and cubic curves, and the few ways that symbols build them. */
import { shoelace } from '@/core/geometry/polygon';
import { advance, distance, sub, toRadians } from '@/core/geometry/vector';
import type { PathStep } from '@/types/catalog';
import type { Point } from '@/types/geometry';

/** The first run is the start point. Each later run is one point for a line, or three for a curve. */
export type Contour = Point[][];

/** One radius for all corners, or one for each. */
export type Rounding = number | readonly number[];

/** As a radius, rounds each corner as far as its edges allow, which turns a polygon into a flowing curve. */
export const SMOOTH = Infinity;

/** Degrees between the corners of a curved outline. It divides 90, so a circle touches its box on every side. */
export const RIM_STEP = 7.5;

export function pointsOf(coordinates: readonly number[]): Point[] {
  return Array.from({ length: coordinates.length / 2 }, (_, i) => ({
    x: coordinates[2 * i],
    y: coordinates[2 * i + 1],
  }));
}

/** The point at `degrees` clockwise from three o'clock. */
export function polar(cx: number, cy: number, radius: number, degrees: number): [number, number] {
  const radians = toRadians(degrees);
  return [cx + radius * Math.cos(radians), cy + radius * Math.sin(radians)];
}

export function rectCorners(x: number, y: number, w: number, h: number): number[] {
  return [x, y, x + w, y, x + w, y + h, x, y + h];
}

/** An arc as the corners of a polygon, both ends included. */
export function arcCorners(cx: number, cy: number, radius: number, from: number, to: number): number[] {
  const steps = Math.ceil(Math.abs(to - from) / RIM_STEP);
  return Array.from({ length: steps + 1 }, (_, i) => polar(cx, cy, radius, from + ((to - from) * i) / steps)).flat();
}

const toward = (from: Point, to: Point, share: number): Point => advance(from, sub(to, from), share);

/** A polygon or polyline with rounded corners. It never leaves the convex hull of its corners. */
export function roundedContour(corners: readonly Point[], rounding: Rounding, closed: boolean): Contour {
  const total = corners.length;
  const radiusAt = (i: number): number => {
    if (!closed && (i === 0 || i === total - 1)) return 0;
    return typeof rounding === 'number' ? rounding : (rounding[i] ?? 0);
  };
  const contour: Contour = [];
  const lineTo = (point: Point): void => {
    const last = contour[contour.length - 1]?.slice(-1)[0];
    if (!last || distance(last, point) > 1e-6) contour.push([point]);
  };

  corners.forEach((corner, i) => {
    const radius = radiusAt(i);
    if (radius <= 0) return lineTo(corner);
    const [entry, exit] = [(i + total - 1) % total, (i + 1) % total].map((neighbour) => {
      const edge = distance(corner, corners[neighbour]);
      return toward(corner, corners[neighbour], Math.min(radius / edge, radiusAt(neighbour) > 0 ? 0.5 : 1));
    });
    const turn = Math.atan2(exit.y - corner.y, exit.x - corner.x) - Math.atan2(corner.y - entry.y, corner.x - entry.x);
    // The handle length that makes the curve a circular arc where both cuts are equal.
    const cosine = Math.abs(Math.cos(turn / 2));
    const pull = ((4 / 3) * cosine) / (1 + cosine);
    lineTo(entry);
    contour.push([toward(entry, corner, pull), toward(exit, corner, pull), exit]);
  });
  return contour;
}

/** A circular arc between two angles in degrees, in either direction. */
export function arcContour(cx: number, cy: number, radius: number, from: number, to: number): Contour {
  const pieces = Math.max(1, Math.ceil(Math.abs(to - from) / 90));
  const step = (to - from) / pieces;
  const handle = (4 / 3) * Math.tan((step * Math.PI) / 720) * radius;
  const contour: Contour = [pointsOf(polar(cx, cy, radius, from))];
  for (let i = 0; i < pieces; i++) {
    const angle = from + i * step;
    const start = polar(cx, cy, radius, angle);
    const end = polar(cx, cy, radius, angle + step);
    contour.push(
      pointsOf([...polar(...start, handle, angle + 90), ...polar(...end, handle, angle + step - 90), ...end]),
    );
  }
  return contour;
}

/** Closed contours come out clockwise, so that overlapping fills add up under the nonzero rule. */
export function stepsOf(contour: Contour, closed: boolean): PathStep[] {
  const points = contour.flat();
  const runs = contour.slice(1).map((run) => run.length);
  if (closed && shoelace(points) < 0) {
    points.reverse();
    runs.reverse();
  }
  const steps: PathStep[] = [['M', points[0].x, points[0].y]];
  let next = 1;
  for (const run of runs) {
    const [a, b, c] = points.slice(next, next + run);
    steps.push(run === 1 ? ['L', a.x, a.y] : ['C', a.x, a.y, b.x, b.y, c.x, c.y]);
    next += run;
  }
  if (closed) steps.push(['Z']);
  return steps;
}
