/** Shares a page between the plan and its table of areas, without drawing either. */
import { PAGE_MARGIN } from '@/config/export.config';
import { boxWidth, growBox } from '@/core/geometry/box';
import { clamp } from '@/core/geometry/vector';
import type { PageSetup, PaperSize } from '@/types/export';
import type { Box } from '@/types/geometry';

import { closingBlocks, floorBlocks, listed, type Block } from './areaRows';
import { columnWidths, spreadTable, TABLE_GAP, type Table } from './areaTable';
import { paddingOf } from './floorLayout';
import { neededRatio } from './oneScale';
import type { Edition, Subject } from './subject';
import { gridOver } from './tiles';
import { titleBlockHeight } from './titleBlock';

/** A fitted plan gives up at most this much of its size to have the table on its page. */
const OWN_PAGE_COST = 1.35;
const COLUMN = { narrowest: 72, widest: 96 } as const;
/** More rooms than this fit beside no plan, and are not tried. */
const MOST_ROWS_BESIDE = 200;

export interface Arrangement {
  /** All the paper over the title block, and the part of it that shows the plan. */
  sheet: Box;
  frame: Box;
  /** Null where the table has its own pages, or there is none. */
  beside: { place: Box; tables: Map<Subject['floor'], Table> } | null;
  /** The least is the best: at a chosen scale about the number of pages, and otherwise the scale. */
  cost: number;
}

type Sharing = Pick<Arrangement, 'frame' | 'beside'>;

function sheetOf(paper: PaperSize, subjects: readonly Subject[], edition: Edition): Box {
  const bottom = paper.height - titleBlockHeight(subjects, paper.width, edition);
  return growBox({ minX: 0, minY: 0, maxX: paper.width, maxY: bottom }, -PAGE_MARGIN);
}

/** To the right of the plan, and under it, as far as every floor's table fits there. */
function sharings(sheet: Box, subjects: readonly Subject[], edition: Edition): Sharing[] {
  if (!subjects.length || subjects.some(({ floor }) => floor.rooms.length > MOST_ROWS_BESIDE)) return [];
  const closing = closingBlocks(subjects, edition);
  const lists = subjects.map((subject): Block[] => [...floorBlocks(subject, edition), ...closing]);
  const { best, least } = columnWidths(lists.flat());
  const width = Math.max(least, clamp(best, COLUMN.narrowest, COLUMN.widest));
  if (width > boxWidth(sheet)) return [];
  const tablesIn = (place: Box, count: number): Map<Subject['floor'], Table> | null => {
    const tables = new Map<Subject['floor'], Table>();
    for (const [index, blocks] of lists.entries()) {
      const table = spreadTable(blocks, place, count);
      if (!table) return null;
      tables.set(subjects[index].floor, table);
    }
    return tables;
  };

  const found: Sharing[] = [];
  const right = { ...sheet, minX: sheet.maxX - width };
  const atRight = tablesIn(right, 1);
  if (atRight)
    found.push({ frame: { ...sheet, maxX: right.minX - TABLE_GAP }, beside: { place: right, tables: atRight } });
  const under = tablesIn(
    sheet,
    Math.floor((boxWidth(sheet) + TABLE_GAP) / (Math.max(least, COLUMN.narrowest) + TABLE_GAP)),
  );
  if (under) {
    const place = {
      ...sheet,
      minY: sheet.maxY - TABLE_GAP / 3 - Math.max(...[...under.values()].map(({ height }) => height)),
    };
    found.push({ frame: { ...sheet, maxY: place.minY }, beside: { place, tables: under } });
  }
  return found;
}

/** The pages that the floors' bounds span at a scale. */
export function spannedPages(subjects: readonly Subject[], frame: Box, ratio: number | null, edition: Edition): number {
  return subjects.reduce((sum, { bounds, hasScale }) => {
    if (!ratio || !hasScale) return sum + 1;
    const { rows, columns } = gridOver(growBox(bounds, paddingOf(edition) * ratio), ratio, frame);
    return sum + rows * columns;
  }, 0);
}

/** The best first. The last has the page to the plan alone. */
export function arrangements(
  subjects: readonly Subject[],
  { paper, ratio }: PageSetup,
  edition: Edition,
): Arrangement[] {
  const sheet = sheetOf(paper, subjects, edition);
  const scaled = subjects.filter(({ hasScale }) => hasScale);
  const isFitted = !ratio || !scaled.length;
  const needed = (frame: Box): number => neededRatio(scaled.length ? scaled : subjects, frame, edition);
  const tabled = listed(subjects, edition);
  // The fraction prefers the roomier of two that take the same pages.
  const paged = (frame: Box): number => spannedPages(subjects, frame, ratio, edition) + 1 - 1 / (1 + needed(frame));

  const ownCost = isFitted
    ? needed(sheet) * (tabled.length ? OWN_PAGE_COST : 1)
    : paged(sheet) + Math.min(1, tabled.length);
  const shared = sharings(sheet, tabled, edition)
    .filter(({ frame }) => needed(frame) <= (isFitted ? ownCost : ratio))
    .map((each) => ({ ...each, sheet, cost: isFitted ? needed(each.frame) : paged(each.frame) }));
  return [...shared.sort((a, b) => a.cost - b.cost), { sheet, frame: sheet, beside: null, cost: ownCost }];
}
