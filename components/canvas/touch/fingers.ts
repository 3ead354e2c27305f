/** Tells taps, drags, pans and pinches apart, from raw touches in canvas pixels. */
import type { Viewport } from '@/components/canvas/viewport';
import { DOUBLE_TAP, touchGuard, type Repeater } from '@/components/interactive/touchGuard';
import { planPoint, type Camera } from '@/core/geometry/camera';
import { distance, midpoint } from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';

import { Contacts, type Contact, type Tip, type Touch } from './contacts';

/** A finger that slips no further than this still taps. */
const TAP_SLOP_PX = 12;
/** Handwriting has shorter strokes than that. */
const WRITING_SLOP_PX = 6;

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
  /** `isEcho`: it came down as the second half of a double tap. It can still drag. */
  | { kind: 'pressed'; at: Touch; isEcho: boolean }
  | { kind: 'dragging' }
  /** `held` is the plan point that stays between the fingers. */
  | { kind: 'steering'; held: Point; gap: number; mmPerPx: number };

export class Fingers {
  /** The canvas's own view. */
  view: Repeater | null = null;
  private readonly contacts = new Contacts();
  private phase: Phase = { kind: 'idle' };
  private frame: number | null = null;
  /** The camera when the latest contact landed. */
  private anchorCamera: Camera;
  private lastTap: { at: Point; camera: Camera } | null = null;

  constructor(
    private readonly viewport: Viewport,
    private readonly one: OneFinger,
    private readonly isWriting: () => boolean,
  ) {
    this.anchorCamera = viewport.camera.get();
  }

  get isBusy(): boolean {
    return this.phase.kind !== 'idle';
  }

  press(touches: Touch[], tip: Tip): void {
    for (const touch of touches) {
      this.flush();
      const { role } = this.contacts.add(touch, tip, this.phase.kind === 'dragging');
      if (role !== 'ignored') this.anchorCamera = this.viewport.camera.get();
      if (role !== 'active') continue;
      this.one.cancel();
      if (this.contacts.withRole('active').length > 1) this.steerOn();
      else this.phase = { kind: 'pressed', at: touch, isEcho: this.isEcho(touch) };
    }
    touchGuard.notePen(this.contacts.hasPen);
  }

  move(touches: Touch[]): void {
    for (const touch of touches) if (this.contacts.move(touch)?.role === 'active') this.follow(touch);
    touchGuard.notePen(this.contacts.hasPen);
    // A device sends every touch on its own, several to a frame.
    if (this.phase.kind === 'steering' || this.contacts.withRole('resting').length) {
      this.frame ??= requestAnimationFrame(this.flush);
    }
  }

  lift(touches: Touch[]): void {
    this.move(touches);
    this.flush();
    if (this.phase.kind === 'dragging' && this.contacts.isInterrupted()) this.abandon();
    const lifted = touches.find((touch) => this.contacts.move(touch)?.role === 'active');
    for (const { id } of touches) this.contacts.remove(id);
    touchGuard.notePen(this.contacts.hasPen);
    if (!lifted) return;
    // Once two fingers have been down, the last one only pans.
    if (this.contacts.withRole('active').length) return this.steerOn();
    const { phase } = this;
    this.phase = { kind: 'idle' };
    if (phase.kind === 'pressed' && !phase.isEcho) this.tap(phase.at);
    if (phase.kind === 'dragging') this.one.end(this.viewport.toPlan(lifted));
    this.viewport.settle();
  }

  /** The system has taken the touches. */
  cancel(): void {
    this.abandon();
    this.contacts.clear();
  }

  /** Drops the gesture under way, though the fingers stay down. */
  abandon(): void {
    this.contacts.ignoreAll();
    touchGuard.notePen(false);
    if (!this.isBusy) return;
    this.phase = { kind: 'idle' };
    this.one.cancel();
    this.viewport.settle();
  }

  /** Where the plan has stayed put, a quick tap close by can be meant for the next corner. */
  private isEcho(at: Point): boolean {
    const { lastTap } = this;
    if (!lastTap || !touchGuard.followsTapOn(this.view)) return false;
    return distance(lastTap.at, at) <= (lastTap.camera === this.viewport.camera.get() ? TAP_SLOP_PX : DOUBLE_TAP.px);
  }

  private tap(at: Touch): void {
    this.lastTap = { at, camera: this.viewport.camera.get() };
    touchGuard.tapped({ x: at.absoluteX, y: at.absoluteY }, this.view);
    this.one.tap(this.viewport.toPlan(at));
  }

  private follow(to: Point): void {
    const slop = this.isWriting() ? WRITING_SLOP_PX : TAP_SLOP_PX;
    if (this.phase.kind === 'pressed' && distance(to, this.phase.at) > slop) {
      // From the touch-down point, so that none of the movement is lost.
      if (this.one.begin(this.viewport.toPlan(this.phase.at))) this.phase = { kind: 'dragging' };
      else this.steerFrom([this.phase.at], this.viewport.camera.get());
    }
    if (this.phase.kind === 'dragging') this.one.move(this.viewport.toPlan(to));
  }

  /** Moves the camera to the latest touches, if any have come since the last frame. */
  private flush = (): void => {
    if (this.frame === null) return;
    cancelAnimationFrame(this.frame);
    this.frame = null;
    const stirred = this.contacts.stirred();
    if (stirred) this.wake(stirred);
    if (this.phase.kind !== 'steering') return;
    const [first, second = first] = this.contacts.withRole('active').map(({ at }) => at);
    const { held, gap, mmPerPx } = this.phase;
    const zoom = gap ? (mmPerPx * gap) / Math.max(1, distance(first, second)) : mmPerPx;
    this.viewport.hold(held, midpoint(first, second), zoom);
  };

  /** It was a slow pinch after all; or, if the other contact has not moved, that one was the palm. */
  private wake(contact: Contact): void {
    const [lead] = this.contacts.withRole('active');
    contact.role = 'active';
    if (this.phase.kind === 'pressed') {
      lead.role = 'resting';
      this.phase = { kind: 'pressed', at: contact.start, isEcho: false };
      return this.follow(contact.at);
    }
    this.one.cancel();
    const anchors = this.contacts.withRole('active').map(({ anchor }) => anchor);
    this.steerFrom(anchors, this.anchorCamera);
  }

  private steerOn(): void {
    const points = this.contacts.withRole('active').map(({ at }) => at);
    this.steerFrom(points, this.viewport.camera.get());
  }

  private steerFrom([first, second = first]: Point[], camera: Camera): void {
    const held = planPoint(camera, midpoint(first, second));
    this.phase = { kind: 'steering', held, gap: distance(first, second), mmPerPx: camera.mmPerPx };
  }
}
