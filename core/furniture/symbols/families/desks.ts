/** Desks, with the screens and keyboards that tell them from tables. */
import type { FamilyOptions } from '@/types/symbols';
import { seatSide } from '../chairParts';
import type { Family, Pen } from '../pen';
import { cells, spread } from '../repeat';

function equip(pen: Pen, kit: FamilyOptions<'desk'>['kit']): void {
  const [w, d] = pen.size(kit === 'twoMonitors' ? 1200 : 800, 540);
  const x = w / 2;
  if (kit === 'laptop') {
    pen.raised.rect(x - 170, d - 320, 340, 240, 15).poly([x - 190, d - 400, x + 190, d - 400, x + 170, d - 320, x - 170, d - 320]);
    pen.lines.rect(x - 140, d - 295, 280, 110).rect(x - 50, d - 160, 100, 55).rings(w - 120, 130, 45, 30);
    return;
  }
  const screens = kit === 'monitor' ? 1 : 2;
  spread(x - 280 * screens, 560 * screens, screens, (at) => {
    pen.inked.rect(at - 265, 140, 530, 30);
    pen.lines.curve([at - 100, 140, at - 80, 60, at + 80, 60, at + 100, 140], 30);
  });
  pen.raised.rect(x - 220, d - 220, 440, 140, 15).oval(x + 280, d - 205, 65, 110);
  pen.lines.rows(x - 190, d - 220, 380, 140, 3);
}

export const desk: Family<'desk'> = (pen, { kit, chair }) => {
  const { w, d } = pen;
  const seats = chair ? pen.seats(Math.max(1, Math.floor(w / 1200))) : 1;
  pen.body.inset(0, Math.min(15, w / 4, d / 4));
  cells(0, w, Math.max(1, seats), (x, width) => equip(pen.part(x, 0, width, d), kit));
  if (chair) seatSide(pen, 'task', 'bottom', seats);
};
