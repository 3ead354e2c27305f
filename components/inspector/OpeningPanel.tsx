/** The Opening tool's chooser: what the next tap on a wall places. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { OpeningType } from '@/core/plan/edits/openings/placeOpening';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { editorActions } from '@/store/editorSlice';

import { inspectorStyles } from './inspectorParts';
import { OpeningTypeChooser } from './OpeningTypeChooser';

export function OpeningPanel(): ReactElement {
  const dispatch = useAppDispatch();
  const type = useAppSelector(({ editor }) => editor.options.opening);

  // The last one placed is let go, so that its fields don't stand under another kind's name.
  const handleChange = (opening: OpeningType): void => {
    dispatch(editorActions.optionsChanged({ opening }));
    dispatch(editorActions.selected(null));
  };

  return (
    <View style={inspectorStyles.fields}>
      <Text variant="caption" tone="muted">
        The next tap on a wall places:
      </Text>
      <OpeningTypeChooser type={type} onChange={handleChange} />
    </View>
  );
}
