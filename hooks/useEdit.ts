/** How a panel changes the plan. */
import { useMemo } from 'react';

import { useCanvas } from '@/contexts/CanvasContext';
import { useToast } from '@/contexts/ToastContext';
import type { Refusal } from '@/core/plan/refusal';
import type { Outcome } from '@/core/tools/types';
import { applyOutcome } from '@/store/editThunks';
import type { Floor } from '@/types/plan';

import { useAppDispatch } from './useStore';

interface EditOptions {
  /** Edits in a row with the same key are one undo step. */
  mergeKey?: string;
  /** The caller shows a refusal itself. */
  quiet?: boolean;
}

/** Both return the refusal's message, or null. */
interface Edits {
  edit(change: (floor: Floor) => Floor | Refusal, options?: EditOptions): string | null;
  apply(outcome: Outcome, options?: EditOptions): string | null;
}

export function useEdit(): Edits {
  const dispatch = useAppDispatch();
  const canvas = useCanvas();
  const toast = useToast();
  return useMemo(() => {
    const apply: Edits['apply'] = (outcome, { mergeKey, quiet } = {}) => {
      const refusal = dispatch(applyOutcome(outcome, mergeKey));
      const message = refusal ? !quiet && refusal : outcome.notice;
      if (message) toast.show(message);
      if (!refusal && outcome.marks?.length) canvas.flash(outcome.marks);
      return refusal;
    };
    return { apply, edit: (change, options) => apply({ floor: change(canvas.toolContext().floor) }, options) };
  }, [canvas, dispatch, toast]);
}
