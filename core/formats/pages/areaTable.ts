/** Sets the table of areas in columns. Lengths are millimetres on paper. */
import { PAPER_MM_PER_PX } from '@/config/export.config';
import { polyline } from '@/core/drawing/displayList';
import { PAPER } from '@/core/drawing/palette';
import { LINE_HEIGHT_EM, textWidthPx } from '@/core/drawing/text';
import { boxHeight, boxWidth } from '@/core/geometry/box';
import type { Box } from '@/types/geometry';

import type { Block, Row } from './areaRows';
import { linesOf, type PageLabel, type PageMarks } from './page';

export const TABLE_GAP = 6;
const CELL_GAP = 3;
const ROW_PADDING = 1.3;
const HEADING_SPACE = 3;
const NARROWEST_NAME = 24;
const SIZE_PX = 11.5;
const MOST_LINES = 6;
const RULE_INK = { stroke: '#d4d4d4', widthPx: 0.5 } as const;

const TYPE: Record<Row['role'], Pick<PageLabel, 'sizePx' | 'bold' | 'color'>> = {
  heading: { sizePx: SIZE_PX, bold: true, color: PAPER.text },
  room: { sizePx: SIZE_PX, bold: false, color: PAPER.text },
  subtotal: { sizePx: SIZE_PX, bold: false, color: PAPER.text },
  total: { sizePx: SIZE_PX, bold: true, color: PAPER.text },
  note: { sizePx: 10, bold: false, color: PAPER.faintText },
};

interface SetRow extends Row {
  lines: string[];
  height: number;
}

export interface Table {
  columns: SetRow[][];
  /** Of one column, and of the cells that hold its areas. */
  width: number;
  areaWidth: number;
  height: number;
}

const lineHeight = ({ role }: Row): number => TYPE[role].sizePx * LINE_HEIGHT_EM * PAPER_MM_PER_PX;
const heightOf = (rows: readonly SetRow[]): number => rows.reduce((sum, { height }) => sum + height, 0);

const cellWidth = (rows: readonly Row[], cell: 'name' | 'size' | 'area'): number =>
  rows.reduce((most, row) => Math.max(most, textWidthPx(row[cell] ?? '', SIZE_PX)), 0) * PAPER_MM_PER_PX + CELL_GAP;

/** The width at which no room's name wraps, and the least that will do. */
export function columnWidths(blocks: readonly Block[]): { best: number; least: number } {
  const rows = blocks.flat();
  const figures = cellWidth(rows, 'size') + cellWidth(rows, 'area');
  const names = cellWidth(rows.filter(({ size }) => size), 'name');
  return { best: figures + Math.max(names, NARROWEST_NAME), least: figures + NARROWEST_NAME };
}

/** Fills columns of this size, as many as it takes. */
export function flowTable(blocks: readonly Block[], width: number, mostHeight: number): Table {
  const [sizeWidth, areaWidth] = [cellWidth(blocks.flat(), 'size'), cellWidth(blocks.flat(), 'area')];
  const set = (row: Row): SetRow => {
    const room = width - (row.area ? areaWidth : 0) - (row.size ? sizeWidth : 0);
    const lines = linesOf(row.name, TYPE[row.role].sizePx, room, MOST_LINES);
    const space = row.role === 'heading' ? HEADING_SPACE : 0;
    return { ...row, lines, height: lines.length * lineHeight(row) + ROW_PADDING + space };
  };
  const columns: SetRow[][] = [];
  for (const rows of blocks.map((block) => block.map(set))) {
    const last = columns.at(-1);
    if (last && heightOf(last) + heightOf(rows) <= mostHeight) last.push(...rows);
    else columns.push(rows);
  }
  return { columns, width, areaWidth, height: Math.max(0, ...columns.map(heightOf)) };
}

/** The table in columns of about equal height across `frame`. Null if that would be higher than the frame. */
export function spreadTable(blocks: readonly Block[], frame: Box, count: number): Table | null {
  const width = (boxWidth(frame) + TABLE_GAP) / count - TABLE_GAP;
  const evenHeight = flowTable(blocks, width, Infinity).height / count;
  for (let height = evenHeight + 1e-6; height <= boxHeight(frame); height += 2) {
    const table = flowTable(blocks, width, height);
    if (table.columns.length <= count) return table.height <= boxHeight(frame) ? table : null;
  }
  return null;
}

/** From the top left corner of `place`. */
export function tableMarks({ columns, width, areaWidth }: Table, place: Box): PageMarks {
  const labels: PageLabel[] = [];
  const rules = { strong: '', fine: '' };
  columns.forEach((rows, column) => {
    const left = place.minX + column * (width + TABLE_GAP);
    const right = left + width;
    let bottom = place.minY;
    rows.forEach((row, index) => {
      bottom += row.height;
      const top = bottom - ROW_PADDING / 2 - row.lines.length * lineHeight(row);
      const write = (text: string | undefined, x: number, align: PageLabel['align'], line = 0): void => {
        if (text) labels.push({ ...TYPE[row.role], text, align, angle: 0, at: { x, y: top + (line + 0.5) * lineHeight(row) } });
      };
      row.lines.forEach((text, line) => write(text, left, 'left', line));
      write(row.size, right - areaWidth, 'right');
      write(row.area, right, 'right');
      const next = rows[index + 1]?.role;
      if (row.role !== 'heading' && row.role !== 'room') return;
      const isStrong = row.role === 'heading' || next === 'total' || next === 'subtotal';
      rules[isStrong ? 'strong' : 'fine'] += polyline([left, right].map((x) => ({ x, y: bottom })));
    });
  });
  const shapes = [
    { key: 'strong', d: rules.strong, paint: PAPER.dimensionInk },
    { key: 'fine', d: rules.fine, paint: RULE_INK },
  ];
  return { shapes: shapes.filter(({ d }) => d), labels };
}
