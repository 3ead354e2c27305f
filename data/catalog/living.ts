/** Sofas, armchairs and the tables around them. */
import type { PieceDefinition } from '@/types/catalog';

import { allRound, inFront, only, piece, sizes } from './define';

export const LIVING: readonly PieceDefinition[] = [
  piece(
    'sofa',
    'Sofa',
    [2134, 889, 850],
    { family: 'sofa', arms: 'square' },
    {
      also: 'couch, settee, three-seater, lounge',
      clearance: inFront(457),
      presets: sizes({ 'Two-seat': [1524, 889], 'Three-seat': [2134, 889], 'Four-seat': [2824, 889] }),
    },
  ),
  piece(
    'loveseat',
    'Loveseat',
    [1524, 889, 850],
    { family: 'sofa', arms: 'rolled' },
    {
      also: 'two-seater, small sofa, couch, settee',
      clearance: inFront(457),
    },
  ),
  piece(
    'chaise-sofa',
    'L-sofa with chaise',
    [2600, 1600, 850],
    { family: 'sectional', form: 'chaise' },
    {
      also: 'couch, sectional, L-shaped sofa',
      clearance: inFront(457),
      presets: sizes({ 'Three-seat': [2300, 1600], 'Four-seat': [2900, 1650] }),
    },
  ),
  piece(
    'corner-sofa',
    'Corner sofa',
    [2500, 2300, 850],
    { family: 'sectional', form: 'corner' },
    {
      also: 'couch, sectional, L-shaped sofa',
      clearance: inFront(457),
    },
  ),
  piece(
    'u-sofa',
    'U-sofa',
    [3600, 2200, 850],
    { family: 'sectional', form: 'u' },
    {
      also: 'couch, sectional, U-shaped sofa',
      clearance: inFront(457),
    },
  ),
  piece(
    'chesterfield',
    'Chesterfield',
    [2200, 950, 760],
    { family: 'sofa', arms: 'rolled', tufted: true },
    {
      also: 'buttoned sofa, tufted couch',
      clearance: inFront(457),
    },
  ),
  piece(
    'armless-sofa',
    'Armless sofa',
    [1800, 900, 800],
    { family: 'sofa', arms: 'none' },
    {
      also: 'modular couch, futon',
      clearance: inFront(457),
    },
  ),
  piece(
    'curved-sofa',
    'Curved sofa',
    [2750, 1150, 780],
    { family: 'curvedSofa' },
    {
      also: 'crescent couch',
      clearance: inFront(457),
    },
  ),
  piece(
    'sofa-bed',
    'Sofa bed, open',
    [1800, 2250, 850],
    { family: 'sofaBed' },
    {
      also: 'sofa bed, sleeper, pull-out couch, guest bed',
      clearance: inFront(610),
    },
  ),
  piece(
    'chaise-longue',
    'Chaise longue',
    [1700, 700, 800],
    { family: 'chaiseLongue' },
    {
      also: 'chaise lounge, fainting couch, divan',
    },
  ),
  piece(
    'armchair',
    'Armchair',
    [914, 965, 850],
    { family: 'tubChair' },
    {
      also: 'club chair, tub chair, easy chair, accent chair',
      clearance: inFront(457),
    },
  ),
  piece(
    'wing-chair',
    'Wing chair',
    [820, 900, 1050],
    { family: 'wingChair' },
    {
      also: 'wingback, armchair, fireside chair',
      clearance: inFront(457),
    },
  ),
  piece(
    'recliner',
    'Recliner, open',
    [900, 1650, 1000],
    { family: 'recliner' },
    {
      also: 'reclining armchair, lounger',
    },
  ),
  piece(
    'rocking-chair',
    'Rocking chair',
    [650, 900, 1050],
    { family: 'rocker' },
    {
      also: 'rocker, nursing chair, glider',
      clearance: only({ front: 457, back: 300 }),
    },
  ),
  piece('bean-bag', 'Bean bag', [900, 700], { family: 'beanBag' }, { also: 'beanbag, floor cushion' }),
  piece('ottoman', 'Ottoman', [800, 550, 420], { family: 'ottoman' }, { also: 'footstool, footrest, hassock' }),
  piece('pouf', 'Pouf', [500, 380], { family: 'pouf' }, { also: 'pouffe, round footstool' }),
  piece(
    'coffee-table',
    'Coffee table',
    [1100, 600, 420],
    { family: 'lowTable', form: 'rectangle', holds: 'tray' },
    {
      also: 'cocktail table, low table',
      clearance: allRound(356),
    },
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
      also: 'coffee table, low table',
      clearance: allRound(356),
    },
  ),
  piece(
    'side-table',
    'Side table',
    [500, 500, 550],
    { family: 'lowTable', form: 'rectangle', holds: 'lamp' },
    {
      also: 'end table, lamp table',
    },
  ),
  piece(
    'nesting-tables',
    'Nesting tables',
    [800, 450, 500],
    { family: 'nestingTables' },
    {
      also: 'nest of tables, side tables',
    },
  ),
  piece(
    'console-table',
    'Console table',
    [1200, 350, 800],
    { family: 'lowTable', form: 'rectangle', holds: 'vase' },
    {
      openBelow: { thickness: 120, legs: 'corners' },
      also: 'hall table, sofa table, entry table',
    },
  ),
  piece(
    'tv-stand',
    'TV stand',
    [1600, 420, 500],
    { family: 'cabinet', front: 'drawers', bay: 550, holds: 'screen' },
    {
      also: 'media unit, television bench, telly, entertainment center',
      clearance: inFront(914),
    },
  ),
  piece(
    'wall-tv',
    'Wall TV',
    [1450, 100, 830],
    { family: 'television' },
    {
      also: 'television, telly, flat screen',
      hangsAt: 900,
      presets: sizes({ '43 inch': [965, 100], '55 inch': [1230, 100], '65 inch': [1450, 100], '75 inch': [1675, 100] }),
    },
  ),
];
