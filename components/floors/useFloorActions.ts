/** What the floor tabs' buttons do, with their questions. */
import { showItemMenu } from '@/components/ui/itemMenu';
import { useDialogs } from '@/contexts/DialogContext';
import { useToast } from '@/contexts/ToastContext';
import { useAppDispatch, useAppStore } from '@/hooks/useStore';
import type { AppThunk } from '@/store';
import { addFloor, deleteFloor, duplicateFloor, renameFloor } from '@/store/floorThunks';
import type { Floor } from '@/types/plan';

const MAX_NAME = 40;

interface FloorActions {
  add: () => void;
  showMenu: (floor: Pick<Floor, 'id' | 'name'>, isOnlyFloor: boolean) => Promise<void>;
}

export function useFloorActions(): FloorActions {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const dialogs = useDialogs();
  const toast = useToast();

  const run = async (thunk: AppThunk<string | null | Promise<string | null>>): Promise<void> => {
    const refusal = await dispatch(thunk);
    if (refusal) toast.show(refusal);
  };

  return {
    add: () => void run(addFloor()),
    showMenu: ({ id, name }, isOnlyFloor) =>
      showItemMenu(dialogs, {
        noun: 'floor',
        name,
        maxName: MAX_NAME,
        loss: isOnlyFloor ? null : 'Everything on this floor goes with it.',
        isKept: store.getState().editor.plan?.locked,
        rename: (newName) => run(renameFloor(id, newName)),
        duplicate: () => run(duplicateFloor(id)),
        remove: () => run(deleteFloor(id)),
      }),
  };
}
