/** The Opening tool's panel: what the next tap on a wall places, and how wide. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LengthField } from '@/components/length/LengthField';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { WALL_LENGTH } from '@/config/limits.config';
import { OPENING_NAMES } from '@/core/plan/edits/openings/fitOpenings';
import { widthFor, withWidth, type OpeningType } from '@/core/plan/edits/openings/placeOpening';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { editorActions } from '@/store/slices/editorSlice';

import { inspectorStyles } from './inspectorParts';
import { OpeningTypeChooser } from './OpeningTypeChooser';

export function NextOpeningChooser(): ReactElement {
  const dispatch = useAppDispatch();
  const type = useAppSelector(({ editor }) => editor.options.opening);

  // The last one placed is let go, so that its fields don't stand under another kind's name.
  const handleChange = (opening: OpeningType): void => {
    dispatch(editorActions.optionsChanged({ opening }));
    dispatch(editorActions.selected(null));
  };

  return (
    <View style={styles.chooser}>
      <Text variant="caption" tone="muted">
        The next tap on a wall places:
      </Text>
      <OpeningTypeChooser type={type} onChange={handleChange} />
    </View>
  );
}

export function OpeningPanel(): ReactElement {
  const dispatch = useAppDispatch();
  const { units } = useSettings();
  const type = useAppSelector(({ editor }) => editor.options.opening);
  const widths = useAppSelector(({ editor }) => editor.options.openingWidths);
  return (
    <View style={inspectorStyles.fields}>
      <NextOpeningChooser />
      <LengthField
        label={`Width of the next ${OPENING_NAMES[type.kind]}`}
        testID="field-next-width"
        valueMm={widthFor(widths, type, units)}
        range={WALL_LENGTH}
        onCommit={(mm) => void dispatch(editorActions.optionsChanged({ openingWidths: withWidth(widths, type, mm) }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chooser: { gap: SPACE.xs } });
