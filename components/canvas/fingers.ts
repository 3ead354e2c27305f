/** Tells taps, drags, pans and pinches apart, from raw touches in canvas pixels. */
import { distance, midpoint } from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';

import type { Viewport } from './viewport';

const TAP_SLOP_PX = 6;

interface Finger extends Point {
  id: number;
}

/** What one finger does, in plan millimetres. */
interface OneFinger {
  tap(at: Point): void;
  /** False pans instead. */
  begin(from: Point): boolean;
  move(to: Point): void;
  end(to: Point): void;
  cancel(): void;
}

type Phase =
  | { kind: 'idle' }
  | { kind: 'pressed'; at: Point }
  | { kind: 'dragging' }
  /** `held` is the plan point that stays between the fingers. */
  | { kind: 'steering'; held: Point; gap: number; mmPerPx: number };

export class Fingers {
  private readonly down = new Map<number, Point>();
  private phase: Phase = { kind: 'idle' };

  constructor(
    private readonly viewport: Viewport,
    private readonly one: OneFinger,
  ) {}

  get isBusy(): boolean {
    return this.phase.kind !== 'idle';
  }

  press(fingers: Finger[]): void {
    for (const finger of fingers) this.down.set(finger.id, finger);
    if (this.down.size === 1) {
      this.phase = { kind: 'pressed', at: fingers[0] };
      return;
    }
    this.one.cancel();
    this.steerFrom([...this.down.values()]);
  }

  move(fingers: Finger[]): void {
    for (const finger of fingers) if (this.down.has(finger.id)) this.down.set(finger.id, finger);
    const [first, second = first] = this.down.values();
    if (this.phase.kind === 'pressed' && distance(first, this.phase.at) > TAP_SLOP_PX) {
      // From the touch-down point, so that none of the movement is lost.
      if (this.one.begin(this.viewport.toPlan(this.phase.at))) this.phase = { kind: 'dragging' };
      else this.steerFrom([this.phase.at]);
    }
    if (this.phase.kind === 'dragging') this.one.move(this.viewport.toPlan(first));
    if (this.phase.kind === 'steering') {
      const { held, gap, mmPerPx } = this.phase;
      this.viewport.hold(
        held,
        midpoint(first, second),
        gap ? (mmPerPx * gap) / Math.max(1, distance(first, second)) : mmPerPx,
      );
    }
  }

  lift(fingers: Finger[]): void {
    if (this.phase.kind === 'pressed') this.move(fingers);
    for (const { id } of fingers) this.down.delete(id);
    // Once two fingers have been down, the last one only pans.
    if (this.down.size) return this.steerFrom([...this.down.values()]);
    const { phase } = this;
    this.phase = { kind: 'idle' };
    if (phase.kind === 'pressed') this.one.tap(this.viewport.toPlan(phase.at));
    if (phase.kind === 'dragging') this.one.end(this.viewport.toPlan(fingers[0]));
    this.viewport.settle();
  }

  cancel(): void {
    if (!this.isBusy) return;
    this.down.clear();
    this.phase = { kind: 'idle' };
    this.one.cancel();
    this.viewport.settle();
  }

  private steerFrom([first, second = first]: Point[]): void {
    const { mmPerPx } = this.viewport.camera.get();
    this.phase = {
      kind: 'steering',
      held: this.viewport.toPlan(midpoint(first, second)),
      gap: distance(first, second),
      mmPerPx,
    };
  }
}
