/** Reads and stores what was measured. */
import { boxAround, boxOf, growBox } from '@/core/geometry/box';
import { curveBox, curveLength, distanceTo, line, locate, tangentAlong } from '@/core/geometry/curve';
import { bulgeThrough } from '@/core/geometry/meet';
import { memoByIdentity } from '@/core/geometry/memo';
import { spatialSearch } from '@/core/geometry/spatial';
import { cross, distance, dot, fromHeading, headingOf, roundMm, roundPoint, sub } from '@/core/geometry/vector';
import { isPresent, roomBox, roomsNear, sidesOf } from '@/core/plan/rooms/shape';
import { shellOf } from '@/core/plan/rooms/shell';
import { pointOnFace } from '@/core/plan/walls/bodies';
import { facesThrough } from '@/core/plan/walls/corners';
import { faceLength, roomFaces, type Face } from '@/core/plan/walls/faces';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Measured, Room } from '@/types/plan';

/** Whole millimetres on a slant, and feet and inches that are added up, leave a figure this far out. It still holds. */
export const HOLDS_MM = 2;
const SAME_PLACE_MM = 3;

export const measuredNear = spatialSearch(
  memoByIdentity(({ a, b }: Measured) => growBox(boxOf([a, b]), SAME_PLACE_MM)),
);

export const figureBetween = (a: Point, b: Point, mm: number, kind: Measured['kind'] = 'length'): Measured => ({
  kind,
  a: roundPoint(a),
  b: roundPoint(b),
  heading: headingOf(sub(b, a)),
  mm: roundMm(mm),
});

const joins = ({ start, end }: Curve, a: Point, b: Point): boolean =>
  [distance(start, a) + distance(end, b), distance(start, b) + distance(end, a)].some(
    (off) => off <= 2 * SAME_PLACE_MM,
  );

/** The side of an enclosed room that runs from one of two corners to the other. */
export const sideBetween = (floor: Floor, a: Point, b: Point): Face | undefined =>
  roomsNear(floor.rooms, boxAround(a, SAME_PLACE_MM))
    .filter(({ kind }) => kind === 'enclosed')
    .flatMap(roomFaces)
    .find((side) => joins(side, a, b));

/** The curved face that runs from one point to another with the open floor on its right, across any walls that end on it. */
function arcBetween({ walls }: Floor, a: Point, b: Point): Curve | null {
  const far = facesThrough(walls, b);
  const face = facesThrough(walls, a).find(
    ({ wall, side }) =>
      wall.bulge &&
      side * (locate(wall, a).along - locate(wall, b).along) > 0 &&
      far.some((other) => other.wall === wall && other.side === side),
  );
  if (!face) return null;
  const middle = (locate(face.wall, a).along + locate(face.wall, b).along) / 2;
  return { start: a, end: b, bulge: bulgeThrough(a, pointOnFace(face.wall, middle, face.side), b) };
}

/** What the tape would say now. */
export function presentFigure(floor: Floor, { kind, a, b, heading }: Measured): number {
  if (kind === 'length') return roundMm(Math.abs(dot(sub(b, a), fromHeading(heading))));
  const arc = kind === 'diagonal' ? null : arcBetween(floor, a, b);
  return roundMm(kind === 'rise' ? Math.abs(arc?.bulge ?? 0) : curveLength(arc ?? line(a, b)));
}

/** A newer figure or a drag has overruled it. It stays marked until it is typed again or released. */
export const isOverruled = (floor: Floor, measured: Measured): boolean =>
  Math.abs(presentFigure(floor, measured) - measured.mm) > HOLDS_MM;

/** Whether a length was taken between the same two sides of a room as `side` runs between, as across a rectangle. */
function spansAlike(measured: Measured, side: Curve, room: Room): boolean {
  const [first, second] = [measured.a, measured.b].sort((a, b) => locate(side, a).along - locate(side, b).along);
  const misses = [locate(side, first).along, locate(side, second).along - curveLength(side)];
  if (side.bulge || misses.some((miss) => Math.abs(miss) > SAME_PLACE_MM)) return false;
  const liesOn = (point: Point, corner: Point): boolean =>
    sidesOf(room).some((each) => !each.bulge && [point, corner].every((at) => distanceTo(each, at) <= SAME_PLACE_MM));
  return (
    Math.abs(cross(fromHeading(measured.heading), tangentAlong(side, 0))) < 0.002 &&
    liesOn(first, side.start) &&
    liesOn(second, side.end)
  );
}

