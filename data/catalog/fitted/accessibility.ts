/** Mobility aids and the space that they need. */
import { inFront, only, piece, sizes } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';

export const ACCESSIBILITY: readonly PieceDefinition[] = [
  piece(
    'wheelchair',
    'Wheelchair',
    [660, 1070, 920],
    { family: 'wheelchair' },
    {
      also: 'disabled, mobility',
      clearance: inFront(914),
    },
  ),
  piece(
    'turning-circle',
    'Turning circle',
    [1500, 10],
    { family: 'turningCircle' },
    {
      also: 'wheelchair space, clear floor, ADA',
      top: 'keptClear',
      presets: sizes({ US: 1525, UK: 1500 }),
    },
  ),
  piece(
    'mobility-scooter',
    'Mobility scooter',
    [620, 1250, 1000],
    { family: 'scooter' },
    {
      also: 'powerchair, electric buggy, scooter, electric wheelchair',
      clearance: inFront(914),
    },
  ),
  piece(
    'rollator',
    'Rollator',
    [600, 680, 880],
    { family: 'rollator' },
    { also: 'walker, walking frame, zimmer frame' },
  ),
  piece(
    'care-bed',
    'Care bed',
    [1060, 2180, 900],
    { family: 'bed', frame: 'care' },
    {
      also: 'hospital bed, profiling bed, adjustable bed',
      clearance: only({ front: 914, left: 914, right: 1525 }),
    },
  ),
  piece(
    'overbed-table',
    'Overbed table',
    [800, 400, 850],
    { family: 'overbedTable' },
    {
      also: 'bed table, hospital table, laptop table, laptop stand',
      top: 'table',
      openBelow: { thickness: 40, legs: 'left' },
    },
  ),
  piece(
    'accessible-toilet',
    'Accessible toilet',
    [760, 750, 800],
    { family: 'toilet', kind: 'accessible' },
    {
      also: 'disabled WC, loo with rails',
      clearance: only({ front: 1219, right: 760 }),
    },
  ),
  piece(
    'roll-in-shower',
    'Roll-in shower',
    [1500, 1200, 2000],
    { family: 'shower', kind: 'rollIn' },
    {
      also: 'level access, wet room',
      clearance: inFront(1219),
    },
  ),
  piece(
    'walk-in-bath',
    'Walk-in bath',
    [1350, 750, 980],
    { family: 'bath', kind: 'door' },
    {
      also: 'tub with door, seated bath',
      clearance: inFront(762),
    },
  ),
  piece(
    'shower-seat',
    'Shower seat',
    [450, 400, 480],
    { family: 'showerSeat' },
    {
      also: 'fold-down seat, shower bench, shower chair, shower stool, bath seat',
      hangsAt: 0,
    },
  ),
  piece('grab-bar', 'Grab bar', [600, 90, 35], { family: 'grabBar' }, { also: 'grab rail, handrail', hangsAt: 850 }),
  piece(
    'ramp',
    'Ramp',
    [1100, 3600, 300],
    { family: 'ramp' },
    {
      also: 'wheelchair slope, incline',
      clearance: only({ front: 1525 }),
    },
  ),
  piece(
    'stairlift',
    'Stairlift',
    [3400, 650, 1000],
    { family: 'stairlift' },
    { also: 'chair lift', top: 'steps', builtIn: true },
  ),
];
