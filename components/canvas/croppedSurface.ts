/** A device repaints the whole bitmap of a surface on any change, so what moves gets one no larger than it needs. */
import type { DisplayList } from '@/core/drawing/displayList';
import { textWidthPx } from '@/core/drawing/text';
import { boxAround, EMPTY_BOX, growBox, isEmptyBox, joinAll, overlapOf } from '@/core/geometry/box';
import { planPoint, viewedBox } from '@/core/geometry/camera';
import type { Box } from '@/types/geometry';

import type { Surface } from './viewport';

/** Edges move in steps, so that most frames of a drag keep the surface's size and place. */
const STEP_PX = 64;
const NUMBER = /-?[\d.]+(?:e[-+]?\d+)?/g;
/** An arc's first five numbers, of which the first is its radius. */
const ARC = /A(\S+)(?: \S+){4}/g;

/** Holds a path of absolute M, L, C, A and Z steps. */
function pathBox(d: string): Box {
  let bulge = 0;
  const places = d.replace(ARC, (_, radius: string) => {
    bulge = Math.max(bulge, Number(radius));
    return ' ';
  });
  const box = { ...EMPTY_BOX };
  const numbers = places.match(NUMBER) ?? [];
  for (let i = 0; i < numbers.length; i += 2) {
    const x = Number(numbers[i]);
    const y = Number(numbers[i + 1]);
    box.minX = Math.min(box.minX, x);
    box.maxX = Math.max(box.maxX, x);
    box.minY = Math.min(box.minY, y);
    box.maxY = Math.max(box.maxY, y);
  }
  return growBox(box, bulge);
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
