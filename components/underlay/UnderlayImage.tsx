/** The floor's underlay, in the canvas's world. */
import type { Floor } from '@/types/plan';

export const UnderlayImage = (_props: { floor: Floor }): null => null;
