/** Draws the current toast near the top. Only its buttons take a touch. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Appear } from '@/components/interactive/Appear';
import { Tappable } from '@/components/interactive/Tappable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { DARK, FLOATING_SHADOW, LIGHT, RADIUS, SPACE, TOUCH } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useTopLayers } from '@/contexts/LayerContext';
import { useShownToast, useToast, type ToastAction } from '@/contexts/ToastContext';
import { KEEPS_FOCUS } from '@/services/device/FocusService';

const BELOW_HEADER = 60;

function Actions({ actions }: { actions: readonly ToastAction[] }): ReactElement {
  const { hide } = useToast();
  // A toast has the ground of the opposite look.
  const { accentText, muted } = usePalette().isDark ? LIGHT : DARK;
  return (
    <View {...KEEPS_FOCUS} style={styles.actions}>
      {actions.map(({ label, onPress }) => (
        <Tappable
          key={label}
          aria-label={label}
          testID="toast-action"
          onPress={() => {
            hide();
            onPress();
          }}
          style={styles.action}
        >
          <Text variant="label" style={{ color: accentText }}>
            {label}
          </Text>
        </Tappable>
      ))}
      <Tappable aria-label="Dismiss" onPress={hide} style={styles.action}>
        <Icon name="close" color={muted} size={18} />
      </Tappable>
    </View>
  );
}

export function ToastHost({ layer }: { layer?: string }): ReactElement | null {
  const toast = useShownToast();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  if (useTopLayers().top !== layer || !toast) return null;

  return (
    <View style={[styles.strip, { top: insets.top + BELOW_HEADER }]}>
      <Appear
        role="alert"
        testID="toast"
        style={[styles.toast, toast.actions.length > 1 && styles.wrapping, { backgroundColor: palette.strong }]}
      >
        <View style={styles.words}>
          <Text variant="label" style={{ color: palette.card }}>
            {toast.message}
          </Text>
        </View>
        {toast.actions.length > 0 && <Actions actions={toast.actions} />}
      </Appear>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: 560,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    pointerEvents: 'box-none',
    ...FLOATING_SHADOW,
  },
  wrapping: { flexWrap: 'wrap' },
  words: { flexShrink: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, pointerEvents: 'none' },
  actions: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', marginLeft: 'auto', marginVertical: -SPACE.xs },
  action: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
  },
});
