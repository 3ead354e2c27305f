/** Things for babies and small children. */
import { polar, SMOOTH } from '@/core/furniture/symbols/contour';
import { fill } from '@/core/furniture/symbols/motifs';
import type { Family } from '@/core/furniture/symbols/pen';
import { cells, countOf, spread } from '@/core/furniture/symbols/repeat';

export const cot: Family<'cot'> = (pen, { kind }) => {
  const [w, d] = pen.size(500, 500);
  const corner = kind === 'playpen' ? 130 : 15;
  pen.body.inset(0, corner).inset(60, corner / 2);
  for (const y of [0, d - 60]) pen.lines.columns(corner, y, w - 2 * corner, 60, countOf(w, 85));
  for (const x of [0, w - 60]) pen.lines.rows(x, corner, 60, d - 2 * corner, countOf(d, 85));
  if (kind === 'playpen') return fill(pen.at(w / 2, d / 2, Math.min(560, w - 160), 280), 'toys');
  pen.raised.rect(w * 0.42, 85, w * 0.58 - 85, d - 170, 40);
  pen.lines.line(w * 0.42 + 70, 85, w * 0.42 + 70, d - 85).star(60 + w * 0.18, d / 2, 35, 80, 5);
};

export const bassinet: Family<'bassinet'> = (pen) => {
  const [w, d] = pen.size(300, 300);
  const r = Math.min(w, d) / 2;
  pen.body.pill(0, 0, w, d).pill(35, 35, w - 70, d - 70);
  pen.raised.rect(0, 0, w, r, [r, r, 0, 0]);
  spread(202, 136, 3, (angle) => pen.lines.line(w / 2, r, ...polar(w / 2, r, r, angle)));
  pen.lines.rows(35, r, w - 70, d - 2 * r + 1, 2);
};

export const changingTable: Family<'changingTable'> = (pen) => {
  const [w, d] = pen.size(700, 450);
  pen.body.inset(0, 20);
  pen.raised.rect(30, 30, w - 260, d - 60, 70);
  const nappy = pen.part(90, 110, w - 380, d - 220).fitted(100, 76);
  nappy.lines.symmetric([0, 0, 3, 34, 30, 42, 36, 76], [3, 0, SMOOTH, 14]).line(1, 13, 99, 13);
  nappy.both((side) => side.inked.rect(6, 18, 16, 8, 3));
  pen.lines
    .rect(w - 195, 50, 160, d * 0.42, 25)
    .oval(w - 150, 50 + d * 0.11, 70, d * 0.2)
    .rings(w - 115, d - 110, 50, 20);
};

export const highChair: Family<'highChair'> = (pen) => {
  pen.seats(1);
  const [w, d] = pen.size(500, 600);
  pen.both((side) =>
    side.beneath.poly([0, 20, 30, 0, 180, 170, 150, 190], 15).poly([0, d - 20, 30, d, 170, d - 170, 140, d - 190], 15),
  );
  pen.body.rect(110, 90, w - 220, d - 290, [130, 130, 0, 0]).rect(150, 135, w - 300, d - 335, [95, 95, 0, 0]);
  pen.raised.rect(70, d - 270, w - 140, 210, [30, 30, 110, 110]);
  pen.lines.rings(w / 2, d - 168, 68, 42);
};

export const stroller: Family<'stroller'> = (pen) => {
  pen.grid(600, 1000);
  pen.both((side) => {
    side.body.rect(0, 170, 55, 280, 25).rect(55, 800, 50, 200, 25);
    side.lines.line(55, 310, 90, 310);
  });
  pen.body.symmetric([90, 0, 90, 260, 125, 260, 125, 35], [90, 0, 0, 60]);
  pen.body.rect(105, 400, 390, 520, [0, 0, 170, 170]).rect(140, 400, 320, 485, [0, 0, 140, 140]);
  pen.raised.rect(90, 170, 420, 330, [190, 190, 0, 0]);
  pen.lines.curve([90, 500, 130, 290, 470, 290, 510, 500]).curve([90, 500, 170, 400, 430, 400, 510, 500]);
};

export const playTent: Family<'playTent'> = (pen) => {
  const r = pen.disc(0);
  pen.body.star(r, r, r * 0.866, r, 6);
  pen.lines.spokes(r, r, r * 0.1, r, 6).circle(r, r, r * 0.1);
  pen.at(r, r, 0, 0, 30).inked.poly([0, r * 0.3, r * 0.22, r * 0.866, -r * 0.22, r * 0.866]);
};

export const playMat: Family<'playMat'> = (pen) => {
  const [w, d] = pen.size(600, 600);
  const [across, down] = [countOf(w, 450, 8), countOf(d, 450, 8)];
  pen.body.inset(0, 50);
  pen.lines.columns(0, 0, w, d, across).rows(0, 0, w, d, down);
  cells(0, w, across, (x, width, column) =>
    cells(0, d, down, (y, depth, line) => {
      const { lines } = pen.part(x, y, width, depth).fitted(100, 100);
      const motif = (column + line) % 3;
      if (motif === 0) lines.star(50, 52, 13, 30, 5);
      else
        lines.poly(motif === 1 ? [50, 24, 78, 72, 22, 72] : [25, 25, 75, 25, 75, 75, 25, 75], motif === 1 ? 0 : SMOOTH);
    }),
  );
};
