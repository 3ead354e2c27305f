/** Turns a symbol's steps into SVG path data. */
import type { PathStep } from '@/types/catalog';
import type { Point } from '@/types/geometry';

interface Placement extends Point {
  rotation: number;
}

const AT_ORIGIN: Placement = { x: 0, y: 0, rotation: 0 };

/** The steps turned about the origin, moved to `place` and rounded to 0.1 mm. */
export function pathData(steps: readonly PathStep[], place: Placement = AT_ORIGIN): string {
  const radians = (place.rotation * Math.PI) / 180;
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  const pair = (x: number, y: number): string =>
    `${Math.round((place.x + x * cos - y * sin) * 10) / 10} ${Math.round((place.y + x * sin + y * cos) * 10) / 10}`;

  let data = '';
  for (const step of steps) {
    if (step[0] === 'Z') data += 'Z';
    else if (step[0] === 'C') data += `C${pair(step[1], step[2])} ${pair(step[3], step[4])} ${pair(step[5], step[6])}`;
    else data += step[0] + pair(step[1], step[2]);
  }
  return data;
}
