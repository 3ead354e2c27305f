/** What closes each end of a face, and so which end a typed length moves. */
import { boxAround } from '@/core/geometry/box';
import { curveLength, distanceTo, line, locate, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { distance, fromHeading } from '@/core/geometry/vector';
import { figuresOn, measuredNear, measuredOfRoom } from '@/core/plan/measured/figures';
import { sidesOf } from '@/core/plan/rooms/shape';
import { wallsNear } from '@/core/plan/walls/bodies';
import { wallsBehind, type Face } from '@/core/plan/walls/faces';
import {
  hostsOf,
  inLineAt,
  isAlongside,
  isWithin,
  nearerEnd,
  otherEnd,
  roomBeside,
  TOUCH_MM,
  type End,
} from '@/core/plan/walls/junctions';
import { carriesOn } from '@/core/plan/walls/network';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

/**
 * In the order in which they give way. At a `joint` the wall simply runs on into another. An `inset` end stands within
 * a larger room, like a closet's. A `flush` end is an outer wall that lines up with another room's. At a `measured` end a longer
 * measurement begins.
 */
const KINDS = ['free', 'joint', 'inset', 'outer', 'flush', 'shared', 'measured'] as const;

interface FaceEnd {
  kind: (typeof KINDS)[number];
  /** The face's own wall there, and that wall's nearer end. */
  wall: Wall;
  end: End;
}

const PROBES = [0.02, 0.25, 0.5, 0.75, 0.98];
const FLUSH_PROBE_MM = 50;

const sideAfter = (room: Room, side: Curve, end: End): Curve | undefined =>
  sidesOf(room).find((candidate) => distance(candidate[otherEnd(end)], side[end]) <= TOUCH_MM);

function roomsBeyond(floor: Floor, room: Room, side: Curve): Room[] {
  const points = PROBES.map((share) => pointAlong(side, share * curveLength(side)));
  const found = wallsBehind(floor.walls, side).flatMap((wall) =>
    points.flatMap((point) => {
      const { along, left } = locate(wall, point);
      return (isAlongside(wall, point, 0) && roomBeside(floor, wall, along, -Math.sign(left))) || [];
    }),
  );
  return [...new Set(found)].filter((other) => other !== room);
}

function isFlush({ walls }: Floor, side: Curve, thickness: number): boolean {
  const past = thickness + FLUSH_PROBE_MM;
  return [-past, curveLength(side) + past]
    .map((along) => pointAlong(side, along, TOUCH_MM))
    .some((at) => wallsNear(walls, boxAround(at, 0)).some((wall) => isWithin(wall, at) && inLineAt(side, wall, at)));
}

function cornerKind(floor: Floor, face: Face, end: End, thickness: number): FaceEnd['kind'] {
  const { room } = face;
  const side = room && sideAfter(room, face, end);
  if (!side) return 'outer';
  const beyond = roomsBeyond(floor, room, side);
  if (!beyond.length) return isFlush(floor, side, thickness) ? 'flush' : 'outer';

  // The room was carved out of a neighbour that wraps round this end and shares the very wall at the other.
  const [flank, back] = [sideAfter(room, side, end), sideAfter(room, face, otherEnd(end))];
  if (!flank || !back) return 'shared';
  const hosts = [face, flank].flatMap((each) => roomsBeyond(floor, room, each)).filter((each) => beyond.includes(each));
  const backWalls = hosts.length ? wallsBehind(floor.walls, back) : [];
  return hosts.some((host) => sidesOf(host).some((each) => wallsBehind(backWalls, each).length)) ? 'inset' : 'shared';
}

/** Null for a side that is only the square end of a wall. */
function faceEnd(floor: Floor, face: Face, which: End): FaceEnd | null {
  const corner = face[which];
  const wall = lowest(wallsBehind(floor.walls, face), (candidate) => distanceTo(candidate, corner));
  if (!wall) return null;
  const end = nearerEnd(wall, corner);
  const hosts = hostsOf(floor.walls, wall, end);
  const past = Math.abs(locate(wall, corner).along - locate(wall, wall[end]).along);
  if (!hosts.length && past <= TOUCH_MM) return { kind: 'free', wall, end };
  const runsOn = (host: Wall): boolean =>
    wall.bulge ? host.bulge !== 0 : !host.bulge && inLineAt(wall, host, wall[end]);
  if (hosts.length && hosts.every(runsOn) && past <= (wall.bulge ? wall.thickness : wall.thickness / 8 + TOUCH_MM))
    return { kind: 'joint', wall, end };
  return { kind: cornerKind(floor, face, which, wall.thickness), wall, end };
}

/** Whether another measurement that runs the face's way ends level with this end, on the wall that closes it. */
function beginsMeasured(floor: Floor, face: Face, end: End): boolean {
  const own = figuresOn(floor, face, face.room);
  const chord = line(face[end], face[otherEnd(end)]);
  const near = face.room
    ? measuredOfRoom(floor, face.room)
    : measuredNear(floor.measured, boxAround(face[end], TOUCH_MM));
  return near.some((measured) => {
    const places = [measured.a, measured.b].map((point) => locate(chord, point));
    const isParallel = measured.kind === 'length' && carriesOn(fromHeading(measured.heading), tangentAlong(chord, 0));
    const isOnClosingSide = (point: Point): boolean =>
      distance(point, face[end]) <= TOUCH_MM ||
      !!(
        face.room && [sideAfter(face.room, face, end) ?? []].flat().some((side) => distanceTo(side, point) <= TOUCH_MM)
      );
    return (
      isParallel &&
      !own.includes(measured) &&
      [measured.a, measured.b].some((point, i) => Math.abs(places[i].along) <= TOUCH_MM && isOnClosingSide(point))
    );
  });
}

/** The end that disturbs least; of two alike, the right or bottom one. */
export function defaultMovingEnd(floor: Floor, face: Face): End {
  const [x, y] = [face.end.x - face.start.x, face.end.y - face.start.y];
  const usual = (Math.abs(x) >= Math.abs(y) ? x : y) > 0 ? 'end' : 'start';
  const rank = (end: End): number =>
    KINDS.indexOf(beginsMeasured(floor, face, end) ? 'measured' : (faceEnd(floor, face, end)?.kind ?? 'shared'));
  return rank(otherEnd(usual)) < rank(usual) ? otherEnd(usual) : usual;
}
