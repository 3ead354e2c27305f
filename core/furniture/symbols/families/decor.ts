/** Lights, rugs, plants and other finishing pieces. */
import { polar, SMOOTH } from '@/core/furniture/symbols/contour';
import { flower, lampShade, leaf } from '@/core/furniture/symbols/motifs';
import type { Family } from '@/core/furniture/symbols/pen';
import { cells, countOf, posts, spread } from '@/core/furniture/symbols/repeat';

export const lamp: Family<'lamp'> = (pen, { kind }) => {
  const r = pen.disc(0);
  if (kind === 'chandelier') {
    const arms = Math.max(5, countOf(r, 60, 16));
    pen.lines.rings(r, r, r * 0.14, r * 0.45).spokes(r, r, r * 0.14, r * 0.66, arms);
    return spread(-90 - 180 / arms, 360, arms, (angle) => pen.body.rings(...polar(r, r, r * 0.82, angle), r * 0.16, r * 0.06));
  }
  pen.body.circle(r, r, r);
  if (kind === 'floor') pen.lines.spokes(r, r, r * 0.62, r, 20);
  if (kind === 'floor' || kind === 'table') lampShade(pen, r, r, r * (kind === 'floor' ? 0.62 : 0.88));
  if (kind === 'pendant') pen.lines.circle(r, r, r * 0.2).spokes(r, r, r * 0.2, r, 4, 45);
  if (kind === 'downlight') pen.lines.circle(r, r, r * 0.72).spokes(r, r, r * 0.4, r * 0.62, 8);
  if (kind === 'downlight') pen.inked.circle(r, r, r * 0.26);
};

export const arcLamp: Family<'arcLamp'> = (pen) => {
  const [w, d] = pen.size(900, 380);
  pen.body.rect(0, d / 2 - 140, 280, 280, 25).circle(w - 190, d / 2, 190);
  pen.inked.pill(125, d / 2 - 12, w - 395, 24).circle(140, d / 2, 35);
  lampShade(pen, w - 190, d / 2, 165);
};

export const deskLamp: Family<'deskLamp'> = (pen) => {
  const [w, d] = pen.size(350, 180);
  pen.body.circle(80, d / 2, 80);
  pen.raised.rect(70, d / 2 - 12, w - 220, 24).poly([w - 150, d / 2 - 35, w - 90, d / 2 - 35, w, d / 2 - 90, w, d / 2 + 90, w - 90, d / 2 + 35, w - 150, d / 2 + 35], [25, 20, 0, 0, 20, 25]);
  pen.inked.circle(80, d / 2, 20).circle((w - 70) / 2, d / 2, 18);
};

export const ceilingFan: Family<'ceilingFan'> = (pen) => {
  const r = pen.disc(0);
  pen.dashed.circle(r, r, r);
  spread(-36, 360, 5, (angle) =>
    pen.at(r, r, 2 * r, 2 * r, angle).body.symmetric([r * 0.85, r * 0.04, r * 0.9, r * 0.7, r * 0.97, r * 0.76, r * 0.97, r * 0.9], [r * 0.14, r * 0.05, 0, 0]),
  );
  pen.raised.rings(r, r, r * 0.17, r * 0.08);
};

export const trackLights: Family<'trackLights'> = (pen) => {
  const [w, d] = pen.size(300, 180);
  pen.body.rect(0, d / 2 - 18, w, 36);
  spread(0, w, countOf(w, 380), (x, i) => pen.at(x, d / 2, 100, 140, i % 2 ? 25 : -25).raised.symmetric([22, 0, 0, 140], [20, 0]).rect(0, 120, 100, 20));
};

export const sconce: Family<'sconce'> = (pen) => {
  const [w, d] = pen.size(150, 120);
  pen.inked.rect(w * 0.25, 0, w * 0.5, 18);
  pen.body.rect(0, 18, w, d - 18, [0, 0, SMOOTH, SMOOTH]);
  lampShade(pen, w / 2, d / 2, Math.min(w, d) * 0.26);
};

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
  if (form === 'runner') return cells(170, w - 340, countOf(w, 500), (x, width) => diamond(x + width / 2, width / 2, d * 0.26));
  mat.lines.rect(200, 130, w - 400, d - 260);
  [0.2, 0.11].forEach((share) => diamond(w / 2, (w - 400) * share * 1.3, (d - 260) * share * 1.5));
};

export const plant: Family<'plant'> = (pen, { kind }) => {
  const r = pen.disc(0);
  if (kind === 'fir') {
    pen.body.star(r, r, r * 0.74, r, 14).star(r, r, r * 0.42, r * 0.64, 10);
    pen.inked.star(r, r, r * 0.09, r * 0.22, 5);
    return spread(0, 360, 7, (angle) => pen.inked.circle(...polar(r, r, r * 0.66, angle), r * 0.045));
  }
  if (kind === 'shrub') {
    pen.body.scallops(r, r, r * 0.8, r, 9).scallops(r, r, r * 0.42, r * 0.62, 7).scallops(r, r, r * 0.14, r * 0.28, 4);
    return;
  }
  if (kind === 'tree') {
    pen.body.scallops(r, r, r * 0.84, r, 15);
    pen.inked.circle(r, r, r * 0.06);
    return spread(0, 360, 5, (angle) =>
      pen.at(r, r, 0, 0, angle).lines.line(0, 0, r * 0.04, -r * 0.35, -r * 0.08, -r * 0.68).line(r * 0.04, -r * 0.35, r * 0.22, -r * 0.56),
    );
  }
  pen.beneath.rings(r, r, r * 0.48, r * 0.4);
  spread(0, 360, kind === 'palm' ? 8 : 7, (angle, i) => {
    const length = r * (0.99 - 0.12 * (i % 2));
    const breadth = r * (kind === 'palm' ? 0.62 : 0.6);
    const frond = pen.at(r, r, 0, 0, angle).part(-breadth / 2, -length, breadth, length - r * 0.06);
    frond.lines.line(breadth / 2, length * 0.15, breadth / 2, frond.d);
    if (kind === 'leafy') return leaf(frond.raised, frond.w, frond.d);
    frond.grid(100, 100);
    frond.raised.symmetric([50, 0, 40, 16, 22, 8, 36, 30, 6, 22, 34, 46, 4, 40, 38, 62, 18, 58, 48, 84, 48, 100]);
  });
};

export const planter: Family<'planter'> = (pen) => {
  const [w, d] = pen.size(300, 300);
  pen.body.inset(0).inset(35);
  cells(45, w - 90, countOf(w, 320, 10), (x, width) =>
    cells(45, d - 90, countOf(d, 380, 4), (y, depth) => flower(pen.part(x, y, width, depth).fitted(100, 100).lines, 50, 50, 44)),
  );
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
  const paw = pen.at(w / 2, d / 2, Math.min(w, d) * 0.42, Math.min(w, d) * 0.42).fitted(100, 100);
  paw.lines.poly([50, 32, 92, 92, 8, 92], SMOOTH).oval(0, 28, 20, 28).oval(24, 4, 22, 32).oval(54, 4, 22, 32).oval(80, 28, 20, 28);
};

export const foldingScreen: Family<'foldingScreen'> = (pen) => {
  const [w, d] = pen.size(500, 150);
  cells(20, w - 40, Math.max(2, countOf(w, 420)), (x, width, i) => {
    const [from, to] = i % 2 ? [d - 40, 0] : [0, d - 40];
    pen.body.poly([x, from, x + width, to, x + width, to + 40, x, from + 40]);
    pen.inked.circle(x, from + 20, 20).circle(x + width, to + 20, 20);
  });
};
