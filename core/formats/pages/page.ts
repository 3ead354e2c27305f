/** A page as the PDF writer and the preview take it: display lists, and where they go. Paper is in millimetres, y down. */
import { PAPER_MM_PER_PX } from '@/config/export.config';
import type { DisplayList, Label } from '@/core/drawing/displayList';
import { shortened, textWidthPx, wrapped } from '@/core/drawing/text';
import { areaLabel } from '@/core/units/format';
import type { PaperSize } from '@/types/export';
import type { Box, Point } from '@/types/geometry';
import type { Underlay } from '@/types/plan';
import type { Units } from '@/types/settings';

export interface PageLabel extends Label {
  /** Which end of the text is at `at`, if not its middle. */
  align?: 'left' | 'right';
}

export interface PageMarks extends DisplayList {
  labels: PageLabel[];
}

export interface PlanOnPage {
  /** The part of the paper that shows it. */
  frame: Box;
  /** The point of the plan that falls on the paper's top-left corner. */
  origin: Point;
  ratio: number;
  underlay: Underlay | null;
  /** In plan millimetres. The tiles of a floor share one array of shapes. */
  drawing: DisplayList;
}

export interface Page {
  paper: PaperSize;
  /** The floor's name, or what else the page holds. */
  name: string;
  /** Null on a page of the table of areas. */
  plan: PlanOnPage | null;
  /** In paper millimetres, over the plan. */
  marks: PageMarks[];
}

/** Text widths are estimates. The writer keeps text within this, and the layout leaves it room. */
export const labelRoomPx = ({ text, sizePx }: Label): number => textWidthPx(text, sizePx) * 1.05 + sizePx / 2;

/** On paper, square feet are grouped: "2,278.2 ft²". Beside metres a comma could be read as the decimal mark. */
export const printedArea = (mm2: number, units: Units): string =>
  areaLabel(mm2, units).replace(/\B(?=(\d{3})+\.\d ft)/g, ',');

/** Text wrapped to a width on paper. Only what would take more than `most` lines is cut short. */
export function linesOf(text: string, sizePx: number, width: number, most: number): string[] {
  const widthPx = Math.max(2 * sizePx, width / PAPER_MM_PER_PX - sizePx);
  const lines = text.trim() ? wrapped(text.replace(/\s+/g, ' ').trim(), sizePx, widthPx) : [];
  return lines.length > most
    ? [...lines.slice(0, most - 1), shortened(lines.slice(most - 1).join(' '), sizePx, widthPx)]
    : lines;
}
