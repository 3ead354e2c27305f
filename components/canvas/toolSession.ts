/** Runs the active tool for one gesture at a time, and holds its preview, which stays out of the store. */
import { redrawnBy } from '@/core/drawing/redrawn';
import { EMPTY_BOX, joinBoxes } from '@/core/geometry/box';
import { sameValue } from '@/core/plan/changes';
import { isRefusal } from '@/core/plan/refusal';
import { liveSelection } from '@/core/plan/selection';
import { gate } from '@/core/tools/gate';
import { dragWith, marksWith, tapWith } from '@/core/tools/registry';
import type { Drag, Mark, Outcome, ToolContext } from '@/core/tools/types';
import { haptics } from '@/services/device/HapticsService';
import type { ToolName } from '@/types/editor';
import type { Box, Point } from '@/types/geometry';
import type { Floor } from '@/types/plan';

import { Signal } from './signal';

const NO_IDS: ReadonlySet<string> = new Set();
const FINGER_CLEARANCE_PX = 44;

interface Preview {
  floor: Floor;
  /** The objects of `floor` to draw over the still picture. */
  ids: ReadonlySet<string>;
  /** They all touch this box. */
  reach: Box;
  marks: Mark[];
}

interface Host {
  tool(): ToolName;
  context(): ToolContext;
  apply(outcome: Outcome): void;
}

interface Running {
  drag: Drag;
  context: ToolContext;
  trail: Point[];
  frame: number | null;
  snaps: number;
  /** What the preview shows, unless it was refused: a refusal follows the finger. */
  shown?: Outcome;
}

export class ToolSession {
  readonly preview = new Signal<Preview | null>(null);
  /** What the still picture leaves out. It only grows during a drag, since each change redraws that picture. */
  readonly lifted = new Signal(NO_IDS);
  private running: Running | null = null;

  constructor(private readonly host: Host) {}

  get isRunning(): boolean {
    return this.running !== null;
  }

  tap(at: Point): void {
    this.host.apply(tapWith(this.host.tool(), at, this.host.context()));
  }

  /** False where the tool leaves the drag to pan the view. */
  begin(from: Point): boolean {
    const drag = dragWith(this.host.tool(), from, this.host.context());
    if (drag) this.run(drag, [from]);
    return drag !== null;
  }

  run(drag: Drag, trail: Point[] = []): void {
    this.cancel();
    this.running = { drag, context: this.host.context(), trail, frame: null, snaps: 0 };
  }

  move(to: Point): void {
    const { running } = this;
    if (!running) return;
    running.trail.push(to);
    running.frame ??= requestAnimationFrame(() => this.show(running));
  }

  end(to: Point): void {
    const { running } = this;
    this.cancel();
    // An Undo from the keyboard in mid-drag leaves the drag without the floor that it began on.
    if (running?.context.floor === this.host.context().floor) this.host.apply(running.drag(to, [...running.trail, to]));
  }

  cancel(): void {
    if (this.running?.frame) cancelAnimationFrame(this.running.frame);
    this.running = null;
    this.preview.set(null);
    this.lifted.set(NO_IDS);
  }

  private show(running: Running): void {
    running.frame = null;
    const { drag, context, trail } = running;
    const at = trail[trail.length - 1];
    const outcome = drag(at, [...trail], true);
    // Most frames of a careful drag snap to where the last one did.
    if (sameValue(outcome, running.shown)) return;
    const gated =
      outcome.hovering ?? gate(context.floor, outcome.floor ?? context.floor, context.locked, context.settings.units);
    running.shown = isRefusal(gated) ? undefined : outcome;
    const floor = isRefusal(gated) ? context.floor : gated;
    const { selection = context.selection, draft = context.draft } = isRefusal(gated) ? context : outcome;
    const marks = [
      ...marksWith(outcome.tool ?? this.host.tool(), {
        ...context,
        floor,
        draft,
        selection: selection && liveSelection(floor, selection),
      }),
      ...(outcome.marks ?? []),
    ];
    if (isRefusal(gated) && !context.locked) {
      marks.push({
        kind: 'tag',
        at: { x: at.x, y: at.y - FINGER_CLEARANCE_PX * context.mmPerPx },
        text: gated.refusal,
        tone: 'danger',
      });
    }

    const snaps = marks.filter(({ kind }) => kind === 'snap').length;
    if (snaps > running.snaps) haptics.tick();
    running.snaps = snaps;

    const { old, fresh, box } = redrawnBy(context.floor, floor);
    const reach = joinBoxes(this.preview.get()?.reach ?? EMPTY_BOX, box);
    const lifted = this.lifted.get();
    if (old.some((id) => !lifted.has(id))) this.lifted.set(new Set([...lifted, ...old]));
    this.preview.set({ floor, ids: new Set([...this.lifted.get(), ...fresh]), reach, marks });
  }
}
