/** What the user sets once for all plans. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_GRID_MM, DEFAULT_SETTINGS } from '@/config/plan.config';
import type { Settings } from '@/types/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    /** A grid that was left at its default follows the units. */
    changed(settings, { payload: change }: PayloadAction<Partial<Settings>>): Settings {
      const hasDefaultGrid = settings.gridMm === DEFAULT_GRID_MM[settings.units];
      const gridMm = hasDefaultGrid ? DEFAULT_GRID_MM[change.units ?? settings.units] : settings.gridMm;
      return { ...settings, gridMm, ...change };
    },
  },
});

export const settingsActions = settingsSlice.actions;
