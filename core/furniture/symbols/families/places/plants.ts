/** Plants, indoors and out. */
import { polar, SMOOTH } from '@/core/furniture/symbols/contour';
import { flower, leaf } from '@/core/furniture/symbols/motifs';
import type { Family, Pen } from '@/core/furniture/symbols/pen';
import { cells, countOf, jitter, spread } from '@/core/furniture/symbols/repeat';

/** A feathered leaf that arches to the right, with its stalk at the front of the frame. */
function frond(pen: Pen): void {
  pen.grid(100, 160);
  const rib = (along: number, across: number): number[] => [50 + 30 * along ** 2 + across, 160 - 150 * along];
  const edge = (side: number): number[][] =>
    [0.2, 0.32, 0.44, 0.56, 0.68, 0.8].flatMap((along) => [
      rib(along, side * 6),
      rib(along + 0.18, side * 50 * Math.sin(Math.PI * (along + 0.14))),
    ]);
  pen.raised.poly([rib(0, 0), ...edge(-1), rib(1, 0), ...edge(1).reverse()].flat());
}

export const plant: Family<'plant'> = (pen, { kind }) => {
  const r = pen.disc(0);
  if (kind === 'fir') {
    pen.body.star(r, r, r * 0.74, r, 14).star(r, r, r * 0.42, r * 0.64, 10);
    pen.inked.star(r, r, r * 0.09, r * 0.22, 5);
    return spread(0, 360, 7, (angle) => pen.inked.circle(...polar(r, r, r * 0.66, angle), r * 0.045));
  }
  if (kind === 'shrub') {
    pen.body
      .scallops(r, r, r * 0.8, r, 9)
      .scallops(r, r, r * 0.42, r * 0.62, 7)
      .scallops(r, r, r * 0.14, r * 0.28, 4);
    return;
  }
  if (kind === 'tree') {
    // Unfilled, so that what stands under the crown shows.
    pen.lines.scallops(r, r, r * 0.84, r, 15);
    pen.inked.circle(r, r, r * 0.06);
    return spread(0, 360, 5, (angle) =>
      pen
        .at(r, r, 0, 0, angle)
        .lines.line(0, 0, r * 0.04, -r * 0.35, -r * 0.08, -r * 0.68)
        .line(r * 0.04, -r * 0.35, r * 0.22, -r * 0.56),
    );
  }
  pen.beneath.rings(r, r, r * 0.48, r * 0.4);
  spread(0, 360, kind === 'palm' ? 5 : 7, (angle, i) => {
    const length = r * (0.99 - 0.12 * (i % 2));
    const blade = pen.at(r, r, 0, 0, angle).part(-r * 0.29, -length, r * 0.58, length - r * 0.06);
    if (kind === 'palm') return frond(blade);
    leaf(blade.raised, blade.w, blade.d);
    blade.lines.line(blade.w / 2, length * 0.15, blade.w / 2, blade.d);
  });
};

export const planter: Family<'planter'> = (pen) => {
  const [w, d] = pen.size(300, 300);
  pen.body.inset(0).inset(35);
  cells(45, w - 90, countOf(w, 320, 10), (x, width) =>
    cells(45, d - 90, countOf(d, 380, 4), (y, depth) =>
      flower(pen.part(x, y, width, depth).fitted(100, 100).lines, 50, 50, 44),
    ),
  );
};

export const hedge: Family<'hedge'> = (pen) => {
  const [w, d] = pen.size(400, 400);
  const corners: number[] = [];
  const sides = [
    [80, 80, 1, 0],
    [w - 80, 80, 0, 1],
    [w - 80, d - 80, -1, 0],
    [80, d - 80, 0, -1],
  ];
  for (const [x, y, dx, dy] of sides) {
    const length = dx ? w - 160 : d - 160;
    cells(0, length, countOf(length, 260, 30), (at, size, i) => {
      const out = 80 - jitter(i) * 25;
      corners.push(x + dx * at, y + dy * at);
      for (const along of [at, at + size]) corners.push(x + dx * along + dy * out, y + dy * along - dx * out);
    });
  }
  pen.body.poly(
    corners,
    Array.from({ length: corners.length / 2 }, (_, i) => (i % 3 ? SMOOTH : 0)),
  );
  spread(120, w - 240, countOf(w, 330, 30), (x, i) =>
    pen.lines.arc(x, d / 2 + (jitter(i) - 0.5) * d * 0.3, 55, i * 130, i * 130 + 170),
  );
};
