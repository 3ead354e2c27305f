/** Copies of pieces: one beside the original, or many in rows and columns. */

import { seatCount } from '@/core/furniture/catalog/inventory';
import { isChair, isSatAt } from '@/core/furniture/companions';
import { overlapOf } from '@/core/furniture/fit/collisions';
import { pieceOutline, pieceSolids, roomOf } from '@/core/furniture/footprint';
import { clearanceOf, OPPOSITE, outwardOf, type PieceSide } from '@/core/furniture/sides';
import { movedTo } from '@/core/furniture/travel';
import { FLUSH_MM, spanAlong } from '@/core/geometry/convex';
import { lowest } from '@/core/geometry/spatial';
import { advance, clamp, scale } from '@/core/geometry/vector';
import { newId } from '@/core/plan/ids';
import { refuse, type Refusal } from '@/core/plan/refusal';
import { regionOf, roomHolds } from '@/core/plan/rooms/shape';
import { LEGROOM, ROW_GAPS } from '@/data/catalog/rows';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem, Room } from '@/types/plan';

import { shiftedClear, standsClear } from './blocks';
import { withoutPieces } from './putPieces';

export const MOST_COPIES = 2500;
/** How many pieces of a large group are tried when looking for the free side. */
const SAMPLE = 12;
/** Along each side of a block, how many places for it are tried, and how many of its cells. */
const TRIES = 5;
const GROWING_SIDES = ['right', 'front'] as const;

/** Columns run along the first piece's width. Gaps lie between the pieces' own edges, chairs aside. */
export interface RepeatGrid {
  columns: number;
  rows: number;
  columnGap: number;
  rowGap: number;
}

export type RowGaps = Pick<RepeatGrid, 'columnGap' | 'rowGap'>;

function lengthAlong(points: readonly Point[], axis: Point): number {
  const [low, high] = spanAlong(points, axis);
  return high - low;
}

const cornersOf = (pieces: readonly FurnitureItem[]): Point[] => pieces.flatMap(pieceSolids).flat();

/** The pieces whose edges count: a desk's chair is left out, as a table's own chairs are. */
export const edgePieces = (pieces: readonly FurnitureItem[]): readonly FurnitureItem[] =>
  pieces.some(isSatAt) ? pieces.filter((piece) => isSatAt(piece) || !isChair(piece)) : pieces;

const blockSize = (pieces: readonly FurnitureItem[], side: PieceSide): number =>
  Math.round(lengthAlong(edgePieces(pieces).flatMap(pieceOutline), outwardOf(pieces[0], side)));

/** The recommended free space, and never so little that people can't get to their seats. */
export function usualGaps(pieces: readonly FurnitureItem[]): RowGaps {
  const [columnGap, rowGap] = GROWING_SIDES.map((side, axis) => {
    const chairs = Math.round(lengthAlong(cornersOf(pieces), outwardOf(pieces[0], side))) - blockSize(pieces, side);
    const isWayToSeats = chairs > FLUSH_MM || (side === 'front' && seatCount(pieces) > 0);
    return edgePieces(pieces).reduce(
      (most, piece) =>
        Math.max(
          most,
          clearanceOf(piece, side),
          clearanceOf(piece, OPPOSITE[side]),
          ROW_GAPS.get(piece.catalogKey)?.[axis] ?? 0,
        ),
      chairs + (isWayToSeats ? LEGROOM : 0),
    );
  });
  return { columnGap, rowGap };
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

export function stepsOf(pieces: readonly FurnitureItem[], grid: RowGaps): Steps {
  const step = (side: PieceSide, gap: number): Point =>
    scale(outwardOf(pieces[0], side), blockSize(pieces, side) + gap);
  return { across: step('right', grid.columnGap), down: step('front', grid.rowGap) };
}

/** A column and a row, counted from the originals. They need not be whole. */
export type Cell = readonly number[];

export const movedToCell = (
  pieces: readonly FurnitureItem[],
  { across, down }: Steps,
  [column, row]: Cell,
): FurnitureItem[] => pieces.map((piece) => movedTo(piece, advance(advance(piece, across, column), down, row)));

/** Each group among them becomes a new group. */
function copiesOf(pieces: readonly FurnitureItem[]): FurnitureItem[] {
  const groupIds = new Map(pieces.map(({ groupId }) => [groupId, groupId && newId()]));
  return pieces.map((piece) => ({
    ...piece,
    id: newId(),
    ...(piece.groupId && { groupId: groupIds.get(piece.groupId) }),
  }));
}

export interface Repeats {
  originals: FurnitureItem[];
  copies: FurnitureItem[];
}

/** The originals go to the nearest of the cells, and copies to the others. */
export function setOutIn(pieces: readonly FurnitureItem[], steps: Steps, cells: readonly Cell[]): Repeats {
  const home = lowest(cells, (cell) => Math.hypot(...cell)) ?? [0, 0];
  return {
    originals: movedToCell(pieces, steps, home),
    copies: cells.flatMap((cell) => (cell === home ? [] : copiesOf(movedToCell(pieces, steps, cell)))),
  };
}

/** Leaving the room is worse than running into any number of things in it. */
const ASTRAY = 1000;

/** How badly the pieces would stand in these cells. */
function troubleAt(floor: Floor, pieces: readonly FurnitureItem[], steps: Steps, cells: readonly Cell[]): number {
  const room = roomOf(floor, pieces[0]);
  const troubleOf = (piece: FurnitureItem): number => {
    if (room && !roomHolds(room, piece)) return 2 * ASTRAY;
    const overlap = overlapOf(floor, piece);
    return overlap === 'wall' ? ASTRAY : Number(overlap !== null);
  };
  return cells
    .flatMap((cell) => movedToCell(pieces.slice(0, SAMPLE), steps, cell))
    .reduce((sum, piece) => sum + troubleOf(piece), 0);
}

/** A copy on the first side that has room for it, or else in the nearest clear place. */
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
  const room = roomOf(floor, pieces[0]);
  const beside = cells.map((cell) => movedToCell(pieces, steps, cell)).find((moved) => standsClear(floor, moved, room));
  // With no room anywhere, a copy that overlaps the original is at least in sight and in the room.
  return copiesOf(beside ?? shiftedClear(floor, pieces, room) ?? movedToCell(pieces, steps, [0.1, 0.1]));
}

