/** The catalog's categories, in the order that they are offered. */
import type { CatalogSection, PieceDefinition } from '@/types/catalog';

import { ACCESSIBILITY } from './accessibility';
import { APPLIANCES } from './appliances';
import { BATHROOM } from './bathroom';
import { BEDROOM } from './bedroom';
import { CHILDREN } from './children';
import { CRIME_SCENE } from './crimeScene';
import { DECOR } from './decor';
import { DINING } from './dining';
import { EVENT } from './event';
import { KITCHEN } from './kitchen';
import { LAUNDRY } from './laundry';
import { LEISURE } from './leisure';
import { LIVING } from './living';
import { OFFICE } from './office';
import { OUTDOOR } from './outdoor';
import { PLAIN } from './plain';
import { STORAGE } from './storage';
import { STRUCTURE } from './structure';
import { WIRING } from './wiring';

export const SECTIONS: readonly CatalogSection[] = [
  { key: 'living', name: 'Living', packId: 'base', pieces: LIVING },
  { key: 'dining', name: 'Dining', packId: 'base', pieces: DINING },
  { key: 'bedroom', name: 'Bedroom', packId: 'base', pieces: BEDROOM },
  { key: 'children', name: 'Children', packId: 'base', pieces: CHILDREN },
  { key: 'kitchen', name: 'Kitchen', packId: 'base', pieces: KITCHEN },
  { key: 'appliances', name: 'Appliances', packId: 'base', pieces: APPLIANCES },
  { key: 'bathroom', name: 'Bathroom', packId: 'base', pieces: BATHROOM },
  { key: 'laundry', name: 'Laundry', packId: 'base', pieces: LAUNDRY },
  { key: 'storage', name: 'Storage', packId: 'base', pieces: STORAGE },
  { key: 'office', name: 'Office and meeting', packId: 'base', pieces: OFFICE },
  { key: 'event', name: 'Party and event', packId: 'base', pieces: EVENT },
  { key: 'leisure', name: 'Music and fitness', packId: 'base', pieces: LEISURE },
  { key: 'decor', name: 'Lighting and decor', packId: 'base', pieces: DECOR },
  { key: 'outdoor', name: 'Outdoor and garage', packId: 'base', pieces: OUTDOOR },
  { key: 'accessibility', name: 'Accessibility', packId: 'base', pieces: ACCESSIBILITY },
  { key: 'structure', name: 'Structure', packId: 'base', pieces: STRUCTURE },
  { key: 'plain', name: 'Plain shapes', packId: 'base', pieces: PLAIN },
  { key: 'wiring', name: 'House wiring', packId: 'wiring', pieces: WIRING },
  { key: 'crime-scene', name: 'Crime scene', packId: 'crimeScene', pieces: CRIME_SCENE },
];

export const DEFINITIONS: ReadonlyMap<string, PieceDefinition> = new Map(
  SECTIONS.flatMap(({ pieces }) => pieces.map((definition) => [definition.key, definition] as const)),
);
