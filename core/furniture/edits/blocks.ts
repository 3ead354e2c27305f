/** Several pieces taken as one block, and finding it a clear place. */
import { overlapOf } from '@/core/furniture/fit/collisions';
import { needsTop } from '@/core/furniture/fit/elevation';
import { pieceBox } from '@/core/furniture/footprint';
import { boxHeight, boxWidth, growBox, joinAll } from '@/core/geometry/box';
import { add, clamp, magnitude } from '@/core/geometry/vector';
import { roomBox, roomHolds } from '@/core/plan/rooms/shape';
import type { Box, Point } from '@/types/geometry';
import type { Floor, FurnitureItem, Room } from '@/types/plan';

/** How many places are tried along each axis. */
const PLACES = 17;
/** Of a larger block, this many pieces are tried, evenly through it. */
const SAMPLE = 80;

export const groupBox = (pieces: readonly FurnitureItem[]): Box => joinAll(pieces.map(pieceBox));

export const shifted = (pieces: readonly FurnitureItem[], by: Point): FurnitureItem[] =>
  pieces.map((piece) => ({ ...piece, ...add(piece, by) }));

/** What stands on a table of the block is clear wherever the table is. */
function sampleOf(pieces: readonly FurnitureItem[]): readonly FurnitureItem[] {
  const standing = pieces.every(needsTop) ? pieces : pieces.filter((piece) => !needsTop(piece));
  return standing.filter((_, i) => i % Math.ceil(standing.length / SAMPLE) === 0);
}

const isClear = (floor: Floor, piece: FurnitureItem, room: Room | undefined): boolean =>
  (!room || roomHolds(room, piece)) && !overlapOf(floor, piece);

/** For pieces that are not on the floor. */
export const standsClear = (floor: Floor, pieces: readonly FurnitureItem[], room: Room | undefined): boolean =>
  sampleOf(pieces).every((piece) => isClear(floor, piece, room));

/** The block at the nearest place in the room where it stands clear, if there is one. */
export function shiftedClear(
  floor: Floor,
  pieces: readonly FurnitureItem[],
  room: Room | undefined,
): FurnitureItem[] | null {
  const box = groupBox(pieces);
  const reach = 3 * Math.max(boxWidth(box), boxHeight(box));
  const bounds = room ? roomBox(room) : growBox(box, reach);
  const stops = (min: 'minX' | 'minY', max: 'maxX' | 'maxY'): number[] => {
    const [least, most] = [Math.max(-reach, bounds[min] - box[min]), Math.min(reach, bounds[max] - box[max])];
    if (least > most) return [0];
    const spread = Array.from({ length: PLACES }, (_, i) => least + ((most - least) * i) / (PLACES - 1));
    return [...new Set([clamp(0, least, most), ...spread].map(Math.round))];
  };
  const sample = sampleOf(pieces);
  const by = stops('minX', 'maxX')
    .flatMap((x) => stops('minY', 'maxY').map((y) => ({ x, y })))
    .sort((a, b) => magnitude(a) - magnitude(b))
    .find((shift) => sample.every((piece) => isClear(floor, shifted([piece], shift)[0], room)));
  return by ? shifted(pieces, by) : null;
}
