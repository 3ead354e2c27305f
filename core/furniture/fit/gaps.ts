/** The clear gap on each side of a piece: from its own edge to the nearest wall face, piece or chair at its height. */

import { isMark } from '@/core/furniture/catalog/marks';
import { pieceBody, pieceBox, pieceChairs, pieceOutline, pieceSolids } from '@/core/furniture/footprint';
import { dimensionOf, outwardOf, SIDES, type PieceSide } from '@/core/furniture/sides';
import { firstMeeting, movedAlong, type Meeting } from '@/core/furniture/travel';
import { boxCorners, boxOf, joinBoxes } from '@/core/geometry/box';
import { anyOverlap, spanAlong, type Convex } from '@/core/geometry/convex';
import { memoByPair } from '@/core/geometry/memo';
import { advance, dot, leftOf } from '@/core/geometry/vector';
import { refuse, type Refusal } from '@/core/plan/refusal';
import type { Box, Point } from '@/types/geometry';
import type { Floor, FurnitureItem } from '@/types/plan';

import { overrunOf } from './contacts';
import { topOf } from './elevation';
import { measuredGround, neighboursOf, struckParts, wallSolidsNear } from './obstacles';

/** Most gaps end within the room, so the search widens only when it must. */
const REACHES_MM = [4000, 15_000, 100_000];
/** What whole-millimetre centres leave between two slanted faces that are flush. */
const ROUNDING_MM = 0.75;

interface Gap extends Meeting {
  /** Whole millimetres; negative by as much as the piece runs into something. */
  mm: number;
  /** The piece, or a chair of it, runs into something on this side. */
  isStruck: boolean;
}

/** Null where nothing stands on that side. */
type Gaps = Record<PieceSide, Gap | null>;

const obstaclesIn = (floor: Floor, piece: FurnitureItem, box: Box): Convex[] =>
  wallSolidsNear(floor, box, topOf(floor, piece)).concat(
    isMark(piece) ? [] : measuredGround(floor, piece, neighboursOf(floor, piece, box)),
  );

/** For each side, the deepest that these parts of the piece run into something. */
function overruns(floor: Floor, piece: FurnitureItem, parts: Convex[]): Partial<Record<PieceSide, Meeting>> {
  const box = pieceBox(piece);
  const isStruck = (obstacle: Convex): boolean => anyOverlap(parts, [obstacle]);
  const walls = wallSolidsNear(floor, box, topOf(floor, piece)).filter(isStruck);
  const pieces = (isMark(piece) ? [] : neighboursOf(floor, piece, box)).flatMap((other) => {
    const [own = [], theirs = []] = struckParts(floor, piece, other) ?? [];
    const movers = own.filter((ring) => parts.includes(ring) || !pieceChairs(piece).some((chair) => chair === ring));
    return overrunOf(piece, movers, theirs);
  });
  const found: Partial<Record<PieceSide, Meeting>> = {};
  for (const way of [...walls.map((wall) => overrunOf(piece, parts, [wall])), ...pieces])
    if (way && way.meeting.run < (found[way.side]?.run ?? 0)) found[way.side] = way.meeting;
  return found;
}

export const gapsOf = memoByPair((floor: Floor, piece: FurnitureItem): Gaps => {
  const [body, box] = [pieceBody(piece), pieceBox(piece)];
  const overrun = overruns(floor, piece, body);
  const withChairs = pieceChairs(piece).length ? overruns(floor, piece, pieceSolids(piece)) : overrun;

  /** The part of the piece that is buried in a wall looks nowhere. */
  const laneOf = (side: PieceSide, across: Point): [number, number] => {
    const lane = spanAlong(pieceOutline(piece), across);
    for (const flank of SIDES.filter((other) => dimensionOf(other) !== dimensionOf(side))) {
      const run = overrun[flank]?.run ?? 0;
      if (dot(outwardOf(piece, flank), across) > 0) lane[1] += run;
      else lane[0] -= run;
    }
    return lane;
  };

  const ahead = (side: PieceSide): Meeting | null => {
    const direction = outwardOf(piece, side);
    const lane = laneOf(side, leftOf(direction));
    for (const most of REACHES_MM) {
      const swept = joinBoxes(box, boxOf(boxCorners(box).map((corner) => advance(corner, direction, most))));
      const meeting = firstMeeting(body, obstaclesIn(floor, piece, swept), direction, { most, lane });
      if (meeting) return meeting;
    }
    return null;
  };

  const gap = (side: PieceSide): Gap | null => {
    const meeting = overrun[side] ?? ahead(side);
    if (!meeting) return null;
    const isFlush = !overrun[side] && meeting.run < ROUNDING_MM;
    return { ...meeting, mm: isFlush ? 0 : Math.round(meeting.run), isStruck: side in withChairs };
  };
  return { front: gap('front'), back: gap('back'), left: gap('left'), right: gap('right') };
});

/** The piece moved straight towards or away from what stands on one side, so that the gap there reads `mm`. */
export function withGap(floor: Floor, piece: FurnitureItem, side: PieceSide, mm: number): FurnitureItem | Refusal {
  const gap = gapsOf(floor, piece)[side];
  if (!gap) return refuse('Nothing stands on that side to measure from');
  return gap.mm === mm ? piece : movedAlong(piece, outwardOf(piece, side), gap.run - mm);
}
