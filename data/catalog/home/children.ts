/** Furniture for babies and children. */
import { allRound, inFront, nominal, only, piece } from '@/data/catalog/define';
import { framed, SINGLES } from '@/data/catalog/mattresses';
import type { PieceDefinition } from '@/types/catalog';

export const CHILDREN: readonly PieceDefinition[] = [
  piece(
    'crib',
    'Crib',
    [1400, 780, 900],
    { family: 'cot', kind: 'crib' },
    {
      also: 'cot, baby bed, cot bed, baby cot, convertible crib',
      clearance: inFront(610),
      presets: [
        nominal('US, with frame', [1400, 780], [1321, 711]),
        nominal('EU, with frame', [1260, 660], [1200, 600]),
        nominal('UK large, with frame', [1460, 760], [1400, 700]),
      ],
    },
  ),
  piece(
    'bassinet',
    'Bassinet',
    [460, 860, 750],
    { family: 'bassinet' },
    { also: 'Moses basket, cradle, baby bed, bedside crib, co-sleeper, bedside sleeper' },
  ),
  piece(
    'toddler-bed',
    'Toddler bed',
    [820, 1500, 600],
    { family: 'bed', frame: 'guards' },
    {
      also: 'junior bed, kids bed',
      presets: framed({ Short: [700, 1400], Long: [700, 1600] }, 120, 100),
      clearance: inFront(610),
    },
  ),
  piece(
    'bunk-bed',
    'Bunk bed',
    [1000, 2100, 1650],
    { family: 'bed', frame: 'bunk' },
    {
      also: 'bunks, kids bed, triple sleeper, twin over full, twin over twin',
      usSize: 'US twin frame',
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
      also: 'high sleeper, cabin bed, mid sleeper, bed with desk',
      presets: framed(SINGLES, 100, 450),
      usSize: 'US twin frame',
      clearance: inFront(610),
    },
  ),
  piece(
    'changing-table',
    'Changing table',
    [950, 550, 920],
    { family: 'changingTable' },
    {
      also: 'nappy, diaper, baby changer, changing unit, changing station, changing dresser',
      clearance: inFront(762),
    },
  ),
  piece('high-chair', 'High chair', [560, 620, 900], { family: 'highChair' }, { also: 'baby chair, feeding chair' }),
  piece(
    'baby-bouncer',
    'Baby bouncer',
    [420, 780, 600],
    { family: 'babyBouncer' },
    { also: 'baby rocker, baby swing, bouncer chair' },
  ),
  piece(
    'playpen',
    'Playpen',
    [1000, 1000, 750],
    { family: 'cot', kind: 'playpen' },
    { also: 'play yard, travel cot, pack and play, playard' },
  ),
  piece(
    'safety-gate',
    'Safety gate',
    [800, 60, 780],
    { family: 'safetyGate' },
    { also: 'baby gate, stair gate, pet gate', dressesOpenings: true },
  ),
  piece('stroller', 'Stroller', [600, 1000, 1050], { family: 'stroller' }, { also: 'pram, pushchair, buggy' }),
  piece(
    'toy-box',
    'Toy box',
    [850, 420, 480],
    { family: 'cabinet', front: 'lid', bay: 900, holds: 'toys' },
    {
      also: 'toy chest, toy storage, toy organizer',
    },
  ),
  piece(
    'kids-table',
    "Children's table",
    [800, 550, 480],
    { family: 'table', chair: 'child', top: 'paper', sides: 'long' },
    {
      also: 'kids table, craft table, kids desk, play table, activity table, kids table and chairs',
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
  piece(
    'play-tent',
    'Play tent',
    [1200, 1500],
    { family: 'playTent' },
    { also: 'teepee, tipi, den, playhouse, wendy house' },
  ),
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
  piece(
    'play-kitchen',
    'Play kitchen',
    [750, 400, 1100],
    { family: 'playKitchen' },
    { also: 'toy kitchen, kids kitchen' },
  ),
  piece('dolls-house', "Doll's house", [700, 350, 750], { family: 'dollsHouse' }, { also: 'dollhouse, doll house' }),
  piece('rocking-horse', 'Rocking horse', [400, 900, 650], { family: 'rockingHorse' }, { also: 'ride-on toy' }),
];
