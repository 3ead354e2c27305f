/** The free space that a piece should have round it, and where it lacks it. */

import { pieceBody, toPlan } from '@/core/furniture/footprint';
import { clearanceOf, isRound, OUTWARD, SIDES, type PieceSide } from '@/core/furniture/sides';
import { symbolOf } from '@/core/furniture/symbols';
import { boxCorners, boxOf } from '@/core/geometry/box';
import { anyOverlap } from '@/core/geometry/convex';
import { memoByPair } from '@/core/geometry/memo';
import { advance, directionOf, dot, fromHeading, headingOf, leftOf, ORIGIN } from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem } from '@/types/plan';

import { neighboursOf, wallSolidsNear } from './obstacles';

/** An outline with more corners than a U is curved, and its box stands for it. */
const MOST_CORNERS = 8;
/** The space beside a bed is for getting in; at its head stands a bedside table. */
const HEAD_SHARE = 0.3;
const LARGEST_CHAIR_MM = 750;
const QUARTER_CHORDS = 12;

interface FreeSpace {
  side: PieceSide;
  ring: Point[];
  isTight: boolean;
}

interface Zone {
  ring: Point[];
  /** Convex, and no larger than the ring together with the piece. */
  solid: Point[];
}

function quarterRing(piece: FurnitureItem, side: PieceSide, reach: number): Zone {
  const rim = (radius: number): Point[] =>
    Array.from({ length: QUARTER_CHORDS + 1 }, (_, i) =>
      advance(ORIGIN, fromHeading(headingOf(OUTWARD[side]) - 45 + (90 * i) / QUARTER_CHORDS), radius),
    );
  const outer = rim(piece.width / 2 + reach);
  return { ring: [...outer, ...rim(piece.width / 2).reverse()], solid: [...outer, ORIGIN] };
}

function strips(piece: FurnitureItem, side: PieceSide, reach: number): Zone[] {
  const { outline } = symbolOf(piece);
  const corners = outline.length > MOST_CORNERS ? boxCorners(boxOf(outline)) : outline;
  const outward = OUTWARD[side];
  const head =
    outward.x && !clearanceOf(piece, 'back') && piece.depth > 1500 ? (HEAD_SHARE - 0.5) * piece.depth : -Infinity;
  return corners.flatMap((corner, i) => {
    const next = corners[(i + 1) % corners.length];
    const normal = leftOf(directionOf(corner, next));
    if (dot(normal, outward) < 0.7) return [];
    const [a, b] = [corner, next].map(({ x, y }) => ({ x, y: Math.max(y, head) }));
    const ring = [a, advance(a, normal, reach), advance(b, normal, reach), b];
    return [{ ring, solid: ring }];
  });
}

/** A chair at a desk is what the free space is for. */
const isChair = (piece: FurnitureItem): boolean =>
  symbolOf(piece).seats === 1 && Math.max(piece.width, piece.depth) <= LARGEST_CHAIR_MM;

export const freeSpaceOf = memoByPair((floor: Floor, piece: FurnitureItem): FreeSpace[] =>
  SIDES.flatMap((side) => {
    const reach = clearanceOf(piece, side);
    if (!reach) return [];
    return (isRound(piece) ? [quarterRing(piece, side, reach)] : strips(piece, side, reach)).map((zone) => {
      const solid = toPlan(piece, zone.solid);
      const box = boxOf(solid);
      const pieces = neighboursOf(floor, piece, box).filter((other) => !isChair(other));
      const isTight = anyOverlap([solid], [...wallSolidsNear(floor.walls, box), ...pieces.flatMap(pieceBody)]);
      return { side, ring: toPlan(piece, zone.ring), isTight };
    });
  }),
);
