/** Gives a face a typed length. The wall at one end slides parallel, and other rooms keep their sizes. */
import { WALL_LENGTH } from '@/config/limits.config';
import { boxAround } from '@/core/geometry/box';
import { curveLength, curveMiddle, distanceTo } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { add, advance, directionOf, distance, dot, roundMm, roundPoint, scale } from '@/core/geometry/vector';
import { changesBetween } from '@/core/plan/changes';
import { shiftContents } from '@/core/plan/edits/resize/contents';
import { relayWalls } from '@/core/plan/edits/resize/relay';
import { whatMoves } from '@/core/plan/edits/resize/whatMoves';
import { resizeZone } from '@/core/plan/edits/rooms/zones';
import { settled } from '@/core/plan/gate';
import { isRefusal, refuse, type Refusal } from '@/core/plan/refusal';
import { rectangleSides, sidesOf } from '@/core/plan/rooms/shape';
import { wallsNear } from '@/core/plan/walls/bodies';
import { faceLength, facesOf, roomFaces, type Face } from '@/core/plan/walls/faces';
import { nearerEnd, otherEnd, type End } from '@/core/plan/walls/junctions';
import type { Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

import { bendWall } from './bendWall';
import { defaultMovingEnd, faceEnd, type FaceEnd } from './faceEnds';
import { moveCorner, moveWalls } from './moveWalls';

export interface Resized {
  floor: Floor;
  /** The same face, as it is now. */
  face: Face;
  /** Other rooms that could not keep their size, as they are now. */
  changed: Room[];
}

type Method = (by: Point) => Floor;

const REFINEMENTS = 6;
const SAME_SIDE_MM = 3;
/** The fixed corner of a curved face shifts a little as the arc meets its neighbour at a new angle. */
const CORNER_DRIFT_MM = 200;
/** Whole-millimetre corners make a slanted length jump about, so the places around the ideal one are tried too. */
const NUDGES = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
  [1, 1],
  [-1, -1],
  [1, -1],
  [-1, 1],
].map(([x, y]) => ({ x, y }));
const WIDER_NUDGES = NUDGES.map((nudge) => scale(nudge, 2));

/** Ways to move the end, best first. Where the other rooms can't be kept whole, they give up space as in a drag. */
function* methodsFor(floor: Floor, face: Face, which: End, at: FaceEnd): Generator<Method> {
  const byCorner: Method = (by) => moveCorner(floor, at.wall, at.end, add(at.wall[at.end], by));
  const isUnclosed = at.kind === 'free' || at.kind === 'joint';
  if (isUnclosed) yield byCorner;
  const movement = whatMoves(floor, face, which);
  if (movement) {
    const byPushing: Method = (by) => ({ ...relayWalls(floor, movement, by), ...shiftContents(floor, movement, by) });
    const byTrading: Method = (by) => moveWalls(floor, movement.endWalls, by);
    // A closet takes its floor from the room around it, and leaves the building as it is.
    yield* at.kind === 'inset' ? [byTrading, byPushing] : [byPushing, byTrading];
  } else if (!isUnclosed) yield byCorner;
}

/** The face that starts from the same fixed corner and runs the same way. */
function sameFace(floor: Floor, face: Face, fixed: End, isWholeSide: boolean): Face | null {
  const corner = face[fixed];
  const room = floor.rooms.find(({ id, kind }) => id === face.room?.id && kind === 'enclosed');
  const faces =
    isWholeSide && room
      ? roomFaces(room)
      : wallsNear(floor.walls, boxAround(corner, CORNER_DRIFT_MM)).flatMap((wall) => facesOf(floor, wall));
  const heading = directionOf(face.start, face.end);
  const alike = faces.filter(
    ({ start, end, room: theirs }) => dot(directionOf(start, end), heading) > 0.95 && theirs?.id === face.room?.id,
  );
  return lowest(
    alike,
    (candidate) => distance(candidate[fixed], corner),
    face.bulge || !face.room ? CORNER_DRIFT_MM : 20,
  );
}

function keepsSize(was: Room, now: Room): boolean {
  const [before, after] = [was, now].map((room) =>
    sidesOf(room)
      .map(curveLength)
      .filter((length) => length > SAME_SIDE_MM)
      .sort((a, b) => a - b),
  );
  return before.length === after.length && before.every((length, i) => Math.abs(length - after[i]) <= SAME_SIDE_MM);
}

/** The neighbours that changed size; null where a room was lost or cut in two. */
export function changedRooms(before: Floor, after: Floor, own: Room | null): Room[] | null {
  const { added, removed } = changesBetween(before.rooms, after.rooms);
  const now = new Map(added.filter(({ kind }) => kind === 'enclosed').map((room) => [room.id, room]));
  const changed: Room[] = [];
  for (const was of removed.filter(({ kind }) => kind === 'enclosed')) {
    const room = now.get(was.id);
    if (!room) return null;
    now.delete(was.id);
    if (was.id !== own?.id && !keepsSize(was, room)) changed.push(room);
  }
  return now.size && changed.length ? null : changed;
}

