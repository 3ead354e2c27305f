/** Text in the app's type scale and tones. */
import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { ink } from './ink';
import { TYPE } from './theme';
import { usePalette } from './usePalette';

export const TONE_COLOURS = {
  strong: 'strong',
  normal: 'normal',
  muted: 'muted',
  accent: 'accentText',
  good: 'goodText',
  warning: 'warningText',
  danger: 'dangerText',
  onFill: 'onFill',
} as const;

/** Breaking a word of thousands of letters into lines freezes the screen for seconds. */
const ENDLESS_WORD = /(\S{200})\S+/gu;

type TextTone = keyof typeof TONE_COLOURS;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  tone?: TextTone;
}

export function Text({ variant = 'body', tone = 'strong', style, children, ...rest }: TextProps): ReactElement {
  const color = usePalette()[TONE_COLOURS[tone]];
  return (
    <NativeText maxFontSizeMultiplier={1.6} {...rest} style={[styles[variant], ink(color), style]}>
      {typeof children === 'string' ? children.replace(ENDLESS_WORD, '$1…') : children}
    </NativeText>
  );
}

const styles = StyleSheet.create(TYPE);
