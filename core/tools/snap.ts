/** Snapping, strongest first: an end point, a wall, the floor below, an alignment guide, 45°, the grid. */
import { boxAround } from '@/core/geometry/box';
import { curveLength, distanceTo, locate, meetLine, nearestOn } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import {
  advance,
  directionOf,
  distance,
  dot,
  fromHeading,
  headingOf,
  intersectLines,
  sub,
} from '@/core/geometry/vector';
import { isPresent, roomsNear, sidesOf } from '@/core/plan/rooms/shape';
import { faceOf, SIDES, wallsNear } from '@/core/plan/walls/bodies';
import type { Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import type { Mark, ToolContext } from './types';

export const SNAP_PX = 12;
/** How far a finger may miss what it means to touch. */
export const TOUCH_PX = 22;
/** A finger lands up to this far from where it was aimed. */
export const MISS_PX = 10;
const GUIDE_PX = 8;
/** Guides come from corners about a screen away, no further. */
const GUIDE_RANGE_PX = 900;
export const SNAP_DEGREES = 5;

interface Snap {
  point: Point;
  hold: 'nothing' | 'guide' | 'wall' | 'corner';
  marks: Mark[];
}

/** What a point may snap to. */
export interface SnapTargets {
  corners(near: Point, reach: number): Point[];
  /** Lines and arcs, each with how far to either side of it counts as on it. */
  edges(near: Point, reach: number): Pick<Wall, 'start' | 'end' | 'bulge' | 'thickness'>[];
  /** The same kind of targets on the floor below. They only guide: nothing joins them, and a typed length overrules them. */
  on?(below: Floor): SnapTargets;
}

/** Wall ends and centre lines, for drawing and moving walls. */
export function centreLineTargets(floor: Floor, isIgnored: (wall: Wall) => boolean = () => false): SnapTargets {
  const edges = (near: Point, reach: number): Wall[] =>
    wallsNear(floor.walls, boxAround(near, reach)).filter((wall) => !isIgnored(wall));
  return {
    edges,
    corners: (near, reach) => edges(near, reach).flatMap(({ start, end }) => [start, end]),
    on: centreLineTargets,
  };
}

/** The corners and sides of rooms, and the faces of walls that enclose nothing, for drawing clear floor. */
export function faceTargets(floor: Floor, ignoredRoomId?: string): SnapTargets {
  const edges: SnapTargets['edges'] = (near, reach) => {
    const box = boxAround(near, reach);
    const rooms = roomsNear(floor.rooms, box).filter((room) => isPresent(room) && room.id !== ignoredRoomId);
    const faces = wallsNear(floor.walls, box).flatMap((wall) => SIDES.map((side) => faceOf(wall, side)));
    return [...rooms.flatMap((room) => sidesOf(room)), ...faces].map((edge) => ({ ...edge, thickness: 0 }));
  };
  const corners: SnapTargets['corners'] = (near, reach) => {
    const box = boxAround(near, reach);
    const rooms = roomsNear(floor.rooms, box).filter((room) => isPresent(room) && room.id !== ignoredRoomId);
    return rooms.flatMap(({ polygon, holes }) => [polygon, ...holes].flat()).map(({ x, y }) => ({ x, y }));
  };
  return { edges, corners };
}

export const withCorners = (targets: SnapTargets, more: readonly Point[]): SnapTargets => ({
  ...targets,
  corners: (near, reach) => [...more, ...targets.corners(near, reach)],
});

/** The grid step in force: none over an underlay, where the picture decides. */
export const gridStep = ({ settings, floor }: ToolContext): number => (floor.underlay ? 0 : settings.gridMm);

export const roundToStep = (value: number, step: number): number => (step ? Math.round(value / step) * step : value);

/** Lengths never round down to nothing. */
export const roundLength = (length: number, step: number): number => Math.max(step, roundToStep(length, step));

const held = (point: Point, hold: Snap['hold'], guides: Point[] = []): Snap => ({
  point,
  hold,
  marks: [
    ...guides.map((guide): Mark => ({ kind: 'line', points: [guide, point], tone: 'accent', dashed: true })),
    { kind: 'snap', at: point },
  ],
});

const cornerAt = (
  at: Point,
  targets: SnapTargets,
  reach: number,
  isUsable: (corner: Point) => boolean = () => true,
): Point | null => lowest(targets.corners(at, reach).filter(isUsable), (corner) => distance(corner, at), reach);

/** For each axis, the nearest corner that lines up with a point. */
function guidesAt(at: Point, corners: Point[], mmPerPx: number): Record<'x' | 'y', Point | null> {
  const guide = (axis: 'x' | 'y'): Point | null =>
    lowest(
      corners.filter((corner) => Math.abs(corner[axis] - at[axis]) <= GUIDE_PX * mmPerPx),
      (corner) => Math.abs(corner[axis] - at[axis]) + distance(corner, at) / 1e4,
    );
  return { x: guide('x'), y: guide('y') };
}

/** A snap to the floor's own corners and walls, else one to those below, else the floor's own guides. */
function orBelow<Found extends Snap>(
  snap: (targets: SnapTargets) => Found,
  targets: SnapTargets,
  { below }: ToolContext,
): Found {
  const isHeld = ({ hold }: Snap): boolean => hold === 'corner' || hold === 'wall';
  const own = snap(targets);
  const under = below && targets.on && !isHeld(own) ? snap(targets.on(below)) : null;
  return under && isHeld(under) ? { ...under, hold: 'guide' } : own;
}

function pointOnTargets(at: Point, targets: SnapTargets, context: ToolContext, step: number): Snap {
  const reach = SNAP_PX * context.mmPerPx;
  const corner = cornerAt(at, targets, reach);
  if (corner) return held(corner, 'corner');

  const guides = guidesAt(at, targets.corners(at, GUIDE_RANGE_PX * context.mmPerPx), context.mmPerPx);
  const point = { x: guides.x?.x ?? roundToStep(at.x, step), y: guides.y?.y ?? roundToStep(at.y, step) };
  const edge = lowest(targets.edges(at, reach), (curve) => distanceTo(curve, at) - curve.thickness / 2, reach);
  if (edge) return held(nearestOn(edge, point), 'wall');
  const lined = [guides.x, guides.y].filter((guide) => guide !== null);
  return lined.length ? held(point, 'guide', lined) : { point, hold: 'nothing', marks: [] };
}

/** Snaps a point that stands alone, such as the start of a wall. */
export const snapPoint = (at: Point, targets: SnapTargets, context: ToolContext, step = gridStep(context)): Snap =>
  orBelow((each) => pointOnTargets(at, each, context, step), targets, context);

/** The multiple of 45° within 5° of the line between two points, if any. `square` adds the right angles of a slanted wall. */
export function squareDirection(from: Point, to: Point, { settings }: ToolContext, square?: Point): Point | null {
  if (!settings.snap45) return null;
  const heading = headingOf(sub(to, from));
  const choices = [roundToStep(heading, 45)];
  if (square) choices.push(headingOf(square) + roundToStep(heading - headingOf(square), 90));
  const best = lowest(choices, (choice) => Math.abs(choice - heading), SNAP_DEGREES);
  return best === null ? null : fromHeading(best);
}

interface RaySnap extends Snap {
  direction: Point;
}

function rayOnTargets(from: Point, to: Point, targets: SnapTargets, context: ToolContext, square?: Point): RaySnap {
  const reach = SNAP_PX * context.mmPerPx;
  const isAhead = (point: Point): boolean => distance(point, from) > Math.min(reach, distance(from, to) / 2);
  const corner = cornerAt(to, targets, reach, isAhead);
  if (corner) return { ...held(corner, 'corner'), direction: directionOf(from, corner) };

  const direction = squareDirection(from, to, context, square) ?? directionOf(from, to);
  const point = advance(from, direction, dot(sub(to, from), direction));
  const landings = targets.edges(point, reach).flatMap((edge) =>
    meetLine(edge, from, direction)
      .filter(
        (met) => isAhead(met) && Math.abs(locate(edge, met).along - curveLength(edge) / 2) <= curveLength(edge) / 2 + 1,
      )
      .map((met) => ({ met, miss: distance(met, point) - edge.thickness / 2 })),
  );
  const landing = lowest(landings, ({ miss }) => miss, reach);
  if (landing) return { ...held(landing.met, 'wall'), direction };

  const guides = guidesAt(point, targets.corners(point, GUIDE_RANGE_PX * context.mmPerPx), context.mmPerPx);
  const axis = Math.abs(direction.x) > Math.abs(direction.y) ? 'x' : 'y';
  const guide = guides[axis];
  const lined = guide && intersectLines(from, direction, guide, axis === 'x' ? { x: 0, y: 1 } : { x: 1, y: 0 });
  if (guide && lined && isAhead(lined)) return { ...held(lined, 'guide', [guide]), direction };
  return { point, hold: 'nothing', marks: [], direction };
}

/** Snaps the far end of a line. Where nothing holds it, the caller rounds its clear length to the grid. */
export const snapRay = (from: Point, to: Point, targets: SnapTargets, context: ToolContext, square?: Point): RaySnap =>
  orBelow((each) => rayOnTargets(from, to, each, context, square), targets, context);
