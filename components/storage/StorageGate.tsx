/** Holds the app back until what is stored has been read, and saves at once when the app leaves the screen. */
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useAppStore } from '@/hooks/useStore';
import { saveNow } from '@/store/planThunks';
import { startStorage } from '@/store/startStorage';

interface StorageGateProps {
  children: ReactNode;
}

export function StorageGate({ children }: StorageGateProps): ReactNode {
  const store = useAppStore();
  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => {
    void startStorage(store).then(() => setLoaded(true));
    const subscription = AppState.addEventListener('change', () => void store.dispatch(saveNow()));
    return () => subscription.remove();
  }, [store]);
  return isLoaded ? children : null;
}
