/** Answers "does it fit?" in one line. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text, TONE_COLOURS } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { fitOf, type Fit } from '@/core/furniture/fit/verdict';
import { useSettings } from '@/hooks/useSettings';
import type { Floor, FurnitureItem } from '@/types/plan';

const ICONS: Record<Fit['tone'], IconName> = {
  good: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'close-circle',
};

interface FitSummaryProps {
  floor: Floor;
  pieces: readonly FurnitureItem[];
}

export function FitSummary({ floor, pieces }: FitSummaryProps): ReactElement {
  const palette = usePalette();
  const { tone, text } = fitOf(floor, pieces, useSettings().units);
  return (
    <View testID="fit-summary" aria-live="polite" style={styles.row}>
      <Icon name={ICONS[tone]} color={palette[TONE_COLOURS[tone]]} size={18} />
      <Text variant="caption" tone={tone} style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  words: { flex: 1 },
});
