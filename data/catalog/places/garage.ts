/** Vehicles, and what is kept beside them. */
import { inFront, only, piece } from '@/data/catalog/define';
import type { Clearance, PieceDefinition } from '@/types/catalog';

const PARKED: Clearance = { front: 300, back: 300, left: 610, right: 610 };

export const GARAGE: readonly PieceDefinition[] = [
  piece(
    'small-car',
    'Small car',
    [1950, 4050, 1460],
    { family: 'car', body: 'hatchback' },
    {
      also: 'hatchback, compact, vehicle, compact car, city car',
      clearance: PARKED,
    },
  ),
  piece(
    'car',
    'Car',
    [2050, 4700, 1450],
    { family: 'car', body: 'saloon' },
    {
      also: 'sedan, saloon, automobile, vehicle, family car, electric car',
      clearance: PARKED,
    },
  ),
  piece(
    'suv',
    'SUV',
    [2150, 4800, 1720],
    { family: 'car', body: 'suv' },
    {
      also: '4x4, estate car, wagon, vehicle, crossover, station wagon, minivan',
      clearance: PARKED,
    },
  ),
  piece(
    'pickup',
    'Pickup truck',
    [2300, 5850, 1950],
    { family: 'car', body: 'pickup' },
    {
      also: 'ute, vehicle, truck, pickup',
      clearance: PARKED,
    },
  ),
  piece(
    'van',
    'Van',
    [2280, 5300, 1990],
    { family: 'car', body: 'van' },
    {
      also: 'camper, minibus, vehicle, camper van, cargo van',
      clearance: PARKED,
    },
  ),
  piece(
    'caravan',
    'Caravan',
    [2300, 7000, 2600],
    { family: 'trailer', roofed: true },
    { also: 'travel trailer, RV, motorhome', clearance: PARKED },
  ),
  piece(
    'trailer',
    'Trailer',
    [1600, 3000, 950],
    { family: 'trailer' },
    { also: 'utility trailer, box trailer', clearance: PARKED },
  ),
  piece(
    'parking-space',
    'Parking space',
    [2500, 5000, 10],
    { family: 'parkingSpace' },
    { also: 'parking bay, car space', top: 'covering' },
  ),
  piece(
    'motorcycle',
    'Motorcycle',
    [800, 2150, 1150],
    { family: 'motorcycle' },
    {
      also: 'motorbike, moped, motor scooter',
      clearance: only({ left: 610 }),
    },
  ),
  piece(
    'bicycle',
    'Bicycle',
    [600, 1750, 1050],
    { family: 'bicycle' },
    { also: 'bike, cycle, mountain bike, road bike, electric bike' },
  ),
  piece(
    'bike-rack',
    'Bike rack',
    [1200, 400, 300],
    { family: 'bikeRack' },
    { also: 'bicycle stand, cycle rack, bike storage' },
  ),
  piece(
    'workbench',
    'Workbench',
    [1600, 650, 900],
    { family: 'lowTable', form: 'rectangle', holds: 'tools' },
    {
      also: 'work table, workshop, potting bench, garage bench',
      clearance: inFront(914),
    },
  ),
  piece(
    'tool-chest',
    'Tool chest',
    [700, 480, 1000],
    { family: 'cabinet', front: 'drawers', bay: 900, holds: 'tools' },
    {
      also: 'toolbox, roller cabinet, tool cabinet, tool box, tool cart',
      clearance: inFront(914),
    },
  ),
  piece(
    'lawn-mower',
    'Lawn mower',
    [560, 1400, 1000],
    { family: 'mower' },
    { also: 'lawnmower, grass cutter, mower, riding mower' },
  ),
  piece(
    'wheelie-bin',
    'Wheelie bin',
    [580, 740, 1070],
    { family: 'wheelieBin' },
    {
      also: 'garbage cart, dustbin, garden bin, garden trash can, wheeled bin',
    },
  ),
];
