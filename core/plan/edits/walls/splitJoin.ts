/** Splits, joins and deletes walls. Openings stay where they are in the room. */
import { OPENING_END_MARGIN, WALL_LENGTH } from '@/config/limits.config';
import { bulgeTowards, curveLength, curveMiddle, distanceTo, locate, pointAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { clamp, distance, roundPoint } from '@/core/geometry/vector';
import { removeById } from '@/core/plan/changes';
import { gapsLess, type Gap } from '@/core/plan/edits/openings/fitOpenings';
import { rehang } from '@/core/plan/edits/openings/hanging';
import { newId } from '@/core/plan/ids';
import { networkNear } from '@/core/plan/measured/hold';
import type { WallEdit } from '@/core/plan/proposal';
import { refuse, type Refusal } from '@/core/plan/refusal';
import { roomBox } from '@/core/plan/rooms/shape';
import { roundWall, SIDES, wallPart, wallsEndingAt } from '@/core/plan/walls/bodies';
import { ENDS, isAlongside, nearerEnd, otherEnd, withEnds } from '@/core/plan/walls/junctions';
import { isLoose, opposite, type Stretch } from '@/core/plan/walls/network';
import { jambsOf, openingsByWall } from '@/core/plan/walls/openingShape';
import type { Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

/** Whole-millimetre ends put the two halves of one line or arc this far apart. */
const SAME_LINE_MM = 2;

/** Replaces a wall by stretches of itself. The first keeps its id, and openings outside them all are dropped. */
export function cutWall(floor: Floor, wall: Wall, stretches: Gap[]): Floor {
  const parts = stretches
    .filter(([from, to]) => to - from >= WALL_LENGTH.min)
    .map(([from, to], i) => ({
      ...(wall.taper
        ? roundWall(wallPart(wall, from, to))
        : withEnds(wall, roundPoint(pointAlong(wall, from)), roundPoint(pointAlong(wall, to)))),
      id: i ? newId() : wall.id,
    }));
  return {
    ...floor,
    walls: floor.walls.flatMap((other) => (other === wall ? parts : other)),
    openings: floor.openings.flatMap((opening) => {
      if (opening.wallId !== wall.id) return opening;
      const centre = pointAlong(wall, opening.offsetAlongWall);
      const home = lowest(parts, (part) => distanceTo(part, centre), SAME_LINE_MM);
      return home ? rehang(opening, wall, home) : [];
    }),
  };
}

/** Splits a wall level with a point, or at the nearest place that is clear of its openings. */
export function splitWall(floor: Floor, wall: Wall, near: Point): Floor | Refusal {
  const length = curveLength(wall);
  const margin = Math.max(WALL_LENGTH.min + 1, Math.min(wall.thickness, length / 3));
  const taken = (openingsByWall(floor.openings).get(wall.id) ?? [])
    .map(jambsOf)
    .map(([from, to]): Gap => [from - OPENING_END_MARGIN - 1, to + OPENING_END_MARGIN + 1]);
  const wanted = locate(wall, near).along;
  const places = gapsLess([[margin, length - margin]], taken).flatMap(([from, to]) =>
    to > from ? clamp(wanted, from, to) : [],
  );
  const at = lowest(places, (place) => Math.abs(place - wanted));
  return at === null
    ? refuse('This wall has no free stretch to split')
    : cutWall(floor, wall, [
        [0, at],
        [at, length],
      ]);
}

/** One wall along both, where they share an end and lie on one line or circle. */
function joined(wall: Wall, other: Wall, joint: Point): Wall | null {
  const far = other[otherEnd(nearerEnd(other, joint))];
  const [start, end] = nearerEnd(wall, joint) === 'end' ? [wall.start, far] : [far, wall.end];
  if ([wall, other].some(({ taper, isSolid }) => taper || isSolid) || wall.feature !== other.feature) return null;
  if (other.thickness !== wall.thickness || !wall.bulge !== !other.bulge || distance(start, end) < wall.thickness)
    return null;
  const half = (curveLength(wall) + curveLength(other)) / 2;
  const middle = pointAlong(wall, start === wall.start ? half : curveLength(wall) - half);
  const whole = { ...wall, start, end, bulge: wall.bulge && bulgeTowards(start, end, middle) };
  const isOnIt = (point: Point): boolean =>
    isAlongside(whole, point, 0) && distanceTo(whole, point) <= SAME_LINE_MM * (wall.bulge ? 2 : 1);
  return [joint, curveMiddle(wall), curveMiddle(other)].every(isOnIt) ? whole : null;
}

/** The first wall that carries on from this one and could be one with it. */
export function nextToJoin(floor: Floor, wall: Wall, among?: readonly string[]): { other: Wall; whole: Wall } | null {
  for (const end of ENDS) {
    for (const other of wallsEndingAt(floor.walls, wall[end])) {
      const whole = other !== wall && (!among || among.includes(other.id)) && joined(wall, other, wall[end]);
      if (whole) return { other, whole };
    }
  }
  return null;
}

/** Makes one wall of a wall and all that carry straight on from it, or only those `among`. It keeps its id. */
export function joinWalls(floor: Floor, wall: Wall, among?: readonly string[]): Floor {
  const next = nextToJoin(floor, wall, among);
  if (!next) return floor;
  const { other, whole } = next;
  const walls = floor.walls.filter((each) => each !== other).map((each) => (each === wall ? whole : each));
  const openings = floor.openings.map((opening) => {
    const from = [wall, other].find(({ id }) => id === opening.wallId);
    return from ? rehang(opening, from, whole) : opening;
  });
  return joinWalls({ ...floor, walls, openings }, whole, among);
}

/** Join as the user's own edit, so that a figure which ended at a joint is named when it goes. */
export const joinRun = (floor: Floor, wall: Wall, among?: readonly string[]): WallEdit => ({
  floor: joinWalls(floor, wall, among),
  motions: [],
  own: [],
});

export const deleteWalls = (floor: Floor, ids: readonly string[]): Floor => ({
  ...floor,
  walls: removeById(floor.walls, ids),
  openings: floor.openings.filter(({ wallId }) => !ids.includes(wallId)),
});

/** The floor with a stretch of a wall as a wall of its own, which keeps the id. */
export function isolate(floor: Floor, wall: Wall, [from, to]: Gap): Floor {
  const others = gapsLess([[0, curveLength(wall)]], [[from, to]]).filter(([a, b]) => b - a >= WALL_LENGTH.min);
  return others.length ? cutWall(floor, wall, [[from, to], ...others]) : floor;
}

export const gapOf = ({ wall, body }: Stretch): Gap => [locate(wall, body.start).along, locate(wall, body.end).along];

/** Removes stretches, and leaves the rest of their walls. */
const deleteStretches = (floor: Floor, stretches: readonly Stretch[]): Floor =>
  [...new Set(stretches.map(({ wall }) => wall))].reduce((rest, wall) => {
    const taken = stretches.filter((stretch) => stretch.wall === wall).map(gapOf);
    return cutWall(rest, wall, gapsLess([[0, curveLength(wall)]], taken));
  }, floor);

/** Removes a room and the stretches of wall that no other room needs. */
export function deleteRoom(before: Floor, room: Room): Floor | Refusal {
  const without = (floor: Floor): Floor => ({ ...floor, rooms: removeById(floor.rooms, [room.id]) });
  if (room.kind !== 'enclosed') return without(before);
  const { floor, network } = networkNear(before, roomBox(room));
  const own = network.stretches.filter(({ rooms }) =>
    SIDES.some((side) => rooms[side] === room && (rooms[opposite(side)] ?? room) === room),
  );
  if (own.every(isLoose))
    return refuse('Other rooms need all of this room’s walls. Leave it out of the totals instead');
  return without(deleteStretches(floor, own));
}
