/** An Inspector's last fields. They follow a moment after the first, so that a selection shows without a stall. */
import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Appear } from '@/components/interactive/Appear';

import { inspectorStyles } from './inspectorParts';

const DELAY_MS = 80;

export function LaterFields({ children }: { children: ReactNode }): ReactElement {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setDue(true)), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue ? <Appear style={inspectorStyles.fields}>{children}</Appear> : <View style={styles.reserved} />;
}

// A phone's sheet opens to its full height at once, so the canvas is resized only once.
const styles = StyleSheet.create({ reserved: { height: 160 } });
