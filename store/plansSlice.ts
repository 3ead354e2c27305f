/** The Plan List's records. They are an index: the plans' own files are the truth. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PlanRecord } from '@/types/storage';

interface PlansState {
  records: Record<string, PlanRecord>;
}

const EMPTY: PlansState = { records: {} };

export const plansSlice = createSlice({
  name: 'plans',
  initialState: EMPTY,
  reducers: {
    recorded(plans, { payload: record }: PayloadAction<PlanRecord>) {
      plans.records[record.id] = record;
    },
  },
});
