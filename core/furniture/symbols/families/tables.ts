/** Tables that gain chairs as they grow. Their outline is the top alone. */
import type { FamilyOptions } from '@/types/symbols';
import { seatSide, tuckChair } from '../chairParts';
import { polar } from '../contour';
import type { Family, Pen } from '../pen';
import { cells, countOf, spread } from '../repeat';

const DINER_EDGE = 600;
const END_DINER_EDGE = 700;

type TableOptions = FamilyOptions<'table'>;

function flowers(pen: Pen, x: number, y: number, radius: number): void {
  pen.lines.star(x, y, radius * 0.4, radius * 1.25, 6, radius).circle(x, y, radius * 0.25);
}

/** What lies on a top, kept to its middle so that it suits round and oval tops too. */
function dress(pen: Pen, top: TableOptions['top']): void {
  const [w, d] = pen.size(600, 600);
  const [x, y] = [w / 2, d / 2];
  if (top === 'leaves') pen.dashed.columns(x - w * 0.3, 0, w * 0.6, d, 3);
  if (top === 'glass') pen.lines.line(x - 130, y + 60, x + 60, y - 130).line(x - 40, y + 110, x + 110, y - 40);
  if (top === 'slats' || top === 'parasol') pen.lines.rows(0, 0, w, d, countOf(d, 130, 15));
  if (top === 'parasol') pen.inked.circle(x, y, 30);
  if (top === 'cloth') pen.lines.inset(50);
  if (top === 'flowers') spread(0, w, countOf(w, 1.6 * Math.max(d, 700), 12), (at) => flowers(pen, at, y, Math.min(w, d, 1500) * 0.13));
  if (top === 'cables') spread(w * 0.1, w * 0.8, countOf(w, 1400), (at) => pen.lines.rect(at - 150, y - 55, 300, 110, 20));
}

function usualSeats(long: number, short: number, { sides, chair }: TableOptions): number {
  const pitch = { task: 750, child: 420 }[chair as string] ?? DINER_EDGE;
  const along = Math.max(1, Math.floor(long / pitch));
  if (sides !== 'all') return sides === 'long' ? 2 * along : along;
  const extraAtEnds = Math.max(0, Math.floor(short / END_DINER_EDGE) - (chair === 'task' ? 0 : 1));
  return Math.max(2 * (along + extraAtEnds), short >= 1.25 * pitch ? 4 : 2);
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
    const half = Array.from({ length: 25 }, (_, i): [number, number] =>
      form === 'boat' ? [(w * i) / 24, taper((w * i) / 24)] : polar(d / 2, d / 2, d / 2, 90 + i * 7.5),
    );
    const edge = [...half.flat(), ...half.flatMap(([x, y]) => [w - x, d - y])];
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
    cells(margin, w - 2 * margin, count, (x, room) => tuckChair(edge, chair, x + room / 2, taper(x + room / 2), 0, room));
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
