/** What an edit makes it necessary to draw again. */
import { growBox } from '@/core/geometry/box';
import { changesBetween, pickById } from '@/core/plan/changes';
import { roomBox, roomsNear } from '@/core/plan/rooms/shape';
import type { Box } from '@/types/geometry';
import type { Floor } from '@/types/plan';

import { floorBounds } from './drawFloor';

interface Redrawn {
  /** The ids of what is changed or removed. An opening counts as its wall. */
  old: string[];
  /** The ids of what is changed or added. */
  fresh: string[];
  /** Each of them touches this box, before and after. */
  box: Box;
}

export function redrawnBy(before: Floor, after: Floor): Redrawn {
  const [old, fresh]: string[][] = [[], []];
  function touched<Item extends { id: string }>(was: Item[], now: Item[]): Item[] {
    const { added, removed } = changesBetween(was, now);
    for (const { id } of removed) old.push(id);
    for (const { id } of added) fresh.push(id);
    return added.concat(removed);
  }

  const hostIds = touched(before.openings, after.openings).map(({ wallId }) => wallId);
  const rooms = touched(before.rooms, after.rooms);
  const box = floorBounds({
    ...after,
    walls: touched(before.walls, after.walls).concat(hostIds.length ? pickById(after.walls, hostIds) : []),
    rooms,
    openings: [],
    furniture: touched(before.furniture, after.furniture),
    measurements: touched(before.measurements, after.measurements),
    notes: touched(before.notes, after.notes),
  });
  // A zone changes the figure of the rooms under it.
  const under = rooms.filter(({ kind }) => kind === 'zone').flatMap((zone) => roomsNear(before.rooms, roomBox(zone)));
  return { old: [...old, ...hostIds, ...under.map(({ id }) => id)], fresh, box: growBox(box, 1) };
}
