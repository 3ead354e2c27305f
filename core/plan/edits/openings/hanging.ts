/** Which way an opening is hung on its wall. */
import { locate, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { dot } from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';
import type { Opening, Wall } from '@/types/plan';

export const otherSide = (opening: Opening): Opening => ({
  ...opening,
  side: opening.side === 'left' ? 'right' : 'left',
});

export const otherHinge = (opening: Opening): Opening =>
  opening.swing === 'none' ? opening : { ...opening, swing: opening.swing === 'left' ? 'right' : 'left' };

/** Where an opening's middle is, and which way its wall runs there. */
export interface OpeningPlace {
  centre: Point;
  heading: Point;
}

export const placeOf = (wall: Wall, { offsetAlongWall }: Opening): OpeningPlace => ({
  centre: pointAlong(wall, offsetAlongWall),
  heading: tangentAlong(wall, offsetAlongWall),
});

/** Puts an opening on a wall, level with a place, opening the same way as it did there. */
export function hungOn(opening: Opening, wall: Wall, { centre, heading }: OpeningPlace): Opening {
  const { along } = locate(wall, centre);
  const isReversed = dot(heading, tangentAlong(wall, along)) < 0;
  return { ...(isReversed ? otherSide(otherHinge(opening)) : opening), wallId: wall.id, offsetAlongWall: along };
}

export function rehang(opening: Opening, from: Wall, to: Wall, centre?: Point): Opening {
  const place = placeOf(from, opening);
  return hungOn(opening, to, { ...place, centre: centre ?? place.centre });
}
