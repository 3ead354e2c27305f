/** What the add-ons are called and what they do. Their prices come from the store. */
import type { ProductId } from '@/types/purchases';

export const PRODUCT_IDS = ['viewer3d', 'wiring', 'crimeScene'] as const satisfies ProductId[];

export const ADD_ONS: Record<ProductId, { name: string; summary: string }> = {
  viewer3d: { name: '3D viewer', summary: 'Orbit around a floor with its walls, doors, windows and furniture.' },
  wiring: { name: 'House wiring', summary: 'Symbols for outlets, switches, lights, alarms and panels.' },
  crimeScene: { name: 'Crime scene', summary: 'Symbols for bodies, weapons, traces and evidence markers.' },
};
