/** Areas in mm², unrounded. No floor is counted twice: a zone's area comes out of whatever lies under it. */

import { overlapArea } from '@/core/geometry/clip';
import { memoByIdentity, memoByPair } from '@/core/geometry/memo';
import { solidNear } from '@/core/plan/walls/bodies';
import type { Floor, Room, RoomUse } from '@/types/plan';

import { isInvalid, isPresent, outlineArea, regionOf, roomBox, roomsNear } from './shape';

export type Shell = Pick<Floor, 'walls' | 'rooms'>;

const validZones = memoByIdentity((rooms: readonly Room[]) =>
  rooms.filter((room) => room.kind === 'zone' && !isInvalid(room)),
);

/** The zones that may take floor from a room: all that are near it, or for a zone the newer ones. */
export function zonesOver({ rooms }: Shell, room: Room): Room[] {
  if (!validZones(rooms).length || isInvalid(room)) return [];
  const zones = roomsNear(validZones(rooms), roomBox(room));
  return zones.slice(zones.indexOf(room) + 1);
}

const areaLessOverlaps = memoByPair((floor: Shell, room: Room): number => {
  const covering = zonesOver(floor, room).flatMap(regionOf);
  const solid = room.kind === 'zone' ? solidNear(floor.walls, roomBox(room)) : [];
  return Math.max(0, outlineArea(room) - overlapArea(regionOf(room), covering.concat(solid)));
});

/** The net floor area; null for a room that is not closed or crosses itself. */
export function roomArea(floor: Shell, room: Room): number | null {
  if (!isPresent(room) || isInvalid(room)) return null;
  return validZones(floor.rooms).length ? areaLessOverlaps(floor, room) : outlineArea(room);
}

/** The clear floor of one kind of area. */
export const netArea = (floor: Shell, use: RoomUse = 'living'): number =>
  floor.rooms.reduce((sum, room) => (countsAs(room, use) ? sum + (roomArea(floor, room) ?? 0) : sum), 0);

export const countsAs = (room: Room, use: RoomUse): boolean => room.use === use && !room.excluded;
