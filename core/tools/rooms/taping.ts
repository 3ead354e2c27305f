/** Going round a room with the tape: which side or diagonal the keypad asks for next. */
import { flatten, line } from '@/core/geometry/curve';
import { shoelace } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { cross, directionOf, distance } from '@/core/geometry/vector';
import { pickById } from '@/core/plan/changes';
import { endsOfFigure } from '@/core/plan/edits/rooms/outOfSquare';
import { surveyRoom } from '@/core/plan/edits/rooms/surveying';
import { figureBetween, isMeasured, lengthOn, measuredOfRoom } from '@/core/plan/measured/figures';
import { floorOf, type Proposal } from '@/core/plan/proposal';
import { isRefusal } from '@/core/plan/refusal';
import { sidesOf } from '@/core/plan/rooms/shape';
import type { Face } from '@/core/plan/walls/faces';
import { ENDS } from '@/core/plan/walls/junctions';
import type { Grip, Mark, Outcome, ToolContext } from '@/core/tools/types';
import { lengthTag, typedSide } from '@/core/tools/walls/selection';
import type { Diagonal, Selection, Walk } from '@/types/editor';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Room } from '@/types/plan';
import type { Units } from '@/types/settings';

const nearestCorner = ({ polygon }: Room, point: Point): number =>
  polygon.indexOf(lowest(polygon, (corner) => distance(corner, point)) ?? polygon[0]);

const wrapped = ({ polygon }: Room, index: number): number =>
  ((index % polygon.length) + polygon.length) % polygon.length;

/** The side that is `step` along a walk. */
export function sideOfWalk(room: Room, { from, way }: Walk, step: number): Face {
  const index = nearestCorner(room, from) + (way > 0 ? step : -step - 1);
  return { ...sidesOf(room)[wrapped(room, index)], room };
}

/** A new room is walked as it was drawn, and any other clockwise from its top left. */
export function walkOf(room: Room, drawn?: readonly Point[]): Walk {
  const { x, y } = drawn?.[0] ?? room.polygon[0];
  return { kind: 'sides', from: { x, y }, way: drawn && shoelace(drawn) < 0 ? -1 : 1, step: 0 };
}

/** Whether the sides that are still unknown leave this one only one length at which the room closes. */
function follows(floor: Floor, room: Room, walk: Walk, step: number): boolean {
  const sides = room.polygon.map((_, i) => sideOfWalk(room, walk, i));
  const chordOf = ({ start, end }: Curve): Point => directionOf(start, end);
  const unknown = sides.filter((side, i) => i > step || (i < step && !isMeasured(floor, side, room))).map(chordOf);
  const isParallel = (a: Point, b: Point): boolean => Math.abs(cross(a, b)) < 0.002;
  const isSquared = !measuredOfRoom(floor, room).some(({ kind }) => kind === 'diagonal');
  return (
    isSquared &&
    !sides[step].bulge &&
    unknown.every((each) => isParallel(each, unknown[0]) && !isParallel(each, chordOf(sides[step])))
  );
}

/** On to the next side that doesn't follow from the others. The walk ends after the last. */
export function walkedOn(floor: Floor, selection: Selection, room: Room, walk: Walk): Outcome {
  const step = room.polygon.findIndex((_, i) => i > walk.step && !follows(floor, room, walk, i));
  const done = { kind: selection.kind, ids: selection.ids };
  return step < 0 ? { selection: done } : { selection: { ...done, taping: { ...walk, step } }, focus: 'sides' };
}

/** Where a room's corner is meant to go in an edit. */
function movedCorner(proposal: Proposal | undefined, room: Room, corner: Point): Point {
  const floor = proposal && !isRefusal(proposal) ? floorOf(proposal) : null;
  const [now] = pickById(floor?.rooms ?? [], [room.id]);
  const { x, y } = (now?.polygon.length === room.polygon.length ? now : room).polygon[nearestCorner(room, corner)];
  return { x, y };
}

export function typedOnWalk(
  floor: Floor,
  selection: Selection,
  room: Room,
  walk: Walk,
  mm: number,
  units: Units,
): Outcome {
  const outcome = typedSide(floor, sideOfWalk(room, walk, walk.step), mm, units);
  const taping = { ...walk, from: movedCorner(outcome.floor, room, walk.from) };
  return { ...outcome, selection: { kind: selection.kind, ids: selection.ids, taping } };
}

/** The two corners that are picked for a diagonal, as the room has them now. */
export const pickedCorners = (room: Room, { corners }: Diagonal): Point[] =>
  corners.map((corner) => room.polygon[nearestCorner(room, corner)]);

export function typedDiagonal(floor: Floor, selection: Selection, room: Room, [a, b]: Point[], mm: number): Outcome {
  return {
    floor: surveyRoom(floor, room, [figureBetween(a, b, mm, 'diagonal')]),
    own: [room.id],
    selection: { kind: selection.kind, ids: selection.ids },
  };
}

/** While a diagonal is being picked, each corner can be tapped. */
export function cornerGrips(selection: Selection, room: Room): Grip[] {
  const { taping } = selection;
  if (taping?.kind !== 'diagonal') return [];
  const [first, second] = pickedCorners(room, taping);
  return room.polygon.map((corner): Grip => {
    const at = { x: corner.x, y: corner.y };
    const isSecond = first && !second && first !== corner;
    const picked = { ...selection, taping: { ...taping, corners: isSecond ? [first, at] : [at] } };
    return {
      mark: { kind: 'handle', shape: 'corner', at },
      tap: () => ({ selection: picked, focus: isSecond ? 'diagonal' : undefined }),
    };
  });
}

/** The side or diagonal that the keypad is asking for. */
export function tapingMarks({ taping }: Selection, room: Room, { floor, settings }: ToolContext): Mark[] {
  if (!taping) return [];
  const stretched = (tape: Curve): Mark[] => [
    { kind: 'line', points: flatten(tape), tone: 'accent', bold: true },
    ...ENDS.map((end): Mark => ({ kind: 'snap', at: tape[end] })),
  ];
  if (taping.kind === 'sides') {
    const side = sideOfWalk(room, taping, taping.step);
    return [...stretched(side), lengthTag(side, settings.units, 0, lengthOn(floor, side, room))];
  }
  const [a, b] = taping.kind === 'diagonal' ? pickedCorners(room, taping) : endsOfFigure(room, taping.asking);
  return b ? stretched(line(a, b)) : a ? [{ kind: 'snap', at: a }] : [];
}
