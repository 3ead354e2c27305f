/** Puts new and changed pieces on a floor. */
import { DEFAULT_HUE } from '@/config/plan.config';
import { followersOf } from '@/core/furniture/companions';
import { levelOf, LEVELS } from '@/core/furniture/fit/obstacles';
import { add, rotate, roundPoint, samePoint, sub, wrapDegrees } from '@/core/geometry/vector';
import { pickById, removeById } from '@/core/plan/changes';
import { newId } from '@/core/plan/ids';
import { isRefusal, type Refusal } from '@/core/plan/refusal';
import type { Floor, FurnitureItem, PieceShape } from '@/types/plan';

import { shapeOf } from './sizing';

/** What the catalog hands over. A catalog piece has no label; one of My furniture has its name. */
export interface PieceTemplate extends PieceShape {
  label: string;
  savedId?: string;
}

export function newPiece(floor: Floor, template: PieceTemplate): FurnitureItem {
  return {
    ...shapeOf(template),
    label: template.label,
    ...(template.savedId && { savedId: template.savedId }),
    id: newId(),
    floorId: floor.id,
    x: 0,
    y: 0,
    rotation: 0,
    hue: DEFAULT_HUE,
  };
}

/** Each piece goes on top of its own level: a rug beneath the rest, a table beneath the lamps. */
export function withPiecesAdded(floor: Floor, pieces: readonly FurnitureItem[]): Floor {
  let { furniture } = floor;
  LEVELS.forEach((level, rank) => {
    const added = pieces.filter((piece) => levelOf(piece) === level);
    if (!added.length) return;
    const isAbove = (index: number): boolean => LEVELS.indexOf(levelOf(furniture[index])) > rank;
    let at = rank ? furniture.length : 0;
    if (rank) while (at > 0 && isAbove(at - 1)) at--;
    else while (at < furniture.length && !isAbove(at)) at++;
    furniture = furniture.slice(0, at).concat(added, furniture.slice(at));
  });
  return { ...floor, furniture };
}

/** Swaps in the new versions of pieces that are on the floor. */
export function withPieces(floor: Floor, pieces: readonly FurnitureItem[]): Floor {
  const byId = new Map(pieces.map((piece) => [piece.id, piece]));
  return { ...floor, furniture: floor.furniture.map((piece) => byId.get(piece.id) ?? piece) };
}

/** Where a follower ends up when its host moves, turns or is mirrored. */
function followed(follower: FurnitureItem, before: FurnitureItem, after: FurnitureItem): FurnitureItem {
  const hand = before.mirrored === after.mirrored ? 1 : -1;
  const { x, y } = rotate(sub(follower, before), -before.rotation);
  return {
    ...follower,
    ...roundPoint(add(after, rotate({ x: hand * x, y }, after.rotation))),
    rotation: wrapDegrees(after.rotation + hand * (follower.rotation - before.rotation)),
    mirrored: follower.mirrored !== hand < 0,
  };
}

/** The new versions of pieces that are on the floor, and the chairs and loads that go with them. A resize takes none along. */
function withFollowing(floor: Floor, pieces: readonly FurnitureItem[]): FurnitureItem[] {
  const byId = new Map(pieces.map((piece) => [piece.id, piece]));
  for (const before of pickById(floor.furniture, [...byId.keys()])) {
    const after = byId.get(before.id) ?? before;
    const isMoved =
      !samePoint(before, after) || before.rotation !== after.rotation || before.mirrored !== after.mirrored;
    if (!isMoved || before.width !== after.width || before.depth !== after.depth) continue;
    for (const follower of followersOf(floor, before))
      if (!byId.has(follower.id)) byId.set(follower.id, followed(follower, before, after));
  }
  return [...byId.values()];
}

/** As `withPieces`, and their followers come too. */
export const withPiecesMoved = (floor: Floor, pieces: readonly FurnitureItem[]): Floor =>
  withPieces(floor, withFollowing(floor, pieces));

export const withoutPieces = (floor: Floor, pieces: readonly FurnitureItem[]): Floor =>
  pieces.length
    ? {
        ...floor,
        furniture: removeById(
          floor.furniture,
          pieces.map(({ id }) => id),
        ),
      }
    : floor;

export const withPiece = (floor: Floor, piece: FurnitureItem | Refusal): Floor | Refusal =>
  isRefusal(piece) ? piece : withPieces(floor, [piece]);
