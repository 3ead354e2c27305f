/** What follows from a room's stored outline alone. */
import { boxAround } from '@/core/geometry/box';
import type { Region } from '@/core/geometry/clip';
import { curveLength } from '@/core/geometry/curve';
import { memoByIdentity } from '@/core/geometry/memo';
import { crossesItself, edgesOf, encloses, flattenRing, ringArea, ringBox } from '@/core/geometry/polygon';
import { spatialSearch } from '@/core/geometry/spatial';
import { directionOf, distance, dot, sub } from '@/core/geometry/vector';
import type { Box, Curve, Point } from '@/types/geometry';
import type { Floor, Room } from '@/types/plan';

export type Outlined = Pick<Room, 'polygon' | 'holes'>;

export const roomBox = ({ polygon }: Outlined): Box => ringBox(polygon);

export const roomsNear = spatialSearch<Room>(roomBox);

export const regionOf = ({ polygon, holes }: Outlined): Region => [polygon, ...holes].map(flattenRing);

export const outlineArea = memoByIdentity(({ polygon, holes }: Outlined): number =>
  holes.reduce((area, hole) => area - Math.abs(ringArea(hole)), Math.abs(ringArea(polygon))),
);

/** The room lies to the right of each. */
export const sidesOf = memoByIdentity(({ polygon, holes }: Outlined): Curve[] => [polygon, ...holes].flatMap(edgesOf));

export const perimeterOf = ({ polygon }: Outlined): number =>
  edgesOf(polygon).reduce((sum, side) => sum + curveLength(side), 0);

export const roomHolds = ({ polygon, holes }: Outlined, point: Point): boolean =>
  encloses(flattenRing(polygon), point) && !holes.some((hole) => encloses(flattenRing(hole), point));

export const enclosedRoomAt = ({ rooms }: Pick<Floor, 'rooms'>, point: Point): Room | null =>
  roomsNear(rooms, boxAround(point, 0)).find((room) => room.kind === 'enclosed' && roomHolds(room, point)) ?? null;

/** Only a zone can cross itself: an enclosed room's outline is traced. */
export const isInvalid = memoByIdentity(
  (room: Room): boolean => room.kind === 'zone' && crossesItself(flattenRing(room.polygon)),
);

/** Whether the room is on the plan now, not just remembered. */
export const isPresent = ({ kind }: Room): boolean => kind === 'enclosed' || kind === 'zone';

const SQUARE_WITHIN_MM = 2.5;

/** A rectangular room's top and left sides, or the nearest to those when it is turned. Null for any other shape. */
export function rectangleSides({ polygon }: Outlined): { width: Curve; depth: Curve } | null {
  if (polygon.length !== 4 || polygon.some(({ bulge }) => bulge)) return null;
  const sides = edgesOf(polygon);
  const isSquare = sides.every(({ start, end }, i) => {
    const next = sides[(i + 1) % 4];
    const [long, short] = distance(start, end) > distance(next.start, next.end) ? [sides[i], next] : [next, sides[i]];
    return Math.abs(dot(directionOf(long.start, long.end), sub(short.end, short.start))) <= SQUARE_WITHIN_MM;
  });
  if (!isSquare) return null;
  const rightward = sides.map(({ start, end }) => directionOf(start, end).x);
  const top = rightward.indexOf(Math.max(...rightward));
  return { width: sides[top], depth: sides[(top + 3) % 4] };
}
