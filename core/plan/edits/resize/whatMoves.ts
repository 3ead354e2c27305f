/** Decides which pieces of wall, and which whole rooms, go along when one end of a face moves. */
import { curveLength, curveMiddle, distanceTo, locate, tangentAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { cross, directionOf, dot, leftOf } from '@/core/geometry/vector';
import { wallsBehind, type Face } from '@/core/plan/walls/faces';
import { enclosedRoomAt, inLineAt, otherEnd, type End } from '@/core/plan/walls/junctions';
import type { Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

import { branchesClosing, networkOf, type Piece, type Rail } from './rails';

export interface Movement {
  rails: Rail[];
  /** The room that is being resized. */
  room: Room | null;
  /** The walls that close the moving end. */
  endWalls: Wall[];
  pieces: Set<Piece>;
  /** Rooms that shift whole. */
  rooms: Set<Room>;
  /** Rails that run the way of the move: they stretch and never step aside. */
  lengthwise: Set<Rail>;
}

const LENGTHWISE_SINE = 0.003;
/** A side that faces the move at least this squarely pushes the room beyond it. */
const PUSHES = 0.3;

/** Pieces that must move as one, so that every side of a room stays straight. */
type Group = Set<Piece>;

interface Side {
  group: Group;
  /** Positive where the room lies ahead of this side. */
  facing: number;
}

function flood<Item>(first: Iterable<Item>, next: (item: Item) => Iterable<Item>): Set<Item> {
  const found = new Set(first);
  for (const item of found) for (const other of next(item)) found.add(other);
  return found;
}

const branchesOf = ({ from, to }: Piece): Piece[] => [...from.branches, ...to.branches].map(({ piece }) => piece);

/** It bounds no room: it stands outdoors, or has the same room on both sides. */
const isLoose = ({ rooms }: Piece): boolean => rooms.length === 0 || rooms[0] === rooms[1];

function sharedLength({ body }: Piece, mate: Piece): number {
  const ends = [mate.body.start, mate.body.end].map((point) => locate(body, point).along);
  return Math.min(curveLength(body), Math.max(...ends)) - Math.max(0, Math.min(...ends));
}

function groupFinder(isCrosswise: (piece: Piece) => boolean, faceRails: Set<Rail>): (piece: Piece) => Group {
  const tiedTo = (piece: Piece): Piece[] => {
    const { rail, from, to } = piece;
    const sides = rail.curve.bulge
      ? rail.pieces
      : rail.spans.filter(({ pieces }) => pieces.includes(piece)).flatMap(({ pieces }) => pieces);
    const mates = piece.mates.filter(
      (mate) =>
        mate.rooms.some((room) => piece.rooms.includes(room)) ||
        !mate.rooms.length ||
        !piece.rooms.length ||
        sharedLength(piece, mate) > piece.wall.thickness,
    );
    // A rounded corner goes with the wall that it runs into.
    const smooth = [...from.branches, ...to.branches].filter(
      (branch) =>
        inLineAt(piece.body, branch.piece.body, branch.at) && !faceRails.has(rail) && !faceRails.has(branch.piece.rail),
    );
    return [...sides, ...mates, ...smooth.map((branch) => branch.piece)].filter(isCrosswise);
  };
  const known = new Map<Piece, Group>();
  return (piece) => {
    const cached = known.get(piece);
    if (cached) return cached;
    const group = flood([piece], tiedTo);
    for (const member of group) known.set(member, group);
    return group;
  };
}

/** Rooms ahead are pushed. A room that is left half moved then comes along too, unless something fixed holds it. */
function movingGroups(sides: Map<Room, Side[]>, seeds: Group[], fixed: Set<Group>): Set<Group> {
  const roomsOn = new Map<Group, { own: Side; all: Side[] }[]>();
  for (const all of sides.values())
    for (const own of all) roomsOn.set(own.group, [...(roomsOn.get(own.group) ?? []), { own, all }]);
  const pushedBy = (group: Group): Group[] =>
    (roomsOn.get(group) ?? [])
      .filter(({ own }) => own.facing > PUSHES)
      .flatMap(({ all }) =>
        all.some((side) => fixed.has(side.group)) ? all.filter(({ facing }) => facing < -PUSHES) : all,
      )
      .map((side) => side.group)
      .filter((other) => !fixed.has(other));
  const moving = flood(seeds, pushedBy);
  const linkedTo = (group: Group): Group[] =>
    (roomsOn.get(group) ?? [])
      .flatMap(({ all }) => all.map((side) => side.group))
      .filter((other) => !moving.has(other));
  const held = flood(fixed, linkedTo);
  return flood(moving, (group) => linkedTo(group).filter((other) => !held.has(other)));
}

/** Stubs, open chains and free-standing walls go with what they hang on, or with the room that they stand in. */
function addLoosePieces(floor: Floor, movement: Movement, loose: Set<Piece>): void {
  const neighbours = (piece: Piece): Piece[] => [
    ...branchesOf(piece),
    ...piece.mates,
    ...piece.rail.pieces.filter(({ from, to }) => from === piece.to || to === piece.from),
  ];
  const seen = new Set<Piece>();
  for (const first of loose) {
    if (seen.has(first)) continue;
    const cluster = [...flood([first], (piece) => neighbours(piece).filter((other) => loose.has(other)))];
    const anchors = cluster.flatMap(neighbours).filter((piece) => !loose.has(piece));
    const crosswise = anchors.filter(({ rail }) => !movement.lengthwise.has(rail));
    const room = first.rooms[0] ?? enclosedRoomAt(floor, curveMiddle(first.body));
    const isCarried =
      anchors.length > 0 && (crosswise.length ? crosswise : anchors).every((piece) => movement.pieces.has(piece));
    for (const piece of cluster) {
      seen.add(piece);
      if (isCarried || movement.rooms.has(room)) movement.pieces.add(piece);
    }
  }
}

/** Null where no wall closes that end, or both ends are closed by walls that must move as one. */
export function whatMoves(floor: Floor, face: Face, end: End): Movement | null {
  const { rails, railOf } = networkOf(floor);
  const heading = directionOf(face[otherEnd(end)], face[end]);
  const behind = wallsBehind(floor.walls, face);
  const faceRails = new Set(behind.flatMap((wall) => railOf.get(wall) ?? []));
  const runsAlong = (rail: Rail): boolean =>
    (faceRails.has(rail) && !face.bulge) || Math.abs(cross(tangentAlong(rail.curve, 0), heading)) < LENGTHWISE_SINE;
  const lengthwise = new Set(rails.filter((rail) => !rail.curve.bulge && runsAlong(rail)));
  const isCrosswise = ({ rail }: Piece): boolean => !lengthwise.has(rail);
  const groupOf = groupFinder(isCrosswise, faceRails);

  const closing = (corner: Point): Piece[] => {
    const wall = lowest(behind, (candidate) => distanceTo(candidate, corner));
    const rail = wall && railOf.get(wall);
    const reach = 4 * (wall?.thickness ?? 0);
    const branches = rail ? branchesClosing(rail, corner) : [];
    const pieces = branches
      .map(({ piece }) => piece)
      .filter((piece) => distanceTo(piece.body, corner) < reach + piece.wall.thickness);
    // Outdoors no room marks off a part of the end wall, so all of it moves.
    return (face.room ? pieces : pieces.flatMap((piece) => piece.rail.pieces)).filter(isCrosswise);
  };
  const endPieces = closing(face[end]);
  const seeds = endPieces.map(groupOf);
  const fixed = new Set(
    closing(face[otherEnd(end)])
      .filter((piece) => !endPieces.includes(piece))
      .map(groupOf),
  );
  if (!seeds.length || seeds.some((group) => fixed.has(group))) return null;

  const sides = new Map<Room, Side[]>();
  for (const { room, side, pieces } of rails.filter((rail) => !lengthwise.has(rail)).flatMap(({ spans }) => spans)) {
    if (pieces.every(isLoose)) continue;
    const { start, end: finish } = pieces[0].rail.curve;
    const group = groupOf(pieces[0]);
    if (room !== face.room)
      sides.set(room, [
        ...(sides.get(room) ?? []),
        { group, facing: side * dot(leftOf(directionOf(start, finish)), heading) },
      ]);
    else if (!seeds.includes(group)) fixed.add(group);
  }

  const groups = movingGroups(sides, seeds, fixed);
  const rooms = new Set(
    [...sides].filter(([, all]) => all.every(({ group }) => groups.has(group))).map(([room]) => room),
  );
  const pieces = new Set([...groups].flatMap((group) => [...group]));
  const all = rails.flatMap((rail) => rail.pieces);
  for (const piece of all)
    if (!isCrosswise(piece) && piece.rooms.length && piece.rooms.every((room) => rooms.has(room))) pieces.add(piece);

  const endWalls = [...new Set(seeds.flatMap((group) => [...group].map(({ wall }) => wall)))];
  const movement = { rails, room: face.room, endWalls, pieces, rooms, lengthwise };
  const isFree = (piece: Piece): boolean =>
    isLoose(piece) &&
    !pieces.has(piece) &&
    !behind.includes(piece.wall) &&
    !(isCrosswise(piece) && (fixed.has(groupOf(piece)) || ![...groupOf(piece)].every(isLoose)));
  addLoosePieces(floor, movement, new Set(all.filter(isFree)));
  return movement;
}
