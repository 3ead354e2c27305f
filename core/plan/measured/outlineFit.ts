/** Finds the outline that a room's figures describe. Its sides keep their directions wherever the figures allow. */
import { between, Equations, plus, projected, unknown, type Linear, type LinearPoint } from '@/core/geometry/linear';
import { crossesItself, edgesOf, shoelace, toVertices } from '@/core/geometry/polygon';
import { add, directionOf, distance, dot, leftOf, sub } from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';

/** Two of an outline's corners, by index, and their distance. */
export interface Tie {
  from: number;
  to: number;
  mm: number;
}

export interface Survey {
  /** Most important first. */
  ties: readonly Tie[];
  /** The sides, by the index of their first corner, most important first. Those at the end turn first. */
  steady: readonly number[];
  /** The corner that stays. Those furthest from it move first. */
  anchor: number;
  /** A side that must take a new direction. */
  turned?: { side: number; direction: Point };
}

const ROUNDS = 8;
/** A side that would have to swing far to keep another's direction keeps its own instead. */
const LEAST_PULL = 0.2;

function closer(
  corners: readonly Point[],
  directions: readonly Point[],
  { ties, steady, anchor, turned }: Survey,
): Point[] {
  const moves = corners.map((_, i): LinearPoint => ({ x: unknown(2 * i), y: unknown(2 * i + 1) }));
  const reach = (from: number, to: number, along: Point): Linear =>
    plus(projected(between(moves[from], moves[to]), along), dot(sub(corners[to], corners[from]), along));
  const runsAlong = (side: number, direction: Point): Linear =>
    reach(side, (side + 1) % corners.length, leftOf(direction));
  const nearFirst = corners
    .map((_, i) => i)
    .sort((a, b) => distance(corners[a], corners[anchor]) - distance(corners[b], corners[anchor]));
  const answer = new Equations(LEAST_PULL);
  const wishes = [
    ...(turned ? [runsAlong(turned.side, turned.direction)] : []),
    ...ties.map(({ from, to, mm }) => plus(reach(from, to, directionOf(corners[from], corners[to])), -mm)),
    ...steady.map((side) => runsAlong(side, directions[side])),
    ...nearFirst.flatMap((i) => [moves[i].x, moves[i].y]),
  ];
  for (const wish of wishes) answer.grant([wish]);
  return corners.map((corner, i) => add(corner, answer.pointOf(moves[i])));
}

/** The corners that meet the first tie and as many of the others as can be met. Null where that is no room. */
export function fitOutline(polygon: readonly Point[], survey: Survey): Point[] | null {
  const directions = edgesOf(toVertices(polygon)).map(({ start, end }) => directionOf(start, end));
  let corners = [...polygon];
  for (let round = 0; round < ROUNDS; round++) corners = closer(corners, directions, survey);
  const isMet = survey.ties
    .slice(0, 1)
    .every(({ from, to, mm }) => Math.abs(distance(corners[from], corners[to]) - mm) < 0.5);
  const isForwards = edgesOf(toVertices(corners)).every(
    ({ start, end }, i) => dot(sub(end, start), directions[i]) >= 1,
  );
  return isMet && isForwards && shoelace(corners) > 0 && !crossesItself(corners) ? corners : null;
}
