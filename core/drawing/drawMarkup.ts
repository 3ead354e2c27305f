/** Notes and measurements, over the rest of the plan. */
import { boxAround, boxCorners, boxHasPoint, growBox } from '@/core/geometry/box';
import { advance, directionOf, leftOf } from '@/core/geometry/vector';
import type { Floor, Measurement } from '@/types/plan';

import { polygon, polyline, type Painter } from './displayList';
import { markupReach, type MarkupLabels } from './labels/markupLabels';
import { measurementsNear, notesNear } from './labels/markupLayout';
import { leaderTo } from './labels/noteCard';
import type { Lettering } from './text';
import { included, LAYER, type PlanView } from './view';

const END_BAR_PX = 5;
const DOT_PX = 2.5;

function measurementPath({ a, b }: Measurement, mmPerPx: number): string {
  const across = leftOf(directionOf(a, b));
  const bars = [a, b].map((end) => polyline([-1, 1].map((side) => advance(end, across, side * END_BAR_PX * mmPerPx))));
  return polyline([a, b]) + bars.join('');
}

/** A note whose card had to leave its point has a dot there, and a leader to it. With no room at all it is only the dot. */
export function drawMarkup(painter: Painter, floor: Floor, view: PlanView, words: MarkupLabels): void {
  const { palette, mmPerPx } = view;
  const window = growBox(view.window, markupReach(view));
  const write = ({ labels }: Lettering, color: string): void =>
    painter.write(...labels.map((label) => ({ ...label, color })));

  for (const note of included(notesNear(floor.notes, window), view)) {
    const { pen, card, leader } = palette.noteInks(note.hue);
    if (note.kind === 'freehand') {
      painter.paint(LAYER.markup, pen, polyline(note.points));
      continue;
    }
    const [at] = note.points;
    const lettering = words.get(note);
    if (!lettering || !boxHasPoint(lettering.box, at)) {
      painter.paint(LAYER.markup, leader, polygon(boxCorners(boxAround(at, DOT_PX * mmPerPx))));
    }
    if (!lettering) continue;
    painter.paint(LAYER.markup, leader, polyline(leaderTo(note, lettering.box)));
    painter.paint(LAYER.plates + 1, card, polygon(lettering.frame));
    write(lettering, pen.stroke);
  }
  for (const measurement of included(measurementsNear(floor.measurements, window), view)) {
    painter.paint(LAYER.markup, palette.measureInk, measurementPath(measurement, mmPerPx));
    const lettering = words.get(measurement);
    if (!lettering) continue;
    painter.paint(LAYER.plates, palette.plateInk, polygon(lettering.frame));
    write(lettering, palette.measureInk.stroke);
  }
}
