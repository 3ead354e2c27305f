/** Changes to measurements and notes. */
import { boxAround, boxCorners } from '@/core/geometry/box';
import { lowest } from '@/core/geometry/spatial';
import { advance, directionOf, distance, roundPoint } from '@/core/geometry/vector';
import { updateById } from '@/core/plan/changes';
import type { Floor, Measurement, Note } from '@/types/plan';

export const changeMeasurements = (
  floor: Floor,
  ids: readonly string[],
  change: (measurement: Measurement) => Partial<Measurement>,
): Floor => ({ ...floor, measurements: updateById(floor.measurements, ids, (each) => ({ ...each, ...change(each) })) });

export const changeNotes = (floor: Floor, ids: readonly string[], change: (note: Note) => Partial<Note>): Floor => ({
  ...floor,
  notes: updateById(floor.notes, ids, (each) => ({ ...each, ...change(each) })),
});

/** Moves the far end, to the whole millimetre at which a slanted length still reads back exactly. */
export function withLength({ a, b }: Measurement, mm: number): Pick<Measurement, 'b'> {
  const around = boxCorners(boxAround(advance(a, directionOf(a, b), mm), 0.499)).map(roundPoint);
  return { b: lowest(around, (end) => Math.abs(distance(a, end) - mm)) ?? b };
}
