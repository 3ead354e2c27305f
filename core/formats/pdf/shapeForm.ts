/** A display list's shapes as a PDF form, which is stored once however many pages show it. */
import type { PDFDocument, PDFRef } from '@cantoo/pdf-lib';

import { MAX_COORDINATE } from '@/config/limits.config';
import type { Shape } from '@/core/drawing/displayList';

const PATH_STEP = /([MLCZ])([^MLCZ]*)/g;
const PATH_OPERATORS: Record<string, string> = { M: 'm', L: 'l', C: 'c', Z: 'h' };
const REACH = 2 * MAX_COORDINATE;

export function channelsOf(hex: string): [red: number, green: number, blue: number] {
  const channel = (at: number): number => Number((parseInt(hex.slice(at, at + 2), 16) / 255).toFixed(4));
  return [channel(1), channel(3), channel(5)];
}

const opacityName = (opacity: number): string => `Fill${Math.round(opacity * 100)}`;

/** Written as text: an operator object for each of a large plan's million points would take seconds. */
function shapeContent({ d, paint }: Shape, mmPerPx: number): string {
  const { fill, fillOpacity = 1, stroke, widthPx = 1, dashPx = [] } = paint;
  const length = (px: number): string => (px * mmPerPx).toFixed(3);
  const fillState = fill ? `${channelsOf(fill).join(' ')} rg /${opacityName(fillOpacity)} gs ` : '';
  const strokeState = stroke
    ? `${channelsOf(stroke).join(' ')} RG ${length(widthPx)} w 2 M [${dashPx.map(length).join(' ')}] 0 d `
    : '';
  const path = d.replace(PATH_STEP, (_, step: string, numbers: string) => `${numbers} ${PATH_OPERATORS[step]}\n`);
  const filling = stroke ? 'B' : 'f';
  return `${fillState}${strokeState}\n${path}${fill ? filling : 'S'}\n`;
}

export function shapeForm({ context }: PDFDocument, shapes: readonly Shape[], mmPerPx: number): PDFRef {
  const opacities = shapes.map(({ paint: { fillOpacity = 1 } }) => [opacityName(fillOpacity), { ca: fillOpacity }]);
  const form = context.flateStream(shapes.map((shape) => shapeContent(shape, mmPerPx)).join(''), {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [-REACH, -REACH, REACH, REACH],
    Resources: { ExtGState: Object.fromEntries(opacities) },
  });
  return context.register(form);
}
