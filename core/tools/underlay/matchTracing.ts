/** "Scale to match": the rough tracing follows its picture, and whatever was typed into it is typed again. */
import { setLength } from '@/core/plan/edits/rooms/surveying';
import { scaleTracing } from '@/core/plan/edits/scaleTracing';
import { setThickness } from '@/core/plan/edits/walls/thickness';
import { isOverruled, sideBetween } from '@/core/plan/measured/figures';
import { isRefusal } from '@/core/plan/refusal';
import { tracedIds } from '@/core/plan/tracing';
import { gate } from '@/core/tools/gate';
import type { Outcome, ToolContext } from '@/core/tools/types';

/** A figure that can't be had back stays marked as overruled, and the gate's report names it. */
export function matchTracing({ floor: before, locked, settings }: ToolContext): Outcome {
  const scaled = gate(before, scaleTracing(before), locked, settings.units);
  if (isRefusal(scaled)) return { floor: scaled };
  let floor = scaled;
  const retype = (proposal: Outcome['floor']): void => {
    const after = proposal && gate(floor, proposal, false, settings.units);
    if (after && !isRefusal(after)) floor = after;
  };

  const traced = tracedIds(before);
  for (const { id, thickness, isMeasured } of before.walls) {
    if (isMeasured && traced.has(id)) retype(setThickness(floor, [id], thickness));
  }
  // Each edit moves the other figures' ends, so the next is looked up afresh by what it says.
  for (const { mm } of before.measured.filter((figure) => !isOverruled(before, figure))) {
    const figure = floor.measured.find((each) => each.kind === 'length' && each.mm === mm && isOverruled(floor, each));
    const side = figure && sideBetween(floor, figure.a, figure.b);
    retype(side && setLength(floor, side, mm));
  }
  return { floor, own: [...traced] };
}
