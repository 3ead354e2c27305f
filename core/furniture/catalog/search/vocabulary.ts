/** The words of a list of pieces, and which of them a typed word may stand for. */
import Fuse, { type FuseResult } from 'fuse.js';

import { memoByIdentity } from '@/core/geometry/memo';
import { DESCRIPTIVE, SAME_THING, VAGUE } from '@/data/catalog/wording';

import { clausesOf, headOf, plainWords } from './words';

export interface Searchable {
  name: string;
  synonyms: readonly string[];
  /** Its category's key, which is a word too: "bathroom", "office". */
  shelf: string;
  /** Its standard sizes, whose names are searched too. */
  sizes: readonly { presetName?: string }[];
}

export interface Phrase {
  words: string[];
  head: string | undefined;
}

export interface Vocabulary {
  /** For each entry, its name and then each synonym. */
  phrases: Phrase[][];
  sizeWords: string[][];
  shelfWords: string[][];
  /** The places of the entries that use each word. */
  users: Map<string, number[]>;
  /** The words that say what some piece is. */
  nouns: Set<string>;
  /** Words that are spelt nearly the same. It remembers, since every key asks again about the words before it. */
  nearTo: (typed: string) => FuseResult<string>[];
}

/** The known words that a typed word may stand for, with the cost of each. */
export type Readings = Map<string, number>;

export const READING_COST = { sameThing: 0.3, start: 1, untyped: 0.01, ending: 3, typo: 2 } as const;
/** Shorter words match only at the start of a word, so that "loo" doesn't find every floor lamp. */
const INSIDE_FROM = 4;
const TYPOS_FROM = 3;
/** Among other words, an unknown one is more likely a brand than a slip, unless it is long and very near. */
const SURE_TYPO = { from: 5, score: 0.21 };
/** Guesses at a typo that cost this much more than the best guess are dropped. */
const GUESS_SPREAD = 1;
const MOST_GUESSES = 20;

const ALIKE = new Map(SAME_THING.flatMap((group) => group.map((word) => [word, group] as const)));

const phraseCache = new Map<string, Phrase>();

function phraseOf(text: string): Phrase {
  let phrase = phraseCache.get(text);
  if (!phrase) {
    // "Sofa bed, open" is a sofa bed.
    const clauses = clausesOf(plainWords(text.replace(', open', '')));
    phrase = { words: clauses.flat(), head: headOf(clauses, () => true) };
    phraseCache.set(text, phrase);
  }
  return phrase;
}

/** The words that tell a standard size from the others, such as "king", "slim" or "uk". */
export const sizeWordsOf = (presetName = ''): string[] =>
  phraseOf(presetName).words.filter(
    (word) => !/^(\d+|two|three|four|inch|foot|drawer|ring|cube)$/.test(word) && !VAGUE.has(word),
  );

export const vocabularyOf = memoByIdentity((entries: readonly Searchable[]): Vocabulary => {
  const phrases = entries.map(({ name, synonyms }) => [name, ...synonyms].map(phraseOf));
  const sizeWords = entries.map(({ sizes }) => [
    ...new Set(sizes.flatMap(({ presetName }) => sizeWordsOf(presetName))),
  ]);
  const shelfWords = entries.map(({ shelf }) => phraseOf(shelf).words);
  const users = new Map<string, number[]>([...ALIKE.keys()].map((word) => [word, []]));
  const nouns = new Set<string>();
  const use = (word: string, place: number): void => {
    const places = users.get(word);
    if (!places) users.set(word, [place]);
    else if (places[places.length - 1] !== place) places.push(place);
  };
  phrases.forEach((own, place) => {
    for (const { words, head = '' } of own) {
      words.forEach((word) => use(word, place));
      (ALIKE.get(head) ?? [head]).forEach((noun) => nouns.add(noun));
    }
    [...sizeWords[place], ...shelfWords[place]].forEach((word) => use(word, place));
  });
  let fuzzy: Fuse<string> | undefined;
  const near = new Map<string, FuseResult<string>[]>();
  const nearTo = (typed: string): FuseResult<string>[] => {
    fuzzy ??= new Fuse([...users.keys()], { threshold: 0.4, distance: 10, includeScore: true });
    const found = near.get(typed) ?? fuzzy.search(typed, { limit: MOST_GUESSES });
    near.set(typed, found);
    return found;
  };
  return { phrases, sizeWords, shelfWords, users, nouns, nearTo };
});

