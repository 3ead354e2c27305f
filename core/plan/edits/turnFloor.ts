/** Turns or mirrors a whole floor. */
import { wrapDegrees } from '@/core/geometry/vector';
import type { WallEdit } from '@/core/plan/proposal';
import type { Point } from '@/types/geometry';
import type { Floor } from '@/types/plan';

import { reorientAbout, transformed, transformPoint, type Reorientation } from './carry/transform';

/** An underlay turns with the drawing. Its picture can't be mirrored, so a mirror leaves it as it is. */
export function reorientFloor(before: Floor, how: Reorientation, middle: Point): WallEdit {
  const transform = reorientAbout(how, middle);
  const { underlay, tracing } = before;
  const floor = {
    ...transformed(before, transform),
    tracing: tracing && { ...tracing, middle: transformPoint(transform, tracing.middle) },
    underlay:
      underlay && how === 'turn'
        ? {
            ...underlay,
            offset: transformPoint(transform, underlay.offset),
            rotation: wrapDegrees(underlay.rotation + transform.degrees),
          }
        : underlay,
  };
  return { floor, motions: [], own: floor.rooms.map(({ id }) => id), laid: floor };
}
