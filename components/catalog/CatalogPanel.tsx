/** Finding a piece: search, shelves, a size filter and the grid. */
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { useKeypadOpen } from '@/contexts/ActiveFieldContext';
import { CATALOG } from '@/core/furniture/catalog/entries';
import { filterListings, type ListingFilter } from '@/core/furniture/catalog/filter';
import { counted } from '@/core/furniture/catalog/inventory';
import { allListings } from '@/core/furniture/catalog/listing';
import { searchListings } from '@/core/furniture/catalog/search';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWideLayout } from '@/hooks/useWideLayout';
import { editorActions } from '@/store/slices/editorSlice';
import { selectPacks } from '@/store/slices/purchasesSlice';
import type { Floor } from '@/types/plan';

import { CatalogGrid } from './CatalogGrid';
import { SavedPieceSheet } from './SavedPieceSheet';
import { SearchField } from './SearchField';
import { ShelfChips } from './ShelfChips';
import { SizeLimit } from './SizeLimit';

const FREE_COUNT = CATALOG.filter(({ packId }) => packId === 'base').length;
const ANY_SIZE = { mostWidth: null, mostDepth: null } as const;
const NEW_PIECE = 'new';
const UNFILTERED: ListingFilter = { query: '', shelf: 'all', ...ANY_SIZE };

/** Placing a piece closes the panel, and the next piece is often found the same way. Another plan keeps the shelf alone. */
let last = { planId: '', filter: UNFILTERED };

function emptyWords({ query, shelf, mostWidth, mostDepth }: ListingFilter): string {
  if (mostWidth !== null || mostDepth !== null)
    return 'Nothing here is that small. Any piece can be resized once it is placed.';
  if (query.trim()) return 'Nothing by that name. Try another word, or make the piece yourself.';
  if (shelf === 'mine')
    return 'Save a piece from the plan, or start from a plain shape. It is then here in every plan.';
  return shelf === 'favourites' ? 'Tap the heart on a piece to keep it here.' : 'Pieces that you place appear here.';
}

export function CatalogPanel({ floor: { planId } }: { floor: Floor }): ReactElement {
  const dispatch = useAppDispatch();
  const { saved, favourites, recents } = useAppSelector((state) => state.library);
  const packs = useAppSelector(selectPacks);
  const { units } = useSettings();
  const [filter, setFilter] = useState(() =>
    last.planId === planId ? last.filter : { ...UNFILTERED, shelf: last.filter.shelf },
  );
  const isLimited = filter.mostWidth !== null || filter.mostDepth !== null;
  const [sizing, setSizing] = useState<'off' | 'kept' | 'asked'>(isLimited ? 'kept' : 'off');
  const [isBrowsing, setBrowsing] = useState(false);
  const [editedId, setEditedId] = useState<string | null>(null);
  const everything = allListings(saved, units);
  const listings = useMemo(
    () => filterListings(everything, filter, { favourites, recents, packs, units }),
    [everything, filter, favourites, recents, packs, units],
  );
  const isWide = useWideLayout();
  // Over a phone's keypad there is room for the size fields alone.
  const isCramped = useKeypadOpen() && sizing !== 'off' && !isWide;
  const isSearching = filter.query.trim() !== '';
  // A phone has no room for the shelves as well as a search, a limit and a row of cards.
  const hasShelves = isWide || !isSearching || sizing === 'off';

  useEffect(() => {
    last = { planId, filter };
  }, [planId, filter]);

  const narrow = useCallback((change: Partial<ListingFilter>): void => {
    setFilter((old) => ({ ...old, ...change }));
    setBrowsing(false);
  }, []);
  const handleShelf = useCallback((shelf: string): void => narrow({ shelf, query: '' }), [narrow]);
  const handleSizing = (): void => {
    setSizing(sizing === 'off' ? 'asked' : 'off');
    narrow(ANY_SIZE);
  };

  const header = (
    <View style={styles.counts}>
      <Text testID="catalog-count" variant="caption" tone="muted">
        {counted(FREE_COUNT, 'piece')}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1} style={styles.hint}>
        {listings.length === everything.length ? 'Tap one, or hold and drag' : `${listings.length} shown`}
      </Text>
    </View>
  );
  const empty = (
    <Text tone="muted" style={styles.empty}>
      {emptyWords(filter)}
    </Text>
  );

  return (
    <View style={styles.panel}>
      <View style={[styles.bar, isCramped && styles.hidden]}>
        <SearchField
          query={filter.query}
          onChange={(query) => narrow({ query })}
          // A first search builds the index, which would otherwise hold up the first key.
          onReady={() => searchListings('bed', everything, units)}
        />
        <IconButton
          caption="Fits in"
          label="Fits in"
          icon="resize-outline"
          active={sizing !== 'off'}
          onPress={handleSizing}
        />
        <IconButton
          caption="List"
          label="Piece list"
          icon="list-outline"
          onPress={() => dispatch(editorActions.panelShown('pieces'))}
        />
      </View>
      {sizing !== 'off' && (
        <SizeLimit limit={filter} isAsked={sizing === 'asked'} onChange={narrow} onClear={handleSizing} />
      )}
      {hasShelves && (
        <ShelfChips
          shelf={isSearching ? null : filter.shelf}
          isSpread={isBrowsing}
          onSpread={setBrowsing}
          onChoose={handleShelf}
        />
      )}
      {!isBrowsing && (isSearching ? !listings.length : filter.shelf === 'mine') && (
        <View style={styles.gutter}>
          <Button small tone="tinted" icon="add" label="New piece" onPress={() => setEditedId(NEW_PIECE)} />
        </View>
      )}
      {!isBrowsing && (
        <CatalogGrid listings={listings} subject={filter} header={header} empty={empty} onEdit={setEditedId} />
      )}
      {editedId && (
        <SavedPieceSheet piece={saved.find(({ id }) => id === editedId)} onClose={() => setEditedId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: SPACE.sm, overflow: 'hidden' },
  gutter: { paddingHorizontal: SPACE.lg },
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  hidden: { display: 'none' },
  counts: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.md,
    paddingHorizontal: SPACE.xs,
    paddingBottom: SPACE.xs,
  },
  hint: { flexShrink: 1 },
  empty: { padding: SPACE.lg, textAlign: 'center' },
});
