/** Where a moved piece comes to rest: back to a wall, then against or in line with what stands beside it. */

import { flushWith } from '@/core/furniture/fit/contacts';
import { topOf } from '@/core/furniture/fit/elevation';
import { doorwaysNear, groundNear, levelOf, neighboursOf, wallSolidsNear } from '@/core/furniture/fit/obstacles';
import { coverOf, stretchesBefore } from '@/core/furniture/fit/thresholds';
import { ownBox, pieceBox, pieceOutline, pieceSolids, piecesNear } from '@/core/furniture/footprint';
import { backTowards, clearanceOf, isRound, outwardOf } from '@/core/furniture/sides';
import { firstMeeting, movedAlong, runBetween, type Meeting } from '@/core/furniture/travel';
import { boxAround, boxCorners, boxOf, growBox } from '@/core/geometry/box';
import { spanAlong, type Convex } from '@/core/geometry/convex';
import { curveLength, locate, tangentAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { advance, dot, leftOf, magnitude, rotate, scale, wrapDegrees } from '@/core/geometry/vector';
import { faceOf, halfAt, pointOnFace, wallsNear } from '@/core/plan/walls/bodies';
import { sideNear } from '@/core/plan/walls/faces';
import { TOUCH_MM } from '@/core/plan/walls/junctions';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem, PieceShape, Wall } from '@/types/plan';

import { settledWithHost } from './settling';

/** The wall that a piece has its back to keeps it, until the finger is clearly nearer another. */
const LOYALTY = 0.6;
/** A piece turns its back only to a wall that is this share of its width, and that has this share solid behind it. */
const SHORTEST_WALL = 0.6;
const LEAST_BACKING = 0.25;
const FACE_DEPTH_MM = 100;
/** Pieces this far apart still line up, which is across an aisle. */
const LINE_UP_MM = 2500;

export interface Rest {
  piece: FurnitureItem;
  /** Where it touches something. */
  touches: Point[];
  /** Lines through what it has lined up with. */
  guides: [Point, Point][];
}

interface SnapRules {
  /** How far a wall or neighbour pulls. */
  reach: number;
  /** Walls that the piece stands against in a way of the user's choosing, and so doesn't turn to. */
  keepsTurnAt?: readonly Wall[];
  wallsOnly?: boolean;
}

/** Sofas, beds and cabinets do; rugs, lamps, and tables with people all round don't. */
export function backsOntoWalls(shape: PieceShape): boolean {
  const hasChairsBehind = ownBox(shape).minY < -shape.depth / 2 - 1;
  return (
    ['floor', 'wall', 'wallMark'].includes(levelOf(shape)) &&
    !isRound(shape) &&
    !clearanceOf(shape, 'back') &&
    !hasChairsBehind
  );
}

const reachTowards = (shape: PieceShape, rotation: number, direction: Point): number =>
  spanAlong(boxCorners(ownBox(shape)), rotate(direction, -rotation))[1];

interface Berth {
  wall: Wall;
  /** From the piece to the wall. */
  direction: Point;
  rotation: number;
  score: number;
}

/** Whether a piece with its middle before `foot` would have next to no wall behind it. */
function facesDoorway(floor: Floor, piece: FurnitureItem, foot: Point, direction: Point): boolean {
  const [first, second] = [-1, 1].map((way) => advance(foot, leftOf(direction), (way * piece.width) / 2));
  const holes = doorwaysNear(floor, boxOf([first, second]), topOf(floor, piece)).map(({ hole }) => hole);
  const stretches = stretchesBefore({ first, second, outward: direction }, holes, -FACE_DEPTH_MM, FACE_DEPTH_MM);
  return coverOf(stretches, piece.width).covered > (1 - LEAST_BACKING) * piece.width;
}

function berthAt(floor: Floor, wall: Wall, piece: FurnitureItem, { reach, keepsTurnAt = [] }: SnapRules): Berth | null {
  const { along, left } = locate(wall, piece);
  if (along < 0 || along > curveLength(wall)) return null;
  const side = left > 0 ? 1 : -1;
  const [face, foot] = [faceOf(wall, side), pointOnFace(wall, along, side)];
  const direction = scale(leftOf(tangentAlong(face, locate(face, foot).along)), -side);
  const backTo = backTowards(direction);
  const squared = wrapDegrees(backTo + Math.round((piece.rotation - backTo) / 90) * 90);
  const turned = backsOntoWalls(piece) && !keepsTurnAt.includes(wall) ? backTo : squared;
  const rotation = isRound(piece) ? piece.rotation : turned;

  const away = Math.abs(left) - halfAt(wall, along);
  const standing = spanAlong(pieceSolids(piece).flat(), direction)[1] - dot(piece, direction);
  if (away > Math.max(standing, isRound(piece) ? 0 : reachTowards(piece, rotation, direction)) + reach) return null;
  const keepsTurn = Math.abs(wrapDegrees(rotation - piece.rotation + 180) - 180) < 1;
  const isShort = curveLength(sideNear(floor, foot, TOUCH_MM) ?? face) < SHORTEST_WALL * piece.width;
  if ((isShort && !keepsTurn) || facesDoorway(floor, piece, foot, direction)) return null;
  const isLoyal = backsOntoWalls(piece) && keepsTurn;
  return { wall, direction, rotation, score: isLoyal ? Math.min(away, piece.width / 2) * LOYALTY : away };
}

