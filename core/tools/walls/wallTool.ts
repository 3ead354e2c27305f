/** The Wall tool: one swipe is one wall, and swipes and taps chain. */
import { boxAround } from '@/core/geometry/box';
import { bulgeTowards, curveMiddle, distanceTo } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { advance, clamp, directionOf, distance, dot, leftOf, roundPoint, scale, sub } from '@/core/geometry/vector';
import { openParts } from '@/core/plan/edits/walls/chain/ends';
import { laySwipe } from '@/core/plan/edits/walls/chain/laySwipe';
import { newId } from '@/core/plan/ids';
import { isRefusal } from '@/core/plan/refusal';
import { wallsNear } from '@/core/plan/walls/bodies';
import { turningSide } from '@/core/plan/walls/insideFaces';
import { tangentAt } from '@/core/plan/walls/junctions';
import { backwards, runFromFreeEnd } from '@/core/plan/walls/looseRuns';
import {
  centreLineTargets,
  gridStep,
  SNAP_PX,
  snapPoint,
  snapRay,
  squareDirection,
  TOUCH_PX,
  withCorners,
} from '@/core/tools/snap';
import type { Mark, Outcome, Tool, ToolContext } from '@/core/tools/types';
import { lengthLabel } from '@/core/units/format';
import type { ChainDraft, WallSwipe } from '@/types/editor';
import type { Point } from '@/types/geometry';
import type { Floor } from '@/types/plan';

import { built, lastWallOf } from './typedWall';

/** A swipe that begins this near the chain's end goes on from it. */
const CONTINUE_PX = 30;
const DEFAULT_BEND = 0.25;
const LEAST_BEND_PX = 10;

type OpenChain = ChainDraft & { end: Point };

const openChain = ({ draft }: ToolContext): OpenChain | null =>
  draft?.kind === 'chain' && draft.end ? { ...draft, end: draft.end } : null;

const beginChain = (at: Point, context: ToolContext): OpenChain => ({
  kind: 'chain',
  end: roundPoint(snapPoint(at, centreLineTargets(context.floor), context).point),
  tracedIds: [],
});

/** An arc follows the swipe's furthest swerve. A straight swipe or a tap bows outwards. */
function bendOf(from: Point, to: Point, trail: readonly Point[], { floor, options, mmPerPx }: ToolContext): number {
  if (!options.arc) return 0;
  const swerves = trail.map((point) => bulgeTowards(trail[0], trail[trail.length - 1], point));
  const swerve = lowest(swerves, (each) => -Math.abs(each)) ?? 0;
  if (Math.abs(swerve) < LEAST_BEND_PX * mmPerPx) {
    const path = [...backwards(runFromFreeEnd(floor, from)), { start: from, end: to, bulge: 0 }];
    return -DEFAULT_BEND * (turningSide(path) ?? -1);
  }
  const bend = clamp(swerve / Math.max(distance(from, to), 1), -2, 2);
  return Math.abs(Math.abs(bend) - 0.5) < 0.04 ? Math.sign(bend) / 2 : bend;
}

/** The direction of the wall that a new one starts from, to which it can be square. */
function directionAt({ walls }: Floor, point: Point): Point | undefined {
  const wall = wallsNear(walls, boxAround(point, 1)).find((each) => distanceTo(each, point) <= 1);
  return wall && tangentAt(wall, point);
}

