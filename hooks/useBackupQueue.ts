/** Runs the backup queue. Packing a large plan takes several frames, so the queue waits while the Editor is in sight. */
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { BackupQueue } from '@/store/BackupQueue';

import { useAppStore } from './useStore';

export function useBackupQueue(isOnEditor: boolean): void {
  const store = useAppStore();
  const [queue] = useState(() => new BackupQueue(store));

  useEffect(() => {
    const follow = (): void => queue.hold(isOnEditor && AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', follow);
    follow();
    return () => subscription.remove();
  }, [isOnEditor, queue]);

  useEffect(() => queue.start(), [queue]);
}
