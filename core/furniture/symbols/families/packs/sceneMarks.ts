/** What an investigator adds to a sketch, and the trails that grow with their length. */
import { SMOOTH } from '@/core/furniture/symbols/contour';
import { letter } from '@/core/furniture/symbols/lettering';
import { flame } from '@/core/furniture/symbols/motifs';
import type { Family, Pen } from '@/core/furniture/symbols/pen';
import { cells, countOf, jitter, spread } from '@/core/furniture/symbols/repeat';

export const evidenceMarker: Family<'evidenceMarker'> = (frame, { form }) => {
  const code = frame.takeLabel();
  const pen = frame.fitted(100, 100);
  if (form === 'tent') pen.body.symmetric([18, 0, 0, 100], 4);
  else pen.body.circle(50, 50, 50);
  if (form === 'tent') pen.inked.symmetric([18, 0, 16, 12], [4, 0]);
  letter(pen, 50, form === 'tent' ? 56 : 50, 60 - 11 * code.length, code);
};

export const sceneSign: Family<'sceneSign'> = (frame, { kind }) => {
  const pen = frame.fitted(100, 100);
  if (kind === 'datum') {
    pen.body.circle(50, 50, 34).spokes(50, 50, 34, 50, 4);
    pen.inked.band(50, 50, 0, 34, -90, 0).band(50, 50, 0, 34, 90, 180);
  }
  if (kind === 'north') {
    pen.body.poly([50, 30, 74, 100, 50, 84, 26, 100]);
    pen.inked.poly([50, 30, 50, 84, 26, 100]);
    letter(pen, 50, 13, 20, 'N');
  }
  if (kind === 'camera') {
    pen.body.rect(24, 72, 52, 28, 5);
    pen.inked.symmetric([36, 54, 42, 72]).circle(66, 82, 3.5);
    pen.both(({ dashed }) => dashed.line(36, 54, 4, 0));
  }
  if (kind === 'fire') {
    pen.body.circle(50, 50, 50);
    flame(pen.part(20, 12, 60, 72));
  }
  if (kind === 'way') pen.body.poly([50, 0, 90, 46, 66, 46, 66, 100, 34, 100, 34, 46, 10, 46]);
};

export const wallDamage: Family<'wallDamage'> = (frame, { kind }) => {
  const pen = frame.fittedToBack(80, 90);
  if (kind === 'bulletHole') {
    pen.body.star(40, 50, 20, 40, 9).line(40, 0, 40, 10);
    pen.inked.circle(40, 50, 12);
  } else {
    pen.body.poly([0, 0, 80, 0, 66, 10, 76, 28, 54, 20, 40, 34, 26, 20, 4, 28, 14, 10]);
    pen.inked.poly([40, 38, 60, 64, 47, 64, 47, 90, 33, 90, 33, 64, 20, 64]);
  }
};

function sole(frame: Pen): void {
  const { body, inked, lines } = frame.fitted(40, 100);
  body.poly([6, 0, 30, 0, 40, 34, 33, 64, 10, 64, 0, 34], [SMOOTH, SMOOTH, SMOOTH, 0, 0, SMOOTH]);
  spread(12, 46, 4, (y) => lines.line(11, y + 3, 20, y - 2, 30, y + 3));
  inked.rect(9, 72, 25, 28, [0, 0, 12, 12]);
}

export const shoePrint: Family<'shoePrint'> = sole;

export const trail: Family<'trail'> = (pen, { of }) => {
  const [w, d] = pen.size(600, of === 'steps' ? 320 : 100);
  if (of === 'steps') {
    spread(0, w, countOf(w, 450), (x, i) => {
      const foot = pen.at(x, d / 2 + (i % 2 ? 95 : -95), 120, 300, 90);
      sole(i % 2 ? foot : foot.flipped());
    });
  }
  if (of === 'blood') {
    spread(0, w, countOf(w, 170), (x, i) => {
      const y = 35 + (d - 70) * jitter(i);
      pen.inked.circle(x - 20, y, 33).poly([x + 60, y, x - 6, y + 30, x - 6, y - 30]);
    });
  }
  if (of === 'dragging') {
    [0, 0.1, 0.2, 0.8, 0.9, 1].forEach((share, i) =>
      pen.lines.line(200 * jitter(i), d * share, w - 200 * jitter(i + 3), d * share),
    );
    pen.lines.arrow([w / 2 - 200, d / 2, w / 2 + 200, d / 2], 90);
  }
  if (of === 'tyre') {
    cells(0, w, countOf(w, 130), (x, step) =>
      pen.inked.poly([x, 0, x + step * 0.45, 0, x + step, d / 2, x + step * 0.45, d, x, d, x + step * 0.55, d / 2]),
    );
  }
  if (of === 'tape') {
    pen.body.inset(0);
    cells(0, w, countOf(w, 250), (x, step) =>
      pen.inked.poly([x + step * 0.3, 0, x + step * 0.8, 0, x + step * 0.5, d, x, d]),
    );
  }
  if (of === 'shot') {
    pen.body.circle(40, d / 2, 40);
    pen.dashed.line(80, d / 2, w - 150, d / 2);
    pen.inked.poly([w, d / 2, w - 150, d / 2 + 50, w - 150, d / 2 - 50]);
  }
};
