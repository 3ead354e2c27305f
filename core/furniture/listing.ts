/** The cards that the catalog panel shows, and which of them pass its filters. */
import { memoByIdentity } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import type { CatalogEntry, PackId, SavedPiece, SizePreset } from '@/types/catalog';
import type { PieceShape } from '@/types/plan';

import { CATALOG, defaultShape, entryOf, missingPack } from './catalog';
import type { PieceTemplate } from './edits';
import { searchCatalog } from './search';
import { shapeOf } from './sizing';

export interface Listing {
  /** A catalog key, or the id of a saved piece. */
  key: string;
  name: string;
  synonyms: readonly string[];
  /** A category's key, or `mine`. */
  shelf: string;
  presets: readonly SizePreset[];
  template: PieceTemplate;
  /** The standard size that the card stands for, where that isn't the default. */
  presetName?: string;
}

export interface ListingFilter {
  query: string;
  /** `all`, `recent`, `favourites`, `mine` or a category's key. */
  shelf: string;
  mostWidth: number | null;
  mostDepth: number | null;
}

interface Library {
  saved: readonly SavedPiece[];
  favourites: readonly string[];
  recents: readonly string[];
}

export function withPreset<Shape extends PieceShape>(shape: Shape, { width, depth, seats }: SizePreset): Shape {
  return { ...shape, width, depth, seats: seats ?? null };
}

function listingOf(entry: CatalogEntry): Listing {
  const { key, name, synonyms, category, presets } = entry;
  return { key, name, synonyms, shelf: category, presets, template: { ...defaultShape(entry), label: '' } };
}

const BUNDLED = CATALOG.map(listingOf);

/** Saved pieces come first, and are also found by what they were made from. */
export const allListings = memoByIdentity((saved: readonly SavedPiece[]): Listing[] => {
  const own = saved.map((piece): Listing => {
    const entry = entryOf(piece.catalogKey);
    const synonyms = entry ? [entry.name, ...entry.synonyms] : [];
    return {
      key: piece.id,
      name: piece.name,
      synonyms,
      shelf: 'mine',
      presets: [],
      template: { ...shapeOf(piece), label: piece.name },
    };
  });
  return [...own, ...BUNDLED];
});

function onShelf(listings: Listing[], shelf: string, { favourites, recents }: Library): Listing[] {
  if (shelf === 'all') return listings;
  if (shelf !== 'recent' && shelf !== 'favourites') return listings.filter((listing) => listing.shelf === shelf);
  return (shelf === 'recent' ? recents : favourites).flatMap(
    (key) => listings.find((listing) => listing.key === key) ?? [],
  );
}

/** A piece that is too big as it comes is offered in its largest standard size that fits. */
function fitted(listing: Listing, { mostWidth, mostDepth }: ListingFilter): Listing | null {
  const fits = ({ width, depth }: Pick<PieceShape, 'width' | 'depth'>): boolean =>
    width <= (mostWidth ?? Infinity) && depth <= (mostDepth ?? Infinity);
  if (fits(listing.template)) return listing;
  const preset = lowest(listing.presets.filter(fits), ({ width, depth }) => -width * depth);
  return preset && { ...listing, template: withPreset(listing.template, preset), presetName: preset.name };
}

/** A search looks through everything, whichever shelf is open. What is still to be bought comes last. */
export function filterListings(
  listings: Listing[],
  filter: ListingFilter,
  library: Library,
  packs: readonly PackId[],
): Listing[] {
  const lockOf = ({ template }: Listing): number => (missingPack(template, packs) ? 1 : 0);
  const found = filter.query.trim() ? searchCatalog(filter.query, listings) : onShelf(listings, filter.shelf, library);
  return found.flatMap((listing) => fitted(listing, filter) ?? []).sort((a, b) => lockOf(a) - lockOf(b));
}
