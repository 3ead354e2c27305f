/** Washing, drying and hot water. */
import type { PieceDefinition } from '@/types/catalog';

import { inFront, piece, sizes } from './define';

const MACHINES = sizes({ Metric: [600, 600], US: [686, 790] });

export const LAUNDRY: readonly PieceDefinition[] = [
  piece(
    'washing-machine',
    'Washing machine',
    [600, 600, 850],
    { family: 'appliance', mark: 'wash' },
    {
      also: 'washer, front loader',
      clearance: inFront(914),
      presets: MACHINES,
    },
  ),
  piece(
    'top-loader',
    'Top-loading washer',
    [686, 700, 1070],
    { family: 'appliance', mark: 'lid' },
    {
      also: 'washing machine',
      clearance: inFront(762),
    },
  ),
  piece(
    'tumble-dryer',
    'Tumble dryer',
    [600, 620, 850],
    { family: 'appliance', mark: 'dry' },
    {
      also: 'clothes dryer, drier',
      clearance: inFront(914),
      presets: MACHINES,
    },
  ),
  piece(
    'laundry-stack',
    'Stacked washer and dryer',
    [600, 650, 1720],
    { family: 'appliance', mark: 'stack' },
    {
      also: 'laundry tower, washer dryer',
      clearance: inFront(914),
      presets: MACHINES,
    },
  ),
  piece(
    'utility-sink',
    'Utility sink',
    [580, 560, 880],
    { family: 'sink', bowls: 1, style: 'utility' },
    {
      also: 'laundry tub, mop sink',
      clearance: inFront(762),
    },
  ),
  piece(
    'ironing-board',
    'Ironing board',
    [1400, 380, 900],
    { family: 'ironingBoard' },
    {
      also: 'iron',
      clearance: inFront(762),
    },
  ),
  piece('drying-rack', 'Drying rack', [1700, 560, 950], { family: 'airer' }, { also: 'clothes horse, airer' }),
  piece('laundry-basket', 'Laundry basket', [580, 420, 550], { family: 'basket' }, { also: 'hamper, washing basket' }),
  piece(
    'water-heater',
    'Water heater',
    [560, 1500],
    { family: 'cylinder' },
    {
      also: 'hot water cylinder, tank, geyser',
      clearance: inFront(610),
    },
  ),
  piece(
    'boiler',
    'Boiler',
    [440, 360, 750],
    { family: 'appliance', mark: 'flame' },
    {
      also: 'combi, furnace, gas heater',
      hangsAt: 1300,
    },
  ),
];
