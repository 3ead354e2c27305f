/** Garden buildings, surfaces and stores, play equipment, and what is towed. */
import { polar, SMOOTH } from '@/core/furniture/symbols/contour';
import { flame, flower, leaf } from '@/core/furniture/symbols/motifs';
import type { Family } from '@/core/furniture/symbols/pen';
import { cells, countOf, jitter, spread } from '@/core/furniture/symbols/repeat';

export const greenhouse: Family<'greenhouse'> = (pen) => {
  const [w, d] = pen.size(1200, 1200);
  pen.body.inset(0).rect(w / 2 - 25, 0, 50, d);
  pen.lines.rows(0, 0, w, d, countOf(d, 620, 12));
  pen.both((side) => spread(0, d, countOf(d, 620, 12), (y) => flower(side.lines, w * 0.2, y, 130)));
};

export const decking: Family<'decking'> = (pen) => {
  const [w, d] = pen.size(500, 400);
  const boards = countOf(d, 145);
  pen.body.inset(0);
  pen.lines.rows(0, 0, w, d, boards);
  cells(0, d, boards, (y, depth, i) => {
    const x = w * (0.25 + 0.25 * (i % 3));
    pen.lines.line(x, y, x, y + depth);
  });
};

export const paving: Family<'paving'> = (pen) => {
  const [w, d] = pen.size(600, 600);
  const [across, down] = [countOf(w, 600, 20), countOf(d, 600, 20)];
  pen.body.inset(0);
  pen.lines.rows(0, 0, w, d, down);
  cells(0, d, down, (y, depth, i) => {
    if (i % 2) spread(0, w, across, (x) => pen.lines.line(x, y, x, y + depth));
    else pen.lines.columns(0, y, w, depth, across);
  });
  pen.lines.inset(40);
};

export const pond: Family<'pond'> = (pen) => {
  pen.grid(150, 100);
  pen.body.poly([0, 20, 50, 0, 90, 16, 150, 0, 150, 100, 70, 84, 0, 100], SMOOTH);
  pen.lines.poly([8, 26, 50, 8, 90, 24, 142, 10, 142, 90, 70, 76, 8, 90], SMOOTH);
  pen.lines.band(112, 44, 0, 11, 20, 340).band(96, 62, 0, 7, 200, 520);
  [42, 54].forEach((y) => pen.lines.curve([28, y, 38, y - 5, 48, y + 5, 58, y - 5, 68, y]));
};

export const sandpit: Family<'sandpit'> = (pen) => {
  const [w, d] = pen.size(800, 800);
  pen.body.inset(0).inset(90);
  for (const side of ['top', 'right', 'bottom', 'left'] as const) {
    pen.part(0, 0, w, d, side).raised.poly([0, 0, 330, 0, 0, 330]);
  }
  pen.lines.rings(w * 0.58, d * 0.45, 85, 60).star(w * 0.38, d * 0.62, 30, 70, 5);
  spread(250, w - 500, 14, (x, i) => pen.inked.circle(x, 170 + (d - 340) * jitter(i), 8));
};

export const slide: Family<'slide'> = (pen) => {
  const [w, d] = pen.size(450, 1600);
  pen.body.rect(0, 450, w, 400).rect(w * 0.1, 850, w * 0.8, d - 850, [0, 0, 90, 90]);
  pen.both((side) => {
    side.body.rect(w * 0.1, 0, 40, 450);
    side.lines.line(w * 0.1 + 50, 850, w * 0.1 + 50, d - 20);
    side.inked.circle(35, 485, 35).circle(35, 815, 35);
  });
  pen.lines.rows(w * 0.1 + 40, 0, w * 0.8 - 80, 450, 4).arrow([w / 2, 980, w / 2, d - 180], 110);
};

export const pizzaOven: Family<'pizzaOven'> = (pen) => {
  pen.grid(100, 110);
  pen.beneath.inset(0, 4);
  pen.body.rect(30, 70, 40, 34, 3);
  pen.raised.rings(50, 46, 42, 34);
  pen.inked.circle(50, 95, 6);
  flame(pen.part(30, 26, 40, 40));
};

