/** Will it get in? The best way from an outside door to the room that a piece stands in. */
import { isMark } from '@/core/furniture/catalog/marks';
import { isFlat, standingOf } from '@/core/furniture/fit/elevation';
import { roomOf } from '@/core/furniture/footprint';
import { memoByIdentity, memoByPair } from '@/core/geometry/memo';
import { ceilingOf } from '@/core/plan/heights';
import type { Floor, FurnitureItem, Opening, Room } from '@/types/plan';

import { carriesOf } from './carrying';
import { crossingsOf, widestRoute, type Crossing } from './routes';
import { carriedSize, spareIn, tryRoute, type Trial } from './trial';

const MOST_ROUTES = 6;
/** A door that passes but leads to a snag ranks below any that passes freely, and above any that is too small. */
const SNAGGED = -0.5;

export type WayIn =
  | { kind: 'noOutsideDoor' }
  | { kind: 'noDoorways'; room: Room }
  /** An upper floor has no outside door, so its way begins at a Stairs opening. */
  | ({ kind: 'fromOutside' | 'fromStairs' } & Trial);

const STARTS = {
  fromOutside: ({ from, opening }: Crossing): boolean => !from.room && opening.kind !== 'stairs',
  fromStairs: ({ opening }: Crossing): boolean => opening.kind === 'stairs',
};

const startIn = memoByIdentity((crossings: Map<Room, Crossing[]>): keyof typeof STARTS | null => {
  const all = [...crossings.values()].flat();
  return (['fromOutside', 'fromStairs'] as const).find((kind) => all.some(STARTS[kind])) ?? null;
});

/** Rugs and curtains roll up, and a staircase is built where it stands. */
export function isCarriedIn(piece: FurnitureItem): boolean {
  const { builtIn, dressesOpenings } = standingOf(piece);
  return !isMark(piece) && !isFlat(piece) && !builtIn && !dressesOpenings;
}

type Attempt = ReturnType<typeof tryRoute>;

/** The widest route without a snag, or else the widest. */
function bestRoute(floor: Floor, piece: FurnitureItem, goal: Room, kind: keyof typeof STARTS): Attempt | null {
  const carries = carriesOf(carriedSize(piece));
  const snagged = new Set<Opening>();
  const spareOf = memoByIdentity((opening: Opening) =>
    Math.max(...carries.map((each) => spareIn(floor, opening, each))),
  );
  const scoreOf = (opening: Opening): number => (snagged.has(opening) ? SNAGGED : spareOf(opening));
  let first: Attempt | null = null;
  while (snagged.size < MOST_ROUTES) {
    const route = widestRoute(floor, { goal, isStart: STARTS[kind], scoreOf });
    if (!route || route.some(({ opening }) => snagged.has(opening))) break;
    const attempt = tryRoute(floor, piece, route);
    const { tightest, snag } = attempt(piece);
    first ??= attempt;
    if (tightest.spare < 0) break;
    if (!snag) return attempt;
    snagged.add(snag.opening);
  }
  return first;
}

/** The last search, which holds while a piece is dragged about one room. */
let last: { question: unknown[]; attempt: Attempt | null } = { question: [], attempt: null };

/** Null where the question doesn't arise: the piece is in no walled room, or is not carried. */
export const wayInOf = memoByPair((floor: Floor, piece: FurnitureItem): WayIn | null => {
  const goal = isCarriedIn(piece) ? roomOf(floor, piece) : undefined;
  if (goal?.kind !== 'enclosed') return null;
  const kind = startIn(crossingsOf(floor));
  if (!kind) return { kind: 'noOutsideDoor' };
  const { width, depth, height } = carriedSize(piece);
  const question = [crossingsOf(floor), goal, ceilingOf(floor), piece.id, piece.packed, width, depth, height];
  if (question.some((part, i) => part !== last.question[i]))
    last = { question, attempt: bestRoute(floor, piece, goal, kind) };
  return last.attempt ? { kind, ...last.attempt(piece) } : { kind: 'noDoorways', room: goal };
});
