/** Holds a plan from outside to the same rules as an edit, and finds its rooms. */
import { MAX_COORDINATE, MAX_OBJECTS } from '@/config/limits.config';
import { FILE_LIMITS } from '@/config/storage.config';
import { roundMm } from '@/core/geometry/vector';
import { blankFloor } from '@/core/plan/blank';
import { limitRefusal, objectCount } from '@/core/plan/gate';
import { isPresent } from '@/core/plan/rooms/shape';
import { wholeMillimetres, withFreshRooms } from '@/core/plan/settle';
import type { Point } from '@/types/geometry';
import type { Floor, Plan } from '@/types/plan';

import { PlanFileError } from './PlanFileError';
import { checkCount, type ParsedPlan } from './planJson';

const PX_PER_MM = { min: 1e-6, max: 1e6 };
/** Far more than any field of the Editor takes. */
const MAX_TEXT_LENGTH = 10_000;

const isInRange = (length: number): boolean => Math.abs(length) <= MAX_COORDINATE;
const isNear = ({ x, y }: Point): boolean => isInRange(x) && isInRange(y);

/** Includes numbers that the gate doesn't look at, because no tool can push them out of range. */
function hasSaneNumbers({ walls, rooms, openings, furniture, measurements, notes, underlay, tracing }: Floor): boolean {
  const pxPerMm = underlay?.pxPerMm ?? 1;
  return (
    walls.every(({ start, end }) => isNear(start) && isNear(end)) &&
    rooms.every(({ polygon, holes }) =>
      [polygon, ...holes].every((ring) => ring.every((at) => isNear(at) && isInRange(at.bulge))),
    ) &&
    openings.every(({ offsetAlongWall, width }) => isInRange(offsetAlongWall) && isInRange(width)) &&
    furniture.every(
      (piece) => isNear(piece) && (!piece.legs || (isInRange(piece.legs.back) && isInRange(piece.legs.side))),
    ) &&
    measurements.every(({ a, b }) => isNear(a) && isNear(b)) &&
    notes.every(({ points }) => points.every(isNear)) &&
    (!tracing || (isNear(tracing.middle) && tracing.spanMm >= PX_PER_MM.min)) &&
    (!underlay || (isNear(underlay.offset) && pxPerMm >= PX_PER_MM.min && pxPerMm <= PX_PER_MM.max))
  );
}

function checkTexts({ name, title, subtitle, floors }: Plan): void {
  const check = (text: string): void => checkCount(text.length, MAX_TEXT_LENGTH, 'characters in one name or note');
  [name, title, subtitle].forEach(check);
  for (const floor of floors) {
    check(floor.name);
    floor.rooms.forEach((room) => check(room.name));
    floor.furniture.forEach((piece) => check(piece.label || piece.catalogKey));
    floor.notes.forEach((note) => check(note.text));
  }
}

const blankOf = ({ planId, name, order }: Floor): Floor => blankFloor(planId, name, order);

/** Names the first wall or piece that breaks a limit, so that whoever made the file can find it. */
function culpritOn(floor: Floor): string {
  const blank = blankOf(floor);
  const breaks = (part: Partial<Floor>): boolean => !!limitRefusal(blank, { ...blank, ...part }, 'metric');
  const place = ({ x, y }: Point): string => `(${x}, ${y})`;
  const wall = floor.walls.find((each) => breaks({ walls: [each] }));
  if (wall) {
    const number = floor.walls.indexOf(wall) + 1;
    return `On the floor “${floor.name}”, wall ${number} runs from ${place(wall.start)} to ${place(wall.end)} mm and is ${wall.thickness} mm thick.`;
  }
  const piece = floor.furniture.find((each) => breaks({ furniture: [each] }));
  return `See ${piece ? `“${piece.label || piece.catalogKey}” at ${place(piece)} mm on ` : ''}the floor “${floor.name}”.`;
}

function withinLimits(floor: Floor): Floor {
  if (!hasSaneNumbers(floor))
    throw new PlanFileError(`Something on the floor “${floor.name}” reaches further than ${MAX_COORDINATE / 1e6} km.`);
  if (floor.furniture.some(({ seats }) => (seats ?? 0) > FILE_LIMITS.seats)) {
    throw new PlanFileError(`A piece of furniture has more than ${FILE_LIMITS.seats} seats.`);
  }
  // Openings go round the gate: one that doesn't fit its wall is no reason to refuse a whole plan.
  const rounded = wholeMillimetres(blankOf(floor), { ...floor, openings: [] });
  const refused = limitRefusal(blankOf(floor), rounded, 'metric');
  if (refused) throw new PlanFileError(`${refused.refusal}. ${culpritOn(rounded)}`);
  const openings = floor.openings.map((opening) => ({
    ...opening,
    offsetAlongWall: roundMm(opening.offsetAlongWall),
    width: Math.max(1, roundMm(opening.width)),
  }));
  return { ...rounded, openings };
}

function withRooms(floor: Floor, assumedRoomIds: Set<string>): Floor {
  const found = withFreshRooms(blankOf(floor), floor);
  return {
    ...found,
    rooms: found.rooms.map((room) =>
      assumedRoomIds.has(room.id) && !isPresent(room) ? { ...room, kind: 'zone' } : room,
    ),
  };
}

/** Throws a PlanFileError. Finding rooms is the slow part, so every floor's limits are checked before it. */
export function admitPlan({ plan, assumedRoomIds }: ParsedPlan): Plan {
  checkTexts(plan);
  const floors = plan.floors.map(withinLimits).map((floor) => withRooms(floor, assumedRoomIds));
  checkCount(objectCount(floors), MAX_OBJECTS, 'objects, counting its rooms');
  return { ...plan, floors };
}
