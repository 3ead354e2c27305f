/** The ways to start a plan. They stand in the header, or in the middle of an empty list. */
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';

import type { PlanActions } from './usePlanActions';

interface StartButtonsProps {
  actions: PlanActions;
  onImport: () => void;
  isReadingFile: boolean;
  small?: boolean;
}

export function StartButtons({ actions, onImport, isReadingFile, small = false }: StartButtonsProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.row, !small && styles.centred]}>
      <Button label="New" icon="add" small={small} onPress={actions.create} />
      <Button label="Import" icon="image-outline" tone="tinted" small={small} onPress={onImport} />
      <Button
        label="Open native file"
        icon="folder-open-outline"
        tone="outlined"
        small={small}
        disabled={isReadingFile}
        onPress={actions.openFile}
      />
      {isReadingFile && <ActivityIndicator aria-label="Opening the file" color={palette.accent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  centred: { justifyContent: 'center' },
});
