/** Offers a piece that was found in the size that the query asks for. */
import { entryOf } from '@/core/furniture/catalog/entries';
import { inOwnSize, type Listing } from '@/core/furniture/catalog/listing';
import { roundLength } from '@/core/furniture/catalog/usualSizes';
import { MOST_SEATS, withSize, withWholeSize } from '@/core/furniture/edits/sizing';
import { symbolOf } from '@/core/furniture/symbols';
import { lowest } from '@/core/geometry/spatial';
import { SAME_THING } from '@/data/catalog/wording';
import type { CatalogEntry } from '@/types/catalog';
import type { PieceShape } from '@/types/plan';
import type { Units } from '@/types/settings';

import { guessSize, isPieceSize, strayFrom, type Lengths } from './measured';
import { takeCounts, type Counts, type Query } from './query';
import { sizeWordsOf } from './vocabulary';
import { plainWords } from './words';

export interface Wish extends Query {
  units: Units;
  lengths: Lengths[];
}

/** The cards for one piece, and what its size adds to the cost of the match. */
interface Sized {
  listings: Listing[];
  cost: number;
}

/** A 5 ft bed is a 150 cm one. */
export const SAME_STANDARD = 0.02;
/** A size settles ties between names, and outweighs a name only where it can't be the piece's. */
const COST = { unusual: 0.3, mostUnusual: 1.1, impossible: 2.5 } as const;
/** Within the first, a size is as good for one piece as for another, and the catalog's order decides. */
const [ORDINARY_DOUBT, IMPOSSIBLE_DOUBT] = [0.45, 1.5];
const MATTRESS_STEP = 50;
const UNIT_DEPTH = 700;
const SEATS_GROWTH = { least: 0.6, most: 2.5 } as const;

const presetCounts = new Map<string, Counts>();

function countsOf({ presetName = '' }: Listing): Counts {
  if (!presetCounts.has(presetName)) presetCounts.set(presetName, takeCounts(plainWords(presetName)).counts);
  return presetCounts.get(presetName) ?? {};
}

/** The standard sizes that the words and counts name best, as "king" and "3 door" do. Those with fewer words first. */
function namedSizes({ sizes }: Listing, { clauses, counts }: Wish): Listing[] {
  if (!sizes.length) return [];
  const words = new Set(clauses.flat().flatMap((word) => SAME_THING.find((group) => group.includes(word)) ?? word));
  const asked = Object.entries(counts) as [keyof Counts, number][];
  const scored = sizes.map((size) => {
    const own = sizeWordsOf(size.presetName);
    const hits = own.filter((word) => words.has(word)).length;
    const counted = asked.filter(([thing, count]) => countsOf(size)[thing] === count).length;
    return { size, score: hits + 2 * counted, spare: own.filter((word) => !/^(us|uk|eu)$/.test(word)).length - hits };
  });
  const best = Math.max(1, ...scored.map(({ score }) => score));
  return scored
    .filter(({ score }) => score === best)
    .sort((a, b) => a.spare - b.spare)
    .map(({ size }) => size);
}

export const strayOf = ({ soldAs, template }: Listing, { lengths }: Wish): number =>
  strayFrom(soldAs ?? [template.width, template.depth], lengths);

function withSeats(shape: PieceShape, seats: number | undefined): PieceShape {
  const natural = { ...shape, seats: null };
  const drawn = seats ? symbolOf(natural).seats : 0;
  return seats && drawn > 1 && drawn !== seats ? { ...natural, seats: Math.min(seats, MOST_SEATS) } : natural;
}

/** One figure gives both sides of a square table or a quadrant shower, but only the width of a unit or a machine. */
const isSquare = ({ defaultWidth, defaultDepth }: CatalogEntry): boolean =>
  defaultWidth === defaultDepth && defaultWidth > UNIT_DEPTH;

