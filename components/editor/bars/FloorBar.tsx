/** The floor tabs, and what belongs to the floor as a whole. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FloorTabs } from '@/components/floors/FloorTabs';
import { SPACE, TOUCH } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { UnderlayButton } from '@/components/underlay/UnderlayButton';
import { ViewerButton } from '@/components/viewer/ViewerButton';

export function FloorBar(): ReactElement {
  const { card, border } = usePalette();
  return (
    <View style={[styles.bar, { backgroundColor: card, borderColor: border }]}>
      <View style={styles.tabs}>
        <FloorTabs />
      </View>
      <UnderlayButton />
      <ViewerButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH + 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  tabs: { flex: 1 },
});
