/** The kinds of file, as rows with an icon tile. A phone has room only for their names, side by side. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/interactive/Tappable';
import { IconTile } from '@/components/ui/IconTile';
import { selectedState } from '@/components/ui/selectedState';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useWideLayout } from '@/hooks/useWideLayout';

import type { ChoiceProps } from './choices';

const FORMATS = [
  { format: 'pdf', label: 'PDF', icon: 'document-text-outline', purpose: 'To send or print, true to scale' },
  { format: 'jpg', label: 'JPG', icon: 'image-outline', purpose: 'A picture for a website' },
  { format: 'native', label: 'Native', icon: 'cube-outline', purpose: 'To open and edit in this app' },
] as const;

export function FormatRows({ choices, onChange }: ChoiceProps): ReactElement {
  const { accent, border } = usePalette();
  const isWide = useWideLayout();
  return (
    <View style={[styles.list, !isWide && styles.sideBySide]}>
      {FORMATS.map(({ format, label, icon, purpose }) => {
        const isChosen = format === choices.format;
        return (
          <Tappable
            key={format}
            {...selectedState(isChosen)}
            aria-label={label}
            onPress={() => onChange({ format })}
            style={[styles.card, isWide ? styles.row : styles.tile, { borderColor: isChosen ? accent : border }]}
          >
            <IconTile icon={icon} size={isWide ? undefined : 32} />
            <View style={styles.words}>
              <Text variant={isWide ? 'subtitle' : 'label'} tone={isChosen ? 'accent' : 'strong'}>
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
  list: { gap: SPACE.sm },
  sideBySide: { flexDirection: 'row' },
  card: { alignItems: 'center', borderWidth: 2, borderRadius: RADIUS.md },
  row: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md },
  tile: { flex: 1, gap: SPACE.xs, padding: SPACE.sm },
  words: { flexShrink: 1 },
});
