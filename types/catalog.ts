/** The bundled furniture catalog and the drawings that it yields. */
import type { Point } from './geometry';
import type { FurnitureItem, PieceShape } from './plan';
import type { SymbolRecipe } from './symbols';

export type PackId = 'base' | 'wiring' | 'crimeScene';

export interface SizePreset {
  name: string;
  width: number;
  depth: number;
  height?: number;
  seats?: number;
  /** The figures that shops name it by, where they are not its outside: a bed's mattress, a pool table's bed. */
  soldAs?: readonly number[];
}

/** Recommended free space on each side of a piece's own edges; 0 where it needs none. */
export interface Clearance {
  front: number;
  back: number;
  left: number;
  right: number;
}

/** What holds a piece up. `top` is any table or unit, `worktop` a kitchen unit. Marks are signs that take no room. */
export type Mount = 'floor' | 'top' | 'worktop' | 'wall' | 'ceiling' | 'wallMark' | 'mark';

/**
 * What can stand on a piece or in it.
 * - `table` and `worktop` carry small things, and `platform` anything, at their own height.
 * - `covering` (a rug) lies under anything. So does `keptClear` (a dance floor), but with a warning.
 * - `enclosure` (a shower) takes fittings on its walls. `steps` are walked on, so they may meet a doorway.
 */
export type PieceTop = 'none' | 'table' | 'worktop' | 'platform' | 'covering' | 'keptClear' | 'enclosure' | 'steps';

/** A piece that is solid only near its top, so that lower things go under it. */
export interface OpenBelow {
  /** Of the table top, roof or crown. */
  thickness: number;
  legs: 'corners' | 'centre' | 'left' | 'back' | 'none';
}

/** Where a piece is in height, and what it shares its floor with. */
export interface Standing {
  mount: Mount;
  /** The usual height of its underside, for a piece on a wall. */
  hangsAt: number;
  top: PieceTop;
  openBelow: OpenBelow | null;
  /** A seat that slides under a table as far as its back. */
  tucks: boolean;
  /** Part of the building: it may pass the ceiling, and is not carried in. */
  builtIn: boolean;
  /** Belongs in front of a window or a door, like curtains. */
  dressesOpenings: boolean;
}

export interface CatalogEntry extends Standing {
  key: string;
  name: string;
  category: string;
  packId: PackId;
  defaultWidth: number;
  defaultDepth: number;
  defaultHeight: number;
  /** The drawing at default size. */
  readonly svgPath: string;
  synonyms: readonly string[];
  presets: readonly SizePreset[];
  /** The preset that imperial users get, where that is not just the default in whole inches. */
  usSize?: string;
  /** What a single figure in its name means, where that is not its width or length. */
  soldBy?: 'height' | 'diagonal';
  clearance: Clearance;
  /** Width and depth are one diameter. */
  round: boolean;
  /** Width and depth always keep their proportion. */
  rigid: boolean;
}

/** An entry as it is written down, before its category is known and its family has drawn it. */
export interface PieceDefinition extends Omit<CatalogEntry, 'category' | 'packId' | 'svgPath'> {
  recipe: SymbolRecipe;
}

export interface CatalogCategory {
  key: string;
  name: string;
  packId: PackId;
}

export interface CatalogSection extends CatalogCategory {
  pieces: readonly PieceDefinition[];
}

/** An SVG path command in absolute coordinates. Curves are cubic, so that any transform maps them. */
export type PathStep = ['M' | 'L', number, number] | ['C', number, number, number, number, number, number] | ['Z'];

/** A piece drawn for one size, centred on the origin with its back up, and mirrored if the piece is. */
export interface PieceSymbol {
  /** The piece's own edge, clockwise. */
  outline: Point[];
  /** Convex polygons that cover the floor it takes, chairs included. */
  solids: Point[][];
  /** Painted in this order. `beneath` (chairs), `body` and `raised` are filled and stroked. */
  beneath: PathStep[];
  body: PathStep[];
  raised: PathStep[];
  /** Stroked only. */
  lines: PathStep[];
  dashed: PathStep[];
  /** Filled with the line colour. */
  inked: PathStep[];
  seats: number;
  /** The leg sizes in effect, for L and U shapes. */
  legs: PieceShape['legs'];
  /** The piece's label is part of the drawing. */
  showsLabel: boolean;
}

/** A mark's lettering also depends on how the piece is turned and labelled. */
export type DrawnShape = PieceShape & Partial<Pick<FurnitureItem, 'rotation' | 'label'>>;

/** An entry of My furniture. */
export interface SavedPiece extends PieceShape {
  id: string;
  name: string;
  /** The piece on a plan that it was saved from. */
  fromId?: string;
}
