/** Small things that many families share: what stands on a shelf, a tap, a flame. */
import type { Contents } from '@/types/symbols';

import { SMOOTH } from './contour';
import type { Ink } from './ink';
import type { Pen } from './pen';
import { cells, countOf, jitter, spread } from './repeat';

export function flower(ink: Ink, x: number, y: number, radius: number): void {
  ink.scallops(x, y, radius * 0.45, radius * 1.08, 6).circle(x, y, radius * 0.25);
}

export function cake(pen: Pen, x: number, y: number, radius: number): void {
  pen.lines.star(x, y, radius * 0.88, radius * 1.08, 12, SMOOTH).rings(x, y, radius * 0.65, radius * 0.35);
}

/** Two strokes of reflected light, the mark of glass. */
export function glint(pen: Pen, x: number, y: number, reach: number): void {
  pen.lines.line(x - reach, y + reach * 0.5, x + reach * 0.5, y - reach);
  pen.lines.line(x - reach * 0.3, y + reach * 0.8, x + reach * 0.8, y - reach * 0.3);
}

export function openBook(pen: Pen): void {
  pen.lines.inset(0).columns(0, 0, pen.w, pen.d, 2);
  pen.both((page) => page.lines.rows(pen.w * 0.1, 0, pen.w * 0.3, pen.d, 4));
}

export function lampShade(pen: Pen, x: number, y: number, radius: number): void {
  pen.lines.rings(x, y, radius, radius * 0.45).spokes(x, y, 0, radius * 0.45, 4, 45);
}

/** A mixer whose spout points to the front. It takes 170 across and `reach` forward of its base. */
export function tap(pen: Pen, x: number, y: number, reach: number): void {
  pen.inked.pill(x - 13, y - 18, 26, reach + 18);
  pen.lines.circle(x - 62, y, 20).circle(x + 62, y, 20);
}

export function flame(frame: Pen): void {
  const { lines } = frame.fitted(70, 100);
  lines.poly(
    [38, 0, 42, 25, 74, 55, 62, 100, 8, 100, -4, 65, 14, 38, 22, 52, 22, 22],
    [0, 99, 99, 99, 99, 99, 0, 0, 99],
  );
  lines.poly([36, 55, 54, 82, 35, 98, 18, 82], [0, 99, 99, 99]);
}

export function snowflake(frame: Pen): void {
  const pen = frame.fitted(100, 100);
  pen.lines.spokes(50, 50, 0, 50, 6);
  spread(-30, 360, 6, (angle) => pen.at(50, 50, 100, 100, angle).lines.line(38, 9, 50, 22, 62, 9));
}

export function paw(frame: Pen): void {
  const { lines } = frame.fitted(100, 100);
  lines.poly([50, 32, 92, 92, 8, 92], SMOOTH).oval(0, 28, 20, 28).oval(24, 4, 22, 32);
  lines.oval(54, 4, 22, 32).oval(80, 28, 20, 28);
}

/** A pointed leaf with its tip at the back of the frame. */
export function leaf(ink: Ink, w: number, d: number): void {
  ink.poly([w / 2, 0, w, d * 0.4, w / 2, d, 0, d * 0.4], [0, SMOOTH, 0, SMOOTH]);
}

/** A T-shirt laid flat. */
export function shirt(frame: Pen): void {
  frame.fitted(100, 84).lines.symmetric([44, 10, 36, 0, 20, 2, 0, 24, 14, 36, 24, 28, 24, 84], [8, 0, 6, 0, 0, 0, 0]);
}

/** Repeats a drawing along the frame, each time undistorted on a grid of its own. */
function row(pen: Pen, pitch: number, w: number, d: number, draw: (one: Pen, i: number) => void): void {
  cells(0, pen.w, countOf(pen.w, pitch, 16), (x, width, i) => draw(pen.part(x, 0, width, pen.d).fitted(w, d), i));
}

/** A single thing at its true size in the middle of the frame, or smaller where it would not fit. */
function centred(pen: Pen, w: number, d: number): Pen {
  pen.size(w, d);
  return pen.at(pen.w / 2, pen.d / 2, w, d);
}

/** A plate between a fork and a knife, for a diner in front of the frame. */
export function placeSetting(frame: Pen): void {
  const { lines } = frame.fitted(100, 64);
  lines.rings(50, 32, 29, 18).curve([4, 2, 4, 24, 16, 24, 16, 2], 6).line(10, 2, 10, 62);
  lines.poly([88, 62, 88, 2, 97, 16, 96, 36, 88, 36], [0, 0, 9, 0, 0]);
}

