/** Finds a sensible free spot for a new piece. */

import { freeSpaceOf } from '@/core/furniture/fit/clearance';
import { overlapOf } from '@/core/furniture/fit/collisions';
import { levelOf } from '@/core/furniture/fit/obstacles';
import { pieceBody, pieceBox, pieceSolids } from '@/core/furniture/footprint';
import { symbolOf } from '@/core/furniture/symbols';
import { boxCentre, boxHasPoint, boxHeight, boxOf, boxWidth, growBox } from '@/core/geometry/box';
import { anyOverlap } from '@/core/geometry/convex';
import { band, curveLength, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { distance, leftOf, roundPoint } from '@/core/geometry/vector';
import { isPresent, outlineArea, roomBox, roomHolds, roomsNear, sidesOf } from '@/core/plan/rooms/shape';
import { wallsNear } from '@/core/plan/walls/bodies';
import { jambsOf, openingsByWall } from '@/core/plan/walls/openingShape';
import type { Box } from '@/types/geometry';
import type { Floor, FurnitureItem, Room } from '@/types/plan';

import { backsOntoWalls, backTowards, restingPlace } from './snapping';

const STEPS_ALONG_WALL = 6;
const RINGS = 7;
/** Kept free on both sides of a doorway. */
const DOORWAY_MM = 600;
/** A piece taller than this would stand in front of a window. */
const SILL_MM = 1000;

/** The smallest room at the middle of the view, or else the nearest in sight. */
function centralRoom(floor: Floor, view: Box): Room | null {
  const middle = boxCentre(view);
  const rooms = roomsNear(floor.rooms, view).filter(isPresent);
  const holding = rooms.filter((room) => roomHolds(room, middle));
  return lowest(holding, outlineArea) ?? lowest(rooms, (room) => distance(boxCentre(roomBox(room)), middle));
}

function blocksOpening(floor: Floor, piece: FurnitureItem): boolean {
  return wallsNear(floor.walls, growBox(pieceBox(piece), DOORWAY_MM)).some((wall) =>
    (openingsByWall(floor.openings).get(wall.id) ?? []).some((opening) => {
      const isWindow = opening.kind === 'window';
      if (isWindow && piece.height <= SILL_MM && levelOf(piece) !== 'wall') return false;
      const way = band(wall, ...jambsOf(opening), wall.thickness / 2 + (isWindow ? 100 : DOORWAY_MM));
      return anyOverlap(pieceSolids(piece), [way]);
    }),
  );
}

/** Back to each wall, longest first, from its middle outwards. An L starts in the corner that it suits. */
function* alongWalls(floor: Floor, room: Room, piece: FurnitureItem): Generator<FurnitureItem> {
  const sides = sidesOf(room).filter((side) => curveLength(side) >= piece.width);
  const order = Array.from({ length: 2 * STEPS_ALONG_WALL + 1 }, (_, i) => (i % 2 ? 1 : -1) * Math.ceil(i / 2));
  if (symbolOf(piece).legs) order.unshift(piece.mirrored ? STEPS_ALONG_WALL : -STEPS_ALONG_WALL);
  for (const side of sides.sort((a, b) => Math.round(curveLength(b) - curveLength(a)))) {
    const step = (curveLength(side) - piece.width) / 2 / STEPS_ALONG_WALL;
    for (const steps of order) {
      const along = curveLength(side) / 2 + steps * step;
      const rotation = backTowards(leftOf(tangentAlong(side, along)));
      const wanted = { ...piece, ...roundPoint(pointAlong(side, along, -piece.depth / 2)), rotation };
      yield restingPlace(floor, wanted, { reach: steps ? Math.max(step, 5) : 5 }).piece;
    }
  }
}

/** Spots all over an area, from its middle outwards. */
function around(piece: FurnitureItem, area: Box): FurnitureItem[] {
  const middle = boxCentre(area);
  const [across, down] = [boxWidth(area) / (2 * RINGS), boxHeight(area) / (2 * RINGS)];
  const size = 2 * RINGS + 1;
  return Array.from({ length: size * size }, (_, i) => ({
    ...piece,
    ...roundPoint({ x: middle.x + (RINGS - (i % size)) * across, y: middle.y + (RINGS - Math.floor(i / size)) * down }),
  })).sort((a, b) => Math.round(distance(a, middle) - distance(b, middle)));
}

/** The piece in sight and in the room, with its free space if it can have it. A full room still takes it, in the middle. */
export function placedInView(floor: Floor, piece: FurnitureItem, view: Box, chosenRoom?: Room): FurnitureItem {
  const room = chosenRoom ?? centralRoom(floor, view);
  const bounds = room ? roomBox(room) : view;
  const seen = boxOf([
    { x: Math.max(bounds.minX, view.minX), y: Math.max(bounds.minY, view.minY) },
    { x: Math.min(bounds.maxX, view.maxX), y: Math.min(bounds.maxY, view.maxY) },
  ]);
  const open = around(piece, seen);
  const whole = around(piece, bounds);
  // The middle of an L can be in the room while its legs wrap round the outside.
  const inRoom = (spot: FurnitureItem): boolean =>
    !room || (roomHolds(room, spot) && pieceBody(spot).every((part) => roomHolds(room, boxCentre(boxOf(part)))));

  const best = (spots: Iterable<FurnitureItem>, area: Box): FurnitureItem | null => {
    let cramped: FurnitureItem | null = null;
    for (const spot of spots) {
      if (!boxHasPoint(area, spot) || !inRoom(spot) || overlapOf(floor, spot) || blocksOpening(floor, spot)) continue;
      if (!freeSpaceOf(floor, spot).some(({ isTight }) => isTight)) return spot;
      cramped ??= spot;
    }
    return cramped;
  };
  const byWall = room?.kind === 'enclosed' && backsOntoWalls(piece) ? best(alongWalls(floor, room, piece), view) : null;
  return byWall ?? best(open, view) ?? best(whole, bounds) ?? whole.find(inRoom) ?? open[0];
}
