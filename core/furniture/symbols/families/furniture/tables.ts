/** Tables that gain chairs as they grow. Their outline is the top alone. */
import { seatSide, tuckChair } from '@/core/furniture/symbols/chairParts';
import { arcCorners, polar } from '@/core/furniture/symbols/contour';
import { cake, fill, flower, glint, openBook, placeSetting } from '@/core/furniture/symbols/motifs';
import type { Family, Pen } from '@/core/furniture/symbols/pen';
import { cells, countOf, roomFor, spread } from '@/core/furniture/symbols/repeat';
import type { ChairStyle, FamilyOptions } from '@/types/symbols';

const DINER_EDGE = 600;
const END_DINER_EDGE = 700;
const EDGE_BY_CHAIR: Partial<Record<ChairStyle, number>> = { task: 750, child: 400 };

type TableOptions = FamilyOptions<'table'>;

/** What lies on a top, kept to its middle so that it suits round and oval tops too. */
function dress(pen: Pen, top: TableOptions['top']): void {
  const [w, d] = pen.size(600, 600);
  const [x, y] = [w / 2, d / 2];
  if (top === 'leaves') pen.dashed.columns(x - w * 0.3, 0, w * 0.6, d, 3);
  if (top === 'flaps') pen.both((half) => half.dashed.line(w * 0.28, d * 0.06, w * 0.28, d * 0.94));
  if (top === 'glass') glint(pen, x, y, 130);
  if (top === 'cake') cake(pen, x, y, Math.min(x, y) * 0.6);
  if (top === 'paper') spread(0, w, roomFor(w * pen.shrink, DINER_EDGE), (at) => openBook(pen.at(at, y, 340, 240)));
  if (top === 'slats') pen.lines.rows(0, 0, w, d, countOf(d, 130, 15));
  if (top === 'parasol') pen.lines.circle(x, y, 35).spokes(x, y, 35, Math.min(x, y), 16);
  if (top === 'cloth') pen.lines.inset(50);
  if (top === 'flowers')
    spread(0, w, countOf(w, 1.6 * Math.max(d, 700), 12), (at) => flower(pen.lines, at, y, Math.min(w, d, 1200) * 0.17));
  if (top === 'cables')
    spread(w * 0.1, w * 0.8, countOf(w, 1400), (at) => pen.lines.rect(at - 150, y - 55, 300, 110, 20));
}

function usualSeats(long: number, short: number, { sides, chair }: TableOptions): number {
  const pitch = EDGE_BY_CHAIR[chair] ?? DINER_EDGE;
  const along = roomFor(long, pitch);
  if (sides !== 'all') return sides === 'long' ? 2 * along : along;
  // Seating all four sides takes more edge for each person, because knees meet at the corners.
  const cornered = Math.max(pitch, END_DINER_EDGE);
  return 2 * Math.max(along, Math.floor(long / cornered) + Math.floor(short / cornered));
}

/** Hands out seats one by one to the side that leaves its people the most room: top, bottom, left, right. */
function shareSeats(seats: number, lengths: readonly number[]): number[] {
  const counts = lengths.map(() => 0);
  for (let i = 0; i < seats; i++) {
    const rooms = lengths.map((length, side) => length / (counts[side] + 1));
    counts[rooms.indexOf(Math.max(...rooms))]++;
  }
  return counts;
}

export const table: Family<'table'> = (piece, options) => {
  const { chair, top, sides, form } = options;
  const oneSided = sides === 'back' || sides === 'front';
  const pen = piece.part(0, 0, piece.w, piece.d, piece.d > piece.w && !oneSided ? 'left' : 'top');
  const { w, d } = pen;
  const seats = pen.seats(usualSeats(w, d, options));

  // How far the long sides draw in at a given x, and where their chairs begin.
  const taper = (x: number): number => (form === 'boat' ? d * 0.13 * (1 - (2 * x) / w) ** 2 : 0);
  const margin = form === 'oval' ? Math.min(d * 0.2, w * 0.1) : 0;
  if (form) {
    const boatSide = Array.from({ length: 25 }, (_, i) => [(w * i) / 24, taper((w * i) / 24)]).flat();
    const half = form === 'boat' ? boatSide : arcCorners(d / 2, d / 2, d / 2, 90, 270);
    const edge = [...half, ...half.map((value, i) => (i % 2 ? d : w) - value)];
    pen.outline(edge);
    if (form === 'oval') pen.body.pill(0, 0, w, d);
    else pen.body.poly(edge);
  } else pen.body.inset(0, Math.min(25, d / 4));
  dress(pen.part(0, 0, w, d), top);

  if (oneSided) return seatSide(pen, chair, sides === 'back' ? 'top' : 'bottom', seats);
  const endsSeated = sides === 'all' && (seats > 4 || seats % 2 === 1 || w < 1.25 * d);
  const [back, front, left, right] = shareSeats(seats, [w, w, endsSeated ? d : 0, endsSeated ? d : 0]);
  [back, front].forEach((count, i) => {
    const edge = pen.part(0, 0, w, d, i ? 'bottom' : 'top');
    cells(margin, w - 2 * margin, count, (x, room) =>
      tuckChair(edge, chair, x + room / 2, taper(x + room / 2), 0, room),
    );
  });
  const ends = pen.part(0, taper(0), w, d - 2 * taper(0));
  seatSide(ends, chair, 'left', left);
  seatSide(ends, chair, 'right', right);
};

