/** What the table of areas says. */
import { roomSizeText } from '@/core/drawing/labels/figures';
import { roomArea } from '@/core/plan/rooms/areas';
import { isPresent, rectangleSides } from '@/core/plan/rooms/shape';
import { BASIS_WORDS, subtotals, totalArea } from '@/core/plan/rooms/totals';
import { ROOM_USES, USE_NAMES } from '@/core/plan/rooms/uses';
import { isTraced, NOT_TO_SCALE } from '@/core/plan/tracing';
import type { AreaBasis, Floor, Room } from '@/types/plan';

import { printedArea } from './page';
import type { Edition, Subject } from './subject';

export interface Row {
  role: 'heading' | 'room' | 'subtotal' | 'total' | 'note';
  name: string;
  size?: string;
  area?: string;
}

/** Rows that stay in one column. */
export interface Block {
  rows: Row[];
  /** Stands over them if they start a column. */
  heading?: Row;
}

const roomsOf = ({ rooms }: Floor): Room[] => rooms.filter(isPresent);

/** The floors that the table lists. It lists none where it could state no area. */
export function listed(subjects: readonly Subject[], { contents, isPicture }: Edition): Subject[] {
  const isKnown = subjects.some(({ floor }) => roomsOf(floor).some(({ id }) => !isTraced(floor, id)));
  return contents.areaTable && !isPicture && isKnown ? subjects.filter(({ floor }) => roomsOf(floor).length) : [];
}

function roomRow(floor: Floor, room: Room, { units }: Edition): Row {
  const kind = USE_NAMES[room.use];
  const isPlain = room.use === 'living' || room.name === kind;
  const remark = room.excluded ? ' (not counted)' : isPlain ? '' : ` (${kind.toLowerCase()})`;
  const row = { role: 'room', name: `${room.name.trim() || 'Room'}${remark}` } as const;
  if (isTraced(floor, room.id)) return { ...row, area: NOT_TO_SCALE };
  const area = roomArea(floor, room);
  if (area === null) return { ...row, area: 'Invalid shape' };
  return { ...row, size: roomSizeText(room, units), area: printedArea(area, units) };
}

const measured = (what: string, basis: AreaBasis): string =>
  `${what}, ${basis === 'net' ? 'net' : BASIS_WORDS[basis].name.toLowerCase()}`;

/** The rooms add up to the net figure, so it stands over a headline of any other measure. */
function totalRows(subjects: readonly Subject[], { basis, units }: Edition): Row[] {
  const floors = subjects.map(({ floor }) => floor);
  const figure = (area: number): string =>
    subjects.every(({ hasScale }) => hasScale) ? printedArea(area, units) : NOT_TO_SCALE;
  const living = [...new Set(['net', basis] as const)].map((each): Row => ({
    role: each === basis ? 'total' : 'subtotal',
    name: measured('Living area', each),
    area: figure(totalArea(floors, each)),
  }));
  const others = subtotals(floors, basis).map(({ use, area }): Row => ({
    role: 'subtotal',
    // A garage with its walls is larger than its row.
    name: figure(area) === figure(totalArea(floors, 'net', use)) ? USE_NAMES[use] : measured(USE_NAMES[use], basis),
    area: figure(area),
  }));
  return [...living, ...others];
}

export function floorBlocks(subject: Subject, edition: Edition): Block[] {
  const { floor } = subject;
  const rank = ({ use, excluded }: Room): number => (excluded ? ROOM_USES.length : ROOM_USES.indexOf(use));
  const [first, ...rooms] = roomsOf(floor)
    .sort((a, b) => rank(a) - rank(b))
    .map((room) => roomRow(floor, room, edition));
  const heading: Row = { role: 'heading', name: floor.name, size: 'Size', area: 'Area' };
  return [
    { rows: [heading, first] },
    ...rooms.map((row) => ({ rows: [row], heading })),
    { rows: totalRows([subject], edition), heading: { role: 'heading', name: floor.name, area: 'Total' } },
  ];
}

/** The total of all the listed floors, and what the figures measure. */
export function closingBlocks(subjects: readonly Subject[], edition: Edition): Block[] {
  const { basis, isWholePlan } = edition;
  const hasShapes = subjects.some(({ floor }) => roomsOf(floor).some((room) => !rectangleSides(room)));
  const note = [
    'Rooms are measured clear, between the faces of their walls',
    hasShapes ? '; “max” is a room’s greatest width and depth.' : '.',
    basis === 'net' ? '' : ` ${BASIS_WORDS[basis].name}: ${BASIS_WORDS[basis].meaning.toLowerCase()}.`,
  ].join('');
  const heading: Row = { role: 'heading', name: isWholePlan ? 'All floors' : `These ${subjects.length} floors` };
  const sum = subjects.length > 1 ? [{ rows: [heading, ...totalRows(subjects, edition)] }] : [];
  return [...sum, { rows: [{ role: 'note', name: note }] }];
}
