/** Dimension lines: how far off their side they run, where they break, and where their figure stands. */
import { DIMENSION_INSET_PX, type Annotation } from '@/core/drawing/annotations';
import { LINE_HEIGHT_EM, readableAngle, stacked, textWidthPx } from '@/core/drawing/text';
import { pieceSolids } from '@/core/furniture/footprint';
import { boxCorners, boxesTouch } from '@/core/geometry/box';
import { anyOverlap } from '@/core/geometry/convex';
import { curveLength, locate, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { clamp } from '@/core/geometry/vector';
import { gapsLess, type Gap } from '@/core/plan/edits/openings/fitOpenings';
import type { Curve, Point } from '@/types/geometry';

import type { Surroundings } from './surroundings';
import type { TitleLine } from './titleForms';

const TYPE_PX = 11;
const PADDING_PX = 6;
/** Half the height of a figure, and so of the lane that a line needs. */
const HALF_LANE_PX = (TYPE_PX * LINE_HEIGHT_EM) / 2 + 1;
/** A line keeps this far from what it passes. */
const CLEARANCE_PX = 3;

/** A polygon or path with x along a side and y the depth to its right. */
type Seen = Point[];

const seenFrom = (side: Curve, shapes: readonly (readonly Point[])[]): Seen[] =>
  shapes.map((shape) => shape.map((point) => locate(side, point)).map(({ along, left }) => ({ x: along, y: -left })));

/** The stretches along the side where these convex shapes come within `half` of a depth. */
function stretchesAt(shapes: readonly Seen[], depth: number, half: number): Gap[] {
  return shapes.flatMap((shape): Gap[] => {
    let [from, to] = [Infinity, -Infinity];
    shape.forEach((a, i) => {
      const b = shape[(i + 1) % shape.length];
      if (Math.min(a.y, b.y) > depth + half || Math.max(a.y, b.y) < depth - half) return;
      for (const { x, y } of [a, b]) {
        const cut = a.y === b.y ? x : a.x + ((b.x - a.x) * (clamp(y, depth - half, depth + half) - a.y)) / (b.y - a.y);
        [from, to] = [Math.min(from, cut), Math.max(to, cut)];
      }
    });
    return from <= to ? [[from, to]] : [];
  });
}

const totalOf = (gaps: Gap[]): number => gaps.reduce((sum, [from, to]) => sum + to - from, 0);

interface Length extends Annotation {
  /** In shares of the line that are hidden or broken. Standing off the wall costs a little too. */
  cost: number;
}

interface LengthOptions {
  /** The line may move this far from its side to pass what stands there. */
  deepest?: number;
  isAllowed?: (frame: Point[]) => boolean;
}

/** A side's dimension line, on its right. Null where the figure has no clear place on it. */
export function lengthOf(
  side: Curve,
  figure: TitleLine,
  around: Surroundings,
  { deepest = 0, isAllowed = () => true }: LengthOptions = {},
): Length | null {
  const { mmPerPx } = around;
  const length = curveLength(side);
  const form = { lines: [figure], sizePx: TYPE_PX, widthPx: textWidthPx(figure.text, TYPE_PX) + PADDING_PX };
  const [width, halfLane, nearest] = [form.widthPx, HALF_LANE_PX, DIMENSION_INSET_PX].map((px) => px * mmPerPx);
  if (length < width) return null;
  const solid = [...around.pieces.flatMap(pieceSolids), ...around.taken.map(boxCorners)];
  const pieces = seenFrom(side, around.pieces.flatMap(pieceSolids));
  const swings = seenFrom(side, around.swings);
  const words = seenFrom(side, around.taken.map(boxCorners));
  const markup = seenFrom(side, [
    ...around.claimed.map(boxCorners),
    ...around.strokes.flatMap((stroke) => stroke.slice(1).map((point, i) => [stroke[i], point])),
  ]);

  const inLane = (inset: number): Length | null => {
    const breaks = stretchesAt([...swings, ...words], inset, CLEARANCE_PX * mmPerPx);
    const shown = gapsLess([[0, length]], [...breaks, ...stretchesAt(pieces, inset, 0)]);
    const open = gapsLess([[0, length]], stretchesAt([...pieces, ...words], inset, halfLane));
    const clear = gapsLess(open, stretchesAt([...swings, ...markup], inset, halfLane));
    for (const isCrowded of [false, true]) {
      const spots = (isCrowded ? open : clear)
        .filter(([from, to]) => to - from >= width + mmPerPx)
        .map(([from, to]) => clamp(length / 2, from + (width + mmPerPx) / 2, to - (width + mmPerPx) / 2))
        .sort((a, b) => Math.abs(a - length / 2) - Math.abs(b - length / 2));
      for (const along of spots) {
        const angle = readableAngle(tangentAlong(side, along));
        const lettering = stacked(form, pointAlong(side, along, -inset), angle, mmPerPx);
        // Beside an arc, the stretches are only roughly right.
        if (!isAllowed(lettering.frame) || (side.bulge && anyOverlap([lettering.frame], solid))) continue;
        return {
          ...lettering,
          isCrowded: isCrowded || around.backdrops.some((box) => boxesTouch(box, lettering.box)),
          dimension: { side, inset, gaps: [[along - width / 2, along + width / 2], ...breaks], mmPerPx },
          cost: 1 - totalOf(shown) / length + +isCrowded + (inset > nearest ? 0.05 + (0.05 * inset) / deepest : 0),
        };
      }
    }
    return null;
  };

  const first = inLane(nearest);
  if (first?.cost === 0) return first;
  const beyond = [...pieces, ...swings]
    .map((shape) => shape.reduce((depth, { y }) => Math.max(depth, y), 0) + halfLane + CLEARANCE_PX * mmPerPx)
    .filter((inset) => inset > nearest && inset <= deepest);
  return cheapest([first, ...[...new Set(beyond)].map(inLane)]);
}

export const cheapest = (lengths: (Length | null)[]): Length | null =>
  lowest(lengths, (each) => each?.cost ?? Infinity);
