/** A tab's page: clear of the status bar and the keyboard, with a large title and the keypad docked at its foot. */
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldScroll } from '@/components/length/FieldScroll';
import { KeypadDock } from '@/components/length/Keypad';
import { useWideLayout } from '@/hooks/useWideLayout';

import { Text } from './Text';
import { SPACE } from './theme';
import { usePalette } from './usePalette';

const COLUMN_WIDTH = 760;

interface ScreenProps {
  children: ReactNode;
  title?: string;
  /** Controls beside the title. */
  actions?: ReactNode;
  /** Puts the content in a scrolling column with gutters. Otherwise it fills the page from edge to edge. */
  scroll?: boolean;
}

/** The space between a page's content and the window's sides. */
export const useGutter = (): number => (useWideLayout() ? SPACE.xxl : SPACE.lg);

export function Screen({ children, title, actions, scroll = false }: ScreenProps): ReactElement {
  const { page } = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  const gutter = { paddingHorizontal: useGutter() };
  const header = !!title && (
    <View style={[styles.header, !scroll && gutter]}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {actions}
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { backgroundColor: page, paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <KeypadDock>
        {scroll ? (
          <FieldScroll style={styles.page} contentContainerStyle={[styles.column, gutter]}>
            {header}
            {children}
          </FieldScroll>
        ) : (
          <View style={styles.page}>
            {header}
            {children}
          </View>
        )}
      </KeypadDock>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.lg,
  },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingBottom: SPACE.xl },
});
