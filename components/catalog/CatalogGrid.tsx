/** The grid of cards. A tap places a piece, and a drag carries it to the plan. */
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { SPACE } from '@/components/ui/theme';
import { missingPack } from '@/core/furniture/catalog/entries';
import type { Listing } from '@/core/furniture/catalog/listing';
import { usePlacing } from '@/hooks/usePlacing';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { libraryActions } from '@/store/slices/librarySlice';
import { selectPacks } from '@/store/slices/purchasesSlice';

import { cardHeight, CatalogCard } from './CatalogCard';
import { useCardDrag } from './useCardDrag';

const LEAST_CARD_WIDTH = 118;
/** Keeps the picture clear of the buttons in the card's corners. */
const PICTURE_MARGIN = 28;

/** Otherwise the list draws two rows at a time, and lays the page out again after each batch. */
const SCREENFUL_AT_ONCE = { initialDrawBatchSize: 8 };

interface CatalogGridProps {
  listings: Listing[];
  /** The grid returns to its top when this changes. */
  subject: object;
  header: ReactElement;
  empty: ReactElement;
  onEdit: (id: string) => void;
}

export function CatalogGrid({ listings, subject, header, empty, onEdit }: CatalogGridProps): ReactElement {
  const { place, pickUp } = usePlacing();
  const { gesture, touch, carriedKey } = useCardDrag(pickUp);
  const dispatch = useAppDispatch();
  const { units } = useSettings();
  const favourites = useAppSelector(({ library }) => library.favourites);
  const packs = useAppSelector(selectPacks);
  const height = cardHeight(useWindowDimensions().fontScale);
  const handleFavourite = useCallback((key: string) => void dispatch(libraryActions.favouriteToggled(key)), [dispatch]);
  const list = useRef<FlashListRef<Listing>>(null);
  const [width, setWidth] = useState(0);
  const columns = Math.max(2, Math.floor(width / LEAST_CARD_WIDTH));

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={styles.grid}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - 2 * SPACE.md)}
      >
        {width > 0 && (
          <FlashList
            ref={list}
            data={listings}
            numColumns={columns}
            drawDistance={80}
            overrideProps={SCREENFUL_AT_ONCE}
            keyExtractor={({ key }) => key}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={header}
            ListEmptyComponent={empty}
            renderItem={({ item }) => (
              <CatalogCard
                listing={item}
                pictureWidth={width / columns - 2 * PICTURE_MARGIN}
                height={height}
                units={units}
                isFavourite={favourites.includes(item.key)}
                unbought={missingPack(item.template, packs)}
                onFavourite={handleFavourite}
                isCarried={item.key === carriedKey}
                onPlace={place}
                onTouch={touch}
                onEdit={onEdit}
              />
            )}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1, paddingHorizontal: SPACE.md } });
