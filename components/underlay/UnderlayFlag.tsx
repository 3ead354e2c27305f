/** Floats over the canvas for as long as a picture or its tracing has no scale, so that nobody trusts either. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useCanvas } from '@/contexts/CanvasContext';
import { keepTracing } from '@/core/plan/edits/scaleTracing';
import { LOCKED } from '@/core/plan/gate';
import { isToScale, tracedIds } from '@/core/plan/tracing';
import { matchTracing } from '@/core/tools/underlay/matchTracing';
import { useEdit } from '@/hooks/useEdit';
import { useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/store';
import { selectFloor } from '@/store/editorSelectors';

const WORDS = {
  uncalibrated: 'Not calibrated: lengths traced from this picture are wrong.',
  outgrown: 'Your tracing no longer matches the picture’s scale.',
  orphaned: 'Not to scale: this was traced from a picture without a scale.',
} as const;

function selectDoubt(state: RootState): keyof typeof WORDS | null {
  const floor = selectFloor(state);
  if (floor?.underlay?.pxPerMm === null) {
    return state.editor.tool === 'underlay' && !state.editor.panel ? null : 'uncalibrated';
  }
  if (!floor || !tracedIds(floor).size) return null;
  if (floor.underlay) return 'outgrown';
  return isToScale(floor) ? null : 'orphaned';
}

export function UnderlayFlag(): ReactElement | null {
  const { card, warning, warningText } = usePalette();
  const canvas = useCanvas();
  const { apply, edit } = useEdit();
  const doubt = useAppSelector(selectDoubt);
  const isLocked = useAppSelector(({ editor }) => editor.plan?.locked);
  if (!doubt) return null;
  return (
    <View role="alert" style={[styles.flag, { backgroundColor: card, borderColor: warning }]}>
      <View style={[styles.row, styles.words, doubt === 'outgrown' && styles.question]}>
        <Icon name="warning-outline" color={warningText} />
        <Text variant="caption" style={styles.sentence}>
          {WORDS[doubt]}
        </Text>
      </View>
      <View style={styles.row}>
        {doubt === 'uncalibrated' ? (
          <Button
            small
            tone="tinted"
            label="Calibrate"
            onPress={() => apply(isLocked ? { floor: LOCKED } : { tool: 'underlay' })}
          />
        ) : (
          <Button small tone="outlined" label="Keep sizes" onPress={() => edit(keepTracing)} />
        )}
        {doubt === 'outgrown' && (
          <Button small label="Scale to match" onPress={() => apply(matchTracing(canvas.toolContext()))} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: '95%',
    maxWidth: 560,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    marginTop: SPACE.sm,
    padding: SPACE.xs,
    paddingLeft: SPACE.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.md + SPACE.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flexGrow: 1, flexBasis: 180 },
  question: { minHeight: 36 },
  sentence: { flex: 1 },
});
