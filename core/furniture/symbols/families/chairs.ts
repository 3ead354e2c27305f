/** Single seats. */
import { drawChair } from '../chairParts';
import type { Family } from '../pen';

export const chair: Family<'chair'> = (pen, { style }) => {
  pen.seats(1);
  if (style === 'stool') pen.disc(0);
  drawChair(pen, 'body', style);
};
