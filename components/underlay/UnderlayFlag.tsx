/** Floats over the canvas for as long as the underlay has no scale, so that nobody trusts what is traced from it. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { LOCKED } from '@/core/plan/gate';
import { useEdit } from '@/hooks/useEdit';
import { useAppSelector } from '@/hooks/useStore';
import { selectFloor } from '@/store/editorSelectors';

export function UnderlayFlag(): ReactElement | null {
  const { card, warning, warningText } = usePalette();
  const { apply } = useEdit();
  const underlay = useAppSelector((state) => selectFloor(state)?.underlay);
  const isCalibrating = useAppSelector(({ editor }) => editor.tool === 'underlay' && !editor.panel);
  const isLocked = useAppSelector(({ editor }) => editor.plan?.locked);
  if (!underlay || underlay.pxPerMm || isCalibrating) return null;
  return (
    <View role="alert" style={[styles.flag, { backgroundColor: card, borderColor: warning }]}>
      <Icon name="warning-outline" color={warningText} />
      <Text variant="caption" style={styles.words}>
        Not calibrated: lengths traced from this picture are wrong.
      </Text>
      <Button
        small
        tone="tinted"
        label="Calibrate"
        onPress={() => apply(isLocked ? { floor: LOCKED } : { tool: 'underlay' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  flag: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    margin: SPACE.sm,
    padding: SPACE.xs,
    paddingLeft: SPACE.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.md + SPACE.xs,
  },
  words: { flexShrink: 1 },
});
