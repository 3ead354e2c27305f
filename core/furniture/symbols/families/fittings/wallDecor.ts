/** What hangs flat on a wall, mats, and small furnishings. */
import { drawChair } from '@/core/furniture/symbols/chairParts';
import { polar } from '@/core/furniture/symbols/contour';
import { fill, flame, lampShade, leaf } from '@/core/furniture/symbols/motifs';
import type { Family } from '@/core/furniture/symbols/pen';
import { cells, countOf, jitter, posts, spread } from '@/core/furniture/symbols/repeat';

export const wallMirror: Family<'wallMirror'> = (pen, { cabinet }) => {
  const [w, d] = pen.size(250, cabinet ? 120 : 40);
  pen.body.inset(0);
  pen.lines.line(0, d - 28, w, d - 28);
  spread(0, w, countOf(w, 300, 10), (x) =>
    [-24, 0, 24].forEach((dx) => pen.lines.line(x + dx - 12, d, x + dx + 12, d - 28)),
  );
  if (cabinet) fill(pen.part(15, 10, w - 30, d - 48), 'bottles');
};

export const picture: Family<'picture'> = (pen) => {
  const [w, d] = pen.size(200, 50);
  pen.lines.line(w * 0.25, d - 30, w / 2, 0, w * 0.75, d - 30);
  pen.body.rect(0, d - 30, w, 22);
  pen.both((side) => side.inked.rect(0, d - 30, 45, 30));
};

export const blind: Family<'blind'> = (pen) => {
  const [w, d] = pen.size(300, 70);
  pen.body.rect(20, 5, w - 40, d - 25, 8);
  pen.both((side) => side.inked.rect(0, 0, 20, d - 15));
  spread(20, w - 40, countOf(w, 90), (x) => pen.lines.line(x - 20, d - 20, x + 20, 5));
  pen.dashed.line(20, d, w - 20, d);
};

export const mat: Family<'mat'> = (pen, { pile }) => {
  const [w, d] = pen.size(300, 250);
  if (pile === 'tufted') {
    pen.body.inset(0, 90).inset(40, 60);
    return spread(60, d - 120, 3, (y) => {
      const ripple: number[] = [];
      posts(80, w - 160, 2 * countOf(w, 130, 12), (x) => ripple.push(x, y + (ripple.length % 4 ? 20 : -20)));
      pen.lines.curve(ripple);
    });
  }
  pen.body.inset(0, 15).inset(35);
  spread(45, w - 90, countOf(w, 75, 20), (x) => pen.lines.line(x - 20, 50, x + 20, d / 2, x - 20, d - 50));
};

export const radiatorCover: Family<'radiatorCover'> = (pen) => {
  const [w, d] = pen.size(400, 150);
  pen.body.inset(0, [0, 0, 15, 15]);
  pen.dashed.rect(60, 20, w - 120, d - 90);
  pen.lines.rect(50, d - 50, w - 100, 35);
  cells(50, w - 100, countOf(w, 70), (x, width) => pen.lines.cross(x, d - 50, width, 35));
};

export const electricFire: Family<'electricFire'> = (pen) => {
  const [w, d] = pen.size(400, 180);
  pen.body.inset(0, [0, 0, 20, 20]).rect(50, 25, w - 100, d - 60);
  pen.inked.rect(50, d - 35, w - 100, 14);
  cells(70, w - 140, countOf(w, 220, 8), (x, width) => flame(pen.part(x, 38, width, d - 86)));
};

export const floorVase: Family<'floorVase'> = (pen) => {
  pen.disc(0);
  pen.grid(100, 100);
  pen.body.rings(50, 50, 36, 16);
  spread(0, 360, 7, (angle, i) => {
    const reach = 36 + 12 * jitter(i);
    leaf(pen.at(50, 50, 0, 0, angle).part(-6, -reach, 12, reach - 6).raised, 12, reach - 6);
  });
};

export const tripodLamp: Family<'tripodLamp'> = (pen) => {
  const r = pen.disc(0);
  spread(-150, 360, 3, (angle) =>
    pen.at(...polar(r, r, r * 0.5, angle), r * 0.98, r * 0.1, angle).beneath.inset(0, r * 0.05),
  );
  pen.body.circle(r, r, r * 0.66);
  lampShade(pen, r, r, r * 0.58);
};

export const flushLight: Family<'flushLight'> = (pen) => {
  const r = pen.disc(0);
  pen.body.rings(r, r, r, r * 0.88);
  pen.lines.circle(r, r, r * 0.26).spokes(r, r, r * 0.4, r * 0.7, 12);
};

export const worktop: Family<'worktop'> = (pen) => {
  const [w, d] = pen.size(300, 300);
  pen.body.inset(0, [0, 0, 15, 15]);
  pen.lines.line(0, 25, w, 25);
  pen.dashed.line(0, d - 35, w, d - 35);
  spread(30, w - 60, countOf(w, 90), (x, i) => pen.inked.circle(x, 60 + (d - 130) * jitter(i), 6));
};

export const loftHatch: Family<'loftHatch'> = (pen) => {
  const [w, d] = pen.size(400, 500);
  pen.dashed.inset(0).inset(40);
  pen.both((side) => side.lines.line(w * 0.28, 70, w * 0.28, d - 70));
  pen.lines.rows(w * 0.28, 70, w * 0.44, d - 140, countOf(d, 170, 10));
};

export const stairlift: Family<'stairlift'> = (pen) => {
  const [w, d] = pen.size(1000, 550);
  pen.body.rect(0, 40, w, 90, 30);
  pen.lines.columns(620, 40, w - 660, 90, countOf(w, 120)).arrow([680, 260, w - 60, 260], 70);
  pen.beneath.rect(150, d - 140, 320, 140, 30);
  drawChair(pen.part(40, 130, 540, d - 250), 'body', 'carver');
};
