/** What sheets and dialogs share: a bottom sheet on a phone, a centred card on a tablet. */
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Appear } from '@/components/interactive/Appear';
import { touchGuard } from '@/components/interactive/touchGuard';
import { FieldScroll } from '@/components/length/FieldScroll';
import { KEYPAD_BESIDE_WIDTH, KeypadDock } from '@/components/length/Keypad';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useActiveField, useKeypadOpen } from '@/contexts/ActiveFieldContext';
import { useShortLayout, useWideLayout } from '@/hooks/useWideLayout';

export interface FrameContent {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** False gives the content the sheet's full height and width, for a list that scrolls itself. */
  scroll?: boolean;
  /** The card's width on a tablet. */
  width?: number;
}

export function ModalFrame(props: FrameContent): ReactElement {
  const { title, onClose, children, footer, scroll = true, width = 480 } = props;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isWide = useWideLayout();
  const isShort = useShortLayout();
  // A low window has no room for the keypad under the fields.
  const isSplit = useKeypadOpen() && isShort;
  const margin = isShort ? SPACE.sm : SPACE.xl;
  const clearOfNotch = { paddingTop: insets.top + margin, marginLeft: insets.left, marginRight: insets.right };
  const shape = isWide
    ? [styles.card, { width: width + (isSplit ? KEYPAD_BESIDE_WIDTH : 0) }]
    : [styles.sheet, { paddingBottom: insets.bottom }];

  // On Android a field keeps its focus behind a modal, where a meter's reading would change it unseen.
  const { leaveActiveField } = useActiveField();
  useLayoutEffect(() => leaveActiveField(), [leaveActiveField]);
  useLayoutEffect(() => touchGuard.covered(), []);

  return (
    <>
      <Appear style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} style={styles.fill} onPress={onClose} />
      </Appear>
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <View
          style={[styles.stage, isWide && [styles.centred, { paddingBottom: insets.bottom + margin }], clearOfNotch]}
        >
          <View
            style={[
              styles.panel,
              shape,
              isSplit && styles.split,
              !scroll && styles.fill,
              { backgroundColor: palette.card },
            ]}
          >
            <KeypadDock isBeside={isSplit}>
              <View style={isSplit || !scroll ? styles.fill : styles.panel}>
                <View style={[styles.header, isShort && styles.lowHeader]}>
                  <Text role="heading" variant="heading" numberOfLines={3} style={styles.fill}>
                    {title}
                  </Text>
                  <IconButton label="Close" icon="close" onPress={onClose} />
                </View>
                {scroll ? (
                  <FieldScroll contentContainerStyle={styles.content}>{children}</FieldScroll>
                ) : (
                  <View style={styles.fill}>{children}</View>
                )}
                {!!footer && <View style={[styles.content, isShort && styles.lowFooter]}>{footer}</View>}
              </View>
            </KeypadDock>
          </View>
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.xl },
  panel: { flexShrink: 1, overflow: 'hidden' },
  split: { flexDirection: 'row' },
  card: { maxWidth: '100%', borderRadius: RADIUS.lg },
  sheet: { borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.md,
    paddingTop: SPACE.lg,
    paddingLeft: SPACE.xl,
  },
  lowHeader: { paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  lowFooter: { paddingBottom: SPACE.md },
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.xl, paddingBottom: SPACE.xl },
});
