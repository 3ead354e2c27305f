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
  /** Nothing is wrong. */
  isNews?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Notice({ title, message, isNews, action }: NoticeProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      role={isNews ? 'status' : 'alert'}
      testID={isNews ? undefined : 'save-banner'}
      style={[styles.notice, { backgroundColor: palette.card, borderColor: isNews ? palette.accent : palette.warning }]}
    >
      <Icon
        name={isNews ? 'arrow-up-circle-outline' : 'warning-outline'}
        color={isNews ? palette.accent : palette.warningText}
      />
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
