/** The pages of one floor, and the marks that line them up. */
import { TILE_OVERLAP } from '@/config/export.config';
import { Painter, polygon, polyline, type DisplayList, type Paint } from '@/core/drawing/displayList';
import { PAPER } from '@/core/drawing/palette';
import { boxCentre, boxCorners, boxesTouch, boxHeight, boxOf, boxWidth, growBox } from '@/core/geometry/box';
import { add, advance, fromHeading } from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';

import { frameOf, labelBox, type FloorLayout } from './floorLayout';
import type { Page } from './page';

const MARK_RADIUS = 1.8;
const MARK_INK: Paint = { stroke: PAPER.accent, widthPx: 0.7 };

export interface Tile {
  row: number;
  column: number;
}

/** In reading order. */
export const tilesOf = ({ rows, columns }: FloorLayout): Tile[] =>
  Array.from({ length: rows * columns }, (_, i) => ({ row: Math.floor(i / columns), column: i % columns }));

function crosshair(centre: Point): string {
  const at = (degrees: number, reach: number): Point => advance(centre, fromHeading(degrees), reach * MARK_RADIUS);
  const diamond = polygon([0, 90, 180, 270].map((degrees) => at(degrees, 1)));
  return diamond + polyline([at(0, 2), at(180, 2)]) + polyline([at(90, 2), at(270, 2)]);
}

/** They stand in the middle of each overlap, and so on the same points of the plan on both pages. */
function alignmentMarks({ paper, rows, columns }: FloorLayout, { row, column }: Tile): DisplayList {
  const painter = new Painter();
  const corners = boxCorners(growBox(frameOf(paper), -TILE_OVERLAP / 2));
  const hasNeighbour = [row > 0, column < columns - 1, row < rows - 1, column > 0];
  corners.forEach((corner, side) => {
    if (hasNeighbour[side] || hasNeighbour[(side + 3) % 4]) painter.paint(0, MARK_INK, crosshair(corner));
  });
  return painter.finish();
}

/** The floor is centred on the whole grid. */
export function tilePage(layout: FloorLayout, tile: Tile): Page {
  const { floor, paper, ratio, drawing, extent, rows, columns } = layout;
  const frame = frameOf(paper);
  const fromMiddle = {
    x: ((columns - 1) / 2 - tile.column) * (boxWidth(frame) - TILE_OVERLAP),
    y: ((rows - 1) / 2 - tile.row) * (boxHeight(frame) - TILE_OVERLAP),
  };
  const origin = advance(boxCentre(extent), add(boxCentre(frame), fromMiddle), -ratio);
  const window = boxOf(boxCorners(frame).map((corner) => advance(origin, corner, ratio)));
  const labels = drawing.labels.filter((label) => boxesTouch(labelBox(label, ratio), window));
  return {
    paper,
    frame,
    origin,
    ratio,
    underlay: floor.underlay,
    drawing: { shapes: drawing.shapes, labels },
    marks: [alignmentMarks(layout, tile)],
  };
}
