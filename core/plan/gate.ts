/** The one way in for every edit, from canvas, Inspector or meter: round, check, fit openings, refresh the rooms. */
import { MAX_COORDINATE, MAX_OBJECTS, PIECE_SIZE, WALL_LENGTH, WALL_THICKNESS } from '@/config/limits.config';
import { curveLength } from '@/core/geometry/curve';
import { distance } from '@/core/geometry/vector';
import { lengthLabel } from '@/core/units/format';
import type { Point } from '@/types/geometry';
import type { Floor } from '@/types/plan';
import type { Units } from '@/types/settings';

import { changesBetween, sameValue } from './changes';
import { carryFurniture, withFurnitureInRooms, type Footprint } from './edits/carry/furniture';
import { fitOpenings } from './edits/openings/fitOpenings';
import { breachOf } from './guard/breaches';
import { keptFigures } from './measured/upkeep';
import { isWallEdit, type Proposal, type WallEdit } from './proposal';
import { isRefusal, refuse, type Refusal } from './refusal';
import { wholeMillimetres, withFreshRooms } from './settle';
import { armAt } from './walls/bodies';
import { ENDS } from './walls/junctions';

interface GateRules {
  locked: boolean;
  /** For the wording of refusals. */
  units: Units;
  footprint: Footprint;
}

export const LOCKED = refuse('Layout locked');

function rangeRefusal(
  what: string,
  values: number[],
  range: { min: number; max: number },
  units: Units,
): Refusal | null {
  if (values.every((value) => value >= range.min && value <= range.max)) return null;
  return refuse(`${what} must be between ${lengthLabel(range.min, units)} and ${lengthLabel(range.max, units)}`);
}

export const OBJECT_LISTS = ['walls', 'rooms', 'openings', 'furniture', 'measurements', 'notes'] as const;
export type ObjectList = (typeof OBJECT_LISTS)[number];

export const objectCount = (floors: readonly Record<ObjectList, unknown[]>[]): number =>
  floors.flatMap((floor) => OBJECT_LISTS.map((list) => floor[list].length)).reduce((sum, length) => sum + length, 0);

export const countRefusal = (before: readonly Floor[], after: readonly Floor[]): Refusal | null =>
  objectCount(after) > Math.max(MAX_OBJECTS, objectCount(before))
    ? refuse(`A plan holds at most ${MAX_OBJECTS} objects`)
    : null;

export function limitRefusal(before: Floor, after: Floor, units: Units): Refusal | null {
  const walls = changesBetween(before.walls, after.walls).added;
  const pieces = changesBetween(before.furniture, after.furniture).added;
  const points: Point[] = [
    ...walls.flatMap(({ start, end }) => [start, end]),
    ...pieces,
    ...changesBetween(before.rooms, after.rooms).added.flatMap(({ polygon }) => polygon),
    ...changesBetween(before.measurements, after.measurements).added.flatMap(({ a, b }) => [a, b]),
    ...changesBetween(before.notes, after.notes).added.flatMap((note) => note.points),
  ];
  if (!points.every(({ x, y }) => Math.abs(x) <= MAX_COORDINATE && Math.abs(y) <= MAX_COORDINATE)) {
    return refuse('That lies too far from the rest of the plan');
  }
  return (
    countRefusal([before], [after]) ??
    rangeRefusal(
      'Wall length',
      walls.flatMap((wall) => [distance(wall.start, wall.end), curveLength(wall)]),
      WALL_LENGTH,
      units,
    ) ??
    rangeRefusal(
      'Wall thickness',
      walls.flatMap((wall) => (wall.isSolid ? [] : ENDS.map((end) => 2 * armAt(wall, end).half))),
      WALL_THICKNESS,
      units,
    ) ??
    rangeRefusal(
      'Opening width',
      changesBetween(before.openings, after.openings).added.map(({ width }) => width),
      WALL_LENGTH,
      units,
    ) ??
    rangeRefusal(
      'Furniture size',
      pieces.flatMap(({ width, depth, height }) => [width, depth, height]),
      PIECE_SIZE,
      units,
    )
  );
}

/** Whether two versions of a floor differ in anything that Lock protects. */
export const layoutDiffers = (a: Floor, b: Floor): boolean =>
  a.walls !== b.walls ||
  a.rooms !== b.rooms ||
  a.openings !== b.openings ||
  a.furniture !== b.furniture ||
  a.measured !== b.measured ||
  a.underlay !== b.underlay;

/** The floor that a proposed edit leads to. It is `before` itself where the edit changes nothing. */
export function passGate(before: Floor, proposal: Proposal, { locked, units, footprint }: GateRules): Floor | Refusal {
  if (isRefusal(proposal)) return locked ? LOCKED : proposal;
  const { floor, motions, laid }: Omit<WallEdit, 'own'> = isWallEdit(proposal)
    ? proposal
    : { floor: proposal, motions: [] };
  const furniture = motions.reduce((pieces, motion) => carryFurniture(motion, pieces, footprint), floor.furniture);
  const proposed = wholeMillimetres(before, { ...floor, furniture });
  if (!layoutDiffers(before, proposed) && sameValue(before, proposed)) return before;
  if (locked && layoutDiffers(before, proposed)) return LOCKED;
  const fitted = limitRefusal(before, proposed, units) ?? fitOpenings(before, proposed);
  if (isRefusal(fitted)) return fitted;
  const after = keptFigures(laid ? { ...before, rooms: laid.rooms } : before, withFreshRooms(before, fitted));
  if (!isWallEdit(proposal)) return after;
  const furnished = withFurnitureInRooms(before, after, footprint);
  return breachOf(before, proposal, furnished) ?? furnished;
}
