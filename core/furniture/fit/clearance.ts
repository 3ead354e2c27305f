/** The free space that a piece should have round it, and where it lacks it. */
import { isChair } from '@/core/furniture/companions';
import { nearestOnRing, pieceBody, toPlan } from '@/core/furniture/footprint';
import { clearanceOf, isRound, OUTWARD, outwardOf, SIDES, type PieceSide } from '@/core/furniture/sides';
import { symbolOf } from '@/core/furniture/symbols';
import { firstMeeting, type Meeting } from '@/core/furniture/travel';
import { boxCorners, boxOf } from '@/core/geometry/box';
import { FLUSH_MM, isUpright, partAhead, spanAlong, type Convex } from '@/core/geometry/convex';
import { memoByPair } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import { advance, directionOf, distance, dot, leftOf, rotate } from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem } from '@/types/plan';

import { topOf } from './elevation';
import { gapsOf } from './gaps';
import { measuredGround, neighboursOf, wallSolidsNear } from './obstacles';

/** An outline with more corners than a U is curved, and its box stands for it. */
const MOST_CORNERS = 8;
/** The space beside a bed is for getting in; at its head stands a bedside table. */
const HEAD_SHARE = 0.3;
const BED_DEPTH_MM = 1500;
const WIDEST_WALKWAY_MM = 4000;
const QUARTER_CHORDS = 12;

interface FreeSpace {
  side: PieceSide;
  ring: Point[];
  isTight: boolean;
  /** Its narrowest place, where it is tight or is the walkway beside a bed. */
  pinch: Meeting | null;
}

/** A loose chair is moved aside. */
function obstaclesOver(floor: Floor, piece: FurnitureItem, area: readonly Point[]): Convex[] {
  const box = boxOf(area);
  const pieces = neighboursOf(floor, piece, box).filter((other) => !isChair(other));
  return wallSolidsNear(floor, box, topOf(floor, piece)).concat(measuredGround(floor, piece, pieces));
}

function quarterRing(floor: Floor, piece: FurnitureItem, side: PieceSide, reach: number): FreeSpace {
  const [outward, radius] = [outwardOf(piece, side), piece.width / 2];
  const rim = (at: number): Point[] =>
    Array.from({ length: QUARTER_CHORDS + 1 }, (_, i) =>
      advance(piece, rotate(outward, (90 * i) / QUARTER_CHORDS - 45), at),
    );
  const ring = [...rim(radius + reach), ...rim(radius).reverse()];
  const nearest = obstaclesOver(floor, piece, ring)
    .map((obstacle) => [45, -45].reduce((part, turn) => partAhead(part, piece, rotate(outward, turn)), obstacle))
    .flatMap((part) => (part.length ? nearestOnRing(part, piece) : []));
  const to = lowest(nearest, (point) => distance(point, piece), radius + reach - FLUSH_MM);
  const pinch = to && { from: advance(piece, directionOf(piece, to), radius), to, run: distance(to, piece) - radius };
  return { side, ring, isTight: pinch !== null, pinch };
}

function strips(floor: Floor, piece: FurnitureItem, side: PieceSide, reach: number): FreeSpace[] {
  const { outline, legs } = symbolOf(piece);
  const isCurved = outline.length > MOST_CORNERS;
  const corners = isCurved ? boxCorners(boxOf(outline)) : outline;
  const isWalkway = OUTWARD[side].x !== 0 && !legs && !clearanceOf(piece, 'back') && piece.depth > BED_DEPTH_MM;
  const head = isWalkway ? (HEAD_SHARE - 0.5) * piece.depth : -Infinity;
  return corners.flatMap((corner, i) => {
    const next = corners[(i + 1) % corners.length];
    const facing = leftOf(directionOf(corner, next));
    if (dot(facing, OUTWARD[side]) < 0.7) return [];
    const normal = rotate(facing, piece.rotation);
    const [a, b] = toPlan(
      piece,
      [corner, next].map(({ x, y }) => ({ x, y: Math.max(y, head) })),
    );
    const strip = (depth: number): Point[] => [a, advance(a, normal, depth), advance(b, normal, depth), b];
    const most = isWalkway ? Math.max(reach, WIDEST_WALKWAY_MM) : reach;
    const meeting = firstMeeting(
      isCurved ? pieceBody(piece) : [strip(-1)],
      obstaclesOver(floor, piece, strip(most)),
      normal,
      {
        most,
        lane: spanAlong([a, b], leftOf(normal)),
      },
    );
    const isTight = meeting !== null && meeting.run < reach - (isUpright(normal) ? 0 : FLUSH_MM);
    return [{ side, ring: strip(reach), isTight, pinch: isTight || isWalkway ? meeting : null }];
  });
}

export const freeSpaceOf = memoByPair((floor: Floor, piece: FurnitureItem): FreeSpace[] =>
  SIDES.flatMap((side) => {
    const reach = clearanceOf(piece, side);
    if (!reach) return [];
    return isRound(piece) ? quarterRing(floor, piece, side, reach) : strips(floor, piece, side, reach);
  }),
);

interface Pinch extends Meeting {
  side: PieceSide;
  mm: number;
  isTight: boolean;
}

/** The narrowest tight spot or walkway on each side. */
export const pinchesOf = (floor: Floor, piece: FurnitureItem): Pinch[] =>
  SIDES.flatMap((side) => {
    const pinches = freeSpaceOf(floor, piece).flatMap(({ side: own, pinch, isTight }) =>
      pinch && own === side ? { ...pinch, side, isTight, mm: Math.max(0, Math.round(pinch.run)) } : [],
    );
    return lowest(pinches, ({ run }) => run) ?? [];
  });

/** Those that need a figure of their own, since the gap on their side reads differently. */
export const pinchesBesideGaps = (floor: Floor, piece: FurnitureItem): Pinch[] =>
  pinchesOf(floor, piece).filter(({ side, mm, to }, i, all) => {
    const gap = gapsOf(floor, piece)[side];
    const isRepeat = all.slice(0, i).some((earlier) => distance(earlier.to, to) <= FLUSH_MM);
    return !isRepeat && !gap?.isStruck && Math.abs(mm - (gap?.mm ?? Infinity)) > FLUSH_MM;
  });
