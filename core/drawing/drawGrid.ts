/** The canvas grid, which coarsens as the view zooms out. */
import { systemOf } from '@/core/units/scale';
import type { UnitSystem } from '@/types/settings';

import { Painter, polyline, type DisplayList } from './displayList';
import { LAYER, type PlanView } from './view';

const CLOSEST_LINES_PX = 12;

/** Round distances in millimetres, each a whole part of the next but one. */
export const ROUND_STEPS: Record<UnitSystem, readonly number[]> = {
  metric: [1, 5, 10, 50, 100, 500, 1e3, 5e3, 1e4, 5e4, 1e5, 5e5, 1e6, 5e6],
  imperial: [1 / 96, 1 / 48, 1 / 12, 0.5, 1, 5, 10, 50, 100, 500, 1000, 5000, 10_000].map((feet) => feet * 304.8),
};

export function drawGrid({ palette, units, mmPerPx, window }: PlanView, gridMm: number): DisplayList {
  const painter = new Painter();
  const least = Math.max(gridMm, CLOSEST_LINES_PX * mmPerPx);
  const isMultiple = (step: number, of: number): boolean => Math.abs(step / of - Math.round(step / of)) < 1e-3;
  const steps = [gridMm, ...ROUND_STEPS[systemOf(units)]];
  const fine =
    steps.find((step) => step >= least && isMultiple(step, gridMm)) ??
    gridMm * 10 ** Math.ceil(Math.log10(least / gridMm));
  const strong =
    steps.find(
      (step) => step > 2.5 * fine && isMultiple(step, fine) && isMultiple(step, units === 'metric' ? 10 : 304.8),
    ) ?? 10 * fine;
  [fine, strong].forEach((step, i) => {
    for (let x = Math.ceil(window.minX / step) * step; x <= window.maxX; x += step) {
      painter.paint(
        LAYER.grid + i,
        palette.gridInks[i],
        polyline([
          { x, y: window.minY },
          { x, y: window.maxY },
        ]),
      );
    }
    for (let y = Math.ceil(window.minY / step) * step; y <= window.maxY; y += step) {
      painter.paint(
        LAYER.grid + i,
        palette.gridInks[i],
        polyline([
          { x: window.minX, y },
          { x: window.maxX, y },
        ]),
      );
    }
  });
  return painter.finish();
}
