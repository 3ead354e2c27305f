/** What the plan says in words: the parts that every kind of label shares. `labels/` decides where each goes. */
import polylabel from 'polylabel';

import { boxCentre } from '@/core/geometry/box';
import { memoByIdentity } from '@/core/geometry/memo';
import type { Gap } from '@/core/plan/edits/openings/fitOpenings';
import { isInvalid, rectangleSides, regionOf, roomBox } from '@/core/plan/rooms/shape';
import type { Curve, Point } from '@/types/geometry';
import type { Room } from '@/types/plan';

import type { Lettering } from './text';

/** How far a dimension line stands off its face, where nothing is in its way. */
export const DIMENSION_INSET_PX = 13;

export interface Dimension {
  side: Curve;
  /** How far the line stands to the right of the side, in millimetres. */
  inset: number;
  /** The stretches where the line breaks, the one for its own text first. */
  gaps: Gap[];
  mmPerPx: number;
}

export interface Annotation extends Lettering {
  /** It lies over something, and needs a plate behind it. */
  isCrowded: boolean;
  /** For a title: the room that it names. */
  roomId?: string;
  /** For a length. */
  dimension?: Dimension;
}

/** The point furthest from the room's walls. */
export const roomCentre = memoByIdentity((room: Room): Point => {
  if (isInvalid(room) || (!room.holes.length && rectangleSides(room))) return boxCentre(roomBox(room));
  const [x, y] = polylabel(
    regionOf(room).map((ring) => ring.map((point): [number, number] => [point.x, point.y])),
    20,
  );
  return { x, y };
});
