/** Copies of pieces: one beside the original, or many in rows and columns. */

import { lowest } from '@/core/geometry/spatial';
import { advance, scale } from '@/core/geometry/vector';
import { newId } from '@/core/plan/ids';
import { refuse, type Refusal } from '@/core/plan/refusal';
import { roomHolds, roomsNear } from '@/core/plan/roomShape';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem } from '@/types/plan';

import { groupBox } from './arranging';
import { overlapOf } from './collisions';
import { spanAlong } from './convex';
import { pieceOutline, pieceSolids } from './footprint';
import { clearanceOf, OPPOSITE, outwardOf, type PieceSide } from './sides';
import { movedTo } from './travel';

const MOST_COPIES = 2500;
/** How many pieces of a large group are tried when looking for the free side. */
const SAMPLE = 12;

/** Columns run along the first piece's width. Gaps lie between the pieces' own edges, chairs aside. */
export interface RepeatGrid {
  columns: number;
  rows: number;
  columnGap: number;
  rowGap: number;
}

function lengthAlong(points: readonly Point[], axis: Point): number {
  const [low, high] = spanAlong(points, axis);
  return high - low;
}

const blockSize = (pieces: readonly FurnitureItem[], side: PieceSide): number =>
  Math.round(lengthAlong(pieces.flatMap(pieceOutline), outwardOf(pieces[0], side)));

/** The recommended free space, and never so little that chairs collide. */
export function usualGaps(pieces: readonly FurnitureItem[]): Pick<RepeatGrid, 'columnGap' | 'rowGap'> {
  const gap = (side: PieceSide): number => {
    const chairs =
      Math.round(lengthAlong(pieces.flatMap(pieceSolids).flat(), outwardOf(pieces[0], side))) - blockSize(pieces, side);
    return pieces.reduce(
      (most, piece) => Math.max(most, clearanceOf(piece, side), clearanceOf(piece, OPPOSITE[side])),
      chairs,
    );
  };
  return { columnGap: gap('right'), rowGap: gap('front') };
}

/** From the first piece's edge to the last one's. */
export function gridSize(
  pieces: readonly FurnitureItem[],
  { columns, rows, columnGap, rowGap }: RepeatGrid,
): { width: number; depth: number } {
  return {
    width: columns * (blockSize(pieces, 'right') + columnGap) - columnGap,
    depth: rows * (blockSize(pieces, 'front') + rowGap) - rowGap,
  };
}

interface Steps {
  across: Point;
  down: Point;
}

function stepsOf(pieces: readonly FurnitureItem[], grid: Pick<RepeatGrid, 'columnGap' | 'rowGap'>): Steps {
  const step = (side: PieceSide, gap: number): Point =>
    scale(outwardOf(pieces[0], side), blockSize(pieces, side) + gap);
  return { across: step('right', grid.columnGap), down: step('front', grid.rowGap) };
}

const copiesAt = (
  pieces: readonly FurnitureItem[],
  { across, down }: Steps,
  [column, row]: readonly number[],
): FurnitureItem[] =>
  pieces.map((piece) => movedTo({ ...piece, id: newId() }, advance(advance(piece, across, column), down, row)));

/** How badly copies in these cells would stand: in something, or outside the original's room. */
function troubleAt(floor: Floor, pieces: readonly FurnitureItem[], steps: Steps, cells: readonly number[][]): number {
  const room = roomsNear(floor.rooms, groupBox(pieces)).find(
    (each) => each.kind === 'enclosed' && roomHolds(each, pieces[0]),
  );
  const copies = cells.flatMap((cell) => copiesAt(pieces.slice(0, SAMPLE), steps, cell));
  return copies.reduce(
    (sum, copy) => sum + (room && !roomHolds(room, copy) ? 2 : 0) + (overlapOf(floor, copy) ? 1 : 0),
    0,
  );
}

/** A copy on the first side that has room for it. */
export function duplicated(floor: Floor, pieces: readonly FurnitureItem[]): FurnitureItem[] {
  const steps = stepsOf(pieces, usualGaps(pieces));
  const cells = [
    [1, 0],
    [-1, 0],
    [0, 1],
    [0, -1],
    [2, 0],
    [-2, 0],
  ];
  // With no room anywhere, a copy that overlaps the original is at least in sight and in the room.
  const cell = cells.find((each) => troubleAt(floor, pieces, steps, [each]) === 0) ?? [0.1, 0.1];
  return copiesAt(pieces, steps, cell);
}

/** The copies that fill a grid with the pieces in one corner. It grows to the right and the front, or where there is more room. */
export function repeated(floor: Floor, pieces: readonly FurnitureItem[], grid: RepeatGrid): FurnitureItem[] | Refusal {
  const { columns, rows } = grid;
  const count = (columns * rows - 1) * pieces.length;
  if (count < 1) return refuse('Ask for more than one row or column');
  if (count > MOST_COPIES) return refuse(`Repeat adds at most ${MOST_COPIES} pieces at a time`);
  const steps = stepsOf(pieces, grid);
  const cellsTowards = ([x, y]: number[]): number[][] =>
    Array.from({ length: columns * rows }, (_, i) => [x * (i % columns), y * Math.floor(i / columns)]).slice(1);
  const sampled = (cells: number[][]): number[][] =>
    cells.filter((_, i) => (cells.length - 1 - i) % Math.ceil(cells.length / SAMPLE) === 0);
  const ways = [
    [1, 1],
    [-1, 1],
    [1, -1],
    [-1, -1],
  ].map(cellsTowards);
  const cells = lowest(ways, (way) => troubleAt(floor, pieces, steps, sampled(way))) ?? ways[0];
  return cells.flatMap((cell) => copiesAt(pieces, steps, cell));
}
