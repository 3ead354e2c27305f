/** What the floor tabs' buttons do, with their questions. */
import { useDialogs } from '@/contexts/DialogContext';
import { useToast } from '@/contexts/ToastContext';
import { useAppDispatch } from '@/hooks/useStore';
import { haptics } from '@/services/HapticsService';
import type { AppThunk } from '@/store';
import { addFloor, deleteFloor, duplicateFloor, renameFloor } from '@/store/floorThunks';
import type { Floor } from '@/types/plan';

const MENU = [
  { value: 'rename', label: 'Rename', icon: 'pencil-outline' },
  { value: 'duplicate', label: 'Duplicate', icon: 'copy-outline' },
  { value: 'delete', label: 'Delete', icon: 'trash-outline', danger: true },
] as const;
const MAX_NAME = 40;

interface FloorActions {
  add: () => void;
  showMenu: (floor: Pick<Floor, 'id' | 'name'>, isOnlyFloor: boolean) => Promise<void>;
}

export function useFloorActions(): FloorActions {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const toast = useToast();

  const run = async (thunk: AppThunk<string | null | Promise<string | null>>): Promise<void> => {
    const refusal = await dispatch(thunk);
    if (refusal) toast.show(refusal);
  };

  return {
    add: () => void run(addFloor()),
    async showMenu({ id, name }, isOnlyFloor) {
      const options = MENU.filter(({ value }) => value !== 'delete' || !isOnlyFloor);
      const choice = await dialogs.choose({ title: name, options });
      if (choice === 'duplicate') await run(duplicateFloor(id));
      if (choice === 'rename') {
        const newName = await dialogs.prompt({ title: 'Rename floor', value: name, maxLength: MAX_NAME });
        if (newName && newName !== name) await run(renameFloor(id, newName));
      }
      if (choice === 'delete') {
        const message = 'Everything on this floor goes with it.';
        if (!(await dialogs.confirm({ title: `Delete “${name}”?`, message, confirmLabel: 'Delete', danger: true })))
          return;
        haptics.warning();
        await run(deleteFloor(id));
      }
    },
  };
}
