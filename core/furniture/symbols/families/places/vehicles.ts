/** Things on wheels. They are parked nose to the back, except those that people sit in indoors. */
import { SMOOTH } from '@/core/furniture/symbols/contour';
import type { Family } from '@/core/furniture/symbols/pen';
import type { FamilyOptions } from '@/types/symbols';

interface CarBody {
  /** Shares of the length, from the nose: foot and top of the windscreen, end of the roof, foot of the rear window. */
  cabin: [number, number, number, number];
  nose: number;
  tail: number;
}

const CAR_BODIES: Record<FamilyOptions<'car'>['body'], CarBody> = {
  hatchback: { cabin: [0.22, 0.4, 0.82, 0.94], nose: 620, tail: 380 },
  saloon: { cabin: [0.26, 0.41, 0.7, 0.83], nose: 600, tail: 460 },
  suv: { cabin: [0.24, 0.37, 0.88, 0.96], nose: 460, tail: 280 },
  pickup: { cabin: [0.22, 0.33, 0.58, 0.62], nose: 340, tail: 100 },
  van: { cabin: [0.11, 0.25, 0.98, 0.98], nose: 440, tail: 100 },
};

/** The width includes the mirrors, which is what a garage has to clear. */
export const car: Family<'car'> = (pen, { body }) => {
  const [w, d] = pen.size(1600, 3200);
  const { cabin, nose, tail } = CAR_BODIES[body];
  const [screen, roofStart, roofEnd, boot] = cabin.map((share) => share * d);
  pen.body.rect(110, 0, w - 220, d, [nose, nose, tail, tail]);
  pen.lines.poly(
    [
      250,
      screen + 130,
      w / 2,
      screen - 130,
      w - 250,
      screen + 130,
      w - 390,
      roofStart,
      w / 2,
      roofStart - 90,
      390,
      roofStart,
    ],
    [40, SMOOTH, 40, 30, SMOOTH, 30],
  );
  if (body !== 'van') pen.lines.symmetric([400, roofEnd, 300, boot], [30, Math.min(160, (boot - roofEnd) / 2)]);
  pen.both((side) => {
    const windowEnd = body === 'van' ? roofStart + 600 : roofEnd;
    side.body.poly([110, screen + 260, 110, screen + 380, 0, screen + 430, 0, screen + 340], [0, 0, 25, 40]);
    side.lines.poly(
      [195, screen + 260, 325, roofStart + 60, 325, windowEnd - 80, 195, windowEnd + 100],
      [0, 80, 80, 0],
    );
    side.lines
      .curve([130 + nose * 0.12, nose * 0.62, 200 + nose * 0.4, nose * 0.42, 230 + nose * 0.62, 25])
      .line(w * 0.33, 190, w * 0.26, screen - 50);
    if (body === 'suv') side.inked.pill(420, roofStart + 200, 40, roofEnd - roofStart - 350);
  });
  if (body === 'suv') pen.lines.rect(580, roofStart + 200, w - 1160, 550, 60);
  if (body === 'pickup')
    pen.lines.rect(230, boot + 110, w - 460, d - boot - 210, 40).columns(230, boot + 200, w - 460, d - boot - 390, 7);
  if (body === 'van') pen.lines.columns(300, roofStart + 800, w - 600, d - roofStart - 1000, 6);
};

export const motorcycle: Family<'motorcycle'> = (pen) => {
  pen.grid(800, 2150);
  pen.inked.rect(345, 0, 110, 330, [55, 55, 0, 0]).rect(325, 1900, 150, 250, [0, 0, 70, 70]);
  pen.beneath.rect(180, 900, 440, 300, 60).pill(545, 1300, 90, 650).pill(90, 1210, 620, 45);
  pen.body
    .symmetric([325, 290, 255, 480, 300, 640], [70, 80, 20])
    .symmetric([320, 1100, 240, 1330, 310, 1920], [40, 200, 70]);
  pen.raised
    .symmetric([290, 650, 215, 860, 320, 1150], SMOOTH)
    .symmetric([310, 530, 0, 640, 15, 690, 320, 585], [60, 20, 20, 60]);
  pen.lines.circle(400, 810, 42).curve([275, 1540, 400, 1600, 525, 1540]);
  pen.both((side) => side.body.oval(50, 470, 130, 65));
};

