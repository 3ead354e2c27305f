/** Everything that the base components need above them. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TouchShield } from '@/components/interactive/TouchShield';
import { useGuardedTouches } from '@/components/interactive/useGuardedTouches';
import { PairingSheet } from '@/components/meter/PairingSheet';
import { ActiveFieldProvider } from '@/contexts/ActiveFieldContext';
import { DialogProvider } from '@/contexts/DialogContext';
import { LayerProvider } from '@/contexts/LayerContext';
import { MeterProvider } from '@/contexts/MeterContext';
import { ToastProvider } from '@/contexts/ToastContext';

import { DialogHost } from './overlays/DialogHost';
import { ToastHost } from './overlays/ToastHost';

export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const guardedTouches = useGuardedTouches();
  return (
    <LayerProvider>
      <ToastProvider>
        <DialogProvider>
          <ActiveFieldProvider>
            <MeterProvider>
              <View {...guardedTouches} style={styles.fill}>
                <DialogHost>{children}</DialogHost>
                <PairingSheet />
                <ToastHost />
                <TouchShield />
              </View>
            </MeterProvider>
          </ActiveFieldProvider>
        </DialogProvider>
      </ToastProvider>
    </LayerProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
