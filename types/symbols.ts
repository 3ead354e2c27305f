/** The families that draw catalog symbols, and the options that an entry gives its family. */

export type ChairStyle = 'side' | 'carver' | 'banquet' | 'folding' | 'task' | 'cantilever' | 'stool' | 'child';

type TableTop = 'bare' | 'leaves' | 'glass' | 'slats' | 'cloth' | 'flowers' | 'cables' | 'parasol';

interface OptionsByFamily {
  plain: { form: 'rectangle' | 'round' | 'l' };
  sofa: { arms: 'square' | 'rolled' | 'none'; tufted?: boolean };
  sectional: { form: 'chaise' | 'corner' | 'u' };
  chair: { style: ChairStyle };
  table: { chair: ChairStyle; top: TableTop; sides: 'all' | 'long' | 'back' | 'front'; form?: 'oval' | 'boat' };
  /** `pitch` is the length of edge that one person takes; `sweep` is the seated part of the rim, in degrees. */
  roundTable: { chair: ChairStyle; top: TableTop; pitch: number; sweep?: number };
  desk: { kit: 'laptop' | 'monitor' | 'twoMonitors'; chair?: boolean };
}

/** Families that draw one kind of thing and need no options. */
type SimpleFamily = never;

export type FamilyName = keyof OptionsByFamily | SimpleFamily;

export type FamilyOptions<Name extends FamilyName> = Name extends keyof OptionsByFamily ? OptionsByFamily[Name] : object;

export type SymbolRecipe = { [Name in FamilyName]: { family: Name } & FamilyOptions<Name> }[FamilyName];