/** "arm chair" is "armchair", and "sofabed" is "sofa bed", where the catalog spaces them the other way. */
export function respaced(clause: readonly string[], { users, phrases }: Vocabulary): string[] {
  const words: string[] = [];
  for (const word of clause) {
    const before = words[words.length - 1];
    const isSpacedHere = (place: number): boolean =>
      phrases[place].some((phrase) => phrase.words.join(' ').includes(`${before} ${word}`));
    if (before && users.has(before + word) && !users.get(word)?.some(isSpacedHere)) {
      words[words.length - 1] += word;
      continue;
    }
    const cuts = users.has(word) || DESCRIPTIVE.has(word) ? [] : Array.from(word, (_, i) => i).slice(3, -2);
    const cut = cuts.find((at) => users.has(word.slice(0, at)) && users.has(word.slice(at)));
    words.push(...(cut ? [word.slice(0, cut), word.slice(cut)] : [word]));
  }
  return words;
}

/** The word with each pair of neighbouring letters swapped: a common slip that Fuse counts as two. */
function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, i) => word.slice(0, i) + word[i + 1] + word[i] + word.slice(i + 2),
  );
}

function typosOf(typed: string, { users, nearTo }: Vocabulary, isAlone: boolean): [string, number][] {
  const swapped = [...swapsOf(typed), typed.replace('ph', 'f')].filter((word) => users.has(word));
  if (swapped.length) return swapped.map((word) => [word, READING_COST.typo]);
  if (typed.length < (isAlone ? TYPOS_FROM : SURE_TYPO.from)) return [];
  const guesses = nearTo(typed).flatMap(({ item, score = 0 }): [string, number][] => {
    const longer = Math.abs(item.length - typed.length);
    const isSure = score <= SURE_TYPO.score && longer <= 1 && item[0] === typed[0];
    return isAlone || isSure ? [[item, READING_COST.typo + 10 * score + 0.5 * longer]] : [];
  });
  const best = Math.min(...guesses.map(([, cost]) => cost));
  return guesses.filter(([, cost]) => cost <= best + GUESS_SPREAD);
}

interface Place {
  /** It may not be finished. */
  isLast: boolean;
  /** No other word of the query is known. */
  isAlone: boolean;
}

/** A typo is the last resort. Empty for a word that means nothing here. */
export function readingsOf(typed: string, vocabulary: Vocabulary, { isLast, isAlone }: Place): Readings {
  const readings: Readings = new Map();
  const offer = (word: string, cost: number): void => {
    for (const alike of ALIKE.get(word) ?? [word]) {
      const total = alike === word ? cost : cost + READING_COST.sameThing;
      if (total < (readings.get(alike) ?? Infinity)) readings.set(alike, total);
    }
  };
  if (vocabulary.users.has(typed)) offer(typed, 0);
  if (DESCRIPTIVE.has(typed) && (!isAlone || readings.size)) return readings;

  for (const word of vocabulary.users.keys()) {
    if (word.length <= typed.length) continue;
    if ((isLast || isAlone) && word.startsWith(typed)) {
      offer(word, READING_COST.start + (word.length - typed.length) * READING_COST.untyped);
    } else if (typed.length >= INSIDE_FROM && word.endsWith(typed) && vocabulary.nouns.has(typed)) {
      offer(word, READING_COST.ending);
    }
  }
  if (!readings.size && !DESCRIPTIVE.has(typed))
    typosOf(typed, vocabulary, isAlone).forEach(([word, cost]) => offer(word, cost));
  return readings;
}