export const cellsOf = (columns: readonly number[], rows: readonly number[]): Cell[] =>
  rows.flatMap((row) => columns.map((column) => [column, row]));

const evenly = (from: number, length: number, count: number): number[] =>
  Array.from({ length: count }, (_, i) => from + (i && (length * i) / (count - 1)));

/** Where a line of `count` cells can start and stay within the room's extent, best first. */
function startsWithin(room: Room, pieces: readonly FurnitureItem[], step: Point, count: number): number[] {
  const unmoved = [...new Set([0, 1 - count])];
  const pitch = Math.hypot(step.x, step.y);
  const axis = scale(step, 1 / pitch);
  const [[roomLow, roomHigh], [low, high]] = [spanAlong(regionOf(room)[0], axis), spanAlong(cornersOf(pieces), axis)];
  const [least, most] = [(roomLow - low) / pitch, (roomHigh - high) / pitch + 1 - count];
  if (count === 1 || least > most) return unmoved;
  const fits = (start: number): boolean => Math.abs(clamp(start, least, most) - start) * pitch <= FLUSH_MM;
  const centred = (1 - count) / 2;
  const others = evenly(least, most - least, TRIES).sort((a, b) => Math.abs(a - centred) - Math.abs(b - centred));
  return [...unmoved, centred, ...others].filter(fits);
}

/** Fills a grid that has the originals in one corner. Where that would leave their room, the block shifts, and they with it. */
export function repeated(floor: Floor, pieces: readonly FurnitureItem[], grid: RepeatGrid): Repeats | Refusal {
  const { columns, rows } = grid;
  const count = (columns * rows - 1) * pieces.length;
  if (count < 1) return refuse('Ask for more than one row or column');
  if (count > MOST_COPIES) return refuse(`Repeat adds at most ${MOST_COPIES} pieces at a time`);
  const steps = stepsOf(pieces, grid);
  const blockFrom = ([column, row]: Cell, most = Infinity): Cell[] =>
    cellsOf(evenly(column, columns - 1, Math.min(columns, most)), evenly(row, rows - 1, Math.min(rows, most)));
  const rest = withoutPieces(floor, pieces);
  const troubleFrom = (start: Cell): number => troubleAt(rest, pieces, steps, blockFrom(start, TRIES));

  const room = roomOf(floor, pieces[0]);
  const unmoved = cellsOf([0, 1 - columns], [0, 1 - rows]);
  const shifted = room
    ? cellsOf(startsWithin(room, pieces, steps.across, columns), startsWithin(room, pieces, steps.down, rows))
    : [];
  const start = lowest(unmoved, troubleFrom, ASTRAY - 1) ?? lowest([...unmoved, ...shifted], troubleFrom) ?? [0, 0];
  return setOutIn(pieces, steps, blockFrom(start));
}
