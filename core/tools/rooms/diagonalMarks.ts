/** The diagonals that were measured in a room, shown while it is selected. */
import { line, pointAlong } from '@/core/geometry/curve';
import { isOverruled, measuredOfRoom } from '@/core/plan/measured/figures';
import type { Mark, ToolContext } from '@/core/tools/types';
import { planLength } from '@/core/units/format';
import type { Room } from '@/types/plan';

/** Off the middle, where the name is and two diagonals cross. */
const TAG_SHARE = 0.25;

/** One that is overruled is left out, since it is marked at all times. */
export const diagonalMarks = (room: Room, { floor, settings }: ToolContext): Mark[] =>
  measuredOfRoom(floor, room)
    .filter((measured) => measured.kind === 'diagonal' && !isOverruled(floor, measured))
    .flatMap(({ a, b, mm }): Mark[] => [
      { kind: 'line', points: [a, b], tone: 'muted', dashed: true },
      { kind: 'tag', at: pointAlong(line(a, b), TAG_SHARE * mm), text: planLength(mm, settings.units), tone: 'muted' },
    ]);
