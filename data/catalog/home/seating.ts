/** Sofas, armchairs and footstools. */
import { inFront, only, piece, sizes } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';

export const SEATING: readonly PieceDefinition[] = [
  piece(
    'sofa',
    'Sofa',
    [2200, 900, 850],
    { family: 'sofa', arms: 'square' },
    {
      also: 'couch, settee, lounge, sofa set, three-piece suite, davenport, living room set',
      clearance: inFront(457),
      presets: sizes({ 'Two-seat': [1500, 900], 'Three-seat': [2200, 900], 'Four-seat': [2800, 900] }),
    },
  ),
  piece(
    'loveseat',
    'Loveseat',
    [1500, 900, 850],
    { family: 'sofa', arms: 'rolled' },
    {
      also: 'small sofa, apartment sofa',
      clearance: inFront(457),
    },
  ),
  piece(
    'chaise-sofa',
    'L-sofa with chaise',
    [2600, 1600, 850],
    { family: 'sectional', form: 'chaise' },
    {
      also: 'sectional, L-shaped sofa, chaise sofa, chaise end sofa, sofa with chaise, chaise sectional, sofa chaise',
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
      also: 'sectional, L-shaped sofa, corner group, corner suite, modular sofa, corner sectional, L-shaped sectional',
      presets: sizes({
        '4 seats': [2200, 2000],
        '5 seats': [2500, 2300],
        '6 seats': [2900, 2300],
        '7 seats': [2900, 2900],
      }),
      clearance: inFront(457),
    },
  ),
  piece(
    'u-sofa',
    'U-sofa',
    [3600, 2200, 850],
    { family: 'sectional', form: 'u' },
    {
      also: 'sectional, U-shaped sofa, U-shaped sectional, horseshoe sofa, pit sofa',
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
      presets: sizes({ '2 seats': [1650, 950], '3 seats': [2200, 950], '4 seats': [2750, 950] }),
      clearance: inFront(457),
    },
  ),
  piece(
    'armless-sofa',
    'Armless sofa',
    [1800, 900, 800],
    { family: 'sofa', arms: 'none' },
    {
      also: 'modular couch, armless chair, slipper chair, sofa module',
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
      also: 'sofa bed, sleeper, pull-out couch, guest bed, sleeper sofa, corner sofa bed, sleeper sectional, chair bed, hide-a-bed, bed settee',
      presets: sizes({ Single: [1200, 2250], Double: [1800, 2250], Queen: [2100, 2300] }),
      clearance: inFront(610),
    },
  ),
  piece(
    'recliner-sofa',
    'Recliner sofa, open',
    [2200, 1650, 1000],
    { family: 'reclinerSofa' },
    {
      also: 'recliner sofa, reclining sofa, reclining loveseat, motion sofa, cinema seating, recliner',
      presets: sizes({ '2 seats': [1600, 1650], '3 seats': [2200, 1650] }),
    },
  ),
  piece(
    'futon',
    'Futon',
    [2000, 950, 850],
    { family: 'futon' },
    { also: 'click-clack sofa, futon sofa bed, convertible sofa', clearance: inFront(457) },
  ),
  piece(
    'chaise-longue',
    'Chaise longue',
    [1700, 700, 800],
    { family: 'chaiseLongue' },
    {
      also: 'chaise lounge, fainting couch, chaise, lounge chaise',
    },
  ),
  piece(
    'armchair',
    'Armchair',
    [900, 950, 850],
    { family: 'tubChair' },
    {
      also: 'club chair, tub chair, easy chair, accent chair, lounge chair, occasional chair, living room chair, barrel chair, cocktail chair, bedroom chair, Poang',
      clearance: inFront(457),
    },
  ),
  piece(
    'wing-chair',
    'Wing chair',
    [820, 900, 1050],
    { family: 'wingChair' },
    {
      also: 'wingback, armchair, fireside chair, wingback chair, high back chair, high seat chair, orthopaedic chair',
      clearance: inFront(457),
    },
  ),
  piece(
    'cuddle-chair',
    'Cuddle chair',
    [1200, 850],
    { family: 'cuddleChair' },
    { also: 'snuggle chair, snuggler, cuddler, chair and a half, papasan chair, round swivel armchair' },
  ),
  piece(
    'recliner',
    'Recliner, open',
    [900, 1650, 1000],
    { family: 'recliner' },
    {
      also: 'reclining armchair, lounger, recliner, recliner chair, riser recliner, lift chair, massage chair',
    },
  ),
  piece(
    'lounge-chair',
    'Lounge chair with footstool',
    [850, 1450, 900],
    { family: 'loungeChair' },
    { also: 'chair and ottoman, armchair and footstool, reading chair' },
  ),
  piece(
    'rocking-chair',
    'Rocking chair',
    [650, 900, 1050],
    { family: 'rocker' },
    {
      also: 'rocker, nursing chair, glider, glider chair, nursery chair, nursery glider',
      clearance: only({ front: 457, back: 300 }),
    },
  ),
  piece('bean-bag', 'Bean bag', [900, 700], { family: 'beanBag' }, { also: 'beanbag, floor cushion, bean bag chair' }),
  piece(
    'ottoman',
    'Ottoman',
    [800, 550, 420],
    { family: 'ottoman' },
    { also: 'footstool, footrest, hassock, storage ottoman, foot stool, storage footstool' },
  ),
  piece('pouf', 'Pouf', [500, 380], { family: 'pouf' }, { also: 'pouffe, round footstool' }),
];
