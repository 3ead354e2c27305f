/** Screens, sound and office machines. */
import { polar } from '@/core/furniture/symbols/contour';
import { fill } from '@/core/furniture/symbols/motifs';
import type { Family } from '@/core/furniture/symbols/pen';
import { countOf, spread } from '@/core/furniture/symbols/repeat';

export const standingScreen: Family<'standingScreen'> = (pen, { stand }) => {
  const [w, d] = pen.size(400, 180);
  if (stand === 'feet')
    pen.both((side) =>
      side.beneath.poly([
        w * 0.18,
        d / 2,
        w * 0.1,
        0,
        w * 0.1 + 30,
        0,
        w * 0.18 + 35,
        d / 2,
        w * 0.1 + 30,
        d,
        w * 0.1,
        d,
      ]),
    );
  else pen.beneath.oval(w / 2 - 120, 0, 240, d);
  pen.body.symmetric([w * 0.28, d / 2 - 55, w * 0.12, d / 2 - 10]);
  pen.inked.rect(0, d / 2 - 10, w, 24);
};

export const soundbar: Family<'soundbar'> = (pen) => {
  const [w, d] = pen.size(400, 90);
  pen.body.inset(0, 35);
  pen.both((side) => spread(20, w / 2 - 90, countOf(w / 2, 160, 5), (x) => side.lines.rings(x, d / 2, 30, 11)));
  spread(w / 2 - 45, 90, 3, (x) => pen.inked.circle(x, d / 2, 7));
};

export const recordPlayer: Family<'recordPlayer'> = (frame) => {
  frame.body.inset(0, Math.min(frame.w, frame.d) * 0.04);
  const pen = frame.fitted(440, 360);
  pen.lines.rings(185, 180, 155, 125, 95).circle(385, 65, 28).line(385, 65, 375, 200, 300, 270).circle(395, 315, 15);
  pen.inked.circle(185, 180, 42);
};

export const computerTower: Family<'computerTower'> = (pen) => {
  const [w, d] = pen.size(180, 350);
  pen.body.inset(0, 12);
  spread(20, d - 110, 2, (y) => pen.lines.rings(w / 2, y, 55, 15).spokes(w / 2, y, 15, 55, 7));
  pen.lines.line(0, d - 70, w, d - 70).circle(w - 45, d - 35, 14);
  pen.inked.rect(25, d - 42, 30, 14).rect(65, d - 42, 30, 14);
};

export const desktopPrinter: Family<'desktopPrinter'> = (pen) => {
  const [w, d] = pen.size(350, 320);
  pen.body.rect(0, 50, w, d - 140, 30);
  pen.raised.rect(w / 2 - 105, 0, 210, 100).rect(w / 2 - 105, d - 140, 210, 140);
  pen.lines.rows(w / 2 - 75, d - 140, 150, 140, 5);
  pen.inked.rect(w - 58, d - 165, 42, 40, 6);
};

export const shredder: Family<'shredder'> = (pen) => {
  const [w, d] = pen.size(300, 220);
  pen.body.inset(0, 45).inset(20, 28);
  pen.inked.pill(45, d * 0.3, w - 90, 16);
  pen.lines.columns(40, d * 0.3 + 35, w - 80, d * 0.7 - 75, countOf(w, 28, 20));
};

export const vendingMachine: Family<'vendingMachine'> = (pen) => {
  const [w, d] = pen.size(600, 500);
  pen.body.inset(0, 20);
  pen.lines
    .line(0, d - 90, w, d - 90)
    .line(w - 190, 0, w - 190, d)
    .rect(40, d - 65, w - 270, 40);
  fill(pen.part(30, d * 0.15, w - 250, d * 0.7 - 90), 'bottles');
  pen.lines
    .rect(w - 150, d - 320, 110, 160)
    .columns(w - 150, d - 320, 110, 160, 3)
    .rows(w - 150, d - 320, 110, 160, 4);
  pen.inked.pill(w - 140, d - 55, 90, 20);
};

export const arcadeMachine: Family<'arcadeMachine'> = (pen) => {
  const [w, d] = pen.size(500, 650);
  pen.body.rect(25, 0, w - 50, d - 240).rect(25, d - 240, w - 50, 240, [0, 0, 40, 40]);
  pen.both((side) => side.inked.rect(0, 0, 25, d - 80));
  pen.lines.symmetric([110, d * 0.25, 70, d - 280], 25).rings(w * 0.25, d - 120, 50, 24);
  spread(w * 0.45, w * 0.42, 3, (x, i) => pen.inked.circle(x, d - 100 - 25 * i, 22));
};

export const micStand: Family<'micStand'> = (pen) => {
  pen.disc(0);
  pen.grid(100, 100);
  spread(-150, 360, 3, (angle) => pen.at(...polar(50, 50, 24, angle), 48, 4, angle).beneath.inset(0, 2));
  pen.body.circle(50, 50, 6);
  pen.raised.rect(48.5, 50, 3, 22).rect(47, 72, 6, 14, 2);
  pen.inked.circle(50, 90, 6);
};
