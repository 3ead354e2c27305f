/** Instruments, exercise machines and games. */
import { allRound, inFront, nominal, only, piece, sizes } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';

const WORKOUT = allRound(610);

export const LEISURE: readonly PieceDefinition[] = [
  piece(
    'grand-piano',
    'Grand piano',
    [1490, 1610, 1010],
    { family: 'grandPiano' },
    {
      also: 'baby grand, baby grand piano',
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
      also: 'console piano, spinet, piano',
      clearance: inFront(914),
    },
  ),
  piece(
    'keyboard',
    'Keyboard',
    [1320, 340, 780],
    { family: 'stagePiano' },
    {
      also: 'digital piano, synthesizer, electric piano, stage piano',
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
      also: 'speaker, hi-fi, PA, amplifier, floor speaker, subwoofer, guitar amp',
    },
  ),
  piece(
    'record-player',
    'Record player',
    [440, 360, 130],
    { family: 'recordPlayer' },
    { also: 'turntable, vinyl player', mount: 'top' },
  ),
  piece(
    'treadmill',
    'Treadmill',
    [850, 1900, 1400],
    { family: 'treadmill' },
    {
      also: 'running machine, gym, walking pad',
      clearance: only({ front: 2000, left: 500, right: 500 }),
    },
  ),
  piece(
    'exercise-bike',
    'Exercise bike',
    [560, 1200, 1200],
    { family: 'exerciseBike' },
    {
      also: 'spin bike, stationary bike, gym, indoor bike, recumbent bike, indoor cycle, Peloton bike',
      clearance: WORKOUT,
    },
  ),
  piece(
    'rowing-machine',
    'Rowing machine',
    [600, 2400, 900],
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
      also: 'elliptical, gym, elliptical trainer, elliptical machine, stair stepper',
      clearance: WORKOUT,
    },
  ),
  piece(
    'weight-bench',
    'Weight bench',
    [2000, 1350, 1200],
    { family: 'weightBench' },
    {
      also: 'bench press, barbell, gym, workout bench, gym bench',
      clearance: WORKOUT,
    },
  ),
  piece(
    'power-rack',
    'Power rack',
    [2200, 1300, 2150],
    { family: 'powerRack' },
    { also: 'squat rack, power cage, Smith machine', clearance: WORKOUT },
  ),
  piece(
    'multi-gym',
    'Multi gym',
    [1100, 1700, 2050],
    { family: 'multiGym' },
    { also: 'home gym, cable machine, weight machine, lat pulldown', clearance: WORKOUT },
  ),
  piece(
    'dumbbell-rack',
    'Dumbbell rack',
    [1200, 500, 800],
    { family: 'dumbbells' },
    {
      also: 'free weights, gym, weight rack, dumbbells, kettlebells',
      clearance: inFront(914),
    },
  ),
  piece(
    'punch-bag',
    'Punch bag',
    [600, 1750],
    { family: 'punchBag' },
    { also: 'punching bag, heavy bag, boxing bag', clearance: allRound(914) },
  ),
  piece(
    'yoga-mat',
    'Yoga mat',
    [600, 1800, 10],
    { family: 'yogaMat' },
    {
      also: 'exercise mat, pilates, gym mat',
      top: 'keptClear',
    },
  ),
  piece(
    'reformer',
    'Pilates reformer',
    [650, 2400, 400],
    { family: 'reformer' },
    { also: 'reformer bed', clearance: WORKOUT },
  ),
  piece(
    'pool-table',
    'Pool table',
    [2540, 1420, 800],
    { family: 'poolTable' },
    {
      also: 'billiards, snooker, billiard table, snooker table',
      clearance: allRound(1350),
      presets: [
        nominal('6 foot', [2000, 1150], [1829]),
        nominal('7 foot', [2290, 1300], [2134]),
        nominal('8 foot', [2540, 1420], [2438]),
        nominal('9 foot', [2840, 1570], [2743]),
      ],
    },
  ),
  piece(
    'table-tennis',
    'Table tennis',
    [2740, 1525, 760],
    { family: 'tableTennis' },
    {
      also: 'ping pong, ping pong table, table tennis table',
      clearance: only({ front: 914, back: 914, left: 1524, right: 1524 }),
    },
  ),
  piece(
    'foosball',
    'Table football',
    [1400, 1120, 900],
    { family: 'foosball' },
    {
      also: 'foosball, table soccer, foosball table, football table',
      clearance: only({ front: 914, back: 914 }),
    },
  ),
  piece(
    'air-hockey',
    'Air hockey table',
    [2100, 1200, 800],
    { family: 'airHockey' },
    { also: 'air hockey, games table', clearance: allRound(914) },
  ),
  piece(
    'poker-table',
    'Poker table',
    [1300, 760],
    { family: 'pokerTable' },
    { also: 'card table, board game table', clearance: allRound(813) },
  ),
  piece(
    'dartboard',
    'Dartboard and throw',
    [900, 2400, 10],
    { family: 'dartboard' },
    { also: 'dartboard, darts, oche', top: 'keptClear' },
  ),
  piece(
    'arcade-machine',
    'Arcade machine',
    [650, 850, 1750],
    { family: 'arcadeMachine' },
    { also: 'arcade cabinet, slot machine, pinball machine', clearance: inFront(914) },
  ),
];