export const patioHeater: Family<'patioHeater'> = (pen) => {
  const r = pen.disc(0);
  pen.body.rings(r, r, r, r * 0.5);
  pen.lines.spokes(r, r, r * 0.5, r, 6);
  flame(pen.at(r, r, r * 0.6, r * 0.66));
};

export const waterButt: Family<'waterButt'> = (pen) => {
  pen.disc(0);
  pen.grid(100, 100);
  pen.body.rings(50, 47, 44, 37);
  pen.lines.poly([50, 22, 70, 60, 50, 72, 30, 60], [0, SMOOTH, SMOOTH, SMOOTH]);
  pen.inked.rect(46, 90, 8, 9, 2);
};

export const compostBin: Family<'compostBin'> = (pen) => {
  const [w, d] = pen.size(450, 450);
  pen.body.inset(0).inset(50);
  pen.both((side) => side.inked.rect(0, 0, 70, 70).rect(0, d - 70, 70, 70));
  const heap = pen.part(80, 80, w - 160, d - 160).fitted(100, 100);
  spread(10, 360, 4, (angle) => leaf(heap.at(...polar(50, 50, 27, angle), 22, 40, angle + 130).lines, 22, 40));
};

export const logStore: Family<'logStore'> = (pen) => {
  const [w, d] = pen.size(400, 300);
  pen.body.inset(0);
  pen.both((side) => side.inked.rect(0, 0, 35, d));
  cells(45, w - 90, countOf(w, 140, 24), (x, width, i) => {
    const end = d - 25 - d * 0.15 * jitter(i);
    pen.lines.rect(x + 4, 25, width - 8, end - 25, 20).line(x + width * 0.5, d * 0.25, x + width * 0.4, d * 0.6);
  });
};

export const rotaryAirer: Family<'rotaryAirer'> = (pen) => {
  const r = pen.disc(0);
  pen.dashed.circle(r, r, r);
  pen.lines.spokes(r, r, 0, r, 4, 45);
  [0.28, 0.42, 0.56, 0.7].forEach((share) => pen.lines.inset(r * (1 - share)));
  pen.inked.circle(r, r, r * 0.04);
};

export const bikeRack: Family<'bikeRack'> = (pen) => {
  const [w, d] = pen.size(300, 300);
  pen.beneath.rect(0, 30, w, 35).rect(0, d - 65, w, 35);
  spread(0, w, countOf(w, 380, 16), (x) => pen.body.pill(x - 55, 0, 25, d).pill(x + 30, 0, 25, d));
};

export const parkingSpace: Family<'parkingSpace'> = (pen) => {
  const [w, d] = pen.size(1200, 1600);
  pen.inked.symmetric([0, 0, 0, d, 60, d, 60, 60]);
  pen.dashed.line(60, d, w - 60, d);
  pen.lines.rect(w / 2 - 420, d / 2 - 420, 840, 840, 120);
  pen.lines.curve(
    [
      w / 2 - 140,
      d / 2 + 280,
      w / 2 - 140,
      d / 2 - 280,
      w / 2 + 190,
      d / 2 - 280,
      w / 2 + 190,
      d / 2 + 50,
      w / 2 - 140,
      d / 2 + 50,
    ],
    [0, 0, 160, 160, 0],
  );
};

export const trailer: Family<'trailer'> = (pen, { roofed }) => {
  const [w, d] = pen.size(1000, 1900);
  const bed = d - 850;
  pen.beneath.symmetric([w * 0.3, bed - 150, w / 2 - 35, d - 150, w / 2 - 35, d], [0, 0, 30]);
  if (roofed) {
    pen.body.rect(0, 0, w, bed, [150, 150, 350, 350]).rect(90, 90, w - 180, bed - 180, [90, 90, 280, 280]);
    return spread(0, bed, countOf(bed, 1800, 5), (y) =>
      pen.lines.rect(w / 2 - 250, y - 200, 500, 400, 70).rect(w / 2 - 190, y - 140, 380, 280, 40),
    );
  }
  pen.body.rect(190, 0, w - 380, bed, 25).rect(235, 45, w - 470, bed - 90);
  pen.lines.columns(235, 45, w - 470, bed - 90, countOf(w, 220, 10));
  pen.both((side) => side.inked.rect(0, bed * 0.45 - 300, 170, 600, 50));
};
