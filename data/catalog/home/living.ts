/** The tables around a sofa, and the television. */
import { allRound, inFront, piece, sizes, televisions } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';

export const LIVING: readonly PieceDefinition[] = [
  piece(
    'coffee-table',
    'Coffee table',
    [1100, 600, 420],
    { family: 'lowTable', form: 'rectangle', holds: 'tray' },
    {
      also: 'cocktail table, low table, centre table, lift-top table, tea table',
      clearance: allRound(356),
    },
  ),
  piece(
    'square-coffee-table',
    'Glass coffee table',
    [900, 900, 400],
    { family: 'lowTable', form: 'rectangle', holds: 'glass' },
    { also: 'square coffee table, low table' },
  ),
  piece(
    'round-coffee-table',
    'Round coffee table',
    [800, 420],
    { family: 'lowTable', form: 'round', holds: 'vase' },
    {
      also: 'low table',
      clearance: allRound(356),
    },
  ),
  piece(
    'glass-coffee-table',
    'Oval glass table',
    [1200, 600, 400],
    { family: 'lowTable', form: 'oval', holds: 'glass' },
    {
      also: 'coffee table, low table, oval coffee table',
      clearance: allRound(356),
    },
  ),
  piece(
    'side-table',
    'Side table',
    [500, 500, 550],
    { family: 'lowTable', form: 'rectangle', holds: 'lamp' },
    {
      also: 'end table, lamp table, occasional table, accent table, sofa side table, C table, telephone table, plant stand, printer stand',
    },
  ),
  piece(
    'round-side-table',
    'Round side table',
    [450, 550],
    { family: 'lowTable', form: 'round', holds: 'lamp' },
    { also: 'round end table, drum table, wine table, tray table' },
  ),
  piece(
    'nesting-tables',
    'Nesting tables',
    [800, 450, 500],
    { family: 'nestingTables' },
    {
      also: 'nest of tables, side tables, nest of coffee tables, stacking tables',
    },
  ),
  piece(
    'console-table',
    'Console table',
    [1200, 350, 800],
    { family: 'lowTable', form: 'rectangle', holds: 'vase' },
    {
      openBelow: { thickness: 120, legs: 'corners' },
      also: 'hall table, sofa table, entry table, console, entryway table, hallway table, foyer table',
    },
  ),
  piece(
    'half-moon-table',
    'Half-moon table',
    [900, 450, 780],
    { family: 'halfMoonTable' },
    { also: 'demilune console table, half round table, semicircle table' },
  ),
  piece(
    'tv-stand',
    'TV stand',
    [1600, 420, 500],
    { family: 'cabinet', front: 'drawers', bay: 550, holds: 'screen' },
    {
      also: 'media unit, television bench, entertainment center, TV unit, TV bench, TV console, TV table, media console, media cabinet, entertainment unit, lowboard, Besta, TV trolley, hi-fi unit',
      presets: sizes({ Small: [1000, 400], Medium: [1600, 420], Large: [2000, 450] }),
      clearance: inFront(914),
    },
  ),
  piece(
    'corner-tv-stand',
    'Corner TV stand',
    [850, 850, 500],
    { family: 'cornerStand', holds: 'screen' },
    { also: 'corner TV unit, corner media unit' },
  ),
  piece(
    'media-wall',
    'Media wall unit',
    [2400, 420, 1900],
    { family: 'mediaWall' },
    { also: 'entertainment wall, TV wall unit, TV storage combination' },
  ),
  piece(
    'wall-tv',
    'Wall TV',
    [1450, 100, 830],
    { family: 'television' },
    {
      also: 'flat screen, TV, smart TV, wall-mounted TV',
      soldBy: 'diagonal',
      hangsAt: 900,
      presets: televisions(100),
    },
  ),
  piece(
    'standing-tv',
    'TV on feet',
    [1230, 260, 770],
    { family: 'standingScreen', stand: 'feet' },
    { also: 'tabletop TV, freestanding TV', mount: 'top', soldBy: 'diagonal', presets: televisions(260) },
  ),
  piece('soundbar', 'Soundbar', [950, 100, 60], { family: 'soundbar' }, { also: 'TV speaker', mount: 'top' }),
];
