/** What the Editor is doing: the tool in hand and what is selected. None of it is stored. */
import type { Point } from './geometry';
import type { Floor, Opening } from './plan';

export type ToolName = 'select' | 'wall' | 'room' | 'opening' | 'furniture' | 'measure' | 'note' | 'underlay';

export type PanelName = 'area' | 'catalog' | 'pieces';

export type ObjectKind = 'wall' | 'room' | 'opening' | 'furniture' | 'measurement' | 'note';

export interface Selection {
  kind: ObjectKind;
  ids: string[];
  /** Where the finger was. For a wall it picks the stretch of face whose length is shown. */
  near?: Point;
  /** A typed length moves the other end than it would by default. */
  flipped?: boolean;
  /** What the keypad is asking of a room. */
  taping?: Walk | Diagonal | { kind: 'quad'; asking: QuadFigure };
}

/** A walk round a room's sides from one corner, clockwise (1) or not. */
export interface Walk {
  kind: 'sides';
  from: Point;
  way: 1 | -1;
  step: number;
}

/** The corners tapped so far. */
export interface Diagonal {
  kind: 'diagonal';
  corners: Point[];
}

export type QuadFigure = 'top' | 'right' | 'bottom' | 'left' | 'diagonal';

/** By kind of opening, and for doors by their leaves. */
export type OpeningWidths = Partial<Record<Exclude<Opening['kind'], 'door'> | Opening['leaf'], number>>;

export interface ToolOptions {
  /** The Room tool builds walls; off, it draws a zone. */
  roomWalls: boolean;
  arc: boolean;
  /** The Wall tool takes typed lengths as outside faces, and the plan shows outside lengths. */
  measureOutside: boolean;
  /** Taps add to the selection, and a drag over empty space selects by box. */
  selectMany: boolean;
  opening: Pick<Opening, 'kind' | 'leaf'>;
  /** The pieces that have Keep proportions on. */
  proportionedIds: string[];
  /** What was last typed, which the next opening of that type takes. */
  openingWidths: OpeningWidths;
}

/** 1 where the inside lies to the right of travel. */
export type Hand = 1 | -1;

/** A face's step from corner to corner, and how far it bows. */
interface FaceSize {
  span: Point;
  rise: number;
}

/** One wall of a chain. */
export interface ChainLeg {
  wallId: string;
  thickness: number;
  /** A unit vector. */
  direction: Point;
  /** Where it was drawn to. */
  end: Point;
  /** Its inside face, where that was typed or rounded to the grid; otherwise `end` decides. */
  clear: number | null;
  typed: boolean;
  /** What `end` snapped to. A wall or a corner holds it against `clear`. */
  hold: 'nothing' | 'guide' | 'wall' | 'corner';
  /** The wall that holds it. */
  hostId?: string;
  /** Its bulge as a share of its chord. */
  bend: number;
  /** The rise of its inside face, where that was typed. */
  rise?: number;
  /** For a wall that stood before the chain: the face that it keeps, by the side that turns out to be the inside. */
  standing?: {
    right: FaceSize;
    left: FaceSize;
    /** Other walls end on its run, which therefore can't move. */
    isTied: boolean;
  };
}

/** Walls drawn one after another. They are solved together, since each corner lengthens the wall before it. */
export interface ChainDraft {
  kind: 'chain';
  /** The floor as it was when the chain began. */
  base: Floor;
  start: Point;
  /** The last is the wall in hand. */
  legs: ChainLeg[];
  /** The standing walls that lead on from a free end that the last leg has met. */
  onward: ChainLeg[];
  closed: boolean;
  /** The chain before its last length was typed, so that a mistyped length leaves no trace. */
  asDrawn?: ChainDraft;
}

export interface PolygonDraft {
  kind: 'polygon';
  corners: Point[];
}

/** The ends of a known distance, in pixels of the underlay's image. */
export interface CalibrationDraft {
  kind: 'calibration';
  points: Point[];
}

/** The first of a measurement's two taps. */
interface TapeDraft {
  kind: 'tape';
  from: Point;
}

/** A tool's unfinished work between two gestures. */
export type Draft = ChainDraft | PolygonDraft | CalibrationDraft | TapeDraft;
