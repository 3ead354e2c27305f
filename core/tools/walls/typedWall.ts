/** The Wall tool's last wall, and what can be typed for it. Each figure lays the wall afresh, so a mistyped one leaves no trace. */
import { curveLength, line } from '@/core/geometry/curve';
import { dot, fromHeading, headingOf, rotate, roundMm, samePoint, sub } from '@/core/geometry/vector';
import { pickById } from '@/core/plan/changes';
import { CLOSING_MM, reaching } from '@/core/plan/edits/walls/chain/ends';
import { layWall, type Laid } from '@/core/plan/edits/walls/chain/layWall';
import { HOLDS_MM, sideBetween } from '@/core/plan/measured/figures';
import { isWallEdit } from '@/core/plan/proposal';
import { isRefusal, type Refusal } from '@/core/plan/refusal';
import { SIDES } from '@/core/plan/walls/bodies';
import { roomBeside } from '@/core/plan/walls/junctions';
import type { Outcome, ToolContext } from '@/core/tools/types';
import { lengthLabel } from '@/core/units/format';
import type { ChainDraft, WallSwipe } from '@/types/editor';
import type { Floor, Room } from '@/types/plan';
import type { Units } from '@/types/settings';

import { typedSide } from './selection';

/** A straight wall has no rise. A first wall's angle runs clockwise from level, and a later one's is that of its corner. */
interface LastWall {
  length: number;
  rise: number | null;
  angle: number;
}

const isJoined = ({ stop }: WallSwipe): boolean => stop === 'corner' || stop === 'wall';

const lengthOf = ({ face }: Pick<Laid, 'face'>): number => roundMm(curveLength(face));

/** The last wall as the panel shows it. */
export function lastWallOf({ last }: ChainDraft): LastWall | null {
  if (!last) return null;
  const { swipe, laid } = last;
  const reads = (typed: number | undefined, mm: number): number =>
    typed && Math.abs(typed - mm) <= HOLDS_MM ? typed : mm;
  const degrees = laid.turn === null ? headingOf(laid.direction) : 180 - Math.abs(laid.turn);
  return {
    length: reads(swipe.length, lengthOf(laid)),
    rise: laid.rise === null ? null : reads(swipe.rise, laid.rise),
    angle: (Math.round(degrees * 10) / 10) % 360,
  };
}

/** The room that the last wall has closed, so that it can be named at once. A partition makes two, and names neither. */
export function roomClosedBy({ last }: ChainDraft, floor: Floor): Room | null {
  const [wall] = last ? pickById(floor.walls, [last.swipe.id]) : [];
  if (!last || !wall) return null;
  const [inside, outside] = [1, -1].map((way) =>
    roomBeside(floor, wall, curveLength(wall) / 2, way * last.laid.inside),
  );
  return inside !== outside && (!outside || last.laid.turn !== null) ? inside : null;
}

/** The outcome of a laid wall. The chain is over once it is `joined` to another wall. */
export function built(
  base: Floor,
  swipe: WallSwipe,
  result: Laid,
  joined = isJoined(swipe),
): Outcome & { draft: ChainDraft } {
  const { floor, wallIds, losers: _, ...laid } = result;
  const isTraced = swipe.stop === 'guide' && !swipe.length;
  const beside = pickById(floor.walls, wallIds).flatMap((wall) =>
    SIDES.flatMap((side) => roomBeside(floor, wall, curveLength(wall) / 2, side)?.id ?? []),
  );
  return {
    floor,
    own: beside,
    selection: null,
    draft: {
      kind: 'chain',
      end: joined ? null : laid.end,
      tracedIds: isTraced ? [...swipe.tracedIds, swipe.id] : swipe.tracedIds,
      last: { base, swipe, laid },
    },
  };
}

const letGo = (swipe: WallSwipe): WallSwipe => ({ ...swipe, stop: 'nothing' });

const outcomeOf = (base: Floor, swipe: WallSwipe, laid: Laid | Refusal, joined?: boolean): Outcome =>
  isRefusal(laid) ? { floor: laid } : built(base, swipe, laid, joined);

