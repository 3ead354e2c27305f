/** How a chain begins and ends. At a free wall end it takes up the walls there, so that they keep their lengths. */
import { distance, dot, leftOf, samePoint, sub } from '@/core/geometry/vector';
import { backwards, runFromFreeEnd, takeUp } from '@/core/plan/walls/looseRuns';
import type { ChainDraft, ChainLeg } from '@/types/editor';
import type { Curve, Point } from '@/types/geometry';
import type { Floor } from '@/types/plan';

import { isInChain, isPinned, layOutChain, wholeStep } from './chain';

export function chainFrom(base: Floor, point: Point): ChainDraft {
  const run = backwards(runFromFreeEnd(base, point));
  const { start, legs } = run.length ? takeUp(base, run) : { start: point, legs: [] };
  return { kind: 'chain', base, start, legs, onward: [], closed: false };
}

export const endOf = (chain: ChainDraft): Point => layOutChain(chain).corners[chain.legs.length];

export const lastFaceOf = (chain: ChainDraft): Curve => layOutChain(chain).faces[chain.legs.length - 1];

export const lastClearOf = (chain: ChainDraft): number => distance(lastFaceOf(chain).start, lastFaceOf(chain).end);

/** Whether the last wall has the length and direction that it was given. */
export function isAsTyped(chain: ChainDraft): boolean {
  const [{ direction, clear }, { start, end }] = [chain.legs[chain.legs.length - 1], lastFaceOf(chain)];
  return clear !== null && samePoint(sub(end, start), wholeStep(direction, clear));
}

/** A chain is over once it closes or lands on another wall. */
export const isOpen = ({ legs }: ChainDraft): boolean => !legs.some(isPinned);

export const withLeg = (chain: ChainDraft, index: number, change: Partial<ChainLeg>): ChainDraft => ({
  ...chain,
  legs: chain.legs.map((leg, i) => (i === index ? { ...leg, ...change } : leg)),
});

export const withLastLeg = (chain: ChainDraft, change: Partial<ChainLeg>): ChainDraft =>
  withLeg(chain, chain.legs.length - 1, change);

export const closedUp = (chain: ChainDraft): ChainDraft => ({
  ...withLastLeg(chain, { hold: 'corner', end: chain.start }),
  closed: true,
});

export const letGo = (chain: ChainDraft): ChainDraft => ({
  ...withLastLeg(chain, { hold: 'nothing', hostId: undefined }),
  onward: [],
  closed: false,
});

/** Ties the last wall to the end of another. */
export function endedAtCorner(chain: ChainDraft, corner: Point): ChainDraft {
  const ended = withLastLeg(chain, { hold: 'corner', end: corner });
  const run = runFromFreeEnd(chain.base, corner).filter((wall) => !isInChain(chain, wall));
  if (run.length) return { ...ended, onward: takeUp(chain.base, run).legs };

  // A standing end that is exactly level with the corner was drawn to a guide. Lengthening it would skew the new wall.
  const [before, last] = [chain.legs.at(-2), chain.legs[chain.legs.length - 1]];
  const isLevel =
    before?.standing &&
    Math.abs(dot(sub(corner, before.end), leftOf(last.direction))) < 1 &&
    Math.abs(dot(before.direction, last.direction)) < 0.01;
  return isLevel ? withLeg(ended, chain.legs.length - 2, { typed: false }) : ended;
}
