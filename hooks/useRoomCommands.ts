/** What the buttons do to the selected rooms. Each works when it is pressed, so that selecting a room stays quick. */
import { useCanvas } from '@/contexts/CanvasContext';
import { useToast } from '@/contexts/ToastContext';
import type { Reorientation } from '@/core/plan/edits/carry/transform';
import { isTraced } from '@/core/plan/tracing';
import { copyOfRooms, pasteRooms } from '@/core/tools/rooms/copying';
import { reorientRooms } from '@/core/tools/rooms/moving';
import { SELECTABLES } from '@/core/tools/select/kinds';
import type { Outcome } from '@/core/tools/types';
import { selectFloor } from '@/store/editorSelectors';
import { clipboardActions } from '@/store/slices/clipboardSlice';
import type { Floor } from '@/types/plan';

import { useEdit } from './useEdit';
import { useAppStore } from './useStore';

interface RoomCommands {
  reorient(how: Reorientation): void;
  duplicate(): void;
  copy(): void;
  paste(): void;
}

export function useRoomCommands(): RoomCommands {
  const store = useAppStore();
  const canvas = useCanvas();
  const toast = useToast();
  const { apply } = useEdit();

  const selected = (): [Floor, string[]] => {
    const { floor, selection } = canvas.toolContext();
    return [floor, selection?.ids ?? []];
  };
  const applyInSight = (outcome: Outcome): boolean => {
    if (apply(outcome)) return false;
    const { editor } = store.getState();
    const floor = selectFloor(store.getState());
    if (floor && editor.selection) canvas.reveal(SELECTABLES.room.bounds(editor.selection, floor));
    return true;
  };

  return {
    reorient: (how) => void applyInSight(reorientRooms(...selected(), how)),
    duplicate: () => void applyInSight(pasteRooms(canvas.toolContext(), copyOfRooms(...selected()))),
    copy() {
      const [floor, ids] = selected();
      // Elsewhere, a rough tracing's sizes would pass for facts.
      if (ids.some((id) => isTraced(floor, id)))
        return toast.show('This is not to scale yet. Calibrate the picture first');
      store.dispatch(clipboardActions.copied(copyOfRooms(floor, ids)));
      toast.show('Copied. Open any floor or plan, and tap Paste');
    },
    paste() {
      const { rooms } = store.getState().clipboard;
      if (rooms && applyInSight(pasteRooms(canvas.toolContext(), rooms))) store.dispatch(clipboardActions.pasted());
    },
  };
}
