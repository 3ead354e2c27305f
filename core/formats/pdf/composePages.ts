/** Turns laid-out floors into finished pages. */
import type { Units } from '@/types/settings';

import { pageCount, type FloorLayout } from './floorLayout';
import type { Page } from './page';
import { tilePage, tilesOf, type Tile } from './tiles';
import { titleBlock, type Caption } from './titleBlock';

function titledPage(layout: FloorLayout, tile: Tile, caption: Caption): Page {
  const page = tilePage(layout, tile);
  return { ...page, marks: [...page.marks, titleBlock(layout, caption)] };
}

export function documentPages(layouts: readonly FloorLayout[], planName: string, units: Units): Page[] {
  const tiles = layouts.flatMap((layout) => tilesOf(layout).map((tile) => ({ layout, tile })));
  return tiles.map(({ layout, tile }, index) => {
    const cell = pageCount([layout]) > 1 ? `Row ${tile.row + 1}, column ${tile.column + 1} · ` : '';
    return titledPage(layout, tile, { planName, units, place: `${cell}Page ${index + 1} of ${tiles.length}` });
  });
}

export const picturePage = (layout: FloorLayout, planName: string, units: Units): Page =>
  titledPage(layout, { row: 0, column: 0 }, { planName, units, place: null });
