/** The Inspector for a measurement. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LengthField } from '@/components/length/LengthField';
import { Text } from '@/components/ui/Text';
import { WALL_LENGTH } from '@/config/limits.config';
import { measuredLength } from '@/core/drawing/labels/markupLayout';
import { pickById } from '@/core/plan/changes';
import { changeMeasurements, withLength } from '@/core/plan/edits/markup';
import { useEdit } from '@/hooks/useEdit';
import type { Measurement } from '@/types/plan';

import { inspectorStyles, type InspectorProps } from './inspectorParts';

export function MeasurementInspector({ floor, selection: { ids } }: InspectorProps): ReactElement | null {
  const { edit } = useEdit();
  const [measurement] = pickById(floor.measurements, ids);
  if (!measurement) return null;

  const handleLength = (mm: number, source: Measurement['source']): string | null =>
    edit((now) => changeMeasurements(now, ids, (each) => ({ ...withLength(each, mm), source })), { quiet: true });

  return (
    <View style={inspectorStyles.fields}>
      <LengthField
        label="Length"
        testID="field-length"
        valueMm={measuredLength(measurement)}
        range={WALL_LENGTH}
        onCommit={handleLength}
      />
      <Text variant="caption" tone="muted" testID="measurement-source">
        {measurement.source === 'meter'
          ? 'Taken with the laser meter.'
          : 'It stays on the plan. A typed length moves its far end, and no wall.'}
      </Text>
    </View>
  );
}
