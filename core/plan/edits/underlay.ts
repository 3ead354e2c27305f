/** Lays, scales, moves and turns a floor's underlay. Nothing that is drawn on the floor is touched. */
import { MAX_COORDINATE } from '@/config/limits.config';
import { add, distance, ORIGIN, roundPoint, sub, wrapDegrees } from '@/core/geometry/vector';
import { newId } from '@/core/plan/ids';
import { isRefusal, refuse, type Refusal } from '@/core/plan/refusal';
import { drawnIds, idsOverPicture, tracedIds } from '@/core/plan/tracing';
import { pixelOnPlan, underlayCorners, underlayMiddle, underlaySpanMm } from '@/core/plan/underlayShape';
import type { Point } from '@/types/geometry';
import type { Floor, Tracing, Underlay } from '@/types/plan';

const DEFAULT_OPACITY = 0.6;
/** Half a millimetre in five metres. */
const SAME_SCALE_WITHIN = 1e-4;

export type StoredPicture = Pick<
  Underlay,
  'filePath' | 'sourceType' | 'pageIndex' | 'widthPx' | 'heightPx' | 'ink' | 'paperMm' | 'documentKey'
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
  const drawnBefore = drawnIds(floor).filter((id) => !tracedIds(floor).has(id));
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
  return pinned(underlay, middleOf(underlay), old ? underlayMiddle(old) : (floor.tracing?.middle ?? centre));
}

/** `from` and `to` are pixels of the stored image. `from` stays where it is on the plan. */
export const calibratedUnderlay = (underlay: Underlay, from: Point, to: Point, realMm: number): Underlay =>
  pinned({ ...underlay, pxPerMm: distance(from, to) / realMm }, from, pixelOnPlan(underlay, from));

/** About its middle. */
export function turnedUnderlay(underlay: Underlay, degrees: number): Underlay {
  const middle = middleOf(underlay);
  return pinned({ ...underlay, rotation: wrapDegrees(degrees) }, middle, pixelOnPlan(underlay, middle));
}

/** A PDF page at a printed scale, such as 100 for 1:100. Its middle stays where it is. */
export function underlayAtScale(underlay: Underlay, paperMm: number, ratio: number): Underlay {
  const pxPerMm = Math.max(underlay.widthPx, underlay.heightPx) / (paperMm * ratio);
  return pinned({ ...underlay, pxPerMm }, middleOf(underlay), underlayMiddle(underlay));
}

/** What is left without a scale when the floor's picture becomes `next`. */
function tracingLeft(floor: Floor, next: Underlay | null): Tracing | null | Refusal {
  const { underlay: old, tracing } = floor;
  if (!old) return tracing;
  const isSame = next?.id === old.id;
  const spanMm = underlaySpanMm(old);
  const isRescaled = isSame && Math.abs(underlaySpanMm(next) / spanMm - 1) > SAME_SCALE_WITHIN;
  const isLost = !next && !old.pxPerMm;
  if (!isRescaled && !isLost) return tracing;
  const ids = idsOverPicture(floor);
  if (!tracing || !tracedIds(floor).size) return ids.length ? { ids, middle: underlayMiddle(old), spanMm } : null;
  const isOneTracing = ids.every((id) => tracedIds(floor).has(id));
  return isOneTracing ? { ...tracing, ids } : refuse('First scale your earlier tracing to match, or keep its sizes');
}

/** Null removes it. What was traced from it is flagged if its scale changes, or if it goes without ever having one. */
export function withUnderlay(floor: Floor, underlay: Underlay | null): Floor | Refusal {
  const corners = underlay ? underlayCorners(underlay) : [];
  if (!corners.every(({ x, y }) => Math.max(Math.abs(x), Math.abs(y)) <= MAX_COORDINATE)) {
    return refuse(`The underlay would reach further than ${MAX_COORDINATE / 1e6} km`);
  }
  const tracing = tracingLeft(floor, underlay);
  return tracing && isRefusal(tracing) ? tracing : { ...floor, underlay, tracing };
}
