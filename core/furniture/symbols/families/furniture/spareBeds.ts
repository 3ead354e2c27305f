/** Beds that pull out or fold away, and a headboard alone. */
import { drawBedding } from '@/core/furniture/symbols/bedding';
import { placeSetting } from '@/core/furniture/symbols/motifs';
import type { Family } from '@/core/furniture/symbols/pen';
import { cells, countOf, posts, spread } from '@/core/furniture/symbols/repeat';

export const trundleBed: Family<'trundleBed'> = (pen) => {
  const [w, d] = pen.size(1400, 1500);
  pen.beneath.rect(0, 0, w / 2, d, 25).rect(w / 2, 90, w / 2, d - 180, 25);
  drawBedding(pen.part(40, 55, w / 2 - 80, d - 110));
  drawBedding(pen.part(w / 2 + 40, 130, w / 2 - 110, d - 260));
  spread(90, d - 180, 2, (y) => pen.inked.pill(w - 45, y - 110, 24, 220));
};

export const campBed: Family<'campBed'> = (pen) => {
  const [w, d] = pen.size(500, 1200);
  posts(60, d - 160, 2, (y) => pen.beneath.pill(0, y, w, 40));
  pen.body.rect(35, 0, w - 70, d, 70).rect(70, 35, w - 140, d - 70, 40);
  pen.raised.rect(w * 0.2, 90, w * 0.6, 300, 90);
  pen.dashed.line(70, d / 2, w - 70, d / 2);
};

export const headboard: Family<'headboard'> = (pen) => {
  const [w, d] = pen.size(400, 90);
  pen.body.rect(0, 0, w, 30);
  cells(0, w, countOf(w, 200), (x, width) => pen.body.rect(x, 30, width, d - 30, [0, 0, 55, 55]));
};

export const overbedTable: Family<'overbedTable'> = (pen) => {
  const [w, d] = pen.size(600, 350);
  pen.both((side) => side.beneath.pill(40, 0, 50, d));
  pen.body.rect(0, 30, w, d - 60, 50);
  pen.inked.rect(40, d / 2 - 35, 50, 70, 10);
  placeSetting(pen.part(130, 70, w - 200, d - 140));
};
