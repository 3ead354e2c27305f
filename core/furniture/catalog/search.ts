/** Finds pieces by name or synonym. Words match in any order, as they are being typed, and despite typos. */
import Fuse from 'fuse.js';

interface Searchable {
  name: string;
  synonyms: readonly string[];
}

interface SearchIndex {
  /** For each entry, the words of its name and of each synonym. The name comes first. */
  phrases: string[][][];
  vocabulary: string[];
  fuzzy: Fuse<string>;
}

/** Costs add up over the words of a query, and the cheapest entry comes first. */
const COST = {
  start: 1,
  untyped: 0.01,
  inside: 3,
  typo: 4,
  synonym: 0.5,
  otherPhrase: 2,
  spareWord: 0.05,
  notWhole: 0.5,
} as const;
const MOST_QUERY_CHARACTERS = 60;
/** Shorter words match only at the start of a word, so that "loo" doesn't find every floor lamp. */
const INSIDE_FROM = 4;
const TYPOS_FROM = 3;
/** Guesses at a typo that cost this much more than the best guess are dropped. */
const GUESS_SPREAD = 1;

const indexes = new WeakMap<readonly Searchable[], SearchIndex>();

function wordsOf(text: string): string[] {
  const plain = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '');
  return plain.split(/[\s,.;:!?"“”()/&–—-]+/).filter(Boolean);
}

function indexOf(entries: readonly Searchable[]): SearchIndex {
  let index = indexes.get(entries);
  if (!index) {
    const phrases = entries.map(({ name, synonyms }) => [name, ...synonyms].map(wordsOf));
    const vocabulary = [...new Set(phrases.flat(2))];
    index = { phrases, vocabulary, fuzzy: new Fuse(vocabulary, { threshold: 0.4, distance: 10, includeScore: true }) };
    indexes.set(entries, index);
  }
  return index;
}

/** The word with each pair of neighbouring letters swapped: a common slip that Fuse counts as two. */
function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, i) => word.slice(0, i) + word[i + 1] + word[i] + word.slice(i + 2),
  );
}

/** The known words that a typed word may stand for, with the cost of each. A typo is the last resort. */
function readingsOf(typed: string, { vocabulary, fuzzy }: SearchIndex): Map<string, number> {
  const readings = new Map<string, number>();
  for (const word of vocabulary) {
    if (word === typed || `${word}s` === typed || `${word}es` === typed) readings.set(word, 0);
    else if (word.startsWith(typed)) readings.set(word, COST.start + (word.length - typed.length) * COST.untyped);
    else if (typed.length >= INSIDE_FROM && word.includes(typed)) readings.set(word, COST.inside);
  }
  if (readings.size > 0 || typed.length < TYPOS_FROM) return readings;
  for (const { item, score = 0 } of fuzzy.search(typed)) {
    readings.set(item, COST.typo + 10 * score + 0.5 * Math.abs(item.length - typed.length));
  }
  for (const word of swapsOf(typed)) if (vocabulary.includes(word)) readings.set(word, COST.typo);
  const best = Math.min(...readings.values());
  return new Map([...readings].filter(([, cost]) => cost <= best + GUESS_SPREAD));
}

/** Infinity unless every typed word is found somewhere in the entry. */
function costOf(phrases: readonly string[][], unspaced: string, readings: readonly Map<string, number>[]): number {
  const costs = readings.map((reading) =>
    phrases.map((phrase) => Math.min(...phrase.map((word) => reading.get(word) ?? Infinity))),
  );
  const anywhere = costs.map((byPhrase) => Math.min(...byPhrase) + COST.otherPhrase);
  return Math.min(
    ...phrases.map((phrase, p) => {
      // "sofabed" and "arm chair" are the same names, spaced differently.
      if (phrase.join('') === unspaced) return p > 0 ? COST.synonym : 0;
      const spare = Math.abs(phrase.length - readings.length);
      const base = (p > 0 ? COST.synonym : 0) + (spare > 0 ? COST.notWhole : 0) + spare * COST.spareWord;
      return costs.reduce((sum, byPhrase, i) => sum + Math.min(byPhrase[p], anywhere[i]), base);
    }),
  );
}

/**
 * Best match first, and equal matches in the given order. A blank query keeps every entry.
 * The index is kept for as long as the same array is passed.
 */
export function searchCatalog<Entry extends Searchable>(query: string, entries: readonly Entry[]): Entry[] {
  const typed = wordsOf(query.slice(0, MOST_QUERY_CHARACTERS));
  if (typed.length === 0) return [...entries];
  const index = indexOf(entries);
  const readings = typed.map((word) => readingsOf(word, index));
  return entries
    .map((entry, order) => ({ entry, order, cost: costOf(index.phrases[order], typed.join(''), readings) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost || a.order - b.order)
    .map(({ entry }) => entry);
}
