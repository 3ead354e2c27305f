/** Turns the chosen floors into finished pages, or says why they can't be exported that way. */
import { MAX_JPG_FILES, MAX_PDF_PAGES, PAGE_MARGIN } from '@/config/export.config';
import { GREYS, PAPER } from '@/core/drawing/palette';
import { boxHeight, boxWidth } from '@/core/geometry/box';
import { refuse, type Refusal } from '@/core/plan/refusal';
import type { PageSetup, PaperSize } from '@/types/export';
import type { Box } from '@/types/geometry';

import { closingBlocks, floorBlocks, listed } from './areaRows';
import { tableFlow, tableMarks } from './areaTable';
import { arrangements, spannedPages, type Arrangement } from './arrangement';
import { drawAt, type DrawnFloor } from './floorLayout';
import { drawFloors, fitsIn } from './oneScale';
import type { Page } from './page';
import type { Edition, Subject } from './subject';
import { alignmentMarks, planOn, tilesOf, type Tile } from './tiles';
import { titleBlock, titleBlockHeight } from './titleBlock';

/** At 800 px wide, a picture's type is a little larger than it is on the canvas. Millimetres, as if on paper. */
const PICTURE = { width: 172, highest: 230, lowest: 30 } as const;
const WIDEST_TABLE = 140;
const LOWEST_SHEET = 35;

interface Composed {
  pages: Page[];
  /** That of the floors that have a scale. */
  ratio: number | null;
}

/** A page that waits for its number. */
type Unnumbered = (number: string) => Page;

const ratioOf = (floors: DrawnFloor[]): number | null => floors.find(({ hasScale }) => hasScale)?.ratio ?? null;

function tooMany(pages: number, floors: number): Refusal | null {
  const remedy = pages > floors + 1 ? 'a smaller scale, a larger page or fewer floors' : 'fewer floors';
  return pages > MAX_PDF_PAGES
    ? refuse(`This would take ${pages} pages, and the limit is ${MAX_PDF_PAGES}. Choose ${remedy}.`)
    : null;
}

/** Where an L leaves a corner empty, an overall dimension is not worth a page of its own. */
function tiled(drawn: DrawnFloor, frame: Box, edition: Edition): { drawn: DrawnFloor; tiles: Tile[] } {
  const tiles = tilesOf(drawn, frame);
  if (tiles.length < 3) return { drawn, tiles };
  const plain = drawAt(drawn, drawn.ratio, edition, { overall: false });
  const fewer = tilesOf(plain, frame);
  return fewer.length < tiles.length ? { drawn: plain, tiles: fewer } : { drawn, tiles };
}

function floorPages(
  whole: DrawnFloor,
  paper: PaperSize,
  { sheet, frame, beside }: Arrangement,
  edition: Edition,
): Unnumbered[] {
  const { drawn, tiles } = tiled(whole, frame, edition);
  const table = beside?.tables.get(drawn.floor);
  const markInk = (edition.contents.colour ? PAPER : GREYS).accent;
  return tiles.map((tile) => (number) => {
    const cell = tiles.length > 1 ? `Row ${tile.row + 1}, column ${tile.column + 1} · ` : '';
    const marks = [
      alignmentMarks(drawn, frame, tile, tiles, markInk),
      titleBlock(drawn, sheet, cell + number, edition),
      ...(beside && table ? [tableMarks(table, beside.place)] : []),
    ];
    return { paper, name: drawn.floor.name, plan: planOn(drawn, frame, tile), marks };
  });
}

function tablePages(subjects: readonly Subject[], paper: PaperSize, sheet: Box, edition: Edition): Unnumbered[] {
  if (!subjects.length) return [];
  const blocks = [...subjects.flatMap((subject) => floorBlocks(subject, edition)), ...closingBlocks(subjects, edition)];
  const table = tableFlow(blocks, Math.min(WIDEST_TABLE, boxWidth(sheet)))(boxHeight(sheet));
  const name = 'Areas';
  return table.columns.map((column) => (number) => {
    const marks = [tableMarks({ ...table, columns: [column] }, sheet), titleBlock(name, sheet, number, edition)];
    return { paper, name, plan: null, marks };
  });
}

export function composeDocument(subjects: readonly Subject[], setup: PageSetup, edition: Edition): Composed | Refusal {
  const { paper, ratio, isTiled } = setup;
  const options = arrangements(subjects, setup, edition);
  const { sheet } = options[0];
  if (boxHeight(sheet) < LOWEST_SHEET)
    return refuse('The title leaves no room on this page. Shorten it, or choose a larger page.');
  // Far too many pages are refused before anything is drawn.
  const early = tooMany(spannedPages(subjects, sheet, ratio, edition), subjects.length);
  if (early) return early;

  let [arrangement, floors]: [Arrangement, DrawnFloor[]] = [options[0], []];
  for (arrangement of options) {
    const { frame } = arrangement;
    floors = drawFloors(subjects, frame, ratio, edition);
    if (floors.every((drawn) => fitsIn(drawn, frame))) break;
  }
  const plans = floors.flatMap((drawn) => floorPages(drawn, paper, arrangement, edition));
  const all = [...plans, ...tablePages(arrangement.beside ? [] : listed(subjects, edition), paper, sheet, edition)];
  const late = tooMany(all.length, subjects.length);
  if (late) return late;
  if (!isTiled && plans.length > floors.length) {
    return refuse(
      `Too large for the page at this scale. Tile it across ${all.length} pages, or choose a smaller scale or a larger page.`,
    );
  }
  return { pages: all.map((page, index) => page(`Page ${index + 1} of ${all.length}`)), ratio: ratioOf(floors) };
}

/** One for each floor, all of one width, and as high as the plan needs. */
export function composePictures(subjects: readonly Subject[], edition: Edition): Composed | Refusal {
  if (subjects.length > MAX_JPG_FILES) {
    return refuse(`Each floor is one picture, and the limit is ${MAX_JPG_FILES} at a time. Choose fewer floors.`);
  }
  const frameOf = (height: number): Box => ({
    minX: PAGE_MARGIN / 2,
    minY: PAGE_MARGIN / 2,
    maxX: PICTURE.width - PAGE_MARGIN / 2,
    maxY: PAGE_MARGIN / 2 + height,
  });
  const floors = drawFloors(subjects, frameOf(PICTURE.highest), null, edition);
  const foot = titleBlockHeight(subjects, PICTURE.width, edition) + PAGE_MARGIN / 2;
  const pages = floors.map((drawn): Page => {
    const frame = frameOf(Math.max(PICTURE.lowest, boxHeight(drawn.extent) / drawn.ratio));
    const sheet = { ...frame, minX: PAGE_MARGIN, maxX: PICTURE.width - PAGE_MARGIN };
    const paper = { width: PICTURE.width, height: frame.maxY + foot };
    const plan = planOn(drawn, frame, tilesOf(drawn, frame)[0]);
    return { paper, name: drawn.floor.name, plan, marks: [titleBlock(drawn, sheet, '', edition)] };
  });
  return { pages, ratio: ratioOf(floors) };
}
