/** Reads a piece's width, depth and height from one line of text. */
import { PIECE_SIZE } from '@/config/limits.config';
import type { Units, UnitSystem } from '@/types/settings';

import { couldReplace, judgeMillimetres, refused, type Offer, type Verdict, type WholeSize } from './entry';
import { sizeLabel } from './format';
import { parseLength } from './parse';
import { systemOf, type LengthUnit } from './scale';
import { figureMm, findSize, type Figure } from './sizeText';

type Dimension = keyof WholeSize;

/** The piece as it is now, which decides what bare numbers and a "length" can mean. */
export interface SizeToReplace extends Required<WholeSize> {
  round: boolean;
}

const DIMENSIONS: readonly Dimension[] = ['width', 'depth', 'height'];
const EXAMPLES: Record<UnitSystem, string> = { metric: '235 x 98 x 83 cm', imperial: '84 x 36 x 34 in' };
/** The units that a size without any is taken in, then those that are only offered. */
const BARE_UNITS: Record<UnitSystem, [LengthUnit[], LengthUnit[]]> = {
  metric: [['cm', 'mm', 'm'], []],
  imperial: [
    ['in', 'ft'],
    ['cm', 'mm'],
  ],
};

/**
 * Which figure is which. Those without a name fill width, depth and height in turn. A "length" is the piece's longer
 * side, and a "width" beside it the shorter. Null where there are more figures than a piece has sizes.
 */
export function sortFigures(figures: readonly Figure[], old: SizeToReplace): Partial<Record<Dimension, Figure>> | null {
  const [longer, shorter]: Dimension[] = old.depth > old.width ? ['depth', 'width'] : ['width', 'depth'];
  const has = (wanted: string): boolean => figures.some(({ name }) => name === wanted);
  const places: Record<NonNullable<Figure['name']>, Dimension> = {
    width: has('length') ? shorter : 'width',
    depth: has('length') && !has('width') ? shorter : 'depth',
    height: 'height',
    length: longer,
    diameter: 'width',
  };
  const sorted: Partial<Record<Dimension, Figure>> = {};
  for (const figure of figures) if (figure.name) sorted[places[figure.name]] ??= figure;

  const unnamed = figures.filter(({ name }) => !name);
  const hasOneAcross = has('diameter') || (old.round && figures.length === 2 && figures[0].text !== figures[1].text);
  const open = DIMENSIONS.filter((dimension) => !sorted[dimension] && !(hasOneAcross && dimension === 'depth'));
  if (unnamed.length > open.length) return null;
  unnamed.forEach((figure, i) => (sorted[open[i]] = figure));
  return has('diameter') ? { ...sorted, depth: sorted.width } : sorted;
}

const sizeIn = (sorted: Partial<Record<Dimension, Figure>>, bareUnit: LengthUnit): WholeSize =>
  Object.fromEntries(Object.entries(sorted).map(([dimension, figure]) => [dimension, figureMm(figure, bareUnit)]));

/** How many times larger or smaller the size is than the old one, on average. */
function growthOf(size: WholeSize, old: Required<WholeSize>): number {
  const ratios = DIMENSIONS.flatMap((dimension) => (size[dimension] ? size[dimension] / old[dimension] : []));
  return ratios.reduce((product, ratio) => product * ratio, 1) ** (1 / ratios.length);
}

/** "235 × 98 × 83 cm", with the old figure where the size gives none. */
export function wholeSizeLabel(size: WholeSize, old: SizeToReplace, units: Units): string {
  const { width, depth, height } = { ...old, ...size };
  const footprint = sizeLabel(width, old.round ? width : depth, units);
  if (size.height === undefined) return footprint;
  return `${footprint.replace(/ cm$/, '')} × ${sizeLabel(height, height, units).split(' × ')[1]}`;
}

/** The verdict on a text that gives several sizes, or names one. Null for a plain length, and for what is neither. */
export function judgeWholeSize(text: string, old: SizeToReplace, units: Units): Verdict | null {
  if (parseLength(text, units === 'metric' ? 'm' : 'ft').ok) return null;
  const { figures } = findSize(text);
  const isList = /[\d"'a-z] ?(?:[x×*]|by)/i.test(text) && figures.length > 1;
  if (!isList && !figures.some(({ name }) => name)) return null;
  if (/(^|[x×*:]) ?[-−] ?\d/i.test(text)) return refused("A length can't be negative.");
  const sorted = sortFigures(figures, old);
  if (!sorted) return refused('Give a width, a depth and a height at most.');

  const offerIn = (unit: LengthUnit): Offer & { size: WholeSize } => {
    const size = sizeIn(sorted, unit);
    return { label: wholeSizeLabel(size, old, units), value: size.width ?? old.width, size };
  };
  const faultOf = ({ size }: { size: WholeSize }): Verdict | undefined =>
    Object.values(size)
      .map((mm) =>
        Number.isNaN(mm)
          ? refused(`That is not a size. Write it like ${EXAMPLES[systemOf(units)]}.`)
          : judgeMillimetres(mm, { units, role: 'length', range: PIECE_SIZE, oldMm: null }),
      )
      .find(({ kind }) => kind !== 'accepted');
  const accepted = ({ value, size }: Offer): Verdict => ({ kind: 'accepted', value, size });

  const [taken, others] = BARE_UNITS[systemOf(units)];
  const first = offerIn(taken[0]);
  if (figures[0].unit) return faultOf(first) ?? accepted(first);

  const likely = taken.map(offerIn).filter((offer) => !faultOf(offer) && couldReplace(growthOf(offer.size, old), 1));
  if (likely.length === 1) return accepted(likely[0]);
  const offers = likely.length ? likely : [...taken, ...others].map(offerIn).filter((offer) => !faultOf(offer));
  return offers.length ? { kind: 'question', message: 'Which size do you mean?', offers } : (faultOf(first) ?? null);
}
