/** Kitchen and laundry machines. Being boxes from above, they carry the mark of what they do. */
import { SMOOTH } from '@/core/furniture/symbols/contour';
import { flame, placeSetting, shirt, snowflake } from '@/core/furniture/symbols/motifs';
import type { Family, Pen } from '@/core/furniture/symbols/pen';
import { cells, countOf, spread } from '@/core/furniture/symbols/repeat';
import type { FamilyOptions } from '@/types/symbols';

const DOOR = 60;

function wave(pen: Pen, y: number): void {
  pen.lines.curve([24, y, 33, y - 8, 45, y + 8, 56, y - 8, 68, y + 8, 76, y]);
}

/** Each is drawn on a 100 × 100 grid. */
const MARKS: Record<FamilyOptions<'appliance'>['mark'], (pen: Pen) => void> = {
  dishes: placeSetting,
  oven(pen) {
    pen.lines.rect(4, 28, 92, 66, 5).rect(18, 50, 64, 32, 4).line(16, 39, 84, 39);
    spread(10, 80, 4, (x) => pen.lines.circle(x, 13, 6));
  },
  ovens: (pen) =>
    [0, 52].forEach((y) =>
      pen.lines
        .rect(14, y, 72, 48, 4)
        .rect(26, y + 18, 48, 22, 3)
        .line(24, y + 9, 76, y + 9),
    ),
  combined(pen) {
    pen.lines.rings(50, 50, 48, 37).spokes(50, 38, 6, 15, 8);
    wave(pen, 66);
  },
  wine: (pen) =>
    spread(0, 100, 3, (x) => pen.at(x, 50, 24, 92).lines.symmetric([8, 0, 8, 24, 0, 36, 0, 92], [0, 5, 8, 3])),
  wash(pen) {
    pen.lines.rings(50, 50, 48, 37);
    [44, 58].forEach((y) => wave(pen, y));
  },
  dry(pen) {
    pen.lines.rings(50, 50, 48, 37);
    [37, 50, 63].forEach((y) => wave(pen.at(50, 50, 100, 100, 90), y));
  },
  stack(pen) {
    MARKS.wash(pen.part(0, 0, 59, 59).fitted(100, 100));
    MARKS.dry(pen.part(41, 41, 59, 59).fitted(100, 100));
  },
  lid: ({ lines }) => lines.inset(0, 12).rings(50, 47, 36, 9).spokes(50, 47, 9, 27, 3).line(36, 92, 64, 92),
  flame,
};

export const appliance: Family<'appliance'> = (pen, { mark }) => {
  const [w, d] = pen.size(300, 300);
  const laundry = ['wash', 'dry', 'combined', 'stack', 'lid'].includes(mark);
  pen.body.inset(0, laundry ? 30 : 0);
  if (laundry) {
    pen.lines
      .line(0, DOOR + 20, w, DOOR + 20)
      .circle(w - 70, 42, 22)
      .rect(40, 25, w * 0.3, 34);
  } else {
    pen.lines.line(0, d - DOOR, w, d - DOOR);
    pen.inked.pill(w * 0.15, d - DOOR * 0.65, w * 0.7, DOOR * 0.3);
  }
  const room = d - DOOR - (laundry ? 20 : 0);
  MARKS[mark](pen.at(w / 2, laundry ? d - room / 2 : room / 2, w * 0.8, room * 0.8).fitted(100, 100));
};

export const fridge: Family<'fridge'> = (pen, { doors }) => {
  const [w, d] = pen.size(400, 400);
  if (doors === 'lid') {
    pen.body.inset(0, 35).inset(40, 20);
    pen.inked.pill(w / 2 - 110, d - 32, 220, 24);
    pen.both((side) => side.inked.rect(w * 0.2, 0, 70, 40));
  } else {
    const split = doors === 'two' ? w * 0.44 : w;
    pen.body.rect(0, 0, w, d - 100).rect(0, d - 100, split, 65, [0, 0, 25, 25]);
    pen.inked.rect(split - 70, d - 35, 30, 35);
    if (doors === 'two') {
      pen.body.rect(split, d - 100, w - split, 65, [0, 0, 25, 25]);
      pen.inked.rect(split + 40, d - 35, 30, 35);
    }
  }
  if (doors === 'low') pen.dashed.rect(30, 30, w - 60, d - 160);
  if (doors === 'drawers') pen.lines.rows(0, d - 100, w, 65, 3).rect(30, 30, w - 60, d - 160, 20);
  snowflake(pen.at(w / 2, doors === 'lid' ? d / 2 : d / 2 - 50, Math.min(w * 0.55, 340), Math.min(d * 0.5, 340)));
};

