/** The walls round a floor's living area, for the floor above to start from. */
import { growBox } from '@/core/geometry/box';
import { curveLength, locate, partOf, pointAlong } from '@/core/geometry/curve';
import { meetCurves } from '@/core/geometry/meet';
import { encloses } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { distance, roundPoint, samePoint } from '@/core/geometry/vector';
import { newId } from '@/core/plan/ids';
import { wallBox, wallsNear } from '@/core/plan/walls/bodies';
import type { Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { stepsOff } from './doorways';
import { footprintOf } from './grossAreas';

/** Where along a wall the others that touch it meet its centre line, with its two ends, in order. */
function junctionsAlong(walls: readonly Wall[], wall: Wall): number[] {
  const length = curveLength(wall);
  const met = wallsNear(walls, growBox(wallBox(wall), 2))
    .filter((other) => other !== wall)
    .flatMap((other) => [other.start, other.end].flatMap((end) => meetCurves(wall, 0, other, 0, end) ?? []))
    .map((point) => Math.round(locate(wall, point).along))
    .filter((along) => along > 1 && along < length - 1);
  return [...new Set([0, length, ...met])].sort((a, b) => a - b);
}

/** An end that stopped on another wall's face goes on to that wall's end, so that the two make a whole corner. */
function joinedUp(walls: Wall[]): Wall[] {
  const corner = (wall: Wall, end: Point): Point => {
    const near = wallsNear(walls, growBox(wallBox(wall), 2)).filter((other) => other !== wall);
    if (near.some((other) => samePoint(other.start, end) || samePoint(other.end, end))) return end;
    const met = near.flatMap((other) => {
      const point = meetCurves(wall, 0, other, 0, end);
      const reach = Math.max(wall.thickness, other.thickness);
      return point &&
        [other.start, other.end].some((its) => distance(its, point) <= reach) &&
        distance(end, point) <= reach
        ? [point]
        : [];
    });
    return roundPoint(lowest(met, (point) => distance(point, end)) ?? end);
  };
  return walls.map((wall) => ({ ...wall, start: corner(wall, wall.start), end: corner(wall, wall.end) }));
}

/** Copies, for another floor, of the stretches of wall that have the house on one side only. A garage's are left behind. */
export function outerWalls(below: Floor, floorId: string): Wall[] {
  const { outside } = footprintOf(below, ['living', 'unfinished']);
  const isBuilt = (point: Point): boolean => outside.filter((ring) => encloses(ring, point)).length % 2 === 1;
  const stretches = below.walls.flatMap((wall) => {
    if (wall.isSolid) return [];
    const stops = junctionsAlong(below.walls, wall);
    const runs: [number, number][] = [];
    stops.slice(1).forEach((to, i) => {
      const middle = (stops[i] + to) / 2;
      if (!isBuilt(pointAlong(wall, middle)) || stepsOff(wall, middle).every(isBuilt)) return;
      const last = runs.at(-1);
      if (last?.[1] === stops[i]) last[1] = to;
      else runs.push([stops[i], to]);
    });
    const { thickness, hue, isMeasured } = wall;
    return runs
      .filter(([from, to]) => to - from > thickness / 2)
      .map(([from, to]) => partOf(wall, from, to))
      .map(({ start, end, bulge }) => ({
        id: newId(),
        floorId,
        start: roundPoint(start),
        end: roundPoint(end),
        bulge,
        thickness,
        hue,
        isMeasured,
      }));
  });
  return joinedUp(stretches);
}
