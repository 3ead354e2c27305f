/** Takes rooms off their floor, with their walls and all that is in them. What stays behind stays closed. */
import { WALL_THICKNESS } from '@/config/limits.config';
import { boxAround, boxCentre, boxHasPoint, boxOf, growBox, joinAll } from '@/core/geometry/box';
import { distanceTo } from '@/core/geometry/curve';
import { encloses, flattenRing } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { midpoint } from '@/core/geometry/vector';
import { pickById } from '@/core/plan/changes';
import { shiftBy, transformed } from '@/core/plan/edits/carry/transform';
import { placeOf } from '@/core/plan/edits/openings/hanging';
import { rehungOn, withWalls } from '@/core/plan/edits/walls/rejoin';
import { measuredOfZone } from '@/core/plan/measured/figures';
import { networkNear } from '@/core/plan/measured/hold';
import { enclosedRoomAt, isPresent, roomBox, roomHolds, roomsNear } from '@/core/plan/rooms/shape';
import { shellOf } from '@/core/plan/rooms/shell';
import { SIDES, wallsNear } from '@/core/plan/walls/bodies';
import { isWithin, TOUCH_MM } from '@/core/plan/walls/junctions';
import type { Point } from '@/types/geometry';
import type { Floor, Opening, Room, Wall } from '@/types/plan';

import { withoutGaps } from './gaps';
import { partWalls } from './partWalls';

export interface Lift {
  /** The floor without the rooms. */
  rest: Floor;
  /** The rooms as a floor of their own, where they stood. */
  held: Floor;
}

const encircles = ({ polygon }: Room, point: Point): boolean => encloses(flattenRing(polygon), point);

/** The chosen rooms, and the zones and free-standing rooms inside them. */
function roomsTaken(floor: Floor, ids: readonly string[]): Set<Room> {
  const chosen = pickById(floor.rooms, ids).filter(isPresent);
  const inside = chosen
    .filter(({ kind }) => kind === 'enclosed')
    .flatMap((host) =>
      roomsNear(floor.rooms, roomBox(host)).filter((room) =>
        room.kind === 'enclosed'
          ? room.polygon.every((at) => encircles(host, at))
          : encircles(host, boxCentre(roomBox(room))),
      ),
    );
  return new Set([...chosen, ...inside]);
}

function split<Item>(items: Item[], goes: (item: Item) => boolean): [going: Item[], staying: Item[]] {
  const going = new Set(items.filter(goes));
  return [[...going], going.size ? items.filter((item) => !going.has(item)) : items];
}

export const shifted = (lift: Lift, by: Point): Lift => ({ ...lift, held: transformed(lift.held, shiftBy(by)) });

/** An opening in a shared wall goes with the room that it opens into, unless the rooms take `allOpenings`. */
export function liftRooms(whole: Floor, ids: readonly string[], allOpenings = false): Lift {
  const before = withoutGaps(whole, ids);
  const taken = roomsTaken(before, ids);
  const reach = growBox(joinAll([...taken].map(roomBox)), WALL_THICKNESS.max);
  const { floor, network } = networkNear(before, reach);
  const isTaken = (room: Room | null): boolean => room !== null && taken.has(room);
  const { going, staying, heldWalls, restWalls } = partWalls(floor, network, taken);
  const stays = new Set(staying);

  const leftById = new Map(going.map(({ wall }) => [wall.id, wall]));
  const openingGoes = (opening: Opening): boolean => {
    const wall = leftById.get(opening.wallId);
    const { centre } = wall ? placeOf(wall, opening) : { centre: null };
    const stretch =
      wall && centre && lowest(network.stretchesOf.get(wall) ?? [], ({ body }) => distanceTo(body, centre));
    const sides = allOpenings ? SIDES : ([opening.side === 'left' ? 1 : -1] as const);
    return !!stretch && (!stays.has(stretch) || sides.some((side) => isTaken(stretch.rooms[side])));
  };
  const isIn = (walls: Wall[], point: Point): boolean =>
    wallsNear(walls, boxAround(point, TOUCH_MM)).some((wall) => isWithin(wall, point));
  const shells = [...taken].filter(isPresent).map((room) => shellOf(floor, room));
  /** On the rooms' floor or their side of a wall. A zone takes nothing from a room that stays. */
  const liesIn = (point: Point): boolean => {
    if (!boxHasPoint(reach, point)) return false;
    const host = enclosedRoomAt(floor, point);
    return host ? taken.has(host) : shells.some((room) => roomHolds(room, point));
  };
  const isOn = (point: Point): boolean =>
    [-1, 1].some((x) => [-1, 1].some((y) => liesIn({ x: point.x + x * TOUCH_MM, y: point.y + y * TOUCH_MM }))) ||
    (boxHasPoint(reach, point) && isIn(heldWalls, point) && !isIn(restWalls, point));
  const zoneFigures = new Set([...taken].flatMap((room) => (room.kind === 'zone' ? measuredOfZone(floor, room) : [])));

  const rooms = split(floor.rooms, isTaken);
  const openings = split(floor.openings, openingGoes);
  const furniture = split(floor.furniture, isOn);
  const measurements = split(floor.measurements, ({ a, b }) => [a, b, midpoint(a, b)].every(isOn));
  const notes = split(floor.notes, ({ points }) => isOn(boxCentre(boxOf(points))));
  const measured = split(floor.measured, (figure) =>
    figure.onZone ? zoneFigures.has(figure) : going.length > 0 && [figure.a, figure.b].every(isOn),
  );
  const [held, rest] = [0, 1].map((party) => ({
    ...floor,
    rooms: rooms[party],
    openings: openings[party],
    furniture: furniture[party],
    measurements: measurements[party],
    notes: notes[party],
    measured: measured[party],
  }));
  return {
    rest: going.length ? withWalls(rest, restWalls) : rest,
    held: {
      ...held,
      underlay: null,
      tracing: null,
      walls: heldWalls,
      openings: rehungOn(held, heldWalls, (opening, wall) => placeOf(wall, opening)),
    },
  };
}
