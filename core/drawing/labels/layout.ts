/** The one layout of a floor's words, for the canvas, the exports and a finger. No two of them overlap. */
import { DIMENSION_INSET_PX, type Annotation } from '@/core/drawing/annotations';
import { included, type LabelStyle, type PlanView } from '@/core/drawing/view';
import { piecesNear } from '@/core/furniture/footprint';
import { boxesTouch, growBox } from '@/core/geometry/box';
import { curveBox } from '@/core/geometry/curve';
import { isPresent, roomsNear } from '@/core/plan/rooms/shape';
import { wallsNear } from '@/core/plan/walls/bodies';
import type { Box } from '@/types/geometry';
import type { Floor } from '@/types/plan';

import { markupLabels, type MarkupLabels } from './markupLabels';
import { roomLabeller } from './roomLabels';
import { looseFaces, outsideFaces, overallSides, wallLength } from './wallLabels';

/** Among more walls than this, the loose ones are specks, and finding them would cost a frame. */
const MOST_WALLS = 300;

interface Layout {
  /** Titles and lengths. */
  annotations: Annotation[];
  markup: MarkupLabels;
}

/** The words of what touches the window. Rooms place theirs first, then loose walls, measurements and notes. */
export function layOutLabels(
  floor: Floor,
  view: LabelStyle & Pick<PlanView, 'window' | 'includes' | 'isOverlay'>,
): Layout {
  const labelsOf = roomLabeller(floor, view);
  const roomsIn = (box: Box): Floor['rooms'] => roomsNear(floor.rooms, box).filter(isPresent);
  const others: Annotation[] = [];
  const written = (box: Box): Annotation[] => roomsIn(box).flatMap(labelsOf).concat(others);

  if (view.shows?.dimensions !== false) {
    const walls = included(wallsNear(floor.walls, view.window), view);
    const isCrowd = walls.length > MOST_WALLS && !view.isPrint;
    const reach = 2 * DIMENSION_INSET_PX * view.mmPerPx;
    const sides = [
      ...(view.overall ? overallSides(floor, view.mmPerPx) : []),
      ...(view.outside && !view.isOverlay ? outsideFaces(floor, growBox(view.window, reach)) : []),
      ...(isCrowd ? [] : walls.flatMap((wall) => looseFaces(floor, wall, view))),
    ];
    for (const side of sides) {
      const length = wallLength(
        floor,
        side,
        view,
        written(growBox(curveBox(side), reach)).map(({ box }) => box),
      );
      if (length && !view.marks?.some((box) => boxesTouch(box, length.box))) others.push(length);
    }
  }
  return {
    annotations: included(roomsIn(view.window), view).flatMap(labelsOf).concat(others),
    markup: markupLabels(floor, view, view.window, written),
  };
}

/** Whether any of these boxes lies on words, which would then have to give way. */
export function coversWords(floor: Floor, style: LabelStyle, boxes: readonly Box[]): boolean {
  return boxes.some((window) => {
    const { annotations, markup } = layOutLabels(floor, { ...style, window });
    return (
      [...annotations, ...markup.values()].some(({ box }) => boxesTouch(box, window)) ||
      piecesNear(floor.furniture, window).some(({ label }) => label)
    );
  });
}
