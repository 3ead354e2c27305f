/** Turns a symbol's steps into SVG path data. */
import { toRadians } from '@/core/geometry/vector';
import type { PathStep } from '@/types/catalog';
import type { Point } from '@/types/geometry';

interface Placement extends Point {
  rotation: number;
}

const AT_ORIGIN: Placement = { x: 0, y: 0, rotation: 0 };

const TENTHS = ['', '.1', '.2', '.3', '.4', '.5', '.6', '.7', '.8', '.9'];

/** Built from integers, which engines print much faster than fractions. */
function toTenth(value: number): string {
  const tenths = Math.round(Math.abs(value) * 10);
  return (value < 0 && tenths > 0 ? '-' : '') + Math.floor(tenths / 10) + TENTHS[tenths % 10];
}

/** The steps turned about the origin, moved to `place` and rounded to 0.1 mm. */
export function pathData(steps: readonly PathStep[], place: Placement = AT_ORIGIN): string {
  const radians = toRadians(place.rotation);
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  const pair = (x: number, y: number): string =>
    `${toTenth(place.x + x * cos - y * sin)} ${toTenth(place.y + x * sin + y * cos)}`;

  let data = '';
  for (const step of steps) {
    if (step[0] === 'Z') data += 'Z';
    else if (step[0] === 'C') data += `C${pair(step[1], step[2])} ${pair(step[3], step[4])} ${pair(step[5], step[6])}`;
    else data += step[0] + pair(step[1], step[2]);
  }
  return data;
}
