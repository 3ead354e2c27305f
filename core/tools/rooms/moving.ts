/** Picking rooms up: dragging and nudging them. */
import { clamp, ORIGIN, roundPoint, samePoint, sub } from '@/core/geometry/vector';
import { shiftBy, transformed } from '@/core/plan/edits/carry/transform';
import { berthNear } from '@/core/plan/edits/rooms/moving/dock';
import { liftRooms, type Lift } from '@/core/plan/edits/rooms/moving/lift';
import { clashOf, putDown, together } from '@/core/plan/edits/rooms/moving/putDown';
import type { Proposal } from '@/core/plan/proposal';
import { regionOf } from '@/core/plan/rooms/shape';
import { gridStep, roundToStep, TOUCH_PX } from '@/core/tools/snap';
import type { Drag, Mark, ToolContext } from '@/core/tools/types';
import type { Point } from '@/types/geometry';
import type { Floor } from '@/types/plan';

/** Close up, a room still snaps across its own wall. Far out, it doesn't jump a corridor. */
const PULL_MM = { min: 160, max: 600 };
const FINGER_CLEARANCE_PX = 44;

const shifted = (lift: Lift, by: Point): Lift => ({ ...lift, held: transformed(lift.held, shiftBy(by)) });

export const shiftRooms = (floor: Floor, ids: readonly string[], by: Point): Proposal =>
  putDown(floor, shifted(liftRooms(floor, ids), by));

/** While the finger moves, the rooms only hover. Their walls merge with the others once, on release. */
export function roomsDrag(ids: readonly string[], from: Point, context: ToolContext): Drag {
  const { floor, mmPerPx } = context;
  const lift = liftRooms(floor, ids);
  const reach = clamp(TOUCH_PX * mmPerPx, PULL_MM.min, PULL_MM.max);
  const step = gridStep(context);
  const onGrid = ({ x, y }: Point): Point => roundPoint({ x: roundToStep(x, step), y: roundToStep(y, step) });
  return (to, _, isMoving) => {
    const { shift, touches } = berthNear(lift, sub(to, from), reach, onGrid);
    if (samePoint(shift, ORIGIN)) return { floor };
    const moved = shifted(lift, shift);
    if (!isMoving) return { floor: putDown(floor, moved) };
    const clash = clashOf(moved);
    const marks: Mark[] = clash
      ? [
          { kind: 'area', rings: moved.held.rooms.flatMap(regionOf), tone: 'danger' },
          {
            kind: 'tag',
            at: { x: to.x, y: to.y - FINGER_CLEARANCE_PX * mmPerPx },
            text: clash.refusal,
            tone: 'danger',
          },
        ]
      : touches.map((at) => ({ kind: 'snap', at }));
    return { hovering: together(moved), marks };
  };
}
