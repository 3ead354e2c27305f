/** Sends a number typed on a hardware keyboard to a field, when no other input has the focus. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useTopLayers } from '@/contexts/LayerContext';

import { useRequestFocus } from './useFocusRequest';

export function useTypeToFocus(field: string): void {
  const requestFocus = useRequestFocus();
  const isCovered = useTopLayers().top !== undefined;
  const isListening = useIsFocused() && !isCovered;
  useEffect(() => {
    if (!isListening) return undefined;
    // The field has the focus before the browser delivers the character.
    const handleKey = ({ key, ctrlKey, metaKey, target }: KeyboardEvent): void => {
      const isInInput = target instanceof HTMLElement && target.closest('input, textarea') !== null;
      if (/^[\d.,]$/.test(key) && !ctrlKey && !metaKey && !isInInput) requestFocus(field);
    };
    window.addEventListener('keydown', handleKey);
    return () => window.removeEventListener('keydown', handleKey);
  }, [field, isListening, requestFocus]);
}
