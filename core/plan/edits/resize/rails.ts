/** The walls as a network: each straight run or arc is a rail, cut into pieces wherever another wall meets it. */
import { curveLength, distanceTo, line, locate, partOf, pointAlong } from '@/core/geometry/curve';
import { memoByIdentity } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import { distance } from '@/core/geometry/vector';
import { wallsEndingAt } from '@/core/plan/walls/bodies';
import {
  crossingsOf,
  ENDS,
  inLineAt,
  nearerEnd,
  otherEnd,
  restsOn,
  roomBeside,
  TOUCH_MM,
  wallsAround,
  type End,
} from '@/core/plan/walls/junctions';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

/** A piece of another rail that leaves a junction. */
export interface Branch {
  piece: Piece;
  /** Where the two centre lines meet. */
  at: Point;
  /** 1 for the rail's left, −1 for its right. */
  side: number;
}

export interface Junction {
  along: number;
  point: Point;
  branches: Branch[];
  /** The rail's own pieces before and after it. */
  pieces: Piece[];
}

export interface Piece {
  rail: Rail;
  wall: Wall;
  /** Its own part of the wall, running the rail's way. */
  body: Wall;
  from: Junction;
  to: Junction;
  rooms: Room[];
  /** Pieces of other rails that continue it, overlap it or lie against it. */
  mates: Piece[];
}

/** The pieces that make up one side of a room. */
export interface Span {
  room: Room;
  side: number;
  pieces: Piece[];
}

export interface Rail {
  curve: Curve;
  walls: Wall[];
  junctions: Junction[];
  pieces: Piece[];
  spans: Span[];
}

interface Network {
  rails: Rail[];
  railOf: Map<Wall, Rail>;
}

const STRAIGHT_MM = 1;

/** The walls that carry straight on from one end of a wall, each with its far end. */
function runFrom(walls: readonly Wall[], first: Wall, end: End, taken: Set<Wall>): { wall: Wall; far: Point }[] {
  const run: { wall: Wall; far: Point }[] = [];
  const origin = first[otherEnd(end)];
  for (let tip = first[end]; !first.bulge;) {
    const joint = tip;
    const next = wallsEndingAt(walls, joint)
      .map((wall) => ({ wall, far: wall[otherEnd(nearerEnd(wall, joint))] }))
      .find(({ wall, far }) => !taken.has(wall) && !wall.bulge && distanceTo(line(origin, far), joint) <= STRAIGHT_MM);
    if (!next) break;
    taken.add(next.wall);
    run.push(next);
    tip = next.far;
  }
  return run;
}

function layRails(walls: readonly Wall[]): Rail[] {
  const taken = new Set<Wall>();
  const rails: Rail[] = [];
  for (const wall of walls) {
    if (taken.has(wall)) continue;
    taken.add(wall);
    const run = [...runFrom(walls, wall, 'start', taken).reverse(), { wall, far: wall.start }];
    const ahead = runFrom(walls, wall, 'end', taken);
    const points = [...run.map(({ far }) => far), wall.end, ...ahead.map(({ far }) => far)];
    const curve = { start: points[0], end: points[points.length - 1], bulge: wall.bulge };
    const junctions = points.map((point): Junction => ({
      along: locate(curve, point).along,
      point,
      branches: [],
      pieces: [],
    }));
    rails.push({ curve, walls: [...run, ...ahead].map((member) => member.wall), junctions, pieces: [], spans: [] });
  }
  return rails;
}

/** The junction of a rail at which another wall meets it. It is added if the rail has none there. */
function junctionFor(rail: Rail, wall: Wall, other: Wall, at: Point): Junction {
  const { along } = locate(rail.curve, at);
  const end = nearerEnd(wall, at);
  const isAtEnd = restsOn(wall, end, other) || along <= 0 || along >= curveLength(rail.curve);
  const place = isAtEnd ? locate(rail.curve, wall[end]).along : along;
  const known = lowest(rail.junctions, (junction) => Math.abs(junction.along - place), other.thickness / 2);
  if (known) return known;
  const junction = { along, point: at, branches: [], pieces: [] };
  rail.junctions.push(junction);
  return junction;
}

