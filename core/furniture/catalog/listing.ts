/** The cards that the catalog panel shows, and which of them pass its filters. */
import type { PieceTemplate } from '@/core/furniture/edits/putPieces';
import { shapeOf } from '@/core/furniture/edits/sizing';
import { memoByIdentity } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import type { CatalogEntry, PackId, SavedPiece, SizePreset } from '@/types/catalog';
import type { PieceShape } from '@/types/plan';

import { CATALOG, defaultShape, entryOf, missingPack } from './entries';
import { searchCatalog } from './search';

export interface Listing {
  /** A catalog key, alone or with a standard size's name, or the id of a saved piece. */
  key: string;
  name: string;
  synonyms: readonly string[];
  /** A category's key, or `mine`. */
  shelf: string;
  /** The same piece in each of its standard sizes. */
  sizes: readonly Listing[];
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
  const plain = { key, name, synonyms, shelf: category, sizes: [], template: { ...defaultShape(entry), label: '' } };
  const sizes = presets.map((preset) => ({
    ...plain,
    key: `${key}/${preset.name}`,
    // Without "frame", a queen bed is as good a match for "queen" as the mattress is.
    synonyms: [...new Set([preset.name, preset.name.replace(/ frame$/, '')]), ...synonyms],
    template: withPreset(plain.template, preset),
    presetName: preset.name,
  }));
  return { ...plain, sizes };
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
      sizes: [],
      template: { ...shapeOf(piece), label: piece.name },
    };
  });
  return [...own, ...BUNDLED];
});

const withSizes = memoByIdentity((listings: Listing[]): Listing[] => [
  ...listings,
  ...listings.flatMap(({ sizes }) => sizes),
]);

/** The "size" of "king size" or "kingsize", also while it is being typed. */
const SIZE_WORD = /([\s-]siz?|sized?)\b/gi;

/** A piece comes in standard sizes where it takes their names to match, as "king bed" does. */
export function searchListings(query: string, listings: Listing[]): Listing[] {
  const found = searchCatalog(query.replace(SIZE_WORD, ''), withSizes(listings));
  const unasked = new Set(found.flatMap(({ sizes }) => sizes));
  return found.filter((listing) => !unasked.has(listing));
}

function onShelf(listings: Listing[], shelf: string, { favourites, recents }: Library): Listing[] {
  if (shelf === 'all') return listings;
  if (shelf !== 'recent' && shelf !== 'favourites') return listings.filter((listing) => listing.shelf === shelf);
  return (shelf === 'recent' ? recents : favourites).flatMap(
    (key) => withSizes(listings).find((listing) => listing.key === key) ?? [],
  );
}

/** A piece that is too big as it comes is offered in its largest standard size that fits. */
function fitted(listing: Listing, { mostWidth, mostDepth }: ListingFilter): Listing | null {
  const fits = ({ template: { width, depth } }: Listing): boolean =>
    width <= (mostWidth ?? Infinity) && depth <= (mostDepth ?? Infinity);
  return fits(listing)
    ? listing
    : lowest(listing.sizes.filter(fits), ({ template }) => -template.width * template.depth);
}

/** A search looks through everything, whichever shelf is open. What is still to be bought comes last. */
export function filterListings(
  listings: Listing[],
  filter: ListingFilter,
  library: Library,
  packs: readonly PackId[],
): Listing[] {
  const lockOf = ({ template }: Listing): number => (missingPack(template, packs) ? 1 : 0);
  const found = filter.query.trim() ? searchListings(filter.query, listings) : onShelf(listings, filter.shelf, library);
  return [...new Set(found.flatMap((listing) => fitted(listing, filter) ?? []))].sort((a, b) => lockOf(a) - lockOf(b));
}