export const bicycle: Family<'bicycle'> = (pen) => {
  pen.grid(600, 1750);
  pen.inked.pill(280, 0, 40, 400).pill(280, 1330, 40, 420);
  pen.body.rect(278, 400, 44, 930).rect(190, 960, 220, 22).rect(100, 870, 100, 80, 10).rect(400, 990, 100, 80, 10);
  pen.raised
    .symmetric([150, 420, 0, 490, 12, 525, 158, 458], [90, 15, 15, 80])
    .symmetric([282, 1030, 270, 1190, 200, 1250, 215, 1330], SMOOTH);
};

export const mower: Family<'mower'> = (pen) => {
  pen.grid(560, 1400);
  pen.both((side) => side.inked.rect(0, 40, 55, 180, 20).rect(0, 480, 55, 230, 20));
  pen.body.rect(55, 0, 450, 690, [160, 160, 30, 30]).symmetric([125, 690, 150, 1090], [0, 60]);
  pen.body.symmetric([100, 1368, 100, 690, 68, 690, 68, 1400], [50, 0, 0, 80]);
  pen.lines.rings(280, 310, 165, 90).spokes(280, 310, 30, 90, 8).rows(165, 720, 230, 340, 4);
};

export const wheelieBin: Family<'wheelieBin'> = (pen) => {
  const [w, d] = pen.size(400, 500);
  pen.both((side) => {
    side.inked.rect(0, 20, 50, 200, 18);
    side.lines.line(w * 0.28, 35, w * 0.28, 100);
  });
  pen.body.pill(80, 0, w - 160, 35);
  pen.raised.rect(50, 100, w - 100, d - 100, [20, 20, 90, 90]).rect(105, 160, w - 210, d - 240, [15, 15, 60, 60]);
  pen.lines.pill(w / 2 - 80, d - 55, 160, 28);
};

export const wheelchair: Family<'wheelchair'> = (pen) => {
  pen.seats(1);
  const [w, d] = pen.size(560, 900);
  const seatEnd = d - 370;
  pen.body.rect(125, 220, w - 250, seatEnd - 220, [0, 0, 50, 50]).rect(105, 160, w - 210, 60, 25);
  pen.both((side) => {
    side.inked
      .pill(28, 0, 36, 620)
      .pill(110, 40, 34, 120)
      .pill(70, seatEnd + 100, 30, 150);
    side.body
      .pill(0, 50, 16, 520)
      .rect(135, seatEnd, 26, 220)
      .rect(135, d - 150, w / 2 - 150, 150, 25);
    side.raised.pill(78, 240, 60, seatEnd - 360);
  });
};

export const scooter: Family<'scooter'> = (pen) => {
  pen.seats(1);
  pen.grid(620, 1250);
  pen.both((side) => side.inked.rect(0, 40, 65, 250, 25).rect(30, 950, 60, 230, 25));
  pen.body.symmetric([65, 0, 65, 800, 120, 1250], [90, 200, 170]);
  pen.raised
    .rect(110, 170, 400, 400, [20, 20, 90, 90])
    .rect(100, 80, 420, 90, 40)
    .pill(70, 880, 480, 45)
    .rect(190, 990, 240, 170, 30);
  pen.both((side) => side.raised.pill(45, 310, 60, 260));
  pen.lines.columns(190, 990, 240, 170, 4).rows(170, 590, 280, 270, 4);
};

export const rollator: Family<'rollator'> = (pen) => {
  const [w, d] = pen.size(450, 550);
  pen.body
    .symmetric([100, d - 90, 100, 120, 65, 120, 65, d - 55], [100, 0, 0, 130])
    .rect(100, d * 0.4, w - 200, d * 0.32, 25);
  pen.both((side) =>
    side.inked
      .pill(0, 20, 40, 200)
      .pill(0, d - 200, 40, 200)
      .pill(60, 0, 45, 150),
  );
};
