/** How high above the floor a piece is, and what holds it there. */
import { pieceOutline, piecesNear } from '@/core/furniture/footprint';
import { boxAround } from '@/core/geometry/box';
import { memoByPair } from '@/core/geometry/memo';
import { encloses } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { clamp } from '@/core/geometry/vector';
import { ceilingOf } from '@/core/plan/heights';
import { DEFINITIONS } from '@/data/catalog';
import { ON_THE_FLOOR } from '@/data/catalog/standing';
import type { Standing } from '@/types/catalog';
import type { Floor, FurnitureItem, PieceShape } from '@/types/plan';

export const standingOf = ({ catalogKey }: PieceShape): Standing => DEFINITIONS.get(catalogKey) ?? ON_THE_FLOOR;

/** Rugs and dance floors, which anything may stand on and which are laid over each other on purpose. */
export function isFlat(shape: PieceShape): boolean {
  const { top } = standingOf(shape);
  return top === 'covering' || top === 'keptClear';
}

/** Lamps, kettles and hobs. */
export function needsTop(shape: PieceShape): boolean {
  const { mount } = standingOf(shape);
  return mount === 'top' || mount === 'worktop';
}

export function canCarry(carrier: PieceShape, load: PieceShape): boolean {
  const { top } = standingOf(carrier);
  if (needsTop(load)) return !needsTop(carrier) && (top === 'table' || top === 'worktop' || top === 'platform');
  const own = standingOf(load);
  return top === 'platform' && own.mount === 'floor' && !own.builtIn && own.top !== 'platform';
}

/** What a piece rests on: the highest thing under its middle that can carry it. A desk comes before the shelf above it. */
export const carrierOf = memoByPair((floor: Floor, piece: FurnitureItem): FurnitureItem | null => {
  if (piece.elevation !== undefined) return null;
  const beneath = piecesNear(floor.furniture, boxAround(piece, 0)).filter(
    (other) => other.id !== piece.id && canCarry(other, piece) && encloses(pieceOutline(other), piece),
  );
  return lowest(beneath, (other) => (standingOf(other).mount === 'floor' ? -1 : 1) * topOf(floor, other));
});

/** Untyped, a piece on a wall comes down as far as a low ceiling makes it. */
export function undersideOf(floor: Floor, piece: FurnitureItem): number {
  if (piece.elevation !== undefined) return piece.elevation;
  const { mount, hangsAt } = standingOf(piece);
  if (mount === 'wall' || mount === 'ceiling')
    return clamp(ceilingOf(floor) - piece.height, 0, mount === 'wall' ? hangsAt : Infinity);
  const carrier = carrierOf(floor, piece);
  return carrier ? topOf(floor, carrier) : 0;
}

export const topOf = (floor: Floor, piece: FurnitureItem): number => undersideOf(floor, piece) + piece.height;
