/** What stands on a floor: like pieces counted together, and their seats. */
import { isRound } from '@/core/furniture/sides';
import { symbolOf } from '@/core/furniture/symbols';
import { memoByIdentity } from '@/core/geometry/memo';
import { sizeLabel } from '@/core/units/format';
import type { PieceSymbol } from '@/types/catalog';
import type { FurnitureItem, PieceShape } from '@/types/plan';
import type { Units } from '@/types/settings';

import { entryOf } from './entries';

export const MAX_PIECE_NAME = 60;
const L_CORNERS = 6;

export interface InventoryLine {
  key: string;
  name: string;
  /** Tells a piece from its mirror image, where the two differ. */
  hand: 'left-hand' | 'right-hand' | 'mirrored' | null;
  /** The first of them. */
  piece: FurnitureItem;
  ids: string[];
  seats: number;
}

export const pieceName = ({ label, catalogKey }: FurnitureItem): string =>
  label || (entryOf(catalogKey)?.name ?? catalogKey);

/** "210 × 95 cm", or "Ø 182.9 cm" for a round piece. */
export function footprintLabel(shape: PieceShape, units: Units): string {
  const label = sizeLabel(shape.width, shape.depth, units);
  return isRound(shape) && shape.width === shape.depth ? `Ø ${label.split(' × ')[1]}` : label;
}

export const seatCount = (pieces: readonly FurnitureItem[]): number =>
  pieces.reduce((sum, piece) => sum + symbolOf(piece).seats, 0);

/** "1 seat", "20 pieces". */
export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "20 pieces · 200 seats". */
export function tally(count: number, seats: number): string {
  return seats ? `${counted(count, 'piece')} · ${counted(seats, 'seat')}` : counted(count, 'piece');
}

/** The same for two drawings of the same points, in whatever order they are drawn. */
const pointsKey = memoByIdentity(({ beneath, body, raised, lines, dashed, inked }: PieceSymbol): string => {
  const ends = [beneath, body, raised, lines, dashed, inked].flat().map((step) => step.slice(-2).map(Number));
  return [...new Set(ends.map((end) => end.map(Math.round).join()))].sort().join(' ');
});

/** An L is named by the side of its leg, as you face it. */
function handOf(piece: FurnitureItem): InventoryLine['hand'] {
  const symbol = symbolOf(piece);
  if (symbol.legs && symbol.outline.length === L_CORNERS) return piece.mirrored ? 'right-hand' : 'left-hand';
  return piece.mirrored && pointsKey(symbol) !== pointsKey(symbolOf({ ...piece, mirrored: false })) ? 'mirrored' : null;
}

/** By name, then by size. */
export function inventoryOf(pieces: readonly FurnitureItem[]): InventoryLine[] {
  const lines = new Map<string, InventoryLine>();
  for (const piece of pieces) {
    const [name, hand, { seats }] = [pieceName(piece), handOf(piece), symbolOf(piece)];
    const key = [piece.catalogKey, piece.width, piece.depth, piece.height, seats, hand, name].join('|');
    const line = lines.get(key) ?? { key, name, hand, piece, ids: [], seats: 0 };
    line.ids.push(piece.id);
    line.seats += seats;
    lines.set(key, line);
  }
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  return [...lines.values()].sort(
    (a, b) => compare(a.name, b.name) || a.piece.width - b.piece.width || a.piece.depth - b.piece.depth,
  );
}
