/** Which side of walls that follow one another is the inside, and where their faces meet. */
import { curveLength, reversed, tangentAlong } from '@/core/geometry/curve';
import { meetCurves } from '@/core/geometry/meet';
import { cross, distance, roundPoint, turnBetween } from '@/core/geometry/vector';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { faceOf, MITRE_REACH, type Side } from './bodies';
import { hostsOf, type End } from './junctions';
import { endArm, faceBeside, opposite, stretchesAlong, type Arm } from './network';

const LEAST_TURN = 0.01;

export const turnedRound = (wall: Wall): Wall => ({
  ...wall,
  ...reversed(wall),
  ...(wall.taper && { taper: -wall.taper }),
});

/** Where a face meets that of the wall round the corner on one side of an arm. Null where there is no corner. */
export function cornerBeside(face: Curve, arm: Arm, side: Side): Point | null {
  const next = faceBeside(arm, side);
  const crosses = Math.abs(cross(arm.direction, next.arm.direction)) > LEAST_TURN;
  const met = crosses && meetCurves(face, 0, faceOf(next.arm.stretch.body, next.side), 0, face[arm.end]);
  const reach = 2 * MITRE_REACH * (arm.stretch.wall.thickness + next.arm.stretch.wall.thickness);
  return met && distance(met, face[arm.end]) <= reach ? met : null;
}

/**
 * Where a tape along one face of a wall stops, in whole millimetres. A face that runs straight on past a building's
 * corner stops level with the other face, so a garage's front is measured from the wall of the house.
 */
export function tapeEnd(floor: Floor, wall: Wall, side: Side, end: End): Point {
  const face = faceOf(wall, side);
  if (!hostsOf(floor.walls, wall, end).length) return roundPoint(face[end]);
  const arm = endArm(stretchesAlong(floor, wall), end);
  return roundPoint(cornerBeside(face, arm, side) ?? cornerBeside(face, arm, opposite(side)) ?? face[end]);
}

/** The side that a path turns to on the whole, or else first. Null where it runs straight. */
export function turningSide(path: readonly Curve[]): Side | null {
  const turns = path.flatMap((curve, i) => [
    i ? turnBetween(tangentAlong(path[i - 1], curveLength(path[i - 1])), tangentAlong(curve, 0)) : 0,
    4 * Math.atan2(2 * curve.bulge, distance(curve.start, curve.end)),
  ]);
  const total = turns.reduce((sum, turn) => sum + turn, 0);
  const turn = [total, ...turns].find((each) => Math.abs(each) > LEAST_TURN);
  return turn ? (turn > 0 ? -1 : 1) : null;
}
