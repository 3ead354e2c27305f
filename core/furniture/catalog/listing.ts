/** The cards that the catalog panel can show. */
import type { PieceTemplate } from '@/core/furniture/edits/putPieces';
import { shapeOf } from '@/core/furniture/edits/sizing';
import { memoByIdentity } from '@/core/geometry/memo';
import { sameValue } from '@/core/plan/changes';
import { sizeLabel } from '@/core/units/format';
import { systemOf } from '@/core/units/scale';
import type { CatalogEntry, SavedPiece } from '@/types/catalog';
import type { PieceShape } from '@/types/plan';
import type { Units } from '@/types/settings';

import { CATALOG, entryOf } from './entries';
import { presetsOf, usualShape, withPreset } from './usualSizes';

export interface Listing {
  /** A catalog key, alone or with a size, or the id of a saved piece. */
  key: string;
  name: string;
  synonyms: readonly string[];
  /** A category's key, or `mine`. */
  shelf: string;
  /** The same piece in each of its standard sizes. */
  sizes: readonly Listing[];
  template: PieceTemplate;
  /** The size that the card stands for, where that isn't the default. */
  presetName?: string;
  soldAs?: readonly number[];
}

function listingOf(entry: CatalogEntry, units: Units): Listing {
  const { key, name, synonyms, category } = entry;
  const template = { ...usualShape(entry, units), label: '' };
  const plain = { key, name, synonyms, shelf: category, sizes: [], template };
  const sizes = presetsOf(entry, units).map((preset) => ({
    ...plain,
    key: `${key}/${preset.name}`,
    template: withPreset(template, preset),
    presetName: preset.name,
    soldAs: preset.soldAs,
  }));
  return { ...plain, sizes };
}

function savedListing(piece: SavedPiece): Listing {
  const entry = entryOf(piece.catalogKey);
  return {
    key: piece.id,
    name: piece.name,
    synonyms: entry ? [entry.name, ...entry.synonyms] : [],
    shelf: 'mine',
    sizes: [],
    template: { ...shapeOf(piece), label: piece.name, savedId: piece.id },
  };
}

const listerFor = (units: Units): ((saved: readonly SavedPiece[]) => Listing[]) =>
  memoByIdentity((saved) => [...saved.map(savedListing), ...CATALOG.map((entry) => listingOf(entry, units))]);

const LISTERS = { metric: listerFor('metric'), imperial: listerFor('imperial') };

/** Saved pieces come first, and are also found by what they were made from. */
export const allListings = (saved: readonly SavedPiece[], units: Units): Listing[] => LISTERS[systemOf(units)](saved);

/** The card for a catalog piece in any size. A standard size keeps its own card. */
export function inOwnSize(listing: Listing, shape: PieceShape, units: Units, sizeName?: string): Listing {
  const standard = [...listing.sizes, listing].find(({ template }) => sameValue(shapeOf(template), shapeOf(shape)));
  if (standard) return standard;
  const { width, depth, height, seats } = shape;
  const [, heightText] = sizeLabel(height, height, units).split(' × ');
  return {
    ...listing,
    key: `${listing.key}@${width},${depth},${height},${seats ?? ''}`,
    sizes: [],
    template: { ...shape, label: '' },
    presetName: sizeName ?? (height === listing.template.height ? 'Your size' : `${heightText} high`),
  };
}

/** The card that a favourite's or a recent piece's key stands for. */
export function listingByKey(listings: readonly Listing[], key: string, units: Units): Listing | undefined {
  const [pieceKey, figures] = key.split('@');
  const listing = listings.find((other) => other.key === key || other.key === pieceKey.split('/')[0]);
  if (!listing || listing.key === key) return listing;
  if (!figures) return listing.sizes.find((size) => size.key === key);
  const [width, depth, height, seats] = figures.split(',').map(Number);
  return inOwnSize(listing, { ...listing.template, width, depth, height, seats: seats || null }, units);
}
