/** The Wall tool: one swipe is one wall, swipes and taps chain, and the last wall's size can be typed. */

import { bulgeTowards, curveMiddle, meetLine } from '@/core/geometry/curve';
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
import { isPinned, layOutChain, withChain } from '@/core/plan/edits/walls/chain';
import {
  chainFrom,
  closedUp,
  endedAtCorner,
  endOf,
  isAsTyped,
  isOpen,
  lastClearOf,
  lastFaceOf,
  letGo,
  withLastLeg,
} from '@/core/plan/edits/walls/chainEnds';
import { withLength } from '@/core/plan/edits/walls/chainLength';
import { newId } from '@/core/plan/ids';
import { armAt, wallsById, wallsEndingAt } from '@/core/plan/walls/bodies';
import { wallsThrough } from '@/core/plan/walls/insideFaces';
import { nearerEnd } from '@/core/plan/walls/junctions';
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
} from '@/core/tools/snap';
import type { Mark, Outcome, Tool, ToolContext } from '@/core/tools/types';
import { lengthLabel } from '@/core/units/format';
import type { ChainDraft, ChainLeg } from '@/types/editor';
import type { Point } from '@/types/geometry';

/** A swipe that begins this near the chain's end goes on from it. */
const CONTINUE_PX = 30;
/** Feet, inches and slanted walls are kept in whole millimetres, so lengths that agree can add up this far apart. */
const ROUNDING_MM = 2;
const DEFAULT_BEND = 0.25;
const LEAST_BEND_PX = 10;

const chainOf = ({ draft }: ToolContext): ChainDraft | null => (draft?.kind === 'chain' ? draft : null);

const beginChain = (at: Point, context: ToolContext): ChainDraft =>
  chainFrom(context.floor, roundPoint(snapPoint(at, centreLineTargets(context.floor), context).point));

/** The last wall as the panel shows it. A straight wall has no rise. */
export function lastWallOf(chain: ChainDraft): { clear: number; heading: number; rise: number | null } | null {
  const leg = chain.legs.at(-1);
  if (!leg || leg.standing) return null;
  const { start, end, bulge } = lastFaceOf(chain);
  const heading = Math.round(headingOf(sub(end, start)) * 10) / 10;
  return {
    clear: roundMm(distance(start, end)),
    heading: heading % 360,
    rise: leg.bend ? roundMm(Math.abs(bulge)) : null,
  };
}

const built = (chain: ChainDraft, { floor }: ToolContext, asDrawn?: ChainDraft): Outcome => ({
  floor: withChain(floor, chain),
  draft: { ...chain, asDrawn },
  selection: null,
});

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
  const joined = layOutChain(chain).walls.at(-1) ?? wallsEndingAt(floor.walls, from).at(0);
  const square = joined && armAt(joined, samePoint(joined.start, from) ? 'start' : 'end').direction;
  const first = previous && wallsById(floor.walls).get(chain.legs[0].wallId);
  const start = first && first[nearerEnd(first, chain.start)];
  const targets = withCorners(
    centreLineTargets(floor, ({ id }) => id === previous?.wallId),
    start ? [start] : [],
  );
  const snap = snapRay(from, to, targets, context, square);

  // A wall drawn nearly square to a corner is made square, where that moves its start only a little.
  const squared = snapDirection(from, snap.point, context, square);
  const isNearlySquare = Math.abs(dot(sub(snap.point, from), leftOf(squared))) <= 2 * SNAP_PX * mmPerPx;
  const leg: ChainLeg = {
    wallId,
    thickness: settings.defaultWallMm,
    direction: snap.hold === 'corner' && isNearlySquare ? squared : snap.direction,
    end: snap.point,
    clear: null,
    typed: false,
    hold: snap.hold,
    hostId:
      snap.hold === 'wall'
        ? wallsThrough(floor.walls, snap.point).find((wall) => meetLine(wall, from, snap.direction).length)?.id
        : undefined,
    bend: bendOf(chain, from, snap.point, trail, context),
  };
  let longer = { ...chain, legs: [...chain.legs, leg] };
  if (snap.hold === 'corner') {
    longer = start && samePoint(snap.point, start) ? closedUp(longer) : endedAtCorner(longer, snap.point);
  } else if (snap.hold === 'nothing' && gridStep(context)) {
    longer = withLastLeg(longer, { clear: roundMm(roundLength(lastClearOf(longer), gridStep(context))) });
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
    leg.thickness / 2 + 8 * mmPerPx,
  );
  return {
    ...built(longer, context),
    marks: [...snap.marks, { kind: 'tag', at, away, text, tone: 'accent' }],
    focus: 'length',
  };
}

/** Gives the last wall a clear length. Where its end is held and nothing gives way, it takes the difference and says so. */
export function typeLength(chain: ChainDraft, clear: number, context: ToolContext): Outcome {
  const asDrawn = chain.asDrawn ?? chain;
  const typed = withLength(asDrawn, clear);
  const actual = roundMm(lastClearOf(typed));
  const outcome = built(typed, context, asDrawn);
  if (Math.abs(actual - clear) <= ROUNDING_MM) return outcome;
  const [shown, off] = [actual, Math.abs(actual - clear)].map((mm) => lengthLabel(mm, context.settings.units));
  const ending = typed.closed ? 'closes the room' : 'meets another';
  return {
    ...outcome,
    notice: `The last wall ${ending} at ${shown}, ${off} ${actual > clear ? 'more' : 'less'} than typed`,
  };
}

/** Gives the last wall's inside face a rise. Its corners stay where they are. */
export function typeRise(chain: ChainDraft, rise: number, context: ToolContext): Outcome {
  const bend = (Math.sign(chain.legs[chain.legs.length - 1].bend) * rise) / lastClearOf(chain);
  return built(
    withLastLeg(chain, { rise, bend }),
    context,
    chain.asDrawn && withLastLeg(chain.asDrawn, { rise, bend }),
  );
}

/** Turns the last wall about its start. It lets go of whatever its end held on to, unless that can follow. */
export function typeAngle(chain: ChainDraft, degrees: number, context: ToolContext): Outcome {
  const last = lastWallOf(chain);
  if (!last || last.heading === degrees) return {};
  const turned = withLastLeg(chain, { direction: fromHeading(degrees), clear: last.clear, typed: true });
  return built(isAsTyped(turned) ? turned : letGo(turned), context);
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
    // A start that only the grid or a guide has moved must not change the swipe's angle.
    const isFree = !continues && !isPinned(snapPoint(from, centreLineTargets(context.floor), context));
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
