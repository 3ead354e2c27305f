/** Saves every change to the open plan, and holds on to a plan until it is safely stored. */
import type { UnknownAction } from '@reduxjs/toolkit';

import { SAVE_DELAY_MS, SAVE_PATIENCE_MS, SAVE_RETRY_MS } from '@/config/storage.config';
import type { PlanBundle } from '@/core/formats/planFile';
import { newId } from '@/core/plan/ids';
import * as storage from '@/services/storage/PlanStorageService';
import { askToKeepStorage, isOnlyTab } from '@/services/storage/TabService';
import type { Plan } from '@/types/plan';

import { amendmentsIn } from './otherTabChanges';
import { editorActions } from './slices/editorSlice';
import { plansActions, recordOf } from './slices/plansSlice';
import { savingActions } from './slices/savingSlice';

const ignore = (): undefined => undefined;

export class PlanSaver {
  /** By id, the latest version of each plan that storage doesn't have yet. */
  private readonly unsaved = new Map<string, Plan>();
  /** By id, the stored version that this tab's edits build on. Null while none does. */
  private readonly bases = new Map<string, Plan | null>();
  /** The revision of each plan value that was read from storage or written to it. */
  private readonly revisions = new WeakMap<Plan, number>();
  private readonly queues = new Map<string, Promise<unknown>>();
  private open: Plan | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dispatch: (action: UnknownAction) => void) {}

  get hasUnsavedWork(): boolean {
    return this.unsaved.size > 0;
  }

  /** Whether this tab has written the plan, or is about to. */
  isInUse(id: string): boolean {
    return this.bases.has(id) || this.unsaved.has(id);
  }

  /** Called with the editor's plan after every action, so it only takes note. */
  follow(plan: Plan | null): void {
    const left = this.open;
    if (plan === left) return;
    this.open = plan;
    if (plan) this.track(plan);
    if (left && left.id !== plan?.id) void this.putAway(left);
  }

  /** A plan that came from `read` unchanged becomes the base for later changes; any other will be saved. */
  track(plan: Plan): void {
    if (this.revisions.has(plan)) {
      this.bases.set(plan.id, plan);
      return;
    }
    this.unsaved.set(plan.id, plan);
    this.saveIn(SAVE_DELAY_MS);
  }

  /** Saves now. It never rejects: a failure shows in the store and is tried again. */
  async flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    await Promise.all([...this.unsaved.keys()].map((id) => this.save(id)));
  }

  /** A plan's latest version, saved or not. */
  async read(id: string): Promise<Plan> {
    const held = (): Plan | null => this.unsaved.get(id) ?? (this.open?.id === id ? this.open : null);
    const before = held();
    if (before && this.unsaved.has(id)) return before;
    if (before && (await storage.listRevisions(id))[0] === this.revisions.get(before)) return held() ?? before;
    const { plan, revision } = await storage.readStoredPlan(id);
    this.revisions.set(plan, revision);
    return (held() !== before && held()) || plan;
  }

  /** Stores a new plan, whole or not at all: the drawing, which makes it a plan, is written last. */
  add(bundle: PlanBundle): Promise<void> {
    const { plan } = bundle;
    this.bases.set(plan.id, null);
    return this.inTurn(plan.id, async () => {
      try {
        await storage.writeImages(bundle);
        await storage.writeRevision(plan, 0);
      } catch (error) {
        await storage.removeStoredPlan(plan.id).catch(ignore);
        throw error;
      }
      this.saved(plan, 1);
    });
  }

  remove(id: string): Promise<void> {
    return this.inTurn(id, async () => {
      await storage.removeStoredPlan(id);
      this.release(id);
      if (this.open?.id === id) this.dispatch(editorActions.planClosed(undefined));
      this.dispatch(plansActions.recorded({ [id]: null }));
    });
  }

  /** Removes images that no Undo can bring back. Another tab's history is unknown, so it waits until there is none. */
  tidy(plan: Plan): Promise<void> {
    return this.inTurn(plan.id, async () => {
      const isLatest =
        (await isOnlyTab()) && (await storage.listRevisions(plan.id))[0] === (this.revisions.get(plan) ?? -1);
      if (isLatest && this.open?.id !== plan.id && !this.unsaved.has(plan.id)) await storage.removeUnusedFiles(plan);
    }).catch(ignore);
  }

  private async putAway(plan: Plan): Promise<void> {
    await this.save(plan.id);
    // Otherwise every plan that was ever opened would stay in memory.
    if (this.open?.id !== plan.id && !this.unsaved.has(plan.id)) this.bases.set(plan.id, null);
    await this.tidy(plan);
  }

  /** One plan's writes run one after another; a slow plan holds up no other. */
  private inTurn(id: string, work: () => Promise<void>): Promise<void> {
    const result = (this.queues.get(id) ?? Promise.resolve()).then(work);
    this.queues.set(id, result.catch(ignore));
    return result;
  }

  /** Later edits don't push the moment back, so steady work is saved too. */
  private saveIn(delayMs: number): void {
    this.timer ??= setTimeout(() => void this.flush(), delayMs);
  }

  private save(id: string): Promise<void> {
    const stalled = setTimeout(() => this.unsaved.has(id) && this.dispatch(savingActions.failed(id)), SAVE_PATIENCE_MS);
    return this.inTurn(id, async () => {
      const plan = this.unsaved.get(id);
      if (!plan) return;
      try {
        await this.write(plan);
      } catch {
        this.dispatch(plansActions.recorded({ [id]: recordOf(plan, 0) }));
        this.dispatch(savingActions.failed(id));
        this.saveIn(SAVE_RETRY_MS);
      }
    }).finally(() => clearTimeout(stalled));
  }

  private async write(plan: Plan): Promise<void> {
    const { id } = plan;
    const base = this.bases.get(id);
    const revision = (base && this.revisions.get(base)) ?? 0;
    if (await storage.writeRevision(plan, revision)) return this.saved(plan, revision + 1);

    if ((await storage.listRevisions(id)).length === 0) return this.fork(plan, 'deleted');
    const theirs = await storage.readStoredPlan(id).catch(ignore);
    const ours = this.unsaved.get(id) ?? plan;
    const amendments = theirs && base && amendmentsIn(theirs.plan, base, ours);
    if (!amendments) return this.fork(plan, 'changed');
    this.revisions.set(theirs.plan, theirs.revision);
    this.bases.set(id, theirs.plan);
    this.unsaved.set(id, { ...ours, ...amendments });
    if (this.open?.id === id) this.dispatch(editorActions.planAmended(amendments));
    await this.write(this.unsaved.get(id) ?? ours);
  }

  private saved(plan: Plan, revision: number): void {
    this.bases.set(plan.id, plan);
    this.revisions.set(plan, revision);
    if (this.unsaved.get(plan.id) === plan) this.unsaved.delete(plan.id);
    this.dispatch(plansActions.recorded({ [plan.id]: recordOf(plan, revision) }));
    this.dispatch(savingActions.settled(plan.id));
    askToKeepStorage();
  }

  private release(id: string): void {
    this.unsaved.delete(id);
    this.dispatch(savingActions.settled(id));
  }

  /** Another tab changed the drawing or deleted the plan. This tab's version goes on as a plan of its own. */
  private async fork(plan: Plan, cause: 'changed' | 'deleted'): Promise<void> {
    const id = newId();
    this.bases.set(id, null);
    const { images } = await storage.bundleOf(plan);
    await storage.writeImages({ plan: { ...plan, id }, images });

    const latest = this.unsaved.get(plan.id) ?? plan;
    const { floors: kept } = storage.withoutLostImages(latest, images);
    const floors = kept.map((floor) => ({ ...floor, planId: id }));
    const copy = { ...latest, id, name: cause === 'changed' ? `${latest.name} copy` : latest.name, floors };
    this.release(plan.id);
    if (cause === 'deleted') this.dispatch(plansActions.recorded({ [plan.id]: null }));
    this.track(copy);
    if (this.open?.id === plan.id) this.dispatch(editorActions.planOpened(copy));
    this.dispatch(savingActions.forked({ name: copy.name, cause }));
    await this.save(id);
  }
}
