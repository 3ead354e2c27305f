/** Sanitary ware. Rims, taps and drains keep their size as a bowl grows. */
import { arcCorners, SMOOTH } from '@/core/furniture/symbols/contour';
import { tap } from '@/core/furniture/symbols/motifs';
import type { Family, Pen } from '@/core/furniture/symbols/pen';
import { countOf, roomFor, spread } from '@/core/furniture/symbols/repeat';

/** An egg-shaped bowl with a flat back that fills the frame, less a margin. */
function pan(pen: Pen, margin: number, top: number, back: number): void {
  const { d } = pen;
  pen.raised.symmetric([margin + 25, top, margin, top + (d - top) * 0.35, margin, d - margin], [back, SMOOTH, SMOOTH]);
}

function drawToilet(pen: Pen, cistern: number): void {
  const [w, d] = pen.size(300, 450);
  const bowl = pen.part(w * 0.04, cistern, w * 0.92, d - cistern);
  pen.body.rect(0, 0, w, cistern, [8, 8, 35, 35]);
  pen.lines.pill(w / 2 - 35, cistern * 0.32, 70, cistern * 0.36);
  pan(bowl, 0, 0, 20);
  bowl.lines.oval(55, 90, bowl.w - 110, bowl.d - 140).line(22, 50, bowl.w - 22, 50);
}

export const toilet: Family<'toilet'> = (pen, { kind }) => {
  if (kind === 'cistern' || kind === 'hung') return drawToilet(pen, kind === 'hung' ? 45 : 190);
  const [w, d] = pen.size(kind === 'accessible' ? 700 : 300, kind === 'accessible' ? 600 : 300);
  if (kind === 'accessible') {
    drawToilet(pen.at(w / 2, d / 2, 400, d), 190);
    return pen.both((side) => side.body.rect(0, 0, 110, 30).rect(37, 30, 36, d - 30, [0, 0, 18, 18]));
  }
  if (kind === 'bidet') {
    pan(pen, 0, 0, 20);
    pan(pen, 40, 130, 70);
    pen.lines.circle(w / 2, d * 0.55, 22);
    return tap(pen, w / 2, 65, 90);
  }
  pen.body.rect(0, 0, w, 50).symmetric([15, 50, 50, d * 0.75, w * 0.42, d], [0, SMOOTH, SMOOTH]);
  pen.lines.symmetric([65, 85, 90, d * 0.7, w * 0.44, d - 45], [30, SMOOTH, SMOOTH]).circle(w / 2, d * 0.48, 24);
};

/** A quarter-round piece for the back left corner, with straight returns. Gives its edge at an inset. */
function quadrant(pen: Pen, radius: number): (inset: number) => number[] {
  const { w, d } = pen;
  const edge = (inset: number): number[] => [
    inset,
    inset,
    w - inset,
    inset,
    ...arcCorners(w - radius, d - radius, radius - inset, 0, 90),
    inset,
    d - inset,
  ];
  pen.outline(edge(0));
  pen.body.poly(edge(0));
  return edge;
}

export const basin: Family<'basin'> = (pen, { kind }) => {
  const [w, d] = pen.size(kind === 'corner' ? 400 : 300, kind === 'corner' ? 400 : 280);
  if (kind === 'corner') {
    quadrant(pen, Math.min(w, d) * 0.8);
    const bowl = pen.fitted(400, 400).at(185, 185, 330, 330, -45);
    bowl.lines.oval(5, 95, 320, 225).circle(165, 215, 20);
    return tap(bowl, 165, 45, 100);
  }
  const round = Math.min(w / 2, d * 0.7);
  if (kind === 'pedestal')
    pen.body.inset(0, [20, 20, round, round]).rect(45, 105, w - 90, d - 145, [70, 70, round - 45, round - 45]);
  else pen.body.inset(0, 20).rect(30, 95, w - 60, d - 125, 35);
  pen.lines.circle(w / 2, d * 0.6, 22);
  tap(pen, w / 2, 52, 95);
};

export const vanity: Family<'vanity'> = (pen, { bowl }) => {
  const [w, d] = pen.size(500, 420);
  pen.body.inset(0);
  spread(0, w, roomFor(w, 600), (x) => {
    if (bowl === 'inset') pen.lines.oval(x - 210, 100, 420, Math.min(d - 140, 340)).circle(x, 255, 22);
    else pen.lines.rings(x, 250, 160, 135, 22);
    tap(pen, x, 50, 100);
  });
};

