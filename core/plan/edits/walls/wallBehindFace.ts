/** Stands a wall behind a face whose corners are given, and joins its neighbours to it again. */
import { curveLength, curveMiddle, distanceTo, locate, partOf, pointAlong } from '@/core/geometry/curve';
import { bulgeThrough, meetCurves } from '@/core/geometry/meet';
import { lowest } from '@/core/geometry/spatial';
import {
  advance,
  cross,
  distance,
  dot,
  magnitude,
  ORIGIN,
  roundMm,
  roundPoint,
  samePoint,
  scale,
  sub,
} from '@/core/geometry/vector';
import type { WallChanges } from '@/core/plan/edits/carry';
import { MITRE_REACH } from '@/core/plan/walls/bodies';
import { faceOnHand } from '@/core/plan/walls/insideFaces';
import {
  ENDS,
  hostsOf,
  isAlongside,
  nearerEnd,
  tangentAt,
  TOUCH_MM,
  wallsAround,
  withEnd,
  type End,
} from '@/core/plan/walls/junctions';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

/** In thicknesses: how far a wall runs on past a corner to bury its end in its neighbour. */
const LONGEST_OVERLAP = 1.5;
/** Mitres and whole millimetres put a corner a little off its aim. Each try corrects the aim by a share of that. */
const CORRECTIONS = [0.8, 0.6, 0.4, 0.3, 0.2];

interface Corner {
  point: Point;
  host: Wall | null;
}

/** The wall that makes a face's corner, and that corner before it was rounded. */
function cornerAt(floor: Floor, wall: Wall, near: Point): Corner {
  const hosts = wallsAround(floor.walls, wall).filter(
    (other) =>
      Math.abs(Math.abs(locate(other, near).left) - other.thickness / 2) <= TOUCH_MM &&
      isAlongside(other, near, MITRE_REACH * Math.max(wall.thickness, other.thickness)),
  );
  const host = lowest(hosts, (other) => distanceTo(other, near));
  // Halves read rounded up, so a corner that can only lie on a half must take the lower one.
  const point = sub(near, { x: 0.01, y: 0.01 });
  if (!host) return { point, host };
  const { along, left } = locate(host, point);
  return { point: pointAlong(host, along, (Math.sign(left) * host.thickness) / 2), host };
}

/** Where a centre line and its neighbour must end for their faces to meet at `corner`. */
function jointAt(wall: Wall, end: End, host: Wall, hostEnd: End | null, corner: Point): [own: Point, hosts: Point] {
  const past = (of: Wall, which: End, by: number): Point =>
    pointAlong(of, locate(of, corner).along + (which === 'end' ? by : -by));
  const isPast = (of: Wall, which: End, point: Point): boolean =>
    locate(of, point).along > locate(of, corner).along === (which === 'end');
  const level = wall[end];
  if (Math.abs(locate(host, level).left) < 0.05) return [level, level];
  const met = meetCurves(wall, 0, host, 0, level);
  const isNear = met && distance(met, level) <= MITRE_REACH * (wall.thickness + host.thickness);
  const isInsideCorner =
    (locate(host, past(wall, end, 1)).left - locate(host, level).left) * locate(host, corner).left < 0;
  if (
    isNear &&
    [isPast(wall, end, met), hostEnd ? isPast(host, hostEnd, met) : isInsideCorner].every((is) => is === isInsideCorner)
  )
    return [met, met];

  // Unequal walls that meet nearly in line have no mitre there. Both reach the corner, and the thinner runs on inside.
  const [own, hosts] = [tangentAt(wall, corner), tangentAt(host, corner)];
  const slope = isInsideCorner ? Math.min(LONGEST_OVERLAP, Math.abs(cross(own, hosts) / dot(own, hosts))) : 0;
  const isThinner = wall.thickness <= host.thickness;
  return [
    past(wall, end, isThinner ? slope * wall.thickness : 0),
    past(host, hostEnd ?? 'end', isThinner ? 0 : slope * host.thickness),
  ];
}

/** `face` runs the wall's way, on its left for a `side` of 1. A neighbour that ends on this wall alone goes along. */
export function wallBehindFace(floor: Floor, wall: Wall, side: number, face: Curve): WallChanges {
  const corners = ENDS.map((end) => cornerAt(floor, wall, face[end]));

  const aimedAt = ([start, end]: Point[]): { changes: WallChanges; misses: Point[] } => {
    const aim = { start, end, bulge: face.bulge };
    const centre = { ...wall, ...partOf(aim, 0, curveLength(aim), (-side * wall.thickness) / 2) };
    const changes = new Map<Wall, Wall>();
    const joints = ENDS.map((which, i) => {
      const { host } = corners[i];
      if (!host) return { point: roundPoint(centre[which]) };
      const hostEnd = nearerEnd(host, wall[which]);
      const atHostEnd = hostsOf(floor.walls, host, hostEnd);
      const endsHere = atHostEnd.length === 1 && atHostEnd[0] === wall;
      const [point, hosts] = jointAt(centre, which, host, endsHere ? hostEnd : null, aim[which]).map(roundPoint);
      if (endsHere) changes.set(host, withEnd(changes.get(host) ?? host, hostEnd, hosts));
      return { point, mitredWith: samePoint(point, hosts) ? (changes.get(host) ?? host) : undefined };
    });
    const [from, to] = joints.map(({ point }) => point);
    const now = {
      ...wall,
      start: from,
      end: to,
      bulge: face.bulge && roundMm(bulgeThrough(from, curveMiddle(centre), to)),
    };
    const misses = joints.map(({ mitredWith: host }, i) => {
      if (!host) return ORIGIN;
      const [wanted, built] = [face, faceOnHand(now, side > 0 ? -1 : 1, () => [host])].map((each) => each[ENDS[i]]);
      const along = tangentAt(host, wanted);
      return scale(along, roundMm(dot(sub(wanted, built), along)));
    });
    return { changes: changes.set(wall, now), misses };
  };

  let aims = corners.map(({ point }) => point);
  const tries = [aimedAt(aims)];
  for (const share of CORRECTIONS) {
    const { misses } = tries[tries.length - 1];
    if (!misses.some(magnitude)) break;
    aims = aims.map((aim, i) => advance(aim, misses[i], share));
    tries.push(aimedAt(aims));
  }
  return (lowest(tries, ({ misses }) => magnitude(misses[0]) + magnitude(misses[1])) ?? tries[0]).changes;
}
