/** Stands a wall behind a face whose corners and rise are given, and joins its neighbours to it again. */
import { boxAround } from '@/core/geometry/box';
import { curveLength, locate, partOf, pointAlong } from '@/core/geometry/curve';
import { bulgeThrough, meetCurves } from '@/core/geometry/meet';
import { lowest } from '@/core/geometry/spatial';
import { cross, distance, dot, roundPoint, scale, sub } from '@/core/geometry/vector';
import { measuredNear } from '@/core/plan/measured/figures';
import {
  faceOf,
  MITRE_REACH,
  pointOnFace,
  wallBetween,
  wallLevelWith,
  withThickness,
  type Side,
} from '@/core/plan/walls/bodies';
import { cornerBeside } from '@/core/plan/walls/insideFaces';
import { ENDS, tangentAt, TOUCH_MM, type End } from '@/core/plan/walls/junctions';
import { endArm, faceBeside, type Network, type Stretch } from '@/core/plan/walls/network';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import type { Reshaping } from './relay';

/** Both faces run the wall's way. */
export interface Bend {
  stretches: Stretch[];
  /** Gives the thickness. */
  like: Wall;
  side: Side;
  was: Curve;
  now: Curve;
}

/** In thicknesses: how far a wall runs on past a corner to bury its end in its neighbour. */
const LONGEST_OVERLAP = 1.5;
/** Tracing moves the tip of a very sharp corner by up to this much. */
const SAME_CORNER_MM = 20;

/** One face of a wall from its first corner to its last, across any walls that end on it. */
export function faceBetweenCorners(floor: Floor, stretches: readonly Stretch[], side: Side): Curve {
  const [{ wall }] = stretches;
  const own = faceOf(wall, side);
  const [start, end] = ENDS.map((which) => {
    const arm = endArm(stretches, which);
    const corner = cornerBeside(own, arm, side) ?? own[which];
    const typed = measuredNear(floor.measured, boxAround(corner, SAME_CORNER_MM)).flatMap(({ a, b, onZone }) =>
      onZone ? [] : [a, b],
    );
    const nearest = (points: readonly Point[]): Point | null =>
      lowest(points, (point) => distance(point, corner), SAME_CORNER_MM);
    const { x, y } = nearest(typed) ?? nearest(arm.stretch.rooms[side]?.polygon ?? []) ?? roundPoint(corner);
    return { x, y };
  });
  const middle = pointOnFace(wall, (locate(wall, start).along + locate(wall, end).along) / 2, side);
  return { start, end, bulge: wall.bulge && bulgeThrough(start, middle, end) };
}

function wallBehind({ like, side, now }: Bend): Wall {
  const length = curveLength(now);
  const wall = withThickness(
    { ...like, ...partOf(now, 0, length, (-side * like.thickness) / 2) },
    like.thickness,
    like.thickness,
  );
  const back = partOf(now, 0, length, -side * like.thickness);
  return now.bulge ? wall : side > 0 ? wallBetween(wall, now, back) : wallBetween(wall, back, now);
}

/** Where a centre line and its neighbour must end for their faces to meet at `corner`. */
function jointAt(wall: Wall, end: End, host: Wall, hostEnd: End, corner: Point): [own: Point, hosts: Point] {
  const past = (of: Wall, which: End, by: number): Point =>
    pointAlong(of, locate(of, corner).along + (which === 'end' ? by : -by));
  const isPast = (of: Wall, which: End, point: Point): boolean =>
    locate(of, point).along > locate(of, corner).along === (which === 'end');
  const level = past(wall, end, 0);
  if (Math.abs(locate(host, level).left) < 0.05) return [level, level];
  const [own, hosts] = [
    scale(tangentAt(wall, corner), end === 'end' ? -1 : 1),
    scale(tangentAt(host, corner), hostEnd === 'end' ? -1 : 1),
  ];
  const isInside = dot(sub(corner, level), hosts) > 0;
  const isSharp = dot(own, hosts) > 0.01;
  const met = meetCurves(wall, 0, host, 0, level);
  const isNear = met && distance(met, level) <= MITRE_REACH * (wall.thickness + host.thickness);
  // A mitre runs straight on where an arc would curve, so round an outside corner both walls end square at it.
  const canMeet = isInside || isSharp || (!wall.bulge && !host.bulge);
  if (isNear && canMeet && isPast(wall, end, met) === isInside && isPast(host, hostEnd, met) === isInside)
    return [met, met];

  // Unequal walls that meet nearly in line have no mitre there. Both reach the corner, and the thinner runs on inside.
  const slope = !isInside
    ? 0
    : isSharp
      ? LONGEST_OVERLAP
      : Math.min(LONGEST_OVERLAP, Math.abs(cross(own, hosts) / dot(own, hosts)));
  const isThinner = wall.thickness <= host.thickness;
  return [
    past(wall, end, isThinner || isSharp ? slope * wall.thickness : 0),
    past(host, hostEnd, !isThinner || isSharp ? slope * host.thickness : 0),
  ];
}

const endedAt = (wall: Wall, end: End, point: Point): Wall =>
  end === 'start' ? wallLevelWith(wall, point, wall.end) : wallLevelWith(wall, wall.start, point);

/** The reshaping that has `given` bodies, and the bent walls besides. */
export function withBends(network: Network, given: ReadonlyMap<Stretch, Wall>, bends: readonly Bend[]): Reshaping {
  const bodies = new Map(given);
  const bent = new Set(bends.map(({ stretches }) => stretches[0].wall));
  const isWhole = ({ wall }: Stretch): boolean => !!wall.bulge || bent.has(wall);
  const now = (stretch: Stretch): Wall => bodies.get(stretch) ?? (isWhole(stretch) ? stretch.wall : stretch.body);
  const place = (stretch: Stretch, body: Wall): void => {
    for (const each of isWhole(stretch) ? (network.stretchesOf.get(stretch.wall) ?? []) : [stretch])
      bodies.set(each, body);
  };
  // A corner is rounded, and the straight face that it stands on may lie on a half millimetre.
  const exact = bends.map((bend) => {
    const [start, end] = ENDS.map((which) => {
      const next = faceBeside(endArm(bend.stretches, which), bend.side);
      const face = faceOf(now(next.arm.stretch), next.side);
      const { along, left } = locate(face, bend.now[which]);
      return isWhole(next.arm.stretch) || Math.abs(left) > TOUCH_MM ? bend.now[which] : pointAlong(face, along);
    });
    return { ...bend, now: { ...bend.now, start, end } };
  });
  for (const bend of exact) place(bend.stretches[0], wallBehind(bend));

  for (const { stretches, side, now: face } of exact) {
    for (const end of ENDS) {
      const arm = endArm(stretches, end);
      const next = faceBeside(arm, side).arm;
      if (next === arm) continue;
      const host = now(next.stretch);
      const [own, hosts] = jointAt(now(arm.stretch), end, host, next.end, face[end]);
      place(arm.stretch, endedAt(now(arm.stretch), end, own));
      const others = arm.junction.arms.filter((other) => other !== arm && other !== next);
      const runsThrough = others.some(({ direction }) => dot(direction, next.direction) < -0.9);
      const grows = dot(sub(hosts, host[next.end]), next.direction) < 0;
      if (!others.length || (grows && !runsThrough)) place(next.stretch, endedAt(host, next.end, hosts));
    }
  }
  const corners = bends.flatMap(({ was, now: face }) => ENDS.map((end): [Point, Point] => [was[end], face[end]]));
  return { network, bodies, corners };
}
