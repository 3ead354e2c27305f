/** The room that a piece fills, as upright blocks: a table is a top on legs, and a chair a seat with a back. */
import { pieceBody, pieceChairs } from '@/core/furniture/footprint';
import { isRound, middleOfSide, outwardOf } from '@/core/furniture/sides';
import { boxAround, boxCentre, boxCorners, boxOf } from '@/core/geometry/box';
import { partAhead, type Convex } from '@/core/geometry/convex';
import { memoByIdentity, memoByPair } from '@/core/geometry/memo';
import { add, advance, directionOf, distance, sub } from '@/core/geometry/vector';
import { DEFINITIONS } from '@/data/catalog';
import type { OpenBelow } from '@/types/catalog';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem, PieceShape } from '@/types/plan';

import { standingOf, undersideOf } from './elevation';

const LEG_MM = 50;
const PEDESTAL_MM = 120;
const STAND_MM = 300;
/** A chair's seat and arms reach this share of its height, and its back takes this share of its depth. */
const CHAIR = { low: 0.6, back: 0.35 } as const;
const MATTRESS_TOP_MM = 550;
/** How deep the tall end of a bed is. Other frames are tall at both ends. */
const HEAD_MM: Partial<Record<string, number>> = { headboard: 120, padded: 200, wall: 450 };
/** The chairs that come with a table stand this much higher than it. */
const CHAIR_BACKS_MM = 100;

export interface Block {
  ring: Convex;
  bottom: number;
  top: number;
}

/** For a piece that is tall only at its back. */
export function tallBackOf(shape: PieceShape): { depth: number; low: number } | null {
  if (standingOf(shape).tucks && !isRound(shape))
    return { depth: shape.depth * CHAIR.back, low: shape.height * CHAIR.low };
  const recipe = DEFINITIONS.get(shape.catalogKey)?.recipe;
  const depth = recipe?.family === 'bed' && HEAD_MM[recipe.frame];
  return depth ? { depth, low: Math.min(shape.height, MATTRESS_TOP_MM) } : null;
}

function partNear(piece: FurnitureItem, side: 'back' | 'left', depth: number): Convex[] {
  const outward = outwardOf(piece, side);
  const cut = advance(middleOfSide(piece, side), outward, -depth);
  return pieceBody(piece)
    .map((ring) => partAhead(ring, cut, outward))
    .filter((ring) => ring.length);
}

function cornerLegs(ring: Convex): Convex[] {
  return ring.map((corner, i) => {
    const [a, b] = [ring[(i + 1) % 4], ring[(i + 3) % 4]].map((to): Point =>
      advance(corner, directionOf(corner, to), Math.min(LEG_MM, distance(corner, to) / 2)),
    );
    return [corner, a, add(a, sub(b, corner)), b];
  });
}

function legsOf(piece: FurnitureItem, legs: OpenBelow['legs']): Convex[] {
  if (legs === 'none') return [];
  if (legs === 'back' || legs === 'left') return partNear(piece, legs, legs === 'back' ? 2 * LEG_MM : STAND_MM);
  const body = pieceBody(piece);
  if (legs === 'corners' && body.every((ring) => ring.length === 4)) return body.flatMap(cornerLegs);
  const half = Math.min(PEDESTAL_MM, piece.width, piece.depth) / 2;
  return [boxCorners(boxAround(boxCentre(boxOf(body[Math.floor(body.length / 2)])), half))];
}

/** The piece without its chairs, measured from its own underside. */
export const ownBlocks = memoByIdentity((piece: FurnitureItem): Block[] => {
  const raised = (rings: readonly Convex[], bottom: number, top: number): Block[] =>
    rings.map((ring) => ({ ring, bottom, top }));
  const [body, { height }, { openBelow }, back] = [pieceBody(piece), piece, standingOf(piece), tallBackOf(piece)];
  if (back) return [...raised(body, 0, back.low), ...raised(partNear(piece, 'back', back.depth), back.low, height)];
  if (!openBelow || height <= openBelow.thickness) return raised(body, 0, height);
  const clear = height - openBelow.thickness;
  return [...raised(body, clear, height), ...raised(legsOf(piece, openBelow.legs), 0, clear)];
});

/** The piece and its chairs, measured from the floor. */
export const blocksOf = memoByPair((floor: Floor, piece: FurnitureItem): Block[] => {
  const chairs = pieceChairs(piece).map((ring) => ({ ring, bottom: 0, top: piece.height + CHAIR_BACKS_MM }));
  const lift = undersideOf(floor, piece);
  return [...ownBlocks(piece), ...chairs].map(({ ring, bottom, top }) => ({
    ring,
    bottom: bottom + lift,
    top: top + lift,
  }));
});

/** The outlines of the blocks that reach into a range of heights. Resting on it or under it is not reaching in. */
export const ringsBetween = (blocks: readonly Block[], bottom: number, top: number): Convex[] =>
  blocks.flatMap((block) => (block.top > bottom && block.bottom < top ? [block.ring] : []));
