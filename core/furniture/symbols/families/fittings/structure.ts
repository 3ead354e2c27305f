/** Stairs, ramps, supports and heating: the parts of a building that are placed like furniture. */
import { polar } from '@/core/furniture/symbols/contour';
import { flame, glint, snowflake } from '@/core/furniture/symbols/motifs';
import type { Family, Pen } from '@/core/furniture/symbols/pen';
import { cells, countOf, posts, spread } from '@/core/furniture/symbols/repeat';

const GOING = 260;
const MOST_TREADS = 80;

/** The walking line: a dot on the first step and an arrow at the top. */
function wayUp(pen: Pen, route: number[], room: number): void {
  pen.inked.circle(route[0], route[1], Math.min(40, room * 0.2));
  pen.lines.arrow(route, Math.min(170, room * 0.8));
}

export const stairs: Family<'stairs'> = (pen, { form }) => {
  const { w, d } = pen;
  if (form === 'straight') {
    const treads = countOf(d, GOING, MOST_TREADS);
    const step = d / Math.max(2, treads);
    pen.body.inset(0);
    pen.lines.rows(0, 0, w, d, treads);
    return wayUp(pen, [w / 2, d - step / 2, w / 2, step * 0.2], Math.min(w, step));
  }
  const { back, side, edge } = pen.legs(form, 900, form === 'u' ? 950 : 900);
  const rising = countOf(d - back, GOING, MOST_TREADS);
  const step = (d - back) / rising;
  const flight = (leg: Pen): void => void leg.lines.line(0, back, side, back).rows(0, back, side, d - back, rising);
  const start = [side / 2, d - step / 2, side / 2, back / 2];
  const room = Math.min(side, back, step, w - side);
  pen.body.poly(edge);
  if (form === 'u') {
    pen.both(flight);
    return wayUp(pen, [...start, w - side / 2, back / 2, w - side / 2, d - step * 0.2], room);
  }
  flight(pen);
  pen.lines.line(side, 0, side, back).columns(side, 0, w - side, back, countOf(w - side, GOING, MOST_TREADS));
  wayUp(pen, [...start, w - room * 0.2, back / 2], room);
};

export const spiralStairs: Family<'spiralStairs'> = (pen) => {
  const r = pen.disc(400);
  const walk = r * 0.62;
  const treads = Math.max(8, countOf(2 * Math.PI * walk, 240, 48));
  const [first, last] = [90 + 180 / treads, 450 - 400 / treads];
  pen.body.rings(r, r, r, r - 40);
  pen.inked.circle(r, r, 60).circle(...polar(r, r, walk, first), 35);
  pen.lines.spokes(r, r, 60, r - 40, treads, 90).arc(r, r, walk, first, last);
  pen.lines.arrow([...polar(r, r, walk, last - 8), ...polar(r, r, walk, last)], 130);
};

export const ramp: Family<'ramp'> = (pen) => {
  const [w, d] = pen.size(500, 600);
  pen.body.inset(0).rect(50, 0, w - 100, d);
  pen.lines.line(50, d, w / 2, 0, w - 50, d);
  wayUp(pen, [w / 2, d - 120, w / 2, d * 0.45], 200);
};

export const lift: Family<'lift'> = (pen) => {
  const [w, d] = pen.size(700, 700);
  pen.body.inset(0).rect(80, 80, w - 160, d - 200);
  pen.lines.cross(80, 80, w - 160, d - 200);
  pen.both((side) => side.inked.rect(w * 0.2, d - 85, w * 0.3 - 10, 45));
};

export const column: Family<'column'> = (pen, { section }) => {
  if (section === 'round') {
    const r = pen.disc(0);
    pen.body.circle(r, r, r);
    return void pen.inked.circle(r, r, r * 0.86);
  }
  const [w, d] = pen.size(100, 100);
  if (section === 'steel')
    return void pen.inked.symmetric(
      [0, 0, 0, 20, w / 2 - 8, 20, w / 2 - 8, d - 20, 0, d - 20, 0, d],
      [0, 0, 12, 12, 0, 0],
    );
  pen.body.inset(0);
  pen.inked.inset(20);
};

export const beam: Family<'beam'> = (pen) => {
  const { w, d } = pen;
  pen.dashed.inset(0).line(0, d / 2, w, d / 2);
};

export const railing: Family<'railing'> = (pen) => {
  const [w, d] = pen.size(300, 80);
  pen.body.rect(0, d * 0.2, w, d * 0.6);
  spread(80, w - 160, countOf(w, 120, 60), (x) => pen.lines.line(x, d * 0.2, x, d * 0.8));
  posts(0, w - 80, countOf(w, 1200), (x) => pen.inked.rect(x, 0, 80, d));
};

