/** The strip of floor tabs. */
import type { Floor } from '@/types/plan';

export const FloorTabs = (_props: { floor: Floor }): null => null;
