/** One floor as an export shows it, and what all its pages share. */
import { floorBounds, shownFloor } from '@/core/drawing/drawFloor';
import { boxAround, boxOf, joinAll } from '@/core/geometry/box';
import { distanceTo } from '@/core/geometry/curve';
import { isPresent, roomHolds, roomsNear, sidesOf } from '@/core/plan/rooms/shape';
import { isToScale } from '@/core/plan/tracing';
import { pixelOnPlan, underlayCorners, underlaySpanMm } from '@/core/plan/underlayShape';
import type { ExportChoices, PageContents } from '@/types/export';
import type { Box, Point } from '@/types/geometry';
import type { AreaBasis, Floor, Underlay } from '@/types/plan';
import type { Units } from '@/types/settings';

/** The share of a picture's ink that rooms must cover for it to count as traced. */
const TRACED_SHARE = 0.6;
/** Walls and dimension lines lie this near a room, as a share of the picture's length. */
const INK_REACH = 0.04;
const EVEN_SHARES = [0.2, 0.35, 0.5, 0.65, 0.8];

export interface Subject {
  /** Without what is switched off. */
  floor: Floor;
  /** Null where the picture is left out. */
  underlay: Underlay | null;
  /** Decided by the whole floor, so that hiding a picture can't lend its tracing a scale. */
  hasScale: boolean;
  bounds: Box;
}

export interface Edition {
  title: string;
  subtitle: string;
  date: string;
  units: Units;
  basis: AreaBasis;
  contents: PageContents;
  /** A JPG, which has no size on paper. */
  isPicture: boolean;
  /** No floor that has rooms is left out. */
  isWholePlan: boolean;
}

/** A picture whose ink is not known is taken to be drawn on evenly. */
const inkOf = ({ ink, widthPx, heightPx }: Underlay): Point[] =>
  ink.length ? ink : EVEN_SHARES.flatMap((u) => EVEN_SHARES.map((v) => ({ x: u * widthPx, y: v * heightPx })));

/** Whether the floor still needs its picture: it does until rooms cover most of what is drawn on it. */
export function needsPicture({ underlay, rooms }: Floor): boolean {
  if (!underlay) return false;
  const reach = INK_REACH * underlaySpanMm(underlay);
  const isCovered = (at: Point): boolean =>
    roomsNear(rooms, boxAround(at, reach)).some(
      (room) => isPresent(room) && (roomHolds(room, at) || sidesOf(room).some((side) => distanceTo(side, at) < reach)),
    );
  const ink = inkOf(underlay);
  return ink.filter((pixel) => isCovered(pixelOnPlan(underlay, pixel))).length < TRACED_SHARE * ink.length;
}

export function subjectOf(whole: Floor, choices: Pick<ExportChoices, 'showsUnderlay' | 'contents'>): Subject {
  const floor = shownFloor(whole, choices.contents);
  const underlay = (choices.showsUnderlay ?? needsPicture(whole)) ? whole.underlay : null;
  const bounds = joinAll([floorBounds(floor), boxOf(underlay ? underlayCorners(underlay) : [])]);
  return { floor, underlay, hasScale: isToScale(whole), bounds };
}
