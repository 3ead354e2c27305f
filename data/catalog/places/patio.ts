/** Garden furniture, cooking and play. */
import { allRound, inFront, only, piece, sizes } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';

export const PATIO: readonly PieceDefinition[] = [
  piece(
    'patio-table',
    'Patio table',
    [1800, 900, 740],
    { family: 'table', chair: 'carver', top: 'slats', sides: 'all' },
    {
      also: 'garden table, outdoor dining, garden dining set, garden furniture set, garden dining table, garden table and chairs',
      presets: sizes({ '4 seats': [1300, 900], '6 seats': [1800, 900], '8 seats': [2400, 1000] }),
      clearance: allRound(813),
    },
  ),
  piece(
    'round-patio-table',
    'Round patio table',
    [1100, 740],
    { family: 'roundTable', chair: 'carver', top: 'parasol', pitch: 700 },
    {
      also: 'garden table, balcony table, table with parasol',
      clearance: allRound(813),
    },
  ),
  piece(
    'picnic-table',
    'Picnic table',
    [1800, 750, 750],
    { family: 'benchTable', kind: 'picnic' },
    {
      also: 'pub bench, beer garden, picnic bench',
      clearance: allRound(813),
    },
  ),
  piece(
    'garden-bench',
    'Garden bench',
    [1550, 600, 880],
    { family: 'bench', seat: 'garden' },
    {
      also: 'park bench, outdoor seat',
      clearance: inFront(610),
    },
  ),
  piece(
    'garden-sofa',
    'Garden sofa',
    [1900, 800, 750],
    { family: 'gardenSofa' },
    {
      also: 'rattan sofa, garden lounge set, conversation set, garden sectional, garden corner sofa, garden loveseat',
      clearance: inFront(457),
    },
  ),
  piece(
    'garden-chair',
    'Garden chair',
    [750, 850, 950],
    { family: 'slattedChair' },
    { also: 'Adirondack chair, lawn chair, garden armchair, deck chair' },
  ),
  piece(
    'hanging-chair',
    'Hanging chair',
    [1050, 1950],
    { family: 'hangingChair' },
    { also: 'egg chair, swing chair, cocoon chair, hammock chair' },
  ),
  piece(
    'swing-seat',
    'Swing seat',
    [2000, 1200, 1700],
    { family: 'swingSeat' },
    { also: 'porch swing, garden swing, swing bench' },
  ),
  piece(
    'sun-lounger',
    'Sun lounger',
    [700, 1950, 400],
    { family: 'lounger' },
    {
      also: 'sunbed, pool chair, garden lounger, garden chaise lounge, pool lounger, garden daybed',
    },
  ),
  piece('hammock', 'Hammock', [3200, 1100, 1100], { family: 'hammock' }, { also: 'hanging bed' }),
  piece(
    'parasol',
    'Parasol',
    [2700, 2400],
    { family: 'parasol' },
    {
      also: 'patio umbrella, sunshade, umbrella, cantilever parasol, market umbrella',
      openBelow: { thickness: 400, legs: 'centre' },
    },
  ),
  piece(
    'gas-grill',
    'Gas barbecue',
    [1350, 580, 1150],
    { family: 'gasGrill' },
    {
      also: 'BBQ, grill, braai, barbecue, gas grill, gas BBQ, propane grill, garden kitchen, griddle',
      clearance: only({ front: 914, back: 610 }),
    },
  ),
  piece(
    'kettle-grill',
    'Charcoal barbecue',
    [660, 1000],
    { family: 'kettleGrill' },
    {
      also: 'BBQ, kettle grill, charcoal grill, kettle barbecue, smoker, kamado',
      clearance: allRound(914),
    },
  ),
  piece(
    'pizza-oven',
    'Pizza oven',
    [900, 1000, 1900],
    { family: 'pizzaOven' },
    { also: 'wood-fired oven, garden oven', clearance: inFront(914) },
  ),
  piece(
    'fire-pit',
    'Fire pit',
    [900, 400],
    { family: 'firePit' },
    {
      also: 'fire bowl, brazier, chiminea, fire table',
      clearance: allRound(914),
    },
  ),
  piece('patio-heater', 'Patio heater', [800, 2200], { family: 'patioHeater' }, { also: 'mushroom heater, heat lamp' }),
  piece(
    'hot-tub',
    'Hot tub',
    [2100, 2100, 900],
    { family: 'hotTub' },
    {
      also: 'spa, jacuzzi, whirlpool',
      clearance: allRound(457),
    },
  ),
  piece(
    'swimming-pool',
    'Swimming pool',
    [8000, 4000, 20],
    { family: 'pool' },
    {
      also: 'plunge pool, lap pool, pool, paddling pool, above ground pool',
      clearance: allRound(914),
    },
  ),
  piece(
    'trampoline',
    'Trampoline',
    [3000, 2500],
    { family: 'trampoline' },
    {
      also: 'bouncer',
      clearance: allRound(1500),
    },
  ),
  piece(
    'swing-set',
    'Swing set',
    [2800, 1800, 2100],
    { family: 'swingSet' },
    {
      also: 'swings, playground, climbing frame, playset, jungle gym, swing',
      clearance: only({ front: 1830, back: 1830 }),
    },
  ),
  piece('slide', 'Slide', [600, 2400, 1400], { family: 'slide' }, { also: 'kids slide, garden slide' }),
  piece('sandpit', 'Sandpit', [1200, 1200, 250], { family: 'sandpit' }, { also: 'sandbox, ball pit' }),
];
