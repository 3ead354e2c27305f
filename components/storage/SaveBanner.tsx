/** Says so when work is not safely stored. It shows nothing while all is well. */
import type { ReactElement } from 'react';

import { PLAN_FILE } from '@/config/storage.config';
import { useToast } from '@/contexts/ToastContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { shareFile } from '@/services/files/ShareService';
import { rescuePlan } from '@/store/planThunks';
import { savingActions } from '@/store/savingSlice';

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
      message="Storage may be full. Keep the app open and free some space: saving resumes by itself."
      action={{ label: 'Export', onPress: () => void handleExport() }}
    />
  );
}

export function SaveBanner(): ReactElement {
  const dispatch = useAppDispatch();
  const failedIds = useAppSelector((state) => state.saving.failedIds);
  const forkName = useAppSelector((state) => state.saving.forkName);
  return (
    <>
      {failedIds.map((id) => (
        <UnsavedNotice key={id} planId={id} />
      ))}
      {forkName !== null && (
        <Notice
          title="This plan was changed in another tab"
          message={`Both versions are kept. This tab's is now called “${forkName}”.`}
          action={{ label: 'OK', onPress: () => dispatch(savingActions.forked(null)) }}
        />
      )}
    </>
  );
}
