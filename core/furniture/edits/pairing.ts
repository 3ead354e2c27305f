/** Spots for a new piece that goes with one already in the room: on a top, over a unit, or at a desk. */
import { entryOf } from '@/core/furniture/catalog/entries';
import { followersOf, isChair, isOneSided, isSatAt } from '@/core/furniture/companions';
import { canCarry, needsTop, standingOf } from '@/core/furniture/fit/elevation';
import { pieceBody, pieceChairs, toPlan } from '@/core/furniture/footprint';
import { middleOfSide, outwardOf } from '@/core/furniture/sides';
import { boxCentre, boxOf } from '@/core/geometry/box';
import { advance, roundPoint } from '@/core/geometry/vector';
import { DEFINITIONS } from '@/data/catalog';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem } from '@/types/plan';

import { restingPlace } from './snapping';

const MOST_TRIED = 40;
/** A top higher than this is out of reach. */
const HIGHEST_TOP_MM = 1200;
/** Enough to cross a worktop from a hob to the wall behind it. */
const TO_WALL_MM = 100;

const familyOf = ({ catalogKey }: FurnitureItem): string | undefined => DEFINITIONS.get(catalogKey)?.recipe.family;
const categoryOf = ({ catalogKey }: FurnitureItem): string | undefined => entryOf(catalogKey)?.category;
const isWorktop = (piece: FurnitureItem): boolean => standingOf(piece).top === 'worktop';

/** Its middle, then towards each end. */
function placesOnTop(piece: FurnitureItem, top: FurnitureItem): Point[] {
  const middle = boxCentre(boxOf(pieceBody(top)[0]));
  const spare = Math.max(0, top.width - piece.width) / 2;
  return [0, -0.9, 0.9].map((share) => advance(middle, outwardOf(top, 'right'), share * spare));
}

/** Kitchen things go on a worktop before a table, and other things the other way round. */
function topsFor(piece: FurnitureItem, others: readonly FurnitureItem[]): FurnitureItem[] {
  const isForKitchen = categoryOf(piece) === 'appliances' || categoryOf(piece) === 'kitchen';
  const rank = (top: FurnitureItem): number =>
    Number(isWorktop(top) !== isForKitchen) + Number(isForKitchen && categoryOf(top) !== 'kitchen') / 2;
  return others
    .filter((top) => canCarry(top, piece) && top.height <= HIGHEST_TOP_MM)
    .filter((top) => standingOf(piece).mount !== 'worktop' || isWorktop(top))
    .sort((a, b) => rank(a) - rank(b));
}

/** A hood goes over a hob. A wall unit goes over a base unit that has none, edge to edge. */
function placesOver(floor: Floor, piece: FurnitureItem, unit: FurnitureItem): Point[] {
  const isHood = familyOf(piece) === 'hood';
  const isFor = isHood
    ? familyOf(unit) === 'hob'
    : isWorktop(unit) && !followersOf(floor, unit).some((load) => familyOf(load) === 'hob');
  const toEdge = (unit.width - piece.width) / 2;
  const offsets = isFor ? (isHood ? [0] : [-toEdge, toEdge]) : [];
  return toPlan(
    unit,
    offsets.map((x) => ({ x, y: (piece.depth - unit.depth) / 2 })),
  );
}

const lacksChair = (floor: Floor, desk: FurnitureItem): boolean =>
  isSatAt(desk) && isOneSided(desk) && !pieceChairs(desk).length && !followersOf(floor, desk).some(isChair);

/** The best first. `others` are the room's pieces, the nearest first. */
export function* spotsWithOthers(
  floor: Floor,
  piece: FurnitureItem,
  others: readonly FurnitureItem[],
): Generator<FurnitureItem> {
  const rested = (host: FurnitureItem, at: Point, reach: number, wallsOnly = false): FurnitureItem =>
    restingPlace(floor, { ...piece, ...roundPoint(at), rotation: host.rotation }, { reach, wallsOnly }).piece;

  if (needsTop(piece)) {
    for (const top of topsFor(piece, others).slice(0, MOST_TRIED))
      for (const at of placesOnTop(piece, top)) yield rested(top, at, 1);
  } else if (familyOf(piece) === 'hood' || familyOf(piece) === 'wallUnit') {
    for (const unit of others.slice(0, MOST_TRIED))
      for (const at of placesOver(floor, piece, unit)) yield rested(unit, at, TO_WALL_MM, true);
  } else if (isChair(piece)) {
    for (const desk of others.filter((other) => lacksChair(floor, other)).slice(0, MOST_TRIED))
      yield rested(desk, advance(middleOfSide(desk, 'front'), outwardOf(desk, 'front'), piece.depth / 5), 1);
  }
}
