/** The button that saves a form. While one of its fields has a question or a refusal, it leads there instead. */
import { useContext, type ComponentProps, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { DockContext, useActiveField } from '@/contexts/ActiveFieldContext';
import { haptics } from '@/services/device/HapticsService';

export function SubmitButton({ onPress, ...button }: ComponentProps<typeof Button>): ReactElement {
  const tracker = useActiveField();
  const dock = useContext(DockContext);

  const handlePress = (): void => {
    const objection = tracker.openObjectionIn(dock);
    if (!objection) return onPress();
    haptics.warning();
    objection.show();
  };

  return <Button {...button} onPress={handlePress} />;
}
