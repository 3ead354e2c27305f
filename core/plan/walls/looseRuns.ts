/** Runs: walls that stand end to end and enclose nothing yet. A run is a list of walls that are all turned its way. */
import { boxAround } from '@/core/geometry/box';
import { curveLength, locate } from '@/core/geometry/curve';
import { memoByIdentity } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import { distance, samePoint } from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { wallsById, wallsEndingAt, wallsNear, type Side } from './bodies';
import { turnedRound, turningSide } from './insideFaces';
import { hostsOf, inLineAt, isWithin, nearerEnd, roomBeside, type End } from './junctions';
import { opposite } from './network';

export const boundsRoom = (floor: Floor, wall: Wall): boolean =>
  [0.2, 0.5, 0.8]
    .map((share) => share * curveLength(wall))
    .some((along) => roomBeside(floor, wall, along, 1) !== roomBeside(floor, wall, along, -1));

/** The walls that one end of a wall lies in. The far wall of a short step only touches it. */
function wallsAt({ walls }: Floor, wall: Wall, end: End): Wall[] {
  const holding = wallsNear(walls, boxAround(wall[end], 1)).filter(
    (other) => other.id !== wall.id && isWithin(other, wall[end]),
  );
  return holding.length ? holding : hostsOf(walls, wall, end);
}

/** The wall that leads on from a wall's end, where only these two meet. */
function wallAfter(floor: Floor, wall: Wall): Wall | null {
  const [other, ...more] = wallsAt(floor, wall, 'end');
  if (!other || more.length || other.isSolid) return null;
  const next = nearerEnd(other, wall.end) === 'start' ? other : turnedRound(other);
  const behind = wallsAt(floor, next, 'start');
  return behind.length === 1 && behind[0].id === wall.id ? next : null;
}

/** A wall and those that follow from its end, up to a junction or a room. */
function runFrom(floor: Floor, first: Wall): Wall[] {
  const run = [first];
  for (;;) {
    const next = wallAfter(floor, run[run.length - 1]);
    if (!next || run.some(({ id }) => id === next.id) || boundsRoom(floor, next)) return run;
    run.push(next);
  }
}

export const backwards = (run: readonly Wall[]): Wall[] => run.map(turnedRound).reverse();

/** The run that leads away from a free wall end. Empty at any other point. */
export function runFromFreeEnd(floor: Floor, point: Point): Wall[] {
  const [wall, ...more] = wallsEndingAt(floor.walls, point);
  if (!wall || more.length || wall.isSolid) return [];
  const run = runFrom(floor, samePoint(wall.start, point) ? wall : turnedRound(wall));
  return hostsOf(floor.walls, run[0], 'start').every(({ id }) => id === run.at(1)?.id) ? run : [];
}

/** Whether a wall of a run is turned as it is stored. */
export const isAsStored = ({ walls }: Floor, wall: Wall): boolean =>
  samePoint((wallsById(walls).get(wall.id) ?? wall).start, wall.start);

/** The inside of a run that is straight is the side of the corner that it starts or ends in, or else its right. */
export function straightInside(floor: Floor, run: readonly Wall[]): Side {
  const ends: [Wall, End][] = [
    [run[0], 'start'],
    [run[run.length - 1], 'end'],
  ];
  const lefts = ends.flatMap(([wall, end]) =>
    hostsOf(floor.walls, wall, end)
      .filter((host) => !inLineAt(host, wall, wall[end]))
      .flatMap((host) => [host.start, host.end].filter((point) => distance(point, wall[end]) > host.thickness))
      .map((point) => Math.sign(locate(wall, point).left)),
  );
  return lefts.reduce((sum, left) => sum + left, 0) > 0 ? 1 : -1;
}

const knownSides = memoByIdentity((_: Floor) => new Map<string, Side>());

/** The side of a stored wall that was the inside when its run was last drawn on. */
export function insideSideOf(floor: Floor, wall: Wall): Side {
  const known = knownSides(floor);
  if (!known.has(wall.id)) {
    const found = runFrom(floor, backwards(runFrom(floor, turnedRound(wall)))[0]);
    const newest = lowest(found, ({ id }) => -floor.walls.indexOf(wallsById(floor.walls).get(id) ?? wall)) ?? wall;
    const run = isAsStored(floor, newest) ? found : backwards(found);
    const side = turningSide(run) ?? straightInside(floor, run);
    for (const each of run) known.set(each.id, isAsStored(floor, each) ? side : opposite(side));
  }
  return known.get(wall.id) ?? -1;
}
