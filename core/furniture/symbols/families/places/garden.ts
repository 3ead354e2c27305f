/** Things for terraces and gardens. */
import { polar, SMOOTH } from '@/core/furniture/symbols/contour';
import { flame } from '@/core/furniture/symbols/motifs';
import type { Family, Pen } from '@/core/furniture/symbols/pen';
import { cells, countOf, posts, roomFor, spread } from '@/core/furniture/symbols/repeat';

function ripple(pen: Pen, x: number, y: number, reach: number): void {
  pen.lines.curve(
    [-1, -0.6, -0.2, 0.2, 0.6, 1].flatMap((step, i) => [
      x + step * reach,
      y + (i % 5 ? (i % 2 ? -0.2 : 0.2) : 0) * reach,
    ]),
  );
}

/** Unfilled, so that the table under it shows. */
export const parasol: Family<'parasol'> = (pen) => {
  const r = pen.disc(0);
  pen.lines.star(
    r,
    r,
    r * 0.88,
    r,
    8,
    Array.from({ length: 16 }, (_, i) => (i % 2 ? SMOOTH : 0)),
  );
  pen.lines.spokes(r, r, r * 0.04, r, 8).star(r, r, r * 0.22, r * 0.24, 8);
  pen.inked.circle(r, r, r * 0.04);
};

export const lounger: Family<'lounger'> = (pen) => {
  const [w, d] = pen.size(500, 1300);
  pen.seats(1);
  pen.body.rect(35, 0, w - 70, d, 50);
  pen.raised.pill(120, 70, w - 240, 210);
  pen.both((side) => side.raised.pill(0, d * 0.3, 70, d * 0.26));
  pen.lines.line(105, d * 0.36, w - 105, d * 0.36).rows(90, d * 0.36, w - 180, d * 0.64, countOf(d * 0.64, 110));
};

export const hammock: Family<'hammock'> = (pen) => {
  const [w, d] = pen.size(1500, 500);
  pen.both((end) => {
    end.beneath.pill(w * 0.27, 0, 60, d);
    end.inked.circle(35, d / 2, 35).pill(w * 0.2 - 30, d * 0.14, 30, d * 0.72);
    posts(d * 0.16, d * 0.68, 4, (y) => end.lines.line(35, d / 2, w * 0.2 - 30, y));
  });
  pen.body.poly(
    [w * 0.2, d * 0.15, w / 2, 0, w * 0.8, d * 0.15, w * 0.8, d * 0.85, w / 2, d, w * 0.2, d * 0.85],
    [0, SMOOTH, 0, 0, SMOOTH, 0],
  );
  spread(d * 0.2, d * 0.6, 4, (y) => pen.lines.curve([w * 0.2, y, w / 2, d / 2 + (y - d / 2) * 1.4, w * 0.8, y]));
};

export const gasGrill: Family<'gasGrill'> = (pen) => {
  const [w, d] = pen.size(1000, 450);
  pen.both((side) => side.body.rect(0, 60, 300, d - 140, [35, 0, 0, 35]));
  pen.body.rect(300, 0, w - 600, d, 30).rect(335, 45, w - 670, d - 155, 15);
  pen.lines.columns(335, 45, w - 670, d - 155, countOf(w - 670, 50)).rings(w - 150, d / 2 - 10, 90, 35);
  spread(330, w - 660, countOf(w - 600, 170, 12), (x) => pen.inked.circle(x, d - 55, 22));
};

export const kettleGrill: Family<'kettleGrill'> = (pen) => {
  const r = pen.disc(0);
  const grate = r * 0.76;
  pen.both((side) => side.beneath.rect(r * 0.03, r * 0.78, r * 0.3, r * 0.44, r * 0.08));
  pen.body.rings(r, r, r * 0.86, grate);
  spread(-grate, 2 * grate, 10, (x) => {
    const half = Math.sqrt(grate ** 2 - x ** 2);
    pen.lines.line(r + x, r - half, r + x, r + half);
  });
};

export const firePit: Family<'firePit'> = (pen) => {
  const r = pen.disc(0);
  pen.body.rings(r, r, r, r * 0.68);
  pen.lines.spokes(r, r, r * 0.68, r, Math.max(8, countOf(r, 36, 30)));
  flame(pen.at(r, r, r * 0.9, r * 0.9));
};

