/** What the user sets once for all plans. */

export type UnitSystem = 'metric' | 'imperial';

export type Units = UnitSystem;

export interface Settings {
  units: Units;
  snap45: boolean;
  /** 0 switches the grid off. */
  gridMm: number;
  blueprintTheme: boolean;
  defaultWallMm: number;
  autoBackup: boolean;
}
