/** Calibrates and adjusts the floor's underlay. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { underlayMmPerPx } from '@/core/plan/underlayShape';
import { calibrationPoints } from '@/core/tools/underlay/underlayTool';
import { lengthLabel } from '@/core/units/format';
import { useEdit } from '@/hooks/useEdit';
import { useSettings } from '@/hooks/useSettings';
import { useAppSelector } from '@/hooks/useStore';
import type { Floor, Underlay } from '@/types/plan';

import { CalibrationForm } from './CalibrationForm';
import { ImportSheet } from './ImportSheet';
import { UnderlayFields } from './UnderlayFields';
import { useFloorImport } from './useFloorImport';
import { useSteadyPicture } from './useSteadyPicture';

function Scale({ underlay }: { underlay: Underlay }): ReactElement {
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
      </>
    );
  }
  const width = lengthLabel(underlay.widthPx * underlayMmPerPx(underlay), units);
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
  const handleRemove = (): void => void apply({ floor: { ...floor, underlay: null }, tool: 'select' });
  return (
    <View style={styles.stack}>
      {underlay ? (
        <>
          <Scale underlay={underlay} />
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
            This floor has no underlay. Choose a PDF, JPG, PNG or HEIC to trace.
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
