/** The shapes that a family can put on one paint layer. Boxes are x, y, width, height from the top left. */
import type { PathStep } from '@/types/catalog';
import type { Point } from '@/types/geometry';

import {
  arcContour,
  type Contour,
  pointsOf,
  polar,
  rectCorners,
  roundedContour,
  type Rounding,
  SMOOTH,
  stepsOf,
} from './contour';

interface Frame {
  w: number;
  d: number;
  toPiece(point: Point): Point;
}

export class Ink {
  constructor(
    private readonly frame: Frame,
    private readonly steps: PathStep[],
  ) {}

  /** Corners run top left, top right, bottom right, bottom left. */
  rect(x: number, y: number, w: number, h: number, rounding: Rounding = 0): this {
    return this.poly(rectCorners(x, y, w, h), rounding);
  }

  /** The whole frame, less a margin all round. */
  inset(margin: number, rounding: Rounding = 0): this {
    return this.rect(margin, margin, this.frame.w - 2 * margin, this.frame.d - 2 * margin, rounding);
  }

  /** A box with half-round ends. */
  pill(x: number, y: number, w: number, h: number): this {
    return this.rect(x, y, w, h, Math.min(w, h) / 2);
  }

  oval(x: number, y: number, w: number, h: number): this {
    return this.rect(x, y, w, h, SMOOTH);
  }

  circle(cx: number, cy: number, radius: number): this {
    return this.oval(cx - radius, cy - radius, 2 * radius, 2 * radius);
  }

  /** Circles about one centre. */
  rings(cx: number, cy: number, ...radii: number[]): this {
    radii.forEach((radius) => this.circle(cx, cy, radius));
    return this;
  }

  poly(coordinates: readonly number[], rounding: Rounding = 0): this {
    return this.add(roundedContour(pointsOf(coordinates), rounding, true), true);
  }

  /** A closed shape given by its left half, top to bottom, and mirrored about the frame's middle. */
  symmetric(leftHalf: readonly number[], rounding: Rounding = 0): this {
    const left = pointsOf(leftHalf);
    const right = left.map(({ x, y }) => ({ x: this.frame.w - x, y })).reverse();
    const radii = left.map((_, i) => (typeof rounding === 'number' ? rounding : rounding[i]));
    return this.add(roundedContour([...left, ...right], [...radii, ...[...radii].reverse()], true), true);
  }

  line(...coordinates: number[]): this {
    return this.curve(coordinates, 0);
  }

  curve(coordinates: readonly number[], rounding: Rounding = SMOOTH): this {
    return this.add(roundedContour(pointsOf(coordinates), rounding, false), false);
  }

  arc(cx: number, cy: number, radius: number, from: number, to: number): this {
    return this.add(arcContour(cx, cy, radius, from, to), false);
  }

  /** The closed part of a ring between two angles. */
  band(cx: number, cy: number, inner: number, outer: number, from: number, to: number): this {
    return this.add([...arcContour(cx, cy, outer, from, to), ...arcContour(cx, cy, inner, to, from)], true);
  }

  /** A closed rim of points at alternating radii: a star, or with rounding a scalloped edge. */
  star(cx: number, cy: number, inner: number, outer: number, tips: number, rounding: Rounding = 0): this {
    const corners = Array.from({ length: 2 * tips }, (_, i) =>
      polar(cx, cy, i % 2 ? inner : outer, (i * 180) / tips - 90),
    );
    return this.poly(corners.flat(), rounding);
  }

  /** A rim of round lobes, like petals or a tree's crown. The notches between them lie at `inner`. */
  scallops(cx: number, cy: number, inner: number, outer: number, lobes: number): this {
    const corners = Array.from({ length: lobes }, (_, i) => {
      const at = (share: number, radius: number): number[] => polar(cx, cy, radius, ((i + share) * 360) / lobes - 90);
      return [...at(0, inner), ...at(0.08, outer), ...at(0.92, outer)];
    });
    return this.poly(
      corners.flat(),
      corners.flatMap(() => [0, SMOOTH, SMOOTH]),
    );
  }

  spokes(cx: number, cy: number, inner: number, outer: number, count: number, first = -90): this {
    for (let i = 0; i < count; i++) {
      const angle = first + (i * 360) / count;
      this.line(...polar(cx, cy, inner, angle), ...polar(cx, cy, outer, angle));
    }
    return this;
  }

  /** The lines that divide a box into `count` columns. */
  columns(x: number, y: number, w: number, h: number, count: number): this {
    for (let i = 1; i < count; i++) this.line(x + (w * i) / count, y, x + (w * i) / count, y + h);
    return this;
  }

  /** The lines that divide a box into `count` rows. */
  rows(x: number, y: number, w: number, h: number, count: number): this {
    for (let i = 1; i < count; i++) this.line(x, y + (h * i) / count, x + w, y + (h * i) / count);
    return this;
  }

  /** Both diagonals of a box. */
  cross(x: number, y: number, w: number, h: number): this {
    return this.line(x, y, x + w, y + h).line(x + w, y, x, y + h);
  }

  /** A polyline with an open head at its last point. */
  arrow(coordinates: readonly number[], head: number): this {
    const [fromX, fromY, x, y] = coordinates.slice(-4);
    const back = (Math.atan2(fromY - y, fromX - x) * 180) / Math.PI;
    return this.line(...coordinates).line(...polar(x, y, head, back - 25), x, y, ...polar(x, y, head, back + 25));
  }

  private add(contour: Contour, closed: boolean): this {
    const placed = contour.map((run) => run.map((point) => this.frame.toPiece(point)));
    this.steps.push(...stepsOf(placed, closed));
    return this;
  }
}
