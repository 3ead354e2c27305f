/** Lays out the chosen floors, or says why they can't be exported that way. */
import { MAX_JPG_FILES, MAX_PDF_PAGES } from '@/config/export.config';
import { refuse, type Refusal } from '@/core/plan/refusal';
import type { PageSetup } from '@/types/export';
import type { Floor } from '@/types/plan';
import type { Units } from '@/types/settings';

import { layOutFloor, layOutPicture, leastGrid, pageCount, type FloorLayout } from './floorLayout';

function refusalOf(pages: number, floors: number, isTiled: boolean): Refusal | null {
  if (pages > MAX_PDF_PAGES) {
    const remedy = pages > floors ? 'a smaller scale, a larger page or fewer floors' : 'fewer floors';
    return refuse(`This would take ${pages} pages, and the limit is ${MAX_PDF_PAGES}. Choose ${remedy}.`);
  }
  if (isTiled || pages === floors) return null;
  return refuse(
    `Too large for the page at this scale. Tile it across ${pages} pages, or choose a smaller scale or a larger page.`,
  );
}

export function layOutDocument(floors: readonly Floor[], setup: PageSetup, units: Units): FloorLayout[] | Refusal {
  // Far too many pages are refused before anything is drawn.
  const early = refusalOf(pageCount(floors.map((floor) => leastGrid(floor, setup))), floors.length, true);
  if (early) return early;
  const layouts = floors.map((floor) => layOutFloor(floor, setup, units));
  return refusalOf(pageCount(layouts), floors.length, setup.isTiled) ?? layouts;
}

export const layOutPictures = (floors: readonly Floor[], units: Units): FloorLayout[] | Refusal =>
  floors.length > MAX_JPG_FILES
    ? refuse(`Each floor is one picture, and the limit is ${MAX_JPG_FILES} at a time. Choose fewer floors.`)
    : floors.map((floor) => layOutPicture(floor, units));
