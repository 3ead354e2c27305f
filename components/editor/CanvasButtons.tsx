/** The buttons that float over the canvas. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClashButton } from '@/components/furniture/fit/ClashButton';
import { IconButton } from '@/components/ui/IconButton';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useRoomCommands } from '@/hooks/useRoomCommands';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { editorActions } from '@/store/slices/editorSlice';

import { toolIcon } from './ToolIcon';

export function CanvasButtons({ onFit }: { onFit: () => void }): ReactElement {
  const { card, border } = usePalette();
  const dispatch = useAppDispatch();
  const isSelecting = useAppSelector(({ editor }) => editor.tool === 'select');
  const selectMany = useAppSelector(({ editor }) => editor.options.selectMany);
  const hasCopy = useAppSelector(({ clipboard }) => clipboard.rooms !== null);
  const { paste } = useRoomCommands();
  return (
    <>
      <ClashButton />
      <View style={[styles.group, { backgroundColor: card, borderColor: border }]}>
        {hasCopy && <IconButton label="Paste" caption icon="clipboard-outline" onPress={paste} />}
        {isSelecting && (
          <IconButton
            label="Select several"
            caption="Several"
            icon={toolIcon('many')}
            active={selectMany}
            onPress={() => dispatch(editorActions.optionsChanged({ selectMany: !selectMany }))}
            style={styles.wide}
          />
        )}
        <IconButton label="Fit" caption icon="expand-outline" onPress={onFit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: {
    position: 'absolute',
    right: SPACE.sm,
    bottom: SPACE.sm,
    flexDirection: 'row',
    padding: 2,
    borderWidth: 1,
    borderRadius: RADIUS.sm + 3,
  },
  wide: { paddingHorizontal: 6 },
});
