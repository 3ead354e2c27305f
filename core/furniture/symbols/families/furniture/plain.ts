/** Bare shapes to start a piece of one's own from. */
import type { Family } from '@/core/furniture/symbols/pen';

export const plain: Family<'plain'> = (pen, { form }) => {
  if (form === 'l') pen.body.poly(pen.legs('l', 600, 600).edge);
  else if (form === 'rectangle') pen.body.inset(0);
  else {
    const r = pen.disc(0);
    pen.body.circle(r, r, r);
  }
};
