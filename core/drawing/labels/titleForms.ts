/** The ways of writing a room's title, from the fullest to the barest. */
import { LINE_HEIGHT_EM, shortened, textWidthPx, type TextBlock } from '@/core/drawing/text';

export type TitleLine = TextBlock['lines'][number];

export interface TitleForm extends Required<TextBlock> {
  /** What it costs against the plainest form, in the hidden pieces that `title.ts` counts. */
  cost: number;
}

/** Type sizes, and what each costs. */
const SIZES = [
  [13, 0],
  [11, 0.05],
  [9.5, 0.25],
  [8, 1.5],
] as const;
const LARGE_TYPE_FROM_PX = 100;
/** On a screen, a room's size is left out sooner than set smaller. */
const SMALLEST_SIZE_LINE_PX = 9.5;
const WRAP_COST = 0.03;
const MOST_NAME_LINES = 3;
const PADDING_PX = 4;
/** Fewer letters than this say nothing. */
const SHORTEST_CUT_NAME = 9;

/** The words in `count` lines of about equal length, or in fewer where they are too few. */
function evenLines(words: readonly string[], count: number): string[] {
  if (count === 1 || words.length === 1) return [words.join('').trim()];
  const share = words.join('').length / count;
  const miss = (taken: number): number => Math.abs(words.slice(0, taken).join('').length - share);
  let taken = 1;
  while (taken < words.length - 1 && miss(taken + 1) <= miss(taken)) taken++;
  return [words.slice(0, taken).join('').trim(), ...evenLines(words.slice(taken), count - 1)];
}

/** A name in one line, two and three, broken after spaces, hyphens and slashes. */
function wrappings(name: string): string[][] {
  const words = name.match(/[^\s/-]*[\s/-]+|[^\s/-]+/g) ?? [];
  const counts = Array.from({ length: Math.min(MOST_NAME_LINES, words.length) }, (_, i) => i + 1);
  return words.length ? counts.map((count) => evenLines(words, count)) : [[]];
}

function formsOf(names: string[][], under: TitleLine[], largestPx: number, smallestPx: number): TitleForm[] {
  const blocks = names.map((name) => {
    const lines = [...name.map((text): TitleLine => ({ text, bold: true })), ...under];
    return { lines, ems: lines.reduce((most, { text }) => Math.max(most, textWidthPx(text, 1)), 0) };
  });
  return SIZES.filter(([sizePx]) => sizePx <= largestPx && sizePx >= smallestPx).flatMap(([sizePx, cost]) =>
    blocks.map(({ lines, ems }, wraps) => ({
      lines,
      sizePx,
      widthPx: ems * sizePx + PADDING_PX,
      heightPx: lines.length * sizePx * LINE_HEIGHT_EM,
      cost: cost + wraps * WRAP_COST,
    })),
  );
}

interface TitleWords {
  name: string;
  /** The lines that state a rectangle's size. */
  size: TitleLine[];
  figure: string;
}

/**
 * Groups of forms, each to be tried only if none of the one before fits: all the words, then without the size, then the
 * name alone, and last the name cut short. `shortPx` and `longPx` are the room's extents.
 */
export function* titleForms(
  { name, size, figure }: TitleWords,
  [shortPx, longPx]: readonly number[],
  isPrint = false,
): Generator<TitleForm[]> {
  const largest = shortPx < LARGE_TYPE_FROM_PX ? SIZES[1][0] : SIZES[0][0];
  const names = wrappings(name);
  const area: TitleLine = { text: figure, bold: false };
  if (size.length) yield formsOf(names, [...size, area], largest, isPrint ? 0 : SMALLEST_SIZE_LINE_PX);
  if (figure) yield formsOf(names, [area], largest, 0);
  if (!names[0].length) return;
  yield formsOf(names, [], largest, 0);
  const cuts = SIZES.flatMap(([sizePx]) =>
    [1, 0.6].map((share) => ({ sizePx, text: shortened(name, sizePx, share * longPx - 3 * PADDING_PX) })),
  ).filter(({ sizePx, text }) => sizePx < SIZES[1][0] && text.length > SHORTEST_CUT_NAME);
  for (const under of [[area], []]) yield cuts.flatMap(({ sizePx, text }) => formsOf([[text]], under, sizePx, sizePx));
}
