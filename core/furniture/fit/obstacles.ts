/** What a piece can run into or be measured to, as convex polygons. */
import { entryOf } from '@/core/furniture/catalog/entries';
import { isMark } from '@/core/furniture/catalog/marks';
import { hostOf } from '@/core/furniture/companions';
import { pieceBody, pieceChairs, pieceSolids, piecesNear } from '@/core/furniture/footprint';
import { boxesTouch } from '@/core/geometry/box';
import { anyOverlap, convexBox, partAhead, type Convex } from '@/core/geometry/convex';
import { curveLength, flatten, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { memoByIdentity } from '@/core/geometry/memo';
import { scale } from '@/core/geometry/vector';
import { heightsOf } from '@/core/plan/heights';
import { mitresNear, wallBody, wallsNear } from '@/core/plan/walls/bodies';
import { jambsOf } from '@/core/plan/walls/openingShape';
import type { Box } from '@/types/geometry';
import type { Floor, FurnitureItem, PieceShape, Wall } from '@/types/plan';

import { isFlat, needsTop, standingOf, topOf, undersideOf } from './elevation';
import { thresholdsNear, type Threshold } from './thresholds';
import { blocksOf, ringsBetween } from './volume';

/** People walk under a canopy that is open to this height. */
const CANOPY_MM = 1750;

/** The order in which pieces are drawn, from the bottom up. */
export const LEVELS = ['under', 'floor', 'surface', 'wall', 'ceiling', 'wallMark', 'mark'] as const;

export function levelOf(shape: PieceShape): (typeof LEVELS)[number] {
  const { mount, openBelow } = standingOf(shape);
  if (isFlat(shape)) return 'under';
  if (mount === 'floor' && openBelow && shape.height - openBelow.thickness >= CANOPY_MM) return 'ceiling';
  return mount === 'top' || mount === 'worktop' ? 'surface' : mount;
}

/** The whole wall, as if it had no doorways. */
export const wallParts = memoByIdentity((wall: Wall): Convex[] => {
  if (!wall.bulge) return [wallBody(wall)];
  // The outer face needs the most chords; the inner face takes the same count so that they pair up.
  const outward = (Math.sign(wall.bulge) * wall.thickness) / 2;
  const outer = flatten(wall, 0, curveLength(wall), outward);
  const step = curveLength(wall) / (outer.length - 1);
  const inner = outer.map((_, i) => pointAlong(wall, i * step, -outward));
  return outer.slice(1).map((point, i) => [outer[i], point, inner[i + 1], inner[i]]);
});

/** By shape and not by `wallId`, since a doorway can reach across the joint of two walls. */
function besideDoorway(part: Convex, { wall, opening, hole }: Threshold, isOwnWall: boolean): Convex[] {
  if (!isOwnWall && !anyOverlap([part], [hole])) return [part];
  const jambs = jambsOf(opening).map((along, i) => ({
    at: pointAlong(wall, along),
    away: scale(tangentAlong(wall, along), i ? 1 : -1),
  }));
  const kept = jambs.map(({ at, away }) => partAhead(part, at, away)).filter((ring) => ring.length);
  // Far round a curve, a part lies beyond both jambs.
  return wall.bulge && kept.length > 1 ? [part] : kept;
}

/** The doorways in a box that something as tall as `top` passes through. */
export const doorwaysNear = (floor: Floor, box: Box, top: number): Threshold[] =>
  thresholdsNear(floor, box).filter(
    ({ opening }) => opening.kind !== 'window' && heightsOf(floor, opening).head >= top,
  );

/** The walls and their joints in a box, less those doorways. */
export function wallSolidsNear(floor: Floor, box: Box, top: number, except?: Wall): Convex[] {
  const isNear = (solid: Convex): boolean => boxesTouch(convexBox(solid), box);
  const walls = wallsNear(floor.walls, box).filter((wall) => wall !== except);
  const doorways = walls.length ? doorwaysNear(floor, box, top) : [];
  const bodies = walls.flatMap((wall) =>
    doorways.reduce(
      (parts, doorway) => parts.flatMap((part) => besideDoorway(part, doorway, doorway.wall === wall)),
      wallParts(wall).filter(isNear),
    ),
  );
  return bodies.concat(mitresNear(floor.walls, box).flatMap(({ points }) => (isNear(points) ? [points] : [])));
}

export const swingsNear = (floor: Floor, box: Box): Convex[] =>
  thresholdsNear(floor, box).flatMap(({ swings }) => swings.filter((swing) => boxesTouch(convexBox(swing), box)));

const isFittingOf = (piece: FurnitureItem, enclosure: FurnitureItem): boolean =>
  standingOf(enclosure).top === 'enclosure' &&
  standingOf(piece).mount === 'wall' &&
  ['bathroom', 'accessibility'].includes(entryOf(piece.catalogKey)?.category ?? '');

/** The other pieces that share some of its height. A mark has only the marks of its kind, and a rug has none. */
export function neighboursOf(floor: Floor, piece: FurnitureItem, box: Box): FurnitureItem[] {
  if (isFlat(piece)) return [];
  const others = piecesNear(floor.furniture, box).filter(({ id }) => id !== piece.id);
  if (isMark(piece)) return others.filter((other) => standingOf(other).mount === standingOf(piece).mount);
  const reaches = (a: FurnitureItem, b: FurnitureItem): boolean =>
    blocksOf(floor, a).some(({ top }) => top > undersideOf(floor, b));
  return others.filter(
    (other) =>
      !isMark(other) &&
      !isFlat(other) &&
      reaches(piece, other) &&
      reaches(other, piece) &&
      !isFittingOf(piece, other) &&
      !isFittingOf(other, piece),
  );
}

/** The parts of two pieces that run into each other; null where they don't. */
export function struckParts(floor: Floor, piece: FurnitureItem, other: FurnitureItem): [Convex[], Convex[]] | null {
  const [own, theirs]: Convex[][] = [[], []];
  for (const { ring, bottom, top } of blocksOf(floor, piece)) {
    const struck = ringsBetween(blocksOf(floor, other), bottom, top).filter((each) => anyOverlap([ring], [each]));
    if (struck.length) own.push(ring);
    theirs.push(...struck);
  }
  return own.length ? [own, theirs] : null;
}

/**
 * The floor that a neighbour denies a piece. That is none where the two are tucked together or the neighbour is its
 * chair, and only the posts of a canopy.
 */
function groundOf(floor: Floor, piece: FurnitureItem, other: FurnitureItem, withChairs = true): Convex[] {
  const { top, openBelow } = standingOf(other);
  const [low, high] = [undersideOf(floor, piece), topOf(floor, piece)];
  const isPassedUnder = needsTop(piece) || (openBelow && top === 'none');
  if (isPassedUnder) return ringsBetween(blocksOf(floor, other), low, high);
  const isTogether = hostOf(floor, other)?.id === piece.id || anyOverlap(pieceSolids(piece), pieceSolids(other));
  if (isTogether && !struckParts(floor, piece, other)) return [];
  return withChairs ? pieceSolids(other) : pieceBody(other);
}

/** What gaps are measured to. Between two tables they run from edge to edge, as the recommendations do. */
export const measuredGround = (floor: Floor, piece: FurnitureItem, others: readonly FurnitureItem[]): Convex[] =>
  others.flatMap((other) => groundOf(floor, piece, other, !pieceChairs(piece).length));

/** What a piece stops against in a box, walls aside. */
export const groundNear = (floor: Floor, piece: FurnitureItem, box: Box): Convex[] =>
  neighboursOf(floor, piece, box).flatMap((other) => groundOf(floor, piece, other));
