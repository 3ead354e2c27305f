/** Pillars and shafts that stand free, and take their area from the room. */
import { DEFAULT_HUE } from '@/config/plan.config';
import {
  add,
  advance,
  distance,
  fromHeading,
  headingOf,
  midpoint,
  roundMm,
  roundPoint,
  scale,
  sub,
} from '@/core/geometry/vector';
import { removeById } from '@/core/plan/changes';
import { newId } from '@/core/plan/ids';
import { wallsEndingAt } from '@/core/plan/walls/bodies';
import type { Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

export interface Pillar {
  centre: Point;
  rotation: number;
  width: number;
  depth: number;
  isRound: boolean;
}

/** A round one is two half rings that reach in to its centre. */
function wallsOf({ centre, rotation, width, depth, isRound }: Pillar, floorId: string, ids: string[]): Wall[] {
  const like = { floorId, hue: DEFAULT_HUE, isSolid: true, feature: 'pillar' as const };
  const reach = roundPoint(scale(fromHeading(rotation), width / 2));
  const start = roundPoint(sub(centre, scale(fromHeading(rotation), isRound ? width / 4 : width / 2)));
  const end = isRound ? add(start, reach) : roundPoint(advance(start, fromHeading(rotation), width));
  if (!isRound) return [{ ...like, id: ids[0], start, end, bulge: 0, thickness: depth }];
  const ring = { ...like, bulge: roundMm(width / 4), thickness: roundMm(width / 2) };
  return [
    { ...ring, id: ids[0], start, end },
    { ...ring, id: ids[1], start: end, end: start },
  ];
}

/** The walls of the pillar that a wall is part of. */
export const pillarWalls = (floor: Floor, wall: Wall): Wall[] =>
  wall.bulge ? wallsEndingAt(floor.walls, wall.start).filter(({ feature }) => feature === 'pillar') : [wall];

export function pillarOf(wall: Wall): Pillar {
  const { start, end, bulge, thickness } = wall;
  const width = bulge ? 2 * thickness : roundMm(distance(start, end));
  return {
    centre: midpoint(start, end),
    rotation: headingOf(sub(end, start)),
    width,
    depth: bulge ? width : thickness,
    isRound: bulge !== 0,
  };
}

/** Stands a pillar on the floor, in place of the one that `replaced` makes up. Returns its first wall's id too. */
export function withPillar(floor: Floor, pillar: Pillar, replaced: readonly Wall[] = []): { floor: Floor; id: string } {
  const ids = [0, 1].map((i) => replaced.at(i)?.id ?? newId());
  return {
    floor: { ...floor, walls: [...removeById(floor.walls, ids), ...wallsOf(pillar, floor.id, ids)] },
    id: ids[0],
  };
}
