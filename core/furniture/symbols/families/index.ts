/** Every family by name. The type makes a missing or mistyped one a compile error. */
import type { FamilyName } from '@/types/symbols';
import type { Family } from '../pen';
import * as chairs from './chairs';
import * as desks from './desks';
import * as plain from './plain';
import * as sofas from './sofas';
import * as tables from './tables';

export const FAMILIES: { [Name in FamilyName]: Family<Name> } = {
  ...chairs,
  ...desks,
  ...plain,
  ...sofas,
  ...tables,
};
