/** The user's own shelves, then the categories, in one scrolling row that can be spread out to show them all. */
import { useNavigation } from '@react-navigation/native';
import { memo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SPACE, TOUCH } from '@/components/ui/theme';
import { CATEGORIES } from '@/core/furniture/catalog/entries';
import { useAppSelector } from '@/hooks/useStore';
import { selectPacks } from '@/store/slices/purchasesSlice';
import type { ProductId } from '@/types/purchases';

const LEAST_TILE_WIDTH = 112;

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

  const [all, ...others] = offered;

  return (
    <>
      <View style={styles.frame}>
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.row}
        >
          {chipFor(all)}
          {!isSpread &&
            others.map((one) =>
              one.key === shelf ? (
                <View key={one.key} onLayout={handleChosenLayout}>
                  {chipFor(one)}
                </View>
              ) : (
                chipFor(one)
              ),
            )}
        </ScrollView>
        <IconButton
          label="Categories"
          caption={isSpread ? 'Less' : 'More'}
          icon={isSpread ? 'chevron-up' : 'chevron-down'}
          active={isSpread}
          onPress={() => onSpread(!isSpread)}
          style={styles.toggle}
        />
      </View>
      {isSpread && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.tiles}>
          {others.map(({ key, name, icon, unbought }) => (
            <Button
              small
              key={key}
              label={name}
              icon={icon}
              tone={key === shelf ? 'solid' : 'outlined'}
              onPress={() => handlePress(key, unbought)}
              style={styles.tile}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: SPACE.xs, paddingRight: SPACE.sm },
  row: { alignItems: 'center', gap: SPACE.sm, paddingLeft: SPACE.lg },
  toggle: { paddingVertical: 0, gap: 0 },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  tile: { flexGrow: 1, flexBasis: LEAST_TILE_WIDTH, paddingHorizontal: SPACE.xs },
});
