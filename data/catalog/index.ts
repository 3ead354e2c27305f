/** The catalog's categories, in the order that they are offered. */
import type { CatalogSection, PieceDefinition } from '@/types/catalog';

import { ACCESSIBILITY } from './fitted/accessibility';
import { APPLIANCES } from './fitted/appliances';
import { BATHROOM } from './fitted/bathroom';
import { KITCHEN } from './fitted/kitchen';
import { LAUNDRY } from './fitted/laundry';
import { STRUCTURE } from './fitted/structure';
import { BEDROOM } from './home/bedroom';
import { CHILDREN } from './home/children';
import { DECOR } from './home/decor';
import { DINING } from './home/dining';
import { LIGHTING } from './home/lighting';
import { LIVING } from './home/living';
import { SEATING } from './home/seating';
import { STORAGE } from './home/storage';
import { CRIME_SCENE } from './packs/crimeScene';
import { WIRING } from './packs/wiring';
import { EVENT } from './places/event';
import { GARAGE } from './places/garage';
import { GARDEN } from './places/garden';
import { LEISURE } from './places/leisure';
import { OFFICE } from './places/office';
import { PATIO } from './places/patio';
import { WORKPLACE } from './places/workplace';
import { PLAIN } from './plain';

export const SECTIONS: readonly CatalogSection[] = [
  { key: 'living', name: 'Living', packId: 'base', pieces: [...SEATING, ...LIVING] },
  { key: 'dining', name: 'Dining', packId: 'base', pieces: DINING },
  { key: 'bedroom', name: 'Bedroom', packId: 'base', pieces: BEDROOM },
  { key: 'children', name: 'Children', packId: 'base', pieces: CHILDREN },
  { key: 'kitchen', name: 'Kitchen', packId: 'base', pieces: KITCHEN },
  { key: 'appliances', name: 'Appliances', packId: 'base', pieces: APPLIANCES },
  { key: 'bathroom', name: 'Bathroom', packId: 'base', pieces: BATHROOM },
  { key: 'laundry', name: 'Laundry', packId: 'base', pieces: LAUNDRY },
  { key: 'storage', name: 'Storage', packId: 'base', pieces: STORAGE },
  { key: 'office', name: 'Office and meeting', packId: 'base', pieces: [...OFFICE, ...WORKPLACE] },
  { key: 'event', name: 'Party and event', packId: 'base', pieces: EVENT },
  { key: 'leisure', name: 'Music and fitness', packId: 'base', pieces: LEISURE },
  { key: 'decor', name: 'Lighting and decor', packId: 'base', pieces: [...LIGHTING, ...DECOR] },
  { key: 'outdoor', name: 'Outdoor and garage', packId: 'base', pieces: [...PATIO, ...GARDEN, ...GARAGE] },
  { key: 'accessibility', name: 'Accessibility', packId: 'base', pieces: ACCESSIBILITY },
  { key: 'structure', name: 'Structure', packId: 'base', pieces: STRUCTURE },
  { key: 'plain', name: 'Plain shapes', packId: 'base', pieces: PLAIN },
  { key: 'wiring', name: 'House wiring', packId: 'wiring', pieces: WIRING },
  { key: 'crime-scene', name: 'Crime scene', packId: 'crimeScene', pieces: CRIME_SCENE },
];

export const DEFINITIONS: ReadonlyMap<string, PieceDefinition> = new Map(
  SECTIONS.flatMap(({ pieces }) => pieces.map((definition) => [definition.key, definition] as const)),
);
