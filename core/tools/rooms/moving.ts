/** Picking rooms up: dragging, turning and mirroring them. */
import { boxCentre, joinAll } from '@/core/geometry/box';
import { clamp, ORIGIN, roundPoint, samePoint, sub } from '@/core/geometry/vector';
import { reorientAbout, transformed, type Reorientation } from '@/core/plan/edits/carry/transform';
import { berthNear, LEAST_PULL_MM } from '@/core/plan/edits/rooms/moving/dock';
import { putDownNear } from '@/core/plan/edits/rooms/moving/findPlace';
import { liftRooms, shifted } from '@/core/plan/edits/rooms/moving/lift';
import { clashOf, putDown, together } from '@/core/plan/edits/rooms/moving/putDown';
import type { WallEdit } from '@/core/plan/proposal';
import { isRefusal, type Refusal } from '@/core/plan/refusal';
import { regionOf, roomBox } from '@/core/plan/rooms/shape';
import { gridStep, roundToStep, TOUCH_PX } from '@/core/tools/snap';
import type { Drag, Mark, Outcome, ToolContext } from '@/core/tools/types';
import type { Point } from '@/types/geometry';
import type { Floor } from '@/types/plan';

/** Zoomed far out, a room doesn't jump a corridor. */
const STRONGEST_PULL_MM = 600;
const FINGER_CLEARANCE_PX = 44;

/** What the user is told of rooms that were put down, besides what the gate finds. */
export function laidOutcome(edit: WallEdit | Refusal, isAside = false): Outcome {
  const hasDoubles = !isRefusal(edit) && edit.floor.openings.length < (edit.laid?.openings.length ?? 0);
  const aside = isAside ? 'It no longer fits there, so it is set aside. Drag it into place.' : undefined;
  return { floor: edit, notice: hasDoubles ? 'Both rooms had an opening there, and now share one.' : aside };
}

/** About their middle. Rooms that then no longer fit between their neighbours go to the nearest free place. */
export function reorientRooms(floor: Floor, ids: readonly string[], how: Reorientation): Outcome {
  const { rest, held } = liftRooms(floor, ids);
  const middle = boxCentre(joinAll(held.rooms.map(roomBox)));
  const { edit, isAside } = putDownNear(floor, { rest, held: transformed(held, reorientAbout(how, middle)) });
  return laidOutcome(edit, isAside);
}

/** While the finger moves, the rooms only hover. Their walls merge with the others once, on release. */
export function roomsDrag(ids: readonly string[], from: Point, context: ToolContext): Drag {
  const { floor, mmPerPx } = context;
  const lift = liftRooms(floor, ids);
  const reach = clamp(TOUCH_PX * mmPerPx, LEAST_PULL_MM, STRONGEST_PULL_MM);
  const step = gridStep(context);
  const onGrid = ({ x, y }: Point): Point => roundPoint({ x: roundToStep(x, step), y: roundToStep(y, step) });
  return (to, _, isMoving) => {
    const { shift, touches } = berthNear(lift, sub(to, from), reach, onGrid);
    if (samePoint(shift, ORIGIN)) return { floor };
    const moved = shifted(lift, shift);
    if (!isMoving) return laidOutcome(putDown(floor, moved));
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
