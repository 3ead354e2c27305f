/** What was traced over a picture of unknown scale. Its sizes are not facts, so nothing states them. */
import { growBox } from '@/core/geometry/box';
import { memoByIdentity } from '@/core/geometry/memo';
import type { Box } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { isMeasured } from './measured/figures';
import { isPresent, roomBox, sidesOf } from './rooms/shape';
import { wallBox, wallsNear } from './walls/bodies';

export const NOT_TO_SCALE = 'Not to scale';

const NOTHING: ReadonlySet<string> = new Set();
const TOUCH_MM = 2;

/** All that lies on the floor by its own coordinates. Openings go with their walls. */
export const drawnIds = ({ walls, rooms, furniture, measurements, notes }: Floor): string[] =>
  [walls, rooms, furniture, measurements, notes].flatMap((list) => list.map(({ id }) => id));

/** What has been drawn since the picture was laid. */
export function idsOverPicture(floor: Floor): string[] {
  const before = new Set(floor.underlay?.drawnBefore);
  return drawnIds(floor).filter((id) => !before.has(id));
}

/** A waiting tracing, with the walls and rooms that have since been split from it or built onto it. */
function grownTracing(floor: Floor, ids: string[]): Set<string> {
  const [waiting, before] = [new Set(ids), new Set(floor.underlay?.drawnBefore)];
  const wallsAt = (box: Box): Wall[] => wallsNear(floor.walls, growBox(box, TOUCH_MM));
  const walls = new Set(floor.walls.filter(({ id }) => waiting.has(id)));
  for (const wall of walls) wallsAt(wallBox(wall)).forEach((other) => before.has(other.id) || walls.add(other));
  const rooms = floor.rooms.filter(
    (room) => room.kind === 'enclosed' && !before.has(room.id) && wallsAt(roomBox(room)).some((at) => walls.has(at)),
  );
  return new Set([...drawnIds(floor).filter((id) => waiting.has(id)), ...[...walls, ...rooms].map(({ id }) => id)]);
}

/** All that "Scale to match" would move. */
export const tracedIds = memoByIdentity((floor: Floor): ReadonlySet<string> => {
  if (floor.underlay?.pxPerMm === null) return new Set(idsOverPicture(floor));
  return floor.tracing ? grownTracing(floor, floor.tracing.ids) : NOTHING;
});

/** The tracing, less the rooms whose every side has been typed since, and the walls that stand by those. */
const doubtfulIds = memoByIdentity((floor: Floor): ReadonlySet<string> => {
  const traced = tracedIds(floor);
  if (!traced.size || !floor.measured.length) return traced;
  const typed = floor.rooms.filter(
    (room) => traced.has(room.id) && sidesOf(room).every((side) => isMeasured(floor, side, room)),
  );
  const known = new Set(
    typed.flatMap((room) => [room, ...wallsNear(floor.walls, growBox(roomBox(room), TOUCH_MM))]).map(({ id }) => id),
  );
  return new Set([...traced].filter((id) => !known.has(id)));
});

/** Whether an object's size is only that of its tracing. */
export const isTraced = (floor: Floor, id: string): boolean => doubtfulIds(floor).has(id);

/** Whether the floor's scale and totals may be stated. A picture without a scale needs a true drawing to lend it one. */
export const isToScale = memoByIdentity((floor: Floor): boolean => {
  const isUncalibrated = floor.underlay?.pxPerMm === null;
  if (!isUncalibrated && !floor.tracing) return true;
  const sized = [...floor.walls, ...floor.rooms.filter(isPresent), ...floor.measurements];
  return sized.length ? !sized.some(({ id }) => isTraced(floor, id)) : !isUncalibrated;
});
