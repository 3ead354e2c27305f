/** A wall's body with its openings cut out. */
import { curveLength } from '@/core/geometry/curve';
import type { Point } from '@/types/geometry';
import type { Opening, Wall } from '@/types/plan';

import { wallBand } from './bodies';
import { jambsOf } from './openingShape';

/** The solid stretches, as clockwise rings. `openings` are in order along the wall. */
export function wallPieces(wall: Wall, openings: readonly Opening[]): Point[][] {
  const length = curveLength(wall);
  const pieces: Point[][] = [];
  let from = 0;
  for (const [start, end] of [...openings.map(jambsOf), [length, length]]) {
    if (Math.min(start, length) > from) pieces.push(wallBand(wall, from, Math.min(start, length)));
    from = Math.max(from, end);
  }
  return pieces;
}
