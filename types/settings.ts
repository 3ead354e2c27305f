/** What the user sets once for all plans. */

export type UnitSystem = 'metric' | 'imperial';

/** `imperial` is feet and inches, and `decimalFeet` the appraiser's feet and tenths. */
export type Units = UnitSystem | 'decimalFeet';

export interface Settings {
  units: Units;
  /** The way of writing feet that was last chosen, for when the units return to them. */
  feet: Exclude<Units, 'metric'>;
  snap45: boolean;
  /** 0 switches the grid off. */
  gridMm: number;
  blueprintTheme: boolean;
  defaultWallMm: number;
  autoBackup: boolean;
}
