/** What a tap on the plan's words means. */
import { layOutLabels } from '@/core/drawing/labels/layout';
import { boxAround, boxCentre, boxHasPoint, growBox } from '@/core/geometry/box';
import { distanceTo, nearestOn } from '@/core/geometry/curve';
import { encloses } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { distance } from '@/core/geometry/vector';
import { wallsBehind } from '@/core/plan/walls/faces';
import { labelStyleOf, markBoxes } from '@/core/tools/marks';
import { overruledMarks } from '@/core/tools/report';
import { MISS_PX, TOUCH_PX } from '@/core/tools/snap';
import type { Grip, ToolContext } from '@/core/tools/types';
import { wallUnder } from '@/core/tools/walls/selection';
import type { Selection } from '@/types/editor';
import type { Box, Curve, Point } from '@/types/geometry';
import type { Floor } from '@/types/plan';

const LENGTH_SLACK_PX = 5;

/** The wall behind a side, selected so that a typed length is that side's. Null for a zone's side that has none. */
function sideSelection({ walls }: Floor, side: Curve, at: Point): Selection | null {
  const wall = lowest(wallsBehind(walls, side), (behind) => distanceTo(behind, at));
  const isRoomSide = !('room' in side);
  return wall && { kind: 'wall', ids: [wall.id], near: isRoomSide ? nearestOn(side, at) : at };
}

/**
 * The room whose title is at a point, and the face whose length is. `grips` are those that the words gave way to. Beside
 * a wall, only the middle of other words counts: their fringe is where a finger lands that missed the wall.
 */
export function writtenAt(
  at: Point,
  context: ToolContext,
  grips: readonly Grip[],
): Record<'title' | 'length', Selection | null> {
  const { floor, mmPerPx } = context;
  const { annotations } = layOutLabels(floor, {
    ...labelStyleOf(context),
    window: boxAround(at, 2 * TOUCH_PX * mmPerPx),
    marks: markBoxes([...grips.map(({ mark }) => mark), ...overruledMarks(context)], mmPerPx),
  });
  const wall = wallUnder(floor, at, MISS_PX * mmPerPx);
  const isMeant = (box: Box, side?: Curve): boolean =>
    !wall ||
    distance(boxCentre(box), at) <= MISS_PX * mmPerPx ||
    (!!side && wallsBehind(floor.walls, side).includes(wall));
  const roomId = annotations.find((each) => each.roomId && encloses(each.frame, at) && isMeant(each.box))?.roomId;
  const side = annotations.find(
    ({ box, dimension }) =>
      dimension && boxHasPoint(growBox(box, LENGTH_SLACK_PX * mmPerPx), at) && isMeant(box, dimension.side),
  )?.dimension?.side;
  return {
    title: roomId ? { kind: 'room', ids: [roomId], near: at } : null,
    length: side && !roomId ? sideSelection(floor, side, at) : null,
  };
}
