/** Applies edits to the open plan. Each returns the message of its refusal, or null. */
import { now } from '@/core/plan/blank';
import { countRefusal, layoutDiffers, LOCKED } from '@/core/plan/gate';
import { isRefusal } from '@/core/plan/refusal';
import { gate } from '@/core/tools/gate';
import type { Outcome } from '@/core/tools/types';
import type { AppThunk } from '@/store';
import { selectFloor } from '@/store/editorSelectors';
import { editorActions } from '@/store/slices/editorSlice';
import type { Floor } from '@/types/plan';

/** Makes an undo step of floors whose content has passed the gate. */
export const commitFloors =
  (floors: Floor[], floorId: string, mergeKey?: string): AppThunk<string | null> =>
  (dispatch, getState) => {
    const tooMany = countRefusal(getState().editor.plan?.floors ?? [], floors);
    if (!tooMany) dispatch(editorActions.floorsEdited({ floors, floorId, at: now(), mergeKey }));
    return tooMany?.refusal ?? null;
  };

/** A refused outcome changes nothing at all. Outcomes in a row with one `mergeKey` are one undo step. */
export const applyOutcome =
  (outcome: Outcome, mergeKey?: string): AppThunk<string | null> =>
  (dispatch, getState) => {
    const state = getState();
    const { plan } = state.editor;
    const before = selectFloor(state);
    if (!plan || !before) return null;
    if (outcome.floor) {
      const after = gate(before, outcome.floor, plan.locked, state.settings.units);
      if (isRefusal(after)) return after.refusal;
      const floors = plan.floors.map((floor) => (floor === before ? after : floor));
      const refusal = after !== before && dispatch(commitFloors(floors, after.id, mergeKey));
      if (refusal) return refusal;
    }
    if (outcome.tool) dispatch(editorActions.toolChosen(outcome.tool));
    if (outcome.draft !== undefined) dispatch(editorActions.draftChanged(outcome.draft));
    if (outcome.selection !== undefined) dispatch(editorActions.selected(outcome.selection));
    if (outcome.focus) dispatch(editorActions.focusRequested(outcome.focus));
    return null;
  };

/** Under Lock, only steps that leave the layout alone can be undone or redone. */
export const stepHistory =
  (direction: 'past' | 'future'): AppThunk<string | null> =>
  (dispatch, getState) => {
    const { editor } = getState();
    const step = editor[direction].at(-1);
    if (!editor.plan || !step) return null;
    const { floors, locked } = editor.plan;
    const movesLayout =
      step.floors.length !== floors.length || step.floors.some((floor, i) => layoutDiffers(floor, floors[i]));
    if (locked && movesLayout) return LOCKED.refusal;
    dispatch(direction === 'past' ? editorActions.undone(now()) : editorActions.redone(now()));
    return null;
  };

export const toggleLock = (): AppThunk => (dispatch, getState) => {
  const { plan } = getState().editor;
  if (!plan) return;
  dispatch(editorActions.planAmended({ locked: !plan.locked, modifiedAt: now() }));
  dispatch(editorActions.toolChosen('select'));
};
