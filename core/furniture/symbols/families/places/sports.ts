/** Exercise machines and games tables. */
import { SMOOTH } from '@/core/furniture/symbols/contour';
import { leaf } from '@/core/furniture/symbols/motifs';
import type { Family } from '@/core/furniture/symbols/pen';
import { countOf, posts, spread } from '@/core/furniture/symbols/repeat';

export const treadmill: Family<'treadmill'> = (pen) => {
  const [w, d] = pen.size(600, 1200);
  pen.body.rect(50, 120, w - 100, d - 120, 50).rect(140, 400, w - 280, d - 450);
  pen.raised.symmetric([0, 0, 0, 750, 55, 750, 55, 280], [110, 25, 25, 50]);
  pen.inked.rect(w / 2 - 140, 65, 280, 140, 15);
  spread(700, d - 850, countOf(d, 600, 8), (y) => pen.lines.line(w / 2 - 90, y, w / 2, y + 70, w / 2 + 90, y));
};

export const exerciseBike: Family<'exerciseBike'> = (pen) => {
  pen.grid(560, 1200);
  pen.beneath.pill(30, 0, 500, 70).pill(0, 1130, 560, 70).rect(250, 70, 60, 1060).rect(130, 590, 300, 25);
  pen.body.pill(215, 110, 130, 600).rect(50, 510, 95, 130, 20).rect(415, 570, 95, 130, 20);
  pen.raised
    .symmetric([100, 340, 100, 130, 60, 130, 60, 385], [50, 20, 20, 80])
    .symmetric([255, 730, 240, 880, 150, 940, 165, 1030], SMOOTH);
  pen.inked.rect(205, 240, 150, 90, 12);
};

export const rower: Family<'rower'> = (pen) => {
  const [w, d] = pen.size(500, 1700);
  const x = w / 2;
  pen.beneath.pill(0, 30, w, 60).pill(x - 200, d - 70, 400, 60);
  pen.body.rect(x - 45, 520, 90, d - 520).rect(x - 130, 0, 260, 520, 90);
  pen.lines.rows(x - 130, 70, 260, 380, 6);
  pen.both((side) => side.raised.rect(x - 200, 760, 130, 300, 45));
  pen.raised.rect(x - 160, d * 0.68, 320, 260, 80);
  pen.inked.pill(x - 240, 620, 480, 35);
};

export const crossTrainer: Family<'crossTrainer'> = (pen) => {
  pen.grid(700, 1800);
  pen.beneath.pill(30, 60, 640, 70).pill(30, 1730, 640, 70).rect(320, 130, 60, 1600);
  pen.body.pill(260, 1250, 180, 470).rect(210, 0, 280, 260, 40);
  pen.inked.rect(260, 55, 180, 120, 12);
  pen.both((side) => {
    side.body
      .rect(140, 330, 45, 1200, 20)
      .poly([320, 300, 0, 300, 0, 700, 40, 700, 40, 340, 320, 340], [0, 90, 20, 20, 55, 0]);
    side.raised.rect(80, 820, 165, 390, 60);
    side.lines.rows(110, 850, 105, 330, 5);
  });
};

export const weightBench: Family<'weightBench'> = (pen) => {
  const [w, d] = pen.size(1200, 1000);
  pen.body.rect(w / 2 - 145, 60, 290, d * 0.66 - 60, 60).rect(w / 2 - 145, d * 0.66, 290, d * 0.34, 60);
  pen.raised.rect(0, 210, w, 30);
  pen.both((side) => {
    side.body.rect(w * 0.27, 40, 55, 520, 15);
    side.inked.rect(170, 0, 50, 450, 15).rect(110, 50, 45, 350, 15).rect(60, 110, 35, 230, 12);
  });
};

export const dumbbells: Family<'dumbbells'> = (pen) => {
  const [w, d] = pen.size(400, 400);
  pen.body.inset(0, 20);
  const count = countOf(w, 200, 24);
  spread(20, w - 40, count, (x, i) => {
    const r = 45 + (30 * i) / count;
    pen.lines.rect(x - 14, d / 2 - 65, 28, 130);
    pen.inked.rect(x - r, d / 2 - 65 - r * 1.3, 2 * r, r * 1.3, 15).rect(x - r, d / 2 + 65, 2 * r, r * 1.3, 15);
  });
};

export const yogaMat: Family<'yogaMat'> = (pen) => {
  const [w, d] = pen.size(400, 800);
  pen.body.rect(10, 120, w - 20, d - 120, [0, 0, 50, 50]).rect(0, 0, w, 120, 30);
  pen.lines.line(0, 75, w, 75);
  [-50, 0, 50].forEach((angle) => leaf(pen.at(w / 2, d / 2 + 120, 110, 360, angle).lines, 110, 180));
};

export const poolTable: Family<'poolTable'> = (pen) => {
  const [w, d] = pen.size(1400, 800);
  pen.body.inset(0, 80).inset(130);
  posts(130, w - 260, 2, (x) => pen.inked.circle(x, 125, 55).circle(x, d - 125, 55));
  pen.lines.line(w * 0.28, 130, w * 0.28, d - 130).circle(w * 0.22, d / 2, 32);
  for (let rank = 0; rank < 4; rank++) {
    spread(d / 2 - (rank + 1) * 34, (rank + 1) * 68, rank + 1, (y) => pen.lines.circle(w * 0.68 + rank * 59, y, 32));
  }
};

export const tableTennis: Family<'tableTennis'> = (pen) => {
  const [w, d] = pen.size(1400, 800);
  pen.body.inset(0).inset(35);
  pen.lines.line(35, d / 2, w - 35, d / 2);
  pen.inked.rect(w / 2 - 15, 0, 30, d);
  for (const back of ['top', 'bottom'] as const) {
    pen
      .part(0, 0, w, d, back)
      .at(w * 0.16, d * 0.27, 160, 270, 50)
      .lines.oval(0, 0, 160, 170)
      .rect(62, 170, 36, 100, 10);
  }
};

/** The size includes the rods. */
export const foosball: Family<'foosball'> = (pen) => {
  const [w, d] = pen.size(1000, 800);
  pen.body.rect(0, 190, w, d - 380, 30).rect(50, 235, w - 100, d - 470);
  pen.both((side) => side.inked.rect(20, d / 2 - 90, 30, 180));
  spread(70, w - 140, 8, (x, i) => {
    const far = [0, 1, 3, 5].includes(i);
    pen.lines.line(x, far ? 0 : 120, x, far ? d - 120 : d);
    pen.inked.pill(x - 20, far ? 0 : d - 120, 40, 120);
    spread(235, d - 470, [1, 2, 3, 5, 5, 3, 2, 1][i], (y) => pen.inked.rect(x - 16, y - 22, 32, 44));
  });
};
