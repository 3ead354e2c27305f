/** An opening's distance from a corner, along the face that the corner is on, as a tape gives it. */
import { boxAround } from '@/core/geometry/box';
import { curveLength, locate } from '@/core/geometry/curve';
import { encloses } from '@/core/geometry/polygon';
import { roundMm } from '@/core/geometry/vector';
import { faceOf, pointOnFace, solidNear, wallsById } from '@/core/plan/walls/bodies';
import type { Point } from '@/types/geometry';
import type { Floor, Opening, Wall } from '@/types/plan';

/** Where a face is felt for: this far from its corner, and this far to either side of it. */
const PROBE_MM = { along: 12, across: 1.5 };

/** A tape laid along a face from a corner. */
interface Tape {
  /** The corner's place along the wall's centre line. */
  zero: number;
  /** 1 where it runs towards the wall's end, and -1 towards its start. */
  way: number;
  /** Millimetres of face for each one of centre line. They differ on an arc or a taper. */
  ratio: number;
}

const sideOf = (wall: Wall, point: Point): number => (locate(wall, point).left > 0 ? 1 : -1);

export function tapeFrom(wall: Wall, corner: Point, way: number): Tape {
  const face = faceOf(wall, sideOf(wall, corner));
  const ratio = curveLength(face) / curveLength(wall);
  return { zero: locate(face, corner).along / ratio, way, ratio };
}

/** To the nearer jamb. Halves round towards the wall's end, so that an odd width and its two distances add up. */
export const readingAt = ({ zero, way, ratio }: Tape, { offsetAlongWall, width }: Opening): number =>
  way * roundMm((offsetAlongWall - (way * width) / 2 - zero) * ratio) + 0;

/** The whole-millimetre centre at which an opening of this width reads `mm`. */
export const centreAt = ({ zero, way, ratio }: Tape, width: number, mm: number): number =>
  -roundMm(-(zero + way * (mm / ratio + width / 2))) + 0;

/** It runs the way that the face leads on from the corner, even where the corner has moved past the opening. */
export function measuringTape(walls: readonly Wall[], wall: Wall, opening: Opening, corner: Point): Tape {
  const tape = tapeFrom(wall, corner, 1);
  const solid = solidNear(walls, boxAround(corner, 2 * PROBE_MM.along));
  const isSolid = (way: number, beyond: number): boolean => {
    const probe = pointOnFace(wall, tape.zero + way * PROBE_MM.along, sideOf(wall, corner), beyond);
    return solid.some((ring) => encloses(ring, probe));
  };
  const ways = [1, -1].filter((way) => isSolid(way, -PROBE_MM.across) && !isSolid(way, PROBE_MM.across));
  return { ...tape, way: ways.length === 1 ? ways[0] : opening.offsetAlongWall < tape.zero ? -1 : 1 };
}

/**
 * How far a measured opening now stands from the corner that it was measured from: exactly `measured.mm` while it is at
 * its place. Null for an opening that is not measured.
 */
export function presentDistanceOf({ walls }: Floor, opening: Opening): number | null {
  const { measured, width, offsetAlongWall } = opening;
  const wall = measured && wallsById(walls).get(opening.wallId);
  if (!wall) return null;
  const tape = measuringTape(walls, wall, opening, measured.from);
  return centreAt(tape, width, measured.mm) === offsetAlongWall ? measured.mm : readingAt(tape, opening);
}

/** The opening without its measured distance. */
export const released = ({ measured: _, ...opening }: Opening): Opening => opening;
