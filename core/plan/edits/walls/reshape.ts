/** Puts changed walls into a floor, and keeps attached whatever ended on them. */
import { WALL_LENGTH } from '@/config/limits.config';
import { boxAround } from '@/core/geometry/box';
import { curveLength, locate, pointAlong } from '@/core/geometry/curve';
import { add, clamp, distance, roundPoint, samePoint, sub } from '@/core/geometry/vector';
import { alongAfter, carryOpenings, carryZones, type WallChanges } from '@/core/plan/edits/carry';
import { wallsNear } from '@/core/plan/walls/bodies';
import {
  crossingsOf,
  ENDS,
  endsAt,
  hostsOf,
  inLineAt,
  isAlongside,
  isWithin,
  meetingNear,
  nearerEnd,
  restsOn,
  TOUCH_MM,
  wallsAround,
  withEnd,
  type End,
} from '@/core/plan/walls/junctions';
import { openingsByWall } from '@/core/plan/walls/openingShape';
import type { Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

/** How far to the host's left an end belongs: one that was on a face stays on that face. */
export function depthIn(point: Point, host: Wall, now: Wall): number {
  const { left } = locate(host, point);
  const half = now.thickness / 2;
  if (Math.abs(left) < host.thickness / 2 - TOUCH_MM) return clamp(left, -half, half);
  return left + Math.sign(left) * (half - host.thickness / 2);
}

/** Where a wall's end meets its changed host. The wall keeps its direction if it can. */
function landing(wall: Wall, end: End, host: Wall, now: Wall): Point {
  const point = wall[end];
  const left = depthIn(point, host, now);
  const corner = nearerEnd(host, point);
  const met = meetingNear(wall, now, point, left);
  if (endsAt(host, point) && (wall.bulge || !met || distance(met, now[corner]) < TOUCH_MM)) return now[corner];
  if (met && isAlongside(now, met, wall.thickness / 2 + TOUCH_MM)) return met;
  if (endsAt(host, point)) return now[corner];
  return pointAlong(now, clamp(alongAfter(host, now, locate(host, point).along), 0, curveLength(now)), left);
}

function staysInLine(wall: Wall, now: Wall): boolean {
  const points = [now.start, now.end, pointAlong(now, curveLength(now) / 2)];
  return wall.thickness === now.thickness && points.every((point) => Math.abs(locate(wall, point).left) < 1);
}

/** The walls that must change with the given ones, and those as well. */
function withFollowers(walls: readonly Wall[], given: WallChanges): WallChanges {
  const changes = new Map(given);
  const settled = new Set<string>();
  const queue = [...given.keys()];

  const isCovered = (point: Point, wall: Wall): boolean =>
    wallsNear(walls, boxAround(point, TOUCH_MM)).some(
      (other) => other !== wall && !given.has(other) && isWithin(other, point),
    );

  const moveEnd = (wall: Wall, end: End, to: Point): void => {
    const now = withEnd(changes.get(wall) ?? wall, end, roundPoint(to));
    settled.add(wall.id + end);
    if (now === wall) return;
    changes.set(wall, now);
    if (!staysInLine(wall, now)) queue.push(wall);
  };

  const follow = (wall: Wall, end: End, host: Wall, now: Wall): void => {
    const point = wall[end];
    const corner = nearerEnd(host, point);
    if (!wall.bulge && !host.bulge && inLineAt(wall, host, point)) {
      // It continues the host. It keeps up with a joint that slides, and stays behind when the host steps aside.
      const isButted = Math.abs(locate(wall, host[corner]).along - locate(wall, point).along) <= TOUCH_MM;
      if (isButted && staysInLine(host, now)) moveEnd(wall, end, add(point, sub(now[corner], host[corner])));
      return;
    }
    if (samePoint(now[corner], host[corner]) && endsAt(host, point)) return;
    if (staysInLine(host, now) && restsOn(wall, end, now)) return;
    const to = landing(wall, end, host, now);
    const isHeld = hostsOf(walls, wall, end).some(
      (other) => other !== host && !given.has(other) && !inLineAt(wall, other, point),
    );
    if (!isHeld || !(restsOn(wall, end, now) || isAlongside(wall, to, 0) || isCovered(to, wall)))
      moveEnd(wall, end, to);
  };

  /** A wall that the host crossed or ended on grows where the host would slide off it. */
  const reachAfter = (wall: Wall, host: Wall, now: Wall): void => {
    const [crossing] = crossingsOf(wall, host);
    const met = crossing && !inLineAt(wall, host, crossing) && meetingNear(wall, now, crossing);
    if (
      !met ||
      isAlongside(wall, met, 0) ||
      !isAlongside(now, met, wall.thickness / 2 + TOUCH_MM) ||
      isCovered(met, wall)
    )
      return;
    const end = locate(wall, met).along < 0 ? 'start' : 'end';
    if (!settled.has(wall.id + end)) moveEnd(wall, end, met);
  };

  for (const host of queue) {
    const now = changes.get(host) ?? host;
    for (const wall of wallsAround(walls, host).filter((other) => !given.has(other))) {
      const resting = ENDS.filter((end) => restsOn(wall, end, host));
      // A wall shorter than the host is thick touches it with both ends, and only the deeper one is attached.
      const depth = (end: End): number => Math.abs(locate(host, wall[end]).left);
      const isShort = resting.length === 2 && curveLength(wall) < host.thickness;
      const ends: End[] = isShort ? [depth('start') < depth('end') ? 'start' : 'end'] : resting;
      for (const end of ends) if (!settled.has(wall.id + end)) follow(wall, end, host, now);
      if (!ends.length && given.has(host)) reachAfter(wall, host, now);
    }
  }
  return changes;
}

export function reshapeWalls(floor: Floor, given: WallChanges): Floor {
  const changes = withFollowers(floor.walls, given);
  // A step that is pushed flush has no length left, and goes.
  const isGone = ([wall, now]: [Wall, Wall]): boolean =>
    !given.has(wall) && distance(now.start, now.end) < WALL_LENGTH.min && !openingsByWall(floor.openings).has(wall.id);
  const gone = new Set([...changes].filter(isGone).map(([, now]) => now));
  const walls = floor.walls.map((wall) => changes.get(wall) ?? wall);
  return {
    ...floor,
    walls: gone.size ? walls.filter((wall) => !gone.has(wall)) : walls,
    openings: carryOpenings(floor.openings, changes),
    rooms: carryZones(floor.rooms, floor.walls, changes),
  };
}
