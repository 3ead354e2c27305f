/** The openings that one walks through, and the floor on either side of them. */
import { boxOf, growBox } from '@/core/geometry/box';
import { changesBetween } from '@/core/plan/changes';
import { pointOnFace, SIDES, wallsById, wallsNear } from '@/core/plan/walls/bodies';
import { openingsByWall } from '@/core/plan/walls/openingShape';
import type { Box, Point } from '@/types/geometry';
import type { Floor, Opening, Wall } from '@/types/plan';

import { enclosedRoomAt, roomBox, roomHolds, type Outlined } from './shape';

const STEP_MM = 5;

export const isDoorway = ({ kind }: Opening): boolean => kind !== 'window';

/** A point just off each face of a wall, the left one first. */
export const stepsOff = (wall: Wall, along: number): Point[] =>
  SIDES.map((side) => pointOnFace(wall, along, side, STEP_MM));

export const hasDoorway = ({ walls, openings }: Floor, space: Outlined): boolean =>
  wallsNear(walls, growBox(roomBox(space), STEP_MM)).some((wall) =>
    openingsByWall(openings)
      .get(wall.id)
      ?.some(
        (opening) => isDoorway(opening) && stepsOff(wall, opening.offsetAlongWall).some((at) => roomHolds(space, at)),
      ),
  );

/** Where a new or moved doorway leads to floor that is no room yet, and so may make one of a void. */
export function reachOfDoorways(before: Floor, after: Floor): Box {
  const steps = changesBetween(before.openings, after.openings).added.flatMap((opening) => {
    const wall = isDoorway(opening) && wallsById(after.walls).get(opening.wallId);
    return wall ? stepsOff(wall, opening.offsetAlongWall) : [];
  });
  return boxOf(steps.filter((at) => !enclosedRoomAt(after, at)));
}
