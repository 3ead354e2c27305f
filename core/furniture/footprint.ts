/** The floor that a piece takes up, in plan coordinates. */

import { boxCentre, boxCorners, boxOf } from '@/core/geometry/box';
import { memoByIdentity } from '@/core/geometry/memo';
import { encloses } from '@/core/geometry/polygon';
import { spatialSearch } from '@/core/geometry/spatial';
import { fromHeading } from '@/core/geometry/vector';
import { isPresent, roomHolds, roomsNear } from '@/core/plan/rooms/shape';
import type { PieceSymbol } from '@/types/catalog';
import type { Box, Point } from '@/types/geometry';
import type { Floor, FurnitureItem, PieceShape, Room } from '@/types/plan';

import { symbolOf } from './symbols';

/** Takes points from a piece's own frame to the plan. */
export function toPlan(piece: FurnitureItem, points: readonly Point[]): Point[] {
  const { x: cos, y: sin } = fromHeading(piece.rotation);
  return points.map(({ x, y }) => ({ x: piece.x + x * cos - y * sin, y: piece.y + x * sin + y * cos }));
}

const symbolBox = memoByIdentity(({ outline, solids }: PieceSymbol): Box => boxOf([...outline, ...solids.flat()]));

/** The box round a piece and its chairs, in its own frame. */
export const ownBox = (shape: PieceShape): Box => symbolBox(symbolOf(shape));

/** The piece's own edge, without chairs. */
export const pieceOutline = memoByIdentity((piece: FurnitureItem): Point[] => toPlan(piece, symbolOf(piece).outline));

/** Convex polygons that cover the piece and its chairs. */
export const pieceSolids = memoByIdentity((piece: FurnitureItem): Point[][] =>
  symbolOf(piece).solids.map((solid) => toPlan(piece, solid)),
);

/** Convex polygons that cover the piece without its chairs. */
export const pieceBody = memoByIdentity((piece: FurnitureItem): Point[][] => {
  const { outline, solids } = symbolOf(piece);
  // The first solid is always the piece's own. A chair's middle lies outside its table.
  const own = solids.filter((solid, i) => i === 0 || encloses(outline, boxCentre(boxOf(solid))));
  return own.map((solid) => toPlan(piece, solid));
});

/** Holds the piece and its chairs. It has room to spare round a turned piece that is not rectangular. */
export const pieceBox = memoByIdentity((piece: FurnitureItem): Box => boxOf(toPlan(piece, boxCorners(ownBox(piece)))));

export const piecesNear = spatialSearch(pieceBox);

/** The walled room that holds a piece's middle, or else the zone. */
export function roomOf({ rooms }: Floor, piece: FurnitureItem): Room | undefined {
  const holding = roomsNear(rooms, pieceBox(piece)).filter((room) => isPresent(room) && roomHolds(room, piece));
  return holding.find(({ kind }) => kind === 'enclosed') ?? holding[0];
}
