/** Moves, turns, mirrors, aligns and spaces pieces together. */
import { keptAgainstWalls } from '@/core/furniture/fit/contacts';
import { pieceBox, pieceOutline } from '@/core/furniture/footprint';
import { boxCentre, boxOf, joinAll } from '@/core/geometry/box';
import { add, rotate, roundMm, roundPoint, wrapDegrees } from '@/core/geometry/vector';
import type { Box, Point } from '@/types/geometry';
import type { Floor, FurnitureItem } from '@/types/plan';

export type Axis = 'x' | 'y';

export const groupBox = (pieces: readonly FurnitureItem[]): Box => joinAll(pieces.map(pieceBox));

/** The mean of the centres, which a turn leaves where it is. */
export function pivotOf(pieces: readonly FurnitureItem[]): Point {
  const sum = pieces.reduce<Point>(add, { x: 0, y: 0 });
  return roundPoint({ x: sum.x / pieces.length, y: sum.y / pieces.length });
}

export const shifted = (pieces: readonly FurnitureItem[], by: Point): FurnitureItem[] =>
  pieces.map((piece) => ({ ...piece, ...add(piece, by) }));

export function turned(pieces: readonly FurnitureItem[], degrees: number): FurnitureItem[] {
  const pivot = pivotOf(pieces);
  return pieces.map((piece) => ({
    ...piece,
    ...roundPoint(rotate(piece, degrees, pivot)),
    rotation: wrapDegrees(piece.rotation + degrees),
  }));
}

/** As `turned`, but a single piece stays against its walls. */
export function turnedInPlace(floor: Floor, pieces: readonly FurnitureItem[], degrees: number): FurnitureItem[] {
  const after = turned(pieces, degrees);
  return pieces.length === 1 ? [keptAgainstWalls(floor, pieces[0], after[0])] : after;
}

/** One piece swaps its own left and right; a group is reflected left to right on the plan. */
export function mirrored(floor: Floor, pieces: readonly FurnitureItem[]): FurnitureItem[] {
  if (pieces.length === 1) return [keptAgainstWalls(floor, pieces[0], { ...pieces[0], mirrored: !pieces[0].mirrored })];
  const twice = roundMm(2 * boxCentre(groupBox(pieces)).x);
  return pieces.map((piece) => ({
    ...piece,
    x: twice - piece.x,
    rotation: wrapDegrees(-piece.rotation),
    mirrored: !piece.mirrored,
  }));
}

function extentOf(piece: FurnitureItem, axis: Axis): { low: number; high: number } {
  const { minX, minY, maxX, maxY } = boxOf(pieceOutline(piece));
  return axis === 'x' ? { low: roundMm(minX), high: roundMm(maxX) } : { low: roundMm(minY), high: roundMm(maxY) };
}

/** Lines up the pieces' own edges. `share` is 0 for left or top, 0.5 for the middle and 1 for right or bottom. */
export function aligned(pieces: readonly FurnitureItem[], axis: Axis, share: number): FurnitureItem[] {
  const extents = pieces.map((piece) => extentOf(piece, axis));
  const mark = (low: number, high: number): number => Math.floor(low + (high - low) * share);
  const line = mark(Math.min(...extents.map(({ low }) => low)), Math.max(...extents.map(({ high }) => high)));
  return pieces.map((piece, i) => ({ ...piece, [axis]: piece[axis] + line - mark(extents[i].low, extents[i].high) }));
}

/** Makes the gaps equal, keeping the first and last piece where they are. */
export function spacedEvenly(pieces: readonly FurnitureItem[], axis: Axis): FurnitureItem[] {
  const row = pieces
    .map((piece) => ({ piece, ...extentOf(piece, axis) }))
    .sort((a, b) => a.piece[axis] - b.piece[axis]);
  const taken = row.reduce((sum, { low, high }) => sum + high - low, 0);
  const gap = (row[row.length - 1].high - row[0].low - taken) / Math.max(1, row.length - 1);
  let next = row[0].low;
  return row.map(({ piece, low, high }) => {
    const moved = { ...piece, [axis]: piece[axis] + roundMm(next) - low };
    next += high - low + gap;
    return moved;
  });
}
