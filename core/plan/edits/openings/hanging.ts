/** Which way an opening is hung on its wall. */
import { locate, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { dot } from '@/core/geometry/vector';
import type { Opening, Wall } from '@/types/plan';

export const otherSide = (opening: Opening): Opening => ({
  ...opening,
  side: opening.side === 'left' ? 'right' : 'left',
});

export const otherHinge = (opening: Opening): Opening =>
  opening.swing === 'none' ? opening : { ...opening, swing: opening.swing === 'left' ? 'right' : 'left' };

/** Puts an opening on another wall, at the place level with `centre`, opening the same way as before. */
export function rehang(
  opening: Opening,
  from: Wall,
  to: Wall,
  centre = pointAlong(from, opening.offsetAlongWall),
): Opening {
  const { along } = locate(to, centre);
  const isReversed = dot(tangentAlong(from, opening.offsetAlongWall), tangentAlong(to, along)) < 0;
  return { ...(isReversed ? otherSide(otherHinge(opening)) : opening), wallId: to.id, offsetAlongWall: along };
}
