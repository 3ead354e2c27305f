/** The floor that each door, window and opening claims, on both sides of its wall. */
import { FIRST_STEPS } from '@/config/plan.config';
import { boxOf } from '@/core/geometry/box';
import { partAhead, spanAlong, type Convex } from '@/core/geometry/convex';
import { memoByPair } from '@/core/geometry/memo';
import { spatialSearch } from '@/core/geometry/spatial';
import { advance, directionOf, scale } from '@/core/geometry/vector';
import { wallsById } from '@/core/plan/walls/bodies';
import { swingsOf, threshold } from '@/core/plan/walls/openingShape';
import type { Box, Point } from '@/types/geometry';
import type { Floor, Opening, Wall } from '@/types/plan';

/** The way through a doorway reaches this far from each face. */
export const APPROACH_MM = 600;
export const STEPS_MM = FIRST_STEPS.count * FIRST_STEPS.going;

/** An opening's jambs on one face of its wall, and the direction away from that face. */
export type Mouth = ReturnType<typeof threshold>;

export interface Threshold {
  wall: Wall;
  opening: Opening;
  /** The side that it opens to, then the other. */
  mouths: [Mouth, Mouth];
  swings: Convex[];
  /** The hole in the wall. */
  hole: Convex;
  /** Holds all that it claims. */
  box: Box;
}

const thresholdOf = memoByPair((wall: Wall, opening: Opening): Threshold => {
  const near = threshold(wall, opening);
  const far = threshold(wall, { ...opening, side: opening.side === 'left' ? 'right' : 'left' });
  const swings = swingsOf(wall, opening);
  const reach = opening.kind === 'stairs' ? STEPS_MM : APPROACH_MM;
  const claimed = [near, far].flatMap(({ first, second, outward }) =>
    [first, second].map((jamb) => advance(jamb, outward, reach)),
  );
  const hole = [near.first, near.second, far.second, far.first];
  return { wall, opening, mouths: [near, far], swings, hole, box: boxOf([...claimed, ...swings.flat()]) };
});

export const allThresholds = memoByPair((openings: readonly Opening[], walls: readonly Wall[]): Threshold[] =>
  openings.flatMap((opening) => {
    const wall = wallsById(walls).get(opening.wallId);
    return wall ? thresholdOf(wall, opening) : [];
  }),
);

const search = spatialSearch<Threshold>(({ box }) => box);

export const thresholdsNear = ({ openings, walls }: Floor, box: Box): Threshold[] =>
  search(allThresholds(openings, walls), box);

/** The stretches between the jambs that these shapes stand in front of, from `near` to `far` off the face. In order. */
export function stretchesBefore(mouth: Mouth, rings: readonly Convex[], near: number, far: number): [number, number][] {
  const { first, second, outward } = mouth;
  const along = directionOf(first, second);
  const [origin] = spanAlong([first], along);
  const bounds: [Point, Point][] = [
    [advance(first, outward, near), outward],
    [advance(first, outward, far), scale(outward, -1)],
    [first, along],
    [second, scale(along, -1)],
  ];
  return rings
    .map((ring) => bounds.reduce((part, [from, direction]) => partAhead(part, from, direction), ring))
    .filter((part) => part.length)
    .map((part): [number, number] => {
      const [low, high] = spanAlong(part, along);
      return [low - origin, high - origin];
    })
    .sort((a, b) => a[0] - b[0]);
}

/** The length that stretches cover together, and the widest lane that they leave in a width. */
export function coverOf(stretches: readonly [number, number][], width: number): { covered: number; lane: number } {
  let [reached, free, lane] = [0, 0, 0];
  for (const [low, high] of [...stretches, [width, width]]) {
    free += Math.max(0, low - reached);
    lane = Math.max(lane, low - reached);
    reached = Math.max(reached, high);
  }
  return { covered: Math.round(width - free), lane: Math.round(lane) };
}
