/** How notes answer to selecting. */
import { layOutLabels } from '@/core/drawing/labels/layout';
import { markupReach } from '@/core/drawing/labels/markupLabels';
import { noteBox, notesNear } from '@/core/drawing/labels/markupLayout';
import { boxAround, boxCorners, boxHasPoint, growBox, joinAll } from '@/core/geometry/box';
import { distanceTo, line } from '@/core/geometry/curve';
import { add, sub } from '@/core/geometry/vector';
import { pickById, removeById } from '@/core/plan/changes';
import { changeNotes } from '@/core/plan/edits/markup';
import { labelStyleOf } from '@/core/tools/marks';
import type { Selectable, ToolContext } from '@/core/tools/types';
import type { Box, Point } from '@/types/geometry';
import type { Note } from '@/types/plan';

import { hitOnInk } from './ink';

const OUTLINE_GAP_PX = 4;

/** The box that each note near a place is drawn in: a card may have moved off its point, or be only a dot. */
function drawnBoxes(context: ToolContext, window: Box): (note: Note) => Box {
  const { markup } = layOutLabels(context.floor, { ...labelStyleOf(context), window });
  return (note) => markup.get(note)?.box ?? noteBox(note);
}

export function distanceFrom(note: Note, at: Point, box: Box): number {
  if (note.kind === 'text' && boxHasPoint(box, at)) return 0;
  const corners = boxCorners(box);
  const path = note.kind === 'text' ? [...corners, corners[0]] : note.points;
  return path.reduce((least, point, i) => Math.min(least, distanceTo(line(path[i - 1] ?? point, point), at)), Infinity);
}

const nudge: Selectable['nudge'] = ({ ids }, by, floor) =>
  changeNotes(floor, ids, ({ points }) => ({ points: points.map((point) => add(point, by)) }));

export const noteSelectable: Selectable = {
  hit(at, context) {
    const { floor, mmPerPx } = context;
    const near = notesNear(floor.notes, boxAround(at, markupReach(context)));
    const boxOfNote = near.length ? drawnBoxes(context, boxAround(at, 0)) : noteBox;
    return hitOnInk('note', near, (note) => distanceFrom(note, at, boxOfNote(note)), mmPerPx);
  },
  marks: ({ ids }, context) =>
    pickById(context.floor.notes, ids).map((note) => ({
      kind: 'line',
      points: boxCorners(growBox(drawnBoxes(context, noteBox(note))(note), OUTLINE_GAP_PX * context.mmPerPx)),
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
