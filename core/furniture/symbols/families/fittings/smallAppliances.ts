/** What stands on a worktop, and the machines that clean, cool and heat a room. */
import { SMOOTH } from '@/core/furniture/symbols/contour';
import { glint } from '@/core/furniture/symbols/motifs';
import type { Family } from '@/core/furniture/symbols/pen';
import { cells, countOf, spread } from '@/core/furniture/symbols/repeat';

export const airFryer: Family<'airFryer'> = (pen) => {
  const [w, d] = pen.size(240, 320);
  pen.body.rect(0, 0, w, d - 70, 80);
  pen.lines.rings(w / 2, (d - 120) / 2, 70, 20).spokes(w / 2, (d - 120) / 2, 20, 70, 10);
  pen.lines.line(12, d - 120, w - 12, d - 120);
  spread(0, w, countOf(w, 220, 2), (x) => pen.inked.rect(x - 22, d - 85, 44, 85, 14));
};

export const standMixer: Family<'standMixer'> = (pen) => {
  pen.grid(240, 360);
  pen.beneath.rect(45, 0, 150, 260, 60);
  pen.body.rings(120, 245, 112, 100);
  pen.raised.pill(65, 15, 110, 275);
  pen.lines.line(65, 215, 175, 215);
  pen.inked.rect(175, 100, 30, 16, 6).rect(100, 288, 40, 16, 5);
};

export const blender: Family<'blender'> = (pen) => {
  pen.grid(100, 110);
  pen.body.rect(0, 0, 86, 110, 16);
  pen.raised.rings(43, 43, 36, 29).pill(74, 36, 26, 14);
  pen.inked.star(43, 43, 5, 22, 4);
  spread(10, 66, 3, (x) => pen.lines.circle(x, 95, 6));
};

export const slowCooker: Family<'slowCooker'> = (pen) => {
  const [w, d] = pen.size(300, 220);
  pen.beneath.rect(0, d / 2 - 50, w, 100, 25);
  pen.body.pill(30, 0, w - 60, d).pill(55, 25, w - 110, d - 50);
  pen.inked.pill(w / 2 - 40, d / 2 - 12, 80, 24);
  glint(pen, w / 2 - 45, d / 2 - 40, 22);
};

export const dishRack: Family<'dishRack'> = (pen) => {
  const [w, d] = pen.size(320, 260);
  pen.body.inset(0, 30).inset(15, 18);
  spread(30, w - 150, countOf(w - 150, 45, 14), (x) => pen.lines.oval(x - 11, 35, 22, d - 70));
  spread(25, d - 50, countOf(d, 110, 5), (y) => pen.lines.rings(w - 70, y, 38, 28));
};

export const sewingMachine: Family<'sewingMachine'> = (pen) => {
  pen.grid(420, 200);
  pen.body.rect(0, 0, 390, 200, 25).rect(390, 45, 30, 100, 10);
  pen.raised.rect(60, 45, 330, 100, [40, 15, 15, 40]);
  pen.lines.rings(310, 90, 22, 7).line(290, 82, 110, 70, 95, 145).rect(55, 145, 80, 40);
  pen.dashed.line(95, 0, 95, 45);
};

export const vacuum: Family<'vacuum'> = (pen) => {
  pen.grid(300, 330);
  pen.beneath.rect(20, 50, 260, 100, 20);
  pen.body.rect(0, 220, 300, 110, [15, 15, 35, 35]).rect(125, 170, 50, 50);
  pen.raised.rings(150, 115, 85, 60);
  pen.lines.columns(20, 280, 260, 30, 9).spokes(150, 115, 25, 60, 8);
  pen.inked.pill(135, 0, 30, 130);
};

export const robotVacuum: Family<'robotVacuum'> = (pen) => {
  pen.disc(0);
  pen.grid(100, 100);
  pen.body.circle(50, 50, 50);
  pen.lines.band(50, 50, 42, 50, 0, 180).rings(50, 36, 14, 9);
  pen.inked.pill(41, 66, 18, 6);
};

export const airPurifier: Family<'airPurifier'> = (pen) => {
  const [w, d] = pen.size(260, 220);
  pen.body.inset(0, 60);
  pen.lines.rect(35, 30, w - 70, d - 110, 25).columns(50, 45, w - 100, d - 140, countOf(w, 30, 20));
  pen.inked.pill(w / 2 - 50, d - 55, 100, 26);
};

export const pedestalFan: Family<'pedestalFan'> = (pen) => {
  pen.disc(0);
  pen.grid(100, 100);
  pen.beneath.circle(50, 50, 42);
  pen.body.rect(38, 20, 24, 30, [11, 11, 0, 0]);
  pen.raised.oval(3, 44, 94, 28);
  pen.lines.line(3, 58, 97, 58).oval(20, 44, 60, 28).oval(38, 44, 24, 28);
  pen.inked.pill(42, 70, 16, 5);
};

export const portableHeater: Family<'portableHeater'> = (pen) => {
  const [w, d] = pen.size(300, 220);
  pen.both((side) => side.beneath.pill(70, 0, 35, d));
  pen.body.rect(w - 80, d * 0.2, 80, d * 0.6, [0, 35, 35, 0]);
  cells(0, w - 80, countOf(w - 80, 45, 20), (x, width) => pen.body.pill(x, d * 0.18, width, d * 0.64));
  pen.inked.circle(w - 42, d / 2, 16);
};

export const heatPump: Family<'heatPump'> = (pen) => {
  const [w, d] = pen.size(500, 300);
  const r = Math.min(w - 200, d - 90) / 2;
  pen.both((side) => side.beneath.rect(w * 0.12, 0, 60, d));
  pen.body.rect(0, 25, w, d - 50, 25);
  pen.lines
    .circle((w - 160) / 2, d / 2, r)
    .line(w - 160, 25, w - 160, d - 25)
    .rows(w - 135, 45, 110, d - 90, 6);
  spread(0, 360, 3, (angle) =>
    pen.at((w - 160) / 2, d / 2, 2 * r, 2 * r, angle).lines.oval(r * 0.7, r * 0.1, r * 0.6, r * 0.9),
  );
};

export const scales: Family<'scales'> = (pen) => {
  const [w, d] = pen.size(260, 260);
  pen.body.inset(0, 35);
  pen.inked.rect(w / 2 - 45, 22, 90, 36, 8);
  pen.both((side) => side.lines.poly([w * 0.14, 80, w * 0.42, 70, w * 0.4, d - 25, w * 0.22, d - 25], SMOOTH));
};

export const rollHolder: Family<'rollHolder'> = (pen) => {
  pen.grid(160, 130);
  pen.inked.rect(0, 0, 36, 12);
  pen.body.poly([13, 12, 23, 12, 23, 67, 160, 67, 160, 77, 13, 77], [0, 0, 8, 4, 4, 16]);
  pen.raised.rect(38, 16, 108, 114, 6);
  pen.dashed.line(38, 104, 146, 104);
};
