/** How one floor lies on paper: its scale, and the grid of pages that it takes. */
import { PAGE_MARGIN, PAPER_MM_PER_PX, TILE_OVERLAP, TITLE_BLOCK_HEIGHT } from '@/config/export.config';
import { DIMENSION_INSET_PX } from '@/core/drawing/annotations';
import type { DisplayList, Label } from '@/core/drawing/displayList';
import { drawFloor, floorBounds } from '@/core/drawing/drawFloor';
import { PAPER } from '@/core/drawing/palette';
import { frameAround } from '@/core/drawing/text';
import { boxHeight, boxOf, boxWidth, growBox, isEmptyBox, joinAll } from '@/core/geometry/box';
import { clamp } from '@/core/geometry/vector';
import { underlayCorners } from '@/core/plan/underlayShape';
import type { PageSetup, PaperSize } from '@/types/export';
import type { Box } from '@/types/geometry';
import type { Floor } from '@/types/plan';
import type { Units } from '@/types/settings';

import { labelRoomPx } from './page';

/** Paper left round the objects for their line widths and dimension lines. */
const PADDING = (DIMENSION_INSET_PX + 4) * PAPER_MM_PER_PX;
const FITTING_TRIES = 12;
/** A picture is laid out as if on paper at this scale, as far as these lengths allow. */
const PICTURE = { ratio: 70, shortest: 220, longest: 500, narrowest: 110 } as const;

interface PageGrid {
  columns: number;
  rows: number;
}

interface DrawnFloor {
  floor: Floor;
  ratio: number;
  drawing: DisplayList;
  /** All that is printed, labels included, in plan millimetres. */
  extent: Box;
}

export interface FloorLayout extends DrawnFloor, PageGrid {
  paper: PaperSize;
}

export const pageCount = (grids: readonly PageGrid[]): number =>
  grids.reduce((sum, { columns, rows }) => sum + columns * rows, 0);

export const frameOf = ({ width, height }: PaperSize): Box =>
  growBox({ minX: 0, minY: 0, maxX: width, maxY: height - TITLE_BLOCK_HEIGHT }, -PAGE_MARGIN);

export const contentBounds = (floor: Floor): Box =>
  joinAll([floorBounds(floor), boxOf(floor.underlay ? underlayCorners(floor.underlay) : [])]);

export const isBlank = (floor: Floor): boolean => isEmptyBox(contentBounds(floor));

export const hasUncalibratedUnderlay = ({ underlay }: Floor): boolean => underlay?.pxPerMm === null;

/** An uncalibrated picture with nothing drawn on it has no real size. */
export const hasScale = (floor: Floor): boolean => !hasUncalibratedUnderlay(floor) || !isEmptyBox(floorBounds(floor));

export function labelBox(label: Label, ratio: number): Box {
  const mmPerPx = ratio * PAPER_MM_PER_PX;
  return boxOf(frameAround(label.at, labelRoomPx(label) * mmPerPx, 2 * label.sizePx * mmPerPx, label.angle));
}

/** The scale at which `content` just fills `frame`. */
const fillingRatio = (content: Box, frame: Box): number =>
  Math.max(boxWidth(content) / boxWidth(frame), boxHeight(content) / boxHeight(frame));

/** A multiple of five, so that the scale on the page is exact and easy to work with. */
const roundRatio = (ratio: number): number => Math.max(1, Math.ceil(ratio / 5)) * 5;

function gridOver(extent: Box, ratio: number, frame: Box): PageGrid {
  const count = (side: (box: Box) => number): number =>
    Math.max(1, Math.ceil((side(extent) / ratio - TILE_OVERLAP) / (side(frame) - TILE_OVERLAP) - 1e-9));
  return { columns: count(boxWidth), rows: count(boxHeight) };
}

const paddedBounds = (floor: Floor, ratio: number): Box => growBox(contentBounds(floor), PADDING * ratio);

/** The fewest pages that a floor can take, found without drawing it. */
export const leastGrid = (floor: Floor, { paper, ratio }: PageSetup): PageGrid =>
  ratio && hasScale(floor) ? gridOver(paddedBounds(floor, ratio), ratio, frameOf(paper)) : { columns: 1, rows: 1 };

function drawAt(floor: Floor, ratio: number, units: Units): DrawnFloor {
  const window = paddedBounds(floor, ratio);
  const drawing = drawFloor(floor, { palette: PAPER, units, mmPerPx: ratio * PAPER_MM_PER_PX, window });
  const extent = joinAll([window, ...drawing.labels.map((label) => labelBox(label, ratio))]);
  return { floor, ratio, drawing, extent };
}

function layOutAt(floor: Floor, paper: PaperSize, ratio: number, units: Units): FloorLayout {
  const drawn = drawAt(floor, ratio, units);
  return { ...drawn, paper, ...gridOver(drawn.extent, ratio, frameOf(paper)) };
}

/** Labels keep their size on paper, so each step back makes them stand out further from the plan. */
function layOutFitted(floor: Floor, paper: PaperSize, units: Units): FloorLayout {
  const frame = frameOf(paper);
  let layout = layOutAt(floor, paper, roundRatio(fillingRatio(contentBounds(floor), growBox(frame, -PADDING))), units);
  for (let tries = 0; tries < FITTING_TRIES && pageCount([layout]) > 1; tries++) {
    layout = layOutAt(floor, paper, roundRatio(fillingRatio(layout.extent, frame) * (1 + tries / 50)), units);
  }
  return layout;
}

export const layOutFloor = (floor: Floor, { paper, ratio }: PageSetup, units: Units): FloorLayout =>
  ratio && hasScale(floor) ? layOutAt(floor, paper, ratio, units) : layOutFitted(floor, paper, units);

/** One page cut to the floor's own shape. */
export function layOutPicture(floor: Floor, units: Units): FloorLayout {
  const bounds = contentBounds(floor);
  const length = Math.max(boxWidth(bounds), boxHeight(bounds));
  const ratio = roundRatio(length / clamp(length / PICTURE.ratio, PICTURE.shortest, PICTURE.longest));
  const drawn = drawAt(floor, ratio, units);
  const paper = {
    width: Math.max(PICTURE.narrowest, boxWidth(drawn.extent) / ratio) + 2 * PAGE_MARGIN,
    height: boxHeight(drawn.extent) / ratio + 2 * PAGE_MARGIN + TITLE_BLOCK_HEIGHT,
  };
  return { ...drawn, paper, columns: 1, rows: 1 };
}
