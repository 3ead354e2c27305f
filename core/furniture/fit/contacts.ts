/** What a piece stands against, and keeping it there while its shape changes. */

import { pieceBox, pieceSolids } from '@/core/furniture/footprint';
import { dimensionOf, OPPOSITE, outwardOf, SIDES, type PieceSide } from '@/core/furniture/sides';
import { firstMeeting, movedAlong, type Meeting } from '@/core/furniture/travel';
import { growBox } from '@/core/geometry/box';
import { FLUSH_MM, spanAlong, type Convex } from '@/core/geometry/convex';
import { memoByPair } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import { wallsNear } from '@/core/plan/walls/bodies';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem, Wall } from '@/types/plan';

import { groundNear, wallParts } from './obstacles';

const touches = (piece: FurnitureItem, side: PieceSide, solids: readonly Convex[]): boolean =>
  firstMeeting(pieceSolids(piece), solids, outwardOf(piece, side), { most: FLUSH_MM }) !== null;

/** The walls that the piece, or a chair of it, stands against. */
export const wallContacts = memoByPair(
  (walls: readonly Wall[], piece: FurnitureItem): { side: PieceSide; wall: Wall }[] => {
    const near = wallsNear(walls, growBox(pieceBox(piece), FLUSH_MM));
    return SIDES.flatMap((side) =>
      near.filter((wall) => touches(piece, side, wallParts(wall))).map((wall) => ({ side, wall })),
    );
  },
);

export const isAgainstWall = (floor: Floor, piece: FurnitureItem, side: PieceSide): boolean =>
  wallContacts(floor.walls, piece).some((contact) => contact.side === side);

export const isAgainstPiece = (floor: Floor, piece: FurnitureItem, side: PieceSide): boolean =>
  touches(piece, side, groundNear(floor, piece, growBox(pieceBox(piece), FLUSH_MM)));

export interface Overrun {
  side: PieceSide;
  meeting: Meeting;
}

/** The side from which parts of a piece are freed soonest. Backing out by its whole size, as through its wall, comes last. */
export function overrunOf(piece: FurnitureItem, parts: readonly Convex[], struck: readonly Convex[]): Overrun | null {
  const ways = SIDES.flatMap((side) => {
    const meeting = firstMeeting(parts, struck, outwardOf(piece, side), { least: -Infinity });
    return meeting ? [{ side, meeting }] : [];
  });
  const partial = ways.filter(({ side, meeting }) => -meeting.run < piece[dimensionOf(side)] - FLUSH_MM);
  return lowest(partial.length ? partial : ways, ({ meeting }) => -meeting.run);
}

/** Moves a piece forward or back along a direction until it is flush with a wall. */
export function flushWith(
  piece: FurnitureItem,
  wall: Wall,
  direction: Point,
  alsoExact: readonly Point[] = [],
): FurnitureItem {
  const [low, high] = spanAlong(pieceSolids(piece).flat(), direction);
  // A straight wall has one face to meet. A curved one may come round behind the piece.
  const meeting = firstMeeting(pieceSolids(piece), wallParts(wall), direction, {
    least: wall.bulge ? low - high : -Infinity,
  });
  return meeting ? movedAlong(piece, direction, meeting.run, alsoExact) : piece;
}

/** Brings a changed piece back against the walls that it stood against. Wedged between two, it keeps to the first. */
export function keptAgainstWalls(
  floor: Floor,
  before: FurnitureItem,
  after: FurnitureItem,
  freed?: PieceSide,
): FurnitureItem {
  const kept: PieceSide[] = [];
  let piece = after;
  for (const side of ['back', 'front', 'left', 'right'] as const) {
    const contact = wallContacts(floor.walls, before).find((each) => each.side === side);
    if (!contact || side === freed || kept.includes(OPPOSITE[side])) continue;
    piece = flushWith(
      piece,
      contact.wall,
      outwardOf(before, side),
      kept.map((held) => outwardOf(before, held)),
    );
    kept.push(side);
  }
  return piece;
}
