/** The Note tool: a tap writes text, and a drag draws freehand. */
import { NOTE_HUE } from '@/config/plan.config';
import { simplified } from '@/core/geometry/clip';
import { newId } from '@/core/plan/ids';
import type { Tool } from '@/core/tools/types';
import type { Floor, Note } from '@/types/plan';

import { noteSelectable } from './noteSelectable';

export const MAX_NOTE_TEXT = 500;
const STROKE_TOLERANCE_PX = 0.5;

const withNote = (floor: Floor, note: Omit<Note, 'floorId' | 'hue'>): Floor => ({
  ...floor,
  notes: [...floor.notes, { ...note, floorId: floor.id, hue: NOTE_HUE }],
});

export const noteTool: Tool = {
  tap(at, context) {
    const hit = noteSelectable.hit(at, context);
    if (hit?.distance === 0) return { selection: hit.selection };
    return {
      selection: null,
      prompt: {
        wording: { title: 'Add a note', label: 'Text', confirmLabel: 'Add', maxLength: MAX_NOTE_TEXT },
        answered: (text) => ({ floor: withNote(context.floor, { id: newId(), kind: 'text', points: [at], text }) }),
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
