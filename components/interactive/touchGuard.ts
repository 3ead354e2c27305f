/**
 * A touch acts only on what the user could see. For a moment after a tap, its spot takes no other touch, so the second
 * half of a double tap can't land on whatever has appeared there. Every other spot stays live.
 */
import { Signal } from '@/components/canvas/signal';
import type { Point } from '@/types/geometry';

/** How soon after the screen has answered a tap, and how near it, a touch counts as its second half. */
export const DOUBLE_TAP = { ms: 400, px: 24 } as const;

/** A stylus that has not been heard of for this long no longer holds the controls off, in case its lift was lost. */
const PEN_SILENCE_MS = 2000;

/** A view that takes quick taps in a row, as long as it stays under the finger. */
export interface Repeater {
  getBoundingClientRect(): { x: number; y: number; width: number; height: number };
}

interface Touch {
  /** In the window. */
  at: Point;
  repeater: Repeater | null;
}

const isClose = (a: Point, b: Point): boolean => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) < DOUBLE_TAP.px;

function isUnder({ at, repeater }: Touch): boolean {
  const box = repeater?.getBoundingClientRect();
  return !!box && at.x >= box.x && at.x < box.x + box.width && at.y >= box.y && at.y < box.y + box.height;
}

class TouchGuard {
  /** The spot that takes no touch. */
  readonly guarded = new Signal<Point | null>(null);
  private down: Touch | null = null;
  private lastTap: Touch | null = null;
  private penHeardAt = -Infinity;
  private expiry: ReturnType<typeof setTimeout> | undefined;

  /** Whether a tap on this view has only just ended. */
  followsTapOn(repeater: Repeater | null): boolean {
    return this.lastTap?.repeater === repeater;
  }

  /** Call as any touch begins. True where it must do nothing. */
  rejects(at: Point): boolean {
    const spot = this.guarded.get();
    const isStray = (!!spot && isClose(spot, at)) || Date.now() - this.penHeardAt < PEN_SILENCE_MS;
    this.down = isStray ? null : { at, repeater: null };
    return isStray;
  }

  /** While a stylus is on the canvas, a touch on a control is the hand that holds it. */
  notePen(isDown: boolean): void {
    this.penHeardAt = isDown ? Date.now() : -Infinity;
  }

  /** The touch that has just begun is on a view that takes quick taps in a row. */
  allowRepeat(repeater: Repeater): void {
    if (this.down) this.down.repeater = repeater;
  }

  /** Call as any touch ends. A swipe guards nothing. */
  lifted(at: Point): void {
    if (this.down && isClose(this.down.at, at)) this.tapped(this.down.at, this.down.repeater);
  }

  /** For a view whose touches go to a gesture handler, and so may never reach `lifted`. */
  tapped(at: Point, repeater: Repeater | null): void {
    const tap = { at, repeater };
    this.down = null;
    this.lastTap = tap;
    this.guarded.set(repeater ? null : at);
    clearTimeout(this.expiry);
    // The time runs from the frame that shows the tap's result, however long that takes.
    requestAnimationFrame(() => {
      if (this.lastTap === tap) this.expiry = setTimeout(this.release, DOUBLE_TAP.ms);
    });
  }

  /** Call when a panel or keypad has come or gone, and may have taken a repeater from under the finger. */
  layoutChanged(): void {
    if (this.lastTap?.repeater && !isUnder(this.lastTap)) this.covered();
  }

  /** Call when a sheet or dialog has opened over everything. */
  covered(): void {
    if (this.lastTap?.repeater) this.tapped(this.lastTap.at, null);
  }

  private release = (): void => {
    this.lastTap = null;
    this.guarded.set(null);
  };
}

export const touchGuard = new TouchGuard();

const allowRepeat = ({ currentTarget }: { currentTarget: unknown }): void =>
  touchGuard.allowRepeat(currentTarget as Repeater);

/** Spread on a view that must lose none of several quick taps, such as Undo. */
export const REPEATS = { onTouchStart: allowRepeat, onPointerDown: allowRepeat };
