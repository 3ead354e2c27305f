/** The Wall tool: one swipe is one wall, swipes and taps chain, and the last wall's size can be typed. */

import { bulgeTowards, curveMiddle } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import {
  advance,
  clamp,
  directionOf,
  distance,
  dot,
  fromHeading,
  headingOf,
  leftOf,
  roundMm,
  roundPoint,
  samePoint,
  scale,
  sub,
} from '@/core/geometry/vector';
import { chainWalls, layOutChain } from '@/core/plan/chain';
import { newId } from '@/core/plan/ids';
import { wallsEndingAt, armAt } from '@/core/plan/wallBodies';
import { lengthLabel } from '@/core/units/format';
import type { ChainDraft, ChainLeg } from '@/types/editor';
import type { Point } from '@/types/geometry';

import {
  centreLineTargets,
  gridStep,
  roundLength,
  SNAP_PX,
  snapDirection,
  snapPoint,
  snapRay,
  TOUCH_PX,
  withCorners,
} from './snap';
import type { Mark, Outcome, Tool, ToolContext } from './types';

/** A swipe that begins this near the chain's end goes on from it. */
const CONTINUE_PX = 30;
/** A typed wall that ends within this and a thickness of the start was meant to close the loop. */
const CLOSING_MM = 200;
const DEFAULT_BEND = 0.25;
const LEAST_BEND_PX = 10;

const chainOf = ({ draft }: ToolContext): ChainDraft | null => (draft?.kind === 'chain' ? draft : null);

const endOf = (chain: ChainDraft): Point => layOutChain(chain).corners[chain.legs.length];

/** A chain is over once it closes or lands on another wall. */
function isOpen({ closed, legs }: ChainDraft): boolean {
  const last = legs.at(-1);
  return !closed && (!last || last.typed || last.hold === 'nothing' || last.hold === 'guide');
}

function beginChain(at: Point, context: ToolContext): ChainDraft {
  const start = roundPoint(snapPoint(at, centreLineTargets(context.floor), context).point);
  return {
    kind: 'chain',
    base: context.floor.walls,
    start,
    thickness: context.settings.defaultWallMm,
    legs: [],
    closed: false,
  };
}

const withLastLeg = (chain: ChainDraft, change: Partial<ChainLeg>): ChainDraft => ({
  ...chain,
  legs: chain.legs.map((leg, i) => (i === chain.legs.length - 1 ? { ...leg, ...change } : leg)),
});

/** The last wall as the panel shows it. */
export function lastWallOf(chain: ChainDraft): { clear: number; heading: number; isArc: boolean } | null {
  const count = chain.legs.length;
  if (!count) return null;
  const { corners, clears } = layOutChain(chain);
  const heading = Math.round(headingOf(sub(corners[count], corners[count - 1])) * 10) / 10;
  return { clear: roundMm(clears[count - 1]), heading: heading % 360, isArc: chain.legs[count - 1].bend !== 0 };
}

function built(chain: ChainDraft, { floor }: ToolContext): Outcome {
  return {
    floor: { ...floor, walls: [...chain.base, ...chainWalls(chain, layOutChain(chain), floor.id)] },
    draft: chain,
    selection: null,
  };
}

/** An arc follows the swipe's furthest swerve. A straight swipe or a tap bows outwards. */
function bendOf(
  chain: ChainDraft,
  from: Point,
  to: Point,
  trail: readonly Point[],
  { options, mmPerPx }: ToolContext,
): number {
  if (!options.arc) return 0;
  const swerves = trail.map((point) => bulgeTowards(trail[0], trail[trail.length - 1], point));
  const swerve = lowest(swerves, (each) => -Math.abs(each)) ?? 0;
  if (Math.abs(swerve) < LEAST_BEND_PX * mmPerPx) return DEFAULT_BEND * layOutChain(chain).hand;
  const bend = clamp(swerve / Math.max(distance(from, to), 1), -2, 2);
  return Math.abs(Math.abs(bend) - 0.5) < 0.04 ? Math.sign(bend) / 2 : bend;
}

