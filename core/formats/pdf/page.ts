/** A page as the PDF writer takes it: display lists, and where they go. Paper is in millimetres with y down. */
import type { DisplayList, Label } from '@/core/drawing/displayList';
import { textWidthPx } from '@/core/drawing/text';
import type { PaperSize } from '@/types/export';
import type { Box, Point } from '@/types/geometry';
import type { Underlay } from '@/types/plan';

export interface PageLabel extends Label {
  /** Which end of the text is at `at`, if not its middle. */
  align?: 'left' | 'right';
}

export interface PageMarks extends DisplayList {
  labels: PageLabel[];
}

export interface Page {
  paper: PaperSize;
  /** The part of the paper that shows the plan. */
  frame: Box;
  /** The point of the plan that falls on the paper's top-left corner. */
  origin: Point;
  ratio: number;
  underlay: Underlay | null;
  /** In plan millimetres. The tiles of a floor share one array of shapes. */
  drawing: DisplayList;
  /** In paper millimetres, over the plan. */
  marks: PageMarks[];
}

/** Text widths are estimates. The layout leaves this much more, and the writer keeps text within it. */
export const TEXT_SLACK = 1.25;

export const labelRoomPx = ({ text, sizePx }: Label): number => textWidthPx(text, sizePx) * TEXT_SLACK + sizePx;
