/** The four sides of a piece, named as the plan shows it at rotation 0. */
import { advance, headingOf, rotate, wrapDegrees } from '@/core/geometry/vector';
import type { Clearance } from '@/types/catalog';
import type { Point } from '@/types/geometry';
import type { FurnitureItem, PieceShape } from '@/types/plan';

import { entryOf } from './catalog/entries';

export type PieceSide = keyof Clearance;
export type Dimension = 'width' | 'depth';

export const SIDES: readonly PieceSide[] = ['front', 'back', 'left', 'right'];

export const OPPOSITE: Record<PieceSide, PieceSide> = { front: 'back', back: 'front', left: 'right', right: 'left' };

/** In the piece's own frame. */
export const OUTWARD: Record<PieceSide, Point> = {
  front: { x: 0, y: 1 },
  back: { x: 0, y: -1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
};

/** The size that changes when the side moves. */
export const dimensionOf = (side: PieceSide): Dimension => (OUTWARD[side].x ? 'width' : 'depth');

export const outwardOf = ({ rotation }: FurnitureItem, side: PieceSide): Point => rotate(OUTWARD[side], rotation);

export const middleOfSide = (piece: FurnitureItem, side: PieceSide): Point =>
  advance(piece, outwardOf(piece, side), piece[dimensionOf(side)] / 2);

export const isRound = ({ catalogKey }: PieceShape): boolean => entryOf(catalogKey)?.round ?? false;

/** The free space recommended on a side, from the piece's own edge. */
export function clearanceOf({ catalogKey, mirrored }: PieceShape, side: PieceSide): number {
  return entryOf(catalogKey)?.clearance[mirrored && OUTWARD[side].x ? OPPOSITE[side] : side] ?? 0;
}

export const SIDE_WORDS: Record<PieceSide, string> = {
  front: 'in front',
  back: 'behind',
  left: 'at left',
  right: 'at right',
};

/** The rotation that points a piece's back along a direction. */
export const backTowards = (direction: Point): number =>
  wrapDegrees(Math.round((headingOf(direction) + 90) * 1000) / 1000);
