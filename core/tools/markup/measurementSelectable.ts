/** How measurements answer to selecting. */
import { measurementBox, measurementsNear } from '@/core/drawing/labels/markupLayout';
import { boxAround, joinAll } from '@/core/geometry/box';
import { distanceTo, line, band } from '@/core/geometry/curve';
import { add, sub, distance } from '@/core/geometry/vector';
import { pickById, removeById } from '@/core/plan/changes';
import { changeMeasurements } from '@/core/plan/edits/markup';
import { TOUCH_PX } from '@/core/tools/snap';
import type { Grip, Selectable, ToolContext } from '@/core/tools/types';
import type { Measurement } from '@/types/plan';

import { hitOnInk } from './ink';
import { snapTapeEnd } from './measureTool';

const HALO_PX = 9;

function endGrip(measurement: Measurement, end: 'a' | 'b', context: ToolContext): Grip {
  const [own, other] = [measurement[end], measurement[end === 'a' ? 'b' : 'a']];
  return {
    mark: { kind: 'handle', shape: 'corner', at: own },
    drag: (from) => (to) => {
      const { point, marks } = snapTapeEnd(add(own, sub(to, from)), context, other);
      // Its length is no longer the one that the meter gave.
      return {
        floor: changeMeasurements(context.floor, [measurement.id], () => ({ [end]: point, source: 'manual' })),
        marks,
      };
    },
  };
}

const nudge: Selectable['nudge'] = ({ ids }, by, floor) =>
  changeMeasurements(floor, ids, ({ a, b }) => ({ a: add(a, by), b: add(b, by) }));

export const measurementSelectable: Selectable = {
  hit(at, { floor, mmPerPx }) {
    const near = measurementsNear(floor.measurements, boxAround(at, TOUCH_PX * mmPerPx));
    return hitOnInk('measurement', near, ({ a, b }) => distanceTo(line(a, b), at), mmPerPx);
  },
  marks: ({ ids }, { floor, mmPerPx }) =>
    pickById(floor.measurements, ids).map(({ a, b }) => ({
      kind: 'area',
      rings: [band(line(a, b), 0, distance(a, b), HALO_PX * mmPerPx)],
      tone: 'accent',
    })),
  grips: ({ ids }, context) =>
    pickById(context.floor.measurements, ids).flatMap((each) => [
      endGrip(each, 'a', context),
      endGrip(each, 'b', context),
    ]),
  drag:
    (selection, from, { floor }) =>
    (to) => ({ floor: nudge(selection, sub(to, from), floor) }),
  nudge,
  remove: ({ ids }, floor) => ({ ...floor, measurements: removeById(floor.measurements, ids) }),
  bounds: ({ ids }, floor) => joinAll(pickById(floor.measurements, ids).map(measurementBox)),
};
