/** Zooms the view with the underlay's scale, through Undo and Redo too, so that the picture stays still on the screen. */
import { useLayoutEffect, useRef } from 'react';

import { useCanvas } from '@/contexts/CanvasContext';
import { floorBounds } from '@/core/drawing/drawFloor';
import { isEmptyBox } from '@/core/geometry/box';
import { advance, scale } from '@/core/geometry/vector';
import { underlayMmPerPx } from '@/core/plan/underlayShape';
import type { Floor } from '@/types/plan';

export function useSteadyPicture(floor: Floor): void {
  const canvas = useCanvas();
  const last = useRef(floor.underlay);

  useLayoutEffect(() => {
    const [before, after] = [last.current, floor.underlay];
    last.current = after;
    if (!before || before.id !== after?.id) return;
    const factor = underlayMmPerPx(after) / underlayMmPerPx(before);
    if (factor === 1) return;
    // When a scale is corrected under a drawing, it is the drawing that stays still.
    if (before.pxPerMm && after.pxPerMm && !isEmptyBox(floorBounds(floor))) return;
    const unmoved = scale(advance(after.offset, before.offset, -factor), 1 / (1 - factor));
    canvas.zoomOut(unmoved, factor);
  }, [canvas, floor]);
}
