/** Compares a floor before and after an edit: what may not happen is refused, and what else changed is told. */
import { boxAround, boxesTouch, boxHasPoint, joinAll, joinBoxes } from '@/core/geometry/box';
import { overlapArea } from '@/core/geometry/clip';
import { curveLength, curveMiddle, distanceTo } from '@/core/geometry/curve';
import { meetCurves } from '@/core/geometry/meet';
import { distance, dot, sub } from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';
import type { Floor, Measured, Opening, Room, Wall } from '@/types/plan';

import { changesBetween } from './changes';
import { noPlaceFor } from './edits/openings/fitOpenings';
import { presentDistanceOf } from './edits/openings/measuredPlace';
import { clearancesOf } from './edits/openings/placeOpening';
import { placeOf } from './edits/walls/rejoin';
import { HOLDS_MM, isOverruled, presentFigure } from './measured/figures';
import { isWallEdit, type WallEdit } from './proposal';
import { refuse, WALLS_IN_THE_WAY, type Refusal } from './refusal';
import { reachOf } from './rooms/findRooms';
import {
  enclosedRoomAt,
  isPresent,
  outlineArea,
  perimeterOf,
  rectangleSides,
  regionOf,
  roomBox,
  roomsNear,
} from './rooms/shape';
import { SIDES, wallsById, wallsNear } from './walls/bodies';
import {
  crossingsOf,
  ENDS,
  isAlongside,
  restsOn,
  roomBeside,
  TOUCH_MM,
  wallsAround,
  type End,
} from './walls/junctions';
import { carriesOn, isLoose } from './walls/network';
import { openingsByWall } from './walls/openingShape';

/** Less than this doesn't show in the figures. */
const SAME_AREA_MM2 = 5000;
/** Joints that are tidied as walls move can add or take this much. More means that a wall has run into the room. */
const AS_MEANT_MM2 = 40_000;

const enclosedAmong = (rooms: readonly Room[]): Room[] => rooms.filter(({ kind }) => kind === 'enclosed');

const byId = <Item extends { id: string }>(items: readonly Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));

function roomsAt(floor: Floor, opening: Opening): string[] {
  const wall = wallsById(floor.walls).get(opening.wallId);
  return wall ? SIDES.flatMap((side) => roomBeside(floor, wall, opening.offsetAlongWall, side)?.id ?? []) : [];
}

