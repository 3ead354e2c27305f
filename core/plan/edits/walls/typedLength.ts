/** A typed length becomes a measurement, and the walls move to make it true. */
import { WALL_LENGTH } from '@/config/limits.config';
import { boxHolds, boxOf, growBox } from '@/core/geometry/box';
import { curveBox, distanceTo, line } from '@/core/geometry/curve';
import { known, plus, projected } from '@/core/geometry/linear';
import { lowest } from '@/core/geometry/spatial';
import { clamp, directionOf, distance, fromHeading, roundPoint } from '@/core/geometry/vector';
import {
  figureBetween,
  figuresOn,
  HOLDS_MM,
  measuredNear,
  presentFigure,
  withFigure,
  withoutFigures,
} from '@/core/plan/measured/figures';
import { hold } from '@/core/plan/measured/hold';
import type { Demand } from '@/core/plan/measured/solve';
import { growthOf } from '@/core/plan/measured/wishes';
import { isWallEdit, type Proposal, type WallEdit } from '@/core/plan/proposal';
import { isRefusal, refuse, WALLS_IN_THE_WAY, type Refusal } from '@/core/plan/refusal';
import { roomBox, roomsNear, sidesOf } from '@/core/plan/rooms/shape';
import { exactCorner } from '@/core/plan/walls/corners';
import { sideOfFace, wallsBehind, type Face } from '@/core/plan/walls/faces';
import { ENDS, otherEnd, TOUCH_MM, type End } from '@/core/plan/walls/junctions';
import { carriesOn, opposite, stretchesAlong } from '@/core/plan/walls/network';
import type { Point } from '@/types/geometry';
import type { Floor, Measured, Room } from '@/types/plan';

import { defaultMovingEnd } from './faceEnds';

/** Whole millimetres on a slant, and arcs, leave a first answer a little out. Each further try aims off by that much. */
const CORRECTIONS = [1, 0.6, 0.5, 0.3, 0.7];

function missOf({ floor }: WallEdit): number {
  const figure = floor.measured[floor.measured.length - 1];
  const [a, b] = [figure.a, figure.b].map((point) => roundPoint(exactCorner(floor.walls, point)));
  return figure.mm - presentFigure(floor, { ...figure, a, b });
}

/** Stores a figure as the newest, and has `attempt` move the walls until it reads true. */
export function holdFigure(
  floor: Floor,
  figure: Measured,
  attempt: (marked: Floor, aim: number) => Proposal,
): Proposal {
  const marked = withFigure(floor, figure);
  if (presentFigure(floor, figure) === figure.mm) return marked;
  const tries: { edit: WallEdit; aim: number; miss: number }[] = [];
  let aim = figure.mm;
  for (const share of CORRECTIONS) {
    const edit = attempt(marked, aim);
    if (!isWallEdit(edit)) {
      if (!tries.length) return edit;
      break;
    }
    const [miss, last] = [missOf(edit), tries.at(-1)];
    if (!miss) return edit;
    tries.push({ edit, aim, miss });
    const rate =
      last && Math.abs(last.miss - miss) > HOLDS_MM ? clamp((aim - last.aim) / (last.miss - miss), 0.2, 5) : 1;
    aim += miss * (Math.abs(miss) > HOLDS_MM ? rate : share);
  }
  return lowest(tries, ({ miss }) => Math.abs(miss), HOLDS_MM)?.edit ?? WALLS_IN_THE_WAY;
}

/** The rooms that a measured length runs through along with this one. They share what is left of that length. */
function roomsSharing(floor: Floor, room: Room, direction: Point): Room[] {
  const parallel = measuredNear(floor.measured, growBox(roomBox(room), TOUCH_MM)).filter(
    ({ kind, heading, onZone }) => kind === 'length' && !onZone && carriesOn(fromHeading(heading), direction),
  );
  return parallel.flatMap(({ a, b }) => {
    const tape = line(a, b);
    const liesAlong = (each: Room): boolean =>
      sidesOf(each).some((side) => ENDS.every((end) => distanceTo(tape, side[end]) <= TOUCH_MM));
    const along = roomsNear(floor.rooms, growBox(curveBox(tape), TOUCH_MM)).filter(
      (each) => each.kind === 'enclosed' && liesAlong(each),
    );
    return along.includes(room) ? along : [];
  });
}

/** The rooms that this one was carved out of, as a closet is. It takes its floor from them. */
const roomsAround = (floor: Floor, room: Room): Room[] =>
  roomsNear(floor.rooms, roomBox(room)).filter(
    (other) => other.kind === 'enclosed' && boxHolds(growBox(roomBox(other), TOUCH_MM), roomBox(room)),
  );

/** The demand that two places on faces stand `mm` apart, with `fixed` staying where it is. */
export function apartDemand(floor: Floor, fixed: Point, moving: Point, mm: number, own: readonly Room[]): Demand {
  const direction = directionOf(fixed, moving);
  const now = distance(...([fixed, moving].map((point) => exactCorner(floor.walls, point)) as [Point, Point]));
  // Faces on half millimetres read rounded, and a level or upright length grows by whole ones.
  const more = mm - (Math.abs(direction.x * direction.y) < 1e-9 ? distance(fixed, moving) : now);
  return {
    seed: boxOf([fixed, moving]),
    musts: (freedom) => [plus(growthOf(freedom, fixed, moving) ?? known(0), -more)],
    prefers: (freedom) => [freedom.pointMove(fixed) ?? []].flat().map((move) => projected(move, direction)),
    own,
    manner: 'shift',
    focus: moving,
    anchor: fixed,
  };
}

/** Moves one end of a face until its corners stand `mm` apart. */
export function stretchFace(floor: Floor, face: Face, mm: number, movingEnd: End): WallEdit | Refusal {
  const { room } = face;
  const own = room
    ? [...roomsAround(floor, room), ...roomsSharing(floor, room, directionOf(face.start, face.end))]
    : roomsBehind(floor, face);
  const edit = hold(floor, apartDemand(floor, face[otherEnd(movingEnd)], face[movingEnd], mm, own));
  return isRefusal(edit) || !room ? edit : { ...edit, own: [room.id] };
}

/** The rooms on the far side of an outside face. */
const roomsBehind = (floor: Floor, face: Face): Room[] =>
  wallsBehind(floor.walls, face).flatMap((wall) =>
    stretchesAlong(floor, wall).flatMap(({ rooms }) => rooms[opposite(sideOfFace(wall, face))] ?? []),
  );

/** Sets the straight distance between a face's corners. Across a rectangle it corrects both sides. */
export function setSpan(floor: Floor, face: Face, mm: number, movingEnd = defaultMovingEnd(floor, face)): Proposal {
  if (!(mm >= WALL_LENGTH.min && mm <= WALL_LENGTH.max)) return refuse('A wall must be between 10 mm and 100 m long');
  const rest = withoutFigures(floor, figuresOn(floor, face, face.room));
  const moving = (end: End): Proposal =>
    holdFigure(rest, figureBetween(face.start, face.end, mm), (marked, aim) => stretchFace(marked, face, aim, end));
  const first = moving(movingEnd);
  // The figure matters more than the end that moves.
  return first === WALLS_IN_THE_WAY ? moving(otherEnd(movingEnd)) : first;
}
