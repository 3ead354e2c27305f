/** Places and sizes doors, windows, plain openings and stairs. */
import { curveLength, distanceTo, locate, partOf, pointAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { clamp, distance, roundMm, roundPoint } from '@/core/geometry/vector';
import { newId } from '@/core/plan/ids';
import { refuse, type Refusal } from '@/core/plan/refusal';
import { faceOf, pointOnFace, SIDES } from '@/core/plan/walls/bodies';
import { facesOf, sideNear } from '@/core/plan/walls/faces';
import { roomBeside, TOUCH_MM } from '@/core/plan/walls/junctions';
import { jambsOf, sideSign } from '@/core/plan/walls/openingShape';
import { lengthLabel } from '@/core/units/format';
import { systemOf } from '@/core/units/scale';
import type { OpeningWidths } from '@/types/editor';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Opening, Plan, Wall } from '@/types/plan';
import type { Units, UnitSystem } from '@/types/settings';

import { apart, centreIn, gapsFor, OPENING_NAMES } from './fitOpenings';
import { rehang } from './hanging';
import { centreAt, measuringTape, readingAt, tapeFrom } from './measuredPlace';
import { hungOn, runThrough } from './wallRun';

export type OpeningType = Pick<Opening, 'kind' | 'leaf'>;

const USUAL_WIDTHS: Record<UnitSystem, Required<OpeningWidths>> = {
  metric: { single: 900, double: 1500, sliding: 1600, window: 1200, stairs: 900, other: 900 },
  imperial: { single: 914, double: 1524, sliding: 1829, window: 1219, stairs: 914, other: 914 },
};

/** A shorter stretch is a pier or a corner, and a tap doesn't mean it. */
const NARROWEST_STRETCH_MM = 250;

const widthKey = ({ kind, leaf }: OpeningType): keyof OpeningWidths => (kind === 'door' ? leaf : kind);

/** The width that the next opening of a type gets. */
export const widthFor = (widths: OpeningWidths, type: OpeningType, units: Units): number =>
  widths[widthKey(type)] ?? USUAL_WIDTHS[systemOf(units)][widthKey(type)];

export const withWidth = (widths: OpeningWidths, type: OpeningType, width: number): OpeningWidths => ({
  ...widths,
  [widthKey(type)]: width,
});

/** The width of the newest opening of each type in a plan. */
export const lastWidthsIn = ({ floors }: Plan): OpeningWidths =>
  Object.fromEntries(floors.flatMap(({ openings }) => openings.map((opening) => [widthKey(opening), opening.width])));

/** The opening at the nearest place where it fits, at most `reach` from where it is; null if there is none. */
export function settled(floor: Floor, wall: Wall, opening: Opening, reach: number): Opening | null {
  const { width, offsetAlongWall: wanted } = opening;
  const near = gapsFor(floor, wall, opening).filter((gap) => apart(gap, [wanted, wanted]) <= reach);
  const centre = lowest(
    near.flatMap((gap) => centreIn(gap, width, wanted) ?? []),
    (choice) => Math.abs(choice - wanted),
  );
  return centre === null ? null : { ...opening, offsetAlongWall: centre };
}

/**
 * A new opening in the tapped stretch of a wall, narrowed where it is too wide for that.
 * It opens to the tapped side, or into the room where only one side has a room.
 */
export function newOpening(floor: Floor, wall: Wall, at: Point, type: OpeningType, width: number): Opening | Refusal {
  const { along, left } = locate(wall, at);
  const wanted = clamp(along, 0, curveLength(wall));
  const opening: Opening = {
    ...type,
    id: newId(),
    wallId: wall.id,
    offsetAlongWall: wanted,
    width,
    swing: 'none',
    side: 'left',
  };
  const stretch = lowest(
    gapsFor(floor, wall, opening).filter(([from, to]) => to - from >= Math.min(width, NARROWEST_STRETCH_MM)),
    (gap) => apart(gap, [wanted, wanted]),
    2 * wall.thickness,
  );
  const fitting = stretch ? Math.min(width, Math.floor(stretch[1] - stretch[0] + 0.01)) : width;
  const centre = stretch && centreIn(stretch, fitting, wanted);
  if (centre === null)
    return refuse(`The ${OPENING_NAMES[type.kind]} doesn’t fit there. Choose a longer stretch of wall`);

  const [hasLeft, hasRight] = SIDES.map((side) => roomBeside(floor, wall, centre, side) !== null);
  const side = (hasLeft === hasRight ? left > 0 : hasLeft) ? 'left' : 'right';
  const placed: Opening = { ...opening, offsetAlongWall: centre, width: fitting, side };
  if (type.kind !== 'door') return placed;
  // A door hinged by the nearer corner opens against the wall.
  const [before, after] = clearancesOf(floor, wall, placed);
  return { ...placed, swing: before.length <= after.length ? 'left' : 'right' };
}

