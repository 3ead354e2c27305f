/** Keeps a selection's tags, and the handles that float beside it, on the canvas and clear of its buttons, each other and their own piece. */
import { pieceBox, pieceSolids } from '@/core/furniture/footprint';
import { boxCorners, boxesTouch, boxHolds, growBox, overlapOf } from '@/core/geometry/box';
import { anyOverlap, convexBox, type Convex } from '@/core/geometry/convex';
import { lowest } from '@/core/geometry/spatial';
import { add, ORIGIN } from '@/core/geometry/vector';
import { rivalsIn, selectedIn } from '@/core/tools/furniture/picking';
import { markBox } from '@/core/tools/marks';
import type { Grip, ToolContext } from '@/core/tools/types';
import type { Box, Point } from '@/types/geometry';

const SPACE_PX = 2;
/** Any further, and it would no longer seem to belong to its object: that has been panned out of sight. */
const FURTHEST_PX = 110;
/** How far it steps aside for other pieces, and for how many. */
const SIDESTEP_PX = 44;
const MOST_RIVALS = 6;

type Placed = Grip['mark'];

/** A handle on a corner or an edge means that very point. */
const isPinned = (mark: Placed): boolean => mark.kind === 'handle' && mark.shape !== 'turn' && mark.shape !== 'arrow';

/** The shortest move into a free place: along each axis it stays, or stops beside an edge of the view or of a taken box. */
function wayOut(box: Box, view: Box, taken: readonly Box[], own: readonly Convex[], mmPerPx: number): Point | null {
  const isFree = ({ x, y }: Point): boolean => {
    const moved = { minX: box.minX + x, minY: box.minY + y, maxX: box.maxX + x, maxY: box.maxY + y };
    return (
      boxHolds(view, moved) && !taken.some((other) => boxesTouch(moved, other)) && !anyOverlap([boxCorners(moved)], own)
    );
  };
  if (isFree(ORIGIN)) return ORIGIN;
  const spaced = growBox(box, SPACE_PX * mmPerPx);
  const stops = (min: keyof Box, max: keyof Box): number[] => [
    0,
    view[min] - spaced[min],
    view[max] - spaced[max],
    ...[...taken, ...own.map(convexBox)].flatMap((other) => [other[min] - spaced[max], other[max] - spaced[min]]),
  ];
  const moves = stops('minX', 'maxX').flatMap((x) => stops('minY', 'maxY').map((y) => ({ x, y })));
  return lowest(moves.filter(isFree), ({ x, y }) => Math.hypot(x, y), FURTHEST_PX * mmPerPx);
}

export function keptInSight(grips: Grip[], { sight, mmPerPx, floor, selection }: ToolContext): Grip[] {
  if (!sight) return grips;
  const taken = [sight.covered, ...grips.flatMap(({ mark }) => (isPinned(mark) ? markBox(mark, mmPerPx) : []))];
  // A group has no tags, and its pieces would only slow the search.
  const selected = selectedIn(floor, selection);
  const own = selected.length === 1 ? pieceSolids(selected[0]) : [];
  return grips.map((grip) => {
    if (isPinned(grip.mark)) return grip;
    const box = markBox(grip.mark, mmPerPx);
    // On another piece it would lose its touches to that piece.
    const beside = growBox(box, SIDESTEP_PX * mmPerPx);
    const rivals = rivalsIn(floor, selected, beside).slice(0, MOST_RIVALS);
    const aside = rivals.length
      ? wayOut(
          box,
          overlapOf(sight.view, beside),
          taken,
          [...own, ...rivals.map((rival) => boxCorners(pieceBox(rival)))],
          mmPerPx,
        )
      : null;
    const by = aside ?? wayOut(box, sight.view, taken, own, mmPerPx) ?? wayOut(box, sight.view, taken, [], mmPerPx);
    const mark = by ? { ...grip.mark, at: add(grip.mark.at, by) } : grip.mark;
    taken.push(markBox(mark, mmPerPx));
    return { ...grip, mark };
  });
}
