/** The Plan List's records. They are an index: the plans' own files are the truth. */
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { planFields } from '@/core/formats/planJson';
import type { Plan } from '@/types/plan';
import type { PlanRecord } from '@/types/storage';

interface PlansState {
  records: Record<string, PlanRecord>;
  /** Plans that were saved, and whose files something outside the app has removed since. */
  lostNames: string[];
}

const EMPTY: PlansState = { records: {}, lostNames: [] };

export const plansSlice = createSlice({
  name: 'plans',
  initialState: EMPTY,
  reducers: {
    /** By id; null removes a record. */
    recorded(plans, { payload: changes }: PayloadAction<Record<string, PlanRecord | null>>) {
      const { records } = plans;
      for (const [id, record] of Object.entries(changes)) {
        if (record) records[id] = record;
        else delete records[id];
      }
    },
    lost({ lostNames }, { payload: names }: PayloadAction<string[]>) {
      lostNames.push(...names);
    },
    lossSeen(plans) {
      plans.lostNames = [];
    },
  },
});

export const plansActions = plansSlice.actions;

export const recordOf = (plan: Plan, revision: number): PlanRecord => ({ ...planFields(plan), revision });

/** The latest first. */
export const selectPlanRecords = createSelector(
  (state: { plans: PlansState }) => state.plans.records,
  (records): PlanRecord[] => Object.values(records).sort((a, b) => Date.parse(b.modifiedAt) - Date.parse(a.modifiedAt)),
);
