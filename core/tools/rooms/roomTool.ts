/** The Room tool: drag a rectangle, or tap corners. What is drawn is the clear floor. */

import { boxCorners, boxOf } from '@/core/geometry/box';
import { line } from '@/core/geometry/curve';
import { shoelace, crossesItself } from '@/core/geometry/polygon';
import { advance, directionOf, distance, leftOf, midpoint, roundMm, roundPoint, scale } from '@/core/geometry/vector';
import { addRoom } from '@/core/plan/edits/rooms/addRoom';
import { newId } from '@/core/plan/ids';
import { refuse } from '@/core/plan/refusal';
import { rectangleSides } from '@/core/plan/rooms/shape';
import {
  faceTargets,
  gridStep,
  roundLength,
  roundToStep,
  SNAP_PX,
  snapPoint,
  snapRay,
  TOUCH_PX,
  withCorners,
  type SnapTargets,
} from '@/core/tools/snap';
import type { Mark, Outcome, Tool, ToolContext } from '@/core/tools/types';
import { lengthLabel } from '@/core/units/format';
import type { Point } from '@/types/geometry';

import { faceAt, levelAxis, otherAxis, squaredOutline, type Axis } from './roomSnap';

const SMALLEST_ROOM_MM = 50;

const cornersOf = ({ draft }: ToolContext): Point[] => (draft?.kind === 'polygon' ? draft.corners : []);

function finish(corners: Point[], id: string, { floor, options, settings }: ToolContext): Outcome {
  if (Math.abs(shoelace(corners)) < SMALLEST_ROOM_MM ** 2 && !crossesItself(corners))
    return { floor: refuse('A room needs a width and a depth') };
  const added = addRoom(floor, corners, options.roomWalls ? settings.defaultWallMm : null, id);
  const focus = rectangleSides(added.room) ? 'width' : undefined;
  return { floor: added.floor, draft: null, selection: { kind: 'room', ids: [added.room.id] }, focus };
}

function snapSpan(
  axis: Axis,
  from: Point,
  to: Point,
  context: ToolContext,
): { first: number; last: number; isHeld: [boolean, boolean] } {
  const across = otherAxis(axis);
  const way = Math.sign(to[axis] - from[axis]) || 1;
  const step = gridStep(context);
  const near = faceAt(axis, from[axis], way, [from[across], to[across]], context);
  const found = faceAt(axis, to[axis], -way, [from[across], to[across]], context);
  const size = roundMm(roundLength(Math.abs(to[axis] - (near ?? from[axis])), step));
  const far = found !== null && (found - (near ?? from[axis])) * way >= SMALLEST_ROOM_MM ? found : null;
  const first =
    near ??
    (far === null
      ? roundMm(roundToStep(from[axis], step))
      : far - way * roundMm(roundLength(Math.abs(far - from[axis]), step)));
  return { first, last: far ?? first + way * size, isHeld: [near !== null, far !== null] };
}

function dragRectangle(from: Point, to: Point, id: string, context: ToolContext): Outcome {
  const { mmPerPx, settings } = context;
  if (Math.min(Math.abs(to.x - from.x), Math.abs(to.y - from.y)) < SNAP_PX * mmPerPx) {
    const outline: Mark = {
      kind: 'line',
      points: boxCorners(boxOf([from, to])),
      closed: true,
      dashed: true,
      tone: 'accent',
    };
    return { marks: [outline], notice: 'Drag across the room, from corner to corner' };
  }
  const [x, y] = [snapSpan('x', from, to, context), snapSpan('y', from, to, context)];
  const [start, end] = [
    { x: x.first, y: y.first },
    { x: x.last, y: y.last },
  ];
  const [width, depth] = [Math.abs(end.x - start.x), Math.abs(end.y - start.y)].map((mm) =>
    lengthLabel(roundMm(mm), settings.units),
  );
  // The figures stand outside the two sides that are furthest from the finger.
  const [sideways, upways] = [
    { x: Math.sign(start.x - end.x), y: 0 },
    { x: 0, y: Math.sign(start.y - end.y) },
  ];
  const marks: Mark[] = [
    {
      kind: 'tag',
      at: advance(midpoint(start, { x: end.x, y: start.y }), upways, settings.defaultWallMm),
      away: upways,
      text: width,
      tone: 'accent',
    },
    {
      kind: 'tag',
      at: advance(midpoint(start, { x: start.x, y: end.y }), sideways, settings.defaultWallMm),
      away: sideways,
      text: depth,
      tone: 'accent',
    },
  ];
  if (x.isHeld[0] || y.isHeld[0]) marks.push({ kind: 'snap', at: start });
  if (x.isHeld[1]) marks.push({ kind: 'snap', at: { x: end.x, y: start.y } });
  if (y.isHeld[1]) marks.push({ kind: 'snap', at: { x: start.x, y: end.y } });
  return { ...finish(boxCorners(boxOf([start, end])), id, context), marks };
}

