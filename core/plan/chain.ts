/** Lays out a chain of walls so that each one's inside face has its clear length, whichever way the chain turns. */
import { DEFAULT_HUE } from '@/config/plan.config';
import { boxAround } from '@/core/geometry/box';
import { distanceTo, locate, meetLine, tangentAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import {
  add,
  advance,
  directionOf,
  distance,
  dot,
  intersectLines,
  leftOf,
  rotate,
  roundPoint,
  scale,
  sub,
  toDegrees,
  turnBetween,
} from '@/core/geometry/vector';
import type { ChainDraft, ChainLeg } from '@/types/editor';
import type { Point } from '@/types/geometry';
import type { Wall } from '@/types/plan';

import { armAt, MITRE_REACH, wallsNear } from './wallBodies';

const FULL_TURN = 2 * Math.PI;
/** A last wall that bends to close the loop changes its corners, and so its neighbours' lengths. This settles it. */
const PASSES = 3;

/** A wall leaving a corner. */
interface Spoke {
  direction: Point;
  half: number;
}

/** +1 where the inside lies to the right of travel. */
type Hand = 1 | -1;

const sweepOf = ({ bend }: ChainLeg): number => 4 * Math.atan(2 * bend);

/** A leg's direction as it leaves one of its ends. */
const leaving = (leg: ChainLeg, end: 'start' | 'end'): Point =>
  end === 'start'
    ? rotate(leg.direction, -toDegrees(sweepOf(leg)) / 2)
    : scale(rotate(leg.direction, toDegrees(sweepOf(leg)) / 2), -1);

function spokesAt(walls: readonly Wall[], point: Point): Spoke[] {
  return wallsNear(walls, boxAround(point, 1))
    .filter((wall) => distanceTo(wall, point) <= 1)
    .flatMap((wall) => {
      const tangent = tangentAlong(wall, locate(wall, point).along);
      const end = (['start', 'end'] as const).find((which) => distance(wall[which], point) <= 1);
      return (end ? [armAt(wall, end).direction] : [tangent, scale(tangent, -1)]).map((direction) => ({
        direction,
        half: wall.thickness / 2,
      }));
    });
}

/** How far from a corner the face on one hand of `own` begins. Negative where it reaches past the corner. */
function setback(own: Spoke, hand: number, others: Spoke[]): number {
  const angleTo = ({ direction }: Spoke): number =>
    (hand * turnBetween(own.direction, direction) + FULL_TURN) % FULL_TURN;
  const next = lowest(others, angleTo);
  if (!next || Math.abs(Math.sin(angleTo(next))) < 1e-3) return 0;
  const along = (next.half + own.half * Math.cos(angleTo(next))) / Math.sin(angleTo(next));
  const isBevelled = along < 0 && Math.hypot(along, own.half) > MITRE_REACH * 2 * Math.max(own.half, next.half);
  return isBevelled ? 0 : along;
}

function insideHand({ legs, base, start, thickness }: ChainDraft): Hand {
  const turns = legs.flatMap((leg, i) => [
    i ? turnBetween(scale(leaving(legs[i - 1], 'end'), -1), leaving(leg, 'start')) : 0,
    sweepOf(leg),
  ]);
  const total = turns.reduce((sum, turn) => sum + turn, 0);
  const turn = Math.abs(total) > 0.01 ? total : turns.find((each) => Math.abs(each) > 0.01);
  if (turn) return turn > 0 ? 1 : -1;
  const own = { direction: legs[0].direction, half: thickness / 2 };
  return setback(own, -1, spokesAt(base, start)) > setback(own, 1, spokesAt(base, start)) ? -1 : 1;
}

const isPinned = ({ hold, typed }: ChainLeg): boolean => !typed && (hold === 'corner' || hold === 'wall');

/** What each leg's inside face loses at its start and at its end, measured along its chord. */
function lossesOf(chain: ChainDraft, legs: ChainLeg[], hand: Hand): [number, number][] {
  const { base, closed, start } = chain;
  const half = chain.thickness / 2;
  const last = legs.length - 1;
  const spoke = (leg: ChainLeg, end: 'start' | 'end'): Spoke => ({ direction: leaving(leg, end), half });
  const loss = (own: Spoke, side: number, others: Spoke[], chord: Point): number =>
    dot(add(scale(own.direction, setback(own, side, others)), scale(leftOf(own.direction), -side * half)), chord);
  return legs.map((leg, i) => {
    const before = i
      ? [spoke(legs[i - 1], 'end')]
      : [...spokesAt(base, start), ...(closed ? [spoke(legs[last], 'end')] : [])];
    const held = isPinned(leg) || (closed && i === last) ? spokesAt(base, leg.end) : [];
    const after = i < last || closed ? [spoke(legs[(i + 1) % legs.length], 'start'), ...held] : held;
    return [
      loss(spoke(leg, 'start'), hand, before, leg.direction),
      loss(spoke(leg, 'end'), -hand, after, scale(leg.direction, -1)),
    ];
  });
}

/** Where a leg without a length of its own ends: on the wall that it was drawn to, or level with where it was drawn. */
function drawnEnd(leg: ChainLeg, from: Point, base: readonly Wall[]): Point {
  if (leg.hold === 'corner') return leg.end;
  const walls =
    leg.hold === 'wall' ? wallsNear(base, boxAround(leg.end, 1)).filter((wall) => distanceTo(wall, leg.end) <= 1) : [];
  const landing = lowest(
    walls.flatMap((wall) => meetLine(wall, from, leg.direction)),
    (point) => distance(point, leg.end),
  );
  return landing ?? advance(from, leg.direction, dot(sub(leg.end, from), leg.direction));
}

function cornersOf(chain: ChainDraft, losses: [number, number][]): Point[] {
  const { legs, closed, base } = chain;
  // Closing makes a corner of the free start. It gives way backwards, so that the rest stays where it was drawn.
  const givesWay = closed && legs[0].clear !== null && !spokesAt(base, chain.start).length;
  const corners = [givesWay ? advance(chain.start, legs[0].direction, -losses[0][0]) : chain.start];
  legs.forEach((leg, i) => {
    const closes = closed && i === legs.length - 1;
    const byLength =
      leg.clear === null ? null : advance(corners[i], leg.direction, leg.clear + losses[i][0] + losses[i][1]);
    const end = closes ? corners[0] : (byLength ?? drawnEnd(leg, corners[i], base));
    corners.push(end);
    // A wall tied to a corner keeps its direction if the wall before it has a length to spare.
    const before = legs[i - 1];
    if ((closes || (leg.hold === 'corner' && !leg.typed)) && before && !before.typed && !isPinned(before)) {
      const met =
        Math.abs(dot(before.direction, leg.direction)) < 0.97 &&
        intersectLines(corners[i - 1], before.direction, end, leg.direction);
      if (met && dot(sub(met, corners[i - 1]), before.direction) > 0) corners[i] = met;
    }
  });
  return corners;
}

interface ChainLayout {
  /** One more than the legs. */
  corners: Point[];
  /** Each leg's inside face, end to end. */
  clears: number[];
  hand: Hand;
}

export function layOutChain(chain: ChainDraft): ChainLayout {
  if (!chain.legs.length) return { corners: [chain.start], clears: [], hand: 1 };
  const hand = insideHand(chain);
  let losses = lossesOf(chain, chain.legs, hand);
  let corners = cornersOf(chain, losses);
  for (let pass = 1; pass < PASSES; pass++) {
    const placed = corners;
    losses = lossesOf(
      chain,
      chain.legs.map((leg, i) => ({ ...leg, direction: directionOf(placed[i], placed[i + 1]) })),
      hand,
    );
    corners = cornersOf(chain, losses);
  }
  const clears = losses.map(([atStart, atEnd], i) => distance(corners[i], corners[i + 1]) - atStart - atEnd);
  return { corners: roundedCorners(chain, corners), clears, hand };
}

/** Whole-millimetre corners. The end of a slanted wall with a set length takes the nearby point that keeps that length best. */
function roundedCorners({ legs, closed }: ChainDraft, exact: Point[]): Point[] {
  const corners = exact.map(roundPoint);
  legs.forEach(({ clear, direction }, i) => {
    const isSlanted = Math.abs(direction.x * direction.y) > 1e-6;
    if (clear === null || !isSlanted || (closed && i === legs.length - 1)) return;
    const length = distance(exact[i], exact[i + 1]);
    const nearby = [0, -1, 1].flatMap((x) => [0, -1, 1].map((y) => add(corners[i + 1], { x, y })));
    const miss = (point: Point): number =>
      Math.abs(distance(corners[i], point) - length) + distance(point, exact[i + 1]) / 5;
    corners[i + 1] = lowest(nearby, miss) ?? corners[i + 1];
  });
  return corners;
}

export function chainWalls(chain: ChainDraft, { corners }: ChainLayout, floorId: string): Wall[] {
  return chain.legs.map(({ wallId, bend }, i) => ({
    id: wallId,
    floorId,
    start: corners[i],
    end: corners[i + 1],
    bulge: bend * distance(corners[i], corners[i + 1]),
    thickness: chain.thickness,
    hue: DEFAULT_HUE,
  }));
}
