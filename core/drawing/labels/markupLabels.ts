/** Where the words of notes and measurements go, once the rooms have theirs. */
import RBush from 'rbush';

import { readableAngle, stacked, textWidthPx, type Lettering } from '@/core/drawing/text';
import type { LabelStyle } from '@/core/drawing/view';
import { boxesTouch, boxHasPoint, boxOf, growBox, pathTouchesBox } from '@/core/geometry/box';
import { line, pointAlong } from '@/core/geometry/curve';
import { sub } from '@/core/geometry/vector';
import { isTraced, NOT_TO_SCALE } from '@/core/plan/tracing';
import { wallBody, wallsNear } from '@/core/plan/walls/bodies';
import { planLength } from '@/core/units/format';
import type { Box } from '@/types/geometry';
import type { Floor, Measurement, Note } from '@/types/plan';

import { measuredLength, measurementsNear, notesNear } from './markupLayout';
import { freeCard, leaderTo, NOTE_REACH_PX, NOTE_WIDTH_PX, ownCard } from './noteCard';

const TYPE_PX = 12;
/** Where a length is tried along its line, and beside it in heights of its text. */
const SHARES = [0.5, 0.35, 0.65, 0.2, 0.8, 0.1, 0.9];
const ROWS = [0, 1, -1, 2, -2];
const END_ROOM_PX = 6;
/** Among more notes than this, a screen has no time to look for a free place for each. */
const MOST_MOVED_NOTES = 40;

/** An object has no entry where it has no free place for its words. */
export type MarkupLabels = Map<Note | Measurement, Lettering>;

function measurementLabel(
  floor: Floor,
  measurement: Measurement,
  style: LabelStyle,
  isFree: (box: Box) => boolean,
): Lettering | null {
  const { mmPerPx, units, isPrint } = style;
  const { a, b, id } = measurement;
  const length = measuredLength(measurement);
  const text = isTraced(floor, id) ? NOT_TO_SCALE : planLength(length, units);
  const block = { lines: [{ text, bold: true }], sizePx: TYPE_PX, widthPx: textWidthPx(text, TYPE_PX) + 8 };
  const at = (share: number, row: number): Lettering =>
    stacked(
      block,
      pointAlong(line(a, b), share * length, row * 1.3 * TYPE_PX * mmPerPx),
      readableAngle(sub(b, a)),
      mmPerPx,
    );
  const onLine = SHARES.filter(
    (share) => Math.min(share, 1 - share) * length > (block.widthPx / 2 + END_ROOM_PX) * mmPerPx,
  );
  for (const row of ROWS) {
    for (const share of row ? SHARES : onLine) {
      const lettering = at(share, row);
      if (isFree(lettering.box)) return lettering;
    }
  }
  return isPrint ? at(0.5, 0) : null;
}

/** How far outside a window a note or measurement can lie and still write in it. */
export const markupReach = ({ mmPerPx }: Pick<LabelStyle, 'mmPerPx'>): number =>
  (NOTE_WIDTH_PX + NOTE_REACH_PX.screen) * mmPerPx;

/** The words of the notes and measurements that reach a window, clear of each other and of what `written` finds. */
export function markupLabels(
  floor: Floor,
  style: LabelStyle,
  window: Box,
  written: (box: Box) => readonly Lettering[],
): MarkupLabels {
  const { mmPerPx, isPrint, marks = [] } = style;
  const near = growBox(window, markupReach(style));
  const labels: MarkupLabels = new Map();
  const taken = new RBush<Box>().load([...marks]);
  const isFree = (box: Box): boolean =>
    !taken.collides(box) && !written(box).some((other) => boxesTouch(box, other.box));
  const place = (object: Note | Measurement, lettering: Lettering | null): void => {
    if (!lettering) return;
    labels.set(object, lettering);
    taken.insert(lettering.box);
  };

  for (const measurement of measurementsNear(floor.measurements, near)) {
    place(measurement, measurementLabel(floor, measurement, style, isFree));
  }
  const isClear = (box: Box): boolean =>
    !wallsNear(floor.walls, box).some((wall) => pathTouchesBox([...wallBody(wall), wallBody(wall)[0]], box)) &&
    isFree(box);
  const notes = notesNear(floor.notes, near).filter(({ kind }) => kind === 'text');
  const reachPx = isPrint ? NOTE_REACH_PX.print : notes.length > MOST_MOVED_NOTES ? 0 : NOTE_REACH_PX.screen;
  for (const note of notes) {
    const isLedTo = (box: Box): boolean => {
      const leader = leaderTo(note, box);
      return !written(boxOf(leader)).some(
        (other) => !boxHasPoint(other.box, leader[0]) && pathTouchesBox(leader, other.box),
      );
    };
    place(
      note,
      freeCard(note, mmPerPx, reachPx, (box) => isClear(box) && isLedTo(box)) ??
        (isPrint ? (freeCard(note, mmPerPx, reachPx, isClear) ?? ownCard(note, mmPerPx)) : null),
    );
  }
  return labels;
}
