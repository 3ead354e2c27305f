/** Which side of walls that follow one another is the inside, and where their faces on that side meet. */
import { boxAround } from '@/core/geometry/box';
import {
  bulgeTowards,
  curveLength,
  distanceTo,
  locate,
  pointAlong,
  reversed,
  tangentAlong,
} from '@/core/geometry/curve';
import { meetCurves } from '@/core/geometry/meet';
import { lowest } from '@/core/geometry/spatial';
import { advance, distance, roundPoint, turnBetween } from '@/core/geometry/vector';
import type { Hand } from '@/types/editor';
import type { Curve, Point } from '@/types/geometry';
import type { Wall } from '@/types/plan';

import { MITRE_REACH, wallsNear } from './bodies';
import { tangentAt } from './junctions';

const FULL_TURN = 2 * Math.PI;
const LEAST_TURN = 0.01;

export const turnedRound = (wall: Wall): Wall => ({
  ...wall,
  ...reversed(wall),
  ...(wall.taper && { taper: -wall.taper }),
});

/** The walls whose centre lines pass through a point. */
export const wallsThrough = (walls: readonly Wall[], point: Point): Wall[] =>
  wallsNear(walls, boxAround(point, 1)).filter((wall) => distanceTo(wall, point) <= 1);

/** Where the face on one hand of a wall begins, among the other walls at its start. */
function faceStart(wall: Wall, hand: number, others: Wall[]): Point {
  const [half, direction] = [wall.thickness / 2, tangentAlong(wall, 0)];
  const square = pointAlong(wall, 0, -hand * half);
  const leaving = others
    .flatMap((other) => [other, turnedRound(other)])
    .filter(({ end }) => distance(end, wall.start) > 1);
  const angleTo = (other: Wall): number =>
    (hand * turnBetween(direction, tangentAt(other, wall.start)) + FULL_TURN) % FULL_TURN;
  const next = lowest(leaving, angleTo);
  if (!next) return square;
  const [sine, cosine, nextHalf] = [Math.sin(angleTo(next)), Math.cos(angleTo(next)), next.thickness / 2];
  if (Math.abs(sine) < 1e-3) return square;

  const [along, alongNext] = [(nextHalf + half * cosine) / sine, (half + nextHalf * cosine) / sine];
  // At a slight turn between unequal walls the faces miss each other, and the thinner runs into the other's square end.
  if (along * alongNext < 0) {
    if (sine < 0 || along < 0) return square;
    if (leaving.length === 1) return advance(square, direction, (-half * sine) / cosine);
  }
  const isBevelled = along < 0 && Math.hypot(along, half) > MITRE_REACH * 2 * Math.max(half, nextHalf);
  if (isBevelled) return square;
  const mitre = advance(square, direction, along);
  // Outside a corner, faces run straight on to the mitre's tip. Inside, they meet as they curve.
  return (along > 0 && meetCurves(wall, -hand * half, next, hand * nextHalf, mitre)) || mitre;
}

/** One face of a wall from corner to corner, in the wall's direction and in whole millimetres, as a room would have it. */
export function faceOnHand(wall: Wall, hand: Hand, wallsAt: (corner: Point) => Wall[]): Curve {
  const others = (corner: Point): Wall[] => wallsAt(corner).filter(({ id }) => id !== wall.id);
  const start = roundPoint(faceStart(wall, hand, others(wall.start)));
  const end = roundPoint(faceStart(turnedRound(wall), -hand, others(wall.end)));
  const middle = (locate(wall, start).along + locate(wall, end).along) / 2;
  const bulge = wall.bulge && bulgeTowards(start, end, pointAlong(wall, middle, (-hand * wall.thickness) / 2));
  return { start, end, bulge };
}

/** The side that a path turns to on the whole, or else first. Null where it runs straight. */
export function turningHand(path: readonly Curve[]): Hand | null {
  const turns = path.flatMap((curve, i) => [
    i ? turnBetween(tangentAlong(path[i - 1], curveLength(path[i - 1])), tangentAlong(curve, 0)) : 0,
    4 * Math.atan2(2 * curve.bulge, distance(curve.start, curve.end)),
  ]);
  const total = turns.reduce((sum, turn) => sum + turn, 0);
  const turn = [total, ...turns].find((each) => Math.abs(each) > LEAST_TURN);
  return turn ? (turn > 0 ? 1 : -1) : null;
}

/** The inside of straight walls is the side that their corners shorten more. */
export function shorterHand(walls: readonly Wall[], wallsAt: (corner: Point) => Wall[]): Hand {
  const lengthOn = (hand: Hand): number =>
    walls.reduce((sum, wall) => sum + curveLength(faceOnHand(wall, hand, wallsAt)), 0);
  return lengthOn(-1) < lengthOn(1) - 2 ? -1 : 1;
}
