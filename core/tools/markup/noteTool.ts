/** The Note tool: a drag draws freehand, and a tap writes text or, beside handwriting, makes a dot. */
import { NOTE_HUE } from '@/config/plan.config';
import { noteBox, notesNear } from '@/core/drawing/labels/markupLayout';
import { boxAround, boxCorners } from '@/core/geometry/box';
import { simplified } from '@/core/geometry/clip';
import { newId } from '@/core/plan/ids';
import type { Tool } from '@/core/tools/types';
import type { Floor, Note } from '@/types/plan';

import { distanceFrom, noteSelectable } from './noteSelectable';

export const MAX_NOTE_TEXT = 500;
const DOT_REACH_PX = 36;
const DOT_RADIUS_PX = 0.9;
const STROKE_TOLERANCE_PX = 0.5;

const withNote = (floor: Floor, note: Omit<Note, 'floorId' | 'hue'>): Floor => ({
  ...floor,
  notes: [...floor.notes, { ...note, floorId: floor.id, hue: NOTE_HUE }],
});

export const noteTool: Tool = {
  tap(at, context) {
    const hit = noteSelectable.hit(at, context);
    if (hit?.distance === 0) return { selection: hit.selection };
    const { floor, mmPerPx } = context;
    const strokes = notesNear(floor.notes, boxAround(at, DOT_REACH_PX * mmPerPx)).filter(
      ({ kind }) => kind === 'freehand',
    );
    if (strokes.some((stroke) => distanceFrom(stroke, at, noteBox(stroke)) <= DOT_REACH_PX * mmPerPx)) {
      const corners = boxCorners(boxAround(at, Math.max(1, DOT_RADIUS_PX * mmPerPx)));
      const points = [...corners, corners[0]];
      return { floor: withNote(floor, { id: newId(), kind: 'freehand', points, text: '' }), selection: null };
    }
    return {
      selection: null,
      prompt: {
        wording: { title: 'Add a note', label: 'Text', confirmLabel: 'Add', maxLength: MAX_NOTE_TEXT },
        answered: (text) => ({ floor: withNote(floor, { id: newId(), kind: 'text', points: [at], text }) }),
      },
    };
  },

  drag(_from, { floor, mmPerPx }) {
    const id = newId();
    return (_to, trail) => {
      const points = simplified(trail, STROKE_TOLERANCE_PX * mmPerPx);
      return { floor: withNote(floor, { id, kind: 'freehand', points, text: '' }), selection: null };
    };
  },
};
