/** Turns, mirrors and groups pieces together. */
import { groupOf, leadersOf, withFollowers } from '@/core/furniture/companions';
import { keptAgainstWalls } from '@/core/furniture/fit/contacts';
import { roomOf } from '@/core/furniture/footprint';
import { boxCentre } from '@/core/geometry/box';
import { add, rotate, roundMm, roundPoint, wrapDegrees } from '@/core/geometry/vector';
import { newId } from '@/core/plan/ids';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem } from '@/types/plan';

import { groupBox, shiftedClear, standsClear } from './blocks';
import { withoutPieces } from './putPieces';

/** The mean of the centres, which a turn leaves where it is. */
export function pivotOf(pieces: readonly FurnitureItem[]): Point {
  const sum = pieces.reduce<Point>(add, { x: 0, y: 0 });
  return roundPoint({ x: sum.x / pieces.length, y: sum.y / pieces.length });
}

export function turned(pieces: readonly FurnitureItem[], degrees: number): FurnitureItem[] {
  const pivot = pivotOf(pieces);
  return pieces.map((piece) => ({
    ...piece,
    ...roundPoint(rotate(piece, degrees, pivot)),
    rotation: wrapDegrees(piece.rotation + degrees),
  }));
}

/** As `turned`, but a single piece stays against its walls, and a block that stood clear shifts to where it still does. */
export function turnedInPlace(floor: Floor, pieces: readonly FurnitureItem[], degrees: number): FurnitureItem[] {
  const leaders = leadersOf(floor, pieces);
  if (leaders.length === 1) return [keptAgainstWalls(floor, leaders[0], turned(leaders, degrees)[0])];
  const block = withFollowers(floor, pieces);
  const [rest, room] = [withoutPieces(floor, block), roomOf(floor, block[0])];
  const after = turned(block, degrees);
  return (standsClear(rest, block, room) && shiftedClear(rest, after, room)) || after;
}

/** The pieces with their followers, as one new group. */
export function grouped(floor: Floor, pieces: readonly FurnitureItem[]): FurnitureItem[] {
  const groupId = newId();
  return withFollowers(floor, pieces).map((piece) => ({ ...piece, groupId }));
}

export const ungrouped = (floor: Floor, pieces: readonly FurnitureItem[]): FurnitureItem[] =>
  [...new Set(pieces.map((piece) => groupOf(floor, piece)))].flat().map(({ groupId: _, ...piece }) => piece);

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