/** The figures that stand for a side of a room or zone, or for a face of a loose wall: its own first. For an arc, `length` is its span. */
export function figuresOn(floor: Floor, side: Curve, room: Room | null, kind: Measured['kind'] = 'length'): Measured[] {
  if (!floor.measured.length) return [];
  const near = measuredNear(floor.measured, room ? roomBox(shellOf(floor, room)) : curveBox(side)).filter(
    (measured) => measured.kind === kind && !!measured.onZone === (room?.kind === 'zone'),
  );
  const own = near.filter((measured) => isOnItsOwnSide(measured, side));
  return room && kind === 'length'
    ? [...own, ...near.filter((each) => !own.includes(each) && spansAlike(each, side, shellOf(floor, room)))]
    : own;
}

export const figureOn = (...place: Parameters<typeof figuresOn>): Measured | undefined => figuresOn(...place).at(0);

/** Whether the length along a side was typed, and still holds. */
export function isMeasured(floor: Floor, side: Curve, room: Room | null): boolean {
  const measured = figureOn(floor, side, room, side.bulge ? 'arc' : 'length');
  return !!measured && !isOverruled(floor, measured);
}

/** The length along a side as it is shown: the typed figure while that holds. */
export function lengthOn(floor: Floor, side: Curve, room: Room | null): number {
  const measured = figureOn(floor, side, room, side.bulge ? 'arc' : 'length');
  return measured && !isOverruled(floor, measured) ? measured.mm : faceLength(side);
}

/** The two arcs of a round room share both corners, so a curve's figure also runs the way that its face does. */
export function isOnItsOwnSide({ a, b, kind, heading }: Measured, side: Curve): boolean {
  if (!joins(side, a, b)) return false;
  // The depth of a bay runs between the corners of its slanted side, but not along it.
  if (kind === 'length') return Math.abs(cross(fromHeading(heading), sub(b, a))) <= 2 * SAME_PLACE_MM;
  return kind === 'diagonal' || distance(a, side.start) < distance(a, side.end);
}

/** Whether two figures were taken between the same places, in the same way. */
export const isSameFigure = (first: Measured, second: Measured): boolean =>
  first.kind === second.kind &&
  !!first.onZone === !!second.onZone &&
  (first.kind === 'length'
    ? joins(line(second.a, second.b), first.a, first.b) &&
      Math.abs(cross(fromHeading(first.heading), fromHeading(second.heading))) < 0.05
    : isOnItsOwnSide(first, line(second.a, second.b)));

export const measuredOfZone = (floor: Floor, zone: Room): Measured[] =>
  measuredNear(floor.measured, roomBox(zone)).filter(
    ({ a, b, onZone }) =>
      onZone && [a, b].every((point) => zone.polygon.some((corner) => distance(corner, point) <= SAME_PLACE_MM)),
  );

/** The figures that have an end in a room. */
export const measuredOfRoom = (floor: Floor, room: Room): Measured[] =>
  room.kind === 'zone'
    ? measuredOfZone(floor, room)
    : measuredNear(floor.measured, roomBox(room)).filter(
        ({ a, b, onZone }) =>
          !onZone &&
          [a, b].some((point) =>
            [room, shellOf(floor, room)].flatMap(sidesOf).some((side) => distanceTo(side, point) <= SAME_PLACE_MM),
          ),
      );

export const roomOfFigure = (floor: Floor, measured: Measured): Room | undefined =>
  roomsNear(floor.rooms, growBox(boxOf([measured.a, measured.b]), SAME_PLACE_MM)).find(
    (room) => isPresent(room) && measuredOfRoom(floor, room).includes(measured),
  );

export const withoutFigures = (floor: Floor, figures: readonly (Measured | undefined)[]): Floor =>
  floor.measured.some((each) => figures.includes(each))
    ? { ...floor, measured: floor.measured.filter((each) => !figures.includes(each)) }
    : floor;

/** The floor with a figure as its newest, in place of any of that kind between the same two places. */
export function withFigure(floor: Floor, figure: Measured): Floor {
  return { ...floor, measured: [...floor.measured.filter((each) => !isSameFigure(each, figure)), figure] };
}
