/** What a piece can run into, as convex polygons. */

import { entryOf } from '@/core/furniture/catalog/entries';
import { piecesNear } from '@/core/furniture/footprint';
import { boxesTouch } from '@/core/geometry/box';
import { convexBox, type Convex } from '@/core/geometry/convex';
import { curveLength, flatten, pointAlong } from '@/core/geometry/curve';
import { memoByIdentity, memoByPair } from '@/core/geometry/memo';
import { spatialSearch } from '@/core/geometry/spatial';
import { mitresNear, wallBody, wallsById, wallsNear } from '@/core/plan/walls/bodies';
import { swingsOf } from '@/core/plan/walls/openingShape';
import type { Box } from '@/types/geometry';
import type { Floor, FurnitureItem, Opening, PieceShape, Wall } from '@/types/plan';

export type PieceLevel = 'under' | 'floor' | 'surface' | 'wall' | 'ceiling' | 'wallMark' | 'mark';

export function levelOf({ catalogKey, height }: PieceShape): PieceLevel {
  const { mount = 'floor', top, openBelow } = entryOf(catalogKey) ?? {};
  if (top === 'covering' || top === 'keptClear') return 'under';
  if (mount === 'floor' && openBelow && height - openBelow.thickness >= 1800) return 'ceiling';
  return mount === 'top' || mount === 'worktop' ? 'surface' : mount;
}

export const wallParts = memoByIdentity((wall: Wall): Convex[] => {
  if (!wall.bulge) return [wallBody(wall)];
  // The outer face needs the most chords; the inner face takes the same count so that they pair up.
  const outward = (Math.sign(wall.bulge) * wall.thickness) / 2;
  const outer = flatten(wall, 0, curveLength(wall), outward);
  const step = curveLength(wall) / (outer.length - 1);
  const inner = outer.map((_, i) => pointAlong(wall, i * step, -outward));
  return outer.slice(1).map((point, i) => [outer[i], point, inner[i + 1], inner[i]]);
});

export const wallSolidsNear = (walls: readonly Wall[], box: Box): Convex[] =>
  [...wallsNear(walls, box).flatMap(wallParts), ...mitresNear(walls, box).map(({ points }) => points)].filter((solid) =>
    boxesTouch(convexBox(solid), box),
  );

/** The other pieces of its level. Rugs have none, since they are laid over each other on purpose. */
export function neighboursOf(floor: Floor, piece: FurnitureItem, box: Box): FurnitureItem[] {
  const level = levelOf(piece);
  return level === 'under'
    ? []
    : piecesNear(floor.furniture, box).filter((other) => other.id !== piece.id && levelOf(other) === level);
}

const swingsOn = memoByPair(swingsOf);

export const allSwings = memoByPair((openings: readonly Opening[], walls: readonly Wall[]): Convex[] =>
  openings.flatMap((opening) => {
    const wall = wallsById(walls).get(opening.wallId);
    return wall ? swingsOn(wall, opening) : [];
  }),
);

const solidsNear = spatialSearch(convexBox);

export const swingsNear = ({ openings, walls }: Floor, box: Box): Convex[] =>
  solidsNear(allSwings(openings, walls), box);
