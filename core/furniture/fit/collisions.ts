/** Whether a piece runs into a wall, another piece, an opening or the ceiling. */
import { entryOf } from '@/core/furniture/catalog/entries';
import { isMark } from '@/core/furniture/catalog/marks';
import { pieceBox, pieceSolids, piecesNear, roomOf } from '@/core/furniture/footprint';
import { growBox } from '@/core/geometry/box';
import { anyOverlap, type Convex } from '@/core/geometry/convex';
import { changesBetween } from '@/core/plan/changes';
import { ceilingOf } from '@/core/plan/heights';
import { roomBox } from '@/core/plan/rooms/shape';
import { MITRE_REACH, wallBox } from '@/core/plan/walls/bodies';
import type { Box } from '@/types/geometry';
import type { Floor, FurnitureItem } from '@/types/plan';

import { carrierOf, standingOf, topOf } from './elevation';
import { openingBlockedBy } from './encroachments';
import { neighboursOf, struckParts, wallSolidsNear } from './obstacles';
import { allThresholds, thresholdsNear } from './thresholds';

type Collision = 'wall' | 'piece' | 'door' | 'window' | 'ceiling';

/** A garden piece taller than this is never indoors, so the walls round it are a garden's. */
const OPEN_AIR_MM = 2300;

export const wallsStruckBy = (floor: Floor, piece: FurnitureItem): Convex[] =>
  wallSolidsNear(floor, pieceBox(piece), topOf(floor, piece)).filter((wall) => anyOverlap(pieceSolids(piece), [wall]));

/** How far a piece reaches above the ceiling of its room; 0 where it doesn't, or has none over it. */
export function pastCeiling(floor: Floor, piece: FurnitureItem): number {
  const excess = topOf(floor, piece) - ceilingOf(floor);
  if (excess <= 0 || standingOf(piece).builtIn) return 0;
  const entry = entryOf(piece.catalogKey);
  if (entry?.category === 'outdoor' && entry.defaultHeight > OPEN_AIR_MM) return 0;
  return roomOf(floor, piece)?.kind === 'enclosed' ? excess : 0;
}

/** What the piece lies over, for finding it a clear spot. It need not be on the floor yet. */
export function overlapOf(floor: Floor, piece: FurnitureItem): Collision | null {
  if (wallsStruckBy(floor, piece).length) return 'wall';
  if (neighboursOf(floor, piece, pieceBox(piece)).some((other) => struckParts(floor, piece, other))) return 'piece';
  const blocked = openingBlockedBy(floor, piece);
  return blocked ? (blocked.kind === 'window' ? 'window' : 'door') : null;
}

export const collisionOf = (floor: Floor, piece: FurnitureItem): Collision | null =>
  isMark(piece) ? null : (overlapOf(floor, piece) ?? (pastCeiling(floor, piece) ? 'ceiling' : null));

/** Past this many changes it is quicker to forget every answer. */
const MOST_CHANGES = 60;

/** Null where every answer may have changed. */
function changedPlaces(before: Floor, after: Floor): Box[] | null {
  const both = <Item>(was: readonly Item[], now: readonly Item[]): Item[] =>
    Object.values(changesBetween(was, now)).flat();
  const pieces = both(before.furniture, after.furniture);
  const direct = [
    ...pieces.map(pieceBox),
    ...both(before.walls, after.walls).map((wall) => growBox(wallBox(wall), MITRE_REACH * wall.thickness)),
    ...both(before.rooms, after.rooms).map(roomBox),
    ...both(allThresholds(before.openings, before.walls), allThresholds(after.openings, after.walls)).map(
      ({ box }) => box,
    ),
  ];
  if (direct.length > MOST_CHANGES || ceilingOf(before) !== ceilingOf(after)) return null;
  // What stands on a piece rises and falls with it, and the pieces at one doorway share the way through.
  const carried = pieces
    .flatMap((piece) => piecesNear(after.furniture, pieceBox(piece)))
    .filter((near) => carrierOf(before, near) ?? carrierOf(after, near));
  const moved = direct.concat(carried.map(pieceBox));
  return moved.concat(moved.flatMap((box) => thresholdsNear(after, box).map((place) => place.box)));
}

let answeredFor: Floor | null = null;
let answers = new WeakMap<FurnitureItem, boolean>();

/** For a piece of the floor. Answers carry over from the floor last asked about, except near what has changed. */
export function collides(floor: Floor, piece: FurnitureItem): boolean {
  if (floor !== answeredFor) {
    const places = answeredFor && changedPlaces(answeredFor, floor);
    if (!places) answers = new WeakMap();
    else for (const place of places) for (const near of piecesNear(floor.furniture, place)) answers.delete(near);
    answeredFor = floor;
  }
  let answer = answers.get(piece);
  if (answer === undefined) answers.set(piece, (answer = collisionOf(floor, piece) !== null));
  return answer;
}

export const clashingIn = (floor: Floor): FurnitureItem[] => floor.furniture.filter((piece) => collides(floor, piece));
