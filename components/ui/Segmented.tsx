/** One choice among a few, side by side. */
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Tappable } from '@/components/interactive/Tappable';

import { selectedState } from './selectedState';
import { Text } from './Text';
import { RADIUS, SPACE, TOUCH } from './theme';
import { usePalette } from './usePalette';

interface SegmentedProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Names the group for a screen reader. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value>({ options, value, onChange, label, style }: SegmentedProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View role="group" aria-label={label} style={[styles.track, { backgroundColor: palette.inset }, style]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            {...selectedState(isChosen)}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && { backgroundColor: palette.accentTint, borderColor: palette.accent }]}
          >
            <Text variant="label" tone={isChosen ? 'accent' : 'normal'} numberOfLines={1}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.md },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
