/** Text focus on iOS and Android, where only a scroll view takes it away. */
import type { TextInput, TextInputProps, ViewProps } from 'react-native';

export const hasTouchScreen = (): boolean => true;

/** Spread on a view whose taps must leave the focused field focused. */
export const KEEPS_FOCUS: ViewProps = {};

/** Spread on an input so that tapping it selects its text. */
export const SELECTS_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };

export const selectText = (input: TextInput, length: number): void => input.setSelection(0, length);

export const takeFocus = (input: TextInput): void => input.focus();

/** A device reports every edit as a change, also one that leaves the text as it was. */
export const watchRetyping =
  (_input: TextInput, _text: string, _onRetyped: () => void): (() => void) =>
  () =>
    undefined;

/** How long after a blur another field may still turn out to have the focus. */
export const focusSettlesInMs = (): number => 150;
