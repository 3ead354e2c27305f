/** How far convex shapes can travel in a straight line before they meet others, and moves that land on whole millimetres. */

import { boxOf, joinAll } from '@/core/geometry/box';
import { FLUSH_MM, isUpright, type Convex } from '@/core/geometry/convex';
import { lowest } from '@/core/geometry/spatial';
import { advance, distance, dot, leftOf, roundMm, scale, sub } from '@/core/geometry/vector';
import type { Box, Point } from '@/types/geometry';
import type { FurnitureItem } from '@/types/plan';

/** Shapes that only graze each other sideways pass. */
const GRAZE_MM = FLUSH_MM + 0.5;
/** A shape flush against a slanted face can measure this far into it. */
const TOUCHING_MM = -8;
/** Edges this close to parallel meet along their whole overlap. */
const LEVEL_MM = 0.5;

export interface Meeting {
  /** On the shape that travels. */
  from: Point;
  /** On the shape that stops it. */
  to: Point;
  /** Negative where it has already gone too far. */
  run: number;
}

/** Upright, both ends are rounded as the plan rounds them, so that gaps and odd sizes add up to the room. */
export function runBetween(from: Point, to: Point, direction: Point): number {
  if (!isUpright(direction)) return dot(sub(to, from), direction);
  const axis = Math.abs(direction.x) > 0.5 ? 'x' : 'y';
  return (roundMm(to[axis]) - roundMm(from[axis])) * Math.sign(direction[axis]);
}

/** Moves a piece to the whole millimetre that is truest along `exact`, the directions in which it touches something. */
export function movedTo(piece: FurnitureItem, centre: Point, exact: readonly Point[] = []): FurnitureItem {
  const [x, y] = [Math.floor(centre.x), Math.floor(centre.y)];
  const corners = [
    { x: x + 1, y: y + 1 },
    { x, y: y + 1 },
    { x: x + 1, y },
    { x, y },
  ];
  const miss = (corner: Point): number =>
    Math.max(0, ...exact.map((direction) => Math.abs(dot(sub(corner, centre), direction)))) +
    distance(corner, centre) / 1000;
  return { ...piece, ...(lowest(corners, miss) ?? centre) };
}

export const movedAlong = (
  piece: FurnitureItem,
  direction: Point,
  run: number,
  alsoExact: readonly Point[] = [],
): FurnitureItem => movedTo(piece, advance(piece, direction, run), [direction, ...alsoExact]);

/** A shape as the traveller sees it: x runs across the way, y along it. */
interface Profile extends Box {
  points: Point[];
}

function profileOf(shape: Convex, across: Point, along: Point): Profile {
  const points = shape.map((point) => ({ x: dot(point, across), y: dot(point, along) }));
  return { points, ...boxOf(points) };
}

/** The shape's leading (1) or trailing (−1) edge at a place across the way. */
function edgeAt({ points }: Profile, x: number, sign: 1 | -1): number {
  let edge = -Infinity;
  for (let i = 0, j = points.length - 1; i < points.length; j = i++) {
    const a = points[j];
    const b = points[i];
    if (a.x !== b.x && (a.x - x) * (b.x - x) <= 0)
      edge = Math.max(edge, sign * (a.y + ((x - a.x) * (b.y - a.y)) / (b.x - a.x)));
  }
  return sign * edge;
}

interface Pinch {
  x: number;
  y: number;
  run: number;
}

/** The narrowest place between two shapes. It lies at a corner of one of them, or at the end of their overlap. */
function pinchBetween(mover: Profile, obstacle: Profile, lane: readonly [number, number]): Pinch | null {
  const low = Math.max(mover.minX, obstacle.minX, lane[0]) + 1e-4;
  const high = Math.min(mover.maxX, obstacle.maxX, lane[1]) - 1e-4;
  if (high - low <= GRAZE_MM) return null;
  const places = [low, high];
  for (const { points } of [mover, obstacle]) for (const { x } of points) if (x > low && x < high) places.push(x);
  const runs = places.map((x) => edgeAt(obstacle, x, -1) - edgeAt(mover, x, 1));
  const run = Math.min(...runs);
  const narrowest = places.filter((_, i) => runs[i] <= run + LEVEL_MM);
  const x = (Math.min(...narrowest) + Math.max(...narrowest)) / 2;
  return { x, y: edgeAt(mover, x, 1), run };
}

interface TravelLimits {
  /** Obstacles that the movers have passed further than this (a negative run) are behind them. */
  least?: number;
  most?: number;
  /** Narrows the way, measured along `leftOf(direction)`. */
  lane?: readonly [number, number];
}

/** The first obstacle that the movers meet on their way along a unit vector. */
export function firstMeeting(
  movers: readonly Convex[],
  obstacles: readonly Convex[],
  direction: Point,
  limits: TravelLimits = {},
): Meeting | null {
  const { least = TOUCHING_MM, most = Infinity, lane = [-Infinity, Infinity] } = limits;
  const across = leftOf(direction);
  const profiles = movers.map((mover) => profileOf(mover, across, direction));
  const whole = joinAll(profiles);
  const inTheWay = obstacles
    .map((obstacle) => profileOf(obstacle, across, direction))
    .filter(({ minX, maxX, maxY }) => minX < whole.maxX && maxX > whole.minX && maxY > whole.minY + Math.min(0, least))
    .sort((a, b) => a.minY - b.minY);

  let first: Pinch | null = null;
  for (const obstacle of inTheWay) {
    const limit: number = first?.run ?? most;
    const pinches = profiles.flatMap(
      (mover) => (obstacle.minY - mover.maxY <= limit && pinchBetween(mover, obstacle, lane)) || [],
    );
    // What is behind one arm of a U can still be ahead of the other.
    const cutoff = pinches.some(({ run }) => run < least) ? TOUCHING_MM : least;
    first =
      lowest(
        pinches.filter(({ run }) => run >= cutoff),
        ({ run }) => run,
        limit,
      ) ?? first;
  }
  if (!first) return null;
  const from = advance(scale(across, first.x), direction, first.y);
  const to = advance(from, direction, first.run);
  return { from, to, run: runBetween(from, to, direction) };
}
