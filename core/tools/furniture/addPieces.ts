/** The one way in for new pieces: from the catalog, My furniture, Duplicate and Repeat. */

import { ADD_ONS } from '@/config/addOns.config';
import { missingPack } from '@/core/furniture/catalog/entries';
import { numbered } from '@/core/furniture/catalog/marks';
import { placedInView } from '@/core/furniture/edits/placing';
import { newPiece, withPieces, withPiecesAdded, type PieceTemplate } from '@/core/furniture/edits/putPieces';
import { duplicated, repeated, type RepeatGrid } from '@/core/furniture/edits/repeat';
import { restingPlace } from '@/core/furniture/edits/snapping';
import { roundPoint } from '@/core/geometry/vector';
import { pickById } from '@/core/plan/changes';
import { isRefusal, refuse } from '@/core/plan/refusal';
import type { Drag, Outcome, ToolContext } from '@/core/tools/types';
import type { Selection } from '@/types/editor';
import type { Box } from '@/types/geometry';
import type { FurnitureItem } from '@/types/plan';

import { pullOf, restMarks } from './drags';

const selectionOf = (pieces: readonly FurnitureItem[]): Selection => ({
  kind: 'furniture',
  ids: pieces.map(({ id }) => id),
});

/** Adds the pieces and selects them, along with `alongside`. */
function piecesAdded(
  { floor, packs }: ToolContext,
  pieces: FurnitureItem[],
  alongside: readonly FurnitureItem[] = [],
): Outcome {
  const [unbought] = pieces.flatMap((piece) => missingPack(piece, packs) ?? []);
  if (unbought) return { floor: refuse(`Buy ${ADD_ONS[unbought].name} in the Store to add its symbols`) };
  return {
    floor: withPiecesAdded(floor, numbered(floor, pieces)),
    tool: 'select',
    selection: selectionOf([...alongside, ...pieces]),
  };
}

/** Into the selected room, or else the one in the middle of the view. */
export function placePiece(context: ToolContext, template: PieceTemplate, view: Box): Outcome {
  const { floor, selection } = context;
  const room = selection?.kind === 'room' ? pickById(floor.rooms, selection.ids)[0] : undefined;
  return piecesAdded(context, [placedInView(floor, newPiece(floor, template), view, room)]);
}

/** A new piece that follows the finger in from the catalog. */
export function carryPiece(context: ToolContext, template: PieceTemplate): Drag {
  const piece = newPiece(context.floor, template);
  return (to) => {
    const rest = restingPlace(context.floor, { ...piece, ...roundPoint(to) }, { reach: pullOf(context) });
    return { ...piecesAdded(context, [rest.piece]), marks: restMarks(rest) };
  };
}

export const duplicatePieces = (context: ToolContext, ids: readonly string[]): Outcome =>
  piecesAdded(context, duplicated(context.floor, pickById(context.floor.furniture, ids)));

export function repeatPieces(context: ToolContext, ids: readonly string[], grid: RepeatGrid): Outcome {
  const pieces = pickById(context.floor.furniture, ids);
  const block = repeated(context.floor, pieces, grid);
  if (isRefusal(block)) return { floor: block };
  return piecesAdded({ ...context, floor: withPieces(context.floor, block.originals) }, block.copies, pieces);
}
