/** The kinds of file, as cards with an icon tile. A phone has room only for their names. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/interactive/Tappable';
import { IconTile } from '@/components/ui/IconTile';
import { selectedState } from '@/components/ui/selectedState';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useWideLayout } from '@/hooks/useWideLayout';

import type { ChoiceProps } from './choiceProps';

const FORMATS = [
  { format: 'pdf', label: 'PDF', icon: 'document-text-outline', purpose: 'To scale' },
  { format: 'jpg', label: 'JPG', icon: 'image-outline', purpose: 'For a listing' },
  { format: 'native', label: 'Native', icon: 'cube-outline', purpose: 'To edit' },
] as const;

export function FormatRows({ choices, onChange }: ChoiceProps): ReactElement {
  const { accent, border } = usePalette();
  const isWide = useWideLayout();
  return (
    <View style={styles.list}>
      {FORMATS.map(({ format, label, icon, purpose }) => {
        const isChosen = format === choices.format;
        return (
          <Tappable
            key={format}
            {...selectedState(isChosen)}
            aria-label={label}
            onPress={() => onChange({ format })}
            style={[styles.card, { borderColor: isChosen ? accent : border }]}
          >
            <IconTile icon={icon} size={32} />
            <View style={styles.words}>
              <Text variant="label" tone={isChosen ? 'accent' : 'strong'}>
                {label}
              </Text>
              {isWide && (
                <Text variant="caption" tone="muted">
                  {purpose}
                </Text>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  card: {
    flexGrow: 1,
    flexBasis: 106,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderWidth: 2,
    borderRadius: RADIUS.md,
  },
  words: { flexShrink: 1 },
});
