/** Uploads the pending plans one at a time, and with Auto-backup on, queues those that have changed. */
import { BackupOfflineError, BackupRefusedError, BackupTimeoutError, errorText } from '@/services/backup/backupErrors';
import { watchConnection } from '@/services/device/ConnectionService';
import type { PlanRecord } from '@/types/storage';

import type { AppStore } from './index';
import { backupActions } from './slices/backupSlice';
import { BACKUP_TIMEOUT_MS, uploadPlan } from './thunks/backupThunks';

export class BackupQueue {
  private isOnline = false;
  private isHeld = false;
  private isWorking = false;
  /** Runs while the service is out of reach although the device is on a network. */
  private pause: ReturnType<typeof setTimeout> | undefined;
  private lastId: string | null = null;

  constructor(private readonly store: AppStore) {}

  /** Works until the returned function is called. */
  start(): () => void {
    const unsubscribe = this.store.subscribe(() => void this.work());
    const unwatch = watchConnection((isOnline) => {
      this.isOnline = isOnline;
      this.resume();
    });
    return () => {
      unsubscribe();
      unwatch();
      this.isOnline = false;
    };
  }

  /** While the queue is held, it starts on no plan. */
  hold(isHeld: boolean): void {
    this.isHeld = isHeld;
    void this.work();
  }

  private resume(): void {
    clearTimeout(this.pause);
    this.pause = undefined;
    void this.work();
  }

  private async work(): Promise<void> {
    if (this.isWorking) return;
    this.isWorking = true;
    for (let plan = this.next(); plan; plan = this.next()) await this.upload(plan);
    this.isWorking = false;
  }

  private next(): PlanRecord | undefined {
    const { backup, plans, saving, settings } = this.store.getState();
    if (this.isHeld || backup.connection === 'none' || !saving.isIndexed) return undefined;
    const all = Object.values(plans.records);
    if (settings.autoBackup) this.queueChanged(all);
    if (!this.isOnline || this.pause || backup.connection === 'refused') return undefined;
    // Plans take turns, so one that always times out holds up no other.
    const turn = all.findIndex(({ id }) => id === this.lastId) + 1;
    const { records } = this.store.getState().backup;
    return [...all.slice(turn), ...all.slice(0, turn)].find(({ id }) => records[id]?.status === 'pending');
  }

  private queueChanged(plans: PlanRecord[]): void {
    const { records } = this.store.getState().backup;
    const changed = plans.filter(
      ({ id, modifiedAt }) => records[id]?.status !== 'pending' && records[id]?.version !== modifiedAt,
    );
    if (changed.length) this.store.dispatch(backupActions.queued(changed.map(({ id }) => id)));
  }

  private async upload(plan: PlanRecord): Promise<void> {
    const { dispatch, getState } = this.store;
    const attempt = { planId: plan.id, version: plan.modifiedAt };
    this.lastId = plan.id;
    try {
      const { remotePath, uploadedAt } = await dispatch(uploadPlan(plan));
      const status = getState().plans.records[plan.id]?.modifiedAt === plan.modifiedAt ? 'done' : 'pending';
      dispatch(backupActions.attempted({ ...attempt, status, remotePath, uploadedAt }));
    } catch (error) {
      if (error instanceof BackupTimeoutError || error instanceof BackupRefusedError) return;
      if (error instanceof BackupOfflineError) this.pause = setTimeout(() => this.resume(), BACKUP_TIMEOUT_MS);
      else dispatch(backupActions.attempted({ ...attempt, status: 'failed', error: errorText(error) }));
    }
  }
}
