/** Draws the current toast near the top, without ever taking a touch. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Appear } from '@/components/interactive/Appear';
import { useTopLayers } from '@/contexts/LayerContext';
import { useToastMessage } from '@/contexts/ToastContext';

import { Text } from './Text';
import { FLOATING_SHADOW, RADIUS, SPACE } from './theme';
import { usePalette } from './usePalette';

const BELOW_TOOLBAR = 68;

export function ToastHost({ layer }: { layer?: string }): ReactElement | null {
  const message = useToastMessage();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  if (useTopLayers().top !== layer || !message) return null;

  return (
    <View style={[styles.strip, { top: insets.top + BELOW_TOOLBAR }]}>
      <Appear role="alert" testID="toast" style={[styles.toast, { backgroundColor: palette.strong }]}>
        <Text variant="label" style={[styles.words, { color: palette.card }]}>
          {message}
        </Text>
      </Appear>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: 480,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.md,
    ...FLOATING_SHADOW,
  },
  words: { textAlign: 'center' },
});
