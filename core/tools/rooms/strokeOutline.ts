/** Straightens a stroke that goes round a room into the outline that the hand meant. */
import { boxCentre, boxHeight, boxOf, boxWidth } from '@/core/geometry/box';
import { crossesItself, shoelace } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { evenlySpaced, straightRuns, type Run } from '@/core/geometry/stroke';
import {
  add,
  cross,
  distance,
  dot,
  fromHeading,
  headingOf,
  intersectLines,
  midpoint,
  rotate,
  roundPoint,
  scale,
  sub,
  toDegrees,
} from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';

const SAMPLES = 140;
const SMALLEST_ROOM_PX = 28;
/** Shares of the stroke: how much of each end may overshoot, and the longest gap that still closes. */
const OVERSHOOT = 0.22;
const WIDEST_GAP = 0.17;
/** Trimming a length off the ends must bring them this share of it closer. */
const TRIM_COST = 0.12;
/** A stroke that goes out and back encloses less of its box than this. */
const LEAST_FILL = 0.25;
/** Each is in pixels, or a share of the stroke's diagonal where that is more. */
const WOBBLE = { px: 9, share: 0.022 };
const SHORTEST_SIDE = { px: 14, share: 0.04 };
const SHORTEST_CUT = { px: 36, share: 0.11 };
const CUT_WITHIN_DEGREES = 15;
/** A room that leans by less was meant to stand upright. */
const LEAN_DEGREES = 18;

/** A side of the outline. `eighth` is its direction in eighths of a turn, so a cut's is odd. */
interface Side extends Run {
  eighth: number;
}

const lengthOf = ({ from, to }: Run): number => distance(from, to);
const wayOf = ({ eighth }: Side): Point => fromHeading(45 * eighth);
const after = <Item>(ring: readonly Item[], i: number): Item => ring[(i + 1) % ring.length];

/** The points without the ends that run past each other. Null where the ends stay apart. */
function closedLoop(points: Point[], step: number): Point[] | null {
  const reach = Math.floor(points.length * OVERSHOOT);
  const trims = Array.from({ length: reach * reach }, (_, i) => [i % reach, Math.floor(i / reach)]);
  const gapOf = ([head, tail]: number[]): number => distance(points[head], points[points.length - 1 - tail]);
  const trim = lowest(trims, (each) => gapOf(each) + TRIM_COST * step * (each[0] + each[1]));
  return trim && gapOf(trim) <= WIDEST_GAP * step * points.length
    ? points.slice(trim[0], points.length - trim[1])
    : null;
}

/** How far the runs lean off the upright, from -45° to 45°. Cuts are short and count for little. */
function leanOf(runs: Run[]): number {
  const sum = runs
    .map((run) => scale(fromHeading(4 * headingOf(sub(run.to, run.from))), lengthOf(run) ** 2))
    .reduce(add);
  return toDegrees(Math.atan2(sum.y, sum.x)) / 4;
}

function sideOf(run: Run, lean: number): Side {
  const heading = headingOf(rotate(sub(run.to, run.from), -lean));
  const isCut = Math.abs((heading % 90) - 45) <= CUT_WITHIN_DEGREES;
  return { ...run, eighth: (isCut ? Math.round(heading / 45) : 2 * Math.round(heading / 90)) % 8 };
}

function merged(first: Side, second: Side): Side {
  const weight = first.weight + second.weight;
  const middle = scale(add(scale(first.middle, first.weight), scale(second.middle, second.weight)), 1 / weight);
  return { ...first, to: second.to, middle, weight };
}

