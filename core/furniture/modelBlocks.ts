/** A piece as the 3D View shows it. That is the room that it fills, except where a block would mislead. */
import { FIRST_STEPS } from '@/config/plan.config';
import { partAhead, spanAlong, type Convex } from '@/core/geometry/convex';
import { advance, fromHeading, ORIGIN, scale } from '@/core/geometry/vector';
import { DEFINITIONS } from '@/data/catalog';
import type { Point } from '@/types/geometry';
import type { FurnitureItem } from '@/types/plan';

import { ownBlocks, type Block } from './fit/volume';
import { pieceBody, pieceChairs, toPlan } from './footprint';
import { outwardOf } from './sides';

const SEAT_MM = 450;
const MOST_TREADS = 40;
const SPIRAL_TREADS = 13;
const POLE_MM = 40;
/** Each open curtain covers this share of the pole. */
const BUNCH = 0.2;

/** The slice between two shares of the way along a direction. */
function slice(ring: Convex, direction: Point, from: number, to: number): Convex {
  const [low, high] = spanAlong(ring, direction);
  const [near, far] = [from, to].map((share) => advance(ORIGIN, direction, low + (high - low) * share));
  return partAhead(partAhead(ring, near, direction), far, scale(direction, -1));
}

export function treadsOf(flight: Convex, upward: Point): Convex[] {
  const [low, high] = spanAlong(flight, upward);
  const count = Math.min(MOST_TREADS, Math.ceil((high - low - 1) / FIRST_STEPS.going));
  return Array.from({ length: count }, (_, i) => slice(flight, upward, i / count, (i + 1) / count));
}

export const climbing = (treads: readonly Convex[], height: number): Block[] =>
  treads.map((ring, i) => ({ ring, bottom: 0, top: (height * (i + 1)) / treads.length }));

/** Up from the front, as the symbol's arrow runs. */
function stairTreads(piece: FurnitureItem): Convex[] {
  const [back, first, last] = pieceBody(piece);
  if (!first) return treadsOf(back, outwardOf(piece, 'back'));
  const onward = last
    ? [back, ...treadsOf(last, outwardOf(piece, 'front'))]
    : treadsOf(back, outwardOf(piece, piece.mirrored ? 'left' : 'right'));
  return [...treadsOf(first, outwardOf(piece, 'back')), ...onward];
}

function spiralSteps(piece: FurnitureItem): Block[] {
  const rim = (step: number): Point => {
    const { x, y } = scale(fromHeading(90 + (360 * step) / SPIRAL_TREADS), piece.width / 2);
    return { x: piece.mirrored ? -x : x, y };
  };
  const treads = Array.from({ length: SPIRAL_TREADS }, (_, i) => toPlan(piece, [ORIGIN, rim(i), rim(i + 1)]));
  return climbing(treads, piece.height).map((step) => ({ ...step, bottom: step.top - piece.height / SPIRAL_TREADS }));
}

function openCurtains(piece: FurnitureItem): Block[] {
  const [[ring], right, top] = [pieceBody(piece), outwardOf(piece, 'right'), piece.height];
  return [
    ...[0, 1 - BUNCH].map((from) => ({ ring: slice(ring, right, from, from + BUNCH), bottom: 0, top })),
    { ring: slice(ring, outwardOf(piece, 'front'), 0, 0.3), bottom: Math.max(0, top - POLE_MM), top },
  ];
}

function bodyBlocks(piece: FurnitureItem): Block[] {
  switch (DEFINITIONS.get(piece.catalogKey)?.recipe.family) {
    case 'stairs':
    case 'ramp':
      return climbing(stairTreads(piece), piece.height);
    case 'spiralStairs':
      return spiralSteps(piece);
    case 'curtains':
      return openCurtains(piece);
    default:
      return ownBlocks(piece);
  }
}

/** Measured from its own underside. */
export const modelBlocks = (piece: FurnitureItem): Block[] => [
  ...bodyBlocks(piece),
  ...pieceChairs(piece).map((ring) => ({ ring, bottom: 0, top: Math.min(SEAT_MM, piece.height) })),
];
