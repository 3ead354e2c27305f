/** Imports an underlay, or opens the floor's own. */
import type { Floor } from '@/types/plan';

export const UnderlayButton = (_props: { floor: Floor }): null => null;
