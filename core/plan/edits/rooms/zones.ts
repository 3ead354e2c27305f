/** Reshapes zones, which keep their own outline. */
import { updateById } from '@/core/plan/changes';
import type { Vertex } from '@/types/geometry';
import type { Floor, Room } from '@/types/plan';

export const reshapeZone = (
  floor: Floor,
  zone: Room,
  change: (vertex: Vertex, index: number) => Partial<Vertex> | null,
): Floor => ({
  ...floor,
  rooms: updateById(floor.rooms, [zone.id], (room) => ({
    ...room,
    polygon: room.polygon.map((vertex, i) => ({ ...vertex, ...change(vertex, i) })),
  })),
});
