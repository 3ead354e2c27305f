/** Sofas: arms and backs keep their thickness, and the cushions between them multiply. */
import type { Family, Pen } from '../pen';
import { cells, countOf, spread } from '../repeat';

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
  const seats = pen.seats(countOf(inner, SEAT_WIDTH));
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
  if (arms === 'rolled') pen.both((side) => side.raised.poly([30, FRAME, arm, FRAME, arm, d - 20, 0, d - 20], [70, 0, 100, 100]));
  cushions(pen.part(arm, FRAME, inner, d - FRAME), seats);
};

export const sectional: Family<'sectional'> = (pen, { form }) => {
  const { w, d } = pen;
  const { back, side, edge } = pen.legs(form === 'u' ? 'u' : 'l', 920, form === 'chaise' ? 880 : 920);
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
    leg.raised.poly([frame, frame, side, frame, side, frame + pad, frame + pad, frame + pad, frame + pad, back, frame, back], soft);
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
