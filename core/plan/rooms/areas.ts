/** Areas in mm², unrounded. No floor is counted twice: a zone's area comes out of whatever lies under it. */

import { growBox, joinAll } from '@/core/geometry/box';
import { inflate, intersect, overlapArea, regionArea, subtract, unite, withoutHoles } from '@/core/geometry/clip';
import { memoByIdentity, memoByPair } from '@/core/geometry/memo';
import { solidNear, wallBox } from '@/core/plan/walls/bodies';
import type { Floor, Room, RoomUse, Wall } from '@/types/plan';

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

/** The clear floor of one kind of area. */
export const netArea = (floor: Shell, use: RoomUse = 'living'): number =>
  floor.rooms.reduce((sum, room) => (countsAs(room, use) ? sum + (roomArea(floor, room) ?? 0) : sum), 0);

const countsAs = (room: Room, use: RoomUse): boolean => room.use === use && !room.excluded;

interface GrossAreas {
  /** To the inside faces of the outer walls, partitions included. */
  inside: number;
  /** To their outside faces. */
  outside: number;
}

const WELD_MM = 1;
/** A wall between two kinds belongs to the earlier. */
const WALL_OWNERS: readonly RoomUse[] = ['living', 'unfinished', 'garage', 'outdoor'];

/** A stairwell lies within the house, whose walls stay living area. */
const shellOf = ({ use }: Room): RoomUse => (use === 'openToBelow' ? 'living' : use);

function shellAreas(walls: Wall[], own: Room[], others: Room[]): GrossAreas {
  if (!own.length) return { inside: 0, outside: 0 };
  const thickest = walls.reduce((most, { thickness }) => Math.max(most, thickness), 0);
  const everything = growBox(joinAll(walls.map(wallBox)), 1);
  const whole = inflate(withoutHoles(unite(solidNear(walls, everything, WELD_MM))), -WELD_MM);
  const built = subtract(whole, others.flatMap(regionOf));
  // Shrinking and regrowing removes garden walls and overshoots; growing and reshrinking fills the partitions.
  const stub = thickest / 2 + 2;
  const outside = unite([...intersect(inflate(inflate(built, -stub), stub), built), ...own.flatMap(regionOf)]);
  const grown = unite(own.flatMap((room) => inflate(regionOf(room), thickest)));
  const inside = intersect(withoutHoles(inflate(grown, -thickest)), built);
  return { inside: regionArea(inside), outside: regionArea(outside) };
}

/** What zones and stairwells add to a kind's walled area, or take from it. A living zone counts only within walls. */
function floorGained(floor: Shell, use: RoomUse): number {
  const enclosed = floor.rooms.filter(({ kind }) => kind === 'enclosed');
  const walled = enclosed.filter((room) => !room.excluded && shellOf(room) === use);
  const zones = validZones(floor.rooms);
  const outdoors = zones.map((zone, i) => {
    if (use !== 'living' || !countsAs(zone, use)) return 0;
    const covering = [...roomsNear(enclosed, roomBox(zone)), ...zones.slice(i + 1)].flatMap(regionOf);
    return regionArea(subtract(regionOf(zone), covering.concat(solidNear(floor.walls, roomBox(zone)))));
  });
  return [...outdoors, ...walled.map(outlineArea)].reduce((left, area) => left - area, netArea(floor, use));
}

const grossAreasOf = memoByPair((walls: Wall[], rooms: Room[]) => {
  const known: Partial<Record<RoomUse, GrossAreas>> = {};
  const enclosed = rooms.filter(({ kind }) => kind === 'enclosed');
  const shell = (uses: readonly RoomUse[]): GrossAreas => {
    const isOwn = (room: Room): boolean => !room.excluded && uses.includes(shellOf(room));
    return shellAreas(
      walls,
      enclosed.filter(isOwn),
      enclosed.filter((room) => !isOwn(room)),
    );
  };
  const measure = (use: RoomUse): GrossAreas => {
    const gained = floorGained({ walls, rooms }, use);
    const alone = shell([use]);
    const earlier = WALL_OWNERS.slice(0, Math.max(0, WALL_OWNERS.indexOf(use)));
    const outside =
      earlier.length && alone.inside ? shell([...earlier, use]).outside - shell(earlier).outside : alone.outside;
    return { inside: alone.inside + gained, outside: outside + gained };
  };
  return (use: RoomUse): GrossAreas => (known[use] ??= measure(use));
});

/** One kind of area with its walls. Rooms that are left out add neither floor nor walls. */
export const grossAreas = ({ walls, rooms }: Shell, use: RoomUse = 'living'): GrossAreas =>
  grossAreasOf(walls, rooms)(use);
