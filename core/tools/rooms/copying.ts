/** Copies of rooms, with all that is in them: beside the originals, or on another floor or plan. */
import { withNewIds } from '@/core/formats/withNewIds';
import { numbered } from '@/core/furniture/catalog/marks';
import { putDownNear } from '@/core/plan/edits/rooms/moving/findPlace';
import { withoutGaps } from '@/core/plan/edits/rooms/moving/gaps';
import { liftRooms } from '@/core/plan/edits/rooms/moving/lift';
import { newId } from '@/core/plan/ids';
import { packRefusal } from '@/core/tools/furniture/addPieces';
import type { Outcome, ToolContext } from '@/core/tools/types';
import type { Floor, Room } from '@/types/plan';

import { laidOutcome } from './moving';

/** A name that is taken gets the next free number: Bedroom, Bedroom 2. */
function withFreeNames(rooms: readonly Room[], standing: readonly Room[]): Room[] {
  const taken = new Set(standing.map(({ name }) => name));
  return rooms.map((room) => {
    const [, stem, digits] = /^(.*?)(?: (\d{1,6}))?$/s.exec(room.name) ?? [];
    let { name } = room;
    for (let number = Number(digits ?? 1) + 1; name && taken.has(name); number++) name = `${stem} ${number}`;
    taken.add(name);
    return { ...room, name };
  });
}

/** The rooms as a floor of their own. They bring the doors of all their walls. */
export const copyOfRooms = (floor: Floor, ids: readonly string[]): Floor => liftRooms(floor, ids, true).held;

/** Adds a copy where the original stood, or else at the nearest free place, and selects it. */
export function pasteRooms({ floor, packs }: ToolContext, source: Floor): Outcome {
  const unbought = packRefusal(source.furniture, packs);
  if (unbought) return { floor: unbought };
  const fresh = withNewIds(source);
  const onFloor = <Item>(items: readonly Item[]): Item[] => items.map((item) => ({ ...item, floorId: floor.id }));
  const groupIds = new Map(fresh.furniture.map(({ groupId }) => [groupId, newId()]));
  const pieces = fresh.furniture.map((piece) =>
    piece.groupId ? { ...piece, groupId: groupIds.get(piece.groupId) } : piece,
  );
  const held = {
    ...fresh,
    walls: onFloor(fresh.walls),
    rooms: onFloor(withFreeNames(fresh.rooms, floor.rooms)),
    furniture: onFloor(numbered(floor, pieces)),
    measurements: onFloor(fresh.measurements),
    notes: onFloor(fresh.notes),
  };
  const { edit } = putDownNear(floor, { rest: withoutGaps(floor), held });
  const chosen = held.rooms.filter(({ kind }) => kind === (held.walls.length ? 'enclosed' : 'zone'));
  return { ...laidOutcome(edit), tool: 'select', selection: { kind: 'room', ids: chosen.map(({ id }) => id) } };
}
