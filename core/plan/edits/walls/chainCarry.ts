/** What goes along when walls change: their openings, and the zone corners on their faces. */
import { boxAround, boxesTouch, growBox, joinAll } from '@/core/geometry/box';
import { curveLength, locate, partOf, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { distance, dot, samePoint, sub } from '@/core/geometry/vector';
import { roomBox } from '@/core/plan/rooms/shape';
import { wallBox, wallsNear } from '@/core/plan/walls/bodies';
import { inLineAt, isAlongside, meetingNear, TOUCH_MM } from '@/core/plan/walls/junctions';
import type { Point, Vertex } from '@/types/geometry';
import type { Opening, Room, Wall } from '@/types/plan';

/** Old walls and what they became. */
type WallChanges = ReadonlyMap<Wall, Wall>;

const SAME_HEADING = 0.9999;

/** Where a place along a wall is after the wall has changed, so that it stays put in the room. */
function alongAfter(before: Wall, after: Wall, along: number): number {
  const [was, now] = [curveLength(before), curveLength(after)];
  if (distance(sub(after.start, before.start), sub(after.end, before.end)) < 1 && before.bulge === after.bulge)
    return along;
  const level = locate(after, pointAlong(before, along)).along;
  if (Math.abs(dot(tangentAlong(before, along), tangentAlong(after, level))) > SAME_HEADING) return level;
  if (!before.bulge && !after.bulge) {
    if (samePoint(before.start, after.start)) return along;
    if (samePoint(before.end, after.end)) return now - (was - along);
  }
  return (along * now) / was;
}

export function carryOpenings(openings: Opening[], changes: WallChanges): Opening[] {
  const byId = new Map([...changes].map((pair) => [pair[0].id, pair]));
  if (!openings.some(({ wallId }) => byId.has(wallId))) return openings;
  return openings.map((opening) => {
    const pair = byId.get(opening.wallId);
    return pair ? { ...opening, offsetAlongWall: alongAfter(...pair, opening.offsetAlongWall) } : opening;
  });
}

function followedCorner(corner: Point, walls: readonly Wall[], changes: WallChanges): Point {
  const faces = wallsNear(walls, boxAround(corner, TOUCH_MM))
    .map((wall) => ({ wall, now: changes.get(wall) ?? wall, ...locate(wall, corner) }))
    .filter(
      ({ wall, left }) =>
        Math.abs(Math.abs(left) - wall.thickness / 2) <= TOUCH_MM && isAlongside(wall, corner, wall.thickness),
    )
    .map((face) => ({
      ...face,
      left: face.left + (Math.sign(face.left) * (face.now.thickness - face.wall.thickness)) / 2,
    }));
  const moved = faces.find(({ wall, now }) => wall !== now);
  if (!moved) return corner;
  const alone = pointAlong(moved.now, alongAfter(moved.wall, moved.now, moved.along), moved.left);
  const second = faces.find(({ wall }) => !inLineAt(wall, moved.wall, corner));
  const face = partOf(moved.now, 0, curveLength(moved.now), moved.left);
  return (second && meetingNear(face, second.now, alone, second.left)) ?? alone;
}

/** The rooms, with each zone corner that was on a face of `walls` still on that face. */
export function carryZones(rooms: Room[], walls: readonly Wall[], changes: WallChanges): Room[] {
  const reach = growBox(joinAll([...changes.keys()].map(wallBox)), TOUCH_MM);
  const isNear = (room: Room): boolean => room.kind === 'zone' && boxesTouch(roomBox(room), reach);
  if (!rooms.some(isNear)) return rooms;
  const follow = (vertex: Vertex): Vertex => ({ ...vertex, ...followedCorner(vertex, walls, changes) });
  return rooms.map((room) => (isNear(room) ? { ...room, polygon: room.polygon.map(follow) } : room));
}
