/** The pages of one floor, and the marks that line them up. */
import RBush from 'rbush';

import { TILE_OVERLAP } from '@/config/export.config';
import { polygon, polyline, type DisplayList } from '@/core/drawing/displayList';
import { measurementsNear, notesNear } from '@/core/drawing/labels/markupLayout';
import { swingsNear } from '@/core/furniture/fit/obstacles';
import { piecesNear } from '@/core/furniture/footprint';
import { boxAround, boxCentre, boxCorners, boxesTouch, boxHeight, boxOf, boxWidth } from '@/core/geometry/box';
import { overlapArea, type Region } from '@/core/geometry/clip';
import { memoByIdentity } from '@/core/geometry/memo';
import { add, advance, directionOf, distance, fromHeading } from '@/core/geometry/vector';
import { isPresent, regionOf, roomsNear } from '@/core/plan/rooms/shape';
import { underlayCorners } from '@/core/plan/underlayShape';
import { solidNear } from '@/core/plan/walls/bodies';
import type { Box, Point } from '@/types/geometry';

import { labelBox, type DrawnFloor } from './floorLayout';
import type { Page } from './page';

const MARK_RADIUS = 1.8;
const MARK_REACH = 2 * MARK_RADIUS;
/** Up, right, down and left, in the order of a box's sides. */
const STEPS = [
  [-1, 0],
  [0, 1],
  [1, 0],
  [0, -1],
] as const;

export interface Tile {
  row: number;
  column: number;
  /** The point of the plan that falls on the paper's top-left corner. */
  origin: Point;
}

export function gridOver(extent: Box, ratio: number, frame: Box): { columns: number; rows: number } {
  const count = (side: (box: Box) => number): number =>
    Math.max(1, Math.ceil((side(extent) / ratio - TILE_OVERLAP) / (side(frame) - TILE_OVERLAP) - 1e-9));
  return { columns: count(boxWidth), rows: count(boxHeight) };
}

const labelIndex = memoByIdentity(({ drawing, ratio }: DrawnFloor) =>
  new RBush<Box>().load(drawing.labels.map((label) => labelBox(label, ratio))),
);

function showsSomething(drawn: DrawnFloor, box: Box): boolean {
  const { floor, underlay } = drawn;
  const covers = (region: Region): boolean => overlapArea([boxCorners(box)], region) > 0;
  return (
    labelIndex(drawn).collides(box) ||
    [piecesNear(floor.furniture, box), notesNear(floor.notes, box), measurementsNear(floor.measurements, box)].some(
      (near) => near.length,
    ) ||
    roomsNear(floor.rooms, box).some((room) => isPresent(room) && covers(regionOf(room))) ||
    swingsNear(floor, box).some((swing) => covers([swing])) ||
    covers(solidNear(floor.walls, box)) ||
    (!!underlay && covers([underlayCorners(underlay)]))
  );
}

/** Whether one of `tiles` lies on each side of this one. */
const neighboursOf = ({ row, column }: Tile, tiles: readonly Tile[]): boolean[] =>
  STEPS.map(([down, across]) => tiles.some((other) => other.row === row + down && other.column === column + across));

/** The frame, drawn in by `by` on the sides that are true. */
function inset({ minX, minY, maxX, maxY }: Box, sides: boolean[], by: number): Box {
  const [top, right, bottom, left] = sides.map((isInset) => (isInset ? by : 0));
  return { minX: minX + left, minY: minY + top, maxX: maxX - right, maxY: maxY - bottom };
}

const onPlan = (box: Box, { origin }: Tile, ratio: number): Box =>
  boxOf(boxCorners(box).map((corner) => advance(origin, corner, ratio)));

/** In reading order, with the floor centred on the whole grid. A page that would add nothing is left out. */
export function tilesOf(drawn: DrawnFloor, frame: Box): Tile[] {
  const { extent, ratio } = drawn;
  const { rows, columns } = gridOver(extent, ratio, frame);
  const all = Array.from({ length: rows * columns }, (_, i): Tile => {
    const [row, column] = [Math.floor(i / columns), i % columns];
    const fromMiddle = {
      x: ((columns - 1) / 2 - column) * (boxWidth(frame) - TILE_OVERLAP),
      y: ((rows - 1) / 2 - row) * (boxHeight(frame) - TILE_OVERLAP),
    };
    return { row, column, origin: advance(boxCentre(extent), add(boxCentre(frame), fromMiddle), -ratio) };
  });
  if (all.length === 1) return all;
  const adds = (tile: Tile, others: Tile[]): boolean =>
    showsSomething(drawn, onPlan(inset(frame, neighboursOf(tile, others), TILE_OVERLAP), tile, ratio));
  const kept = all.filter((tile) => adds(tile, all));
  // What lies only in the overlap of two pages needs one of them.
  for (const tile of all) if (!kept.includes(tile) && adds(tile, kept)) kept.push(tile);
  return all.filter((tile) => kept.includes(tile));
}

function crosshair(centre: Point): string {
  const at = (degrees: number, reach: number): Point => advance(centre, fromHeading(degrees), reach);
  const diamond = polygon([0, 90, 180, 270].map((degrees) => at(degrees, MARK_RADIUS)));
  return diamond + [0, 90].map((degrees) => polyline([at(degrees, MARK_REACH), at(degrees, -MARK_REACH)])).join('');
}

/**
 * Two stand in the middle of each overlap, as near its ends as they are clear of words. Both pages look at the same
 * stretch of the plan, and so find the same points.
 */
export function alignmentMarks(drawn: DrawnFloor, frame: Box, tile: Tile, tiles: Tile[], stroke: string): DisplayList {
  const corners = boxCorners(inset(frame, [true, true, true, true], TILE_OVERLAP / 2));
  const isClear = (at: Point): boolean =>
    !labelIndex(drawn).collides(onPlan(boxAround(at, MARK_REACH), tile, drawn.ratio));
  const clearFrom = (from: Point, to: Point): Point[] => {
    const steps = Array.from({ length: distance(from, to) / 2 / MARK_REACH }, (_, i) => i * MARK_REACH);
    const spot = steps.map((step) => advance(from, directionOf(from, to), step)).find(isClear);
    return spot ? [spot] : [];
  };
  const spots = neighboursOf(tile, tiles).flatMap((isJoined, side) => {
    const [from, to] = [corners[side], corners[(side + 1) % 4]];
    return isJoined ? [...clearFrom(from, to), ...clearFrom(to, from)] : [];
  });
  const d = [...new Set(spots.map(crosshair))].join('');
  return { shapes: d ? [{ key: 'alignment', d, paint: { stroke, widthPx: 0.7 } }] : [], labels: [] };
}

/** The part of the plan that one page shows. */
export function planOn(drawn: DrawnFloor, frame: Box, tile: Tile): Page['plan'] {
  const { underlay, ratio, drawing } = drawn;
  const window = onPlan(frame, tile, ratio);
  const labels = drawing.labels.filter((label) => boxesTouch(labelBox(label, ratio), window));
  return { frame, origin: tile.origin, ratio, underlay, drawing: { shapes: drawing.shapes, labels } };
}
