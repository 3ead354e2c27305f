/** Games, and gym equipment with a frame. */
import { tuckChair } from '@/core/furniture/symbols/chairParts';
import { polar } from '@/core/furniture/symbols/contour';
import type { Family } from '@/core/furniture/symbols/pen';
import { spread } from '@/core/furniture/symbols/repeat';

export const airHockey: Family<'airHockey'> = (pen) => {
  const [w, d] = pen.size(1000, 600);
  pen.body.inset(0, 90).inset(70, 110);
  pen.lines.line(w / 2, 70, w / 2, d - 70).circle(w / 2, d / 2, 130);
  pen.both((end) => {
    end.lines.arc(70, d / 2, 170, -90, 90);
    end.inked.rect(40, d / 2 - 130, 30, 260);
    end.raised.rings(w * 0.27, d * 0.38, 52, 22);
  });
  pen.inked.circle(w * 0.6, d * 0.7, 32);
};

export const pokerTable: Family<'pokerTable'> = (pen) => {
  const r = pen.disc(0);
  const seats = pen.seats(Math.max(2, Math.floor((2 * Math.PI * r) / 600)));
  pen.body.rings(r, r, r, r * 0.84);
  [-20, 0, 20].forEach((tilt) => pen.at(r + tilt * r * 0.011, r, r * 0.18, r * 0.28, tilt).lines.inset(0, r * 0.02));
  spread(0, 360, seats, (angle) => {
    pen.inked.circle(...polar(r, r, r * 0.68, angle - 90), r * 0.05);
    tuckChair(pen, 'banquet', ...polar(r, r, r, angle - 90), angle, (2 * Math.PI * r) / seats);
  });
};

/** With the floor that the throw takes. */
export const dartboard: Family<'dartboard'> = (pen) => {
  const [w, d] = pen.size(550, 1200);
  pen.dashed.inset(0);
  pen.inked.rect(w / 2 - 225, 0, 450, 45).rect(0, d - 45, w, 45);
  pen.body.rings(w / 2, 330, 225, 140, 30);
  pen.lines.spokes(w / 2, 330, 30, 225, 10).arrow([w / 2, d - 150, w / 2, 650], 110);
};

export const powerRack: Family<'powerRack'> = (pen) => {
  const [w, d] = pen.size(1400, 800);
  pen.both((side) => {
    side.body.rect(w * 0.22, 0, 70, d);
    side.inked.rect(w * 0.22, 80, 70, 70).rect(w * 0.22, d - 150, 70, 70);
    side.raised.rect(w * 0.22 - 130, d * 0.45 - 225, 55, 450, 15).rect(w * 0.22 - 185, d * 0.45 - 170, 55, 340, 15);
  });
  pen.beneath.rect(w * 0.22, 80, w * 0.56, 70).pill(w * 0.22, d - 135, w * 0.56, 40);
  pen.inked.pill(0, d * 0.45 - 15, w, 30);
};

export const multiGym: Family<'multiGym'> = (pen) => {
  pen.grid(1100, 1700);
  pen.beneath.rect(510, 0, 80, 1700, 20).rect(150, 0, 800, 70, 30);
  pen.body.rect(330, 110, 440, 260, 20).rect(380, 720, 340, 110, 45).rect(360, 850, 380, 380, 90);
  pen.lines.rows(330, 110, 440, 260, 5);
  pen.both((side) => {
    side.lines.curve([510, 600, 130, 640, 130, 1000], 160);
    side.raised.pill(75, 900, 110, 260).pill(290, 1420, 220, 110);
  });
  pen.inked.poly([0, 560, 200, 470, 900, 470, 1100, 560, 1088, 585, 895, 500, 205, 500, 12, 585]);
};

export const punchBag: Family<'punchBag'> = (pen) => {
  pen.disc(0);
  pen.grid(100, 100);
  pen.body.circle(50, 50, 50);
  pen.raised.rings(50, 50, 33, 28);
  pen.lines.spokes(50, 50, 33, 50, 4, 45).spokes(50, 50, 5, 28, 3);
  pen.inked.circle(50, 50, 5);
};

export const reformer: Family<'reformer'> = (pen) => {
  const [w, d] = pen.size(500, 1600);
  pen.body.inset(0, 25).inset(55);
  pen.raised.rect(35, d * 0.3, w - 70, d * 0.42, 30);
  pen.lines.rect(w / 2 - 70, d * 0.3 + 20, 140, 200, 25).columns(w * 0.25, d * 0.72, w * 0.5, d * 0.28 - 150, 5);
  pen.both((side) => {
    side.inked.rect(w / 2 - 165, d * 0.3 + 200, 80, 70, 20);
    side.lines.line(90, 55, 110, d * 0.3);
  });
  pen.inked.pill(0, d - 170, w, 45);
};
