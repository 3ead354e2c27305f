/** Offers a new version of the web app. It belongs on the Plan List, so that it never interrupts an edit. */
import type { ReactElement } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { restartUpdated } from '@/services/device/UpdateService';
import { isOnlyTab } from '@/services/storage/TabService';
import { saveNow } from '@/store/thunks/planThunks';

import { Notice } from './Notice';

export function UpdateNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const isOffered = useAppSelector(({ saving }) => saving.isUpdateReady && saving.failedIds.length === 0);

  const handleUpdate = async (): Promise<void> => {
    await dispatch(saveNow());
    if (await isOnlyTab()) restartUpdated();
    else toast.show("Close the app's other tabs first");
  };

  if (!isOffered) return null;
  return (
    <Notice
      isNews
      title="A new version is ready"
      message="Your plans stay as they are."
      action={{ label: 'Update', onPress: () => void handleUpdate() }}
    />
  );
}
