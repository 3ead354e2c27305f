/** The grid of cards. A tap places a piece, and a drag carries it to the plan. */
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { SPACE } from '@/components/ui/theme';
import type { Listing } from '@/core/furniture/catalog/listing';
import { usePlacing } from '@/hooks/usePlacing';

import { CatalogCard } from './CatalogCard';
import { useCardDrag } from './useCardDrag';

const LEAST_CARD_WIDTH = 118;
/** Keeps the picture clear of the buttons in the card's corners. */
const PICTURE_MARGIN = 28;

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
