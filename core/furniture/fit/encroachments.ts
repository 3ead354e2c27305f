/** How a piece gets in the way of doors, doorways, stairs and windows. */
import { isMark } from '@/core/furniture/catalog/marks';
import { isChair } from '@/core/furniture/companions';
import { pieceBox, piecesNear } from '@/core/furniture/footprint';
import { boxAround } from '@/core/geometry/box';
import { anyOverlap, FLUSH_MM, type Convex } from '@/core/geometry/convex';
import { advance, midpoint } from '@/core/geometry/vector';
import { heightsOf } from '@/core/plan/heights';
import { wallsNear } from '@/core/plan/walls/bodies';
import type { Floor, FurnitureItem, Opening } from '@/types/plan';

import { isFlat, needsTop, standingOf } from './elevation';
import { wallParts } from './obstacles';
import {
  APPROACH_MM,
  coverOf,
  STEPS_MM,
  stretchesBefore,
  thresholdsNear,
  type Mouth,
  type Threshold,
} from './thresholds';
import { blocksOf, ringsBetween } from './volume';

const HEADROOM_MM = 2000;
/** Less than `least` is no way through. An opening that keeps `ample` has lost nothing. */
const WAY_MM = { least: 600, ample: 900 } as const;
/** A door may lose this much of its width to a piece with only a warning. */
const DOOR_SLACK_MM = 100;
/** A space shallower than this is a cupboard, which is filled and not walked into. */
const CUPBOARD_MM = 750;
/** Within this of the wall, a hung piece is across an opening, and a standing one is in front of a window. */
const REACH_MM = { hung: 100, window: 300 } as const;
/** A worktop or a headboard may stand this far above a sill. */
const ABOVE_SILL_MM = 50;

export type Encroachment = {
  opening: Opening;
  /** Otherwise it is only warned of. */
  isClash: boolean;
} & (
  | { kind: 'swing'; swept: Convex[]; swings: Convex[] }
  /** `mm` is how much of the opening's width. */
  | { kind: 'across' | 'way' | 'covers'; mm: number }
);

function opensIntoCupboard(floor: Floor, { wall }: Threshold, { first, second, outward }: Mouth): boolean {
  const middle = midpoint(first, second);
  const probe = [advance(middle, outward, 10), advance(middle, outward, CUPBOARD_MM)];
  const others = wallsNear(floor.walls, boxAround(middle, CUPBOARD_MM)).filter((other) => other !== wall);
  return anyOverlap([probe], others.flatMap(wallParts));
}

const standsInWays = (piece: FurnitureItem): boolean =>
  !isFlat(piece) && !standingOf(piece).dressesOpenings && standingOf(piece).top !== 'steps';

function inTheWay(floor: Floor, piece: FurnitureItem, doorway: Threshold, mouth: Mouth): Encroachment | null {
  const { wall, opening } = doorway;
  const isOnSteps = opening.kind === 'stairs' && mouth === doorway.mouths[0];
  const headroom = Math.min(HEADROOM_MM, heightsOf(floor, opening).head);
  const coverBy = (pieces: FurnitureItem[], far: number): ReturnType<typeof coverOf> => {
    const rings = pieces.flatMap((each) => ringsBetween(blocksOf(floor, each), 0, headroom));
    return coverOf(stretchesBefore(mouth, rings, -wall.thickness / 2, far - FLUSH_MM), opening.width);
  };
  let far = isOnSteps ? STEPS_MM : APPROACH_MM;
  if (coverBy([piece], far).covered <= FLUSH_MM) return null;
  if (!isOnSteps && opensIntoCupboard(floor, doorway, mouth)) far = 0;
  const mm = coverBy([piece], far).covered;
  if (mm <= FLUSH_MM) return null;

  const others = piecesNear(floor.furniture, doorway.box).filter(
    (other) => other.id !== piece.id && !isMark(other) && standsInWays(other),
  );
  const { lane } = coverBy([piece, ...others], far);
  const isPlain = opening.kind === 'other';
  if (isPlain && lane >= WAY_MM.ample) return null;
  const isShut = lane < Math.min(WAY_MM.least, opening.width - DOOR_SLACK_MM);
  return { kind: 'way', opening, mm, isClash: isShut || isOnSteps || (!isPlain && mm > DOOR_SLACK_MM) };
}

function encroachmentOn(floor: Floor, piece: FurnitureItem, place: Threshold): Encroachment | null {
  const { opening, mouths, swings } = place;
  const { sill, head } = heightsOf(floor, opening);
  const blocks = blocksOf(floor, piece);
  const coveredBy = (rings: Convex[], far: number): number =>
    Math.max(...mouths.map((mouth) => coverOf(stretchesBefore(mouth, rings, 0, far), opening.width).covered));

  const level = ringsBetween(blocks, sill, head);
  const across = standingOf(piece).mount === 'wall' ? coveredBy(level, REACH_MM.hung) : 0;
  if (across > FLUSH_MM) return { kind: 'across', opening, mm: across, isClash: true };
  if (opening.kind === 'window') {
    const isSlight = needsTop(piece) || isChair(piece);
    const mm = isSlight ? 0 : coveredBy(ringsBetween(blocks, sill + ABOVE_SILL_MM, head), REACH_MM.window);
    return mm > FLUSH_MM ? { kind: 'covers', opening, mm, isClash: false } : null;
  }
  const swept = level.filter((ring) => anyOverlap([ring], swings));
  if (swept.length) return { kind: 'swing', opening, swept, swings, isClash: true };
  const ways = standsInWays(piece) ? mouths.flatMap((mouth) => inTheWay(floor, piece, place, mouth) ?? []) : [];
  return ways.find(({ isClash }) => isClash) ?? ways[0] ?? null;
}

const placesNear = (floor: Floor, piece: FurnitureItem): Threshold[] =>
  isFlat(piece) || standingOf(piece).dressesOpenings ? [] : thresholdsNear(floor, pieceBox(piece));

/** At most one for each opening. The piece need not be on the floor yet. */
export const encroachmentsOf = (floor: Floor, piece: FurnitureItem): Encroachment[] =>
  placesNear(floor, piece).flatMap((place) => encroachmentOn(floor, piece, place) ?? []);

/** The first opening that it clashes with. */
export const openingBlockedBy = (floor: Floor, piece: FurnitureItem): Opening | undefined =>
  placesNear(floor, piece).find((place) => encroachmentOn(floor, piece, place)?.isClash)?.opening;
