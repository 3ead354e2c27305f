/** Brings the Plan List's records in line with the plans' files, after a crash or when the records are lost. */
import { READ_PATIENCE_MS } from '@/config/storage.config';
import { blankPlan } from '@/core/plan/blank';
import { DamagedPlanError, listPlans, readStoredPlan, removeStoredPlan } from '@/services/storage/PlanStorageService';
import { isOnlyTab } from '@/services/storage/TabService';
import type { PlanRecord } from '@/types/storage';

import type { AppThunk } from './index';
import { plansActions, recordOf } from './slices/plansSlice';
import { savingActions } from './slices/savingSlice';

const READ_AT_ONCE = 25;

/** Resolves to undefined if the work takes too long. The work itself goes on. */
export function patiently<Value>(work: Promise<Value>): Promise<Value | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), READ_PATIENCE_MS);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** A plan that can't be read stays listed, with revision 0 so that the next start tries again. */
async function rebuildRecord(id: string, known: PlanRecord | undefined): Promise<PlanRecord> {
  const standIn = known ?? { ...recordOf(blankPlan('Unreadable plan'), 0), id };
  try {
    const stored = await patiently(readStoredPlan(id));
    return stored ? recordOf(stored.plan, stored.revision) : standIn;
  } catch (error) {
    return error instanceof DamagedPlanError && error.previous ? recordOf(error.previous, 0) : standIn;
  }
}

export const indexPlans = (): AppThunk<Promise<void>> => async (dispatch, getState, saver) => {
  const before = getState().plans.records;
  /** A record that changed meanwhile is newer than what was found here. */
  const apply = (changes: (readonly [string, PlanRecord | null])[]): void => {
    const current = changes.filter(([id]) => getState().plans.records[id] === before[id]);
    if (current.length > 0) dispatch(plansActions.recorded(Object.fromEntries(current)));
  };

  const newest = await listPlans().catch(() => null);
  if (newest) {
    const gone = Object.values(before).filter(({ id }) => !newest.get(id) && !saver.isInUse(id));
    const lost = gone.filter((record) => record.revision > 0 && getState().plans.records[record.id] === record);
    if (lost.length > 0) dispatch(plansActions.lost(lost.map(({ name }) => name)));
    apply(gone.map(({ id }) => [id, null]));
    const stale = [...newest]
      .filter(([id, revision]) => revision > 0 && before[id]?.revision !== revision)
      .map(([id]) => id);
    for (let from = 0; from < stale.length; from += READ_AT_ONCE) {
      const batch = stale.slice(from, from + READ_AT_ONCE);
      apply(await Promise.all(batch.map(async (id) => [id, await rebuildRecord(id, before[id])] as const)));
    }
  }
  dispatch(savingActions.indexed());

  // In another tab, a folder without a drawing may be an import that is still running.
  if (!newest || !(await isOnlyTab())) return;
  for (const [id, revision] of newest) {
    if (revision === 0 && !saver.isInUse(id)) await removeStoredPlan(id).catch(() => undefined);
  }
};
