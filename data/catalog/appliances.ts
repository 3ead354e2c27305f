/** Kitchen machines, large and small. */
import type { PieceDefinition } from '@/types/catalog';

import { AISLE, inFront, piece, sizes } from './define';

const HOBS = sizes({ '2 rings': [290, 520], '4 rings': [590, 520], '6 rings': [890, 520] });

export const APPLIANCES: readonly PieceDefinition[] = [
  piece(
    'fridge',
    'Fridge',
    [600, 650, 1850],
    { family: 'fridge', doors: 'one' },
    {
      also: 'refrigerator, fridge freezer',
      clearance: AISLE,
      presets: sizes({ Metric: [600, 650], 'US 33 inch': [838, 810] }),
    },
  ),
  piece(
    'american-fridge',
    'Side-by-side fridge',
    [914, 810, 1780],
    { family: 'fridge', doors: 'two' },
    {
      also: 'American fridge freezer, French door refrigerator',
      clearance: AISLE,
    },
  ),
  piece(
    'chest-freezer',
    'Chest freezer',
    [1100, 650, 850],
    { family: 'fridge', doors: 'lid' },
    {
      also: 'deep freeze',
      clearance: inFront(762),
    },
  ),
  piece(
    'wine-cooler',
    'Wine cooler',
    [400, 570, 850],
    { family: 'appliance', mark: 'wine' },
    {
      also: 'wine fridge, drinks chiller',
      clearance: AISLE,
    },
  ),
  piece(
    'cooker',
    'Electric cooker',
    [600, 640, 900],
    { family: 'hob', heat: 'coil', cooker: true },
    {
      also: 'stove, range, oven',
      clearance: AISLE,
      presets: sizes({ Slim: [500, 640], Metric: [600, 640], 'US 30 inch': [762, 660] }),
    },
  ),
  piece(
    'range-cooker',
    'Gas range',
    [914, 660, 910],
    { family: 'hob', heat: 'gas', cooker: true },
    {
      also: 'range cooker, stove, oven',
      clearance: AISLE,
      presets: sizes({ 'US 30 inch': [762, 660], 'US 36 inch': [914, 660], 'UK wide': [1100, 640] }),
    },
  ),
  piece(
    'gas-hob',
    'Gas hob',
    [590, 520, 50],
    { family: 'hob', heat: 'gas' },
    {
      also: 'cooktop, burners, stovetop',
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
      also: 'cooktop, ceramic hob, stovetop',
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
      also: 'wall oven, oven housing',
      clearance: AISLE,
    },
  ),
  piece(
    'cooker-hood',
    'Cooker hood',
    [900, 500, 700],
    { family: 'hood' },
    {
      also: 'extractor, range hood, vent',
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
      also: 'microwave oven',
      mount: 'top',
    },
  ),
  piece(
    'coffee-machine',
    'Coffee machine',
    [280, 420, 360],
    { family: 'coffeeMachine' },
    {
      also: 'espresso maker',
      mount: 'top',
    },
  ),
  piece('toaster', 'Toaster', [300, 180, 200], { family: 'toaster' }, { also: 'toast', mount: 'top' }),
  piece('kettle', 'Kettle', [230, 160, 250], { family: 'kettle' }, { also: 'jug, water boiler', mount: 'top' }),
];
