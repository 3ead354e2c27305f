/** Large toys, baby gear and what pets live in. */
import { SMOOTH } from '@/core/furniture/symbols/contour';
import { paw } from '@/core/furniture/symbols/motifs';
import type { Family } from '@/core/furniture/symbols/pen';
import { cells, countOf, jitter, spread } from '@/core/furniture/symbols/repeat';

export const playKitchen: Family<'playKitchen'> = (pen) => {
  const [w, d] = pen.size(600, 320);
  const y = (d + 70) / 2;
  pen.body.inset(0, 40).rect(0, 0, w, 70, [40, 40, 0, 0]);
  pen.lines.rings(w * 0.22, y + 15, 90, 14);
  pen.inked.pill(w * 0.22 - 10, 45, 20, y - 80);
  [0.58, 0.83].forEach((share) => pen.lines.circle(w * share, y, 66).star(w * share, y, 20, 46, 5));
};

export const dollsHouse: Family<'dollsHouse'> = (pen) => {
  const [w, d] = pen.size(400, 260);
  pen.body.inset(0);
  pen.lines.line(0, d * 0.35, w, d * 0.35);
  cells(0, w, countOf(w, 80, 16), (x, width) =>
    [0.58, 0.8].forEach((share) =>
      pen.lines.curve([x, d * share - 25, x, d * share, x + width, d * share, x + width, d * share - 25], 30),
    ),
  );
  pen.inked.rect(w * 0.75, d * 0.12, 60, 45);
};

export const rockingHorse: Family<'rockingHorse'> = (pen) => {
  pen.grid(400, 900);
  pen.beneath.rect(30, 220, 340, 40).rect(30, 600, 340, 40);
  pen.both((side) => {
    side.body.pill(0, 0, 40, 900);
    side.raised.poly([160, 640, 130, 590, 180, 610]);
  });
  pen.body.pill(105, 170, 190, 440).poly([200, 175, 160, 90, 200, 20, 240, 90], [0, SMOOTH, 0, SMOOTH]);
  pen.raised.rect(90, 300, 220, 170, 60).symmetric([165, 520, 140, 680, 165, 860], [40, 90, 35]);
  pen.inked.pill(188, 500, 24, 190).circle(168, 735, 9).circle(232, 735, 9);
};

export const babyBouncer: Family<'babyBouncer'> = (pen) => {
  pen.grid(420, 780);
  pen.beneath.rect(0, 250, 420, 530, 90).rect(25, 275, 370, 480, 65);
  pen.body.symmetric([50, 0, 20, 420, 90, 700], [170, 200, 120]);
  pen.raised.oval(120, 60, 180, 150).symmetric([50, 380, 50, 450, 170, 500, 170, 620], [15, 15, 60, 20]);
  pen.inked.circle(90, 418, 13).circle(330, 418, 13);
};

export const safetyGate: Family<'safetyGate'> = (pen) => {
  const [w, d] = pen.size(400, 60);
  pen.body.rect(20, d * 0.2, w - 40, d * 0.6, 10);
  pen.both((side) => side.inked.rect(0, 0, 20, d, 5));
  spread(40, w - 200, countOf(w, 70), (x) => pen.lines.circle(x, d / 2, 9));
  pen.raised.rect(w - 150, d * 0.05, 100, d * 0.9, 12);
};

export const catTree: Family<'catTree'> = (frame) => {
  frame.body.inset(0, Math.min(frame.w, frame.d) * 0.08);
  const pen = frame.fitted(100, 100);
  pen.raised.rect(57, 6, 37, 37, 5).rings(34, 65, 27, 22);
  pen.lines.circle(75.5, 24.5, 11).rings(20, 18, 8, 4).rings(82, 80, 8, 4);
  paw(pen.part(20, 51, 28, 28));
};

export const petCrate: Family<'petCrate'> = (pen) => {
  const [w, d] = pen.size(400, 300);
  pen.body.inset(0, 15);
  pen.lines.columns(0, 0, w, d * 0.2, countOf(w, 55)).columns(0, d * 0.8, w, d * 0.2, countOf(w, 55));
  pen.lines.rect(0, d * 0.2, w, d * 0.6);
  paw(pen.part(0, d * 0.28, w, d * 0.44));
};

export const litterTray: Family<'litterTray'> = (pen) => {
  const [w, d] = pen.size(300, 300);
  pen.body.inset(0, 60).inset(30, 40);
  for (const y of [60, d - 90]) spread(70, w - 140, 9, (x, i) => pen.inked.circle(x, y + 30 * jitter(i), 4));
  paw(pen.at(w / 2, d / 2, 110, 110));
};

export const kennel: Family<'kennel'> = (pen) => {
  const [w, d] = pen.size(500, 600);
  pen.body.rect(0, 0, w, d - 160).rect(w * 0.25, d - 160, w * 0.5, 160, [0, 0, 60, 60]);
  pen.lines.rect(w / 2 - 20, 0, 40, d - 160);
  pen.both((slope) => slope.lines.columns(0, 0, w / 2 - 20, d - 160, countOf(w / 2, 110, 8)));
  paw(pen.at(w / 2, d - 82, 120, 120));
};
