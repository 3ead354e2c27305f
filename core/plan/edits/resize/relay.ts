/** Lays the walls again after a move: each run covers just what the rooms on its two sides still need. */
import { WALL_LENGTH } from '@/config/limits.config';
import { distanceTo, locate, pointAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { add, advance, clamp, directionOf, distance, dot, ORIGIN, roundPoint, sub } from '@/core/geometry/vector';
import { alongAfter, rehang } from '@/core/plan/edits/carry';
import { shiftWall } from '@/core/plan/edits/walls/moveWalls';
import { newId } from '@/core/plan/ids';
import { meetingNear, withEnds } from '@/core/plan/walls/junctions';
import { openingsByWall } from '@/core/plan/walls/openingShape';
import type { Point } from '@/types/geometry';
import type { Floor, Opening, Wall } from '@/types/plan';

import type { Branch, Junction, Piece, Rail } from './rails';
import type { Movement } from './whatMoves';

type Stretch = [Point, Point];

interface Move extends Movement {
  by: Point;
}

const carryOf = (move: Move, piece: Piece): Point => (move.pieces.has(piece) ? move.by : ORIGIN);

/** How far a piece's own line moves. */
function shiftOf(move: Move, piece: Piece): Point {
  const isWhole = !move.lengthwise.has(piece.rail) || piece.rail.pieces.every((member) => move.pieces.has(member));
  return isWhole ? carryOf(move, piece) : ORIGIN;
}

const isRailEnd = ({ junctions }: Rail, junction: Junction): boolean =>
  junction === junctions[0] || junction === junctions[junctions.length - 1];

/** An arc's end goes with a wall across its path, and with the arc itself along a wall that runs the way of the move. */
function arcEndShift(move: Move, arc: Piece, junction: Junction): Point {
  const across = junction.branches.map(({ piece }) => piece).filter(({ rail }) => !move.lengthwise.has(rail));
  const straight = across.filter(({ body }) => !body.bulge);
  return (straight.length ? straight : [arc, ...across]).every((piece) => move.pieces.has(piece)) ? move.by : ORIGIN;
}

function relaidArc(move: Move, { walls: [wall], pieces }: Rail): Wall {
  const [first, last] = [pieces[0], pieces[pieces.length - 1]];
  const [start, end] = [arcEndShift(move, first, first.from), arcEndShift(move, last, last.to)];
  if (start === end) return start === ORIGIN ? wall : shiftWall(wall, start);
  return withEnds(wall, add(wall.start, start), add(wall.end, end));
}

/** How far the meeting of a straight piece and a branch moves. */
function slideOf(move: Move, piece: Piece, { piece: other, at }: Branch): Point {
  const own = shiftOf(move, piece);
  if (other.body.bulge) {
    const junction = distance(other.from.point, at) < distance(other.to.point, at) ? other.from : other.to;
    if (isRailEnd(other.rail, junction)) return arcEndShift(move, other, junction);
  } else if (own === shiftOf(move, other)) return own;
  const theirs = other.body.bulge ? relaidArc(move, other.rail) : shiftWall(other.wall, shiftOf(move, other));
  if (own === ORIGIN && theirs === other.wall) return own;
  const met = meetingNear(shiftWall(piece.wall, own), theirs, at);
  return met ? sub(met, at) : own;
}

/** Where a piece must reach at one of its junctions, for the room on one side of it, or for any. */
function reachAt(move: Move, piece: Piece, junction: Junction, side?: number): Point[] {
  const { branches, point } = junction;
  if (!branches.length) {
    const joined = [...junction.pieces, ...piece.mates.filter(({ body }) => distanceTo(body, point) < body.thickness)];
    return [add(point, joined.every((member) => move.pieces.has(member)) ? move.by : shiftOf(move, piece))];
  }
  const slides = branches.map((branch) => slideOf(move, piece, branch));
  // An end that stopped on a face or overshot does so again, unless the wall there has come apart.
  const isIntact = isRailEnd(piece.rail, junction) && slides.every((slide) => distance(slide, slides[0]) < 1);
  const reaches = branches.map((branch, i) => ({
    side: branch.side,
    point: add(isIntact ? point : branch.at, slides[i]),
  }));
  const facing = reaches.filter((reach) => reach.side === side);
  return (facing.length ? facing : reaches).map((reach) => reach.point);
}

function stretchFor(move: Move, pieces: Piece[], side?: number): Stretch {
  const [first, last] = [pieces[0], pieces[pieces.length - 1]];
  const along = (point: Point): number => locate(first.rail.curve, point).along;
  const [starts, ends] = [reachAt(move, first, first.from, side), reachAt(move, last, last.to, side)];
  return [lowest(starts, along) ?? starts[0], lowest(ends, (point) => -along(point)) ?? ends[0]];
}

/** The stretches of its line that a run must cover, in order and apart. */
function neededStretches(move: Move, run: Piece[]): Stretch[] {
  const { curve, spans } = run[0].rail;
  const along = (point: Point): number => locate(curve, point).along;
  const needs = [
    ...spans.map(({ pieces, side }) => ({ pieces: pieces.filter((piece) => run.includes(piece)), side })),
    ...run.filter(({ rooms }) => !rooms.length).map((piece) => ({ pieces: [piece], side: undefined })),
  ]
    .filter(({ pieces }) => pieces.length)
    .map(({ pieces, side }) => stretchFor(move, pieces, side))
    .filter(([from, to]) => along(to) > along(from))
    .sort(([a], [b]) => along(a) - along(b));
  const stretches: Stretch[] = [];
  for (const [from, to] of needs) {
    const last = stretches.at(-1);
    if (!last || along(from) > along(last[1]) + run[0].wall.thickness) stretches.push([from, to]);
    else if (along(to) > along(last[1])) last[1] = to;
  }
  return stretches;
}

/** Where two walls of a run meet. It stays if it can, but a change of thickness must not show in the resized room. */
function jointAfter(move: Move, piece: Piece, next: Wall): Point {
  const { point, branches } = piece.to;
  const own = branches.filter(
    (branch) => next.thickness !== piece.wall.thickness && branch.piece.rooms.some((room) => room === move.room),
  );
  const slides = (own.length ? own : branches).map((branch) => slideOf(move, piece, branch));
  const slide = lowest(slides, (choice) => distance(choice, shiftOf(move, piece)));
  return slide ? add(point, slide) : reachAt(move, piece, piece.to)[0];
}

/** Shares the stretches out among the run's walls. Each result still has the id of the wall that it came from. */
function relaidRun(move: Move, run: Piece[]): Wall[] {
  const { curve } = run[0].rail;
  const along = (point: Point): number => locate(curve, point).along;
  const lasts = run.filter((piece, i) => piece.wall !== run[i + 1]?.wall);
  const joints = lasts.slice(0, -1).map((piece, i) => jointAfter(move, piece, lasts[i + 1].wall));
  const walls: Wall[] = [];
  for (const [from, to] of neededStretches(move, run)) {
    let tip = from;
    for (const [i, { wall }] of lasts.entries()) {
      const isLast = i === joints.length || along(joints[i]) > along(to) - WALL_LENGTH.min;
      const next = isLast ? to : joints[i];
      if (along(next) - along(tip) >= WALL_LENGTH.min) {
        const [start, end] = [roundPoint(tip), roundPoint(next)];
        const isForward = dot(directionOf(wall.start, wall.end), directionOf(start, end)) > 0;
        walls.push(isForward ? withEnds(wall, start, end) : withEnds(wall, end, start));
        tip = next;
      }
      if (isLast) break;
    }
  }
  return walls;
}

/** An opening stays with the rooms that it looks into, however far they shrink. */
function keptInRooms(move: Move, piece: Piece, centre: Point, width: number): Point {
  const { curve, spans } = piece.rail;
  const along = (point: Point): number => locate(curve, point).along;
  const stretches = spans
    .filter(({ pieces }) => pieces.includes(piece))
    .map(({ pieces, side }) => stretchFor(move, pieces, side));
  if (!stretches.length) return centre;
  const [from, to] = [
    Math.max(...stretches.map(([start]) => along(start))),
    Math.min(...stretches.map(([, end]) => along(end))),
  ];
  const half = Math.min(width, to - from) / 2;
  return advance(
    centre,
    directionOf(curve.start, curve.end),
    clamp(along(centre), from + half, to - half) - along(centre),
  );
}

function runsOf(move: Move, rail: Rail): Piece[][] {
  const runs: Piece[][] = [];
  for (const piece of rail.pieces) {
    const run = runs.at(-1);
    if (run && shiftOf(move, run[0]) === shiftOf(move, piece)) run.push(piece);
    else runs.push([piece]);
  }
  return runs;
}

/** The floor with its walls and openings moved. Its rooms are still the old ones. */
export function relayWalls(floor: Floor, movement: Movement, by: Point): Floor {
  const move = { ...movement, by };
  const relaid = new Map<string, Wall[]>();
  const rehung = new Map<Opening, Opening>();
  const openingsOf = (wall: Wall): Opening[] => openingsByWall(floor.openings).get(wall.id) ?? [];

  for (const rail of move.rails) {
    const touching = [...rail.pieces, ...rail.junctions.flatMap(({ branches }) => branches.map(({ piece }) => piece))];
    if (!touching.some((piece) => move.pieces.has(piece) || piece.body.bulge)) continue;
    if (rail.curve.bulge) {
      const [wall, now] = [rail.walls[0], relaidArc(move, rail)];
      relaid.set(wall.id, [now]);
      for (const opening of openingsOf(wall))
        rehung.set(opening, { ...opening, offsetAlongWall: alongAfter(wall, now, opening.offsetAlongWall) });
      continue;
    }
    for (const { id } of rail.walls) relaid.set(id, []);
    const laid = runsOf(move, rail).map((run) => ({
      run,
      walls: relaidRun(move, run).map((wall) => {
        const parts = relaid.get(wall.id) ?? [];
        parts.push(parts.length ? { ...wall, id: newId() } : wall);
        return parts[parts.length - 1];
      }),
    }));
    for (const wall of rail.walls) {
      for (const opening of openingsOf(wall)) {
        const was = pointAlong(wall, opening.offsetAlongWall);
        const piece = lowest(rail.pieces, ({ body }) => distanceTo(body, was)) ?? rail.pieces[0];
        const centre = keptInRooms(move, piece, add(was, carryOf(move, piece)), opening.width);
        const home = lowest(laid.find(({ run }) => run.includes(piece))?.walls ?? [], (part) =>
          distanceTo(part, centre),
        );
        if (home) rehung.set(opening, rehang(opening, wall, home, centre));
      }
    }
  }
  return {
    ...floor,
    walls: floor.walls.flatMap((wall) => relaid.get(wall.id) ?? wall),
    openings: rehung.size ? floor.openings.map((opening) => rehung.get(opening) ?? opening) : floor.openings,
  };
}
