/** Makes stored walls of the pieces that an edit leaves, and hangs the openings on them. */
import { WALL_LENGTH } from '@/config/limits.config';
import { boxAround, growBox } from '@/core/geometry/box';
import { curveLength, distanceTo, locate } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { distance, dot, sub } from '@/core/geometry/vector';
import { changesBetween, mapSome, sameValue } from '@/core/plan/changes';
import { hungOn, placeOf, type OpeningPlace } from '@/core/plan/edits/openings/hanging';
import { newId } from '@/core/plan/ids';
import {
  armAt,
  faceOf,
  halfAt,
  roundWall,
  SIDES,
  wallBox,
  wallPart,
  wallsById,
  wallsNear,
} from '@/core/plan/walls/bodies';
import { ENDS, endsAt, hostsOf, inLineAt, nearerEnd, tangentAt } from '@/core/plan/walls/junctions';
import type { Floor, Opening, Wall } from '@/types/plan';

const SAME_LINE_MM = 0.75;

/** Both pieces as one wall, where the second carries straight on from the first and nobody split them. */
function asOne(first: Wall, second: Wall): Wall | null {
  if (first.bulge || second.bulge || first.isSolid || second.isSolid || first.feature !== second.feature) return null;
  const isScrap = [first, second].some((piece) => curveLength(piece) < 2 * piece.thickness);
  if (first.id !== second.id && !isScrap) return null;
  const [long, short] = curveLength(first) >= curveLength(second) ? [first, second] : [second, first];
  const places = ENDS.map((end) => ({ ...locate(long, short[end]), half: armAt(short, end).half }));
  const [from, to] = places.map(({ along }) => along).sort((a, b) => a - b);
  if (from > curveLength(long) + 1 || to < -1) return null;
  const isSpeck =
    curveLength(short) < WALL_LENGTH.min &&
    Math.abs(places[0].left) < long.thickness / 2 &&
    to - from > curveLength(short) / 2;
  const isSame = places.every(
    ({ along, left, half }) => Math.abs(left) + Math.abs(half - halfAt(long, along)) <= SAME_LINE_MM,
  );
  return isSame || isSpeck ? wallPart(long, Math.min(0, from), Math.max(curveLength(long), to)) : null;
}

/** Square ends that meet at a slight angle leave a crack, so a tapered wall runs on into the next. */
function lapped(wall: Wall, walls: readonly Wall[]): Wall {
  const [back, on] = ENDS.map((end) => {
    const { direction } = armAt(wall, end);
    const next = hostsOf(walls, wall, end).filter(
      (host) => inLineAt(host, wall, wall[end]) && !endsAt(host, wall[end]),
    );
    const tips = next.flatMap((host) => SIDES.map((side) => faceOf(host, side)[nearerEnd(host, wall[end])]));
    return Math.max(0, ...tips.map((tip) => -dot(sub(tip, wall[end]), direction)));
  });
  return Math.max(back, on) > 1 ? wallPart(wall, -back, curveLength(wall) + on) : wall;
}

/** Whole-millimetre walls with an id each. The longest piece of a wall keeps its id. */
export function rejoined(standing: readonly Wall[], pieces: readonly Wall[]): Wall[] {
  const untouched = new Set(standing);
  const now = new Map<Wall, Wall>();
  const current = (piece: Wall): Wall => {
    const next = now.get(piece);
    return next ? current(next) : piece;
  };
  for (const piece of pieces) {
    if (untouched.has(piece)) continue;
    for (const other of wallsNear(pieces, growBox(wallBox(piece), 1))) {
      const [first, second] = [current(other), current(piece)];
      const whole = first !== second && asOne(first, second);
      if (whole) now.set(first, whole).set(second, whole);
    }
  }
  const joined = [...new Set(pieces.map(current))];
  const walls = joined
    .map((wall) => (untouched.has(wall) ? wall : roundWall(wall.taper ? lapped(wall, joined) : wall)))
    .filter((wall) => untouched.has(wall) || distance(wall.start, wall.end) >= WALL_LENGTH.min);
  const keepers = new Map<string, Wall>();
  for (const wall of walls) {
    const keeper = keepers.get(wall.id);
    if (!keeper || curveLength(wall) > curveLength(keeper)) keepers.set(wall.id, wall);
  }
  return walls.map((wall) => (keepers.get(wall.id) === wall ? wall : { ...wall, id: newId() }));
}

/** All of a floor's walls, with `now` in place of `old`. Each that stays keeps its place in the list. */
export function inPlaceOf(walls: readonly Wall[], old: readonly Wall[], now: readonly Wall[]): Wall[] {
  const [was, given, replaced] = [wallsById(old), wallsById(now), new Set(old)];
  const kept: Wall[] = [];
  for (const wall of walls) {
    const same = replaced.has(wall) ? given.get(wall.id) : wall;
    if (same) kept.push(sameValue(same, wall) ? wall : same);
  }
  return kept.concat(now.filter(({ id }) => !was.has(id)));
}

/** An opening on whichever wall now runs through its place, opening the same way. Null where none does. */
function hungAt(opening: Opening, { centre, heading }: OpeningPlace, walls: readonly Wall[]): Opening | null {
  const inLine = wallsNear(walls, boxAround(centre, opening.width)).filter(
    (wall) => !wall.isSolid && Math.abs(dot(tangentAt(wall, centre), heading)) > 0.9,
  );
  const wall = lowest(inLine, (each) => distanceTo(each, centre) - each.thickness / 2, opening.width / 2);
  return wall && hungOn(opening, wall, { centre, heading });
}

/** The floor with other walls. Openings stay where they are. One with no wall there is left for the gate to refuse. */
export function withWalls(floor: Floor, given: readonly Wall[]): Floor {
  const walls = inPlaceOf(floor.walls, floor.walls, given);
  return { ...floor, walls, openings: rehungOn(floor, walls, () => null) };
}

/** A floor's openings on new walls, each at the place that `moved` gives it, or else where it was. */
export function rehungOn(
  floor: Floor,
  walls: readonly Wall[],
  moved: (opening: Opening, wall: Wall) => OpeningPlace | null,
): Opening[] {
  const changed = new Set(floor.openings.length ? changesBetween(floor.walls, walls).removed : []);
  return mapSome(floor.openings, (opening) => {
    const wall = wallsById(floor.walls).get(opening.wallId);
    const place = wall && (moved(opening, wall) ?? (changed.has(wall) ? placeOf(wall, opening) : null));
    return place ? (hungAt(opening, place, walls) ?? opening) : opening;
  });
}
