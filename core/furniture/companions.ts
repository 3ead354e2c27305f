/** Pieces that belong together: a group, a desk and its chair, or a table and what stands on it. */
import { boxAround, growBox } from '@/core/geometry/box';
import { memoByIdentity, memoByPair } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import { advance, dot, sub } from '@/core/geometry/vector';
import type { Floor, FurnitureItem, PieceShape } from '@/types/plan';

import { carrierOf, standingOf, undersideOf } from './fit/elevation';
import { distanceToPiece, pieceBox, piecesNear } from './footprint';
import { clearanceOf, outwardOf } from './sides';
import { symbolOf } from './symbols';

const LARGEST_CHAIR_MM = 750;
/** A chair pulled out further than this is no longer at the table. */
const AT_TABLE_MM = 400;
/** Added to the distance of a table that the chair is turned away from. */
const UNFACED_MM = 150;

export const isChair = (shape: PieceShape): boolean =>
  Math.max(shape.width, shape.depth) <= LARGEST_CHAIR_MM && symbolOf(shape).seats === 1;

export function isSatAt(shape: PieceShape): boolean {
  const { top, openBelow } = standingOf(shape);
  return top === 'table' && openBelow !== null;
}

/** A desk has one side to sit at. */
export const isOneSided = (shape: PieceShape): boolean =>
  clearanceOf(shape, 'front') > 0 && !clearanceOf(shape, 'back');

function tableOf(floor: Floor, chair: FurnitureItem): FurnitureItem | null {
  const ahead = advance(chair, outwardOf(chair, 'front'), chair.depth / 4);
  const tables = piecesNear(floor.furniture, boxAround(chair, chair.depth / 2 + AT_TABLE_MM)).filter(
    (table) =>
      isSatAt(table) &&
      undersideOf(floor, table) === undersideOf(floor, chair) &&
      (!isOneSided(table) || dot(sub(chair, table), outwardOf(table, 'front')) > 0),
  );
  const remoteness = (table: FurnitureItem): number => {
    const away = distanceToPiece(table, chair);
    const isFaced = distanceToPiece(table, ahead) <= Math.max(0, away - chair.depth / 8);
    return away - chair.depth / 2 + (isFaced ? 0 : UNFACED_MM);
  };
  return lowest(tables, remoteness, AT_TABLE_MM);
}

/** The table that a chair is at, or else what a piece stands on. */
export const hostOf = memoByPair(
  (floor: Floor, piece: FurnitureItem): FurnitureItem | null =>
    (isChair(piece) && !isSatAt(piece) ? tableOf(floor, piece) : null) ?? carrierOf(floor, piece),
);

/** What goes wherever a piece of the floor goes: its chairs, what stands on it, and theirs in turn. */
export const followersOf: (floor: Floor, host: FurnitureItem) => FurnitureItem[] = memoByPair((floor, host) =>
  standingOf(host).top === 'none'
    ? []
    : piecesNear(floor.furniture, growBox(pieceBox(host), AT_TABLE_MM))
        // A chair that is grouped with something else stays with that.
        .filter((other) => hostOf(floor, other) === host && (!other.groupId || other.groupId === host.groupId))
        .flatMap((follower) => [follower, ...followersOf(floor, follower)]),
);

/** The pieces that follow none of the others. */
export function leadersOf(floor: Floor, pieces: readonly FurnitureItem[]): FurnitureItem[] {
  const following = new Set(pieces.flatMap((piece) => followersOf(floor, piece)));
  return pieces.filter((piece) => !following.has(piece));
}

/** The leaders first, then all that follows them. */
export function withFollowers(floor: Floor, pieces: readonly FurnitureItem[]): FurnitureItem[] {
  const leaders = leadersOf(floor, pieces);
  return leaders.concat(leaders.flatMap((leader) => followersOf(floor, leader)));
}

const groupsIn = memoByIdentity((furniture: readonly FurnitureItem[]): Map<string, FurnitureItem[]> => {
  const groups = new Map<string, FurnitureItem[]>();
  for (const piece of furniture) {
    if (!piece.groupId) continue;
    if (!groups.has(piece.groupId)) groups.set(piece.groupId, []);
    groups.get(piece.groupId)?.push(piece);
  }
  return groups;
});

/** The piece alone where it is in no group. */
export const groupOf = (floor: Floor, piece: FurnitureItem): FurnitureItem[] =>
  (piece.groupId && groupsIn(floor.furniture).get(piece.groupId)) || [piece];

/** The leaders, with those of one group together. Each set is aligned and spaced as one thing. */
export function setsOf(floor: Floor, pieces: readonly FurnitureItem[]): FurnitureItem[][] {
  const leaders = leadersOf(floor, pieces);
  return [...groupsIn(leaders).values(), ...leaders.flatMap((piece) => (piece.groupId ? [] : [[piece]]))];
}
