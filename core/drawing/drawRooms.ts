/** Room fills, names, areas and dimension lines. */
import RBush from 'rbush';

import { curveLength, flatten, pointAlong } from '@/core/geometry/curve';
import { memoByIdentity } from '@/core/geometry/memo';
import { gapsLess } from '@/core/plan/edits/openings/fitOpenings';
import { isInvalid, isPresent, regionOf, roomsNear } from '@/core/plan/rooms/shape';
import { wallsNear } from '@/core/plan/walls/bodies';
import type { Box } from '@/types/geometry';
import type { Floor, Room } from '@/types/plan';

import { annotateRoom, DIMENSION_INSET_PX, type Annotation } from './annotations';
import { polygon, polyline, type Painter } from './displayList';
import { annotateLooseWall } from './looseWallLabels';
import { included, LAYER, type PlanView } from './view';

const TICK_PX = 3;

const roomPath = memoByIdentity((room: Room): string => regionOf(room).map(polygon).join(''));

const dimensionPath = memoByIdentity(({ side, gaps, mmPerPx }: NonNullable<Annotation['dimension']>): string => {
  const [length, left, tick] = [curveLength(side), -DIMENSION_INSET_PX * mmPerPx, TICK_PX * mmPerPx];
  const arrow = (tip: number, back: number): string =>
    polyline([
      pointAlong(side, back, left + tick * 0.7),
      pointAlong(side, tip, left),
      pointAlong(side, back, left - tick * 0.7),
    ]);
  if (gaps[0][0] < 3 * tick || length - gaps[0][1] < 3 * tick) return '';
  const stretches = gapsLess([[0, length]], gaps).map(([from, to]) => polyline(flatten(side, from, to, left)));
  return stretches.join('') + arrow(0, 2 * tick) + arrow(length, length - 2 * tick);
});

/** Every name and length in view that collides with none before it. Names go first. */
export function annotationsIn(
  floor: Floor,
  view: Pick<PlanView, 'units' | 'mmPerPx' | 'window' | 'includes'>,
): Annotation[] {
  const all = [
    ...included(roomsNear(floor.rooms, view.window).filter(isPresent), view).flatMap((room) =>
      annotateRoom(floor, room, view),
    ),
    ...included(wallsNear(floor.walls, view.window), view).flatMap((wall) => annotateLooseWall(floor, wall, view)),
  ];
  const placed = new RBush<Box>();
  return [...all.filter(({ dimension }) => !dimension), ...all.filter(({ dimension }) => dimension)].filter(
    ({ box }) => {
      if (placed.collides(box)) return false;
      placed.insert(box);
      return true;
    },
  );
}

export function drawRooms(painter: Painter, floor: Floor, view: PlanView): void {
  const { palette } = view;
  for (const room of included(roomsNear(floor.rooms, view.window).filter(isPresent), view)) {
    if (isInvalid(room)) {
      painter.paint(LAYER.zoneEdges, palette.invalidInk, roomPath(room));
      continue;
    }
    if (!room.excluded) painter.paint(LAYER.rooms, palette.roomInk(room.hue), roomPath(room));
    if (room.kind === 'zone') painter.paint(LAYER.zoneEdges, palette.zoneEdgeInk(room.hue), roomPath(room));
  }
}

export function drawAnnotations(painter: Painter, annotations: Annotation[], { palette }: PlanView): void {
  for (const { labels, frame, isCrowded, dimension } of annotations) {
    painter.write(...labels.map((label) => ({ ...label, color: dimension ? palette.faintText : palette.text })));
    if (isCrowded) painter.paint(LAYER.plates, palette.plateInk, polygon(frame));
    if (dimension) painter.paint(LAYER.dimensions, palette.dimensionInk, dimensionPath(dimension));
  }
}
