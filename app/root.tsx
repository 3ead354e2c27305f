/** The providers around every screen. */
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { RasterHost } from '@/components/raster/RasterHost';
import { CrashBoundary } from '@/components/shell/CrashBoundary';
import { StorageGate } from '@/components/storage/StorageGate';
import { UiProvider } from '@/components/ui/UiProvider';
import { useBundledFonts } from '@/components/ui/useBundledFonts';
import { usePalette } from '@/components/ui/usePalette';
import { store } from '@/store';

import { Tabs } from './tabs';

export function Root(): ReactElement {
  const hasFonts = useBundledFonts();
  const { page } = usePalette();
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: page }]}>
      <StatusBar style="auto" />
      <RasterHost />
      <SafeAreaProvider>
        <Provider store={store}>
          <UiProvider>
            <StorageGate>
              <CrashBoundary>{hasFonts && <Tabs />}</CrashBoundary>
            </StorageGate>
          </UiProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
