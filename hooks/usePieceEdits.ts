/** Edits to the selected pieces. */
import { withPiecesMoved } from '@/core/furniture/edits/putPieces';
import { pickById } from '@/core/plan/changes';
import { isRefusal, type Refusal } from '@/core/plan/refusal';
import type { Floor, FurnitureItem } from '@/types/plan';

import { useEdit } from './useEdit';

type Change = (pieces: FurnitureItem[], floor: Floor) => FurnitureItem[] | FurnitureItem | Refusal;

/** Returns the message of a refusal, which is also toasted unless `quiet`. */
export type ChangePieces = (change: Change, options?: { quiet?: boolean; mergeKey?: string }) => string | null;

export function usePieceEdits(ids: readonly string[]): ChangePieces {
  const { edit } = useEdit();
  return (change, options) =>
    edit((floor) => {
      const pieces = pickById(floor.furniture, ids);
      // A field that is left because its piece was deleted still commits.
      if (!pieces.length) return floor;
      const changed = change(pieces, floor);
      return isRefusal(changed) ? changed : withPiecesMoved(floor, [changed].flat());
    }, options);
}
