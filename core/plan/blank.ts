/** Empty plans and floors. */
import type { Floor, Plan } from '@/types/plan';

import { newId } from './ids';

export function blankFloor(planId: string, name: string, order: number): Floor {
  const objects = { walls: [], rooms: [], openings: [], furniture: [], measurements: [], notes: [] };
  return { id: newId(), planId, name, order, underlay: null, ...objects };
}

export function blankPlan(name: string): Plan {
  const id = newId();
  const now = new Date().toISOString();
  return { id, name, createdAt: now, modifiedAt: now, locked: false, floors: [blankFloor(id, 'Ground', 0)] };
}
