/** Wardrobes, shelves and hall furniture. */
import { inFront, piece, sizes } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';

export const STORAGE: readonly PieceDefinition[] = [
  piece(
    'wardrobe',
    'Wardrobe',
    [1500, 600, 2100],
    { family: 'cabinet', front: 'doors', bay: 500, holds: 'hangers' },
    {
      also: 'closet, armoire, hinged wardrobe, clothes cabinet, bedroom cupboard, chifforobe, Pax, closet organizer, closet system',
      clearance: inFront(914),
      presets: sizes({
        '1 door': [500, 600],
        '2 doors': [1000, 600],
        '3 doors': [1500, 600],
        '4 doors': [2000, 600],
        '5 doors': [2500, 600],
        '6 doors': [3000, 600],
      }),
    },
  ),
  piece(
    'sliding-wardrobe',
    'Sliding wardrobe',
    [2000, 660, 2200],
    { family: 'cabinet', front: 'sliding', bay: 900, holds: 'hangers' },
    {
      also: 'closet, fitted wardrobe, sliding door wardrobe, built-in wardrobe, reach-in closet',
      presets: sizes({ '2 doors': [2000, 660], '3 doors': [2700, 660], '4 doors': [3600, 660] }),
      clearance: inFront(762),
    },
  ),
  piece(
    'corner-wardrobe',
    'Corner wardrobe',
    [1800, 1600, 2200],
    { family: 'cornerCabinet', kind: 'wardrobe' },
    {
      also: 'walk-in closet, dressing room, walk-in wardrobe',
    },
  ),
  piece(
    'clothes-rail',
    'Clothes rail',
    [1200, 500, 1650],
    { family: 'clothesRail' },
    {
      also: 'garment rack, hanging rail, coat check, clothes rack, clothing rack, open wardrobe',
      clearance: inFront(610),
    },
  ),
  piece(
    'bookcase',
    'Bookcase',
    [800, 300, 2020],
    { family: 'cabinet', front: 'open', bay: 800, holds: 'books' },
    {
      also: 'bookshelf, shelves, library, shelving unit, shelf unit, etagere, book rack, open shelving, Billy',
      presets: sizes({
        Narrow: [400, 300, 2020],
        Tall: [800, 300, 2020],
        Low: [800, 300, 1060],
        Wide: [1600, 300, 2020],
      }),
      clearance: inFront(762),
    },
  ),
  piece(
    'ladder-shelf',
    'Ladder shelf',
    [650, 400, 1800],
    { family: 'ladderShelf' },
    { also: 'leaning bookcase, ladder bookcase, leaning shelf' },
  ),
  piece(
    'corner-shelf',
    'Corner shelves',
    [400, 400, 1600],
    { family: 'cornerStand', holds: 'books' },
    { also: 'corner bookcase, whatnot' },
  ),
  piece(
    'cube-shelves',
    'Cube shelves',
    [1470, 390, 770],
    { family: 'cabinet', front: 'open', bay: 360, holds: 'boxes' },
    {
      also: 'cubby, storage boxes, cube storage, cube organizer, cube unit, storage unit, Kallax',
      presets: sizes({
        '4 cubes': [770, 390, 770],
        '6 cubes': [1120, 390, 770],
        '8 cubes': [1470, 390, 770],
        '9 cubes': [1120, 390, 1120],
        '12 cubes': [1470, 390, 1120],
        '16 cubes': [1470, 390, 1470],
      }),
      clearance: inFront(762),
    },
  ),
  piece(
    'storage-cupboard',
    'Storage cupboard',
    [900, 450, 1800],
    { family: 'cabinet', front: 'doors', bay: 450, holds: 'boxes' },
    {
      also: 'cupboard, cabinet, storage cabinet, utility cabinet, accent cabinet, garage cabinet, stationery cupboard',
      clearance: inFront(610),
    },
  ),
  piece(
    'wall-shelf',
    'Wall shelf',
    [900, 240, 40],
    { family: 'cabinet', front: 'open', bay: 2000, holds: 'ornaments' },
    {
      also: 'floating shelf, ledge, shelf, picture ledge, bathroom shelf, bedside shelf, spice rack',
      hangsAt: 1400,
    },
  ),
  piece(
    'shoe-rack',
    'Shoe rack',
    [800, 320, 500],
    { family: 'cabinet', front: 'open', bay: 1200, holds: 'shoes' },
    {
      also: 'shoe storage, boot rack, shoe bench, shoe shelf',
      clearance: inFront(610),
    },
  ),
  piece(
    'shoe-cabinet',
    'Shoe cabinet',
    [800, 280, 1200],
    { family: 'cabinet', front: 'drawers', bay: 900, holds: 'shoes' },
    { also: 'shoe cupboard, tipping shoe storage', clearance: inFront(610) },
  ),
  piece(
    'hall-stand',
    'Hall stand with bench',
    [1000, 420, 1850],
    { family: 'hallStand' },
    { also: 'hall tree, mudroom bench, entryway bench, hallway unit, coat rack bench' },
  ),
  piece('coat-stand', 'Coat stand', [500, 1800], { family: 'coatStand' }, { also: 'hat stand, coat rack' }),
  piece(
    'coat-hooks',
    'Coat hooks',
    [800, 100, 100],
    { family: 'coatHooks' },
    {
      also: 'peg rail, coat rack, wall hooks, hook rack, wall coat rack',
      hangsAt: 1600,
    },
  ),
  piece('umbrella-stand', 'Umbrella stand', [250, 550], { family: 'umbrellaStand' }, { also: 'umbrella holder' }),
  piece(
    'metal-shelving',
    'Metal shelving',
    [1800, 450, 1800],
    { family: 'racking' },
    {
      also: 'racking, garage shelves, wire rack, garage shelving, storage rack, wire shelving, heavy duty shelving, utility shelves',
      clearance: inFront(762),
    },
  ),
  piece('safe', 'Safe', [480, 450, 600], { family: 'safe' }, { also: 'strongbox, vault', clearance: inFront(610) }),
  piece(
    'moving-box',
    'Moving box',
    [600, 400, 400],
    { family: 'carton' },
    { also: 'cardboard box, carton, crate, box, storage box, storage bin, tote, packing box' },
  ),
  piece('suitcase', 'Suitcase', [480, 300, 750], { family: 'suitcase' }, { also: 'luggage, travel case' }),
  piece('step-ladder', 'Step ladder', [480, 850, 1400], { family: 'stepLadder' }, { also: 'ladder, step stool' }),
];
