/** Which rooms the doorways join, and the route through them whose worst door is best. */
import { allThresholds, type Mouth, type Threshold } from '@/core/furniture/fit/thresholds';
import { memoByPair } from '@/core/geometry/memo';
import { advance, midpoint } from '@/core/geometry/vector';
import { enclosedRoomAt } from '@/core/plan/rooms/shape';
import type { Floor, Opening, Room } from '@/types/plan';

/** Far enough off a face to be clear of a curved wall's bow. */
const INTO_ROOM_MM = 150;

/** One side of a doorway. Outside, it has no room. */
export interface DoorSide {
  room: Room | null;
  mouth: Mouth;
}

/** A doorway, taken in one direction. */
export interface Crossing {
  opening: Opening;
  from: DoorSide;
  into: DoorSide & { room: Room };
}

const crossingsByRoom = memoByPair((thresholds: readonly Threshold[], rooms: Room[]): Map<Room, Crossing[]> => {
  const byRoom = new Map<Room, Crossing[]>();
  for (const { opening, mouths } of thresholds) {
    if (opening.kind === 'window') continue;
    const sides = mouths.map((mouth) => ({
      mouth,
      room:
        enclosedRoomAt({ rooms }, advance(midpoint(mouth.first, mouth.second), mouth.outward, INTO_ROOM_MM)) ?? null,
    }));
    sides.forEach(({ room, mouth }, i) => {
      if (room) byRoom.set(room, [...(byRoom.get(room) ?? []), { opening, from: sides[1 - i], into: { room, mouth } }]);
    });
  }
  return byRoom;
});

/** The ways into each room. */
export const crossingsOf = (floor: Floor): Map<Room, Crossing[]> =>
  crossingsByRoom(allThresholds(floor.openings, floor.walls), floor.rooms);

interface RouteSearch {
  goal: Room;
  /** Whether a route can begin with this crossing. */
  isStart: (crossing: Crossing) => boolean;
  scoreOf: (opening: Opening) => number;
}

/** Through the fewest doors, of those that score at least `least`. */
function shortestRoute(floor: Floor, { goal, isStart, scoreOf }: RouteSearch, least: number): Crossing[] | null {
  const onward = new Map<Room, Crossing | null>([[goal, null]]);
  for (const room of onward.keys()) {
    for (const crossing of crossingsOf(floor).get(room) ?? []) {
      if (scoreOf(crossing.opening) < least) continue;
      if (isStart(crossing)) {
        const route = [crossing];
        for (let next = onward.get(room); next; next = onward.get(next.into.room)) route.push(next);
        return route;
      }
      if (crossing.from.room && !onward.has(crossing.from.room)) onward.set(crossing.from.room, crossing);
    }
  }
  return null;
}

/** From its start to the goal; null where no doorways lead there. */
export function widestRoute(floor: Floor, search: RouteSearch): Crossing[] | null {
  let route = shortestRoute(floor, search, -Infinity);
  // Scores are whole or half millimetres, and each round raises the worst.
  for (let wider = route; wider;) {
    route = wider;
    wider = shortestRoute(floor, search, Math.min(...route.map(({ opening }) => search.scoreOf(opening))) + 0.25);
  }
  return route;
}
