/** All that a room's labels depend on besides the room itself, as plain values that can be compared. */
import type { LabelStyle } from '@/core/drawing/view';
import { levelOf, swingsNear } from '@/core/furniture/fit/obstacles';
import { pieceBox, piecesNear } from '@/core/furniture/footprint';
import { growBox } from '@/core/geometry/box';
import type { Convex } from '@/core/geometry/convex';
import { memoByIdentity } from '@/core/geometry/memo';
import { roomArea } from '@/core/plan/rooms/areas';
import { roomBox } from '@/core/plan/rooms/shape';
import { isTraced, NOT_TO_SCALE } from '@/core/plan/tracing';
import { areaLabel } from '@/core/units/format';
import type { Box, Point } from '@/types/geometry';
import type { Floor, FurnitureItem, Room } from '@/types/plan';

import { measurementsNear, notesNear } from './markupLayout';
import { ownCard } from './noteCard';

export interface Surroundings extends Pick<LabelStyle, 'units' | 'mmPerPx' | 'isPrint'> {
  /** The area, or why there is none. */
  figure: string;
  /** Furniture, which no length may sit on: it would read as the piece's own. */
  pieces: FurnitureItem[];
  swings: Convex[];
  /** Rugs and roofs, which a label may lie over. */
  backdrops: Box[];
  /** The paths of measurements and freehand notes. */
  strokes: Point[][];
  /** Where text notes would like to be, and zones that lie over the room. */
  claimed: Box[];
  /** Other labels and marks, which no label may touch. */
  taken: Box[];
}

const isBackdrop = memoByIdentity((piece: FurnitureItem): boolean => ['under', 'ceiling'].includes(levelOf(piece)));

function figureOf(floor: Floor, room: Room, { units }: LabelStyle): string {
  const area = roomArea(floor, room);
  if (area === null) return 'Invalid shape';
  return isTraced(floor, room.id) ? NOT_TO_SCALE : areaLabel(area, units);
}

/** As if nothing stood near. */
export const openGround = ({ units, mmPerPx, isPrint }: LabelStyle, figure = ''): Surroundings => ({
  units,
  mmPerPx,
  isPrint,
  figure,
  pieces: [],
  swings: [],
  backdrops: [],
  strokes: [],
  claimed: [],
  taken: [],
});

export const bareRoom = (floor: Floor, room: Room, style: LabelStyle): Surroundings =>
  openGround(style, figureOf(floor, room, style));

export function surroundingsOf(floor: Floor, room: Room, style: LabelStyle): Surroundings {
  const box = roomBox(room);
  const inner = growBox(box, -1);
  const near = piecesNear(floor.furniture, inner);
  const notes = notesNear(floor.notes, box);
  return {
    ...bareRoom(floor, room, style),
    pieces: near.filter((piece) => !isBackdrop(piece)),
    swings: swingsNear(floor, inner),
    backdrops: near.filter(isBackdrop).map(pieceBox),
    strokes: [
      ...measurementsNear(floor.measurements, box).map(({ a, b }) => [a, b]),
      ...notes.filter(({ kind }) => kind === 'freehand').map(({ points }) => points),
    ],
    claimed: notes.filter(({ kind }) => kind === 'text').map((note) => ownCard(note, style.mmPerPx).box),
  };
}
