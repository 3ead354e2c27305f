/** Worktops, sinks and hobs. Bowls and rings keep their shape and the worktop takes the rest. */
import { seatSide } from '@/core/furniture/symbols/chairParts';
import { tap } from '@/core/furniture/symbols/motifs';
import type { Family, Pen } from '@/core/furniture/symbols/pen';
import { cells, countOf, roomFor, spread } from '@/core/furniture/symbols/repeat';
import type { FamilyOptions } from '@/types/symbols';

const MODULE = 600;
const OVERHANG = 35;

function drawSink(pen: Pen, bowls: number, drainer?: boolean): void {
  const [w, d] = pen.size(bowls * 300 + (drainer ? 300 : 0), 400);
  const wet = Math.min(drainer ? w * 0.55 : w, bowls * 650);
  const start = drainer ? 0 : (w - wet) / 2;
  pen.raised.rect(start, 0, drainer ? w : wet, d, 30);
  cells(start + 15, wet - 30, bowls, (x, width) =>
    pen.lines.rect(x + 15, 90, width - 30, d - 120, 60).circle(x + width / 2, d / 2 + 45, 30),
  );
  tap(pen, start + wet / 2, 45, 130);
  if (drainer) pen.lines.rows(wet + 15, 70, w - wet - 60, d - 80, 7);
}

function drawRings(pen: Pen, heat: FamilyOptions<'hob'>['heat']): void {
  const [w, d] = pen.size(260, 420);
  const columns = countOf(w, 300, 8);
  const most = Math.min(110, w / columns / 2 - 15, d / 4 - 10);
  spread(0, w, columns, (x, column) =>
    spread(0, d, 2, (y, line) => {
      const r = most * ((column + line) % 2 ? 1 : 0.76);
      if (heat === 'gas') pen.lines.rings(x, y, r * 0.8, r * 0.32).spokes(x, y, r * 0.45, r * 1.08, 4);
      else if (heat === 'coil') pen.lines.rings(x, y, r, r * 0.66, r * 0.33);
      else pen.lines.circle(x, y, r).spokes(x, y, 0, 18, 4);
    }),
  );
}

function drawHob(pen: Pen, heat: FamilyOptions<'hob'>['heat']): void {
  const [w, d] = pen.size(280, 480);
  pen.raised.inset(0, 20);
  drawRings(pen.part(10, 10, w - 20, d - 70), heat);
  const knobs = 2 * countOf(w - 20, 300, 8);
  if (heat === 'induction') pen.inked.pill(w / 2 - 90, d - 45, 180, 16);
  else spread(w * 0.2, w * 0.6, knobs, (x) => pen.inked.circle(x, d - 35, 15));
}

/** A straight run of base units, with room found for the fittings asked for. */
function drawRun(pen: Pen, fittings: readonly ('sink' | 'hob')[]): void {
  const [w, d] = pen.size(fittings.length * 900, 560);
  pen.dashed.line(0, d - OVERHANG, w, d - OVERHANG);
  pen.lines.columns(0, d - OVERHANG, w, OVERHANG, countOf(w, MODULE));
  spread(0, w, fittings.length, (x, i) => {
    if (fittings[i] === 'sink') drawSink(pen.at(x, d / 2 - 15, 840, 460), 1, true);
    else drawHob(pen.at(x, d / 2 - 15, 580, 480), 'gas');
  });
}

export const kitchen: Family<'kitchen'> = (pen, { form }) => {
  const { w, d } = pen;
  if (form === 'straight') {
    pen.body.inset(0);
    return drawRun(pen, ['sink', 'hob']);
  }
  const { back, side, edge } = pen.legs(form, MODULE, Math.min(MODULE, w * 0.4));
  pen.body.poly(edge);
  drawRun(pen.part(side, 0, w - (form === 'u' ? 2 : 1) * side, back), ['sink']);
  drawRun(pen.part(0, back, side, d - back, 'left'), ['hob']);
  if (form === 'u') drawRun(pen.part(w - side, back, side, d - back, 'right'), []);
};

export const island: Family<'island'> = (pen, { fitting }) => {
  const { w, d } = pen;
  const units = d * (fitting ? 0.68 : 0.45);
  pen.body.inset(0, Math.min(30, w / 4, d / 4));
  if (fitting) drawRun(pen.part(0, 0, w, units, 'bottom'), [fitting]);
  pen.dashed.line(0, units, w, units);
  seatSide(pen, 'stool', 'bottom', pen.seats(roomFor(w, MODULE)));
};

export const sink: Family<'sink'> = (pen, { bowls, drainer, style }) => {
  const [w, d] = pen.size(450, 500);
  if (style === 'utility') {
    pen.body.inset(0, 40).rect(35, 100, w - 70, d - 135, 30);
    pen.lines.circle(w / 2, d * 0.5, 32).rows(90, d * 0.62, w - 180, d * 0.38 - 35, 5);
    return tap(pen, w / 2, 50, 130);
  }
  if (style === 'apron') {
    const basin = Math.min(w - 100, 900);
    pen.body.rect(0, 0, w, d - 45);
    pen.raised.rect((w - basin) / 2, 110, basin, d - 110, 35).rect((w - basin) / 2 + 40, 150, basin - 80, d - 190, 35);
    pen.lines.rings(w / 2, d / 2 + 70, 42, 18);
    return tap(pen, w / 2, 55, 170);
  }
  pen.body.inset(0);
  drawSink(pen.part(45, 50, w - 90, d - 110), bowls, drainer);
};

export const hob: Family<'hob'> = (pen, { heat, cooker }) => {
  if (!cooker) return drawHob(pen, heat);
  const [w, d] = pen.size(450, 580);
  pen.body.rect(0, 0, w, d - 45);
  drawHob(pen.part(0, 55, w, d - 100), heat);
  cells(0, w, countOf(w, 650), (x, width) =>
    pen.lines.curve([x + 60, d - 45, x + 60, d, x + width - 60, d, x + width - 60, d - 45], 25),
  );
};

export const pedalBin: Family<'pedalBin'> = (pen) => {
  const [w, d] = pen.size(200, 220);
  const corner = Math.min(w, d - 45) * 0.45;
  pen.body
    .rect(0, 0, w, d - 45, [30, 30, corner, corner])
    .rect(22, 22, w - 44, d - 89, [15, 15, corner - 22, corner - 22]);
  pen.inked.rect(w / 2 - 45, d - 45, 90, 45, [0, 0, 18, 18]).rect(w / 2 - 60, 0, 120, 22);
};