export const hotTub: Family<'hotTub'> = (pen) => {
  const [w, d] = pen.size(1300, 1300);
  pen.body.inset(0, 260);
  pen.lines.poly(
    [150, 150, w / 2, 290, w - 150, 150, w - 290, d / 2, w - 150, d - 150, w / 2, d - 290, 150, d - 150, 290, d / 2],
    420,
  );
  [-1, 0, 1].forEach((step) => ripple(pen, w / 2, d / 2 + step * 150, 300));
  pen.both((side) => {
    side.at(215, 215, 300, 100, -45).inked.inset(0, 50);
    side.at(215, d - 215, 300, 100, 45).inked.inset(0, 50);
    [0.3, 0.7].forEach((share) =>
      side.lines.circle(w * 0.27, d * share, 40).circle(w * 0.27 + 100, d * share - 50, 24),
    );
  });
};

export const pool: Family<'pool'> = (pen) => {
  const [w, d] = pen.size(3000, 2000);
  pen.body.inset(0, 120).inset(300, 60);
  [500, 800, 1100].forEach((radius) => pen.lines.arc(300, 300, radius, 0, 90));
  pen.lines.columns(300, 0, w - 600, 300, countOf(w, 600)).columns(300, d - 300, w - 600, 300, countOf(w, 600));
  for (const x of [0, w - 300]) pen.lines.rows(x, 0, 300, d, countOf(d, 600));
  spread(1400, w - 1900, countOf(w, 2200), (x, i) =>
    [0, 200].forEach((dy) => ripple(pen, x, d * (i % 2 ? 0.4 : 0.58) + dy, 420)),
  );
};

export const trampoline: Family<'trampoline'> = (pen) => {
  const r = pen.disc(500);
  pen.body.rings(r, r, r, r - 70, r - 260);
  pen.lines.spokes(r, r, r - 260, r - 70, countOf(r, 35, 48)).spokes(r, r, 0, r * 0.1, 4);
  spread(0, 360, 6, (angle) => pen.inked.circle(...polar(r, r, r - 40, angle), 38));
};

export const swingSet: Family<'swingSet'> = (pen) => {
  const [w, d] = pen.size(1400, 900);
  const seats = roomFor(w - 500, 850);
  pen.both((side) => side.body.poly([0, 0, 80, 0, 290, d / 2, 80, d, 0, d, 210, d / 2]));
  spread(300, w - 600, seats, (x) => {
    pen.body.rect(x - 220, d * 0.72, 440, 170, 30);
    pen.lines.line(x - 190, d / 2 + 45, x - 190, d * 0.72).line(x + 190, d / 2 + 45, x + 190, d * 0.72);
  });
  pen.raised.rect(150, d / 2 - 45, w - 300, 90, 20);
};

/** Open roofs are unfilled, so that what stands under them shows. */
export const roof: Family<'roof'> = (pen, { kind }) => {
  const [w, d] = pen.size(1200, 1200);
  if (kind === 'shed') {
    pen.body.inset(0).rect(w / 2 - 45, 0, 90, d);
    const courses = countOf(w / 2, 230, 8);
    const shingles = countOf(d, 320, 12);
    const shift = d / shingles / 2;
    return pen.both((slope) => {
      slope.lines.columns(0, 0, w / 2 - 45, d, courses);
      cells(0, w / 2 - 45, courses, (x, width, i) =>
        slope.lines.rows(x, i % 2 ? -shift : 0, width, d + (i % 2 ? 2 * shift : 0), shingles + (i % 2)),
      );
    });
  }
  const bays = kind === 'gazebo' ? 1 : countOf(w, 3000);
  const edge = kind === 'pergola' ? 200 : 0;
  posts(edge, w - 110 - 2 * edge, bays, (x) => pen.inked.rect(x, edge, 110, 110).rect(x, d - 110 - edge, 110, 110));
  if (kind === 'pergola') {
    pen.lines.rect(0, edge + 20, w, 70).rect(0, d - edge - 90, w, 70);
    return spread(100, w - 200, countOf(w, 400), (x) => pen.lines.rect(x - 25, 0, 50, d));
  }
  const hip = kind === 'gazebo' ? w / 2 : Math.min(w, d) * 0.45;
  pen.lines.inset(0).inset(110);
  pen.both((side) => side.dashed.line(110, 110, hip, d / 2, 110, d - 110));
  if (kind === 'marquee') pen.dashed.line(hip, d / 2, w - hip, d / 2).columns(0, 110, w, d - 220, bays);
};
