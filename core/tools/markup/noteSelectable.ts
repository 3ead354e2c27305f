/** How notes answer to selecting. */
import { NOTE_WIDTH_PX, noteBox, noteLettering, notesNear } from '@/core/drawing/markupLayout';
import { boxAround, boxCorners, boxHasPoint, growBox, joinAll } from '@/core/geometry/box';
import { distanceTo, line } from '@/core/geometry/curve';
import { add, sub } from '@/core/geometry/vector';
import { pickById, removeById } from '@/core/plan/changes';
import { changeNotes } from '@/core/plan/edits/markup';
import type { Selectable } from '@/core/tools/types';
import type { Box, Point } from '@/types/geometry';
import type { Note } from '@/types/plan';

import { hitOnInk } from './ink';

const OUTLINE_GAP_PX = 4;

const drawnBox = (note: Note, mmPerPx: number): Box =>
  note.kind === 'text' ? noteLettering(note, mmPerPx).box : noteBox(note);

function distanceFrom(note: Note, at: Point, mmPerPx: number): number {
  if (note.kind === 'text' && boxHasPoint(drawnBox(note, mmPerPx), at)) return 0;
  const corners = boxCorners(drawnBox(note, mmPerPx));
  const path = note.kind === 'text' ? [...corners, corners[0]] : note.points;
  return path.reduce((least, point, i) => Math.min(least, distanceTo(line(path[i - 1] ?? point, point), at)), Infinity);
}

const nudge: Selectable['nudge'] = ({ ids }, by, floor) =>
  changeNotes(floor, ids, ({ points }) => ({ points: points.map((point) => add(point, by)) }));

export const noteSelectable: Selectable = {
  hit(at, { floor, mmPerPx }) {
    const near = notesNear(floor.notes, boxAround(at, 2 * NOTE_WIDTH_PX * mmPerPx));
    return hitOnInk('note', near, (note) => distanceFrom(note, at, mmPerPx), mmPerPx);
  },
  marks: ({ ids }, { floor, mmPerPx }) =>
    pickById(floor.notes, ids).map((note) => ({
      kind: 'line',
      points: boxCorners(growBox(drawnBox(note, mmPerPx), OUTLINE_GAP_PX * mmPerPx)),
      tone: 'accent',
      closed: true,
      dashed: true,
    })),
  grips: () => [],
  drag:
    (selection, from, { floor }) =>
    (to) => ({ floor: nudge(selection, sub(to, from), floor) }),
  nudge,
  remove: ({ ids }, floor) => ({ ...floor, notes: removeById(floor.notes, ids) }),
  bounds: ({ ids }, floor) => joinAll(pickById(floor.notes, ids).map(noteBox)),
};
