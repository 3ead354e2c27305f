/** Lamps, ceiling lights and fans. */
import { polar, SMOOTH } from '@/core/furniture/symbols/contour';
import { lampShade } from '@/core/furniture/symbols/motifs';
import type { Family } from '@/core/furniture/symbols/pen';
import { countOf, spread } from '@/core/furniture/symbols/repeat';

export const lamp: Family<'lamp'> = (pen, { kind }) => {
  const r = pen.disc(0);
  if (kind === 'chandelier') {
    const arms = Math.max(5, countOf(r, 60, 16));
    pen.lines.rings(r, r, r * 0.14, r * 0.45).spokes(r, r, r * 0.14, r * 0.66, arms);
    return spread(-90 - 180 / arms, 360, arms, (angle) =>
      pen.body.rings(...polar(r, r, r * 0.82, angle), r * 0.16, r * 0.06),
    );
  }
  pen.body.circle(r, r, r);
  if (kind === 'floor') pen.lines.spokes(r, r, r * 0.62, r, 20);
  if (kind === 'floor' || kind === 'table') lampShade(pen, r, r, r * (kind === 'floor' ? 0.62 : 0.88));
  if (kind === 'pendant') pen.lines.circle(r, r, r * 0.2).spokes(r, r, r * 0.2, r, 4, 45);
  if (kind === 'downlight') pen.lines.circle(r, r, r * 0.72).spokes(r, r, r * 0.4, r * 0.62, 8);
  if (kind === 'downlight') pen.inked.circle(r, r, r * 0.26);
};

export const arcLamp: Family<'arcLamp'> = (pen) => {
  const [w, d] = pen.size(900, 380);
  pen.body.rect(0, d / 2 - 140, 280, 280, 25).circle(w - 190, d / 2, 190);
  pen.inked.pill(125, d / 2 - 12, w - 395, 24).circle(140, d / 2, 35);
  lampShade(pen, w - 190, d / 2, 165);
};

export const deskLamp: Family<'deskLamp'> = (pen) => {
  const [w, d] = pen.size(350, 180);
  pen.body.circle(80, d / 2, 80);
  pen.raised
    .rect(70, d / 2 - 12, w - 220, 24)
    .poly(
      [w - 150, d / 2 - 35, w - 90, d / 2 - 35, w, d / 2 - 90, w, d / 2 + 90, w - 90, d / 2 + 35, w - 150, d / 2 + 35],
      [25, 20, 0, 0, 20, 25],
    );
  pen.inked.circle(80, d / 2, 20).circle((w - 70) / 2, d / 2, 18);
};

export const ceilingFan: Family<'ceilingFan'> = (pen) => {
  const r = pen.disc(0);
  pen.dashed.circle(r, r, r);
  spread(-36, 360, 5, (angle) =>
    pen
      .at(r, r, 2 * r, 2 * r, angle)
      .body.symmetric(
        [r * 0.85, r * 0.04, r * 0.9, r * 0.7, r * 0.97, r * 0.76, r * 0.97, r * 0.9],
        [r * 0.14, r * 0.05, 0, 0],
      ),
  );
  pen.raised.rings(r, r, r * 0.17, r * 0.08);
};

export const trackLights: Family<'trackLights'> = (pen) => {
  const [w, d] = pen.size(300, 180);
  pen.body.rect(0, d / 2 - 18, w, 36);
  spread(0, w, countOf(w, 380), (x, i) =>
    pen
      .at(x, d / 2, 100, 140, i % 2 ? 25 : -25)
      .raised.symmetric([22, 0, 0, 140], [20, 0])
      .rect(0, 120, 100, 20),
  );
};

export const sconce: Family<'sconce'> = (pen) => {
  const [w, d] = pen.size(150, 120);
  pen.inked.rect(w * 0.25, 0, w * 0.5, 18);
  pen.body.rect(0, 18, w, d - 18, [0, 0, SMOOTH, SMOOTH]);
  lampShade(pen, w / 2, d / 2, Math.min(w, d) * 0.26);
};
