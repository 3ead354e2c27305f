/** Where openings may lie on a wall, and how they slide when the wall or its neighbours change. */
import { OPENING_END_MARGIN } from '@/config/limits.config';
import { boxAround } from '@/core/geometry/box';
import { intersect } from '@/core/geometry/clip';
import { curveLength, locate, pointAlong } from '@/core/geometry/curve';
import { memoByPair } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import { clamp, roundMm } from '@/core/geometry/vector';
import { changesBetween, updateById } from '@/core/plan/changes';
import { isRefusal, refuse, type Refusal } from '@/core/plan/refusal';
import { wallBand, wallBody, wallsById, wallsNear } from '@/core/plan/walls/bodies';
import { inLineAt, isWithin, TOUCH_MM, wallsAround } from '@/core/plan/walls/junctions';
import { jambsOf, openingsByWall } from '@/core/plan/walls/openingShape';
import type { Floor, Opening, Wall } from '@/types/plan';

import { rehang } from './hanging';
import { centreAt, measuringTape } from './measuredPlace';

/** Two distances along a wall. */
export type Gap = [number, number];

/** An odd width puts the jambs on half millimetres. */
const SLACK_MM = 0.75;

export const OPENING_NAMES: Record<Opening['kind'], string> = {
  door: 'door',
  window: 'window',
  stairs: 'staircase',
  other: 'opening',
};

export const gapsLess = (gaps: Gap[], taken: Gap[]): Gap[] =>
  taken.reduce(
    (left, [from, to]) =>
      left
        .flatMap(([a, b]): Gap[] => [
          [a, Math.min(b, from)],
          [Math.max(a, to), b],
        ])
        .filter(([a, b]) => b > a),
    gaps,
  );

/** The stretches of a wall that are clear of its ends and of every adjoining wall's body. */
const clearGaps = memoByPair((walls: readonly Wall[], wall: Wall): Gap[] => {
  const length = curveLength(wall);
  const own = [wallBand(wall, 0, length, TOUCH_MM)];
  const taken = wallsAround(walls, wall)
    .flatMap((other) => intersect(own, [wallBody(other)]))
    .map((ring): Gap => {
      const alongs = ring.map((point) => locate(wall, point).along);
      return [Math.min(...alongs), Math.max(...alongs)];
    });
  return gapsLess([[OPENING_END_MARGIN, length - OPENING_END_MARGIN]], taken);
});

const othersOn = (floor: Floor, { id, wallId }: Opening): Opening[] =>
  (openingsByWall(floor.openings).get(wallId) ?? []).filter((other) => other.id !== id);

/** The stretches that are free for one opening. */
export const gapsFor = (floor: Floor, wall: Wall, opening: Opening): Gap[] =>
  gapsLess(clearGaps(floor.walls, wall), othersOn(floor, opening).map(jambsOf));

const holds = ([from, to]: Gap, [first, second]: Gap): boolean => first >= from - SLACK_MM && second <= to + SLACK_MM;

/** How far two stretches lie apart; negative where they overlap. */
export const apart = ([a, b]: Gap, [from, to]: Gap): number => Math.max(a, from) - Math.min(b, to);

/** The whole-millimetre centre nearest to `wanted` that keeps a width inside a gap; null where it is too wide. */
export function centreIn([from, to]: Gap, width: number, wanted: number): number | null {
  const [first, last] = [Math.ceil(from + width / 2 - SLACK_MM / 1.4), Math.floor(to - width / 2 + SLACK_MM / 1.4)];
  return first <= last ? clamp(Math.round(wanted), first, last) : null;
}

/** Why an opening can't be where it is; null where it fits. */
export function misfitOf(floor: Floor, wall: Wall, opening: Opening): Refusal | null {
  const jambs = jambsOf(opening);
  const subject = `The ${OPENING_NAMES[opening.kind]} doesn’t fit`;
  if (!holds([OPENING_END_MARGIN, curveLength(wall) - OPENING_END_MARGIN], jambs)) {
    return refuse(`${subject}: it needs ${OPENING_END_MARGIN} mm of wall at each end`);
  }
  if (!clearGaps(floor.walls, wall).some((gap) => holds(gap, jambs)))
    return refuse(`${subject}: another wall is in the way`);
  const other = othersOn(floor, opening).find((neighbour) => apart(jambsOf(neighbour), jambs) < -2 * SLACK_MM);
  return other ? refuse(`${subject}: it would overlap the ${OPENING_NAMES[other.kind]} beside it`) : null;
}

/** New centres for a wall's openings, in their order and as near as can be; or the opening that has no place. */
function slide(gaps: Gap[], openings: Opening[]): Map<Opening, number> | Opening {
  const filled = new Map<Gap, Opening[]>(gaps.map((gap) => [gap, []]));
  const room = (gap: Gap): number =>
    gap[1] - gap[0] - (filled.get(gap) ?? []).reduce((sum, { width }) => sum + width, 0);
  for (const opening of openings) {
    const distanceOf = (gap: Gap): number => apart(gap, [opening.offsetAlongWall, opening.offsetAlongWall]);
    const nearest = Math.min(...gaps.map(distanceOf));
    // It never jumps past a wall into another room, but a wall across its middle leaves it either side.
    const reach = nearest > 0 ? Math.max(nearest, opening.width / 2) : 0;
    const gap = lowest(
      gaps.filter((choice) => room(choice) >= opening.width - SLACK_MM),
      distanceOf,
      reach,
    );
    if (!gap) return opening;
    filled.get(gap)?.push(opening);
  }
  const centres = new Map<Opening, number>();
  for (const [[from, to], members] of filled) {
    let [edge, after] = [from, members.reduce((sum, { width }) => sum + width, 0)];
    for (const opening of members) {
      after -= opening.width;
      const centre = centreIn([edge, to - after], opening.width, opening.offsetAlongWall);
      if (centre === null) return opening;
      centres.set(opening, centre);
      edge = centre + opening.width / 2;
    }
  }
  return centres;
}