/** The openings that a change of walls or rooms may have touched, as they were and are. */
function openingsAffected(before: Floor, after: Floor): [Opening, Opening][] {
  if (before.walls === after.walls || !before.openings.length) return [];
  const reach = reachOf(changesBetween(before.walls, after.walls).removed, before.walls);
  const added = reachOf(changesBetween(before.walls, after.walls).added, after.walls);
  const now = byId(after.openings);
  return wallsNear(before.walls, joinBoxes(reach, added))
    .flatMap(({ id }) => openingsByWall(before.openings).get(id) ?? [])
    .flatMap((was) => [now.get(was.id) ?? []].flat().map((opening): [Opening, Opening] => [was, opening]));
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
  const isFree = (wall: Wall, end: End): boolean =>
    !wall.isSolid &&
    !wallsNear(walls, boxAround(wall[end], wall.thickness)).some(
      (other) =>
        other !== wall &&
        (restsOn(wall, end, other) || distanceTo(other, wall[end]) <= (wall.thickness + other.thickness) / 2),
    );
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

/** Why an edit that moves walls can't be made: it would open, divide or cut into a room, or put something in another. */
export function breachOf(before: Floor, { floor: meant, motions }: WallEdit, after: Floor): Refusal | null {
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

  if (
    motions.some(
      ({ outlines, reshaping }) => outlines.size && [...reshaping.bodies.keys()].some((each) => !isLoose(each)),
    ) &&
    leavesStub(before, after)
  )
    return refuse('That would leave the end of a wall hanging free');

  for (const [was, opening] of openingsAffected(before, after)) {
    const rooms = roomsAt(after, opening);
    if (!roomsAt(before, was).every((id) => rooms.includes(id))) return noPlaceFor(opening);
  }
  const reach = joinAll(motions.map((motion) => motion.reach));
  const pieces = byId(after.furniture);
  for (const piece of before.furniture.filter((each) => boxHasPoint(reach, each))) {
    const [room, moved] = [enclosedRoomAt(before, piece), pieces.get(piece.id)];
    if (room && moved && enclosedRoomAt(after, moved)?.id !== room.id)
      return refuse(`That leaves no room for the furniture in ${room.name}`);
  }
  const hasLostNewest =
    meant.measured.length > after.measured.length && !after.measured.some(({ mm }) => mm === meant.measured.at(-1)?.mm);
  return hasLostNewest && !before.measured.some(({ mm }) => mm === meant.measured.at(-1)?.mm) ? WALLS_IN_THE_WAY : null;
}

/** What an edit did besides what was asked. */
export interface Consequences {
  /** Figures that held before, or stood at another length, and don't hold now. */
  overruled: Measured[];
  /** Figures whose faces are gone, as they were. */
  dropped: Measured[];
  resized: { was: Room; now: Room }[];
  /** Rooms that are no longer closed. */
  opened: Room[];
  /** Spaces that moved walls have closed. */
  enclosed: Room[];
  slid: { opening: Opening; mm: number }[];
  thickened: { wall: Wall; was: number }[];
}

function keepsSize(was: Room, now: Room): boolean {
  const sizes = [was, now].map((room) => {
    const sides = rectangleSides(room);
    return sides
      ? [sides.width, sides.depth].map(curveLength).sort((a, b) => a - b)
      : [perimeterOf(room) / room.polygon.length];
  });
  const isAlike =
    sizes[0].length !== sizes[1].length ||
    was.polygon.length !== now.polygon.length ||
    sizes[0].every((mm, i) => Math.abs(mm - sizes[1][i]) <= HOLDS_MM);
  return isAlike && Math.abs(outlineArea(was) - outlineArea(now)) <= SAME_AREA_MM2 + perimeterOf(was) / 2;
}

/** How far an opening is from its place: from where it was, and from both corners of its room. */
function slideOf(before: Floor, was: Opening, after: Floor, now: Opening): number {
  const [from, to] = [wallsById(before.walls).get(was.wallId), wallsById(after.walls).get(now.wallId)];
  if (!from || !to || from.bulge || to.bulge) return 0;
  const [first, second] = [placeOf(from, was), placeOf(to, now)];
  const run = Math.abs(dot(sub(second.centre, first.centre), first.heading));
  if (run <= HOLDS_MM || !carriesOn(first.heading, second.heading)) return 0;
  const [then, since] = [clearancesOf(before, from, was), clearancesOf(after, to, now)].map((pair) =>
    pair.map(({ length }) => length),
  );
  if (dot(first.heading, second.heading) < 0) since.reverse();
  const off = Math.min(...then.map((length, i) => Math.abs(length - since[i])));
  const isBack = now.measured !== undefined && presentDistanceOf(after, now) === now.measured.mm;
  return off <= HOLDS_MM || isBack ? 0 : Math.min(run, Math.max(off, run));
}

/** The partitions that took up tape error. */
function thickenedBy({ motions }: WallEdit): Consequences['thickened'] {
  return motions.flatMap(({ reshaping }) =>
    [...reshaping.bodies].flatMap(([{ body }, wall]) =>
      !wall.isMeasured &&
      !wall.taper &&
      !body.taper &&
      !wall.isSolid &&
      Math.abs(wall.thickness - body.thickness) > HOLDS_MM
        ? { wall, was: body.thickness }
        : [],
    ),
  );
}

/** `own` are the rooms that the user meant to change. */
export function consequencesOf(
  before: Floor,
  proposal: Floor | WallEdit,
  after: Floor,
  own: readonly string[],
): Consequences {
  const edit = isWallEdit(proposal) ? proposal : null;
  const { added, removed } = changesBetween(before.rooms, after.rooms);
  const [old, now] = [byId(removed), byId(added)];
  const pairs = removed.flatMap((was) => [now.get(was.id) ?? []].flat().map((room) => ({ was, now: room })));
  const isClosed = ({ was, now: room }: (typeof pairs)[number]): boolean => isPresent(was) && room.kind === was.kind;

  // Drawing a wall across a room divides it, and deleting one joins two. Both are what was asked.
  const changedWhole = enclosedAmong([
    ...added.filter(({ id }) => old.get(id)?.kind !== 'enclosed'),
    ...removed.filter(({ id }) => now.get(id)?.kind !== 'enclosed'),
  ]);
  const isRedrawn = ({ was, now: room }: (typeof pairs)[number]): boolean =>
    !edit &&
    changedWhole.some((other) =>
      [was, room].some(
        (each) =>
          boxesTouch(roomBox(each), roomBox(other)) &&
          overlapArea(regionOf(each), regionOf(other)) > outlineArea(other) / 2,
      ),
    );

  const state = (floor: Floor, figure: Measured): string =>
    `${figure.kind} ${figure.mm} ${presentFigure(floor, figure)}`;
  const figures = changesBetween(before.measured, after.measured);
  const isCurveChanged = ({ kind }: Measured): boolean =>
    before.walls !== after.walls && (kind === 'rise' || kind === 'arc');
  const lostBefore = new Set(
    [...figures.removed, ...before.measured.filter(isCurveChanged)]
      .filter((each) => isOverruled(before, each))
      .map((each) => state(before, each)),
  );
  const isKept = (figure: Measured): boolean =>
    after.measured.some(
      ({ mm, a, b }) => mm === figure.mm && distance(a, figure.a) + distance(b, figure.b) <= 4 * TOUCH_MM,
    );
  return {
    overruled: [...new Set([...figures.added, ...after.measured.filter(isCurveChanged)])].filter(
      (each) => isOverruled(after, each) && !lostBefore.has(state(after, each)),
    ),
    dropped:
      edit && edit.floor.measured.length > after.measured.length
        ? edit.floor.measured.filter((each) => !each.onZone && !isKept(each))
        : [],
    resized: pairs.filter(
      (pair) => isClosed(pair) && !own.includes(pair.was.id) && !keepsSize(pair.was, pair.now) && !isRedrawn(pair),
    ),
    opened: pairs
      .filter(({ was, now: room }) => was.kind === 'enclosed' && room.kind === 'open')
      .map(({ now: room }) => room),
    enclosed: edit ? enclosedAmong(added).filter(({ id }) => !old.has(id) && !own.includes(id)) : [],
    slid: openingsAffected(before, after)
      .map(([was, opening]) => ({ opening, mm: slideOf(before, was, after, opening) }))
      .filter(({ mm }) => mm > 0),
    thickened: edit ? thickenedBy(edit) : [],
  };
}
