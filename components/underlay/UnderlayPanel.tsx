/** Calibrates and adjusts the floor's underlay. */
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { IMPORT_TYPES } from '@/core/formats/importType';
import { boxOf, boxWidth } from '@/core/geometry/box';
import { keepTracing } from '@/core/plan/edits/scaleTracing';
import { withUnderlay } from '@/core/plan/edits/underlay';
import { tracedIds } from '@/core/plan/tracing';
import { underlayCorners, underlaySpanMm } from '@/core/plan/underlayShape';
import { calibrationPoints } from '@/core/tools/underlay/underlayTool';
import { lengthLabel } from '@/core/units/format';
import { useEdit } from '@/hooks/useEdit';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { paperActions } from '@/store/slices/paperSlice';
import type { Floor, Underlay } from '@/types/plan';

import { CalibrationForm } from './CalibrationForm';
import { ImportSheet } from './ImportSheet';
import { PrintedScale } from './PrintedScale';
import { UnderlayFields } from './UnderlayFields';
import { useFloorImport } from './useFloorImport';
import { useSteadyPicture } from './useSteadyPicture';

/** A PDF's scale is kept, to be offered for its other pages. */
function useRememberedScale(underlay: Underlay): void {
  const dispatch = useAppDispatch();
  const { documentKey, paperMm, pxPerMm } = underlay;
  const ratio = paperMm && pxPerMm && underlaySpanMm(underlay) / paperMm;
  useEffect(() => {
    if (documentKey && ratio) dispatch(paperActions.scaleFound({ documentKey, ratio }));
  }, [dispatch, documentKey, ratio]);
}

function Scale({ floor, underlay }: { floor: Floor; underlay: Underlay }): ReactElement {
  useRememberedScale(underlay);
  const { apply } = useEdit();
  const { units } = useSettings();
  const draft = useAppSelector(({ editor }) => editor.draft);
  const points = calibrationPoints(underlay, draft);
  if (points) {
    const isFirst = !underlay.pxPerMm;
    return (
      <>
        <View style={styles.row}>
          <Text variant="label" tone={isFirst ? 'warning' : 'strong'} style={styles.grow}>
            {isFirst ? 'Calibrate to set the scale' : 'Calibrate again'}
          </Text>
          <Button
            small
            tone="outlined"
            label={isFirst ? 'Later' : 'Cancel'}
            onPress={() => apply({ tool: isFirst ? 'select' : 'underlay' })}
          />
        </View>
        <CalibrationForm points={points} />
        {!!underlay.paperMm && !points.length && <PrintedScale underlay={underlay} paperMm={underlay.paperMm} />}
        {isFirst && !points.length && tracedIds(floor).size > 0 && (
          <View style={styles.row}>
            <Text variant="caption" tone="normal" style={styles.grow}>
              Or, if you have typed the real sizes of all that you traced:
            </Text>
            <Button
              small
              tone="outlined"
              label="Keep sizes"
              onPress={() => apply({ floor: keepTracing(floor), tool: 'select' })}
            />
          </View>
        )}
      </>
    );
  }
  const width = lengthLabel(boxWidth(boxOf(underlayCorners(underlay))), units);
  return (
    <>
      <View style={styles.row}>
        <Button
          small
          tone="tinted"
          label="Recalibrate"
          onPress={() => apply({ draft: { kind: 'calibration', points: [] } })}
          style={styles.grow}
        />
        <Button small label="Done" onPress={() => apply({ tool: 'select' })} style={styles.grow} />
      </View>
      <Text variant="caption" tone="normal">
        Calibrated: the whole picture is {width} wide. Drag it to move it, or trace it with Room or Wall.
      </Text>
    </>
  );
}

export function UnderlayPanel({ floor }: { floor: Floor }): ReactElement {
  const { apply } = useEdit();
  const importing = useFloorImport();
  useSteadyPicture(floor);
  const { underlay } = floor;
  const handleRemove = (): void => void apply({ floor: withUnderlay(floor, null), tool: 'select' });
  return (
    <View style={styles.stack}>
      {underlay ? (
        <>
          <Scale floor={floor} underlay={underlay} />
          <UnderlayFields underlay={underlay} />
          <View style={styles.row}>
            <Button
              small
              tone="outlined"
              icon="image-outline"
              label="Replace"
              onPress={importing.start}
              style={styles.grow}
            />
            <Button
              small
              tone="outlined"
              icon="trash-outline"
              label="Remove"
              onPress={handleRemove}
              style={styles.grow}
            />
          </View>
        </>
      ) : (
        <>
          <Text variant="caption" tone="muted">
            This floor has no underlay. Choose a {IMPORT_TYPES} to trace.
          </Text>
          <Button small tone="tinted" label="Choose a file" onPress={importing.start} />
        </>
      )}
      <ImportSheet importing={importing} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  grow: { flex: 1 },
});
