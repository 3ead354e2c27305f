/** How a floor is to be drawn, and the order of its parts. */
import type { Box } from '@/types/geometry';
import type { Units } from '@/types/settings';

import type { PlanPalette } from './palette';

export interface PlanView {
  palette: PlanPalette;
  units: Units;
  /** Decides line widths, type size and how much detail is worth drawing. */
  mmPerPx: number;
  /** Only what touches this box is drawn. */
  window: Box;
  /** Draws only some objects, so that the canvas can keep what is being dragged apart. */
  includes?: (id: string) => boolean;
  /** This drawing lies over one of the other objects, so it also draws the joints that the two share. */
  isOverlay?: boolean;
  /** Marks pieces that run into something. */
  showsClashes?: boolean;
}

export const LAYER = {
  grid: 0,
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
