/** A browser aims a tap's click afresh when the finger lifts, so a rejected touch's click is stopped too. */
import { useEffect } from 'react';
import type { ViewProps } from 'react-native';

import { touchGuard } from './touchGuard';

export function useGuardedTouches(): ViewProps {
  useEffect(() => {
    let isStray = false;
    const handleDown = ({ clientX: x, clientY: y }: PointerEvent): void => {
      isStray = touchGuard.rejects({ x, y });
    };
    const handleMouse = (event: MouseEvent): void => {
      // A key or a screen reader clicks without a count.
      if (!event.detail) return;
      if (isStray) {
        event.preventDefault();
        event.stopPropagation();
      } else if (event.type === 'click') touchGuard.lifted({ x: event.clientX, y: event.clientY });
    };

    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('pointerdown', handleDown, options);
    window.addEventListener('mousedown', handleMouse, options);
    window.addEventListener('click', handleMouse, options);
    return () => listening.abort();
  }, []);
  return {};
}
