/** How a side's length is written. */
import { faceLength } from '@/core/plan/walls/faces';
import { planLength } from '@/core/units/format';
import type { Curve } from '@/types/geometry';
import type { Units } from '@/types/settings';

import type { TitleLine } from './titleForms';

export const figureOf = (side: Curve, units: Units): TitleLine => ({
  text: planLength(faceLength(side), units),
  bold: false,
  tone: 'faint',
});

/** "2.40 × 2.15 m", from a rectangle's width and depth. */
export function sizeLines(width: TitleLine, depth: TitleLine): TitleLine[] {
  return [{ text: `${width.text.replace(/ m$/, '')} × ${depth.text}`, bold: false, tone: 'faint' }];
}