export const hood: Family<'hood'> = (pen) => {
  const [w, d] = pen.size(400, 350);
  pen.dashed
    .inset(0)
    .rect(w / 2 - 130, 0, 260, 240)
    .circle(w / 2, 120, 75);
  pen.both((side) => side.dashed.line(0, d, w / 2 - 130, 240));
};

export const microwave: Family<'microwave'> = (pen) => {
  const [w, d] = pen.size(400, 300);
  pen.body.inset(0, 18);
  pen.lines
    .rect(30, 30, w - 170, d - 60, 25)
    .line(w - 110, 0, w - 110, d)
    .circle(w - 55, d - 65, 28);
  pen.inked.rect(w - 92, 35, 74, 36);
  pen.lines.rows(w - 90, 80, 70, d - 180, 4);
  [36, 50, 64].forEach((y) => wave(pen.part(30, 30, w - 170, d - 60).fitted(100, 100), y));
};

export const coffeeMachine: Family<'coffeeMachine'> = (pen) => {
  const [w, d] = pen.size(220, 350);
  pen.body.rect(0, 0, w, d - 150, 25).rect(12, d - 150, w - 24, 150, [0, 0, 30, 30]);
  pen.lines.rings(w / 2, (d - 150) / 2, 70, 22);
  spread(0, w, countOf(w, 280, 6), (x) => {
    pen.lines.circle(x, d - 75, 48).rect(x + 48, d - 85, 28, 20, 8);
    pen.inked.circle(x, d - 75, 34);
  });
};

export const toaster: Family<'toaster'> = (pen) => {
  const [w, d] = pen.size(200, 130);
  pen.body.rect(0, 0, w - 25, d, 45).rect(w - 25, d / 2 - 22, 25, 44, [0, 10, 10, 0]);
  cells(20, d - 40, countOf(d, 80, 8), (y, depth) => pen.inked.pill(40, y + depth * 0.3, w - 105, depth * 0.4));
};

export const kettle: Family<'kettle'> = (pen) => {
  const [w, d] = pen.size(200, 130);
  const [x, y] = [w / 2 - 7, d / 2];
  pen.beneath.poly([0, y, 45, y - 30, 45, y + 30], [8, 0, 0]);
  pen.body.pill(28, 0, w - 70, d).rings(x, y, 48, 12);
  pen.raised.pill(x + 25, y - 14, w - x - 25, 28);
};

export const cylinder: Family<'cylinder'> = (pen) => {
  const r = pen.disc(0);
  pen.body.rings(r, r, r, r * 0.86);
  pen.lines.poly([r, r * 0.4, r * 1.55, r * 1.25, r, r * 1.6, r * 0.45, r * 1.25], [0, SMOOTH, SMOOTH, SMOOTH]);
  flame(pen.at(r, r * 1.1, r * 0.5, r * 0.5));
};

export const ironingBoard: Family<'ironingBoard'> = (pen) => {
  const [w, d] = pen.size(900, 280);
  pen.body.poly([0, d / 2, w * 0.12, 0, w - 220, 0, w - 220, d, w * 0.12, d], [d, w * 0.3, 30, 30, w * 0.3]);
  pen.lines.rect(w - 220, 30, 220, d - 60, 25).columns(w - 220, 30, 220, d - 60, 4);
  pen.lines.poly(
    [w - 560, d / 2, w - 470, d / 2 - 65, w - 310, d / 2 - 65, w - 310, d / 2 + 65, w - 470, d / 2 + 65],
    [0, 90, 10, 10, 90],
  );
  pen.inked.pill(w - 470, d / 2 - 14, 135, 28);
};

export const airer: Family<'airer'> = (pen) => {
  const [w, d] = pen.size(600, 300);
  pen.body.rect(w * 0.22, 0, w * 0.56, d, 30);
  pen.lines.rows(w * 0.22, 0, w * 0.56, d, countOf(d, 75, 16));
  pen.both((side) => {
    side.body.rect(0, 25, w * 0.22, d - 50, [50, 0, 0, 50]);
    side.lines.columns(0, 25, w * 0.22, d - 50, countOf(w * 0.22, 80, 12));
  });
};

export const basket: Family<'basket'> = (pen) => {
  const [w, d] = pen.size(350, 280);
  pen.body.inset(0, 110).inset(45, 70);
  pen.both((side) => side.inked.pill(12, d / 2 - 55, 20, 110));
  pen.lines.columns(110, 0, w - 220, 45, countOf(w, 70)).columns(110, d - 45, w - 220, 45, countOf(w, 70));
  shirt(pen.at(w / 2, d / 2, w - 150, d - 130));
};
