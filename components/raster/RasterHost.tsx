/** Keeps the rasteriser's web view mounted, out of sight, for as long as it has work. */
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { viewLink } from '@/services/raster/viewLink';

import RasterView from './RasterView';

/** By default Expo reloads a view that ran out of memory, which would try the same job for ever. */
const VIEW_OPTIONS = { onContentProcessDidTerminate: viewLink.stop, onRenderProcessGone: viewLink.stop } as const;

export function RasterHost(): ReactElement | null {
  const state = useSyncExternalStore(viewLink.subscribe, viewLink.get);
  if (!state) return null;
  return (
    <View aria-hidden style={styles.hidden}>
      <RasterView
        key={state.viewId}
        order={state.order}
        readSource={viewLink.readSource}
        readResource={viewLink.readResource}
        onAnswer={viewLink.answer}
        dom={VIEW_OPTIONS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
