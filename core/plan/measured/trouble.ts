/** What a first answer would do wrong, and the wishes that prevent it. */
import { TAPE_ERROR_MM, WALL_LENGTH, WALL_THICKNESS } from '@/config/limits.config';
import { boxOf, growBox } from '@/core/geometry/box';
import { curveLength, curveMiddle, line, locate, tangentAlong } from '@/core/geometry/curve';
import { Equations, plus } from '@/core/geometry/linear';
import { add, dot, leftOf, sub } from '@/core/geometry/vector';
import { roomsNear } from '@/core/plan/rooms/shape';
import { ENDS } from '@/core/plan/walls/junctions';
import { stretchFacesAt } from '@/core/plan/walls/network';
import type { Curve, Point } from '@/types/geometry';
import type { Room } from '@/types/plan';

import { Freedom } from './freedom';
import { growthOf, keepsLength, type Wish } from './wishes';

/** A room's side between two inside corners is never squeezed below this. */
const NARROWEST_MM = 100;
const PARALLEL = 0.9999;

/** A room's straight sides, with their own corners so that their movements are found once. */
const straightSides = ({ polygon }: Room): Curve[] =>
  polygon.flatMap((start, i) => (start.bulge ? [] : line(start, polygon[(i + 1) % polygon.length])));

function movedSide(freedom: Freedom, answer: Equations, { start, end }: Curve): Curve {
  const moved = (point: Point): Point => {
    const move = freedom.pointMove(point);
    return move ? add(point, answer.pointOf(move)) : point;
  };
  return line(moved(start), moved(end));
}

/** Sides that would be squeezed out keep their lengths instead. A step between two parallel sides yields to what was measured. */
export function againstCollapse(freedom: Freedom, answer: Equations, rooms: readonly Room[]): Wish[] {
  return rooms.flatMap((room) => {
    const sides = straightSides(room);
    return sides.flatMap((side, i) => {
      const { start, end } = movedSide(freedom, answer, side);
      const [before, after] = [sides[(i + sides.length - 1) % sides.length], sides[(i + 1) % sides.length]];
      const isStep = dot(tangentAlong(before, 0), tangentAlong(after, 0)) > 0;
      const least = isStep && curveLength(side) <= NARROWEST_MM ? -1 : Math.min(NARROWEST_MM, curveLength(side) / 2);
      return dot(sub(end, start), tangentAlong(side, 0)) < least
        ? { ...keepsLength(freedom, side), yields: isStep }
        : [];
    });
  });
}

interface SidePair {
  was: [Curve, Curve];
  /** Level with the first as it would lie: how far the second stands behind it, and how far they overlap. */
  behind: number;
  overlap: number;
}

/** The sides of `moved` rooms, each with the sides of nearby rooms that run its way (1) or against it (−1). */
function pairsOf(
  freedom: Freedom,
  answer: Equations,
  moved: readonly Room[],
  rooms: readonly Room[],
  way: number,
): SidePair[] {
  return moved.flatMap((room) => {
    const own = straightSides(room).map((was) => ({ was, now: movedSide(freedom, answer, was) }));
    const reach = growBox(boxOf(own.map(({ now }) => now.start)), WALL_THICKNESS.max);
    const theirs = roomsNear(rooms, reach).flatMap((other) => (other === room ? [] : straightSides(other)));
    return own.flatMap(({ was, now }) =>
      theirs
        .filter((other) => way * dot(tangentAlong(was, 0), tangentAlong(other, 0)) > PARALLEL)
        .map((other): SidePair => {
          const [a, b] = ENDS.map((end) => locate(now, movedSide(freedom, answer, other)[end]));
          const overlap =
            Math.min(curveLength(now), Math.max(a.along, b.along)) - Math.max(0, Math.min(a.along, b.along));
          return { was: [was, other], behind: a.left, overlap };
        }),
    );
  });
}

function standsBehind(freedom: Freedom, [side, other]: [Curve, Curve], mm: number): Wish[] {
  const growth = growthOf(freedom, side.start, other.start, leftOf(tangentAlong(side, 0)));
  return growth ? [{ equations: [plus(growth, locate(side, other.start).left - mm)], at: side.start }] : [];
}

/** A room that would run into another pushes it along, with one wall between them. */
export function againstCollision(
  freedom: Freedom,
  answer: Equations,
  moved: readonly Room[],
  rooms: readonly Room[],
): Wish[] {
  return pairsOf(freedom, answer, moved, rooms, -1).flatMap(({ was, behind, overlap }) => {
    const gap = locate(was[0], was[1].start).left;
    if (overlap < WALL_LENGTH.min || gap < WALL_THICKNESS.min || behind >= Math.min(gap - 1, TAPE_ERROR_MM)) return [];
    const walls = stretchFacesAt(freedom.network, curveMiddle(was[0])).map(({ stretch }) => stretch.body.thickness);
    return standsBehind(freedom, was, Math.min(gap, ...walls));
  });
}

/** Sides of neighbouring rooms that would end up a tape's error out of line. */
export const againstSteps = (
  freedom: Freedom,
  answer: Equations,
  moved: readonly Room[],
  rooms: readonly Room[],
): Wish[] =>
  pairsOf(freedom, answer, moved, rooms, 1).flatMap(({ was, behind, overlap }) =>
    Math.abs(behind) >= 1 && Math.abs(behind) <= TAPE_ERROR_MM && overlap < 0 && overlap > -WALL_THICKNESS.max / 2
      ? standsBehind(freedom, was, 0)
      : [],
  );
