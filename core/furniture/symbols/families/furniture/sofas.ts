/** Sofas: arms and backs keep their thickness, and the cushions between them multiply. */
import { drawBedding } from '@/core/furniture/symbols/bedding';
import { SMOOTH } from '@/core/furniture/symbols/contour';
import type { Family, Pen } from '@/core/furniture/symbols/pen';
import { cells, countOf, spread } from '@/core/furniture/symbols/repeat';

const SEAT_WIDTH = 620;
const ARM = 180;
const FRAME = 90;
const BACK_CUSHION = 170;

/** Back and seat cushions that fill the pen's frame. `scale` thins them on a cramped piece. */
function cushions(pen: Pen, count: number, scale = 1): void {
  const back = BACK_CUSHION * scale;
  cells(0, pen.w, Math.max(1, count), (x, w) => {
    pen.raised.rect(x, 0, w, back, 60 * scale).rect(x, back, w, pen.d - back, [0, 0, 60 * scale, 60 * scale]);
  });
}

export const sofa: Family<'sofa'> = (pen, { arms, tufted }) => {
  const [w, d] = pen.size(700, 600);
  const arm = { none: 0, square: ARM, rolled: ARM + 20 }[arms];
  const inner = w - 2 * arm;
  const seats = pen.seats(countOf(inner * pen.shrink, SEAT_WIDTH));
  if (tufted) {
    pen.body.rect(arm, 240, inner, d - 240, [0, 0, 50, 50]);
    pen.raised.symmetric([0, 0, 0, d - 30, arm, d - 30, arm, 240], [220, 100, 100, 0]);
    pen.lines.columns(arm, 240, inner, d - 240, seats);
    spread(arm, inner, countOf(inner, 170), (x) => pen.inked.circle(x, 130, 16));
    pen.both((side) => spread(220, d - 320, countOf(d - 320, 170, 12), (y) => side.inked.circle(arm / 2, y, 16)));
    return;
  }
  pen.body.rect(arms === 'rolled' ? 50 : 0, 0, arms === 'rolled' ? w - 100 : w, d - 70, [50, 50, 0, 0]);
  if (arms === 'square') pen.both((side) => side.raised.rect(0, FRAME, arm, d - FRAME - 20, 40));
  if (arms === 'rolled')
    pen.both((side) => side.raised.poly([30, FRAME, arm, FRAME, arm, d - 20, 0, d - 20], [70, 0, 100, 100]));
  cushions(pen.part(arm, FRAME, inner, d - FRAME), seats);
};

export const sectional: Family<'sectional'> = (pen, { form }) => {
  const { w, d } = pen;
  const { back, side, edge } = pen.legs(
    form === 'u' ? 'u' : 'l',
    920,
    { chaise: 880, corner: 920, u: Math.min(920, w / 3) }[form],
  );
  const span = w - (form === 'u' ? 2 : 1) * side;
  const scale = Math.min(1, back / 600, side / 600, span / 400, (d - back) / 400);
  const [arm, frame, pad, soft] = [ARM, FRAME, BACK_CUSHION, 60].map((length) => length * scale);
  const run = form === 'u' ? span : span - arm;
  const corners = form === 'u' ? 2 : 1;
  const usualDown = form === 'chaise' ? 0 : countOf(d - back - arm, SEAT_WIDTH);
  const usual = countOf(run, SEAT_WIDTH) + corners * (1 + usualDown);
  const seats = pen.seats(usual);
  const down = form === 'chaise' ? 0 : Math.max(1, Math.round((usualDown * seats) / usual));

  pen.body.poly(edge, form === 'u' ? [soft, soft, soft, soft, 0, 0, soft, soft] : [soft, soft, soft, 0, soft, soft]);
  cushions(pen.part(side, frame, run, back - frame), seats - corners * (1 + down), scale);
  if (form !== 'u') pen.raised.rect(w - arm, frame, arm, back - frame, [soft, 0, soft, 0]);

  const corner = (leg: Pen): void => {
    leg.raised.poly(
      [frame, frame, side, frame, side, frame + pad, frame + pad, frame + pad, frame + pad, back, frame, back],
      soft,
    );
    leg.raised.rect(frame, d - arm, side - frame, arm, [0, 0, soft, soft]);
    cushions(leg.part(frame, back, side - frame, d - back - arm, 'left'), down, scale);
  };
  if (form === 'u') pen.both(corner);
  else if (form === 'corner') corner(pen);
  else {
    pen.raised.rect(0, frame, arm, back - frame, [0, soft, soft, 0]).rect(arm, frame, side - arm, pad, soft);
    pen.lines.line(side, frame + pad, side, back);
  }
};

