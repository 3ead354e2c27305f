/**
 * How a network can move, as linear unknowns. Each straight stretch slides sideways and keeps its direction. A junction
 * where no two straight walls cross has unknowns of its own.
 */
import { curveLength, curveMiddle, locate, pointAlong, tangentAlong } from '@/core/geometry/curve';
import {
  between,
  blend,
  known,
  minus,
  plus,
  projected,
  unknown,
  vectorFrom,
  type Linear,
  type LinearPoint,
} from '@/core/geometry/linear';
import { clamp, cross, leftOf } from '@/core/geometry/vector';
import { faceOf, pointOnFace, SIDES, type Side } from '@/core/plan/walls/bodies';
import { nearerEnd, tangentAt } from '@/core/plan/walls/junctions';
import {
  carriesOn,
  isPartition,
  stretchFacesAt,
  type Arm,
  type Junction,
  type Network,
  type Stretch,
  type StretchFace,
} from '@/core/plan/walls/network';
import type { Point } from '@/types/geometry';
import type { Wall } from '@/types/plan';

/** An unknown, and where on the plan it acts. */
interface Unknown {
  value: Linear;
  at: Point;
  stretch?: Stretch;
  /** It slides a slight bend along, which would go far for a small sideways move. */
  isKink?: boolean;
}

const isRoughPartition = (stretch: Stretch): boolean =>
  isPartition(stretch) && !stretch.wall.isMeasured && !stretch.wall.bulge;

/** Straight walls that run in two directions at most. They may slide past each other. */
function isSquareJunction({ arms }: Junction): boolean {
  const crossing = arms.filter(({ direction }) => !carriesOn(direction, arms[0].direction));
  return (
    arms.every(({ stretch }) => !stretch.wall.bulge) &&
    crossing.every(({ direction }) => carriesOn(direction, crossing[0].direction))
  );
}

export class Freedom {
  readonly unknowns: Unknown[] = [];
  /** For each partition that may take up tape error, how much thicker it gets. */
  readonly thickenings = new Map<Stretch, Linear>();
  /** For each tapered stretch, how much thicker its thin end gets. */
  readonly wedges: Linear[] = [];
  private readonly offsets = new Map<Stretch, Record<Side, Linear>>();
  private readonly slides = new Map<Junction, Linear>();
  private readonly shifts = new Map<Junction, LinearPoint>();
  private readonly ends: Record<Side | 0, Map<Arm, LinearPoint>> = { 0: new Map(), 1: new Map(), [-1]: new Map() };
  private readonly points = new Map<Point, LinearPoint | null>();

  /** `bases` gives the stretches that are turned or thickened before they slide. */
  constructor(
    readonly network: Network,
    readonly bases: ReadonlyMap<Stretch, Wall>,
  ) {
    for (const stretch of network.stretches.filter(({ wall }) => !wall.bulge)) {
      const left = this.add(curveMiddle(stretch.body), stretch);
      const canGive = isRoughPartition(stretch) && !this.baseOf(stretch).isMeasured;
      const right = canGive || this.baseOf(stretch).taper ? this.add(curveMiddle(stretch.body), stretch) : left;
      this.offsets.set(stretch, { 1: left, [-1]: right });
      if (canGive && !this.baseOf(stretch).taper) this.thickenings.set(stretch, minus(left, right));
    }
    for (const junction of network.junctions) {
      const [{ stretch, end, direction }] = junction.arms;
      const at = stretch.body[end];
      if (this.isOnArc(junction)) continue;
      if (!isSquareJunction(junction)) this.shifts.set(junction, { x: this.add(at), y: this.add(at) });
      else if (junction.arms.every((arm) => carriesOn(arm.direction, direction)))
        this.slides.set(
          junction,
          this.add(
            at,
            undefined,
            junction.arms.some((arm) => Math.abs(cross(arm.direction, direction)) > 0.002),
          ),
        );
    }
    for (const stretch of network.stretches) {
      const base = this.baseOf(stretch);
      if (!base.taper) continue;
      const arm = stretch.arms[base.taper > 0 ? 'start' : 'end'];
      const { terms } = projected(between(this.endMove(arm, -1), this.endMove(arm, 1)), leftOf(tangentAlong(base, 0)));
      this.wedges.push({ constant: 0, terms });
    }
  }

  baseOf(stretch: Stretch): Wall {
    return this.bases.get(stretch) ?? (stretch.wall.bulge ? stretch.wall : stretch.body);
  }

  /** How far a straight stretch's face slides to the stretch's left. */
  offsetOf({ stretch, side }: StretchFace): Linear {
    return this.offsets.get(stretch)?.[side] ?? known(0);
  }

