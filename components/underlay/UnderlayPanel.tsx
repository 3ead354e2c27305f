/** Calibrates and adjusts the floor's underlay. */
import type { Floor } from '@/types/plan';

export const UnderlayPanel = (_props: { floor: Floor }): null => null;
