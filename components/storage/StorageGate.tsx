/** Holds the app back until what is stored has been read. */
import { type ReactNode, useEffect, useState } from 'react';

import { useAppStore } from '@/hooks/useStore';
import { startStorage } from '@/store';

interface StorageGateProps {
  children: ReactNode;
}

export function StorageGate({ children }: StorageGateProps): ReactNode {
  const store = useAppStore();
  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => {
    void startStorage(store).then(() => setLoaded(true));
  }, [store]);
  return isLoaded ? children : null;
}
