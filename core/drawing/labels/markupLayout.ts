/** Where notes and measurements lie. */
import { boxOf } from '@/core/geometry/box';
import { memoByIdentity } from '@/core/geometry/memo';
import { spatialSearch } from '@/core/geometry/spatial';
import { distance, roundMm } from '@/core/geometry/vector';
import type { Box } from '@/types/geometry';
import type { Measurement, Note } from '@/types/plan';

export const noteBox = memoByIdentity(({ points }: Note): Box => boxOf(points));
export const measurementBox = memoByIdentity(({ a, b }: Measurement): Box => boxOf([a, b]));

export const notesNear = spatialSearch(noteBox);
export const measurementsNear = spatialSearch(measurementBox);

export const measuredLength = ({ a, b }: Pick<Measurement, 'a' | 'b'>): number => roundMm(distance(a, b));
