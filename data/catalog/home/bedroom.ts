/** Beds and bedroom furniture. A bed's size includes its frame. */
import { inFront, only, piece, sizes } from '@/data/catalog/define';
import { DOUBLES, framed, SINGLES } from '@/data/catalog/mattresses';
import type { Clearance, PieceDefinition } from '@/types/catalog';

const BEDSIDE: Clearance = { front: 610, back: 0, left: 610, right: 610 };

export const BEDROOM: readonly PieceDefinition[] = [
  piece(
    'double-bed',
    'Double bed',
    [1680, 2120, 1000],
    { family: 'bed', frame: 'headboard' },
    {
      also: 'bed, bedstead, panel bed, wooden bed',
      usSize: 'US queen frame',
      clearance: BEDSIDE,
      presets: framed(DOUBLES, 80, 120),
    },
  ),
  piece(
    'single-bed',
    'Single bed',
    [970, 2110, 900],
    { family: 'bed', frame: 'boards' },
    {
      also: 'spare bed, bed',
      usSize: 'US twin frame',
      clearance: only({ right: 610 }),
      presets: framed(SINGLES, 70, 110),
    },
  ),
  piece(
    'upholstered-bed',
    'Upholstered bed',
    [1760, 2240, 1200],
    { family: 'bed', frame: 'padded' },
    {
      also: 'padded bed, divan, box spring, divan bed, fabric bed, tufted bed, wingback bed, divan',
      usSize: 'US queen frame',
      clearance: BEDSIDE,
      presets: framed(DOUBLES, 160, 240),
    },
  ),
  piece(
    'storage-bed',
    'Storage bed',
    [1700, 2150, 1000],
    { family: 'bed', frame: 'drawers' },
    {
      also: 'ottoman bed, bed with drawers, bed with storage, captains bed, lift-up bed',
      clearance: BEDSIDE,
      usSize: 'US queen frame',
      presets: framed(DOUBLES, 100, 150),
    },
  ),
  piece(
    'metal-bed',
    'Metal bed',
    [1680, 2120, 1200],
    { family: 'bed', frame: 'rails' },
    {
      also: 'iron bed, brass bed, spindle bed',
      clearance: BEDSIDE,
      usSize: 'US queen frame',
      presets: framed(DOUBLES, 80, 120),
    },
  ),
  piece(
    'four-poster-bed',
    'Four-poster bed',
    [1780, 2180, 2100],
    { family: 'bed', frame: 'posts' },
    {
      also: 'canopy bed, poster bed',
      usSize: 'US queen frame',
      clearance: BEDSIDE,
      presets: framed(DOUBLES, 180, 180),
    },
  ),
  piece(
    'sleigh-bed',
    'Sleigh bed',
    [1700, 2380, 1150],
    { family: 'bed', frame: 'sleigh' },
    {
      also: 'scroll bed',
      usSize: 'US queen frame',
      clearance: BEDSIDE,
      presets: framed(DOUBLES, 100, 380),
    },
  ),
  piece(
    'platform-bed',
    'Platform bed',
    [1960, 2360, 350],
    { family: 'bed', frame: 'platform' },
    {
      also: 'low bed, tatami bed, floor bed, Japanese bed',
      usSize: 'US queen frame',
      clearance: BEDSIDE,
      presets: framed(DOUBLES, 360, 360),
    },
  ),
  piece(
    'wall-bed',
    'Wall bed, open',
    [1540, 2150, 2200],
    { family: 'bed', frame: 'wall' },
    {
      also: 'Murphy bed, fold-down bed, wall bed',
      usSize: 'US queen frame',
      clearance: BEDSIDE,
      presets: framed(DOUBLES, 140, 150),
    },
  ),
  piece(
    'daybed',
    'Daybed',
    [2080, 980, 850],
    { family: 'daybed' },
    {
      also: 'guest bed, day bed',
      clearance: inFront(610),
    },
  ),
  piece(
    'trundle-bed',
    'Trundle bed, open',
    [1950, 2050, 800],
    { family: 'trundleBed' },
    { also: 'pull-out bed, guest bed with trundle, truckle bed' },
  ),
  piece(
    'camp-bed',
    'Folding bed',
    [750, 1900, 400],
    { family: 'campBed' },
    { also: 'camp bed, rollaway bed, camping cot, Z-bed' },
  ),
  piece(
    'mattress',
    'Mattress',
    [1600, 2000, 250],
    { family: 'mattress' },
    {
      also: 'air bed',
      usSize: 'US queen',
      presets: sizes({ ...SINGLES, ...DOUBLES }),
    },
  ),
  piece(
    'headboard',
    'Headboard',
    [1600, 100, 1200],
    { family: 'headboard' },
    {
      also: 'bed head, padded headboard',
      presets: sizes({ Single: [900, 100], Double: [1400, 100], Queen: [1600, 100], King: [1950, 100] }),
    },
  ),
  piece(
    'nightstand',
    'Bedside table',
    [480, 420, 550],
    { family: 'cabinet', front: 'drawers', bay: 600, holds: 'lamp' },
    {
      also: 'nightstand, night table, bedside cabinet, bedside drawers, bedside chest, bedside locker, bedside, night stand, bed side table',
    },
  ),
  piece(
    'chest-of-drawers',
    'Chest of drawers',
    [1200, 480, 850],
    { family: 'cabinet', front: 'drawers', bay: 600, holds: 'clothes' },
    {
      also: 'dresser, bureau, drawers, drawer chest, double dresser, bedroom drawers, chest',
      presets: sizes({
        '3 drawers': [800, 480, 780],
        '4 drawers': [800, 480, 1000],
        '6 drawers': [1400, 480, 780],
        '8 drawers': [1600, 480, 1000],
      }),
      clearance: inFront(914),
    },
  ),
  piece(
    'tallboy',
    'Tall chest of drawers',
    [600, 450, 1250],
    { family: 'cabinet', front: 'drawers', bay: 900, holds: 'linen' },
    {
      also: 'tallboy, tall dresser, narrow chest, lingerie chest, highboy dresser',
      clearance: inFront(914),
      presets: sizes({ '5 drawers': [600, 450, 1250] }),
    },
  ),
  piece(
    'dressing-table',
    'Dressing table',
    [1100, 450, 760],
    { family: 'cabinet', front: 'drawers', bay: 370, holds: 'mirror' },
    {
      openBelow: { thickness: 130, legs: 'corners' },
      also: 'makeup table, makeup vanity, vanity table, vanity desk, makeup desk',
      clearance: inFront(914),
    },
  ),
  piece(
    'blanket-chest',
    'Blanket chest',
    [1000, 480, 480],
    { family: 'cabinet', front: 'lid', bay: 900, holds: 'linen' },
    {
      also: 'trunk, hope chest, blanket box, storage chest, storage trunk, ottoman box, cedar chest',
    },
  ),
  piece(
    'bed-bench',
    'Padded bench',
    [1300, 420, 460],
    { family: 'bench', seat: 'padded' },
    {
      also: 'end of bed bench, hall bench, piano bench, storage bench, upholstered bench, bedroom bench, window seat, ottoman bench, dressing table stool, piano stool, vanity stool',
    },
  ),
  piece(
    'standing-mirror',
    'Standing mirror',
    [600, 450, 1700],
    { family: 'standingMirror' },
    {
      also: 'cheval mirror, floor mirror, full-length mirror, leaner mirror, dressing mirror',
      soldBy: 'height',
    },
  ),
];
