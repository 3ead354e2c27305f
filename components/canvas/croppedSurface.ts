/** A device repaints the whole bitmap of a surface on any change, so what moves gets one no larger than it needs. */
import type { DisplayList } from '@/core/drawing/displayList';
import { textWidthPx } from '@/core/drawing/text';
import { boxAround, boxOf, growBox, isEmptyBox, joinAll, overlapOf } from '@/core/geometry/box';
import { planPoint, viewedBox } from '@/core/geometry/camera';
import type { Box, Point } from '@/types/geometry';

import type { Surface } from './viewport';

/** Edges move in steps, so that most frames of a drag keep the surface's size and place. */
const STEP_PX = 64;
const PATH_STEP = /([MLCA])([^MLCAZ]+)/g;

/** Holds a path of absolute M, L, C, A and Z steps. */
function pathBox(d: string): Box {
  const points: Point[] = [];
  let bulge = 0;
  for (const [, command, text] of d.matchAll(PATH_STEP)) {
    const values = text.trim().split(/[ ,]+/).map(Number);
    if (command === 'A') bulge = Math.max(bulge, values[0]);
    for (let i = command === 'A' ? 5 : 0; i < values.length; i += 2) points.push({ x: values[i], y: values[i + 1] });
  }
  return growBox(boxOf(points), bulge);
}

const listBox = ({ shapes, labels }: DisplayList, mmPerPx: number): Box =>
  joinAll([
    ...shapes.map(({ d, paint }) => growBox(pathBox(d), ((paint.widthPx ?? 0) + 1) * mmPerPx)),
    ...labels.map(({ at, text, sizePx }) => boxAround(at, (textWidthPx(text, sizePx) / 2 + sizePx) * mmPerPx)),
  ]);

/** The part of `surface` that the lists draw on, in whole pixels of it. With nothing to draw, it is one pixel. */
export function croppedSurface(surface: Surface, lists: DisplayList[]): Surface {
  const { mmPerPx } = surface;
  const box = overlapOf(joinAll(lists.map((list) => listBox(list, mmPerPx))), viewedBox(surface, surface));
  if (isEmptyBox(box)) return { ...surface, width: 1, height: 1 };
  const stepped = (mm: number, round: (steps: number) => number): number => round(mm / mmPerPx / STEP_PX) * STEP_PX;
  const corner = { x: stepped(box.minX - surface.x, Math.floor), y: stepped(box.minY - surface.y, Math.floor) };
  return {
    ...planPoint(surface, corner),
    mmPerPx,
    width: Math.min(surface.width, stepped(box.maxX - surface.x, Math.ceil)) - corner.x,
    height: Math.min(surface.height, stepped(box.maxY - surface.y, Math.ceil)) - corner.y,
  };
}
