/** Finds a size in the words of a shop's page: "235 x 98 x 83 cm", `84"W x 36"D`, "Height: 83 cm, Width: 235 cm". */
import { parseLength, plainText, unitNamed } from './parse';
import type { LengthUnit } from './scale';

export type SizeName = 'width' | 'depth' | 'height' | 'length' | 'diameter';

/** One measurement of a size. */
export interface Figure {
  /** As `parseLength` reads it. */
  text: string;
  /** Its own, or the one written once for the whole size. */
  unit?: LengthUnit;
  name?: SizeName;
}

interface FoundSize {
  figures: Figure[];
  /** The text around the figures, in plain lower case. */
  rest: string;
}

interface Token {
  start: number;
  end: number;
}

export const MAX_SIZE_TEXT = 300;

const NAMES: Record<SizeName, string> = {
  width: 'width|wide|w|b',
  depth: 'depth|deep|d|t',
  height: 'height|high|tall|h',
  length: 'length|long|l',
  diameter: 'diameter|diam|dia|ø|⌀',
};
const NUMBER = String.raw`(?:\d+[ -]\d+/\d+|\d+/\d+|\d*[.,]?\d+(?:[.,]\d+)*)`;
/** A unit ends its word, unless an x or a name is run on, as in "235cmx98cm" and "84inw". */
const WORD_END = '(?=[xwdhl]?(?![a-z]))';
const INCHES = `(?:"|(?:inch(?:es)?|ins?)${WORD_END}\\.?)`;
const FEET = `(?:'|(?:feet|foot|ft)${WORD_END}\\.?)`;
const METRIC = `(?:[mc]ms?|(?:milli|centi)?met(?:er|re)s?|m)${WORD_END}`;
const MORE_INCHES = String.raw`(?:[ -]?(?:1[01]|\d)(?:[ -]\d+/\d+|[.,]\d+)?(?![\d.,']| ?f[teo])(?: ?${INCHES})?)?`;
const FIGURE = new RegExp(`(${NUMBER})(?:[ -]?(?:(${FEET})${MORE_INCHES}|(${INCHES}|${METRIC})))?`, 'g');
const BETWEEN = /(^|[^a-z])(?:x|by)(?![a-z])|[×*]/g;
/** Sizes of a part, and the same size again in other units, are not the size of the piece. */
const ASIDES = [
  new RegExp(`\\b(?:seat|arm|armrest|back|backrest|leg) (?:width|depth|height):? ?${FIGURE.source}`, 'g'),
  /([\d"'m]) ?\([^()]*\d[^()]*\)/g,
];

const nameOf = (word: string): SizeName | undefined =>
  (Object.keys(NAMES) as SizeName[]).find((name) => NAMES[name].split('|').includes(word));

const blanked = (text: string, tokens: readonly (Token | undefined)[]): string =>
  tokens.reduce(
    (left: string, token) => (token ? left.slice(0, token.start).padEnd(token.end) + left.slice(token.end) : left),
    text,
  );

/** Names are whole words, or letters run together with an x, as in "WxDxH". */
function namesIn(text: string): (Token & { name: SizeName })[] {
  const words = [...text.matchAll(/[a-z]+|[ø⌀]/g)].flatMap(({ 0: word, index }) =>
    /^x?([wdhl]x)*[wdhl]?$/.test(word)
      ? [...word].map((letter, i) => ({ word: letter, start: index + i }))
      : { word, start: index },
  );
  return words.flatMap(({ word, start }) => {
    const name = nameOf(word);
    return name ? { name, start, end: start + word.length } : [];
  });
}

/** Every number in the text, with the unit and the name that belong to it. */
export function findSize(written: string): FoundSize {
  const text = plainText(written.slice(0, MAX_SIZE_TEXT)).replace(ASIDES[0], ' ').replace(ASIDES[1], '$1 ');
  const found = [...text.matchAll(FIGURE)].map((match) => {
    const word = match[2] ?? match[3];
    const unit = word ? unitNamed(word.replace('.', '')) : undefined;
    const figure = match[0].replace(/-(?=[a-z])/, ' ');
    return { start: match.index, end: match.index + match[0].length, text: figure, unit };
  });
  const names = found.length ? namesIn(blanked(text, found)) : [];
  const touch = (first: Token, second: Token): boolean =>
    first.end <= second.start && /^[ :.=(]*$/.test(text.slice(first.end, second.start));
  const leads = names.length > 0 && touch(names[0], found[0]);
  // As many names as figures pair up in order, whether they stand before, after or in a heading such as "H x W x D".
  const nameFor = (figure: Token, i: number): (typeof names)[number] | undefined =>
    names.length === found.length && names.length > 1
      ? names[i]
      : (names.find((name) => (leads ? touch(name, figure) : touch(figure, name))) ??
        names.find((name) => touch(name, figure) && !found.some((other) => touch(other, name))));

  const named = found.map(nameFor);
  const shared = found.filter(({ unit }) => unit).pop()?.unit;
  const rest = blanked(text, [...found, ...named]);
  return {
    figures: found.map((figure, i) => ({ text: figure.text, unit: figure.unit ?? shared, name: named[i]?.name })),
    rest: (found.length ? rest.replace(BETWEEN, '$1 ') : rest).replace(/\s+/g, ' ').trim(),
  };
}

/** Whole millimetres, with `bareUnit` for a figure that has none. NaN where it is not a length. */
export function figureMm({ text, unit }: Figure, bareUnit: LengthUnit): number {
  const parsed = parseLength(text, unit ?? bareUnit);
  return parsed.ok ? parsed.mm : NaN;
}
