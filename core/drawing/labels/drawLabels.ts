/** Titles and dimension lines. */
import type { Annotation, Dimension } from '@/core/drawing/annotations';
import { polygon, polyline, type Painter } from '@/core/drawing/displayList';
import { LAYER, type PlanView } from '@/core/drawing/view';
import { curveLength, flatten, pointAlong } from '@/core/geometry/curve';
import { memoByIdentity } from '@/core/geometry/memo';
import { gapsLess } from '@/core/plan/edits/openings/fitOpenings';

const ARROW_PX = { long: 6, half: 2.1 } as const;

const dimensionPath = memoByIdentity(({ side, inset, gaps, mmPerPx }: Dimension): string => {
  const [length, long, half] = [curveLength(side), ARROW_PX.long * mmPerPx, ARROW_PX.half * mmPerPx];
  const arrow = (tip: number, back: number): string =>
    polyline([
      pointAlong(side, back, half - inset),
      pointAlong(side, tip, -inset),
      pointAlong(side, back, -half - inset),
    ]);
  return gapsLess([[0, length]], gaps)
    .filter(([from, to]) => to - from > long)
    .map(
      ([from, to]) =>
        polyline(flatten(side, from, to, -inset)) +
        (from ? '' : arrow(0, long)) +
        (to < length ? '' : arrow(to, to - long)),
    )
    .join('');
});

export function drawAnnotations(painter: Painter, annotations: Annotation[], { palette }: PlanView): void {
  for (const { labels, frame, isCrowded, dimension } of annotations) {
    for (const { text, at, angle, sizePx, bold, tone } of labels) {
      painter.write({ text, at, angle, sizePx, bold, color: tone === 'faint' ? palette.faintText : palette.text });
    }
    if (isCrowded) painter.paint(LAYER.plates, palette.plateInk, polygon(frame));
    if (dimension) painter.paint(LAYER.dimensions, palette.dimensionInk, dimensionPath(dimension));
  }
}
