/** What both halves of the guard look at in a floor before and after an edit. */
import { joinBoxes } from '@/core/geometry/box';
import { changesBetween } from '@/core/plan/changes';
import { reachOf } from '@/core/plan/rooms/findRooms';
import { wallsNear } from '@/core/plan/walls/bodies';
import { openingsByWall } from '@/core/plan/walls/openingShape';
import type { Floor, Opening, Room } from '@/types/plan';

export const enclosedAmong = (rooms: readonly Room[]): Room[] => rooms.filter(({ kind }) => kind === 'enclosed');

export const byId = <Item extends { id: string }>(items: readonly Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));

/** The openings that a change of walls or rooms may have touched, as they were and are. */
export function openingsAffected(before: Floor, after: Floor): [Opening, Opening][] {
  if (before.walls === after.walls || !before.openings.length) return [];
  const reach = reachOf(changesBetween(before.walls, after.walls).removed, before.walls);
  const added = reachOf(changesBetween(before.walls, after.walls).added, after.walls);
  const now = byId(after.openings);
  return wallsNear(before.walls, joinBoxes(reach, added))
    .flatMap(({ id }) => openingsByWall(before.openings).get(id) ?? [])
    .flatMap((was) => [now.get(was.id) ?? []].flat().map((opening): [Opening, Opening] => [was, opening]));
}
