/** Where a swiped wall really starts and ends: clear of the walls that it runs along, and on what its typed length reaches. */
import { WALL_LENGTH } from '@/config/limits.config';
import { boxOf, growBox } from '@/core/geometry/box';
import { curveLength, distanceTo, line, locate, meetLine, pointAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { advance, directionOf, distance, dot, sub } from '@/core/geometry/vector';
import { wallsById, wallsNear } from '@/core/plan/walls/bodies';
import { turnedRound } from '@/core/plan/walls/insideFaces';
import { ENDS, hostsOf, inLineAt, isAlongside, nearerEnd, TOUCH_MM } from '@/core/plan/walls/junctions';
import { backwards, runFromFreeEnd } from '@/core/plan/walls/looseRuns';
import { carriesOn } from '@/core/plan/walls/network';
import type { WallSwipe } from '@/types/editor';
import type { Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import type { Laid } from './layWall';

/** A typed wall that leaves no more of a gap than this was meant to close it. */
export const CLOSING_MM = 200;

/** The straight walls that a swipe runs along, in its order and turned its way. A finger strays `slack` from them. */
function wallsAlong({ walls }: Floor, { from, to, thickness }: WallSwipe, slack: number): Wall[] {
  const path = line(from, to);
  return wallsNear(walls, growBox(boxOf([from, to]), thickness))
    .filter(
      (wall) => !wall.bulge && !wall.isSolid && carriesOn(directionOf(wall.start, wall.end), directionOf(from, to)),
    )
    .map((wall) => (dot(sub(wall.end, wall.start), sub(to, from)) > 0 ? wall : turnedRound(wall)))
    .filter((wall) => {
      const shared = [
        Math.max(0, locate(path, wall.start).along),
        Math.min(curveLength(path), locate(path, wall.end).along),
      ];
      const gaps = shared.map((along) => distanceTo(wall, pointAlong(path, along)) - (wall.thickness + thickness) / 2);
      return shared[1] - shared[0] > thickness / 2 && Math.min(...gaps) < 0 && Math.max(...gaps) < slack;
    })
    .sort((a, b) => locate(path, a.start).along - locate(path, b.start).along);
}

/** The parts of a swipe where no wall stands yet. Each carries straight on from the wall before it. */
export function openParts(floor: Floor, swipe: WallSwipe, slack: number): WallSwipe[] {
  if (swipe.bend) {
    const arc = { start: swipe.from, end: swipe.to, bulge: swipe.bend * distance(swipe.from, swipe.to) };
    const points = [0, 0.25, 0.5, 0.75, 1].map((share) => pointAlong(arc, share * curveLength(arc)));
    const isOn = (wall: Wall): boolean => points.every((point) => distanceTo(wall, point) <= wall.thickness + slack);
    return wallsNear(floor.walls, boxOf(points)).some((wall) => wall.bulge && isOn(wall)) ? [] : [swipe];
  }
  const along = wallsAlong(floor, swipe, slack);
  if (!along.length) return [swipe];
  const parts: WallSwipe[] = [];
  let rest = swipe;
  const ahead = (point: Point): number => dot(sub(point, rest.from), rest.direction);
  for (const wall of along) {
    const direction = directionOf(wall.start, wall.end);
    if (ahead(wall.start) > swipe.thickness) parts.push({ ...rest, to: wall.start, direction, stop: 'corner' });
    if (ahead(wall.end) <= 0) continue;
    const level = advance(wall.end, direction, dot(sub(swipe.to, wall.end), direction));
    rest = { ...swipe, from: wall.end, direction, to: swipe.stop === 'corner' ? swipe.to : level };
  }
  return ahead(rest.to) > Math.max(slack / 2, WALL_LENGTH.min) ? [...parts, rest] : parts;
}

/** A swipe with a free end, tied to what its typed length reaches: a wall's end, or a wall in its way. */
export function reaching(base: Floor, swipe: WallSwipe, drawn: Laid, length: number): WallSwipe {
  const { direction, thickness } = swipe;
  const { walls } = drawn.floor;
  const start = wallsById(walls).get(swipe.id)?.start ?? swipe.from;
  const end = advance(drawn.end, direction, length - distance(drawn.face.start, drawn.face.end));
  const reach = thickness + CLOSING_MM;
  const ahead = (point: Point): number => dot(sub(point, start), direction);
  const near = wallsNear(walls, growBox(boxOf([start, end]), reach)).filter(({ id }) => id !== swipe.id);

  // A tape from one wall can't pass through the next, though a swipe can.
  const first = backwards(runFromFreeEnd(base, swipe.from)).at(0) ?? wallsById(walls).get(swipe.id);
  const startsOnWall = !!first && hostsOf(base.walls, first, 'start').some(({ id }) => !drawn.wallIds.includes(id));
  const landings = near
    .filter((host) => startsOnWall && !drawn.wallIds.includes(host.id))
    .flatMap((host) =>
      meetLine(host, start, direction).filter(
        (met) =>
          isAlongside(host, met, 1) &&
          ahead(met) > Math.max(0, Math.min(ahead(drawn.end), ahead(end) - host.thickness / 2 - TOUCH_MM)) + 1 &&
          ahead(met) - host.thickness / 2 <= ahead(end) + CLOSING_MM,
      ),
    );
  const landing = lowest(landings, ahead);

  const path = line(start, landing ?? end);
  const corners = near.flatMap((wall) =>
    ENDS.flatMap((which) => {
      const [point, stood] = [wall[which], wallsById(base.walls).get(wall.id)?.[which]];
      if (!stood || ahead(point) <= Math.min(ahead(drawn.end), ahead(end)) / 2) return [];
      const isInTheWay =
        inLineAt(wall, path, point) &&
        nearerEnd(wall, start) === which &&
        distanceTo(path, point) < (thickness + wall.thickness) / 2;
      const takesWall = runFromFreeEnd(base, stood).length > 0 || (startsOnWall && !landing);
      return isInTheWay || (takesWall && distance(point, path.end) <= reach) ? [{ point, stood }] : [];
    }),
  );
  const corner = lowest(corners, ({ point }) => distance(point, end));
  if (corner) return { ...swipe, to: corner.stood, stop: 'corner' };
  return landing ? { ...swipe, to: landing, stop: 'wall' } : swipe;
}
