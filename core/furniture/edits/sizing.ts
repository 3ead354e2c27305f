/** Changes the size and shape of a piece without losing its place. */
import { PIECE_SIZE } from '@/config/limits.config';
import { entryOf } from '@/core/furniture/catalog/entries';
import { isAgainstPiece, isAgainstWall, keptAgainstWalls } from '@/core/furniture/fit/contacts';
import { gapsOf } from '@/core/furniture/fit/gaps';
import {
  dimensionOf,
  isRound,
  middleOfSide,
  OPPOSITE,
  outwardOf,
  type Dimension,
  type PieceSide,
} from '@/core/furniture/sides';
import { symbolOf } from '@/core/furniture/symbols';
import { movedTo, runBetween } from '@/core/furniture/travel';
import { advance, clamp } from '@/core/geometry/vector';
import { refuse, type Refusal } from '@/core/plan/refusal';
import type { WholeSize } from '@/core/units/entry';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem, PieceShape } from '@/types/plan';

export const MOST_SEATS = 200;

export function shapeOf({ catalogKey, width, depth, height, mirrored, seats, legs }: PieceShape): PieceShape {
  return { catalogKey, width, depth, height, mirrored, seats, legs };
}

/** One size changed, and with it the sizes that must follow. */
export function withSize(
  shape: PieceShape,
  dimension: Dimension | 'height',
  mm: number,
  keepProportions: boolean,
): PieceShape {
  const next = shapeOf(shape);
  if (keepProportions || entryOf(shape.catalogKey)?.rigid) {
    const scaled = (size: number): number => Math.round((size * mm) / shape[dimension]);
    next.width = scaled(shape.width);
    next.depth = scaled(shape.depth);
    // Height has no bearing on the plan, so it never stands in the way of a size.
    next.height = clamp(scaled(shape.height), PIECE_SIZE.min, PIECE_SIZE.max);
    next.legs = shape.legs && { back: scaled(shape.legs.back), side: scaled(shape.legs.side) };
  }
  next[dimension] = mm;
  if (isRound(shape) && dimension !== 'height') next.width = next.depth = mm;
  return next;
}

/** Sizes given together are all meant, so only a piece that must keep its outline lets one of them follow another. */
export function withWholeSize(shape: PieceShape, size: WholeSize): PieceShape {
  return (['height', 'depth', 'width'] as const).reduce((next, dimension) => {
    const mm = size[dimension];
    return mm === undefined ? next : withSize(next, dimension, mm, false);
  }, shape);
}

export function withLeg(shape: PieceShape, leg: 'back' | 'side', mm: number): PieceShape | Refusal {
  const { legs } = symbolOf(shape);
  const next = { ...shapeOf(shape), legs: legs && { ...legs, [leg]: mm } };
  if (symbolOf(next).legs?.[leg] === mm) return next;
  return refuse(
    leg === 'back'
      ? 'The back leg must be shallower than the whole piece'
      : 'The side leg must leave room within the width',
  );
}

/** The side that stays put: one that leans on something, else the back or left, unless only the other leaves room to grow. */
function anchorOf(
  floor: Floor,
  piece: FurnitureItem,
  dimension: Dimension,
  growth: number,
  isDragged: boolean,
): PieceSide | null {
  const sides: PieceSide[] = dimension === 'width' ? ['left', 'right'] : ['back', 'front'];
  const leaning =
    sides.find((side) => isAgainstWall(floor, piece, side)) ?? sides.find((side) => isAgainstPiece(floor, piece, side));
  if (leaning) return leaning;
  if (isRound(piece) || isDragged) return null;
  return sides.find((side) => (gapsOf(floor, piece)[OPPOSITE[side]]?.mm ?? Infinity) >= growth) ?? sides[0];
}

/** The piece in a new shape. Where a side is being dragged, the one opposite stays put. */
export function reshaped(floor: Floor, piece: FurnitureItem, shape: PieceShape, dragged?: PieceSide): FurnitureItem {
  const grown = { ...piece, ...shapeOf(shape) };
  const anchors = (['width', 'depth'] as const).flatMap((dimension) => {
    if (grown[dimension] === piece[dimension]) return [];
    if (dragged && dimensionOf(dragged) === dimension) return OPPOSITE[dragged];
    return anchorOf(floor, piece, dimension, grown[dimension] - piece[dimension], dragged !== undefined) ?? [];
  });
  const directions = anchors.map((side) => outwardOf(piece, side));
  const centre = anchors.reduce<Point>(
    (at, side, i) =>
      advance(at, directions[i], runBetween(middleOfSide(grown, side), middleOfSide(piece, side), directions[i])),
    piece,
  );
  return keptAgainstWalls(floor, piece, movedTo(grown, centre), dragged);
}
