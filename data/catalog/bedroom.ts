/** Beds and bedroom furniture. A bed's size includes its frame. */
import type { Clearance, PieceDefinition } from '@/types/catalog';

import { inFront, only, piece, sizes } from './define';
import { DOUBLES, framed, SINGLES } from './mattresses';

const BEDSIDE: Clearance = { front: 610, back: 0, left: 610, right: 610 };

export const BEDROOM: readonly PieceDefinition[] = [
  piece(
    'double-bed',
    'Double bed',
    [1680, 2120, 1000],
    { family: 'bed', frame: 'headboard' },
    {
      also: 'bed, bedstead',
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
      also: 'spare bed',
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
      also: 'padded bed, divan, box spring',
      clearance: BEDSIDE,
      presets: framed(DOUBLES, 160, 240),
    },
  ),
  piece(
    'four-poster-bed',
    'Four-poster bed',
    [1780, 2180, 2100],
    { family: 'bed', frame: 'posts' },
    {
      also: 'canopy bed',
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
      also: 'low bed, futon, tatami bed',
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
      also: 'Murphy bed, fold-down bed',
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
      also: 'guest bed, trundle',
      clearance: inFront(610),
    },
  ),
  piece(
    'mattress',
    'Mattress',
    [1600, 2000, 250],
    { family: 'mattress' },
    {
      also: 'air bed',
      presets: sizes({ ...SINGLES, ...DOUBLES }),
    },
  ),
  piece(
    'nightstand',
    'Bedside table',
    [480, 420, 550],
    { family: 'cabinet', front: 'drawers', bay: 600, holds: 'lamp' },
    {
      also: 'nightstand, night table',
    },
  ),
  piece(
    'chest-of-drawers',
    'Chest of drawers',
    [1200, 480, 850],
    { family: 'cabinet', front: 'drawers', bay: 600, holds: 'clothes' },
    {
      also: 'dresser, bureau, tallboy',
      clearance: inFront(914),
    },
  ),
  piece(
    'dressing-table',
    'Dressing table',
    [1100, 450, 760],
    { family: 'cabinet', front: 'drawers', bay: 370, holds: 'mirror' },
    {
      openBelow: { thickness: 130, legs: 'corners' },
      also: 'vanity, makeup table',
      clearance: inFront(914),
    },
  ),
  piece(
    'blanket-chest',
    'Blanket chest',
    [1000, 480, 480],
    { family: 'cabinet', front: 'lid', bay: 900, holds: 'linen' },
    {
      also: 'trunk, hope chest, blanket box',
    },
  ),
  piece(
    'bed-bench',
    'Padded bench',
    [1300, 420, 460],
    { family: 'bench', seat: 'padded' },
    {
      also: 'end of bed bench, hall bench, piano bench',
    },
  ),
  piece(
    'standing-mirror',
    'Standing mirror',
    [600, 450, 1700],
    { family: 'standingMirror' },
    {
      also: 'cheval mirror, floor mirror, full-length mirror',
    },
  ),
];
