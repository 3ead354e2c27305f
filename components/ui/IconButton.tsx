/** A thumb-sized icon button, with an optional caption under the icon. */
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Tappable } from '@/components/interactive/Tappable';

import { Icon, type IconName } from './Icon';
import { ink } from './ink';
import { selectedState } from './selectedState';
import { Text } from './Text';
import { RADIUS, SPACE, TOUCH } from './theme';
import { usePalette } from './usePalette';

interface IconButtonProps {
  /** The accessible name. */
  label: string;
  /** An Ionicons name, an element, or a function that draws one in the button's current colour. */
  icon: IconName | ReactElement | ((color: string) => ReactElement);
  onPress: () => void;
  /** Text under the icon; `true` repeats the label. */
  caption?: string | boolean;
  /** A smaller caption, for a crowded row. */
  narrow?: boolean;
  active?: boolean;
  danger?: boolean;
  disabled?: boolean;
  /** Each of several quick taps counts. */
  repeats?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon,
  caption,
  narrow,
  active,
  danger,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const restingColor = danger ? palette.dangerText : palette.normal;
  const color = active ? palette.accentText : restingColor;
  const glyph = typeof icon === 'function' ? icon(color) : icon;

  return (
    <Tappable
      {...rest}
      {...selectedState(active)}
      aria-label={label}
      style={[styles.button, !!caption && styles.captioned, active && { backgroundColor: palette.accentTint }, style]}
    >
      {typeof glyph === 'string' ? <Icon name={glyph} color={color} /> : glyph}
      {!!caption && (
        <Text
          variant={narrow ? 'micro' : 'tiny'}
          numberOfLines={1}
          maxFontSizeMultiplier={narrow ? 1 : 1.2}
          style={ink(color)}
        >
          {caption === true ? label : caption}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
  captioned: { paddingVertical: SPACE.xs, paddingHorizontal: 2, gap: 2 },
});
