/** Lounge seats that are neither a sofa nor an upright chair. */
import { drawChair } from '@/core/furniture/symbols/chairParts';
import { polar } from '@/core/furniture/symbols/contour';
import type { Family } from '@/core/furniture/symbols/pen';
import { cells, countOf, roomFor, spread } from '@/core/furniture/symbols/repeat';

export const cuddleChair: Family<'cuddleChair'> = (pen) => {
  pen.seats(1);
  pen.disc(0);
  pen.grid(100, 100);
  pen.body.circle(50, 50, 49);
  pen.raised.band(50, 50, 37, 50, 160, 380);
  spread(-165, 150, 3, (angle) => pen.at(...polar(50, 50, 27, angle), 24, 12, angle + 90).raised.inset(0, 4));
};

export const reclinerSofa: Family<'reclinerSofa'> = (pen) => {
  const [w, d] = pen.size(1000, 1200);
  const seats = Math.max(1, pen.seats(countOf((w - 400) * pen.shrink, 580)));
  pen.both((side) => side.raised.rect(0, d * 0.2, 200, d * 0.5, 80));
  cells(200, w - 400, seats, (x, width, i) => {
    pen.body.rect(x, 0, width, d * 0.34, [90, 90, 0, 0]).rect(x, d * 0.34, width, d * 0.38, [0, 0, 50, 50]);
    pen.raised.pill(x + width * 0.14, 50, width * 0.72, 170);
    if (i > 0 && i < seats - 1) return;
    pen.body.rect(x + width * 0.06, d * 0.8, width * 0.88, d * 0.2, 60);
    pen.lines.columns(x, d * 0.72, width, d * 0.08, 3);
  });
};

export const futon: Family<'futon'> = (pen) => {
  const [w, d] = pen.size(800, 600);
  pen.seats(countOf(w * pen.shrink, 680));
  pen.both((side) => side.body.rect(0, 30, 70, d - 60, 15));
  pen.raised.rect(80, 0, w - 160, 290, 70).rect(80, 290, w - 160, d - 290, 70);
  spread(80, w - 160, countOf(w, 380, 14), (x) =>
    [145, 290 + (d - 290) * 0.3, 290 + (d - 290) * 0.7].forEach((y) => pen.lines.cross(x - 22, y - 22, 44, 44)),
  );
};

export const loungeChair: Family<'loungeChair'> = (pen) => {
  const [w, d] = pen.size(650, 1200);
  const front = d - 560;
  pen.seats(1);
  pen.body.rect(100, 220, w - 200, front - 220, [0, 0, 130, 130]).rect(90, 0, w - 180, 220, [150, 150, 40, 40]);
  pen.raised.pill(170, 40, w - 340, 120).rect(100, d - 440, w - 200, 440, 120);
  pen.both((side) => {
    side.raised.pill(0, 230, 130, front * 0.55);
    side.inked.circle(w * 0.4, (front + 220) / 2, 14).circle(w * 0.4, d - 220, 14);
  });
};

export const hangingChair: Family<'hangingChair'> = (pen) => {
  pen.seats(1);
  pen.disc(0);
  pen.grid(100, 100);
  pen.beneath.rings(50, 50, 50, 46);
  pen.body.circle(50, 52, 39);
  pen.raised.oval(25, 42, 50, 43);
  pen.lines.arc(50, 52, 31, 170, 370);
  spread(170, 200, 14, (angle) => pen.lines.line(...polar(50, 52, 31, angle - 5), ...polar(50, 52, 39, angle + 5)));
  pen.inked.pill(48, 1, 4, 34).circle(50, 34, 4);
};

export const barChair: Family<'barChair'> = (pen) => {
  const [w, d] = pen.size(380, 420);
  pen.seats(1);
  pen.beneath.rect(50, d - 130, w - 100, 130, 50).rect(72, d - 130, w - 144, 108, 32);
  pen.body.rect(25, 40, w - 50, d - 120, [120, 120, 70, 70]);
  pen.raised.symmetric([0, 0, 0, 220, 45, 220, 45, 55], [150, 20, 20, 105]);
};

export const gamingChair: Family<'gamingChair'> = (pen) => {
  pen.seats(1);
  pen.grid(100, 100);
  spread(54, 360, 5, (angle) => pen.at(...polar(50, 51, 25, angle), 46, 6, angle).beneath.inset(0, 3));
  pen.body.rect(20, 26, 60, 58, [0, 0, 10, 10]);
  pen.raised.symmetric([36, 2, 30, 10, 12, 14, 16, 32, 34, 26], 5);
  pen.both((side) => {
    side.raised.rect(7, 40, 10, 34, 4);
    side.inked.poly([23, 34, 30, 32, 33, 81, 25, 79], 2);
  });
  pen.inked.pill(39, 11, 22, 8);
};

export const slattedChair: Family<'slattedChair'> = (pen) => {
  const [w, d] = pen.size(550, 650);
  const back = d * 0.42;
  pen.seats(1);
  pen.body.rect(110, back, w - 220, d - back, [0, 0, 30, 30]);
  pen.lines.rows(110, back, w - 220, d - back, countOf(d - back, 95, 10));
  cells(110, w - 220, 5, (x, width, i) => {
    const top = (i - 2) ** 2 * 18;
    pen.body.rect(x, top, width, back - top, [45, 45, 0, 0]);
  });
  pen.both((side) => side.raised.poly([60, d * 0.25, 115, d * 0.25, 125, d - 70, 0, d - 70], [10, 10, 40, 60]));
};

export const gardenSofa: Family<'gardenSofa'> = (pen) => {
  const [w, d] = pen.size(650, 550);
  const seats = pen.seats(countOf((w - 240) * pen.shrink, 600));
  pen.body.inset(0, 15);
  pen.lines.columns(0, 0, w, 120, countOf(w, 80));
  pen.both((side) => side.lines.rows(0, 120, 120, d - 120, countOf(d - 120, 80)));
  cells(120, w - 240, Math.max(1, seats), (x, width) =>
    pen.raised.rect(x, 120, width, 130, 50).rect(x, 250, width, d - 250, 50),
  );
};

export const swingSeat: Family<'swingSeat'> = (pen) => {
  const [w, d] = pen.size(1000, 900);
  const seats = pen.seats(roomFor((w - 400) * pen.shrink, 500));
  pen.both((side) => side.body.pill(0, 0, 60, d));
  pen.dashed.rect(120, 60, w - 240, d - 120, 60);
  cells(200, w - 400, Math.max(1, seats), (x, width) =>
    pen.body.rect(x, d / 2 - 320, width, 170, 50).rect(x, d / 2 - 150, width, 460, 50),
  );
  pen.inked.rect(30, d / 2 - 18, w - 60, 36);
};

export const beamSeats: Family<'beamSeats'> = (pen) => {
  const [w, d] = pen.size(500, 450);
  pen.beneath.rect(0, d / 2 - 30, w, 60);
  pen.both((side) => side.beneath.pill(0, 0, 45, d));
  cells(50, w - 100, Math.max(1, pen.seats(roomFor(w * pen.shrink, 550))), (x, room) =>
    drawChair(pen.part(x + room * 0.06, 20, room * 0.88, d - 40), 'body', 'banquet'),
  );
};
