/** How storage is doing. None of it is stored. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What went wrong with a persisted slice. */
export type StoreTrouble = 'unread' | 'unwritten' | 'restored' | 'reset';

interface SavingState {
  /** The records have been checked against the plans' files. */
  isIndexed: boolean;
  /** Plans whose last save failed, or has stalled. */
  failedIds: string[];
  /** The name under which this tab's work went on, and what another tab had done to the same plan. */
  fork: { name: string; cause: 'changed' | 'deleted' } | null;
  /** A new version of the web app has been fetched. */
  isUpdateReady: boolean;
  /** By slice name. */
  troubles: Record<string, StoreTrouble>;
}

const ALL_WELL: SavingState = { isIndexed: false, failedIds: [], fork: null, isUpdateReady: false, troubles: {} };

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
    forked(saving, { payload: fork }: PayloadAction<SavingState['fork']>) {
      saving.fork = fork;
    },
    updateFetched(saving) {
      saving.isUpdateReady = true;
    },
    troubled(saving, { payload: { slice, trouble } }: PayloadAction<{ slice: string; trouble: StoreTrouble | null }>) {
      if (trouble) saving.troubles[slice] = trouble;
      else delete saving.troubles[slice];
    },
  },
});

export const savingActions = savingSlice.actions;
