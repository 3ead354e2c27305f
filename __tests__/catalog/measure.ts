/** Measures drawn symbols, independently of the code that draws them. */
import { cross, sub } from '@/core/geometry/vector';

export const FILLED = ['beneath', 'body', 'raised', 'inked'];

export const allSteps = (symbol) => [...FILLED, 'lines', 'dashed'].flatMap((layer) => symbol[layer]);

/** Each subpath as points on it, with curves sampled. */
export function subpaths(steps) {
  const paths = [];
  for (const [command, ...n] of steps) {
    if (command === 'M') paths.push([]);
    const path = paths[paths.length - 1];
    if (command === 'M' || command === 'L') path.push({ x: n[0], y: n[1] });
    if (command !== 'C') continue;
    const from = path[path.length - 1];
    for (const t of [0.25, 0.5, 0.75, 1]) {
      const at = (a, b, c, d) => (1 - t) ** 3 * a + 3 * (1 - t) ** 2 * t * b + 3 * (1 - t) * t * t * c + t ** 3 * d;
      path.push({ x: at(from.x, n[0], n[2], n[4]), y: at(from.y, n[1], n[3], n[5]) });
    }
  }
  return paths;
}

/** Positive when clockwise on screen. */
export const signedArea = (points) =>
  points.reduce((sum, p, i) => sum + cross(p, points[(i + 1) % points.length]), 0) / 2;

export const isConvex = (points) =>
  points.every((p, i) => {
    const [q, r] = [points[(i + 1) % points.length], points[(i + 2) % points.length]];
    return cross(sub(q, p), sub(r, q)) > -1e-6;
  });

/** How far a point lies outside all of the polygons; 0 inside any. */
export function depthOutside({ x, y }, polygons) {
  const { min, max, sqrt } = Math;
  let nearest = Infinity;
  for (const polygon of polygons) {
    let inside = false;
    for (let i = 0, j = polygon.length - 1; i < polygon.length; j = i++) {
      const a = polygon[j];
      const dx = polygon[i].x - a.x;
      const dy = polygon[i].y - a.y;
      if (a.y > y !== polygon[i].y > y && x < a.x + (dx * (y - a.y)) / dy) inside = !inside;
      const t = max(0, min(1, ((x - a.x) * dx + (y - a.y) * dy) / (dx * dx + dy * dy || 1)));
      nearest = min(nearest, (a.x + t * dx - x) ** 2 + (a.y + t * dy - y) ** 2);
    }
    if (inside) return 0;
  }
  return sqrt(nearest);
}
