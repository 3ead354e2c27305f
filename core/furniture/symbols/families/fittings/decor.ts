/** Rugs, screens and other finishing pieces. */
import { SMOOTH } from '@/core/furniture/symbols/contour';
import { paw } from '@/core/furniture/symbols/motifs';
import type { Family } from '@/core/furniture/symbols/pen';
import { cells, countOf, posts, spread } from '@/core/furniture/symbols/repeat';

export const rug: Family<'rug'> = (pen, { form }) => {
  if (form === 'round') {
    const r = pen.disc(400);
    pen.body.rings(r, r, r, r - 70, r - 130);
    pen.lines.star(r, r, r * 0.3, r * 0.48, 12).circle(r, r, r * 0.16);
    return;
  }
  const mat = pen.part(0, 0, pen.w, pen.d, pen.d > pen.w ? 'left' : 'top');
  const [w, d] = mat.size(600, 500);
  const diamond = (x: number, across: number, down: number): void =>
    void mat.lines.poly([x - across, d / 2, x, d / 2 - down, x + across, d / 2, x, d / 2 + down]);
  mat.body.rect(70, 0, w - 140, d).rect(140, 70, w - 280, d - 140);
  mat.both((end) => end.lines.rows(0, 0, 70, d, countOf(d, 60)));
  if (form === 'runner')
    return cells(170, w - 340, countOf(w, 500), (x, width) => diamond(x + width / 2, width / 2, d * 0.26));
  mat.lines.rect(200, 130, w - 400, d - 260);
  [0.2, 0.11].forEach((share) => diamond(w / 2, (w - 400) * share * 1.3, (d - 260) * share * 1.5));
};

export const television: Family<'television'> = (pen) => {
  const [w, d] = pen.size(300, 90);
  pen.body.rect(w * 0.4, 0, w * 0.2, d * 0.3).symmetric([w * 0.2, d * 0.3, w * 0.1, d - 28]);
  pen.inked.rect(0, d - 28, w, 28);
};

export const curtains: Family<'curtains'> = (pen) => {
  const [w, d] = pen.size(600, 120);
  const folds = 2 * countOf(w * 0.3, 130, 16);
  pen.body.rect(40, 8, w - 80, 24);
  pen.both((side) => {
    side.inked.circle(20, 20, 20);
    const pleats: number[] = [];
    posts(40, w * 0.3, folds, (x) => pleats.push(x, pleats.length % 4 ? d : 40));
    side.lines.curve(pleats, 35);
  });
};

export const standingMirror: Family<'standingMirror'> = (pen) => {
  const [w, d] = pen.size(400, 300);
  pen.both((side) => side.body.pill(0, 0, 45, d));
  pen.body.symmetric([75, d * 0.2, 45, d * 0.8], 15).symmetric([100, d * 0.2 + 25, 74, d * 0.8 - 25]);
  pen.lines.line(w / 2 - 60, d * 0.62, w / 2 + 10, d * 0.36).line(w / 2, d * 0.64, w / 2 + 60, d * 0.42);
};

export const aquarium: Family<'aquarium'> = (pen) => {
  const [w, d] = pen.size(350, 250);
  pen.body.inset(0).inset(25);
  spread(30, w - 60, countOf(w, 340, 16), (x, i) => {
    const fish = pen.at(x, d / 2 + (i % 2 ? 25 : -25), 220, 120, i % 2 ? 180 : 0);
    fish.lines.poly([0, 60, 70, -20, 220, 105, 220, 15, 70, 140], [0, SMOOTH, 0, 0, SMOOTH]);
    fish.inked.circle(48, 54, 8);
  });
};

export const petBed: Family<'petBed'> = (pen) => {
  const [w, d] = pen.size(400, 350);
  const round = Math.min(w, d) * 0.42;
  pen.body.inset(0, round).inset(80, round - 70);
  paw(pen.at(w / 2, d / 2, round, round));
};

export const foldingScreen: Family<'foldingScreen'> = (pen) => {
  const [w, d] = pen.size(500, 150);
  cells(20, w - 40, Math.max(2, countOf(w, 420)), (x, width, i) => {
    const [from, to] = i % 2 ? [d - 40, 0] : [0, d - 40];
    pen.body.poly([x, from, x + width, to, x + width, to + 40, x, from + 40]);
    pen.inked.circle(x, from + 20, 20).circle(x + width, to + 20, 20);
  });
};