interface Clearance {
  corner: Point;
  /** Along the face, between a jamb and that corner. */
  stretch: Curve;
  length: number;
  /** The opening's measured distance was taken from that corner. */
  isMeasured: boolean;
}

/** From corner `0` a tape runs towards the wall's end, and from corner `1` towards its start. */
const wayFrom = (corner: number): number => (corner ? -1 : 1);

/** The face, from corner to corner, that an opening's distances are taken on: the side that has a room, or that it opens to. */
function faceAround(floor: Floor, wall: Wall, opening: Opening): Curve {
  const centre = opening.offsetAlongWall;
  const facing = sideSign(opening);
  const side = !roomBeside(floor, wall, centre, facing) && roomBeside(floor, wall, centre, -facing) ? -facing : facing;
  const middle = pointOnFace(wall, centre, side);
  const roomSide = sideNear(floor, middle, TOUCH_MM);
  if (roomSide) return roomSide;
  const run = runThrough(floor, wall);
  return lowest(facesOf(run.floor, run.wall), (face) => distanceTo(face, middle), TOUCH_MM) ?? faceOf(run.wall, side);
}

/** The clear distances from the jambs to the corners, towards the wall's start and its end. */
export function clearancesOf(floor: Floor, wall: Wall, opening: Opening): [Clearance, Clearance] {
  const face = faceAround(floor, wall, opening);
  const jambs = jambsOf(opening).map((along) => locate(face, pointAlong(wall, along)).along);
  const [before, after] = jambs.map((jamb, i): Clearance => {
    const isFromStart = jamb < jambs[1 - i];
    const corner = isFromStart ? face.start : face.end;
    return {
      corner,
      stretch: isFromStart ? partOf(face, 0, jamb) : partOf(face, jamb, curveLength(face)),
      length: readingAt(tapeFrom(wall, corner, wayFrom(i)), opening),
      isMeasured: !!opening.measured && distance(opening.measured.from, corner) <= TOUCH_MM,
    };
  });
  return [before, after];
}

/**
 * Puts an opening at a typed distance from one corner, and keeps that as measured. `corner` is 0 towards the wall's
 * start and 1 towards its end. It stays on the face that it is on, or is refused.
 */
export function typedClearance(
  floor: Floor,
  wall: Wall,
  opening: Opening,
  corner: number,
  mm: number,
  units: Units,
): Floor | Refusal {
  const clearances = clearancesOf(floor, wall, opening);
  const most = clearances[0].length + clearances[1].length;
  if (mm > most) {
    return refuse(
      `The ${OPENING_NAMES[opening.kind]} doesn’t fit: it can be at most ${lengthLabel(Math.max(0, most), units)} from that corner`,
    );
  }
  const run = runThrough(floor, wall);
  const measured = { from: roundPoint(clearances[corner].corner), mm: roundMm(mm) };
  const offsetAlongWall = centreAt(tapeFrom(run.wall, measured.from, wayFrom(corner)), opening.width, measured.mm);
  return hungOn(run, { ...opening, offsetAlongWall, measured });
}

/** The centre that keeps the measured distance, or else the one from the nearer corner. A centred opening stays centred. */
function centreAtWidth(floor: Floor, wall: Wall, opening: Opening, width: number): number {
  const [before, after] = clearancesOf(floor, wall, opening);
  if (!opening.measured && Math.abs(before.length - after.length) <= 1) return opening.offsetAlongWall;
  const tape = opening.measured
    ? measuringTape(floor.walls, wall, opening, opening.measured.from)
    : before.length < after.length
      ? tapeFrom(wall, before.corner, wayFrom(0))
      : tapeFrom(wall, after.corner, wayFrom(1));
  return centreAt(tape, width, readingAt(tape, opening));
}

/** Gives an opening a typed width. It slides only where it would not fit otherwise. */
export function typedWidth(floor: Floor, wall: Wall, stored: Opening, mm: number): Floor | Refusal {
  const run = runThrough(floor, wall);
  const [opening, width] = [rehang(stored, wall, run.wall), roundMm(mm)];
  const wanted = centreAtWidth(run.floor, run.wall, opening, width);
  const own = gapsFor(run.floor, run.wall, opening).find((gap) => apart(gap, jambsOf(opening)) < 0);
  return hungOn(run, { ...opening, width, offsetAlongWall: (own && centreIn(own, width, wanted)) ?? wanted });
}

export const asType = (opening: Opening, type: OpeningType): Opening => ({
  ...opening,
  ...type,
  // A window's height is no use to a door.
  ...((type.kind === 'window') !== (opening.kind === 'window') && { height: undefined, sill: undefined }),
  swing: type.kind !== 'door' ? 'none' : opening.swing === 'none' ? 'left' : opening.swing,
});