/** `touched` is where the finger came down. Its own path gives the direction, wherever the wall's start has snapped to. */
function swipeOf(
  { end: from, tracedIds }: OpenChain,
  touched: Point,
  to: Point,
  trail: readonly Point[],
  context: ToolContext,
): { swipe: Omit<WallSwipe, 'id'>; marks: Mark[] } {
  const { floor, mmPerPx, settings, options } = context;
  const square = directionAt(floor, from);
  const run = runFromFreeEnd(floor, from);
  const targets = withCorners(
    centreLineTargets(floor, ({ id }) => id === run.at(0)?.id),
    run.slice(-1).map(({ end }) => end),
  );
  // Each end of a swipe can miss. Where only the line from the snapped start is square, that was the one meant.
  const squared = squareDirection(touched, to, context, square) ?? squareDirection(from, to, context, square);
  const direction = squared ?? directionOf(touched, to);
  const underFinger = snapRay(from, to, targets, context, square);
  const aimed = advance(from, direction, Math.max(dot(sub(to, from), direction), distance(touched, to) / 2));
  const snap = underFinger.hold === 'corner' ? underFinger : snapRay(from, aimed, targets, context, square);

  // A wall drawn nearly square to a corner is made square, where that moves its start only a little.
  const isAimed = !!squared && Math.abs(dot(sub(snap.point, from), leftOf(direction))) <= 2 * SNAP_PX * mmPerPx;
  const swipe = {
    from,
    to: roundPoint(snap.point),
    direction: snap.hold === 'corner' && isAimed ? direction : snap.direction,
    isAimed,
    stop: snap.hold === 'nothing' && floor.underlay ? 'guide' : snap.hold,
    thickness: settings.defaultWallMm,
    bend: bendOf(from, snap.point, trail, context),
    step: gridStep(context),
    isOutside: options.measureOutside,
    tracedIds,
  } as const;
  return { swipe, marks: snap.marks };
}

function figuresTag(chain: ChainDraft, swipe: WallSwipe, finger: Point, { mmPerPx, settings }: ToolContext): Mark[] {
  const last = lastWallOf(chain);
  if (!last) return [];
  const { from, to, direction, bend, thickness } = swipe;
  const away = scale(leftOf(direction), Math.sign(bend) || (leftOf(direction).y > 0.01 ? -1 : 1));
  const middle = curveMiddle({ start: from, end: to, bulge: bend * distance(from, to) });
  // A short wall's middle is under the finger, so its figures stand behind its start.
  const isShort = distance(middle, finger) < 3 * TOUCH_PX * mmPerPx;
  const at = advance(
    isShort ? advance(from, direction, -TOUCH_PX * mmPerPx) : middle,
    away,
    thickness / 2 + 8 * mmPerPx,
  );
  const text = `${lengthLabel(last.length, settings.units)} · ${Math.round(last.angle) % 360}°`;
  return [{ kind: 'tag', at, away, text, tone: 'accent' }];
}

/** `ids` holds one for each wall so far, so that a drag keeps them from frame to frame. */
function extend(
  chain: OpenChain,
  touched: Point,
  to: Point,
  trail: readonly Point[],
  ids: string[],
  context: ToolContext,
): Outcome {
  const { swipe: whole, marks } = swipeOf(chain, touched, to, trail, context);
  const parts = openParts(context.floor, { ...whole, id: '' }, 2 * SNAP_PX * context.mmPerPx);
  let [base, outcome]: [Floor, Outcome] = [
    context.floor,
    { draft: beginChain(to, context), notice: 'There is a wall here already' },
  ];
  for (const [i, part] of parts.entries()) {
    const swipe = { ...part, id: (ids[i] ??= newId()) };
    const laid = laySwipe(base, swipe);
    if (isRefusal(laid)) return { floor: laid };
    const made = built(base, swipe, laid);
    outcome = { ...made, marks: [...marks, ...figuresTag(made.draft, swipe, to, context)], focus: 'length' };
    base = laid.floor;
  }
  return outcome;
}

export const wallTool: Tool = {
  tap(at, context) {
    const chain = openChain(context);
    if (!chain) return { draft: beginChain(at, context), selection: null };
    if (distance(at, chain.end) <= SNAP_PX * context.mmPerPx) return { draft: null };
    return extend(chain, chain.end, at, [], [], context);
  },

  drag(from, context) {
    const current = openChain(context);
    const continues = current && distance(from, current.end) <= CONTINUE_PX * context.mmPerPx;
    const [chain, ids] = [continues ? current : beginChain(from, context), new Array<string>()];
    return (to, trail) =>
      distance(from, to) < SNAP_PX * context.mmPerPx ? {} : extend(chain, from, to, trail, ids, context);
  },

  marks(context): Mark[] {
    const chain = openChain(context);
    return chain ? [{ kind: 'handle', at: chain.end, shape: 'corner' }] : [];
  },
};
