/** Sends a number typed on a hardware keyboard to a field, when no other input has the focus. */
import { useRequestFocus } from './useFocusRequest';
import { useKeyDown } from './useKeyDown.web';

export function useTypeToFocus(field: string): void {
  const requestFocus = useRequestFocus();
  // The field has the focus before the browser delivers the character.
  useKeyDown(({ key, ctrlKey, metaKey, target }) => {
    const isInInput = target instanceof HTMLElement && target.closest('input, textarea') !== null;
    if (/^[\d.,]$/.test(key) && !ctrlKey && !metaKey && !isInInput) requestFocus(field);
  });
}
