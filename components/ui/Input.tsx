/** A text input with an uppercase caption and its error beneath. */
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { REPEATS } from '@/components/interactive/touchGuard';
import { useKeptInView } from '@/components/length/FieldScroll';

import { Icon, type IconName } from './Icon';
import { ink } from './ink';
import { Text } from './Text';
import { FONT, RADIUS, SPACE, TOUCH } from './theme';
import { usePalette } from './usePalette';

interface InputProps extends Omit<TextInputProps, 'style'> {
  /** The caption and the accessible name. */
  label: string;
  hideLabel?: boolean;
  /** Puts a lock before the caption. */
  isMeasured?: boolean;
  /** Less padding and smaller figures, for three in a row. */
  narrow?: boolean;
  icon?: IconName;
  /** A button at the end of the box. */
  after?: ReactNode;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hideLabel,
  isMeasured,
  narrow,
  icon,
  after,
  error,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const frame = useKeptInView(isFocused);
  const calmBorder = isFocused ? palette.accent : palette.border;

  return (
    <View ref={frame} collapsable={false} style={[styles.field, style]}>
      {!hideLabel && (
        <View style={styles.caption}>
          {isMeasured && <Icon name="lock-closed" color={palette.accentText} size={11} />}
          <Text variant="overline" tone={isMeasured ? 'accent' : 'muted'} numberOfLines={1} style={styles.captionText}>
            {label}
          </Text>
        </View>
      )}
      <View
        {...(isFocused && REPEATS)}
        style={[styles.box, { backgroundColor: palette.card, borderColor: error ? palette.danger : calmBorder }]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color={palette.muted} size={18} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={1.4}
          // An iPad shows its shortcut bar even without the keyboard, where it would cover the keypad.
          disableKeyboardShortcuts={rest.inputMode === 'none'}
          {...rest}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, narrow && styles.narrow, ink(palette.strong)]}
        />
        {after}
      </View>
      {!!error && (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  captionText: { flexShrink: 1 },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.md, borderWidth: 1.5 },
  icon: { paddingLeft: SPACE.md, marginRight: -SPACE.xs },
  narrow: { paddingLeft: SPACE.sm, paddingRight: 2, fontSize: 15 },
  input: {
    flex: 1,
    width: '100%',
    minWidth: 0,
    minHeight: TOUCH,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.md,
    paddingVertical: SPACE.sm,
    fontFamily: FONT.medium,
    fontSize: 16,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
