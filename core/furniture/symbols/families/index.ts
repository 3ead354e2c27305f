/** Every family by name. The type makes a missing or mistyped one a compile error. */
import type { Family } from '@/core/furniture/symbols/pen';
import type { FamilyName } from '@/types/symbols';

import * as appliances from './appliances';
import * as bathrooms from './bathrooms';
import * as beds from './beds';
import * as cabinets from './cabinets';
import * as chairs from './chairs';
import * as decor from './decor';
import * as desks from './desks';
import * as events from './events';
import * as evidence from './evidence';
import * as figures from './figures';
import * as garden from './garden';
import * as kitchens from './kitchens';
import * as lights from './lights';
import * as music from './music';
import * as nursery from './nursery';
import * as plain from './plain';
import * as plants from './plants';
import * as sceneMarks from './sceneMarks';
import * as sofas from './sofas';
import * as sports from './sports';
import * as structure from './structure';
import * as tables from './tables';
import * as vehicles from './vehicles';
import * as wiring from './wiring';

export const FAMILIES: { [Name in FamilyName]: Family<Name> } = {
  ...appliances,
  ...bathrooms,
  ...beds,
  ...cabinets,
  ...chairs,
  ...decor,
  ...desks,
  ...events,
  ...evidence,
  ...figures,
  ...garden,
  ...kitchens,
  ...lights,
  ...music,
  ...nursery,
  ...plain,
  ...plants,
  ...sceneMarks,
  ...sofas,
  ...sports,
  ...structure,
  ...tables,
  ...vehicles,
  ...wiring,
};
