/** Fills a room with copies: centred, with free space to the walls, and clear of doors, columns and other pieces. */
import { seatCount } from '@/core/furniture/catalog/inventory';
import { freeSpaceOf } from '@/core/furniture/fit/clearance';
import { needsTop } from '@/core/furniture/fit/elevation';
import { cautionsOf } from '@/core/furniture/fit/faults';
import { wallSolidsNear } from '@/core/furniture/fit/obstacles';
import { pieceOutline, pieceSolids, roomOf } from '@/core/furniture/footprint';
import { clearanceOf, OPPOSITE, outwardOf, type PieceSide } from '@/core/furniture/sides';
import { boxOf } from '@/core/geometry/box';
import { anyOverlap, spanAlong } from '@/core/geometry/convex';
import { advance, magnitude, scale } from '@/core/geometry/vector';
import { refuse, type Refusal } from '@/core/plan/refusal';
import { regionOf } from '@/core/plan/rooms/shape';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem, Room } from '@/types/plan';

import { standsClear } from './blocks';
import { withoutPieces } from './putPieces';
import { cellsOf, edgePieces, MOST_COPIES, movedToCell, stepsOf, type Cell, type RowGaps } from './repeat';

/** Left round rows of seats, which have no free space of their own to keep. */
const AISLE_MM = 914;

/** The block's own edges along a side's direction, each with the free space that it keeps to a wall. */
function claimAlong(pieces: readonly FurnitureItem[], side: PieceSide): [number, number] {
  const [edges, axis] = [edgePieces(pieces), outwardOf(pieces[0], side)];
  const hasOwnSpace = edges.some((piece) => clearanceOf(piece, 'front') || clearanceOf(piece, 'right'));
  const aisle = !hasOwnSpace && seatCount(pieces) ? AISLE_MM : 0;
  const margin = (towards: PieceSide): number => Math.max(aisle, ...edges.map((piece) => clearanceOf(piece, towards)));
  const [low, high] = spanAlong(edges.flatMap(pieceOutline), axis);
  const [chairsLow, chairsHigh] = spanAlong(pieces.flatMap(pieceSolids).flat(), axis);
  return [Math.min(chairsLow, low - margin(OPPOSITE[side])), Math.max(chairsHigh, high + margin(side))];
}

/** As many places as fit along one axis of the room, centred. */
function placesAlong(room: Room, [low, high]: [number, number], step: Point): number[] {
  const pitch = magnitude(step);
  const [roomLow, roomHigh] = spanAlong(regionOf(room)[0], scale(step, 1 / pitch));
  const spare = roomHigh - roomLow - (high - low);
  const count = Math.max(0, Math.floor((spare + 0.5) / pitch) + 1);
  const first = (roomLow - low + (spare - (count - 1) * pitch) / 2) / pitch;
  return Array.from({ length: count }, (_, i) => first + i);
}

/** The cells of the first piece's room that take the block. */
export function cellsFilling(floor: Floor, pieces: readonly FurnitureItem[], gaps: RowGaps): Cell[] | Refusal {
  const room = roomOf(floor, pieces[0]);
  if (!room) return refuse('Put it in a room first');
  const [steps, rest] = [stepsOf(pieces, gaps), withoutPieces(floor, pieces)];
  const [right, front] = [outwardOf(pieces[0], 'right'), outwardOf(pieces[0], 'front')];
  const [across, down] = [claimAlong(pieces, 'right'), claimAlong(pieces, 'front')];
  const [columns, rows] = [placesAlong(room, across, steps.across), placesAlong(room, down, steps.down)];
  if ((columns.length * rows.length - 1) * pieces.length > MOST_COPIES)
    return refuse(`Repeat adds at most ${MOST_COPIES} pieces at a time`);

  // A room that isn't a rectangle has walls within its extent too.
  const claim = [0, 1, 3, 2].map((corner) => advance(scale(right, across[corner % 2]), front, down[corner >> 1]));
  const keepsAisle = ([column, row]: Cell): boolean => {
    const ring = claim.map((corner) => advance(advance(corner, steps.across, column), steps.down, row));
    return !anyOverlap([ring], wallSolidsNear(rest, boxOf(ring), Infinity));
  };
  const isEasy = (piece: FurnitureItem): boolean =>
    needsTop(piece) || (!cautionsOf(rest, piece).length && !freeSpaceOf(rest, piece).some(({ isTight }) => isTight));
  const cells = cellsOf(columns, rows).filter((cell) => {
    const moved = movedToCell(pieces, steps, cell);
    return keepsAisle(cell) && standsClear(rest, moved, room) && moved.every(isEasy);
  });
  return cells.length > 1
    ? cells
    : refuse(`${cells.length ? 'Only one' : 'None'} fits in ${room.name} with its free space`);
}
