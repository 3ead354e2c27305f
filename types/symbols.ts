/** The families that draw catalog symbols, and the options that an entry gives its family. */
import type { SimpleFamily } from './simpleFamilies';

export type ChairStyle = 'side' | 'carver' | 'banquet' | 'folding' | 'task' | 'cantilever' | 'stool' | 'child';

/** What stands on or in a cabinet, and so tells what it is for. */
export type Contents =
  | 'hangers'
  | 'books'
  | 'boxes'
  | 'shoes'
  | 'lamp'
  | 'screen'
  | 'vase'
  | 'plates'
  | 'bottles'
  | 'folders'
  | 'clothes'
  | 'linen'
  | 'padlocks'
  | 'ornaments'
  | 'mirror'
  | 'toys'
  | 'tools'
  | 'board'
  | 'dishes'
  | 'tall';

/** What is found at a crime scene. */
export type Find =
  | 'pistol'
  | 'revolver'
  | 'rifle'
  | 'knife'
  | 'club'
  | 'cartridgeCase'
  | 'bullet'
  | 'shotgunShell'
  | 'bloodPool'
  | 'spatter'
  | 'bareFoot'
  | 'hand'
  | 'fingerprint'
  | 'glass'
  | 'dna'
  | 'fibres'
  | 'syringe'
  | 'drugs'
  | 'cigarette'
  | 'phone'
  | 'paper'
  | 'bottle'
  | 'clothing';

type TableTop =
  'bare' | 'leaves' | 'flaps' | 'glass' | 'slats' | 'cloth' | 'flowers' | 'cables' | 'parasol' | 'paper' | 'cake';

interface OptionsByFamily {
  plain: { form: 'rectangle' | 'round' | 'l' };
  sofa: { arms: 'square' | 'rolled' | 'none'; tufted?: boolean };
  sectional: { form: 'chaise' | 'corner' | 'u' };
  chair: { style: ChairStyle };
  bench: { seat: 'plank' | 'padded' | 'garden' };
  table: { chair: ChairStyle; top: TableTop; sides: 'all' | 'long' | 'back' | 'front'; form?: 'oval' | 'boat' };
  /** `pitch` is the length of edge that one person takes; `sweep` is the seated part of the rim, in degrees. */
  roundTable: { chair: ChairStyle; top: TableTop; pitch: number; sweep?: number };
  benchTable: { kind: 'dining' | 'picnic' | 'booth' };
  lowTable: { form: 'rectangle' | 'round' | 'oval'; holds: Contents | 'glass' | 'tray' | 'cake' };
  desk: { kit: 'laptop' | 'monitor' | 'twoMonitors'; chair?: boolean };
  cornerDesk: { kind: 'home' | 'cubicle' | 'reception' };
  /** `bay` is the usual width of one door, drawer or compartment. */
  cabinet: { front: 'doors' | 'drawers' | 'sliding' | 'open' | 'lid'; bay: number; holds?: Contents };
  cornerCabinet: { kind: 'base' | 'wardrobe' };
  wallUnit: { corner?: boolean };
  bed: {
    frame:
      | 'headboard'
      | 'drawers'
      | 'rails'
      | 'boards'
      | 'padded'
      | 'posts'
      | 'sleigh'
      | 'platform'
      | 'wall'
      | 'bunk'
      | 'guards'
      | 'care';
  };
  cot: { kind: 'crib' | 'playpen' };
  kitchen: { form: 'straight' | 'l' | 'u' };
  island: { fitting?: 'sink' | 'hob' };
  cornerStand: { holds: Contents };
  standingScreen: { stand: 'feet' | 'base' };
  wallMirror: { cabinet?: boolean };
  mat: { pile: 'tufted' | 'coir' };
  trailer: { roofed?: boolean };
  sink: { bowls: 1 | 2; drainer?: boolean; style?: 'apron' | 'utility' };
  hob: { heat: 'gas' | 'induction' | 'coil'; cooker?: boolean };
  fridge: { doors: 'one' | 'two' | 'lid' | 'low' | 'drawers' };
  appliance: { mark: 'dishes' | 'oven' | 'ovens' | 'combined' | 'wine' | 'wash' | 'dry' | 'stack' | 'lid' | 'flame' };
  toilet: { kind: 'cistern' | 'hung' | 'bidet' | 'urinal' | 'accessible' };
  basin: { kind: 'pedestal' | 'hung' | 'corner' };
  vanity: { bowl: 'inset' | 'vessel' };
  bath: { kind: 'inset' | 'freestanding' | 'shower' | 'corner' | 'door' };
  shower: { kind: 'tray' | 'quadrant' | 'walkIn' | 'rollIn' };
  rug: { form: 'rectangle' | 'round' | 'runner' };
  lamp: { kind: 'floor' | 'table' | 'pendant' | 'chandelier' | 'downlight' };
  plant: { kind: 'leafy' | 'palm' | 'fir' | 'tree' | 'shrub' };
  car: { body: 'hatchback' | 'saloon' | 'suv' | 'pickup' | 'van' };
  roof: { kind: 'marquee' | 'gazebo' | 'pergola' | 'shed' };
  stairs: { form: 'straight' | 'l' | 'u' };
  column: { section: 'square' | 'round' | 'steel' };
  /** A `code` or `subscript` is written in capitals and digits. */
  outlet: { kind: 'single' | 'duplex' | 'quad' | 'switched' | 'range' | 'special'; code?: string };
  socket: { gangs: 1 | 2 };
  wallSwitch: { subscript?: string };
  leverSwitch: { levers: 1 | 2 | 4 };
  jack: { carries: 'data' | 'voice' | 'both' };
  codedDevice: { code: string; boxed?: boolean; stem?: boolean };
  roomPoint: { kind: 'light' | 'lightingPoint' | 'recessed' | 'emergency' | 'fan' | 'extractor' | 'floorOutlet' };
  wallPoint: { kind: 'light' | 'flood' | 'bellPush' | 'isolator' | 'earth' };
  cable: { kind: 'switchLeg' | 'homeRun' };
  figure: { pose: 'faceUp' | 'faceDown' | 'onSide' | 'standing' };
  evidence: { find: Find };
  evidenceMarker: { form: 'tent' | 'circle' };
  sceneSign: { kind: 'datum' | 'north' | 'camera' | 'fire' | 'way' };
  wallDamage: { kind: 'bulletHole' | 'forced' };
  trail: { of: 'steps' | 'blood' | 'dragging' | 'tyre' | 'tape' | 'shot' };
}

export type FamilyName = keyof OptionsByFamily | SimpleFamily;

export type FamilyOptions<Name extends FamilyName> = Name extends keyof OptionsByFamily
  ? OptionsByFamily[Name]
  : object;

export type SymbolRecipe = { [Name in FamilyName]: { family: Name } & FamilyOptions<Name> }[FamilyName];
