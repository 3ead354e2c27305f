/** Lays lifted rooms on a floor. Walls that lie on or beside each other become one, and no room changes size. */
import { overlapArea } from '@/core/geometry/clip';
import { changesBetween, pickById, removeById, sameValue } from '@/core/plan/changes';
import { withTidyJunctions } from '@/core/plan/edits/rooms/tidyJunctions';
import { mergeWalls } from '@/core/plan/edits/walls/merge';
import { withWalls } from '@/core/plan/edits/walls/rejoin';
import { byId, enclosedAmong } from '@/core/plan/guard/compared';
import type { WallEdit } from '@/core/plan/proposal';
import { isRefusal, refuse, type Refusal } from '@/core/plan/refusal';
import { outlineArea, perimeterOf, regionOf, roomBox, roomsNear } from '@/core/plan/rooms/shape';
import { wholeMillimetres, withFreshRooms } from '@/core/plan/settle';
import { openingsByWall } from '@/core/plan/walls/openingShape';
import type { Floor, Opening, Room } from '@/types/plan';

import { asGap, isGap } from './gaps';
import type { Lift } from './lift';

/** Rooms that overlap by less only touch. */
const TOUCHING_MM2 = 100;

/** Both parts on one floor as they are, with no wall shared yet. */
export const together = ({ rest, held }: Lift): Floor => ({
  ...rest,
  walls: [...rest.walls, ...held.walls],
  rooms: [...rest.rooms, ...held.rooms],
  openings: [...rest.openings, ...held.openings],
  furniture: [...rest.furniture, ...held.furniture],
  measurements: [...rest.measurements, ...held.measurements],
  notes: [...rest.notes, ...held.notes],
  measured: [...rest.measured, ...held.measured],
});

const overlap = (a: Room, b: Room): number => overlapArea(regionOf(a), regionOf(b));

/** Why the rooms can't lie where they are held: one is on another room. Cheap enough for every frame of a drag. */
export function clashOf({ rest, held }: Lift): Refusal | null {
  for (const room of enclosedAmong(held.rooms)) {
    const under = enclosedAmong(roomsNear(rest.rooms, roomBox(room))).find(
      (other) => overlap(room, other) > TOUCHING_MM2,
    );
    if (under) return refuse(`That would put ${room.name} on ${under.name}`);
  }
  return null;
}

/** A doorway that was drawn in both rooms is one doorway. A measured place wins, and then the one that stood there. */
function withoutDoubles(floor: Floor, held: readonly Opening[]): Floor {
  const ids = new Set(held.map(({ id }) => id));
  const doubles = pickById(floor.openings, [...ids]).flatMap((opening) => {
    const twin = openingsByWall(floor.openings)
      .get(opening.wallId)
      ?.find(
        ({ id, kind, width, offsetAlongWall }) =>
          !ids.has(id) &&
          kind === opening.kind &&
          Math.abs(offsetAlongWall - opening.offsetAlongWall) <= Math.min(width, opening.width) / 2,
      );
    return twin ? (opening.measured && !twin.measured ? twin : opening).id : [];
  });
  return doubles.length ? { ...floor, openings: removeById(floor.openings, doubles) } : floor;
}

/** The edit that takes `before` to the rooms lying where they are held. */
export function putDown(before: Floor, lift: Lift): WallEdit | Refusal {
  const clash = clashOf(lift);
  if (clash) return clash;
  const laid = together(lift);
  const merged = lift.held.walls.length ? mergeWalls(laid, lift.held.walls) : laid;
  if (isRefusal(merged)) return merged;
  const floor = withoutDoubles(withWalls(merged, withTidyJunctions(laid, merged.walls)), lift.held.openings);

  const { added, removed } = changesBetween(floor.rooms, withFreshRooms(before, wholeMillimetres(before, floor)).rooms);
  const found = byId(enclosedAmong(added));
  const harmed = enclosedAmong(removed).find((room) => {
    const now = found.get(room.id);
    return !now || Math.abs(outlineArea(now) - outlineArea(room)) > perimeterOf(room);
  });
  if (harmed) return refuse(`That would run a wall into ${harmed.name}`);

  const known = byId(floor.rooms);
  const gaps = [...found.values()]
    .filter(({ id }) => !known.has(id))
    .map((room) => before.rooms.find((old) => isGap(old) && sameValue(old.polygon, room.polygon)) ?? asGap(room));
  const own = lift.held.rooms.map(({ id }) => id);
  return { floor: { ...floor, rooms: [...floor.rooms, ...gaps] }, motions: [], own, laid };
}
