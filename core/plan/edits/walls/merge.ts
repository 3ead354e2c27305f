/** One wall is one wall: where two lie on or close beside each other, they become one between the faces that rooms need. */
import { TAPE_ERROR_MM, WALL_THICKNESS } from '@/config/limits.config';
import { boxAround, boxesTouch, growBox } from '@/core/geometry/box';
import { curveLength, curveMiddle, locate, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { meetCurves } from '@/core/geometry/meet';
import { lowest } from '@/core/geometry/spatial';
import { cross, dot, scale, sub } from '@/core/geometry/vector';
import { changesBetween } from '@/core/plan/changes';
import { isRefusal, WALLS_IN_THE_WAY, type Refusal } from '@/core/plan/refusal';
import {
  armAt,
  faceOf,
  halfAt,
  SIDES,
  wallBetween,
  wallBox,
  wallLevelWith,
  wallPart,
  wallsNear,
  type Side,
} from '@/core/plan/walls/bodies';
import { sideNear } from '@/core/plan/walls/faces';
import { turnedRound } from '@/core/plan/walls/insideFaces';
import {
  ENDS,
  hostsOf,
  inLineAt,
  isAlongside,
  standsBeside,
  tangentAt,
  TOUCH_MM,
  wallsAround,
  type End,
} from '@/core/plan/walls/junctions';
import type { Box, Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { rejoined, withWalls } from './rejoin';

/** Walls that face each other at up to about 8° make one tapered wall. */
const MOST_SINE = 0.14;
const PARALLEL_SINE = 0.004;
const PROBES = [0.5, 0.25, 0.75];
/** Bounds the work: slanted walls that overlap can go on cutting pieces off each other. */
const MOST_PIECES_EACH = 200;

interface Fusion {
  whole: Wall;
  rest: Wall[];
}

/** Whether a room's outline lies along this face of a wall. */
function bordersRoom(floor: Floor, wall: Wall, side: Side): boolean {
  const face = faceOf(wall, side);
  return PROBES.some((share) => {
    const point = pointAlong(face, share * curveLength(face));
    const found = sideNear(floor, point, TOUCH_MM);
    return found !== null && side * dot(tangentAt(found, point), tangentAlong(face, 0)) < -0.99;
  });
}

function fused(floor: Floor, wall: Wall, another: Wall, gapMm: number): Fusion | null {
  if (wall.bulge || another.bulge || wall.isSolid || another.isSolid) return null;
  const [own, theirs] = [tangentAlong(wall, 0), tangentAlong(another, 0)];
  const sine = Math.abs(cross(own, theirs));
  if (sine > MOST_SINE) return null;
  const other = dot(own, theirs) < 0 ? turnedRound(another) : another;
  const from = Math.max(0, locate(wall, other.start).along);
  const to = Math.min(curveLength(wall), locate(wall, other.end).along);
  // Ends that only reach into each other are a joint.
  const least = Math.min(wall.thickness / 2, other.thickness / 2, curveLength(wall) - 1, curveLength(other) - 1);
  if (to - from < Math.max(1, least)) return null;

  const first = wallPart(wall, from, to);
  const parts = [first, wallLevelWith(other, first.start, first.end)];
  const gapAt = (end: End): number =>
    Math.abs(locate(first, parts[1][end]).left) - armAt(first, end).half - armAt(parts[1], end).half;
  const gap = Math.min(...ENDS.map(gapAt));
  if (gap > gapMm) return null;
  const needed = SIDES.map((side) => parts.filter((part) => bordersRoom(floor, part, side)));
  const partsRooms = needed.every(({ length }) => length);
  if (!partsRooms && (gap > -TOUCH_MM || (sine > PARALLEL_SINE && wall.id !== other.id))) return null;

  const [left, right] = SIDES.map((side, i) => {
    const faces = (needed[i].length ? needed[i] : parts).map((part) => faceOf(part, side));
    return lowest(faces, (face) => -side * locate(first, curveMiddle(face)).left) ?? faces[0];
  });
  const { id, hue } = curveLength(wall) >= curveLength(other) ? wall : other;
  const whole = wallBetween({ ...first, id, hue }, left, right);
  if (whole.thickness > WALL_THICKNESS.max) return null;
  const rest = [wall, other].flatMap((each, i) => [
    ...(locate(each, parts[i].start).along > 0.5 ? [wallLevelWith(each, each.start, parts[i].start)] : []),
    ...(locate(each, parts[i].end).along < curveLength(each) - 0.5
      ? [wallLevelWith(each, parts[i].end, each.end)]
      : []),
  ]);
  const isAsTyped = parts.some(({ isMeasured, thickness }) => isMeasured && Math.abs(thickness - whole.thickness) < 1);
  return { whole: { ...whole, isMeasured: isAsTyped || undefined }, rest };
}

/** Where a wall's end belongs now that the wall that it rested on has another centre line. */
function landing(wall: Wall, end: End, was: Wall, walls: readonly Wall[], gapMm: number): Point {
  const point = wall[end];
  const outward = scale(armAt(wall, end).direction, -1);
  const reach = was.thickness + wall.thickness + gapMm;
  const meetings = wallsNear(walls, boxAround(point, reach)).flatMap((host) => {
    const met = host !== wall && inLineAt(host, was, point) && meetCurves(wall, 0, host, 0, point);
    if (!met || !isAlongside(host, met, reach / 2)) return [];
    const [ahead, half] = [dot(sub(met, point), outward), halfAt(host, locate(host, met).along)];
    const isTouched = isAlongside(host, met, wall.thickness / 2 - TOUCH_MM);
    return Math.abs(ahead) <= half + was.thickness / 2 ? [{ met, ahead, face: ahead - half, isTouched }] : [];
  });
  const touched = meetings.some(({ isTouched }) => isTouched)
    ? meetings.filter(({ isTouched }) => isTouched)
    : meetings;
  const furthestFace = Math.max(...touched.map(({ face }) => face));
  return (
    lowest(
      touched.filter(({ ahead }) => ahead >= furthestFace),
      ({ ahead }) => ahead,
    )?.met ?? point
  );
}

/** The wall with its ends on the centre lines that took the place of `replaced`. Null where nothing is left of it. */
function landed(wall: Wall, replaced: readonly Wall[], walls: readonly Wall[], gapMm: number): Wall | null {
  const [start, end] = ENDS.map((which) => {
    const was = hostsOf(replaced, { ...wall, id: '' }, which).find((host) => !inLineAt(host, wall, wall[which]));
    return was ? landing(wall, which, was, walls, gapMm) : wall[which];
  });
  if (start === wall.start && end === wall.end) return wall;
  return locate(wall, end).along - locate(wall, start).along < 1 ? null : wallLevelWith(wall, start, end);
}

/**
 * Lays `fresh` walls among `standing` ones. The rooms of `floor` are those that are meant to result: they tell which
 * faces matter. Walls with rooms on both sides also merge across a gap of up to `gapMm`. Pieces of one wall may share
 * its id. Walls that nothing happened to keep their identity.
 */
export function mergedWalls(
  floor: Floor,
  standing: readonly Wall[],
  fresh: readonly Wall[],
  gapMm: number,
  staysApart: (wall: Wall, other: Wall) => boolean = () => false,
): Wall[] | Refusal {
  const reachOfWall = (wall: Wall): Box => growBox(wallBox(wall), gapMm + TOUCH_MM);
  const [gone, made, replaced]: [Set<Wall>, Wall[], Wall[]] = [new Set(), [], []];
  const queue = [...fresh];
  for (const wall of queue) {
    if (gone.has(wall)) continue;
    if (made.length > MOST_PIECES_EACH * (fresh.length + 1)) return WALLS_IN_THE_WAY;
    const box = reachOfWall(wall);
    const near = [
      ...wallsNear(standing, box),
      ...wallsNear(fresh, box),
      ...made.filter((each) => boxesTouch(wallBox(each), box)),
    ];
    for (const other of near) {
      const fusion = other !== wall && !gone.has(other) && !staysApart(wall, other) && fused(floor, other, wall, gapMm);
      if (!fusion) continue;
      if (fusion.whole.thickness - Math.abs(fusion.whole.taper ?? 0) / 2 < WALL_THICKNESS.min) return WALLS_IN_THE_WAY;
      for (const each of [wall, other]) {
        gone.add(each);
        if (ENDS.some((end) => Math.abs(locate(each, fusion.whole[end]).left) > 0.1)) replaced.push(each);
      }
      made.push(fusion.whole, ...fusion.rest);
      queue.push(fusion.whole, ...fusion.rest);
      break;
    }
  }

  const all = [...standing, ...fresh, ...made].filter((wall) => !gone.has(wall));
  const successors = made.filter((wall) => !gone.has(wall));
  const touched = new Set(replaced.flatMap((wall) => wallsNear(all, reachOfWall(wall))));
  const walls = all.flatMap((wall) => (touched.has(wall) ? (landed(wall, replaced, successors, gapMm) ?? []) : wall));
  // An end that has run on to a new centre line may now lie in another wall.
  const longer = changesBetween(all, walls).added.filter((wall) =>
    wallsAround(walls, wall).some((other) => isTwinOf(wall, other) && !staysApart(wall, other)),
  );
  const rest = walls.filter((wall) => !longer.includes(wall));
  const again = longer.length && longer.length < fresh.length ? mergedWalls(floor, rest, longer, 0, staysApart) : walls;
  return isRefusal(again) ? again : rejoined(standing, again);
}

/** The floor with some of its own walls merged into the others, and the openings of both on the walls that result. */
export function mergeWalls(floor: Floor, fresh: readonly Wall[], gapMm = TAPE_ERROR_MM): Floor | Refusal {
  const laid = new Set(fresh);
  const walls = mergedWalls(
    floor,
    floor.walls.filter((wall) => !laid.has(wall)),
    fresh,
    gapMm,
  );
  return isRefusal(walls) ? walls : withWalls(floor, walls);
}

/** Most of one lies within the other. Walls that only stand back to back are layers, and stay as they are. */
const isTwinOf = (wall: Wall, other: Wall): boolean =>
  standsBeside(wall, other) &&
  Math.abs(locate(wall, curveMiddle(other)).left) < Math.max(wall.thickness, other.thickness) / 2;

/** The floor with one wall for each pair of twins in a box. */
export function withoutTwins(floor: Floor, box: Box): Floor {
  const twins = wallsNear(floor.walls, box).filter((wall) =>
    wallsAround(floor.walls, wall).some((other) => isTwinOf(wall, other)),
  );
  if (!twins.length) return floor;
  const standing = floor.walls.filter((wall) => !twins.includes(wall));
  const walls = mergedWalls(floor, standing, twins, 0, (wall, other) => wall.id !== other.id && !isTwinOf(wall, other));
  return isRefusal(walls) ? floor : withWalls(floor, walls);
}
