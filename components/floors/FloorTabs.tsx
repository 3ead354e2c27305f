/** The strip of floor tabs. A tap on the one that is showing opens its menu. */
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/interactive/Tappable';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { selectedState } from '@/components/ui/selectedState';
import { Text } from '@/components/ui/Text';
import { SPACE, TOUCH } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { sameValue } from '@/core/plan/changes';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { editorActions } from '@/store/slices/editorSlice';

import { useFloorActions } from './useFloorActions';

export function FloorTabs(): ReactElement {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const { add, showMenu } = useFloorActions();
  const strip = useRef<ScrollView>(null);
  const shownId = useAppSelector(({ editor }) => editor.floorId);
  const floors = useAppSelector(
    ({ editor }) => (editor.plan?.floors ?? []).map(({ id, name }) => ({ id, name })),
    sameValue,
  );

  return (
    <View style={styles.row}>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
      >
        {floors.map((floor) => {
          const isShown = floor.id === shownId;
          const handleMenu = (): void => void showMenu(floor, floors.length === 1);
          return (
            // A tab widens as it is chosen, so its layout event is the moment to bring it into view.
            <View
              key={floor.id}
              onLayout={({ nativeEvent }) => isShown && strip.current?.scrollTo({ x: nativeEvent.layout.x - TOUCH })}
            >
              <Tappable
                {...selectedState(isShown)}
                aria-label={floor.name}
                testID="floor-tab"
                onPress={isShown ? handleMenu : () => dispatch(editorActions.floorShown(floor.id))}
                onLongPress={handleMenu}
                style={[styles.tab, isShown && { borderColor: palette.accent }]}
              >
                <Text variant="label" tone={isShown ? 'accent' : 'normal'} numberOfLines={1} style={styles.name}>
                  {floor.name}
                </Text>
                {isShown && <Icon name="chevron-down" color={palette.accentText} size={14} />}
              </Tappable>
            </View>
          );
        })}
      </ScrollView>
      <IconButton label="Add floor" icon="add" onPress={add} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  strip: { flexGrow: 0, flexShrink: 1 },
  tab: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  name: { flexShrink: 1 },
});
