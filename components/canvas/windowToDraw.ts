/** How much of a floor the still picture holds. */
import { MAX_COORDINATE } from '@/config/limits.config';
import { floorBounds } from '@/core/drawing/drawFloor';
import { boxAround, boxHeight, boxWidth, joinAll } from '@/core/geometry/box';
import type { Box } from '@/types/geometry';
import type { Floor } from '@/types/plan';

const EVERYWHERE = boxAround({ x: 0, y: 0 }, 2 * MAX_COORDINATE);
/** Measuring a floor of more walls and pieces after every edit would cost more than it saves. */
const MOST_OBJECTS = 500;

/** Floors no larger than the view are drawn whole, in a box that is always the same, so that a pan reuses the drawing. */
export function windowToDraw(floors: Floor[], inView: Box): Box {
  if (floors.some(({ walls, furniture }) => walls.length + furniture.length > MOST_OBJECTS)) return inView;
  const bounds = joinAll(floors.map(floorBounds));
  return boxWidth(bounds) <= boxWidth(inView) && boxHeight(bounds) <= boxHeight(inView) ? EVERYWHERE : inView;
}
