/** Typed figures for a room as a whole: its sides, its diagonals and its corner angles. */
import { boxCentre } from '@/core/geometry/box';
import { curveLength, curveMiddle, line, locate, partOf, reversed, tangentAlong } from '@/core/geometry/curve';
import { between, plus } from '@/core/geometry/linear';
import {
  add,
  advance,
  cross,
  directionOf,
  distance,
  rotate,
  sub,
  toDegrees,
  turnBetween,
} from '@/core/geometry/vector';
import { setArcLength } from '@/core/plan/edits/walls/curving';
import { defaultMovingEnd } from '@/core/plan/edits/walls/faceEnds';
import { setSpan } from '@/core/plan/edits/walls/typedLength';
import {
  figureBetween,
  figureOn,
  figuresOn,
  HOLDS_MM,
  isOnItsOwnSide,
  isOverruled,
  measuredOfRoom,
  withFigure,
  withoutFigures,
} from '@/core/plan/measured/figures';
import { hold } from '@/core/plan/measured/hold';
import { fitOutline, type Survey, type Tie } from '@/core/plan/measured/outlineFit';
import type { Proposal } from '@/core/plan/proposal';
import { refuse } from '@/core/plan/refusal';
import { rectangleSides, roomBox } from '@/core/plan/rooms/shape';
import { outerSides } from '@/core/plan/rooms/shell';
import { armAt, faceOf, SIDES, wallBetween } from '@/core/plan/walls/bodies';
import { exactCorner } from '@/core/plan/walls/corners';
import { wallsBehind, type Face } from '@/core/plan/walls/faces';
import { ENDS, TOUCH_MM, type End } from '@/core/plan/walls/junctions';
import {
  facesByRoom,
  isPartition,
  liesAlong,
  opposite,
  stretchesAlong,
  type Network,
  type Stretch,
} from '@/core/plan/walls/network';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Measured, Room, Wall } from '@/types/plan';

import { reshapeZone } from './zones';

const NO_SUCH_ROOM = refuse('No room has those figures. Check them against the tape');

const cornerIndex = ({ polygon }: Room, point: Point): number =>
  polygon.findIndex((corner) => distance(corner, point) <= TOUCH_MM + 1);

/** The room's figures that still hold and run from corner to corner, newest first. */
function tiesOf(floor: Floor, room: Room): Tie[] {
  const newest = floor.measured.at(-1);
  return measuredOfRoom(floor, room)
    .filter(
      (each) => (each.kind === 'length' || each.kind === 'diagonal') && (each === newest || !isOverruled(floor, each)),
    )
    .map(({ a, b, mm }) => ({ from: cornerIndex(room, a), to: cornerIndex(room, b), mm }))
    .filter(({ from, to }) => from >= 0 && to >= 0 && from !== to)
    .reverse();
}

/** How much of a side has a wall behind it for a zone, or another room for a room. */
function sharedLength(floor: Floor, room: Room, side: Curve): number {
  const walls = wallsBehind(floor.walls, side);
  if (room.kind === 'zone') return walls.length && curveLength(side);
  const stretches = walls.flatMap((wall) => stretchesAlong(floor, wall));
  const shared = stretches.filter((each) => isPartition(each) && SIDES.some((which) => each.rooms[which] === room));
  return shared.reduce((sum, { body }) => sum + curveLength(body), 0);
}

/** Shared sides keep their directions longest, and then the top and the left. The corner between the first two stays. */
function steadiness(floor: Floor, room: Room): Pick<Survey, 'steady' | 'anchor'> {
  const sides = outerSides(room);
  const origin = { x: roomBox(room).minX, y: roomBox(room).minY };
  const ranks = sides.map(
    (side) => distance(curveMiddle(side), origin) - curveLength(side) / 2 - 1e3 * sharedLength(floor, room, side),
  );
  const steady = sides.map((_, i) => i).sort((a, b) => ranks[a] - ranks[b]);
  const [before, after] = [(steady[0] + sides.length - 1) % sides.length, (steady[0] + 1) % sides.length];
  return { steady, anchor: ranks[before] <= ranks[after] ? steady[0] : after };
}

/** The stretches behind each side that turns. A partition keeps its other face, and is nowhere thinner than before. */
function turnedStretches({ stretches }: Network, room: Room, corners: readonly Point[]): Map<Stretch, Wall> {
  const faces = facesByRoom(stretches).get(room) ?? [];
  const bases = new Map<Stretch, Wall>();
  outerSides(room).forEach((was, i) => {
    const direction = directionOf(corners[i], corners[(i + 1) % corners.length]);
    if (Math.abs(cross(direction, sub(was.end, was.start))) < 0.75) return;
    const behind = faces.filter((face) => liesAlong(face, was));
    const pivot = line(was.start, advance(was.start, direction, curveLength(was)));
    const backs = behind
      .filter(({ stretch }) => isPartition(stretch))
      .flatMap(({ stretch, side }) => {
        const back = faceOf(stretch.body, opposite(side));
        return [back.start, back.end];
      });
    const thinnest = (face: Curve): number =>
      backs.length ? Math.min(...backs.map((point) => locate(face, point).left)) : 0;
    const now = partOf(pivot, 0, curveLength(pivot), thinnest(pivot) - thinnest(was));
    for (const { stretch, side } of behind) {
      const { body } = stretch;
      const own = side > 0 ? reversed(now) : now;
      const back = isPartition(stretch)
        ? faceOf(body, opposite(side))
        : partOf(own, 0, curveLength(own), -side * Math.min(...ENDS.map((end) => 2 * armAt(body, end).half)));
      bases.set(stretch, side > 0 ? wallBetween(body, own, back) : wallBetween(body, back, own));
    }
  });
  return bases;
}

