/** Beds. The frame keeps its thickness and the mattress takes the rest. */
import { drawBedding } from '@/core/furniture/symbols/bedding';
import type { Family, Pen } from '@/core/furniture/symbols/pen';
import { cells, countOf, spread } from '@/core/furniture/symbols/repeat';
import type { FamilyOptions } from '@/types/symbols';

interface BedFrame {
  /** What the frame takes at the head, on each side and at the foot. */
  margins: [head: number, side: number, foot: number];
  draw(pen: Pen, w: number, d: number): void;
}

function ladder(pen: Pen): void {
  pen.body.rect(0, 0, pen.w, 35).rect(0, pen.d - 35, pen.w, 35);
  pen.lines.columns(0, 35, pen.w, pen.d - 70, 4);
}

function cornerPosts(pen: Pen, w: number, d: number, radius: number): void {
  for (const x of [radius, w - radius]) pen.inked.circle(x, radius, radius).circle(x, d - radius, radius);
}

const FRAMES: Record<FamilyOptions<'bed'>['frame'], BedFrame> = {
  headboard: {
    margins: [80, 40, 40],
    draw: (pen, w, d) => pen.beneath.rect(0, 0, w, 80).rect(0, 80, w, d - 80, [0, 0, 60, 60]),
  },
  boards: {
    margins: [55, 35, 55],
    draw: (pen, w, d) =>
      pen.beneath
        .rect(0, 0, w, 55, 25)
        .rect(0, d - 55, w, 55, 25)
        .rect(15, 55, w - 30, d - 110),
  },
  padded: {
    margins: [160, 80, 80],
    draw(pen, w, d) {
      pen.beneath.rect(25, 160, w - 50, d - 160, [0, 0, 120, 120]);
      cells(0, w, countOf(w, 230), (x, width) => pen.beneath.rect(x, 0, width, 160, 60));
    },
  },
  drawers: {
    margins: [110, 50, 40],
    draw(pen, w, d) {
      pen.beneath.rect(0, 0, w, 110).rect(20, 110, w - 40, d - 110);
      pen.both((side) =>
        cells(d * 0.36, d * 0.6, 2, (y, length) => {
          side.dashed.rect(50, y + 20, w * 0.3, length - 40);
          side.inked.pill(0, y + length / 2 - 110, 22, 220);
        }),
      );
    },
  },
  rails: {
    margins: [60, 40, 60],
    draw(pen, w, d) {
      pen.beneath.inset(20);
      cornerPosts(pen, w, d, 35);
      spread(70, w - 140, countOf(w, 150, 14), (x) => pen.inked.circle(x, 35, 14).circle(x, d - 35, 14));
    },
  },
  posts: {
    margins: [90, 90, 90],
    draw(pen, w, d) {
      pen.beneath.inset(30);
      pen.dashed.cross(55, 55, w - 110, d - 110);
      cornerPosts(pen, w, d, 55);
    },
  },
  sleigh: {
    margins: [210, 50, 170],
    draw(pen, w, d) {
      pen.beneath
        .rect(0, 0, w, 110, 50)
        .rect(25, 110, w - 50, d - 200)
        .rect(0, d - 90, w, 90, 45);
      pen.lines.line(25, 165, w - 25, 165).line(25, d - 135, w - 25, d - 135);
    },
  },
  platform: {
    margins: [180, 180, 180],
    draw(pen) {
      const { d } = pen;
      pen.beneath.inset(0);
      pen.both((side) => side.lines.line(0, 0, 190, 190).line(0, d, 190, d - 190));
    },
  },
  wall: {
    margins: [130, 70, 20],
    draw(pen, w, d) {
      pen.beneath.rect(50, 50, w - 100, d - 50);
      pen.inked.symmetric([0, 0, 0, 450, 45, 450, 45, 45]);
      pen.dashed.line(45, 485, w - 45, 485);
    },
  },
  bunk: {
    margins: [50, 50, 50],
    draw(pen, w, d) {
      pen.beneath.inset(0);
      cornerPosts(pen, w, d, 40);
      pen.inked.rect(w - 45, 0, 45, d - 700).rect(0, 0, 45, d);
      pen.inked.rect(w - 380, d - 640, 380, 35).rect(w - 380, d - 220, 380, 35);
      spread(w - 380, 380, 3, (x) => pen.inked.rect(x - 14, d - 620, 28, 420));
    },
  },
  guards: {
    margins: [50, 60, 50],
    draw(pen, w, d) {
      pen.beneath.rect(25, 0, w - 50, d, 40);
      pen.both((side) => side.inked.pill(0, 60, 45, d * 0.5));
    },
  },
  care: {
    margins: [90, 80, 90],
    draw(pen, w, d) {
      pen.beneath.rect(60, 0, w - 120, 70, 35).rect(60, d - 70, w - 120, 70, 35);
      pen.both((side) => spread(120, d - 240, 2, (y) => side.beneath.pill(0, y - d * 0.18, 60, d * 0.36)));
      pen.inked.rect(w / 2 - 130, d * 0.72 - 40, 260, 80).rect(w / 2 - 40, d * 0.72 - 130, 80, 260);
    },
  },
};

export const bed: Family<'bed'> = (pen, { frame }) => {
  const [w, d] = pen.size(700, 1300);
  const { margins, draw } = FRAMES[frame];
  const [head, side, foot] = margins;
  draw(pen, w, d);
  drawBedding(pen.part(side, head, w - 2 * side, d - head - foot));
};

export const mattress: Family<'mattress'> = (pen) => {
  const [w, d] = pen.size(400, 400);
  pen.body.inset(0, 90).inset(40, 60);
  spread(40, w - 80, countOf(w, 330, 10), (x) =>
    spread(40, d - 80, countOf(d, 330, 10), (y) => pen.lines.cross(x - 30, y - 30, 60, 60)),
  );
};

export const daybed: Family<'daybed'> = (pen) => {
  const [w, d] = pen.size(1200, 600);
  const seats = pen.seats(countOf(w * pen.shrink, 680));
  pen.body.rect(60, 60, w - 120, d - 60, [0, 0, 50, 50]);
  pen.raised.symmetric([0, 0, 0, d, 60, d, 60, 60], [30, 25, 25, 0]);
  cells(270, w - 540, Math.max(1, seats), (x, width) => pen.raised.rect(x, 70, width, 200, 80));
  pen.both((side) => side.raised.pill(75, 90, 180, d - 150));
};

/** A high bed with its ladder at the foot and a desk showing dashed below. */
export const loftBed: Family<'loftBed'> = (pen) => {
  const [w, d] = pen.size(700, 1800);
  pen.beneath.rect(0, 0, w, d - 350);
  cornerPosts(pen, w, d - 350, 40);
  drawBedding(pen.part(50, 50, w - 100, d - 450));
  pen.dashed.rect(110, d * 0.48, w * 0.5, d * 0.52 - 460);
  ladder(pen.part(w - 500, d - 350, 430, 350, 'left'));
};
