/** Cupboards, drawers and shelves, which gain a door or a bay as they widen, and other storage. */
import { polar } from '@/core/furniture/symbols/contour';
import { fill } from '@/core/furniture/symbols/motifs';
import type { Family, Pen } from '@/core/furniture/symbols/pen';
import { cells, countOf, posts, spread } from '@/core/furniture/symbols/repeat';
import type { FamilyOptions } from '@/types/symbols';

const PANEL = 20;
const FRONT = 65;

/** The strip along the front that shows how a cabinet opens. */
function drawFront(pen: Pen, front: FamilyOptions<'cabinet'>['front'], bays: number): void {
  const { d } = pen;
  cells(0, pen.w, bays, (x, width, i) => {
    if (front === 'sliding') return void pen.raised.rect(x, i % 2 ? d / 2 : 0, width, d / 2);
    pen.raised.rect(x, 0, width, d);
    if (front === 'drawers') pen.inked.pill(x + width * 0.3, d * 0.36, width * 0.4, d * 0.28);
    else pen.inked.circle(x + width * (i % 2 ? 0.14 : 0.86), d / 2, Math.min(d * 0.27, width * 0.1));
  });
}

export const cabinet: Family<'cabinet'> = (pen, { front, bay, holds }) => {
  const [w, d] = pen.size(200, 200);
  const bays = Math.max(front === 'sliding' ? 2 : 1, countOf(w, bay, 24));
  pen.body.inset(0);
  if (front === 'open') {
    return cells(PANEL / 2, w - PANEL, Math.min(bays, 8), (x, width) => {
      pen.lines.rect(x + PANEL / 2, PANEL, width - PANEL, d - PANEL);
      if (holds) fill(pen.part(x + PANEL / 2, PANEL, width - PANEL, d - PANEL), holds);
    });
  }
  if (front === 'lid') {
    pen.lines.line(0, 45, w, 45);
    spread(0, w, bays + 1, (x) => pen.inked.rect(x - 30, 30, 60, 30));
    if (holds) fill(pen.part(PANEL, 70, w - 2 * PANEL, d - 90), holds);
    return;
  }
  drawFront(pen.part(0, d - FRONT, w, FRONT), front, bays);
  const margin = holds === 'tall' ? 0 : PANEL;
  if (holds) fill(pen.part(margin, margin, w - 2 * margin, d - FRONT - 2 * margin), holds);
};

export const cornerCabinet: Family<'cornerCabinet'> = (pen, { kind }) => {
  const { w, d } = pen;
  const { back, side, edge } = pen.legs('l', 600, 600);
  const front = Math.min(FRONT, back / 4, side / 4);
  pen.body.poly(edge);
  drawFront(pen.part(side, back - front, w - side, front), 'doors', countOf(w - side, 500));
  drawFront(pen.part(side - front, back, front, d - back, 'left'), 'doors', countOf(d - back, 500));
  if (kind === 'base') {
    const reach = Math.min(back, side) / 2;
    pen.dashed.circle(side / 2, back / 2, reach * 0.9).circle(side / 2, back / 2, reach * 0.12);
  } else {
    fill(pen.part(0, 0, w, back - front), 'hangers');
    fill(pen.part(0, back, side - front, d - back, 'left'), 'hangers');
  }
};

/** Dashed and unfilled, as is usual for what hangs above a worktop. */
export const wallUnit: Family<'wallUnit'> = (pen, { corner }) => {
  const { w, d } = pen;
  if (!corner) {
    pen.dashed.inset(0).columns(0, 0, w, d, countOf(w, 450));
    return cells(0, w, countOf(w, 450), (x, width, i) => pen.dashed.line(x, i % 2 ? d : 0, x + width, i % 2 ? 0 : d));
  }
  const edge = [0, 0, w, 0, w, d / 2, w / 2, d, 0, d];
  pen.outline(edge);
  pen.dashed.poly(edge).line(w, d / 2, 0, 0, w / 2, d);
};

export const clothesRail: Family<'clothesRail'> = (pen) => {
  const [w, d] = pen.size(400, 300);
  pen.both((side) => side.body.pill(0, 0, 45, d));
  fill(pen.part(45, 0, w - 90, d), 'hangers');
};

export const coatStand: Family<'coatStand'> = (pen) => {
  const r = pen.disc(200);
  pen.body.circle(r, r, r * 0.6);
  pen.lines.spokes(r, r, 30, r - 50, 6, 0);
  pen.inked.circle(r, r, 30);
  spread(-30, 360, 6, (angle) => pen.raised.circle(...polar(r, r, r - 26, angle), 24));
};

export const coatHooks: Family<'coatHooks'> = (pen) => {
  const [w, d] = pen.size(150, 90);
  pen.body.rect(0, 0, w, 25);
  spread(0, w, countOf(w, 160), (x) => pen.body.rect(x - 7, 25, 14, d - 65).circle(x, d - 20, 20));
};

export const safe: Family<'safe'> = (pen) => {
  const [w, d] = pen.size(350, 350);
  pen.body.inset(0, 25).inset(45, 10);
  pen.lines.rings(w / 2, d / 2, 65, 20).spokes(w / 2, d / 2, 20, 100, 6);
  spread(45, d - 90, 2, (y) => pen.inked.rect(30, y - 25, 30, 50));
};

export const carton: Family<'carton'> = (pen) => {
  const [w, d] = pen.size(250, 200);
  pen.body.inset(0).rect(0, d / 2 - 30, w, 60);
  pen.dashed.line(0, d / 2, w, d / 2);
  pen.lines.rect(w - 130, d - 62, 100, 42);
};

export const racking: Family<'racking'> = (pen) => {
  const [w, d] = pen.size(300, 250);
  const bays = countOf(w, 900);
  pen.body.inset(0);
  pen.lines.rows(0, 0, w, d, countOf(d, 90, 12));
  posts(0, w - 45, bays, (x) => {
    pen.inked.rect(x, 0, 45, 45).rect(x, d - 45, 45, 45);
    pen.lines.rect(x, 0, 45, d);
  });
};
