/** The underlay's opacity and rotation. */
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberField } from '@/components/length/NumberField';
import { Button } from '@/components/ui/Button';
import { LabelledSlider } from '@/components/ui/LabelledSlider';
import { SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useCanvas } from '@/contexts/CanvasContext';
import { turnedUnderlay, withUnderlay } from '@/core/plan/edits/underlay';
import { newId } from '@/core/plan/ids';
import { useEdit } from '@/hooks/useEdit';
import type { Underlay } from '@/types/plan';

export function UnderlayFields({ underlay }: { underlay: Underlay }): ReactElement {
  const { accent, muted } = usePalette();
  const canvas = useCanvas();
  const { apply } = useEdit();
  /** One slide is one undo step. */
  const slide = useRef<string | null>(null);
  const percent = Math.round(underlay.opacity * 100);

  const change = (make: (now: Underlay) => Underlay, mergeKey?: string): string | null => {
    const { floor, draft } = canvas.toolContext();
    return floor.underlay && apply({ floor: withUnderlay(floor, make(floor.underlay)), draft }, { mergeKey });
  };

  const handleSlide = (value: number): void => {
    if (value !== percent) change((now) => ({ ...now, opacity: value / 100 }), (slide.current ??= newId()));
  };

  return (
    <>
      <LabelledSlider
        label="Opacity"
        value={percent}
        maximumValue={100}
        minimumTrackTintColor={accent}
        maximumTrackTintColor={muted}
        thumbTintColor={accent}
        onValueChange={handleSlide}
        onSlidingComplete={() => (slide.current = null)}
      />
      <View style={styles.row}>
        <NumberField
          label="Rotation"
          testID="field-rotation"
          value={underlay.rotation}
          suffix="°"
          min={-360}
          max={360}
          onCommit={(degrees) => change((now) => turnedUnderlay(now, degrees))}
          style={styles.half}
        />
        <Button
          small
          tone="outlined"
          icon="refresh"
          label="Turn 90°"
          onPress={() => change((now) => turnedUnderlay(now, now.rotation + 90))}
          style={styles.half}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  half: { flex: 1 },
});
