/** Asks for two points on the underlay and the real distance between them. */
import type { ReactElement } from 'react';

import { LengthField } from '@/components/length/LengthField';
import { Text } from '@/components/ui/Text';
import { useCanvas } from '@/contexts/CanvasContext';
import { distance } from '@/core/geometry/vector';
import { pixelOnPlan } from '@/core/plan/underlayShape';
import { typeDistance } from '@/core/tools/underlayTool';
import { useEdit } from '@/hooks/useEdit';
import { useFocusKey } from '@/hooks/useFocusRequest';
import { useWideLayout } from '@/hooks/useWideLayout';
import type { Point } from '@/types/geometry';
import type { Underlay } from '@/types/plan';

const DISTANCE_MM = { min: 1, max: 1_000_000 } as const;

/** By the number of points so far. */
const HINTS = [
  'Tap one end of a distance that you know. The longer, the better.',
  'Now tap its other end. Pinch to zoom in.',
  'Drag the points into place, then type the distance.',
];

export function CalibrationForm({ underlay, points }: { underlay: Underlay; points: Point[] }): ReactElement {
  const canvas = useCanvas();
  const { apply } = useEdit();
  const focusKey = useFocusKey('length');
  // On a phone the keypad would hide the points before they can be checked.
  const opensKeypad = useWideLayout();

  const handleDistance = (mm: number): string | null => {
    const [from, to] = points.map((pixel) => pixelOnPlan(underlay, pixel));
    const refusal = apply(typeDistance(mm, canvas.toolContext()), { quiet: true });
    // The view follows the new scale, so the picture stays still on the screen.
    if (!refusal) canvas.zoomOut(from, mm / distance(from, to));
    return refusal;
  };

  return (
    <>
      <Text variant="caption" tone="normal" aria-live="polite">
        {HINTS[points.length]}
      </Text>
      {points.length === 2 && (
        <LengthField
          label="Real distance"
          testID="field-length"
          valueMm={null}
          range={DISTANCE_MM}
          focusKey={opensKeypad && focusKey}
          onCommit={handleDistance}
        />
      )}
    </>
  );
}
