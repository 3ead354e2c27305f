/** The Plan List's notices: stored data that could not be read or written, lost plans, the backup and updates. */
import type { ReactElement } from 'react';

import { BackupNotice } from '@/components/backup/BackupNotice';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { savingActions, type StoreTrouble } from '@/store/slices/savingSlice';

import { LostPlansNotice } from './LostPlansNotice';
import { Notice } from './Notice';
import { UpdateNotice } from './UpdateNotice';

const SLICE_NAMES: Record<string, string> = {
  settings: 'Settings',
  library: 'My furniture',
  purchases: 'Your purchases',
  backup: 'The backup queue',
};

const WORDING: Record<StoreTrouble, { title: string; message: string }> = {
  unread: {
    title: 'could not be read',
    message: 'Nothing has been overwritten, but changes there are not kept. Restart the app to try again.',
  },
  unwritten: {
    title: 'could not be saved',
    message: 'Storage may be full. Free some space: saving resumes by itself.',
  },
  restored: {
    title: 'had to be restored',
    message: 'The stored copy was damaged, so the one before it is in use. Check your latest change.',
  },
  reset: {
    title: 'had to be reset',
    message: 'The stored copy was damaged and there was no earlier one. Your plans are not affected.',
  },
};

export function StoreNotices(): ReactElement {
  const dispatch = useAppDispatch();
  const troubles = useAppSelector((state) => state.saving.troubles);
  // Plan records are rebuilt from the plans' files, so their troubles cost the user nothing.
  const notices = Object.entries(troubles)
    .filter(([slice]) => slice !== 'plans')
    .map(([slice, trouble]) => (
      <Notice
        key={slice}
        title={`${SLICE_NAMES[slice] ?? `Stored data (${slice})`} ${WORDING[trouble].title}`}
        message={WORDING[trouble].message}
        action={{ label: 'OK', onPress: () => dispatch(savingActions.troubled({ slice, trouble: null })) }}
      />
    ));
  return (
    <>
      <LostPlansNotice />
      {notices}
      <BackupNotice />
      <UpdateNotice />
    </>
  );
}