export const shaft: Family<'shaft'> = (pen) => {
  const [w, d] = pen.size(200, 200);
  pen.body.inset(0).inset(35);
  pen.inked.poly([35, 35, w - 35, 35, w * 0.3, d * 0.3, 35, d - 35]);
};

export const skylight: Family<'skylight'> = (pen) => {
  const [w, d] = pen.size(300, 300);
  pen.dashed.inset(0).inset(60);
  glint(pen, w / 2, d / 2, Math.min(w, d) * 0.22);
};

export const turningCircle: Family<'turningCircle'> = (pen) => {
  const r = pen.disc(0);
  pen.dashed.circle(r, r, r);
  const sign = pen.at(r, r, r * 0.8, r * 0.8).fitted(100, 100);
  sign.lines.arc(40, 68, 30, 15, 245).line(40, 22, 44, 62, 74, 62, 86, 90, 98, 85).line(42, 42, 68, 42);
  sign.inked.circle(39, 11, 10);
};

export const grabBar: Family<'grabBar'> = (pen) => {
  const [, d] = pen.size(250, 80);
  pen.body.symmetric([56, d - 32, 56, 12, 24, 12, 24, d], [22, 0, 0, 52]);
  pen.both((side) => side.inked.rect(0, 0, 80, 12));
};

export const fireplace: Family<'fireplace'> = (pen) => {
  const [w, d] = pen.size(700, 500);
  const breast = d * 0.62;
  pen.body.rect(0, breast, w, d - breast).rect(w * 0.1, 0, w * 0.8, breast);
  pen.inked.symmetric([w * 0.1, 0, w * 0.1, breast, w * 0.27, breast, w * 0.35, 70]);
  pen.lines.columns(0, breast, w, d - breast, countOf(w, 300));
  flame(pen.part(w * 0.38, 95, w * 0.24, breast - 120));
};

export const cornerFireplace: Family<'cornerFireplace'> = (pen) => {
  const [w, d] = pen.size(700, 700);
  const shares = (...numbers: number[]): number[] => numbers.map((share, i) => share * (i % 2 ? d : w));
  const edge = shares(0, 0, 1, 0, 1, 0.3, 0.3, 1, 0, 1);
  pen.outline(edge);
  pen.body.poly(edge);
  pen.inked.poly(shares(0, 0, 0.95, 0, 0.72, 0.23, 0.38, 0.12, 0.12, 0.38, 0.23, 0.72, 0, 0.95));
  pen.lines.line(...shares(0.72, 0.23, 0.23, 0.72));
  flame(pen.at(w * 0.36, d * 0.36, Math.min(w, d) * 0.25, Math.min(w, d) * 0.25, -45));
};

export const stove: Family<'stove'> = (pen) => {
  const [w, d] = pen.size(600, 650);
  pen.beneath.inset(0, [0, 0, Math.min(w, d) * 0.35, Math.min(w, d) * 0.35]);
  pen.body.rect(w * 0.18, 70, w * 0.64, d * 0.62, 35);
  pen.lines.circle(w / 2, 165, 75);
  pen.inked.circle(w / 2, 165, 55).rect(w * 0.3, 70 + d * 0.62, w * 0.4, 22);
  flame(pen.part(w * 0.3, 255, w * 0.4, d * 0.62 - 205));
};

export const radiator: Family<'radiator'> = (pen) => {
  const [w, d] = pen.size(300, 80);
  pen.body.rect(45, 20, w - 90, d - 20, 8);
  pen.lines.columns(45, 32, w - 90, d - 44, countOf(w, 45, 60));
  pen.both((side) => side.inked.circle(22, d / 2 + 10, 22).rect(w * 0.22, 0, 25, 20));
};

export const columnRadiator: Family<'columnRadiator'> = (pen) => {
  const [w, d] = pen.size(250, 100);
  pen.beneath.rect(0, d / 2 - 18, w, 36);
  cells(30, w - 60, countOf(w, 70), (x, width) => pen.body.pill(x + width * 0.1, 0, width * 0.8, d));
};

export const airConditioner: Family<'airConditioner'> = (pen) => {
  const [w, d] = pen.size(400, 180);
  pen.body.inset(0, [0, 0, 50, 50]);
  pen.lines.rows(40, d - 75, w - 80, 75, 3);
  snowflake(pen.at(w / 2, (d - 50) / 2, 110, 110));
};