/** Shown opened out, which is the size that has to fit. */
export const sofaBed: Family<'sofaBed'> = (pen) => {
  const [w, d] = pen.size(1000, 1500);
  const inner = w - 2 * ARM;
  pen.beneath.rect(0, 0, w, 880, 50);
  pen.both((side) => side.raised.rect(0, FRAME, ARM, 880 - FRAME, 40));
  cells(ARM, inner, pen.seats(countOf(inner * pen.shrink, 700)) || 1, (x, width) =>
    pen.raised.rect(x, FRAME, width, BACK_CUSHION, 60),
  );
  drawBedding(pen.part(ARM, FRAME + BACK_CUSHION, inner, d - FRAME - BACK_CUSHION));
};

export const curvedSofa: Family<'curvedSofa'> = (pen) => {
  const seats = pen.seats(countOf(pen.w, 700));
  const [x, y] = pen.crescent(1850, 2750, 30);
  pen.body.band(x, y, 1900, 2750, -120, -60);
  pen.both((side) => side.raised.band(x, y, 1870, 2660, -120, -116));
  cells(-116, 52, Math.max(1, seats), (from, sweep) =>
    pen.raised.band(x, y, 2490, 2660, from, from + sweep).band(x, y, 1855, 2490, from, from + sweep),
  );
};

export const chaiseLongue: Family<'chaiseLongue'> = (pen) => {
  const [w, d] = pen.size(1000, 500);
  pen.seats(1);
  pen.body.inset(0, [120, d / 2, d / 2, 60]);
  pen.raised.poly([0, 0, w * 0.62, 0, w * 0.55, 110, 170, 170, 170, d, 0, d], [120, 60, 200, 120, 60, 60]);
  pen.raised.pill(185, 200, 150, d - 250);
};

export const ottoman: Family<'ottoman'> = (pen) => {
  const [w, d] = pen.size(300, 300);
  pen.body.inset(0, 80).inset(35, 55);
  spread(35, w - 70, countOf(w, 230, 8), (x) =>
    spread(35, d - 70, countOf(d, 230, 8), (y) => pen.lines.cross(x - 25, y - 25, 50, 50)),
  );
};

export const pouf: Family<'pouf'> = (pen) => {
  const r = pen.disc(0);
  pen.body.star(r, r, r * 0.9, r * 1.03, 10, SMOOTH);
  pen.lines.circle(r, r, r * 0.16).spokes(r, r, r * 0.16, r * 0.9, 10, -72);
};

/** An upholstered corner bench. */
export const nook: Family<'nook'> = (pen) => {
  const { w, d } = pen;
  const { back, side, edge } = pen.legs('l', 550, 550);
  const rest = Math.min(110, back / 4, side / 4);
  const [across, down] = [countOf(w - side, SEAT_WIDTH), countOf(d - back, SEAT_WIDTH)];
  pen.seats(across + down + 1);
  pen.body.poly(edge);
  pen.raised.poly([0, 0, w, 0, w, rest, rest, rest, rest, d, 0, d]);
  const soft = Math.min(rest / 2, (w - side) / 4, (d - back) / 4);
  pen.raised.rect(rest, rest, side - rest, back - rest, soft);
  cells(side, w - side, across, (x, width) => pen.raised.rect(x, rest, width, back - rest, soft));
  cells(back, d - back, down, (y, depth) => pen.raised.rect(rest, y, side - rest, depth, soft));
};
