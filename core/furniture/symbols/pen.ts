/** What a family draws with: a frame of w × d millimetres, origin at the back left, that maps onto the piece. */
import { shoelace } from '@/core/geometry/polygon';
import { clamp } from '@/core/geometry/vector';
import type { DrawnShape, PieceSymbol } from '@/types/catalog';
import type { Point } from '@/types/geometry';
import type { FamilyName, FamilyOptions } from '@/types/symbols';

import { arcCorners, pointsOf, polar, rectCorners, RIM_STEP } from './contour';
import { Ink } from './ink';

export type Family<Name extends FamilyName> = (pen: Pen, options: FamilyOptions<Name>) => void;

/** The side of a box that a part turns its back to. */
export type Side = 'top' | 'right' | 'bottom' | 'left';

const TURN: Record<Side, number> = { top: 0, right: 90, bottom: 180, left: 270 };
/** Default legs thin down rather than close the notch. A U's may nearly meet, as a stair's flights do. */
const LEG_SHARE = { l: 0.75, u: 0.95 } as const;

const MOST_SEATS_DRAWN = 200;

export class Pen {
  readonly beneath: Ink;
  readonly body: Ink;
  readonly raised: Ink;
  readonly lines: Ink;
  readonly dashed: Ink;
  readonly inked: Ink;
  /** True millimetres for each one drawn, which `size` may lower. Seats are counted from true lengths. */
  shrink = 1;

  constructor(
    private readonly shape: DrawnShape,
    private readonly symbol: PieceSymbol,
    public w: number,
    public d: number,
    public toPiece: (point: Point) => Point,
  ) {
    this.beneath = new Ink(this, symbol.beneath);
    this.body = new Ink(this, symbol.body);
    this.raised = new Ink(this, symbol.raised);
    this.lines = new Ink(this, symbol.lines);
    this.dashed = new Ink(this, symbol.dashed);
    this.inked = new Ink(this, symbol.inked);
  }

  /**
   * The size to draw at, which is at least the size given. A smaller frame gets the drawing shrunk evenly,
   * so details keep their true size wherever they fit and their proportions where they don't.
   */
  size(leastWidth: number, leastDepth: number): [number, number] {
    const zoom = Math.max(1, leastWidth / this.w, leastDepth / this.d);
    this.shrink /= zoom;
    return this.grid(this.w * zoom, this.d * zoom);
  }

  /** Lays a w × d grid over the frame, for sculpted things whose every part grows with the whole. */
  grid(w: number, d: number): [number, number] {
    const { toPiece } = this;
    const [scaleX, scaleY] = [this.w / w, this.d / d];
    this.toPiece = ({ x, y }) => toPiece({ x: x * scaleX, y: y * scaleY });
    [this.w, this.d] = [w, d];
    return [w, d];
  }

  /** Makes the piece round, and gives the radius to draw at, which is also the centre's x and y. */
  disc(leastRadius: number): number {
    const radius = Math.max(leastRadius, Math.min(this.w, this.d) / 2);
    this.grid(2 * radius, 2 * radius);
    this.outline(arcCorners(radius, radius, radius, 0, 360).slice(2));
    return radius;
  }

  /** A pen with a w × d grid, as large as fits in the middle of the frame without distortion. */
  fitted(w: number, d: number): Pen {
    const zoom = Math.min(this.w / w, this.d / d);
    const pen = this.at(this.w / 2, this.d / 2, w * zoom, d * zoom);
    pen.grid(w, d);
    return pen;
  }

  /** As `fitted`, but against the back of the frame, for what must reach a wall. */
  fittedToBack(w: number, d: number): Pen {
    return this.part(0, 0, this.w, Math.min(this.d, (this.w * d) / w)).fitted(w, d);
  }

  /** A pen for a w × d part centred on a point and turned clockwise. */
  at(cx: number, cy: number, w: number, d: number, degrees = 0): Pen {
    const { toPiece } = this;
    const [cos, sin] = polar(0, 0, 1, degrees);
    return new Pen(this.shape, this.symbol, w, d, ({ x, y }) =>
      toPiece({ x: cx + (x - w / 2) * cos - (y - d / 2) * sin, y: cy + (x - w / 2) * sin + (y - d / 2) * cos }),
    );
  }

