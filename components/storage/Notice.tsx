/** A warning that stays until its cause is gone or it is answered. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';

interface NoticeProps {
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ title, message, action }: NoticeProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="alert"
      testID="save-banner"
      style={[styles.notice, { backgroundColor: palette.card, borderColor: palette.warning }]}
    >
      <Icon name="warning-outline" color={palette.warningText} />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="normal">
          {message}
        </Text>
      </View>
      {action && <Button small tone="tinted" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    margin: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.md,
  },
  words: { flex: 1 },
});
