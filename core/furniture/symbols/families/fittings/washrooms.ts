/** Bathroom fittings with an outline of their own, and those that combine two in one. */
import { rectCorners } from '@/core/furniture/symbols/contour';
import { tap } from '@/core/furniture/symbols/motifs';
import type { Family } from '@/core/furniture/symbols/pen';

export const lShapedBath: Family<'lShapedBath'> = (pen) => {
  const [w, d] = pen.size(1300, 700);
  const [head, narrow] = [Math.min(800, w * 0.45), d * 0.82];
  const edge = [0, 0, w, 0, w, narrow, head, narrow, head, d, 0, d];
  pen.outline(edge, [rectCorners(0, 0, w, narrow), rectCorners(0, narrow, head, d - narrow)]);
  pen.body.poly(edge);
  pen.lines.poly(
    [110, 60, w - 70, 60, w - 70, narrow - 60, head - 60, narrow - 60, head - 60, d - 70, 110, d - 70],
    [60, 200, 200, 40, 60, 60],
  );
  pen.lines.circle(330, d / 2, 28);
  pen.inked.rect(0, d - 22, head, 22);
  tap(pen.at(55, d / 2, 0, 0, -90), 0, 0, 150);
};

export const pentagonShower: Family<'pentagonShower'> = (pen) => {
  const [w, d] = pen.size(650, 650);
  const edge = [0, 0, w, 0, w, d * 0.5, w * 0.5, d, 0, d];
  pen.outline(edge);
  pen.body.poly(edge);
  pen.lines.poly([50, 50, w - 50, 50, w - 50, d * 0.5 - 20, w * 0.5 - 20, d - 50, 50, d - 50], 25);
  pen.lines.rings(220, 220, 45, 18).line(252, 252, w * 0.75 - 35, d * 0.75 - 35);
  pen.lines.line(265, 220, w - 50, d * 0.5 - 20).line(220, 265, w * 0.5 - 20, d - 50);
};

export const toiletAndBasin: Family<'toiletAndBasin'> = (pen) => {
  const [w, d] = pen.size(900, 700);
  const [x, unit] = [w - 260, d - 500];
  pen.body.rect(0, 0, w, unit).rect(x - 180, unit, 360, 500, [0, 0, 180, 180]);
  pen.lines.oval(x - 125, unit + 90, 250, 350).line(x - 180, unit + 55, x + 180, unit + 55);
  pen.inked.pill(x - 45, unit - 70, 90, 36);
  pen.raised.rect(20, 0, w - 540, unit + 130, [0, 0, 120, 120]);
  pen.lines.rect(55, 90, w - 610, unit + 5, 90).circle(w / 2 - 250, unit / 2 + 110, 20);
  tap(pen, w / 2 - 250, 45, 100);
};

export const portableToilet: Family<'portableToilet'> = (pen) => {
  const [w, d] = pen.size(850, 950);
  pen.body.inset(0, 60).rect(50, 50, w - 100, 480, [20, 20, 60, 60]);
  pen.inked.symmetric([0, 0, 0, d, 170, d, 170, d - 50, 50, d - 50, 50, 50], [60, 60, 0, 0, 20, 20]);
  pen.lines
    .oval(w / 2 - 170, 90, 340, 410)
    .oval(w / 2 - 110, 150, 220, 290)
    .rect(170, d - 45, w - 340, 35);
};