/** Gives a room or zone other corners. Its neighbours keep their sizes, and the walls between take up any slant. */
function takeOutline(floor: Floor, room: Room, corners: readonly Point[], anchor: number): Proposal {
  if (room.kind === 'zone') return reshapeZone(floor, room, (_, i) => corners[i]);
  const { polygon } = room;
  const exact = polygon.map((corner) => exactCorner(floor.walls, corner));
  return hold(floor, {
    seed: roomBox(room),
    bases: (network) => turnedStretches(network, room, corners),
    musts: (freedom) => {
      const moves = polygon.map((corner) => freedom.pointMove(corner));
      const origin = moves[anchor];
      return moves.flatMap((move, i) => {
        if (!move || !origin) return [];
        const [growth, wanted] = [
          between(origin, move),
          sub(sub(corners[i], corners[anchor]), sub(exact[i], exact[anchor])),
        ];
        return [plus(growth.x, -wanted.x), plus(growth.y, -wanted.y)];
      });
    },
    own: [room],
    manner: 'shift',
    focus: boxCentre(roomBox(room)),
    anchor: polygon[anchor],
  });
}

/** Stores figures, the last as the newest, and gives the room the outline that they and its other figures describe. */
export function surveyRoom(
  floor: Floor,
  room: Room,
  figures: readonly Measured[],
  start: readonly Point[] = room.polygon,
): Proposal {
  const marked = figures.reduce(
    (rest, figure) => withFigure(rest, room.kind === 'zone' ? { ...figure, onZone: true } : figure),
    floor,
  );
  const typed = figures.map(({ a, b, mm }) => ({ from: cornerIndex(room, a), to: cornerIndex(room, b), mm })).reverse();
  if (typed.some(({ from, to }) => from < 0 || to < 0 || from === to))
    return refuse('Measure between two corners of the room');
  const how = steadiness(floor, room);
  const corners = fitOutline(start, { ...how, ties: [...typed, ...tiesOf(marked, room)] });
  if (!corners) return NO_SUCH_ROOM;
  // The outline may have turned as a whole, and its steadiest side turns it back.
  const [first] = how.steady;
  const side = (points: readonly Point[]): Point => sub(points[(first + 1) % points.length], points[first]);
  const degrees = toDegrees(turnBetween(side(corners), side(room.polygon)));
  const placed = corners.map((corner) =>
    add(rotate(sub(corner, corners[how.anchor]), degrees), room.polygon[how.anchor]),
  );
  return takeOutline(marked, room, placed, how.anchor);
}

/** Whether a typed side must turn others to hold: a diagonal was measured, or all four sides of a room that is no rectangle. */
function isOutOfSquare(floor: Floor, room: Room): boolean {
  if (measuredOfRoom(floor, room).some(({ kind }) => kind === 'diagonal')) return true;
  const sides = outerSides(room);
  return (
    sides.length === 4 &&
    !rectangleSides(room) &&
    sides.filter((side) => !side.bulge && figureOn(floor, side, room)).length >= 3
  );
}

/** The measured opposite that typing this side would overwrite with another figure. */
export function oppositeFigure(floor: Floor, face: Face, mm: number): Measured | undefined {
  const figure = face.room && !isOutOfSquare(floor, face.room) ? figureOn(floor, face, face.room) : undefined;
  return figure && !isOnItsOwnSide(figure, face) && Math.abs(figure.mm - mm) > HOLDS_MM ? figure : undefined;
}

/** Sets one side and leaves the figure of its opposite, which puts the room out of square. */
export const setOwnSide = (floor: Floor, side: Curve, room: Room, mm: number): Proposal =>
  surveyRoom(floor, room, [figureBetween(side.start, side.end, mm)]);

/** Sets the length of any face, or of a zone's side. */
export function setLength(floor: Floor, face: Face, mm: number, movingEnd?: End): Proposal {
  const { room } = face;
  const isCornerToCorner = room && ENDS.every((end) => cornerIndex(room, face[end]) >= 0);
  if (isCornerToCorner && !face.bulge && isOutOfSquare(floor, room)) return setOwnSide(floor, face, room, mm);
  if (room?.kind === 'zone') return setOwnSide(withoutFigures(floor, figuresOn(floor, face, room)), face, room, mm);
  const moving = movingEnd ?? defaultMovingEnd(floor, face);
  return face.bulge ? setArcLength(floor, face, mm, moving) : setSpan(floor, face, mm, moving);
}

/** The angle inside a room at the corner where a side begins, in degrees. */
export function cornerAngle(room: Room, index: number): number {
  const sides = outerSides(room);
  const before = sides[(index + sides.length - 1) % sides.length];
  return 180 - toDegrees(turnBetween(tangentAlong(before, curveLength(before)), tangentAlong(sides[index], 0)));
}

/** Swings a side about one of its corners until the room has this angle there. */
export function setCornerAngle(floor: Floor, room: Room, side: number, at: End, degrees: number): Proposal {
  const sides = outerSides(room);
  const corner = at === 'start' ? side : (side + 1) % sides.length;
  const more = degrees - cornerAngle(room, corner);
  const turned = { side, direction: rotate(tangentAlong(sides[side], 0), at === 'start' ? -more : more) };
  const other = at === 'start' ? (side + sides.length - 1) % sides.length : corner;
  const ties = tiesOf(floor, room).filter(({ from, to }) => [1, sides.length - 1].includes(Math.abs(from - to)));
  const steady = [other, ...steadiness(floor, room).steady.filter((each) => each !== side && each !== other)];
  const corners = fitOutline(room.polygon, { ties, steady, anchor: corner, turned });
  return corners ? takeOutline(floor, room, corners, corner) : refuse('The room can’t have that angle');
}
