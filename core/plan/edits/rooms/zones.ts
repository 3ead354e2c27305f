/** Reshapes zones, which keep their own outline. */
import { curveLength } from '@/core/geometry/curve';
import { edgesOf } from '@/core/geometry/polygon';
import { advance, directionOf, distance, dot, sub } from '@/core/geometry/vector';
import { updateById } from '@/core/plan/changes';
import { wallsBehind } from '@/core/plan/walls/faces';
import type { Curve, Vertex } from '@/types/geometry';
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

/** Gives one side of a rectangular zone a length. The right or bottom side moves, unless it alone lies on a wall. */
export function resizeZone(floor: Floor, zone: Room, side: Curve, lengthMm: number): Floor {
  const along = directionOf(side.start, side.end);
  const [low, high] = along.x + along.y > 0 ? [side.start, side.end] : [side.end, side.start];
  const isOnWall = (corner: Curve['start']): boolean =>
    edgesOf(zone.polygon).some(
      (edge) =>
        Math.min(distance(edge.start, corner), distance(edge.end, corner)) === 0 &&
        Math.abs(dot(directionOf(edge.start, edge.end), along)) < 0.5 &&
        wallsBehind(floor.walls, edge).length > 0,
    );
  const [fixed, moving] = isOnWall(high) && !isOnWall(low) ? [high, low] : [low, high];
  const heading = directionOf(fixed, moving);
  const length = curveLength(side);
  return reshapeZone(floor, zone, (vertex) =>
    dot(sub(vertex, fixed), heading) > length / 2 ? advance(vertex, heading, lengthMm - length) : null,
  );
}
