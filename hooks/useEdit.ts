/** How a panel changes the plan. */
import { useMemo } from 'react';

import { useCanvas } from '@/contexts/CanvasContext';
import { useToast } from '@/contexts/ToastContext';
import type { Proposal } from '@/core/plan/proposal';
import { reportOf } from '@/core/tools/report';
import type { Mark, Outcome } from '@/core/tools/types';
import type { AppStore } from '@/store';
import { selectFloor } from '@/store/editorSelectors';
import { applyOutcome, stepHistory } from '@/store/thunks/editThunks';
import type { Floor } from '@/types/plan';

import { useAppStore } from './useStore';

interface EditOptions {
  /** Edits in a row with the same key are one undo step. */
  mergeKey?: string;
  /** The caller shows a refusal itself. */
  quiet?: boolean;
}

/** Both return the refusal's message, or null. */
interface Edits {
  edit(change: (floor: Floor) => Proposal, options?: EditOptions): string | null;
  apply(outcome: Outcome, options?: EditOptions): string | null;
}

interface Messengers {
  store: AppStore;
  toast: ReturnType<typeof useToast>;
  /** Highlights marks on the plan for a moment. */
  flash: (marks: Mark[]) => void;
}

/** Applies an outcome, and tells the user of its refusal or of whatever else it changed. */
export function applyAndTell(
  messengers: Messengers,
  outcome: Outcome,
  { mergeKey, quiet }: EditOptions = {},
  highlights: Mark[] = [],
): string | null {
  const { store, toast, flash } = messengers;
  const before = selectFloor(store.getState());
  const refusal = store.dispatch(applyOutcome(outcome, mergeKey));
  const after = selectFloor(store.getState());
  if (refusal && !quiet) toast.show(refusal);
  if (refusal || !before || !after) return refusal;

  const { sentences, marks } = reportOf(before, outcome, after, store.getState().settings.units);
  const { notice, offer, own } = outcome;
  const undo = { label: 'Undo', onPress: () => void store.dispatch(stepHistory('past')) };
  const offered = offer
    ? [{ label: offer.label, onPress: () => void applyAndTell(messengers, { floor: offer.edit(after), own }) }]
    : [];
  const message = [notice ?? [], sentences].flat().join(' ');
  if (message) toast.show(message, sentences.length || offer ? [...offered, undo] : []);
  if (marks.length || highlights.length) flash([...highlights, ...marks]);
  return null;
}

export function useEdit(): Edits {
  const store = useAppStore();
  const canvas = useCanvas();
  const toast = useToast();
  return useMemo(() => {
    const apply: Edits['apply'] = (outcome, options) =>
      applyAndTell({ store, toast, flash: (marks) => canvas.flash(marks) }, outcome, options, outcome.marks);
    return { apply, edit: (change, options) => apply({ floor: change(canvas.toolContext().floor) }, options) };
  }, [canvas, store, toast]);
}
