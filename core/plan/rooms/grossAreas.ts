/** Areas that include walls, in mm², for each kind of area. */
import { growBox, joinAll } from '@/core/geometry/box';
import {
  inflate,
  intersect,
  overlapArea,
  regionArea,
  subtract,
  unite,
  withoutHoles,
  type Region,
} from '@/core/geometry/clip';
import { curveLength } from '@/core/geometry/curve';
import { memoByPair } from '@/core/geometry/memo';
import { shoelace } from '@/core/geometry/polygon';
import { solidNear, wallBand, wallBody, wallBox, wallsNear } from '@/core/plan/walls/bodies';
import type { Room, RoomUse, Wall } from '@/types/plan';

import { countsAs, netArea, zonesOver, type Shell } from './areas';
import { roomsParted } from './perimeter';
import { isInvalid, outlineArea, regionOf, roomBox, roomsNear } from './shape';

interface GrossAreas {
  /** To the inside faces of the outer walls, partitions included. */
  inside: number;
  /** To their outside faces. */
  outside: number;
}

const WELD_MM = 1;
/** A wall between two kinds belongs to the earlier. */
const WALL_OWNERS: readonly RoomUse[] = ['living', 'unfinished', 'garage', 'outdoor'];

/** Whether a room lies within the walls of these kinds. A stairwell lies within the house. */
const isWalledAs = ({ kind, use, excluded }: Room, uses: readonly RoomUse[]): boolean =>
  kind === 'enclosed' && !excluded && uses.includes(use === 'openToBelow' ? 'living' : use);

/** The ground that the rooms of some kinds take with their walls. Only the rim is worked on: the rest lies within it. */
export function footprintOf(floor: Shell, uses: readonly RoomUse[]): Record<keyof GrossAreas, Region> {
  const isOwn = (room: Room): boolean => isWalledAs(room, uses);
  const own = floor.rooms.filter(isOwn);
  if (!own.length) return { inside: [], outside: [] };
  const thickest = floor.walls.reduce(
    (most, { isSolid, thickness, taper = 0 }) => Math.max(most, isSolid ? 0 : thickness + Math.abs(taper) / 2),
    0,
  );
  const reach = growBox(joinAll(own.map(roomBox)), 3 * thickest);
  const walls = wallsNear(floor.walls, reach).filter((wall) => !roomsParted(floor, wall)?.every(isOwn));
  const ownNear = (wall: Wall): Room[] => roomsNear(own, growBox(wallBox(wall), thickest));
  // A chimney breast is inside the outer walls, though it is no part of its room.
  const solids = walls.filter(
    (wall) =>
      wall.isSolid && overlapArea([wallBand(wall, -5, curveLength(wall) + 5, 5)], ownNear(wall).flatMap(regionOf)) > 0,
  );
  const rim = [...[...new Set(walls.flatMap(ownNear))].map(regionOf), ...solids.map((wall) => [wallBody(wall)])];
  const others = roomsNear(floor.rooms, growBox(reach, thickest)).filter(
    (room) => room.kind === 'enclosed' && !isOwn(room),
  );

  // It stands `WELD_MM` proud, so that hairline gaps are closed.
  const whole = withoutHoles(unite(solidNear(walls, joinAll(walls.map(wallBox)), WELD_MM)));
  const built = others.length
    ? subtract(
        whole,
        others.flatMap((room) => inflate(regionOf(room), -WELD_MM)),
      )
    : whole;
  // Growing and reshrinking fills the partitions; shrinking and regrowing removes garden walls and overshoots.
  const grown = withoutHoles(unite(rim.flatMap((region) => inflate(region, thickest))));
  const inside = intersect(inflate(grown, -thickest), built);
  const stub = thickest / 2 + 2;
  const cores = inflate(built, -stub - WELD_MM);
  // A void or a pillar that is no part of these rooms can have a core of its own.
  const ownCores =
    cores.length > 1
      ? intersect(
          cores,
          cores.filter((ring) => shoelace(ring) > 0 && overlapArea([ring], inside) > 0),
        )
      : cores;
  return { inside, outside: unite([...intersect(inflate(ownCores, stub), built), ...inside]) };
}

/** What zones and stairwells add to a kind's walled area, or take from it. A living zone counts only within walls. */
function floorGained(floor: Shell, use: RoomUse): number {
  const beyondWalls = (zone: Room): number => {
    const enclosed = roomsNear(floor.rooms, roomBox(zone)).filter(({ kind }) => kind === 'enclosed');
    const covering = [...enclosed, ...zonesOver(floor, zone)].flatMap(regionOf);
    return regionArea(subtract(regionOf(zone), covering.concat(solidNear(floor.walls, roomBox(zone)))));
  };
  return floor.rooms.reduce(
    (gained, room) => {
      if (isWalledAs(room, [use])) return gained - outlineArea(room);
      const isLivingZone = use === 'living' && room.kind === 'zone' && countsAs(room, use) && !isInvalid(room);
      return isLivingZone ? gained - beyondWalls(room) : gained;
    },
    netArea(floor, use),
  );
}

const grossAreasOf = memoByPair((walls: Wall[], rooms: Room[]) => {
  const known = new Map<string, GrossAreas>();
  const walled = (asked: readonly RoomUse[]): GrossAreas => {
    const uses = asked.filter((use) => rooms.some((room) => isWalledAs(room, [use])));
    let areas = known.get(uses.join());
    if (!areas) {
      const { inside, outside } = footprintOf({ walls, rooms }, uses);
      known.set(uses.join(), (areas = { inside: regionArea(inside), outside: regionArea(outside) }));
    }
    return areas;
  };
  return (use: RoomUse): GrossAreas => {
    const gained = floorGained({ walls, rooms }, use);
    const { inside } = walled([use]);
    const earlier = WALL_OWNERS.slice(0, WALL_OWNERS.indexOf(use));
    const outside = inside && walled([...earlier, use]).outside - walled(earlier).outside;
    return { inside: inside + gained, outside: outside + gained };
  };
});

/** One kind of area with its walls. Rooms that are left out add neither floor nor walls. */
export const grossAreas = ({ walls, rooms }: Shell, use: RoomUse = 'living'): GrossAreas =>
  grossAreasOf(walls, rooms)(use);
