/** A bar of a round length at the present zoom. */
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { ROUND_STEPS } from '@/core/drawing/drawGrid';
import type { PlanPalette } from '@/core/drawing/palette';
import { isToScale } from '@/core/plan/tracing';
import { lengthLabel } from '@/core/units/format';
import { systemOf } from '@/core/units/scale';
import { useSettings } from '@/hooks/useSettings';
import { useAppSelector } from '@/hooks/useStore';
import { selectFloor } from '@/store/editorSelectors';

import type { Viewport } from './viewport';

const LONGEST_PX = 130;

export function ScaleBar({ viewport, palette }: { viewport: Viewport; palette: PlanPalette }): ReactElement | null {
  const isKnown = useAppSelector((state) => {
    const floor = selectFloor(state);
    return !floor || isToScale(floor);
  });
  const { units } = useSettings();
  const mmPerPx = useSyncExternalStore(viewport.picture.subscribe, () => viewport.picture.get()?.seen.mmPerPx ?? 1);
  if (!isKnown) return null;
  const length = Math.max(
    ...ROUND_STEPS[systemOf(units)].flatMap((step) => [step, 2 * step]).filter((step) => step <= LONGEST_PX * mmPerPx),
  );
  return (
    <View style={styles.bar} testID="scale-bar">
      <Text variant="tiny" style={{ color: palette.faintText }}>
        {lengthLabel(length, units).replace(/\.0+ /, ' ').replace(/ 0"$/, '')}
      </Text>
      <View style={[styles.rule, { width: length / mmPerPx, borderColor: palette.faintText }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: SPACE.md, bottom: SPACE.md, pointerEvents: 'none' },
  rule: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
