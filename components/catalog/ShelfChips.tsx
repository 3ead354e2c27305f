/** The user's own shelves, then the categories, in one scrolling row that can be spread out to show them all. */
import { useNavigation } from '@react-navigation/native';
import { memo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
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
  isSpread: boolean;
  onSpread: (isSpread: boolean) => void;
  onChoose: (shelf: string) => void;
}

export const ShelfChips = memo(function ShelfChips(props: ShelfChipsProps): ReactElement {
  const { shelf, isSpread, onSpread, onChoose } = props;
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

  const offered = shelves.filter(({ key, isEmpty }) => !isEmpty || key === shelf);
  const chipFor = ({ key, name, icon, unbought }: Shelf): ReactElement => (
    <Chip key={key} label={name} icon={icon} selected={key === shelf} onPress={() => handlePress(key, unbought)} />
  );
  const handleChosenLayout = ({ nativeEvent }: LayoutChangeEvent): void =>
    scroller.current?.scrollTo({ x: nativeEvent.layout.x - 2 * TOUCH, animated: false });

  return (
    <View style={[styles.frame, isSpread && styles.spread]}>
      {isSpread ? (
        <ScrollView key="spread" keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.row, styles.wrap]}>
          {offered.map(chipFor)}
        </ScrollView>
      ) : (
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.row}
        >
          {offered.map((one) =>
            one.key === shelf && shelf !== 'all' ? (
              <View key={one.key} onLayout={handleChosenLayout}>
                {chipFor(one)}
              </View>
            ) : (
              chipFor(one)
            ),
          )}
        </ScrollView>
      )}
      <IconButton
        label="Categories"
        caption={isSpread ? 'Less' : 'More'}
        icon={isSpread ? 'chevron-up' : 'chevron-down'}
        active={isSpread}
        onPress={() => onSpread(!isSpread)}
        style={styles.toggle}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: SPACE.xs, paddingRight: SPACE.sm },
  spread: { flex: 1 },
  row: { alignItems: 'center', gap: SPACE.sm, paddingLeft: SPACE.lg },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, paddingBottom: SPACE.sm },
  toggle: { alignSelf: 'flex-start', paddingVertical: 0, gap: 0 },
});
