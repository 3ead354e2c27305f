/** Furniture for studios, shops and salons. */
import { fill } from '@/core/furniture/symbols/motifs';
import type { Family } from '@/core/furniture/symbols/pen';
import { countOf, posts, spread } from '@/core/furniture/symbols/repeat';

export const draftingTable: Family<'draftingTable'> = (pen) => {
  const [w, d] = pen.size(700, 500);
  pen.body.inset(0, 12);
  pen.lines.rect(w * 0.16, 70, w * 0.68, d - 170).line(0, d - 35, w, d - 35);
  pen.raised.rect(0, d * 0.62, w, 50).poly([w * 0.4, d * 0.62, w * 0.4, d * 0.22, w * 0.7, d * 0.62]);
  pen.lines.poly([w * 0.44, d * 0.56, w * 0.44, d * 0.38, w * 0.57, d * 0.56]);
};

export const officeScreen: Family<'officeScreen'> = (pen) => {
  const [w, d] = pen.size(500, 200);
  pen.both((side) => side.beneath.pill(110, 0, 45, d));
  pen.body.pill(0, d / 2 - 28, w, 56);
  spread(30, w - 60, countOf(w, 70), (x) => pen.lines.line(x - 18, d / 2 + 28, x + 18, d / 2 - 28));
};

export const checkout: Family<'checkout'> = (pen) => {
  const [w, d] = pen.size(900, 500);
  pen.body.inset(0, 20);
  pen.lines.line(0, d - 70, w, d - 70);
  pen.raised.rect(w - 480, 50, 400, 340, 20).rect(w - 640, d - 260, 90, 150, 15);
  pen.lines
    .rect(w - 430, 80, 300, 160)
    .columns(w - 430, 80, 300, 160, 5)
    .rows(w - 430, 80, 300, 160, 3);
  pen.inked.rect(w - 420, 300, 280, 35).rect(w - 625, d - 170, 60, 40);
};

export const shopShelving: Family<'shopShelving'> = (pen) => {
  const [w, d] = pen.size(500, 500);
  pen.body.inset(0);
  pen.inked.rect(0, d / 2 - 20, w, 40);
  pen.both((end) => end.inked.rect(0, 0, 20, d));
  fill(pen.part(20, 20, w - 40, d / 2 - 60), 'boxes');
  fill(pen.part(20, d / 2 + 40, w - 40, d / 2 - 60), 'clothes');
};

export const massageTable: Family<'massageTable'> = (pen) => {
  const [w, d] = pen.size(500, 1300);
  pen.body.rect(0, 270, w, d - 270, 90).rect(w / 2 - 150, 0, 300, 250, 120);
  pen.lines
    .oval(w / 2 - 60, 55, 120, 150)
    .line(0, d * 0.57, w, d * 0.57)
    .columns(w / 2 - 150, 245, 300, 25, 3);
  pen.raised.pill(50, d - 330, w - 100, 150);
};

export const salonChair: Family<'salonChair'> = (pen) => {
  pen.seats(1);
  pen.grid(660, 950);
  pen.beneath.circle(330, 400, 325).rect(240, 600, 180, 220);
  pen.body.rect(110, 240, 440, 440, [0, 0, 70, 70]).rect(110, 100, 440, 140, 50).rect(150, 800, 360, 150, 30);
  pen.raised.pill(220, 0, 220, 90);
  pen.both((side) => side.raised.rect(30, 220, 85, 420, 35));
  pen.lines.rows(180, 800, 300, 150, 4);
};

export const photoBooth: Family<'photoBooth'> = (pen) => {
  const [w, d] = pen.size(1000, 1200);
  const pleats: number[] = [];
  posts(0, w, 2 * countOf(w, 200, 20), (x) => pleats.push(x, pleats.length % 4 ? 110 : 0));
  pen.lines.curve(pleats, 40);
  pen.body.rect(w / 2 - 260, d - 300, 520, 300, 50);
  pen.inked.symmetric([w / 2 - 90, d - 400, w / 2 - 55, d - 300]);
  pen.lines.rings(w / 2, d - 150, 95, 55);
  pen.both((side) => side.dashed.line(w / 2 - 90, d - 400, 40, 160));
};