const CONTENTS: Record<Contents, (pen: Pen) => void> = {
  hangers(pen) {
    const [w, d] = pen.size(200, 200);
    const reach = Math.min(210, d * 0.42);
    pen.lines.line(0, d / 2, w, d / 2);
    spread(30, w - 60, countOf(w, 120), (x, i) => pen.at(x, d / 2, 24, 2 * reach, jitter(i) * 16 - 8).lines.inset(0));
  },
  books(pen) {
    const { w, d } = pen;
    cells(0, w, countOf(w, 55, 60), (x, width, i) => {
      if (i % 9 !== 6) pen.lines.rect(x, 0, width, d * (0.6 + 0.35 * jitter(i)));
    });
  },
  boxes: (pen) => row(pen, 360, 100, 100, ({ lines }) => lines.inset(8, 8).pill(34, 68, 32, 11)),
  shoes: (pen) =>
    row(pen, 260, 250, 290, (pair) =>
      pair.both(({ lines }) =>
        lines.poly([45, 10, 110, 10, 120, 200, 105, 295, 15, 240], SMOOTH).oval(53, 35, 50, 110),
      ),
    ),
  lamp: (pen) => lampShade(centred(pen, 260, 260), 130, 130, 120),
  screen(pen) {
    const [w, d] = pen.size(400, 220);
    const span = Math.min(w * 0.85, 1900);
    pen.inked.rect((w - span) / 2, d / 2 - 20, span, 35);
    pen.lines.curve([w / 2 - 170, d / 2, w / 2 - 150, d / 2 + 100, w / 2 + 150, d / 2 + 100, w / 2 + 170, d / 2], 40);
    pen.lines.line(
      w / 2 - span * 0.3,
      d / 2,
      w / 2 - span * 0.22,
      d / 2 - 70,
      w / 2 + span * 0.22,
      d / 2 - 70,
      w / 2 + span * 0.3,
      d / 2,
    );
  },
  vase: (pen) => flower(centred(pen, 260, 260).lines, 130, 130, 115),
  plates: (pen) => row(pen, 330, 100, 100, ({ lines }) => lines.rings(50, 50, 40, 25)),
  bottles: (pen) =>
    cells(0, pen.d, countOf(pen.d, 150, 2), (y, depth) =>
      row(pen.part(0, y, pen.w, depth), 130, 100, 100, ({ lines }) => lines.rings(50, 50, 38, 13)),
    ),
  folders: (pen) =>
    row(pen, 450, 400, 520, ({ lines, inked }) =>
      spread(20, 480, 6, (y, i) => {
        lines.line(25, y, 375, y);
        inked.rect(50 + (i % 3) * 105, y - 24, 90, 24);
      }),
    ),
  clothes: (pen) => row(pen, 520, 140, 110, (one) => shirt(one.part(20, 13, 100, 84))),
  linen: (pen) =>
    row(pen, 480, 440, 320, ({ lines }) =>
      [25, 115, 205].forEach((y) => lines.rect(30, y, 380, 90, [45, 12, 12, 45]).line(90, y + 45, 410, y + 45)),
    ),
  padlocks: (pen) =>
    row(pen, 300, 100, 100, ({ lines }) =>
      lines.rect(26, 46, 48, 38, 6).curve([35, 46, 35, 18, 65, 18, 65, 46], 15).line(50, 58, 50, 72),
    ),
  ornaments: (pen) =>
    cells(0, pen.w, countOf(pen.w, 300, 6), (x, width, i) =>
      fill(pen.part(x, 0, width, pen.d).fitted(300, 200), i % 2 ? 'vase' : 'books'),
    ),
  mirror(pen) {
    const top = centred(pen, 760, 320);
    top.inked.poly([0, 110, 190, 0, 570, 0, 760, 110, 748, 130, 564, 24, 196, 24, 12, 130]);
    top.lines.rings(560, 190, 45, 18).circle(650, 235, 28).oval(160, 170, 130, 85).pill(290, 200, 120, 26);
  },
  toys: (pen) =>
    row(pen, 300, 100, 100, ({ lines }, i) =>
      i % 2 ? lines.circle(50, 50, 36).oval(34, 14, 32, 72) : lines.star(50, 53, 19, 44, 5),
    ),
  tools: (pen) =>
    row(pen, 1100, 520, 460, (bench) => {
      bench.at(160, 230, 150, 320, 15).lines.rect(0, 0, 150, 55, 10).rect(57, 55, 36, 265, [0, 0, 15, 15]);
      bench
        .at(370, 230, 100, 300, -10)
        .lines.symmetric([32, 45, 32, 0, 0, 20, 0, 75, 32, 105, 32, 300], [0, 0, 20, 20, 0, 15]);
    }),
  board(pen) {
    const board = centred(pen, 520, 340);
    board.lines.rect(30, 30, 460, 280, 45).circle(75, 170, 16);
    const knife = board.at(285, 170, 340, 70, -18);
    knife.lines.poly([0, 0, 220, 0, 220, 65, 30, 65], [0, 0, 0, SMOOTH]);
    knife.inked.rect(220, 0, 120, 32, [0, 14, 14, 0]);
  },
  dishes: (pen) => row(pen, 600, 600, 460, ({ lines }) => lines.inset(50, 40).inset(90, 25).pill(240, 212, 120, 36)),
  tall: (pen) => pen.lines.cross(0, 0, pen.w, pen.d),
};

/** Fills the frame with contents, more of them the wider it is. */
export function fill(pen: Pen, contents: Contents): void {
  CONTENTS[contents](pen);
}
