/** Which cards pass the catalog panel's search, shelf and size limit. */
import { lowest } from '@/core/geometry/spatial';
import type { PackId } from '@/types/catalog';
import type { Units } from '@/types/settings';

import { missingPack } from './entries';
import { listingByKey, type Listing } from './listing';
import { searchListings } from './search';

export interface ListingFilter {
  query: string;
  /** `all`, `recent`, `favourites`, `mine` or a category's key. */
  shelf: string;
  mostWidth: number | null;
  mostDepth: number | null;
}

/** What the user has, and how they measure. */
interface Shopper {
  favourites: readonly string[];
  recents: readonly string[];
  packs: readonly PackId[];
  units: Units;
}

function onShelf(listings: Listing[], shelf: string, { favourites, recents, units }: Shopper): Listing[] {
  if (shelf === 'all') return listings;
  if (shelf !== 'recent' && shelf !== 'favourites') return listings.filter((listing) => listing.shelf === shelf);
  return (shelf === 'recent' ? recents : favourites).flatMap((key) => listingByKey(listings, key, units) ?? []);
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
export function filterListings(listings: Listing[], filter: ListingFilter, shopper: Shopper): Listing[] {
  const { query, shelf } = filter;
  const found = query.trim() ? searchListings(query, listings, shopper.units) : onShelf(listings, shelf, shopper);
  const shown = [...new Set(found.flatMap((listing) => fitted(listing, filter) ?? []))];
  const isLocked = ({ template }: Listing): boolean => missingPack(template, shopper.packs) !== null;
  return [...shown.filter((listing) => !isLocked(listing)), ...shown.filter(isLocked)];
}
