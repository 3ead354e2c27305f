/** What an edit changed besides what was asked, found by comparing the floor before and after. */
import { boxesTouch } from '@/core/geometry/box';
import { overlapArea } from '@/core/geometry/clip';
import { curveLength } from '@/core/geometry/curve';
import { distance, dot, sub } from '@/core/geometry/vector';
import { changesBetween } from '@/core/plan/changes';
import { placeOf } from '@/core/plan/edits/openings/hanging';
import { presentDistanceOf } from '@/core/plan/edits/openings/measuredPlace';
import { clearancesOf } from '@/core/plan/edits/openings/placeOpening';
import { HOLDS_MM, isOverruled, presentFigure } from '@/core/plan/measured/figures';
import { floorOf, isWallEdit, type WallEdit } from '@/core/plan/proposal';
import { isPresent, outlineArea, perimeterOf, rectangleSides, regionOf, roomBox } from '@/core/plan/rooms/shape';
import { wallsById } from '@/core/plan/walls/bodies';
import { TOUCH_MM } from '@/core/plan/walls/junctions';
import { carriesOn } from '@/core/plan/walls/network';
import type { Floor, Measured, Opening, Room, Wall } from '@/types/plan';

import { byId, enclosedAmong, openingsAffected } from './compared';

/** Less than this doesn't show in the figures. */
const SAME_AREA_MM2 = 5000;

/** What an edit did besides what was asked. */
interface Consequences {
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
  const asked = floorOf(proposal).measured;
  // Whoever deletes a wall, or divides a room, expects its figures to go.
  const isRemoving = !edit && (changedWhole.length > 0 || after.walls.length < before.walls.length);
  return {
    overruled: [...new Set([...figures.added, ...after.measured.filter(isCurveChanged)])].filter(
      (each) => isOverruled(after, each) && !lostBefore.has(state(after, each)),
    ),
    dropped:
      !isRemoving && asked.length > after.measured.length ? asked.filter((each) => !each.onZone && !isKept(each)) : [],
    resized: pairs.filter(
      (pair) => isClosed(pair) && !own.includes(pair.was.id) && !keepsSize(pair.was, pair.now) && !isRedrawn(pair),
    ),
    opened: pairs
      .filter(({ was, now: room }) => was.kind === 'enclosed' && room.kind === 'open')
      .map(({ now: room }) => room),
    enclosed: edit
      ? enclosedAmong(added).filter(({ id }) => old.get(id)?.kind !== 'enclosed' && !own.includes(id))
      : [],
    slid: openingsAffected(edit?.laid ?? before, after)
      .map(([was, opening]) => ({ opening, mm: slideOf(edit?.laid ?? before, was, after, opening) }))
      .filter(({ mm }) => mm > 0),
    thickened: edit ? thickenedBy(edit) : [],
  };
}
