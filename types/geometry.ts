/** Plane geometry in millimetres, y down. Angles are degrees, clockwise on screen. */

export interface Point {
  x: number;
  y: number;
}

/** A polygon corner. `bulge` bends the edge that leaves it. */
export interface Vertex extends Point {
  bulge: number;
}

/** A straight line, or an arc whose middle lies `bulge` to the left of travel on screen. */
export interface Curve {
  start: Point;
  end: Point;
  bulge: number;
}

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}