export const noPlaceFor = ({ kind }: Opening): Refusal =>
  refuse(`That leaves no room for the ${OPENING_NAMES[kind]}. Move it or make it narrower first`);

/** A measured opening at its measured place, on whichever wall in line holds it. Null where it is there, or can't be. */
function returned(floor: Floor, wall: Wall, opening: Opening): Opening | null {
  if (!opening.measured) return null;
  const { from, mm } = opening.measured;
  const offsetAlongWall = centreAt(measuringTape(floor.walls, wall, opening, from), opening.width, mm);
  if (offsetAlongWall === opening.offsetAlongWall) return null;
  const centre = pointAlong(wall, offsetAlongWall);
  for (const host of wallsNear(floor.walls, boxAround(centre, 0))) {
    if (host !== wall && !(isWithin(host, centre) && inLineAt(host, wall, centre))) continue;
    const moved = rehang({ ...opening, offsetAlongWall }, wall, host);
    const placed = { ...moved, offsetAlongWall: roundMm(moved.offsetAlongWall) };
    if (!misfitOf(floor, host, placed)) return placed;
  }
  return null;
}

/** Puts the measured openings near a change at their measured places, where those are free. */
function atMeasuredPlaces(before: Floor, after: Floor): Floor {
  if (!after.openings.some(({ measured }) => measured)) return after;
  const walls = changesBetween(before.walls, after.walls);
  const openings = changesBetween(before.openings, after.openings);
  const touched = new Set([
    ...[...walls.added, ...walls.removed]
      .flatMap((wall) => [wall, ...wallsAround(after.walls, wall)])
      .map(({ id }) => id),
    ...[...openings.added, ...openings.removed].map(({ wallId }) => wallId),
  ]);
  let floor = after;
  // One may stand in another's place, so those that stay are tried again for as long as any moves.
  for (
    let waiting = after.openings.filter(({ wallId }) => touched.has(wallId)), count = Infinity;
    waiting.length < count;
  ) {
    count = waiting.length;
    waiting = waiting.filter((opening) => {
      const wall = wallsById(floor.walls).get(opening.wallId);
      const placed = wall && returned(floor, wall, opening);
      if (placed) floor = { ...floor, openings: updateById(floor.openings, [opening.id], () => placed) };
      return !placed;
    });
  }
  return floor;
}

function withoutMisfits(before: Floor, after: Floor): Floor | Refusal {
  const walls = changesBetween(before.walls, after.walls);
  const openings = changesBetween(before.openings, after.openings);
  const byWall = openingsByWall(after.openings);
  const earlier = new Map(openings.removed.map((opening) => [opening.id, opening]));
  // A file may bring in an opening that never fitted. It is left alone, and blocks nothing.
  const neverFitted = (opening: Opening): boolean => {
    const was = earlier.get(opening.id) ?? opening;
    const wall = wallsById(before.walls).get(was.wallId);
    return (
      !!wall && (earlier.has(opening.id) || !openings.added.includes(opening)) && misfitOf(before, wall, was) !== null
    );
  };

  if (before.walls === after.walls) {
    for (const opening of openings.added) {
      const [was, wall] = [earlier.get(opening.id), wallsById(after.walls).get(opening.wallId)];
      const isInPlace = was?.wallId === opening.wallId && holds(jambsOf(was), jambsOf(opening));
      const misfit = wall ? !isInPlace && misfitOf(after, wall, opening) : noPlaceFor(opening);
      if (misfit) return misfit;
    }
    return after;
  }

  const remaining = new Set(walls.added.map(({ id }) => id));
  const [orphan] = walls.removed.flatMap(({ id }) => (remaining.has(id) ? [] : (byWall.get(id) ?? [])));
  if (orphan) return noPlaceFor(orphan);
  const centres = new Map<Opening, number>();
  for (const wall of new Set(walls.added.flatMap((changed) => [changed, ...wallsAround(after.walls, changed)]))) {
    const all = byWall.get(wall.id) ?? [];
    if (!all.some((opening) => misfitOf(after, wall, opening))) continue;
    const slid = slide(
      clearGaps(after.walls, wall),
      all.filter((opening) => !neverFitted(opening)),
    );
    if (!(slid instanceof Map)) return noPlaceFor(slid);
    for (const opening of all) {
      const centre = slid.get(opening) ?? clamp(opening.offsetAlongWall, 0, Math.floor(curveLength(wall)));
      if (centre !== opening.offsetAlongWall) centres.set(opening, centre);
    }
  }
  if (!centres.size) return after;
  const moved = (opening: Opening): Opening => ({
    ...opening,
    offsetAlongWall: centres.get(opening) ?? opening.offsetAlongWall,
  });
  return { ...after, openings: after.openings.map((opening) => (centres.has(opening) ? moved(opening) : opening)) };
}

/**
 * Refuses an opening that was put where it doesn't fit, and slides those that a change of walls has crowded.
 * A measured opening goes to its measured place whenever that is free.
 */
export function fitOpenings(before: Floor, after: Floor): Floor | Refusal {
  if (!after.openings.length || (before.walls === after.walls && before.openings === after.openings)) return after;
  const fitted = withoutMisfits(before, atMeasuredPlaces(before, after));
  return isRefusal(fitted) || fitted === after ? fitted : atMeasuredPlaces(before, fitted);
}
