/** What was traced over a picture of unknown scale. Its sizes are not facts, so nothing states them. */
import { memoByIdentity } from '@/core/geometry/memo';
import type { Floor } from '@/types/plan';

export const NOT_TO_SCALE = 'Not to scale';

const NOTHING: ReadonlySet<string> = new Set();

/** All that lies on the floor by its own coordinates. Openings go with their walls. */
export const drawnIds = ({ walls, rooms, furniture, measurements, notes }: Floor): string[] =>
  [walls, rooms, furniture, measurements, notes].flatMap((list) => list.map(({ id }) => id));

/** What has been drawn since the picture was laid, and whatever still waits from an earlier one. */
export function idsOverPicture(floor: Floor): string[] {
  const [before, waiting] = [new Set(floor.underlay?.drawnBefore), new Set(floor.tracing?.ids)];
  return drawnIds(floor).filter((id) => waiting.has(id) || !before.has(id));
}

export const tracedIds = memoByIdentity((floor: Floor): ReadonlySet<string> => {
  if (floor.underlay?.pxPerMm === null) return new Set(idsOverPicture(floor));
  if (!floor.tracing) return NOTHING;
  const waiting = new Set(floor.tracing.ids);
  return new Set(drawnIds(floor).filter((id) => waiting.has(id)));
});

export const isTraced = (floor: Floor, id: string): boolean => tracedIds(floor).has(id);

/** Whether the floor's scale and totals may be stated. A picture without a scale needs a true drawing to lend it one. */
export const isToScale = memoByIdentity((floor: Floor): boolean => {
  const isUncalibrated = floor.underlay?.pxPerMm === null;
  if (!isUncalibrated && !floor.tracing) return true;
  const sized = [...floor.walls, ...floor.rooms, ...floor.measurements];
  return sized.length ? !sized.some(({ id }) => isTraced(floor, id)) : !isUncalibrated;
});
