/** Puts a ring's corners on whole millimetres without changing its area. */
import type { Vertex } from '@/types/geometry';

import { curveLength } from './curve';
import { edgesOf, ringArea } from './polygon';
import { lowest } from './spatial';
import { roundMm } from './vector';

/** Under half the hundredth of a square metre that is shown. */
const UNSEEN_MM2 = 4000;
/** Coordinates this close are the same, give or take the tracing's noise. */
const NOISE_MM = 0.05;
const MOST_TRIES = 3;
/** The errors of many short sides cancel. */
const MOST_CORNERS = 24;

/** The rings that differ from `rounded` by one coordinate of a slanted side, rounded the other way. */
function otherRoundings(exact: readonly Vertex[], rounded: readonly Vertex[]): Vertex[][] {
  return exact.flatMap((corner, i) =>
    (['x', 'y'] as const).flatMap((axis) => {
      const error = corner[axis] - rounded[i][axis];
      const neighbours = [i + 1, i + exact.length - 1].map((index) => exact[index % exact.length]);
      const isSquare = neighbours.some((other) => Math.abs(other[axis] - corner[axis]) < NOISE_MM);
      if (isSquare || Math.abs(error) < NOISE_MM) return [];
      return [rounded.map((vertex, j) => (j === i ? { ...vertex, [axis]: vertex[axis] + Math.sign(error) } : vertex))];
    }),
  );
}

const sideLengths = (ring: readonly Vertex[]): number[] => edgesOf(ring).map((side) => roundMm(curveLength(side)));

/**
 * Half a millimetre along a slanted corridor of 20 m is 0.01 m², so a clockwise ring's corner may take the further
 * millimetre, where that gives no side a wrong length.
 */
export function roundRing(exact: readonly Vertex[]): Vertex[] {
  let rounded = exact.map(({ x, y, bulge }) => ({ x: roundMm(x), y: roundMm(y), bulge }));
  const area = ringArea(exact);
  const miss = (ring: Vertex[]): number => Math.abs(ringArea(ring) - area);
  const isPlain = area > 0 && exact.length <= MOST_CORNERS && exact.every(({ bulge }) => !bulge);
  if (!isPlain || miss(rounded) <= UNSEEN_MM2) return rounded;

  const readings = [exact, rounded].map(sideLengths);
  const keepsLengths = (ring: Vertex[]): boolean =>
    sideLengths(ring).every((length, i) => readings.some((each) => each[i] === length));
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    rounded = lowest([rounded, ...otherRoundings(exact, rounded).filter(keepsLengths)], miss) ?? rounded;
  }
  return rounded;
}
