/** Turns a floor into a display list. */

import { pieceBox } from '@/core/furniture/footprint';
import { boxOf, joinAll } from '@/core/geometry/box';
import { memoByIdentity } from '@/core/geometry/memo';
import { isPresent, roomBox } from '@/core/plan/rooms/shape';
import { wallBox, wallsById } from '@/core/plan/walls/bodies';
import type { Box } from '@/types/geometry';
import type { Floor } from '@/types/plan';

import { Painter, type DisplayList } from './displayList';
import { drawMarkup } from './drawMarkup';
import { drawPieces } from './drawPieces';
import { annotationsIn, drawAnnotations, drawRooms } from './drawRooms';
import { drawWalls, openingOutline } from './drawWalls';
import { measurementBox, noteBox } from './markupLayout';
import type { PlanView } from './view';

export function drawFloor(floor: Floor, view: PlanView): DisplayList {
  const painter = new Painter();
  const annotations = annotationsIn(floor, view);
  drawRooms(painter, floor, view);
  const pieceLabels = drawPieces(painter, floor, view, annotations);
  drawWalls(painter, floor, view);
  const written = annotations.concat(pieceLabels);
  drawAnnotations(painter, written, view);
  drawMarkup(painter, floor, view, written);
  return painter.finish();
}

/** The box round all that is drawn; empty for an empty floor. */
export const floorBounds = memoByIdentity((floor: Floor): Box => {
  const openings = floor.openings.flatMap((opening) => {
    const wall = wallsById(floor.walls).get(opening.wallId);
    return wall ? openingOutline(wall, opening) : [];
  });
  return joinAll([
    ...floor.walls.map(wallBox),
    ...floor.rooms.filter(isPresent).map(roomBox),
    ...floor.furniture.map(pieceBox),
    ...floor.measurements.map(measurementBox),
    ...floor.notes.map(noteBox),
    boxOf(openings),
  ]);
});
