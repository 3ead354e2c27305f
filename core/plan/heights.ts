/** The heights of a floor and its openings, typed or usual. The fit checks and the 3D View both read these. */
import type { Floor, Opening } from '@/types/plan';

const USUAL = { ceiling: 2400, door: 2040, sill: 900, window: 1200 } as const;

export const ceilingOf = (floor: Floor): number => floor.ceilingHeight ?? USUAL.ceiling;

/** The bottom and top of the hole in the wall. A ceiling that is lower cuts it off. */
export function heightsOf(floor: Floor, { kind, sill, height }: Opening): { sill: number; head: number } {
  const isWindow = kind === 'window';
  const bottom = Math.min(isWindow ? (sill ?? USUAL.sill) : 0, ceilingOf(floor));
  const head = bottom + (height ?? (isWindow ? USUAL.window : USUAL.door));
  return { sill: bottom, head: Math.min(head, ceilingOf(floor)) };
}
