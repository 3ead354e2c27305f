/** The way to the numeric field being typed in. */
import { createContext, useContext, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasTouchScreen } from '@/services/device/FocusService';

import { FieldTracker } from './activeField';

const TrackerContext = createContext<FieldTracker | null>(null);

/** The id of the Screen or Sheet around a field or keypad. */
export const DockContext = createContext<string | null>(null);

export function ActiveFieldProvider({ children }: { children: ReactNode }): ReactElement {
  const [tracker] = useState(() => new FieldTracker(hasTouchScreen()));
  return (
    <TrackerContext value={tracker}>
      <View style={styles.fill} onTouchStart={tracker.touchReachedRoot}>
        {children}
      </View>
    </TrackerContext>
  );
}

/** Never changes. Outside the fields themselves, `fillActiveField` and `leaveActiveField` are what to call. */
export function useActiveField(): FieldTracker {
  const tracker = useContext(TrackerContext);
  if (!tracker) throw new Error('useActiveField needs an ActiveFieldProvider above it');
  return tracker;
}

export function useKeypadOpen(): boolean {
  const tracker = useActiveField();
  return useSyncExternalStore(tracker.subscribe, () => tracker.hasKeys && tracker.keypadView() !== null);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
