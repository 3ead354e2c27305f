/** Instruments and loudspeakers. */
import { SMOOTH } from '@/core/furniture/symbols/contour';
import type { Family, Pen } from '@/core/furniture/symbols/pen';
import { cells, countOf } from '@/core/furniture/symbols/repeat';

/** Which white keys of an octave have a black key to their right. */
const SHARPS = [0, 1, 3, 4, 5];

/** Keys are drawn at twice their width, to stay legible at plan scale. */
function keys(pen: Pen): void {
  const { w, d } = pen;
  const count = countOf(w, 47, 56);
  pen.lines.inset(0).columns(0, 0, w, d, count);
  cells(0, w, count, (x, width, i) => {
    if (i < count - 1 && SHARPS.includes(i % 7)) pen.inked.rect(x + width * 0.72, 0, width * 0.56, d * 0.6);
  });
}

/** The tail is at the back and the player sits in front. */
export const grandPiano: Family<'grandPiano'> = (pen) => {
  const [w, d] = pen.size(900, 1000);
  const cheek = d - 420;
  const rim = (m: number, foot: number): number[] => [
    m,
    m,
    w * 0.6 - m,
    m,
    w * 0.66 - m,
    cheek * 0.62 + m,
    w - m,
    cheek * 0.75 + m,
    w - m,
    foot,
    m,
    foot,
  ];
  const rounding = [SMOOTH, SMOOTH, SMOOTH, 220, 0, 0];
  // The outline cuts across the hollow of the bentside, and so falls into two convex parts.
  const waist = [w * 0.68, cheek * 0.5];
  const tail = [0, 0, w * 0.6, 0, ...waist];
  const treble = [w, cheek * 0.75, w, d];
  pen.outline(
    [...tail, ...treble, 0, d],
    [
      [...tail, waist[0], d, 0, d],
      [...waist, ...treble, waist[0], d],
    ],
  );
  pen.body.poly(rim(0, d), rounding);
  pen.lines.poly(rim(45, d - 330), rounding).rect(w * 0.28, d - 285, w * 0.44, 50);
  keys(pen.part(70, d - 180, w - 140, 160));
};

export const uprightPiano: Family<'uprightPiano'> = (pen) => {
  const [w, d] = pen.size(700, 450);
  pen.body.rect(0, 0, w, d - 250).rect(15, d - 250, w - 30, 250, [0, 0, 30, 30]);
  pen.lines.line(0, (d - 250) / 2, w, (d - 250) / 2).rect(w * 0.3, d - 250, w * 0.4, 40);
  keys(pen.part(80, d - 180, w - 160, 155));
};

export const stagePiano: Family<'stagePiano'> = (pen) => {
  const [w, d] = pen.size(600, 280);
  pen.body.inset(0, 25);
  pen.inked.rect(w / 2 - 70, (d - 170) * 0.3, 140, (d - 170) * 0.4);
  pen.both((side) => side.lines.pill(50, 30, w * 0.2, d - 230).circle(w / 2 - 115, (d - 170) / 2, 18));
  keys(pen.part(45, d - 170, w - 90, 150));
};

export const drumKit: Family<'drumKit'> = (mat) => {
  mat.beneath.inset(0, Math.min(mat.w, mat.d) * 0.04);
  const pen = mat.fitted(1800, 1500);
  const drum = (x: number, y: number, r: number): void => void pen.raised.rings(x, y, r, r - 25);
  pen.body.rect(620, 110, 560, 460, 20).rect(865, 570, 70, 260, 15);
  pen.lines.line(620, 155, 1180, 155);
  drum(735, 480, 145);
  drum(1055, 480, 160);
  drum(1320, 900, 215);
  drum(610, 870, 180);
  for (const [x, y, r] of [
    [345, 370, 225],
    [1490, 400, 255],
    [235, 900, 175],
  ]) {
    pen.raised.circle(x, y, r).circle(x, y, 45);
    pen.lines.arc(x, y, r * 0.65, 200, 290).arc(x, y, r * 0.65, 20, 110);
  }
  pen.raised.rect(760, 1090, 340, 320, 130);
};

export const guitar: Family<'guitar'> = (pen) => {
  pen.grid(400, 1020);
  pen.body.symmetric([60, 500, 40, 650, 105, 715, 0, 800, 0, 1020], SMOOTH);
  pen.raised.rect(174, 150, 52, 460).symmetric([160, 0, 168, 150], 12);
  pen.inked.circle(200, 675, 48).rect(130, 840, 140, 26, 8);
  pen.lines.rows(174, 150, 52, 460, 8);
  pen.both((side) => side.lines.rows(130, 0, 32, 150, 4));
};

export const speaker: Family<'speaker'> = (pen) => {
  const [w, d] = pen.size(200, 200);
  pen.body.symmetric([w * 0.15, 0, 0, d], 18);
  pen.lines
    .line(5, d - 30, w - 5, d - 30)
    .symmetric([w * 0.4, d * 0.42, w * 0.14, d - 30])
    .rect(w * 0.35, d * 0.42 - 55, w * 0.3, 55);
};
