/** Washing, drying and hot water. */
import { inFront, piece, sizes } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';

const MACHINES = sizes({ Metric: [600, 600], US: [686, 790] });

export const LAUNDRY: readonly PieceDefinition[] = [
  piece(
    'washing-machine',
    'Washing machine',
    [600, 600, 850],
    { family: 'appliance', mark: 'wash' },
    {
      also: 'washer, front loader, front load washer, clothes washer, wash machine',
      usSize: 'US',
      clearance: inFront(914),
      presets: MACHINES,
    },
  ),
  piece(
    'top-loader',
    'Top-loading washer',
    [700, 700, 1070],
    { family: 'appliance', mark: 'lid' },
    {
      also: 'washing machine, top load washer, top loader',
      usSize: 'US',
      presets: sizes({ Slim: [400, 600, 900], US: [686, 700] }),
      clearance: inFront(762),
    },
  ),
  piece(
    'tumble-dryer',
    'Tumble dryer',
    [600, 620, 850],
    { family: 'appliance', mark: 'dry' },
    {
      also: 'clothes dryer, drier, dryer, condenser dryer, heat pump dryer',
      usSize: 'US',
      clearance: inFront(914),
      presets: MACHINES,
    },
  ),
  piece(
    'washer-dryer',
    'Washer-dryer',
    [600, 600, 850],
    { family: 'appliance', mark: 'combined' },
    { also: 'washer dryer combo, all-in-one washer', clearance: inFront(914), presets: MACHINES, usSize: 'US' },
  ),
  piece(
    'laundry-stack',
    'Stacked washer and dryer',
    [600, 650, 1720],
    { family: 'appliance', mark: 'stack' },
    {
      also: 'laundry tower, stackable washer dryer, washer and dryer, laundry center',
      usSize: 'US',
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
      also: 'laundry tub, mop sink, laundry sink',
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
  piece(
    'drying-rack',
    'Drying rack',
    [1700, 560, 950],
    { family: 'airer' },
    { also: 'clothes horse, airer, clothes airer, clothes rack dryer, laundry rack' },
  ),
  piece(
    'laundry-basket',
    'Laundry basket',
    [580, 420, 550],
    { family: 'basket' },
    { also: 'hamper, washing basket, laundry hamper, laundry bin, linen basket' },
  ),
  piece('vacuum', 'Vacuum cleaner', [300, 330, 1100], { family: 'vacuum' }, { also: 'hoover, upright vacuum' }),
  piece('robot-vacuum', 'Robot vacuum', [350, 100], { family: 'robotVacuum' }, { also: 'robotic cleaner, robot mop' }),
  piece(
    'sewing-machine',
    'Sewing machine',
    [420, 200, 300],
    { family: 'sewingMachine' },
    { also: 'overlocker, serger', mount: 'top' },
  ),
  piece(
    'water-heater',
    'Water heater',
    [560, 1500],
    { family: 'cylinder' },
    {
      also: 'hot water cylinder, tank, geyser, hot water tank, immersion heater, water softener',
      clearance: inFront(610),
    },
  ),
  piece(
    'boiler',
    'Boiler',
    [440, 360, 750],
    { family: 'appliance', mark: 'flame' },
    {
      also: 'combi, furnace, gas heater, combi boiler, gas boiler, tankless water heater',
      hangsAt: 1300,
    },
  ),
];
