/** The providers around every screen. */
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { RasterHost } from '@/components/raster/RasterHost';
import { CrashBoundary } from '@/components/shell/CrashBoundary';
import { StorageGate } from '@/components/storage/StorageGate';
import { DARK, LIGHT } from '@/components/ui/theme';
import { UiProvider } from '@/components/ui/UiProvider';
import { useBundledFonts } from '@/components/ui/useBundledFonts';
import { PaletteContext } from '@/components/ui/usePalette';
import { store } from '@/store';

import { Tabs } from './tabs';

export function Root(): ReactElement {
  const hasFonts = useBundledFonts();
  const palette = useColorScheme() === 'dark' ? DARK : LIGHT;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: palette.page }]}>
      <StatusBar style="auto" />
      <RasterHost />
      <SafeAreaProvider>
        <Provider store={store}>
          <PaletteContext value={palette}>
            <UiProvider>
              <StorageGate>
                <CrashBoundary>{hasFonts && <Tabs />}</CrashBoundary>
              </StorageGate>
            </UiProvider>
          </PaletteContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
