/**
 * Clipper sweeps down a region and, at each corner's height, visits every edge that crosses it. A wide floor with arcs
 * or slanted walls has many heights and many edges at each, so it is clipped in upright strips that are then joined.
 */
import { booleanOp, ClipType, FillRule } from 'clipper2-ts';

import type { Box, Point } from '@/types/geometry';

import { boxCorners, boxesTouch, boxHeight, boxOf, boxWidth } from './box';
import { dropStraightCorners } from './polygon';

/** Edges visited for each corner, past which two halves are quicker than the whole. */
const CROWDED_SWEEP = 12;
const FEWEST_RINGS = 100;
/** Halving gains nothing where the rings are so long that a half meets more than this share of them. */
const MOST_IN_A_HALF = 0.75;
/** Strips overlap, so that rounding leaves no crack between them. Both are in Clipper's integer steps. */
const OVERLAP = 37;
const ROUNDING = 2;

interface Ring {
  points: Point[];
  box: Box;
}

const boxed = (points: Point[]): Ring => ({ points, box: boxOf(points) });
const pointsOf = (rings: Ring[]): Point[][] => rings.map(({ points }) => points);

function isCrowded(window: Box, rings: Ring[]): boolean {
  if (rings.length < FEWEST_RINGS) return false;
  const heights = new Set<number>();
  let [corners, crossings] = [0, 0];
  for (const { points, box } of rings) {
    for (const { y } of points) heights.add(y);
    corners += points.length;
    crossings += (2 * boxHeight(box)) / boxHeight(window);
  }
  // A ring also walks past half of those edges as it enters the sweep.
  return (heights.size + rings.length / 2) * crossings > CROWDED_SWEEP * corners;
}

/** A ring that stays clear of the seam is complete. The others are united, and lose the corners that the cuts made. */
function joined(rings: Ring[], seam: Box): Ring[] {
  const isOnCut = (_: Point, { x }: Point): boolean =>
    [seam.minX, seam.maxX].some((cut) => Math.abs(x - cut) <= ROUNDING);
  const cut = pointsOf(rings.filter(({ box }) => boxesTouch(box, seam)));
  const mended = booleanOp(ClipType.Union, cut, [], FillRule.NonZero)
    .map((points) => dropStraightCorners(points, ROUNDING, isOnCut))
    .filter((points) => points.length > 2);
  return rings.filter(({ box }) => !boxesTouch(box, seam)).concat(mended.map(boxed));
}

function inStrips(operation: ClipType, window: Box, all: Ring[]): Ring[] {
  if (isCrowded(window, all)) {
    const middle = Math.round(window.minX + boxWidth(window) / 2);
    const seam = { ...window, minX: middle - OVERLAP, maxX: middle + OVERLAP };
    const halves = [
      { ...window, maxX: seam.maxX },
      { ...window, minX: seam.minX },
    ].map((half) => ({ half, rings: all.filter(({ box }) => boxesTouch(box, half)) }));
    if (halves.every(({ rings }) => rings.length <= MOST_IN_A_HALF * all.length))
      return joined(
        halves.flatMap(({ half, rings }) => inStrips(operation, half, rings)),
        seam,
      );
  }
  return booleanOp(operation, [boxCorners(window)], pointsOf(all), FillRule.NonZero).map(boxed);
}

/** The part of a box that a region covers, or that it leaves. All coordinates are integers. */
export const clipBox = (
  operation: ClipType.Intersection | ClipType.Difference,
  window: Box,
  region: Point[][],
): Point[][] => pointsOf(inStrips(operation, window, region.map(boxed)));
