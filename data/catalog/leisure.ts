/** Instruments, exercise machines and games. */
import type { PieceDefinition } from '@/types/catalog';

import { allRound, inFront, only, piece, sizes } from './define';

const WORKOUT = allRound(610);

export const LEISURE: readonly PieceDefinition[] = [
  piece(
    'grand-piano',
    'Grand piano',
    [1490, 1610, 1010],
    { family: 'grandPiano' },
    {
      also: 'baby grand',
      clearance: inFront(914),
      presets: sizes({ 'Baby grand': [1490, 1610], 'Parlour grand': [1520, 1950], 'Concert grand': [1570, 2700] }),
    },
  ),
  piece(
    'upright-piano',
    'Upright piano',
    [1500, 600, 1220],
    { family: 'uprightPiano' },
    {
      also: 'console piano, spinet',
      clearance: inFront(914),
    },
  ),
  piece(
    'keyboard',
    'Keyboard',
    [1320, 340, 780],
    { family: 'stagePiano' },
    {
      also: 'digital piano, synthesizer',
      clearance: inFront(762),
    },
  ),
  piece('drum-kit', 'Drum kit', [1800, 1500, 1200], { family: 'drumKit' }, { also: 'drums, drum set, percussion' }),
  piece('guitar', 'Guitar', [400, 1020, 120], { family: 'guitar' }, { also: 'acoustic, bass, instrument' }),
  piece(
    'loudspeaker',
    'Loudspeaker',
    [300, 340, 1000],
    { family: 'speaker' },
    {
      also: 'speaker, hi-fi, PA, amplifier',
    },
  ),
  piece(
    'treadmill',
    'Treadmill',
    [850, 1900, 1400],
    { family: 'treadmill' },
    {
      also: 'running machine, gym',
      clearance: only({ front: 2000, left: 500, right: 500 }),
    },
  ),
  piece(
    'exercise-bike',
    'Exercise bike',
    [560, 1200, 1200],
    { family: 'exerciseBike' },
    {
      also: 'spin bike, stationary bike, gym',
      clearance: WORKOUT,
    },
  ),
  piece(
    'rowing-machine',
    'Rowing machine',
    [610, 2400, 900],
    { family: 'rower' },
    {
      also: 'rower, erg, gym',
      clearance: WORKOUT,
    },
  ),
  piece(
    'cross-trainer',
    'Cross trainer',
    [700, 1800, 1650],
    { family: 'crossTrainer' },
    {
      also: 'elliptical, gym',
      clearance: WORKOUT,
    },
  ),
  piece(
    'weight-bench',
    'Weight bench',
    [2000, 1350, 1200],
    { family: 'weightBench' },
    {
      also: 'bench press, barbell, gym',
      clearance: WORKOUT,
    },
  ),
  piece(
    'dumbbell-rack',
    'Dumbbell rack',
    [1200, 500, 800],
    { family: 'dumbbells' },
    {
      also: 'free weights, gym',
      clearance: inFront(914),
    },
  ),
  piece(
    'yoga-mat',
    'Yoga mat',
    [610, 1830, 10],
    { family: 'yogaMat' },
    {
      also: 'exercise mat, pilates',
      top: 'keptClear',
    },
  ),
  piece(
    'pool-table',
    'Pool table',
    [2540, 1420, 800],
    { family: 'poolTable' },
    {
      also: 'billiards, snooker',
      clearance: allRound(1350),
      presets: sizes({ '7 foot': [2290, 1300], '8 foot': [2540, 1420], '9 foot': [2840, 1570] }),
    },
  ),
  piece(
    'table-tennis',
    'Table tennis',
    [2740, 1525, 760],
    { family: 'tableTennis' },
    {
      also: 'ping pong',
      clearance: only({ front: 914, back: 914, left: 1524, right: 1524 }),
    },
  ),
  piece(
    'foosball',
    'Table football',
    [1400, 1120, 900],
    { family: 'foosball' },
    {
      also: 'foosball, table soccer',
      clearance: only({ front: 914, back: 914 }),
    },
  ),
];
