/** What an empty list shows: a muted icon, a title, one line, and what to do next. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Appear } from '@/components/interactive/Appear';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { SPACE } from './theme';
import { usePalette } from './usePalette';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const palette = usePalette();
  return (
    <Appear style={styles.empty}>
      <Icon name={icon} color={palette.muted} size={64} />
      <Text variant="subtitle" style={styles.words}>
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" style={styles.words}>
          {message}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </Appear>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.xl },
  words: { maxWidth: 420, textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.md, marginTop: SPACE.lg },
});