  /** A pen for the part that fills a box. */
  part(x: number, y: number, w: number, h: number, back: Side = 'top'): Pen {
    const sideways = back === 'left' || back === 'right';
    return this.at(x + w / 2, y + h / 2, sideways ? h : w, sideways ? w : h, TURN[back]);
  }

  /** A pen for the same frame, mirrored left to right. */
  flipped(): Pen {
    const { toPiece, w, d } = this;
    return new Pen(this.shape, this.symbol, w, d, ({ x, y }) => toPiece({ x: w - x, y }));
  }

  /** Draws once as given and once mirrored. */
  both(draw: (side: Pen) => void): void {
    draw(this.part(0, 0, this.w, this.d));
    draw(this.flipped());
  }

  /** As `at`, but undoing a mark's turn and mirroring. */
  upright(cx: number, cy: number, w: number, d: number): Pen {
    const { rotation = 0, mirrored } = this.shape;
    return mirrored ? this.at(cx, cy, w, d, rotation).flipped() : this.at(cx, cy, w, d, -rotation);
  }

  /** Hands a mark's label over to its drawing, if it is short enough to letter. A longer one stays a label. */
  takeLabel(): string {
    const { label = '' } = this.shape;
    this.symbol.showsLabel = /^[a-z\d]{0,3}$/i.test(label);
    return this.symbol.showsLabel ? label.toUpperCase() || '#' : '';
  }

  /** Sets the piece's edge. A concave edge also needs the convex polygons that cover it. */
  outline(edge: readonly number[], convexParts: readonly (readonly number[])[] = [edge]): void {
    this.symbol.outline = this.polygon(edge);
    this.symbol.solids = convexParts.map((part) => this.polygon(part));
  }

  /** Makes the piece the part of a ring that just fills the frame, bulging backwards. Returns the ring's centre. */
  crescent(inner: number, outer: number, halfSweep: number): [number, number] {
    const [from, to] = [-90 - halfSweep, -90 + halfSweep];
    const [w] = this.grid(2 * polar(0, 0, outer, to)[0], polar(0, outer, inner, to)[1]);
    const slice = (start: number, end: number): number[] => [
      ...arcCorners(w / 2, outer, outer, start, end),
      ...arcCorners(w / 2, outer, inner, end, start),
    ];
    const slices = Array.from({ length: (to - from) / RIM_STEP }, (_, i) => from + i * RIM_STEP);
    this.outline(
      slice(from, to),
      slices.map((start) => slice(start, start + RIM_STEP)),
    );
    return [w / 2, outer];
  }

  /** Adds this frame to the floor that the piece takes. Call it after the outline is set. */
  occupy(): void {
    this.symbol.solids.push(this.polygon(rectCorners(0, 0, this.w, this.d)));
  }

  /** Records the seat count, the user's or else the one that suits the size, and returns how many to draw. */
  seats(natural: number): number {
    this.symbol.seats = this.shape.seats ?? natural;
    return Math.min(this.symbol.seats, MOST_SEATS_DRAWN);
  }

  /**
   * Makes the piece an L with its side leg on the left, or a U. Returns the legs in effect and the edge.
   * Legs are true millimetres, so the frame must not have been resized.
   */
  legs(form: 'l' | 'u', usualBack: number, usualSide: number): { back: number; side: number; edge: number[] } {
    const { w, d } = this;
    const room = form === 'u' ? w / 2 : w;
    const wanted = this.shape.legs ?? {
      back: Math.min(usualBack, d * LEG_SHARE.l),
      side: Math.min(usualSide, room * LEG_SHARE[form]),
    };
    const back = clamp(Math.round(wanted.back), 1, d - 1);
    const side = clamp(Math.round(wanted.side), 1, Math.ceil(room) - 1);
    const right = form === 'u' ? [w, d, w - side, d, w - side, back] : [w, back];
    const edge = [0, 0, w, 0, ...right, side, back, side, d, 0, d];
    const sideLegs = (form === 'u' ? [0, w - side] : [0]).map((x) => rectCorners(x, back, side, d - back));
    this.outline(edge, [rectCorners(0, 0, w, back), ...sideLegs]);
    this.symbol.legs = { back, side };
    return { back, side, edge };
  }

  private polygon(coordinates: readonly number[]): Point[] {
    const points = pointsOf(coordinates).map((point) => this.toPiece(point));
    return shoelace(points) < 0 ? points.reverse() : points;
  }
}
