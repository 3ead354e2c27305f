/** Single seats, benches and rows of chairs. */
import { drawChair } from '@/core/furniture/symbols/chairParts';
import { polar, SMOOTH } from '@/core/furniture/symbols/contour';
import type { Family } from '@/core/furniture/symbols/pen';
import { cells, countOf, roomFor, spread } from '@/core/furniture/symbols/repeat';

export const chair: Family<'chair'> = (pen, { style }) => {
  pen.seats(1);
  if (style !== 'stool') return drawChair(pen, 'body', style);
  const r = pen.disc(0);
  pen.beneath.rings(r, r, r * 0.94, r * 0.86);
  spread(0, 360, 4, (angle) => pen.inked.circle(...polar(r, r, r * 0.88, angle), r * 0.11));
  drawChair(pen.at(r, r, r * 1.5, r * 1.5), 'body', style);
};

export const officeChair: Family<'officeChair'> = (pen) => {
  pen.seats(1);
  pen.grid(680, 680);
  spread(54, 360, 5, (angle) => {
    pen.at(...polar(340, 340, 150, angle), 280, 40, angle).beneath.inset(0);
    pen.at(...polar(340, 340, 305, angle), 60, 56, angle).beneath.inset(0, 20);
  });
  drawChair(pen.part(60, 20, 560, 540), 'body', 'task');
};

export const wingChair: Family<'wingChair'> = (pen) => {
  const [w, d] = pen.size(600, 600);
  pen.seats(1);
  pen.beneath.rect(130, 150, w - 260, d - 150, 70);
  pen.both((side) => side.body.poly([60, 250, 160, 250, 150, d - 40, 0, d - 40], [0, 0, 75, 75]));
  pen.raised.symmetric([110, 0, 0, 370, 90, 400, 190, 150], [130, 50, 50, 90]);
};

export const tubChair: Family<'tubChair'> = (pen) => {
  const [w, d] = pen.size(500, 500);
  const bend = Math.min(w / 2, d * 0.6);
  pen.seats(1);
  pen.body.rect(110, 110, w - 220, d - 110, [bend - 110, bend - 110, 110, 110]);
  pen.raised.symmetric([0, 0, 0, d - 70, 110, d - 70, 110, 110], [bend, 55, 55, bend - 110]);
};

/** Shown leaning back with the footrest out. */
export const recliner: Family<'recliner'> = (pen) => {
  const [w, d] = pen.size(650, 1200);
  pen.seats(1);
  pen.body.rect(130, 0, w - 260, d * 0.38, [110, 110, 20, 20]).rect(170, d * 0.38, w - 340, d * 0.36, 40);
  pen.body.rect(190, d * 0.8, w - 380, d * 0.2, 60);
  pen.raised.pill(200, 50, w - 400, 190);
  pen.both((side) => {
    side.raised.rect(0, d * 0.27, 170, d * 0.47, 80);
    side.lines.line(260, d * 0.74, 260, d * 0.8);
  });
};

export const rocker: Family<'rocker'> = (pen) => {
  const [w, d] = pen.size(500, 700);
  pen.seats(1);
  pen.both((side) => side.beneath.pill(60, 0, 45, d));
  pen.body.symmetric([100, 300, 60, d - 110], [20, 70]).rect(70, 110, w - 140, 55, 25);
  pen.lines.columns(105, 165, w - 210, 135, countOf(w, 95));
  pen.both((side) => side.raised.poly([60, 260, 110, 260, 90, d - 190, 0, d - 190], 35));
};

export const beanBag: Family<'beanBag'> = (pen) => {
  pen.seats(1);
  pen.disc(0);
  pen.grid(100, 100);
  pen.body.poly([50, 0, 76, 12, 98, 50, 84, 88, 50, 99, 14, 86, 2, 48, 26, 10], SMOOTH);
  pen.lines.poly([48, 34, 80, 44, 78, 86, 24, 88, 20, 48], SMOOTH);
  pen.lines.curve([30, 43, 32, 22, 46, 7]).curve([50, 37, 48, 20, 50, 6]).curve([68, 41, 66, 22, 54, 7]);
  pen.lines.curve([78, 62, 86, 62, 91, 57]).curve([22, 64, 14, 64, 9, 58]).curve([38, 52, 50, 62, 64, 58]);
};

export const bench: Family<'bench'> = (pen, { seat }) => {
  const [w, d] = pen.size(500, 300);
  const seats = pen.seats(roomFor(w * pen.shrink, 500));
  if (seat === 'plank') {
    pen.body.inset(0, 25);
    pen.lines.rows(0, 0, w, d, 2);
    pen.both((side) => side.dashed.rect(110, 40, 50, d - 80));
  } else if (seat === 'padded') {
    pen.body.inset(0, 50);
    cells(25, w - 50, Math.max(1, seats), (x, width) => pen.raised.rect(x, 25, width, d - 50, 50));
    spread(25, w - 50, Math.max(1, seats), (x) => pen.inked.circle(x, d / 2, 16));
  } else {
    pen.body.rect(60, 0, w - 120, d - 20);
    pen.both((side) => side.raised.rect(0, 0, 60, d, 25));
    pen.lines
      .line(60, 40, w - 60, 40)
      .line(60, 130, w - 60, 130)
      .columns(60, 40, w - 120, 90, countOf(w, 110));
    pen.lines.rows(60, 130, w - 120, d - 150, countOf(d - 150, 100, 10));
  }
};

export const chairRow: Family<'chairRow'> = (pen) => {
  const seats = pen.seats(roomFor(pen.w, 500));
  cells(0, pen.w, Math.max(1, seats), (x, room) =>
    drawChair(pen.part(x + room * 0.04, 0, room * 0.92, pen.d), 'body', 'folding'),
  );
};
