/** Which piece a finger means, where pieces lie on each other or beside the selected one. */
import { groupOf } from '@/core/furniture/companions';
import { carrierOf, isFlat, standingOf } from '@/core/furniture/fit/elevation';
import { levelOf } from '@/core/furniture/fit/obstacles';
import { distanceToPiece, piecesNear } from '@/core/furniture/footprint';
import { boxAround, boxCentre } from '@/core/geometry/box';
import { memoByPair } from '@/core/geometry/memo';
import { lowest } from '@/core/geometry/spatial';
import { distance } from '@/core/geometry/vector';
import { pickById } from '@/core/plan/changes';
import { TOUCH_PX } from '@/core/tools/snap';
import type { Hit, ToolContext } from '@/core/tools/types';
import type { Selection } from '@/types/editor';
import type { Box, Point } from '@/types/geometry';
import type { Floor, FurnitureItem } from '@/types/plan';

const pickOnce = memoByPair((furniture: readonly FurnitureItem[], ids: readonly string[]) => pickById(furniture, ids));

export const selectedIn = (floor: Floor, selection: Selection | null): FurnitureItem[] =>
  selection?.kind === 'furniture' ? pickOnce(floor.furniture, selection.ids) : [];

export const selectionOf = (pieces: readonly FurnitureItem[]): Selection => ({
  kind: 'furniture',
  ids: pieces.map(({ id }) => id),
});

/** The topmost first. */
const piecesUnder = (floor: Floor, at: Point): FurnitureItem[] =>
  piecesNear(floor.furniture, boxAround(at, 0))
    .filter((piece) => distanceToPiece(piece, at) === 0)
    .reverse();

/** The nearest piece, with its group. One that a further tap has singled out comes before whatever lies on it. */
export function pieceHit(at: Point, { floor, mmPerPx, selection }: ToolContext): Hit | null {
  if (selection?.near && selectedIn(floor, selection).some((piece) => distanceToPiece(piece, at) === 0))
    return { selection, distance: 0 };
  const reach = TOUCH_PX * mmPerPx;
  const topFirst = piecesNear(floor.furniture, boxAround(at, reach)).reverse();
  // A near miss of something small means it, not the rug beneath.
  const piece = lowest(topFirst, (each) => distanceToPiece(each, at) + (isFlat(each) ? reach / 3 : 0), reach);
  if (!piece) return null;
  const others = groupOf(floor, piece).filter((member) => member !== piece);
  return { selection: selectionOf([piece, ...others]), distance: distanceToPiece(piece, at) };
}

/** What a tap on the selection goes on to: one piece of its group, then each piece beneath, then the top again. */
export function nextBeneath(at: Point, { floor, selection }: ToolContext): Selection | null {
  const selected = selectedIn(floor, selection);
  const under = piecesUnder(floor, at);
  const steps = under.flatMap((piece, i) => {
    const group = groupOf(floor, piece);
    const isNewGroup = group.length > 1 && !under.slice(0, i).some((above) => group.includes(above));
    return isNewGroup ? [group, [piece]] : [[piece]];
  });
  const index = steps.findIndex(
    (step) => step.length === selected.length && step.every((each) => selected.includes(each)),
  );
  if (index < 0 || steps.length < 2) return null;
  return index + 1 < steps.length ? { ...selectionOf(steps[index + 1]), near: at } : selectionOf(steps[0]);
}

/** Rugs, canopies and what the selected piece stands on lie all round it, so a finger there means its tags and handles. */
function isBackdrop(floor: Floor, other: FurnitureItem, selected: readonly FurnitureItem[]): boolean {
  const isCanopy = levelOf(other) === 'ceiling' && standingOf(other).mount === 'floor';
  return isFlat(other) || isCanopy || carrierOf(floor, selected[0]) === other;
}

/** Whether a point lies on a piece other than these. A touch there belongs to that piece. */
export function isOnAnother(floor: Floor, selected: readonly FurnitureItem[], at: Point): boolean {
  const top = selected.length
    ? piecesUnder(floor, at).find((each) => selected.includes(each) || !isBackdrop(floor, each, selected))
    : undefined;
  return top !== undefined && !selected.includes(top);
}

/** The pieces in a box that would take a touch from the selection's tags and handles, the nearest to its middle first. */
export const rivalsIn = (floor: Floor, selected: readonly FurnitureItem[], box: Box): FurnitureItem[] =>
  (selected.length ? piecesNear(floor.furniture, box) : [])
    .filter((other) => !selected.includes(other) && !isBackdrop(floor, other, selected))
    .sort((a, b) => distance(a, boxCentre(box)) - distance(b, boxCentre(box)));
