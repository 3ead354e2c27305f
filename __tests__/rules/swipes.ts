/** A swipe with the Wall tool from a room's side, along it, across the room or away from it, and sometimes a typed length. */
import { tangentAlong } from '@/core/geometry/curve';
import { advance, rotate } from '@/core/geometry/vector';
import { dragWith } from '@/core/tools/registry';
import { typeLength } from '@/core/tools/walls/typedWall';

import { contextOf } from '../support/drawn';

export function swipe(floor, { face, near }, roll) {
  const context = contextOf(floor, { mmPerPx: 10, options: { measureOutside: roll.chance(0.2) } });
  const direction = rotate(tangentAlong(face, 0), roll.pick([0, 90, 90, 90, 180, 270, 50]) + roll.between(-3, 3));
  const to = advance(near, direction, roll.between(500, 5000));
  const drawn = dragWith('wall', near, context)(to, [near, to]);
  return drawn.floor && drawn.draft && roll.chance(0.5)
    ? typeLength(drawn.draft, roll.between(400, 5000), context)
    : drawn;
}
