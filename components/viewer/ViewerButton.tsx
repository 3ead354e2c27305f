/** Opens the 3D View. */
import type { Floor } from '@/types/plan';

export const ViewerButton = (_props: { floor: Floor }): null => null;
