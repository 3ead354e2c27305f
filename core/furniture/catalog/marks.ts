/** Marks are the packs' symbols. They are signs on the plan, which take no room and run into nothing. */
import { DEFINITIONS } from '@/data/catalog';
import type { Floor, FurnitureItem, PieceShape } from '@/types/plan';

export function isMark({ catalogKey }: PieceShape): boolean {
  const mount = DEFINITIONS.get(catalogKey)?.mount;
  return mount === 'mark' || mount === 'wallMark';
}

const takesNumber = ({ catalogKey, label }: FurnitureItem): boolean =>
  DEFINITIONS.get(catalogKey)?.recipe.family === 'evidenceMarker' && /^\d{0,3}$/.test(label);

/** New evidence markers carry on from the floor's highest number, unless they have a label of another kind. */
export function numbered(floor: Floor, added: readonly FurnitureItem[]): readonly FurnitureItem[] {
  if (!added.some(takesNumber)) return added;
  let last = floor.furniture.filter(takesNumber).reduce((most, { label }) => Math.max(most, Number(label)), 0);
  return added.map((piece) => (takesNumber(piece) ? { ...piece, label: String(++last) } : piece));
}
