/** Text focus in a browser, where every mouse-down moves it, also the one that follows a tap. */
import type { MouseEvent as ReactMouseEvent } from 'react';
import type { TextInput } from 'react-native';

const TAP_ECHO_MS = 100;

const keepFocus = (event: { preventDefault: () => void }): void => event.preventDefault();

export const hasTouchScreen = (): boolean => navigator.maxTouchPoints > 0;

export const KEEPS_FOCUS = { onMouseDown: keepFocus };

// react-native-web's selectTextOnFocus selects on a timer, which swallows a quickly typed first character.
export const SELECTS_ON_FOCUS = {
  onMouseDown: (event: ReactMouseEvent<HTMLInputElement>): void => {
    if (document.activeElement === event.currentTarget) return;
    event.preventDefault();
    event.currentTarget.focus();
  },
};

export const selectText = (input: TextInput): void => (input as unknown as HTMLInputElement).select();

/** Focuses an input, and keeps the tap that led here from blurring it with its late mouse-down. */
export function takeFocus(input: TextInput): void {
  (input as unknown as HTMLInputElement).focus({ preventScroll: true });
  const stopGuarding = (): void => document.removeEventListener('mousedown', keepFocus, true);
  document.addEventListener('mousedown', keepFocus, true);
  document.addEventListener('pointerdown', stopGuarding, { capture: true, once: true });
  setTimeout(stopGuarding, TAP_ECHO_MS);
}

/** React reports no change when a key or a paste replaces the text with the same text. Returns the way to stop. */
export function watchRetyping(input: TextInput, text: string, onRetyped: () => void): () => void {
  const element = input as unknown as HTMLInputElement;
  const handleInput = (): void => {
    if (element.value === text) onRetyped();
  };
  element.addEventListener('input', handleInput);
  return () => element.removeEventListener('input', handleInput);
}
