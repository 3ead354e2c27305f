/** Defaults for new plans and objects. */
import type { Settings, UnitSystem } from '@/types/settings';

export const DEFAULT_HUE = 220;
export const NOTE_HUE = 16;

export const DEFAULT_GRID_MM: Record<UnitSystem, number> = { metric: 100, imperial: 152.4 };

/** 10 cm, or the 4½" of a stud wall with its boards. */
export const DEFAULT_WALL_MM: Record<UnitSystem, number> = { metric: 100, imperial: 114 };

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  feet: 'imperial',
  snap45: true,
  gridMm: DEFAULT_GRID_MM.metric,
  blueprintTheme: false,
  defaultWallMm: DEFAULT_WALL_MM.metric,
  autoBackup: false,
};

/** A room's colour until its name or kind gives it one. */
export const ROOM_HUE = 212;

/** The steps that a Stairs opening shows, leading away from its wall. */
export const FIRST_STEPS = { count: 4, going: 250, rise: 180 } as const;
