/** Finds a sensible free spot for a new piece. */

import { freeSpaceOf } from '@/core/furniture/fit/clearance';
import { overlapOf } from '@/core/furniture/fit/collisions';
import { cautionsOf } from '@/core/furniture/fit/faults';
import { pieceBody, piecesNear } from '@/core/furniture/footprint';
import { backTowards } from '@/core/furniture/sides';
import { symbolOf } from '@/core/furniture/symbols';
import { boxCentre, boxHasPoint, boxHeight, boxOf, boxWidth } from '@/core/geometry/box';
import { curveLength, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { distance, leftOf, roundPoint } from '@/core/geometry/vector';
import { isPresent, outlineArea, roomBox, roomHolds, roomsNear, sidesOf } from '@/core/plan/rooms/shape';
import type { Box } from '@/types/geometry';
import type { Floor, FurnitureItem, Room } from '@/types/plan';

import { spotsWithOthers } from './pairing';
import { backsOntoWalls, restingPlace } from './snapping';

const STEPS_ALONG_WALL = 6;
const RINGS = 7;

/** The smallest room at the middle of the view, or else the nearest in sight. */
function centralRoom(floor: Floor, view: Box): Room | null {
  const middle = boxCentre(view);
  const rooms = roomsNear(floor.rooms, view).filter(isPresent);
  const holding = rooms.filter((room) => roomHolds(room, middle));
  return lowest(holding, outlineArea) ?? lowest(rooms, (room) => distance(boxCentre(roomBox(room)), middle));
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
      const rest = restingPlace(floor, wanted, { reach: steps ? Math.max(step, 5) : 5 });
      if (rest.touches.length) yield rest.piece;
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

  /** Free of anything, though with a warning. */
  let lastResort: FurnitureItem | null = null;
  const best = (spots: Iterable<FurnitureItem>, area: Box): FurnitureItem | null => {
    let cramped: FurnitureItem | null = null;
    for (const spot of spots) {
      if (!boxHasPoint(area, spot) || !inRoom(spot) || overlapOf(floor, spot)) continue;
      if (cautionsOf(floor, spot).length) lastResort ??= spot;
      else if (freeSpaceOf(floor, spot).some(({ isTight }) => isTight)) cramped ??= spot;
      else return spot;
    }
    return cramped;
  };
  const others = piecesNear(floor.furniture, bounds)
    .filter(inRoom)
    .sort((a, b) => distance(a, boxCentre(seen)) - distance(b, boxCentre(seen)));
  const isForWall = room?.kind === 'enclosed' && backsOntoWalls(piece);
  return (
    best(spotsWithOthers(floor, piece, others), bounds) ??
    (isForWall ? best(alongWalls(floor, room, piece), view) : null) ??
    best(open, view) ??
    best(whole, bounds) ??
    lastResort ??
    whole.find(inRoom) ??
    open[0]
  );
}
