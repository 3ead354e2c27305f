/** Shifts what stands in the rooms that a typed size moves, and against the faces that a typed thickness moves. */
import { pieceBox, pieceSolids } from '@/core/furniture/footprint';
import { movedAlong } from '@/core/furniture/travel';
import { boxAround, boxCentre, growBox } from '@/core/geometry/box';
import { spanAlong } from '@/core/geometry/convex';
import { curveMiddle, distanceTo, locate } from '@/core/geometry/curve';
import { shiftRing } from '@/core/geometry/polygon';
import { add, dot, leftOf, scale } from '@/core/geometry/vector';
import { carryZones, type WallChanges } from '@/core/plan/edits/carry';
import { shiftWall } from '@/core/plan/edits/walls/moveWalls';
import { roomBox, roomHolds, sidesOf } from '@/core/plan/rooms/shape';
import { wallsNear } from '@/core/plan/walls/bodies';
import { enclosedRoomAt, isAlongside, isWithin, tangentAt, TOUCH_MM } from '@/core/plan/walls/junctions';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem, Room, Wall } from '@/types/plan';

import type { Movement } from './whatMoves';

/** Furniture this close to a wall stands against it. */
const AGAINST_MM = 60;

/** The way from a wall's left (1) or right (−1) face out to a piece, and how far off the piece or a chair of it stands. */
function standOff(
  piece: FurnitureItem,
  wall: Wall,
  side = Math.sign(locate(wall, piece).left) || 1,
): { away: Point; gap: number } {
  const away = scale(leftOf(tangentAt(wall, piece)), side);
  const reach = dot(piece, away) - spanAlong(pieceSolids(piece).flat(), away)[0];
  return { away, gap: side * locate(wall, piece).left - wall.thickness / 2 - reach };
}

const standsAgainst = (piece: FurnitureItem, wall: Wall): boolean =>
  isAlongside(wall, piece, 0) && standOff(piece, wall).gap <= AGAINST_MM;

const wallsAgainst = (piece: FurnitureItem, walls: readonly Wall[]): Wall[] =>
  wallsNear(walls, growBox(pieceBox(piece), AGAINST_MM)).filter((wall) => standsAgainst(piece, wall));

function mapSome<Item>(items: Item[], change: (item: Item) => Item): Item[] {
  const changed = items.map(change);
  return changed.some((item, i) => item !== items[i]) ? changed : items;
}

/** Pieces that stood against a face follow it as its wall gets thicker or thinner. One that lies across the wall stays. */
export function keptOnFaces(furniture: FurnitureItem[], changes: WallChanges): FurnitureItem[] {
  const walls = [...changes.keys()];
  return mapSome(furniture, (piece) =>
    wallsAgainst(piece, walls).reduce((moved, wall) => {
      const { gap } = standOff(piece, wall);
      const now = standOff(moved, changes.get(wall) ?? wall, Math.sign(locate(wall, piece).left));
      const isSettled = gap < -AGAINST_MM || isWithin(wall, piece) || Math.abs(gap - now.gap) < 0.5;
      return isSettled ? moved : movedAlong(moved, now.away, gap - now.gap);
    }, piece),
  );
}

/** Room outlines move as well, so that each room is recognised in its new place. */
export function shiftContents(
  floor: Floor,
  movement: Movement,
  by: Point,
): Pick<Floor, 'rooms' | 'furniture' | 'notes' | 'measurements'> {
  const pieces = movement.rails.flatMap((rail) => rail.pieces);
  const pushed = pieces
    .filter((piece) => movement.pieces.has(piece) && !movement.lengthwise.has(piece.rail))
    .map(({ body }) => body);
  const isOnPushed = (point: Point): boolean =>
    wallsNear(pushed, boxAround(point, TOUCH_MM)).some(
      (wall) => distanceTo(wall, point) <= wall.thickness / 2 + TOUCH_MM,
    );
  const isInShifted = (point: Point): boolean => {
    const room = enclosedRoomAt(floor, point);
    return room !== null && movement.rooms.has(room);
  };
  const goesWhole = (room: Room): boolean => {
    if (room.kind === 'enclosed') return movement.rooms.has(room);
    const centre = boxCentre(roomBox(room));
    if (enclosedRoomAt(floor, centre)) return isInShifted(centre);
    // A balcony goes with the wall that it hangs on.
    const carried = [...movement.pieces].map(({ body }) => body);
    return (
      room.kind === 'zone' &&
      sidesOf(room).some((side) =>
        carried.some((wall) => distanceTo(wall, curveMiddle(side)) <= wall.thickness / 2 + TOUCH_MM),
      )
    );
  };
  const whole = new Set(floor.rooms.filter(goesWhole));
  const zones = [...whole].filter(({ kind }) => kind === 'zone');
  const isCarried = (point: Point): boolean => isInShifted(point) || zones.some((zone) => roomHolds(zone, point));
  const follow = (point: Point): Point => (isCarried(point) || isOnPushed(point) ? add(point, by) : point);

  const stretched = carryZones(
    floor.rooms,
    pieces.map(({ body }) => body),
    new Map(pushed.map((wall) => [wall, shiftWall(wall, by)])),
  );
  return {
    rooms: floor.rooms.map((room, i) => {
      if (whole.has(room))
        return { ...room, polygon: shiftRing(room.polygon, by), holes: room.holes.map((hole) => shiftRing(hole, by)) };
      if (room.kind !== 'enclosed' || !room.polygon.some(isOnPushed)) return stretched[i];
      return {
        ...room,
        polygon: room.polygon.map((vertex) => (isOnPushed(vertex) ? { ...vertex, ...add(vertex, by) } : vertex)),
      };
    }),
    furniture: mapSome(floor.furniture, (piece) =>
      isCarried(piece) || wallsAgainst(piece, pushed).length ? { ...piece, ...add(piece, by) } : piece,
    ),
    notes: mapSome(floor.notes, (note) =>
      note.points.length && isCarried(note.points[0])
        ? { ...note, points: note.points.map((point) => add(point, by)) }
        : note,
    ),
    measurements: mapSome(floor.measurements, (measurement) => {
      const [a, b] = [follow(measurement.a), follow(measurement.b)];
      return a === measurement.a && b === measurement.b ? measurement : { ...measurement, a, b };
    }),
  };
}
