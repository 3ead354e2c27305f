/** Hears the hardware keyboard while this screen shows and nothing covers it. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useTopLayers } from '@/contexts/LayerContext';

export function useKeyDown(handleKey: (event: KeyboardEvent) => void): void {
  const isCovered = useTopLayers().top !== undefined;
  const isListening = useIsFocused() && !isCovered;
  useEffect(() => {
    if (!isListening) return undefined;
    // Inputs stop their key events from bubbling.
    window.addEventListener('keydown', handleKey, true);
    return () => window.removeEventListener('keydown', handleKey, true);
  }, [handleKey, isListening]);
}
