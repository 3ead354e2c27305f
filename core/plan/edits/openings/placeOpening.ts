/** Places and sizes doors, windows, plain openings and stairs. */
import { curveLength, distanceTo, locate, partOf, pointAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { clamp, roundMm } from '@/core/geometry/vector';
import { updateById } from '@/core/plan/changes';
import { newId } from '@/core/plan/ids';
import { refuse, type Refusal } from '@/core/plan/refusal';
import { facesOf, sideNear } from '@/core/plan/walls/faces';
import { roomBeside, TOUCH_MM } from '@/core/plan/walls/junctions';
import { jambsOf, sideSign } from '@/core/plan/walls/openingShape';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Opening, Wall } from '@/types/plan';
import type { Units } from '@/types/settings';

import { apart, centreIn, gapsFor, misfitOf, OPENING_NAMES } from './fitOpenings';

export type OpeningType = Pick<Opening, 'kind' | 'leaf'>;

const USUAL_WIDTHS = {
  metric: { single: 900, double: 1500, sliding: 1600, window: 1200, stairs: 900, other: 900 },
  imperial: { single: 914, double: 1524, sliding: 1829, window: 1219, stairs: 914, other: 914 },
} as const;

export const withOpening = (floor: Floor, opening: Opening): Floor => ({
  ...floor,
  openings: updateById(floor.openings, [opening.id], () => opening),
});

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

/** A new opening at a tap. It opens to the tapped side, or into the room where only one side has a room. */
export function newOpening(floor: Floor, wall: Wall, at: Point, type: OpeningType, units: Units): Opening | Refusal {
  const { along, left } = locate(wall, at);
  const [hasLeft, hasRight] = [1, -1].map((side) => roomBeside(floor, wall, along, side) !== null);
  const opening: Opening = {
    ...type,
    id: newId(),
    wallId: wall.id,
    offsetAlongWall: clamp(along, 0, curveLength(wall)),
    width: USUAL_WIDTHS[units][type.kind === 'door' ? type.leaf : type.kind],
    swing: 'none',
    side: (hasLeft === hasRight ? left > 0 : hasLeft) ? 'left' : 'right',
  };
  const placed = settled(floor, wall, opening, 2 * wall.thickness);
  if (!placed) return refuse(`The ${OPENING_NAMES[type.kind]} doesn’t fit there. Choose a longer stretch of wall`);
  if (type.kind !== 'door') return placed;
  // A door hinged by the nearer corner opens against the wall.
  const [before, after] = clearancesOf(floor, wall, placed);
  return { ...placed, swing: before.length <= after.length ? 'left' : 'right' };
}

interface Clearance {
  /** Along the face, between a jamb and the corner beyond it. */
  stretch: Curve;
  length: number;
}

/** The clear distances from the jambs to the corners, towards the wall's start and its end, on the room's side. */
export function clearancesOf(floor: Floor, wall: Wall, opening: Opening): [Clearance, Clearance] {
  const centre = opening.offsetAlongWall;
  const facing = sideSign(opening);
  const side = !roomBeside(floor, wall, centre, facing) && roomBeside(floor, wall, centre, -facing) ? -facing : facing;
  const left = (side * wall.thickness) / 2;
  const middle = pointAlong(wall, centre, left);
  const face =
    sideNear(floor, middle, TOUCH_MM) ??
    lowest(facesOf(floor, wall), (candidate) => distanceTo(candidate, middle), TOUCH_MM) ??
    partOf(wall, 0, curveLength(wall), left);
  const [first, second] = jambsOf(opening).map((along) => locate(face, pointAlong(wall, along, left)).along);
  const stretches: [number, number][] =
    first < second
      ? [
          [0, first],
          [second, curveLength(face)],
        ]
      : [
          [first, curveLength(face)],
          [0, second],
        ];
  // Each place is rounded, so that the two distances and an odd width add up to the face.
  const [before, after] = stretches.map(([from, to]) => ({
    stretch: partOf(face, from, to),
    length: roundMm(to) - roundMm(from),
  }));
  return [before, after];
}

/** Slides an opening to a clear distance from one corner: 0 is towards the wall's start, 1 towards its end. */
export function atClearance(floor: Floor, wall: Wall, opening: Opening, corner: number, length: number): Opening {
  let moved = opening;
  // On an arc the face and the centre line differ in length, so one step is not quite enough.
  for (let step = 0; step < 6; step++) {
    const miss = roundMm(length) - clearancesOf(floor, wall, moved)[corner].length;
    const offsetAlongWall = moved.offsetAlongWall + (corner ? -miss : miss);
    if (!miss) break;
    moved = { ...moved, offsetAlongWall };
    if (!wall.bulge || misfitOf(floor, wall, moved)) break;
  }
  return moved;
}

/** The jamb nearer a corner stays, since that is the distance that people measure. A centred opening stays centred. */
export function atWidth(floor: Floor, wall: Wall, opening: Opening, width: number): Opening {
  const [before, after] = clearancesOf(floor, wall, opening);
  const lean = Math.abs(before.length - after.length) <= 1 ? 0 : Math.sign(after.length - before.length);
  const widened = {
    ...opening,
    width,
    offsetAlongWall: roundMm(opening.offsetAlongWall + (lean * (width - opening.width)) / 2),
  };
  const held = lean
    ? atClearance(floor, wall, widened, lean > 0 ? 0 : 1, Math.min(before.length, after.length))
    : widened;
  const own = gapsFor(floor, wall, opening).find((gap) => apart(gap, jambsOf(opening)) < 0);
  return { ...held, offsetAlongWall: (own && centreIn(own, width, held.offsetAlongWall)) ?? held.offsetAlongWall };
}

export const asType = (opening: Opening, type: OpeningType): Opening => ({
  ...opening,
  ...type,
  // A window's height is no use to a door.
  ...((type.kind === 'window') !== (opening.kind === 'window') && { height: undefined, sill: undefined }),
  swing: type.kind !== 'door' ? 'none' : opening.swing === 'none' ? 'left' : opening.swing,
});
