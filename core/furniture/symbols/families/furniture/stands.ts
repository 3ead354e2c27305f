/** Storage for corners and halls, and things that stand about. */
import { arcCorners, polar } from '@/core/furniture/symbols/contour';
import { fill, flower } from '@/core/furniture/symbols/motifs';
import type { Family } from '@/core/furniture/symbols/pen';
import { cells, countOf, spread } from '@/core/furniture/symbols/repeat';

export const cornerStand: Family<'cornerStand'> = (pen, { holds }) => {
  const [w, d] = pen.grid(1000, 1000);
  if (holds === 'books') {
    pen.outline([0, 0, ...arcCorners(0, 0, w, 0, 90)]);
    pen.body.band(0, 0, 0, w, 0, 90);
    pen.lines.arc(0, 0, w - 60, 0, 90);
    return fill(pen.part(60, 40, 620, 520).fitted(330, 280), 'books');
  }
  const edge = [0, 0, w, 0, w, 350, 350, d, 0, d];
  pen.outline(edge);
  pen.body.poly(edge);
  const front = pen.at(650, 650, 900, 70, -45);
  front.lines.line(0, 0, 900, 0).line(450, 0, 450, 70);
  front.both((side) => side.inked.circle(390, 35, 16));
  const top = pen.at(450, 450, 860, 420, -45).fitted(holds === 'screen' ? 860 : 600, holds === 'screen' ? 420 : 300);
  fill(top, holds);
};

export const mediaWall: Family<'mediaWall'> = (pen) => {
  const [w, d] = pen.size(1200, 300);
  const tower = Math.min(500, w * 0.2);
  pen.body.inset(0);
  pen.both((side) => {
    side.lines.rect(20, 20, tower - 20, d - 20);
    fill(side.part(20, 20, tower - 20, d - 60), 'books');
  });
  pen.lines.line(tower, d - 50, w - tower, d - 50).columns(tower, d - 50, w - 2 * tower, 50, countOf(w, 800));
  fill(pen.part(tower, 0, w - 2 * tower, d - 50), 'screen');
};

export const halfMoonTable: Family<'halfMoonTable'> = (pen) => {
  flower(pen.part(pen.w * 0.3, pen.d * 0.2, pen.w * 0.4, pen.d * 0.48).fitted(100, 100).lines, 50, 50, 46);
  pen.grid(1000, 500);
  pen.outline(arcCorners(500, 0, 500, 0, 180));
  pen.body.band(500, 0, 0, 500, 0, 180);
  pen.lines.arc(500, 0, 465, 0, 180);
};

export const ladderShelf: Family<'ladderShelf'> = (pen) => {
  const [w, d] = pen.size(300, 300);
  pen.body.rect(30, 0, w - 60, d);
  pen.lines.line(30, d * 0.55, w - 30, d * 0.55).line(30, d * 0.7, w - 30, d * 0.7);
  pen.lines.line(30, d * 0.85, w - 30, d * 0.85);
  pen.both((side) => side.inked.rect(0, 0, 30, d));
  fill(pen.part(45, 15, w - 90, d * 0.5), 'books');
};

export const hallStand: Family<'hallStand'> = (pen) => {
  const [w, d] = pen.size(400, 320);
  pen.body.inset(0).rect(0, 0, w, 35);
  pen.raised.rect(30, 140, w - 60, d - 165, 45);
  spread(0, w, countOf(w, 200), (x) => pen.inked.rect(x - 7, 35, 14, 50).circle(x, 95, 19));
  pen.lines.columns(30, 140, w - 60, d - 165, countOf(w, 500));
};

export const umbrellaStand: Family<'umbrellaStand'> = (pen) => {
  pen.disc(0);
  pen.grid(100, 100);
  pen.body.rings(50, 50, 50, 44);
  spread(0, 360, 3, (angle) => {
    const one = pen.at(...polar(50, 50, 22, angle), 36, 36, angle);
    one.lines.star(18, 18, 11, 17, 6);
    one.inked.pill(15.5, 15.5, 17, 5);
  });
};

export const suitcase: Family<'suitcase'> = (pen) => {
  const [w, d] = pen.size(350, 200);
  pen.body.inset(0, 50);
  pen.dashed.line(0, d * 0.62, w, d * 0.62);
  pen.raised.rect(w / 2 - 110, 15, 220, 45, 15);
  pen.inked.pill(w / 2 - 90, 28, 180, 19).pill(w / 2 - 75, d * 0.42, 150, 24);
  pen.both((side) => side.lines.arc(0, d, 75, -90, 0));
};

export const stepLadder: Family<'stepLadder'> = (pen) => {
  const [w, d] = pen.size(350, 600);
  pen.both((side) => side.raised.poly([0, 0, 35, 0, 75, d * 0.35, 35, d, 0, d, 40, d * 0.35]));
  pen.body.rect(45, d * 0.2, w - 90, d * 0.28, 15).rect(25, 30, w - 50, 25);
  pen.lines.rows(90, d * 0.2, w - 180, d * 0.28, 5);
  cells(d * 0.52, d * 0.46, 3, (y, step) => pen.body.rect(25, y, w - 50, step * 0.6));
};

export const easel: Family<'easel'> = (pen) => {
  const [w, d] = pen.size(450, 450);
  pen.beneath.rect(w / 2 - 18, 0, 36, d * 0.6);
  pen.both((side) => side.beneath.poly([w * 0.36, d * 0.4, w * 0.36 + 36, d * 0.4, w * 0.1 + 36, d, w * 0.1, d]));
  pen.body.symmetric([w * 0.07, d * 0.42, 0, d * 0.74]).rect(0, d * 0.74, w, 45, [0, 0, 15, 15]);
  pen.lines.line(w * 0.15, d * 0.69, w * 0.35, d * 0.52, w * 0.52, d * 0.66, w * 0.62, d * 0.59, w * 0.82, d * 0.69);
  pen.inked.circle(w * 0.72, d * 0.5, 16);
};

export const longcaseClock: Family<'longcaseClock'> = (pen) => {
  const [w, d] = pen.size(300, 250);
  pen.body.inset(0, [0, 0, 20, 20]).rect(25, 0, w - 50, d - 25);
  const face = pen.part(40, 15, w - 80, d - 55).fitted(100, 100);
  face.lines.circle(50, 50, 48).spokes(50, 50, 39, 48, 12).line(32, 38, 50, 50, 74, 28);
};

export const recyclingBins: Family<'recyclingBins'> = (pen) => {
  const [w, d] = pen.size(250, 250);
  cells(0, w, countOf(w, 300, 8), (x, width) => {
    pen.body.rect(x, 0, width, d - 35, 35);
    pen.inked.rect(x + width / 2 - 40, d - 35, 80, 35, [0, 0, 15, 15]);
    const lid = pen.part(x + 30, 30, width - 60, d - 95).fitted(100, 100);
    spread(-60, 360, 3, (angle) => lid.at(50, 50, 100, 100, angle).lines.arrow([78, 72, 22, 72], 13));
  });
};
