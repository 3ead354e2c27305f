/** The Measure tool: a drag, or two taps, between any two points. */
import { pieceOutline, piecesNear } from '@/core/furniture/footprint';
import { boxAround } from '@/core/geometry/box';
import { curveLength, distanceTo, line, locate, nearestOn, pointAlong } from '@/core/geometry/curve';
import { edgesOf, toVertices } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { distance, sub, toDegrees, turnBetween } from '@/core/geometry/vector';
import { newId } from '@/core/plan/ids';
import { isPresent, roomsNear, sidesOf } from '@/core/plan/rooms/shape';
import { traceSpaces } from '@/core/plan/rooms/spaces';
import { wallsNear } from '@/core/plan/walls/bodies';
import { jambsOf, openingsByWall } from '@/core/plan/walls/openingShape';
import { SNAP_DEGREES, SNAP_PX } from '@/core/tools/snap';
import type { Mark, Outcome, Tool, ToolContext } from '@/core/tools/types';
import type { Curve, Point } from '@/types/geometry';
import type { Floor } from '@/types/plan';

/** A round piece's outline is many short sides, whose joints are no corners. */
const CORNER_DEGREES = 40;
/** A shorter measurement is a slip of the finger. */
const SHORTEST_PX = 4;

const degreesBetween = (a: Point, b: Point): number => Math.abs(toDegrees(turnBetween(a, b)));

/** What a tape can be held against: wall faces, jambs, the sides of zones and the edges of furniture. */
function surfacesNear(floor: Floor, at: Point, reach: number): { edges: Curve[]; corners: Point[] } {
  // The window's own edges and corners lie out of reach.
  const window = boxAround(at, 2 * reach + 10);
  const jambs = wallsNear(floor.walls, window).flatMap((wall) =>
    (openingsByWall(floor.openings).get(wall.id) ?? [])
      .flatMap(jambsOf)
      .map((along) => line(pointAlong(wall, along, wall.thickness / 2), pointAlong(wall, along, -wall.thickness / 2))),
  );
  const rooms = roomsNear(floor.rooms, window).filter(isPresent);
  const built = [...rooms, ...traceSpaces(floor.walls, window)].flatMap((space) => sidesOf(space)).concat(jambs);
  const outlines = piecesNear(floor.furniture, window).map((piece) => edgesOf(toVertices(pieceOutline(piece))));
  const sharp = outlines.flatMap((sides) =>
    sides.filter(({ start, end }, i) => {
      const next = sides[(i + 1) % sides.length];
      return degreesBetween(sub(end, start), sub(next.end, end)) > CORNER_DEGREES;
    }),
  );
  return {
    edges: built.concat(...outlines),
    corners: [...built.flatMap(({ start, end }) => [start, end]), ...sharp.map(({ end }) => end)],
  };
}

/** A tape that is held nearly square to a face is meant to be square: where it then meets the face. */
function squareFoot(edge: Curve, from: Point, to: Point, reach: number): Point | null {
  const { along, left } = locate(edge, from);
  if (along < 0 || along > curveLength(edge) || Math.abs(left) < 1) return null;
  const foot = pointAlong(edge, along);
  return distance(foot, to) <= reach || degreesBetween(sub(foot, from), sub(to, from)) <= SNAP_DEGREES ? foot : null;
}

export function snapTapeEnd(
  at: Point,
  { floor, mmPerPx }: ToolContext,
  other?: Point,
): { point: Point; marks: Mark[] } {
  const reach = SNAP_PX * mmPerPx;
  const { edges, corners } = surfacesNear(floor, at, reach);
  const isApart = (point: Point): boolean => !other || distance(point, other) > 1;
  const near = edges.filter((edge) => curveLength(edge) > 0 && isApart(nearestOn(edge, at)));
  // A room's whole side comes before the traced piece of it, and wins a near tie.
  const edge = lowest(near, (each) => Math.round(distanceTo(each, at) / 2) * 2, reach);
  const corner = lowest(corners.filter(isApart), (each) => distance(each, at), reach);
  const point = corner ?? (edge && ((other && squareFoot(edge, other, at, reach)) ?? nearestOn(edge, at)));
  return point ? { point, marks: [{ kind: 'snap', at: point }] } : { point: at, marks: [] };
}

function measured(a: Point, to: Point, context: ToolContext, id: string): Outcome {
  const { floor, mmPerPx } = context;
  const { point: b, marks } = snapTapeEnd(to, context, a);
  if (distance(a, b) < SHORTEST_PX * mmPerPx) return { draft: null };
  return {
    floor: { ...floor, measurements: [...floor.measurements, { id, floorId: floor.id, a, b, source: 'manual' }] },
    selection: { kind: 'measurement', ids: [id] },
    draft: null,
    marks,
  };
}

export const measureTool: Tool = {
  tap(at, context) {
    if (context.draft?.kind === 'tape') return measured(context.draft.from, at, context, newId());
    return { draft: { kind: 'tape', from: snapTapeEnd(at, context).point }, selection: null };
  },

  drag(from, context) {
    const [{ point }, id] = [snapTapeEnd(from, context), newId()];
    return (to) => measured(point, to, context, id);
  },

  marks: ({ draft }) => (draft?.kind === 'tape' ? [{ kind: 'handle', shape: 'corner', at: draft.from }] : []),
};
