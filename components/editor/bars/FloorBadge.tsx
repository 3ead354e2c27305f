/** Names the floor that shows, on a phone's canvas, once a plan has several. It leads to the floor tabs. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPACE } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/useStore';
import { selectFloor } from '@/store/editorSelectors';

export function FloorBadge({ onPress }: { onPress: () => void }): ReactElement | null {
  const name = useAppSelector((state) => (state.editor.plan?.floors[1] ? selectFloor(state)?.name : undefined));
  if (!name) return null;
  return (
    <View style={styles.corner}>
      <Chip label={name} icon="layers-outline" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', top: SPACE.xs, left: SPACE.xs, maxWidth: '50%' } });
