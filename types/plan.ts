/** The stored plan. Values are immutable: an edit makes new objects, so identity means "unchanged". */
import type { Curve, Point, Vertex } from './geometry';

/** What a wall is the front of, with its room on its right. A `return` is a side of a bay or recess. */
export type WallFeature = 'bay' | 'recess' | 'return' | 'projection' | 'cut' | 'pillar';

/** Stored on its centre line. */
export interface Wall extends Curve {
  id: string;
  floorId: string;
  /** At its middle. */
  thickness: number;
  /** How much thicker a straight wall is at its end than at its start, between rooms that are out of square. */
  taper?: number;
  /** Its thickness was typed, so tape error never goes into it. */
  isMeasured?: boolean;
  /** A chimney breast, pillar or boxed-in corner. It never merges with the walls that it stands against. */
  isSolid?: boolean;
  feature?: WallFeature;
  hue: number;
}

/** A figure that was typed or came from the meter, and the two places on faces or corners that it was taken between. */
export interface Measured {
  /** A `length` runs along `heading`, a `diagonal` straight from `a` to `b`. The others belong to the curved face from `a` to `b`, which has the open floor on its right. */
  kind: 'length' | 'diagonal' | 'rise' | 'arc';
  a: Point;
  b: Point;
  heading: number;
  mm: number;
  /** Its places are a zone's corners, not wall faces. */
  onZone?: boolean;
}

/** A kind of area. Only `living` is in the headline; each other kind has its own subtotal. */
export type RoomUse = 'living' | 'outdoor' | 'garage' | 'unfinished' | 'openToBelow';

/** How far an area reaches: the clear floor, to the inside faces of the outer walls, or to their outside faces. */
export type AreaBasis = 'net' | 'inside' | 'outside';

export interface Room {
  id: string;
  floorId: string;
  name: string;
  /** Clockwise on screen, along the wall faces. */
  polygon: Vertex[];
  /** Walls standing free inside the room, anticlockwise. */
  holes: Vertex[][];
  hue: number;
  labelVisible: boolean;
  /**
   * `enclosed` follows the walls; `zone` keeps its own polygon. `open` has lost a wall and `merged` has
   * joined a larger room: both wait to give their name back when the space closes again.
   */
  kind: 'enclosed' | 'zone' | 'open' | 'merged';
  use: RoomUse;
  /** Left out of the totals, like a courtyard. */
  excluded: boolean;
}

export interface Opening {
  id: string;
  wallId: string;
  kind: 'door' | 'window' | 'stairs' | 'other';
  /** From the wall's start to the opening's centre, along the centre line. */
  offsetAlongWall: number;
  width: number;
  /** The hinge: `left` is the jamb nearer the wall's start. */
  swing: 'left' | 'right' | 'none';
  /** The side of the wall that it opens to, seen travelling from start to end on screen. */
  side: 'left' | 'right';
  leaf: 'single' | 'double' | 'sliding';
  /** Its typed distance along a face, from a corner to the nearer jamb. */
  measured?: { from: Point; mm: number };
  /** Clear, from the floor or a window's sill. Absent until typed: `heightsOf` gives the usual figures. */
  height?: number;
  sill?: number;
}

/** What decides a piece's drawing. */
export interface PieceShape {
  catalogKey: string;
  width: number;
  depth: number;
  height: number;
  mirrored: boolean;
  /** Overrides the seat count that follows from the size. */
  seats: number | null;
  /** For L and U shapes: the depth of the leg along the back, and the width of the side leg. */
  legs: { back: number; side: number } | null;
}

/** `x, y` is the centre. At rotation 0 the width runs along x and the back is up. */
export interface FurnitureItem extends PieceShape, Point {
  id: string;
  floorId: string;
  rotation: number;
  hue: number;
  label: string;
  /** Its underside above the floor, where typed. Otherwise it hangs at its usual height or rests on what is beneath. */
  elevation?: number;
  /** Shared by the pieces of one group on a floor. */
  groupId?: string;
  /** Its size as it is carried in, where that differs. */
  packed?: Pick<PieceShape, 'width' | 'depth' | 'height'>;
  /** The piece of My furniture that it was placed from. */
  savedId?: string;
}

export interface Measurement {
  id: string;
  floorId: string;
  a: Point;
  b: Point;
  source: 'manual' | 'meter';
}

export interface Note {
  id: string;
  floorId: string;
  kind: 'text' | 'freehand';
  points: Point[];
  text: string;
  hue: number;
}

export interface Underlay {
  id: string;
  floorId: string;
  /** `underlays/<name>`, in the plan file and in the app's storage alike. */
  filePath: string;
  sourceType: 'pdf' | 'image';
  pageIndex: number;
  /** Pixels of the stored image; null until calibrated. */
  pxPerMm: number | null;
  opacity: number;
  /** Where the image's top-left corner lies. It turns about that corner. */
  offset: Point;
  rotation: number;
  widthPx: number;
  heightPx: number;
  /** The ids of what was on the floor before the picture, and so owes nothing to its scale. */
  drawnBefore: string[];
  /** Pixels that sample where the picture is drawn on. Empty where that is not known. */
  ink: Point[];
  /** For a PDF page: its long side on paper, which turns a printed scale into a true one. */
  paperMm: number | null;
  /** The same for every page of one PDF. */
  documentKey: string | null;
}

/** A rough tracing whose picture has since been rescaled or removed. It waits to be scaled to match, or kept. */
export interface Tracing {
  ids: string[];
  /** Where the picture's middle lay under it, and how long the picture was. */
  middle: Point;
  spanMm: number;
}

/** Within each list, later objects lie on top. */
export interface Floor {
  id: string;
  planId: string;
  name: string;
  order: number;
  /** Absent until typed: `ceilingOf` gives the usual figure. */
  ceilingHeight?: number;
  underlay: Underlay | null;
  tracing: Tracing | null;
  walls: Wall[];
  rooms: Room[];
  openings: Opening[];
  furniture: FurnitureItem[];
  measurements: Measurement[];
  notes: Note[];
  /** Oldest first. */
  measured: Measured[];
}

/** A plan with its whole drawing. */
export interface Plan {
  id: string;
  name: string;
  createdAt: string;
  modifiedAt: string;
  locked: boolean;
  /** Which total is the headline, and how the subtotals are measured. */
  headline: AreaBasis;
  /** For the pages of an export. A blank title stands for the name. */
  title: string;
  subtitle: string;
  floors: Floor[];
}
