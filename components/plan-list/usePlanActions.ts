/** What the Plan List's buttons do, with their questions and error messages. */
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';

import { showItemMenu } from '@/components/ui/itemMenu';
import { useDialogs } from '@/contexts/DialogContext';
import type { PlanFileError } from '@/core/formats/PlanFileError';
import { checkPlanFileSize } from '@/core/formats/zipReader';
import { useAppDispatch, useAppStore } from '@/hooks/useStore';
import { haptics } from '@/services/device/HapticsService';
import { pickFile, type PickedFile } from '@/services/files/PickerService';
import { DamagedPlanError } from '@/services/storage/PlanStorageService';
import {
  addPlanFromFile,
  createPlan,
  deletePlan,
  duplicatePlan,
  openPlan,
  recoverPlan,
  renamePlan,
} from '@/store/thunks/planThunks';
import type { Plan } from '@/types/plan';
import type { PlanRecord } from '@/types/storage';

import { dateLabel } from './dateLabel';
import { failureWording } from './failureWording';

/** What `busyId` holds while a picked file is being read. */
export const PICKED_FILE = 'picked-file';

const lossOf = (isLocked: boolean, hasBackup: boolean): string =>
  `${isLocked ? 'This plan is locked. ' : ''}Its floors and underlay images are removed from this device. ${
    hasBackup ? 'Its backup remains, under Restore a plan in Settings.' : "This can't be undone."
  }`;

export interface PlanActions {
  create: () => void;
  open: (record: PlanRecord) => void;
  openFile: () => void;
  /** Opens a file that another app has handed over, or explains why it could not be had. */
  openGiven: (file: Promise<PickedFile>) => void;
  showMenu: (record: PlanRecord) => void;
}

export function usePlanActions(): { actions: PlanActions; busyId: string | null } {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const [busyId, setBusyId] = useState<string | null>(null);
  const latestRequest = useRef(0);

  const actions = useMemo((): PlanActions => {
    /** Shows a spinner while the work runs, and explains a failure. */
    async function attempt(id: string, failure: string, work: () => Promise<unknown>): Promise<void> {
      setBusyId(id);
      const error = await work().then(
        () => null,
        (thrown: unknown) => thrown ?? new Error(),
      );
      setBusyId((current) => (current === id ? null : current));
      if (!error) return;
      if (error instanceof DamagedPlanError && error.previous) return offerRecovery(id, error, error.previous);
      await dialogs.choose({ ...failureWording(error, failure), options: [{ value: true, label: 'OK' }] });
    }

    async function offerRecovery(id: string, { title, message }: PlanFileError, previous: Plan): Promise<void> {
      const offer = `${message} The copy before it (${dateLabel(previous.modifiedAt)}) can be opened as a new plan.`;
      if (await dialogs.confirm({ title, message: offer, confirmLabel: 'Open previous copy' })) {
        await attempt(id, "Couldn't recover the plan", () => show(() => dispatch(recoverPlan(previous))));
      }
    }

    /** A slow plan doesn't push aside whatever the user has turned to since. */
    async function show(find: () => Promise<Plan> | string): Promise<void> {
      const request = ++latestRequest.current;
      const isWanted = (): boolean => request === latestRequest.current && navigation.isFocused();
      await dispatch(openPlan(await find(), isWanted));
      if (isWanted()) navigation.navigate('Editor');
    }

    async function openFile(picking: Promise<PickedFile | null>): Promise<void> {
      if ((await picking.catch(() => undefined)) === null) return;
      await attempt(PICKED_FILE, "Couldn't add the plan", async () => {
        const file = await picking;
        if (!file) return;
        try {
          checkPlanFileSize(file.size);
          await show(async () => dispatch(addPlanFromFile(await file.read())));
        } finally {
          file.discard();
        }
      });
    }

    const showMenu = ({ id, name, locked }: PlanRecord): Promise<void> =>
      showItemMenu(dialogs, {
        noun: 'plan',
        name,
        loss: lossOf(locked, !!store.getState().backup.records[id]?.remotePath),
        rename: (newName) => attempt(id, "Couldn't rename the plan", () => dispatch(renamePlan(id, newName))),
        duplicate: () => attempt(id, "Couldn't duplicate the plan", () => dispatch(duplicatePlan(id))),
        remove: () => attempt(id, "Couldn't delete the plan", () => dispatch(deletePlan(id))),
      });

    return {
      create: () => {
        latestRequest.current += 1;
        dispatch(createPlan());
        haptics.success();
        navigation.navigate('Editor');
      },
      open: ({ id }) => void attempt(id, "Can't open this plan", () => show(() => id)),
      openFile: () => void openFile(pickFile()),
      openGiven: (file) => void openFile(file),
      showMenu: (record) => void showMenu(record),
    };
  }, [dialogs, dispatch, navigation, store]);

  return { actions, busyId };
}
