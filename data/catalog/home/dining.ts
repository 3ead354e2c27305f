/** Dining tables, their seats and what serves them. */
import { allRound, inFront, piece, sizes } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';

const CHAIR_ROOM = allRound(813);

export const DINING: readonly PieceDefinition[] = [
  piece(
    'dining-table',
    'Dining table',
    [1800, 900, 750],
    { family: 'table', chair: 'side', top: 'bare', sides: 'all' },
    {
      also: 'table, kitchen table, dinner table, dining set, table and chairs, dining room table, rectangular dining table, dinette, dining suite',
      clearance: CHAIR_ROOM,
      presets: sizes({
        '4 seats': [1200, 900],
        '6 seats': [1800, 900],
        '8 seats': [2400, 1100],
        '10 seats': [3000, 1200],
        '12 seats': [3600, 1200],
      }),
    },
  ),
  piece(
    'round-dining-table',
    'Round dining table',
    [1200, 750],
    { family: 'roundTable', chair: 'side', top: 'bare', pitch: 700 },
    {
      also: 'kitchen table, pedestal table, round table, tulip table, round dining set',
      clearance: CHAIR_ROOM,
      presets: sizes({ '2 seats': 750, '4 seats': 1100, '6 seats': 1400, '8 seats': 1800 }),
    },
  ),
  piece(
    'oval-dining-table',
    'Oval dining table',
    [2000, 1050, 750],
    { family: 'table', chair: 'banquet', top: 'flowers', sides: 'all', form: 'oval' },
    {
      also: 'racetrack table, oval table',
      clearance: CHAIR_ROOM,
    },
  ),
  piece(
    'square-dining-table',
    'Square glass table',
    [950, 950, 750],
    { family: 'table', chair: 'cantilever', top: 'glass', sides: 'all' },
    {
      also: 'square dining table, kitchen table, square table, glass dining table',
      clearance: CHAIR_ROOM,
      presets: sizes({ '4 seats': [950, 950], '8 seats': [1500, 1500] }),
    },
  ),
  piece(
    'extending-table',
    'Extending table',
    [2400, 1000, 750],
    { family: 'table', chair: 'carver', top: 'leaves', sides: 'all' },
    {
      also: 'extendable dining table, extending dining table, extension table',
      clearance: CHAIR_ROOM,
      presets: sizes({ Closed: [1800, 1000], Open: [2400, 1000] }),
    },
  ),
  piece(
    'drop-leaf-table',
    'Drop-leaf table',
    [1000, 750],
    { family: 'roundTable', chair: 'side', top: 'flaps', pitch: 700 },
    { also: 'gateleg table, round extending table, butterfly table, folding dining table', clearance: CHAIR_ROOM },
  ),
  piece(
    'bench-table',
    'Table with benches',
    [1800, 850, 750],
    { family: 'benchTable', kind: 'dining' },
    {
      also: 'farmhouse table, refectory table, dining table and bench, bench dining set',
      clearance: CHAIR_ROOM,
    },
  ),
  piece(
    'bistro-table',
    'Bistro table',
    [700, 740],
    { family: 'roundTable', chair: 'folding', top: 'glass', pitch: 700 },
    {
      also: 'café table, table for two, bistro set, small table, breakfast table, balcony set',
      clearance: CHAIR_ROOM,
    },
  ),
  piece(
    'bar-table',
    'Bar table',
    [1200, 600, 1050],
    { family: 'table', chair: 'stool', top: 'bare', sides: 'long' },
    {
      also: 'high table, pub table, counter table, counter height table, bar set, breakfast bar table',
      clearance: CHAIR_ROOM,
    },
  ),
  piece(
    'round-bar-table',
    'Round bar table',
    [700, 1050],
    { family: 'roundTable', chair: 'stool', top: 'bare', pitch: 700 },
    { also: 'round pub table, round high table', clearance: allRound(610) },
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
  piece(
    'corner-bench',
    'Corner bench',
    [1800, 1400, 850],
    { family: 'nook' },
    { also: 'breakfast nook, banquette, dining nook, corner dining set' },
  ),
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
  piece(
    'bar-stool',
    'Bar stool',
    [380, 750],
    { family: 'chair', style: 'stool' },
    { also: 'counter stool, seat, stool, kitchen stool, barstool, breakfast bar stool', soldBy: 'height' },
  ),
  piece(
    'bar-chair',
    'Bar stool with back',
    [450, 480, 1000],
    { family: 'barChair' },
    { also: 'bar chair, counter chair, swivel bar stool' },
  ),
  piece(
    'dining-bench',
    'Dining bench',
    [1500, 350, 450],
    { family: 'bench', seat: 'plank' },
    {
      also: 'wooden bench, seat, bench, kitchen bench',
    },
  ),
  piece(
    'sideboard',
    'Sideboard',
    [1600, 450, 800],
    { family: 'cabinet', front: 'doors', bay: 420, holds: 'vase' },
    {
      also: 'buffet, credenza, buffet cabinet, buffet server, dining cabinet, highboard, side cabinet, record cabinet',
      presets: sizes({ '2 doors': [900, 450], '3 doors': [1300, 450], '4 doors': [1600, 450] }),
      clearance: inFront(914),
    },
  ),
  piece(
    'china-cabinet',
    'China cabinet',
    [1100, 420, 1900],
    { family: 'cabinet', front: 'doors', bay: 520, holds: 'plates' },
    {
      also: 'hutch, Welsh dresser, kitchen dresser, buffet and hutch, dish cabinet',
      clearance: inFront(914),
    },
  ),
  piece(
    'display-cabinet',
    'Display cabinet',
    [800, 380, 1800],
    { family: 'cabinet', front: 'doors', bay: 400, holds: 'ornaments' },
    { also: 'curio cabinet, glass cabinet, glass door cabinet, vitrine, trophy case', clearance: inFront(610) },
  ),
  piece(
    'corner-display',
    'Corner display cabinet',
    [650, 650, 1800],
    { family: 'cornerStand', holds: 'plates' },
    { also: 'corner hutch, corner curio, corner dresser' },
  ),
  piece(
    'bar-cart',
    'Bar cart',
    [780, 430, 850],
    { family: 'trolley' },
    { also: 'drinks trolley, serving cart, serving trolley, tea trolley, utility cart, rolling cart' },
  ),
  piece(
    'drinks-cabinet',
    'Drinks cabinet',
    [900, 450, 1200],
    { family: 'cabinet', front: 'doors', bay: 450, holds: 'bottles' },
    { also: 'bar cabinet, liquor cabinet, cocktail cabinet, wine cabinet', clearance: inFront(610) },
  ),
  piece(
    'wine-rack',
    'Wine rack',
    [600, 300, 900],
    { family: 'cabinet', front: 'open', bay: 600, holds: 'bottles' },
    { also: 'bottle rack, wine storage' },
  ),
];
