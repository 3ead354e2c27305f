/** What one tap does to the selected rooms. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { RADIUS } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useRoomCommands } from '@/hooks/useRoomCommands';

export function RoomActions(): ReactElement {
  const palette = usePalette();
  const { reorient, duplicate, copy } = useRoomCommands();
  const actions = [
    { label: 'Turn 90°', icon: 'refresh-outline', repeats: true, onPress: () => reorient('turn') },
    { label: 'Mirror', icon: 'swap-horizontal-outline', onPress: () => reorient('mirror') },
    { label: 'Duplicate', icon: 'copy-outline', onPress: duplicate },
    { label: 'Copy', icon: 'clipboard-outline', onPress: copy },
  ] as const;
  return (
    <View style={[styles.row, { backgroundColor: palette.inset }]}>
      {actions.map((action) => (
        <IconButton key={action.label} caption {...action} style={styles.action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: RADIUS.md },
  action: { flexGrow: 1, minHeight: 52 },
});
