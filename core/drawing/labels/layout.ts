/** The one layout of a floor's words, for the canvas, the exports and a finger. No two of them overlap. */
import type { Annotation } from '@/core/drawing/annotations';
import { included, type LabelStyle, type PlanView } from '@/core/drawing/view';
import { piecesNear } from '@/core/furniture/footprint';
import { boxesTouch } from '@/core/geometry/box';
import { isPresent, roomsNear } from '@/core/plan/rooms/shape';
import { wallsNear } from '@/core/plan/walls/bodies';
import type { Box } from '@/types/geometry';
import type { Floor } from '@/types/plan';

import { markupLabels, type MarkupLabels } from './markupLabels';
import { roomLabeller } from './roomLabels';
import { annotateLooseWall, overallLengths } from './wallLabels';

/** Among more walls than this, the loose ones are specks, and finding them would cost a frame. */
const MOST_WALLS = 300;

interface Layout {
  /** Titles and lengths. */
  annotations: Annotation[];
  markup: MarkupLabels;
}

/** The words of what touches the window. Rooms place theirs first, then loose walls, measurements and notes. */
export function layOutLabels(floor: Floor, view: LabelStyle & Pick<PlanView, 'window' | 'includes'>): Layout {
  const labelsOf = roomLabeller(floor, view);
  const roomsIn = (box: Box): Floor['rooms'] => roomsNear(floor.rooms, box).filter(isPresent);
  const others: Annotation[] = [];
  const written = (box: Box): Annotation[] => roomsIn(box).flatMap(labelsOf).concat(others);

  if (view.shows?.dimensions !== false) {
    const walls = included(wallsNear(floor.walls, view.window), view);
    const loose =
      walls.length > MOST_WALLS && !view.isPrint ? [] : walls.flatMap((wall) => annotateLooseWall(floor, wall, view));
    for (const length of [...(view.overall ? overallLengths(floor, view) : []), ...loose]) {
      const taken = [...written(length.box).map(({ box }) => box), ...(view.marks ?? [])];
      if (!taken.some((box) => boxesTouch(box, length.box))) others.push(length);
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
