/** The ways that a box can be carried, and whether it goes through a door and round a corner. */
import { toRadians } from '@/core/geometry/vector';
import type { PieceShape } from '@/types/plan';

export type BoxSize = Pick<PieceShape, 'width' | 'depth' | 'height'>;

/** Something stood on end can be rolled and hooked round a jamb, which gains about this much over a plain box. */
const HOOKING = 1.1;

/** Its sizes across the way, upwards and along the way. */
export interface Carry {
  pose: 'upright' | 'on its side' | 'on end';
  across: number;
  up: number;
  along: number;
}

/** All six, upright first. */
export function carriesOf({ width, depth, height }: BoxSize): Carry[] {
  const uprights = [
    [height, width, depth],
    [depth, width, height],
    [width, depth, height],
  ];
  return uprights.flatMap(([up, a, b], i): Carry[] => {
    const pose = i === 0 ? 'upright' : up > Math.max(a, b) ? 'on end' : 'on its side';
    return [
      { pose, up, across: Math.min(a, b), along: Math.max(a, b) },
      { pose, up, across: Math.max(a, b), along: Math.min(a, b) },
    ];
  });
}

/** The longest rectangle of a width that goes round the corner between two passages. */
function longestRound(first: number, second: number, across: number): number {
  if (across > Math.min(first, second)) return 0;
  let longest = Infinity;
  for (let degrees = 1; degrees < 90; degrees++) {
    const [sin, cos] = [Math.sin(toRadians(degrees)), Math.cos(toRadians(degrees))];
    longest = Math.min(longest, (first - across * cos) / sin + (second - across * sin) / cos);
  }
  return longest;
}

/** The ceiling that it takes to tip a length upright, over the thinner of its other sides. */
export const tippingHeight = (length: number, a: number, b: number): number =>
  Math.ceil(Math.hypot(length, Math.min(a, b)));

/** Where a way comes out: its own width, then the floor straight ahead and from side to side. */
export interface Landing {
  width: number;
  depth: number;
  breadth: number;
  ceiling: number;
}

/** How the box gets wholly onto a landing; null where it can't. */
export function turnOn({ width, depth, breadth, ceiling }: Landing, carry: Carry): 'level' | 'on end' | null {
  const { across, up, along } = carry;
  if (along <= depth || (along <= breadth && along <= longestRound(width, depth, across))) return 'level';
  const [thin, thick] = [Math.min(across, up), Math.max(across, up)];
  const isRaised = along > thick && tippingHeight(along, across, up) <= ceiling;
  return isRaised && thick <= Math.max(depth, HOOKING * longestRound(width, depth, thin)) ? 'on end' : null;
}
