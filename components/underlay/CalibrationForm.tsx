/** Asks for two points on the underlay and the real distance between them. */
import type { ReactElement } from 'react';

import { LengthField } from '@/components/length/LengthField';
import { Text } from '@/components/ui/Text';
import { useKeypadOpen } from '@/contexts/ActiveFieldContext';
import { useCanvas } from '@/contexts/CanvasContext';
import { typeDistance } from '@/core/tools/underlay/underlayTool';
import { useEdit } from '@/hooks/useEdit';
import { useFocusKey } from '@/hooks/useFocusRequest';
import { useWideLayout } from '@/hooks/useWideLayout';
import type { Point } from '@/types/geometry';

const DISTANCE_MM = { min: 1, max: 1_000_000 } as const;

/** By the number of points so far. */
const HINTS = [
  'Tap one end of a distance that you know. The longer, the better.',
  'Now tap its other end. Pinch to zoom in.',
  'Drag the points into place, then type the distance.',
];

export function CalibrationForm({ points }: { points: Point[] }): ReactElement {
  const canvas = useCanvas();
  const { apply } = useEdit();
  const focusKey = useFocusKey('length');
  // On a phone the keypad takes the hint's room, and waits for a tap so that the points can be checked first.
  const isWide = useWideLayout();
  const isTyping = useKeypadOpen();

  const handleDistance = (mm: number): string | null => apply(typeDistance(mm, canvas.toolContext()), { quiet: true });

  return (
    <>
      {(isWide || !isTyping) && (
        <Text variant="caption" tone="normal" aria-live="polite">
          {HINTS[points.length]}
        </Text>
      )}
      {points.length === 2 && (
        <LengthField
          label="Real distance"
          testID="field-length"
          valueMm={null}
          range={DISTANCE_MM}
          focusKey={isWide && focusKey}
          onCommit={handleDistance}
        />
      )}
    </>
  );
}
