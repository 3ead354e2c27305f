/** Places a partition by number. It trades space between its two rooms, so a measured outline stays as it is. */
import { curveLength, line, locate, meetLine } from '@/core/geometry/curve';
import { advance, clamp, directionOf, dot, leftOf, roundMm, roundPoint, scale, sub } from '@/core/geometry/vector';
import { figureBetween, figuresOn, isMeasured, withoutFigures } from '@/core/plan/measured/figures';
import { hold } from '@/core/plan/measured/hold';
import type { Proposal } from '@/core/plan/proposal';
import { rectangleSides, sidesOf } from '@/core/plan/rooms/shape';
import { pointOnFace, SIDES } from '@/core/plan/walls/bodies';
import { ENDS, isAlongside, roomBeside, TOUCH_MM } from '@/core/plan/walls/junctions';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

import { apartDemand, holdFigure } from './typedLength';

/** The clear floor from one face of a wall, square across its room. */
export interface Reach {
  room: Room;
  /** On the wall's own face. */
  from: Point;
  direction: Point;
  mm: number;
}

/** Both sides' reach, level with a point. Empty unless the wall is straight and has a room on either side there. */
export function reachesOf(floor: Floor, wall: Wall, near: Point): Reach[] {
  const along = clamp(locate(wall, near).along, 0, curveLength(wall));
  const reaches = (wall.bulge ? [] : SIDES).flatMap((side) => {
    const room = roomBeside(floor, wall, along, side);
    if (!room) return [];
    const from = pointOnFace(wall, along, side);
    const direction = scale(leftOf(directionOf(wall.start, wall.end)), side);
    const [own, across] = sidesOf(room)
      .flatMap((edge) => meetLine(edge, from, direction).filter((met) => isAlongside(edge, met, 0)))
      .map((met) => dot(sub(met, from), direction))
      .filter((mm) => mm > -TOUCH_MM)
      .sort((a, b) => a - b);
    return across > own ? { room, from: advance(from, direction, own), direction, mm: roundMm(across - own) } : [];
  });
  const rightward = ({ direction }: Reach): number => direction.x + direction.y;
  return reaches.length === 2 ? reaches.sort((a, b) => rightward(a) - rightward(b)) : [];
}

/** The side of its room that a reach runs the whole length of, as across a rectangle. */
const sideOfReach = ({ room, from, direction, mm }: Reach): Curve | undefined =>
  sidesOf(room).find((side) => {
    const [first, second] = ENDS.map((end) => dot(sub(side[end], from), direction)).sort((a, b) => a - b);
    return rectangleSides(room) && Math.abs(first) <= TOUCH_MM && Math.abs(second - mm) <= TOUCH_MM;
  });

export function isReachMeasured(floor: Floor, reach: Reach): boolean {
  const tape = line(reach.from, advance(reach.from, reach.direction, reach.mm));
  return isMeasured(floor, sideOfReach(reach) ?? tape, reach.room);
}

/** Slides the wall until one reach is as typed. Rooms beside it trade space, unless theirs was measured. */
export function withReach(floor: Floor, reach: Reach, wantedMm: number): Proposal {
  const { room, from, direction, mm } = reach;
  const side = sideOfReach(reach);
  const ends = side
    ? [side.start, side.end].sort((a, b) => dot(sub(a, b), direction))
    : [from, advance(from, direction, mm)].map(roundPoint);
  const rest = side ? withoutFigures(floor, figuresOn(floor, side, room)) : floor;
  return holdFigure(rest, figureBetween(ends[0], ends[1], wantedMm), (marked, aim) =>
    hold(marked, { ...apartDemand(marked, ends[1], ends[0], aim, [room]), manner: 'trade' }),
  );
}
