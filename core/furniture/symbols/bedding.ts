/** A made bed: pillows, and a duvet with its corner turned down. */
import type { Pen } from './pen';
import { cells } from './repeat';

/** A second pillow arrives at the narrowest double mattress. */
const PILLOW_STEP = 590;

export function drawBedding(pen: Pen): void {
  const [w, d] = pen.size(600, 1200);
  const pillows = w < 2 * PILLOW_STEP ? 1 : Math.min(20, Math.max(2, Math.floor(w / 750)));
  const top = 520;
  const fold = Math.min(420, w * 0.45);
  pen.body.inset(0, 50);
  cells(30, w - 60, pillows, (x, room) => {
    const width = Math.min(680, room - 70);
    pen.raised.rect(x + (room - width) / 2, 70, width, 370, 90);
  });
  pen.raised.poly([0, top, w - fold, top, w, top + fold, w, d, 0, d], [0, 0, 0, 50, 50]);
  pen.lines.curve([w - fold, top, w - fold, top + fold, w, top + fold], 50).line(0, top + 140, w - fold, top + 140);
}
