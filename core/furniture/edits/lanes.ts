/** Aligns and spaces pieces by their rows and columns, so that a grid stays a grid. */
import { setsOf } from '@/core/furniture/companions';
import { neighboursOf } from '@/core/furniture/fit/obstacles';
import { pieceBox, pieceOutline } from '@/core/furniture/footprint';
import { boxOf } from '@/core/geometry/box';
import { FLUSH_MM } from '@/core/geometry/convex';
import { roundMm } from '@/core/geometry/vector';
import type { Floor, FurnitureItem } from '@/types/plan';

export type Axis = 'x' | 'y';

interface Extent {
  low: number;
  high: number;
}

/** A piece or a group, with its extent along the axis and across it. */
interface Member extends Extent {
  pieces: FurnitureItem[];
  across: Extent;
}

function memberOf(pieces: FurnitureItem[], axis: Axis): Member {
  const { minX, minY, maxX, maxY } = boxOf(pieces.flatMap(pieceOutline));
  const x = { low: roundMm(minX), high: roundMm(maxX) };
  const y = { low: roundMm(minY), high: roundMm(maxY) };
  return axis === 'x' ? { pieces, ...x, across: y } : { pieces, ...y, across: x };
}

const sizeOf = ({ low, high }: Extent): number => high - low;
const sharedBy = (a: Extent, b: Extent): number => Math.min(a.high, b.high) - Math.max(a.low, b.low);
const extentOf = (lane: readonly Extent[]): Extent => ({
  low: Math.min(...lane.map(({ low }) => low)),
  high: Math.max(...lane.map(({ high }) => high)),
});

const movedBy = ({ pieces }: Member, axis: Axis, by: number): FurnitureItem[] =>
  pieces.map((piece) => ({ ...piece, [axis]: piece[axis] + by }));

/** Whether two would land on each other if they were lined up. A rug and a sofa wouldn't. */
const wouldMeet = (floor: Floor, a: Member, b: Member): boolean =>
  sharedBy(a.across, b.across) > FLUSH_MM &&
  a.pieces.some((own) => b.pieces.some((other) => neighboursOf(floor, own, pieceBox(other)).includes(other)));

/** In order along the axis. One that `isApart` from the last lane, or would land on a member of it, starts the next. */
function lanesOf(floor: Floor, members: Member[], isApart: (lane: Member[], next: Member) => boolean): Member[][] {
  const lanes: Member[][] = [];
  for (const member of members) {
    const lane = lanes[lanes.length - 1];
    if (!lane || isApart(lane, member) || lane.some((other) => wouldMeet(floor, other, member))) lanes.push([member]);
    else lane.push(member);
  }
  return lanes;
}

const isPast = (lane: Member[], next: Member): boolean => lane.every(({ high }) => next.low >= high);

const membersOf = (floor: Floor, pieces: readonly FurnitureItem[], axis: Axis): Member[] =>
  setsOf(floor, pieces)
    .map((set) => memberOf(set, axis))
    .sort((a, b) => a.low + a.high - b.low - b.high);

/**
 * Lines up the pieces' own edges: all on one line where they can share it, and otherwise each row or column on its own.
 * `share` is 0 for left or top, 0.5 for the middle and 1 for right or bottom. Followers are left to follow.
 */
export function aligned(floor: Floor, pieces: readonly FurnitureItem[], axis: Axis, share: number): FurnitureItem[] {
  const members = membersOf(floor, pieces, axis);
  const canShareLine = lanesOf(floor, members, () => false).length === 1;
  const mark = (extent: Extent): number => Math.floor(extent.low + sizeOf(extent) * share);
  return (canShareLine ? [members] : lanesOf(floor, members, isPast)).flatMap((lane) => {
    const line = mark(extentOf(lane));
    return lane.flatMap((member) => movedBy(member, axis, line - mark(member)));
  });
}

/** Makes the gaps between the rows or columns equal, keeping the first and last in place. Like pieces also come into line. */
export function spacedEvenly(floor: Floor, pieces: readonly FurnitureItem[], axis: Axis): FurnitureItem[] {
  const lanes = lanesOf(floor, membersOf(floor, pieces, axis), isPast).map((lane) => {
    const size = sizeOf(lane[0]);
    const isAlike = lane.every((member) => sizeOf(member) === size);
    const low = roundMm(lane.reduce((sum, member) => sum + member.low, 0) / lane.length);
    return { lane, isAlike, ...(isAlike ? { low, high: low + size } : extentOf(lane)) };
  });
  if (lanes.length < 2) return [];
  const taken = lanes.reduce((sum, lane) => sum + sizeOf(lane), 0);
  const gap = (lanes[lanes.length - 1].high - lanes[0].low - taken) / (lanes.length - 1);
  let next = lanes[0].low;
  return lanes.flatMap(({ lane, isAlike, low, high }) => {
    const start = roundMm(next);
    next += high - low + gap;
    return lane.flatMap((member) => movedBy(member, axis, start - (isAlike ? member.low : low)));
  });
}
