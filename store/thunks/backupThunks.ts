/** What the user can ask of the backup. A thunk rejects with an error whose message names the cause. */
import { totalArea } from '@/core/plan/rooms/totals';
import { BackupRefusedError, BackupTimeoutError } from '@/services/backup/backupErrors';
import { backupStore } from '@/services/backup/BackupService';
import type { AppThunk } from '@/store';
import { backupActions } from '@/store/slices/backupSlice';
import { settingsActions } from '@/store/slices/settingsSlice';
import type { BackupCopy } from '@/types/backup';
import type { Plan } from '@/types/plan';
import type { PlanRecord } from '@/types/storage';

import { addPlanFromFile, packPlan } from './planThunks';

export const BACKUP_TIMEOUT_MS = 30_000;

/** Waits for the service until the timeout, and takes note if it refuses the token. */
const answerTo =
  <Value>(call: Promise<Value>): AppThunk<Promise<Value>> =>
  async (dispatch) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const expiry = new Promise<never>((_, reject) => {
      timer = setTimeout(() => reject(new BackupTimeoutError()), BACKUP_TIMEOUT_MS);
    });
    try {
      return await Promise.race([call, expiry]);
    } catch (error) {
      if (error instanceof BackupRefusedError) dispatch(backupActions.refused());
      throw error;
    } finally {
      clearTimeout(timer);
    }
  };

export const connectBackup = (): AppThunk<Promise<void>> => async (dispatch) => {
  await backupStore.connect();
  dispatch(backupActions.connected());
};

/** Uploads stop at once, even if the service can't be told. */
export const disconnectBackup = (): AppThunk<Promise<void>> => (dispatch) => {
  dispatch(backupActions.disconnected());
  dispatch(settingsActions.changed({ autoBackup: false }));
  return dispatch(answerTo(backupStore.revoke()));
};

const connectIfNeeded = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (getState().backup.connection === 'none') await dispatch(connectBackup());
};

/** Queues every plan. BackupQueue does the uploading. */
export const backUpNow = (): AppThunk<Promise<void>> => (dispatch, getState) => {
  dispatch(backupActions.queued(Object.keys(getState().plans.records)));
  return dispatch(connectIfNeeded());
};

export const setAutoBackup =
  (autoBackup: boolean): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(settingsActions.changed({ autoBackup }));
    if (autoBackup) await dispatch(connectIfNeeded());
  };

export const uploadPlan =
  ({ id, name }: PlanRecord): AppThunk<Promise<BackupCopy>> =>
  async (dispatch, _getState, saver) => {
    const plan = await saver.read(id);
    const summary = { floors: plan.floors.length, area: totalArea(plan.floors, 'net'), createdAt: plan.createdAt };
    return dispatch(answerTo(backupStore.upload(id, await dispatch(packPlan(plan)), name, summary)));
  };

export const removeBackup =
  (planId: string): AppThunk<Promise<void>> =>
  (dispatch) =>
    dispatch(answerTo(backupStore.remove(planId)));

/** The latest first. */
export const listBackups = (): AppThunk<Promise<BackupCopy[]>> => async (dispatch) => {
  const copies = await dispatch(answerTo(backupStore.list()));
  return copies.sort((a, b) => Date.parse(b.uploadedAt) - Date.parse(a.uploadedAt));
};

/** Adds the copy as a new plan. */
export const restoreBackup =
  (remotePath: string): AppThunk<Promise<Plan>> =>
  async (dispatch) =>
    dispatch(addPlanFromFile(await dispatch(answerTo(backupStore.download(remotePath)))));
