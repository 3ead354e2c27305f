/** The user's own shelves, then the categories, in one scrolling row. */
import { memo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { SPACE, TOUCH } from '@/components/ui/theme';
import { CATEGORIES } from '@/core/furniture/catalog';
import { useAppSelector } from '@/hooks/useStore';

interface ShelfChipsProps {
  /** Null while a search looks through them all. */
  shelf: string | null;
  onChoose: (shelf: string) => void;
}

export const ShelfChips = memo(function ShelfChips({ shelf, onChoose }: ShelfChipsProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const { recents, favourites } = useAppSelector(({ library }) => library);
  const shelves: { key: string; name: string; icon?: IconName; isEmpty?: boolean }[] = [
    { key: 'all', name: 'All' },
    { key: 'recent', name: 'Recent', icon: 'time-outline', isEmpty: !recents.length },
    { key: 'favourites', name: 'Favourites', icon: 'heart-outline', isEmpty: !favourites.length },
    { key: 'mine', name: 'My furniture', icon: 'bookmark-outline' },
    ...CATEGORIES,
  ];

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {shelves
        .filter(({ key, isEmpty }) => !isEmpty || key === shelf)
        .map(({ key, name, icon }) => (
          <View
            key={key}
            onLayout={({ nativeEvent }) =>
              key === shelf && scroller.current?.scrollTo({ x: nativeEvent.layout.x - 2 * TOUCH, animated: false })
            }
          >
            <Chip label={name} icon={icon} selected={key === shelf} onPress={() => onChoose(key)} />
          </View>
        ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
