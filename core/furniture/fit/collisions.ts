/** Whether a piece runs into a wall, a piece of its own level or a door's swing. */

import { isMark } from '@/core/furniture/catalog/marks';
import { pieceBox, pieceSolids, piecesNear } from '@/core/furniture/footprint';
import { growBox } from '@/core/geometry/box';
import { anyOverlap, convexBox } from '@/core/geometry/convex';
import { changesBetween } from '@/core/plan/changes';
import { MITRE_REACH, wallBox } from '@/core/plan/walls/bodies';
import type { Box } from '@/types/geometry';
import type { Floor, FurnitureItem } from '@/types/plan';

import { allSwings, levelOf, neighboursOf, swingsNear, wallSolidsNear } from './obstacles';

export type Collision = 'wall' | 'piece' | 'door';

/** What the piece lies over, for finding it a clear spot. It need not be on the floor yet. */
export function overlapOf(floor: Floor, piece: FurnitureItem): Collision | null {
  const [box, solids] = [pieceBox(piece), pieceSolids(piece)];
  if (anyOverlap(solids, wallSolidsNear(floor.walls, box))) return 'wall';
  if (neighboursOf(floor, piece, box).some((other) => anyOverlap(solids, pieceSolids(other)))) return 'piece';
  return levelOf(piece) === 'floor' && anyOverlap(solids, swingsNear(floor, box)) ? 'door' : null;
}

export const collisionOf = (floor: Floor, piece: FurnitureItem): Collision | null =>
  isMark(piece) ? null : overlapOf(floor, piece);

/** Past this many changes it is quicker to forget every answer. */
const MOST_CHANGES = 60;

function changedPlaces(before: Floor, after: Floor): Box[] {
  const both = <Item>(was: readonly Item[], now: readonly Item[]): Item[] =>
    Object.values(changesBetween(was, now)).flat();
  return [
    ...both(before.furniture, after.furniture).map(pieceBox),
    ...both(before.walls, after.walls).map((wall) => growBox(wallBox(wall), MITRE_REACH * wall.thickness)),
    ...both(allSwings(before.openings, before.walls), allSwings(after.openings, after.walls)).map(convexBox),
  ];
}

let answeredFor: Floor | null = null;
let answers = new WeakMap<FurnitureItem, boolean>();

/** For a piece of the floor. Answers carry over from the floor last asked about, except near what has changed. */
export function collides(floor: Floor, piece: FurnitureItem): boolean {
  if (floor !== answeredFor) {
    const places = answeredFor ? changedPlaces(answeredFor, floor) : [];
    if (places.length > MOST_CHANGES) answers = new WeakMap();
    else for (const place of places) for (const near of piecesNear(floor.furniture, place)) answers.delete(near);
    answeredFor = floor;
  }
  const answer = answers.get(piece) ?? collisionOf(floor, piece) !== null;
  answers.set(piece, answer);
  return answer;
}
