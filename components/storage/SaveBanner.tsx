/** Says so when work is not safely stored. It shows nothing while all is well. */
import type { ReactElement } from 'react';

import { PLAN_FILE } from '@/config/storage.config';
import { useToast } from '@/contexts/ToastContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { shareFile } from '@/services/files/ShareService';
import { savingActions } from '@/store/slices/savingSlice';
import { rescuePlan } from '@/store/thunks/planThunks';

import { Notice } from './Notice';

function UnsavedNotice({ planId }: { planId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const name = useAppSelector((state) => state.plans.records[planId]?.name);

  const handleExport = async (): Promise<void> => {
    try {
      const { plan, bytes, isWhole } = await dispatch(rescuePlan(planId));
      await shareFile({ ...PLAN_FILE, title: plan.name, bytes });
      if (!isWhole) toast.show("Exported without the underlay, which can't be read");
    } catch {
      toast.show("Couldn't export the plan. Free some space and try again.");
    }
  };

  return (
    <Notice
      title={`${name ? `“${name}”` : 'A plan'} is not saved`}
      message="Storage is full or not answering. Keep the app open and free some space: saving resumes by itself."
      action={{ label: 'Export', onPress: () => void handleExport() }}
    />
  );
}

export function SaveBanner(): ReactElement {
  const dispatch = useAppDispatch();
  const failedIds = useAppSelector((state) => state.saving.failedIds);
  const fork = useAppSelector((state) => state.saving.fork);
  return (
    <>
      {failedIds.map((id) => (
        <UnsavedNotice key={id} planId={id} />
      ))}
      {fork && (
        <Notice
          title={`This plan was ${fork.cause} in another tab`}
          message={
            fork.cause === 'changed'
              ? `Both versions are kept. This tab's is now called “${fork.name}”.`
              : `You changed it here since, so its drawing is saved again as “${fork.name}”. Any underlay is gone.`
          }
          action={{ label: 'OK', onPress: () => dispatch(savingActions.forked(null)) }}
        />
      )}
    </>
  );
}
