/** Finds pieces by what a shop would call them, and offers each in the size that was asked for. */
import type { Listing } from '@/core/furniture/catalog/listing';
import { DESCRIPTIVE, FORMS } from '@/data/catalog/wording';
import type { Units } from '@/types/settings';

import { lengthsOf } from './measured';
import { MAX_QUERY, readQuery, type Query } from './query';
import { matchesOf, type Match } from './ranking';
import { SAME_STANDARD, sizedAsAsked, strayOf, type Wish } from './sized';
import { respaced, vocabularyOf } from './vocabulary';
import { clausesOf, plainWords } from './words';

/** Counting seats takes a drawing of each piece, so only this many are tried. */
const MOST_SEATED = 10;

const byCost = (a: { cost: number }, b: { cost: number }): number => a.cost - b.cost;

/** A name with a number in it, such as "4x4" or a saved "Billy 80", is taken as words. */
function queryFor(text: string, listings: readonly Listing[]): Query {
  const plain = text.trim().toLowerCase();
  const isName = ({ name, synonyms }: Listing): boolean => name.toLowerCase() === plain || synonyms.includes(plain);
  return /\d/.test(plain) && listings.some(isName)
    ? { clauses: clausesOf(plainWords(plain)), counts: {}, figures: [] }
    : readQuery(text);
}

/** With no word to go by: seats are a sofa's, and a size is whatever comes in it, or else a plain shape. */
function matchesByNumbers(wish: Wish, listings: readonly Listing[]): Match<Listing>[] {
  const [counted] = Object.keys(wish.counts);
  if (counted) return matchesOf([[{ seats: 'sofa', doors: 'wardrobe', rings: 'hob' }[counted] ?? counted]], listings);
  if (!wish.figures.length) return [];
  return listings.flatMap((entry) => {
    const isStandard = entry.sizes.some((size) => strayOf(size, wish) <= SAME_STANDARD);
    return isStandard || entry.shelf === 'plain' ? { entry, cost: 0 } : [];
  });
}

/** Best first, and equal matches in the given order. The index is kept for as long as the same array is passed. */
export function searchListings(text: string, listings: readonly Listing[], units: Units): Listing[] {
  const query = queryFor(text.slice(0, MAX_QUERY), listings);
  const clauses = query.clauses.map((clause) => respaced(clause, vocabularyOf(listings)));
  const wish = { ...query, clauses, units, lengths: query.figures.length ? lengthsOf(query.figures, units) : [] };
  // "compact two seater" names no piece, though "compact" is a car.
  const isUnnamed = !!query.counts.seats && clauses.flat().every((word) => DESCRIPTIVE.has(word) && !FORMS.has(word));
  const named = isUnnamed ? [] : matchesOf(clauses, listings).sort(byCost);
  return (named.length ? named : matchesByNumbers(wish, listings).sort(byCost))
    .slice(0, query.counts.seats ? MOST_SEATED : undefined)
    .map(({ entry, cost }) => {
      const sized = sizedAsAsked(entry, wish);
      return { ...sized, cost: cost + sized.cost };
    })
    .sort(byCost)
    .flatMap((sized) => sized.listings);
}
