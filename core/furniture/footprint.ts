/** The floor that a piece takes up, in plan coordinates. */

import { boxCentre, boxCorners, boxOf } from '@/core/geometry/box';
import { line, nearestOn } from '@/core/geometry/curve';
import { memoByIdentity } from '@/core/geometry/memo';
import { encloses } from '@/core/geometry/polygon';
import { lowest, spatialSearch } from '@/core/geometry/spatial';
import { distance, fromHeading } from '@/core/geometry/vector';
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
  return pieceSolids(piece).filter((_, i) => i === 0 || encloses(outline, boxCentre(boxOf(solids[i]))));
});

/** The chairs and benches that come with a piece. */
export const pieceChairs = (piece: FurnitureItem): Point[][] =>
  pieceSolids(piece).filter((solid) => !pieceBody(piece).includes(solid));

/** From a point to the piece or its nearest chair; 0 inside. */
export function distanceToPiece(piece: FurnitureItem, at: Point): number {
  const solids = pieceSolids(piece);
  return solids.some((solid) => encloses(solid, at))
    ? 0
    : Math.min(...solids.map((solid) => distance(at, nearestOnRing(solid, at))));
}

export function nearestOnRing(ring: readonly Point[], at: Point): Point {
  const feet = ring.map((corner, i) => nearestOn(line(corner, ring[(i + 1) % ring.length]), at));
  return lowest(feet, (foot) => distance(foot, at)) ?? ring[0];
}

/** Holds the piece and its chairs. It has room to spare round a turned piece that is not rectangular. */
export const pieceBox = memoByIdentity((piece: FurnitureItem): Box => boxOf(toPlan(piece, boxCorners(ownBox(piece)))));

export const piecesNear = spatialSearch(pieceBox);

/** The walled room that holds a piece's middle, or else the zone. */
export function roomOf({ rooms }: Floor, piece: FurnitureItem): Room | undefined {
  const holding = roomsNear(rooms, pieceBox(piece)).filter((room) => isPresent(room) && roomHolds(room, piece));
  return holding.find(({ kind }) => kind === 'enclosed') ?? holding[0];
}
