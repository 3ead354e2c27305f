/** Garden furniture, planting and vehicles. */
import type { Clearance, PieceDefinition } from '@/types/catalog';

import { allRound, inFront, only, piece } from './define';

const PARKED: Clearance = { front: 300, back: 300, left: 610, right: 610 };

export const OUTDOOR: readonly PieceDefinition[] = [
  piece(
    'patio-table',
    'Patio table',
    [1800, 900, 740],
    { family: 'table', chair: 'carver', top: 'slats', sides: 'all' },
    {
      also: 'garden table, outdoor dining',
      clearance: allRound(813),
    },
  ),
  piece(
    'round-patio-table',
    'Round patio table',
    [1100, 740],
    { family: 'roundTable', chair: 'carver', top: 'parasol', pitch: 700 },
    {
      also: 'garden table, balcony table',
      clearance: allRound(813),
    },
  ),
  piece(
    'picnic-table',
    'Picnic table',
    [1800, 750, 750],
    { family: 'benchTable', kind: 'picnic' },
    {
      also: 'pub bench, beer garden',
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
    'sun-lounger',
    'Sun lounger',
    [700, 1950, 400],
    { family: 'lounger' },
    {
      also: 'sunbed, deck chair, pool chair',
    },
  ),
  piece('hammock', 'Hammock', [3200, 1100, 1100], { family: 'hammock' }, { also: 'hanging bed' }),
  piece(
    'parasol',
    'Parasol',
    [2700, 2400],
    { family: 'parasol' },
    {
      also: 'patio umbrella, sunshade',
      openBelow: { thickness: 400, legs: 'centre' },
    },
  ),
  piece(
    'gas-grill',
    'Gas barbecue',
    [1350, 580, 1150],
    { family: 'gasGrill' },
    {
      also: 'BBQ, grill, braai',
      clearance: only({ front: 914, back: 610 }),
    },
  ),
  piece(
    'kettle-grill',
    'Charcoal barbecue',
    [660, 1000],
    { family: 'kettleGrill' },
    {
      also: 'BBQ, kettle grill',
      clearance: allRound(914),
    },
  ),
  piece(
    'fire-pit',
    'Fire pit',
    [900, 400],
    { family: 'firePit' },
    {
      also: 'fire bowl, brazier',
      clearance: allRound(914),
    },
  ),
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
      also: 'plunge pool, lap pool',
      clearance: allRound(914),
    },
  ),
  piece(
    'trampoline',
    'Trampoline',
    [3050, 2500],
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
      also: 'swings, playground',
      clearance: only({ front: 1830, back: 1830 }),
    },
  ),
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
  piece('planter', 'Planter', [1200, 420, 450], { family: 'planter' }, { also: 'flower bed, raised bed, window box' }),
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
      also: 'pop-up canopy, pavilion',
      openBelow: { thickness: 600, legs: 'corners' },
    },
  ),
  piece(
    'shed',
    'Shed',
    [1830, 2440, 2100],
    { family: 'roof', kind: 'shed' },
    {
      also: 'garden store, outbuilding',
      clearance: inFront(914),
    },
  ),
  piece(
    'small-car',
    'Small car',
    [1950, 4050, 1460],
    { family: 'car', body: 'hatchback' },
    {
      also: 'hatchback, compact, vehicle',
      clearance: PARKED,
    },
  ),
  piece(
    'car',
    'Car',
    [2050, 4700, 1450],
    { family: 'car', body: 'saloon' },
    {
      also: 'sedan, saloon, automobile, vehicle',
      clearance: PARKED,
    },
  ),
  piece(
    'suv',
    'SUV',
    [2150, 4800, 1720],
    { family: 'car', body: 'suv' },
    {
      also: '4x4, estate car, wagon, vehicle',
      clearance: PARKED,
    },
  ),
  piece(
    'pickup',
    'Pickup truck',
    [2300, 5850, 1950],
    { family: 'car', body: 'pickup' },
    {
      also: 'ute, vehicle',
      clearance: PARKED,
    },
  ),
  piece(
    'van',
    'Van',
    [2280, 5300, 1990],
    { family: 'car', body: 'van' },
    {
      also: 'camper, minibus, vehicle',
      clearance: PARKED,
    },
  ),
  piece(
    'motorcycle',
    'Motorcycle',
    [800, 2150, 1150],
    { family: 'motorcycle' },
    {
      also: 'motorbike, moped',
      clearance: only({ left: 610 }),
    },
  ),
  piece('bicycle', 'Bicycle', [600, 1750, 1050], { family: 'bicycle' }, { also: 'bike, cycle' }),
  piece(
    'workbench',
    'Workbench',
    [1600, 650, 900],
    { family: 'lowTable', form: 'rectangle', holds: 'tools' },
    {
      also: 'work table, workshop',
      clearance: inFront(914),
    },
  ),
  piece(
    'tool-chest',
    'Tool chest',
    [700, 480, 1000],
    { family: 'cabinet', front: 'drawers', bay: 900, holds: 'tools' },
    {
      also: 'toolbox, roller cabinet',
      clearance: inFront(914),
    },
  ),
  piece('lawn-mower', 'Lawn mower', [560, 1400, 1000], { family: 'mower' }, { also: 'lawnmower, grass cutter' }),
  piece(
    'wheelie-bin',
    'Wheelie bin',
    [580, 740, 1070],
    { family: 'wheelieBin' },
    {
      also: 'trash can, garbage cart, dustbin, recycling',
    },
  ),
];
