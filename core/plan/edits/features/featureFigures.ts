/** A feature's typed sizes, as measurements between its corners. */
import { WALL_LENGTH } from '@/config/limits.config';
import { boxAround, boxHasPoint, boxOf, growBox } from '@/core/geometry/box';
import { lowest } from '@/core/geometry/spatial';
import { advance, distance, dot, fromHeading, headingOf, roundPoint, scale, sub } from '@/core/geometry/vector';
import { mapSome } from '@/core/plan/changes';
import { figureBetween, isOverruled, isSameFigure, measuredNear, withFigure } from '@/core/plan/measured/figures';
import { stopsTape } from '@/core/plan/walls/corners';
import { TOUCH_MM } from '@/core/plan/walls/junctions';
import type { Point } from '@/types/geometry';
import type { Floor, Measured } from '@/types/plan';

import { cornersOf, runsClockwise, sizeOf, type Feature, type FeatureSize } from './feature';

const SIZES: readonly FeatureSize[] = ['offset', 'remainder', 'width', 'depth', 'front'];

/** The measurement that would stand for one size. An offset of nothing needs none: the walls touch, and move together. */
function figureFor(feature: Feature, size: FeatureSize, mm: number): Measured | null {
  const corners = cornersOf(feature);
  const [first, last] = [corners[0], corners[corners.length - 1]];
  const towards = (a: Point, b: Point, way: Point): Measured => ({
    ...figureBetween(a, b, mm),
    heading: headingOf(way),
  });
  if (feature.kind === 'cut') {
    const isSquare = Math.abs(dot(feature.along, feature.out)) < 0.002;
    if (size === 'front') return figureBetween(first, last, mm);
    return size === 'offset' || size === 'remainder' || !isSquare
      ? null
      : towards(first, last, size === 'width' ? scale(feature.along, -1) : feature.out);
  }
  if (size === 'offset') return feature.sizes.offset || mm ? towards(feature.origin, first, feature.along) : null;
  if (size === 'remainder')
    return mm ? towards(last, advance(feature.origin, feature.along, feature.reach), feature.along) : null;
  if (feature.isCurved) {
    const [a, b] = runsClockwise(feature) ? [first, last] : [last, first];
    return size === 'front' ? null : figureBetween(a, b, mm, size === 'depth' ? 'rise' : 'length');
  }
  // In a corner, its first side is the room's own wall.
  if (size === 'depth')
    return !feature.sizes.offset ? towards(last, corners[2], feature.out) : towards(first, corners[1], feature.out);
  if (size === 'front') return feature.kind === 'bay' ? figureBetween(corners[1], corners[2], mm) : null;
  return feature.kind === 'projection' ? figureBetween(corners[1], corners[2], mm) : figureBetween(first, last, mm);
}

/** The stored measurement of each size that was typed. */
export function typedSizes(floor: Floor, feature: Feature): Map<FeatureSize, Measured> {
  return new Map(
    SIZES.flatMap((size) => {
      const wanted = figureFor(feature, size, sizeOf(feature, size));
      const stored =
        wanted &&
        measuredNear(floor.measured, boxAround(wanted.a, TOUCH_MM)).find((each) => isSameFigure(each, wanted));
      return stored ? [[size, stored]] : [];
    }),
  );
}

/** A size as it is shown: the typed figure while that holds. */
export function shownSize(floor: Floor, feature: Feature, size: FeatureSize): { mm: number; isMeasured: boolean } {
  const typed = typedSizes(floor, feature).get(size);
  return typed && !isOverruled(floor, typed)
    ? { mm: typed.mm, isMeasured: true }
    : { mm: sizeOf(feature, size), isMeasured: false };
}

export const withTypedSizes = (floor: Floor, feature: Feature, typed: ReadonlyMap<FeatureSize, number>): Floor =>
  [...typed].reduce((marked, [size, mm]) => {
    const figure = figureFor(feature, size, mm);
    return figure ? withFigure(marked, figure) : marked;
  }, floor);

/** A length that ended where a wall has been taken out goes on to the same face at one of `corners`. */
export function withEndsOnWalls(floor: Floor, corners: readonly Point[]): Floor {
  const reach = growBox(boxOf(corners), WALL_LENGTH.max / 20);
  const measured = mapSome(floor.measured, (figure) => {
    const heading = fromHeading(figure.heading);
    const [a, b] = [figure.a, figure.b].map((end) => {
      if (figure.kind !== 'length' || figure.onZone || !boxHasPoint(reach, end) || stopsTape(floor.walls, end, heading))
        return end;
      const level = corners.filter(
        (corner) => Math.abs(dot(sub(corner, end), heading)) <= 1 && stopsTape(floor.walls, corner, heading),
      );
      const found = lowest(level, (corner) => distance(corner, end));
      return found ? roundPoint(found) : end;
    });
    return a === figure.a && b === figure.b ? figure : { ...figure, a, b };
  });
  return measured === floor.measured ? floor : { ...floor, measured };
}
