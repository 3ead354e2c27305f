/** Electrical plan symbols. One for a wall has a stem that reaches the wall's face at its back. */
import { letter } from '@/core/furniture/symbols/lettering';
import { leaf } from '@/core/furniture/symbols/motifs';
import type { Family } from '@/core/furniture/symbols/pen';
import { spread } from '@/core/furniture/symbols/repeat';

const PRONGS = { single: [40], duplex: [29, 51], quad: [29, 51], switched: [29, 51], range: [24, 40, 56] };

export const outlet: Family<'outlet'> = (frame, { kind, code }) => {
  const pen = frame.fittedToBack(80, code ? 160 : 90);
  pen.body.circle(40, 48, 32);
  if (kind === 'special') {
    pen.raised.line(40, 0, 40, 16);
    pen.inked.poly([40, 80, 12.3, 32, 67.7, 32]);
  } else PRONGS[kind].forEach((x) => pen.raised.line(x, 0, x, 90));
  if (kind === 'quad') pen.raised.line(0, 37, 80, 37).line(0, 59, 80, 59);
  if (kind === 'switched') pen.inked.band(40, 48, 0, 32, 90, 270);
  if (code) letter(pen, 40, 126, 26, code);
};

export const socket: Family<'socket'> = (frame, { gangs }) => {
  const pen = frame.fittedToBack(80, 80);
  pen.raised.line(40, 0, 40, 36).line(6, 36, 74, 36);
  pen.lines.arc(40, 76, 40, 180, 360);
  if (gangs === 2) pen.lines.arc(40, 76, 26, 180, 360);
};

export const wallSwitch: Family<'wallSwitch'> = (frame, { subscript }) => {
  const pen = frame.fittedToBack(80, 100);
  pen.raised.line(40, 0, 40, 26);
  pen.inked.rect(26, 0, 28, 6);
  letter(pen, 40, 62, 46, 'S', subscript);
};

export const leverSwitch: Family<'leverSwitch'> = (frame, { levers }) => {
  const pen = frame.fittedToBack(90, 90);
  pen.body.circle(45, 45, 14).line(45, 0, 45, 31);
  spread(225 - 180 / levers, 360, levers, (angle) =>
    pen.at(45, 45, 90, 90, angle).raised.line(45, 31, 45, 0).line(45, 0, 59, 0),
  );
};

export const jack: Family<'jack'> = (frame, { carries }) => {
  const pen = frame.fittedToBack(80, 80);
  pen.body.poly([40, 12, 80, 80, 0, 80]).line(40, 0, 40, 12);
  if (carries !== 'data') pen.inked.poly([40, 12, carries === 'both' ? 40 : 80, 80, 0, 80]);
};

export const codedDevice: Family<'codedDevice'> = (frame, { code, boxed, stem }) => {
  const top = stem ? 20 : 0;
  const pen = stem ? frame.fittedToBack(80, 100) : frame.fitted(80, 80);
  pen.body.rect(0, top, 80, 80, boxed ? 0 : 40);
  if (stem) pen.raised.line(40, 0, 40, top);
  letter(pen, 40, top + 40, 50 - 9 * code.length, code);
};

export const roomPoint: Family<'roomPoint'> = (frame, { kind }) => {
  const pen = frame.fitted(100, 100);
  const blades = (count: number, w: number, d: number): void =>
    spread(0, 360, count, (angle) => leaf(pen.at(50, 50, w, 2 * d, angle).raised, w, d));
  if (kind === 'light') pen.body.circle(50, 50, 30).spokes(50, 50, 30, 50, 4);
  if (kind === 'lightingPoint') pen.body.circle(50, 50, 50).spokes(50, 50, 0, 50, 4, 45);
  if (kind === 'recessed' || kind === 'extractor' || kind === 'floorOutlet') pen.body.inset(0).circle(50, 50, 40);
  if (kind === 'recessed') letter(pen, 50, 50, 38, 'R');
  if (kind === 'floorOutlet') pen.raised.line(37, 0, 37, 100).line(63, 0, 63, 100);
  if (kind === 'extractor') blades(3, 34, 37);
  if (kind === 'fan') blades(4, 26, 50);
  if (kind === 'fan' || kind === 'extractor') pen.inked.circle(50, 50, 7);
  if (kind === 'emergency') {
    pen.body.circle(50, 50, 50);
    pen.inked.band(50, 50, 0, 50, -45, 45).band(50, 50, 0, 50, 135, 225);
  }
};

export const wallPoint: Family<'wallPoint'> = (frame, { kind }) => {
  const pen = frame.fittedToBack(90, 90);
  pen.raised.line(45, 0, 45, kind === 'earth' ? 50 : 20);
  if (kind === 'light') {
    pen.body.circle(45, 54, 24).line(45, 20, 45, 30).spokes(45, 54, 24, 38, 2, 0).line(45, 78, 45, 90);
    pen.inked.rect(29, 0, 32, 6);
  }
  if (kind === 'earth') pen.body.line(5, 50, 85, 50).line(19, 68, 71, 68).line(33, 86, 57, 86);
  if (kind === 'bellPush' || kind === 'isolator') pen.body.rect(10, 20, 70, 70);
  if (kind === 'bellPush') pen.inked.circle(45, 55, 14);
  if (kind === 'isolator') pen.lines.line(10, 62, 30, 62, 60, 40).line(62, 62, 80, 62).line(62, 54, 62, 70);
  if (kind === 'flood') {
    pen.body.circle(45, 28, 9);
    pen.both((side) => side.at(24, 56, 34, 54, 30).raised.symmetric([12, 0, 0, 36]).columns(-7, 43, 48, 11, 4));
  }
};

export const stripLight: Family<'stripLight'> = (pen) => {
  const [w, d] = pen.size(300, 160);
  pen.body.inset(0).line(0, d / 2, w, d / 2);
  pen.raised.circle(w / 2, d / 2, 65);
};

export const breakerPanel: Family<'breakerPanel'> = (pen) => {
  pen.body.inset(0);
  pen.inked.poly([0, 0, pen.w, 0, 0, pen.d]);
};

export const cable: Family<'cable'> = (pen, { kind }) => {
  const [w, d] = pen.size(600, 160);
  if (kind === 'switchLeg') pen.dashed.curve([0, d, w * 0.25, 0, w * 0.75, 0, w, d]);
  else {
    pen.lines.line(0, d / 2, w - 150, d / 2);
    pen.inked.poly([w, d / 2, w - 160, d / 2 + 55, w - 160, d / 2 - 55]);
    spread(w / 2 - 130, 180, 3, (x) => pen.lines.line(x + 25, d / 2 - 80, x - 25, d / 2 + 80));
  }
};
