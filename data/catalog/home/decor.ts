/** Rugs, plants, finishing pieces and what pets need. */
import { inFront, piece, sizes } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';

export const DECOR: readonly PieceDefinition[] = [
  piece(
    'rug',
    'Rug',
    [2300, 1600, 10],
    { family: 'rug', form: 'rectangle' },
    {
      also: 'carpet, area rug, mat, living room rug',
      usSize: 'US 5 by 8',
      top: 'covering',
      presets: sizes({
        Small: [1700, 1200],
        Medium: [2300, 1600],
        Large: [3000, 2000],
        'US 5 by 8': [2438, 1524],
        'US 6 by 9': [2743, 1829],
        'US 8 by 10': [3048, 2438],
        'US 9 by 12': [3658, 2743],
      }),
    },
  ),
  piece(
    'round-rug',
    'Round rug',
    [1600, 10],
    { family: 'rug', form: 'round' },
    {
      also: 'circular carpet, mat',
      top: 'covering',
    },
  ),
  piece(
    'runner',
    'Runner',
    [2500, 750, 10],
    { family: 'rug', form: 'runner' },
    {
      also: 'hall rug, carpet, aisle runner, runner rug, hallway runner, stair runner',
      top: 'covering',
    },
  ),
  piece(
    'door-mat',
    'Doormat',
    [750, 450, 15],
    { family: 'mat', pile: 'coir' },
    { also: 'door mat, welcome mat, entrance mat', top: 'covering' },
  ),
  piece(
    'potted-plant',
    'Potted plant',
    [600, 1000],
    { family: 'plant', kind: 'leafy' },
    {
      also: 'houseplant, flower pot, plant, indoor plant, plant pot, artificial plant, fiddle leaf fig, monstera',
      soldBy: 'height',
    },
  ),
  piece(
    'palm',
    'Indoor palm',
    [950, 1800],
    { family: 'plant', kind: 'palm' },
    { also: 'fern, large plant, palm tree, indoor tree', soldBy: 'height' },
  ),
  piece(
    'christmas-tree',
    'Christmas tree',
    [1200, 2100],
    { family: 'plant', kind: 'fir' },
    {
      also: 'xmas tree, fir, conifer',
      soldBy: 'height',
    },
  ),
  piece('floor-vase', 'Floor vase', [400, 1000], { family: 'floorVase' }, { also: 'vase, urn, dried flowers' }),
  piece(
    'curtains',
    'Curtains',
    [2000, 150, 2400],
    { family: 'curtains' },
    {
      also: 'drapes, curtain pole, curtain rod, curtain panels',
      hangsAt: 0,
    },
  ),
  piece(
    'blind',
    'Blind',
    [1200, 70, 1300],
    { family: 'blind' },
    { also: 'roller blind, Venetian blind, window shade, Roman shade, shutters', hangsAt: 850, dressesOpenings: true },
  ),
  piece(
    'wall-mirror',
    'Wall mirror',
    [800, 40, 1000],
    { family: 'wallMirror' },
    { also: 'mirror, round mirror, bathroom mirror, overmantel mirror, vanity mirror', hangsAt: 1000 },
  ),
  piece(
    'picture',
    'Picture',
    [900, 50, 600],
    { family: 'picture' },
    { also: 'wall art, painting, framed print, canvas, poster, picture frame', hangsAt: 1250 },
  ),
  piece(
    'longcase-clock',
    'Grandfather clock',
    [500, 300, 2000],
    { family: 'longcaseClock' },
    { also: 'longcase clock, floor clock' },
  ),
  piece(
    'folding-screen',
    'Folding screen',
    [1650, 300, 1750],
    { family: 'foldingScreen' },
    {
      also: 'room divider, partition, privacy screen, dressing screen',
    },
  ),
  piece(
    'aquarium',
    'Aquarium',
    [1200, 450, 1300],
    { family: 'aquarium' },
    {
      also: 'fish tank',
      clearance: inFront(610),
    },
  ),
  piece(
    'pet-bed',
    'Pet bed',
    [800, 600, 220],
    { family: 'petBed' },
    { also: 'dog bed, cat basket, cat bed, dog basket' },
  ),
  piece(
    'pet-crate',
    'Dog crate',
    [900, 600, 650],
    { family: 'petCrate' },
    { also: 'pet crate, dog cage, puppy pen, rabbit hutch' },
  ),
  piece(
    'cat-tree',
    'Cat tree',
    [600, 600, 1400],
    { family: 'catTree' },
    { also: 'scratching post, cat tower, cat condo' },
  ),
  piece('litter-tray', 'Litter tray', [400, 520, 200], { family: 'litterTray' }, { also: 'litter box, cat litter' }),
];
