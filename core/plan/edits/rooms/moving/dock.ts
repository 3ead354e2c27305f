/** Where lifted rooms come to rest: a wall's thickness from the rooms that they face, and in line with those beside them. */
import { growBox, shiftBox } from '@/core/geometry/box';
import { curveLength, locate, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { memoByPair } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import { add, advance, clamp, cross, dot, intersectLines, leftOf, roundPoint } from '@/core/geometry/vector';
import { roomBox, roomsNear, sidesOf } from '@/core/plan/rooms/shape';
import { shellOf } from '@/core/plan/rooms/shell';
import { wallsBehind } from '@/core/plan/walls/faces';
import { CARRIES_ON_SINE } from '@/core/plan/walls/network';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

import type { Lift } from './lift';

/** Rooms nearer than this would lay their walls on each other, so they always snap. */
export const LEAST_PULL_MM = 160;
const IN_LINE_SINE = 0.004;
const SHORTEST_SIDE_MM = 200;
/** Sides further apart than this, end to end, don't line each other up. */
const IN_LINE_RANGE_MM = 1200;

/** A shift of `by` along `normal` puts a lifted side where a standing one wants it. */
interface Pull {
  normal: Point;
  by: number;
  /** The two face each other, and will share a wall. Otherwise they are in line. */
  isShared: boolean;
  /** On the standing side, where the two come together. */
  at: Point;
}

interface Berth {
  shift: Point;
  /** Where it has snapped. */
  touches: Point[];
}

const straightSides = (floor: Floor, room: Room): Curve[] =>
  room.kind === 'enclosed'
    ? sidesOf(shellOf(floor, room)).filter((side) => !side.bulge && curveLength(side) >= SHORTEST_SIDE_MM)
    : [];

const behind = memoByPair((walls: Wall[], side: Curve) => wallsBehind(walls, side));

function pullOn(side: Curve, standing: Curve, walls: Wall[], reach: number): Pull | null {
  const [own, theirs] = [tangentAlong(side, 0), tangentAlong(standing, 0)];
  const [sine, isShared] = [Math.abs(cross(own, theirs)), dot(own, theirs) < 0];
  if (sine > (isShared ? CARRIES_ON_SINE : IN_LINE_SINE)) return null;
  const length = curveLength(standing);
  const [from, to] = [side.start, side.end].map((end) => locate(standing, end).along).sort((a, b) => a - b);
  const apart = Math.max(from - length, -to);
  if (apart > (isShared ? SHORTEST_SIDE_MM / 2 : IN_LINE_RANGE_MM)) return null;

  const normal = leftOf(theirs);
  const ends = [from, to].map((along) => pointAlong(standing, clamp(along, 0, length)));
  const gaps = ends.map((end) => locate(standing, intersectLines(end, normal, side.start, own) ?? end).left);
  const gap = Math.min(...gaps);
  const at = pointAlong(standing, (clamp(from, 0, length) + clamp(to, 0, length)) / 2);
  if (!isShared) return Math.abs(gap) <= reach ? { normal, by: -gap, isShared, at } : null;
  const wall = lowest(
    behind(walls, standing),
    (each) => Math.abs(locate(each, at).along - curveLength(each) / 2) - curveLength(each) / 2,
  );
  const by = (wall?.thickness ?? NaN) - gap;
  // A room that has been pushed too far comes back from further than one that stops short.
  return by >= -reach && by <= 2 * reach ? { normal, by, isShared, at } : null;
}

function pullsAt({ rest, held }: Lift, shift: Point, reach: number): Pull[] {
  return held.rooms.flatMap((room) => {
    const box = shiftBox(roomBox(room), shift);
    const near = roomsNear(rest.rooms, growBox(box, reach + IN_LINE_RANGE_MM / 2)).flatMap((each) =>
      straightSides(rest, each),
    );
    return straightSides(held, room).flatMap(({ start, end }) => {
      const side = { start: add(start, shift), end: add(end, shift), bulge: 0 };
      return near.flatMap((standing) => pullOn(side, standing, rest.walls, reach) ?? []);
    });
  });
}

/** Of the pulls that point one way, a shared wall beats a line, and then the nearest wins. */
const strongest = (pulls: readonly Pull[]): Pull | null =>
  lowest(pulls, ({ by, isShared }) => Math.abs(by) + (isShared ? 0 : 1e6));

/** The place that lifted rooms snap to from a wanted shift, within `reach` of it. `loose` rounds what nothing holds. */
export function berthNear(
  lift: Lift,
  wanted: Point,
  reach: number,
  loose: (shift: Point) => Point = roundPoint,
): Berth {
  const first = strongest(pullsAt(lift, wanted, reach));
  if (!first) return { shift: loose(wanted), touches: [] };
  const along = leftOf(first.normal);
  const docked = advance(wanted, first.normal, first.by);
  const second = strongest(pullsAt(lift, docked, reach).filter(({ normal }) => Math.abs(dot(normal, along)) > 0.5));
  const slide = second ? second.by / dot(second.normal, along) : dot(loose(docked), along) - dot(docked, along);
  const slid = advance(docked, along, slide);
  // Sliding along a slanted side changes the gap to it.
  const again = strongest(pullsAt(lift, slid, reach).filter(({ normal }) => dot(normal, first.normal) > 0.9999));
  return {
    shift: roundPoint(again ? advance(slid, again.normal, again.by) : slid),
    touches: [again ?? first, second].flatMap((pull) => pull?.at ?? []),
  };
}
