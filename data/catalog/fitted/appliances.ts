/** Kitchen machines, large and small. */
import { AISLE, inFront, piece, sizes } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';

const HOBS = sizes({
  '2 rings': [290, 520],
  '4 rings': [590, 520],
  '6 rings': [890, 520],
  'US 30 inch': [762, 533],
  'US 36 inch': [914, 533],
});

export const APPLIANCES: readonly PieceDefinition[] = [
  piece(
    'fridge',
    'Fridge',
    [600, 650, 1850],
    { family: 'fridge', doors: 'one' },
    {
      also: 'refrigerator, fridge freezer, top freezer fridge, bottom freezer fridge, integrated fridge, tall fridge, tall larder fridge, counter-depth fridge',
      usSize: 'US 33 inch',
      clearance: AISLE,
      presets: sizes({
        Metric: [600, 650],
        Slim: [550, 600],
        'US 30 inch': [762, 810, 1680],
        'US 33 inch': [838, 810, 1750],
      }),
    },
  ),
  piece(
    'american-fridge',
    'Side-by-side fridge',
    [900, 750, 1780],
    { family: 'fridge', doors: 'two' },
    {
      also: 'American fridge freezer, French door refrigerator, American fridge, double door fridge, multi-door fridge',
      usSize: 'US 36 inch',
      presets: sizes({ Metric: [900, 750], 'US 36 inch': [914, 810] }),
      clearance: AISLE,
    },
  ),
  piece(
    'low-fridge',
    'Under-counter fridge',
    [550, 600, 850],
    { family: 'fridge', doors: 'low' },
    {
      also: 'mini fridge, undercounter fridge, larder fridge, bar fridge, compact fridge, under-counter freezer',
      clearance: AISLE,
      presets: sizes({ Mini: [470, 450, 500] }),
    },
  ),
  piece(
    'upright-freezer',
    'Upright freezer',
    [600, 650, 1750],
    { family: 'fridge', doors: 'drawers' },
    { also: 'freezer, tall freezer', clearance: AISLE },
  ),
  piece(
    'chest-freezer',
    'Chest freezer',
    [1100, 650, 850],
    { family: 'fridge', doors: 'lid' },
    {
      also: 'deep freeze, deep freezer',
      clearance: inFront(762),
    },
  ),
  piece(
    'wine-cooler',
    'Wine cooler',
    [400, 570, 850],
    { family: 'appliance', mark: 'wine' },
    {
      also: 'wine fridge, drinks chiller, beverage cooler, beer fridge, drinks fridge, beverage fridge',
      clearance: AISLE,
    },
  ),
  piece(
    'cooker',
    'Electric cooker',
    [600, 640, 900],
    { family: 'hob', heat: 'coil', cooker: true },
    {
      also: 'stove, range, freestanding oven, cooker, electric range, electric stove, freestanding cooker, induction range, induction cooker',
      usSize: 'US 30 inch',
      clearance: AISLE,
      presets: sizes({ Slim: [500, 640], Metric: [600, 640], 'US 30 inch': [762, 660] }),
    },
  ),
  piece(
    'range-cooker',
    'Gas range',
    [900, 650, 910],
    { family: 'hob', heat: 'gas', cooker: true },
    {
      also: 'range cooker, stove, gas oven, gas cooker, gas stove, dual fuel range, Aga',
      usSize: 'US 36 inch',
      clearance: AISLE,
      presets: sizes({
        'UK 90': [900, 650],
        'UK wide': [1100, 640],
        'US 30 inch': [762, 660],
        'US 36 inch': [914, 660],
        'US 48 inch': [1219, 710],
      }),
    },
  ),
  piece(
    'gas-hob',
    'Gas hob',
    [590, 520, 50],
    { family: 'hob', heat: 'gas' },
    {
      also: 'cooktop, burners, stovetop, hob, gas cooktop, rangetop',
      usSize: 'US 30 inch',
      mount: 'worktop',
      presets: HOBS,
    },
  ),
  piece(
    'induction-hob',
    'Induction hob',
    [590, 520, 50],
    { family: 'hob', heat: 'induction' },
    {
      also: 'cooktop, ceramic hob, stovetop, electric hob, induction cooktop, electric cooktop',
      usSize: 'US 30 inch',
      mount: 'worktop',
      presets: HOBS,
    },
  ),
  piece(
    'oven',
    'Built-in oven',
    [600, 600, 900],
    { family: 'appliance', mark: 'oven' },
    {
      top: 'worktop',
      also: 'wall oven, oven housing, oven, single oven, electric oven, fan oven',
      clearance: AISLE,
    },
  ),
  piece(
    'oven-tower',
    'Double oven',
    [600, 600, 2150],
    { family: 'appliance', mark: 'ovens' },
    {
      also: 'oven tower, tall oven housing, double wall oven',
      clearance: AISLE,
      presets: sizes({ Metric: [600, 600], 'US 30 inch': [762, 610] }),
      usSize: 'US 30 inch',
    },
  ),
  piece(
    'cooker-hood',
    'Cooker hood',
    [900, 500, 700],
    { family: 'hood' },
    {
      also: 'extractor, range hood, vent, extractor hood, extractor fan, chimney hood, vent hood, island hood',
      usSize: 'US 30 inch',
      presets: sizes({
        'Metric 60': [600, 500],
        'Metric 90': [900, 500],
        'US 30 inch': [762, 508],
        'US 36 inch': [914, 508],
      }),
      hangsAt: 1550,
    },
  ),
  piece(
    'dishwasher',
    'Dishwasher',
    [600, 600, 850],
    { family: 'appliance', mark: 'dishes' },
    {
      top: 'worktop',
      also: 'dish washer',
      clearance: AISLE,
      presets: sizes({ Slim: [450, 600], Metric: [600, 600], US: [610, 610] }),
    },
  ),
  piece(
    'microwave',
    'Microwave',
    [520, 380, 300],
    { family: 'microwave' },
    {
      also: 'microwave oven, combination microwave, toaster oven, mini oven',
      mount: 'top',
    },
  ),
  piece(
    'coffee-machine',
    'Coffee machine',
    [280, 420, 360],
    { family: 'coffeeMachine' },
    {
      also: 'espresso maker, coffee maker, espresso machine',
      mount: 'top',
    },
  ),
  piece('toaster', 'Toaster', [300, 180, 200], { family: 'toaster' }, { also: 'toast', mount: 'top' }),
  piece('kettle', 'Kettle', [230, 160, 250], { family: 'kettle' }, { also: 'jug, water boiler', mount: 'top' }),
  piece('air-fryer', 'Air fryer', [300, 380, 320], { family: 'airFryer' }, { also: 'deep fryer', mount: 'top' }),
  piece(
    'stand-mixer',
    'Stand mixer',
    [240, 360, 350],
    { family: 'standMixer' },
    { also: 'food mixer, kitchen mixer', mount: 'top' },
  ),
  piece(
    'blender',
    'Blender',
    [200, 220, 420],
    { family: 'blender' },
    { also: 'food processor, juicer, smoothie maker', mount: 'top' },
  ),
  piece(
    'slow-cooker',
    'Slow cooker',
    [400, 280, 260],
    { family: 'slowCooker' },
    { also: 'crock pot, rice cooker, pressure cooker, multicooker', mount: 'top' },
  ),
];
