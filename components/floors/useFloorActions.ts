/** What the floor tabs' buttons do, with their questions. */
import { showItemMenu } from '@/components/ui/itemMenu';
import { useCanvas } from '@/contexts/CanvasContext';
import { useDialogs } from '@/contexts/DialogContext';
import { useToast } from '@/contexts/ToastContext';
import { floorBounds } from '@/core/drawing/drawFloor';
import { isEmptyBox } from '@/core/geometry/box';
import { pickById } from '@/core/plan/changes';
import type { Reorientation } from '@/core/plan/edits/carry/transform';
import { useAppDispatch, useAppStore } from '@/hooks/useStore';
import type { AppThunk } from '@/store';
import { selectFloor } from '@/store/editorSelectors';
import { addFloor, deleteFloor, duplicateFloor, renameFloor, reorientFloors } from '@/store/thunks/floorThunks';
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
  const canvas = useCanvas();
  const toast = useToast();

  const run = async (thunk: AppThunk<string | null | Promise<string | null>>): Promise<void> => {
    const refusal = await dispatch(thunk);
    if (refusal) toast.show(refusal);
  };

  const reorient = async (id: string, how: Reorientation): Promise<void> => {
    const { floors = [], locked } = store.getState().editor.plan ?? {};
    const title = how === 'turn' ? 'Turn 90°' : 'Mirror';
    const options = [
      { value: [id], label: 'This floor' },
      { value: floors.map((floor) => floor.id), label: 'All floors' },
    ];
    const ids = floors.length > 1 && !locked ? await dialogs.choose({ title, options }) : [id];
    if (!ids) return;
    if (how === 'mirror' && !locked && pickById(floors, ids).some(({ underlay }) => underlay)) {
      const message = 'The underlay can’t be mirrored, so the drawing will no longer lie on it.';
      if (!(await dialogs.confirm({ title: 'Mirror the drawing only?', message, confirmLabel: 'Mirror' }))) return;
    }
    await run(reorientFloors(ids, how));
    const shown = selectFloor(store.getState());
    if (shown && !isEmptyBox(floorBounds(shown))) canvas.reveal(floorBounds(shown));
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
        more: [
          { label: 'Turn 90°', icon: 'refresh-outline', run: () => reorient(id, 'turn') },
          { label: 'Mirror', icon: 'swap-horizontal-outline', run: () => reorient(id, 'mirror') },
        ],
        rename: (newName) => run(renameFloor(id, newName)),
        duplicate: () => run(duplicateFloor(id)),
        remove: () => run(deleteFloor(id)),
      }),
  };
}
