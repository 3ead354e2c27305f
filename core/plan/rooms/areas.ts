/** Areas in mm², unrounded. No floor is counted twice: a zone's area comes out of whatever lies under it. */

import { growBox, joinAll } from '@/core/geometry/box';
import { inflate, intersect, overlapArea, regionArea, unite, withoutHoles } from '@/core/geometry/clip';
import { memoByIdentity, memoByPair } from '@/core/geometry/memo';
import { solidNear, wallBox } from '@/core/plan/walls/bodies';
import type { Floor, Room, Wall } from '@/types/plan';

import { isInvalid, isPresent, outlineArea, regionOf, roomBox, roomsNear } from './shape';

type Shell = Pick<Floor, 'walls' | 'rooms'>;

const validZones = memoByIdentity((rooms: readonly Room[]) =>
  rooms.filter((room) => room.kind === 'zone' && !isInvalid(room)),
);

const areaLessOverlaps = memoByPair((floor: Shell, room: Room): number => {
  const zones = roomsNear(validZones(floor.rooms), roomBox(room));
  const covering = zones.slice(zones.indexOf(room) + 1).flatMap(regionOf);
  const solid = room.kind === 'zone' ? solidNear(floor.walls, roomBox(room)) : [];
  return Math.max(0, outlineArea(room) - overlapArea(regionOf(room), covering.concat(solid)));
});

/** The net floor area; null for a room that is not closed or crosses itself. */
export function roomArea(floor: Shell, room: Room): number | null {
  if (!isPresent(room) || isInvalid(room)) return null;
  return validZones(floor.rooms).length ? areaLessOverlaps(floor, room) : outlineArea(room);
}

const sumOf = (floor: Shell, rooms: Room[]): number =>
  rooms.reduce((sum, room) => sum + (roomArea(floor, room) ?? 0), 0);

export const netArea = memoByIdentity((floor: Floor): number =>
  sumOf(
    floor,
    floor.rooms.filter(({ excluded }) => !excluded),
  ),
);

interface GrossAreas {
  /** To the inside faces of the outer walls, partitions included. */
  inside: number;
  /** To their outside faces. */
  outside: number;
}

const WELD_MM = 1;

/** Both leave out the floor of excluded rooms, and all that lies outside the walls. */
export const grossAreas = ({ walls, rooms }: Floor): GrossAreas => grossAreasOf(walls, rooms);

const grossAreasOf = memoByPair((walls: Wall[], rooms: Room[]): GrossAreas => {
  const floor = { walls, rooms };
  const enclosed = floor.rooms.filter(({ kind }) => kind === 'enclosed');
  if (!enclosed.length) return { inside: 0, outside: 0 };
  const thickest = floor.walls.reduce((most, { thickness }) => Math.max(most, thickness), 0);
  const floors = enclosed.flatMap(regionOf);
  const everything = growBox(joinAll(floor.walls.map(wallBox)), 1);
  const built = inflate(withoutHoles(unite(solidNear(floor.walls, everything, WELD_MM))), -WELD_MM);
  // Shrinking and regrowing removes garden walls and overshoots; growing and reshrinking fills the partitions.
  const stub = thickest / 2 + 2;
  const outside = unite([...intersect(inflate(inflate(built, -stub), stub), built), ...floors]);
  const grown = unite(enclosed.flatMap((room) => inflate(regionOf(room), thickest)));
  const inside = intersect(withoutHoles(inflate(grown, -thickest)), built);

  const leftOut = floor.rooms.filter((room) => room.excluded && roomArea(floor, room) !== null);
  const zonesOut = leftOut.filter(({ kind }) => kind === 'zone').flatMap(regionOf);
  const excluded =
    sumOf(
      floor,
      leftOut.filter(({ kind }) => kind === 'enclosed'),
    ) + overlapArea(floors, zonesOut);
  return { inside: regionArea(inside) - excluded, outside: regionArea(outside) - excluded };
});
