/** One answer about a piece, with a sign for its tone. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text, TONE_COLOURS } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';

const ICONS = {
  good: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'close-circle',
  muted: 'help-circle-outline',
} as const satisfies Record<string, IconName>;

interface FindingProps {
  testID: string;
  tone: keyof typeof ICONS;
  text: string;
  note?: string;
}

export function Finding({ testID, tone, text, note }: FindingProps): ReactElement {
  const palette = usePalette();
  return (
    <View testID={testID} aria-live="polite" style={styles.row}>
      <Icon name={ICONS[tone]} color={palette[TONE_COLOURS[tone]]} size={18} />
      <View style={styles.words}>
        <Text variant="caption" tone={tone}>
          {text}
        </Text>
        {note && (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  words: { flex: 1, gap: 2 },
});
