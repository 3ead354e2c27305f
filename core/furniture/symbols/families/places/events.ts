/** Stages, floors and stands for parties and talks. */
import { fill, flower, openBook } from '@/core/furniture/symbols/motifs';
import type { Family } from '@/core/furniture/symbols/pen';
import { cells, countOf, posts, spread } from '@/core/furniture/symbols/repeat';

/** Parquet panels whose grain turns from one to the next. */
export const danceFloor: Family<'danceFloor'> = (pen) => {
  const [w, d] = pen.size(1000, 1000);
  const [across, down] = [countOf(w, 914, 12), countOf(d, 914, 12)];
  pen.body.inset(0).inset(80);
  pen.lines.columns(80, 80, w - 160, d - 160, across).rows(80, 80, w - 160, d - 160, down);
  cells(80, w - 160, across, (x, width, column) =>
    cells(80, d - 160, down, (y, depth, line) =>
      pen.lines[(column + line) % 2 ? 'rows' : 'columns'](x, y, width, depth, 4),
    ),
  );
};

export const stage: Family<'stage'> = (pen) => {
  const [w, d] = pen.size(1500, 1500);
  const deck = d - 500;
  pen.body
    .rect(0, 0, w, deck)
    .rect(60, 60, w - 120, deck - 120)
    .rect(w / 2 - 600, deck, 1200, 500);
  pen.dashed.columns(0, 60, w, deck - 120, countOf(w, 2000)).rows(60, 0, w - 120, deck, countOf(deck, 1000));
  pen.lines.rows(w / 2 - 600, deck, 1200, 500, 2).arrow([w / 2, d - 60, w / 2, deck + 50], 140);
};

export const djBooth: Family<'djBooth'> = (pen) => {
  const [w, d] = pen.size(1300, 550);
  pen.body.inset(0, 25);
  const desk = pen.at(w / 2, d / 2, 1200, 420);
  desk.both((side) => {
    side.lines.rect(0, 0, 440, 420, 15).rings(205, 215, 170, 110).line(400, 45, 385, 230, 320, 290);
    side.inked.circle(205, 215, 40);
  });
  desk.lines.rect(470, 0, 260, 420, 15).columns(470, 180, 260, 200, 4);
  spread(502, 196, 3, (x, i) => desk.inked.circle(x, 80, 18).rect(x - 22, 220 + i * 50, 44, 22));
};

export const bar: Family<'bar'> = (pen) => {
  const [w, d] = pen.size(1000, 550);
  pen.body.rect(200, 0, w - 400, d - 280);
  pen.raised.symmetric([200, d - 280, 200, 0, 0, 0, 0, d], [60, 0, 0, 200]);
  fill(pen.part(240, 20, (w - 480) * 0.55, d - 320), 'bottles');
  pen.lines.rect(w - 240 - (w - 480) * 0.35, 45, (w - 480) * 0.35, d - 370, 40);
  spread(200, w - 400, countOf(w, 600), (x) => pen.lines.circle(x, d - 140, 45));
};

export const lectern: Family<'lectern'> = (pen) => {
  const [w, d] = pen.size(480, 400);
  pen.body.symmetric([50, 0, 0, d], 25);
  pen.lines.line(10, d - 45, w - 10, d - 45).curve([w - 90, 40, w - 150, 30, w / 2 + 30, 70]);
  pen.inked.circle(w / 2 + 15, 72, 22);
  openBook(pen.at(w / 2, d / 2 + 40, 320, 210));
};

/** A screen, a projector and the beam that has to stay clear. */
export const projection: Family<'projection'> = (pen) => {
  const [w, d] = pen.size(800, 900);
  pen.body
    .rect(0, 0, w, 90, 30)
    .rect(w / 2 - 180, d - 280, 360, 280, 35)
    .rect(w / 2 - 55, d - 330, 110, 50);
  pen.both((side) => side.dashed.line(60, 90, w / 2 - 55, d - 330));
  pen.lines.rows(w / 2 - 120, d - 250, 240, 220, 4);
};

export const flowerArch: Family<'flowerArch'> = (pen) => {
  const [w, d] = pen.size(900, 400);
  pen.both((side) => side.body.rect(0, 0, 120, d, 20));
  pen.body.rect(120, d / 2 - 60, w - 240, 120);
  spread(60, w - 120, countOf(w, 300, 20), (x, i) => flower(pen.raised, x, d / 2 + (i % 2 ? 45 : -45), 135));
};

export const ropeBarrier: Family<'ropeBarrier'> = (pen) => {
  const [w, d] = pen.size(800, 200);
  const r = Math.min(d / 2, 170);
  const spans = countOf(w, 1500);
  posts(r, w - 2 * r, spans, (x) => {
    pen.body.circle(x, d / 2, r);
    pen.inked.circle(x, d / 2, 35);
  });
  cells(r, w - 2 * r, spans, (x, span) => pen.lines.curve([x, d / 2, x + span / 2, d, x + span, d / 2]));
};
