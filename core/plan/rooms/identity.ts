/** Decides which stored room each freshly traced space is, so that names and settings follow the floor. */
import { ROOM_HUE } from '@/config/plan.config';
import { overlapArea } from '@/core/geometry/clip';
import { spatialSearch } from '@/core/geometry/spatial';
import { sameItems, sameValue } from '@/core/plan/changes';
import { newId } from '@/core/plan/ids';
import type { Room } from '@/types/plan';

import { outlineArea, regionOf, roomBox, type Outlined } from './shape';

/** A smaller hole is a void, unless a stored room claims it or a doorway leads into it. */
export const MIN_ROOM_MM2 = 500_000;
/** Of the smaller of the two: less than this is a wall that moved, not the same room. */
const MIN_SHARE = 0.25;
const SAME_PLACE_SHARE = 0.8;
const NUMBERED_NAME = /^(?:Room|Zone) (\d+)$/;

const spacesNear = spatialSearch<Outlined>(roomBox);

const sameOutline = (a: Outlined, b: Outlined): boolean =>
  sameValue(a.polygon, b.polygon) && sameValue(a.holes, b.holes);

interface Overlap {
  space: Outlined;
  area: number;
}

function overlapsOf(room: Room, spaces: readonly Outlined[]): Overlap[] {
  const near = spacesNear(spaces, roomBox(room));
  const roomArea = outlineArea(room);
  const unchanged = near.find((space) => sameOutline(space, room));
  if (unchanged) return [{ space: unchanged, area: roomArea }];
  return near
    .map((space) => ({ space, area: overlapArea(regionOf(room), regionOf(space)) }))
    .filter(({ space, area }) => {
      const spaceArea = outlineArea(space);
      return area > MIN_SHARE * (spaceArea < MIN_ROOM_MM2 ? roomArea : Math.min(roomArea, spaceArea));
    })
    .sort((a, b) => b.area - a.area);
}

const isSamePlace = (room: Room, { space, area }: Overlap): boolean =>
  area > SAME_PLACE_SHARE * Math.max(outlineArea(room), outlineArea(space));

/** Makes rooms with the next free numbers. */
export function roomMaker(
  floorId: string,
  rooms: readonly Room[],
): (outline: Outlined, kind: 'enclosed' | 'zone') => Room {
  let number: number | undefined;
  return ({ polygon, holes }, kind) => {
    number =
      1 + (number ?? rooms.reduce((most, { name }) => Math.max(most, Number(NUMBERED_NAME.exec(name)?.[1] ?? 0)), 0));
    const name = `${kind === 'zone' ? 'Zone' : 'Room'} ${number}`;
    return {
      id: newId(),
      floorId,
      name,
      polygon,
      holes,
      hue: ROOM_HUE,
      labelVisible: true,
      kind,
      use: 'living',
      excluded: false,
    };
  };
}

const isCustomised = ({ name, hue, use, excluded, labelVisible }: Room): boolean =>
  !NUMBERED_NAME.test(name) || excluded || !labelVisible || use !== 'living' || hue !== ROOM_HUE;

/** Returns `all` with `stale`, a part of it, matched to `spaces`. */
export function matchRooms(
  floorId: string,
  all: Room[],
  stale: Room[],
  spaces: Outlined[],
  isRoom: (space: Outlined) => boolean,
): Room[] {
  const claims = stale.map((room) => ({ room, overlaps: overlapsOf(room, spaces), area: outlineArea(room) }));
  const waiting = claims.filter(({ room }) => room.kind !== 'enclosed');
  const awaited = new Set(
    waiting.flatMap(({ room, overlaps }) => overlaps.filter((o) => isSamePlace(room, o)).map((o) => o.space)),
  );
  // A room with one choice goes first, so that a far-dragged partition can't swap two names. In a merge the larger wins.
  const current = claims
    .filter(({ room }) => room.kind === 'enclosed')
    .sort(
      (a, b) =>
        Math.min(a.overlaps.length, 2) - Math.min(b.overlaps.length, 2) ||
        b.area - a.area ||
        +isCustomised(b.room) - +isCustomised(a.room),
    );

  const taken = new Set<Outlined>();
  const outcome = new Map<Room, Room | null>();
  for (const { room, overlaps } of [...current, ...waiting.sort((a, b) => b.area - a.area)]) {
    const free = overlaps.map(({ space }) => space).filter((space) => !taken.has(space));
    const space = (room.kind === 'enclosed' && free.find((choice) => !awaited.has(choice))) || free[0];
    if (space) {
      taken.add(space);
      const isUnchanged = room.kind === 'enclosed' && sameOutline(space, room);
      outcome.set(room, isUnchanged ? room : { ...room, polygon: space.polygon, holes: space.holes, kind: 'enclosed' });
    } else {
      const kind = overlaps.length || room.kind === 'merged' ? 'merged' : 'open';
      outcome.set(
        room,
        kind === 'merged' && !isCustomised(room) ? null : kind === room.kind ? room : { ...room, kind },
      );
    }
  }

  const rooms: Room[] = [];
  for (const room of all) {
    const matched = outcome.get(room);
    if (matched !== null) rooms.push(matched ?? room);
  }
  const makeRoom = roomMaker(floorId, rooms);
  for (const space of spaces) if (!taken.has(space) && isRoom(space)) rooms.push(makeRoom(space, 'enclosed'));
  return sameItems(rooms, all) ? all : rooms;
}
