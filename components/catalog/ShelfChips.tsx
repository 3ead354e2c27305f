/** The user's own shelves, then the categories, in one scrolling row. */
import { useNavigation } from '@react-navigation/native';
import { memo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { SPACE, TOUCH } from '@/components/ui/theme';
import { CATEGORIES } from '@/core/furniture/catalog/entries';
import { useAppSelector } from '@/hooks/useStore';
import { selectPacks } from '@/store/purchasesSlice';
import type { ProductId } from '@/types/purchases';

interface Shelf {
  key: string;
  name: string;
  icon?: IconName;
  isEmpty?: boolean;
  unbought?: ProductId;
}

interface ShelfChipsProps {
  /** Null while a search looks through them all. */
  shelf: string | null;
  onChoose: (shelf: string) => void;
}

export const ShelfChips = memo(function ShelfChips({ shelf, onChoose }: ShelfChipsProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const { recents, favourites } = useAppSelector(({ library }) => library);
  const packs = useAppSelector(selectPacks);
  const navigation = useNavigation();
  const shelves: Shelf[] = [
    { key: 'all', name: 'All' },
    { key: 'recent', name: 'Recent', icon: 'time-outline', isEmpty: !recents.length },
    { key: 'favourites', name: 'Favourites', icon: 'heart-outline', isEmpty: !favourites.length },
    { key: 'mine', name: 'My furniture', icon: 'bookmark-outline' },
    ...CATEGORIES.map(({ key, name, packId }): Shelf =>
      packId === 'base' || packs.includes(packId)
        ? { key, name }
        : { key, name, icon: 'lock-closed', unbought: packId },
    ),
  ];

  // A locked shelf opens too, so that it is waiting when the user comes back from the Store.
  const handlePress = (key: string, unbought?: ProductId): void => {
    onChoose(key);
    if (unbought) navigation.navigate('Store', { wanted: unbought });
  };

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
        .map(({ key, name, icon, unbought }) => (
          <View
            key={key}
            onLayout={({ nativeEvent }) =>
              key === shelf && scroller.current?.scrollTo({ x: nativeEvent.layout.x - 2 * TOUCH, animated: false })
            }
          >
            <Chip label={name} icon={icon} selected={key === shelf} onPress={() => handlePress(key, unbought)} />
          </View>
        ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