  /** A junction's own movement, where it has one in both directions. */
  shiftOf(junction: Junction): LinearPoint | undefined {
    return this.shifts.get(junction);
  }

  /** A face's left normal at a point on it, and how far the face moves along that. */
  faceMove({ stretch, side }: StretchFace, point: Point): [Point, Linear] {
    const base = this.baseOf(stretch);
    if (base === stretch.body && !base.bulge && !base.taper)
      return [leftOf(stretch.arms.start.direction), this.offsetOf({ stretch, side })];
    const [was, now] = [faceOf(stretch.wall.bulge ? stretch.wall : stretch.body, side), faceOf(base, side)];
    const normal = leftOf(tangentAt(now, point));
    const ahead = this.bases.has(stretch) ? -locate(now, pointAlong(was, locate(was, point).along)).left : 0;
    return [
      normal,
      plus(base.bulge ? projected(this.arcMove(stretch.wall, point), normal) : this.offsetOf({ stretch, side }), ahead),
    ];
  }

  /** How the end of one of an arm's faces moves. With no side, the end of its centre line. */
  endMove(arm: Arm, side?: Side): LinearPoint {
    const moves = this.ends[side ?? 0];
    const move = moves.get(arm) ?? this.findEndMove(arm, side);
    moves.set(arm, move);
    return move;
  }

  private findEndMove(arm: Arm, side?: Side): LinearPoint {
    const { junction, stretch, end } = arm;
    const point = side
      ? pointOnFace(stretch.body, end === 'start' ? 0 : curveLength(stretch.body), side)
      : stretch.body[end];
    const own = side ? this.faceMove({ stretch, side }, point) : this.centreMove(stretch, point);
    const along = tangentAt(stretch.body, point);
    const [shift, slide] = [this.shifts.get(junction), this.slides.get(junction)];
    if (shift) return vectorFrom(...own, along, projected(shift, along));
    if (slide) return vectorFrom(...own, junction.arms[0].direction, slide);
    const crossing = junction.arms.find(({ direction }) => !carriesOn(direction, arm.direction));
    return crossing
      ? vectorFrom(...own, ...this.centreMove(crossing.stretch, point))
      : vectorFrom(...own, along, known(0));
  }

  /** How a corner, or any point on a face, moves. Null for a point on none. */
  pointMove(point: Point): LinearPoint | null {
    if (!this.points.has(point)) this.points.set(point, this.findMove(point));
    return this.points.get(point) ?? null;
  }

  private findMove(point: Point): LinearPoint | null {
    const [first, second] = stretchFacesAt(this.network, point);
    if (!first) return null;
    const arm = first.stretch.arms[nearerEnd(first.stretch.body, point)];
    const isArcEnd = [first, second].some((face) => face?.stretch.wall.bulge) && this.shifts.has(arm.junction);
    if (second && !isArcEnd) return vectorFrom(...this.faceMove(first, point), ...this.faceMove(second, point));
    return this.endMove(arm, first.side);
  }

  private centreMove(stretch: Stretch, point: Point): [Point, Linear] {
    const [left, right] = SIDES.map(
      (side) => this.faceMove({ stretch, side }, pointOnFace(stretch.body, locate(stretch.body, point).along, side))[1],
    );
    return [leftOf(tangentAt(this.baseOf(stretch), point)), blend(left, 0.5, right, 0.5)];
  }

  /** An arc moves as its two ends do. */
  private arcMove(wall: Wall, point: Point): LinearPoint {
    const stretches = this.network.stretchesOf.get(wall) ?? [];
    const still = { x: known(0), y: known(0) };
    const start = this.shifts.get(stretches[0].arms.start.junction) ?? still;
    const end = this.shifts.get(stretches[stretches.length - 1].arms.end.junction) ?? still;
    const share = clamp(locate(wall, point).along / curveLength(wall), 0, 1);
    return { x: blend(start.x, 1 - share, end.x, share), y: blend(start.y, 1 - share, end.y, share) };
  }

  /** An arc passes through it, and no arc ends there. Straight walls that end there slide along that arc. */
  private isOnArc({ arms }: Junction): boolean {
    const arcs = arms.filter(({ stretch }) => stretch.wall.bulge);
    return arcs.length === 2 && arcs[0].stretch.wall === arcs[1].stretch.wall;
  }

  private add(at: Point, stretch?: Stretch, isKink = false): Linear {
    const value = unknown(this.unknowns.length);
    this.unknowns.push({ value, at, stretch, isKink });
    return value;
  }
}
