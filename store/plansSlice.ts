/** The Plan List's records. They are an index: the plans' own files are the truth. */
import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { planFields } from '@/core/formats/planJson';
import type { Plan } from '@/types/plan';
import type { PlanRecord } from '@/types/storage';

interface PlansState {
  records: Record<string, PlanRecord>;
}

const EMPTY: PlansState = { records: {} };

export const plansSlice = createSlice({
  name: 'plans',
  initialState: EMPTY,
  reducers: {
    /** By id; null removes a record. */
    recorded(plans, { payload: changes }: PayloadAction<Record<string, PlanRecord | null>>): PlansState {
      const records = { ...original(plans)?.records };
      for (const [id, record] of Object.entries(changes)) {
        if (record) records[id] = record;
        else delete records[id];
      }
      return { records };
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
