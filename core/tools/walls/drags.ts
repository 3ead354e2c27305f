/** Dragging a wall sideways, a corner, or the handle that curves a wall. */
import { bulgeTowards, curveLength, curveMiddle, distanceTo, partOf, pointAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import {
  add,
  advance,
  directionOf,
  distance,
  dot,
  leftOf,
  magnitude,
  ORIGIN,
  roundPoint,
  samePoint,
  scale,
  sub,
} from '@/core/geometry/vector';
import { pickById } from '@/core/plan/changes';
import { bendFace, keptSide, wholeFace } from '@/core/plan/edits/walls/curving';
import { moveCorner, moveWalls, wallsAtCorner } from '@/core/plan/edits/walls/moveWalls';
import { floorOf } from '@/core/plan/proposal';
import { isRefusal } from '@/core/plan/refusal';
import { faceNear, sideOfFace, type Face } from '@/core/plan/walls/faces';
import { ENDS, hostsOf, inLineAt, isAlongside, nearerEnd, otherEnd, type End } from '@/core/plan/walls/junctions';
import {
  centreLineTargets,
  gridStep,
  roundLength,
  roundToStep,
  snapPoint,
  snapRay,
  TOUCH_PX,
  withCorners,
  type SnapTargets,
} from '@/core/tools/snap';
import type { Drag, Mark, Outcome, ToolContext } from '@/core/tools/types';
import type { Selection } from '@/types/editor';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { isolated, lengthTag, onSameFace, wallChoice } from './selection';

const GUIDE_PX = 8;
const GUIDE_RANGE_PX = 600;
export const NO_TARGETS: SnapTargets = { corners: () => [], edges: () => [] };

/** Nothing snaps a drag back to where it began. */
const unlessBack = (snapped: number, free: number): number => (Math.abs(snapped) < 1 ? free : snapped);

/** Where a dragged corner lands. The grid rounds how far it moves, so lengths that were round stay round. */
export function snapCorner(
  origin: Point,
  at: Point,
  targets: SnapTargets,
  context: ToolContext,
): { point: Point; marks: Mark[] } {
  const { point, hold, marks } = snapPoint(at, targets, context, 0);
  const onGrid = (axis: 'x' | 'y'): number =>
    hold !== 'wall' && point[axis] === at[axis]
      ? origin[axis] + roundToStep(at[axis] - origin[axis], gridStep(context))
      : point[axis];
  const snapped = { x: onGrid('x'), y: onGrid('y') };
  if (distance(snapped, origin) < 1) return { point: at, marks: [] };
  const guides = marks.map((mark): Mark =>
    mark.kind === 'line' ? { ...mark, points: [mark.points[0], snapped] } : { kind: 'snap', at: snapped },
  );
  return { point: snapped, marks: guides };
}

/** The bulge that a drag of the bend handle asks for. It catches at straight and at a half circle. */
export function draggedBulge(curve: Curve, from: Point, to: Point, context: ToolContext): number {
  const free = bulgeTowards(curve.start, curve.end, add(curveMiddle(curve), sub(to, from)));
  const half = distance(curve.start, curve.end) / 2;
  const caught = lowest([0, half, -half], (bulge) => Math.abs(bulge - free), GUIDE_PX * context.mmPerPx);
  return (
    curve.bulge + unlessBack((caught ?? roundToStep(free, gridStep(context) / 2)) - curve.bulge, free - curve.bulge)
  );
}

/** A face that meets the dragged wall, and so changes length. */
interface Neighbour {
  face: Face;
  /** Its end at the dragged wall. */
  end: End;
  /** Its growth for each millimetre that the wall moves to its left. */
  rate: number;
}

function neighboursOf(floor: Floor, wall: Wall, side: number): Neighbour[] {
  const length = curveLength(wall);
  const normal = leftOf(directionOf(wall.start, wall.end));
  return ENDS.flatMap((corner) => {
    const hosts = hostsOf(floor.walls, wall, corner).filter(
      (host) => !host.bulge && !inLineAt(wall, host, wall[corner]),
    );
    const inset = Math.min(length / 2, Math.max(0, ...hosts.map(({ thickness }) => thickness)) / 2 + 20);
    const inCorner = pointAlong(wall, corner === 'start' ? inset : length - inset, side * (wall.thickness / 2 + 20));
    const host = lowest(hosts, (each) => distanceTo(each, inCorner));
    const face = host && faceNear(floor, host, inCorner);
    if (!face) return [];
    const end = nearerEnd(face, inCorner);
    const lean = dot(directionOf(face[otherEnd(end)], face[end]), normal);
    return distance(face[end], inCorner) < 2 * (wall.thickness + inset) && Math.abs(lean) > 0.1
      ? { face, end, rate: 1 / lean }
      : [];
  });
}

export function sidewaysDrag(selection: Selection, from: Point, context: ToolContext): Drag | null {
  const { mmPerPx, settings } = context;
  const { face } = wallChoice(context.floor, selection);
  const { floor, walls } = isolated(context.floor, selection);
  const wall = lowest(walls, (each) => distanceTo(each, from));
  if (!wall || !isAlongside(wall, from, wall.thickness + TOUCH_PX * mmPerPx)) return null;
  // A snapped drag asks for the same move on most frames.
  let last = { by: ORIGIN, outcome: {} };
  const moved = (by: Point): Outcome => {
    if (!magnitude(by)) return {};
    if (!samePoint(by, last.by))
      last = {
        by,
        outcome: onSameFace(
          selection,
          moveWalls(floor, walls, by, face?.room ? [face.room] : []),
          selection.near ?? from,
        ),
      };
    return last.outcome;
  };
  const step = gridStep(context);
  const normal = leftOf(directionOf(wall.start, wall.end));
  if (!walls.every(({ start, end }) => Math.abs(dot(directionOf(start, end), normal)) < 0.01)) {
    return (to) => moved(roundPoint(sub(snapCorner(from, to, NO_TARGETS, context).point, from)));
  }

  const neighbours = neighboursOf(floor, wall, face ? sideOfFace(wall, face) : 1);
  // The grid rounds the first neighbour's clear length.
  const [clear, rate] = neighbours.length ? [curveLength(neighbours[0].face), neighbours[0].rate] : [0, 1];
  const corners = centreLineTargets(floor, (other) => walls.includes(other))
    .corners(from, GUIDE_RANGE_PX * mmPerPx)
    .map((corner) => ({ corner, offset: dot(sub(corner, wall.start), normal) }))
    .filter(({ offset }) => Math.abs(offset) >= 1);

  return (to) => {
    const free = dot(sub(to, from), normal);
    const near = corners.filter(({ offset }) => Math.abs(offset - free) <= GUIDE_PX * mmPerPx);
    const guide = lowest(near, ({ offset, corner }) => Math.abs(offset - free) + distance(corner, from) / 1e4);
    const by = roundPoint(
      scale(normal, guide?.offset ?? unlessBack((roundToStep(clear + rate * free, step) - clear) / rate, free)),
    );
    const marks = neighbours.flatMap(({ face: across, end, rate: growth }): Mark[] => {
      const [was, more] = [curveLength(across), growth * dot(by, normal)];
      return was + more > 0
        ? [lengthTag(end === 'end' ? partOf(across, 0, was + more) : partOf(across, -more, was), settings.units)]
        : [];
    });
    if (guide) {
      marks.push(
        {
          kind: 'line',
          points: [guide.corner, add(wall[nearerEnd(wall, guide.corner)], by)],
          tone: 'accent',
          dashed: true,
        },
        { kind: 'snap', at: guide.corner },
      );
    }
    return { ...moved(by), marks };
  };
}

export function cornerDrag(selection: Selection, end: End, from: Point, context: ToolContext): Drag {
  const { settings } = context;
  const {
    floor,
    walls: [wall],
  } = isolated(context.floor, selection);
  const origin = wall[end];
  const members = wallsAtCorner(floor, wall, end);
  const farEnds = members.map((member) => member[otherEnd(nearerEnd(member, origin))]);
  const others = centreLineTargets(floor, (other) => members.includes(other));
  const { face } = wallChoice(context.floor, selection);
  const buried = face ? curveLength(wall) - curveLength(face) : 0;

  /** The end of a single wall keeps to 45° and a round length, as when it was drawn. */
  const snapEnd = (at: Point): { point: Point; marks: Mark[] } => {
    const ray = snapRay(farEnds[0], at, others, context, directionOf(wall.start, wall.end));
    const length = roundLength(distance(farEnds[0], ray.point) - buried, gridStep(context)) + buried;
    const point = ray.hold === 'nothing' ? advance(farEnds[0], ray.direction, length) : ray.point;
    return distance(point, origin) < 1 ? { point: at, marks: [] } : { point, marks: ray.marks };
  };

  return (to) => {
    const at = add(origin, sub(to, from));
    const { point, marks } =
      members.length > 1 || wall.bulge ? snapCorner(origin, at, withCorners(others, farEnds), context) : snapEnd(at);
    const proposal = moveCorner(floor, wall, end, point);
    if (isRefusal(proposal)) return { floor: proposal, marks };
    const moved = floorOf(proposal);
    const neighbours = pickById(
      moved.walls,
      members.filter((member) => member !== wall).map(({ id }) => id),
    );
    const tags = neighbours
      .flatMap((each) => faceNear(moved, each, curveMiddle(each)) ?? [])
      .map((each) => lengthTag(each, settings.units));
    return { ...onSameFace(selection, proposal), marks: [...marks, ...tags], own: face?.room ? [face.room.id] : [] };
  };
}

export function bendDrag(selection: Selection, from: Point, context: ToolContext): Drag {
  const { face } = wallChoice(context.floor, selection);
  const {
    floor,
    walls: [wall],
  } = isolated(context.floor, selection);
  const side = face ? sideOfFace(wall, face) : 1;
  const kept = wholeFace(floor, wall, keptSide(floor, wall, side));
  return (to) => onSameFace(selection, bendFace(floor, wall, side, draggedBulge(kept, from, to, context)));
}
