/** Where a moved piece comes to rest: back to a wall, then against or in line with what stands beside it. */

import { flushWith } from '@/core/furniture/fit/contacts';
import { levelOf, neighboursOf, wallParts } from '@/core/furniture/fit/obstacles';
import { ownBox, pieceBox, pieceOutline, pieceSolids } from '@/core/furniture/footprint';
import { clearanceOf, isRound, outwardOf } from '@/core/furniture/sides';
import { firstMeeting, movedAlong, runBetween, type Meeting } from '@/core/furniture/travel';
import { boxAround, boxCorners, boxOf, growBox } from '@/core/geometry/box';
import { spanAlong, type Convex } from '@/core/geometry/convex';
import { curveLength, locate, tangentAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { advance, dot, headingOf, leftOf, magnitude, rotate, scale, wrapDegrees } from '@/core/geometry/vector';
import { wallsNear } from '@/core/plan/walls/bodies';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem, PieceShape, Wall } from '@/types/plan';

/** The wall that a piece has its back to keeps it, until the finger is clearly nearer another. */
const LOYALTY = 0.6;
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

/** The rotation that points a piece's back along a direction. */
export const backTowards = (direction: Point): number =>
  wrapDegrees(Math.round((headingOf(direction) + 90) * 1000) / 1000);

const reachTowards = (shape: PieceShape, rotation: number, direction: Point): number =>
  spanAlong(boxCorners(ownBox(shape)), rotate(direction, -rotation))[1];

interface Berth {
  wall: Wall;
  /** From the piece to the wall. */
  direction: Point;
  rotation: number;
  score: number;
}

function berthAt(wall: Wall, piece: FurnitureItem, { reach, keepsTurnAt = [] }: SnapRules): Berth | null {
  const { along, left } = locate(wall, piece);
  if (along < 0 || along > curveLength(wall)) return null;
  const direction = scale(leftOf(tangentAlong(wall, along)), left > 0 ? -1 : 1);
  const backTo = backTowards(direction);
  const squared = wrapDegrees(backTo + Math.round((piece.rotation - backTo) / 90) * 90);
  const turned = backsOntoWalls(piece) && !keepsTurnAt.includes(wall) ? backTo : squared;
  const rotation = isRound(piece) ? piece.rotation : turned;

  const away = Math.abs(left) - wall.thickness / 2;
  const standing = spanAlong(pieceSolids(piece).flat(), direction)[1] - dot(piece, direction);
  if (away > Math.max(standing, isRound(piece) ? 0 : reachTowards(piece, rotation, direction)) + reach) return null;
  const isLoyal = backsOntoWalls(piece) && Math.abs(wrapDegrees(rotation - piece.rotation + 180) - 180) < 1;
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
  floor: Floor,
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
  const choices = neighboursOf(floor, piece, growBox(pieceBox(piece), LINE_UP_MM))
    .filter(isSquareTo)
    .flatMap((other) => marksOf(other).map((mark, i) => ({ mark, from: own[i], run: runBetween(own[i], mark, axis) })))
    .filter(({ run }) => Math.abs(run) <= reach);
  const best = lowest(
    choices,
    ({ run, mark, from }) => Math.abs(run) + Math.hypot(mark.x - from.x, mark.y - from.y) / 50,
  );
  return best && { run: best.run, guide: [best.mark, advance(best.from, axis, best.run)] };
}

/** `wanted` has a whole-millimetre centre and need not be on the floor yet. */
export function restingPlace(floor: Floor, wanted: FurnitureItem, rules: SnapRules): Rest {
  const { reach, wallsOnly } = rules;
  const radius = Math.max(...boxCorners(ownBox(wanted)).map(magnitude));
  const berths = wallsNear(floor.walls, boxAround(wanted, radius + reach)).flatMap(
    (wall) => berthAt(wall, wanted, rules) ?? [],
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
    const walls = wallsNear(floor.walls, box)
      .filter((wall) => wall !== berth?.wall)
      .flatMap(wallParts);
    const [low, high] = spanAlong(solids.flat(), axis);
    // In a corner the second wall holds the piece however hard it is pushed; a neighbour gives way.
    const stop = lowest(
      [
        nearestStop(solids, walls, axis, reach, berth ? Math.max(reach, (high - low) / 2) : reach),
        nearestStop(solids, neighboursOf(floor, wanted, box).flatMap(pieceSolids), axis, reach, 2 * reach),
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
    const lined = lineUp(floor, rest.piece, axis, rest.touches.length && !berth ? reach : reach / 2);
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
  const walls = wallsNear(floor.walls, growBox(boxOf(corners), reach)).flatMap(wallParts);
  const pull = (axis: Point): number => nearestStop([corners], walls, axis, reach)?.run ?? 0;
  return { x: pull({ x: 1, y: 0 }), y: pull({ x: 0, y: 1 }) };
}
