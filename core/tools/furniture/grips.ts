/** The handles and gap tags round selected pieces. */

import { groupBox } from '@/core/furniture/edits/arranging';
import { isAgainstWall } from '@/core/furniture/fit/contacts';
import { gapsOf } from '@/core/furniture/fit/gaps';
import { toPlan } from '@/core/furniture/footprint';
import { dimensionOf, OPPOSITE, outwardOf, SIDES, type PieceSide } from '@/core/furniture/sides';
import { symbolOf } from '@/core/furniture/symbols';
import { advance, distance, dot, headingOf, sub } from '@/core/geometry/vector';
import { TOUCH_PX } from '@/core/tools/snap';
import type { Grip, ToolContext } from '@/core/tools/types';
import { lengthLabel } from '@/core/units/format';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem } from '@/types/plan';

import { legsDrag, sizeDrag, turnDrag } from './drags';

/** Handles keep this far from the centre, which leaves the middle of the smallest piece free to drag. */
const CLEAR_PX = 2 * TOUCH_PX;
/** On a piece smaller than this, a size handle would float too far from its edge to mean anything. */
const SIZEABLE_PX = 30;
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
  return SIDES.filter((side) => hasHandle(floor, piece, side)).map((side) => {
    const outward = outwardOf(piece, side);
    return {
      mark: {
        kind: 'handle',
        shape: 'edge',
        at: advance(piece, outward, handleReach(piece, side, mmPerPx)),
        heading: headingOf(outward),
      },
      drag: (from) => sizeDrag(piece, side, from, context),
      tap: () => ({ focus: dimensionOf(side) }),
    };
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
    if (!gap) return [];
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
    const tone = gap.mm < 0 ? 'danger' : gap.mm === 0 ? 'muted' : 'accent';
    return [
      {
        mark: { kind: 'tag', text: lengthLabel(gap.mm, settings.units), tone, ...place },
        tap: () => ({ focus: `gap-${side}` }),
      },
    ];
  });
}

function turnPlace(pieces: readonly FurnitureItem[], { floor, mmPerPx }: ToolContext): Point {
  const out = TURN_PX * mmPerPx;
  if (pieces.length > 1) return { x: groupBox(pieces).maxX + out, y: groupBox(pieces).maxY + out };
  const [piece] = pieces;
  const across = isAgainstWall(floor, piece, 'right') ? -1 : 1;
  return toPlan(piece, [
    { x: across * (handleReach(piece, 'right', mmPerPx) + out), y: handleReach(piece, 'front', mmPerPx) + out },
  ])[0];
}

export function gripsOn(pieces: readonly FurnitureItem[], context: ToolContext): Grip[] {
  const turn: Grip = {
    mark: { kind: 'handle', shape: 'turn', at: turnPlace(pieces, context) },
    drag: (from) => turnDrag(pieces, from, context),
    tap: () => ({ focus: 'angle' }),
  };
  if (pieces.length > 1) return [turn];
  return [...gapGrips(pieces[0], context), ...sizeGrips(pieces[0], context), ...legGrips(pieces[0], context), turn];
}