function extend(chain: ChainDraft, to: Point, trail: readonly Point[], wallId: string, context: ToolContext): Outcome {
  const { floor, mmPerPx, settings } = context;
  const from = endOf(chain);
  const previous = chain.legs.at(-1);
  const [joined] = wallsEndingAt(floor.walls, from);
  const square = joined && armAt(joined, samePoint(joined.start, from) ? 'start' : 'end').direction;
  const targets = withCorners(
    centreLineTargets(floor, ({ id }) => id === previous?.wallId),
    previous ? [chain.start] : [],
  );
  const snap = snapRay(from, to, targets, context, square);

  // A wall drawn nearly square to a corner is made square, where that moves its start only a little.
  const squared = snapDirection(from, snap.point, context, square);
  const isNearlySquare = Math.abs(dot(sub(snap.point, from), leftOf(squared))) <= 2 * SNAP_PX * mmPerPx;
  const leg: ChainLeg = {
    wallId,
    direction: snap.hold === 'corner' && isNearlySquare ? squared : snap.direction,
    end: snap.point,
    clear: null,
    typed: false,
    hold: snap.hold,
    bend: bendOf(chain, from, snap.point, trail, context),
  };
  let longer = {
    ...chain,
    legs: [...chain.legs, leg],
    closed: !!previous && snap.hold === 'corner' && samePoint(snap.point, chain.start),
  };
  if (snap.hold === 'nothing' && gridStep(context)) {
    longer = withLastLeg(longer, {
      clear: roundMm(roundLength(layOutChain(longer).clears[chain.legs.length], gridStep(context))),
    });
  }

  const last = lastWallOf(longer);
  const away = scale(leftOf(leg.direction), Math.sign(leg.bend) || (leftOf(leg.direction).y > 0.01 ? -1 : 1));
  const middle = curveMiddle({ start: from, end: snap.point, bulge: leg.bend * distance(from, snap.point) });
  // A short wall's middle is under the finger, so its figures stand behind its start.
  const isShort = distance(middle, to) < 3 * TOUCH_PX * mmPerPx;
  const text = last ? `${lengthLabel(last.clear, settings.units)} · ${Math.round(last.heading) % 360}°` : '';
  const at = advance(
    isShort ? advance(from, leg.direction, -TOUCH_PX * mmPerPx) : middle,
    away,
    chain.thickness / 2 + 8 * mmPerPx,
  );
  return {
    ...built(longer, context),
    marks: [...snap.marks, { kind: 'tag', at, away, text, tone: 'accent' }],
    focus: 'length',
  };
}

/** Gives the last wall a clear length. In a closed loop it takes the difference instead, and says so. */
export function typeLength(chain: ChainDraft, clear: number, context: ToolContext): Outcome {
  if (lastWallOf(chain)?.clear === clear && !isOpen(chain)) return { draft: chain };
  let typed = withLastLeg(chain, { clear, typed: true });
  const closes = chain.legs.length > 2 && distance(endOf(typed), chain.start) <= chain.thickness + CLOSING_MM;
  if (closes) typed = { ...withLastLeg(typed, { end: chain.start }), closed: true };
  if (!typed.closed) return built(typed, context);

  // An earlier wall that runs the other way, and that was not typed, can give the length.
  const last = chain.legs[chain.legs.length - 1];
  const spare = typed.legs.findIndex((leg) => !leg.typed && dot(leg.direction, last.direction) < -0.999);
  if (spare >= 0) {
    const { clears } = layOutChain(typed);
    const legs = typed.legs.map((leg, i) =>
      i < clears.length - 1 ? { ...leg, clear: clears[i], hold: 'nothing' as const } : leg,
    );
    legs[spare].clear = clears[spare] + clear - clears[clears.length - 1];
    typed = { ...typed, legs };
  }
  const actual = lastWallOf(typed)?.clear ?? clear;
  const [shown, off] = [actual, Math.abs(actual - clear)].map((mm) => lengthLabel(mm, context.settings.units));
  const notice =
    actual === clear
      ? undefined
      : `The last wall closes the room at ${shown}, ${off} ${actual > clear ? 'more' : 'less'} than typed`;
  return { ...built(typed, context), notice };
}

/** Turns the last wall about its start. It lets go of whatever its end held on to. */
export function typeAngle(chain: ChainDraft, degrees: number, context: ToolContext): Outcome {
  const last = lastWallOf(chain);
  if (!last || last.heading === degrees) return {};
  return built(
    { ...withLastLeg(chain, { direction: fromHeading(degrees), clear: last.clear, typed: true }), closed: false },
    context,
  );
}

export const wallTool: Tool = {
  tap(at, context) {
    const chain = chainOf(context);
    if (!chain || !isOpen(chain)) return { draft: beginChain(at, context), selection: null };
    if (distance(at, endOf(chain)) <= SNAP_PX * context.mmPerPx) return { draft: null };
    return extend(chain, at, [], newId(), context);
  },

  drag(from, context) {
    const current = chainOf(context);
    const continues = current && isOpen(current) && distance(from, endOf(current)) <= CONTINUE_PX * context.mmPerPx;
    const chain = continues ? current : beginChain(from, context);
    const wallId = newId();
    // A start that only the grid has moved must not change the swipe's angle.
    const isFree = !continues && snapPoint(from, centreLineTargets(context.floor), context).hold === 'nothing';
    return (to, trail) => {
      const aimed = isFree ? advance(chain.start, directionOf(from, to), distance(from, to)) : to;
      const caught = snapPoint(to, centreLineTargets(context.floor), context).hold === 'corner';
      if (distance(from, to) < SNAP_PX * context.mmPerPx) return {};
      return extend(chain, caught ? to : aimed, trail, wallId, context);
    };
  },

  marks(context): Mark[] {
    const chain = chainOf(context);
    return chain && isOpen(chain) ? [{ kind: 'handle', at: endOf(chain), shape: 'corner' }] : [];
  },
};
