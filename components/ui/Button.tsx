/** A labelled button: solid, tinted, outlined or red. */
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Tappable } from '@/components/interactive/Tappable';

import { Icon, type IconName } from './Icon';
import { ink } from './ink';
import { Text } from './Text';
import { RADIUS, SPACE, TOUCH } from './theme';
import { usePalette } from './usePalette';

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: 'solid' | 'tinted' | 'outlined' | 'danger';
  small?: boolean;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, icon, tone = 'solid', small = false, style, ...rest }: ButtonProps): ReactElement {
  const palette = usePalette();
  const [backgroundColor, color] = {
    solid: [palette.accentFill, palette.onFill],
    tinted: [palette.accentTint, palette.accentText],
    outlined: [palette.card, palette.strong],
    danger: [palette.dangerFill, palette.onFill],
  }[tone];
  const borderColor = tone === 'outlined' ? palette.border : backgroundColor;

  return (
    <Tappable
      {...rest}
      aria-label={label}
      style={[styles.button, small && styles.small, { backgroundColor, borderColor }, style]}
    >
      {icon && <Icon name={icon} color={color} size={small ? 18 : 22} />}
      <Text variant={small ? 'label' : 'subtitle'} style={[styles.label, ink(color)]}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
  },
  small: { minHeight: TOUCH, paddingHorizontal: SPACE.md, gap: 6 },
  label: { flexShrink: 1, textAlign: 'center' },
});
