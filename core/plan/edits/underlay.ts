/** Lays, scales, moves and turns a floor's underlay. Nothing that is drawn on the floor is touched. */
import { MAX_COORDINATE } from '@/config/limits.config';
import { add, distance, ORIGIN, roundPoint, sub, wrapDegrees } from '@/core/geometry/vector';
import { newId } from '@/core/plan/ids';
import { refuse, type Refusal } from '@/core/plan/refusal';
import { drawnIds, isTraced } from '@/core/plan/tracing';
import { pixelOnPlan, underlayCorners } from '@/core/plan/underlayShape';
import type { Point } from '@/types/geometry';
import type { Floor, Underlay } from '@/types/plan';

const DEFAULT_OPACITY = 0.6;

export type StoredPicture = Pick<
  Underlay,
  'filePath' | 'sourceType' | 'pageIndex' | 'widthPx' | 'heightPx' | 'paperMm' | 'documentKey'
>;

const middleOf = ({ widthPx, heightPx }: Underlay): Point => ({ x: widthPx / 2, y: heightPx / 2 });

export const movedUnderlay = (underlay: Underlay, by: Point): Underlay => ({
  ...underlay,
  offset: roundPoint(add(underlay.offset, by)),
});

const pinned = (underlay: Underlay, pixel: Point, at: Point): Underlay =>
  movedUnderlay(underlay, sub(at, pixelOnPlan(underlay, pixel)));

/** It takes the place of the floor's own, or else lies around `centre`. Its scale is unknown either way. */
export function newUnderlay(floor: Floor, picture: StoredPicture, centre: Point): Underlay {
  const { id: floorId, underlay: old } = floor;
  const drawnBefore = drawnIds(floor).filter((id) => !isTraced(floor, id));
  const opacity = old?.opacity || DEFAULT_OPACITY;
  const underlay = {
    ...picture,
    id: newId(),
    floorId,
    pxPerMm: null,
    opacity,
    offset: ORIGIN,
    rotation: 0,
    drawnBefore,
  };
  return pinned(underlay, middleOf(underlay), old ? pixelOnPlan(old, middleOf(old)) : centre);
}

/** `from` and `to` are pixels of the stored image. `from` stays where it is on the plan. */
export const calibratedUnderlay = (underlay: Underlay, from: Point, to: Point, realMm: number): Underlay =>
  pinned({ ...underlay, pxPerMm: distance(from, to) / realMm }, from, pixelOnPlan(underlay, from));

/** About its middle. */
export function turnedUnderlay(underlay: Underlay, degrees: number): Underlay {
  const middle = middleOf(underlay);
  return pinned({ ...underlay, rotation: wrapDegrees(degrees) }, middle, pixelOnPlan(underlay, middle));
}

export function withUnderlay(floor: Floor, underlay: Underlay): Floor | Refusal {
  const fits = underlayCorners(underlay).every(({ x, y }) => Math.max(Math.abs(x), Math.abs(y)) <= MAX_COORDINATE);
  return fits ? { ...floor, underlay } : refuse(`The underlay would reach further than ${MAX_COORDINATE / 1e6} km`);
}
