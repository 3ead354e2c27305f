/** A piece in the catalog: its symbol, name and size. */
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { PiecePicture } from '@/components/furniture/PiecePicture';
import { PRESS } from '@/components/interactive/press';
import { Icon } from '@/components/ui/Icon';
import { selectedState } from '@/components/ui/selectedState';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, TOUCH } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { ADD_ONS } from '@/config/addOns.config';
import { footprintLabel } from '@/core/furniture/catalog/inventory';
import type { Listing } from '@/core/furniture/catalog/listing';
import type { ProductId } from '@/types/purchases';
import type { Units } from '@/types/settings';

const PICTURE_HEIGHT = 60;
const FRAME_HEIGHT = 28;
/** Two lines of name and one of size. */
const WORDS_HEIGHT = 50;

/** One height for all: the list keeps a recycled row's old height, and rows would overlap after a search. */
export const cardHeight = (fontScale: number): number =>
  PICTURE_HEIGHT + FRAME_HEIGHT + WORDS_HEIGHT * Math.min(fontScale, 1.6);

interface CatalogCardProps {
  listing: Listing;
  pictureWidth: number;
  height: number;
  units: Units;
  isCarried: boolean;
  isFavourite: boolean;
  /** The pack that must be bought first. */
  unbought: ProductId | null;
  onFavourite: (key: string) => void;
  onPlace: (listing: Listing) => void;
  onTouch: (listing: Listing) => void;
  onEdit: (id: string) => void;
}

/** Plain pressables, because a search swaps a screenful of cards on every key. */
export const CatalogCard = memo(function CatalogCard(props: CatalogCardProps): ReactElement {
  const {
    listing,
    pictureWidth,
    height,
    units,
    isCarried,
    isFavourite,
    unbought,
    onFavourite,
    onPlace,
    onTouch,
    onEdit,
  } = props;
  const { key, name, template, presetName } = listing;
  const fullName = presetName ? `${name}, ${presetName}` : name;
  const palette = usePalette();
  const detail = unbought ? ADD_ONS[unbought].name : footprintLabel(template, units);
  const ground = isCarried
    ? { backgroundColor: palette.accentTint, borderColor: palette.accent }
    : { backgroundColor: palette.inset };

  return (
    <View
      style={[styles.cell, { height }]}
      onTouchStart={() => onTouch(listing)}
      onPointerDown={() => onTouch(listing)}
    >
      <Pressable
        role="button"
        aria-label={fullName}
        accessibilityHint={unbought ? 'Locked. Opens the Store.' : detail}
        testID="catalog-card"
        onPress={() => onPlace(listing)}
        style={({ pressed }) => [styles.card, ground, pressed && styles.pressed]}
      >
        <PiecePicture shape={template} width={pictureWidth} height={PICTURE_HEIGHT} />
        <Text variant="caption" numberOfLines={presetName ? 1 : 2} style={styles.words}>
          {name}
        </Text>
        {!!presetName && (
          <Text variant="tiny" tone="accent" numberOfLines={1} style={styles.words}>
            {presetName}
          </Text>
        )}
        <Text variant="tiny" tone={unbought ? 'warning' : 'muted'} numberOfLines={1} style={styles.words}>
          {unbought && <Icon name="lock-closed" color={palette.warningText} size={12} />}
          {unbought ? ` ${detail}` : detail}
        </Text>
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Favourite ${fullName}`}
        {...selectedState(isFavourite)}
        onPress={() => onFavourite(key)}
        style={({ pressed }) => [styles.corner, styles.right, pressed && styles.dimmed]}
      >
        <Icon
          name={isFavourite ? 'heart' : 'heart-outline'}
          color={isFavourite ? palette.danger : palette.muted}
          size={16}
        />
      </Pressable>
      {listing.shelf === 'mine' && (
        <Pressable
          role="button"
          aria-label={`Edit ${name}`}
          onPress={() => onEdit(key)}
          style={({ pressed }) => [styles.corner, styles.left, pressed && styles.dimmed]}
        >
          <Icon name="pencil" color={palette.accentText} size={16} />
        </Pressable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { padding: SPACE.xs },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  pressed: { transform: [{ scale: PRESS.scale }] },
  dimmed: { opacity: 0.4 },
  words: { maxWidth: '100%', textAlign: 'center', userSelect: 'none' },
  corner: { position: 'absolute', top: 0, width: TOUCH, height: TOUCH, padding: SPACE.md },
  left: { left: 0 },
  right: { right: 0, alignItems: 'flex-end' },
});
