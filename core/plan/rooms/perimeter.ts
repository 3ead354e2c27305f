/** The walls that face something other than a room, and the voids among them. On a large floor they are few. */
import { growBox, joinAll } from '@/core/geometry/box';
import { overlapArea } from '@/core/geometry/clip';
import { curveLength } from '@/core/geometry/curve';
import { memoByIdentity, memoByPair } from '@/core/geometry/memo';
import { edgesOf } from '@/core/geometry/polygon';
import { samePoint } from '@/core/geometry/vector';
import { wallBox, wallsNear } from '@/core/plan/walls/bodies';
import type { Curve } from '@/types/geometry';
import type { Room, Wall } from '@/types/plan';

import type { Shell } from './areas';
import { stepsOff } from './doorways';
import { MIN_ROOM_MM2 } from './identity';
import { enclosedRoomAt, outlineArea, regionOf, roomBox, roomsNear, type Outlined } from './shape';
import { traceSpaces, type Space } from './spaces';

/** A smaller hole is a crack between walls, which nobody would call a space. */
const SMALLEST_VOID_MM2 = 5000;
const WINDOW_MARGIN_MM = 3000;

const sharesEnd = (a: Wall, b: Wall): boolean =>
  samePoint(a.start, b.start) || samePoint(a.start, b.end) || samePoint(a.end, b.start) || samePoint(a.end, b.end);

const roomSet = memoByIdentity((rooms: readonly Room[]) => new Set(rooms));

/** These hold for as long as both rooms are unchanged, since any wall that came to touch this one would reshape them. */
const knownSides = new WeakMap<Wall, Room[]>();

/** The two rooms that a wall surely parts along its whole length: one that others meet only at its ends. Else null. */
export function roomsParted({ walls, rooms }: Shell, wall: Wall): Room[] | null {
  const known = knownSides.get(wall);
  if (known && roomSet(rooms).has(known[0]) && roomSet(rooms).has(known[1])) return known;
  if (!wallsNear(walls, wallBox(wall)).every((other) => sharesEnd(wall, other))) return null;
  const [left, right] = stepsOff(wall, curveLength(wall) / 2).map((at) => enclosedRoomAt({ rooms }, at));
  if (!left || !right) return null;
  knownSides.set(wall, [left, right]);
  return [left, right];
}

/** The free floor among the walls that part no two rooms. Rooms run together in it, but voids and the outdoors are exact. */
function spacesAtPerimeter(floor: Shell, largest?: number): Space[] {
  const exposed = floor.walls.filter((wall) => !roomsParted(floor, wall));
  if (exposed.length < 2) return [];
  const { minX, minY, maxX, maxY } = growBox(joinAll(exposed.map(wallBox)), WINDOW_MARGIN_MM);
  const window = { minX: Math.floor(minX), minY: Math.floor(minY), maxX: Math.ceil(maxX), maxY: Math.ceil(maxY) };
  return traceSpaces(exposed, window, largest);
}

const outdoorSidesOf = memoByPair((walls: Wall[], rooms: Room[]): Curve[] =>
  spacesAtPerimeter({ walls, rooms }).flatMap(({ cut, holes }) => (cut ? holes.flatMap(edgesOf) : [])),
);

/** The sides of all that is built, with the outdoors to their right. */
export const outdoorSides = ({ walls, rooms }: Shell): Curve[] => outdoorSidesOf(walls, rooms);

const voidsAmong = memoByPair((walls: Wall[], rooms: Room[]): Outlined[] => {
  return spacesAtPerimeter({ walls, rooms }, MIN_ROOM_MM2).filter((space) => {
    const area = outlineArea(space);
    const over = roomsNear(rooms, roomBox(space)).filter(({ kind }) => kind === 'enclosed');
    return area >= SMALLEST_VOID_MM2 && overlapArea(regionOf(space), over.flatMap(regionOf)) < area / 2;
  });
});

/** The enclosed spaces that are too small to be rooms and were not made one, such as shafts and gaps between walls. */
export const voidsOf = ({ walls, rooms }: Shell): Outlined[] => voidsAmong(walls, rooms);
