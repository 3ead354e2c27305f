/** Moving, turning and sizing pieces under a finger. */
import { PIECE_SIZE } from '@/config/limits.config';
import { footprintLabel } from '@/core/furniture/catalog/inventory';
import { followersOf, leadersOf, withFollowers } from '@/core/furniture/companions';
import { pivotOf, turned } from '@/core/furniture/edits/arranging';
import { groupBox, shifted } from '@/core/furniture/edits/blocks';
import { withoutPieces, withPieces, withPiecesMoved } from '@/core/furniture/edits/putPieces';
import { reshaped, withSize } from '@/core/furniture/edits/sizing';
import { pullOnGroup, restingPlace, type Rest } from '@/core/furniture/edits/snapping';
import { collisionOf } from '@/core/furniture/fit/collisions';
import { wallContacts } from '@/core/furniture/fit/contacts';
import { gapsOf } from '@/core/furniture/fit/gaps';
import { backTowards, dimensionOf, middleOfSide, outwardOf, type PieceSide } from '@/core/furniture/sides';
import { symbolOf } from '@/core/furniture/symbols';
import { boxCorners, growBox } from '@/core/geometry/box';
import { locate, tangentAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import {
  add,
  clamp,
  distance,
  dot,
  roundPoint,
  samePoint,
  sub,
  toDegrees,
  turnBetween,
  wrapDegrees,
} from '@/core/geometry/vector';
import { wallsNear } from '@/core/plan/walls/bodies';
import { roundToStep, SNAP_PX } from '@/core/tools/snap';
import type { Drag, Mark, ToolContext } from '@/core/tools/types';
import { numberText } from '@/core/units/entry';
import { sizeLabel } from '@/core/units/format';
import { MM_PER, systemOf } from '@/core/units/scale';
import type { Point } from '@/types/geometry';
import type { FurnitureItem } from '@/types/plan';

/** Zoomed far out, a pull of a fingertip would reach across a corridor. */
const STRONGEST_PULL_MM = 350;
const TURN_STEP = 15;
const TURN_PULL = 4;
/** A dragged size moves in the finest of these steps that a finger can tell apart. */
const SIZE_STEPS = { metric: [10, 50, 100], imperial: [MM_PER.in / 2, MM_PER.in, 6 * MM_PER.in] } as const;
const STEP_PX = 2;

export const pullOf = ({ mmPerPx }: ToolContext): number => Math.min(SNAP_PX * mmPerPx, STRONGEST_PULL_MM);

export const restMarks = ({ touches, guides }: Rest): Mark[] => [
  ...guides.map((points): Mark => ({ kind: 'line', points, tone: 'accent', dashed: true })),
  ...touches.map((at): Mark => ({ kind: 'snap', at })),
];

function movePiece(piece: FurnitureItem, from: Point, context: ToolContext): Drag {
  const { floor } = context;
  const reach = pullOf(context);
  const others = withoutPieces(floor, followersOf(floor, piece));
  const contacts = wallContacts(floor.walls, piece);
  const keepsTurnAt = contacts.some(({ side }) => side === 'back') ? [] : contacts.map(({ wall }) => wall);
  return (to, trail) => {
    const wanted = { ...piece, ...roundPoint(add(piece, sub(to, from))) };
    let rest = restingPlace(others, wanted, { reach, keepsTurnAt });
    // A short drag means a short move, so it isn't pulled back to where it began.
    if (samePoint(rest.piece, piece) && trail.every((point) => distance(point, from) <= 3 * reach)) {
      const loose = restingPlace(others, wanted, { reach, keepsTurnAt, wallsOnly: true });
      if (!collisionOf(others, loose.piece)) rest = loose;
    }
    return { floor: withPiecesMoved(floor, [rest.piece]), marks: restMarks(rest) };
  };
}

export function moveDrag(pieces: readonly FurnitureItem[], from: Point, context: ToolContext): Drag {
  const leaders = leadersOf(context.floor, pieces);
  if (leaders.length === 1) return movePiece(leaders[0], from, context);
  const block = withFollowers(context.floor, pieces);
  const corners = boxCorners(groupBox(block));
  return (to) => {
    const by = roundPoint(sub(to, from));
    const pull = pullOnGroup(
      context.floor,
      corners.map((corner) => add(corner, by)),
      pullOf(context),
    );
    const snapped = add(by, pull);
    return { floor: withPieces(context.floor, shifted(block, snapped.x || snapped.y ? snapped : by)) };
  };
}

const liveTag = (at: Point, text: string): Mark => ({ kind: 'tag', at, text, tone: 'accent' });

/** Whole degrees, drawn to every 15° and to the walls nearby. */
export function turnDrag(pieces: readonly FurnitureItem[], from: Point, { floor }: ToolContext): Drag {
  const pivot = pivotOf(pieces);
  const isAlone = pieces.length === 1;
  const start = isAlone ? pieces[0].rotation : 0;
  const walls = isAlone ? wallsNear(floor.walls, growBox(groupBox(pieces), 1500)) : [];
  const slants = walls.map((wall) => backTowards(tangentAlong(wall, locate(wall, pivot).along)));
  return (to) => {
    const free = start + toDegrees(turnBetween(sub(from, pivot), sub(to, pivot)));
    const stops = [...slants.map((slant) => slant + roundToStep(free - slant, 90)), roundToStep(free, TURN_STEP)];
    const angle = lowest(stops, (stop) => Math.abs(stop - free), TURN_PULL) ?? Math.round(free);
    const text = numberText(isAlone ? wrapDegrees(angle) : angle, '°');
    return { floor: withPiecesMoved(floor, turned(pieces, angle - start)), marks: [liveTag(pivot, text)] };
  };
}

function steppedSize(mm: number, { settings, mmPerPx }: ToolContext): number {
  const steps = SIZE_STEPS[systemOf(settings.units)];
  const step = steps.find((each) => each >= STEP_PX * mmPerPx) ?? steps[steps.length - 1];
  return clamp(Math.round(roundToStep(mm, step)), PIECE_SIZE.min, PIECE_SIZE.max);
}

/** The side follows the finger, and catches on what it is about to meet. */
export function sizeDrag(piece: FurnitureItem, side: PieceSide, from: Point, context: ToolContext): Drag {
  const { floor, options, settings } = context;
  const dimension = dimensionOf(side);
  const gap = gapsOf(floor, piece)[side];
  const filling = gap?.mm ? piece[dimension] + gap.mm : Infinity;
  return (to) => {
    const free = piece[dimension] + dot(sub(to, from), outwardOf(piece, side));
    const fills = Math.abs(free - filling) <= pullOf(context) * 0.75;
    const shape = withSize(
      piece,
      dimension,
      fills ? filling : steppedSize(free, context),
      options.proportionedIds.includes(piece.id),
    );
    const sized = reshaped(floor, piece, shape, side);
    const marks = [liveTag(sized, footprintLabel(sized, settings.units))];
    return {
      floor: withPieces(floor, [sized]),
      marks: fills ? [...marks, { kind: 'snap', at: middleOfSide(sized, side) }] : marks,
    };
  };
}

/** The inner corner of an L or U sets both legs. */
export function legsDrag(
  piece: FurnitureItem,
  legs: { back: number; side: number },
  from: Point,
  context: ToolContext,
): Drag {
  const inward = outwardOf(piece, piece.mirrored ? 'left' : 'right');
  return (to) => {
    const moved = sub(to, from);
    const wanted = {
      back: steppedSize(legs.back + dot(moved, outwardOf(piece, 'front')), context),
      side: steppedSize(legs.side + dot(moved, inward), context),
    };
    const taken = symbolOf({ ...piece, legs: wanted }).legs ?? wanted;
    const tag = liveTag(piece, `Legs ${sizeLabel(taken.side, taken.back, context.settings.units)}`);
    return { floor: withPieces(context.floor, [{ ...piece, legs: taken }]), marks: [tag] };
  };
}
