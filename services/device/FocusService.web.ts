/** Text focus in a browser, where every mouse-down moves it, also the one that follows a tap. */
import type { MouseEvent as ReactMouseEvent } from 'react';
import type { TextInput } from 'react-native';

const TAP_ECHO_MS = 100;
const CLICK_MS = 150;

const keepFocus = (event: { preventDefault: () => void }): void => event.preventDefault();

let isPressed = false;
for (const type of ['pointerdown', 'pointerup', 'pointercancel']) {
  window.addEventListener(type, () => (isPressed = type === 'pointerdown'), true);
}

/** The focus moves at once, and a tap's click comes with it. Only a button that is still held has a click to come. */
export const focusSettlesInMs = (): number => (isPressed ? CLICK_MS : 0);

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
