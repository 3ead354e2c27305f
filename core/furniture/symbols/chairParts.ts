/** Chairs, alone or set around a table. */
import type { ChairStyle } from '@/types/symbols';
import { SMOOTH } from './contour';
import type { Ink } from './ink';
import type { Pen, Side } from './pen';
import { cells } from './repeat';

const CHAIR_SIZE: Record<ChairStyle, [number, number]> = {
  side: [450, 500],
  carver: [550, 540],
  banquet: [440, 500],
  folding: [440, 460],
  task: [580, 580],
  cantilever: [540, 560],
  stool: [380, 380],
  child: [300, 310],
};

/** The share of a chair's depth that is pushed under the table. */
const TUCKED = 0.3;

/** Fills the pen's frame. No two of its shapes overlap, so one layer is enough. */
export function drawChair(pen: Pen, layer: 'beneath' | 'body', style: ChairStyle): void {
  pen.grid(100, 100);
  const ink: Ink = pen[layer];
  const arms = (x: number, y: number, w: number, h: number): void => pen.both((side) => side[layer].rect(x, y, w, h, 5));
  switch (style) {
    case 'side':
      ink.symmetric([7, 14, 0, 100], [0, 14]).rect(3, 0, 94, 14, 6);
      break;
    case 'carver':
      ink.symmetric([12, 14, 10, 100], [0, 12]).rect(0, 0, 100, 14, [12, 12, 0, 0]);
      arms(0, 14, 10, 66);
      break;
    case 'banquet':
      ink.rect(2, 18, 96, 82, [8, 8, 26, 26]).symmetric([0, 0, 0, 18], [SMOOTH, 0]);
      break;
    case 'folding':
      ink.rect(7, 24, 86, 76, 10).symmetric([0, 0, 0, 88, 7, 88, 7, 13], [10, 0, 0, 0]);
      break;
    case 'task':
      ink.rect(12, 19, 76, 81, [14, 14, 26, 26]).symmetric([30, 0, 8, 8, 12, 22, 32, 16], SMOOTH);
      arms(0, 32, 11, 46);
      break;
    case 'cantilever':
      ink.rect(9, 18, 82, 82, 8).rect(9, 0, 82, 18, 5);
      arms(0, 4, 9, 90);
      break;
    case 'stool':
      ink.rings(50, 50, 50, 38);
      break;
    case 'child':
      ink.circle(50, 58, 42).band(50, 58, 44, 58, 212, 328);
      break;
  }
}

/** Tucks a chair under the edge at a point. `degrees` is 0 on a table's back edge; a tight `room` shrinks it. */
export function tuckChair(pen: Pen, style: ChairStyle, x: number, y: number, degrees: number, room: number): void {
  const fit = Math.min(1, (room * 0.96) / CHAIR_SIZE[style][0]);
  const [w, d] = CHAIR_SIZE[style].map((length) => length * fit);
  const seat = pen.at(x, y, 0, 0, degrees).part(-w / 2, -d * (1 - TUCKED), w, d);
  seat.occupy();
  drawChair(seat, 'beneath', style);
}

/** Spaces chairs along one side of the pen's frame. */
export function seatSide(pen: Pen, style: ChairStyle, side: Side, count: number): void {
  const edge = pen.part(0, 0, pen.w, pen.d, side);
  cells(0, edge.w, count, (x, room) => tuckChair(edge, style, x + room / 2, 0, 0, room));
}
