/** Stairs, supports and heating. */
import { inFront, mark, only, piece } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';

export const STRUCTURE: readonly PieceDefinition[] = [
  piece(
    'straight-stairs',
    'Straight stairs',
    [900, 3380, 2600],
    { family: 'stairs', form: 'straight' },
    {
      also: 'staircase, steps, flight, stairs, stairway',
      clearance: inFront(914),
    },
  ),
  piece(
    'l-stairs',
    'L-shaped stairs',
    [2200, 2720, 2600],
    { family: 'stairs', form: 'l' },
    {
      also: 'quarter-turn staircase, steps, L-shaped staircase, winder stairs',
    },
  ),
  piece(
    'u-stairs',
    'U-shaped stairs',
    [2000, 2460, 2600],
    { family: 'stairs', form: 'u' },
    {
      also: 'half-turn staircase, switchback, dog-leg, steps, U-shaped staircase',
    },
  ),
  piece(
    'spiral-stairs',
    'Spiral stairs',
    [1600, 2600],
    { family: 'spiralStairs' },
    {
      also: 'circular staircase, helical, steps, spiral staircase',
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
      also: 'pillar, post, pier, column',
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
  piece(
    'railing',
    'Railing',
    [2400, 80, 1000],
    { family: 'railing' },
    { also: 'balustrade, banister, fence, guard, fence panel, handrail' },
  ),
  piece('shaft', 'Duct shaft', [600, 400, 2400], { family: 'shaft' }, { also: 'riser, flue, chimney, pipe chase' }),
  piece(
    'skylight',
    'Skylight',
    [780, 1180, 100],
    { family: 'skylight' },
    {
      also: 'roof window, rooflight',
      mount: 'ceiling',
    },
  ),
  piece(
    'loft-hatch',
    'Loft hatch',
    [600, 1100, 50],
    { family: 'loftHatch' },
    { also: 'attic hatch, loft ladder, attic ladder', mount: 'ceiling', builtIn: true },
  ),
  piece(
    'fireplace',
    'Fireplace',
    [1500, 700, 1150],
    { family: 'fireplace' },
    {
      also: 'hearth, chimney breast, mantel, fire surround, mantelpiece',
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
    'electric-fire',
    'Electric fire',
    [1000, 250, 600],
    { family: 'electricFire' },
    { also: 'electric fireplace, gas fire, fireplace insert' },
  ),
  piece(
    'wood-stove',
    'Wood stove',
    [800, 850, 750],
    { family: 'stove' },
    {
      also: 'log burner, wood burner, wood burning stove, multi-fuel stove, pellet stove',
      clearance: only({ front: 914, left: 300, right: 300 }),
    },
  ),
  piece(
    'radiator',
    'Radiator',
    [1000, 110, 600],
    { family: 'radiator' },
    {
      also: 'panel heater, convector, heating, double panel radiator, baseboard heater, storage heater, vertical radiator',
      clearance: inFront(150),
    },
  ),
  piece(
    'column-radiator',
    'Column radiator',
    [850, 180, 750],
    { family: 'columnRadiator' },
    {
      also: 'cast iron heater, heating, cast iron radiator',
      clearance: inFront(150),
    },
  ),
  piece(
    'radiator-cover',
    'Radiator cover',
    [1100, 200, 820],
    { family: 'radiatorCover' },
    { also: 'radiator cabinet', top: 'table' },
  ),
  piece(
    'air-conditioner',
    'Air conditioner',
    [850, 220, 300],
    { family: 'airConditioner' },
    {
      also: 'AC, aircon, mini split, air conditioning, AC unit, split unit',
      hangsAt: 2000,
    },
  ),
  piece(
    'heat-pump',
    'Heat pump',
    [1000, 420, 850],
    { family: 'heatPump' },
    { also: 'air source heat pump, condenser, outdoor AC unit', clearance: inFront(914) },
  ),
  mark(
    'north-arrow',
    'North arrow',
    [600, 600],
    { family: 'sceneSign', kind: 'north' },
    'compass, compass rose, north point, north sign',
  ),
];
