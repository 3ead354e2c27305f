/** What stands on, and goes under, the pieces of each family. An entry can say otherwise. */
import type { Standing } from '@/types/catalog';
import type { SymbolRecipe } from '@/types/symbols';

export const ON_THE_FLOOR: Standing = {
  mount: 'floor',
  hangsAt: 0,
  top: 'none',
  openBelow: null,
  tucks: false,
  builtIn: false,
  dressesOpenings: false,
};

const SHELF: Partial<Standing> = { top: 'table' };
const WORKTOP: Partial<Standing> = { top: 'worktop' };
const TABLE: Partial<Standing> = { top: 'table', openBelow: { thickness: 60, legs: 'corners' } };
const SEAT: Partial<Standing> = { tucks: true };
const BUILT_IN: Partial<Standing> = { builtIn: true };
const STEPS: Partial<Standing> = { top: 'steps', builtIn: true };
const ENCLOSURE: Partial<Standing> = { top: 'enclosure' };

const BY_FAMILY: Partial<Record<SymbolRecipe['family'], Partial<Standing>>> = {
  table: TABLE,
  benchTable: TABLE,
  uTable: TABLE,
  serpentine: TABLE,
  desk: TABLE,
  cornerDesk: TABLE,
  benchDesks: TABLE,
  draftingTable: TABLE,
  pokerTable: { top: 'table', openBelow: { thickness: 60, legs: 'centre' } },
  cornerStand: SHELF,
  halfMoonTable: SHELF,
  checkout: SHELF,
  mediaWall: SHELF,
  roundTable: { top: 'table', openBelow: { thickness: 60, legs: 'centre' } },
  stagePiano: { openBelow: { thickness: 120, legs: 'back' } },
  loftBed: { openBelow: { thickness: 400, legs: 'corners' } },
  // The hem gives way to a radiator or a sofa.
  curtains: { openBelow: { thickness: 1300, legs: 'none' }, dressesOpenings: true },
  lowTable: SHELF,
  nestingTables: SHELF,
  cabinet: SHELF,
  cornerCabinet: SHELF,
  appliance: SHELF,
  fridge: SHELF,
  vanity: SHELF,
  sink: SHELF,
  trolley: SHELF,
  racking: SHELF,
  bar: SHELF,
  djBooth: SHELF,
  uprightPiano: SHELF,
  grandPiano: SHELF,
  fireplace: { top: 'table', builtIn: true },
  cornerFireplace: { top: 'table', builtIn: true },
  plain: SHELF,
  kitchen: { top: 'worktop', builtIn: true },
  island: WORKTOP,
  stage: { top: 'platform', builtIn: true },
  chair: SEAT,
  officeChair: SEAT,
  gamingChair: SEAT,
  barChair: SEAT,
  wheelchair: SEAT,
  shower: ENCLOSURE,
  bath: ENCLOSURE,
  lShapedBath: ENCLOSURE,
  pentagonShower: ENCLOSURE,
  sauna: { top: 'enclosure', builtIn: true },
  stairs: STEPS,
  spiralStairs: STEPS,
  ramp: STEPS,
  lift: STEPS,
  column: BUILT_IN,
  shaft: BUILT_IN,
  beam: BUILT_IN,
  railing: BUILT_IN,
  skylight: BUILT_IN,
  pool: BUILT_IN,
};

export const usualStanding = ({ family }: SymbolRecipe): Standing => ({ ...ON_THE_FLOOR, ...BY_FAMILY[family] });
