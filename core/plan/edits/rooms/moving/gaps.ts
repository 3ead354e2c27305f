/** A space that moved rooms leave or close between them. It is not counted, and any room may be dropped into it. */
import type { Floor, Room } from '@/types/plan';

const GAP_NAME = 'Gap';

export const isGap = ({ kind, name, excluded }: Room): boolean => kind === 'enclosed' && excluded && name === GAP_NAME;

export const asGap = (room: Room): Room => ({ ...room, name: GAP_NAME, excluded: true });

/** The floor with its gaps as open ground, but for the `kept` ones. */
export function withoutGaps(floor: Floor, kept: readonly string[] = []): Floor {
  const rooms = floor.rooms.filter((room) => !isGap(room) || kept.includes(room.id));
  return rooms.length < floor.rooms.length ? { ...floor, rooms } : floor;
}
