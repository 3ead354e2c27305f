/** How storage is doing. None of it is stored. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What went wrong with a persisted slice. */
export type StoreTrouble = 'unread' | 'unwritten' | 'restored' | 'reset';

interface SavingState {
  /** The records have been checked against the plans' files. */
  isIndexed: boolean;
  /** Plans whose last save failed. */
  failedIds: string[];
  /** The name under which this tab's work went on, after another tab changed the same plan. */
  forkName: string | null;
  /** By slice name. */
  troubles: Record<string, StoreTrouble>;
}

const ALL_WELL: SavingState = { isIndexed: false, failedIds: [], forkName: null, troubles: {} };

export const savingSlice = createSlice({
  name: 'saving',
  initialState: ALL_WELL,
  reducers: {
    indexed(saving) {
      saving.isIndexed = true;
    },
    failed(saving, { payload: id }: PayloadAction<string>) {
      if (!saving.failedIds.includes(id)) saving.failedIds.push(id);
    },
    settled(saving, { payload: id }: PayloadAction<string>) {
      if (saving.failedIds.includes(id)) saving.failedIds = saving.failedIds.filter((other) => other !== id);
    },
    forked(saving, { payload: name }: PayloadAction<string | null>) {
      saving.forkName = name;
    },
    troubled(saving, { payload: { slice, trouble } }: PayloadAction<{ slice: string; trouble: StoreTrouble | null }>) {
      if (trouble) saving.troubles[slice] = trouble;
      else delete saving.troubles[slice];
    },
  },
});

export const savingActions = savingSlice.actions;
