/** Turns a floor into a display list. */

import { pieceBox } from '@/core/furniture/footprint';
import { boxesTouch, boxOf, joinAll } from '@/core/geometry/box';
import { memoByIdentity } from '@/core/geometry/memo';
import { isPresent, roomBox } from '@/core/plan/rooms/shape';
import { wallBox, wallsById } from '@/core/plan/walls/bodies';
import type { Box } from '@/types/geometry';
import type { Floor } from '@/types/plan';

import { Painter, type DisplayList } from './displayList';
import { drawMarkup } from './drawMarkup';
import { drawPieces } from './drawPieces';
import { drawRooms } from './drawRooms';
import { drawWalls, drawWallsBelow, openingOutline } from './drawWalls';
import { drawAnnotations } from './labels/drawLabels';
import { layOutLabels } from './labels/layout';
import { measurementBox, noteBox } from './labels/markupLayout';
import { GREYS } from './palette';
import type { PlanView, Shown } from './view';

const NOTHING: never[] = [];

/** The floor without what is switched off. */
export function shownFloor(floor: Floor, { dimensions = true, furniture = true, notes = true }: Shown = {}): Floor {
  if (dimensions && furniture && notes) return floor;
  return {
    ...floor,
    furniture: furniture ? floor.furniture : NOTHING,
    notes: notes ? floor.notes : NOTHING,
    measurements: dimensions ? floor.measurements : NOTHING,
  };
}

export function drawFloor(whole: Floor, asked: PlanView): DisplayList {
  const floor = shownFloor(whole, asked.shows);
  const view = asked.shows?.colour === false ? { ...asked, palette: GREYS } : asked;
  const painter = new Painter();
  const { annotations, markup } = layOutLabels(floor, view);
  drawWallsBelow(painter, floor, view);
  drawRooms(painter, floor, view);
  const taken = [...[...markup.values()].map(({ box }) => box), ...(view.marks ?? [])];
  const pieceLabels = drawPieces(painter, floor, view, annotations).filter(
    ({ box }) => !taken.some((other) => boxesTouch(box, other)),
  );
  drawWalls(painter, floor, view);
  drawAnnotations(painter, annotations.concat(pieceLabels), view);
  drawMarkup(painter, floor, view, markup);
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
