/** Ranks pieces by how well one of their names matches the words of a query. The noun counts most. */
import { DESCRIPTIVE, FORMS, VAGUE } from '@/data/catalog/wording';

import { READING_COST, readingsOf, vocabularyOf, type Readings, type Searchable, type Vocabulary } from './vocabulary';
import { headOf } from './words';

export interface Match<Entry> {
  entry: Entry;
  cost: number;
}

interface Term {
  readings: Readings;
  isHead: boolean;
  /** What it costs an entry not to have this word at all. */
  missing: number;
}

/** Costs add up, and the cheapest entry comes first. */
const COST = {
  synonym: 0.4,
  /** The word is in another of the entry's names or its category's, or names one of its sizes. */
  otherName: 1.4,
  sizeName: 0.2,
  /** A word of the name that wasn't typed, and on top of that its noun. */
  spareWord: 1.2,
  spareNoun: 3,
  /** "lamp table" is not "table lamp". */
  otherNoun: 2,
} as const;
const MISSING = { noun: 9, word: 4, form: 3, aside: 2.6, descriptive: 2 } as const;
/** What is this much worse than the best match is left out. */
const SHOWN_WITHIN = 7;

const costAmong = (words: readonly string[], { readings }: Term): number =>
  words.reduce((least, word) => Math.min(least, readings.get(word) ?? Infinity), Infinity);

function costOf(vocabulary: Vocabulary, place: number, terms: readonly Term[]): number {
  const [phrases, sizeWords, shelfWords] = [
    vocabulary.phrases[place],
    vocabulary.sizeWords[place],
    vocabulary.shelfWords[place],
  ];
  const byPhrase = terms.map((term) => phrases.map(({ words }) => costAmong(words, term)));
  const elsewhere = terms.map((term, t) =>
    Math.min(
      Math.min(...byPhrase[t], costAmong(shelfWords, term)) + COST.otherName,
      costAmong(sizeWords, term) + COST.sizeName,
      term.missing,
    ),
  );
  const noun = terms.find(({ isHead }) => isHead);

  return Math.min(
    ...phrases.map(({ words, head = '' }, p) => {
      let cost = p > 0 ? COST.synonym : 0;
      terms.forEach((_, t) => (cost += Math.min(byPhrase[t][p], elsewhere[t])));
      // One typed word answers for one word of the name.
      const typed = new Set(terms.map((term, t) => words.find((word) => term.readings.get(word) === byPhrase[t][p])));
      for (const word of words) {
        if (!typed.has(word)) cost += COST.spareWord + (word === head ? COST.spareNoun : 0);
      }
      const isSameNoun = !noun || noun.readings.get(head) === costAmong(words, noun);
      return isSameNoun ? cost : cost + COST.otherNoun;
    }),
  );
}

/**
 * The entries that match, in their given order. Words that mean nothing here are passed over.
 * The index is kept for as long as the same array is passed.
 */
export function matchesOf<Entry extends Searchable>(
  clauses: readonly string[][],
  entries: readonly Entry[],
): Match<Entry>[] {
  const vocabulary = vocabularyOf(entries);
  const { users, nouns } = vocabulary;
  const words = [...new Set(clauses.flat())];
  const isTelling = (word: string): boolean => users.has(word) && !DESCRIPTIVE.has(word);
  const readings = new Map(
    words.map((word, i) => {
      const isAlone =
        !words.some((other) => other !== word && isTelling(other)) && (words.length === 1 || !DESCRIPTIVE.has(word));
      return [word, readingsOf(word, vocabulary, { isLast: i === words.length - 1, isAlone })];
    }),
  );
  const isNounWithin = (most: number) => (word: string) =>
    [...(readings.get(word) ?? [])].some(([known, cost]) => cost <= most && nouns.has(known));
  const sure = headOf(clauses, isNounWithin(READING_COST.sameThing));
  const head = sure && !DESCRIPTIVE.has(sure) && !VAGUE.has(sure) ? sure : headOf(clauses, isNounWithin(Infinity));
  const mainClause = clauses.find((clause) => head && clause.includes(head)) ?? words;

  const missingCost = (word: string): number => {
    if (word === head) return MISSING.noun;
    if (FORMS.has(word) || (VAGUE.has(word) && word === mainClause[mainClause.length - 1])) return MISSING.form;
    if (DESCRIPTIVE.has(word) || VAGUE.has(word)) return MISSING.descriptive;
    return mainClause.includes(word) ? MISSING.word : MISSING.aside;
  };
  const terms = [...readings]
    .filter(([, known]) => known.size > 0)
    .map(([word, known]): Term => ({ readings: known, isHead: word === head, missing: missingCost(word) }));
  const leads = terms.filter(({ missing }) => missing >= MISSING.word);
  const places = new Set(
    (leads.length ? leads : terms).flatMap((term) =>
      [...term.readings.keys()].flatMap((word) => users.get(word) ?? []),
    ),
  );

  const matches = [...places]
    .sort((a, b) => a - b)
    .map((place) => ({ entry: entries[place], cost: costOf(vocabulary, place, terms) }));
  const best = Math.min(...matches.map(({ cost }) => cost));
  return matches.filter(({ cost }) => cost <= best + SHOWN_WITHIN);
}
