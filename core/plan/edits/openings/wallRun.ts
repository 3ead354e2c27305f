/** Walls that carry straight on are one run for an opening. It is placed on the run, then stored on a single wall. */
import { OPENING_END_MARGIN } from '@/config/limits.config';
import { locate } from '@/core/geometry/curve';
import { memoByPair } from '@/core/geometry/memo';
import { changesBetween, updateById } from '@/core/plan/changes';
import { joinWalls } from '@/core/plan/edits/walls/splitJoin';
import type { Refusal } from '@/core/plan/refusal';
import { wallsById } from '@/core/plan/walls/bodies';
import { jambsOf } from '@/core/plan/walls/openingShape';
import type { Floor, Opening, Wall } from '@/types/plan';

import { apart, misfitOf, type Gap } from './fitOpenings';
import { rehang } from './hanging';

export interface WallRun {
  /** The floor as it would be with the run joined into `wall`. */
  floor: Floor;
  wall: Wall;
  /** The floor as it is, and the walls that the run is made of there. */
  stored: Floor;
  parts: Wall[];
}

/** The run has the id and the direction of the wall that it was asked for. */
export const runThrough = memoByPair((stored: Floor, wall: Wall): WallRun => {
  const floor = joinWalls(stored, wall);
  if (floor === stored) return { floor, wall, stored, parts: [wall] };
  const { added, removed } = changesBetween(stored.walls, floor.walls);
  return { floor, wall: added[0], stored, parts: removed };
});

/** The floor with an opening in place of its earlier self, or else added. */
export const withOpening = (floor: Floor, opening: Opening): Floor => ({
  ...floor,
  openings: floor.openings.some(({ id }) => id === opening.id)
    ? updateById(floor.openings, [opening.id], () => opening)
    : [...floor.openings, opening],
});

/** Stores an opening that was placed on a run. The walls that it overlaps are joined, and no others. */
export function hungOn({ floor, wall, stored, parts }: WallRun, opening: Opening): Floor | Refusal {
  if (parts.length === 1) return withOpening(stored, opening);
  const misfit = misfitOf(floor, wall, opening);
  if (misfit) return misfit;
  const stretchOf = ({ start, end }: Wall): Gap => {
    const alongs = [start, end].map((point) => locate(wall, point).along);
    return [Math.min(...alongs), Math.max(...alongs)];
  };
  const overlapped = parts.filter((part) => apart(stretchOf(part), jambsOf(opening)) < OPENING_END_MARGIN - 0.5);
  const first = overlapped.find(({ id }) => id === wall.id) ?? overlapped[0];
  const joined = joinWalls(
    stored,
    first,
    overlapped.map(({ id }) => id),
  );
  return withOpening(joined, rehang(opening, wall, wallsById(joined.walls).get(first.id) ?? first));
}
