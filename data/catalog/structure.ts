/** Stairs, supports and heating. */
import type { PieceDefinition } from '@/types/catalog';

import { inFront, only, piece } from './define';

export const STRUCTURE: readonly PieceDefinition[] = [
  piece(
    'straight-stairs',
    'Straight stairs',
    [900, 3380, 2600],
    { family: 'stairs', form: 'straight' },
    {
      also: 'staircase, steps, flight',
      clearance: inFront(914),
    },
  ),
  piece(
    'l-stairs',
    'L-shaped stairs',
    [2200, 2720, 2600],
    { family: 'stairs', form: 'l' },
    {
      also: 'quarter-turn staircase, steps',
    },
  ),
  piece(
    'u-stairs',
    'U-shaped stairs',
    [2000, 2460, 2600],
    { family: 'stairs', form: 'u' },
    {
      also: 'half-turn staircase, switchback, dog-leg, steps',
    },
  ),
  piece(
    'spiral-stairs',
    'Spiral stairs',
    [1600, 2600],
    { family: 'spiralStairs' },
    {
      also: 'circular staircase, helical, steps',
    },
  ),
  piece(
    'lift',
    'Lift',
    [1400, 1600, 2300],
    { family: 'lift' },
    {
      also: 'elevator, platform lift',
      clearance: inFront(1525),
    },
  ),
  piece(
    'square-column',
    'Square column',
    [300, 300, 2400],
    { family: 'column', section: 'square' },
    {
      also: 'pillar, post, pier',
    },
  ),
  piece('round-column', 'Round column', [300, 2400], { family: 'column', section: 'round' }, { also: 'pillar, post' }),
  piece(
    'steel-column',
    'Steel column',
    [200, 200, 2400],
    { family: 'column', section: 'steel' },
    {
      also: 'I-beam, H section, stanchion',
    },
  ),
  piece(
    'beam',
    'Ceiling beam',
    [3000, 200, 250],
    { family: 'beam' },
    {
      also: 'joist, lintel, girder, bulkhead',
      mount: 'ceiling',
    },
  ),
  piece('railing', 'Railing', [2400, 80, 1000], { family: 'railing' }, { also: 'balustrade, banister, fence, guard' }),
  piece('shaft', 'Duct shaft', [600, 400, 2400], { family: 'shaft' }, { also: 'riser, flue, chimney, pipe chase' }),
  piece(
    'skylight',
    'Skylight',
    [780, 1180, 100],
    { family: 'skylight' },
    {
      also: 'roof window, rooflight, loft hatch',
      mount: 'ceiling',
    },
  ),
  piece(
    'fireplace',
    'Fireplace',
    [1500, 700, 1150],
    { family: 'fireplace' },
    {
      also: 'hearth, chimney breast, mantel',
      clearance: inFront(914),
    },
  ),
  piece(
    'corner-fireplace',
    'Corner fireplace',
    [1100, 1100, 1150],
    { family: 'cornerFireplace' },
    {
      also: 'hearth, mantel',
    },
  ),
  piece(
    'wood-stove',
    'Wood stove',
    [800, 850, 750],
    { family: 'stove' },
    {
      also: 'log burner, wood burner',
      clearance: only({ front: 914, left: 300, right: 300 }),
    },
  ),
  piece(
    'radiator',
    'Radiator',
    [1000, 110, 600],
    { family: 'radiator' },
    {
      also: 'panel heater, convector, heating',
      clearance: inFront(150),
    },
  ),
  piece(
    'column-radiator',
    'Column radiator',
    [850, 180, 750],
    { family: 'columnRadiator' },
    {
      also: 'cast iron heater, heating',
      clearance: inFront(150),
    },
  ),
  piece(
    'air-conditioner',
    'Air conditioner',
    [850, 220, 300],
    { family: 'airConditioner' },
    {
      also: 'AC, aircon, mini split, heat pump',
      hangsAt: 2000,
    },
  ),
];