export const bath: Family<'bath'> = (pen, { kind }) => {
  const [w, d] = pen.size(900, kind === 'corner' ? 900 : 500);
  if (kind === 'corner') {
    quadrant(pen, Math.min(w, d) * 0.75);
    const shelf = Math.min(w, d) * 0.44;
    const nose = Math.min(w, d) * 0.75 - 70;
    pen.lines.poly(
      [shelf, 60, w - 70, 60, w - 70, d - nose - 70, w - 70, d - 70, w - nose - 70, d - 70, 60, d - 70, 60, shelf],
      [120, 140, 0, nose, 0, 140, 120],
    );
    pen.lines.circle(shelf, shelf, 35);
    return tap(pen.at(shelf * 0.45, shelf * 0.45, 0, 0, -45), 0, 0, 170);
  }
  const end = Math.min(d / 2, w / 3) - 70;
  if (kind === 'freestanding') {
    pen.body.pill(0, 0, w, d).pill(55, 55, w - 110, d - 110);
    pen.lines.circle(w / 2, d / 2, 30);
    return tap(pen.part(0, 0, w, d, d > w ? 'left' : 'top'), Math.max(w, d) / 2, 28, 140);
  }
  pen.body.inset(0, 15);
  if (kind === 'door') {
    pen.lines
      .inset(70, 90)
      .rect(w - 70 - w * 0.28, 100, w * 0.28 - 30, d - 200, 60)
      .rect(w * 0.2, d - 70, w * 0.32, 70);
    pen.inked.pill(w * 0.42, d - 46, w * 0.08, 22);
  } else pen.lines.rect(110, 65, w - 180, d - 130, [90, end, end, 90]);
  pen.lines.circle(300, d / 2, 30);
  tap(pen.part(0, 0, w, d, 'left'), d / 2, 45, 130);
  if (kind === 'shower') {
    pen.inked.rect(0, d - 40, Math.min(800, w / 2), 24);
    pen.dashed.circle(300, d / 2, 130).spokes(300, d / 2, 60, 130, 8);
  }
};

export const shower: Family<'shower'> = (pen, { kind }) => {
  const [w, d] = pen.size(600, 600);
  const drain = (x: number, y: number): void => void pen.lines.rings(x, y, 55, 22);
  if (kind === 'quadrant') {
    const radius = Math.min(w, d) * 0.6;
    pen.lines
      .poly(quadrant(pen, radius)(55))
      .line(55, 55, 210, 210)
      .line(290, 250, w - 55, d - radius)
      .line(250, 290, w - radius, d - 55);
    return drain(250, 250);
  }
  pen.body.inset(0);
  if (kind === 'walkIn') {
    pen.lines
      .rect(60, 90, 70, d - 180)
      .rows(60, 90, 70, d - 180, countOf(d, 70))
      .line(w * 0.4, 0, w * 0.4, d / 2 - 130);
    pen.lines.circle(w * 0.4, d / 2, 130).spokes(w * 0.4, d / 2, 45, 100, 10);
    return void pen.inked.rect(0, d - 25, w * 0.62, 25);
  }
  const margin = kind === 'tray' ? 55 : 0;
  const [x, y] = [w / 2, d / 2];
  drain(x, y);
  pen.both((side) =>
    side[margin ? 'lines' : 'dashed']
      .line(margin + 12, margin + 12, x - 40, y - 40)
      .line(margin + 12, d - margin - 12, x - 40, y + 40),
  );
  if (kind === 'tray') return void pen.lines.inset(margin, 40);
  pen.inked.poly([w * 0.3, 35, w - 35, 35, w - 35, d * 0.7, w - 65, d * 0.7, w - 65, 65, w * 0.3, 65]);
  showerSeat(pen.part(0, y - d * 0.17, w * 0.25, d * 0.34, 'left'), {});
};

export const showerSeat: Family<'showerSeat'> = (pen) => {
  const [w, d] = pen.size(250, 250);
  pen.raised.rect(0, 45, w, d - 45, [0, 0, 50, 50]);
  pen.lines.rows(0, 45, w, d - 45, countOf(d, 80, 10));
  pen.both((side) => side.inked.rect(w * 0.15, 0, 45, 45));
};

export const towelRail: Family<'towelRail'> = (pen) => {
  const [w, d] = pen.size(300, 100);
  pen.both((side) => side.body.rect(12, 0, 20, d - 70).circle(22, d - 48, 22));
  pen.body.rect(44, d - 58, w - 88, 20);
  pen.raised.rect(w * 0.25, d - 85, w * 0.5, 85, 22);
  pen.lines.columns(w * 0.6, d - 85, w * 0.12, 85, 3);
};

export const sauna: Family<'sauna'> = (pen) => {
  const [w, d] = pen.size(1300, 1400);
  pen.body.inset(0).inset(80);
  pen.lines
    .rows(80, 80, w - 160, 600, 6)
    .rect(80, 680, w - 160, 12)
    .rows(80, 692, w - 640, 400, 4)
    .line(w - 560, 692, w - 560, 1092, 80, 1092);
  pen.lines.rect(w - 480, d - 480, 360, 360, 30).rect(200, d - 80, 600, 80);
  spread(w - 450, 300, 2, (x) => spread(d - 450, 300, 2, (y) => pen.lines.circle(x, y, 62)));
};
