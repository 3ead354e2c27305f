/** Lights, rugs, plants and finishing pieces. */
import type { PieceDefinition } from '@/types/catalog';

import { inFront, piece, sizes } from './define';

export const DECOR: readonly PieceDefinition[] = [
  piece('floor-lamp', 'Floor lamp', [450, 1600], { family: 'lamp', kind: 'floor' }, { also: 'standard lamp, light' }),
  piece(
    'arc-lamp',
    'Arc lamp',
    [1500, 400, 2100],
    { family: 'arcLamp' },
    {
      also: 'arched floor light',
      openBelow: { thickness: 300, legs: 'left' },
    },
  ),
  piece(
    'table-lamp',
    'Table lamp',
    [300, 480],
    { family: 'lamp', kind: 'table' },
    {
      also: 'bedside light',
      mount: 'top',
    },
  ),
  piece(
    'desk-lamp',
    'Desk lamp',
    [450, 180, 480],
    { family: 'deskLamp' },
    {
      also: 'task light, reading light',
      mount: 'top',
    },
  ),
  piece(
    'pendant-light',
    'Pendant light',
    [450, 350],
    { family: 'lamp', kind: 'pendant' },
    {
      also: 'ceiling light, hanging lamp',
      mount: 'ceiling',
    },
  ),
  piece(
    'chandelier',
    'Chandelier',
    [750, 650],
    { family: 'lamp', kind: 'chandelier' },
    {
      also: 'ceiling light, candelabra',
      mount: 'ceiling',
    },
  ),
  piece(
    'downlight',
    'Downlight',
    [120, 80],
    { family: 'lamp', kind: 'downlight' },
    {
      also: 'recessed light, spotlight, can light',
      mount: 'ceiling',
    },
  ),
  piece(
    'track-lights',
    'Track lights',
    [1500, 200, 160],
    { family: 'trackLights' },
    {
      also: 'spotlights, light rail',
      mount: 'ceiling',
    },
  ),
  piece(
    'wall-light',
    'Wall light',
    [260, 150, 250],
    { family: 'sconce' },
    {
      also: 'sconce, uplighter',
      hangsAt: 1700,
    },
  ),
  piece('ceiling-fan', 'Ceiling fan', [1320, 350], { family: 'ceilingFan' }, { also: 'fan light', mount: 'ceiling' }),
  piece(
    'rug',
    'Rug',
    [2300, 1600, 10],
    { family: 'rug', form: 'rectangle' },
    {
      also: 'carpet, area rug, mat',
      top: 'covering',
      presets: sizes({ Small: [1700, 1200], Medium: [2300, 1600], Large: [3000, 2000], 'US 8 by 10': [3048, 2438] }),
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
      also: 'hall rug, carpet, aisle runner',
      top: 'covering',
    },
  ),
  piece(
    'potted-plant',
    'Potted plant',
    [600, 1000],
    { family: 'plant', kind: 'leafy' },
    {
      also: 'houseplant, flower pot',
    },
  ),
  piece('palm', 'Indoor palm', [950, 1800], { family: 'plant', kind: 'palm' }, { also: 'fern, large plant' }),
  piece(
    'christmas-tree',
    'Christmas tree',
    [1200, 2100],
    { family: 'plant', kind: 'fir' },
    {
      also: 'xmas tree, fir, conifer',
    },
  ),
  piece(
    'curtains',
    'Curtains',
    [2000, 150, 2400],
    { family: 'curtains' },
    {
      also: 'drapes, curtain pole',
      hangsAt: 0,
    },
  ),
  piece(
    'folding-screen',
    'Folding screen',
    [1650, 300, 1750],
    { family: 'foldingScreen' },
    {
      also: 'room divider, partition',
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
  piece('pet-bed', 'Pet bed', [800, 600, 220], { family: 'petBed' }, { also: 'dog bed, cat basket' }),
];
