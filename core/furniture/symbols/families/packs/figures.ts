/** People from above, on a grid of centimetres. */
import { polar, SMOOTH } from '@/core/furniture/symbols/contour';
import type { Family, Pen } from '@/core/furniture/symbols/pen';
import { headingOf } from '@/core/geometry/vector';

type Joint = [x: number, y: number, halfWidth: number];

/** A limb's two sides, from the trunk out to a rounded end. */
function limb(pen: Pen, ...joints: Joint[]): void {
  const side = (turn: number): number[][] =>
    joints.map(([x, y, half], i) => {
      const [from, to] = [joints[i - 1] ?? joints[i], joints[i + 1] ?? joints[i]];
      return polar(x, y, half, headingOf({ x: to[0] - from[0], y: to[1] - from[1] }) + turn);
    });
  pen.body.poly([...side(90), ...side(-90).reverse()].flat(), 6);
}

export const figure: Family<'figure'> = (frame, { pose }) => {
  if (pose === 'standing') {
    const pen = frame.fitted(56, 36);
    pen.both((half) => half.body.oval(16, 10, 10, 26).oval(0, 6, 12, 20));
    pen.raised.rect(5, 0, 46, 24, [16, 16, 10, 10]);
    pen.inked.oval(19, 3, 18, 21).poly([25, 22, 31, 22, 28, 28]);
  }
  if (pose === 'faceUp') {
    const pen = frame.fitted(80, 180);
    pen.both((half) => {
      limb(half, [23, 32, 5], [14, 62, 4.5], [8, 86, 3], [6, 93, 4.5], [5, 103, 3]);
      limb(half, [31, 88, 8.5], [29, 130, 6], [28, 165, 3.6], [19, 177, 4]);
      half.inked.circle(36, 11, 1.2);
    });
    pen.body.rect(35.5, 20, 9, 12);
    pen.raised.oval(30, 0, 20, 25).symmetric([35, 28, 19, 32, 26, 70, 22, 92, 38, 102], [0, 7, 20, 3, 2]);
    pen.lines.line(37, 19.5, 43, 19.5).line(40, 12, 40, 16);
  }
  if (pose === 'faceDown') {
    const pen = frame.fitted(110, 180);
    limb(pen, [66, 39, 5], [93, 37, 4.5], [93, 16, 3], [93, 10, 4.5], [92, 1, 3]);
    limb(pen, [34, 35, 5], [15, 58, 4.5], [9, 82, 3], [7, 89, 4.5], [6, 99, 3]);
    limb(pen, [41, 90, 8.5], [36, 131, 6], [34, 168, 3.6], [20, 175, 3.5]);
    limb(pen, [57, 90, 8.5], [85, 120, 6.5], [72, 156, 3.6], [87, 163, 3.5]);
    const trunk = pen.part(10, 3, 80, 104);
    trunk.body.rect(35.5, 20, 9, 12);
    trunk.raised.symmetric([35, 28, 19, 31, 26, 70, 20, 99, 39, 100], [0, 7, 20, 14, 2]);
    trunk.inked.oval(30, 0, 20, 24);
    trunk.lines.line(40, 38, 40, 76);
  }
  if (pose === 'onSide') {
    const pen = frame.fitted(80, 140);
    limb(pen, [17, 80, 10], [48, 103, 7], [22, 127, 4], [31, 137, 3.5]);
    limb(pen, [17, 76, 10], [66, 76, 7.5], [59, 116, 4], [74, 121, 3.5]);
    limb(pen, [26, 34, 5], [51, 56, 5], [66, 38, 3], [70, 33, 4.5], [75, 26, 3]);
    limb(pen, [26, 33, 5], [38, 16, 4.5]);
    pen.raised.circle(42, 12, 11.5).poly([20, 22, 42, 32, 29, 58, 33, 90, 2, 92, 3, 48], SMOOTH);
    pen.inked.circle(47, 13, 1.2);
  }
};
