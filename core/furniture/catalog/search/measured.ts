/** Reads the figures of a query as the size of one piece: which side each is, and in what unit. */
import { PIECE_SIZE } from '@/config/limits.config';
import { lowest } from '@/core/geometry/spatial';
import type { WholeSize } from '@/core/units/entry';
import { systemOf, type LengthUnit } from '@/core/units/scale';
import { figureMm, type Figure } from '@/core/units/sizeText';
import { sortFigures, type SizeToReplace } from '@/core/units/wholeSize';
import { screenSize } from '@/data/catalog/define';
import type { CatalogEntry } from '@/types/catalog';
import type { Units, UnitSystem } from '@/types/settings';

type Dimension = keyof WholeSize;

/** The figures in millimetres, in one of the units that they may be in. */
export interface Lengths {
  mm: number[];
  /** How much less likely this unit is than the first. */
  doubt: number;
}

interface SizeGuess {
  size: WholeSize;
  /** 0 where it is the piece's own size. */
  doubt: number;
}

const UNIT_DOUBT: Record<UnitSystem, Record<LengthUnit, number>> = {
  metric: { cm: 0, mm: 0, m: 0, in: 0.6, ft: 0.2 },
  imperial: { in: 0, ft: 0, cm: 0.6, mm: 0.3, m: 0.5 },
};
const ORDERS: Record<number, [Dimension[], number][]> = {
  1: [
    [['width'], 0],
    [['depth'], 0.3],
    [['height'], 0.8],
  ],
  2: [
    [['width', 'depth'], 0],
    [['depth', 'width'], 0.25],
    [['width', 'height'], 0.3],
    [['height', 'width'], 0.35],
  ],
  3: [
    [['width', 'depth', 'height'], 0],
    [['depth', 'width', 'height'], 0.2],
    [['height', 'width', 'depth'], 0.2],
    [['width', 'height', 'depth'], 0.25],
  ],
};
/** Past this, a bare number is a model's name. With a unit it is always a size. */
const MOST_DOUBT = Math.log(4);
/** A round piece with two widths, or a square one with a diameter. */
const WRONG_OUTLINE = 2;

export const isPieceSize = (mm: number): boolean => mm >= PIECE_SIZE.min && mm <= PIECE_SIZE.max;

export function lengthsOf(figures: readonly Figure[], units: Units): Lengths[] {
  const doubts = figures[0].unit ? [[figures[0].unit, 0]] : Object.entries(UNIT_DOUBT[systemOf(units)]);
  return (doubts as [LengthUnit, number][])
    .map(([unit, doubt]) => ({ mm: figures.map((figure) => figureMm(figure, unit)), doubt }))
    .filter(({ mm }) => mm.every(isPieceSize));
}

const isOblong = ({ width, depth }: WholeSize): boolean => !!width && !!depth && width !== depth;

function arrangements(
  figures: readonly Figure[],
  mm: number[],
  usual: SizeToReplace,
  entry: CatalogEntry,
): SizeGuess[] {
  if (figures.some(({ name }) => name)) {
    const sorted = Object.entries(sortFigures(figures, usual) ?? {});
    const size = Object.fromEntries(sorted.map(([dimension, figure]) => [dimension, mm[figures.indexOf(figure)]]));
    const isMisnamed = usual.round ? isOblong(size) : figures.some(({ name }) => name === 'diameter');
    return sorted.length ? [{ size, doubt: isMisnamed ? WRONG_OUTLINE : 0 }] : [];
  }
  if (mm.length === 1 && entry.soldBy) {
    return [{ size: entry.soldBy === 'height' ? { height: mm[0] } : screenSize(mm[0]), doubt: 0 }];
  }
  return (ORDERS[mm.length] ?? [])
    .filter(([order]) => mm.length > 1 || order[0] !== 'depth' || usual.depth > 1.3 * usual.width)
    .map(([order, doubt]) => {
      const size: WholeSize = Object.fromEntries(order.map((dimension, i) => [dimension, mm[i]]));
      return { size, doubt: doubt + (usual.round && isOblong(size) ? WRONG_OUTLINE : 0) };
    });
}

/** The reading of the figures that is nearest to the piece's usual size. Null where none makes sense. */
export function guessSize(
  figures: readonly Figure[],
  lengths: readonly Lengths[],
  usual: SizeToReplace,
  entry: CatalogEntry,
): SizeGuess | null {
  const guesses = lengths.flatMap((inUnit) =>
    arrangements(figures, inUnit.mm, usual, entry).map(({ size, doubt }) => {
      const errors = Object.entries(size).map(([dimension, mm]) =>
        Math.abs(Math.log(mm / usual[dimension as Dimension])),
      );
      const unitDoubt = entry.soldBy === 'diagonal' ? 0 : inUnit.doubt;
      return { size, doubt: doubt + unitDoubt + errors.reduce((sum, error) => sum + error) / errors.length };
    }),
  );
  const best = lowest(guesses, ({ doubt }) => doubt);
  return best && (figures[0].unit || best.doubt <= MOST_DOUBT) ? best : null;
}

/** How far the lengths are from a standard size, as a share of it. Two figures may come in either order. */
export function strayFrom(standard: readonly number[], lengths: readonly Lengths[]): number {
  const strays = lengths
    .filter(({ mm }) => mm.length <= standard.length)
    .flatMap(({ mm }) => [mm, [...mm].reverse()])
    .map((mm) => Math.max(...mm.map((length, i) => Math.abs(length / standard[i] - 1))));
  return Math.min(...strays);
}
