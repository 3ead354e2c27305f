/** Several floors at one scale, each where it lies over the others. */
import { boxHeight, boxWidth, growBox, joinAll } from '@/core/geometry/box';
import type { Box } from '@/types/geometry';

import { drawAt, paddingOf, type DrawnFloor } from './floorLayout';
import type { Edition, Subject } from './subject';

const FITTING_TRIES = 12;
/** Floors that would need this much more paper to line up were not drawn over each other. */
const MOST_SPREAD = 1.35;

/** The scale at which `content` just fills `frame`. */
const fillingRatio = (content: Box, frame: Box): number =>
  Math.max(boxWidth(content) / boxWidth(frame), boxHeight(content) / boxHeight(frame));

/** A multiple of five, so that the scale on the page is exact and easy to work with. */
const roundRatio = (ratio: number): number => Math.max(1, Math.ceil(ratio / 5)) * 5;

function isStacked(subjects: readonly Subject[]): boolean {
  const boxes = subjects.map(({ bounds }) => bounds);
  return [boxWidth, boxHeight].every((side) => side(joinAll(boxes)) <= MOST_SPREAD * Math.max(...boxes.map(side)));
}

/** The scale at which the floors would just fit, found without drawing them. */
export function neededRatio(subjects: readonly Subject[], frame: Box, edition: Edition): number {
  const boxes = subjects.map(({ bounds }) => bounds);
  const inner = growBox(frame, -paddingOf(edition));
  if (Math.min(boxWidth(inner), boxHeight(inner)) <= 0) return Infinity;
  return Math.max(...(isStacked(subjects) ? [joinAll(boxes)] : boxes).map((box) => fillingRatio(box, inner)));
}

/** With one extent, the floors fall on the same part of their pages. */
function linedUp(floors: DrawnFloor[]): DrawnFloor[] {
  const extent = joinAll(floors.map((drawn) => drawn.extent));
  return isStacked(floors) ? floors.map((drawn) => ({ ...drawn, extent })) : floors;
}

export const fitsIn = ({ extent, ratio }: DrawnFloor, frame: Box): boolean =>
  fillingRatio(extent, frame) <= ratio + 1e-9;

/** Labels keep their size on paper, so each step back makes them stand out further from the plan. */
function fitted(subjects: readonly Subject[], frame: Box, edition: Edition, hasKey = true): DrawnFloor[] {
  let needed = neededRatio(subjects, frame, edition);
  for (let tries = 0; ; tries++) {
    const ratio = edition.isPicture ? Math.max(1, needed) : roundRatio(needed);
    const floors = linedUp(subjects.map((subject) => drawAt(subject, ratio, edition, { hasKey })));
    if (floors.every((drawn) => fitsIn(drawn, frame))) return floors;
    // On a very small page, the key grows as fast as the plan shrinks.
    if (tries === FITTING_TRIES) return hasKey ? fitted(subjects, frame, edition, false) : floors;
    needed = Math.max(...floors.map(({ extent }) => fillingRatio(extent, frame))) * (1 + tries / 50);
  }
}

/** At `ratio`, or else as large as all of them fit. A floor without a scale fills the frame by itself. */
export function drawFloors(
  subjects: readonly Subject[],
  frame: Box,
  ratio: number | null,
  edition: Edition,
): DrawnFloor[] {
  const scaled = subjects.filter(({ hasScale }) => hasScale);
  let drawn: DrawnFloor[] = [];
  if (ratio) {
    const apart = scaled.map((subject) => drawAt(subject, ratio, edition));
    drawn = linedUp(apart).every((each) => fitsIn(each, frame)) ? linedUp(apart) : apart;
  } else if (scaled.length) drawn = fitted(scaled, frame, edition);
  return subjects.map((subject) => drawn[scaled.indexOf(subject)] ?? fitted([subject], frame, edition)[0]);
}
