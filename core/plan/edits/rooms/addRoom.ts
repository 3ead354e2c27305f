/** Builds a room from its clear floor: walls go outside it, and a side laid on an existing wall shares that wall. */
import { WALL_LENGTH } from '@/config/limits.config';
import { DEFAULT_HUE } from '@/config/plan.config';
import { growBox } from '@/core/geometry/box';
import { overlapArea } from '@/core/geometry/clip';
import { curveBox, curveLength, line, locate, partOf, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { clockwise, crossesItself, dropStraightCorners, edgesOf, toVertices } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { intersectLines } from '@/core/geometry/vector';
import { newId } from '@/core/plan/ids';
import { roomMaker } from '@/core/plan/rooms/identity';
import { outlineArea, regionOf, roomBox, roomsNear } from '@/core/plan/rooms/shape';
import { wallsNear } from '@/core/plan/walls/bodies';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

/** How far from parallel two lines may drift over the stretch that they share. */
const PARALLEL_MM = 3;

/** The stretch of a line that a straight, parallel wall runs beside, and how far to its left. */
function runBeside(side: Curve, wall: Wall): { wall: Wall; from: number; to: number; left: number } | null {
  if (wall.bulge) return null;
  const [a, b] = [locate(side, wall.start), locate(side, wall.end)].sort((p, q) => p.along - q.along);
  const [from, to] = [Math.max(0, a.along), Math.min(curveLength(side), b.along)];
  if (to - from < WALL_LENGTH.min) return null;
  const slope = (b.left - a.left) / (b.along - a.along);
  const isParallel = Math.abs(slope) * (to - from) <= PARALLEL_MM && Math.abs(slope) < 0.02;
  return isParallel ? { wall, from, to, left: a.left + slope * (from - a.along) } : null;
}

const runsBeside = (walls: readonly Wall[], side: Curve, reach: number) =>
  wallsNear(walls, growBox(curveBox(side), reach))
    .map((wall) => runBeside(side, wall))
    .filter((run) => run !== null);

/** The centre line and thickness of the wall for one side. */
function wallLineFor(walls: readonly Wall[], side: Curve, thickness: number): { centre: Curve; thickness: number } {
  const touching = runsBeside(walls, side, PARALLEL_MM).filter(
    ({ wall, left }) => Math.abs(left) <= wall.thickness / 2 + PARALLEL_MM,
  );
  const shared = lowest(touching, ({ from, to }) => from - to);
  return {
    centre: partOf(side, 0, curveLength(side), shared?.left ?? thickness / 2),
    thickness: shared?.wall.thickness ?? thickness,
  };
}

/** The parts of a centre line that no existing wall covers. */
function uncovered(walls: readonly Wall[], centre: Curve): Curve[] {
  const length = curveLength(centre);
  const covers = runsBeside(walls, centre, 1).filter(({ wall, left }) => Math.abs(left) <= wall.thickness / 2);
  const parts: Curve[] = [];
  let reached = 0;
  for (const { from, to } of [...covers.sort((a, b) => a.from - b.from), { from: length, to: length }]) {
    if (from - reached >= WALL_LENGTH.min) parts.push(line(pointAlong(centre, reached), pointAlong(centre, from)));
    reached = Math.max(reached, to);
  }
  return parts;
}

function wallsAround(floor: Floor, room: Room, thickness: number): Wall[] {
  const lines = edgesOf(room.polygon).map((side) => wallLineFor(floor.walls, side, thickness));
  const corners = lines.map(({ centre }, i) => {
    const before = lines[(i + lines.length - 1) % lines.length].centre;
    return intersectLines(before.start, tangentAlong(before, 0), centre.start, tangentAlong(centre, 0)) ?? centre.start;
  });
  return lines.flatMap((wallLine, i) =>
    uncovered(floor.walls, line(corners[i], corners[(i + 1) % corners.length])).map((part) => ({
      ...part,
      id: newId(),
      floorId: floor.id,
      thickness: wallLine.thickness,
      hue: DEFAULT_HUE,
    })),
  );
}

/** A remembered room that was in the same place takes its name back. */
function roomWaitingAt(floor: Floor, drawn: Room): Room | undefined {
  return roomsNear(floor.rooms, roomBox(drawn)).find(
    (room) =>
      (room.kind === 'open' || room.kind === 'merged') &&
      overlapArea(regionOf(room), regionOf(drawn)) > Math.max(outlineArea(room), outlineArea(drawn)) / 2,
  );
}

/** Without a thickness, or where the outline crosses itself, the room is a zone and no walls are built. */
export function addRoom(
  floor: Floor,
  corners: readonly Point[],
  thickness: number | null,
  id: string,
): { floor: Floor; room: Room } {
  const polygon = clockwise(toVertices(dropStraightCorners(corners, 1)));
  const isZone = thickness === null || crossesItself(polygon);
  const drawn = { ...roomMaker(floor.id, floor.rooms)({ polygon, holes: [] }, isZone ? 'zone' : 'enclosed'), id };
  if (isZone) return { floor: { ...floor, rooms: [...floor.rooms, drawn] }, room: drawn };

  const waiting = roomWaitingAt(floor, drawn);
  const room: Room = waiting ? { ...waiting, polygon, holes: [], kind: 'enclosed' } : drawn;
  const rooms = [...floor.rooms.filter((other) => other !== waiting), room];
  return { floor: { ...floor, walls: [...floor.walls, ...wallsAround(floor, room, thickness)], rooms }, room };
}
