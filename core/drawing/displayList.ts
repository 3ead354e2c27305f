/** What canvas, thumbnail, JPG and PDF all read: paths and text in plan millimetres. Widths and type are in pixels. */
import { memoByIdentity } from '@/core/geometry/memo';
import type { Point } from '@/types/geometry';

/** Colours are six-digit hex. Fills use the nonzero rule. */
export interface Paint {
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  widthPx?: number;
  dashPx?: readonly number[];
}

export interface Shape {
  /** Stays the same from one drawing to the next. */
  key: string;
  d: string;
  paint: Paint;
}

/** One line of text, centred on `at` both ways. */
export interface Label {
  text: string;
  at: Point;
  /** Degrees, never upside down. */
  angle: number;
  sizePx: number;
  bold: boolean;
  color: string;
}

/** Shapes are painted in order, then the labels. */
export interface DisplayList {
  shapes: Shape[];
  labels: Label[];
}

/** How far below a label's middle its baseline lies, in ems. */
export const BASELINE_EM = 0.36;

const tenths = (value: number): number => Math.round(value * 10) / 10;

export function polyline(points: readonly Point[]): string {
  let d = '';
  for (const { x, y } of points) d += `${d ? 'L' : 'M'}${tenths(x)} ${tenths(y)}`;
  return d;
}

export const polygon = (points: readonly Point[]): string => (points.length ? `${polyline(points)}Z` : '');

const paintKey = memoByIdentity((paint: Paint): string => Object.values(paint).join(' '));

/** Gathers paths into one shape for each layer and paint, since thousands of elements would cost frames. */
export class Painter {
  private readonly layers = new Map<number, Map<Paint, string[]>>();
  private readonly labels: Label[] = [];

  paint(layer: number, paint: Paint, d: string): void {
    if (!d) return;
    const batches = this.layers.get(layer) ?? new Map<Paint, string[]>();
    const batch = batches.get(paint);
    if (batch) batch.push(d);
    else this.layers.set(layer, batches.set(paint, [d]));
  }

  write(...labels: Label[]): void {
    this.labels.push(...labels);
  }

  finish(): DisplayList {
    const shapes = [...this.layers]
      .sort(([a], [b]) => a - b)
      .flatMap(([layer, batches]) =>
        [...batches].map(([paint, paths]) => ({
          key: `${layer} ${paintKey(paint)}`,
          d: paths.join(''),
          paint,
        })),
      );
    return { shapes, labels: this.labels };
  }
}
