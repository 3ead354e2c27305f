/** The Opening tool's chooser: what the next tap on a wall places. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { editorActions } from '@/store/editorSlice';

import { inspectorStyles } from './inspectorParts';
import { OpeningTypeChooser } from './OpeningTypeChooser';

export function OpeningPanel(): ReactElement {
  const dispatch = useAppDispatch();
  const type = useAppSelector(({ editor }) => editor.options.opening);
  return (
    <View style={inspectorStyles.fields}>
      <Text variant="caption" tone="muted">
        Choose what to place next, then tap a wall.
      </Text>
      <OpeningTypeChooser type={type} onChange={(opening) => dispatch(editorActions.optionsChanged({ opening }))} />
    </View>
  );
}
