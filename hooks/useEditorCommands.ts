/** What both a button and a key can do to the open plan. */
import { useMemo } from 'react';

import { useCanvas } from '@/contexts/CanvasContext';
import { useToast } from '@/contexts/ToastContext';
import { SELECTABLES } from '@/core/tools/select/kinds';
import { haptics } from '@/services/device/HapticsService';
import { editorActions } from '@/store/slices/editorSlice';
import { stepHistory } from '@/store/thunks/editThunks';
import type { Point } from '@/types/geometry';

import { useEdit } from './useEdit';
import { useAppDispatch } from './useStore';

export interface EditorCommands {
  undo(): void;
  redo(): void;
  removeSelection(): void;
  nudge(by: Point): void;
  /** Lets go of the selection or draft; with neither, of the tool. */
  escape(): void;
}

export function useEditorCommands(): EditorCommands {
  const dispatch = useAppDispatch();
  const canvas = useCanvas();
  const toast = useToast();
  const { edit, apply } = useEdit();
  return useMemo(() => {
    const step = (direction: 'past' | 'future'): void => {
      const refusal = dispatch(stepHistory(direction));
      if (refusal) toast.show(refusal);
    };
    return {
      undo: () => step('past'),
      redo: () => step('future'),
      removeSelection: () => {
        const { selection, floor } = canvas.toolContext();
        if (selection && !apply({ floor: SELECTABLES[selection.kind].remove(selection, floor), selection: null }))
          haptics.warning();
      },
      nudge: (by) => {
        const { selection } = canvas.toolContext();
        if (selection) edit((floor) => SELECTABLES[selection.kind].nudge(selection, by, floor), { mergeKey: 'nudge' });
      },
      escape: () => {
        const { selection, draft } = canvas.toolContext();
        if (selection || draft) apply({ selection: null, draft: null });
        else dispatch(editorActions.toolChosen('select'));
      },
    };
  }, [apply, canvas, dispatch, edit, toast]);
}
