/** Desks, with the screens and keyboards that tell them from tables. */
import { drawChair, seatSide } from '@/core/furniture/symbols/chairParts';
import { openBook } from '@/core/furniture/symbols/motifs';
import type { Family, Pen } from '@/core/furniture/symbols/pen';
import { cells, countOf, roomFor, spread } from '@/core/furniture/symbols/repeat';
import type { FamilyOptions } from '@/types/symbols';

function equip(pen: Pen, kit: FamilyOptions<'desk'>['kit']): void {
  const [w, d] = pen.size(kit === 'twoMonitors' ? 1200 : 800, 540);
  const x = w / 2;
  if (kit === 'laptop') {
    pen.raised
      .rect(x - 170, d - 320, 340, 240, 15)
      .poly([x - 190, d - 400, x + 190, d - 400, x + 170, d - 320, x - 170, d - 320]);
    pen.lines
      .rect(x - 140, d - 295, 280, 110)
      .rect(x - 50, d - 160, 100, 55)
      .rings(w - 120, 130, 45, 30);
    return;
  }
  const screens = kit === 'monitor' ? 1 : 2;
  spread(x - 280 * screens, 560 * screens, screens, (at) => {
    pen.inked.rect(at - 265, 140, 530, 30);
    pen.lines.curve([at - 100, 140, at - 80, 60, at + 80, 60, at + 100, 140], 30);
  });
  pen.raised.rect(x - 220, d - 220, 440, 140, 15).oval(x + 280, d - 205, 65, 110);
  pen.lines.rows(x - 190, d - 220, 380, 140, 3);
}

export const desk: Family<'desk'> = (pen, { kit, chair }) => {
  const { w, d } = pen;
  const seats = chair ? pen.seats(roomFor(w, 1200)) : 1;
  pen.body.inset(0, Math.min(15, w / 4, d / 4));
  cells(0, w, Math.max(1, seats), (x, width) => equip(pen.part(x, 0, width, d), kit));
  if (chair) seatSide(pen, 'task', 'bottom', seats);
};

export const cornerDesk: Family<'cornerDesk'> = (pen, { kind }) => {
  const { w, d } = pen;
  const { back, side, edge } = pen.legs('l', kind === 'reception' ? 850 : 700, 600);
  const rim = Math.min({ home: 0, cubicle: 50, reception: 260 }[kind], back / 3, side / 2);
  pen.body.poly(edge);
  const seats = pen.seats(kind === 'reception' ? roomFor(w - side, 1200) : 1);
  cells(side, w - side, Math.max(1, seats), (x, width) =>
    equip(pen.part(x, rim, width, back - rim), kind === 'home' ? 'laptop' : 'monitor'),
  );
  if (kind === 'home') pen.dashed.rect(side * 0.1, back + (d - back) * 0.45, side * 0.8, (d - back) * 0.5);
  else pen[kind === 'cubicle' ? 'inked' : 'raised'].poly([0, 0, w, 0, w, rim, rim, rim, rim, d, 0, d]);
  if (kind === 'cubicle')
    openBook(
      pen
        .part(rim, back, side - rim, d - back, 'left')
        .fitted(900, 500)
        .at(450, 250, 340, 240),
    );
  seatSide(pen.part(side, 0, w - side, back), 'task', 'bottom', seats);
};

/** Two facing rows of desks with a screen between them. */
export const benchDesks: Family<'benchDesks'> = (pen) => {
  const { w, d } = pen;
  const seats = pen.seats(2 * roomFor(w, 1200));
  const screen = Math.min(30, d / 10);
  pen.inked.rect(0, (d - screen) / 2, w, screen);
  [Math.ceil(seats / 2), Math.floor(seats / 2)].forEach((count, i) => {
    const half = pen.part(0, i ? 0 : d / 2, w, d / 2, i ? 'bottom' : 'top');
    cells(0, w, Math.max(1, count), (x, width) => {
      half.body.rect(x, 0, width, d / 2);
      equip(half.part(x, 0, width, d / 2), 'monitor');
    });
    seatSide(half, 'task', 'bottom', count);
  });
};

export const printer: Family<'printer'> = (pen) => {
  const [w, d] = pen.size(700, 500);
  pen.body.rect(170, 0, w - 170, d, 30).rect(0, d * 0.2, 170, d * 0.5, [20, 0, 0, 20]);
  pen.raised.rect(200, 30, w - 230, d - 180, 20);
  pen.lines
    .rect(270, 90, (w - 230) * 0.55, d - 300)
    .rows(300, 90, (w - 230) * 0.55 - 60, d - 300, 5)
    .circle(w - 70, d - 75, 25);
  pen.inked.rect(w - 320, d - 115, 190, 80, 10);
};

export const whiteboard: Family<'whiteboard'> = (pen) => {
  const [w, d] = pen.size(600, 400);
  pen.both((side) => {
    side.body.rect(10, 60, 50, d - 120);
    side.body.circle(35, 35, 35).circle(35, d - 35, 35);
  });
  pen.raised.rect(0, d / 2 - 20, w, 40).rect(w * 0.2, d / 2 + 20, w * 0.6, 70, [0, 0, 20, 20]);
  pen.inked.pill(w / 2 - 130, d / 2 + 45, 110, 20).pill(w / 2 + 20, d / 2 + 45, 110, 20);
};

export const serverRack: Family<'serverRack'> = (pen) => {
  const [w, d] = pen.size(400, 500);
  cells(0, w, countOf(w, 650, 12), (x, width) => {
    pen.body.rect(x, 0, width, d).rect(x + 40, 40, width - 80, d - 110);
    const r = Math.min(width * 0.25, d * 0.15);
    spread(60, d - 150, 2, (y) =>
      pen.lines.rings(x + width / 2, y, r, r * 0.25).spokes(x + width / 2, y, r * 0.25, r, 8),
    );
    pen.lines.columns(x, d - 70, width, 70, 10);
  });
};

export const waterCooler: Family<'waterCooler'> = (pen) => {
  const [w, d] = pen.size(300, 340);
  pen.body.rect(0, 0, w, d - 50, 45).rect(w / 2 - 90, d - 50, 180, 50, [0, 0, 25, 25]);
  pen.lines.rings(w / 2, (d - 50) / 2, 125, 95, 30);
  pen.both((side) => side.inked.rect(w / 2 - 55, d - 55, 28, 35));
};

export const phoneBooth: Family<'phoneBooth'> = (pen) => {
  const [w, d] = pen.size(900, 1000);
  pen.seats(1);
  pen.beneath.inset(0, 110);
  pen.inked.symmetric([0, 0, 0, d - 60, 60, d - 60, 60, 60], [110, 0, 0, 50]);
  pen.lines.line(60, d - 35, w - 60, d - 35);
  pen.raised.rect(60, 60, w - 120, 400, [50, 50, 0, 0]);
  equip(pen.part(60, 60, w - 120, 400), 'laptop');
  drawChair(pen.at(w / 2, 690, 480, 480, 180), 'body', 'task');
};
