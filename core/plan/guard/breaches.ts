/** What an edit that moves walls may never do, found by comparing the floor before and after. */
import { TAPE_ERROR_MM } from '@/config/limits.config';
import { boxAround, boxCorners } from '@/core/geometry/box';
import { overlapArea } from '@/core/geometry/clip';
import { curveMiddle, locate } from '@/core/geometry/curve';
import { meetCurves } from '@/core/geometry/meet';
import { changesBetween } from '@/core/plan/changes';
import { strandedPieces } from '@/core/plan/edits/carry/furniture';
import { noPlaceFor } from '@/core/plan/edits/openings/fitOpenings';
import type { WallEdit } from '@/core/plan/proposal';
import { refuse, WALLS_IN_THE_WAY, type Refusal } from '@/core/plan/refusal';
import { gainedSpaces } from '@/core/plan/rooms/findRooms';
import { outlineArea, perimeterOf, regionOf, roomBox, roomsNear } from '@/core/plan/rooms/shape';
import type { Space } from '@/core/plan/rooms/spaces';
import { SIDES, wallBody, wallsById, wallsNear } from '@/core/plan/walls/bodies';
import {
  crossingsOf,
  ENDS,
  hostsOf,
  isAlongside,
  roomBeside,
  standsBeside,
  TOUCH_MM,
  wallsAround,
  type End,
} from '@/core/plan/walls/junctions';
import { isLoose } from '@/core/plan/walls/network';
import type { Point } from '@/types/geometry';
import type { Floor, Opening, Wall } from '@/types/plan';

import { byId, enclosedAmong, openingsAffected } from './compared';

/** Joints that are tidied as walls move can add or take this much. More means that a wall has run into the room. */
const AS_MEANT_MM2 = 40_000;

function roomsAt(floor: Floor, opening: Opening): string[] {
  const wall = wallsById(floor.walls).get(opening.wallId);
  return wall ? SIDES.flatMap((side) => roomBeside(floor, wall, opening.offsetAlongWall, side)?.id ?? []) : [];
}

/** The changed walls that pass right through another, once for each time. */
const crossersAmong = (changed: readonly Wall[], walls: readonly Wall[]): Wall[] =>
  changed.flatMap((wall) =>
    wallsAround(walls, wall).flatMap((other) => {
      const runsPast = (each: Wall, point: Point): boolean =>
        isAlongside(each, point, -wall.thickness - other.thickness);
      const points =
        wall.bulge && other.bulge
          ? [meetCurves(wall, 0, other, 0, curveMiddle(wall)) ?? []].flat()
          : crossingsOf(wall, other);
      return points.filter((point) => runsPast(wall, point) && runsPast(other, point)).map(() => wall);
    }),
  );

/** A wall that passes through another, where more do than before. A curved one comes first. */
function crossesAnew(before: Floor, after: Floor): Wall | undefined {
  const { added, removed } = changesBetween(before.walls, after.walls);
  const now = crossersAmong(added, after.walls);
  const was = now.length ? crossersAmong(removed, before.walls) : [];
  const curved = (walls: Wall[]): Wall[] => walls.filter(({ bulge }) => bulge);
  if (curved(now).length > curved(was).length) return curved(now)[0];
  return now.length > was.length ? now.find(({ bulge }) => !bulge) : undefined;
}

/** How many ends stand out in the open, among some walls and those that touch them. */
function freeEndsNear(walls: readonly Wall[], ids: ReadonlySet<string>): number {
  const reaches = (wall: Wall, end: End, other: Wall): boolean =>
    overlapArea([boxCorners(boxAround(wall[end], wall.thickness / 2 + TOUCH_MM))], [wallBody(other)]) > 0;
  const isFree = (wall: Wall, end: End): boolean =>
    !wall.isSolid &&
    !hostsOf(walls, wall, end).length &&
    !wallsAround(walls, wall).some((other) => reaches(wall, end, other));
  return [...ids]
    .flatMap((id) => wallsById(walls).get(id) ?? [])
    .reduce((count, wall) => count + ENDS.filter((end) => isFree(wall, end)).length, 0);
}

