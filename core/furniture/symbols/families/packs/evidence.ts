/** What is found at a crime scene. Each is drawn undistorted on a grid of its own. */
import { SMOOTH } from '@/core/furniture/symbols/contour';
import { shirt } from '@/core/furniture/symbols/motifs';
import type { Family, Pen } from '@/core/furniture/symbols/pen';
import { jitter, spread } from '@/core/furniture/symbols/repeat';
import type { Find } from '@/types/symbols';

const FINDS: Record<Find, (frame: Pen) => void> = {
  pistol(frame) {
    const { body, inked, lines } = frame.fitted(100, 70);
    body.rect(0, 3, 96, 16, 2).poly([4, 19, 98, 19, 90, 27, 100, 70, 76, 70, 66, 26, 4, 26], 3);
    inked.poly([73, 31, 86, 31, 94, 65, 80, 65], 2).rect(4, 0, 4, 3).rect(86, 0, 5, 3);
    lines.curve([46, 26, 46, 42, 69, 42], 8).curve([61, 26, 61, 34, 56, 37]).columns(72, 6, 20, 10, 5);
  },
  revolver(frame) {
    const { body, raised, inked, lines } = frame.fitted(110, 66);
    body.rect(0, 7, 52, 10).poly([50, 4, 82, 4, 88, 16, 98, 20, 86, 34, 50, 30], 4);
    raised.rect(55, 8, 22, 18, 3).rows(55, 8, 14, 18, 3);
    inked
      .poly([96, 19, 106, 32, 110, 66, 88, 66, 89, 42, 82, 33], 8)
      .poly([2, 7, 4, 1, 11, 7])
      .poly([83, 8, 92, 0, 95, 3, 87, 14]);
    lines.curve([61, 31, 61, 47, 81, 47, 81, 34]).curve([73, 33, 73, 39, 68, 42]);
  },
  rifle(frame) {
    const { body, inked, lines } = frame.fitted(220, 48);
    inked.rect(0, 12, 150, 4).rect(3, 9, 3, 3).rect(116, 7, 3, 5).rect(136, 7, 3, 5);
    body
      .poly([56, 16, 154, 16, 168, 22, 178, 19, 220, 21, 220, 48, 172, 32, 166, 35, 152, 27, 58, 22], 3)
      .rect(104, 0, 46, 7, 2);
    lines.curve([134, 26, 135, 36, 150, 36, 151, 27]).line(144, 27, 142, 32);
  },
  knife(frame) {
    const { body, inked, lines } = frame.fitted(120, 30);
    body.poly([0, 6, 74, 6, 74, 25, 16, 25], [0, 0, 0, 30]);
    inked.pill(73, 0, 5, 30).rect(78, 7, 42, 15, [0, 6, 8, 0]);
    lines.line(26, 12, 68, 12);
  },
  club(frame) {
    const { body, lines } = frame.fitted(170, 24);
    body
      .poly([0, 0, 55, 0, 115, 8, 164, 8, 164, 16, 115, 16, 55, 24, 0, 24], [9, 40, 20, 0, 0, 20, 40, 9])
      .pill(164, 4, 6, 16);
    lines.columns(122, 8, 42, 8, 7);
  },
  cartridgeCase(frame) {
    const { body, inked } = frame.fitted(40, 80);
    body.symmetric([4, 5, 4, 66, 8, 70, 8, 74]).rect(2, 74, 36, 6, 1);
    inked.oval(4, 0, 32, 10);
  },
  bullet(frame) {
    frame.fitted(40, 70).inked.symmetric([19, 0, 3, 14, 3, 52], [0, 24, 0]).rect(3, 56, 34, 14, [0, 0, 3, 3]);
  },
  shotgunShell(frame) {
    const { body, inked, lines } = frame.fitted(40, 90);
    body.rect(4, 0, 32, 66, [5, 5, 0, 0]);
    lines.columns(4, 8, 32, 58, 4).line(4, 8, 36, 8);
    inked.rect(3, 66, 34, 20).rect(0, 85, 40, 5);
  },
  bloodPool(frame) {
    const edge = [6, 22, 24, 0, 48, 14, 74, 2, 92, 26, 78, 44, 86, 70, 54, 80, 40, 62, 14, 74, 0, 52, 14, 40];
    frame.fitted(100, 80).inked.poly(edge, SMOOTH).circle(94, 52, 4).circle(34, 76, 2.5);
  },
  spatter(frame) {
    const pen = frame.fitted(100, 100);
    pen.inked.star(50, 50, 7, 17, 7, SMOOTH);
    spread(0, 360, 13, (angle, i) => {
      const out = 18 * jitter(i);
      pen
        .at(50, 50, 100, 100, angle)
        .inked.oval(48, out + 5, 4, 11)
        .circle(50, out + 1.5, 1.3);
    });
  },
  bareFoot(frame) {
    const { inked } = frame.fitted(44, 100);
    inked.poly([0, 20, 24, 16, 44, 32, 37, 64, 35, 100, 10, 100, 10, 76, 22, 58, 2, 44], SMOOTH).oval(1, 0, 12, 16);
    [7, 10, 15, 22].forEach((y, i) => inked.circle(19.5 + i * 7, y, 4 - i * 0.35));
  },
  hand(frame) {
    const pen = frame.fitted(84, 100);
    pen.inked.poly([24, 46, 50, 40, 74, 52, 68, 100, 30, 100], 16);
    const digits = [
      [13, 66, 30, -42],
      [26, 24, 36, -12],
      [44, 19, 38, 0],
      [61, 23, 35, 11],
      [75, 36, 27, 24],
    ];
    digits.forEach(([x, y, length, angle]) => pen.at(x, y, 11, length, angle).inked.pill(0, 0, 11, length));
  },
  fingerprint(frame) {
    const pen = frame.fitted(76, 100);
    pen.grid(100, 100);
    pen.body.circle(50, 50, 50);
    [6, 15, 24, 33, 42].forEach((radius, i) => pen.lines.arc(50, 50, radius, 120 + i * 67, 435 + i * 67));
  },
  glass(frame) {
    const { body } = frame.fitted(100, 84);
    body.poly([0, 22, 42, 0, 36, 40]).poly([50, 6, 88, 12, 72, 30, 45, 42]).poly([54, 47, 100, 30, 84, 70]);
    body.poly([8, 42, 37, 48, 20, 80]).poly([45, 52, 66, 70, 38, 84]).poly([74, 76, 86, 78, 76, 84]);
  },
  dna(frame) {
    const pen = frame.fitted(50, 100);
    pen.both(({ lines }) => lines.curve([2, 0, 2, 14, 48, 36, 48, 64, 2, 86, 2, 100]));
    [3, 45, 55, 97].forEach((y) => pen.raised.line(3, y, 47, y));
    [13, 36, 64, 87].forEach((y) => pen.raised.line(9, y, 41, y));
  },
  fibres(frame) {
    frame
      .fitted(100, 60)
      .lines.curve([0, 30, 22, 0, 52, 52, 100, 10])
      .curve([4, 54, 36, 22, 66, 60, 98, 36])
      .curve([14, 8, 52, 0, 66, 30, 90, 58]);
  },
  syringe(frame) {
    const { body, inked, lines } = frame.fitted(120, 30);
    body.rect(32, 6, 60, 18, [5, 0, 0, 5]).rect(92, 12, 24, 6).line(0, 15, 26, 15);
    inked.rect(25, 12, 7, 6).rect(90, 0, 3, 30).rect(116, 5, 4, 20).rect(72, 6, 4, 18);
    lines.columns(32, 6, 40, 8, 5);
  },
  drugs(frame) {
    const pen = frame.fitted(90, 70);
    const capsule = pen.at(30, 30, 66, 24, -45);
    capsule.body.pill(0, 0, 66, 24);
    capsule.inked.rect(0, 0, 33, 24, [12, 0, 0, 12]);
    pen.body.circle(70, 50, 19).spokes(70, 50, 0, 19, 2, 30);
  },
  cigarette(frame) {
    const { body, inked, lines } = frame.fitted(100, 50);
    body.rect(8, 36, 92, 14);
    inked.rect(72, 36, 28, 14).rect(0, 36, 6, 14, [5, 0, 0, 5]);
    lines.curve([4, 31, 0, 20, 16, 14, 10, 0]).curve([14, 31, 12, 23, 26, 16, 22, 6]);
  },
  phone(frame) {
    const { body, inked } = frame.fitted(50, 90);
    body.inset(0, 8).rect(5, 11, 40, 64);
    inked.pill(18, 4, 14, 3).circle(25, 82.5, 3.5);
  },
  paper(frame) {
    const { body, lines } = frame.fitted(70, 90);
    body.poly([0, 0, 50, 0, 70, 20, 70, 90, 0, 90]);
    lines.line(50, 0, 50, 20, 70, 20).rows(12, 22, 46, 66, 5);
  },
  bottle(frame) {
    const { body, inked } = frame.fitted(34, 100);
    body.symmetric([11, 6, 11, 28, 0, 40, 0, 100], [0, 6, 8, 4]).rect(0, 56, 34, 26);
    inked.rect(10, 0, 14, 7, 1);
  },
  clothing: shirt,
};

export const evidence: Family<'evidence'> = (pen, { find }) => FINDS[find](pen);
