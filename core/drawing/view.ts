/** How a floor is to be drawn, and the order of its parts. */
import type { Box } from '@/types/geometry';
import type { Floor } from '@/types/plan';
import type { Units } from '@/types/settings';

import type { PlanPalette } from './palette';

/** The room that the overall dimensions take, above and left of the rooms and walls. */
export const OVERALL_MARGIN_PX = 36;

/** Each is shown unless it is false. Measurements count as dimensions. */
export type Shown = Partial<Record<'dimensions' | 'furniture' | 'notes' | 'colour', boolean>>;

/** All that decides what is written, and where. */
export interface LabelStyle {
  units: Units;
  /** Decides line widths, type size and how much detail is worth drawing. */
  mmPerPx: number;
  shows?: Shown;
  /** Paper can't be zoomed and has no frame to keep, so nothing is left out to save time. */
  isPrint?: boolean;
  /** Rooms have no dimension lines, and every rectangle carries its size under its name. */
  sizesUnderNames?: boolean;
  /** Adds the width and depth over the outside faces. */
  overall?: boolean;
  /** Adds the length of each outside face. */
  outside?: boolean;
  /** The ground of the selection's tags and handles, to which all words give way. */
  marks?: readonly Box[];
}

export interface PlanView extends LabelStyle {
  palette: PlanPalette;
  /** Only what touches this box is drawn. */
  window: Box;
  /** Draws only some objects, so that the canvas can keep what is being dragged apart. */
  includes?: (id: string) => boolean;
  /** This drawing lies over one of the other objects, so it also draws the joints that the two share. */
  isOverlay?: boolean;
  /** Marks pieces that run into something. */
  showsClashes?: boolean;
  /** The floor under this one, whose walls show faintly. */
  below?: Floor;
}

export const LAYER = {
  grid: 0,
  below: 1.5,
  rooms: 2,
  zoneEdges: 3,
  dimensions: 4,
  /** Pieces take several layers each time that they overlap. */
  pieces: 10,
  walls: 1000,
  openings: 1001,
  markup: 1005,
  plates: 1010,
} as const;

export const included = <Item extends { id: string }>(
  items: Item[],
  { includes }: Pick<PlanView, 'includes'>,
): Item[] => (includes ? items.filter(({ id }) => includes(id)) : items);
