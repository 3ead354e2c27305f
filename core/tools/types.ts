/** What a tool is. Tools are pure: they turn gestures, in plan millimetres, into outcomes. */
import type { Proposal } from '@/core/plan/proposal';
import type { Refusal } from '@/core/plan/refusal';
import type { PackId } from '@/types/catalog';
import type { Draft, Selection, ToolName, ToolOptions } from '@/types/editor';
import type { Box, Point } from '@/types/geometry';
import type { Floor } from '@/types/plan';
import type { Settings } from '@/types/settings';

/** The part of the plan that the canvas shows, and the corner of it under the canvas's buttons. */
export interface Sight {
  view: Box;
  covered: Box;
}

export interface ToolContext {
  floor: Floor;
  /** The floor under this one, whose walls show faintly. */
  below?: Floor;
  settings: Settings;
  options: ToolOptions;
  selection: Selection | null;
  draft: Draft | null;
  locked: boolean;
  /** The symbol packs from which new pieces may be added. */
  packs: readonly PackId[];
  mmPerPx: number;
  sight?: Sight;
}

export type MarkTone = 'accent' | 'danger' | 'warning' | 'muted';

/** Drawn over the plan, at a constant screen size, and never exported. */
export type Mark =
  | { kind: 'line'; points: readonly Point[]; tone: MarkTone; closed?: boolean; dashed?: boolean; bold?: boolean }
  | { kind: 'area'; rings: readonly (readonly Point[])[]; tone: MarkTone }
  /** Text in a pill. `away` is a unit vector along which the pill stands clear of `at`. */
  | { kind: 'tag'; at: Point; text: string; tone: MarkTone; away?: Point }
  /** `heading` turns an arrow, in degrees. */
  | { kind: 'handle'; at: Point; shape: 'corner' | 'bend' | 'edge' | 'turn' | 'arrow'; heading?: number }
  /** A snap cue. The device ticks when one appears. */
  | { kind: 'snap'; at: Point };

/** While the finger is down an outcome is the preview, and on release the same outcome is applied. */
export interface Outcome {
  /** The proposed floor. It passes the gate, which rounds it and refreshes its rooms. */
  floor?: Proposal;
  /** The ids of rooms that the user means to change, whose new size is no news. */
  own?: string[];
  /** A further edit that the notice offers. */
  offer?: { label: string; edit: (floor: Floor) => Proposal };
  selection?: Selection | null;
  draft?: Draft | null;
  tool?: ToolName;
  /** Shown as it is while the finger moves, in place of a `floor` that costs too much to make on every frame. */
  hovering?: Floor;
  /** Shown during a drag only. */
  marks?: Mark[];
  /** The name of the panel's field that should be ready for typing. */
  focus?: string;
  /** Told to the user although the edit was made. */
  notice?: string;
  /** Asked first; the outcome is applied only on a yes. */
  question?: { title: string; message: string; confirmLabel: string };
  /** Asks for text, and applies what follows from it. */
  prompt?: {
    wording: { title: string; label: string; confirmLabel: string; maxLength: number };
    answered: (text: string) => Outcome;
  };
}

/** Computed from the floor at touch-down. `trail` is the finger's path so far, and `isMoving` holds until its release. */
export type Drag = (to: Point, trail: readonly Point[], isMoving?: boolean) => Outcome;

export interface Tool {
  tap(at: Point, context: ToolContext): Outcome;
  /** Null pans the view instead. */
  drag(from: Point, context: ToolContext): Drag | null;
  /** What the tool shows for its draft. */
  marks?(context: ToolContext): Mark[];
}

/** Something on the selection to tap or drag. The nearest within a finger's reach takes the gesture. */
export interface Grip {
  mark: Extract<Mark, { at: Point }>;
  drag?: (from: Point) => Drag;
  tap?: () => Outcome;
}

export interface Hit {
  selection: Selection;
  /** From the finger to the object, in millimetres; 0 inside it. */
  distance: number;
}

/** How one kind of object answers to selecting. `marks` and `grips` also run on every frame of a drag, on the preview. */
export interface Selectable {
  hit(at: Point, context: ToolContext): Hit | null;
  /** The ids that a selection box takes, for kinds that can be selected together. */
  within?(box: Box, floor: Floor): string[];
  marks(selection: Selection, context: ToolContext): Mark[];
  grips(selection: Selection, context: ToolContext): Grip[];
  /** Null pans the view instead. */
  drag(selection: Selection, from: Point, context: ToolContext): Drag | null;
  /** It is dragged only once it is selected. Until then one finger pans. */
  isHeld?(selection: Selection, floor: Floor): boolean;
  nudge(selection: Selection, by: Point, floor: Floor): Proposal;
  remove(selection: Selection, floor: Floor): Floor | Refusal;
  /** What the view must keep in sight. */
  bounds(selection: Selection, floor: Floor): Box;
}
