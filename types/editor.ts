/** What the Editor is doing: the tool in hand and what is selected. None of it is stored. */
import type { Curve, Point } from './geometry';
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

/** A wall as it was swiped, and what has been typed for it. */
export interface WallSwipe {
  id: string;
  from: Point;
  to: Point;
  /** A unit vector. Towards a corner it can differ from the line between the ends, if it `isAimed`: snapped or typed. */
  direction: Point;
  isAimed: boolean;
  /** What `to` snapped to. */
  stop: 'nothing' | 'guide' | 'wall' | 'corner';
  thickness: number;
  /** Its bulge as a share of its chord. */
  bend: number;
  /** A rough length is rounded to this, unless the wall keeps the length that was `shown` before it was turned. */
  step: number;
  shown?: number;
  length?: number;
  rise?: number;
  isOutside: boolean;
  /** The chain's earlier walls that were drawn to a guide or over a picture. They keep their ends, not their lengths. */
  tracedIds: string[];
}

/** How a swiped wall came out. */
export interface LaidWall {
  /** The chord of its measured face. */
  face: Curve;
  rise: number | null;
  direction: Point;
  end: Point;
  /** Degrees clockwise from the wall before it. Null for the first of a run. */
  turn: number | null;
  /** 1 where the inside is on its left. */
  inside: 1 | -1;
}

/** Walls drawn one after another. Their figures are in the floor, so this holds only the wall in hand. */
export interface ChainDraft {
  kind: 'chain';
  /** Where the next wall starts. Null once the chain has closed or landed on a wall. */
  end: Point | null;
  tracedIds: string[];
  /** `base` is the floor without that wall. */
  last?: { base: Floor; swipe: WallSwipe; laid: LaidWall };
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