/** A closing length that disagrees with the others is typed as any side of a room is, which may keep them all. */
function typedOnClosedRoom(base: Floor, swipe: WallSwipe, closed: Laid, length: number, units: Units): Outcome | null {
  const side = sideBetween(closed.floor, closed.face.start, closed.face.end);
  const typed = side && !closed.losers ? typedSide(closed.floor, { ...side, bulge: 0 }, length, units) : null;
  if (!typed?.floor || isRefusal(typed.floor) || swipe.bend) return null;
  const floor = isWallEdit(typed.floor) ? typed.floor.floor : typed.floor;
  const { a, b } = floor.measured[floor.measured.length - 1];
  const face = dot(sub(b, a), swipe.direction) > 0 ? line(a, b) : line(b, a);
  return { ...typed, ...built(base, swipe, { ...closed, floor, face }, true) };
}

/**
 * Lays a swipe with its typed figures. Where standing rooms hold both its ends, it takes the difference and says so.
 * The draft keeps `swipe` as it was drawn, though it is laid as `now`.
 */
function layTyped(base: Floor, swipe: WallSwipe, units: Units, now = swipe): Outcome {
  const { length, ...untyped } = now;
  const drawn = layWall(base, { ...untyped, rise: undefined });
  if (!length || isRefusal(drawn)) return outcomeOf(base, swipe, layWall(base, now), isJoined(now));
  const tied = isJoined(now) ? now : reaching(base, now, drawn, length);
  const typed = layWall(base, tied);
  if (!isJoined(tied) || (!isRefusal(typed) && !typed.losers)) return outcomeOf(base, swipe, typed, isJoined(tied));

  const rough = layWall(base, { ...tied, length: undefined });
  if (isRefusal(rough)) return { floor: rough };
  if (!isRefusal(typed) && Math.abs(lengthOf(typed) - length) <= HOLDS_MM)
    return typedOnClosedRoom(base, swipe, rough, length, units) ?? built(base, swipe, typed, true);
  const more = lengthOf(rough) - length;
  // A single wall that is typed well short of the far side is a stub.
  if (isJoined(now) && rough.turn === null && more > CLOSING_MM) return layTyped(base, swipe, units, letGo(swipe));
  const [shown, off] = [lengthOf(rough), Math.abs(more)].map((mm) => lengthLabel(mm, units));
  return {
    ...built(base, swipe, rough, true),
    notice: `The last wall meets another at ${shown}, ${off} ${more > 0 ? 'more' : 'less'} than typed`,
  };
}

/** Gives the last wall's measured face a length, or an arc's its span. */
export const typeLength = ({ last }: ChainDraft, length: number, { options, settings }: ToolContext): Outcome =>
  last ? layTyped(last.base, { ...last.swipe, length, isOutside: options.measureOutside }, settings.units) : {};

/** Gives the last wall's measured face a rise. Its corners stay where they are. */
export const typeRise = ({ last }: ChainDraft, rise: number, { settings }: ToolContext): Outcome =>
  last ? layTyped(last.base, { ...last.swipe, rise }, settings.units) : {};

/**
 * Turns the last wall about its start. A corner goes on turning the way that it was drawn, so 92° and 268° are the
 * same. The wall lets go of whatever its end held on to, unless that can follow.
 */
export function typeAngle(chain: ChainDraft, degrees: number, { settings }: ToolContext): Outcome {
  const [{ last }, shown] = [chain, lastWallOf(chain)];
  if (!last || !shown || shown.angle === degrees) return {};
  const { base, swipe, laid } = last;
  const { turn, inside } = laid;
  const way = turn !== null && Math.abs(turn) > 0.1 ? Math.sign(turn) : -inside;
  const direction =
    turn === null ? fromHeading(degrees) : rotate(laid.direction, way * Math.abs(180 - Math.abs(degrees)) - turn);
  const turned = { ...swipe, direction, isAimed: true };
  const joined = swipe.stop === 'corner' ? layWall(base, turned) : null;
  const follows = joined && !isRefusal(joined) && !joined.losers && samePoint(joined.direction, direction);
  if (follows) return built(base, turned, joined);
  const free = { ...letGo(turned), shown: shown.length };
  return swipe.length && !isJoined(swipe)
    ? layTyped(base, free, settings.units)
    : outcomeOf(base, free, layWall(base, free));
}
