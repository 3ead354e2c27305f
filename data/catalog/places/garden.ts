/** Planting, surfaces and garden buildings. */
import { inFront, piece } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';

export const GARDEN: readonly PieceDefinition[] = [
  piece(
    'tree',
    'Tree',
    [3500, 5000],
    { family: 'plant', kind: 'tree' },
    {
      also: 'garden tree, canopy',
      openBelow: { thickness: 2900, legs: 'centre' },
    },
  ),
  piece('shrub', 'Shrub', [1000, 1000], { family: 'plant', kind: 'shrub' }, { also: 'bush, topiary' }),
  piece('hedge', 'Hedge', [3000, 700, 1600], { family: 'hedge' }, { also: 'hedgerow, bushes' }),
  piece(
    'planter',
    'Planter',
    [1200, 420, 450],
    { family: 'planter' },
    { also: 'flower bed, raised bed, window box, raised garden bed, planter box, trough, vegetable bed' },
  ),
  piece(
    'pond',
    'Pond',
    [2400, 1600, 20],
    { family: 'pond' },
    { also: 'water feature, fish pond, fountain', builtIn: true },
  ),
  piece(
    'decking',
    'Decking',
    [3600, 2400, 150],
    { family: 'decking' },
    { also: 'deck, timber terrace', top: 'platform', builtIn: true },
  ),
  piece(
    'paving',
    'Paving',
    [3000, 2400, 20],
    { family: 'paving' },
    { also: 'patio, paving slabs, pavers, path, driveway', top: 'covering', builtIn: true },
  ),
  piece(
    'pergola',
    'Pergola',
    [3600, 3000, 2400],
    { family: 'roof', kind: 'pergola' },
    {
      also: 'arbor, trellis roof',
      openBelow: { thickness: 200, legs: 'corners' },
    },
  ),
  piece(
    'gazebo',
    'Gazebo',
    [3000, 3000, 2700],
    { family: 'roof', kind: 'gazebo' },
    {
      also: 'pop-up canopy, pavilion, pop-up gazebo, canopy tent, carport',
      openBelow: { thickness: 600, legs: 'corners' },
    },
  ),
  piece(
    'shed',
    'Shed',
    [1800, 2400, 2100],
    { family: 'roof', kind: 'shed' },
    {
      also: 'garden store, outbuilding, garden shed, storage shed, summer house, garden room, bike shed',
      clearance: inFront(914),
    },
  ),
  piece(
    'greenhouse',
    'Greenhouse',
    [1900, 2500, 2100],
    { family: 'greenhouse' },
    { also: 'glasshouse, polytunnel, cold frame', builtIn: true },
  ),
  piece(
    'deck-box',
    'Garden storage box',
    [1200, 550, 600],
    { family: 'cabinet', front: 'lid', bay: 900, holds: 'tools' },
    { also: 'deck box, cushion box' },
  ),
  piece(
    'log-store',
    'Log store',
    [1200, 500, 1200],
    { family: 'logStore' },
    { also: 'firewood rack, wood store, log holder' },
  ),
  piece('water-butt', 'Water butt', [600, 950], { family: 'waterButt' }, { also: 'rain barrel, rainwater tank' }),
  piece('compost-bin', 'Compost bin', [800, 800, 900], { family: 'compostBin' }, { also: 'composter' }),
  piece(
    'rotary-airer',
    'Rotary airer',
    [2800, 1900],
    { family: 'rotaryAirer' },
    { also: 'washing line, clothesline, rotary dryer', openBelow: { thickness: 400, legs: 'centre' } },
  ),
  piece('kennel', 'Kennel', [800, 1100, 850], { family: 'kennel' }, { also: 'dog house, dog kennel, chicken coop' }),
];
