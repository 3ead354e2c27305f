/** Snaps a new room's outline side by side, since one corner can't tell which face of a wall is meant. */
import { TAPE_ERROR_MM, WALL_LENGTH } from '@/config/limits.config';
import { growBox } from '@/core/geometry/box';
import { curveBox, curveLength, line, locate, meetLine, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { crossesItself, dropStraightCorners, edgesOf, shoelace, toVertices } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import {
  clamp,
  distance,
  dot,
  intersectLines,
  leftOf,
  midpoint,
  roundMm,
  scale,
  sub,
  toRadians,
} from '@/core/geometry/vector';
import { faceOf, wallsNear } from '@/core/plan/walls/bodies';
import { isAlongside } from '@/core/plan/walls/junctions';
import { gridStep, roundToStep, SNAP_DEGREES, SNAP_PX, TOUCH_PX } from '@/core/tools/snap';
import type { ToolContext } from '@/core/tools/types';
import type { Curve, Point } from '@/types/geometry';

import { faceAt, otherAxis, type Axis, type LevelSide } from './roomSnap';

/** A side that leans more than this, as rise over run, is meant to. */
const MOST_LEAN = 0.6;
const MOST_MISSED_LEAN = 0.4;
/** A tap has no preview under the finger, so a wall that it doesn't share moves it no further than this. */
const TAPPED_LINE_UP_MM = 300;

/** The coordinate that a side keeps, give or take 5° or, on a short side, what two taps can miss by. */
export function levelAxis({ start, end }: Curve, { mmPerPx, floor }: ToolContext): Axis | null {
  const travel = sub(end, start);
  const axis = Math.abs(travel.x) < Math.abs(travel.y) ? 'x' : 'y';
  const run = Math.abs(travel[otherAxis(axis)]);
  const slip = clamp(SNAP_PX * mmPerPx, Math.tan(toRadians(SNAP_DEGREES)) * run, MOST_LEAN * run);
  // Over an underlay there is a corner to aim at.
  const misses = floor.underlay ? 0 : Math.min(2 * SNAP_PX * mmPerPx, MOST_MISSED_LEAN * run);
  return Math.abs(travel[axis]) <= Math.max(slip, misses) ? axis : null;
}

/** The same for the side that would close the taps. One that only carries on from the last side must be well in line. */
export function closingAxis(corners: Point[], context: ToolContext): Axis | null {
  const last = corners[corners.length - 1];
  const axis = levelAxis(line(last, corners[0]), context);
  const carriesOn = axis && axis === levelAxis(line(corners.at(-2) ?? last, last), context);
  return carriesOn && Math.abs(last[axis] - corners[0][axis]) > SNAP_PX * context.mmPerPx ? null : axis;
}

/** `turn` is 1 where the outline runs clockwise, -1 where anticlockwise, and 0 while it has no inside yet. */
interface Outline {
  sides: Curve[];
  turn: number;
}

const outlineOf = (corners: Point[]): Outline => ({
  sides: edgesOf(toVertices(corners)),
  turn: Math.sign(shoelace(corners)),
});

const inwardOf = (side: Curve, { turn }: Outline): Point => scale(leftOf(tangentAlong(side, 0)), -turn);

function slantedFaceAlong(side: Curve, outline: Outline, { floor, below, mmPerPx }: ToolContext): Curve | null {
  const reach = SNAP_PX * mmPerPx;
  const faces = [floor, below ?? []]
    .flat()
    .flatMap(({ walls }) => wallsNear(walls, growBox(curveBox(side), reach)))
    .filter(
      ({ start, end, bulge }) =>
        !bulge && Math.min(Math.abs(end.x - start.x), Math.abs(end.y - start.y)) > 2 * TAPE_ERROR_MM,
    )
    .flatMap((wall) => {
      const [from, to] = [locate(wall, side.start), locate(wall, side.end)];
      if (Math.abs(to.left - from.left) > MOST_LEAN * Math.abs(to.along - from.along)) return [];
      const miss = Math.max(Math.abs(from.left), Math.abs(to.left)) - wall.thickness / 2;
      return [{ face: faceOf(wall, outline.turn * Math.sign(from.along - to.along)), miss }];
    });
  return lowest(faces, ({ miss }) => miss, reach)?.face ?? null;
}

/** How far the room reaches in from a side: at its deepest corner, but no further than the side across from its middle. */
function depthBehind(side: Curve, outline: Outline): number {
  const [middle, inward] = [midpoint(side.start, side.end), inwardOf(side, outline)];
  const depths = outline.sides
    .filter((other) => other !== side)
    .flatMap((other) => meetLine(other, middle, inward).filter((met) => isAlongside(other, met, 1)))
    .map((met) => dot(sub(met, middle), inward));
  return Math.min(...depths.filter((depth) => depth > 0), curveLength(side) + WALL_LENGTH.max);
}

function asLevel(side: Curve, axis: Axis, outline: Outline): LevelSide {
  const { start, end } = side;
  return {
    axis,
    value: midpoint(start, end)[axis],
    span: [start[otherAxis(axis)], end[otherAxis(axis)]],
    inward: Math.sign(inwardOf(side, outline)[axis]),
    depth: depthBehind(side, outline),
  };
}

const movedTo = ({ start, end }: Curve, axis: Axis, at: number): Curve =>
  line({ ...start, [axis]: at }, { ...end, [axis]: at });

/** Where the snapped sides meet. Side `i` leads from corner `i`. */
function cornersWhere(sides: Curve[], drawn: Point[], mmPerPx: number): Point[] {
  return sides.map((side, i) => {
    const before = sides[(i + sides.length - 1) % sides.length];
    const met = intersectLines(before.start, tangentAlong(before, 0), side.start, tangentAlong(side, 0));
    // Two sides that are nearly in line meet far away.
    const squareShift = Math.hypot(...[before, side].map((each) => locate(each, drawn[i]).left));
    const isNear = met && distance(met, drawn[i]) <= Math.max(TOUCH_PX * mmPerPx, squareShift + 1);
    return isNear ? met : pointAlong(side, locate(side, drawn[i]).along);
  });
}

const unlessTangled = (snapped: Point[], drawn: Point[]): Point[] =>
  crossesItself(dropStraightCorners(snapped, 1)) && !crossesItself(drawn) ? drawn : snapped;

/** A straightened stroke, with its sides on the walls that they were drawn along, and the others on the grid. */
export function snappedStroke(corners: Point[], context: ToolContext): Point[] {
  const outline = outlineOf(corners);
  const sides = outline.sides.map((side) => {
    const slanted = slantedFaceAlong(side, outline, context);
    const axis = (['x', 'y'] as const).find((each) => Math.abs(side.start[each] - side.end[each]) <= 1);
    if (slanted || !axis) return slanted ?? side;
    const level = asLevel(side, axis, outline);
    return movedTo(side, axis, faceAt(level, context) ?? roundMm(roundToStep(level.value, gridStep(context))));
  });
  return unlessTangled(cornersWhere(sides, corners, context.mmPerPx), corners);
}

/** A loose end of the taps so far, moved along its side as the level side that is still to come would move it. */
function looseEnd(end: Point, neighbour: Point, context: ToolContext): Point {
  const level = levelAxis(line(end, neighbour), context);
  if (!level) return end;
  const axis = otherAxis(level);
  const reach = neighbour[axis] - end[axis];
  const side: LevelSide = {
    axis,
    value: end[axis],
    span: [end[level], end[level]],
    inward: Math.sign(reach),
    depth: Math.abs(reach),
  };
  const at = faceAt(side, context, TAPPED_LINE_UP_MM);
  return at === null ? end : { ...end, [axis]: at };
}

/** Tapped corners as they are previewed, and as closing the outline now would build them. */
export function snappedTaps(corners: Point[], context: ToolContext): Point[] {
  if (corners.length < 2) return corners;
  const outline = outlineOf(corners);
  const last = corners.length - 1;
  const held = outline.sides.map((side, i) => {
    if (!outline.turn) return null;
    const slanted = slantedFaceAlong(side, outline, context);
    const axis = i === last ? closingAxis(corners, context) : levelAxis(side, context);
    if (slanted || !axis) return slanted;
    const at =
      faceAt(asLevel(side, axis, outline), context, TAPPED_LINE_UP_MM) ??
      (context.settings.snap45 ? side.end[axis] : null);
    return at === null ? null : movedTo(side, axis, at);
  });
  const loose = [...corners];
  if (!held[last]) {
    loose[0] = looseEnd(corners[0], corners[1], context);
    loose[last] = looseEnd(corners[last], corners[last - 1], context);
  }
  const sides = edgesOf(toVertices(loose)).map((side, i) => held[i] ?? side);
  const snapped = cornersWhere(sides, loose, context.mmPerPx);
  if (!held[last]) {
    snapped[0] = pointAlong(sides[0], locate(sides[0], loose[0]).along);
    snapped[last] = pointAlong(sides[last - 1], locate(sides[last - 1], loose[last]).along);
  }
  return unlessTangled(snapped, corners);
}