function byFigures(listing: Listing, named: Listing[], entry: CatalogEntry, wish: Wish): Sized | null {
  const { figures, lengths, units } = wish;
  const nearestOf = (sizes: readonly Listing[]): Listing | null =>
    figures.some(({ name }) => name && !(name === 'diameter' && entry.round))
      ? null
      : lowest(
          sizes.filter((size) => strayOf(size, wish) <= SAME_STANDARD),
          (size) => strayOf(size, wish),
        );
  // In Britain a bed of 150 cm is sold as 5 ft.
  const british =
    units === 'metric' && figures[0].unit === 'ft'
      ? listing.sizes.filter(({ presetName }) => presetName?.startsWith('UK'))
      : [];
  const standard = entry.soldBy
    ? null
    : (nearestOf(named) ?? nearestOf(british) ?? nearestOf([...listing.sizes, listing]));
  if (standard && (standard.soldAs || strayOf(standard, wish) === 0) && !wish.counts.seats)
    return { listings: [standard], cost: 0 };

  const { template } = standard ?? named[0] ?? listing;
  const guess = guessSize(figures, lengths, { ...template, round: entry.round }, entry);
  if (!guess) return null;
  const size = { ...guess.size };
  if (figures.length === 1 && !figures[0].name && isSquare(entry)) size.depth ??= size.width ?? template.depth;
  // A bed is named by its mattress, whose sides are round figures, and its frame comes on top.
  const bed = listing.sizes.find(({ soldAs }) => soldAs?.length === 2);
  const isMattress =
    figures.length < 3 && !figures[0].name && Object.values(size).every((mm) => mm % MATTRESS_STEP === 0);
  if (bed?.soldAs && isMattress) {
    if (size.width) size.width += bed.template.width - bed.soldAs[0];
    if (size.depth) size.depth += bed.template.depth - bed.soldAs[1];
  }
  const shape = withSeats(withWholeSize(template, size), wish.counts.seats);
  if (![shape.width, shape.depth, shape.height].every(isPieceSize)) return null;
  const cost =
    guess.doubt > IMPOSSIBLE_DOUBT
      ? COST.impossible
      : Math.min(COST.mostUnusual, COST.unusual + Math.max(0, guess.doubt - ORDINARY_DOUBT));
  return {
    listings: [inOwnSize(listing, shape, units)],
    cost: standard ? 0 : cost + (entry.category === 'plain' ? COST.unusual : 0),
  };
}

/** The piece made as much wider as its seats ask. Null for one that seats one person or none, or far from so many. */
function bySeats(listing: Listing, seats: number, units: Units): Sized | null {
  const seatsOf = ({ template }: Listing): number => symbolOf(template).seats;
  if (seatsOf(listing) === seats) return { listings: [listing], cost: 0 };
  if (seatsOf(listing) < 2) return null;
  const counted = listing.sizes.filter((size) => countsOf(size).seats);
  const base = lowest(counted, (size) => Math.abs((countsOf(size).seats ?? 0) - seats)) ?? listing;
  const growth = seats / seatsOf(base);
  const width = roundLength(base.template.width * growth, units);
  if (growth < SEATS_GROWTH.least || growth > SEATS_GROWTH.most || !isPieceSize(width)) return null;
  const shape = withSeats(withSize(base.template, 'width', width, false), seats);
  const cost = Math.min(COST.mostUnusual, COST.unusual + Math.abs(Math.log(growth)));
  return { listings: [inOwnSize(listing, shape, units, `${seats} seats`)], cost };
}

export function sizedAsAsked(listing: Listing, wish: Wish): Sized {
  const entry = entryOf(listing.key);
  // One of My furniture is the size that it is.
  if (!entry) return { listings: [listing], cost: 0 };
  const named = namedSizes(listing, wish);
  const { seats } = wish.counts;

  const measured = wish.figures.length ? byFigures(listing, named, entry, wish) : null;
  if (measured) return measured;
  const unmet = wish.figures.length ? COST.impossible : 0;
  if (seats && !named.some((size) => countsOf(size).seats === seats)) {
    return bySeats(listing, seats, wish.units) ?? { listings: [listing], cost: COST.impossible };
  }
  if (!named.length) return { listings: [listing], cost: unmet };
  // "double bed" names the piece itself before it names a size.
  const ownWords = sizeWordsOf(listing.name);
  const asked = new Set(wish.clauses.flat());
  const namedWords = sizeWordsOf(named[0].presetName).filter((word) => asked.has(word));
  const isOwnName = namedWords.length > 0 && namedWords.every((word) => ownWords.includes(word));
  return { listings: isOwnName ? [listing, ...named] : named, cost: unmet };
}
