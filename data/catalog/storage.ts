/** Wardrobes, shelves and hall furniture. */
import type { PieceDefinition } from '@/types/catalog';

import { inFront, piece, sizes } from './define';

export const STORAGE: readonly PieceDefinition[] = [
  piece(
    'wardrobe',
    'Wardrobe',
    [1500, 600, 2100],
    { family: 'cabinet', front: 'doors', bay: 500, holds: 'hangers' },
    {
      also: 'closet, armoire, cupboard',
      clearance: inFront(914),
      presets: sizes({ '2 doors': [1000, 600], '3 doors': [1500, 600], '4 doors': [2000, 600] }),
    },
  ),
  piece(
    'sliding-wardrobe',
    'Sliding wardrobe',
    [2000, 660, 2200],
    { family: 'cabinet', front: 'sliding', bay: 900, holds: 'hangers' },
    {
      also: 'closet, fitted wardrobe',
      clearance: inFront(762),
    },
  ),
  piece(
    'corner-wardrobe',
    'Corner wardrobe',
    [1800, 1600, 2200],
    { family: 'cornerCabinet', kind: 'wardrobe' },
    {
      also: 'walk-in closet, dressing room',
    },
  ),
  piece(
    'clothes-rail',
    'Clothes rail',
    [1200, 500, 1650],
    { family: 'clothesRail' },
    {
      also: 'garment rack, hanging rail, coat check',
      clearance: inFront(610),
    },
  ),
  piece(
    'bookcase',
    'Bookcase',
    [800, 300, 2020],
    { family: 'cabinet', front: 'open', bay: 800, holds: 'books' },
    {
      also: 'bookshelf, shelves, library',
      clearance: inFront(762),
    },
  ),
  piece(
    'cube-shelves',
    'Cube shelves',
    [1470, 390, 770],
    { family: 'cabinet', front: 'open', bay: 360, holds: 'boxes' },
    {
      also: 'cubby, shelving unit, storage boxes',
      clearance: inFront(762),
    },
  ),
  piece(
    'wall-shelf',
    'Wall shelf',
    [900, 240, 40],
    { family: 'cabinet', front: 'open', bay: 2000, holds: 'ornaments' },
    {
      also: 'floating shelf, ledge',
      hangsAt: 1400,
    },
  ),
  piece(
    'shoe-rack',
    'Shoe rack',
    [800, 320, 500],
    { family: 'cabinet', front: 'open', bay: 1200, holds: 'shoes' },
    {
      also: 'shoe storage, boot rack',
      clearance: inFront(610),
    },
  ),
  piece('coat-stand', 'Coat stand', [500, 1800], { family: 'coatStand' }, { also: 'hat stand, coat rack, hall tree' }),
  piece(
    'coat-hooks',
    'Coat hooks',
    [800, 100, 100],
    { family: 'coatHooks' },
    {
      also: 'peg rail, coat rack',
      hangsAt: 1600,
    },
  ),
  piece(
    'metal-shelving',
    'Metal shelving',
    [1800, 450, 1800],
    { family: 'racking' },
    {
      also: 'racking, garage shelves, wire rack',
      clearance: inFront(762),
    },
  ),
  piece('safe', 'Safe', [480, 450, 600], { family: 'safe' }, { also: 'strongbox, vault', clearance: inFront(610) }),
  piece('moving-box', 'Moving box', [600, 400, 400], { family: 'carton' }, { also: 'cardboard box, carton, crate' }),
];
