/** Chairs, alone or set around a table. */
import type { ChairStyle } from '@/types/symbols';

import { SMOOTH } from './contour';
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
  // Parts are sized in hundredths of the shorter side, so a wider chair keeps its arms and back.
  const unit = Math.min(pen.w, pen.d) / 100;
  const [w, d] = pen.grid(pen.w / unit, pen.d / unit);
  const ink = pen[layer];
  const arms = (y: number, width: number, length: number): void =>
    pen.both((side) => side[layer].rect(0, y, width, length, 5));
  switch (style) {
    case 'side':
      ink.symmetric([7, 15, 0, d], [0, 14]).rect(3, 0, w - 6, 15, 6);
      break;
    case 'carver':
      ink.symmetric([12, 14, 10, d], [0, 12]).rect(0, 0, w, 14, [12, 12, 0, 0]);
      arms(14, 10, d - 34);
      break;
    case 'banquet':
      ink.rect(2, 20, w - 4, d - 20, [8, 8, 26, 26]).symmetric([0, 0, 0, 20], [SMOOTH, 0]);
      break;
    case 'folding':
      ink.rect(7, 24, w - 14, d - 24, 10).symmetric([0, 0, 0, d - 12, 7, d - 12, 7, 13], [10, 0, 0, 0]);
      break;
    case 'task':
      ink.rect(12, 19, w - 24, d - 19, [14, 14, 26, 26]).symmetric([30, 0, 8, 8, 12, 22, 32, 16], SMOOTH);
      arms(32, 11, d - 54);
      break;
    case 'cantilever':
      ink.rect(9, 18, w - 18, d - 18, 8).rect(9, 0, w - 18, 18, 5);
      arms(4, 9, d - 10);
      break;
    case 'stool':
      ink.inset(0, SMOOTH).inset(12, SMOOTH);
      break;
    case 'child':
      ink.pill(8, 16, w - 16, d - 16).symmetric([0, 0, 0, 34, 10, 34, 10, 12], [34, 5, 5, 22]);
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