/** The nearer stop, forward or back along an axis. Its run is along the axis. */
function nearestStop(
  movers: readonly Convex[],
  obstacles: readonly Convex[],
  axis: Point,
  reach: number,
  hold = reach,
): Meeting | null {
  const stops = [1, -1].flatMap((sign) => {
    const meeting = firstMeeting(movers, obstacles, scale(axis, sign), { least: -hold, most: reach });
    return meeting ? [{ ...meeting, run: meeting.run * sign }] : [];
  });
  return lowest(stops, ({ run }) => Math.abs(run));
}

/** The least move along an axis that puts an edge or the middle of the piece in line with a neighbour's. */
function lineUp(
  others: readonly FurnitureItem[],
  piece: FurnitureItem,
  axis: Point,
  reach: number,
): { run: number; guide: [Point, Point] } | null {
  const marksOf = (each: FurnitureItem): Point[] => {
    const [low, high] = spanAlong(pieceOutline(each), axis).map((end) => advance(each, axis, end - dot(each, axis)));
    return [low, high, { x: each.x, y: each.y }];
  };
  const isSquareTo = (other: FurnitureItem): boolean =>
    isRound(other) || Math.abs(((other.rotation - piece.rotation + 405) % 90) - 45) < 0.01;
  const own = marksOf(piece);
  const choices = others
    .filter(isSquareTo)
    .flatMap((other) => marksOf(other).map((mark, i) => ({ mark, from: own[i], run: runBetween(own[i], mark, axis) })))
    .filter(({ run }) => Math.abs(run) <= reach);
  const best = lowest(
    choices,
    ({ run, mark, from }) => Math.abs(run) + Math.hypot(mark.x - from.x, mark.y - from.y) / 50,
  );
  return best && { run: best.run, guide: [best.mark, advance(best.from, axis, best.run)] };
}

const unitsBelow = (floor: Floor, piece: FurnitureItem): FurnitureItem[] =>
  levelOf(piece) === 'wall'
    ? piecesNear(floor.furniture, pieceBox(piece)).filter((other) => ['floor', 'surface'].includes(levelOf(other)))
    : [];

/** `wanted` has a whole-millimetre centre and need not be on the floor yet. */
export function restingPlace(floor: Floor, wanted: FurnitureItem, rules: SnapRules): Rest {
  const { reach, wallsOnly } = rules;
  const settled = wallsOnly ? null : settledWithHost(floor, wanted, reach);
  if (settled) return { piece: settled, touches: [], guides: [] };
  const radius = Math.max(...boxCorners(ownBox(wanted)).map(magnitude));
  const berths = wallsNear(floor.walls, boxAround(wanted, radius + reach)).flatMap(
    (wall) => berthAt(floor, wall, wanted, rules) ?? [],
  );
  // A mark that isn't for a wall lies where it was found, across a doorway or on top of another.
  const liesFree = levelOf(wanted) === 'mark';
  const berth = liesFree ? null : lowest(berths, ({ score }) => score);

  const rest: Rest = { piece: wanted, touches: [], guides: [] };
  const held: Point[] = [];
  if (berth) {
    rest.piece = flushWith({ ...wanted, rotation: berth.rotation }, berth.wall, berth.direction);
    rest.touches.push(advance(rest.piece, berth.direction, reachTowards(wanted, berth.rotation, berth.direction)));
    held.push(berth.direction);
  }
  if (wallsOnly) return rest;

  const axes = berth ? [leftOf(berth.direction)] : [outwardOf(wanted, 'right'), outwardOf(wanted, 'front')];
  const loose = axes.filter((axis) => {
    if (liesFree) return true;
    const solids = pieceSolids(rest.piece);
    const box = growBox(pieceBox(rest.piece), reach);
    const walls = wallSolidsNear(floor, box, topOf(floor, rest.piece), berth?.wall);
    const [low, high] = spanAlong(solids.flat(), axis);
    // In a corner the second wall holds the piece however hard it is pushed; a neighbour gives way.
    const stop = lowest(
      [
        nearestStop(solids, walls, axis, reach, berth ? Math.max(reach, (high - low) / 2) : reach),
        nearestStop(solids, groundNear(floor, rest.piece, box), axis, reach, 2 * reach),
      ].flatMap((each) => each ?? []),
      ({ run }) => Math.abs(run),
    );
    if (!stop) return true;
    rest.piece = movedAlong(rest.piece, axis, stop.run, held);
    rest.touches.push(stop.to);
    held.push(axis);
    return false;
  });
  for (const axis of loose) {
    const near = neighboursOf(floor, rest.piece, growBox(pieceBox(rest.piece), LINE_UP_MM));
    const lined =
      lineUp(berth ? unitsBelow(floor, rest.piece) : [], rest.piece, axis, reach) ??
      lineUp(near, rest.piece, axis, rest.touches.length && !berth ? reach : reach / 2);
    if (!lined) continue;
    rest.piece = movedAlong(rest.piece, axis, lined.run, held);
    rest.guides.push(lined.guide);
  }
  // Sliding along a curve has taken the piece off it.
  if (berth?.wall.bulge && rest.touches.length + rest.guides.length > 1)
    rest.piece = flushWith(rest.piece, berth.wall, berth.direction);
  return rest;
}

/** The move that brings a group, taken as the box round it, flush with a wall nearby. */
export function pullOnGroup(floor: Floor, corners: readonly Point[], reach: number): Point {
  const walls = wallSolidsNear(floor, growBox(boxOf(corners), reach), 0);
  const pull = (axis: Point): number => nearestStop([corners], walls, axis, reach)?.run ?? 0;
  return { x: pull({ x: 1, y: 0 }), y: pull({ x: 0, y: 1 }) };
}
