/** Where an underlay lies on its floor. */
import { boxCorners } from '@/core/geometry/box';
import { add, rotate, scale, sub } from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';
import type { Underlay } from '@/types/plan';

/** Until it is calibrated, a picture is shown about as long as a flat. */
const UNCALIBRATED_SPAN_MM = 12_000;

export const underlayMmPerPx = ({ pxPerMm, widthPx, heightPx }: Underlay): number =>
  pxPerMm ? 1 / pxPerMm : UNCALIBRATED_SPAN_MM / Math.max(widthPx, heightPx);

/** Where a pixel of the stored image lies on the plan. */
export const pixelOnPlan = (underlay: Underlay, pixel: Point): Point =>
  add(underlay.offset, rotate(scale(pixel, underlayMmPerPx(underlay)), underlay.rotation));

export const pixelUnder = (underlay: Underlay, point: Point): Point =>
  scale(rotate(sub(point, underlay.offset), -underlay.rotation), 1 / underlayMmPerPx(underlay));

export const underlayMiddle = (underlay: Underlay): Point =>
  pixelOnPlan(underlay, { x: underlay.widthPx / 2, y: underlay.heightPx / 2 });

/** Its long side on the plan. */
export const underlaySpanMm = (underlay: Underlay): number =>
  Math.max(underlay.widthPx, underlay.heightPx) * underlayMmPerPx(underlay);

/** Clockwise from the image's top left. */
export const underlayCorners = (underlay: Underlay): Point[] =>
  boxCorners({ minX: 0, minY: 0, maxX: underlay.widthPx, maxY: underlay.heightPx }).map((pixel) =>
    pixelOnPlan(underlay, pixel),
  );
