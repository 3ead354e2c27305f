/** Notes and measurements, over the rest of the plan. */
import { growBox } from '@/core/geometry/box';
import { advance, directionOf, leftOf } from '@/core/geometry/vector';
import type { Floor, Measurement } from '@/types/plan';

import { polygon, polyline, type Painter } from './displayList';
import { measurementLettering, measurementsNear, NOTE_WIDTH_PX, noteLettering, notesNear } from './markupLayout';
import type { Lettering } from './text';
import { included, LAYER, type PlanView } from './view';

const END_BAR_PX = 5;

function measurementPath({ a, b }: Measurement, mmPerPx: number): string {
  const across = leftOf(directionOf(a, b));
  const bars = [a, b].map((end) => polyline([-1, 1].map((side) => advance(end, across, side * END_BAR_PX * mmPerPx))));
  return polyline([a, b]) + bars.join('');
}

/** A measurement's length keeps clear of `written`. */
export function drawMarkup(painter: Painter, floor: Floor, view: PlanView, written: readonly Lettering[]): void {
  const { palette, mmPerPx } = view;
  const window = growBox(view.window, NOTE_WIDTH_PX * mmPerPx);
  const taken = written.map(({ box }) => box);
  const write = ({ labels, box }: Lettering, color: string): void => {
    painter.write(...labels.map((label) => ({ ...label, color })));
    taken.push(box);
  };

  for (const note of included(notesNear(floor.notes, window), view)) {
    const { pen, card } = palette.noteInks(note.hue);
    if (note.kind === 'freehand') {
      painter.paint(LAYER.markup, pen, polyline(note.points));
      continue;
    }
    const lettering = noteLettering(note, mmPerPx);
    painter.paint(LAYER.plates + 1, card, polygon(lettering.frame));
    write(lettering, pen.stroke);
  }
  for (const measurement of included(measurementsNear(floor.measurements, window), view)) {
    const lettering = measurementLettering(measurement, taken, view);
    painter.paint(LAYER.markup, palette.measureInk, measurementPath(measurement, mmPerPx));
    painter.paint(LAYER.plates, palette.plateInk, polygon(lettering.frame));
    write(lettering, palette.measureInk.stroke);
  }
}
