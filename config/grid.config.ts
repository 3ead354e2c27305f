/** The grids to choose from. Those in the same place of the two lists stand for each other. */
import type { UnitSystem } from '@/types/settings';

import { DEFAULT_GRID_MM } from './plan.config';

const OFF = { value: 0, label: 'Off' };

export const GRIDS: Record<UnitSystem, readonly { value: number; label: string }[]> = {
  metric: [
    OFF,
    { value: 10, label: '1 cm' },
    { value: 50, label: '5 cm' },
    { value: DEFAULT_GRID_MM.metric, label: '10 cm' },
    { value: 500, label: '50 cm' },
  ],
  imperial: [
    OFF,
    { value: 25.4, label: '1 in' },
    { value: 76.2, label: '3 in' },
    { value: DEFAULT_GRID_MM.imperial, label: '6 in' },
    { value: 304.8, label: '1 ft' },
  ],
};