export const roundTable: Family<'roundTable'> = (pen, { chair, top, pitch, sweep = 360 }) => {
  const r = pen.disc(0);
  const rim = (2 * Math.PI * r * sweep) / 360;
  // People sit in facing pairs at a full table.
  const seats = pen.seats(Math.max(2, sweep === 360 ? 2 * Math.floor(rim / pitch / 2) : Math.floor(rim / pitch)));
  pen.body.circle(r, r, r);
  if (top === 'cloth') pen.lines.circle(r, r, r * 0.92);
  dress(pen.part(0, 0, 2 * r, 2 * r), top === 'cloth' ? 'flowers' : top);
  const first = sweep === 360 ? -90 - 180 / seats : -sweep / 2;
  spread(first, sweep, seats, (angle) => tuckChair(pen, chair, ...polar(r, r, r, angle - 90), angle, rim / seats));
};

export const benchTable: Family<'benchTable'> = (pen, { kind }) => {
  const { w, d } = pen;
  pen.seats(2 * roomFor(w, DINER_EDGE));
  pen.body.inset(0, Math.min(25, w / 4, d / 4));
  if (kind === 'picnic') dress(pen.part(0, 0, w, d), 'slats');
  else if (d > 500) {
    for (const side of ['top', 'bottom'] as const) {
      const edge = pen.part(0, 0, w, d, side);
      cells(0, w, countOf(w, DINER_EDGE), (x, room) =>
        placeSetting(edge.part(x + room * 0.15, d - 270, room * 0.7, 230)),
      );
    }
  }
  const reach = { dining: 320, picnic: 380, booth: 560 }[kind];
  for (const side of ['top', 'bottom'] as const) {
    const seat = pen.part(0, side === 'top' ? -reach : d, w, reach, side);
    seat.occupy();
    if (kind === 'dining') seat.beneath.rect(w * 0.06, 0, w * 0.88, reach - 30, Math.min(30, w / 4));
    if (kind === 'picnic') {
      seat.beneath.rect(0, 0, w, 130).rect(0, 130, w, 130);
      seat.both((half) => half.beneath.rect(w * 0.14, 260, w * 0.04, reach - 260));
    }
    if (kind === 'booth') {
      seat.beneath.rect(0, 0, w, 130);
      cells(0, w, countOf(w, DINER_EDGE), (x, width) => seat.beneath.rect(x, 130, width, reach - 150, [0, 0, 50, 50]));
    }
  }
};

/** Tables joined in a U, with people along the outside. */
export const uTable: Family<'uTable'> = (pen) => {
  const { w, d } = pen;
  const { back, side, edge } = pen.legs('u', 700, Math.min(700, w / 3));
  const seats = pen.seats(Math.floor(w / END_DINER_EDGE) + 2 * Math.floor(d / END_DINER_EDGE));
  pen.body.poly(edge);
  pen.both((half) => half.lines.line(0, back, side, back).rows(0, back, side, d - back, countOf(d - back, 1400)));
  pen.lines.columns(0, 0, w, back, countOf(w, 1400));
  const counts = shareSeats(seats, [w, d, d]);
  (['top', 'left', 'right'] as const).forEach((where, i) => seatSide(pen, 'cantilever', where, counts[i]));
};

export const serpentine: Family<'serpentine'> = (pen) => {
  const [x, y] = pen.crescent(762, 1524, 45);
  pen.body.band(x, y, 762, 1524, -135, -45);
  pen.lines.band(x, y, 812, 1474, -132.5, -47.5);
  spread(-130, 80, 3, (angle) => pen.lines.rings(...polar(x, y, 1143, angle), 170, 110));
};

/** Occasional tables, which seat no one. */
export const lowTable: Family<'lowTable'> = (pen, { form, holds }) => {
  if (form === 'round') pen.disc(200);
  const [w, d] = pen.size(300, 300);
  if (form === 'rectangle') pen.body.inset(0, 30).inset(30, 10);
  else pen.body.pill(0, 0, w, d).pill(28, 28, w - 56, d - 56);
  const least = Math.min(w, d);
  if (holds === 'glass') glint(pen, w / 2, d / 2, least * 0.22);
  else if (holds === 'cake') cake(pen, w / 2, d / 2, least * 0.3);
  else if (holds === 'tray') {
    const top = pen.at(w / 2, d / 2, Math.min(w * 0.7, 720), Math.min(d * 0.6, 320)).fitted(720, 320);
    openBook(top.at(200, 160, 320, 230, -10));
    top.lines.rings(570, 160, 95, 55).line(625, 160, 690, 160);
  } else fill(pen.at(w / 2, d / 2, w - least * 0.3, d - least * 0.3), holds);
};

export const nestingTables: Family<'nestingTables'> = (pen) => {
  const [w, d] = pen.size(500, 300);
  pen.beneath.rect(w * 0.6, d * 0.16, w * 0.4, d * 0.68, 30);
  pen.body.rect(w * 0.4, d * 0.08, w * 0.4, d * 0.84, 30);
  pen.raised.rect(0, 0, w * 0.6, d, 30).rect(28, 28, w * 0.6 - 56, d - 56, 10);
};

export const trolley: Family<'trolley'> = (pen) => {
  const [w, d] = pen.size(500, 300);
  pen.body.rect(80, 0, w - 80, d, 60).rect(105, 25, w - 130, d - 50, 40);
  pen.lines.curve([80, 60, 0, 60, 0, d - 60, 80, d - 60], 50);
  fill(pen.part(130, 50, w - 180, d - 100), 'bottles');
};
