/** A room as its walls alone make it, and its walls from corner to corner across whatever is let into them. */
import { WALL_THICKNESS } from '@/config/limits.config';
import { boxAround, growBox } from '@/core/geometry/box';
import { overlapArea } from '@/core/geometry/clip';
import { curveLength, curveMiddle, distanceTo, line, locate, reversed } from '@/core/geometry/curve';
import { memoByPair } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import { wallsNear } from '@/core/plan/walls/bodies';
import { ENDS, TOUCH_MM } from '@/core/plan/walls/junctions';
import type { Curve } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

import { outlineArea, rectangleSides, regionOf, roomBox, sidesOf } from './shape';
import { traceSpaces } from './spaces';

/** A bay, recess or chimney breast stands no further than this out of its wall, and has no more sides. */
const FEATURE = { depth: 1200, sides: 5 };
const IN_LINE_MM = 2;

const shellsOf = memoByPair((walls: Wall[], room: Room): Room => {
  const window = growBox(roomBox(room), WALL_THICKNESS.max);
  const near = wallsNear(walls, window);
  if (room.kind !== 'enclosed' || !wallsNear(near, roomBox(room)).some(({ isSolid }) => isSolid)) return room;
  const spaces = traceSpaces(
    near.filter(({ isSolid }) => !isSolid),
    window,
  );
  const space = spaces.find((each) => !each.cut && overlapArea(regionOf(each), regionOf(room)) > outlineArea(room) / 2);
  return space ? { ...room, polygon: space.polygon, holes: space.holes } : room;
});

/** The room without its chimney breasts, pillars and boxed-in corners. */
export const shellOf = ({ walls }: Floor, room: Room): Room => shellsOf(walls, room);

export const outerSides = (room: Room): Curve[] => sidesOf(room).slice(0, room.polygon.length);

/** The sides of the bay or recess that follows a side, up to where its wall carries on. Empty where there is none. */
export function excursionAfter(sides: readonly Curve[], index: number): Curve[] {
  const side = sides[index];
  const following = [...sides.slice(index + 1), ...sides.slice(0, index)].slice(0, FEATURE.sides + 1);
  const isInLine = (other: Curve): boolean =>
    !other.bulge &&
    ENDS.every((end) => Math.abs(locate(side, other[end]).left) <= IN_LINE_MM) &&
    locate(side, other.start).along > curveLength(side);
  const excursion = following.slice(0, Math.max(0, side.bulge ? 0 : following.findIndex(isInLine)));
  return excursion.some(({ end }) => Math.abs(locate(side, end).left) > FEATURE.depth) ? [] : excursion;
}

/** The sides that give a room's width and depth, if it is a rectangle but for bays, recesses and projections, its own or a neighbour's. */
export function widthAndDepthOf(floor: Floor, room: Room): ReturnType<typeof rectangleSides> {
  const shell = shellOf(floor, room);
  const sides = outerSides(shell);
  const isFeature = (side: Curve): boolean =>
    wallsNear(floor.walls, boxAround(curveMiddle(side), TOUCH_MM)).some(({ feature }) => feature);
  const letIn = sides.flatMap((_, i) => {
    const excursion = excursionAfter(sides, i);
    return excursion.every(isFeature) ? excursion : [];
  });
  const polygon = shell.polygon.filter(
    (_, i) => !letIn.includes(sides[i]) && !letIn.includes(sides.at(i - 1) ?? sides[i]),
  );
  return rectangleSides(letIn.length ? { ...shell, polygon } : shell);
}

/** The whole wall that a straight face is part of, with the room on its right. Null where the face is no side of the room. */
export function wholeWallOf(floor: Floor, room: Room, face: Curve): Curve | null {
  const sides = outerSides(shellOf(floor, room));
  const own = lowest(sides, (side) => (side.bulge ? Infinity : distanceTo(side, curveMiddle(face))), TOUCH_MM);
  if (!own) return null;
  const lastOf = (ring: readonly Curve[], index: number): Curve => {
    const { length } = excursionAfter(ring, index);
    return length ? lastOf(ring, (index + length + 1) % ring.length) : ring[index];
  };
  const index = sides.indexOf(own);
  return line(lastOf(sides.map(reversed).reverse(), sides.length - 1 - index).end, lastOf(sides, index).end);
}