function leavesStub(before: Floor, after: Floor): boolean {
  const { added, removed } = changesBetween(before.walls, after.walls);
  const ids = new Set(
    [...added, ...removed, ...removed.flatMap((wall) => wallsAround(before.walls, wall))].map(({ id }) => id),
  );
  const now = freeEndsNear(after.walls, ids);
  return now > 0 && now > freeEndsNear(before.walls, ids);
}

function leavesTwin(before: Floor, after: Floor): boolean {
  const { added, removed } = changesBetween(before.walls, after.walls);
  const liesIn = (wall: Wall, other: Wall): boolean =>
    standsBeside(wall, other) &&
    Math.abs(locate(wall, curveMiddle(other)).left) < (wall.thickness + other.thickness) / 2 - TOUCH_MM;
  const pairs = (changed: Wall[], walls: Wall[]): number =>
    changed.flatMap((wall) =>
      wallsAround(walls, wall).filter(
        (other) => liesIn(wall, other) && (wall.id < other.id || !changed.includes(other)),
      ),
    ).length;
  const now = pairs(added, after.walls);
  return now > 0 && now > pairs(removed, before.walls);
}

/** A crack between walls, too narrow for a shaft. The triangle behind a cut corner is meant, however small. */
const isSliver = ({ walls }: Floor, space: Space): boolean =>
  outlineArea(space) > TAPE_ERROR_MM ** 2 &&
  2 * outlineArea(space) < TAPE_ERROR_MM * perimeterOf(space) &&
  !(space.polygon.length === 3 && wallsNear(walls, roomBox(space)).some(({ feature }) => feature === 'cut'));

/** Why an edit that moves walls can't be made: it would open, divide or cut into a room, or put something in another. */
export function breachOf(
  before: Floor,
  { floor: meant, motions, laid = before }: WallEdit,
  after: Floor,
): Refusal | null {
  const { added, removed } = changesBetween(meant.rooms, after.rooms);
  const now = byId(enclosedAmong(added));
  const throughWall = crossesAnew(before, after);
  if (throughWall?.bulge) return refuse('That curve would run through another wall');
  for (const was of enclosedAmong(removed)) {
    const room = now.get(was.id);
    if (!room) return refuse(`That would leave ${was.name} open`);
    now.delete(was.id);
    const slack = AS_MEANT_MM2 + perimeterOf(was);
    if (throughWall && Math.abs(outlineArea(room) - outlineArea(was)) > slack)
      return refuse(`That would run a wall into ${was.name}`);
  }
  for (const fresh of now.values()) {
    const divided = enclosedAmong(roomsNear(meant.rooms, roomBox(fresh))).find(
      (room) => overlapArea(regionOf(room), regionOf(fresh)) > outlineArea(fresh) / 2,
    );
    if (divided) return refuse(`That would divide ${divided.name}`);
  }

  const movesOnlyLooseWalls =
    motions.length &&
    motions.every(({ outlines, reshaping }) => !outlines.size || [...reshaping.bodies.keys()].every(isLoose));
  if (!movesOnlyLooseWalls && leavesStub(laid, after)) return refuse('That would leave the end of a wall hanging free');

  if (gainedSpaces(before, after, isSliver)) return refuse('That would leave a crack between two walls');
  if (leavesTwin(before, after)) return refuse('That would lay one wall on another');

  for (const [was, opening] of openingsAffected(laid, after)) {
    const rooms = roomsAt(after, opening);
    if (!roomsAt(laid, was).every((id) => rooms.includes(id))) return noPlaceFor(opening);
  }
  const stranded = strandedPieces(before, after).at(0);
  if (stranded) return refuse(`That leaves no room for the furniture in ${stranded.room.name}`);
  const hasLostNewest =
    meant.measured.length > after.measured.length && !after.measured.some(({ mm }) => mm === meant.measured.at(-1)?.mm);
  return hasLostNewest && !before.measured.some(({ mm }) => mm === meant.measured.at(-1)?.mm) ? WALLS_IN_THE_WAY : null;
}