/** A single tap snaps only to curved faces. Straight ones take whole sides, once the outline is closed. */
function tapTargets({ floor }: ToolContext): SnapTargets {
  const { edges } = faceTargets(floor);
  const arcs: SnapTargets['edges'] = (near, reach) => edges(near, reach).filter(({ bulge }) => bulge);
  return { edges: arcs, corners: (near, reach) => arcs(near, reach).flatMap(({ start, end }) => [start, end]) };
}

function addCorner(at: Point, context: ToolContext): Outcome {
  const corners = cornersOf(context);
  const targets = withCorners(tapTargets(context), corners);
  const last = corners.at(-1);
  if (!last)
    return {
      draft: { kind: 'polygon', corners: [roundPoint(snapPoint(at, targets, context).point)] },
      selection: null,
    };

  const reach = TOUCH_PX * context.mmPerPx;
  const [level, closingLevel] = [at, corners[0]].map((to) => levelAxis(line(last, to), context.mmPerPx));
  // The last corner of a short side lies near the first, and must not be taken for it.
  if (corners.length > 2 && distance(at, corners[0]) <= (level && !closingLevel ? reach / 2 : reach)) {
    const outline = squaredOutline(corners, context);
    return { ...finish(outline, newId(), context), marks: [{ kind: 'snap', at: outline[0] }] };
  }
  // Tapping the last corner again takes it back.
  if (distance(at, last) <= reach / 2)
    return { draft: corners.length > 1 ? { kind: 'polygon', corners: corners.slice(0, -1) } : null };

  const square = corners.length > 1 ? directionOf(corners[corners.length - 2], last) : undefined;
  const snap = snapRay(
    last,
    level && context.settings.snap45 ? { ...at, [level]: last[level] } : at,
    targets,
    context,
    square,
  );
  const point =
    snap.hold === 'nothing'
      ? advance(last, snap.direction, roundLength(distance(last, snap.point), gridStep(context)))
      : snap.point;
  return { draft: { kind: 'polygon', corners: [...corners, roundPoint(point)] }, marks: snap.marks };
}

export const roomTool: Tool = {
  tap: addCorner,

  drag(from, context) {
    const corners = cornersOf(context);
    const id = newId();
    // One stray tap must not turn the next drag into a polygon's side.
    const isPolygon = corners.length > 1;
    return (to) => (isPolygon ? addCorner(to, context) : dragRectangle(from, to, id, context));
  },

  marks(context): Mark[] {
    const corners = cornersOf(context);
    if (!corners.length) return [];
    const lengths = corners.slice(1).map((corner, i): Mark => ({
      kind: 'tag',
      at: midpoint(corners[i], corner),
      away: scale(leftOf(directionOf(corners[i], corner)), shoelace(corners) < 0 ? -1 : 1),
      text: lengthLabel(roundMm(distance(corners[i], corner)), context.settings.units),
      tone: 'muted',
    }));
    return [
      { kind: 'line', points: corners, tone: 'accent', bold: true },
      ...lengths,
      ...corners.map((at): Mark => ({ kind: 'handle', at, shape: 'corner' })),
    ];
  },
};
