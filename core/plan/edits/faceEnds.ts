/** What closes each end of a face, and so which end a typed length moves. */
import { curveLength, distanceTo, locate, pointAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { distance } from '@/core/geometry/vector';
import { wallsBehind, type Face } from '@/core/plan/faces';
import { sidesOf } from '@/core/plan/roomShape';
import type { Floor, Wall } from '@/types/plan';

import { hostsOf, inLineAt, isAlongside, nearerEnd, otherEnd, roomBeside, TOUCH_MM, type End } from './contacts';

/** In the order in which they give way. `joint` is where the wall simply runs on into another. */
const KINDS = ['free', 'joint', 'outer', 'shared'] as const;

export interface FaceEnd {
  kind: (typeof KINDS)[number];
  /** The face's own wall there, and that wall's nearer end. */
  wall: Wall;
  end: End;
}

const PROBES = [0.02, 0.25, 0.5, 0.75, 0.98];

function hasRoomBeyond(floor: Floor, { room, ...face }: Face, end: End): boolean {
  const side = room && sidesOf(room).find((candidate) => distance(candidate[otherEnd(end)], face[end]) <= TOUCH_MM);
  if (!side) return false;
  return wallsBehind(floor.walls, side).some((wall) =>
    PROBES.map((share) => pointAlong(side, share * curveLength(side))).some((point) => {
      const { along, left } = locate(wall, point);
      return isAlongside(wall, point, 0) && (roomBeside(floor, wall, along, -Math.sign(left)) ?? room) !== room;
    }),
  );
}

/** Null for a side that is only the square end of a wall. */
export function faceEnd(floor: Floor, face: Face, which: End): FaceEnd | null {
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
  return { kind: hasRoomBeyond(floor, face, which) ? 'shared' : 'outer', wall, end };
}

/** The end that disturbs least; of two alike, the right or bottom one. */
export function defaultMovingEnd(floor: Floor, face: Face): End {
  const [x, y] = [face.end.x - face.start.x, face.end.y - face.start.y];
  const usual = (Math.abs(x) >= Math.abs(y) ? x : y) > 0 ? 'end' : 'start';
  const rank = (end: End): number => KINDS.indexOf(faceEnd(floor, face, end)?.kind ?? 'shared');
  return rank(otherEnd(usual)) < rank(usual) ? otherEnd(usual) : usual;
}
