/** Furniture for babies and children. */
import type { PieceDefinition } from '@/types/catalog';

import { allRound, inFront, only, piece, sizes } from './define';
import { framed, SINGLES } from './mattresses';

export const CHILDREN: readonly PieceDefinition[] = [
  piece(
    'crib',
    'Crib',
    [1400, 780, 900],
    { family: 'cot', kind: 'crib' },
    {
      also: 'cot, baby bed',
      clearance: inFront(610),
      presets: sizes({ 'US, with frame': [1400, 780], 'EU, with frame': [1260, 660] }),
    },
  ),
  piece('bassinet', 'Bassinet', [460, 860, 750], { family: 'bassinet' }, { also: 'Moses basket, cradle, baby bed' }),
  piece(
    'toddler-bed',
    'Toddler bed',
    [820, 1500, 600],
    { family: 'bed', frame: 'guards' },
    {
      also: 'junior bed, kids bed',
      clearance: inFront(610),
    },
  ),
  piece(
    'bunk-bed',
    'Bunk bed',
    [1000, 2100, 1650],
    { family: 'bed', frame: 'bunk' },
    {
      also: 'bunks, kids bed',
      clearance: only({ right: 610 }),
      presets: framed(SINGLES, 100, 100),
    },
  ),
  piece(
    'loft-bed',
    'Loft bed',
    [1000, 2450, 1850],
    { family: 'loftBed' },
    {
      also: 'high sleeper, cabin bed',
      clearance: inFront(610),
    },
  ),
  piece(
    'changing-table',
    'Changing table',
    [950, 550, 920],
    { family: 'changingTable' },
    {
      also: 'nappy, diaper, baby changer',
      clearance: inFront(762),
    },
  ),
  piece('high-chair', 'High chair', [560, 620, 900], { family: 'highChair' }, { also: 'baby chair, feeding chair' }),
  piece('playpen', 'Playpen', [1000, 1000, 750], { family: 'cot', kind: 'playpen' }, { also: 'play yard, travel cot' }),
  piece('stroller', 'Stroller', [600, 1000, 1050], { family: 'stroller' }, { also: 'pram, pushchair, buggy' }),
  piece(
    'toy-box',
    'Toy box',
    [850, 420, 480],
    { family: 'cabinet', front: 'lid', bay: 900, holds: 'toys' },
    {
      also: 'toy chest, toy storage',
    },
  ),
  piece(
    'kids-table',
    "Children's table",
    [800, 550, 480],
    { family: 'table', chair: 'child', top: 'paper', sides: 'long' },
    {
      also: 'kids table, craft table',
      clearance: allRound(500),
    },
  ),
  piece(
    'kids-chair',
    "Children's chair",
    [300, 310, 550],
    { family: 'chair', style: 'child' },
    {
      also: 'kids chair, seat',
    },
  ),
  piece('play-tent', 'Play tent', [1200, 1500], { family: 'playTent' }, { also: 'teepee, tipi, den' }),
  piece(
    'play-mat',
    'Play mat',
    [1800, 1350, 15],
    { family: 'playMat' },
    {
      also: 'foam tiles, baby mat',
      top: 'covering',
    },
  ),
];
