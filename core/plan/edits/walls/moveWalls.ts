/** Moves walls and corners. Their neighbours stretch, so rooms trade space. */
import { WALL_LENGTH } from '@/config/limits.config';
import { locate } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { add, distance, midpoint, roundPoint, samePoint, sub } from '@/core/geometry/vector';
import type { WallChanges } from '@/core/plan/edits/carry';
import { newId } from '@/core/plan/ids';
import { wallsEndingAt } from '@/core/plan/walls/bodies';
import {
  ENDS,
  endsAt,
  hostsOf,
  inLineAt,
  meetingNear,
  nearerEnd,
  withEnd,
  withEnds,
  type End,
} from '@/core/plan/walls/junctions';
import type { Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { depthIn, reshapeWalls } from './reshape';

/** An end slides along its neighbour at most this many times as far as its wall moved. */
const LONGEST_SLIDE = 4;

export const shiftWall = (wall: Wall, by: Point): Wall => ({
  ...wall,
  start: add(wall.start, by),
  end: add(wall.end, by),
});

/** Where the end of a wall that was set aside meets its neighbour again. */
function trimmedEnd(floor: Floor, wall: Wall, end: End, offsets: WallChanges): Point {
  const [point, now] = [wall[end], offsets.get(wall) ?? wall];
  const hosts = hostsOf(floor.walls, wall, end);
  const isDragged = now.thickness === wall.thickness;
  const guides = hosts.filter(
    (host) => !inLineAt(wall, host, point) && !(isDragged && host.bulge && endsAt(host, point) && !offsets.has(host)),
  );
  const guide = lowest(guides, (host) => (offsets.has(host) ? 0 : 2) + (endsAt(host, point) ? 0 : 1));
  const meetings = guides.flatMap((host) => {
    const hostNow = offsets.get(host) ?? host;
    const met =
      guide && inLineAt(guide, host, point) && meetingNear(now, hostNow, now[end], depthIn(point, host, hostNow));
    const moved = distance(point, now[end]) + Math.abs(locate(hostNow, point).left) + wall.thickness;
    return met && distance(met, now[end]) <= LONGEST_SLIDE * moved ? met : [];
  });
  // Where a straight run has come apart at this junction, the wall reaches the further part.
  const furthest = lowest(meetings, (met) => (end === 'start' ? 1 : -1) * locate(now, met).along);
  if (furthest) return furthest;
  const partner = hosts.find((host) => offsets.has(host) && endsAt(host, point));
  const partnerNow = partner && offsets.get(partner);
  if (!partner || partnerNow?.thickness !== now.thickness) return now[end];
  const theirs = partnerNow[nearerEnd(partner, point)];
  return distance(theirs, now[end]) < now.thickness / 4 || guide ? midpoint(now[end], theirs) : now[end];
}

/** Takes walls that were each set aside from where they stood, and makes their corners meet again. */
export function offsetWalls(floor: Floor, offsets: WallChanges): WallChanges {
  const endOf = (wall: Wall, end: End): Point => roundPoint(trimmedEnd(floor, wall, end, offsets));
  return new Map([...offsets].map(([wall, now]) => [wall, withEnds(now, endOf(wall, 'start'), endOf(wall, 'end'))]));
}

/** Where part of a straight run steps aside and no wall crosses there, a new wall closes the step. */
function stepsFor(floor: Floor, changes: WallChanges): Wall[] {
  return [...changes].flatMap(([wall, now]) =>
    ENDS.flatMap((end) => {
      const hosts = hostsOf(floor.walls, wall, end);
      const isPlainJoint =
        hosts.length > 0 && hosts.every((host) => !changes.has(host) && !host.bulge && inLineAt(wall, host, wall[end]));
      const isAside = Math.abs(locate(wall, now[end]).left) >= WALL_LENGTH.min;
      return isPlainJoint && isAside && !wall.bulge ? [{ ...wall, id: newId(), start: wall[end], end: now[end] }] : [];
    }),
  );
}

export function moveWalls(floor: Floor, walls: readonly Wall[], by: Point): Floor {
  const changes = offsetWalls(floor, new Map(walls.map((wall) => [wall, shiftWall(wall, by)])));
  const steps = stepsFor(floor, changes);
  const moved = reshapeWalls(floor, changes);
  return steps.length ? { ...moved, walls: [...moved.walls, ...steps] } : moved;
}

/** The walls that end at one end of a wall, itself included, whether or not they share the very point. */
export function wallsAtCorner(floor: Floor, wall: Wall, end: End): Wall[] {
  const corner = wall[end];
  const endsHere = (host: Wall): boolean =>
    distance(host[nearerEnd(host, corner)], corner) <= Math.hypot(wall.thickness, host.thickness) / 2 + 2;
  return [...new Set([...wallsEndingAt(floor.walls, corner), ...hostsOf(floor.walls, wall, end).filter(endsHere)])];
}

/** Moves one end of a wall, and with it every wall that ends there. */
export function moveCorner(floor: Floor, wall: Wall, end: End, to: Point): Floor {
  const corner = wall[end];
  const by = sub(roundPoint(to), corner);
  if (samePoint(roundPoint(to), corner)) return floor;
  const moved = wallsAtCorner(floor, wall, end).map((member): [Wall, Wall] => {
    const own = nearerEnd(member, corner);
    return [member, withEnd(member, own, add(member[own], by))];
  });
  return reshapeWalls(floor, new Map(moved));
}
