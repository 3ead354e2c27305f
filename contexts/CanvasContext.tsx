/** The panels' way to the canvas beside them. */
import { createContext, useContext } from 'react';

import type { Drag, Mark, ToolContext } from '@/core/tools/types';
import type { Box, Point } from '@/types/geometry';

/** A drag that began outside the canvas. Its points are in window coordinates. */
export interface Carry {
  move(at: Point): void;
  drop(at: Point): void;
  cancel(): void;
}

export interface CanvasHandle {
  toolContext(): ToolContext;
  visibleBox(): Box;
  /** Moves the view as little as it takes to show a box. */
  reveal(box: Box): void;
  /** Centres a box and zooms to it. */
  frame(box: Box): void;
  /** Shows `factor` times as much, with `about` staying where it is on the screen. */
  zoomOut(about: Point, factor: number): void;
  carry(drag: Drag): Carry;
  /** Drops the drag under way. False if there is none. */
  cancelDrag(): boolean;
  /** Shows marks for a few seconds. */
  flash(marks: Mark[]): void;
}

export const CanvasContext = createContext<CanvasHandle | null>(null);

/** The handle never changes while a plan is open. */
export function useCanvas(): CanvasHandle {
  const canvas = useContext(CanvasContext);
  if (!canvas) throw new Error('useCanvas needs the Editor above it');
  return canvas;
}
