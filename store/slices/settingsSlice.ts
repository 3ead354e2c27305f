/** What the user sets once for all plans. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { GRIDS } from '@/config/grid.config';
import { DEFAULT_SETTINGS, DEFAULT_WALL_MM } from '@/config/plan.config';
import { systemOf } from '@/core/units/scale';
import type { Settings } from '@/types/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    /** The grid follows the units, and so does a wall thickness that was left at its default. */
    changed(settings, { payload: change }: PayloadAction<Partial<Settings>>): Settings {
      const [from, to] = [settings.units, change.units ?? settings.units].map(systemOf);
      const gridMm =
        GRIDS[to][GRIDS[from].findIndex(({ value }) => value === settings.gridMm)]?.value ?? settings.gridMm;
      const defaultWallMm =
        settings.defaultWallMm === DEFAULT_WALL_MM[from] ? DEFAULT_WALL_MM[to] : settings.defaultWallMm;
      return { ...settings, gridMm, defaultWallMm, ...change };
    },
  },
});

export const settingsActions = settingsSlice.actions;
