/** Lays the sides of a new room on the wall faces that they were drawn near. */
import { boxOf, growBox } from '@/core/geometry/box';
import { curveBox, curveLength, line, locate, partOf, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { crossesItself, dropStraightCorners, edgesOf, shoelace, toVertices } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { clamp, distance, intersectLines, midpoint, sub, toRadians } from '@/core/geometry/vector';
import { roomsNear } from '@/core/plan/rooms/shape';
import { wallsNear } from '@/core/plan/walls/bodies';
import { SNAP_DEGREES, SNAP_PX, TOUCH_PX } from '@/core/tools/snap';
import type { ToolContext } from '@/core/tools/types';
import type { Curve, Point } from '@/types/geometry';

export type Axis = 'x' | 'y';

/** A wall lines a new room up with itself from this far along. */
const GUIDE_RANGE_PX = 300;
/** Over an underlay the picture decides, so a wall that is not shared pulls less. */
const TRACING_GUIDE_PX = 5;
/** A side that leans more than this, as rise over run, is meant to. */
const MOST_LEAN = 0.6;

const AXES = ['x', 'y'] as const;

export const otherAxis = (axis: Axis): Axis => (axis === 'x' ? 'y' : 'x');

/** The wall face or zone edge that one edge of a dragged rectangle lies on or lines up with. `inward` points into the room. */
export function faceAt(
  axis: Axis,
  value: number,
  inward: number,
  span: [number, number],
  { floor, mmPerPx, settings }: ToolContext,
): number | null {
  const across = otherAxis(axis);
  const [low, high] = [Math.min(...span), Math.max(...span)];
  const around = growBox(
    boxOf(span.map((along) => (axis === 'x' ? { x: value, y: along } : { x: along, y: value }))),
    GUIDE_RANGE_PX * mmPerPx,
  );
  const guideReach = (floor.underlay ? TRACING_GUIDE_PX : SNAP_PX) * mmPerPx;
  const faces = wallsNear(floor.walls, around)
    .filter(({ start, end, bulge }) => !bulge && start[axis] === end[axis])
    .flatMap(({ start, end, thickness }) => {
      const shared =
        Math.min(high, Math.max(start[across], end[across])) - Math.max(low, Math.min(start[across], end[across]));
      const isBeside = shared > SNAP_PX * mmPerPx + thickness;
      // Closer than a wall's thickness, a new wall would stand in the old one.
      const reach = isBeside ? Math.max(SNAP_PX * mmPerPx, settings.defaultWallMm) : guideReach;
      const miss = Math.abs(start[axis] - value) - thickness / 2;
      return miss > reach
        ? []
        : [{ at: start[axis] + (inward * thickness) / 2, rank: isBeside ? miss - 1e6 : miss - shared / 100 }];
    });
  const zoneEdges = roomsNear(floor.rooms, around)
    .flatMap(({ kind, polygon }) => (kind === 'zone' ? polygon : []))
    .map((corner) => ({ at: corner[axis], rank: Math.abs(corner[axis] - value) }))
    .filter(({ rank }) => rank <= SNAP_PX * mmPerPx);
  return lowest([...faces, ...zoneEdges], ({ rank }) => rank)?.at ?? null;
}

/** In these two, `turn` is 1 where the room's outline runs clockwise and -1 otherwise. */
function slantedFaceAlong(side: Curve, turn: number, { floor, mmPerPx }: ToolContext): Curve | null {
  const reach = SNAP_PX * mmPerPx;
  const faces = wallsNear(floor.walls, growBox(curveBox(side), reach))
    .filter(({ start, end, bulge }) => !bulge && AXES.every((axis) => start[axis] !== end[axis]))
    .flatMap((wall) => {
      const [from, to] = [locate(wall, side.start), locate(wall, side.end)];
      if (Math.abs(to.left - from.left) > MOST_LEAN * Math.abs(to.along - from.along)) return [];
      const inward = turn * Math.sign(from.along - to.along);
      const miss = Math.max(Math.abs(from.left), Math.abs(to.left)) - wall.thickness / 2;
      return [{ face: partOf(wall, 0, curveLength(wall), (inward * wall.thickness) / 2), miss }];
    });
  return lowest(faces, ({ miss }) => miss, reach)?.face ?? null;
}

/** The coordinate that a side keeps, give or take 5° or, on a short side, a finger's slip. */
export function levelAxis({ start, end }: Curve, mmPerPx: number): Axis | null {
  const travel = sub(end, start);
  const axis = Math.abs(travel.x) < Math.abs(travel.y) ? 'x' : 'y';
  const run = Math.abs(travel[otherAxis(axis)]);
  const slip = clamp(SNAP_PX * mmPerPx, Math.tan(toRadians(SNAP_DEGREES)) * run, MOST_LEAN * run);
  return Math.abs(travel[axis]) <= slip ? axis : null;
}

function levelled(side: Curve, turn: number, context: ToolContext): Curve | null {
  const axis = levelAxis(side, context.mmPerPx);
  if (!axis) return null;
  const { start, end } = side;
  const along = otherAxis(axis);
  const inward = turn * Math.sign(axis === 'y' ? end.x - start.x : start.y - end.y);
  const face = faceAt(axis, midpoint(start, end)[axis], inward, [start[along], end[along]], context);
  const at = face ?? (context.settings.snap45 ? end[axis] : null);
  return at === null ? null : line({ ...start, [axis]: at }, { ...end, [axis]: at });
}

/** Snaps a closed outline side by side, since one tap can't tell which face of a wall is meant. */
export function squaredOutline(corners: Point[], context: ToolContext): Point[] {
  const turn = Math.sign(shoelace(corners));
  const sides = edgesOf(toVertices(corners)).map(
    (side) => slantedFaceAlong(side, turn, context) ?? levelled(side, turn, context) ?? side,
  );
  const squared = sides.map((side, i) => {
    const before = sides[(i + sides.length - 1) % sides.length];
    const met = intersectLines(before.start, tangentAlong(before, 0), side.start, tangentAlong(side, 0));
    // Two sides that are nearly in line meet far away.
    const squareShift = Math.hypot(...[before, side].map((each) => locate(each, corners[i]).left));
    const isNear = met && distance(met, corners[i]) <= Math.max(TOUCH_PX * context.mmPerPx, squareShift + 1);
    return isNear ? met : pointAlong(side, locate(side, corners[i]).along);
  });
  return crossesItself(dropStraightCorners(squared, 1)) ? corners : squared;
}
