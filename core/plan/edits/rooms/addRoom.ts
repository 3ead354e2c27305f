/** Builds a room from its clear floor: walls go outside it, and become one with the walls that they lie on or beside. */
import { TAPE_ERROR_MM, WALL_LENGTH } from '@/config/limits.config';
import { DEFAULT_HUE } from '@/config/plan.config';
import { growBox } from '@/core/geometry/box';
import { overlapArea } from '@/core/geometry/clip';
import {
  curveLength,
  curveMiddle,
  line,
  locate,
  nearestOn,
  partOf,
  pointAlong,
  tangentAlong,
} from '@/core/geometry/curve';
import { clockwise, crossesItself, dropStraightCorners, edgesOf, toVertices } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { advance, clamp, directionOf, distance, intersectLines, roundPoint, sub } from '@/core/geometry/vector';
import { cornersOf, featureOf } from '@/core/plan/edits/features/feature';
import { gapsLess, type Gap } from '@/core/plan/edits/openings/fitOpenings';
import { mergedWalls } from '@/core/plan/edits/walls/merge';
import { withWalls } from '@/core/plan/edits/walls/rejoin';
import { newId } from '@/core/plan/ids';
import { isRefusal, type Refusal } from '@/core/plan/refusal';
import { roomMaker } from '@/core/plan/rooms/identity';
import { enclosedRoomAt, outlineArea, regionOf, roomBox, roomsNear } from '@/core/plan/rooms/shape';
import { wallBox, wallsNear } from '@/core/plan/walls/bodies';
import { wallsBehind } from '@/core/plan/walls/faces';
import { ENDS } from '@/core/plan/walls/junctions';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

import { withTidyJunctions } from './tidyJunctions';

/** From where to where along a line a wall runs beside it. */
const stretchBeside = (curve: Curve, wall: Wall): number[] =>
  ENDS.map((end) => clamp(locate(curve, wall[end]).along, 0, curveLength(curve))).sort((a, b) => a - b);

/** A side on a standing wall carries on at that wall's thickness. */
function thicknessAlong(walls: readonly Wall[], side: Curve, usual: number): number {
  const sharedLength = (wall: Wall): number => {
    const [from, to] = stretchBeside(side, wall);
    return to - from;
  };
  const outside = wallsBehind(walls, side).filter(
    (wall) =>
      !wall.taper && !wall.isSolid && locate(side, curveMiddle(wall)).left > 0 && sharedLength(wall) > wall.thickness,
  );
  return lowest(outside, (wall) => -sharedLength(wall))?.thickness ?? usual;
}

/** A whole wall outside each side, as if the room stood alone. */
function wallsOutside(floor: Floor, room: Room, usual: number): Wall[] {
  const lines = edgesOf(room.polygon).map((side) => {
    const thickness = thicknessAlong(floor.walls, side, usual);
    return { centre: partOf(side, 0, curveLength(side), thickness / 2), thickness };
  });
  const corners = lines.map(({ centre }, i) => {
    const before = lines[(i + lines.length - 1) % lines.length].centre;
    const met = intersectLines(before.start, tangentAlong(before, 0), centre.start, tangentAlong(centre, 0));
    // An odd thickness puts faces on half millimetres, which read upwards. So centre lines round downwards.
    return roundPoint(sub(met ?? centre.start, { x: 0.01, y: 0.01 }));
  });
  return lines.map(({ thickness }, i) => ({
    ...line(corners[i], corners[(i + 1) % corners.length]),
    id: newId(),
    floorId: floor.id,
    thickness,
    hue: DEFAULT_HUE,
  }));
}

/** Whether a gap between two walls stays: they only pass each other at a corner, or a shallow cupboard lies between. */
function standApart(floor: Floor, wall: Wall, other: Wall): boolean {
  const [from, to] = stretchBeside(wall, other);
  const onWall = pointAlong(wall, (from + to) / 2);
  const onOther = nearestOn(other, onWall);
  const gap = distance(onWall, onOther) - (wall.thickness + other.thickness) / 2;
  if (gap <= TAPE_ERROR_MM) return false;
  const between = advance(onWall, directionOf(onWall, onOther), (wall.thickness + gap) / 2);
  return to - from < wall.thickness + other.thickness || enclosedRoomAt(floor, between) !== null;
}

/** The parts of a new wall on either side of any neighbour's bay or recess, which it would otherwise wall off. */
function clearOfAlcoves(floor: Floor, wall: Wall): Wall[] {
  const mouths = wallsNear(floor.walls, growBox(wallBox(wall), WALL_LENGTH.max / 20))
    .filter(({ feature }) => feature === 'bay' || feature === 'recess')
    .flatMap((front) => featureOf(floor, front) ?? [])
    .flatMap((alcove): Gap[] => {
      const corners = cornersOf(alcove);
      const places = [corners[0], corners[corners.length - 1]].map((corner) => locate(wall, corner));
      const [from, to] = places.map(({ along }) => along).sort((a, b) => a - b);
      const isAcross = places.every(({ left }) => Math.abs(left) <= wall.thickness / 2 + TAPE_ERROR_MM);
      return isAcross ? [[from - wall.thickness / 2, to + wall.thickness / 2]] : [];
    });
  if (!mouths.length) return [wall];
  return gapsLess([[0, curveLength(wall)]], mouths).map(([from, to]) => {
    const [start, end] = [from, to].map((along) => roundPoint(pointAlong(wall, along)));
    return { ...wall, id: newId(), start, end };
  });
}

/** The floor, which already lists the room, with the room's walls merged into those that stand. */
function walledIn(floor: Floor, room: Room, thickness: number, gapMm: number): Floor | Refusal {
  const fresh = wallsOutside(floor, room, thickness).flatMap((wall) => clearOfAlcoves(floor, wall));
  const walls = mergedWalls(floor, floor.walls, fresh, gapMm, (wall, other) => standApart(floor, wall, other));
  if (isRefusal(walls)) return walls;
  return withWalls(floor, withTidyJunctions(floor, walls));
}

/** A remembered room that was in the same place takes its name back. */
function roomWaitingAt(floor: Floor, drawn: Room): Room | undefined {
  return roomsNear(floor.rooms, roomBox(drawn)).find(
    (room) =>
      (room.kind === 'open' || room.kind === 'merged') &&
      overlapArea(regionOf(room), regionOf(drawn)) > Math.max(outlineArea(room), outlineArea(drawn)) / 2,
  );
}

/**
 * A gap of up to `gapMm` between one of its walls and a neighbour's is filled. Without a thickness, or where the outline
 * crosses itself, the room is a zone and no walls are built.
 */
export function addRoom(
  floor: Floor,
  corners: readonly Point[],
  thickness: number | null,
  id: string,
  gapMm = TAPE_ERROR_MM,
): { floor: Floor | Refusal; room: Room } {
  const polygon = clockwise(toVertices(dropStraightCorners(corners, 1)));
  const isZone = thickness === null || crossesItself(polygon);
  const drawn = { ...roomMaker(floor.id, floor.rooms)({ polygon, holes: [] }, isZone ? 'zone' : 'enclosed'), id };
  if (isZone) return { floor: { ...floor, rooms: [...floor.rooms, drawn] }, room: drawn };

  const waiting = roomWaitingAt(floor, drawn);
  const room: Room = waiting ? { ...waiting, polygon, holes: [], kind: 'enclosed' } : drawn;
  const rooms = [...floor.rooms.filter((other) => other !== waiting), room];
  return { floor: walledIn({ ...floor, rooms }, room, thickness, gapMm), room };
}
