/** Sets the table of areas in columns. Lengths are millimetres on paper. */
import { PAPER_MM_PER_PX } from '@/config/export.config';
import { polyline } from '@/core/drawing/displayList';
import { GREYS } from '@/core/drawing/palette';
import { LINE_HEIGHT_EM, textWidthPx } from '@/core/drawing/text';
import { boxHeight, boxWidth } from '@/core/geometry/box';
import { memoByIdentity } from '@/core/geometry/memo';
import { clamp } from '@/core/geometry/vector';
import type { Box } from '@/types/geometry';

import type { Block, Row } from './areaRows';
import { linesOf, type PageLabel, type PageMarks } from './page';

export const TABLE_GAP = 7;
const CELL_GAP = 3;
const ROW_PADDING = 1.3;
const HEADING_SPACE = 3;
const NAME_WIDTH = { least: 24, longestWord: 45 } as const;
const SIZE_PX = 11.5;
const MOST_LINES = 6;
const RULE_INK = { stroke: '#d4d4d4', widthPx: 0.5 } as const;

const TYPE: Record<Row['role'], Pick<PageLabel, 'sizePx' | 'bold' | 'color'>> = {
  heading: { sizePx: SIZE_PX, bold: true, color: GREYS.text },
  room: { sizePx: SIZE_PX, bold: false, color: GREYS.text },
  subtotal: { sizePx: SIZE_PX, bold: false, color: GREYS.text },
  total: { sizePx: SIZE_PX, bold: true, color: GREYS.text },
  note: { sizePx: 10, bold: false, color: GREYS.faintText },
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

const widest = (texts: readonly (string | undefined)[]): number =>
  texts.reduce((most, text = '') => Math.max(most, textWidthPx(text, SIZE_PX)), 0) * PAPER_MM_PER_PX + CELL_GAP;

const rowsOf = (blocks: readonly Block[]): Row[] => blocks.flatMap(({ rows }) => rows);

/** The width at which no room's name wraps, and the least at which no word breaks. */
export function columnWidths(blocks: readonly Block[]): { best: number; least: number } {
  const rows = rowsOf(blocks);
  const figures = widest(rows.map(({ size }) => size)) + widest(rows.map(({ area }) => area));
  const names = rows.filter(({ size }) => size).map(({ name }) => name);
  const longestWord = clamp(widest(names.flatMap((name) => name.split(' '))), NAME_WIDTH.least, NAME_WIDTH.longestWord);
  return { best: figures + widest(names), least: figures + longestWord };
}

/** Gives a function that fills columns of this width to a height, as many as it takes. */
export function tableFlow(blocks: readonly Block[], width: number): (mostHeight: number) => Table {
  const areaWidth = widest(rowsOf(blocks).map(({ area }) => area));
  const set = memoByIdentity((row: Row): SetRow => {
    const room = width - (row.area ? areaWidth : 0) - (row.size ? widest([row.size]) : 0);
    const lines = linesOf(row.name, TYPE[row.role].sizePx, room, MOST_LINES);
    const space = row.role === 'heading' ? HEADING_SPACE : 0;
    return { ...row, lines, height: lines.length * lineHeight(row) + ROW_PADDING + space };
  });
  return (mostHeight) => {
    const columns: SetRow[][] = [];
    for (const { rows, heading } of blocks) {
      const last = columns.at(-1);
      if (last && heightOf(last) + heightOf(rows.map(set)) <= mostHeight) last.push(...rows.map(set));
      else columns.push((heading ? [heading, ...rows] : rows).map(set));
    }
    return { columns, width, areaWidth, height: Math.max(0, ...columns.map(heightOf)) };
  };
}

/** The table in columns of about equal height across `frame`. Null if that would be higher than the frame. */
export function spreadTable(blocks: readonly Block[], frame: Box, count: number): Table | null {
  const width = (boxWidth(frame) + TABLE_GAP) / count - TABLE_GAP;
  const flow = tableFlow(blocks, width);
  const evenHeight = flow(Infinity).height / count;
  for (let height = evenHeight + 1e-6; height <= boxHeight(frame); height += 2) {
    const table = flow(height);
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
        if (text)
          labels.push({ ...TYPE[row.role], text, align, angle: 0, at: { x, y: top + (line + 0.5) * lineHeight(row) } });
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
    { key: 'strong', d: rules.strong, paint: GREYS.dimensionInk },
    { key: 'fine', d: rules.fine, paint: RULE_INK },
  ];
  return { shapes: shapes.filter(({ d }) => d), labels };
}
