/** A captioned card of setting rows. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="overline" tone="muted" style={styles.title}>
        {title}
      </Text>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm, marginBottom: SPACE.xl },
  title: { paddingHorizontal: SPACE.lg },
  card: { paddingVertical: SPACE.xs },
});