function cutPieces(rail: Rail): void {
  // The walls' own ends come first, in order.
  const wallEnds = rail.junctions.slice(1, rail.walls.length);
  let passed = 0;
  rail.junctions.sort((a, b) => a.along - b.along);
  rail.pieces = rail.junctions.slice(1).map((to, i) => {
    const from = rail.junctions[i];
    while (passed < wallEnds.length && wallEnds[passed].along <= from.along) passed++;
    const wall = rail.walls[passed];
    return {
      rail,
      wall,
      body: { ...wall, ...partOf(rail.curve, from.along, to.along) },
      from,
      to,
      rooms: [],
      mates: [],
    };
  });
  for (const piece of rail.pieces) for (const end of [piece.from, piece.to]) end.pieces.push(piece);
}

function findSpans(floor: Floor, rail: Rail): void {
  for (const side of [1, -1]) {
    const stretches: Piece[][] = [];
    for (const piece of rail.pieces) {
      if (stretches.length && !piece.from.branches.some((branch) => branch.side === side))
        stretches[stretches.length - 1].push(piece);
      else stretches.push([piece]);
    }
    for (const pieces of stretches) {
      const roomAt = ({ body }: Piece, share: number): Room | null =>
        roomBeside(floor, body, share * curveLength(body), side);
      const room = pieces.reduce<Room | null>(
        (found, piece) => found ?? roomAt(piece, 0.5) ?? roomAt(piece, 0.15) ?? roomAt(piece, 0.85),
        null,
      );
      if (!room) continue;
      rail.spans.push({ room, side, pieces });
      for (const piece of pieces) piece.rooms.push(room);
    }
  }
}

const touches = (a: Wall, b: Wall): boolean => ENDS.some((end) => restsOn(a, end, b) || restsOn(b, end, a));

export const networkOf = memoByIdentity((floor: Floor): Network => {
  const rails = layRails(floor.walls);
  const railOf = new Map(rails.flatMap((rail) => rail.walls.map((wall): [Wall, Rail] => [wall, rail])));
  const order = new Map(floor.walls.map((wall, i) => [wall, i]));
  const meetings: { at: Point; ends: [Rail, Junction][] }[] = [];
  const alongside: [Rail, Rail][] = [];
  for (const [wall, rail] of railOf) {
    for (const other of wallsAround(floor.walls, wall)) {
      const theirs = railOf.get(other);
      if (!theirs || theirs === rail || (order.get(other) ?? 0) < (order.get(wall) ?? 0)) continue;
      if (!wall.bulge && !other.bulge && inLineAt(wall, other, wall.start)) alongside.push([rail, theirs]);
      else {
        for (const at of crossingsOf(wall, other)) {
          meetings.push({
            at,
            ends: [
              [rail, junctionFor(rail, wall, other, at)],
              [theirs, junctionFor(theirs, other, wall, at)],
            ],
          });
        }
      }
    }
  }
  rails.forEach(cutPieces);

  for (const { at, ends } of meetings) {
    ends.forEach(([rail, junction], i) => {
      for (const piece of ends[1 - i][1].pieces) {
        if (junction.branches.some((branch) => branch.piece === piece)) continue;
        const length = curveLength(piece.body);
        const step = piece.body.bulge ? Math.min(length / 2, 2 * piece.wall.thickness) : length;
        const leaving = pointAlong(piece.body, piece.from === ends[1 - i][1] ? step : length - step);
        junction.branches.push({ piece, at, side: locate(rail.curve, leaving).left > 0 ? 1 : -1 });
      }
    });
  }
  for (const [a, b] of alongside) {
    for (const piece of a.pieces) {
      for (const mate of b.pieces.filter(({ body }) => touches(piece.body, body))) {
        piece.mates.push(mate);
        mate.mates.push(piece);
      }
    }
  }
  for (const rail of rails) findSpans(floor, rail);
  return { rails, railOf };
});

/** The branches that close one end of a face, preferring those on the face's own side. */
export function branchesClosing(rail: Rail, corner: Point): Branch[] {
  const own = Math.sign(locate(rail.curve, corner).left);
  const missOf = ({ piece: { body }, side }: Branch): number =>
    Math.abs(Math.abs(locate(body, corner).left) - body.thickness / 2) + (side === own ? 0 : 2 * TOUCH_MM);
  const closing = lowest(
    rail.junctions,
    ({ branches, point }) => Math.min(...branches.map(missOf)) + distance(point, corner) / 25,
  );
  const facing = closing?.branches.filter(({ side }) => side === own) ?? [];
  return facing.length ? facing : (closing?.branches ?? []);
}