/** Moves the wall end that is nearest to a corner of a face. */
function nudgeCorner(floor: Floor, corner: Point, by: Point): Floor {
  const endOf = (wall: Wall): Point => wall[nearerEnd(wall, corner)];
  const wall = lowest(wallsNear(floor.walls, boxAround(corner, SAME_SIDE_MM)), (each) => distance(endOf(each), corner));
  return wall ? moveCorner(floor, wall, nearerEnd(wall, corner), add(endOf(wall), by)) : floor;
}

/** Changes the rise of the arc behind a face by a millimetre or two. */
function deepened(floor: Floor, face: Face, by: number): Floor {
  const middle = curveMiddle(face);
  const wall = lowest(
    floor.walls.filter(({ bulge }) => bulge),
    (each) => distanceTo(each, middle),
  );
  return wall ? bendWall(floor, wall, wall.bulge + by) : floor;
}

function solve(floor: Floor, face: Face, length: number, moving: End, method: Method): Resized | null {
  const fixed = otherEnd(moving);
  const heading = directionOf(face[fixed], face[moving]);
  const isWholeSide =
    face.room !== null &&
    sidesOf(face.room).some((side) => distance(side.start, face.start) + distance(side.end, face.end) < 1);
  const measure = (proposed: Floor): Omit<Resized, 'changed'> | null => {
    const moved = settled(floor, proposed);
    const found = sameFace(moved, face, fixed, isWholeSide);
    return found && { floor: moved, face: found };
  };
  const missOf = (attempt: { face: Face }): number => length - curveLength(attempt.face);

  // An arc keeps its sweep, so its chord grows by less than its length.
  const rate = distance(face.start, face.end) / curveLength(face);
  let by = roundPoint(scale(heading, missOf({ face }) * rate));
  let near = measure(method(by));
  for (let i = 0; near && i < REFINEMENTS && Math.abs(missOf(near)) > 1.5; i++) {
    const miss = missOf(near);
    by = roundPoint(advance(by, heading, miss * rate));
    near = measure(method(by));
    if (near && Math.abs(missOf(near)) >= Math.abs(miss)) break;
  }
  if (!near || Math.abs(missOf(near)) > SAME_SIDE_MM || !changedRooms(floor, near.floor, face.room)) return null;

  const { floor: rough, face: roughFace } = near;
  const tries = [
    () => near,
    ...[NUDGES, WIDER_NUDGES].flatMap((nudges) => [
      ...nudges.map((nudge) => () => measure(method(add(by, nudge)))),
      ...nudges.map((nudge) => () => measure(nudgeCorner(rough, roughFace[moving], nudge))),
      ...(face.bulge ? nudges : []).map(
        ({ x, y }) =>
          () =>
            measure(deepened(method(roundPoint(advance(by, heading, x))), roughFace, y)),
      ),
    ]),
  ];
  for (const next of tries) {
    const attempt = next();
    const others = attempt && faceLength(attempt.face) === length && changedRooms(floor, attempt.floor, face.room);
    if (attempt && others) return { ...attempt, changed: others };
  }
  return null;
}

export function resizeFace(
  floor: Floor,
  face: Face,
  lengthMm: number,
  movingEnd = defaultMovingEnd(floor, face),
): Resized | Refusal {
  const length = roundMm(lengthMm);
  if (length === faceLength(face)) return { floor, face, changed: [] };
  if (!(length >= WALL_LENGTH.min && length <= WALL_LENGTH.max))
    return refuse('A wall must be between 10 mm and 100 m long');
  const at = faceEnd(floor, face, movingEnd);
  if (!at) return refuse('This is the end of a wall. Change that wall’s thickness instead');
  for (const method of methodsFor(floor, face, movingEnd, at)) {
    const resized = solve(floor, face, length, movingEnd, method);
    if (resized) return resized;
  }
  return refuse('Other walls are in the way of that length');
}

/** Sets a rectangular room's or zone's clear width or depth. */
export function resizeRoom(
  floor: Floor,
  room: Room,
  dimension: 'width' | 'depth',
  lengthMm: number,
): Resized | Refusal {
  const side = rectangleSides(room)?.[dimension];
  if (!side) return refuse('Only a rectangular room has a width and a depth');
  const face = { ...side, room };
  if (room.kind === 'zone') return { floor: resizeZone(floor, room, side, lengthMm), face, changed: [] };
  // A room shows no arrow to swap, so the other end is tried unasked.
  const usual = defaultMovingEnd(floor, face);
  const resized = resizeFace(floor, face, lengthMm, usual);
  return isRefusal(resized) ? resizeFace(floor, face, lengthMm, otherEnd(usual)) : resized;
}
