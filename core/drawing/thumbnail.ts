/** A floor as a small SVG picture without text. */
import { boxAround, boxCentre, boxHeight, boxWidth, isEmptyBox } from '@/core/geometry/box';
import type { Floor } from '@/types/plan';

import { Painter } from './displayList';
import { floorBounds } from './drawFloor';
import { drawPieces } from './drawPieces';
import { drawRooms } from './drawRooms';
import { drawWalls } from './drawWalls';
import { PAPER } from './palette';
import type { PlanView } from './view';

const MARGIN = 1.12;
/** More would be specks, and a slow card. */
const MOST_PIECES = 150;

export function thumbnailSvg(floor: Floor, sizePx: number): string {
  const bounds = isEmptyBox(floorBounds(floor)) ? boxAround({ x: 0, y: 0 }, 1) : floorBounds(floor);
  const [width, height] = [boxWidth(bounds), boxHeight(bounds)].map((size) => Math.max(size, 1000) * MARGIN);
  const mmPerPx = Math.max(width, height) / sizePx;
  const view: PlanView = { palette: PAPER, units: 'metric', mmPerPx, window: bounds };
  const painter = new Painter();
  drawRooms(painter, floor, view);
  if (floor.furniture.length <= MOST_PIECES) drawPieces(painter, floor, view, []);
  drawWalls(painter, floor, view);
  const paths = painter
    .finish()
    .shapes.map(
      ({ d, paint: { fill = 'none', fillOpacity = 1, stroke = 'none', widthPx = 0 } }) =>
        `<path d="${d}" fill="${fill}" fill-opacity="${fillOpacity}" stroke="${stroke}" stroke-width="${widthPx * mmPerPx * 0.7}"/>`,
    );
  const { x, y } = boxCentre(bounds);
  const size = `width="${Math.round(width / mmPerPx)}" height="${Math.round(height / mmPerPx)}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${x - width / 2} ${y - height / 2} ${width} ${height}">${paths.join('')}</svg>`;
}
