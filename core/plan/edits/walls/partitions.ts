/** Places a partition by number. It trades space between its two rooms, so a measured outline stays as it is. */
import { curveLength, locate, meetLine, pointAlong } from '@/core/geometry/curve';
import { advance, clamp, directionOf, dot, leftOf, roundMm, roundPoint, scale, sub } from '@/core/geometry/vector';
import { settled } from '@/core/plan/gate';
import { refuse, type Refusal } from '@/core/plan/refusal';
import { sidesOf } from '@/core/plan/rooms/shape';
import { isAlongside, roomBeside, TOUCH_MM } from '@/core/plan/walls/junctions';
import type { Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { moveWalls } from './moveWalls';

/** The clear floor from one face of a wall, square across its room. */
export interface Reach {
  roomId: string;
  direction: Point;
  mm: number;
}

/** Both sides' reach, level with a point. Empty unless the wall is straight and has a room on either side there. */
export function reachesOf(floor: Floor, wall: Wall, near: Point): Reach[] {
  const along = clamp(locate(wall, near).along, 0, curveLength(wall));
  const reaches = (wall.bulge ? [] : [1, -1]).flatMap((side) => {
    const room = roomBeside(floor, wall, along, side);
    if (!room) return [];
    const from = pointAlong(wall, along, (side * wall.thickness) / 2);
    const direction = scale(leftOf(directionOf(wall.start, wall.end)), side);
    const [own, across] = sidesOf(room)
      .flatMap((edge) => meetLine(edge, from, direction).filter((met) => isAlongside(edge, met, 0)))
      .map((met) => dot(sub(met, from), direction))
      .filter((mm) => mm > -TOUCH_MM)
      .sort((a, b) => a - b);
    return across > own ? { roomId: room.id, direction, mm: roundMm(across - own) } : [];
  });
  const rightward = ({ direction }: Reach): number => direction.x + direction.y;
  return reaches.length === 2 ? reaches.sort((a, b) => rightward(a) - rightward(b)) : [];
}

/** Also gives `near`, moved with the wall. */
export function withReach(
  floor: Floor,
  wall: Wall,
  near: Point,
  { direction, mm }: Reach,
  wantedMm: number,
): { floor: Floor; near: Point } | Refusal {
  const moved = settled(floor, moveWalls(floor, [wall], roundPoint(scale(direction, mm - wantedMm))));
  const roomIds = (of: Floor): string =>
    of.walls
      .flatMap((each) => (each.id === wall.id ? reachesOf(of, each, near) : []))
      .map(({ roomId }) => roomId)
      .join();
  if (roomIds(moved) !== roomIds(floor)) return refuse('That leaves no room on the other side');
  return { floor: moved, near: advance(near, direction, mm - wantedMm) };
}
