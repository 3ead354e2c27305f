/** The live camera, and the picture that was last drawn for it. A gesture moves that picture without redrawing it. */
import { boxAround, boxesTouch, boxHolds, growBox, isEmptyBox } from '@/core/geometry/box';
import { fitted, holding, planPoint, revealing, viewedBox, type Camera, type Size } from '@/core/geometry/camera';
import type { Sight } from '@/core/tools/types';
import type { Box, Point } from '@/types/geometry';

import { Signal } from './signal';

/** The picture reaches this share of the canvas beyond each edge. */
const OVERSCAN = 0.25;
/** It is redrawn during a pinch once it is stretched this much. */
const MOST_STRETCH = 2;
const FIT_MARGIN_PX = 48;
export const REVEAL_MARGIN_PX = 44;
/** The corner at the bottom right that the canvas's own buttons cover. */
const BUTTONS: Size = { width: 124, height: 72 };
const CLOSEST_FIT_MM_PER_PX = 4;
/** An empty plan shows room for a flat. */
const EMPTY_VIEW = boxAround({ x: 0, y: 0 }, 4500);

/** A rectangle of the plan at a zoom: what one drawing surface covers. */
export interface Surface extends Camera, Size {}

interface Picture {
  /** With overscan. */
  whole: Surface;
  /** The canvas as it was. */
  seen: Surface;
}

/** The view as the user left it, on a canvas of that size. */
interface ChosenView {
  camera: Camera;
  size: Size;
  /** What it was fitted to, if it still is. */
  framed: Box | null;
}

export const framing = (box: Box, size: Size): Camera =>
  fitted(isEmptyBox(box) ? EMPTY_VIEW : box, size, FIT_MARGIN_PX, CLOSEST_FIT_MM_PER_PX);

const isWholePixelPan = (from: Camera, to: Camera): boolean =>
  from.mmPerPx === to.mmPerPx &&
  [to.x - from.x, to.y - from.y].every((mm) => Math.abs(mm / to.mmPerPx - Math.round(mm / to.mmPerPx)) < 0.01);

function sightOf(camera: Camera, size: Size): Sight {
  const corner = planPoint(camera, { x: size.width - BUTTONS.width, y: size.height - BUTTONS.height });
  return { view: viewedBox(camera, size), covered: viewedBox({ ...camera, ...corner }, BUTTONS) };
}

/** The nearest camera that shows a box clear of the canvas's buttons: the same one, if it does already. */
export function showing(camera: Camera, box: Box, size: Size): Camera {
  const { width, height } = size;
  const { view, covered } = sightOf(camera, size);
  const isInSight = boxHolds(growBox(view, -8 * camera.mmPerPx), box) && !boxesTouch(box, covered);
  if (isEmptyBox(box) || isInSight) return camera;
  const aboveButtons = { width, height: Math.max(height / 2, height - BUTTONS.height + REVEAL_MARGIN_PX - 1) };
  return revealing(camera, box, aboveButtons, REVEAL_MARGIN_PX);
}

export class Viewport {
  readonly camera = new Signal<Camera>({ x: 0, y: 0, mmPerPx: 10 });
  readonly picture = new Signal<Picture | null>(null);
  size: Size = { width: 0, height: 0 };
  chosen: ChosenView = { camera: this.camera.get(), size: this.size, framed: null };

  toPlan = (onCanvas: Point): Point => planPoint(this.camera.get(), onCanvas);

  visibleBox = (): Box => viewedBox(this.camera.get(), this.size);

  sight(): Sight {
    return sightOf(this.camera.get(), this.size);
  }

  /** Puts a plan point under a finger. */
  hold(point: Point, onCanvas: Point, mmPerPx: number): void {
    this.choose(holding(point, onCanvas, mmPerPx));
    if (!this.isCovered()) this.redraw();
  }

  /** Sharpens the picture when a gesture ends. */
  settle(): void {
    const picture = this.picture.get();
    const seen = picture?.seen;
    const { x, y, mmPerPx } = this.camera.get();
    const isCurrent = seen?.x === x && seen.y === y && seen.mmPerPx === mmPerPx;
    if (!isCurrent || seen.width < this.size.width || seen.height < this.size.height) this.redraw();
    // A panel that opens or closes leaves the picture of the plan as it is. Only the tags are placed again.
    else if (picture) this.picture.set({ ...picture, seen: { ...seen } });
  }

  frame = (box: Box): void => {
    this.choose(framing(box, this.size), isEmptyBox(box) ? null : box);
    this.settle();
  };

  zoomOut = (about: Point, factor: number): void => {
    const { x, y, mmPerPx } = this.camera.get();
    this.choose(holding(about, { x: (about.x - x) / mmPerPx, y: (about.y - y) / mmPerPx }, mmPerPx * factor));
    this.settle();
  };

  reveal = (box: Box): void => this.show(showing(this.camera.get(), box, this.size));

  /** Moves the camera for the time being. A short pan by whole pixels keeps the picture, which stays sharp. */
  show(camera: Camera): void {
    this.camera.set(camera);
    const whole = this.picture.get()?.whole;
    if (whole && isWholePixelPan(whole, camera) && this.isCovered()) {
      this.picture.set({ whole, seen: { ...camera, ...this.size } });
    } else this.settle();
  }

  private choose(camera: Camera, framed: Box | null = null): void {
    this.chosen = { camera, size: this.size, framed };
    this.camera.set(camera);
  }

  private isCovered(): boolean {
    const whole = this.picture.get()?.whole;
    return (
      !!whole &&
      whole.mmPerPx < MOST_STRETCH * this.camera.get().mmPerPx &&
      boxHolds(viewedBox(whole, whole), this.visibleBox())
    );
  }

  private redraw(): void {
    const camera = this.camera.get();
    const { width, height } = this.size;
    const margin = { x: Math.round(width * OVERSCAN), y: Math.round(height * OVERSCAN) };
    this.picture.set({
      seen: { ...camera, width, height },
      whole: {
        ...planPoint(camera, { x: -margin.x, y: -margin.y }),
        mmPerPx: camera.mmPerPx,
        width: width + 2 * margin.x,
        height: height + 2 * margin.y,
      },
    });
  }
}
