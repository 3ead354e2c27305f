/** Puts new and changed pieces on a floor. */
import { DEFAULT_HUE } from '@/config/plan.config';
import { levelOf, type PieceLevel } from '@/core/furniture/fit/obstacles';
import { newId } from '@/core/plan/ids';
import { isRefusal, type Refusal } from '@/core/plan/refusal';
import type { Floor, FurnitureItem, PieceShape } from '@/types/plan';

import { shapeOf } from './sizing';

/** What the catalog hands over. A catalog piece has no label; one of My furniture has its name. */
export interface PieceTemplate extends PieceShape {
  label: string;
}

const STACK: readonly PieceLevel[] = ['under', 'floor', 'surface', 'wall', 'ceiling', 'wallMark', 'mark'];

export function newPiece(floor: Floor, template: PieceTemplate): FurnitureItem {
  return {
    ...shapeOf(template),
    label: template.label,
    id: newId(),
    floorId: floor.id,
    x: 0,
    y: 0,
    rotation: 0,
    hue: DEFAULT_HUE,
  };
}

/** Each piece goes on top of its own level: a rug beneath the rest, a table beneath the lamps. */
export function withPiecesAdded(floor: Floor, pieces: readonly FurnitureItem[]): Floor {
  let { furniture } = floor;
  STACK.forEach((level, rank) => {
    const added = pieces.filter((piece) => levelOf(piece) === level);
    if (!added.length) return;
    const isAbove = (index: number): boolean => STACK.indexOf(levelOf(furniture[index])) > rank;
    let at = rank ? furniture.length : 0;
    if (rank) while (at > 0 && isAbove(at - 1)) at--;
    else while (at < furniture.length && !isAbove(at)) at++;
    furniture = furniture.slice(0, at).concat(added, furniture.slice(at));
  });
  return { ...floor, furniture };
}

/** Swaps in the new versions of pieces that are on the floor. */
export function withPieces(floor: Floor, pieces: readonly FurnitureItem[]): Floor {
  const byId = new Map(pieces.map((piece) => [piece.id, piece]));
  return { ...floor, furniture: floor.furniture.map((piece) => byId.get(piece.id) ?? piece) };
}

export const withPiece = (floor: Floor, piece: FurnitureItem | Refusal): Floor | Refusal =>
  isRefusal(piece) ? piece : withPieces(floor, [piece]);
