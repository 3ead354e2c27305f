/** The lengths of walls that bound no room yet. */
import { boxOf } from '@/core/geometry/box';
import { curveLength, curveMiddle, locate, pointAlong } from '@/core/geometry/curve';
import { roomHolds, roomsNear } from '@/core/plan/rooms/shape';
import { facesOf } from '@/core/plan/walls/faces';
import { insideHandOf } from '@/core/plan/walls/looseRuns';
import type { Floor, Wall } from '@/types/plan';

import { dimensionOf, SMALLEST_DIMENSIONED_PX, type Annotation, type Scale } from './annotations';

/** They stand on the side that typed lengths go to, which is the same for a whole run of walls. */
export function annotateLooseWall(floor: Floor, wall: Wall, scale: Scale): Annotation[] {
  const length = curveLength(wall);
  if (length < SMALLEST_DIMENSIONED_PX * scale.mmPerPx) return [];
  const beside = [0.2, 0.5, 0.8].flatMap((share) =>
    [-1, 1].map((side) => pointAlong(wall, length * share, side * (wall.thickness / 2 + 5))),
  );
  const rooms = roomsNear(floor.rooms, boxOf(beside)).filter(({ kind }) => kind === 'enclosed');
  if (rooms.some((room) => beside.some((point) => roomHolds(room, point)))) return [];

  const hand = insideHandOf(floor, wall);
  const inside = facesOf(floor, wall).filter((face) => !face.room && hand * locate(wall, curveMiddle(face)).left < 0);
  return inside.map((face) => dimensionOf(face, [], [], scale)).filter((dimension) => dimension !== null);
}
