/** Every family by name. The type makes a missing or mistyped one a compile error. */
import type { Family } from '@/core/furniture/symbols/pen';
import type { FamilyName } from '@/types/symbols';

import * as appliances from './fittings/appliances';
import * as bathrooms from './fittings/bathrooms';
import * as decor from './fittings/decor';
import * as electronics from './fittings/electronics';
import * as kitchens from './fittings/kitchens';
import * as lights from './fittings/lights';
import * as smallAppliances from './fittings/smallAppliances';
import * as structure from './fittings/structure';
import * as wallDecor from './fittings/wallDecor';
import * as washrooms from './fittings/washrooms';
import * as beds from './furniture/beds';
import * as cabinets from './furniture/cabinets';
import * as chairs from './furniture/chairs';
import * as desks from './furniture/desks';
import * as easyChairs from './furniture/easyChairs';
import * as nursery from './furniture/nursery';
import * as plain from './furniture/plain';
import * as sofas from './furniture/sofas';
import * as spareBeds from './furniture/spareBeds';
import * as stands from './furniture/stands';
import * as tables from './furniture/tables';
import * as toys from './furniture/toys';
import * as evidence from './packs/evidence';
import * as figures from './packs/figures';
import * as sceneMarks from './packs/sceneMarks';
import * as wiring from './packs/wiring';
import * as events from './places/events';
import * as games from './places/games';
import * as garden from './places/garden';
import * as music from './places/music';
import * as plants from './places/plants';
import * as sports from './places/sports';
import * as trade from './places/trade';
import * as vehicles from './places/vehicles';
import * as yard from './places/yard';

export const FAMILIES: { [Name in FamilyName]: Family<Name> } = {
  ...appliances,
  ...bathrooms,
  ...beds,
  ...cabinets,
  ...chairs,
  ...decor,
  ...desks,
  ...easyChairs,
  ...electronics,
  ...events,
  ...evidence,
  ...figures,
  ...games,
  ...garden,
  ...kitchens,
  ...lights,
  ...music,
  ...nursery,
  ...plain,
  ...plants,
  ...sceneMarks,
  ...smallAppliances,
  ...sofas,
  ...spareBeds,
  ...sports,
  ...stands,
  ...structure,
  ...tables,
  ...toys,
  ...trade,
  ...vehicles,
  ...wallDecor,
  ...washrooms,
  ...wiring,
  ...yard,
};
