/** Upright bounding boxes. */
import type { Box, Point } from '@/types/geometry';

/** Holds nothing, and joins with any box to give that box. */
export const EMPTY_BOX: Box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };

export const isEmptyBox = (box: Box): boolean => box.minX > box.maxX;

export function boxOf(points: readonly Point[]): Box {
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    if (x < box.minX) box.minX = x;
    if (x > box.maxX) box.maxX = x;
    if (y < box.minY) box.minY = y;
    if (y > box.maxY) box.maxY = y;
  }
  return box;
}

export const joinBoxes = (a: Box, b: Box): Box => ({
  minX: Math.min(a.minX, b.minX),
  minY: Math.min(a.minY, b.minY),
  maxX: Math.max(a.maxX, b.maxX),
  maxY: Math.max(a.maxY, b.maxY),
});

export const joinAll = (boxes: readonly Box[]): Box => boxes.reduce(joinBoxes, EMPTY_BOX);

export const growBox = (box: Box, by: number): Box => ({
  minX: box.minX - by,
  minY: box.minY - by,
  maxX: box.maxX + by,
  maxY: box.maxY + by,
});

export const shiftBox = (box: Box, { x, y }: Point): Box => ({
  minX: box.minX + x,
  minY: box.minY + y,
  maxX: box.maxX + x,
  maxY: box.maxY + y,
});

export const boxAround = ({ x, y }: Point, reach: number): Box =>
  growBox({ minX: x, minY: y, maxX: x, maxY: y }, reach);

export const boxesTouch = (a: Box, b: Box): boolean =>
  a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY;

export const boxHolds = (outer: Box, inner: Box): boolean =>
  outer.minX <= inner.minX && inner.maxX <= outer.maxX && outer.minY <= inner.minY && inner.maxY <= outer.maxY;

export const boxHasPoint = (box: Box, { x, y }: Point): boolean =>
  box.minX <= x && x <= box.maxX && box.minY <= y && y <= box.maxY;

export const boxWidth = (box: Box): number => box.maxX - box.minX;
export const boxHeight = (box: Box): number => box.maxY - box.minY;
export const boxCentre = (box: Box): Point => ({ x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 });

/** Clockwise from the top left. */
export const boxCorners = ({ minX, minY, maxX, maxY }: Box): Point[] => [
  { x: minX, y: minY },
  { x: maxX, y: minY },
  { x: maxX, y: maxY },
  { x: minX, y: maxY },
];

/** The part that two boxes share. */
export const overlapOf = (a: Box, b: Box): Box =>
  boxesTouch(a, b)
    ? {
        minX: Math.max(a.minX, b.minX),
        minY: Math.max(a.minY, b.minY),
        maxX: Math.min(a.maxX, b.maxX),
        maxY: Math.min(a.maxY, b.maxY),
      }
    : EMPTY_BOX;

/** Whether any stretch of an open path lies in a box. */
export function pathTouchesBox(path: readonly Point[], { minX, minY, maxX, maxY }: Box): boolean {
  for (let i = 1; i < path.length; i++) {
    const [a, b] = [path[i - 1], path[i]];
    if (Math.max(a.x, b.x) < minX || Math.min(a.x, b.x) > maxX) continue;
    if (Math.max(a.y, b.y) < minY || Math.min(a.y, b.y) > maxY) continue;
    // The box's middle stands no further from the line than its corners reach across it.
    const [dx, dy] = [b.x - a.x, b.y - a.y];
    const off = dx * (minY + maxY - 2 * a.y) - dy * (minX + maxX - 2 * a.x);
    if (Math.abs(off) <= Math.abs(dx) * (maxY - minY) + Math.abs(dy) * (maxX - minX)) return true;
  }
  return false;
}
