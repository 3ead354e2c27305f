/** The lengths of walls that bound no room yet. */
import { boxOf } from '@/core/geometry/box';
import { curveLength, curveMiddle, locate, pointAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { faceLength, facesOf } from '@/core/plan/faces';
import { roomHolds, roomsNear } from '@/core/plan/roomShape';
import type { Floor, Wall } from '@/types/plan';

import { dimensionOf, SMALLEST_DIMENSIONED_PX, type Annotation, type Scale } from './annotations';

/** The lengths on the inside of a wall that bounds no room. */
export function annotateLooseWall(floor: Floor, wall: Wall, scale: Scale): Annotation[] {
  const length = curveLength(wall);
  if (length < SMALLEST_DIMENSIONED_PX * scale.mmPerPx) return [];
  const beside = [0.2, 0.5, 0.8].flatMap((share) =>
    [-1, 1].map((side) => pointAlong(wall, length * share, side * (wall.thickness / 2 + 5))),
  );
  const rooms = roomsNear(floor.rooms, boxOf(beside)).filter(({ kind }) => kind === 'enclosed');
  if (rooms.some((room) => beside.some((point) => roomHolds(room, point)))) return [];

  const faces = facesOf(floor, wall).filter((face) => !face.room);
  const onRight = faces.filter((face) => locate(wall, curveMiddle(face)).left < 0);
  const onLeft = faces.filter((face) => !onRight.includes(face));
  const inside = lowest(
    [onRight, onLeft].filter((side) => side.length),
    (side) => side.reduce((sum, face) => sum + faceLength(face), 0),
  );
  return (inside ?? []).map((face) => dimensionOf(face, [], [], scale)).filter((dimension) => dimension !== null);
}
