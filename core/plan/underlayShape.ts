/** Where an underlay lies on its floor. */
import { boxCorners } from '@/core/geometry/box';
import { add, rotate, scale } from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';
import type { Underlay } from '@/types/plan';

/** Until it is calibrated, a picture is shown about as long as a flat. */
const UNCALIBRATED_SPAN_MM = 12_000;

export const underlayMmPerPx = ({ pxPerMm, widthPx, heightPx }: Underlay): number =>
  pxPerMm ? 1 / pxPerMm : UNCALIBRATED_SPAN_MM / Math.max(widthPx, heightPx);

/** Clockwise from the image's top left. */
export function underlayCorners(underlay: Underlay): Point[] {
  const { offset, rotation, widthPx, heightPx } = underlay;
  return boxCorners({ minX: 0, minY: 0, maxX: widthPx, maxY: heightPx }).map((pixel) =>
    add(offset, rotate(scale(pixel, underlayMmPerPx(underlay)), rotation)),
  );
}
