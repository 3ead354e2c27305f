/** Empty plans and floors. */
import type { Floor, Plan } from '@/types/plan';

import { newId } from './ids';

/** The time, as plans record it. */
export const now = (): string => new Date().toISOString();

export function blankFloor(planId: string, name: string, order: number): Floor {
  const objects = { walls: [], rooms: [], openings: [], furniture: [], measurements: [], notes: [] };
  return { id: newId(), planId, name, order, underlay: null, tracing: null, measured: [], ...objects };
}

export function blankPlan(name: string): Plan {
  const id = newId();
  const createdAt = now();
  return {
    id,
    name,
    createdAt,
    modifiedAt: createdAt,
    locked: false,
    headline: 'net',
    title: '',
    subtitle: '',
    floors: [blankFloor(id, 'Ground', 0)],
  };
}
