/** What part of the plan a canvas shows. */
import type { Box, Point } from '@/types/geometry';

import { boxCentre, boxHeight, boxWidth } from './box';
import { advance, clamp } from './vector';

/** `x, y` is the plan point at the canvas's top left. */
export interface Camera extends Point {
  mmPerPx: number;
}

export interface Size {
  width: number;
  height: number;
}

const MM_PER_PX = { min: 0.25, max: 20_000 };

export const planPoint = (camera: Camera, onCanvas: Point): Point => advance(camera, onCanvas, camera.mmPerPx);

export const viewedBox = ({ x, y, mmPerPx }: Camera, { width, height }: Size): Box => ({
  minX: x,
  minY: y,
  maxX: x + width * mmPerPx,
  maxY: y + height * mmPerPx,
});

/** The camera at a zoom that puts a plan point at a place on the canvas. */
export function holding(point: Point, onCanvas: Point, zoom: number): Camera {
  const mmPerPx = clamp(zoom, MM_PER_PX.min, MM_PER_PX.max);
  return { ...advance(point, onCanvas, -mmPerPx), mmPerPx };
}

const marginOn = (size: Size, marginPx: number): number => Math.min(marginPx, size.width / 5, size.height / 5);

function zoomToFit(box: Box, size: Size, marginPx: number): number {
  const margins = 2 * marginOn(size, marginPx);
  return Math.max(boxWidth(box) / (size.width - margins), boxHeight(box) / (size.height - margins));
}

export const fitted = (box: Box, size: Size, marginPx: number, closest: number): Camera =>
  holding(boxCentre(box), { x: size.width / 2, y: size.height / 2 }, Math.max(closest, zoomToFit(box, size, marginPx)));

/** The nearest camera that shows the whole box. It never zooms in. */
export function revealing(camera: Camera, box: Box, size: Size, marginPx: number): Camera {
  if (zoomToFit(box, size, marginPx) > camera.mmPerPx) return fitted(box, size, marginPx, 0);
  const { mmPerPx } = camera;
  const margin = marginOn(size, marginPx) * mmPerPx;
  return {
    x: clamp(camera.x, box.maxX + margin - size.width * mmPerPx, box.minX - margin),
    y: clamp(camera.y, box.maxY + margin - size.height * mmPerPx, box.minY - margin),
    mmPerPx,
  };
}

/** The camera that has the same point in the middle of a canvas of another size. */
export const recentred = (camera: Camera, from: Size, to: Size): Camera =>
  holding(boxCentre(viewedBox(camera, from)), { x: to.width / 2, y: to.height / 2 }, camera.mmPerPx);

/** Pans as little as it takes to show all of a box or, where that is too large, to leave no canvas empty beside it. */
export function filling(camera: Camera, box: Box, size: Size, marginPx: number): Camera {
  const { mmPerPx } = camera;
  const along = (at: number, min: number, max: number, spanPx: number): number => {
    const spare = spanPx * mmPerPx - (max - min);
    if (spare < 0) return clamp(at, min, min - spare);
    const margin = Math.min(marginPx * mmPerPx, spare / 2);
    return clamp(at, min - spare + margin, min - margin);
  };
  return {
    x: along(camera.x, box.minX, box.maxX, size.width),
    y: along(camera.y, box.minY, box.maxY, size.height),
    mmPerPx,
  };
}
