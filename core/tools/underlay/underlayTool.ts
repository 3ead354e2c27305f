/** Calibrates and moves the underlay. The draft's points are pixels of the image, so they turn with it. */
import { add, distance, rotate, sub } from '@/core/geometry/vector';
import { calibratedUnderlay, movedUnderlay, underlayAtScale, withUnderlay } from '@/core/plan/edits/underlay';
import { refuse } from '@/core/plan/refusal';
import { pixelOnPlan, pixelUnder, underlayCorners, underlayMmPerPx } from '@/core/plan/underlayShape';
import type { Mark, Outcome, Tool, ToolContext } from '@/core/tools/types';
import type { Draft } from '@/types/editor';
import type { Point } from '@/types/geometry';
import type { Underlay } from '@/types/plan';

/** Both on the screen, where the finger errs, and in the image, where its lines do. */
const LEAST_SPAN_PX = 20;
const GRAB_PX = 32;
/** A cross with an open middle, which leaves the picture under the point in sight. */
const SIGHT_PX = { gap: 3, arm: 22 };

/** Null once the underlay has its scale, unless it is being calibrated again. */
export function calibrationPoints(underlay: Underlay, draft: Draft | null): Point[] | null {
  if (draft?.kind === 'calibration') return draft.points;
  return underlay.pxPerMm ? null : [];
}

const isOnImage = ({ widthPx, heightPx }: Underlay, { x, y }: Point): boolean =>
  x >= 0 && y >= 0 && x <= widthPx && y <= heightPx;

function withPoints(points: Point[], underlay: Underlay, mmPerPx: number): Outcome {
  const draft: Draft = { kind: 'calibration', points };
  if (points.length < 2) return { draft };
  const span = distance(points[0], points[1]) * Math.min(1, underlayMmPerPx(underlay) / mmPerPx);
  if (Math.round(span) < LEAST_SPAN_PX) return { notice: `The points must be at least ${LEAST_SPAN_PX} px apart` };
  return { draft, focus: 'length' };
}

/** Gives the underlay the scale at which the two points are `realMm` apart. */
export function typeDistance(realMm: number, { floor, draft }: ToolContext): Outcome {
  if (!floor.underlay || draft?.kind !== 'calibration' || draft.points.length < 2) {
    return { floor: refuse('Tap both ends of the distance first.') };
  }
  const [from, to] = draft.points;
  return { floor: withUnderlay(floor, calibratedUnderlay(floor.underlay, from, to, realMm)), tool: 'underlay' };
}

/** Gives a PDF page the scale that is printed on it: 100 for 1:100. */
export function typePrintedScale(ratio: number, { floor }: ToolContext): Outcome {
  const { underlay } = floor;
  if (!underlay?.paperMm) return { floor: refuse('Only a PDF page has a size on paper.') };
  return { floor: withUnderlay(floor, underlayAtScale(underlay, underlay.paperMm, ratio)), tool: 'underlay' };
}

function sight(at: Point, mmPerPx: number): Mark[] {
  const arms = [0, 90, 180, 270].map((heading): Mark => {
    const points = Object.values(SIGHT_PX).map((px) => add(at, rotate({ x: px * mmPerPx, y: 0 }, heading)));
    return { kind: 'line', points, tone: 'accent' };
  });
  return [...arms, { kind: 'snap', at }];
}

export const underlayTool: Tool = {
  tap(at, { floor: { underlay }, draft, mmPerPx }) {
    const points = underlay && calibrationPoints(underlay, draft);
    if (!points) return {};
    const pixel = pixelUnder(underlay, at);
    if (points.length < 2) return withPoints([...points, pixel], underlay, mmPerPx);
    const [first, second] = points;
    const isNearerFirst = distance(pixel, first) < distance(pixel, second);
    return withPoints(isNearerFirst ? [pixel, second] : [first, pixel], underlay, mmPerPx);
  },

  drag(from, { floor, draft, mmPerPx }) {
    const { underlay } = floor;
    if (!underlay) return null;
    const points = calibrationPoints(underlay, draft);
    if (!points) {
      if (!isOnImage(underlay, pixelUnder(underlay, from))) return null;
      return (to) => ({ floor: withUnderlay(floor, movedUnderlay(underlay, sub(to, from))) });
    }
    const gaps = points.map((pixel) => distance(pixelOnPlan(underlay, pixel), from));
    const held = gaps.indexOf(Math.min(...gaps, GRAB_PX * mmPerPx));
    if (held < 0) return null;
    // The point keeps its distance from the finger, so that it can be held by its side and still be seen.
    const beside = sub(pixelOnPlan(underlay, points[held]), from);
    return (to) => {
      const moved = points.map((pixel, index) => (index === held ? pixelUnder(underlay, add(to, beside)) : pixel));
      return withPoints(moved, underlay, mmPerPx);
    };
  },

  marks({ floor: { underlay }, draft, mmPerPx }) {
    if (!underlay) return [];
    const points = calibrationPoints(underlay, draft)?.map((pixel) => pixelOnPlan(underlay, pixel));
    if (!points) return [{ kind: 'line', points: underlayCorners(underlay), tone: 'accent', closed: true }];
    const span: Mark[] = points.length > 1 ? [{ kind: 'line', points, tone: 'accent', dashed: true }] : [];
    return [...span, ...points.flatMap((at) => sight(at, mmPerPx))];
  },
};
