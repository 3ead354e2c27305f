/** What is remembered from one document to the next: Export's switches, and the scales found in imported PDFs. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { PageContents } from '@/types/export';

const MOST_SCALES = 50;

export const PAPER_SHAPE = z
  .object({
    switches: z.record(z.string(), z.record(z.string(), z.boolean())),
    scales: z.array(z.object({ documentKey: z.string(), ratio: z.number().positive() })),
  })
  .partial();

interface PaperState {
  /** Only those that the user has moved. */
  switches: Partial<Record<'pdf' | 'jpg', Partial<PageContents>>>;
  /** The latest first. */
  scales: { documentKey: string; ratio: number }[];
}

const initialState: PaperState = { switches: {}, scales: [] };

export const paperSlice = createSlice({
  name: 'paper',
  initialState,
  reducers: {
    switched({ switches }, { payload }: PayloadAction<{ format: 'pdf' | 'jpg'; change: Partial<PageContents> }>) {
      switches[payload.format] = { ...switches[payload.format], ...payload.change };
    },
    scaleFound(paper, { payload: found }: PayloadAction<PaperState['scales'][number]>) {
      const others = paper.scales.filter(({ documentKey }) => documentKey !== found.documentKey);
      paper.scales = [found, ...others].slice(0, MOST_SCALES);
    },
  },
});

export const paperActions = paperSlice.actions;
