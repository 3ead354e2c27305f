/** The floor: of rooms, through their doorways, and where there is none. */
import { boxAround } from '@/core/geometry/box';
import { subtract } from '@/core/geometry/clip';
import { flatten } from '@/core/geometry/curve';
import { memoByIdentity } from '@/core/geometry/memo';
import { zonesOver } from '@/core/plan/rooms/areas';
import { isDoorway, stepsOff } from '@/core/plan/rooms/doorways';
import { voidsOf } from '@/core/plan/rooms/perimeter';
import { isInvalid, isPresent, regionOf, roomHolds, roomsNear, type Outlined } from '@/core/plan/rooms/shape';
import { halfAt, wallsNear } from '@/core/plan/walls/bodies';
import { jambsOf, openingsByWall } from '@/core/plan/walls/openingShape';
import type { Floor, Opening, Room, Wall } from '@/types/plan';

import { polygon, polyline, type Painter } from './displayList';
import { included, LAYER, type PlanView } from './view';

/** From further off, a threshold or a void is a speck. */
const DETAIL_UNTIL_MM_PER_PX = 60;

const outlinePath = memoByIdentity((space: Outlined): string => regionOf(space).map(polygon).join(''));

/** The draughtsman's sign for "no floor here". Only a space of four corners is sure to hold it. */
const crossPath = ({ polygon: [a, b, c, d, more] }: Outlined): string =>
  d && !more ? polyline([a, c]) + polyline([b, d]) : '';

const isOpen = ({ use }: Room): boolean => use === 'openToBelow';
const isFloored = (room: Room): boolean => !room.excluded && !isOpen(room);

function floorPath(floor: Floor, room: Room): string {
  const covering = zonesOver(floor, room);
  return covering.length
    ? subtract(regionOf(room), covering.flatMap(regionOf)).map(polygon).join('')
    : outlinePath(room);
}

/** Each half of a threshold takes the floor of the room on its side, or else of the other. */
function drawThreshold(painter: Painter, floor: Floor, wall: Wall, opening: Opening, { palette }: PlanView): void {
  const [from, to] = jambsOf(opening);
  const rooms = stepsOff(wall, opening.offsetAlongWall).map((at) =>
    roomsNear(floor.rooms, boxAround(at, 0)).find((room) => isPresent(room) && isFloored(room) && roomHolds(room, at)),
  );
  const half = halfAt(wall, opening.offsetAlongWall);
  [half, 0].forEach((left, i) => {
    const room = rooms[i] ?? rooms[1 - i];
    const strip = [...flatten(wall, from, to, left), ...flatten(wall, to, from, left - half)];
    if (room) painter.paint(LAYER.rooms, palette.roomInk(room.hue), polygon(strip));
  });
}

export function drawRooms(painter: Painter, floor: Floor, view: PlanView): void {
  const { palette } = view;
  for (const room of included(roomsNear(floor.rooms, view.window).filter(isPresent), view)) {
    if (isInvalid(room)) {
      painter.paint(LAYER.zoneEdges, palette.invalidInk, outlinePath(room));
      continue;
    }
    if (isFloored(room)) painter.paint(LAYER.rooms, palette.roomInk(room.hue), floorPath(floor, room));
    if (isOpen(room)) painter.paint(LAYER.zoneEdges, palette.noFloorInk, crossPath(room));
    if (room.kind === 'zone') painter.paint(LAYER.zoneEdges, palette.zoneEdgeInk(room.hue), outlinePath(room));
  }
  if (view.mmPerPx > DETAIL_UNTIL_MM_PER_PX) return;

  const byWall = openingsByWall(floor.openings);
  for (const wall of byWall.size ? included(wallsNear(floor.walls, view.window), view) : []) {
    for (const opening of byWall.get(wall.id) ?? [])
      if (isDoorway(opening)) drawThreshold(painter, floor, wall, opening, view);
  }
  for (const space of view.isOverlay ? [] : voidsOf(floor)) {
    painter.paint(LAYER.rooms, palette.voidInk, outlinePath(space));
    painter.paint(LAYER.zoneEdges, palette.dimensionInk, crossPath(space));
  }
}
