/** Dragging a wall sideways, a corner, or the handle that curves a wall. */
import type { Selection } from '@/types/editor';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { bulgeTowards, curveLength, curveMiddle, distanceTo, pointAlong } from '../../geometry/curve';
import { lowest } from '../../geometry/spatial';
import { add, advance, directionOf, distance, dot, leftOf, roundPoint, scale, sub } from '../../geometry/vector';
import { pickById } from '../../plan/changes';
import { bendWall, sideOfFace } from '../../plan/edits/bendWall';
import { ENDS, hostsOf, inLineAt, nearerEnd, otherEnd, type End } from '../../plan/edits/contacts';
import { moveCorner, moveWalls, wallsAtCorner } from '../../plan/edits/moveWalls';
import { faceNear, type Face } from '../../plan/faces';
import { centreLineTargets, gridStep, roundLength, roundToStep, snapPoint, snapRay, withCorners, type SnapTargets } from '../snap';
import type { Drag, Mark, ToolContext } from '../types';
import { followingFace, lengthTag, wallChoice } from './wallSelection';

const GUIDE_PX = 8;
const GUIDE_RANGE_PX = 600;
const NO_TARGETS: SnapTargets = { corners: () => [], edges: () => [] };

/** Nothing snaps a drag back to where it began. */
const unlessBack = (snapped: number, free: number): number => (Math.abs(snapped) < 1 ? free : snapped);

/** Where a dragged corner lands. The grid rounds how far it moves, so lengths that were round stay round. */
export function snapCorner(origin: Point, at: Point, targets: SnapTargets, context: ToolContext): { point: Point; marks: Mark[] } {
  const { point, hold, marks } = snapPoint(at, targets, context, 0);
  const onGrid = (axis: 'x' | 'y'): number =>
    hold !== 'wall' && point[axis] === at[axis] ? origin[axis] + roundToStep(at[axis] - origin[axis], gridStep(context)) : point[axis];
  const snapped = { x: onGrid('x'), y: onGrid('y') };
  if (distance(snapped, origin) < 1) return { point: at, marks: [] };
  const guides = marks.map((mark): Mark => (mark.kind === 'line' ? { ...mark, points: [mark.points[0], snapped] } : { kind: 'snap', at: snapped }));
  return { point: snapped, marks: guides };
}

/** The bulge that a drag of the bend handle asks for. It catches at straight and at a half circle. */
export function draggedBulge(curve: Curve, from: Point, to: Point, context: ToolContext): number {
  const free = bulgeTowards(curve.start, curve.end, add(curveMiddle(curve), sub(to, from)));
  const half = distance(curve.start, curve.end) / 2;
  const caught = lowest([0, half, -half], (bulge) => Math.abs(bulge - free), GUIDE_PX * context.mmPerPx);
  return curve.bulge + unlessBack((caught ?? roundToStep(free, gridStep(context) / 2)) - curve.bulge, free - curve.bulge);
}

/** The faces that meet a wall's face at its two ends: the lengths that a sideways drag changes. */
function facesAcross(floor: Floor, wall: Wall, side: number): Face[] {
  const length = curveLength(wall);
  return ENDS.flatMap((end) => {
    const hosts = hostsOf(floor.walls, wall, end).filter((host) => !inLineAt(wall, host, wall[end]));
    const inset = Math.min(length / 2, Math.max(0, ...hosts.map(({ thickness }) => thickness)) / 2 + 20);
    const inCorner = pointAlong(wall, end === 'start' ? inset : length - inset, side * (wall.thickness / 2 + 20));
    const host = lowest(hosts, (each) => distanceTo(each, inCorner));
    return (host && faceNear(floor, host, inCorner)) ?? [];
  });
}

export function sidewaysDrag(selection: Selection, from: Point, context: ToolContext): Drag | null {
  const { floor, mmPerPx, settings } = context;
  const { walls, face } = wallChoice(floor, selection);
  const wall = lowest(walls, (each) => distanceTo(each, from));
  if (!wall) return null;
  const step = gridStep(context);
  const normal = leftOf(directionOf(wall.start, wall.end));
  if (!walls.every(({ start, end }) => Math.abs(dot(directionOf(start, end), normal)) < 0.01)) {
    return (to) => ({ floor: moveWalls(floor, walls, roundPoint(sub(snapCorner(from, to, NO_TARGETS, context).point, from))) });
  }

  const side = face ? sideOfFace(wall, face) : 1;
  const [across] = facesAcross(floor, wall, side);
  // How the first neighbour's clear length answers to a move, so that the grid can round that length.
  const clear = across ? curveLength(across) : 0;
  const rate = across ? -1 / dot(directionOf(across[nearerEnd(across, wall.start)], across[otherEnd(nearerEnd(across, wall.start))]), normal) : 1;
  const corners = centreLineTargets(floor, (other) => walls.includes(other))
    .corners(from, GUIDE_RANGE_PX * mmPerPx)
    .map((corner) => ({ corner, offset: dot(sub(corner, wall.start), normal) }))
    .filter(({ offset }) => Math.abs(offset) >= 1);

  return (to) => {
    const free = dot(sub(to, from), normal);
    const near = corners.filter(({ offset }) => Math.abs(offset - free) <= GUIDE_PX * mmPerPx);
    const guide = lowest(near, ({ offset, corner }) => Math.abs(offset - free) + distance(corner, from) / 1e4);
    const by = roundPoint(scale(normal, guide?.offset ?? unlessBack((roundToStep(clear + rate * free, step) - clear) / rate, free)));
    const moved = moveWalls(floor, walls, by);
    const [now] = pickById(moved.walls, [wall.id]);
    const marks: Mark[] = facesAcross(moved, now, side).map((each) => lengthTag(each, settings.units, mmPerPx));
    if (guide) {
      marks.push({ kind: 'line', points: [guide.corner, now[nearerEnd(now, guide.corner)]], tone: 'accent', dashed: true }, { kind: 'snap', at: guide.corner });
    }
    return { floor: moved, marks, selection: { ...selection, near: add(selection.near ?? from, by) } };
  };
}

export function cornerDrag(selection: Selection, wall: Wall, end: End, from: Point, context: ToolContext): Drag {
  const { floor, mmPerPx, settings } = context;
  const origin = wall[end];
  const members = wallsAtCorner(floor, wall, end);
  const farEnds = members.map((member) => member[otherEnd(nearerEnd(member, origin))]);
  const others = centreLineTargets(floor, (other) => members.includes(other));
  const { face } = wallChoice(floor, selection);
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
    const { point, marks } = members.length > 1 || wall.bulge ? snapCorner(origin, at, withCorners(others, farEnds), context) : snapEnd(at);
    const moved = moveCorner(floor, wall, end, point);
    const neighbours = pickById(moved.walls, members.filter((member) => member !== wall).map(({ id }) => id));
    const tags = neighbours.flatMap((each) => faceNear(moved, each, curveMiddle(each)) ?? []).map((each) => lengthTag(each, settings.units, mmPerPx));
    return { floor: moved, marks: [...marks, ...tags], selection: followingFace(selection, wall, moved) };
  };
}

export const bendDrag =
  (selection: Selection, wall: Wall, from: Point, context: ToolContext): Drag =>
  (to) => {
    const floor = bendWall(context.floor, wall, draggedBulge(wall, from, to, context));
    return { floor, selection: followingFace(selection, wall, floor) };
  };
