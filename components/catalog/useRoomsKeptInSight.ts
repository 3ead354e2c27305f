/** The catalog takes its room from the canvas, and the rooms being furnished must not end up behind it. */
import { useEffect, useState } from 'react';

import { useCanvas } from '@/contexts/CanvasContext';
import { boxHolds, joinAll } from '@/core/geometry/box';
import { isPresent, roomBox, roomsNear } from '@/core/plan/roomShape';

/** Once the panel is laid out, brings back the rooms that were wholly in view before it opened. */
export function useRoomsKeptInSight(isLaidOut: boolean): void {
  const canvas = useCanvas();
  const [rooms] = useState(() => {
    const view = canvas.visibleBox();
    const boxes = roomsNear(canvas.toolContext().floor.rooms, view).filter(isPresent).map(roomBox);
    return joinAll(boxes.filter((box) => boxHolds(view, box)));
  });

  useEffect(() => {
    if (!isLaidOut) return undefined;
    // The canvas learns its new size in the same pass as the panel, but maybe after it.
    const frame = requestAnimationFrame(() => canvas.reveal(rooms));
    return () => cancelAnimationFrame(frame);
  }, [canvas, isLaidOut, rooms]);
}