/** Neighbours in line become one side. Parallel ones that stand apart get the side that joins them. */
function joinedUp(sides: Side[], shortest: number): Side[] {
  const i = sides.findIndex((side, at) => (after(sides, at).eighth - side.eighth) % 4 === 0);
  if (i < 0 || sides.length < 2) return sides;
  const [first, second, ...rest] = [...sides.slice(i), ...sides.slice(0, i)];
  const offset = cross(wayOf(first), sub(second.from, first.to));
  if (first.eighth === second.eighth && Math.abs(offset) < shortest) {
    return joinedUp([merged(first, second), ...rest], shortest);
  }
  const [from, to] = [first.to, second.from];
  const between = {
    from,
    to,
    middle: midpoint(from, to),
    weight: 1,
    eighth: (first.eighth + (offset > 0 ? 2 : 6)) % 8,
  };
  return joinedUp([first, between, second, ...rest], shortest);
}

/** Corner `i` is where side `i` ends. */
const cornersOf = (sides: Side[]): Point[] =>
  sides.map(
    (side, i) => intersectLines(side.middle, wayOf(side), after(sides, i).middle, wayOf(after(sides, i))) ?? side.to,
  );

/** Drops the sides that are only a rounded corner or a twitch, the least likely first. */
function clearCorners(drawn: Side[], shortestSide: number, shortestCut: number): Point[] | null {
  let sides = joinedUp(drawn, shortestSide);
  for (let tries = drawn.length; tries >= 0 && sides.length > 2; tries--) {
    const corners = cornersOf(sides);
    const clearness = (side: Side): number => {
      const i = sides.indexOf(side);
      const length = dot(sub(corners[i], corners.at(i - 1) ?? side.from), wayOf(side));
      return length / (side.eighth % 2 ? shortestCut : shortestSide);
    };
    const unclear = lowest(sides, clearness, 1);
    if (!unclear) return corners;
    // A step that was too slight to keep must not be put back.
    sides = joinedUp(
      sides.filter((side) => side !== unclear),
      unclear.eighth % 2 ? shortestSide : Infinity,
    );
  }
  return null;
}

/**
 * The corners that a stroke meant, in whole millimetres and in the order drawn, from the corner nearest its start.
 * They are square but for clear 45° cuts. Null where the stroke is no loop, such as a diagonal drag, however curved.
 */
export function strokeOutline(stroke: readonly Point[], mmPerPx: number): Point[] | null {
  const box = boxOf(stroke);
  const [width, height] = [boxWidth(box), boxHeight(box)];
  if (!(Math.min(width, height) >= SMALLEST_ROOM_PX * mmPerPx)) return null;
  const { points, step } = evenlySpaced(stroke, SAMPLES);
  const loop = closedLoop(points, step);
  if (!loop || Math.abs(shoelace(loop)) < LEAST_FILL * width * height) return null;

  const sized = ({ px, share }: typeof WOBBLE): number => Math.max(px * mmPerPx, share * Math.hypot(width, height));
  const runs = straightRuns(loop, (sized(WOBBLE) ** 2 * sized(SHORTEST_SIDE)) / step);
  const lean = leanOf(runs);
  const turn = Math.abs(lean) < LEAN_DEGREES ? 0 : Math.round(lean);
  const upright = ({ from, to, middle, ...side }: Side): Side => ({
    ...side,
    from: rotate(from, -lean, loop[0]),
    to: rotate(to, -lean, loop[0]),
    middle: rotate(middle, -lean, loop[0]),
  });
  const found = clearCorners(
    runs.map((run) => upright(sideOf(run, lean))),
    sized(SHORTEST_SIDE),
    sized(SHORTEST_CUT),
  );
  if (!found || crossesItself(found)) return null;

  // Upright, the outline lies over the stroke as a whole, rather than hinging on its start.
  const centre = boxCentre(boxOf(found));
  const drawn = found.map((corner) => rotate(corner, lean, loop[0]));
  const shift = sub(rotate(centre, lean, loop[0]), centre);
  const corners = found.map((corner) => roundPoint(add(rotate(corner, turn, centre), shift)));
  const first = drawn.indexOf(lowest(drawn, (corner) => distance(corner, stroke[0])) ?? drawn[0]);
  return [...corners.slice(first), ...corners.slice(0, first)];
}
