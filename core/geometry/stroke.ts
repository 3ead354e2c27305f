/** A finger's path: spaced evenly, and split into straight runs. */
import type { Point } from '@/types/geometry';

import { advance, directionOf, distance, sub } from './vector';

/** `count` points from one end of a path to the other, each `step` along it from the last. */
export function evenlySpaced(path: readonly Point[], count: number): { points: Point[]; step: number } {
  const lengths = path.slice(1).map((point, i) => distance(path[i], point));
  const step = lengths.reduce((sum, length) => sum + length, 0) / (count - 1);
  const points: Point[] = [];
  let walked = 0;
  lengths.forEach((length, i) => {
    while (points.length < count - 1 && points.length * step < walked + length) {
      points.push(advance(path[i], directionOf(path[i], path[i + 1]), points.length * step - walked));
    }
    walked += length;
  });
  return { points: [...points, path[path.length - 1]], step };
}

export interface Run {
  from: Point;
  to: Point;
  /** The mean of its points, and their number. */
  middle: Point;
  weight: number;
}

/**
 * Splits a path into the runs that leave the least sum of squared distances from their lines, where each further run
 * must save `price` of it. Neighbours share a point.
 */
export function straightRuns(points: readonly Point[], price: number): Run[] {
  const best: { cost: number; runs: Run[] }[] = [{ cost: 0, runs: [] }];
  for (let last = 1; last < points.length; last++) {
    let [x, y, xx, xy, yy] = [0, 0, 0, 0, 0];
    let choice = { cost: Infinity, first: 0, x, y };
    for (let first = last - 1; first >= 0; first--) {
      const point = sub(points[first], points[last]);
      const count = last - first + 1;
      x += point.x;
      y += point.y;
      xx += point.x * point.x;
      xy += point.x * point.y;
      yy += point.y * point.y;
      // The smaller eigenvalue of the points' scatter is what their best line leaves.
      const [across, both, down] = [xx - (x * x) / count, xy - (x * y) / count, yy - (y * y) / count];
      const cost = best[first].cost + price + (across + down - Math.hypot(across - down, 2 * both)) / 2;
      if (cost < choice.cost) choice = { cost, first, x, y };
    }
    const [to, weight] = [points[last], last - choice.first + 1];
    const run = { from: points[choice.first], to, middle: advance(to, choice, 1 / weight), weight };
    best.push({ cost: choice.cost, runs: [...best[choice.first].runs, run] });
  }
  return best[points.length - 1].runs;
}
