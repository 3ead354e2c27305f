/** Defaults for new plans and objects. */
import type { Settings, Units } from '@/types/settings';

export const DEFAULT_HUE = 220;
export const NOTE_HUE = 16;

export const DEFAULT_GRID_MM: Record<Units, number> = { metric: 100, imperial: 152.4 };

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  snap45: true,
  gridMm: DEFAULT_GRID_MM.metric,
  blueprintTheme: false,
  defaultWallMm: 100,
  autoBackup: false,
};

/** New rooms take these in turn. */
export const ROOM_HUES = [212, 36, 150, 268, 348, 184] as const;
