/** Dining tables, their seats and what serves them. */
import type { PieceDefinition } from '@/types/catalog';

import { allRound, inFront, piece, sizes } from './define';

const CHAIR_ROOM = allRound(813);

export const DINING: readonly PieceDefinition[] = [
  piece(
    'dining-table',
    'Dining table',
    [1830, 910, 750],
    { family: 'table', chair: 'side', top: 'bare', sides: 'all' },
    {
      also: 'table, kitchen table, dinner table',
      clearance: CHAIR_ROOM,
      presets: sizes({
        '4 seats': [1220, 910],
        '6 seats': [1830, 910],
        '8 seats': [2440, 1100],
        '10 seats': [3050, 1200],
      }),
    },
  ),
  piece(
    'round-dining-table',
    'Round dining table',
    [1200, 750],
    { family: 'roundTable', chair: 'side', top: 'bare', pitch: 700 },
    {
      also: 'kitchen table, pedestal table',
      clearance: CHAIR_ROOM,
      presets: sizes({ '2 seats': 760, '4 seats': 1070, '6 seats': 1370, '8 seats': 1830 }),
    },
  ),
  piece(
    'oval-dining-table',
    'Oval dining table',
    [2000, 1050, 750],
    { family: 'table', chair: 'banquet', top: 'flowers', sides: 'all', form: 'oval' },
    {
      also: 'racetrack table',
      clearance: CHAIR_ROOM,
    },
  ),
  piece(
    'square-dining-table',
    'Square glass table',
    [950, 950, 750],
    { family: 'table', chair: 'cantilever', top: 'glass', sides: 'all' },
    {
      also: 'square dining table, kitchen table',
      clearance: CHAIR_ROOM,
      presets: sizes({ '4 seats': [950, 950], '8 seats': [1500, 1500] }),
    },
  ),
  piece(
    'extending-table',
    'Extending table',
    [2440, 1000, 750],
    { family: 'table', chair: 'carver', top: 'leaves', sides: 'all' },
    {
      also: 'extendable dining table, drop leaf',
      clearance: CHAIR_ROOM,
      presets: sizes({ Closed: [1830, 1000], Open: [2440, 1000] }),
    },
  ),
  piece(
    'bench-table',
    'Table with benches',
    [1800, 850, 750],
    { family: 'benchTable', kind: 'dining' },
    {
      also: 'farmhouse table, refectory table',
      clearance: CHAIR_ROOM,
    },
  ),
  piece(
    'bistro-table',
    'Bistro table',
    [700, 740],
    { family: 'roundTable', chair: 'folding', top: 'glass', pitch: 700 },
    {
      also: 'café table, table for two',
      clearance: CHAIR_ROOM,
    },
  ),
  piece(
    'bar-table',
    'Bar table',
    [1200, 600, 1050],
    { family: 'table', chair: 'stool', top: 'bare', sides: 'long' },
    {
      also: 'high table, pub table, counter table',
      clearance: CHAIR_ROOM,
    },
  ),
  piece(
    'booth',
    'Booth',
    [1200, 750, 750],
    { family: 'benchTable', kind: 'booth' },
    {
      also: 'diner booth, restaurant seating',
    },
  ),
  piece('corner-bench', 'Corner bench', [1800, 1400, 850], { family: 'nook' }, { also: 'breakfast nook, banquette' }),
  piece(
    'dining-chair',
    'Dining chair',
    [450, 500, 850],
    { family: 'chair', style: 'side' },
    {
      also: 'chair, kitchen chair, side chair, seat',
    },
  ),
  piece(
    'carver-chair',
    'Dining armchair',
    [550, 540, 850],
    { family: 'chair', style: 'carver' },
    {
      also: 'carver chair, seat',
    },
  ),
  piece('bar-stool', 'Bar stool', [380, 750], { family: 'chair', style: 'stool' }, { also: 'counter stool, seat' }),
  piece(
    'dining-bench',
    'Dining bench',
    [1500, 350, 450],
    { family: 'bench', seat: 'plank' },
    {
      also: 'wooden bench, seat',
    },
  ),
  piece(
    'sideboard',
    'Sideboard',
    [1600, 450, 800],
    { family: 'cabinet', front: 'doors', bay: 420, holds: 'vase' },
    {
      also: 'buffet, credenza',
      clearance: inFront(914),
    },
  ),
  piece(
    'china-cabinet',
    'China cabinet',
    [1100, 420, 1900],
    { family: 'cabinet', front: 'doors', bay: 520, holds: 'plates' },
    {
      also: 'display cabinet, hutch, Welsh dresser, vitrine',
      clearance: inFront(914),
    },
  ),
  piece('bar-cart', 'Bar cart', [780, 430, 850], { family: 'trolley' }, { also: 'drinks trolley, serving cart' }),
];
