/** A caption over its controls. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';

export function ChoiceGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.sm } });
