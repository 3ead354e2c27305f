/** The Room tool: drag a rectangle, draw round the room, or tap its corners. What is drawn is the clear floor. */
import { boxCorners, boxHeight, boxOf, boxWidth } from '@/core/geometry/box';
import { curveLength, distanceTo, line, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { crossesItself, dropStraightCorners, edgesOf, shoelace, toVertices } from '@/core/geometry/polygon';
import {
  advance,
  clamp,
  cross,
  directionOf,
  distance,
  leftOf,
  midpoint,
  roundMm,
  roundPoint,
  scale,
} from '@/core/geometry/vector';
import { addRoom } from '@/core/plan/edits/rooms/addRoom';
import { newId } from '@/core/plan/ids';
import { refuse } from '@/core/plan/refusal';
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
import type { Mark, MarkTone, Outcome, Tool, ToolContext } from '@/core/tools/types';
import { planLength } from '@/core/units/format';
import type { Point } from '@/types/geometry';

import { faceAt, otherAxis, widestGap, type Axis } from './roomSnap';
import { closingAxis, levelAxis, snappedStroke, snappedTaps } from './snapOutline';
import { strokeOutline } from './strokeOutline';
import { walkOf } from './taping';

const SMALLEST_ROOM_MM = 50;
const CROOK_PX = 50;

const cornersOf = ({ draft }: ToolContext): Point[] => (draft?.kind === 'polygon' ? draft.corners : []);

function finish(outline: Point[], id: string, focus: 'width' | 'sides', context: ToolContext): Outcome {
  const { floor, options, settings } = context;
  const drawn = dropStraightCorners(outline, 1);
  const isTangled = crossesItself(drawn);
  if (Math.abs(shoelace(drawn)) < SMALLEST_ROOM_MM ** 2 && !isTangled)
    return { floor: refuse('A room needs a width and a depth') };
  const added = addRoom(floor, drawn, options.roomWalls ? settings.defaultWallMm : null, id, widestGap(context));
  return {
    floor: added.floor,
    draft: null,
    selection: {
      kind: 'room',
      ids: [added.room.id],
      taping: focus === 'sides' && !isTangled ? walkOf(added.room, drawn) : undefined,
    },
    focus: isTangled ? undefined : focus,
  };
}

/** The length of each side of an outline, outside it. The last is the side that closes it. */
function lengthTags(corners: Point[], tone: MarkTone, { settings, mmPerPx }: ToolContext): Mark[] {
  const turn = shoelace(corners) < 0 ? -1 : 1;
  const sides = edgesOf(toVertices(corners.map(roundPoint)));
  const ways = sides.map((side) => tangentAlong(side, 0));
  const isCrook = (i: number): boolean =>
    turn * cross(ways[(i + ways.length - 1) % ways.length], ways[i % ways.length]) < -0.5;
  return sides.map((side, i): Mark => {
    const length = curveLength(side);
    // In the crook of an L, each tag draws back from the corner, so that neither covers the other.
    const shift =
      (clamp(CROOK_PX * mmPerPx, length / 2, length) - length / 2) * (Number(isCrook(i)) - Number(isCrook(i + 1)));
    const at = pointAlong(side, length / 2 + shift, turn * settings.defaultWallMm);
    return {
      kind: 'tag',
      at,
      away: scale(leftOf(ways[i]), turn),
      text: planLength(roundMm(length), settings.units),
      tone,
    };
  });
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
  const depth = Math.abs(to[axis] - from[axis]);
  const span: [number, number] = [from[across], to[across]];
  const near = faceAt({ axis, value: from[axis], span, inward: way, depth }, context);
  const found = faceAt({ axis, value: to[axis], span, inward: -way, depth }, context);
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
    planLength(roundMm(mm), settings.units),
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
  const corners = [start, { x: end.x, y: start.y }, end, { x: start.x, y: end.y }];
  return { ...finish(corners, id, 'width', context), marks };
}

/** Whether a stroke has turned back round some floor, so that it is no rectangle's diagonal, however curved or corrected. */
function isGoingRound(trail: readonly Point[]): boolean {
  const [first, last] = [trail[0], trail[trail.length - 1]];
  const [all, dragged] = [trail, [first, last]].map(boxOf).map((box) => boxWidth(box) * boxHeight(box));
  const length = trail.reduce((sum, point, i) => sum + distance(point, trail[i - 1] ?? point), 0);
  return distance(first, last) < 0.6 * length && dragged < all / 2 && Math.abs(shoelace(trail)) > 0.3 * all;
}

/** A drag is a rectangle's diagonal until it turns back, and an outline once it nears its start. */
function dragRoom(from: Point, to: Point, trail: readonly Point[], id: string, context: ToolContext): Outcome {
  const stroke = strokeOutline(trail, context.mmPerPx);
  if (stroke) {
    const corners = dropStraightCorners(snappedStroke(stroke, context), 1);
    const tags = lengthTags(corners, 'accent', context);
    return { ...finish(corners, id, 'sides', context), marks: tags };
  }
  const ink: Mark = { kind: 'line', points: [...trail], tone: 'accent', bold: true };
  if (isGoingRound(trail)) {
    return {
      marks: [ink, { kind: 'handle', at: from, shape: 'corner' }],
      notice: 'Go all the way round, back to where you began',
    };
  }
  const rectangle = dragRectangle(from, to, id, context);
  // The start of a stroke round the room can't be told from a diagonal yet, so its ink shows too.
  const strays = trail.some((point) => distanceTo(line(from, to), point) > 2 * TOUCH_PX * context.mmPerPx);
  const isStroke = strays || !rectangle.floor;
  return isStroke ? { ...rectangle, marks: [{ ...ink, bold: false }, ...(rectangle.marks ?? [])] } : rectangle;
}

/** A single tap snaps only to curved faces. Straight ones take whole sides. */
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
  const [level, closingLevel] = [levelAxis(line(last, at), context), closingAxis(corners, context)];
  const shown = snappedTaps(corners, context);
  const missOf = (i: number): number => Math.min(distance(at, corners[i]), distance(at, shown[i]));
  // The last corner of a short side lies near the first, and must not be taken for it.
  if (corners.length > 2 && missOf(0) <= (level && !closingLevel ? reach / 2 : reach))
    return { ...finish(shown, newId(), 'sides', context), marks: [{ kind: 'snap', at: shown[0] }] };
  // Tapping the last corner again takes it back.
  if (missOf(corners.length - 1) <= reach / 2)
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
    return (to, trail) => (isPolygon ? addCorner(to, context) : dragRoom(from, to, trail, id, context));
  },

  marks(context): Mark[] {
    const corners = snappedTaps(cornersOf(context), context);
    if (!corners.length) return [];
    return [
      { kind: 'line', points: corners, tone: 'accent', bold: true },
      ...lengthTags(corners, 'muted', context).slice(0, -1),
      ...corners.map((at): Mark => ({ kind: 'handle', at, shape: 'corner' })),
    ];
  },
};
