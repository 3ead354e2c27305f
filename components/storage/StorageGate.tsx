/** Holds the app back until what is stored has been read, and saves at once when the app leaves the screen. */
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useAppStore } from '@/hooks/useStore';
import { clearOldExports } from '@/services/files/ShareService';
import { startStorage } from '@/store/startStorage';
import { saveNow } from '@/store/thunks/planThunks';

interface StorageGateProps {
  children: ReactNode;
}

/** What can't be removed now is removed the next time. */
const tidyCache = (): void => void clearOldExports().catch(() => undefined);

export function StorageGate({ children }: StorageGateProps): ReactNode {
  const store = useAppStore();
  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => {
    void startStorage(store).then(() => setLoaded(true));
    tidyCache();
    const subscription = AppState.addEventListener('change', () => {
      void store.dispatch(saveNow());
      tidyCache();
    });
    return () => subscription.remove();
  }, [store]);
  return isLoaded ? children : null;
}
