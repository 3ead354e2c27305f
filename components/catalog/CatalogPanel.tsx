/** Finding a piece: search, shelves, a size filter and the grid. */
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/components/furniture/FieldRow';
import { LengthField } from '@/components/length/LengthField';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { PIECE_SIZE } from '@/config/limits.config';
import { useKeypadOpen } from '@/contexts/ActiveFieldContext';
import { CATALOG } from '@/core/furniture/catalog/entries';
import { counted } from '@/core/furniture/catalog/inventory';
import { allListings, filterListings, searchListings, type ListingFilter } from '@/core/furniture/catalog/listing';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWideLayout } from '@/hooks/useWideLayout';
import { editorActions } from '@/store/editorSlice';
import { selectPacks } from '@/store/purchasesSlice';

import { CatalogGrid } from './CatalogGrid';
import { SavedPieceSheet } from './SavedPieceSheet';
import { ShelfChips } from './ShelfChips';

const FREE_COUNT = CATALOG.filter(({ packId }) => packId === 'base').length;
const ANY_SIZE = { mostWidth: null, mostDepth: null } as const;
const NEW_PIECE = 'new';
const WARM_UP_MS = 100;

/** Placing a piece closes the panel, and someone fitting a kitchen wants the same shelf next time. */
let lastShelf = 'all';

function emptyWords({ query, shelf, mostWidth, mostDepth }: ListingFilter): string {
  if (mostWidth !== null || mostDepth !== null)
    return 'Nothing here is that small. Any piece can be resized once it is placed.';
  if (query.trim()) return 'Nothing by that name. Try another word, or make the piece yourself.';
  if (shelf === 'mine')
    return 'Save a piece from the plan, or start from a plain shape. It is then here in every plan.';
  return shelf === 'favourites' ? 'Tap the heart on a piece to keep it here.' : 'Pieces that you place appear here.';
}

export function CatalogPanel(): ReactElement {
  const dispatch = useAppDispatch();
  const library = useAppSelector((state) => state.library);
  const packs = useAppSelector(selectPacks);
  const [filter, setFilter] = useState<ListingFilter>({ query: '', shelf: lastShelf, ...ANY_SIZE });
  const [isSizing, setSizing] = useState(false);
  // Enter in the width leads on to the depth.
  const [depthTurn, setDepthTurn] = useState(0);
  const [editedId, setEditedId] = useState<string | null>(null);
  const everything = allListings(library.saved);
  const listings = useMemo(
    () => filterListings(everything, filter, library, packs),
    [everything, filter, library, packs],
  );
  const isWide = useWideLayout();
  // Over a phone's keypad there is room for the size fields alone.
  const isCramped = useKeypadOpen() && isSizing && !isWide;
  const isSearching = filter.query.trim() !== '';

  useEffect(() => {
    lastShelf = filter.shelf;
  }, [filter.shelf]);

  // A first search builds the index, which would otherwise hold up the first key.
  useEffect(() => {
    const timer = setTimeout(() => searchListings('a', everything), WARM_UP_MS);
    return () => clearTimeout(timer);
  }, [everything]);

  const narrow = useCallback((change: Partial<ListingFilter>): void => setFilter((old) => ({ ...old, ...change })), []);
  const handleShelf = useCallback((shelf: string): void => narrow({ shelf, query: '' }), [narrow]);
  const handleSizing = (): void => {
    setSizing(!isSizing);
    setDepthTurn(0);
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
        <Input
          hideLabel
          label="Search furniture"
          placeholder="Search"
          icon="search"
          value={filter.query}
          maxLength={60}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
          onChangeText={(query) => narrow({ query })}
          style={styles.search}
        />
        <IconButton caption="Fits in" label="Fits in" icon="resize-outline" active={isSizing} onPress={handleSizing} />
        <IconButton
          caption="List"
          label="Piece list"
          icon="list-outline"
          onPress={() => dispatch(editorActions.panelShown('pieces'))}
        />
      </View>
      {isSizing && (
        <View style={styles.gutter}>
          <FieldRow>
            <LengthField
              rough
              measures="piece"
              focusKey
              label="Max width"
              placeholder="Any"
              valueMm={filter.mostWidth}
              range={PIECE_SIZE}
              onCommit={(mostWidth) => narrow({ mostWidth })}
              onDone={() => setDepthTurn(depthTurn + 1)}
            />
            <LengthField
              rough
              measures="piece"
              label="Max depth"
              placeholder="Any"
              valueMm={filter.mostDepth}
              range={PIECE_SIZE}
              focusKey={depthTurn}
              onCommit={(mostDepth) => narrow({ mostDepth })}
            />
          </FieldRow>
        </View>
      )}
      <ShelfChips shelf={isSearching ? null : filter.shelf} onChoose={handleShelf} />
      {(isSearching ? !listings.length : filter.shelf === 'mine') && (
        <View style={styles.gutter}>
          <Button small tone="tinted" icon="add" label="New piece" onPress={() => setEditedId(NEW_PIECE)} />
        </View>
      )}
      <CatalogGrid listings={listings} subject={filter} header={header} empty={empty} onEdit={setEditedId} />
      {editedId && (
        <SavedPieceSheet piece={library.saved.find(({ id }) => id === editedId)} onClose={() => setEditedId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: SPACE.sm, overflow: 'hidden' },
  gutter: { paddingHorizontal: SPACE.lg },
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  hidden: { display: 'none' },
  search: { flex: 1 },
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
