/** The handles and gap tags round selected pieces. */

import { groupBox } from '@/core/furniture/edits/blocks';
import { pinchesBesideGaps } from '@/core/furniture/fit/clearance';
import { isAgainstWall } from '@/core/furniture/fit/contacts';
import { gapsOf } from '@/core/furniture/fit/gaps';
import { toPlan } from '@/core/furniture/footprint';
import { dimensionOf, isRound, OPPOSITE, outwardOf, SIDES, type PieceSide } from '@/core/furniture/sides';
import { symbolOf } from '@/core/furniture/symbols';
import { boxCorners, growBox } from '@/core/geometry/box';
import { advance, distance, dot, headingOf, leftOf, midpoint, sub } from '@/core/geometry/vector';
import { TOUCH_PX } from '@/core/tools/snap';
import type { Grip, ToolContext } from '@/core/tools/types';
import { lengthFieldText, planLength } from '@/core/units/format';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem } from '@/types/plan';

import { legsDrag, sizeDrag, turnDrag } from './drags';
import { isOnAnother } from './picking';

/** Handles keep this far from the centre, which leaves the middle of the smallest piece free to drag. */
const CLEAR_PX = 2 * TOUCH_PX;
/** On a piece smaller than this, a size handle would float too far from its edge to mean anything. */
const SIZEABLE_PX = 30;
/** A gap under this would round to nothing, so it keeps its millimetres. */
const FINE_MM = 10;
const TURN_PX = 22;
/** A tag stands clear of the handle on its side, and stays near the piece however long the gap. */
const TAG_PX = { nearest: 16, half: 34, furthest: 130 } as const;

const handleReach = (piece: FurnitureItem, side: PieceSide, mmPerPx: number): number =>
  Math.max(piece[dimensionOf(side)] / 2, CLEAR_PX * mmPerPx);

/** The side on a wall has none, so no resize takes a piece off its wall. */
const hasHandle = (floor: Floor, piece: FurnitureItem, side: PieceSide): boolean =>
  !isAgainstWall(floor, piece, side) || isAgainstWall(floor, piece, OPPOSITE[side]);

function sizeGrips(piece: FurnitureItem, context: ToolContext): Grip[] {
  const { floor, mmPerPx } = context;
  if (Math.max(piece.width, piece.depth) < SIZEABLE_PX * mmPerPx) return [];
  return SIDES.filter((side) => hasHandle(floor, piece, side)).flatMap((side): Grip[] => {
    const outward = outwardOf(piece, side);
    const middle = advance(piece, outward, handleReach(piece, side, mmPerPx));
    const length = isRound(piece) ? 0 : piece[dimensionOf(side) === 'width' ? 'depth' : 'width'];
    // It moves along its side to keep off another piece. A flush neighbour only touches it.
    const at = [0, 0.38, -0.38]
      .map((share) => advance(middle, leftOf(outward), share * length))
      .find((place) => !isOnAnother(floor, [piece], advance(place, outward, -mmPerPx)));
    if (!at) return [];
    return [
      {
        mark: { kind: 'handle', shape: 'edge', at, heading: headingOf(outward) },
        drag: (from) => sizeDrag(piece, side, from, context),
        tap: () => ({ focus: dimensionOf(side) }),
      },
    ];
  });
}

function legGrips(piece: FurnitureItem, context: ToolContext): Grip[] {
  const { legs } = symbolOf(piece);
  // The inner corner lies near the middle, so it needs legs that are easy to drag the piece by.
  if (!legs || Math.min(legs.back, legs.side) < 1.5 * CLEAR_PX * context.mmPerPx) return [];
  const [at] = toPlan(piece, [
    { x: (legs.side - piece.width / 2) * (piece.mirrored ? -1 : 1), y: legs.back - piece.depth / 2 },
  ]);
  if (distance(at, piece) < TOUCH_PX * context.mmPerPx) return [];
  return [{ mark: { kind: 'handle', shape: 'corner', at }, drag: (from) => legsDrag(piece, legs, from, context) }];
}

function gapGrips(piece: FurnitureItem, { floor, mmPerPx, settings }: ToolContext): Grip[] {
  const gaps = gapsOf(floor, piece);
  return SIDES.flatMap((side): Grip[] => {
    const gap = gaps[side];
    if (!gap?.mm) return [];
    const outward = outwardOf(piece, side);
    const handle = hasHandle(floor, piece, side)
      ? handleReach(piece, side, mmPerPx) - dot(sub(gap.from, piece), outward)
      : 0;
    const nearest = handle + TAG_PX.nearest * mmPerPx;
    const middle = Math.min(gap.run / 2, TAG_PX.furthest * mmPerPx);
    const place =
      middle >= nearest + TAG_PX.half * mmPerPx
        ? { at: advance(gap.from, outward, middle) }
        : { at: advance(gap.from, outward, nearest), away: outward };
    const tone = gap.isStruck ? 'danger' : 'accent';
    return [
      {
        mark: {
          kind: 'tag',
          text: (Math.abs(gap.mm) < FINE_MM ? lengthFieldText : planLength)(gap.mm, settings.units),
          tone,
          ...place,
        },
        tap: () => ({ focus: `gap-${side}` }),
      },
    ];
  });
}

/** A tight spot or a walkway, where that is not what the gap on its side measures. */
const pinchGrips = (piece: FurnitureItem, { floor, settings }: ToolContext): Grip[] =>
  pinchesBesideGaps(floor, piece).map(({ from, to, mm, isTight }) => ({
    mark: {
      kind: 'tag',
      at: midpoint(from, to),
      text: planLength(mm, settings.units),
      tone: isTight ? 'warning' : 'accent',
    },
  }));

/** Beyond each corner, the handiest first. */
function turnPlaces(pieces: readonly FurnitureItem[], { floor, mmPerPx }: ToolContext): Point[] {
  const out = TURN_PX * mmPerPx;
  if (pieces.length > 1) {
    const corners = boxCorners(growBox(groupBox(pieces), out));
    return [2, 3, 1, 0].map((i) => corners[i]);
  }
  const [piece] = pieces;
  const x = (isAgainstWall(floor, piece, 'right') ? -1 : 1) * (handleReach(piece, 'right', mmPerPx) + out);
  const y = handleReach(piece, 'front', mmPerPx) + out;
  return toPlan(piece, [
    { x, y },
    { x: -x, y },
    { x, y: -y },
    { x: -x, y: -y },
  ]);
}

function turnGrips(pieces: readonly FurnitureItem[], context: ToolContext): Grip[] {
  const at = turnPlaces(pieces, context).find((place) => !isOnAnother(context.floor, pieces, place));
  if (!at) return [];
  return [
    {
      mark: { kind: 'handle', shape: 'turn', at },
      drag: (from) => turnDrag(pieces, from, context),
      tap: () => ({ focus: 'angle' }),
    },
  ];
}

export const gripsOn = (pieces: readonly FurnitureItem[], context: ToolContext): Grip[] => [
  ...(pieces.length > 1
    ? []
    : [gapGrips, pinchGrips, sizeGrips, legGrips].flatMap((grips) => grips(pieces[0], context))),
  ...turnGrips(pieces, context),
];
