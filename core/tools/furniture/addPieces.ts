/** The one way in for new pieces: from the catalog, My furniture, Duplicate and Repeat. */
import { ADD_ONS } from '@/config/addOns.config';
import { missingPack } from '@/core/furniture/catalog/entries';
import { numbered } from '@/core/furniture/catalog/marks';
import { withFollowers } from '@/core/furniture/companions';
import { cellsFilling } from '@/core/furniture/edits/fillRoom';
import { placedInView } from '@/core/furniture/edits/placing';
import { newPiece, withPieces, withPiecesAdded, type PieceTemplate } from '@/core/furniture/edits/putPieces';
import {
  duplicated,
  repeated,
  setOutIn,
  stepsOf,
  type RepeatGrid,
  type Repeats,
  type RowGaps,
} from '@/core/furniture/edits/repeat';
import { restingPlace } from '@/core/furniture/edits/snapping';
import { roundPoint } from '@/core/geometry/vector';
import { pickById } from '@/core/plan/changes';
import { isRefusal, refuse, type Refusal } from '@/core/plan/refusal';
import type { Drag, Outcome, ToolContext } from '@/core/tools/types';
import type { Box } from '@/types/geometry';
import type { FurnitureItem } from '@/types/plan';

import { pullOf, restMarks } from './drags';
import { selectionOf } from './picking';

export function packRefusal(pieces: readonly FurnitureItem[], packs: ToolContext['packs']): Refusal | null {
  const [unbought] = pieces.flatMap((piece) => missingPack(piece, packs) ?? []);
  return unbought ? refuse(`Buy ${ADD_ONS[unbought].name} in the Store to add its symbols`) : null;
}

/** Adds the pieces and selects them, along with `alongside`. */
function piecesAdded(
  { floor, packs }: ToolContext,
  pieces: FurnitureItem[],
  alongside: readonly FurnitureItem[] = [],
): Outcome {
  const unbought = packRefusal(pieces, packs);
  if (unbought) return { floor: unbought };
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

const blockOf = ({ floor }: ToolContext, ids: readonly string[]): FurnitureItem[] =>
  withFollowers(floor, pickById(floor.furniture, ids));

/** The copies of what was selected are selected in turn; those of its followers follow them. */
export function duplicatePieces(context: ToolContext, ids: readonly string[]): Outcome {
  const [block, chosen] = [blockOf(context, ids), new Set(ids)];
  const copies = duplicated(context.floor, block);
  const outcome = piecesAdded(context, copies);
  return outcome.selection
    ? { ...outcome, selection: selectionOf(copies.filter((_, i) => chosen.has(block[i].id))) }
    : outcome;
}

function repeatsAdded(context: ToolContext, repeats: Repeats | Refusal): Outcome {
  if (isRefusal(repeats)) return { floor: repeats };
  const { originals, copies } = repeats;
  return piecesAdded({ ...context, floor: withPieces(context.floor, originals) }, copies, originals);
}

export const repeatPieces = (context: ToolContext, ids: readonly string[], grid: RepeatGrid): Outcome =>
  repeatsAdded(context, repeated(context.floor, blockOf(context, ids), grid));

export function fillRoom(context: ToolContext, ids: readonly string[], gaps: RowGaps): Outcome {
  const block = blockOf(context, ids);
  const cells = cellsFilling(context.floor, block, gaps);
  return repeatsAdded(context, isRefusal(cells) ? cells : setOutIn(block, stepsOf(block, gaps), cells));
}
