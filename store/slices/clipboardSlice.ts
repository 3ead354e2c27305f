/** Copied rooms, on their way to another floor or plan. They are not stored. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Floor } from '@/types/plan';

const EMPTY: { rooms: Floor | null } = { rooms: null };

export const clipboardSlice = createSlice({
  name: 'clipboard',
  initialState: EMPTY,
  reducers: {
    copied: (_, { payload: rooms }: PayloadAction<Floor>) => ({ rooms }),
    pasted: () => EMPTY,
  },
});

export const clipboardActions = clipboardSlice.actions;
